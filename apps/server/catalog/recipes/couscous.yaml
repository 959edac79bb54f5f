title: Lemon and herb couscous
otherNames: [couscous, cous cous, herby couscous]
kind: grain
role: side
tags: [moroccan, middle eastern, mediterranean, quick, vegetarian, vegan, dairy-free]
contains: [gluten, lemon]
makes: 4 servings
materials:
  - 250 g couscous
  - 300 ml vegetable stock
  - 2 tbsp olive oil
  - 1 lemon
  - 20 g flat-leaf parsley
  - 10 g mint
  - Salt
steps:
  - id: stock
    name: Boil the stock for the couscous
    text: Bring the stock to the boil in a saucepan with half the oil.
    length: 3 to 4 min
    uses: [burner]
  - id: stir
    name: Stir in the couscous
    text: Take off the heat, pour in the couscous, stir once and cover.
    length: about 1 min
    handsOn: true
    within: 2 min
  - id: swell
    name: Let the couscous swell
    text: Leave until all the stock is absorbed.
    length: 6 min
    within: 0 min
  - id: herbs
    name: Chop the herbs for the couscous
    text: Chop the parsley and mint leaves. Grate the lemon's zest and squeeze one half.
    length: about 4 min
    handsOn: true
    after: []
    track: Herbs
  - id: fork
    name: Fork the herbs through the couscous
    text: Break up the grains with a fork and toss with the herbs, zest, juice, remaining oil and salt to taste.
    length: about 2 min
    handsOn: true
    after: [swell, herbs]
