title: Serial dilution and plate count
otherNames: [serial dilution, plate count, CFU count, viable count, spread plating]
kind: plate
tags: [bacteria, microbiology, teaching lab, overnight]
makes: a viable count for one culture
materials:
  - 100 µl overnight culture of a laboratory E. coli strain
  - 7 ml sterile 0.9% saline
  - 7 sterile 1.5 ml tubes
  - 6 dry LB agar plates
  - Sterile spreaders and tips
steps:
  - id: tubes
    name: Fill and label the dilution tubes
    text: Put 900 µl of saline in each tube and number them 1 to 7.
    length: about 5 min
    handsOn: true
  - id: dilute
    name: Make the tenfold dilutions
    text: Add 100 µl of culture to tube 1 and vortex. Carry 100 µl on to each next tube, with a new tip every time.
    length: about 6 min
    handsOn: true
  - id: spread
    name: Spread the last three dilutions
    text: Spread 100 µl from each of tubes 5, 6 and 7 on two labelled plates.
    length: about 8 min
    handsOn: true
    within: 15 min
  - id: absorb
    name: Let the dilutions soak in
    text: Leave the closed plates the right way up.
    length: 10 min
  - id: grow
    name: Incubate the count plates
    text: Turn them over and keep at 37 °C.
    length: 16 to 20 h
    uses: [incubator at 37 °C]
  - id: count
    name: Count the colonies
    text: Use the pair with 30 to 300 colonies each. Multiply their mean by 10 and by the dilution (a million for tube 6) for CFU/ml. Autoclave the plates.
    length: about 12 min
    handsOn: true
