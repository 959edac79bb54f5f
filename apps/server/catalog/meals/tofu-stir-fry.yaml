title: Crispy tofu stir-fry
otherNames: [tofu stir-fry, tofu, vegetable stir-fry, veggie stir-fry]
kind: stir-fry
role: main
tags: [chinese, asian, weeknight, healthy, vegetarian, vegan, dairy-free]
contains: [soy, gluten, sesame, pepper, carrot, peas, garlic]
goesWith: [steamed-rice, steamed-broccoli, egg-fried-rice]
makes: 4 servings
materials:
  - 450 g firm tofu
  - 3 tbsp cornflour
  - 1 red pepper
  - 1 carrot
  - 150 g mangetout
  - 2 garlic cloves
  - 3 cm ginger
  - 4 tbsp soy sauce
  - 1 tbsp rice vinegar
  - 1 tbsp maple syrup
  - 4 tbsp oil
  - 1 tbsp sesame seeds
steps:
  - id: press
    name: Press the tofu
    text: Wrap the block in a tea towel and stand a heavy pan on it.
    length: 15 min
  - id: slice
    name: Slice the vegetables for the tofu
    text: Slice the pepper and carrot thinly. Grate the garlic and ginger into the soy sauce, vinegar, syrup and 4 tbsp water.
    length: about 8 min
    handsOn: true
    after: []
    track: Vegetables
  - id: crisp
    name: Fry the tofu until crisp
    text: Cube the tofu, roll it in the cornflour and fry in 3 tbsp oil until golden on most sides. Lift it out.
    length: about 10 min
    handsOn: true
    uses: [burner]
    after: [press]
  - id: toss
    name: Toss the tofu with the vegetables
    text: Stir-fry all the vegetables in the remaining oil, add the sauce and tofu and toss until sticky. Sprinkle with sesame.
    length: 4 to 5 min
    handsOn: true
    uses: [burner]
    after: [crisp, slice]
