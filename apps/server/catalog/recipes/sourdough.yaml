title: Sourdough loaf
otherNames: [sourdough, sourdough bread, country loaf, pain au levain]
kind: bread
role: bread
tags: [baking, overnight, weekend, vegetarian, vegan, dairy-free]
contains: [gluten]
makes: 1 loaf
materials:
  - 500 g strong white flour, plus extra for dusting
  - 350 ml lukewarm water
  - 100 g sourdough starter, recently fed and bubbly
  - 10 g salt
steps:
  - id: mix
    name: Mix the sourdough
    text: Stir the starter into the water, add the flour and squeeze together until nothing dry is left.
    length: about 5 min
    handsOn: true
  - id: rest
    name: Let the sourdough flour hydrate
    text: Cover the bowl and leave it while the flour drinks up the water.
    length: 45 min
  - id: salt
    name: Work the salt into the sourdough
    text: Scatter on the salt and pinch and fold it in with wet hands until you can't feel the grains.
    length: about 4 min
    handsOn: true
    within: 30 min
  - id: relax
    name: Rest the sourdough before a fold
    text: Keep it covered at warm room temperature, ideally 24 °C (75 °F).
    length: 30 min
    within: 0 min
  - id: fold
    name: Stretch and fold the sourdough
    text: Pull one side of the dough up and over the middle. Turn the bowl and do the same on the other three sides.
    length: about 2 min
    handsOn: true
    within: 20 min
  - id: bulk
    name: Let the sourdough rise
    text: Leave undisturbed until half as big again, domed and wobbly. A cold kitchen takes longer.
    length: 2 to 4 h
    within: 0 min
  - id: shape
    name: Shape the sourdough
    text: Tip out, fold the edges into the centre, flip and drag into a taut ball. Put it seam up in a well-floured basket and cover.
    length: about 8 min
    handsOn: true
    within: 30 min
  - id: prove
    name: Prove the sourdough in the fridge
    text: Refrigerate; the cold develops the flavour and firms the dough for scoring.
    length: 10 to 14 h
    within: 0 min
  - id: pot
    name: Heat the pot for the sourdough
    text: With the dough still in the fridge, heat a lidded cast-iron casserole at 230 °C (450 °F).
    length: 30 min
    uses: [oven at 230 °C]
  - id: score
    name: Score the sourdough
    text: Turn the loaf onto baking paper, slash it 1 cm deep and, wearing oven gloves, lower it into the pot.
    length: about 3 min
    handsOn: true
    within: 5 min
  - id: covered
    name: Bake the sourdough, lid on
    text: Bake covered at 230 °C (450 °F) so that the loaf springs in its own steam.
    length: 22 min
    uses: [oven at 230 °C]
    within: 0 min
  - id: uncovered
    name: Bake the sourdough, lid off
    text: Take off the lid and bake until dark brown and at least 96 °C (205 °F) inside.
    length: 20 to 25 min
    uses: [oven at 230 °C]
    within: 0 min
  - id: cool
    name: Cool the sourdough
    text: Lift onto a rack. Cut while hot, the crumb will be gummy.
    length: 90 min
    within: 0 min
repeat:
  steps: [relax, fold]
  times: 4
