title: Beef stroganoff
otherNames: [stroganoff, beef and mushroom stroganoff]
kind: stew
role: main
tags: [russian, quick, comfort food]
contains: [meat, beef, dairy, gluten, mushroom, onion]
goesWith: [steamed-rice, green-beans, mashed-potatoes]
makes: 4 servings
materials:
  - 500 g sirloin or rump steak
  - 300 g mushrooms
  - 1 onion
  - 1 tbsp oil
  - 30 g butter
  - 1 tbsp plain flour
  - 300 ml beef stock
  - 1 tbsp Dijon mustard
  - 150 ml soured cream
  - Parsley
  - Salt and black pepper
steps:
  - id: slice
    name: Slice the stroganoff ingredients
    text: Slice the onion and mushrooms, then cut the steak into finger-wide strips and season.
    length: about 9 min
    handsOn: true
  - id: sear
    name: Flash-fry the steak strips
    text: Sear in the oil in two lots until browned and just at 63 °C (145 °F), and rest them on a plate.
    length: about 4 min
    handsOn: true
    uses: [burner]
  - id: sauce
    name: Make the mushroom sauce
    text: Fry the onion and mushrooms in the butter until golden, stir in the flour and stock and boil until it thickens.
    length: about 12 min
    handsOn: true
    uses: [burner]
  - id: finish
    name: Finish the stroganoff
    text: On a low heat, warm the mustard, soured cream and beef through without boiling. Add chopped parsley.
    length: about 2 min
    handsOn: true
    uses: [burner]
