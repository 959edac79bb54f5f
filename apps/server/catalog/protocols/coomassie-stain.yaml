title: Coomassie stain
otherNames: [Coomassie, Coomassie staining, Coomassie blue, stain and destain]
kind: gel
tags: [protein, staining, biochemistry]
makes: 1 stained mini gel
materials:
  - A protein gel that has just been run
  - 50 ml stain (0.1% Coomassie R-250 in 40% methanol, 10% acetic acid)
  - 200 ml destain (40% methanol, 10% acetic acid), which is toxic and flammable
  - A lidded tray and a solvent waste bottle
steps:
  - id: add-fix
    name: Cover the protein gel with fixative
    text: Rinse the gel with water. In a fume cupboard, add 50 ml of destain, which also serves to fix it.
    length: about 3 min
    handsOn: true
  - id: fix
    name: Fix the protein gel
    text: Rock with the lid on.
    length: 15 min
    uses: [rocker]
  - id: add-stain
    name: Add the Coomassie stain
    text: Pour the fixative into the solvent waste and add the stain.
    length: about 2 min
    handsOn: true
  - id: stain
    name: Stain the gel in Coomassie
    text: Rock gently. The whole gel turns deep blue.
    length: 60 min
    uses: [rocker]
  - id: change
    name: Put the gel in fresh destain
    text: Pour the blue liquid into the solvent waste and add 50 ml of destain.
    length: about 2 min
    handsOn: true
  - id: destain
    name: Destain the gel
    text: Rock with a folded tissue in one corner of the tray to take up dye.
    length: 30 min
    uses: [rocker]
  - id: add-water
    name: Move the stained gel into water
    text: Replace the destain with water. If the background still hides the bands, give it another change of destain first.
    length: about 1 min
    handsOn: true
  - id: swell
    name: Let the stained gel swell back
    text: Rock while it regains its size.
    length: 15 min
    uses: [rocker]
  - id: image
    name: Photograph the Coomassie gel
    text: Lay it on a white light tray with no bubbles underneath.
    length: about 5 min
    handsOn: true
    uses: [imager]
repeat:
  steps: [change, destain]
  times: 3
