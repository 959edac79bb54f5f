title: Greek salad
otherNames: [horiatiki, village salad, feta salad]
kind: salad
role: side
tags: [greek, mediterranean, summer, no-cook, vegetarian, gluten-free]
contains: [tomato, cucumber, pepper, onion, olive, dairy]
makes: 4 servings
materials:
  - 500 g ripe tomatoes
  - 1 cucumber
  - 1 green pepper
  - ½ red onion
  - 80 g Kalamata olives
  - 200 g feta
  - 4 tbsp extra virgin olive oil
  - 1 tbsp red wine vinegar
  - 1 tsp dried oregano
  - Salt
steps:
  - id: cut
    name: Cut the Greek salad vegetables
    text: Cut the tomatoes into wedges, the cucumber into thick half-moons, and the pepper and onion into thin rings.
    length: about 8 min
    handsOn: true
  - id: dress
    name: Dress the Greek salad
    text: Toss with the olives, vinegar, a little salt and half the oil. Lay the feta on top in slabs and finish with the oregano and remaining oil.
    length: about 3 min
    handsOn: true
