title: RNA extraction
otherNames: [RNA isolation, TRIzol extraction, TRIzol, RNA prep, extract RNA, RNA purification]
kind: tube
tags: [rna, gene expression, molecular biology]
makes: 30 µl of total RNA
materials:
  - About 1 million cultured cells, such as one well of a 6-well plate
  - 1 ml phenol-guanidine reagent, such as TRIzol (toxic and corrosive)
  - 200 µl chloroform (toxic)
  - 500 µl isopropanol
  - 1 ml 75% ethanol, made with RNase-free water
  - 30 µl RNase-free water
  - RNase-free tubes and filter tips
  - A fume cupboard, gloves, eye protection and a bottle for phenol waste
steps:
  - id: lyse
    name: Lyse the cells in phenol reagent
    text: Remove the medium. In the fume cupboard, add 1 ml of reagent, pipette until smooth and move to a tube.
    length: about 3 min
    handsOn: true
    uses: [hood]
  - id: stand
    name: Let the RNA lysate stand
    text: Leave at room temperature to free the RNA from its proteins.
    length: 5 min
  - id: chloroform
    name: Shake the lysate with chloroform
    text: Add 200 µl, cap tightly and shake hard by hand until evenly milky.
    length: about 2 min
    handsOn: true
    uses: [hood]
  - id: settle
    name: Let the layers begin to separate
    text: Stand the tube upright at room temperature.
    length: 3 min
  - id: separate
    name: Spin to separate the phases
    text: Spin at 12,000 × g and 4 °C.
    length: 15 min
    uses: [centrifuge at 4 °C]
  - id: collect
    name: Move the top layer into isopropanol
    text: Take about 450 µl of the colourless top layer without touching the white interface. Mix it with 500 µl of isopropanol in a new tube.
    length: about 3 min
    handsOn: true
    uses: [hood]
    within: 5 min
  - id: precipitate
    name: Precipitate the RNA
    text: Leave the closed tube on the bench.
    length: 10 min
  - id: pellet
    name: Pellet the RNA
    text: Spin at 12,000 × g and 4 °C, with the hinge outwards so that you know where the pellet is.
    length: 10 min
    uses: [centrifuge at 4 °C]
  - id: wash
    name: Wash the RNA pellet
    text: Pipette the liquid into the phenol waste, add 1 ml of 75% ethanol and vortex briefly.
    length: about 2 min
    handsOn: true
    uses: [hood]
    within: 5 min
  - id: respin
    name: Spin down the washed RNA
    text: Spin at 7,500 × g and 4 °C.
    length: 5 min
    uses: [centrifuge at 4 °C]
  - id: drain
    name: Take the ethanol off the RNA
    text: Remove it all, finishing with a fine tip.
    length: about 2 min
    handsOn: true
    within: 5 min
  - id: dry
    name: Air-dry the RNA pellet
    text: Leave the lid open until the edge turns glassy. A bone-dry pellet is hard to dissolve.
    length: 5 to 10 min
    within: 0 min
  - id: resuspend
    name: Resuspend the RNA
    text: Pipette up and down in 30 µl of RNase-free water.
    length: about 1 min
    handsOn: true
    within: 2 min
  - id: warm
    name: Warm the RNA to dissolve it
    text: Heat at 55 °C.
    length: 10 min
    uses: [heat block at 55 °C]
    within: 5 min
  - id: measure
    name: Measure and freeze the RNA
    text: Put it on ice and read 1 µl on a spectrophotometer. Clean RNA has an A260/A280 near 2.0. Store at −80 °C.
    length: about 4 min
    handsOn: true
    within: 5 min
