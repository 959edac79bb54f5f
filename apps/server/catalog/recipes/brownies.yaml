title: Chocolate brownies
otherNames: [brownies, fudge brownies, brownie]
kind: cake
role: dessert
tags: [american, baking, party, make-ahead, vegetarian]
contains: [chocolate, gluten, dairy, egg]
makes: 16 squares
materials:
  - 200 g dark chocolate
  - 175 g butter
  - 3 large eggs
  - 250 g caster sugar
  - 90 g plain flour
  - 30 g cocoa powder
  - ½ tsp salt
steps:
  - id: melt
    name: Melt the chocolate for the brownies
    text: Break the chocolate into a pan, add the butter and stir over the lowest heat until smooth. Set aside and line a 20 cm square tin.
    length: about 6 min
    handsOn: true
    uses: [burner]
  - id: whisk
    name: Whisk the brownie eggs and sugar
    text: Whisk the eggs and sugar on high until pale, thick and doubled.
    length: about 5 min
    handsOn: true
    uses: [mixer]
  - id: fold
    name: Fold the brownie batter
    text: Fold in the lukewarm chocolate, then sift over the flour, cocoa and salt and fold again. Pour into the tin.
    length: about 4 min
    handsOn: true
    within: 5 min
  - id: bake
    name: Bake the brownies
    text: Bake at 180 °C (350 °F) until the top is papery and a skewer brings out damp crumbs.
    length: 28 to 33 min
    uses: [oven at 180 °C]
    within: 15 min
  - id: cool
    name: Cool the brownies
    text: Leave in the tin until firm enough to cut into sixteen.
    length: 1 h
    within: 0 min
