title: Nucleic acid quantification
otherNames: [nanodrop, DNA quantification, RNA quantification, quantify DNA, quantify RNA]
kind: tube
tags: [dna, rna, cloning]
makes: up to 12 readings
materials:
  - A microvolume spectrophotometer
  - The buffer that the samples are in
  - Lint-free wipes
steps:
  - id: blank
    name: Blank the spectrophotometer
    text: Clean the pedestal with water, and blank with the samples' own buffer.
    length: about 2 min
    handsOn: true
  - id: read
    name: Read the concentrations
    text: Load 1 to 2 µl of each sample, wiping in between. Note the concentration and the 260/280 ratio.
    length: about 8 min
    handsOn: true
