title: Beef stew
otherNames: [beef casserole, stew, beef bourguignon, braised beef]
kind: stew
role: main
tags: [british, french, slow-cooked, winter, comfort food, dairy-free]
contains: [meat, beef, gluten, alcohol, carrot, onion, mushroom]
goesWith: [mashed-potatoes, green-beans, dinner-rolls, buttered-peas]
makes: 6 servings
materials:
  - 1.2 kg chuck or braising steak
  - 3 tbsp plain flour
  - 3 tbsp oil
  - 2 onions
  - 4 carrots
  - 250 g button mushrooms
  - 2 tbsp tomato purée
  - 350 ml red wine
  - 500 ml beef stock
  - 2 bay leaves
  - 4 sprigs of thyme
  - Salt and black pepper
steps:
  - id: cut
    name: Cut the stew beef and vegetables
    text: Cut the onions and carrots into thick pieces. Cut the beef into 4 cm cubes and toss with the flour, 1½ tsp salt and pepper.
    length: about 14 min
    handsOn: true
  - id: brown
    name: Brown the stewing beef
    text: Brown the beef in the oil in a casserole, in three batches so that it fries and doesn't steam.
    length: about 15 min
    handsOn: true
    uses: [burner]
  - id: deglaze
    name: Add the vegetables and wine
    text: Colour the vegetables in the same pot, add the purée and wine and scrape up the crust. Return the beef with the stock and herbs and bring to a simmer.
    length: about 9 min
    handsOn: true
    uses: [burner]
  - id: braise
    name: Braise the beef stew
    text: Cover and cook at 160 °C (325 °F) until the beef falls apart under a fork, far beyond a safe 63 °C (145 °F).
    length: 135 to 165 min
    uses: [oven at 160 °C]
  - id: skim
    name: Skim and season the stew
    text: Spoon off the fat, fish out the herbs and taste for salt.
    length: about 3 min
    handsOn: true
