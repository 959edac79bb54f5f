title: Mojito
otherNames: [mojitos, rum mojito]
kind: highball
role: drink
tags: [cocktail, cuban, summer, party, vegetarian, vegan, dairy-free, gluten-free]
contains: [alcohol, lime, mint]
makes: 2 glasses
materials:
  - 100 ml white rum
  - 2 limes
  - 4 tsp caster sugar
  - 20 mint leaves and 2 sprigs
  - 120 ml soda water
  - Crushed ice
steps:
  - id: muddle
    name: Muddle the mint and lime
    text: Squeeze a lime into each tall glass and stir in the sugar until it dissolves. Add the mint leaves and bruise them without shredding.
    length: about 3 min
    handsOn: true
  - id: churn
    name: Churn the mojitos
    text: Share out the rum, half fill with crushed ice and lift the mint through with a long spoon.
    length: about 1 min
    handsOn: true
  - id: top
    name: Top up the mojitos
    text: Heap with more ice, add the soda and plant a mint sprig in each.
    length: about 1 min
    handsOn: true
    within: 2 min
