title: Protein extraction
otherNames: [cell lysis, lyse cells, RIPA lysis, lysate prep, make lysates, extract protein]
kind: tube
tags: [protein]
makes: lysates from a 6-well plate
materials:
  - Cold PBS
  - RIPA buffer with protease inhibitors
  - A cell scraper, chilled tubes and ice
steps:
  - id: scrape
    name: Scrape the cells into lysis buffer
    text: On ice, rinse each well with PBS, add 150 µl of buffer and scrape into a tube.
    length: about 10 min
    handsOn: true
  - id: lyse
    name: Lyse the cells on ice
    text: Flick the tubes now and then.
    length: 30 min
  - id: spin
    name: Clear the lysates
    text: Spin at 14,000 × g and 4 °C.
    length: 15 min
    uses: [centrifuge at 4 °C]
  - id: collect
    name: Collect the cleared lysates
    text: Move each supernatant to a fresh tube on ice, leaving the pellet.
    length: about 5 min
    handsOn: true
