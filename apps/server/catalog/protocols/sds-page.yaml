title: SDS-PAGE
otherNames: [SDS PAGE, protein gel, polyacrylamide gel, protein electrophoresis, SDS gel]
kind: gel
tags: [protein, biochemistry]
makes: one hand-cast 10% mini gel, 1 mm thick, with 9 samples
materials:
  - 4 ml 30% acrylamide/bis (a neurotoxin and carcinogen, so wear gloves)
  - 2.5 ml 1.5 M Tris, pH 8.8
  - 1 ml 0.5 M Tris, pH 6.8
  - 140 µl 10% SDS
  - 140 µl fresh 10% ammonium persulphate (APS)
  - 10 µl TEMED (corrosive)
  - 0.5 ml isopropanol
  - Protein samples, 10 to 20 µg in 15 µl
  - 4× Laemmli buffer with reducing agent
  - 5 µl protein ladder
  - 1 litre running buffer (25 mM Tris, 192 mM glycine, 0.1% SDS)
steps:
  - id: resolving
    name: Pour the resolving gel
    text: Clamp clean plates in the stand. Mix 4 ml of water, 3.3 ml of acrylamide, the pH 8.8 Tris and 100 µl of SDS, then 100 µl of APS and 5 µl of TEMED. Pour at once to 1 cm below the comb's teeth and overlay with isopropanol.
    length: about 10 min
    handsOn: true
  - id: set-resolving
    name: Let the resolving gel set
    text: It is ready when a sharp line shows under the overlay.
    length: 30 to 45 min
  - id: stacking
    name: Pour the stacking gel
    text: Rinse off the isopropanol and blot dry. Mix 2.4 ml of water, 0.53 ml of acrylamide, the pH 6.8 Tris and 40 µl of SDS, then 40 µl of APS and 4 µl of TEMED. Fill to the top and slide in the comb.
    length: about 6 min
    handsOn: true
    within: 20 min
  - id: set-stacking
    name: Let the stacking gel set
    text: Check the leftover mix in its tube to see that it has set.
    length: 30 min
  - id: samples
    name: Add Laemmli buffer to the samples
    text: Mix 5 µl into each 15 µl sample, in a fume cupboard if it contains mercaptoethanol.
    length: about 8 min
    handsOn: true
    after: [stacking]
    track: Samples
  - id: heat
    name: Heat the protein samples
    text: Heat at 95 °C, then let them cool on the bench.
    length: 5 min
    uses: [heat block at 95 °C]
    track: Samples
  - id: load
    name: Load the SDS gel
    text: Fit the gel in the tank, add running buffer, pull the comb and flush the wells. Spin the samples briefly and load them beside the ladder.
    length: about 10 min
    handsOn: true
    after: [set-stacking, heat]
    uses: [gel tank]
  - id: stack
    name: Run through the stacking gel
    text: With the lid on, run at 80 V until the dye is a thin line at the top of the resolving gel.
    length: 15 to 20 min
    uses: [gel tank]
    within: 5 min
  - id: resolve
    name: Turn up to 120 V and resolve
    text: Run at 120 V until the dye is just above the bottom edge.
    length: 60 to 75 min
    uses: [gel tank]
    within: 0 min
  - id: open
    name: Take the SDS gel out
    text: Switch off and unplug the leads. Ease the plates apart, trim off the stacking gel and go straight on to staining or transfer.
    length: about 4 min
    handsOn: true
    within: 10 min
