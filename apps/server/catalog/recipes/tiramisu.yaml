title: Tiramisu
otherNames: [coffee trifle, italian coffee dessert]
kind: pudding
role: dessert
tags: [italian, dinner party, no-bake, make-ahead, vegetarian]
contains: [coffee, caffeine, chocolate, gluten, dairy, egg, alcohol]
makes: 8 servings
materials:
  - 4 egg yolks
  - 100 g caster sugar
  - 75 ml Marsala
  - 500 g mascarpone
  - 200 ml double cream
  - 350 ml strong coffee, cold
  - 250 g sponge fingers
  - 2 tbsp cocoa powder
steps:
  - id: yolks
    name: Whisk the yolks over hot water
    text: Whisk the yolks, sugar and Marsala in a bowl over simmering water until thick, foamy and 71 °C (160 °F).
    length: about 10 min
    handsOn: true
    uses: [burner]
  - id: cool
    name: Cool the tiramisu yolks
    text: Lift the bowl off the pan and let it cool to lukewarm.
    length: 15 min
    within: 0 min
  - id: cream
    name: Whip the mascarpone cream
    text: Whip the mascarpone and cream to soft peaks and fold in the yolks.
    length: about 5 min
    handsOn: true
    uses: [mixer]
    within: 15 min
  - id: layer
    name: Layer the tiramisu
    text: Dip half the sponge fingers quickly in the coffee and line a 20 × 25 cm dish. Spread with half the cream, then repeat both layers.
    length: about 10 min
    handsOn: true
    within: 15 min
  - id: chill
    name: Chill the tiramisu
    text: Cover and refrigerate until the sponge is soft and the cream cuts cleanly.
    length: 6 h
    within: 10 min
  - id: dust
    name: Dust the tiramisu
    text: Sift the cocoa over the top as it goes to the table.
    length: about 1 min
    handsOn: true
