title: Plasmid miniprep
otherNames:
  [
    miniprep,
    mini prep,
    plasmid prep,
    plasmid extraction,
    plasmid isolation,
    plasmid purification,
    alkaline lysis,
  ]
kind: tube
tags: [dna, cloning, bacteria, molecular biology]
makes: 50 µl of plasmid DNA
materials:
  - 2 ml overnight E. coli culture
  - 250 µl resuspension buffer with RNase A
  - 250 µl alkaline lysis buffer (corrosive)
  - 350 µl neutralisation buffer (contains guanidine, so keep its waste away from bleach)
  - 750 µl wash buffer with ethanol added
  - 50 µl elution buffer (10 mM Tris, pH 8.5)
  - A silica spin column, and 2 ml and 1.5 ml tubes
steps:
  - id: fill
    name: Fill a tube with the culture
    text: Label a 2 ml tube and fill it with the culture.
    length: about 2 min
    handsOn: true
  - id: pellet
    name: Pellet the bacteria
    text: Spin at 6,800 × g at room temperature.
    length: 3 min
    uses: [centrifuge]
  - id: resuspend
    name: Resuspend the bacteria
    text: Pour the broth into disinfectant. Pipette the pellet in 250 µl of resuspension buffer until no clumps remain.
    length: about 2 min
    handsOn: true
  - id: add-lysis
    name: Add the alkaline lysis buffer
    text: Add 250 µl and invert six times. Do not vortex, which shears the chromosomal DNA into the prep.
    length: about 1 min
    handsOn: true
  - id: lyse
    name: Lyse the bacteria
    text: Let the tube stand as it turns clear and viscous. Leaving it much longer denatures the plasmid for good.
    length: 3 min
    within: 0 min
  - id: neutralise
    name: Neutralise the lysate
    text: Add 350 µl of neutralisation buffer and invert six times at once. A white precipitate forms.
    length: about 1 min
    handsOn: true
    within: 0 min
  - id: clear
    name: Spin down the precipitate
    text: Spin at 16,000 × g.
    length: 10 min
    uses: [centrifuge]
  - id: bind
    name: Bind the plasmid to the column
    text: Move the clear liquid to the column, leaving all the white pellet. Spin for 1 min at 16,000 × g and empty the collection tube.
    length: about 3 min
    handsOn: true
    uses: [centrifuge]
  - id: wash
    name: Wash and dry the miniprep column
    text: Add 750 µl of wash buffer and spin for 1 min. Empty the collection tube and spin for 1 min more to remove the ethanol.
    length: about 4 min
    handsOn: true
    uses: [centrifuge]
  - id: add-elution
    name: Add elution buffer to the column
    text: Move the column to a clean 1.5 ml tube and put 50 µl on the centre of its membrane.
    length: about 1 min
    handsOn: true
  - id: stand
    name: Let the miniprep column stand
    text: Give the buffer time to soak in.
    length: 1 min
  - id: elute
    name: Elute the plasmid
    text: Spin for 1 min at 16,000 × g, discard the column and store the DNA at −20 °C.
    length: about 2 min
    handsOn: true
    uses: [centrifuge]
