title: Children's birthday party
otherNames: [children's party, kids party, kids' birthday party, birthday party, child's birthday]
kind: party
tags: [birthday, children, celebration]
makes: a party for 12 children aged 4 to 8, run by two adults
opensWith: arrive
materials:
  - Balloons, tableware and music
  - Colouring sheets and crayons
  - A wrapped parcel and small prizes
  - Sandwiches, fruit, crisps and drinks
  - A cake, candles, matches and napkins
  - 12 party bags
  - Parents' phone numbers and a list of allergies
steps:
  - id: decorate
    name: Decorate for the party
    text: Hang the balloons, move anything breakable and hide the treasure.
    length: 40 min
  - id: food
    name: Make the party food
    text: Cut the sandwiches, quarter any grapes lengthways and keep it all covered in the fridge.
    length: 40 min
    after: []
    track: Food
  - id: arrive
    name: Welcome the children
    text: Settle early arrivals with colouring, and ask each parent who is collecting.
    length: 15 min
    after: [decorate, food]
  - id: games
    name: Play party games
    text: Play musical statues and hunt for the treasure, then calm things down with pass the parcel.
    length: 35 min
  - id: table
    name: Lay the party table
    text: Put out the food and half-filled cups, with separate plates for children with allergies.
    length: 20 min
    after: [arrive]
    track: Food
  - id: eat
    name: Wash hands and eat
    text: Keep the children sitting down while they eat.
    length: 25 min
    after: [games, table]
  - id: sing
    name: Light the candles and sing
    text: Have a camera ready, and keep hair and sleeves away from the flames.
    length: 10 min
  - id: dance
    name: Dancing and free play
    text: Put the music on and bring out the spare balloons.
    length: 25 min
  - id: bags
    name: Wrap cake for the party bags
    text: Put a slice in each bag, minding the allergy list, and line them up by the door.
    length: 15 min
    after: [sing]
    track: Food
  - id: home
    name: Hand out bags and say goodbye
    text: See each child leave with the right adult.
    length: about 10 min
    after: [dance, bags]
