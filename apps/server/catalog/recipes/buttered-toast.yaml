title: Buttered toast
otherNames: [toast]
kind: bread
role: bread
tags: [breakfast, quick, vegetarian]
contains: [gluten, dairy]
makes: 4 servings
materials:
  - 4 slices of bread
  - 30 g soft butter
steps:
  - id: toast
    name: Toast the bread
    text: Toast the slices until golden on both sides.
    length: about 3 min
  - id: butter
    name: Butter the toast
    text: Spread it to the edges while it is hot.
    length: about 1 min
    handsOn: true
