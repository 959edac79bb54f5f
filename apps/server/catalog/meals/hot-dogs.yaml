title: Hot dogs
otherNames: [frankfurters, franks]
kind: sandwich
role: main
tags: [american, barbecue, bbq, quick, party]
contains: [meat, pork, gluten, onion]
goesWith: [coleslaw, potato-salad, corn-on-the-cob]
makes: 4 servings
materials:
  - 8 frankfurters
  - 8 hot dog buns
  - 1 onion
  - Mustard, ketchup and relish
steps:
  - id: prepare
    name: Split the buns and chop the onion
    text: Chop the onion finely, and set it out with the sauces.
    length: about 4 min
    handsOn: true
  - id: cook
    name: Brown the hot dogs
    text: Turn the frankfurters on a griddle pan or barbecue until blistered and steaming hot, 74 °C (165 °F).
    length: 6 to 8 min
    uses: [burner]
  - id: fill
    name: Toast and fill the hot dog buns
    text: Toast the buns cut side down, and put a frankfurter in each.
    length: about 3 min
    handsOn: true
