title: Latte
otherNames: [caffè latte, cafe latte, milky coffee]
kind: coffee
role: drink
tags: [italian, breakfast, hot, espresso, vegetarian, gluten-free]
contains: [coffee, caffeine, dairy]
makes: 1 cup
materials:
  - 18 g finely ground coffee
  - 220 ml cold whole milk
steps:
  - id: warm
    name: Warm up the espresso machine
    text: Switch the machine on with its filter holder locked in and your cup on top.
    length: 10 to 15 min
  - id: shot
    name: Pull the espresso
    text: Level and tamp the coffee and run about 36 g of espresso into the cup.
    length: about 2 min
    handsOn: true
  - id: steam
    name: Steam the milk
    text: Hold the wand's tip at the surface until the milk grows by a quarter, then sink it and spin the milk to 60 °C (140 °F).
    length: about 1 min
    handsOn: true
    within: 1 min
  - id: pour
    name: Pour the latte
    text: Tap and swirl the jug, then pour into the centre of the espresso, lowering the spout as the cup fills.
    length: about 30 s
    handsOn: true
    within: 0 min
