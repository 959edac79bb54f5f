title: Green salad
otherNames: [salad, side salad, garden salad, mixed leaves, tossed salad]
kind: salad
role: side
tags: [french, no-cook, quick, healthy, vegetarian, vegan, dairy-free, gluten-free]
contains: [lettuce, cucumber, mustard]
makes: 4 servings
materials:
  - 1 round or cos lettuce
  - 50 g rocket
  - ½ cucumber
  - 3 tbsp extra virgin olive oil
  - 1 tbsp white wine vinegar
  - 1 tsp Dijon mustard
  - Salt and black pepper
steps:
  - id: leaves
    name: Wash the salad leaves
    text: Wash the lettuce and rocket, dry them well and tear any large leaves. Slice the cucumber thinly.
    length: about 5 min
    handsOn: true
  - id: dressing
    name: Whisk the vinaigrette
    text: In the salad bowl, whisk the mustard and vinegar with salt and pepper, then trickle in the oil.
    length: about 2 min
    handsOn: true
  - id: toss
    name: Toss the green salad
    text: Add the leaves and cucumber just before eating and turn until every leaf shines.
    length: about 1 min
    handsOn: true
