title: Graduation ceremony
otherNames: [graduation, commencement, degree ceremony, prize-giving]
kind: ceremony
tags: [school, university, formal, celebration]
makes: a ceremony for about 150 graduates
opensWith: procession
materials:
  - Gowns and caps
  - Certificates in calling order
  - Name cards with pronunciations
  - Programmes and reserved-seat signs
  - A lectern, microphone and processional music
steps:
  - id: gown
    name: Check in and gown the graduates
    text: Give each their name card and seat number, and note who is absent.
    length: 45 min
    track: Graduates
  - id: line-up
    name: Line up the graduates
    text: Put them in calling order and give the final list to the reader.
    length: 15 min
    track: Graduates
  - id: stage
    name: Check the stage and certificates
    text: Test the microphone, and walk the route across the stage, the step-free one too.
    length: 30 min
    after: []
  - id: seat
    name: Seat the families
    text: Hand out programmes and keep the aisles clear.
    length: 30 min
  - id: procession
    name: Procession
    text: Ask the guests to stand as the graduates and staff enter.
    length: 10 min
    after: [seat, line-up]
  - id: speeches
    name: Welcome and guest speech
    text: Point out the exits and say when to applaud.
    length: 25 min
  - id: present
    name: Present the graduates
    text: Call each name at an even pace while marshals bring up one row at a time.
    length: about 45 min
  - id: drinks
    name: Set up the graduation reception
    text: Lay out drinks and food, and put up the backdrop for photographs.
    length: 45 min
    after: [speeches]
    track: Reception
  - id: close
    name: Closing words and procession out
    text: A graduate gives thanks, then the staff lead the way out.
    length: 15 min
    after: [present]
  - id: celebrate
    name: Class photograph and reception
    text: Take the whole class before they scatter, and collect the gowns at the exit.
    length: 60 min
    after: [close, drinks]
