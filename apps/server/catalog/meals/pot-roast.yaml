title: Slow-cooker pot roast
otherNames: [pot roast, chuck roast, crockpot roast]
kind: stew
role: main
tags: [american, comfort, dairy-free]
contains: [meat, beef, onion, carrot]
goesWith: [mashed-potatoes, green-beans, dinner-rolls]
makes: 6 servings
materials:
  - 1.5 kg beef chuck in one piece
  - 2 onions
  - 4 carrots
  - 400 ml beef stock
  - 2 tbsp tomato purée
  - 1 tbsp cornflour
  - 1 tbsp oil
  - 2 tsp salt
steps:
  - id: chop
    name: Cut the pot roast vegetables
    text: Quarter the onions, cut the carrots into thick lengths and put them in the slow cooker.
    length: about 7 min
    handsOn: true
  - id: sear
    name: Sear the chuck
    text: Salt the beef and brown it well all over in the oil. Lay it on the vegetables, then boil the stock and purée in the pan and pour them over.
    length: about 12 min
    handsOn: true
    uses: [burner]
  - id: braise
    name: Slow-cook the pot roast
    text: Cover and cook on low until a fork twists easily in the meat.
    length: 8 to 9 h
    uses: [slow cooker]
    within: 5 min
  - id: finish
    name: Thicken the juices and slice the beef
    text: Boil the juices with the cornflour slaked in cold water, and pour them over the sliced meat.
    length: about 8 min
    handsOn: true
    uses: [burner]
