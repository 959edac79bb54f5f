title: Custard
otherNames: [vanilla custard, pouring custard, crème anglaise]
kind: sauce
role: sauce
tags: [british, sweet, comfort, vegetarian, gluten-free]
contains: [dairy, egg]
makes: 6 servings
materials:
  - 500 ml whole milk
  - 100 ml double cream
  - 1 tsp vanilla bean paste
  - 4 egg yolks
  - 50 g caster sugar
  - 1 tbsp cornflour
steps:
  - id: yolks
    name: Whisk the yolks for the custard
    text: Whisk the yolks, sugar and cornflour to a smooth paste in a large bowl.
    length: about 3 min
    handsOn: true
  - id: warm
    name: Warm the milk for the custard
    text: Heat the milk, cream and vanilla gently until small bubbles ring the pan.
    length: 4 to 6 min
    uses: [burner]
  - id: thicken
    name: Stir the custard until thick
    text: Whisk the hot milk into the yolks, return it all to the pan and stir over a low heat, without boiling, until a finger leaves a trail on the spoon.
    length: about 7 min
    handsOn: true
    uses: [burner]
    within: 2 min
