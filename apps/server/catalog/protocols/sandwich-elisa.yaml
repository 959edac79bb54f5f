title: Sandwich ELISA
otherNames: [ELISA, enzyme-linked immunosorbent assay, capture ELISA, cytokine ELISA]
kind: microplate
tags: [protein, antibody, assay, immunology, overnight]
makes: one 96-well plate
materials:
  - A high-binding 96-well plate and plate seals
  - Matched capture and biotinylated detection antibodies
  - Protein standard, and 220 µl of each diluted sample
  - Streptavidin-HRP
  - 11 ml PBS
  - 80 ml diluent (1% BSA in PBS, with no azide)
  - 600 ml wash buffer (PBS with 0.05% Tween 20)
  - 11 ml TMB substrate at room temperature
  - 6 ml 1 M sulphuric acid (corrosive)
steps:
  - id: add-capture
    name: Add the capture antibody
    text: Dilute it in plain PBS as its datasheet says, often to 1 to 4 µg/ml. Add 100 µl to each well and seal.
    length: about 8 min
    handsOn: true
  - id: coat
    name: Coat the ELISA plate overnight
    text: Keep it level at 4 °C.
    length: 12 to 18 h
  - id: add-block
    name: Wash the ELISA plate and add block
    text: Wash three times with 300 µl a well, tapping the plate out on paper towel. Add 300 µl of diluent at once, as the wells must never dry.
    length: about 7 min
    handsOn: true
  - id: block
    name: Block the ELISA plate
    text: Leave sealed at room temperature.
    length: 60 min
  - id: standards
    name: Dilute the ELISA standards and samples
    text: Make seven twofold standards in diluent, 250 µl of each, from the datasheet's top concentration. Dilute the samples to fall within them.
    length: about 20 min
    handsOn: true
    after: [add-block]
    track: Standards
  - id: add-samples
    name: Wash and add the ELISA samples
    text: Wash three times. Add 100 µl of each standard, sample and diluent blank in duplicate.
    length: about 15 min
    handsOn: true
    after: [block, standards]
  - id: capture
    name: Incubate the ELISA samples
    text: Leave under a new seal at room temperature.
    length: 2 h
    within: 0 min
  - id: add-detection
    name: Wash and add the detection antibody
    text: Wash three times, then add 100 µl a well at the datasheet's dilution in diluent.
    length: about 8 min
    handsOn: true
    within: 15 min
  - id: detect
    name: Incubate with detection antibody
    text: Seal and leave at room temperature. Some antibody pairs ask for double the time.
    length: 60 min
    within: 0 min
  - id: add-hrp
    name: Wash and add streptavidin-HRP
    text: Wash three times, then add 100 µl a well, freshly diluted as its label says.
    length: about 8 min
    handsOn: true
    within: 15 min
  - id: hrp
    name: Incubate with streptavidin-HRP
    text: Seal and keep out of direct light.
    length: 30 min
    within: 0 min
  - id: add-tmb
    name: Wash well and add TMB
    text: Wash five times, as leftover enzyme raises the background. Add 100 µl of TMB to each well.
    length: about 10 min
    handsOn: true
    within: 5 min
  - id: develop
    name: Develop the ELISA in the dark
    text: Wait until the top standard is a strong blue and the blanks are still clear.
    length: 15 to 20 min
    within: 0 min
  - id: stop
    name: Stop the ELISA with acid
    text: Wearing eye protection, add 50 µl a well in the same order as the TMB. Tap until evenly yellow.
    length: about 2 min
    handsOn: true
    within: 0 min
  - id: read
    name: Read the ELISA plate at 450 nm
    text: Subtract a reading at 570 nm and fit a four-parameter curve to the standards.
    length: about 5 min
    handsOn: true
    uses: [plate reader]
    within: 20 min
