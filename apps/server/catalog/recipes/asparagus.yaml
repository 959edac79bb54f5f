title: Roast asparagus
otherNames: [asparagus, roasted asparagus, asparagus spears]
kind: vegetable
role: side
tags: [spring, easter, roast, quick, vegetarian, vegan, dairy-free, gluten-free]
contains: [asparagus, lemon]
makes: 4 servings
materials:
  - 500 g asparagus
  - 1 tbsp olive oil
  - ½ lemon
  - Salt and black pepper
steps:
  - id: snap
    name: Trim the asparagus
    text: Snap the woody ends off the asparagus. Roll the spears in the oil on a tray with salt and pepper.
    length: about 4 min
    handsOn: true
  - id: roast
    name: Roast the asparagus
    text: Roast at 200 °C (400 °F) until the tips crisp and a spear bends slightly when lifted. Thin spears are ready first.
    length: 8 to 12 min
    uses: [oven at 200 °C]
  - id: lemon
    name: Finish the asparagus with lemon
    text: Move to a plate, grate over a little lemon zest and add a squeeze of juice.
    length: about 1 min
    handsOn: true
    within: 2 min
