title: Shortbread
otherNames: [shortbread biscuits, shortbread cookies, shortbread fingers]
kind: cookie
role: dessert
tags: [scottish, british, christmas, afternoon tea, baking, vegetarian]
contains: [gluten, dairy]
makes: 18 fingers
materials:
  - 200 g soft butter
  - 100 g caster sugar, plus 1 tbsp for the top
  - 250 g plain flour
  - 50 g cornflour
  - ¼ tsp salt
steps:
  - id: mix
    name: Mix the shortbread
    text: Beat the butter and sugar with a spoon until smooth. Work in the flour, cornflour and salt only until the dough holds together.
    length: about 6 min
    handsOn: true
  - id: press
    name: Press the shortbread into the tin
    text: Press level in a lined 20 cm square tin and prick all over with a fork.
    length: about 4 min
    handsOn: true
  - id: chill
    name: Chill the shortbread
    text: Refrigerate until firm to the touch.
    length: 20 min
  - id: bake
    name: Bake the shortbread
    text: Bake at 160 °C (325 °F) to an even, pale straw colour.
    length: 40 to 50 min
    uses: [oven at 160 °C]
  - id: cut
    name: Cut and sugar the shortbread
    text: While it is hot, cut into eighteen fingers and sprinkle with the extra sugar.
    length: about 2 min
    handsOn: true
    within: 10 min
  - id: cool
    name: Cool the shortbread
    text: Leave in the tin, where it will crisp.
    length: 40 min
