title: Hot toddy
otherNames: [hot whisky, hot whiskey, toddy]
kind: tea
role: drink
tags: [scottish, irish, winter, hot, vegetarian, dairy-free]
contains: [alcohol, lemon, honey]
makes: 1 mug
materials:
  - 50 ml whisky
  - 1 tbsp honey
  - ½ lemon
  - 3 cloves
  - 150 ml water
steps:
  - id: kettle
    name: Boil the kettle for the toddy
    text: Bring the water to the boil.
    length: about 2 min
  - id: mix
    name: Mix the toddy
    text: Cut a slice from the lemon and stud it with the cloves. Melt the honey in the hot water in a mug, squeeze in the rest of the lemon and add the whisky and the slice.
    length: about 2 min
    handsOn: true
    within: 3 min
  - id: steep
    name: Let the toddy steep
    text: Leave until the cloves scent it and it is cool enough to sip.
    length: 2 min
    within: 0 min
