title: H&E stain
otherNames: [H&E, H&E staining, H and E, haematoxylin and eosin, hematoxylin and eosin]
kind: microscope
tags: [histology, staining, microscopy]
makes: one rack of paraffin sections
materials:
  - Paraffin sections, 4 to 5 µm, baked onto slides
  - 4 jars of xylene (flammable and harmful, for the fume cupboard only)
  - 4 jars of absolute ethanol, 2 of 95% and 1 of 70%
  - Filtered Harris haematoxylin
  - Acid alcohol (1% hydrochloric acid in 70% ethanol)
  - Scott's tap water substitute
  - 0.5% alcoholic eosin Y
  - Resin mountant, such as DPX, and coverslips
steps:
  - id: dewax
    name: Dewax the slides in xylene
    text: Lower the rack into the first jar, in the fume cupboard.
    length: 5 min
    uses: [hood]
  - id: dewax-again
    name: Move the slides to the second xylene
    text: Drain the rack and stand it in the fresh jar. From here on the sections must not dry.
    length: 5 min
    uses: [hood]
    within: 5 min
  - id: rehydrate
    name: Rehydrate the sections
    text: Give them 2 min in each of two absolute ethanols, then 95% ethanol, 70% ethanol and water.
    length: about 10 min
    handsOn: true
    uses: [hood]
    within: 5 min
  - id: haematoxylin
    name: Stain in haematoxylin
    text: Make sure that every section is under the stain.
    length: 5 min
  - id: differentiate
    name: Rinse and dip in acid alcohol
    text: Rinse in tap water until it runs clear, dip twice quickly in acid alcohol and rinse again at once.
    length: about 2 min
    handsOn: true
    within: 0 min
  - id: blue
    name: Blue the nuclei
    text: Stand the rack in Scott's solution.
    length: 1 min
    within: 0 min
  - id: wash
    name: Wash the slides in running water
    text: Use a gentle stream. Leftover alkali weakens the eosin.
    length: 5 min
    within: 0 min
  - id: eosin
    name: Counterstain in eosin
    text: Drain well, then lift and lower the rack in the eosin.
    length: 1 min
    handsOn: true
  - id: dehydrate
    name: Dehydrate the sections
    text: Dip ten times in clean 95% ethanol, then give them 1 min in each of two clean absolute ethanols.
    length: about 3 min
    handsOn: true
    within: 0 min
  - id: clear
    name: Clear the sections in xylene
    text: Use the two clean jars, changing halfway.
    length: 6 min
    uses: [hood]
    within: 2 min
  - id: mount
    name: Coverslip the sections
    text: Take one slide at a time from the xylene, add a drop of mountant and lower a coverslip from one edge.
    length: about 8 min
    handsOn: true
    uses: [hood]
    within: 30 min
  - id: dry
    name: Let the H&E slides dry
    text: Leave them flat in the fume cupboard.
    length: about 30 min
    uses: [hood]
  - id: examine
    name: Examine the H&E slides
    text: Nuclei should be blue-purple, cytoplasm and collagen pink, and red cells bright red. Keep the slides flat until tomorrow.
    length: about 10 min
    handsOn: true
    uses: [microscope]
