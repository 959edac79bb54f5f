title: Hollandaise sauce
otherNames: [hollandaise, sauce hollandaise]
kind: sauce
role: sauce
tags: [french, brunch, vegetarian, gluten-free]
contains: [egg, dairy, lemon]
makes: 4 servings
materials:
  - 150 g butter
  - 3 egg yolks, pasteurised or British Lion, as they are only lightly cooked
  - 1 tbsp cold water
  - 1 tbsp lemon juice
  - Salt and cayenne pepper
steps:
  - id: melt
    name: Melt the butter for the hollandaise
    text: Melt the butter over a low heat without letting it colour.
    length: 3 to 4 min
    uses: [burner]
  - id: bath
    name: Heat a pan of water for the hollandaise
    text: Bring 3 cm of water to a bare simmer in a pan that a heatproof bowl will sit on.
    length: 3 to 4 min
    uses: [burner]
    after: []
    track: Water
  - id: whisk
    name: Whisk the hollandaise
    text: Whisk the yolks and cold water in the bowl over the pan until they hold a ribbon. Off the heat, whisk in the butter, drop by drop at first. Add the lemon juice, salt and cayenne and serve warm.
    length: about 8 min
    handsOn: true
    uses: [burner]
    after: [melt, bath]
    within: 5 min
