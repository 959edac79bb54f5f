title: Bloody Mary
otherNames: [bloody marys, vodka and tomato juice]
kind: highball
role: drink
tags: [cocktail, american, brunch, spicy, dairy-free]
contains: [alcohol, tomato, celery, lemon, fish, gluten]
makes: 2 glasses
materials:
  - 100 ml vodka
  - 300 ml tomato juice
  - 2 tbsp lemon juice
  - 2 tsp Worcestershire sauce (made with anchovies and malt vinegar)
  - 6 drops of Tabasco
  - ¼ tsp celery salt
  - Black pepper
  - 2 celery sticks
  - Ice cubes
steps:
  - id: season
    name: Season the tomato juice
    text: In a jug, stir the tomato and lemon juices with the Worcestershire sauce, Tabasco, celery salt and pepper. Taste for heat.
    length: about 3 min
    handsOn: true
  - id: chill
    name: Chill the Bloody Mary mix
    text: Refrigerate while the seasonings blend.
    length: 20 min
  - id: pour
    name: Pour the Bloody Marys
    text: Stir in the vodka, pour over ice and stand a celery stick in each glass.
    length: about 2 min
    handsOn: true
