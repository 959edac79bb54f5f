title: Pigs in blankets
otherNames: [sausages in bacon]
kind: roast
role: side
tags: [british, christmas, dairy-free]
contains: [meat, pork, gluten]
makes: 8 servings
materials:
  - 16 chipolatas
  - 8 rashers of streaky bacon
steps:
  - id: wrap
    name: Wrap the sausages in bacon
    text: Halve the rashers, wind one piece round each sausage and lay them seam down on a tray.
    length: about 8 min
    handsOn: true
  - id: bake
    name: Bake the pigs in blankets
    text: Bake at 200 °C (400 °F) until the bacon is crisp and the centres reach 71 °C (160 °F).
    length: 25 to 30 min
    uses: [oven at 200 °C]
