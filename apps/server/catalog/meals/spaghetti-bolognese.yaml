title: Spaghetti bolognese
otherNames: [bolognese, spag bol, ragu, spaghetti with meat sauce, spaghetti]
kind: pasta
role: main
tags: [italian, family, weeknight]
contains: [meat, beef, gluten, dairy, alcohol, tomato, onion, carrot, celery, garlic]
goesWith: [garlic-bread, green-salad, steamed-broccoli]
makes: 4 servings
materials:
  - 500 g minced beef
  - 1 onion
  - 1 carrot
  - 1 celery stick
  - 2 garlic cloves
  - 2 tbsp olive oil
  - 2 tbsp tomato purée
  - 125 ml red wine
  - 400 g tinned chopped tomatoes
  - 200 ml beef stock
  - 1 bay leaf
  - 400 g spaghetti
  - 40 g Parmesan, grated
  - Salt and black pepper
steps:
  - id: chop
    name: Dice the bolognese vegetables
    text: Cut the onion, carrot and celery into tiny dice and crush the garlic.
    length: about 8 min
    handsOn: true
  - id: brown
    name: Brown the beef and vegetables
    text: Fry the beef in the oil over a high heat until well browned. Add the vegetables and stir until soft, then add the purée and wine and let the wine boil away.
    length: about 14 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the bolognese
    text: Add the tomatoes, stock, bay and 1 tsp salt. Simmer gently, stirring now and then, until rich and thick, which takes the beef well past a safe 71 °C (160 °F).
    length: 40 to 50 min
    uses: [burner]
  - id: water
    name: Boil water for the spaghetti
    text: Bring 4 litres of water to the boil with 1 tbsp salt.
    length: about 10 min
    uses: [burner]
    after: []
    track: Pasta
  - id: boil
    name: Boil the spaghetti
    text: Stir the spaghetti in and boil until just firm to the bite.
    length: 9 to 11 min
    uses: [burner]
    track: Pasta
  - id: toss
    name: Drain and sauce the spaghetti
    text: Drain, keeping a cup of the water. Toss with the sauce, loosen with a splash of the water and serve with the Parmesan.
    length: about 3 min
    handsOn: true
    after: [boil, simmer]
    within: 0 min
