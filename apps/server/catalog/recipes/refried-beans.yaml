title: Refried beans
otherNames: [frijoles refritos, refritos, mashed pinto beans]
kind: beans
role: side
tags: [mexican, tex-mex, vegetarian, vegan, dairy-free, gluten-free]
contains: [beans, onion, garlic]
makes: 4 servings
materials:
  - 2 tins pinto beans, 400 g each
  - 1 small onion
  - 2 garlic cloves
  - 3 tbsp vegetable oil
  - 1 tsp ground cumin
  - 175 ml water
  - ½ lime
  - Salt
steps:
  - id: prep
    name: Drain the pintos, chop the onion
    text: Drain and rinse the beans. Finely chop the onion and garlic.
    length: about 4 min
    handsOn: true
  - id: fry
    name: Fry the onion for the beans
    text: Fry the onion in the oil until its edges brown, then stir in the garlic and cumin.
    length: about 6 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the pinto beans
    text: Add the beans and water and cook, half covered, until very soft.
    length: 6 to 8 min
    uses: [burner]
  - id: mash
    name: Mash the refried beans
    text: Crush in the pan over a low heat to a loose paste, which will stiffen on the plate. Season with salt and lime juice.
    length: about 4 min
    handsOn: true
    uses: [burner]
