title: Gin and tonic
otherNames: [g&t, g and t, gin tonic]
kind: highball
role: drink
tags: [cocktail, british, aperitif, summer, vegetarian, vegan, dairy-free]
contains: [alcohol, lime]
makes: 2 glasses
materials:
  - 100 ml gin
  - 300 ml cold tonic water
  - ½ lime
  - Ice cubes
steps:
  - id: ice
    name: Ice the glasses and add the gin
    text: Fill two tall glasses to the brim with ice and pour half the gin into each.
    length: about 1 min
    handsOn: true
  - id: tonic
    name: Pour the tonic
    text: Run the tonic down the inside of each glass to keep its fizz. Cut the lime in two, squeeze a piece into each and stir once.
    length: about 1 min
    handsOn: true
    within: 2 min
