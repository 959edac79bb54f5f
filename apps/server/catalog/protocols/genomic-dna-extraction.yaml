title: Genomic DNA extraction
otherNames: [DNA extraction, DNA isolation, gDNA extraction, extract DNA, gDNA prep]
kind: tube
tags: [dna, genotyping, molecular biology]
makes: 100 µl of genomic DNA from animal tissue
materials:
  - Up to 25 mg animal tissue
  - 180 µl tissue lysis buffer
  - 20 µl proteinase K, 20 mg/ml
  - 200 µl binding buffer (contains guanidine, so keep it from bleach)
  - 200 µl absolute ethanol
  - 500 µl each of the kit's first and second wash buffers
  - 100 µl elution buffer
  - A silica spin column, collection tubes, 1.5 ml tubes and a scalpel
steps:
  - id: mince
    name: Mince the tissue into lysis buffer
    text: Cut it as finely as you can, put it in a tube with the lysis buffer and proteinase K, and vortex.
    length: about 5 min
    handsOn: true
  - id: digest
    name: Digest the tissue with proteinase K
    text: Keep at 56 °C, vortexing occasionally, until no pieces remain.
    length: 1 to 3 h
    uses: [heat block at 56 °C]
  - id: load
    name: Load the tissue lysate on the column
    text: Vortex in the binding buffer, then the ethanol. Pipette everything onto the column, including any precipitate.
    length: about 3 min
    handsOn: true
  - id: bind
    name: Spin the genomic DNA onto the column
    text: Spin at 6,000 × g.
    length: 1 min
    uses: [centrifuge]
  - id: wash
    name: Wash the genomic DNA column
    text: In a new collection tube, add the first wash and spin for 1 min at 6,000 × g. Change the tube again and add the second wash.
    length: about 3 min
    handsOn: true
    uses: [centrifuge]
  - id: dry
    name: Spin the genomic DNA column dry
    text: Spin at full speed, 16,000 to 20,000 × g.
    length: 3 min
    uses: [centrifuge]
  - id: add-elution
    name: Add buffer to elute the genomic DNA
    text: Lift the column into a clean tube without splashing its tip, and add 100 µl of elution buffer.
    length: about 1 min
    handsOn: true
  - id: stand
    name: Let the genomic DNA column stand
    text: Leave at room temperature.
    length: 2 min
  - id: elute
    name: Elute and measure the genomic DNA
    text: Spin for 1 min at 6,000 × g. Expect an A260/A280 of 1.7 to 1.9, and store at −20 °C.
    length: about 5 min
    handsOn: true
    uses: [centrifuge]
