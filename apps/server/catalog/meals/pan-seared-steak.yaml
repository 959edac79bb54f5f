title: Pan-seared steak
otherNames: [steak, sirloin steak, ribeye, rump steak, fillet steak, steak dinner]
kind: steak
role: main
tags: [date night, quick, gluten-free]
contains: [meat, beef, dairy, garlic]
goesWith: [potato-wedges, green-salad, asparagus, baked-potatoes, sauteed-spinach]
makes: 2 servings
materials:
  - 2 sirloin or ribeye steaks, 2.5 cm thick
  - 1 tbsp oil
  - 30 g butter
  - 2 garlic cloves
  - 3 sprigs of thyme
  - 1 tsp salt
  - Black pepper
steps:
  - id: salt
    name: Salt the steaks
    text: Season the steaks on both sides with the salt and plenty of pepper, and bruise the garlic.
    length: about 2 min
    handsOn: true
  - id: stand
    name: Let the steaks stand
    text: Leave them on a rack while the salt soaks in.
    length: 20 min
  - id: heat
    name: Heat the steak pan
    text: Set a heavy frying pan over a high heat until a drop of water skips across it.
    length: about 3 min
    uses: [burner]
  - id: sear
    name: Sear and baste the steaks
    text: Pat the steaks dry, add the oil and sear until each side has a dark crust. Lower the heat, add the butter, garlic and thyme and baste until the centre reads 63 °C (145 °F), which is medium.
    length: 6 to 9 min
    handsOn: true
    uses: [burner]
    within: 2 min
  - id: rest
    name: Rest the steaks
    text: Move them to a warm plate and pour the butter over.
    length: 5 min
    within: 0 min
  - id: slice
    name: Slice the steaks
    text: Slice across the grain and spoon the juices on top.
    length: about 2 min
    handsOn: true
