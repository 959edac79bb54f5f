title: qPCR
otherNames: [quantitative PCR, real-time PCR, RT-qPCR, qRT-PCR, SYBR Green qPCR]
kind: microplate
tags: [dna, rna, gene expression, molecular biology]
makes: '48 wells of 20 µl: 2 genes, 6 samples and 2 controls, in triplicate'
materials:
  - 540 µl 2× SYBR Green master mix, with ROX if your instrument needs it
  - Primer pairs for the target and a reference gene, each primer at 10 µM
  - 6 cDNA samples diluted 1 in 10, 15 µl of each
  - 15 µl no-RT control
  - 500 µl nuclease-free water
  - An optical 96-well plate and seal
steps:
  - id: thaw
    name: Thaw the qPCR reagents
    text: Thaw the master mix, primers and cDNA on ice, with the master mix shaded from light.
    length: about 15 min
  - id: mix
    name: Make a qPCR mix for each gene
    text: For each gene, combine 270 µl of master mix, 13.5 µl of each primer and 189 µl of water, which is enough for 27 wells.
    length: about 8 min
    handsOn: true
  - id: fill
    name: Fill the qPCR plate
    text: Put 18 µl of each mix in 24 wells. Add 2 µl of cDNA, no-RT control or water to three wells of each gene, with a new tip every time. Press the seal down firmly.
    length: about 20 min
    handsOn: true
  - id: spin
    name: Spin the qPCR plate
    text: Spin at 1,000 × g against a balance plate to clear bubbles.
    length: 1 min
    uses: [centrifuge]
  - id: load
    name: Set up the qPCR run
    text: Name the wells in the real-time cycler. Unless your mix says otherwise, set 95 °C for 10 min, then 40 cycles of 95 °C for 15 s and 60 °C for 1 min with a reading, then a melt curve from 65 to 95 °C.
    length: about 5 min
    handsOn: true
    uses: [thermocycler]
  - id: cycle
    name: Run the qPCR and melt curve
    text: Leave the instrument shut until the melt curve ends.
    length: 95 to 115 min
    uses: [thermocycler]
    within: 0 min
  - id: review
    name: Check the curves and export Cq values
    text: Look for one melt peak for each gene, replicates within half a cycle of each other and no product in the controls. Discard the plate unopened.
    length: about 10 min
    handsOn: true
