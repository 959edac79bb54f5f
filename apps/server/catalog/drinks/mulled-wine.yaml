title: Mulled wine
otherNames: [glühwein, vin chaud, hot spiced wine]
kind: wine
role: drink
tags: [christmas, winter, party, hot, gluten-free, dairy-free]
contains: [alcohol, orange]
makes: 6 small glasses
materials:
  - 750 ml red wine
  - 2 oranges
  - 70 g caster sugar
  - 2 cinnamon sticks
  - 5 cloves
  - 2 star anise
  - 100 ml water
steps:
  - id: oranges
    name: Prepare the oranges for mulling
    text: Pare the peel from one orange into a saucepan and squeeze in its juice. Slice the other for the glasses.
    length: about 4 min
    handsOn: true
  - id: syrup
    name: Simmer the spiced syrup
    text: Add the sugar, water, cinnamon, cloves and star anise and simmer to a light syrup.
    length: 6 to 8 min
    uses: [burner]
  - id: mull
    name: Mull the wine
    text: Pour in the wine and keep it steaming on the lowest heat. Boiling turns it bitter.
    length: 15 to 20 min
    uses: [burner]
  - id: ladle
    name: Ladle out the mulled wine
    text: Strain into heatproof glasses, each with a slice of orange.
    length: about 2 min
    handsOn: true
    within: 10 min
