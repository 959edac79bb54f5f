title: Roast chicken
otherNames: [roasted chicken, whole chicken, chicken dinner, sunday roast, roast dinner]
kind: poultry
role: main
tags: [british, roast, sunday lunch, gluten-free]
contains: [meat, chicken, dairy, onion, garlic]
goesWith: [roast-potatoes, green-beans, glazed-carrots, gravy, stuffing, steamed-broccoli]
makes: 4 servings
materials:
  - 1 whole chicken, about 1.6 kg
  - 40 g soft butter
  - 1 lemon
  - 1 onion
  - 4 garlic cloves
  - 6 sprigs of thyme
  - 2 tsp salt
  - Black pepper
steps:
  - id: season
    name: Butter and season the chicken
    text: Slice the onion thickly into a roasting tin. Pat the chicken dry without washing it, rub it with the butter, salt and pepper, and put the halved lemon, garlic and thyme inside. Sit it on the onion, breast up.
    length: about 10 min
    handsOn: true
  - id: roast
    name: Roast the chicken
    text: Roast at 200 °C (400 °F) until the skin is deep gold and the thickest part of the thigh reads 74 °C (165 °F).
    length: 70 to 80 min
    uses: [oven at 200 °C]
  - id: rest
    name: Rest the chicken
    text: Lift the bird on to a warm plate and leave it under loose foil. Keep the juices in the tin.
    length: 15 min
    within: 0 min
  - id: carve
    name: Carve the chicken
    text: Take off the legs and wings, slice the breasts and spoon the juices over.
    length: about 5 min
    handsOn: true
