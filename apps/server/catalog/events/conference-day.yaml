title: Conference day
otherNames: [conference, one-day conference, symposium, summit, conference agenda]
kind: meeting
tags: [work, talks, all day]
makes: a day for about 150 delegates in two rooms
materials:
  - Badges and the delegate list
  - Signs and printed programmes
  - A projector, microphones and a clicker for each room
  - Every speaker's slides
  - Time cards for the chairs
  - Catering numbers and special diets
steps:
  - id: register
    name: Registration and coffee
    text: Lay the badges out by surname and keep one desk for queries.
    length: 45 min
  - id: av
    name: Test slides and sound in both rooms
    text: Load the morning's talks and fit the keynote speaker's microphone.
    length: 35 min
    after: []
    track: Crew
  - id: welcome
    name: Open the conference
    text: Cover the fire exits, wifi, code of conduct and any changes.
    length: 15 min
    after: [register, av]
  - id: keynote
    name: Keynote talk
    text: Keep the last quarter for questions.
    length: 60 min
  - id: set-coffee
    name: Set out the morning coffee
    text: Clear the arrival cups and fill the urns at two stations.
    length: 45 min
    after: [welcome]
    track: Catering
  - id: break
    name: Morning break
    text: The next speakers meet their chairs.
    length: 30 min
    after: [keynote, set-coffee]
  - id: talks
    name: Morning talks in the main hall
    text: Three speakers, each with questions.
    length: 90 min
  - id: workshop
    name: Morning workshop
    text: Count people in so that the room is not overfilled.
    length: 90 min
    after: [break]
    track: Second room
  - id: set-lunch
    name: Lay out the conference lunch
    text: Label the allergens and bring out the chilled food last.
    length: 75 min
    after: [break]
    track: Catering
  - id: lunch
    name: Conference lunch
    text: Open both sides of the buffet.
    length: 60 min
    after: [talks, workshop, set-lunch]
  - id: reset
    name: Load the afternoon's slides
    text: Change the microphone batteries and refill the speakers' water.
    length: 30 min
    after: [talks, workshop]
    track: Crew
  - id: panel
    name: Panel and short talks in the main hall
    text: Start with the panel, with two roving microphones for the audience.
    length: 90 min
    after: [lunch, reset]
  - id: round-tables
    name: Round-table discussions
    text: Give each table one topic and a host.
    length: 90 min
    after: [lunch, reset]
    track: Second room
  - id: set-tea
    name: Clear lunch and set out tea
    text: Work quietly near the hall doors.
    length: 60 min
    after: [lunch]
    track: Catering
  - id: tea
    name: Afternoon break
    text: Steer everyone back to the main hall afterwards.
    length: 30 min
    after: [panel, round-tables, set-tea]
  - id: close
    name: Closing talk and thanks
    text: Sum up, thank the speakers and sponsors, and show the feedback link.
    length: 45 min
  - id: network
    name: Networking drinks
    text: Collect the badges as people leave.
    length: 60 min
