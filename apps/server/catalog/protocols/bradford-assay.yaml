title: Bradford assay
otherNames: [Bradford, Bradford protein assay, dye-binding assay]
kind: microplate
tags: [protein, assay, biochemistry, teaching lab]
makes: 6 standards and up to 10 samples, in triplicate
materials:
  - 13 ml 1× Bradford reagent (contains phosphoric acid and methanol)
  - 60 µl BSA standard, 2 mg/ml
  - 20 µl of each sample, with little or no detergent
  - The samples' buffer, for dilutions
  - A clear flat-bottomed 96-well plate
steps:
  - id: warm
    name: Let the Bradford reagent warm up
    text: Invert the bottle, pour out what you need and let it reach room temperature.
    length: 20 to 30 min
    track: Reagent
  - id: standards
    name: Make the Bradford standards
    text: Bring 0, 2.5, 5, 10, 15 and 20 µl of BSA to 40 µl each with buffer, giving 0, 125, 250, 500, 750 and 1,000 µg/ml.
    length: about 8 min
    handsOn: true
    after: []
  - id: plate
    name: Pipette the Bradford plate
    text: Put 5 µl of every standard and sample in the bottom of three wells.
    length: about 10 min
    handsOn: true
  - id: dye
    name: Add the Bradford reagent
    text: Add 250 µl to each well and mix without frothing.
    length: about 3 min
    handsOn: true
    after: [plate, warm]
    within: 10 min
  - id: develop
    name: Let the Bradford colour develop
    text: Leave at room temperature. Protein turns the dye from brown to blue.
    length: 5 min
    within: 0 min
  - id: read
    name: Read the Bradford plate at 595 nm
    text: Burst any bubbles with a clean tip, and read.
    length: about 3 min
    handsOn: true
    uses: [plate reader]
    within: 45 min
  - id: calculate
    name: Work out the Bradford concentrations
    text: Plot the blank-corrected standards and read the samples off the curve. Dilute and repeat any that lie above the top standard.
    length: about 8 min
    handsOn: true
