title: Vanilla cupcakes
otherNames: [cupcakes, fairy cakes, buttercream cupcakes]
kind: cake
role: dessert
tags: [birthday, party, baking, vegetarian]
contains: [gluten, dairy, egg]
makes: 12 cupcakes
materials:
  - 300 g soft butter
  - 175 g caster sugar
  - 3 medium eggs
  - 175 g self-raising flour
  - 2 tsp vanilla extract
  - 250 g icing sugar
  - 2 tbsp milk
steps:
  - id: batter
    name: Beat the cupcake batter
    text: Cream 175 g of the butter with the caster sugar. Beat in the eggs and half the vanilla, then fold in the flour.
    length: about 7 min
    handsOn: true
    uses: [mixer]
  - id: cases
    name: Fill the cupcake cases
    text: Put twelve paper cases in a muffin tin and fill each two thirds full.
    length: about 5 min
    handsOn: true
    within: 10 min
  - id: bake
    name: Bake the cupcakes
    text: Bake at 180 °C (350 °F) until lightly golden and bouncy.
    length: 18 to 22 min
    uses: [oven at 180 °C]
    within: 10 min
  - id: cool
    name: Cool the cupcakes
    text: Lift them out onto a rack, or steam will loosen the cases.
    length: 35 min
    within: 0 min
  - id: buttercream
    name: Beat the buttercream
    text: Beat the remaining butter, adding the icing sugar gradually, then the milk and remaining vanilla, until very pale.
    length: about 7 min
    handsOn: true
    uses: [mixer]
    after: [cases]
    track: Buttercream
  - id: pipe
    name: Pipe the cupcakes
    text: Pipe or spread a swirl onto each cold cake, working from the edge inwards.
    length: about 8 min
    handsOn: true
    after: [cool, buttercream]
