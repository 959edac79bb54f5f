title: Wash the car
otherNames: [car wash, clean the car, detail the car, car detailing]
kind: car
steps:
  - id: rinse
    name: Rinse the car and scrub the wheels
    text: Park in the shade, and keep one brush for the wheels alone.
    length: about 12 min
    handsOn: true
  - id: wash
    name: Shampoo and rinse the car
    text: Work from the roof down, rinsing the mitt after each panel.
    length: about 18 min
    handsOn: true
  - id: dry
    name: Dry the car
    text: Use a microfibre towel before the water leaves spots.
    length: about 8 min
    handsOn: true
    within: 0 min
  - id: inside
    name: Vacuum and wipe inside the car
    text: Shake out the mats, and slide the seats to reach beneath them.
    length: about 17 min
    handsOn: true
    after: []
  - id: glass
    name: Polish the car windows
    text: Do both sides, and the mirrors.
    length: about 5 min
    handsOn: true
    after: [dry, inside]
