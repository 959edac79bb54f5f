title: DNA ligation
otherNames: [ligation, T4 ligation, ligate, sticky-end ligation]
kind: tube
tags: [dna, cloning, molecular biology]
makes: one 20 µl sticky-end ligation and its control
materials:
  - 100 ng cut, purified vector
  - Cut, purified insert
  - 4 µl 10× T4 DNA ligase buffer with ATP
  - 2 µl T4 DNA ligase
  - Nuclease-free water
  - Two 1.5 ml tubes and ice
steps:
  - id: thaw
    name: Thaw the ligase buffer
    text: Thaw at room temperature. Any white flecks must dissolve before use.
    length: about 5 min
  - id: calculate
    name: Work out how much insert to use
    text: For three inserts to each vector, use 150 ng × insert length ÷ vector length. That is 37.5 ng of a 1 kb insert for 50 ng of a 4 kb vector.
    length: about 3 min
    handsOn: true
    after: []
    track: Amounts
  - id: mix
    name: Set up the ligation and its control
    text: On ice, mix 2 µl of buffer, 50 ng of vector, the insert and water to 19 µl, then pipette in 1 µl of ligase. Make a second tube without insert.
    length: about 6 min
    handsOn: true
    after: [thaw, calculate]
  - id: ligate
    name: Ligate at room temperature
    text: Leave at 20 to 25 °C. Lengthen this step to 2 h for blunt ends.
    length: 30 min
  - id: inactivate
    name: Heat-inactivate the ligase
    text: Heat at 65 °C. Skip this if your buffer contains PEG, as quick ligation buffers do.
    length: 10 min
    uses: [heat block at 65 °C]
  - id: chill
    name: Chill the ligations
    text: Put both tubes on ice. Transform 1 to 5 µl of each, or store at −20 °C.
    length: about 2 min
    handsOn: true
