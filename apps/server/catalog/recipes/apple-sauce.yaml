title: Apple sauce
otherNames: [stewed apples]
kind: sauce
role: sauce
tags: [british, vegetarian, vegan, gluten-free, dairy-free]
contains: [apple]
makes: 6 servings
materials:
  - 500 g cooking apples
  - 2 tbsp sugar
steps:
  - id: peel
    name: Peel and chop the apples
    text: Put them in a pan with the sugar and 3 tbsp water.
    length: about 5 min
    handsOn: true
  - id: stew
    name: Stew the apples
    text: Cover and cook gently until they collapse when stirred.
    length: 12 to 15 min
    uses: [burner]
