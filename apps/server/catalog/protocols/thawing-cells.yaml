title: Thawing cells
otherNames: [thaw cells, cell thawing, revive cells, cell recovery]
kind: flask
tags: [cell culture, mammalian cells]
makes: one T75 flask from one vial
materials:
  - A frozen vial of about 1 to 2 million cells
  - 25 ml complete medium
  - A T75 flask and a 15 ml tube
  - Dry ice and 70% ethanol
  - A face shield and insulated gloves
steps:
  - id: warm
    name: Warm the medium for the thaw
    text: Bring it to 37 °C.
    length: 15 to 20 min
    uses: [water bath at 37 °C]
  - id: prepare
    name: Set out the tube and flask
    text: In the safety cabinet, put 9 ml of medium in the tube and 10 ml in the labelled flask.
    length: about 4 min
    handsOn: true
    uses: [hood]
  - id: fetch
    name: Fetch the vial on dry ice
    text: Wear the shield and gloves, since a vial that has been in liquid nitrogen can burst as it warms.
    length: about 5 min
    handsOn: true
  - id: thaw
    name: Thaw the vial of cells
    text: Swirl it in the bath with the cap above water, until only a sliver of ice remains.
    length: 1 to 2 min
    handsOn: true
    uses: [water bath at 37 °C]
    within: 10 min
  - id: dilute
    name: Dilute the thawed cells
    text: Wipe the vial with ethanol and add its contents drop by drop to the tube of medium. Warm DMSO harms cells, so do not pause.
    length: about 3 min
    handsOn: true
    uses: [hood]
    within: 0 min
  - id: spin
    name: Spin the cells out of the DMSO
    text: Spin gently, at 200 × g.
    length: 5 min
    uses: [centrifuge]
    within: 5 min
  - id: seed
    name: Put the thawed cells in the flask
    text: Draw off the liquid, resuspend softly in 5 ml of medium and add to the flask.
    length: about 4 min
    handsOn: true
    uses: [hood]
    within: 5 min
  - id: incubate
    name: Move the thawed cells to the incubator
    text: Leave at 37 °C in 5% CO₂. Tomorrow, check that they have attached and change the medium.
    length: about 1 min
    handsOn: true
    within: 5 min
