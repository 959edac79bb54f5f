title: Colony PCR
otherNames: [colony screen, colony screening, screen colonies]
kind: tube
tags: [dna, cloning, bacteria, molecular biology]
makes: 7 colonies and a control, for a product of up to 1 kb
materials:
  - A plate of transformed E. coli colonies
  - A fresh LB plate with the same antibiotic
  - 90 µl 2× Taq master mix
  - 3.6 µl each of two primers that flank the insert, 10 µM
  - 83 µl nuclease-free water
  - A strip of 8 PCR tubes and sterile tips
steps:
  - id: mix
    name: Make the colony PCR mix
    text: Combine the master mix, primers and water on ice, and put 20 µl in each tube. Draw a numbered grid on the base of the fresh plate.
    length: about 7 min
    handsOn: true
  - id: pick
    name: Pick colonies into the PCR tubes
    text: Barely touch a colony with a tip, dab it on its square of the grid, then swirl it in the matching tube. Too many cells inhibit the reaction. Leave the eighth tube without a colony.
    length: about 8 min
    handsOn: true
  - id: load
    name: Start the colony PCR programme
    text: Put the grid plate at 37 °C. Enter 95 °C for 5 min to burst the cells; 30 cycles of 95 °C for 30 s, 55 °C (or your primers' annealing temperature) for 30 s and 72 °C for 1 min; then 72 °C for 5 min.
    length: about 3 min
    handsOn: true
    uses: [thermocycler]
  - id: cycle
    name: Run the colony PCR
    text: Let the programme run with the heated lid on, ending in a hold at 4 °C.
    length: 85 to 100 min
    uses: [thermocycler]
    within: 0 min
  - id: collect
    name: Collect the colony PCR products
    text: Keep the tubes cold until you can run 5 µl of each on a gel. A positive clone gives a band longer than the empty vector's by the length of the insert. Refrigerate the grid plate tomorrow.
    length: about 2 min
    handsOn: true
