title: Clean the oven
otherNames: [oven cleaning, deep clean the oven]
kind: cleaning
steps:
  - id: coat
    name: Coat the cold oven with cleaner
    text: Wear gloves, open a window and avoid the elements. Put the shelves in hot soapy water.
    length: about 10 min
    handsOn: true
  - id: soak
    name: Let the oven cleaner work
    text: Go by the label if it gives another time.
    length: 45 min
  - id: scrub
    name: Scrub the oven and its shelves
    text: Rinse with clean water until no cleaner is left.
    length: about 25 min
    handsOn: true
