title: Bean and rice burritos
otherNames: [burritos, veggie burritos, burrito bowls]
kind: taco
role: main
tags: [mexican, tex-mex, budget, vegetarian]
contains: [beans, rice, gluten, dairy, avocado, tomato, onion]
goesWith: [salsa, guacamole, corn-on-the-cob]
makes: 4 burritos
materials:
  - 150 g long-grain rice
  - 2 tins of pinto or black beans, 400 g each
  - 1 onion
  - 1 tbsp oil
  - 1 tbsp chipotle paste
  - 1 tsp ground cumin
  - 2 tomatoes
  - 1 avocado
  - 1 lime
  - 120 g Cheddar, grated
  - 4 large flour tortillas
  - Salt
steps:
  - id: rice
    name: Cook the burrito rice
    text: Bring the rice to the boil with 300 ml salted water, cover and cook on low until dry and tender.
    length: 16 to 18 min
    uses: [burner]
    track: Rice
  - id: beans
    name: Cook the chipotle beans
    text: Chop the onion and fry it in the oil. Add the chipotle, cumin and beans with a little of their liquid, and crush some as they thicken.
    length: about 12 min
    handsOn: true
    uses: [burner]
    after: []
  - id: dice
    name: Dice the tomato and avocado
    text: Dice both and toss with the lime juice and a pinch of salt.
    length: about 4 min
    handsOn: true
  - id: wrap
    name: Wrap and toast the burritos
    text: Warm the tortillas and fill with rice, beans, cheese and avocado. Fold in the sides, roll tightly and toast seam down in a dry pan.
    length: about 8 min
    handsOn: true
    uses: [burner]
    after: [dice, rice]
