title: Lasagne
otherNames: [lasagna, beef lasagne, lasagne al forno]
kind: bake
role: main
tags: [italian, pasta, baked, family]
contains: [meat, beef, dairy, gluten, egg, tomato, onion, carrot, celery, garlic]
goesWith: [green-salad, garlic-bread, steamed-broccoli]
makes: 6 servings
materials:
  - 600 g minced beef
  - 1 onion
  - 1 carrot
  - 1 celery stick
  - 2 garlic cloves
  - 2 tbsp olive oil
  - 2 tbsp tomato purée
  - 800 g tinned chopped tomatoes
  - 1 tsp dried oregano
  - 60 g butter
  - 60 g plain flour
  - 750 ml milk
  - Nutmeg
  - 12 dried lasagne sheets, the kind that need no boiling
  - 125 g mozzarella
  - 60 g Parmesan, grated
  - Salt and black pepper
steps:
  - id: chop
    name: Chop the lasagne vegetables
    text: Chop the onion, carrot, celery and garlic finely.
    length: about 8 min
    handsOn: true
  - id: brown
    name: Brown the beef for the lasagne
    text: Soften the vegetables in the oil in a wide pan, add the beef and fry over a high heat, breaking it up, until no pink is left.
    length: about 12 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the meat sauce
    text: Stir in the purée, tomatoes, oregano, 150 ml water and 1 tsp salt, and simmer half covered until thick.
    length: 30 to 35 min
    uses: [burner]
  - id: white
    name: Make the white sauce
    text: Melt the butter, stir in the flour and let it foam. Whisk in the milk a little at a time and simmer until it coats a spoon, then season with salt and nutmeg.
    length: about 10 min
    handsOn: true
    uses: [burner]
    after: []
    track: White sauce
  - id: layer
    name: Layer the lasagne
    text: In a 20 × 30 cm dish build four layers of meat sauce, pasta and white sauce. Finish with the torn mozzarella and the Parmesan.
    length: about 10 min
    handsOn: true
    after: [simmer, white]
  - id: bake
    name: Bake the lasagne
    text: Bake at 200 °C (400 °F) until browned and bubbling, a knife slides through the pasta and the centre reads 74 °C (165 °F).
    length: 35 to 40 min
    uses: [oven at 200 °C]
  - id: settle
    name: Let the lasagne settle
    text: Leave it out of the oven so that it cuts into clean squares.
    length: 10 min
    within: 0 min
