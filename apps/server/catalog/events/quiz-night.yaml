title: Quiz night
otherNames: [quiz, pub quiz, trivia night, trivia, charity quiz]
kind: show
tags: [games, fundraising, evening]
makes: 4 rounds and a picture sheet, for about 10 teams
materials:
  - 40 questions, their answers and a tie-breaker
  - Picture sheets, answer sheets and pens
  - A microphone
  - A scoreboard and prizes
steps:
  - id: teams
    name: Sign up the teams
    text: Take team names, hand out the sheets and ask for phones to be put away.
    length: 20 min
  - id: one
    name: 'Round one: general knowledge'
    text: Read each of the ten questions twice, then collect the sheets.
    length: 12 min
  - id: mark-one
    name: Mark round one
    text: Write the teams on the board with their first scores.
    length: 10 min
    track: Scorer
  - id: two
    name: 'Round two: film and music'
    text: Play any clips twice.
    length: 12 min
    after: [one]
  - id: mark-two
    name: Mark round two
    text: Add up the halfway totals.
    length: 10 min
    after: [two, mark-one]
    track: Scorer
  - id: break
    name: Break and picture round
    text: Teams get drinks and finish their picture sheets.
    length: 20 min
    after: [two]
  - id: halfway
    name: Give the answers and halfway scores
    text: Collect the picture sheets first.
    length: 8 min
    after: [break, mark-two]
  - id: three
    name: 'Round three: science and nature'
    text: Start with an easy one to settle the room.
    length: 12 min
  - id: mark-pictures
    name: Mark the picture round
    text: Accept any recognisable spelling.
    length: 10 min
    after: [halfway]
    track: Scorer
  - id: four
    name: 'Round four: history and places'
    text: Offer to repeat any question before collecting.
    length: 12 min
    after: [three]
  - id: mark-three
    name: Mark round three
    text: Keep the totals hidden from now on.
    length: 10 min
    after: [three, mark-pictures]
    track: Scorer
  - id: answers
    name: Read the remaining answers
    text: Go through the pictures and the last two rounds.
    length: 10 min
    after: [four]
  - id: mark-four
    name: Mark round four and add up
    text: Check the top three totals twice.
    length: 10 min
    after: [four, mark-three]
    track: Scorer
  - id: winners
    name: Announce the quiz winners
    text: Read from last place to first. In a tie, the nearest answer to the tie-breaker wins.
    length: about 8 min
    after: [answers, mark-four]
