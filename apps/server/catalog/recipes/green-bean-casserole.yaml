title: Green bean casserole
otherNames: [green bean bake, string bean casserole]
kind: bake
role: side
tags: [american, thanksgiving, christmas, vegetarian]
contains: [green beans, mushroom, onion, garlic, dairy, gluten]
makes: 6 to 8 servings
materials:
  - 700 g green beans
  - 250 g chestnut mushrooms
  - 2 garlic cloves
  - 40 g butter
  - 30 g plain flour
  - 250 ml vegetable stock
  - 250 ml single cream
  - 100 g crispy fried onions
  - Salt and black pepper
steps:
  - id: water
    name: Boil water for the casserole beans
    text: Set a big pan of salted water over a high heat.
    length: 8 to 10 min
    uses: [burner]
  - id: prep
    name: Cut the beans and mushrooms
    text: Trim and halve the beans, slice the mushrooms and crush the garlic.
    length: about 10 min
    handsOn: true
    after: []
    track: Sauce
  - id: blanch
    name: Blanch the casserole beans
    text: Boil the beans until they bend but still squeak.
    length: 5 min
    uses: [burner]
    after: [water, prep]
  - id: refresh
    name: Cool the beans under the tap
    text: Drain, run under cold water and shake dry.
    length: about 2 min
    handsOn: true
    within: 1 min
  - id: sauce
    name: Make the mushroom sauce
    text: Brown the mushrooms in the butter. Stir in the garlic and flour, then gradually the stock and cream. Simmer until thick, and season.
    length: about 13 min
    handsOn: true
    uses: [burner]
    after: [prep]
    track: Sauce
  - id: fill
    name: Assemble the green bean casserole
    text: Fold the beans and a third of the fried onions into the sauce and spoon into a baking dish.
    length: about 3 min
    handsOn: true
    after: [sauce, refresh]
  - id: bake
    name: Bake the green bean casserole
    text: Bake at 180 °C (350 °F) until the sauce bubbles in the middle.
    length: 20 min
    uses: [oven at 180 °C]
  - id: top
    name: Top the casserole with crispy onions
    text: Cover with the remaining onions and bake until they are toasted.
    length: 5 min
    uses: [oven at 180 °C]
    within: 5 min
