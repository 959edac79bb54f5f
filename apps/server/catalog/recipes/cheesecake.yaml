title: Baked cheesecake
otherNames: [cheesecake, new york cheesecake, vanilla cheesecake]
kind: cake
role: dessert
tags: [american, baking, dinner party, make-ahead, vegetarian]
contains: [gluten, dairy, egg]
makes: 12 slices
materials:
  - 200 g digestive biscuits or graham crackers
  - 85 g melted butter
  - 800 g full-fat cream cheese, at room temperature
  - 200 g caster sugar
  - 2 tbsp cornflour
  - 200 ml soured cream
  - 2 tsp vanilla extract
  - 1 tbsp lemon juice
  - 4 medium eggs
steps:
  - id: base
    name: Press in the cheesecake base
    text: Crush the biscuits finely, mix with the butter and press into a lined 23 cm springform tin.
    length: about 7 min
    handsOn: true
  - id: crisp
    name: Bake the cheesecake base
    text: Bake on a tray at 160 °C (325 °F) until it smells toasty.
    length: 12 min
    uses: [oven at 160 °C]
  - id: filling
    name: Beat the cheesecake filling
    text: On low speed, so as not to add air, mix the cream cheese, sugar and cornflour. Add the soured cream, vanilla and lemon juice, then the eggs one at a time.
    length: about 8 min
    handsOn: true
    uses: [mixer]
    after: [base]
    track: Filling
  - id: pour
    name: Fill the cheesecake tin
    text: Pour over the base and tap the tin to bring up any bubbles.
    length: about 2 min
    handsOn: true
    after: [filling, crisp]
  - id: bake
    name: Bake the cheesecake
    text: Bake at 160 °C (325 °F) until set at the edge with a wobble in the middle, which should read 66 °C (150 °F).
    length: 50 to 60 min
    uses: [oven at 160 °C]
    within: 15 min
  - id: cool
    name: Cool the cheesecake
    text: Run a knife round the side so that it can shrink without cracking, and leave it out of draughts.
    length: 1 h
    within: 0 min
  - id: chill
    name: Chill the cheesecake
    text: Refrigerate in the tin. Unclip it when cold through and slice with a hot knife.
    length: 6 h
    within: 30 min
