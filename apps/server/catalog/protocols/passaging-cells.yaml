title: Passaging cells
otherNames:
  [
    passage cells,
    cell passaging,
    split cells,
    splitting cells,
    subculture,
    trypsinise cells,
    cell culture,
  ]
kind: flask
tags: [cell culture, mammalian cells]
makes: one T75 flask of adherent cells, split 1 in 5
materials:
  - A T75 flask of adherent cells, 70 to 90% confluent
  - 30 ml complete medium with serum
  - 10 ml PBS without calcium or magnesium
  - 2 ml 0.05% trypsin-EDTA
  - A new T75 flask, a 15 ml tube and sterile pipettes
  - 70% ethanol for wiping
steps:
  - id: warm
    name: Warm the medium, PBS and trypsin
    text: Warm only what you need, at 37 °C.
    length: 15 to 20 min
    uses: [water bath at 37 °C]
    track: Reagents
  - id: inspect
    name: Check the cells before splitting
    text: Look for an even, healthy layer and clear medium.
    length: about 3 min
    handsOn: true
    after: []
    uses: [microscope]
  - id: trypsin
    name: Rinse the cells and add trypsin
    text: Wipe everything into the safety cabinet with ethanol. Remove the medium, rinse with the PBS and remove that too, then tilt the trypsin across the cells.
    length: about 5 min
    handsOn: true
    after: [warm, inspect]
    uses: [hood]
  - id: detach
    name: Let the cells detach
    text: Incubate until they round up and slide when you tap the flask.
    length: 3 to 5 min
    uses: [incubator at 37 °C]
    within: 0 min
  - id: quench
    name: Stop the trypsin with medium
    text: Rinse the growing surface with 8 ml of medium and collect everything in the tube.
    length: about 3 min
    handsOn: true
    uses: [hood]
    within: 1 min
  - id: spin
    name: Pellet the detached cells
    text: Spin at 200 × g at room temperature.
    length: 5 min
    uses: [centrifuge]
    within: 10 min
  - id: seed
    name: Seed the new flask
    text: Remove the liquid and resuspend in 5 ml of medium. Add 1 ml to 14 ml of medium in the new flask, or use your line's usual ratio.
    length: about 5 min
    handsOn: true
    uses: [hood]
    within: 10 min
  - id: return
    name: Put the new flask in the incubator
    text: Label it with the line, passage number and date. Rock it to spread the cells and leave at 37 °C in 5% CO₂.
    length: about 2 min
    handsOn: true
    within: 5 min
