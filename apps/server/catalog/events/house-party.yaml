title: House party
otherNames:
  [
    party,
    adult birthday party,
    cocktail party,
    drinks party,
    housewarming,
    holiday party,
    office party,
    retirement party,
    graduation party,
    engagement party,
    anniversary party,
  ]
kind: party
tags: [celebration, christmas, halloween]
makes: a party for about 20 guests
opensWith: arrive
steps:
  - id: room
    name: Decorate and set up the drinks
    text: Clear a place for coats, put the bottles on ice and start the music.
    length: 45 min
  - id: food
    name: Lay out the party food
    text: Keep whatever should be cold in the fridge until it is wanted.
    length: 30 min
  - id: arrive
    name: Welcome the guests with a drink
    text: Introduce each newcomer to someone.
    length: 45 min
  - id: eat
    name: Serve the food
    text: Say which dishes suit which diets.
    length: 45 min
  - id: toast
    name: Toast and cake
    text: Fill the glasses first, and take a photograph of everyone.
    length: 15 min
  - id: mingle
    name: Music and mingling
    text: Put out water and top up the snacks.
    length: 60 min
  - id: goodbye
    name: See the guests off
    text: Check that everyone has a safe way home.
    length: about 15 min
