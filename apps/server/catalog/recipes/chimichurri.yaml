title: Chimichurri
otherNames: [chimichurri sauce, argentinian herb sauce]
kind: sauce
role: sauce
tags: [argentinian, barbecue, no-cook, vegetarian, vegan, dairy-free, gluten-free]
contains: [parsley, garlic, chilli]
makes: 6 servings
materials:
  - 50 g flat-leaf parsley
  - 3 garlic cloves
  - 1 red chilli
  - 2 tsp dried oregano
  - 3 tbsp red wine vinegar
  - 120 ml olive oil
  - ¾ tsp salt
steps:
  - id: chop
    name: Chop the chimichurri herbs
    text: Chop the parsley, garlic and deseeded chilli finely by hand; a blender makes them muddy.
    length: about 7 min
    handsOn: true
  - id: stir
    name: Stir the chimichurri together
    text: Dissolve the salt in the vinegar, add the oregano and everything chopped, and stir in the oil last.
    length: about 2 min
    handsOn: true
  - id: stand
    name: Let the chimichurri stand
    text: Leave until the oregano softens. Refrigerate what you don't use today.
    length: 20 min
