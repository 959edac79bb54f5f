title: Theatre performance
otherNames: [theatre show, theater performance, school play, opening night, show night, stage show]
kind: show
tags: [theatre, performance, evening]
makes: a play in two acts
opensWith: act-one
materials:
  - The prompt book and cue sheets
  - Props and costumes, with their checklists
  - Headsets and fresh batteries
  - Tickets, programmes and interval refreshments
steps:
  - id: preset
    name: Set the stage and test the cues
    text: Sweep, set the props and check every lamp and speaker.
    length: 45 min
  - id: warm-up
    name: Sign in and warm up the cast
    text: Warm up voices and bodies, and walk through any fights or lifts.
    length: 30 min
    after: []
    track: Cast
  - id: costume
    name: Get into costume and make-up
    text: Fit microphones and check personal props.
    length: 40 min
    track: Cast
  - id: beginners
    name: Call the opening cast to the stage
    text: Wait silently in the wings.
    length: 5 min
    track: Cast
  - id: ushers
    name: Brief the ushers
    text: Go over the exits, wheelchair spaces and when latecomers may enter.
    length: 30 min
    after: []
    track: Front of house
  - id: house
    name: Open the house
    text: Seat the audience, then tell the stage manager that the doors are shut.
    length: 30 min
    after: [preset, ushers]
    track: Front of house
  - id: act-one
    name: Act one
    text: Ask for phones to be switched off, and fade the house lights.
    length: about 60 min
    after: [house, beginners]
  - id: refreshments
    name: Prepare the interval drinks
    text: Set out the orders quietly.
    length: 30 min
    after: [house, beginners]
    track: Front of house
  - id: interval
    name: Interval
    text: Ring the bell in good time to bring people back.
    length: 20 min
    after: [act-one, refreshments]
  - id: reset
    name: Change costumes and set for act two
    text: Change the scene behind the curtain and take your places.
    length: 15 min
    after: [act-one]
    track: Cast
  - id: act-two
    name: Act two and curtain call
    text: Hold the house lights until the last bow.
    length: about 55 min
    after: [interval, reset]
  - id: clear
    name: Clear the theatre and reset
    text: Hang up the costumes, lock away the props and note any repairs.
    length: about 30 min
