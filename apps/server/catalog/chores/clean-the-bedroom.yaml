title: Clean the bedroom
otherNames: [bedroom, clean a room, tidy the bedroom, tidy a room]
kind: cleaning
steps:
  - id: tidy
    name: Put away clothes and clutter
    text: Take out whatever belongs in another room.
    length: about 10 min
    handsOn: true
  - id: bed
    name: Make the bed
    text: Shake out the duvet and pillows.
    length: about 4 min
    handsOn: true
  - id: dust
    name: Dust and vacuum the bedroom
    text: Dust first, and reach under the bed with the vacuum.
    length: about 11 min
    handsOn: true
