title: Victoria sponge
otherNames: [victoria sandwich, sponge cake, vanilla cake]
kind: cake
role: dessert
tags: [british, afternoon tea, birthday, baking, vegetarian]
contains: [gluten, dairy, egg]
makes: 10 slices
materials:
  - 225 g soft butter, plus extra for the tins
  - 225 g caster sugar
  - 4 medium eggs
  - 1 tsp vanilla extract
  - 225 g self-raising flour
  - 2 tbsp milk
  - 150 g raspberry jam
  - 200 ml double cream
  - 1 tbsp icing sugar
steps:
  - id: tins
    name: Line the sponge tins
    text: Butter two 20 cm sandwich tins and put a circle of baking paper in each.
    length: about 4 min
    handsOn: true
  - id: batter
    name: Beat the sponge batter
    text: Cream the butter and caster sugar until almost white. Beat in the eggs singly, then the vanilla. Fold in the flour and milk and share between the tins.
    length: about 10 min
    handsOn: true
    uses: [mixer]
  - id: bake
    name: Bake the sponges
    text: Bake at 180 °C (350 °F) until the centres spring back when pressed.
    length: 23 to 28 min
    uses: [oven at 180 °C]
    within: 10 min
  - id: cool
    name: Cool the sponges
    text: Turn out onto a rack as soon as you can hold the tins, and leave until cold.
    length: 45 min
    within: 0 min
  - id: fill
    name: Fill the Victoria sponge
    text: Whip the cream to soft peaks. Spread one sponge with the jam and cream, set the other on top and dust with the icing sugar.
    length: about 7 min
    handsOn: true
