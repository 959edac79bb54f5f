title: Wedding reception
otherNames: [wedding breakfast, wedding party, evening reception]
kind: party
tags: [wedding, celebration, evening]
makes: a reception for about 80 guests
materials:
  - The seating plan and a list of special diets
  - A microphone
  - Sparkling wine and a soft drink for toasts
  - The cake and a knife
  - The first and last songs
steps:
  - id: drinks
    name: Welcome drinks and canapés
    text: Greet the guests with a glass, and point out the seating plan and guest book.
    length: 60 min
  - id: prepare
    name: Plate the starters
    text: Check the final numbers and mark the plates for guests with allergies.
    length: 60 min
    after: []
    track: Catering
  - id: sound
    name: Set up the reception's sound
    text: Test the microphone from the top table and cue the entrance song.
    length: 45 min
    after: []
    track: Music
  - id: entrance
    name: Seat the guests and announce the couple
    text: Call everyone through, and ask them to stand for the entrance.
    length: 15 min
    after: [drinks, sound]
  - id: starter
    name: Serve the starter
    text: Begin with the top table.
    length: 25 min
    after: [entrance, prepare]
  - id: plate-main
    name: Plate the main course
    text: Work table by table on hot plates.
    length: 25 min
    after: [entrance, prepare]
    track: Catering
  - id: main
    name: Serve the main course
    text: Clear only when a whole table has finished.
    length: about 45 min
    after: [starter, plate-main]
  - id: pour
    name: Pour the drinks for the toasts
    text: Give every guest a full glass and warn the speakers.
    length: 10 min
    track: Catering
  - id: speeches
    name: Speeches and toasts
    text: Introduce each speaker by name, and pause the service.
    length: about 25 min
  - id: cake
    name: Cut the wedding cake
    text: Let the photographer get in place first.
    length: 10 min
  - id: slice
    name: Slice the cake for the evening
    text: Cut it into fingers in the kitchen and label its allergens.
    length: 25 min
    track: Catering
  - id: dessert
    name: Serve dessert and coffee
    text: The couple can visit the tables now.
    length: 30 min
    after: [cake]
  - id: floor
    name: Get the dance floor ready
    text: Clear the floor, lower the lights and cue the first song.
    length: 20 min
    after: [cake]
    track: Music
  - id: first-dance
    name: First dance
    text: Gather the guests in a ring.
    length: 5 min
    after: [dessert, floor]
  - id: dancing
    name: Dancing and cake
    text: Open the floor and set out the cake. Call last orders before the final few songs.
    length: 150 min
    after: [first-dance, slice]
  - id: farewell
    name: Last dance and farewell
    text: See the couple off and check that everyone has a way home.
    length: 15 min
