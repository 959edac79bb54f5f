title: Spring clean
otherNames:
  [
    spring cleaning,
    deep clean,
    deep cleaning,
    deep clean the house,
    deep clean the apartment,
    move-out clean,
    move-out cleaning,
    end of tenancy clean,
  ]
kind: cleaning
makes: a two-bedroom home
steps:
  - id: declutter
    name: Declutter every room
    text: Fill one bag for rubbish and one for giving away.
    length: about 45 min
    handsOn: true
  - id: kitchen
    name: Deep-clean the kitchen
    text: Do the inside of the oven, fridge and cupboards, then the worktops.
    length: about 75 min
    handsOn: true
    after: []
  - id: bathroom
    name: Deep-clean the bathroom
    text: Descale the taps and shower head, and scrub the grout.
    length: about 45 min
    handsOn: true
    after: []
  - id: dust
    name: Dust from ceiling to skirting
    text: Include lampshades, blinds, door frames and radiators.
    length: about 35 min
    handsOn: true
    after: [declutter]
  - id: windows
    name: Wash the windows and mirrors
    text: Wipe the frames before the glass.
    length: about 35 min
    handsOn: true
  - id: vacuum
    name: Vacuum under and behind everything
    text: Do the mattresses and the sofa too.
    length: about 40 min
    handsOn: true
    after: [dust]
  - id: mop
    name: Mop the floors and take out the bags
    text: Change the water whenever it turns grey.
    length: about 25 min
    handsOn: true
    after: [kitchen, bathroom, windows, vacuum]
