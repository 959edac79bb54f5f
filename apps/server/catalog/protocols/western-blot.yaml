title: Western blot
otherNames: [western, western blotting, immunoblot, immunoblotting, protein blot]
kind: gel
tags: [protein, antibody, biochemistry, overnight]
makes: 1 mini blot of up to 9 samples
materials:
  - Cell lysates, 20 µg protein in 15 µl for each lane
  - 4× Laemmli buffer with 10% 2-mercaptoethanol (toxic)
  - 10-well precast 4–20% Tris-glycine gel
  - 5 µl prestained protein ladder
  - 1 litre running buffer (25 mM Tris, 192 mM glycine, 0.1% SDS)
  - 1 litre cold transfer buffer (25 mM Tris, 192 mM glycine, 20% methanol)
  - PVDF membrane, filter papers, sponges and an ice pack
  - 10 ml methanol (toxic, flammable)
  - 200 ml TBST (TBS with 0.1% Tween 20)
  - 40 ml blocking buffer (5% dried skimmed milk in TBST, or 5% BSA for phosphoproteins)
  - Primary antibody and a matching HRP-linked secondary antibody
  - 2 ml ECL substrate
steps:
  - id: mix
    name: Mix the lysates with sample buffer
    text: In a fume cupboard, add 5 µl of 4× Laemmli buffer to each 15 µl of lysate.
    length: about 10 min
    handsOn: true
  - id: denature
    name: Denature the lysates
    text: Heat the closed tubes at 95 °C.
    length: 5 min
    uses: [heat block at 95 °C]
  - id: load
    name: Load the protein gel
    text: Take the tape and comb off the gel, clamp it in the tank and fill with running buffer. Spin the tubes briefly, then load 5 µl of ladder and 20 µl of each sample.
    length: about 10 min
    handsOn: true
    uses: [gel tank]
  - id: run
    name: Run the protein gel
    text: Run at 120 V until the blue dye reaches the foot of the gel.
    length: 60 to 80 min
    uses: [gel tank]
    within: 5 min
  - id: activate
    name: Wet the PVDF membrane
    text: Holding it with forceps, wet the membrane in methanol until evenly translucent, then move it to transfer buffer.
    length: about 3 min
    handsOn: true
    after: [load]
    track: Membrane
  - id: soak
    name: Soak the membrane and filter papers
    text: Keep the membrane, papers and sponges under cold transfer buffer.
    length: 10 min
    track: Membrane
    within: 0 min
  - id: stack
    name: Build the transfer sandwich
    text: From the black (negative) side, stack sponge, paper, gel, membrane, paper and sponge. Roll out every bubble and put the cassette in the tank with the ice pack and transfer buffer.
    length: about 10 min
    handsOn: true
    after: [run, soak]
    within: 15 min
  - id: transfer
    name: Transfer to the membrane
    text: Transfer at 100 V, with the membrane towards the red (positive) electrode.
    length: 60 min
    uses: [gel tank]
    within: 5 min
  - id: unpack
    name: Move the blot into blocking buffer
    text: Check that the ladder has crossed over, and lay the membrane protein side up in 15 ml of blocking buffer. Keep it wet from here on.
    length: about 3 min
    handsOn: true
    within: 15 min
  - id: block
    name: Block the membrane
    text: Rock gently at room temperature.
    length: 60 min
    uses: [rocker]
  - id: add-primary
    name: Add the primary antibody
    text: Replace the block with primary antibody in 10 ml of blocking buffer, diluted as its datasheet says (often 1:1,000).
    length: about 4 min
    handsOn: true
  - id: primary
    name: Incubate in primary antibody overnight
    text: Cover the tray and rock at 4 °C.
    length: 12 to 16 h
    uses: [rocker at 4 °C]
  - id: change-first
    name: Change the TBST after the primary
    text: Pour off the liquid and add 20 ml of fresh TBST.
    length: about 1 min
    handsOn: true
  - id: wash-first
    name: Wash off the primary antibody
    text: Rock briskly at room temperature.
    length: 5 min
    uses: [rocker]
  - id: add-secondary
    name: Add the secondary antibody
    text: Replace the wash with HRP-linked secondary antibody in 10 ml of blocking buffer, diluted as its datasheet says (often 1:5,000). Use no azide, which inhibits HRP.
    length: about 3 min
    handsOn: true
  - id: secondary
    name: Incubate in secondary antibody
    text: Rock gently at room temperature.
    length: 60 min
    uses: [rocker]
  - id: change-second
    name: Change the TBST after the secondary
    text: Pour off the liquid and add 20 ml of fresh TBST.
    length: about 1 min
    handsOn: true
  - id: wash-second
    name: Wash off the secondary antibody
    text: Rock briskly, with the membrane moving freely in the tray.
    length: 5 min
    uses: [rocker]
  - id: add-ecl
    name: Cover the blot with ECL substrate
    text: Mix 1 ml of each ECL reagent, drain the membrane and spread the mix over its protein side.
    length: about 2 min
    handsOn: true
  - id: develop
    name: Let the ECL signal develop
    text: Leave the membrane flat, away from bright light.
    length: 3 min
    within: 0 min
  - id: image
    name: Image the blot
    text: Drain, lay in a clear plastic sleeve and take a series of exposures and a picture of the ladder. Keep the longest exposure with no saturated band.
    length: about 10 min
    handsOn: true
    uses: [imager]
    within: 5 min
repeat:
  - steps: [change-first, wash-first]
    times: 3
  - steps: [change-second, wash-second]
    times: 3
