title: Funeral
otherNames: [funeral service, memorial service, celebration of life]
kind: ceremony
opensWith: open
steps:
  - id: seat
    name: Greet and seat the mourners
    text: Hand out the orders of service, and keep the front rows for family.
    length: 30 min
  - id: open
    name: Opening music and words
    text: Wait until the family is seated.
    length: 10 min
  - id: readings
    name: Readings and eulogy
    text: Have a spare copy, and someone ready to take over.
    length: 25 min
  - id: farewell
    name: Reflection and farewell
    text: Say where everyone is invited afterwards.
    length: 15 min
  - id: travel
    name: Go on to the reception
    text: Let the family leave first.
    length: 25 min
  - id: reception
    name: Reception
    text: Serve tea and light food, with photographs and a book of memories nearby.
    length: about 90 min
