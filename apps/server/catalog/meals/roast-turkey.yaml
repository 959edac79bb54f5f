title: Roast turkey
otherNames:
  [
    turkey,
    roasted turkey,
    thanksgiving turkey,
    christmas turkey,
    thanksgiving dinner,
    christmas dinner,
  ]
kind: poultry
role: main
tags: [american, british, roast, thanksgiving, christmas, gluten-free]
contains: [meat, turkey, dairy, onion, carrot]
goesWith:
  [
    stuffing,
    mashed-potatoes,
    green-beans,
    gravy,
    cranberry-sauce,
    roast-potatoes,
    brussels-sprouts,
    glazed-carrots,
  ]
makes: 10 servings
materials:
  - 1 turkey, about 5.5 kg, fully thawed in the fridge
  - 100 g soft butter
  - 2 onions
  - 2 carrots
  - 1 lemon
  - 1 bunch of sage and thyme
  - 300 ml water
  - 1½ tbsp salt
  - Black pepper
steps:
  - id: prepare
    name: Butter and season the turkey
    text: Remove the giblets and dry the skin. Push half the butter under the skin of the breast, spread the rest outside and season all over. Put the halved lemon and herbs in the cavity, and set the unstuffed bird in a tin on the quartered onions and carrots with the water.
    length: about 20 min
    handsOn: true
  - id: covered
    name: Roast the turkey under foil
    text: Cover the breast with foil and roast at 180 °C (350 °F).
    length: 2 h
    uses: [oven at 180 °C]
  - id: baste
    name: Uncover and baste the turkey
    text: Take off the foil, spoon the juices over the breast and turn the tin round.
    length: about 3 min
    handsOn: true
    uses: [oven at 180 °C]
    within: 5 min
  - id: brown
    name: Roast the turkey uncovered
    text: Carry on until the thickest part of the breast and the inner thigh both read 74 °C (165 °F), away from the bone.
    length: 45 to 75 min
    uses: [oven at 180 °C]
    within: 0 min
  - id: rest
    name: Rest the turkey
    text: Move the bird to a board and tent it with foil. Strain the juices for gravy.
    length: 40 min
    within: 0 min
  - id: carve
    name: Carve the turkey
    text: Cut off the legs and split them at the joint, then lift off each breast whole and slice it across.
    length: about 10 min
    handsOn: true
