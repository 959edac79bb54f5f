title: Basil pesto
otherNames: [pesto, pesto genovese, green pesto]
kind: sauce
role: sauce
tags: [italian, summer, quick, gluten-free]
contains: [basil, nuts, dairy, garlic]
makes: 4 servings
materials:
  - 40 g pine nuts
  - 80 g basil
  - 50 g Parmesan
  - 1 small garlic clove
  - 120 ml extra virgin olive oil
  - Salt
steps:
  - id: toast
    name: Toast the pine nuts
    text: Shake the nuts in a dry pan until lightly coloured, then tip them onto a plate to cool.
    length: about 3 min
    handsOn: true
    uses: [burner]
  - id: pick
    name: Pick the basil, grate the Parmesan
    text: Strip the basil leaves from their stalks and grate the cheese finely.
    length: about 5 min
    handsOn: true
  - id: blend
    name: Blend the pesto
    text: Pulse the nuts and garlic, then the basil and oil, in short bursts so that it stays cool and green. Stir in the Parmesan and salt to taste.
    length: about 3 min
    handsOn: true
    uses: [blender]
