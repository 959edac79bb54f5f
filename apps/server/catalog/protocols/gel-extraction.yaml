title: Gel extraction
otherNames: [gel purification, gel purify, DNA gel extraction, band extraction]
kind: gel
tags: [dna, cloning, molecular biology]
makes: 30 µl of purified DNA
materials:
  - An agarose gel that has been run, with the band you want
  - 1.2 ml gel-dissolving buffer (guanidine thiocyanate, never to be mixed with bleach or acid)
  - 400 µl isopropanol (flammable)
  - 750 µl wash buffer with ethanol added
  - 30 µl elution buffer
  - A silica spin column, a clean scalpel, and 2 ml and 1.5 ml tubes
steps:
  - id: cut
    name: Cut the band out of the gel
    text: Cut close around the band under blue light. If you must use UV, shield your face and skin and work fast, as it damages the DNA too.
    length: about 5 min
    handsOn: true
    uses: [imager]
  - id: weigh
    name: Weigh the gel slice and add buffer
    text: Weigh it in a tared 2 ml tube, up to 400 mg. Add 300 µl of dissolving buffer for each 100 mg.
    length: about 2 min
    handsOn: true
  - id: dissolve
    name: Dissolve the gel slice
    text: Warm at 50 °C, vortexing now and then, until no gel can be seen.
    length: about 10 min
    uses: [heat block at 50 °C]
  - id: bind
    name: Bind the gel DNA to the column
    text: Mix in 100 µl of isopropanol for each 100 mg of gel. Load up to 750 µl at a time, spinning for 1 min at 16,000 × g and discarding what runs through.
    length: about 4 min
    handsOn: true
    uses: [centrifuge]
    within: 5 min
  - id: add-wash
    name: Add wash buffer to the gel column
    text: Pipette on 750 µl.
    length: about 1 min
    handsOn: true
  - id: soak
    name: Let the wash buffer draw out the salt
    text: Stand the column in a rack.
    length: 3 min
  - id: dry
    name: Spin the gel column dry
    text: Spin for 1 min, tip away the wash, and spin the empty column for 1 min.
    length: about 3 min
    handsOn: true
    uses: [centrifuge]
  - id: add-elution
    name: Add elution buffer to the gel column
    text: Set the column in a fresh tube and drop 30 µl on the middle of the membrane.
    length: about 1 min
    handsOn: true
  - id: stand
    name: Let the gel column stand
    text: Waiting raises the yield from so small a volume.
    length: 2 min
  - id: elute
    name: Elute the DNA fragment
    text: Spin for 1 min at 16,000 × g. Keep the fragment on ice or at −20 °C.
    length: about 2 min
    handsOn: true
    uses: [centrifuge]
