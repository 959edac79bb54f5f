title: Piña colada
otherNames: [frozen pina colada, colada]
kind: highball
role: drink
tags: [cocktail, caribbean, summer, party, blended, vegetarian, vegan, dairy-free, gluten-free]
contains: [alcohol, pineapple, coconut, lime]
makes: 2 glasses
materials:
  - 120 ml white rum
  - 90 ml sweetened cream of coconut
  - 180 ml pineapple juice
  - ½ lime
  - 250 g ice
  - 2 pineapple wedges
steps:
  - id: blend
    name: Blend the piña coladas
    text: Put the rum, cream of coconut, pineapple juice and the lime's juice in a blender with the ice, and blend to a smooth slush.
    length: about 3 min
    handsOn: true
    uses: [blender]
  - id: pour
    name: Pour the piña coladas
    text: Pour into tall glasses and notch a pineapple wedge onto each rim.
    length: about 1 min
    handsOn: true
    within: 1 min
