title: Chocolate mousse
otherNames: [mousse, mousse au chocolat, chocolate pots]
kind: pudding
role: dessert
tags: [french, dinner party, no-bake, make-ahead, vegetarian, gluten-free]
contains: [chocolate, dairy, egg]
makes: 6 small glasses
materials:
  - 175 g dark chocolate
  - 30 g butter
  - 5 eggs, pasteurised or British Lion, as they stay raw
  - 40 g caster sugar
  - A pinch of salt
steps:
  - id: melt
    name: Melt the chocolate for the mousse
    text: Melt the chocolate with the butter in a large bowl over barely simmering water, then take it off the pan.
    length: about 6 min
    handsOn: true
    uses: [burner]
  - id: whites
    name: Whisk the whites for the mousse
    text: Separate the eggs. Whisk the whites with the salt until foamy, then add the sugar and whisk to glossy, drooping peaks.
    length: about 7 min
    handsOn: true
    uses: [mixer]
    within: 5 min
  - id: fold
    name: Fold the mousse
    text: Stir the yolks into the warm chocolate. Beat in a spoonful of the whites, fold in the rest lightly and spoon into glasses.
    length: about 5 min
    handsOn: true
    within: 2 min
  - id: chill
    name: Chill the mousse
    text: Refrigerate until softly set, and eat by the next day.
    length: 3 h
    within: 10 min
