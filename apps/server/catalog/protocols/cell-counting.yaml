title: Cell counting
otherNames: [count cells, cell count, haemocytometer, hemocytometer, trypan blue exclusion]
kind: microscope
tags: [cell culture, mammalian cells, teaching lab]
makes: a count and viability for one suspension
materials:
  - 20 µl single-cell suspension
  - 20 µl 0.4% trypan blue (a possible carcinogen, so wear gloves)
  - A haemocytometer, its coverslip and a tally counter
  - 70% ethanol
steps:
  - id: clean
    name: Clean the haemocytometer
    text: Wipe the chamber and coverslip with ethanol, dry them and press the coverslip on.
    length: about 2 min
    handsOn: true
  - id: load
    name: Mix with trypan blue and load
    text: Mix the freshly resuspended cells with the dye, and let 10 µl draw itself under the coverslip.
    length: about 1 min
    handsOn: true
  - id: settle
    name: Let the cells settle on the grid
    text: Keep the chamber level.
    length: 1 min
    within: 0 min
  - id: count
    name: Count the cells
    text: With the 10× objective, count clear (live) and blue (dead) cells in the four large corner squares. Include those on the top and left lines only.
    length: about 4 min
    handsOn: true
    uses: [microscope]
    within: 2 min
  - id: calculate
    name: Work out the cell density
    text: Live cells in a millilitre are the mean for one square × 2 × 10,000. Viability is live cells divided by all cells.
    length: about 2 min
    handsOn: true
