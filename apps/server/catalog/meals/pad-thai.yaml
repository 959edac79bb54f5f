title: Pad thai
otherNames: [prawn pad thai, shrimp pad thai, thai noodles]
kind: noodles
role: main
tags: [thai, asian, takeaway, stir-fry, dairy-free]
contains: [shellfish, fish, egg, nuts, peanuts, bean sprouts, onion, garlic]
goesWith: [steamed-broccoli]
makes: 2 servings
materials:
  - 150 g flat rice noodles
  - 200 g raw peeled prawns
  - 2 eggs
  - 2 tbsp tamarind paste
  - 2 tbsp fish sauce
  - 2½ tbsp palm or brown sugar
  - 2 garlic cloves
  - 3 spring onions
  - 120 g bean sprouts
  - 40 g roasted peanuts
  - 3 tbsp oil
  - 1 lime
steps:
  - id: soak
    name: Soak the rice noodles
    text: Cover the noodles with hand-hot water until they bend but are still firm, then drain.
    length: 15 to 20 min
    track: Noodles
  - id: sauce
    name: Mix the pad thai sauce
    text: Dissolve the sugar in the tamarind, fish sauce and 3 tbsp water. Chop the garlic, spring onions and peanuts.
    length: about 8 min
    handsOn: true
    after: []
  - id: prawns
    name: Fry the prawns and eggs
    text: Fry the garlic and prawns in the oil in a wok until opaque and at 63 °C (145 °F). Push them up the side and scramble the eggs.
    length: about 4 min
    handsOn: true
    uses: [burner]
    after: [soak, sauce]
  - id: toss
    name: Toss the pad thai
    text: Add the noodles and sauce and toss until absorbed, then the sprouts and spring onions until steaming hot. Serve with the peanuts and lime.
    length: 4 to 5 min
    handsOn: true
    uses: [burner]
    within: 0 min
