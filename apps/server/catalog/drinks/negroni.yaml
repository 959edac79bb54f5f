title: Negroni
otherNames: [negronis, campari negroni]
kind: cocktail
role: drink
tags: [italian, aperitif, stirred, dairy-free]
contains: [alcohol, orange]
makes: 1 glass
materials:
  - 30 ml gin
  - 30 ml Campari
  - 30 ml sweet red vermouth
  - 1 orange slice
  - Ice cubes
steps:
  - id: measure
    name: Measure the negroni
    text: Pour the gin, Campari and vermouth into a short glass.
    length: about 1 min
    handsOn: true
  - id: stir
    name: Stir the negroni
    text: Fill with ice, stir until well chilled and slide the orange slice down the side.
    length: 30 s
    handsOn: true
