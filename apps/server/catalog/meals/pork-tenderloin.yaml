title: Pork tenderloin
otherNames: [pork fillet, roast pork tenderloin]
kind: roast
role: main
tags: [weeknight, gluten-free, dairy-free]
contains: [meat, pork]
goesWith: [roast-sweet-potatoes, green-beans, apple-sauce]
makes: 4 servings
materials:
  - 2 pork tenderloins, about 400 g each
  - 1 tbsp Dijon mustard
  - 1 tbsp honey
  - 1 tbsp oil
  - Salt and pepper
steps:
  - id: sear
    name: Trim and sear the tenderloins
    text: Cut away the silver skin, season, and brown all over in the oil. Brush with the mustard and honey.
    length: about 10 min
    handsOn: true
    uses: [burner]
  - id: roast
    name: Roast the tenderloins
    text: Roast at 200 °C (400 °F) until the thickest part reads 63 °C (145 °F).
    length: 14 to 20 min
    uses: [oven at 200 °C]
  - id: rest
    name: Rest the tenderloins
    text: Cover loosely, then cut into medallions.
    length: 8 min
    within: 0 min
