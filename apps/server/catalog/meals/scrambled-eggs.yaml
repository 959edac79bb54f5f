title: Scrambled eggs
otherNames: [eggs, scrambled egg, creamy eggs]
kind: egg
role: breakfast
tags: [brunch, quick, vegetarian, gluten-free]
contains: [egg, dairy]
makes: 4 servings
materials:
  - 8 eggs
  - 30 g butter
  - 3 tbsp milk
  - ½ tsp salt
  - Black pepper
  - A few chives
steps:
  - id: beat
    name: Beat the eggs
    text: Beat the eggs with the milk and salt until no streaks of white remain, and snip the chives.
    length: about 3 min
    handsOn: true
  - id: scramble
    name: Scramble the eggs
    text: Melt the butter over a lowish heat, pour in the eggs and sweep them slowly into folds until softly set with no liquid left.
    length: 4 to 6 min
    handsOn: true
    uses: [burner]
  - id: serve
    name: Serve the scrambled eggs
    text: Tip them out of the pan at once and finish with pepper and the chives.
    length: about 1 min
    handsOn: true
    within: 0 min
