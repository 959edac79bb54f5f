title: Honey-roast parsnips
otherNames: [parsnips, roast parsnips, roasted parsnips]
kind: vegetable
role: side
tags: [british, roast, christmas, vegetarian, gluten-free, dairy-free]
contains: [parsnip, honey]
makes: 4 servings
materials:
  - 700 g parsnips
  - 3 tbsp sunflower oil
  - ½ tsp salt
  - 1½ tbsp honey
  - 4 thyme sprigs
steps:
  - id: quarter
    name: Peel and quarter the parsnips
    text: Peel the parsnips and quarter them lengthways, cutting out any woody core. Toss in a tin with the oil and salt.
    length: about 7 min
    handsOn: true
  - id: roast
    name: Roast the parsnips
    text: Roast at 200 °C (400 °F) until tender and lightly coloured.
    length: 28 to 32 min
    uses: [oven at 200 °C]
  - id: honey
    name: Add honey to the parsnips
    text: Turn them in the honey and thyme, which would burn if added sooner.
    length: about 1 min
    handsOn: true
    within: 5 min
  - id: glaze
    name: Caramelise the parsnips
    text: Put back in the oven until sticky and dark at the tips.
    length: 8 to 10 min
    uses: [oven at 200 °C]
    within: 5 min
