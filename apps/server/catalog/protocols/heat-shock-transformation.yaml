title: Heat-shock transformation
otherNames:
  [
    transformation,
    bacterial transformation,
    heat shock,
    transform E. coli,
    transform competent cells,
  ]
kind: plate
tags: [cloning, bacteria, microbiology, overnight]
makes: 1 plate of colonies
materials:
  - 50 µl chemically competent E. coli, such as DH5α
  - 1 to 5 µl of plasmid (about 1 ng) or ligation mix
  - 950 µl SOC medium at room temperature
  - An LB agar plate with the plasmid's antibiotic, warmed to 37 °C
  - Ice, a sterile spreader and a water bath already at 42 °C
steps:
  - id: thaw
    name: Thaw the competent cells on ice
    text: Take the tube straight from −80 °C to ice.
    length: 10 min
  - id: add-dna
    name: Add DNA to the competent cells
    text: Add the DNA and flick the tube four or five times. Do not vortex.
    length: about 2 min
    handsOn: true
    within: 5 min
  - id: ice
    name: Keep the cells and DNA on ice
    text: Leave the tube buried to its neck, without mixing.
    length: 30 min
    within: 0 min
  - id: shock
    name: Heat-shock the cells
    text: Hold the lower half of the tube still in water at 42 °C. If the cells' supplier gives another time, use theirs.
    length: 30 s
    handsOn: true
    uses: [water bath at 42 °C]
    within: 5 min
  - id: chill
    name: Put the shocked cells back on ice
    text: Plunge the tube straight into the ice.
    length: 2 min
    within: 0 min
  - id: add-soc
    name: Add SOC to the cells
    text: Add 950 µl of SOC, with no antibiotic.
    length: about 1 min
    handsOn: true
    within: 3 min
  - id: recover
    name: Let the transformed cells recover
    text: Shake at 37 °C and 250 rpm while they build up their resistance.
    length: 60 min
    uses: [shaking incubator at 37 °C]
    within: 5 min
  - id: spread
    name: Spread the cells on the plate
    text: Spread 100 µl evenly over the agar. Keep the rest at 4 °C in case colonies are few.
    length: about 3 min
    handsOn: true
    within: 20 min
  - id: absorb
    name: Let the spread plate dry
    text: Leave it lid up until the liquid has soaked in.
    length: 5 min
  - id: grow
    name: Grow the transformants overnight
    text: Incubate upside down at 37 °C.
    length: 14 to 16 h
    uses: [incubator at 37 °C]
    within: 30 min
  - id: count
    name: Check the plate for colonies
    text: Count the colonies, ignoring tiny satellites. Seal the plate and keep it at 4 °C, and autoclave the waste.
    length: about 3 min
    handsOn: true
    within: 120 min
