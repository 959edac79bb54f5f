title: Caprese salad
otherNames: [caprese, insalata caprese, tomato and mozzarella salad]
kind: salad
role: starter
tags: [italian, summer, no-cook, vegetarian, gluten-free]
contains: [tomato, dairy]
makes: 4 servings
materials:
  - 500 g ripe tomatoes
  - 250 g mozzarella
  - 15 basil leaves
  - 3 tbsp extra virgin olive oil
  - Flaky salt and black pepper
steps:
  - id: slice
    name: Slice the tomatoes and mozzarella
    text: Cut the tomatoes and mozzarella into 1 cm slices. Salt the tomatoes and lay the cheese on kitchen paper.
    length: about 5 min
    handsOn: true
  - id: temper
    name: Let the mozzarella lose its chill
    text: Leave both at room temperature, where they taste of much more.
    length: 15 min
  - id: arrange
    name: Arrange the caprese
    text: Overlap the slices on a platter, tuck in the basil and finish with the oil and pepper.
    length: about 3 min
    handsOn: true
