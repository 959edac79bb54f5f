title: Carrot cake
otherNames: [carrot and walnut cake, carrot cake with cream cheese frosting]
kind: cake
role: dessert
tags: [american, easter, birthday, baking, vegetarian]
contains: [carrot, nuts, gluten, dairy, egg]
makes: 12 squares
materials:
  - 275 g carrots
  - 100 g walnuts
  - 3 large eggs
  - 200 g light brown sugar
  - 175 ml sunflower oil
  - 225 g self-raising flour
  - ½ tsp bicarbonate of soda
  - 2 tsp ground cinnamon
  - 60 g soft butter
  - 150 g icing sugar
  - 175 g cold full-fat cream cheese
steps:
  - id: grate
    name: Grate the carrots for the cake
    text: Peel and grate the carrots, chop the walnuts and line a deep 20 cm square tin.
    length: about 8 min
    handsOn: true
  - id: batter
    name: Mix the carrot cake batter
    text: Whisk the eggs, brown sugar and oil. Fold in the flour, bicarbonate of soda and cinnamon, then the carrots and three quarters of the nuts. Scrape into the tin.
    length: about 6 min
    handsOn: true
  - id: bake
    name: Bake the carrot cake
    text: Bake at 180 °C (350 °F) until firm in the centre and a skewer comes out clean.
    length: 40 to 50 min
    uses: [oven at 180 °C]
    within: 10 min
  - id: cool
    name: Cool the carrot cake
    text: Cool fully on a rack; any warmth will melt the frosting.
    length: 75 min
    within: 0 min
  - id: frosting
    name: Beat the cream cheese frosting
    text: Beat the butter and icing sugar until smooth, then mix in the cream cheese briefly so that it stays thick. Keep it in the fridge.
    length: about 5 min
    handsOn: true
    uses: [mixer]
    after: [bake]
    track: Frosting
  - id: frost
    name: Frost the carrot cake
    text: Swirl the frosting over the cake and scatter with the saved walnuts.
    length: about 4 min
    handsOn: true
    after: [cool, frosting]
