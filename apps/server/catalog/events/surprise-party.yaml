title: Surprise party
otherNames: [surprise birthday party, surprise birthday, surprise celebration]
kind: party
tags: [birthday, celebration, evening, home]
makes: a party for about 25 guests
opensWith: surprise
materials:
  - Decorations and a playlist
  - Buffet food, drinks and ice
  - A cake, candles and matches
  - A friend with a cover story
steps:
  - id: outing
    name: Keep the guest of honour out
    text: Go somewhere that has them dressed for a party, and avoid a big meal.
    length: 100 min
    track: Decoy
  - id: return
    name: Bring the guest of honour back
    text: Message the host as you set off and again at the end of the road.
    length: about 20 min
    track: Decoy
  - id: decorate
    name: Put up the decorations
    text: Keep them out of sight of the street.
    length: 75 min
    after: []
  - id: buffet
    name: Prepare the buffet and chill the drinks
    text: Keep the platters in the fridge and hide the cake.
    length: 75 min
    after: []
    track: Food
  - id: gather
    name: Get the guests in
    text: Have them park round the corner, and put their coats away.
    length: 35 min
    after: [decorate]
  - id: hide
    name: Lights off and hide
    text: Silence phones, tell latecomers to wait and choose someone to film.
    length: 10 min
  - id: surprise
    name: Shout surprise and raise a glass
    text: Put on the lights and music, and give them time to greet everyone.
    length: 15 min
    after: [hide, return]
  - id: serve
    name: Bring out the buffet
    text: Uncover the platters and top up the ice.
    length: 15 min
    after: [hide, return, buffet]
    track: Food
  - id: eat
    name: Eat and mingle
    text: Let the guest of honour go first, and refrigerate what is left afterwards.
    length: 60 min
    after: [surprise, serve]
  - id: cake
    name: Bring in the cake
    text: Sing, say a few words and hand round the slices.
    length: 15 min
  - id: dance
    name: Music and dancing
    text: Take a group photograph before anyone leaves.
    length: about 90 min
