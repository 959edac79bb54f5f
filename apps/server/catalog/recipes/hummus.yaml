title: Hummus
otherNames: [houmous, hummous, chickpea dip]
kind: dip
role: starter
tags: [middle eastern, mezze, party, make-ahead, vegetarian, vegan, dairy-free, gluten-free]
contains: [chickpeas, sesame, garlic, lemon]
makes: 6 servings
materials:
  - 2 tins chickpeas, 400 g each
  - ½ tsp bicarbonate of soda
  - 120 g tahini
  - 4 tbsp lemon juice
  - 1 garlic clove
  - ¾ tsp salt
  - 80 ml iced water
  - 2 tbsp olive oil
  - A pinch of paprika
steps:
  - id: simmer
    name: Simmer the chickpeas
    text: Drain the chickpeas, cover with fresh water, add the bicarbonate of soda and simmer until their skins fall apart.
    length: 18 to 22 min
    uses: [burner]
  - id: rinse
    name: Rinse the chickpeas
    text: Drain in a sieve and cool under the tap.
    length: about 2 min
    handsOn: true
    within: 5 min
  - id: blend
    name: Blend the hummus
    text: Blend the tahini, lemon juice, garlic and salt. Add the chickpeas and run the machine, trickling in the iced water, until silky.
    length: about 6 min
    handsOn: true
    uses: [blender]
  - id: plate
    name: Plate the hummus
    text: Spread in a shallow bowl, pool the oil in the middle and dust with the paprika.
    length: about 1 min
    handsOn: true
