title: Steamed broccoli
otherNames: [broccoli, broccoli florets]
kind: vegetable
role: side
tags: [steamed, quick, healthy, vegetarian, vegan, dairy-free, gluten-free]
contains: [broccoli, lemon]
makes: 4 servings
materials:
  - 500 g broccoli
  - 1 tbsp olive oil
  - ½ lemon
  - Salt
steps:
  - id: cut
    name: Cut the broccoli into florets
    text: Divide the head into even florets. Peel the stalk and slice it into coins.
    length: about 4 min
    handsOn: true
  - id: water
    name: Heat the steamer for the broccoli
    text: Bring 3 cm of water to the boil in a pan under a steamer basket.
    length: 3 to 5 min
    uses: [burner]
  - id: steam
    name: Steam the broccoli
    text: Add the broccoli, cover and steam until a knife tip just enters the stems.
    length: 4 to 6 min
    uses: [burner]
    within: 5 min
  - id: dress
    name: Dress the broccoli
    text: Lift it out before it dulls and toss with the oil, a squeeze of lemon and a pinch of salt.
    length: about 1 min
    handsOn: true
    within: 1 min
