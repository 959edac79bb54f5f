title: Baked beans
otherNames: [barbecue beans, bbq beans]
kind: beans
role: side
tags: [barbecue, breakfast, quick, vegetarian, vegan, dairy-free]
contains: [beans, tomato]
makes: 4 servings
materials:
  - 2 tins of haricot beans
  - 250 ml passata
  - 2 tbsp brown sugar
  - 1 tbsp cider vinegar
  - 1 tsp smoked paprika
  - ½ tsp salt
steps:
  - id: mix
    name: Put the beans in their sauce
    text: Drain the beans, and stir everything together in a pan.
    length: about 3 min
    handsOn: true
  - id: simmer
    name: Simmer the baked beans
    text: Stir now and then, until the sauce clings.
    length: 15 to 20 min
    uses: [burner]
