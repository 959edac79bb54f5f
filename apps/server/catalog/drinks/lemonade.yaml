title: Lemonade
otherNames: [homemade lemonade, fresh lemonade, still lemonade]
kind: juice
role: drink
tags: [american, summer, picnic, barbecue, vegetarian, vegan, dairy-free, gluten-free]
contains: [lemon]
makes: 6 glasses
materials:
  - 6 unwaxed lemons
  - 175 g sugar
  - 1.2 litres cold water
  - Ice cubes
steps:
  - id: syrup
    name: Make the lemon syrup
    text: Pare the peel from two lemons and stir it over a medium heat with the sugar and 200 ml of the water until clear.
    length: about 5 min
    handsOn: true
    uses: [burner]
  - id: cool
    name: Cool the lemon syrup
    text: Leave off the heat with the peel still in.
    length: 20 min
  - id: juice
    name: Squeeze the lemons
    text: Roll the lemons under your palm, then squeeze them for about 250 ml of juice.
    length: about 7 min
    handsOn: true
    after: [syrup]
    track: Juice
  - id: mix
    name: Mix the lemonade
    text: Strain the syrup and juice into a jug and add the remaining water.
    length: about 2 min
    handsOn: true
    after: [cool, juice]
  - id: chill
    name: Chill the lemonade
    text: Keep in the fridge and serve over plenty of ice.
    length: 30 min
