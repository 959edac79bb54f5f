title: Chocolate cake
otherNames: [chocolate fudge cake, birthday cake, chocolate layer cake]
kind: cake
role: dessert
tags: [birthday, party, baking, vegetarian]
contains: [chocolate, gluten, dairy, egg]
makes: 12 slices
materials:
  - 225 g plain flour
  - 325 g caster sugar
  - 70 g cocoa powder
  - 1½ tsp baking powder
  - 1 tsp bicarbonate of soda
  - ½ tsp salt
  - 2 large eggs
  - 240 ml buttermilk
  - 120 ml sunflower oil, plus extra for the tins
  - 220 ml boiling water
  - 250 g dark chocolate
  - 300 ml double cream
steps:
  - id: batter
    name: Whisk the chocolate cake batter
    text: Oil and line two deep 20 cm tins with fixed bases. Mix the flour, sugar, cocoa, baking powder, bicarbonate of soda and salt. Whisk in the eggs, buttermilk and oil, then the boiling water, and divide the thin batter between the tins.
    length: about 12 min
    handsOn: true
  - id: bake
    name: Bake the chocolate cakes
    text: Bake at 180 °C (350 °F) until a skewer comes out with no wet batter on it.
    length: 30 to 35 min
    uses: [oven at 180 °C]
    within: 10 min
  - id: cool
    name: Cool the chocolate cakes
    text: Let them go cold in the tins, as they are fragile while warm.
    length: 1 h
    within: 0 min
  - id: ganache
    name: Make the ganache
    text: Chop the chocolate finely. Heat the cream until it steams, pour it over and stir until glossy.
    length: about 7 min
    handsOn: true
    uses: [burner]
    after: [batter]
    track: Ganache
  - id: thicken
    name: Let the ganache thicken
    text: Leave at room temperature until it holds the mark of a spoon.
    length: 60 to 80 min
    track: Ganache
  - id: ice
    name: Ice the chocolate cake
    text: Turn out the cakes, sandwich them with a third of the ganache and sweep the rest over the top and sides.
    length: about 10 min
    handsOn: true
    after: [cool, thicken]
