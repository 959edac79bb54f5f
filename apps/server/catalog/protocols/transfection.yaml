title: Lipid transfection
otherNames:
  [transfection, transfect cells, lipofection, transient transfection, Lipofectamine transfection]
kind: microplate
tags: [cell culture, mammalian cells, dna, overnight]
makes: one 6-well plate
materials:
  - 3 million adherent cells in suspension, such as HEK293
  - 25 ml complete medium without antibiotics
  - 15 µg endotoxin-free plasmid
  - 36 µl cationic lipid reagent, such as Lipofectamine 2000
  - 1.5 ml reduced-serum medium
  - A 6-well plate and two sterile 2 ml tubes
steps:
  - id: seed
    name: Seed the cells for transfection
    text: Put 500,000 cells in 2 ml of complete medium in each well.
    length: about 10 min
    handsOn: true
    uses: [hood]
  - id: attach
    name: Grow the cells to 70–90% confluence
    text: Incubate at 37 °C in 5% CO₂.
    length: 18 to 24 h
    uses: [incubator at 37 °C]
    within: 5 min
  - id: mix
    name: Mix the DNA and lipid
    text: Dilute the plasmid in 750 µl of reduced-serum medium and the lipid in another 750 µl, then combine gently. Use your reagent's own ratio if it differs.
    length: about 7 min
    handsOn: true
    uses: [hood]
  - id: complex
    name: Let the DNA-lipid complexes form
    text: Leave at room temperature without shaking.
    length: 15 min
    within: 0 min
  - id: add
    name: Drip the complexes onto the cells
    text: Scatter 250 µl in drops over each well and rock the plate back and forth.
    length: about 4 min
    handsOn: true
    uses: [hood]
    within: 5 min
  - id: uptake
    name: Incubate the cells with the complexes
    text: Return the plate to 37 °C.
    length: 4 to 6 h
    uses: [incubator at 37 °C]
    within: 5 min
  - id: change
    name: Change the transfection medium
    text: Replace it with 2 ml of warm complete medium a well, run down the wall so that the cells stay attached.
    length: about 5 min
    handsOn: true
    uses: [hood]
  - id: express
    name: Let the cells express the plasmid
    text: Incubate at 37 °C, towards the longer time for the most protein.
    length: 24 to 48 h
    uses: [incubator at 37 °C]
    within: 5 min
  - id: check
    name: Check the transfected cells
    text: Judge their health and, with a fluorescent reporter, the share that glow. They are ready to harvest or assay.
    length: about 10 min
    handsOn: true
    uses: [microscope]
