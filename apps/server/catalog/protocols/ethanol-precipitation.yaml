title: Ethanol precipitation
otherNames: [DNA precipitation, EtOH precipitation, precipitate DNA]
kind: tube
tags: [dna, molecular biology]
makes: 20 µl of concentrated DNA
materials:
  - 100 µl DNA solution in a 1.5 ml tube
  - 10 µl 3 M sodium acetate, pH 5.2
  - 1 µl glycogen, 20 mg/ml
  - 275 µl cold absolute ethanol (flammable)
  - 500 µl cold 70% ethanol
  - 20 µl TE buffer
steps:
  - id: mix
    name: Add salt and ethanol to the DNA
    text: Mix in the sodium acetate and glycogen, then add the absolute ethanol and invert several times.
    length: about 3 min
    handsOn: true
  - id: chill
    name: Precipitate the DNA at −20 °C
    text: Use a spark-free freezer. Very short or dilute DNA does better left overnight.
    length: 60 min
  - id: pellet
    name: Pellet the DNA
    text: Spin at 16,000 × g and 4 °C. The pellet forms on the outer wall.
    length: 30 min
    uses: [centrifuge at 4 °C]
  - id: wash
    name: Rinse the DNA pellet
    text: Draw off the liquid from the opposite side, then run in the 70% ethanol.
    length: about 2 min
    handsOn: true
    within: 5 min
  - id: respin
    name: Spin the rinsed DNA
    text: Spin at 16,000 × g with the tube facing the same way as before.
    length: 5 min
    uses: [centrifuge at 4 °C]
  - id: drain
    name: Take the ethanol off the DNA
    text: Pipette it off slowly, watching the pellet, which is now loose.
    length: about 2 min
    handsOn: true
    within: 3 min
  - id: dry
    name: Air-dry the DNA pellet
    text: Leave the tube open just until no droplets remain.
    length: 5 to 10 min
    within: 0 min
  - id: dissolve
    name: Dissolve the DNA in TE
    text: Rinse the TE over the pellet and the wall above it several times. Store at −20 °C.
    length: about 3 min
    handsOn: true
    within: 10 min
