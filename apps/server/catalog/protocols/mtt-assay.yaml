title: MTT assay
otherNames: [MTT, cell viability assay, cytotoxicity assay, cell proliferation assay]
kind: microplate
tags: [cell culture, mammalian cells, assay, overnight]
makes: one 96-well plate
materials:
  - 7 ml adherent cells at 50,000 to 100,000 a millilitre
  - 20 ml complete medium
  - The test compound and its solvent
  - 700 µl sterile MTT, 5 mg/ml in PBS (a suspected mutagen, kept dark)
  - 7 ml DMSO
  - 5 ml sterile PBS
  - A flat-bottomed 96-well culture plate and foil
steps:
  - id: seed
    name: Seed the MTT plate
    text: Put 100 µl of cells in the inner wells, leaving three with medium alone as blanks. Fill the outer ring with 100 µl of PBS to slow evaporation.
    length: about 15 min
    handsOn: true
    uses: [hood]
  - id: attach
    name: Let the cells attach to the MTT plate
    text: Incubate at 37 °C in 5% CO₂.
    length: 18 to 24 h
    uses: [incubator at 37 °C]
    within: 5 min
  - id: treat
    name: Add the test compound
    text: Replace the medium with 100 µl of each dose in medium, in triplicate. Include untreated wells, and keep the solvent equal in all and under 0.5%.
    length: about 20 min
    handsOn: true
    uses: [hood]
  - id: expose
    name: Incubate the cells with the compound
    text: Return the plate to 37 °C. Lengthen this step if your experiment needs a longer exposure.
    length: 24 h
    uses: [incubator at 37 °C]
    within: 0 min
  - id: add-mtt
    name: Add the MTT
    text: In dim light, add 10 µl to every inner well, blanks included.
    length: about 5 min
    handsOn: true
    uses: [hood]
    within: 15 min
  - id: convert
    name: Let the formazan crystals form
    text: Incubate at 37 °C while living cells turn the dye purple.
    length: 3 h
    uses: [incubator at 37 °C]
    within: 0 min
  - id: add-dmso
    name: Replace the medium with DMSO
    text: Draw the medium off into chemical waste without disturbing the crystals, and add 100 µl of DMSO to each well.
    length: about 8 min
    handsOn: true
    uses: [hood]
    within: 10 min
  - id: dissolve
    name: Dissolve the formazan
    text: Shake the plate wrapped in foil.
    length: 15 min
    uses: [rocker]
    within: 5 min
  - id: read
    name: Read the MTT plate at 570 nm
    text: Subtract the blanks and give each dose as a percentage of the untreated wells.
    length: about 5 min
    handsOn: true
    uses: [plate reader]
    within: 40 min
