title: Vanilla milkshake
otherNames: [milkshake, vanilla shake, thick shake]
kind: smoothie
role: drink
tags: [american, diner, blended, vegetarian]
contains: [dairy, egg]
makes: 2 glasses
materials:
  - 350 g vanilla ice cream
  - 200 ml cold whole milk
  - 1 tsp vanilla extract
steps:
  - id: soften
    name: Soften the ice cream
    text: Stand the ice cream on the worktop and put two tall glasses in the freezer in its place.
    length: 8 min
  - id: blend
    name: Blend and pour the milkshakes
    text: Pulse the ice cream with the milk and vanilla only until pourable, as more blending thins it. Serve in the cold glasses.
    length: about 2 min
    handsOn: true
    uses: [blender]
    within: 5 min
