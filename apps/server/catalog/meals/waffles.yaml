title: Waffles
otherNames: [belgian waffles]
kind: pancake
role: breakfast
tags: [breakfast, brunch, vegetarian]
contains: [gluten, egg, dairy]
makes: 4 servings
materials:
  - 250 g plain flour
  - 1 tbsp baking powder
  - 2 tbsp sugar
  - 2 eggs
  - 400 ml milk
  - 80 g melted butter
steps:
  - id: mix
    name: Mix the waffle batter
    text: Switch on the waffle iron. Whisk the eggs, milk and butter into the dry ingredients, leaving small lumps.
    length: about 7 min
    handsOn: true
  - id: cook
    name: Cook the waffles
    text: Ladle into the greased iron, and open it only when the steam dies down. Keep them on a rack.
    length: 14 to 18 min
    handsOn: true
