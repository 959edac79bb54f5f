title: Five-a-side tournament
otherNames: [football tournament, soccer tournament, sports tournament, tournament, round robin]
kind: show
tags: [sport, outdoors, half day]
makes: a tournament for 4 teams on two pitches
opensWith: a-b
materials:
  - Two pitches with anchored goals
  - Balls, bibs and whistles
  - Two referees and a first-aider
  - A results board
  - Water and a trophy
steps:
  - id: register
    name: Register the teams and warm up
    text: Draw the letters A to D, hand out bibs and explain the rules.
    length: 25 min
  - id: inspect
    name: Check the pitches and goals
    text: Clear any debris and make sure that no goal can tip.
    length: 15 min
    after: []
    track: Pitch 2
  - id: a-b
    name: 'Pitch 1: A plays B'
    text: Play straight through. A win earns three points and a draw one.
    length: 15 min
    after: [register, inspect]
  - id: c-d
    name: 'Pitch 2: C plays D'
    text: Kick off on the same whistle as the other pitch.
    length: 15 min
    after: [register, inspect]
    track: Pitch 2
  - id: first-break
    name: Record the scores and swap over
    text: B and C change pitches.
    length: 5 min
    after: [a-b, c-d]
  - id: a-c
    name: 'Pitch 1: A plays C'
    text: C kicks off.
    length: 15 min
  - id: b-d
    name: 'Pitch 2: B plays D'
    text: D kicks off.
    length: 15 min
    after: [first-break]
    track: Pitch 2
  - id: second-break
    name: Update the table and take on water
    text: C and D change pitches.
    length: 5 min
    after: [a-c, b-d]
  - id: a-d
    name: 'Pitch 1: A plays D'
    text: A kicks off.
    length: 15 min
  - id: b-c
    name: 'Pitch 2: B plays C'
    text: B kicks off.
    length: 15 min
    after: [second-break]
    track: Pitch 2
  - id: rank
    name: Rest and rank the teams
    text: Order them by points, then goal difference, then goals scored.
    length: 15 min
    after: [a-d, b-c]
  - id: final
    name: 'Pitch 1: the final'
    text: The top two meet. Settle a draw with three penalties each, then sudden death.
    length: about 20 min
  - id: third
    name: 'Pitch 2: the match for third place'
    text: Finish in time to watch the end of the final.
    length: 15 min
    after: [rank]
    track: Pitch 2
  - id: trophy
    name: Present the trophy
    text: Thank the referees, take photographs and collect the bibs.
    length: 10 min
    after: [final, third]
