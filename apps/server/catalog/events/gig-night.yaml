title: Gig night
otherNames: [gig, concert, live music night, band night, live show]
kind: show
tags: [music, performance, evening]
makes: a night with a support act and a headliner
opensWith: doors
materials:
  - PA, microphones, monitors and spare leads
  - Each act's stage plan and set list
  - Gaffer tape and earplugs
  - The guest list, a float and a card reader
  - Merchandise
steps:
  - id: load-in
    name: Load in and set the stage
    text: Place the drums and amplifiers first, then run and tape down the cables.
    length: 60 min
  - id: check-headliner
    name: Soundcheck the headliner
    text: Set each channel and the monitors, save the mix and mark the positions.
    length: 45 min
  - id: check-support
    name: Soundcheck the support act
    text: Leave their equipment in place, as they play first.
    length: 30 min
  - id: front
    name: Set up the door, bar and merchandise
    text: Count the float and stock, and check that every fire exit is clear.
    length: 60 min
    after: [load-in]
    track: Front of house
  - id: doors
    name: Open the doors
    text: Play background music and count people in.
    length: 45 min
    after: [check-support, front]
  - id: support
    name: Support act plays
    text: Signal from the side when there is time for one more song.
    length: 30 min
  - id: changeover
    name: Change over the stage
    text: Clear the support's equipment, check each line and put out set lists and water.
    length: 25 min
  - id: rush
    name: Serve the rush at the bar
    text: Move someone from the door to help.
    length: 25 min
    after: [support]
    track: Front of house
  - id: headliner
    name: Headliner plays
    text: Drop the house lights, and keep an eye on the curfew.
    length: about 75 min
    after: [changeover, rush]
  - id: encore
    name: Encore
    text: Bring up the lights and music as soon as it ends.
    length: 10 min
  - id: sell
    name: Sell merchandise and clear the room
    text: Ask people to leave quietly, then cash up.
    length: 30 min
    track: Front of house
  - id: load-out
    name: Pack down and load out
    text: Keep someone with the van.
    length: 45 min
    after: [encore]
  - id: settle
    name: Pay the acts and lock up
    text: Agree the ticket count, and walk the stage and dressing room one last time.
    length: about 15 min
    after: [sell, load-out]
