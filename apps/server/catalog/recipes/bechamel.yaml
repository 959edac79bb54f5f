title: White sauce
otherNames: [béchamel, bechamel sauce, besciamella]
kind: sauce
role: sauce
tags: [french, italian, basics, vegetarian]
contains: [dairy, gluten, onion]
makes: 600 ml
materials:
  - 600 ml whole milk
  - ½ onion
  - 1 bay leaf
  - 45 g butter
  - 45 g plain flour
  - Whole nutmeg, for grating
  - Salt
steps:
  - id: scald
    name: Warm the milk with the onion and bay
    text: Put the milk, onion and bay leaf over a low heat until steaming.
    length: 5 to 7 min
    uses: [burner]
  - id: infuse
    name: Let the milk infuse
    text: Cover and set aside off the heat.
    length: 15 min
    within: 0 min
  - id: whisk
    name: Whisk the white sauce
    text: In another pan, cook the butter and flour to a pale paste. Strain in the milk by ladlefuls, whisking, and simmer until smooth with no floury taste. Season with salt and nutmeg.
    length: about 10 min
    handsOn: true
    uses: [burner]
