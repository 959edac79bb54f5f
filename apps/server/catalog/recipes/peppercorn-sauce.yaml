title: Peppercorn sauce
otherNames: [pepper sauce, sauce au poivre, creamy steak sauce]
kind: sauce
role: sauce
tags: [french, steakhouse, dinner party]
contains: [meat, beef, dairy, alcohol, onion]
makes: 4 servings
materials:
  - 1 tbsp black peppercorns
  - 2 shallots
  - 25 g butter
  - 50 ml brandy
  - 200 ml beef stock
  - 150 ml double cream
  - Salt
steps:
  - id: crush
    name: Crush the peppercorns
    text: Crack the peppercorns coarsely in a mortar and mince the shallots.
    length: about 4 min
    handsOn: true
  - id: fry
    name: Fry the shallots and add the brandy
    text: Soften the shallots and pepper in the butter. Add the brandy away from the flame, as it may catch, then boil it almost dry.
    length: about 5 min
    handsOn: true
    uses: [burner]
  - id: reduce
    name: Reduce the stock for the pepper sauce
    text: Pour in the stock and boil it down by half.
    length: 5 to 6 min
    uses: [burner]
    within: 2 min
  - id: cream
    name: Finish the peppercorn sauce
    text: Stir in the cream, simmer until it clings to the spoon, and add salt.
    length: about 3 min
    handsOn: true
    uses: [burner]
