title: Agarose gel electrophoresis
otherNames: [agarose gel, gel electrophoresis, DNA gel, run a gel, gel, electrophoresis]
kind: gel
tags: [dna, molecular biology, teaching lab]
makes: one 1% mini gel, for DNA of 0.5 to 10 kb
materials:
  - 0.5 g agarose
  - 400 ml 1× TAE buffer
  - 5 µl DNA gel stain, 10,000× (wear gloves)
  - DNA samples, 10 µl of each
  - 6× loading dye
  - 5 µl DNA ladder
  - A 250 ml flask, casting tray and comb
steps:
  - id: melt
    name: Melt the agarose
    text: Swirl the agarose into 50 ml of TAE and microwave the open flask in short bursts until quite clear. Wear a heatproof glove, as it can boil over when moved.
    length: about 5 min
    handsOn: true
    uses: [microwave]
  - id: cool
    name: Let the agarose cool
    text: Stand the flask on the bench until it is down to about 55 °C.
    length: 5 to 8 min
    within: 0 min
  - id: pour
    name: Pour the agarose gel
    text: Swirl in the stain, pour into the sealed tray and fit the comb. Push any bubbles aside with a tip.
    length: about 2 min
    handsOn: true
    within: 2 min
  - id: set
    name: Let the agarose gel set
    text: Leave it level until firm and cloudy.
    length: 20 to 30 min
  - id: dye
    name: Add loading dye to the DNA
    text: Mix 2 µl of loading dye into each 10 µl sample.
    length: about 5 min
    handsOn: true
    after: [pour]
    track: Samples
  - id: load
    name: Load the agarose gel
    text: Put the gel in the tank with its wells at the black (negative) end, just cover it with TAE and lift out the comb. Load the ladder and the samples.
    length: about 6 min
    handsOn: true
    after: [set, dye]
    uses: [gel tank]
  - id: run
    name: Run the agarose gel
    text: Close the lid and run at 100 V until the leading blue dye is two thirds of the way down.
    length: 35 to 45 min
    uses: [gel tank]
    within: 2 min
  - id: image
    name: Image the agarose gel
    text: Switch off the power before opening the tank. Photograph under blue light, or under UV behind its shield, and size the bands against the ladder.
    length: about 5 min
    handsOn: true
    uses: [imager]
    within: 15 min
