title: Roast pork with crackling
otherNames: [roast pork, pork roast, pork loin, pork joint]
kind: roast
role: main
tags: [british, roast, sunday lunch, gluten-free, dairy-free]
contains: [meat, pork, onion]
goesWith: [roast-potatoes, glazed-carrots, steamed-broccoli, gravy, stuffing]
makes: 6 servings
materials:
  - 1.5 kg boned pork loin, rind on
  - 2 onions
  - 1 tbsp oil
  - 1 tbsp flaky salt
  - 1 tsp fennel seeds, crushed
  - Apple sauce, to serve
steps:
  - id: score
    name: Score and salt the pork
    text: Dry the rind very well and score it a finger's width apart without reaching the meat. Rub the oil and salt into the rind and the fennel into the flesh, and set the joint on the halved onions in a tin.
    length: about 10 min
    handsOn: true
  - id: crackle
    name: Start the pork crackling
    text: Roast at 220 °C (425 °F) to blister the rind.
    length: 25 min
    uses: [oven at 220 °C]
  - id: roast
    name: Roast the pork at 180 °C
    text: Turn the oven down to 180 °C (350 °F) and roast, without basting, until the centre reads at least 63 °C (145 °F).
    length: 50 to 65 min
    uses: [oven at 180 °C]
    within: 0 min
  - id: rest
    name: Rest the pork
    text: Leave it on a board uncovered, since foil would soften the crackling.
    length: 15 min
    within: 0 min
  - id: carve
    name: Carve the pork
    text: Lift off the crackling and snap it into strips. Slice the meat and serve with apple sauce.
    length: about 5 min
    handsOn: true
