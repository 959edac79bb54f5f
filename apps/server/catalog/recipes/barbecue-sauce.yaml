title: Barbecue sauce
otherNames: [bbq sauce, barbeque sauce]
kind: sauce
role: sauce
tags: [american, barbecue, make-ahead, vegetarian, vegan, dairy-free]
contains: [tomato, garlic, mustard]
makes: 400 ml
materials:
  - 250 g tomato ketchup
  - 80 ml cider vinegar
  - 60 g dark brown sugar
  - 1 tbsp black treacle
  - 1 tbsp Dijon mustard
  - 2 tsp smoked paprika
  - 1 tsp garlic granules
  - 80 ml water
steps:
  - id: whisk
    name: Whisk the barbecue sauce together
    text: Whisk the ketchup, vinegar, sugar, treacle, mustard, paprika, garlic granules and water in a small pan.
    length: about 4 min
    handsOn: true
  - id: simmer
    name: Simmer the barbecue sauce
    text: Cook on low, scraping the bottom occasionally, until dark and sticky.
    length: 15 to 20 min
    uses: [burner]
  - id: cool
    name: Cool the barbecue sauce
    text: Let it thicken off the heat before serving or bottling.
    length: 15 min
    within: 0 min
