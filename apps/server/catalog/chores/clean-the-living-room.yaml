title: Clean the living room
otherNames: [living room, tidy the living room, clean the lounge]
kind: cleaning
steps:
  - id: tidy
    name: Tidy the living room
    text: Gather strays in a basket, fold the throws and plump the cushions.
    length: about 8 min
    handsOn: true
  - id: dust
    name: Dust the living room
    text: Go from the high shelves down, with a dry cloth for screens.
    length: about 7 min
    handsOn: true
  - id: vacuum
    name: Vacuum the sofa and floor
    text: Lift the seat cushions as you go.
    length: about 10 min
    handsOn: true
