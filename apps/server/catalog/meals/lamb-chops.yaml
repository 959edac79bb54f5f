title: Lamb chops
otherNames: [lamb cutlets]
kind: steak
role: main
tags: [quick, mediterranean, gluten-free, dairy-free]
contains: [meat, lamb, garlic]
goesWith: [couscous, greek-salad, tzatziki]
makes: 4 servings
materials:
  - 8 lamb loin chops
  - 2 garlic cloves
  - 2 sprigs of rosemary
  - 2 tbsp olive oil
  - Salt
steps:
  - id: rub
    name: Rub the lamb chops
    text: Chop the garlic and rosemary, and rub them into the meat with the oil and salt.
    length: about 5 min
    handsOn: true
  - id: marinate
    name: Marinate the lamb chops
    text: Leave them covered.
    length: 15 min
  - id: fry
    name: Fry the lamb chops
    text: Crisp the fat edge first, then brown both sides until the centres read 63 °C (145 °F).
    length: 8 to 11 min
    handsOn: true
    uses: [burner]
  - id: rest
    name: Rest the lamb chops
    text: Put them on a warm plate.
    length: 4 min
    within: 0 min
