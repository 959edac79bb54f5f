title: Blueberry muffins
otherNames: [muffins, berry muffins]
kind: cake
role: dessert
tags: [american, brunch, baking, vegetarian]
contains: [blueberry, gluten, dairy, egg]
makes: 12 muffins
materials:
  - 300 g plain flour
  - 1 tbsp baking powder
  - 160 g caster sugar
  - ¼ tsp salt
  - 2 eggs
  - 150 g plain yoghurt
  - 100 ml milk
  - 100 g melted butter
  - 200 g blueberries
  - 2 tbsp demerara sugar
steps:
  - id: measure
    name: Measure out the muffins
    text: Mix the flour, baking powder, caster sugar and salt in a bowl and toss in the blueberries. Beat the eggs, yoghurt, milk and butter in a jug.
    length: about 6 min
    handsOn: true
  - id: fill
    name: Mix and portion the muffins
    text: Pour the jug into the bowl and stir a dozen times, leaving it lumpy. Spoon into a lined 12-hole tin and sprinkle with the demerara.
    length: about 6 min
    handsOn: true
  - id: bake
    name: Bake the muffins
    text: Bake at 200 °C (400 °F) until domed and firm on top.
    length: 18 to 23 min
    uses: [oven at 200 °C]
    within: 5 min
  - id: cool
    name: Cool the muffins
    text: Stand the tin on a rack until the berries have stopped steaming.
    length: 15 min
    within: 0 min
