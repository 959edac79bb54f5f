title: Tomato bruschetta
otherNames: [bruschetta, tomato crostini, bruschetta al pomodoro]
kind: bread
role: starter
tags: [italian, summer, party, vegetarian, vegan, dairy-free]
contains: [tomato, garlic, gluten]
makes: 4 servings
materials:
  - 400 g ripe tomatoes
  - 12 basil leaves
  - 4 tbsp extra virgin olive oil
  - ½ tsp salt
  - 8 slices of ciabatta
  - 1 garlic clove
steps:
  - id: dice
    name: Dice the bruschetta tomatoes
    text: Dice the tomatoes and mix with the torn basil, salt and half the oil.
    length: about 6 min
    handsOn: true
  - id: steep
    name: Let the tomatoes steep
    text: Leave out of the fridge to grow juicy.
    length: 15 min
  - id: toast
    name: Toast the ciabatta
    text: Char the ciabatta on both sides in a hot griddle pan and rub each slice with the cut garlic.
    length: about 5 min
    handsOn: true
    uses: [burner]
    after: [dice]
    track: Toast
  - id: top
    name: Top the bruschetta
    text: Pile on the tomatoes, leaving their liquid behind, and trickle with the remaining oil.
    length: about 3 min
    handsOn: true
    after: [toast, steep]
    within: 15 min
