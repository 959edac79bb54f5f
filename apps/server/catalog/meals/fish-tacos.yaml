title: Fish tacos
otherNames: [baja tacos, cod tacos, blackened fish tacos]
kind: taco
role: main
tags: [mexican, summer, quick, pescatarian]
contains: [fish, dairy, egg, cabbage, chilli]
goesWith: [guacamole, salsa, corn-on-the-cob]
makes: 4 servings
materials:
  - 550 g skinless cod or haddock
  - 2 tsp smoked paprika
  - 1 tsp ground cumin
  - 2 tbsp oil
  - ¼ red cabbage
  - 2 limes
  - 4 tbsp soured cream
  - 3 tbsp mayonnaise
  - 2 tsp chipotle paste
  - 12 small corn tortillas
  - Salt
steps:
  - id: slaw
    name: Make the lime slaw and crema
    text: Shred the cabbage and scrunch it with the juice of one lime and ½ tsp salt. Mix the soured cream, mayonnaise and chipotle.
    length: about 8 min
    handsOn: true
  - id: spice
    name: Spice the fish
    text: Dry the fillets and dust them with the paprika, cumin and ¾ tsp salt.
    length: about 3 min
    handsOn: true
  - id: warm
    name: Char the tortillas
    text: Blister them in a dry pan and wrap them in a cloth.
    length: about 5 min
    handsOn: true
    uses: [burner]
  - id: fry
    name: Fry the spiced fish
    text: Fry in the oil, turning once, until it flakes and reads 63 °C (145 °F).
    length: 6 to 8 min
    handsOn: true
    uses: [burner]
  - id: fill
    name: Fill the fish tacos
    text: Break the fish into the tortillas and top with slaw, crema and a squeeze of lime.
    length: about 3 min
    handsOn: true
    within: 2 min
