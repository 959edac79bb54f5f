title: Fruit salad
otherNames: [fresh fruit salad, fruit bowl, fresh fruit]
kind: salad
role: dessert
tags: [summer, brunch, no-cook, healthy, vegetarian, vegan, dairy-free, gluten-free]
contains: [melon, strawberry, grape, kiwi, orange, lime]
makes: 6 servings
materials:
  - ½ cantaloupe melon
  - 300 g strawberries
  - 200 g seedless grapes
  - 3 kiwi fruit
  - 1 orange
  - 1 lime
  - 1 tbsp caster sugar
steps:
  - id: cut
    name: Cut up the fruit
    text: Peel, deseed and cube the melon. Hull and quarter the strawberries, halve the grapes, and peel and slice the kiwis.
    length: about 12 min
    handsOn: true
  - id: dress
    name: Dress the fruit salad
    text: Squeeze the orange and lime, dissolve the sugar in the juice and turn the fruit in it.
    length: about 3 min
    handsOn: true
  - id: chill
    name: Chill the fruit salad
    text: Refrigerate while the juices run together.
    length: 20 min
