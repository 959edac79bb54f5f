title: cDNA synthesis
otherNames: [reverse transcription, first-strand synthesis, RT reaction, make cDNA, cDNA]
kind: tube
tags: [rna, gene expression, molecular biology]
makes: 20 µl of cDNA and a no-RT control
materials:
  - 2 µg DNase-treated total RNA
  - 2 µl random hexamers, 50 µM
  - 2 µl dNTP mix, 10 mM each
  - 8 µl 5× first-strand buffer
  - 4 µl 0.1 M DTT
  - 2 µl RNase inhibitor, 40 units/µl
  - 1 µl M-MLV reverse transcriptase, 200 units/µl
  - RNase-free water, two PCR tubes and ice
steps:
  - id: prime
    name: Mix the RNA with primers and dNTPs
    text: In each of two tubes on ice, put 1 µg of RNA, 1 µl of hexamers, 1 µl of dNTPs and water to 12 µl.
    length: about 6 min
    handsOn: true
  - id: denature
    name: Denature the RNA
    text: Heat at 65 °C to open its folds.
    length: 5 min
    uses: [thermocycler]
  - id: chill
    name: Snap-chill the RNA
    text: Move the tubes straight from the hot block to ice.
    length: 2 min
    within: 0 min
  - id: enzyme
    name: Add buffer and reverse transcriptase
    text: Give each tube 4 µl of buffer, 2 µl of DTT and 1 µl of inhibitor. Add 1 µl of enzyme to one and 1 µl of water to the control. Mix gently and spin briefly.
    length: about 4 min
    handsOn: true
    within: 15 min
  - id: transcribe
    name: Run the reverse transcription
    text: Run 25 °C for 10 min, 37 °C for 50 min and 70 °C for 15 min, then hold at 4 °C. Engineered enzymes work hotter, so follow their own sheet.
    length: 75 min
    uses: [thermocycler]
    within: 10 min
  - id: store
    name: Store the cDNA
    text: Freeze at −20 °C. For qPCR, dilute a portion 1 in 10.
    length: about 2 min
    handsOn: true
