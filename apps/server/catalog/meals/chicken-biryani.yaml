title: Chicken biryani
otherNames: [biryani, dum biryani, biriyani]
kind: rice
role: main
tags: [indian, pakistani, spicy, party, gluten-free]
contains: [meat, chicken, dairy, rice, onion, garlic, chilli]
goesWith: [raita, naan, green-salad]
makes: 6 servings
materials:
  - 800 g boneless chicken thighs
  - 200 g plain yoghurt
  - 2 tbsp ginger and garlic paste
  - 1 tbsp garam masala
  - 1 tsp chilli powder
  - ½ tsp turmeric
  - 450 g basmati rice
  - 3 onions
  - 6 tbsp ghee
  - 4 cardamom pods
  - 1 cinnamon stick
  - A pinch of saffron in 4 tbsp warm milk
  - A handful each of mint and coriander
  - Salt
steps:
  - id: coat
    name: Coat the biryani chicken
    text: Halve the thighs and mix with the yoghurt, paste, ground spices and 1½ tsp salt.
    length: about 7 min
    handsOn: true
  - id: marinate
    name: Marinate the biryani chicken
    text: Cover and refrigerate.
    length: 1 h
  - id: onions
    name: Fry the biryani onions
    text: Slice the onions thinly and fry in the ghee in a heavy pot until deep brown. Lift out half for the top.
    length: about 20 min
    handsOn: true
    uses: [burner]
    after: []
    track: Onions
  - id: cook
    name: Cook the chicken in its marinade
    text: Add the chicken and marinade to the pot and simmer until the sauce clings.
    length: 10 to 12 min
    uses: [burner]
    after: [marinate, onions]
  - id: soak
    name: Soak the basmati
    text: Rinse the rice and leave it in cold water while a large pan of salted water comes to the boil with the cardamom and cinnamon.
    length: 25 min
    uses: [burner]
    after: []
    track: Rice
  - id: parboil
    name: Parboil the basmati
    text: Boil the drained rice until it is long but still hard at the core.
    length: 5 min
    uses: [burner]
    track: Rice
  - id: layer
    name: Layer the biryani
    text: Drain the rice and spread it over the chicken. Top with the herbs, saved onions and saffron milk, and seal with foil and a lid.
    length: about 5 min
    handsOn: true
    after: [parboil, cook]
    within: 0 min
  - id: steam
    name: Steam the biryani
    text: Cook on the lowest heat until the rice is tender and the chicken reads 74 °C (165 °F).
    length: 20 to 25 min
    uses: [burner]
  - id: rest
    name: Rest the biryani
    text: Keep it covered off the heat, then lift it out in layers.
    length: 10 min
    within: 0 min
