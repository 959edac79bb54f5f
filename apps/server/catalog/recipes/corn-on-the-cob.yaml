title: Corn on the cob
otherNames: [corn, sweetcorn, sweet corn, boiled corn]
kind: vegetable
role: side
tags: [american, barbecue, summer, vegetarian, gluten-free]
contains: [corn, dairy]
makes: 4 servings
materials:
  - 4 corn cobs
  - 40 g butter
  - Flaky salt
steps:
  - id: water
    name: Boil water for the corn
    text: Half fill your largest pan with water, cover and bring to the boil.
    length: 10 to 12 min
    uses: [burner]
  - id: husk
    name: Husk the corn
    text: Pull off the leaves, rub away the silks and trim the stalks.
    length: about 4 min
    handsOn: true
    after: []
    track: Prep
  - id: boil
    name: Boil the corn
    text: Lower in the cobs and cook until the kernels are a deeper yellow and pierce easily.
    length: 5 to 7 min
    uses: [burner]
    after: [water, husk]
  - id: butter
    name: Butter the corn
    text: Lift out with tongs, roll in the butter and sprinkle with salt.
    length: about 2 min
    handsOn: true
    within: 5 min
