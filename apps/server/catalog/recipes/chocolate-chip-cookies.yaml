title: Chocolate chip cookies
otherNames: [cookies, choc chip cookies, chocolate chunk cookies]
kind: cookie
role: dessert
tags: [american, baking, party, vegetarian]
contains: [chocolate, gluten, dairy, egg]
makes: 16 cookies
materials:
  - 125 g soft butter
  - 125 g light brown sugar
  - 60 g caster sugar
  - 1 large egg
  - 1 tsp vanilla extract
  - 210 g plain flour
  - ½ tsp bicarbonate of soda
  - ½ tsp salt
  - 180 g dark chocolate chips
steps:
  - id: cream
    name: Cream the cookie butter and sugar
    text: Beat the butter with both sugars until creamy, then beat in the egg and vanilla.
    length: about 5 min
    handsOn: true
    uses: [mixer]
  - id: dough
    name: Finish the cookie dough
    text: Stir in the flour, bicarbonate of soda and salt, followed by the chocolate chips.
    length: about 3 min
    handsOn: true
  - id: chill
    name: Chill the cookie dough
    text: Refrigerate, so that the cookies bake thick.
    length: 30 min
  - id: scoop
    name: Scoop the cookies
    text: Roll into sixteen balls and set them 6 cm apart on two lined trays.
    length: about 5 min
    handsOn: true
  - id: bake
    name: Bake the cookies
    text: Bake at 180 °C (350 °F) until brown at the rims and still soft in the middle.
    length: 11 to 13 min
    uses: [oven at 180 °C]
    within: 15 min
  - id: cool
    name: Cool the cookies
    text: Leave on the trays until they can be lifted without bending.
    length: 10 min
    within: 0 min
