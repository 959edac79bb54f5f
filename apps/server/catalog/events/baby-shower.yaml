title: Baby shower
otherNames: [baby sprinkle]
kind: party
tags: [celebration]
makes: a shower for about 15 guests
opensWith: arrive
steps:
  - id: decorate
    name: Decorate and lay out the food
    text: Set a table for gifts, and a comfortable chair beside it.
    length: 60 min
  - id: arrive
    name: Welcome the guests
    text: Offer a drink, and a card on which to write advice for the parents.
    length: 20 min
  - id: eat
    name: Serve the food
    text: Let the guest of honour go first.
    length: 35 min
  - id: games
    name: Play shower games
    text: Match the baby photographs to the guests, and guess the birth date.
    length: 30 min
  - id: gifts
    name: Open the gifts
    text: Have someone note who gave what.
    length: 35 min
  - id: cake
    name: Cut the cake
    text: Take the group photograph before anyone leaves.
    length: 20 min
  - id: goodbye
    name: Hand out favours and say goodbye
    text: Ask for help carrying the gifts to the car.
    length: about 10 min
