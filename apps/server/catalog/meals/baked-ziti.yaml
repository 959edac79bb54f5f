title: Baked ziti
otherNames: [ziti, baked penne, baked pasta]
kind: bake
role: main
tags: [italian, american, comfort, vegetarian]
contains: [gluten, dairy, tomato]
goesWith: [garlic-bread, green-salad]
makes: 6 servings
materials:
  - 450 g ziti or penne
  - 700 g tomato pasta sauce
  - 400 g ricotta
  - 250 g grated mozzarella
  - Salt
steps:
  - id: water
    name: Boil water for the ziti
    text: Salt a large pan of water and bring it to the boil.
    length: about 10 min
    uses: [burner]
  - id: boil
    name: Parboil the ziti
    text: Stop while it is still firm, since it softens in the oven.
    length: 7 min
    uses: [burner]
  - id: layer
    name: Layer the ziti
    text: Drain, stir in the sauce, and layer in a dish with spoonfuls of ricotta. Cover with the mozzarella.
    length: about 6 min
    handsOn: true
    within: 0 min
  - id: bake
    name: Bake the ziti
    text: Bake at 200 °C (400 °F) until it bubbles and browns.
    length: 22 to 28 min
    uses: [oven at 200 °C]
