title: Freezing cells
otherNames: [freeze cells, freeze down cells, cell freezing, cryopreservation, cell banking]
kind: flask
tags: [cell culture, mammalian cells, overnight]
makes: about 4 vials from one T75 flask
materials:
  - A healthy T75 flask of adherent cells, about 80% confluent
  - 10 ml PBS, 2 ml trypsin-EDTA and 8 ml complete medium, all warm
  - 4.5 ml fetal bovine serum
  - 0.5 ml sterile DMSO (carries other chemicals through skin)
  - 0.4% trypan blue and a haemocytometer
  - Cryovials and a controlled-rate freezing container
  - Dry ice, a face shield and insulated gloves
steps:
  - id: medium
    name: Make the freezing medium
    text: Mix the DMSO into the serum and put it on ice. Label the vials with the line, passage number and date.
    length: about 7 min
    handsOn: true
    uses: [hood]
  - id: trypsin
    name: Trypsinise the cells for freezing
    text: Take off the medium, rinse with PBS and add the trypsin.
    length: about 3 min
    handsOn: true
    uses: [hood]
  - id: detach
    name: Wait for the cells to lift
    text: Keep at 37 °C until the layer comes away.
    length: 3 to 5 min
    uses: [incubator at 37 °C]
    within: 0 min
  - id: collect
    name: Collect and count the cells
    text: Wash them into a tube with the complete medium. Count 10 µl mixed with 10 µl of trypan blue. At least 90% should be unstained.
    length: about 8 min
    handsOn: true
    uses: [hood, microscope]
    within: 1 min
  - id: spin
    name: Pellet the cells for freezing
    text: Spin at 200 × g.
    length: 5 min
    uses: [centrifuge]
    within: 10 min
  - id: fill
    name: Fill the cryovials
    text: Remove the liquid, resuspend in cold freezing medium at 1 to 2 million cells a millilitre and put 1 ml in each vial.
    length: about 5 min
    handsOn: true
    uses: [hood]
    within: 10 min
  - id: move
    name: Take the vials to the −80 °C freezer
    text: Close them in the freezing container and put it in straight away.
    length: about 2 min
    handsOn: true
    within: 2 min
  - id: freeze
    name: Freeze the vials slowly overnight
    text: Leave the container undisturbed. It cools them by about one degree each minute.
    length: 12 to 24 h
    within: 0 min
  - id: bank
    name: Move the vials to liquid nitrogen
    text: Carry them on dry ice. Wearing the shield and gloves in a ventilated room, store them in the vapour phase and record their place.
    length: about 5 min
    handsOn: true
