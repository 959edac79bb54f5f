title: Gram stain
otherNames: [Gram staining, Gram's stain, Gram's method]
kind: microscope
tags: [bacteria, staining, microbiology, microscopy, teaching lab]
makes: 1 slide
materials:
  - A culture of a teaching strain of bacteria, less than a day old
  - Crystal violet (harmful, so wear gloves)
  - Gram's iodine
  - 95% ethanol (flammable)
  - Safranin
  - A slide, loop, wash bottle of water, staining rack and blotting paper
  - A Bunsen burner and immersion oil
steps:
  - id: smear
    name: Make the bacterial smear
    text: With a sterile loop, spread a trace of a colony in a small drop of water to make a thin film.
    length: about 2 min
    handsOn: true
  - id: dry
    name: Air-dry the smear
    text: Wait until it is completely dry.
    length: 5 to 10 min
  - id: fix
    name: Heat-fix and add crystal violet
    text: Pass the slide, smear up, through the flame three times, then put the flame out. Let the slide cool and flood it with crystal violet.
    length: about 2 min
    handsOn: true
  - id: violet
    name: Stain with crystal violet
    text: Keep the whole smear covered.
    length: 60 s
    within: 0 min
  - id: add-iodine
    name: Rinse the slide and add iodine
    text: Rinse gently with water and flood with Gram's iodine.
    length: about 20 s
    handsOn: true
    within: 0 min
  - id: iodine
    name: Leave the iodine on the smear
    text: It locks the violet into thick cell walls.
    length: 60 s
    within: 0 min
  - id: decolourise
    name: Decolourise the smear and add safranin
    text: Rinse, then drip ethanol down the tilted slide just until it runs clear, no more than 15 s. Rinse with water at once and flood with safranin.
    length: about 40 s
    handsOn: true
    within: 0 min
  - id: safranin
    name: Counterstain with safranin
    text: Leave the slide level on the rack.
    length: 45 s
    within: 0 min
  - id: blot
    name: Rinse and blot the slide
    text: Rinse until the water is clear, and blot without rubbing.
    length: about 1 min
    handsOn: true
    within: 0 min
  - id: examine
    name: Examine the Gram stain
    text: Use the 100× oil objective on a thin area. Gram-positive cells are purple and Gram-negative cells pink.
    length: about 5 min
    handsOn: true
    uses: [microscope]
