title: Pouring LB agar plates
otherNames: [LB plates, agar plates, pour plates, pouring plates, LB agar]
kind: plate
tags: [bacteria, microbiology, media]
makes: about 20 plates
materials:
  - 5 g tryptone
  - 2.5 g yeast extract
  - 5 g sodium chloride
  - 7.5 g agar
  - 500 ml deionised water
  - 500 µl 1,000× antibiotic if wanted (ampicillin 100 mg/ml or kanamycin 50 mg/ml)
  - A 1 litre bottle, autoclave tape and heatproof gloves
  - 20 sterile 90 mm Petri dishes
steps:
  - id: weigh
    name: Weigh out the LB agar
    text: Swirl the powders into the water in the bottle. Leave the cap a turn loose and tape it.
    length: about 8 min
    handsOn: true
  - id: autoclave
    name: Autoclave the LB agar
    text: Use a liquid cycle that holds 121 °C for 20 min. Open it only when the pressure is at zero and the load has cooled.
    length: 60 to 80 min
    uses: [autoclave]
  - id: unload
    name: Move the agar to the water bath
    text: Wear the gloves and a face shield. Do not jolt the bottle, which can boil over.
    length: about 2 min
    handsOn: true
    within: 15 min
  - id: cool
    name: Cool the agar to 55 °C
    text: Hotter agar would destroy the antibiotic.
    length: 30 to 40 min
    uses: [water bath at 55 °C]
    within: 0 min
  - id: label
    name: Label the Petri dishes
    text: Disinfect the bench and mark each base with the antibiotic and date.
    length: about 5 min
    handsOn: true
    after: [unload]
    track: Dishes
  - id: pour
    name: Add antibiotic and pour the plates
    text: Swirl in the antibiotic without making bubbles. Pour about 25 ml into each dish, lifting its lid as little as you can.
    length: about 12 min
    handsOn: true
    after: [cool, label]
  - id: set
    name: Let the agar plates set
    text: Leave the plates undisturbed until they are firm.
    length: 30 to 45 min
  - id: dry
    name: Dry the agar plates
    text: Stand them with lids ajar in a laminar-flow hood.
    length: 30 min
    uses: [hood]
  - id: store
    name: Bag and refrigerate the plates
    text: Keep them upside down in their sleeve at 4 °C, and use them within a month.
    length: about 3 min
    handsOn: true
    within: 15 min
