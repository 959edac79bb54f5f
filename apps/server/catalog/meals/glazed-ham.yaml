title: Honey-glazed ham
otherNames: [ham, glazed ham, baked ham, gammon, roast gammon, christmas ham]
kind: roast
role: main
tags: [british, american, roast, christmas, easter, dairy-free]
contains: [meat, pork, onion]
goesWith: [mashed-potatoes, cauliflower-cheese, green-beans, glazed-carrots, dinner-rolls]
makes: 8 servings
materials:
  - 2 kg boneless mild-cure gammon
  - 1 onion
  - 2 bay leaves
  - 10 peppercorns
  - 4 tbsp honey
  - 2 tbsp Dijon mustard
  - 3 tbsp brown sugar
  - 20 cloves
steps:
  - id: pot
    name: Put the gammon in its pot
    text: Cover the gammon with cold water and add the halved onion, bay and peppercorns.
    length: about 4 min
    handsOn: true
  - id: simmer
    name: Simmer the gammon
    text: Bring slowly to the boil, skim, and keep at a gentle simmer under a lid.
    length: 100 to 110 min
    uses: [burner]
  - id: glaze
    name: Score and glaze the ham
    text: Lift it into a lined tin and cut away the rind, leaving the fat. Score diamonds, stud with the cloves and spread with the honey, mustard and sugar.
    length: about 12 min
    handsOn: true
  - id: bake
    name: Bake the ham
    text: Bake at 200 °C (400 °F), basting once, until lacquered and at least 63 °C (145 °F) in the centre.
    length: 25 to 30 min
    uses: [oven at 200 °C]
  - id: rest
    name: Rest the ham
    text: Spoon the glaze over once more and leave it on a board.
    length: 15 min
    within: 0 min
  - id: carve
    name: Carve the ham
    text: Cut thin slices with a long knife.
    length: about 5 min
    handsOn: true
