title: Hot chocolate
otherNames: [hot cocoa, cocoa, drinking chocolate]
kind: coffee
role: drink
tags: [winter, christmas, hot, vegetarian, gluten-free]
contains: [chocolate, dairy]
makes: 2 mugs
materials:
  - 500 ml whole milk
  - 70 g dark chocolate
  - 1 tbsp cocoa powder
  - 1 tbsp light brown sugar
  - A pinch of salt
steps:
  - id: chop
    name: Chop the chocolate for the mugs
    text: Chop the chocolate into fine shards. In a saucepan, stir the cocoa, sugar and salt to a paste with a splash of the milk.
    length: about 2 min
    handsOn: true
  - id: warm
    name: Warm the milk for the hot chocolate
    text: Add the rest of the milk and heat on medium-low until it steams.
    length: 4 to 5 min
    uses: [burner]
  - id: whisk
    name: Whisk and pour the hot chocolate
    text: Whisk in the chocolate until melted and frothy, and pour into mugs.
    length: about 2 min
    handsOn: true
    uses: [burner]
    within: 1 min
