title: Roast beef
otherNames: [beef joint, roast topside, roast sirloin, beef roast, prime rib]
kind: roast
role: main
tags: [british, roast, sunday lunch, gluten-free, dairy-free]
contains: [meat, beef, onion]
goesWith:
  [roast-potatoes, yorkshire-puddings, glazed-carrots, gravy, green-beans, cauliflower-cheese]
makes: 6 servings
materials:
  - 1.5 kg rolled sirloin, boneless rib or topside
  - 2 onions
  - 2 tbsp oil
  - 2 tsp mustard powder
  - 2 tsp salt
  - 1 tsp black pepper
  - Horseradish, to serve
steps:
  - id: rub
    name: Season the beef
    text: Dry the joint and rub it with the oil, mustard powder, salt and pepper. Halve the onions and lay them in a roasting tin.
    length: about 5 min
    handsOn: true
  - id: sear
    name: Sear the beef
    text: Brown the joint all over in a very hot frying pan, then sit it on the onions, fat up.
    length: about 8 min
    handsOn: true
    uses: [burner]
  - id: roast
    name: Roast the beef
    text: Roast at 200 °C (400 °F) until the centre reads 63 °C (145 °F), which is medium.
    length: 60 to 75 min
    uses: [oven at 200 °C]
  - id: rest
    name: Rest the beef
    text: Leave the joint on a warm plate under foil so that the juices settle.
    length: 25 min
    within: 0 min
  - id: carve
    name: Carve the beef
    text: Cut off the string, slice thinly across the grain and serve with horseradish.
    length: about 5 min
    handsOn: true
