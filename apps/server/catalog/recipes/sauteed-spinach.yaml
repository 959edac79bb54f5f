title: Sautéed spinach
otherNames: [spinach, wilted spinach, garlic spinach, wilted greens]
kind: vegetable
role: side
tags: [italian, quick, healthy, vegetarian, vegan, dairy-free, gluten-free]
contains: [spinach, garlic, lemon]
makes: 4 servings
materials:
  - 500 g spinach
  - 3 garlic cloves
  - 2 tbsp olive oil
  - ½ lemon
  - Salt
steps:
  - id: wash
    name: Wash the spinach
    text: Wash the leaves, pull off any tough stems and spin dry. Slice the garlic.
    length: about 4 min
    handsOn: true
  - id: wilt
    name: Wilt the spinach
    text: Warm the garlic in the oil in a wide pan until pale gold. Raise the heat and add the spinach by handfuls, turning until it collapses. Pour off the liquid and season with salt and lemon juice.
    length: about 5 min
    handsOn: true
    uses: [burner]
