title: Restriction digest
otherNames:
  [digest, restriction enzyme digest, restriction digestion, double digest, diagnostic digest]
kind: tube
tags: [dna, cloning, molecular biology]
makes: one 50 µl digest
materials:
  - 1 µg DNA
  - 1 µl (10 to 20 units) of each restriction enzyme
  - 5 µl of a 10× buffer that suits every enzyme used
  - Nuclease-free water to 50 µl
  - A 1.5 ml tube and ice
steps:
  - id: thaw
    name: Thaw the digest buffer and DNA
    text: Thaw both completely. Leave the enzymes in the freezer until you need them.
    length: about 5 min
  - id: mix
    name: Set up the digest
    text: Combine the water, buffer and DNA, and add the enzymes last, at no more than a tenth of the volume. Flick to mix and spin briefly.
    length: about 5 min
    handsOn: true
  - id: digest
    name: Digest the DNA
    text: Incubate at 37 °C, which suits most enzymes. Check the datasheet of yours.
    length: 60 min
    uses: [water bath at 37 °C]
  - id: move
    name: Move the digest to the heat block
    text: Check that heat stops your enzymes. Some need 80 °C, and a few, such as BamHI, must be removed on a column instead.
    length: about 1 min
    handsOn: true
    within: 30 min
  - id: inactivate
    name: Heat-inactivate the restriction enzymes
    text: Heat the closed tube at 65 °C.
    length: 20 min
    uses: [heat block at 65 °C]
  - id: store
    name: Put the digest on ice
    text: Spin down the condensation. Use the cut DNA now or store it at −20 °C.
    length: about 1 min
    handsOn: true
