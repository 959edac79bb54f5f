title: Mimosa
otherNames: [mimosas, buck's fizz, champagne and orange juice]
kind: wine
role: drink
tags: [cocktail, brunch, christmas, celebration, gluten-free, dairy-free]
contains: [alcohol, orange]
makes: 6 glasses
materials:
  - 750 ml cold dry sparkling wine
  - 6 oranges
steps:
  - id: squeeze
    name: Squeeze the oranges for the mimosas
    text: Squeeze the oranges for about 450 ml of juice and sieve it, since pulp makes the wine froth over.
    length: about 7 min
    handsOn: true
  - id: chill
    name: Chill the orange juice
    text: Refrigerate until it is as cold as the wine.
    length: 30 min
  - id: pour
    name: Pour the mimosas
    text: Ease out the cork, pointing it away from people. Share the wine between tilted flutes and top with the juice.
    length: about 3 min
    handsOn: true
