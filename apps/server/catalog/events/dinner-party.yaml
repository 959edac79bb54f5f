title: Dinner party
otherNames: [host a dinner, hosting dinner, supper party, dinner with friends]
kind: party
tags: [entertaining, evening, home]
makes: an evening for 6 to 8 guests
opensWith: welcome
materials:
  - A cold starter, a casserole and a dessert, all made ahead
  - Bread, salad and nibbles
  - Wine, soft drinks and ice
  - Coffee and tea
  - Table linen and candles
steps:
  - id: chill
    name: Chill the drinks
    text: Put the white wine, water and soft drinks in the fridge.
    length: 60 min
    track: Drinks
  - id: table
    name: Lay the dinner table
    text: Set cutlery for three courses, glasses and candles, and clear a place for coats.
    length: about 20 min
    handsOn: true
    after: []
  - id: plate
    name: Plate the starter and wash the salad
    text: Cover and refrigerate them, and empty the dishwasher.
    length: about 15 min
    handsOn: true
    track: Kitchen
  - id: casserole
    name: Put the casserole in the oven
    text: Stir in a splash of water and put its lid on.
    length: about 2 min
    handsOn: true
    track: Kitchen
    uses: [oven at 160 °C]
  - id: heat
    name: Heat the casserole through
    text: Heat at 160 °C (325 °F), stirring once, until it bubbles and is 74 °C in the middle.
    length: 70 to 85 min
    uses: [oven at 160 °C]
    track: Kitchen
    within: 0 min
  - id: change
    name: Get changed and put on music
    text: Put out the nibbles and light the candles last.
    length: about 25 min
    handsOn: true
    after: [casserole]
  - id: welcome
    name: Welcome the guests with drinks
    text: Take coats, fill glasses and introduce people.
    length: 40 min
    after: [change, chill]
  - id: starter
    name: Sit down to the starter
    text: Bring the bread and water to the table.
    length: about 20 min
  - id: serve
    name: Clear the plates and serve the main
    text: Dress the salad and carry the casserole through.
    length: about 5 min
    handsOn: true
    after: [heat, starter]
  - id: main
    name: Enjoy the main course
    text: Offer second helpings and top up the glasses.
    length: about 40 min
  - id: dessert
    name: Clear and serve dessert
    text: Stack the plates out of sight and leave the washing-up.
    length: about 25 min
  - id: coffee
    name: Coffee and conversation
    text: Move to comfortable chairs, and call taxis for anyone who needs one.
    length: about 40 min
