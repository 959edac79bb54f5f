title: Gibson assembly
otherNames: [Gibson, Gibson cloning, isothermal assembly, HiFi assembly]
kind: tube
tags: [dna, cloning, molecular biology]
makes: one 20 µl assembly and its control
materials:
  - Linear vector, 50 to 100 ng a reaction
  - Purified inserts whose ends overlap their neighbours by 20 to 40 bp
  - 20 µl 2× Gibson assembly master mix
  - Nuclease-free water
  - Two PCR tubes and ice
steps:
  - id: thaw
    name: Thaw the assembly master mix
    text: Thaw on ice, and mix well before use.
    length: about 10 min
  - id: fragments
    name: Combine the DNA fragments
    text: Mix the vector with a twofold molar excess of each insert, or equal amounts for four or more pieces, and add water to 10 µl. Picomoles are ng × 1,000 ÷ (bp × 650). Make a control with vector alone.
    length: about 8 min
    handsOn: true
    after: []
    track: Fragments
  - id: mix
    name: Add the assembly master mix
    text: On ice, pipette 10 µl into each tube and mix gently.
    length: about 2 min
    handsOn: true
    after: [thaw, fragments]
  - id: assemble
    name: Assemble the fragments at 50 °C
    text: Put the tubes in a block that is already at 50 °C, with the lid heated. For only two or three pieces you can stop after 15 min.
    length: 60 min
    uses: [thermocycler]
    within: 2 min
  - id: chill
    name: Chill the assemblies
    text: Move the tubes to ice. Transform 2 µl into 50 µl of competent cells, or store at −20 °C.
    length: about 2 min
    handsOn: true
    within: 10 min
