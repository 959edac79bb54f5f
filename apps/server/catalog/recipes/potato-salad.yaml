title: Potato salad
otherNames: [new potato salad, creamy potato salad]
kind: salad
role: side
tags: [american, barbecue, picnic, make-ahead, vegetarian, gluten-free, dairy-free]
contains: [potato, egg, onion, mustard]
makes: 6 servings
materials:
  - 1 kg waxy new potatoes
  - 2 tsp salt
  - 2 tbsp cider vinegar
  - 150 g mayonnaise
  - 2 tsp Dijon mustard
  - 4 spring onions
  - 4 small gherkins
  - 10 g chives
  - Black pepper
steps:
  - id: halve
    name: Halve the new potatoes
    text: Wash the potatoes and halve or quarter them into bite-sized pieces.
    length: about 5 min
    handsOn: true
  - id: boil
    name: Boil the new potatoes
    text: Cover with cold water, add the salt, bring to the boil and simmer until just tender.
    length: 18 to 22 min
    uses: [burner]
  - id: drain
    name: Drain the potatoes and add vinegar
    text: Drain, spread on a tray and sprinkle with the vinegar while hot.
    length: about 2 min
    handsOn: true
    within: 2 min
  - id: cool
    name: Cool the potatoes for the salad
    text: Leave until barely warm, or the mayonnaise will turn oily.
    length: 30 min
  - id: dressing
    name: Mix the potato salad dressing
    text: Finely chop the spring onions, gherkins and chives. Stir them into the mayonnaise with the mustard and plenty of pepper.
    length: about 5 min
    handsOn: true
    after: []
    track: Dressing
  - id: fold
    name: Dress the potato salad
    text: Fold the potatoes through the dressing without breaking them.
    length: about 2 min
    handsOn: true
    after: [cool, dressing]
  - id: chill
    name: Chill the potato salad
    text: Cover and keep in the fridge until you serve.
    length: 30 min
    within: 10 min
