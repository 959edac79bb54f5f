title: Pork chops with apple
otherNames: [pork chops, pan-fried pork chops, pork steaks]
kind: steak
role: main
tags: [weeknight, quick, autumn, gluten-free]
contains: [meat, pork, dairy, apple]
goesWith: [mashed-potatoes, green-beans, glazed-carrots, sauteed-spinach]
makes: 4 servings
materials:
  - 4 pork chops, 2.5 cm thick
  - 2 eating apples
  - 1 tbsp oil
  - 25 g butter
  - 8 sage leaves
  - 150 ml apple juice
  - 1 tbsp wholegrain mustard
  - Salt and black pepper
steps:
  - id: season
    name: Season the pork chops
    text: Core the apples and cut them into wedges. Snip the fat of each chop so that it lies flat, and season well.
    length: about 6 min
    handsOn: true
  - id: fry
    name: Fry the pork chops
    text: Stand the chops on their fat in the oil to crisp it, then fry both sides until the centre reads 63 °C (145 °F).
    length: 10 to 12 min
    handsOn: true
    uses: [burner]
  - id: rest
    name: Rest the pork chops
    text: Keep them on a warm plate.
    length: 6 min
    within: 0 min
  - id: apples
    name: Fry the apples in the pork pan
    text: Brown the apples in the butter with the sage, add the juice and mustard and boil to a syrup.
    length: about 6 min
    handsOn: true
    uses: [burner]
    after: [fry]
    track: Apples
  - id: serve
    name: Serve the pork chops
    text: Spoon the apples and their sauce over the chops.
    length: about 1 min
    handsOn: true
    after: [rest, apples]
