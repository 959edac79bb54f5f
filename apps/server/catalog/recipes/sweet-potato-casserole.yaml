title: Sweet potato casserole
otherNames: [sweet potato bake, yam casserole, sweet potatoes with marshmallows]
kind: bake
role: side
tags: [american, southern, thanksgiving]
contains: [sweet potato, dairy, egg, nuts, gluten, gelatine]
makes: 8 servings
materials:
  - 1.3 kg sweet potatoes
  - 110 g butter
  - 120 g light brown sugar
  - 100 ml milk
  - 2 eggs
  - 1 tsp ground cinnamon
  - ¾ tsp salt
  - 50 g plain flour
  - 100 g pecans
  - 75 g mini marshmallows
steps:
  - id: peel
    name: Peel and cube the sweet potatoes
    text: Peel the sweet potatoes and cut them into 3 cm cubes.
    length: about 10 min
    handsOn: true
  - id: boil
    name: Boil the sweet potatoes
    text: Cover with water, bring to the boil and cook until they crush easily.
    length: 20 to 25 min
    uses: [burner]
  - id: mash
    name: Mash the sweet potatoes
    text: Drain and mash with half the butter, half the sugar, the milk, cinnamon and salt. Beat in the eggs and spread in a 2 litre dish.
    length: about 6 min
    handsOn: true
    within: 5 min
  - id: topping
    name: Add the pecan topping
    text: Rub the remaining butter and sugar into the flour. Chop the pecans, mix them in and scatter over the dish.
    length: about 5 min
    handsOn: true
  - id: bake
    name: Bake the sweet potato casserole
    text: Bake at 180 °C (350 °F) until the edges puff and the centre reaches 71 °C (160 °F).
    length: 25 min
    uses: [oven at 180 °C]
  - id: toast
    name: Add and toast the marshmallows
    text: Dot with the marshmallows and return to the oven until they swell and turn gold.
    length: 6 to 9 min
    uses: [oven at 180 °C]
    within: 5 min
