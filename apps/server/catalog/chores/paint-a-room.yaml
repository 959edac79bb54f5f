title: Paint a room
otherNames:
  [
    paint the bedroom,
    paint the living room,
    paint the kitchen,
    paint the bathroom,
    paint the walls,
    paint the nursery,
  ]
kind: decorating
materials:
  - Wall paint
  - A roller, tray and angled brush
  - Masking tape and dust sheets
steps:
  - id: prepare
    name: Cover the floor and tape the edges
    text: Move the furniture to the middle, and wipe down the walls.
    length: about 45 min
    handsOn: true
  - id: first
    name: Paint the first coat
    text: Brush the edges of one wall, and roll it while they are wet.
    length: about 75 min
    handsOn: true
  - id: dry
    name: Let the first coat dry
    text: Air the room and wrap the roller. Go by the tin if it gives another time.
    length: 4 h
  - id: second
    name: Paint the second coat
    text: Take the walls in the same order.
    length: about 60 min
    handsOn: true
  - id: clear
    name: Peel the tape and wash the brushes
    text: Pull the tape slowly while the paint is still soft.
    length: about 20 min
    handsOn: true
