title: Acid-base titration
otherNames: [titration, acid base titration, neutralisation titration, titrate]
kind: flask
tags: [chemistry, teaching lab, school]
makes: one rough and three accurate titres
materials:
  - 200 ml standardised 0.100 M sodium hydroxide (irritant, so wear eye protection)
  - 120 ml hydrochloric acid of unknown strength, near 0.1 M
  - Phenolphthalein indicator (flammable)
  - A 50 ml burette, stand and funnel
  - A 25 ml pipette and filler
  - A 250 ml conical flask, white tile and deionised water
steps:
  - id: burette
    name: Rinse and fill the burette
    text: Rinse it with a little of the alkali and fill it below eye level. Run the air out of the tip and remove the funnel. Rinse the pipette with the acid.
    length: about 6 min
    handsOn: true
  - id: rough
    name: Do a rough titration
    text: Pipette 25.0 ml of acid into the flask with three drops of indicator. Add alkali 1 ml at a time, swirling, and note the volume that turns it pink.
    length: about 6 min
    handsOn: true
  - id: refill
    name: Set up a fresh flask of acid
    text: Rinse the flask with deionised water and add 25.0 ml of acid and the indicator. Top up the burette and read it to 0.05 ml.
    length: about 3 min
    handsOn: true
  - id: titrate
    name: Titrate to the end point
    text: Run in to 2 ml short of the rough titre, then go drop by drop until the faintest pink stays after swirling. Read the burette.
    length: about 5 min
    handsOn: true
  - id: calculate
    name: Work out the acid's concentration
    text: Average the accurate titres that agree within 0.10 ml. The molarity is 0.100 × that mean in ml ÷ 25.0.
    length: about 5 min
    handsOn: true
repeat:
  steps: [refill, titrate]
  times: 3
