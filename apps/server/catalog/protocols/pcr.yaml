title: PCR
otherNames:
  [
    polymerase chain reaction,
    standard PCR,
    Taq PCR,
    endpoint PCR,
    DNA amplification,
    genotyping PCR,
  ]
kind: tube
tags: [dna, molecular biology, amplification]
makes: 8 reactions of 25 µl, for a product of up to 1 kb
materials:
  - 112.5 µl 2× Taq master mix
  - 4.5 µl each of forward and reverse primer, 10 µM
  - Template DNA, 1 µl a reaction (about 1 ng of plasmid or 50 ng of genomic DNA)
  - 100 µl nuclease-free water
  - A strip of 8 PCR tubes, filter tips and ice
steps:
  - id: thaw
    name: Thaw the PCR reagents
    text: Thaw the master mix, primers and templates, then keep them on ice.
    length: about 10 min
  - id: mix
    name: Make the PCR mix
    text: On ice, combine 112.5 µl of master mix, 4.5 µl of each primer and 94.5 µl of water. This allows one spare reaction.
    length: about 5 min
    handsOn: true
  - id: template
    name: Fill the PCR tubes and add template
    text: Put 24 µl in each tube. Add 1 µl of template to seven and 1 µl of water to the eighth as a negative control. Cap and spin briefly.
    length: about 6 min
    handsOn: true
  - id: load
    name: Put the PCR tubes in the thermocycler
    text: "Enter the programme: 95 °C for 2 min; 30 cycles of 95 °C for 30 s, 55 °C for 30 s and 72 °C for 1 min; 72 °C for 5 min; hold at 4 °C. Move the 55 °C to about 5 °C below your primers' melting temperature."
    length: about 2 min
    handsOn: true
    uses: [thermocycler]
  - id: cycle
    name: Run the PCR
    text: Run the whole programme with the lid heated to 105 °C, until the block reaches its 4 °C hold.
    length: 80 to 95 min
    uses: [thermocycler]
    within: 0 min
  - id: collect
    name: Collect the PCR products
    text: Put the tubes on ice to use today, or store at −20 °C. Open them away from where you set up reactions.
    length: about 2 min
    handsOn: true
