title: Vegetable chow mein
otherNames: [chow mein, lo mein, stir-fried noodles, vegetable noodles]
kind: noodles
role: main
tags: [chinese, asian, takeaway, stir-fry, quick, vegetarian, dairy-free]
contains: [gluten, egg, soy, sesame, cabbage, carrot, mushroom, onion, garlic]
goesWith: [steamed-broccoli, sauteed-spinach]
makes: 4 servings
materials:
  - 300 g dried egg noodles
  - ¼ white cabbage
  - 2 carrots
  - 150 g shiitake mushrooms
  - 4 spring onions
  - 2 garlic cloves
  - 3 tbsp light soy sauce
  - 1 tbsp dark soy sauce
  - 2 tsp sugar
  - 1 tbsp sesame oil
  - 3 tbsp oil
steps:
  - id: shred
    name: Shred the chow mein vegetables
    text: Put the kettle on. Cut all the vegetables into fine strips, and stir both soy sauces with the sugar.
    length: about 10 min
    handsOn: true
  - id: boil
    name: Boil the egg noodles
    text: Cook in boiling water until they just come apart.
    length: 3 to 4 min
    uses: [burner]
  - id: rinse
    name: Rinse and oil the noodles
    text: Drain, cool under the tap and toss with the sesame oil.
    length: about 2 min
    handsOn: true
    within: 0 min
  - id: fry
    name: Stir-fry the chow mein
    text: Fry the vegetables in the oil in a smoking wok until they start to wilt. Add the noodles, let them catch a little, then toss with the sauce.
    length: 6 to 8 min
    handsOn: true
    uses: [burner]
