title: Roast potatoes
otherNames: [roasties, roasted potatoes, crispy potatoes]
kind: potato
role: side
tags: [british, roast, christmas, vegetarian, vegan, dairy-free, gluten-free]
contains: [potato]
makes: 4 servings
materials:
  - 1 kg floury potatoes, such as Maris Piper or russet
  - 5 tbsp sunflower oil
  - 2 tsp salt
steps:
  - id: peel
    name: Peel and cut the potatoes
    text: Peel the potatoes and cut them into 5 cm chunks.
    length: about 8 min
    handsOn: true
  - id: parboil
    name: Parboil the potatoes
    text: Cover with cold water, add half the salt, bring to the boil and simmer until the edges soften but the middles are still firm.
    length: 15 to 18 min
    uses: [burner]
  - id: toss
    name: Drain and oil the potatoes
    text: Drain well and shake in the dry pan to roughen the edges. Turn in the oil and remaining salt in a large roasting tin, leaving gaps between the pieces.
    length: about 3 min
    handsOn: true
    within: 2 min
  - id: roast
    name: Roast the potatoes
    text: Roast at 200 °C (400 °F), turning once, until deep gold and crisp all over.
    length: 45 to 55 min
    uses: [oven at 200 °C]
