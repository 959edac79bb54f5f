title: Apple pie
otherNames: [double-crust apple pie, bramley apple pie]
kind: pie
role: dessert
tags: [american, british, thanksgiving, autumn, baking, vegetarian]
contains: [apple, gluten, dairy, egg]
makes: 8 slices
materials:
  - 350 g plain flour, plus extra for rolling
  - 200 g cold butter
  - ½ tsp salt
  - 6 tbsp iced water
  - 1.1 kg tart apples
  - 140 g caster sugar
  - 2 tbsp cornflour
  - 1½ tsp ground cinnamon
  - 1 tbsp lemon juice
  - 1 egg
steps:
  - id: pastry
    name: Make the apple pie pastry
    text: Rub the butter into the flour and salt, leaving some pea-sized flakes. Draw together with the water and wrap as two discs, one a little larger.
    length: about 10 min
    handsOn: true
  - id: chill
    name: Chill the apple pie pastry
    text: Refrigerate so that it rolls without shrinking.
    length: 45 min
  - id: apples
    name: Peel and slice the pie apples
    text: Peel, core and slice the apples 5 mm thick. Toss with the lemon juice, cornflour, cinnamon and all but a spoonful of the sugar.
    length: about 14 min
    handsOn: true
    after: [pastry]
    track: Filling
  - id: build
    name: Fill and cover the apple pie
    text: Roll out the larger disc on a floured surface and line a 23 cm dish. Pack in the apples, roll out the smaller disc for a lid and crimp it on. Brush with beaten egg, sprinkle with the last sugar and cut four vents.
    length: about 14 min
    handsOn: true
    after: [chill, apples]
  - id: bake
    name: Bake the apple pie
    text: Bake on a tray at 200 °C (400 °F) until juice bubbles at the vents. Shield the rim with foil if it darkens early.
    length: 50 to 60 min
    uses: [oven at 200 °C]
    within: 15 min
  - id: cool
    name: Cool the apple pie
    text: Stand it on a rack while the juices thicken enough to slice.
    length: 1 h
    within: 0 min
