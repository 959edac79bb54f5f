title: Grilled cheese sandwich
otherNames: [grilled cheese, cheese toastie, toasted cheese sandwich, toastie]
kind: sandwich
role: main
tags: [american, lunch, quick, vegetarian]
contains: [gluten, dairy]
goesWith: [green-salad, coleslaw]
makes: 2 sandwiches
materials:
  - 4 slices of white or sourdough bread
  - 140 g Cheddar
  - 30 g soft butter
  - 1 tsp Dijon mustard
steps:
  - id: build
    name: Build the cheese sandwiches
    text: Grate the cheese. Butter the outsides of the bread to the edges, spread mustard inside and fill.
    length: about 4 min
    handsOn: true
  - id: fry
    name: Toast the cheese sandwiches
    text: Cook in a pan over a medium-low heat, pressing and turning once, until golden and oozing. Cut in half.
    length: 6 to 8 min
    handsOn: true
    uses: [burner]
