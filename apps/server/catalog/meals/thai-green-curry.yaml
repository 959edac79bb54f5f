title: Thai green curry
otherNames: [green curry, thai curry, thai chicken curry, gaeng keow wan]
kind: curry
role: main
tags: [thai, asian, spicy, weeknight, dairy-free]
contains: [meat, chicken, fish, shellfish, coconut, aubergine, green beans, chilli]
goesWith: [steamed-rice, steamed-broccoli]
makes: 4 servings
materials:
  - 500 g boneless chicken thighs
  - 4 tbsp green curry paste
  - 400 ml coconut milk
  - 200 ml chicken stock
  - 1 small aubergine
  - 150 g green beans
  - 4 makrut lime leaves
  - 1½ tbsp fish sauce
  - 2 tsp palm or brown sugar
  - 1 tbsp oil
  - Thai basil
  - 1 lime
steps:
  - id: slice
    name: Slice the green curry ingredients
    text: Cube the aubergine, halve the beans and cut the chicken into strips.
    length: about 8 min
    handsOn: true
  - id: paste
    name: Fry the green curry paste
    text: Fry the paste in the oil with the thick top of the coconut milk until it splits and smells sweet, then turn the chicken in it.
    length: about 6 min
    handsOn: true
    uses: [burner]
  - id: simmer
    name: Simmer the green curry
    text: Add the remaining coconut milk, the stock, lime leaves and vegetables. Simmer gently until the aubergine is soft and the chicken reads 74 °C (165 °F).
    length: 12 to 15 min
    uses: [burner]
  - id: season
    name: Season the green curry
    text: Balance with the fish sauce, sugar and lime juice, and stir in a handful of basil.
    length: about 2 min
    handsOn: true
