title: PCR purification
otherNames: [PCR cleanup, PCR clean-up, DNA cleanup, column cleanup]
kind: tube
tags: [dna, cloning, molecular biology]
makes: 30 µl of clean PCR product
materials:
  - 50 µl finished PCR, with a product over 100 bp
  - 250 µl binding buffer (contains guanidine, so no bleach)
  - 750 µl wash buffer with ethanol added
  - 30 µl elution buffer
  - A silica spin column and two 1.5 ml tubes
steps:
  - id: mix
    name: Mix the PCR with binding buffer
    text: Add five volumes of buffer to one of PCR, or the ratio that your kit gives, and move it all to the column.
    length: about 2 min
    handsOn: true
  - id: bind
    name: Spin the PCR product onto the column
    text: Spin at 16,000 × g. Primers, nucleotides and enzyme pass through.
    length: 1 min
    uses: [centrifuge]
  - id: wash
    name: Wash the PCR clean-up column
    text: Empty the collection tube, add the wash buffer and spin for 1 min. Empty it again and repeat the spin to dry the membrane.
    length: about 4 min
    handsOn: true
    uses: [centrifuge]
  - id: add-elution
    name: Wet the column with elution buffer
    text: Over a labelled clean tube, add 30 µl without touching the membrane with the tip.
    length: about 1 min
    handsOn: true
  - id: stand
    name: Let the clean-up column stand
    text: Leave it upright at room temperature.
    length: 1 min
  - id: elute
    name: Elute the clean PCR product
    text: Spin for 1 min at 16,000 × g. The DNA is ready to digest, sequence or freeze.
    length: about 2 min
    handsOn: true
    uses: [centrifuge]
