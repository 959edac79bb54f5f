title: Garlic green beans
otherNames: [green beans, french beans, string beans, haricots verts]
kind: vegetable
role: side
tags: [french, thanksgiving, quick, vegetarian, gluten-free]
contains: [green beans, garlic, dairy]
makes: 4 servings
materials:
  - 450 g green beans
  - 2 garlic cloves
  - 20 g butter
  - Salt and black pepper
steps:
  - id: water
    name: Boil water for the green beans
    text: Bring a large pan of well-salted water to the boil.
    length: 6 to 8 min
    uses: [burner]
  - id: trim
    name: Trim the green beans
    text: Cut the stalk ends off the beans and slice the garlic thinly.
    length: about 5 min
    handsOn: true
    after: []
    track: Prep
  - id: boil
    name: Boil the green beans
    text: Add the beans and cook uncovered until bright green and tender with a slight bite.
    length: 4 to 5 min
    uses: [burner]
    after: [water, trim]
  - id: toss
    name: Toss the beans in garlic butter
    text: Drain. Soften the garlic in the butter in the same pan, then toss the beans in it with some pepper.
    length: about 3 min
    handsOn: true
    uses: [burner]
    within: 1 min
