title: Beef and broccoli
otherNames: [beef stir-fry, broccoli beef, beef in oyster sauce]
kind: stir-fry
role: main
tags: [chinese, asian, takeaway, quick, dairy-free]
contains: [meat, beef, gluten, soy, shellfish, broccoli, garlic]
goesWith: [steamed-rice, egg-fried-rice]
makes: 4 servings
materials:
  - 450 g flank or rump steak
  - 400 g broccoli
  - 3 garlic cloves
  - 2 cm ginger
  - 2 tbsp soy sauce
  - 4 tbsp oyster sauce
  - 2 tsp brown sugar
  - 4 tsp cornflour
  - 3 tbsp oil
steps:
  - id: slice
    name: Slice and coat the beef
    text: Slice the steak very thinly across the grain and mix with the soy sauce and half the cornflour.
    length: about 6 min
    handsOn: true
  - id: marinate
    name: Marinate the sliced beef
    text: Set it aside to tenderise.
    length: 15 min
  - id: florets
    name: Cut the broccoli, mix the sauce
    text: Cut small florets and chop the garlic and ginger. Stir the oyster sauce, sugar and remaining cornflour into 120 ml water.
    length: about 7 min
    handsOn: true
    after: []
    track: Broccoli
  - id: sear
    name: Sear the sliced beef
    text: Spread the beef in 2 tbsp very hot oil, in two lots, until browned and at 63 °C (145 °F). Tip it on to a plate.
    length: about 4 min
    handsOn: true
    uses: [burner]
    after: [marinate, florets]
  - id: toss
    name: Stir-fry the broccoli with the beef
    text: Fry the broccoli, garlic and ginger in the last of the oil, add a splash of water and cover until bright green. Return the beef with the sauce and boil until it shines.
    length: 5 to 6 min
    handsOn: true
    uses: [burner]
    within: 2 min
