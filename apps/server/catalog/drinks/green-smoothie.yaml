title: Green smoothie
otherNames: [spinach smoothie, spinach and mango smoothie]
kind: smoothie
role: drink
tags: [breakfast, healthy, quick, blended, vegetarian, vegan, dairy-free, gluten-free]
contains: [spinach, mango, banana, apple, lime]
makes: 2 glasses
materials:
  - 60 g baby spinach
  - 200 g frozen mango
  - 1 banana
  - 200 ml apple juice
  - 200 ml cold water
  - ½ lime
steps:
  - id: greens
    name: Blend the spinach
    text: Wash the spinach and blend it with only the apple juice and water until no flecks remain.
    length: about 2 min
    handsOn: true
    uses: [blender]
  - id: fruit
    name: Blend in the fruit and pour
    text: Add the mango, peeled banana and a squeeze of lime, blend until creamy and share between two glasses.
    length: about 2 min
    handsOn: true
    uses: [blender]
    within: 2 min
