title: Pulled pork
otherNames: [pulled pork sandwiches, slow cooker pork, bbq pork, pork shoulder]
kind: sandwich
role: main
tags: [american, barbecue, bbq, slow-cooked, party]
contains: [meat, pork, gluten, onion]
goesWith: [coleslaw, corn-on-the-cob, potato-wedges, cornbread]
makes: 8 servings
materials:
  - 2 kg boneless pork shoulder, rind off
  - 2 tbsp smoked paprika
  - 2 tbsp brown sugar
  - 2 tsp ground cumin
  - 1 tbsp salt
  - 2 onions
  - 120 ml apple juice
  - 3 tbsp cider vinegar
  - 250 ml barbecue sauce
  - 8 soft rolls
steps:
  - id: rub
    name: Rub the pork shoulder
    text: Slice the onions into a slow cooker with the juice and vinegar. Cover the pork with the spices, sugar and salt and put it on top.
    length: about 10 min
    handsOn: true
  - id: cook
    name: Slow-cook the pork
    text: Cook on low with the lid shut. It is safe from 63 °C (145 °F), but only pulls apart at about 92 °C (198 °F).
    length: 8 to 10 h
    uses: [slow cooker]
  - id: rest
    name: Rest the pork shoulder
    text: Lift it into a dish and cover it while the fat rises on the juices.
    length: 20 min
  - id: pull
    name: Pull the pork and fill the rolls
    text: Shred the meat, moisten with the barbecue sauce and some skimmed juices, and pile into the rolls.
    length: about 12 min
    handsOn: true
