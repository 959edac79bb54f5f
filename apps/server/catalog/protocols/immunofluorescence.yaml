title: Immunofluorescence
otherNames: [immunofluorescence staining, IF staining, immunocytochemistry, ICC, immunostaining]
kind: microscope
tags: [antibody, staining, microscopy, mammalian cells]
makes: 4 stained coverslips
materials:
  - Cells grown on 4 coverslips in a 24-well plate
  - 2 ml 4% paraformaldehyde in PBS (toxic, for the fume cupboard only)
  - 2 ml 0.1% Triton X-100 in PBS
  - 5 ml blocking buffer (3% BSA in PBS)
  - Primary antibody and a matching fluorescent secondary antibody
  - 50 ml PBS
  - Setting mountant with DAPI, slides, fine forceps and foil
steps:
  - id: add-fix
    name: Add fixative to the coverslips
    text: Rinse off the medium with PBS and add 500 µl of paraformaldehyde to each well.
    length: about 3 min
    handsOn: true
    uses: [hood]
  - id: fix
    name: Fix the cells
    text: Leave covered at room temperature.
    length: 15 min
    within: 0 min
  - id: rinse
    name: Rinse off the fixative and add Triton
    text: Collect the fixative as hazardous waste, rinse three times with 1 ml of PBS and add 500 µl of Triton. Never let a coverslip dry.
    length: about 5 min
    handsOn: true
    uses: [hood]
    within: 1 min
  - id: permeabilise
    name: Permeabilise the cells
    text: Leave the plate on the bench.
    length: 10 min
    within: 0 min
  - id: add-block
    name: Put the coverslips in blocking buffer
    text: Rinse twice with PBS and add 500 µl of blocking buffer.
    length: about 3 min
    handsOn: true
    within: 1 min
  - id: block
    name: Block the coverslips
    text: Keep the lid on, at room temperature.
    length: 45 min
  - id: add-primary
    name: Add primary antibody to the coverslips
    text: Swap in 250 µl of antibody in blocking buffer, at its datasheet's dilution (often 1:200). Give one coverslip buffer alone as a control.
    length: about 5 min
    handsOn: true
  - id: primary
    name: Incubate the coverslips in primary
    text: Leave at room temperature. A weak antibody may need a night at 4 °C instead.
    length: 60 min
  - id: change-first
    name: Change the PBS after the primary
    text: Draw off each well and run 1 ml of PBS down its wall.
    length: about 1 min
    handsOn: true
  - id: wash-first
    name: Wash the primary off the coverslips
    text: Let them soak.
    length: 5 min
  - id: add-secondary
    name: Add the fluorescent secondary
    text: Replace the PBS with 250 µl of secondary in blocking buffer (often 1:500), and wrap the plate in foil.
    length: about 4 min
    handsOn: true
  - id: secondary
    name: Incubate the coverslips in secondary
    text: Keep in the dark at room temperature.
    length: 60 min
  - id: change-second
    name: Change the PBS after the secondary
    text: Give each well 1 ml of fresh PBS.
    length: about 1 min
    handsOn: true
  - id: wash-second
    name: Wash the secondary off the coverslips
    text: Let them soak under the foil.
    length: 5 min
  - id: mount
    name: Mount the coverslips
    text: Dip each in water, blot its edge and lower it, cells down, onto a drop of mountant.
    length: about 8 min
    handsOn: true
  - id: cure
    name: Let the mountant firm up
    text: Leave the slides flat in the dark. Some mountants need a whole day before an oil objective is used.
    length: 1 to 2 h
  - id: image
    name: Image the stained cells
    text: Focus on the DAPI-stained nuclei, and use the same exposures for every slide, the control included.
    length: about 30 min
    handsOn: true
    uses: [microscope]
repeat:
  - steps: [change-first, wash-first]
    times: 3
  - steps: [change-second, wash-second]
    times: 3
