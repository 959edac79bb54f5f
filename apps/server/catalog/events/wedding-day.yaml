title: Wedding day
otherNames: [wedding, wedding timeline, wedding day timeline, getting married]
kind: ceremony
tags: [wedding, celebration, all day]
makes: a day for about 80 guests
opensWith: ceremony
materials:
  - Rings, vows and the marriage paperwork
  - Outfits, bouquets and buttonholes
  - The seating plan and place cards
  - A list of group photographs
  - Every supplier's phone number, held by someone other than the couple
steps:
  - id: hair
    name: Hair and make-up
    text: Start with the attendants so that the couple's is freshest, and make sure that everyone eats.
    length: 150 min
  - id: dress
    name: Get dressed for the wedding
    text: Dress, pin on the buttonholes and hand the rings to whoever carries them.
    length: 45 min
  - id: travel
    name: Travel to the ceremony
    text: Take the bouquets, vows and paperwork.
    length: about 30 min
  - id: celebrant
    name: Meet the celebrant
    text: Confirm the details for the register, then wait out of sight.
    length: 30 min
  - id: decorate
    name: Set up the ceremony and dining rooms
    text: Put out chairs, flowers, tables and place cards, and take in the cake.
    length: 3 h
    after: []
    track: Venue
  - id: sound
    name: Check the music and brief the ushers
    text: Try every microphone and the entrance music, and mark the reserved seats.
    length: 45 min
    track: Venue
  - id: seat
    name: Seat the wedding guests
    text: Ushers hand out orders of service and fill the rows from the front.
    length: 30 min
    track: Venue
  - id: early-photos
    name: Photograph the preparations
    text: Take the rings, flowers and finishing touches, then go ahead to the venue.
    length: 45 min
    after: [hair]
    track: Photographs
  - id: ceremony
    name: Wedding ceremony
    text: The entrance, readings, vows, rings and signing.
    length: about 40 min
    after: [celebrant, seat, early-photos]
  - id: drinks
    name: Confetti and drinks reception
    text: Line the way out for confetti, then serve drinks and canapés.
    length: 90 min
  - id: groups
    name: Take the group photographs
    text: After the confetti, start with the largest group. Have someone who knows both families call the names.
    length: 35 min
    after: [ceremony]
    track: Photographs
  - id: portraits
    name: Take the couple's portraits
    text: Slip away somewhere quiet, and return while drinks are still being served.
    length: 25 min
    track: Photographs
  - id: tables
    name: Finish the dining room
    text: Move the ceremony flowers across, pour the water and confirm special diets with the kitchen.
    length: 60 min
    after: [ceremony]
    track: Venue
  - id: meal
    name: Wedding meal
    text: Seat everyone, announce the couple and serve three courses. Feed the suppliers too.
    length: about 110 min
    after: [drinks, portraits, tables]
  - id: speeches
    name: Wedding speeches
    text: Fill the glasses before the first of three speakers stands.
    length: about 30 min
  - id: coffee
    name: Cut the cake and serve coffee
    text: Cut the cake, then lead the guests to the bar.
    length: 45 min
  - id: floor
    name: Clear the dance floor and set up music
    text: Move the tables back while the band or DJ checks the sound.
    length: 45 min
    after: [speeches]
    track: Venue
  - id: dance
    name: First dance and evening party
    text: Invite everyone onto the floor after the first song. Bring out the evening food halfway through.
    length: 3 h
    after: [coffee, floor]
  - id: send-off
    name: Send off the couple
    text: Gather everyone at the door, and lock the gifts and cards in a car.
    length: 15 min
