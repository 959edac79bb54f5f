title: Pavlova
otherNames: [meringue, berry pavlova, strawberry pavlova]
kind: cake
role: dessert
tags: [australian, summer, christmas, dinner party, vegetarian, gluten-free]
contains: [egg, dairy, strawberry, raspberry]
makes: 8 servings
materials:
  - 4 large egg whites
  - 225 g caster sugar
  - 2 tsp cornflour
  - 1 tsp white wine vinegar
  - 300 ml double cream
  - 1 tsp vanilla extract
  - 400 g strawberries and raspberries
steps:
  - id: whisk
    name: Whisk the meringue
    text: In a spotless bowl, whisk the whites to firm peaks. Add the sugar by spoonfuls, whisking until no grit is left, then the cornflour and vinegar.
    length: about 12 min
    handsOn: true
    uses: [mixer]
  - id: shape
    name: Shape the pavlova
    text: Heap into a 20 cm round on a lined tray and hollow the top slightly.
    length: about 4 min
    handsOn: true
    within: 2 min
  - id: bake
    name: Bake the pavlova
    text: Bake at 120 °C (250 °F) until the shell is dry and ivory.
    length: 75 min
    uses: [oven at 120 °C]
    within: 5 min
  - id: dry
    name: Cool the pavlova in the oven
    text: Switch the oven off and leave the meringue inside with the door shut, so that it cools too slowly to crack.
    length: 90 min
    uses: [oven at 120 °C]
    within: 0 min
  - id: top
    name: Top the pavlova
    text: Softly whip the cream with the vanilla and hull and halve the strawberries. Pile the cream and all the fruit on just before serving.
    length: about 8 min
    handsOn: true
