title: Roast leg of lamb
otherNames: [roast lamb, leg of lamb, lamb, easter lamb]
kind: roast
role: main
tags: [british, roast, easter, sunday lunch, gluten-free, dairy-free]
contains: [meat, lamb, garlic]
goesWith: [roast-potatoes, buttered-peas, glazed-carrots, gravy, asparagus]
makes: 6 servings
materials:
  - 1 leg of lamb on the bone, about 2 kg
  - 4 garlic cloves
  - 3 sprigs of rosemary
  - 2 tbsp olive oil
  - 2 tsp salt
  - Black pepper
  - Mint sauce, to serve
steps:
  - id: stud
    name: Stud the lamb with garlic
    text: Stab the leg about twenty times and push a sliver of garlic and a tuft of rosemary into each cut. Rub with the oil, salt and pepper and put it in a roasting tin.
    length: about 12 min
    handsOn: true
  - id: roast
    name: Roast the lamb
    text: Roast at 200 °C (400 °F) until the thickest part reads 63 °C (145 °F), clear of the bone. Lay foil on top if it darkens early.
    length: 85 to 105 min
    uses: [oven at 200 °C]
  - id: rest
    name: Rest the lamb
    text: Move the leg to a board and cover it loosely.
    length: 20 min
    within: 0 min
  - id: carve
    name: Carve the lamb
    text: Hold the shank, slice down to the bone and then cut along it to free the slices. Serve with mint sauce.
    length: about 6 min
    handsOn: true
