title: Chicken Caesar salad
otherNames: [chicken caesar, chicken salad]
kind: salad
role: main
tags: [american, lunch, summer, quick]
contains: [meat, chicken, fish, egg, dairy, gluten, lettuce, garlic]
goesWith: [garlic-bread, potato-wedges]
makes: 4 servings
materials:
  - 3 chicken breasts
  - 2 romaine lettuces
  - 150 g ciabatta
  - 4 tbsp olive oil
  - 5 tbsp mayonnaise
  - 4 anchovy fillets
  - 1 garlic clove
  - ½ lemon
  - 50 g Parmesan
  - Salt and black pepper
steps:
  - id: croutons
    name: Fry the croutons
    text: Tear the bread and turn it in 3 tbsp oil over a medium heat until crunchy.
    length: about 6 min
    handsOn: true
    uses: [burner]
  - id: fry
    name: Fry the chicken for the salad
    text: Halve the breasts into thin fillets, season and fry in the remaining oil to 74 °C (165 °F).
    length: 10 to 12 min
    handsOn: true
    uses: [burner]
  - id: rest
    name: Rest the salad chicken
    text: Let it cool a little so that it won't wilt the leaves.
    length: 7 min
    within: 0 min
  - id: dressing
    name: Make the Caesar dressing
    text: Mash the anchovies and garlic, then mix with the mayonnaise, lemon juice, half the Parmesan, grated, and a spoonful of water.
    length: about 5 min
    handsOn: true
    after: []
    track: Dressing
  - id: toss
    name: Toss the Caesar salad
    text: Coat the washed, torn lettuce in dressing and top with sliced chicken, croutons and shaved Parmesan.
    length: about 5 min
    handsOn: true
    after: [rest, dressing]
