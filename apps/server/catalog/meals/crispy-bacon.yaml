title: Crispy bacon
otherNames: [bacon, oven bacon, bacon rashers, streaky bacon]
kind: egg
role: breakfast
tags: [brunch, gluten-free, dairy-free]
contains: [meat, pork]
makes: 4 servings
materials:
  - 12 rashers of streaky bacon
steps:
  - id: lay
    name: Lay out the bacon
    text: Line a rimmed tray with foil and lay the rashers side by side without overlapping.
    length: about 2 min
    handsOn: true
  - id: bake
    name: Bake the bacon
    text: Bake at 200 °C (400 °F) until the fat is golden and the rashers are crisp, which is far past a safe 63 °C (145 °F). There is no need to turn them.
    length: 14 to 18 min
    uses: [oven at 200 °C]
  - id: drain
    name: Drain the bacon
    text: Lift the rashers on to kitchen paper, minding the hot fat.
    length: about 1 min
    handsOn: true
    within: 1 min
