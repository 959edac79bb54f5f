title: Flow cytometry staining
otherNames: [flow cytometry, flow staining, FACS, FACS staining, cell surface staining]
kind: tube
tags: [antibody, staining, immunology]
makes: 6 surface-stained tubes, controls included
materials:
  - 6 million cells in a single-cell suspension
  - 50 ml cold staining buffer (PBS with 2% serum and 2 mM EDTA)
  - Fc receptor block for the cells' species
  - Fluorescent antibodies, already titrated
  - 7-AAD viability dye (wear gloves)
  - Six 5 ml round-bottomed tubes with strainer caps, ice and foil
steps:
  - id: divide
    name: Divide the cells among the flow tubes
    text: Put 1 million cells and 2 ml of buffer in each. Label an unstained control and a single-stain control for each colour.
    length: about 6 min
    handsOn: true
  - id: pellet
    name: Pellet the cells for staining
    text: Spin at 350 × g and 4 °C.
    length: 5 min
    uses: [centrifuge at 4 °C]
  - id: add-block
    name: Resuspend the cells in Fc block
    text: Tip off the liquid and resuspend in 100 µl of buffer with the amount of block on its label.
    length: about 3 min
    handsOn: true
    within: 5 min
  - id: block
    name: Block the Fc receptors
    text: Keep on ice.
    length: 10 min
  - id: add-antibodies
    name: Add the flow antibodies
    text: Without washing, add each tube's antibodies at their titrated amounts and flick to mix.
    length: about 6 min
    handsOn: true
  - id: stain
    name: Stain the cells on ice
    text: Cover the ice bucket with foil.
    length: 30 min
    within: 0 min
  - id: dilute
    name: Top up the flow tubes with buffer
    text: Add 2 ml to each.
    length: about 2 min
    handsOn: true
    within: 10 min
  - id: first-spin
    name: Spin off the unbound antibody
    text: Spin at 350 × g and 4 °C.
    length: 5 min
    uses: [centrifuge at 4 °C]
  - id: rewash
    name: Wash the stained cells again
    text: Tip off the liquid in one movement, flick the pellets loose and add another 2 ml of buffer.
    length: about 2 min
    handsOn: true
    within: 5 min
  - id: second-spin
    name: Spin down the washed cells
    text: Spin again at 350 × g.
    length: 5 min
    uses: [centrifuge at 4 °C]
  - id: resuspend
    name: Strain the cells and add 7-AAD
    text: Drain, resuspend in 400 µl of buffer and pass through the strainer caps. Add 5 µl of 7-AAD to the samples and to its own control.
    length: about 4 min
    handsOn: true
    within: 5 min
  - id: viability
    name: Let the dead cells take up the dye
    text: Leave on ice in the dark, and do not wash.
    length: 5 min
  - id: acquire
    name: Run the tubes on the cytometer
    text: Set voltages and compensation with the controls, gate on single live cells and record at least 10,000 from each sample.
    length: about 30 min
    handsOn: true
    within: 60 min
