title: School morning
otherNames:
  [
    school morning routine,
    get kids ready for school,
    kids ready for school,
    kids morning routine,
    school run,
    get ready for school,
  ]
kind: routine
steps:
  - id: wake
    name: Wake the children
    text: Open the curtains, and see that their feet reach the floor.
    length: about 5 min
    handsOn: true
  - id: dress
    name: Children wash and dress
    text: Lay out the clothes for younger ones.
    length: about 15 min
    track: Children
  - id: make
    name: Make breakfast
    text: Keep it to two choices.
    length: about 10 min
    handsOn: true
    after: [wake]
  - id: eat
    name: Children eat breakfast
    text: Leave screens off.
    length: about 15 min
    after: [dress, make]
    track: Children
  - id: pack
    name: Pack the lunches and school bags
    text: Check for homework, water bottles and sports kit.
    length: about 15 min
    handsOn: true
    after: [make]
  - id: teeth
    name: Children brush teeth and hair
    text: Send everyone to the toilet too.
    length: about 5 min
    after: [eat]
    track: Children
  - id: shoes
    name: Shoes, coats and out of the door
    text: Hand each child their own bag.
    length: about 10 min
    handsOn: true
    after: [teeth, pack]
