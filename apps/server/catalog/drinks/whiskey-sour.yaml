title: Whiskey sour
otherNames: [whisky sour, bourbon sour]
kind: cocktail
role: drink
tags: [american, shaken, vegetarian, dairy-free]
contains: [alcohol, egg, lemon]
makes: 1 glass
materials:
  - 60 ml bourbon
  - 1 lemon
  - 20 ml sugar syrup
  - 20 ml pasteurised egg white
  - 2 dashes of Angostura bitters
  - Ice cubes
steps:
  - id: juice
    name: Juice the lemon for the sour
    text: Squeeze the lemon and strain off 25 ml of juice.
    length: about 1 min
    handsOn: true
  - id: foam
    name: Shake the sour without ice
    text: Shake the bourbon, juice, syrup and egg white on their own to raise a foam, holding the lid firmly.
    length: about 1 min
    handsOn: true
    uses: [shaker]
  - id: shake
    name: Shake the sour with ice and pour
    text: Add ice and shake again until cold. Strain into an ice-filled tumbler and spot the foam with the bitters.
    length: about 1 min
    handsOn: true
    uses: [shaker]
    within: 0 min
