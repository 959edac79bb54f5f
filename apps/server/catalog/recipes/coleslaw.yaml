title: Coleslaw
otherNames: [slaw, cole slaw, cabbage salad]
kind: salad
role: side
tags: [american, barbecue, picnic, no-cook, make-ahead, vegetarian, gluten-free, dairy-free]
contains: [cabbage, carrot, onion, egg, mustard]
makes: 6 servings
materials:
  - 500 g white cabbage
  - 2 carrots
  - ½ red onion
  - 150 g mayonnaise
  - 1½ tbsp cider vinegar
  - 2 tsp Dijon mustard
  - 1 tsp sugar
  - ½ tsp salt
steps:
  - id: shred
    name: Shred the coleslaw vegetables
    text: Core the cabbage and slice it and the onion as finely as you can. Peel and coarsely grate the carrots.
    length: about 10 min
    handsOn: true
  - id: dress
    name: Dress the coleslaw
    text: Stir the mayonnaise, vinegar, mustard, sugar and salt in a large bowl, then work in the vegetables.
    length: about 3 min
    handsOn: true
  - id: chill
    name: Chill the coleslaw
    text: Refrigerate until the cabbage relaxes, and stir again to serve.
    length: 30 min
