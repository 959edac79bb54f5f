title: Bridal shower
otherNames: [wedding shower]
kind: party
tags: [celebration]
makes: a shower for about 15 guests
opensWith: arrive
steps:
  - id: decorate
    name: Set out the flowers, food and drinks
    text: Chill the fizz, and have something without alcohol too.
    length: 60 min
  - id: arrive
    name: Greet the guests and the bride
    text: Introduce the two families to each other.
    length: 25 min
  - id: eat
    name: Eat and toast the bride
    text: Give the toast once everyone has a plate.
    length: 45 min
  - id: games
    name: Play the couple quiz and other games
    text: Read out her partner's answers after she gives hers.
    length: 25 min
  - id: gifts
    name: Open the gifts over cake
    text: Keep each card with its gift, for the thank-you notes.
    length: 45 min
  - id: goodbye
    name: Take photos and say goodbye
    text: Hand out the favours at the door.
    length: about 10 min
