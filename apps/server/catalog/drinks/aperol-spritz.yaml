title: Aperol spritz
otherNames: [spritz, spritz veneziano]
kind: wine
role: drink
tags: [cocktail, italian, aperitif, summer, dairy-free]
contains: [alcohol, orange]
makes: 2 glasses
materials:
  - 180 ml cold prosecco
  - 120 ml Aperol
  - 60 ml soda water
  - ½ orange
  - Ice cubes
steps:
  - id: glasses
    name: Ready the spritz glasses
    text: Slice the orange and layer it with ice in two large wine glasses.
    length: about 1 min
    handsOn: true
  - id: pour
    name: Pour the spritzes
    text: Add the prosecco first, so that the Aperol mixes as it sinks through, then the Aperol and the soda.
    length: about 2 min
    handsOn: true
    within: 3 min
