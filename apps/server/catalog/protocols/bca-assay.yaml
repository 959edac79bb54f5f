title: BCA protein assay
otherNames: [BCA, BCA assay, bicinchoninic acid assay, protein quantification, protein assay]
kind: microplate
tags: [protein, assay, biochemistry]
makes: 8 standards and up to 24 samples, in triplicate
materials:
  - 20 ml BCA reagent A
  - 400 µl BCA reagent B (copper sulphate, collected as chemical waste)
  - 200 µl BSA standard, 2 mg/ml
  - 80 µl of each sample, free of DTT, mercaptoethanol and strong chelators
  - The samples' buffer, for dilutions
  - A clear flat-bottomed 96-well plate
steps:
  - id: standards
    name: Dilute the BCA standards
    text: Halve the BSA six times, 100 µl into 100 µl of buffer, for seven standards from 2,000 to 31 µg/ml. Buffer alone is the blank.
    length: about 8 min
    handsOn: true
  - id: plate
    name: Plate the BCA standards and samples
    text: Put 25 µl of each in three wells. Dilute strong lysates 1 in 5 first.
    length: about 15 min
    handsOn: true
  - id: reagent
    name: Add the BCA working reagent
    text: Mix reagents A and B until clear green. Add 200 µl to each well with a multichannel pipette, shake briefly and cover.
    length: about 5 min
    handsOn: true
  - id: incubate
    name: Incubate the BCA plate
    text: Keep at 37 °C as the purple colour forms.
    length: 30 min
    uses: [incubator at 37 °C]
    within: 2 min
  - id: cool
    name: Cool the BCA plate
    text: Stand it on the bench.
    length: 5 min
    within: 0 min
  - id: read
    name: Read the BCA plate at 562 nm
    text: Uncover and read promptly, since the colour keeps deepening.
    length: about 3 min
    handsOn: true
    uses: [plate reader]
    within: 5 min
  - id: calculate
    name: Work out the BCA concentrations
    text: Subtract the blank, fit the standard curve, read each sample from it and multiply by its dilution.
    length: about 8 min
    handsOn: true
