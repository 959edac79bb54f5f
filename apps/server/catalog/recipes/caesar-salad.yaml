title: Caesar salad
otherNames: [caesar]
kind: salad
role: side
tags: [american, italian, quick]
contains: [fish, egg, dairy, gluten, lettuce, garlic]
makes: 4 servings
materials:
  - 2 romaine hearts
  - 80 g croutons
  - 4 tbsp mayonnaise
  - 3 anchovy fillets
  - 1 garlic clove
  - ½ lemon
  - 40 g Parmesan
steps:
  - id: dressing
    name: Make the Caesar dressing
    text: Mash the anchovies and garlic, and stir in the mayonnaise, lemon juice and half the cheese, grated.
    length: about 5 min
    handsOn: true
  - id: toss
    name: Toss the Caesar salad
    text: Tear the washed lettuce, coat it in the dressing and top with the croutons and remaining cheese.
    length: about 4 min
    handsOn: true
