title: Espresso martini
otherNames: [vodka espresso, coffee martini]
kind: cocktail
role: drink
tags: [after dinner, party, shaken, vegetarian, vegan, dairy-free]
contains: [alcohol, coffee, caffeine]
makes: 2 glasses
materials:
  - 100 ml vodka
  - 50 ml coffee liqueur
  - 18 g finely ground coffee
  - 15 ml sugar syrup
  - 6 coffee beans
  - Ice cubes
steps:
  - id: brew
    name: Pull the espresso for the martinis
    text: Brew the ground coffee into 60 ml of espresso.
    length: about 3 min
    handsOn: true
  - id: cool
    name: Let the espresso cool
    text: Leave it in a cold cup so that it won't melt the ice.
    length: 5 min
  - id: shake
    name: Shake and pour the espresso martinis
    text: Shake the espresso, vodka, liqueur and syrup with plenty of ice as hard as you can. Strain quickly into two coupes and float three beans on each foam.
    length: about 2 min
    handsOn: true
    uses: [shaker]
    within: 10 min
