title: Crème brûlée
otherNames: [burnt cream, vanilla creme brulee]
kind: pudding
role: dessert
tags: [french, dinner party, make-ahead, vegetarian, gluten-free]
contains: [dairy, egg]
makes: 4 ramekins
materials:
  - 450 ml double cream
  - 2 tsp vanilla bean paste
  - 5 egg yolks
  - 90 g caster sugar
steps:
  - id: custard
    name: Make the brûlée custard
    text: Heat the cream and vanilla to just short of boiling. Stir the yolks with 50 g of the sugar and pour on the cream in a thin stream, stirring.
    length: about 9 min
    handsOn: true
    uses: [burner]
  - id: fill
    name: Fill the brûlée ramekins
    text: Strain into four ramekins in a roasting tin, and add hot water to the tin to come halfway up them.
    length: about 4 min
    handsOn: true
    within: 5 min
  - id: bake
    name: Bake the brûlée custards
    text: Bake at 160 °C (325 °F) until they tremble like jelly, at about 77 °C (170 °F).
    length: 28 to 35 min
    uses: [oven at 160 °C]
    within: 10 min
  - id: cool
    name: Cool the brûlée custards
    text: Lift them out of the water onto a rack.
    length: 30 min
    within: 0 min
  - id: chill
    name: Chill the brûlée custards
    text: Refrigerate uncovered so that the tops stay dry.
    length: 3 h
    within: 30 min
  - id: torch
    name: Caramelise the brûlées
    text: Sprinkle evenly with the remaining sugar and melt it to deep amber with a blowtorch, or close under a hot grill.
    length: about 6 min
    handsOn: true
  - id: harden
    name: Let the caramel harden
    text: Wait until the top cracks under a spoon.
    length: 3 min
    within: 0 min
