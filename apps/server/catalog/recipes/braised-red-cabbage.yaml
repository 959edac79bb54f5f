title: Braised red cabbage
otherNames: [red cabbage, spiced red cabbage, rotkohl]
kind: vegetable
role: side
tags: [british, german, christmas, make-ahead, vegetarian, gluten-free]
contains: [cabbage, apple, onion, dairy]
makes: 8 servings
materials:
  - 1 red cabbage, about 900 g
  - 1 onion
  - 2 apples
  - 30 g butter
  - 3 tbsp brown sugar
  - 80 ml cider vinegar
  - 150 ml water
  - 1 cinnamon stick
  - 1 tsp salt
steps:
  - id: shred
    name: Shred the red cabbage
    text: Quarter, core and shred the cabbage. Slice the onion, and peel and chop the apples.
    length: about 12 min
    handsOn: true
  - id: start
    name: Start the red cabbage
    text: Soften the onion in the butter in a heavy pot. Stir in the cabbage, apples, sugar, vinegar, water, cinnamon and salt.
    length: about 6 min
    handsOn: true
    uses: [burner]
  - id: braise
    name: Braise the red cabbage
    text: Cover and cook very gently, adding a splash of water if it dries, until soft and glossy. Take out the cinnamon.
    length: 70 to 90 min
    uses: [burner]
