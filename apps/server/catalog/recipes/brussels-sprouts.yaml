title: Roast Brussels sprouts
otherNames: [brussels sprouts, sprouts, roasted brussels sprouts]
kind: vegetable
role: side
tags:
  [british, american, roast, christmas, thanksgiving, vegetarian, vegan, dairy-free, gluten-free]
contains: [brussels sprouts]
makes: 4 servings
materials:
  - 600 g Brussels sprouts
  - 3 tbsp olive oil
  - ½ tsp salt
  - 1 tbsp balsamic vinegar
  - 2 tsp maple syrup
steps:
  - id: trim
    name: Trim and halve the sprouts
    text: Shave off the bases, discard yellow leaves and halve the sprouts. Coat with the oil and salt and set them flat side down on a tray.
    length: about 9 min
    handsOn: true
  - id: roast
    name: Roast the sprouts
    text: Roast at 200 °C (400 °F) until well browned beneath and tender at the core.
    length: 22 to 28 min
    uses: [oven at 200 °C]
  - id: glaze
    name: Glaze the sprouts
    text: Spoon the vinegar and maple syrup over the hot tray and shake to coat.
    length: about 1 min
    handsOn: true
    within: 5 min
