title: Berry and banana smoothie
otherNames: [smoothie, berry smoothie, fruit smoothie, strawberry banana smoothie]
kind: smoothie
role: drink
tags: [breakfast, quick, blended, vegetarian, gluten-free]
contains: [berries, banana, dairy, honey]
makes: 2 glasses
materials:
  - 250 g frozen mixed berries, sold as ready to eat
  - 1 ripe banana
  - 150 g plain yoghurt
  - 250 ml milk
  - 2 tsp honey
steps:
  - id: load
    name: Load the blender with the berries
    text: Pour in the milk first, then add the yoghurt, honey, peeled banana and berries.
    length: about 2 min
    handsOn: true
    uses: [blender]
  - id: blend
    name: Blend and pour the berry smoothie
    text: Start slowly and build to full speed until no pieces are left. Pour while thick and cold.
    length: about 2 min
    handsOn: true
    uses: [blender]
    within: 2 min
