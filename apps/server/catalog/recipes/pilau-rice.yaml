title: Pilau rice
otherNames: [pilaf, rice pilaf, pulao, yellow rice]
kind: rice
role: side
tags: [indian, curry night, vegetarian, gluten-free]
contains: [rice, onion, dairy]
makes: 4 servings
materials:
  - 300 g basmati rice
  - 1 onion
  - 30 g ghee or butter
  - 1 tsp cumin seeds
  - 5 cardamom pods
  - 4 cloves
  - 1 cinnamon stick
  - 2 bay leaves
  - ½ tsp turmeric
  - 1 tsp salt
  - 475 ml boiling water
steps:
  - id: wash
    name: Wash the basmati
    text: Swirl the rice in several changes of water, then cover it with fresh cold water.
    length: about 2 min
    handsOn: true
  - id: soak
    name: Soak the basmati
    text: Leave to soak, which lets the grains cook long and separate.
    length: 20 min
  - id: onion
    name: Fry the onion and pilau spices
    text: Slice the onion thinly and fry it in the ghee until golden. Add the cumin, cardamom, cloves, cinnamon and bay and stir until fragrant.
    length: about 10 min
    handsOn: true
    uses: [burner]
    after: []
    track: Spices
  - id: coat
    name: Stir the rice into the spices
    text: Drain the rice and turn it gently in the pan with the turmeric and salt. Pour in the boiling water.
    length: about 2 min
    handsOn: true
    uses: [burner]
    after: [soak, onion]
  - id: cook
    name: Cook the pilau
    text: Put on a tight lid and cook over a very low heat until the water has gone.
    length: 10 min
    uses: [burner]
    within: 0 min
  - id: stand
    name: Let the pilau stand
    text: Leave covered off the heat. Fork through as you serve, picking out the whole spices.
    length: 8 min
    within: 0 min
