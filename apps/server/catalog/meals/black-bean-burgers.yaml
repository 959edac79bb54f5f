title: Black bean burgers
otherNames: [veggie burgers, bean burgers, vegan burgers]
kind: burger
role: main
tags: [american, barbecue, budget, vegetarian, vegan, dairy-free]
contains: [beans, gluten, onion, avocado, tomato]
goesWith: [potato-wedges, corn-on-the-cob, green-salad, coleslaw]
makes: 4 burgers
materials:
  - 2 tins of black beans, 400 g each
  - 60 g dried breadcrumbs
  - 4 spring onions
  - 1 tbsp chipotle paste
  - 1 tsp ground cumin
  - 1 tbsp ground flaxseed
  - 3 tbsp oil
  - 4 vegan burger buns
  - 1 avocado
  - 1 tomato
  - ¾ tsp salt
steps:
  - id: mash
    name: Mash and shape the bean burgers
    text: Stir the flaxseed with 3 tbsp water. Drain and dry the beans, mash them roughly and work in the flax, crumbs, sliced spring onions, chipotle, cumin and salt, then press into four patties.
    length: about 12 min
    handsOn: true
  - id: chill
    name: Chill the bean burgers
    text: Firm them up in the fridge.
    length: 20 min
  - id: fry
    name: Fry the bean burgers
    text: Fry in the oil over a medium heat, turning once with care, until crusty and hot through.
    length: 8 to 10 min
    handsOn: true
    uses: [burner]
  - id: build
    name: Build the bean burgers
    text: Crush the avocado on to the buns and add the patties and sliced tomato.
    length: about 4 min
    handsOn: true
