title: Oil change
otherNames: [change the oil, change the engine oil]
kind: car
materials:
  - The oil and filter that the handbook names
  - A drain pan, spanners and gloves
  - Ramps or axle stands
steps:
  - id: raise
    name: Raise the car and pull the drain plug
    text: Have the engine warm but off. Use ramps or stands on level ground, never a jack alone.
    length: about 15 min
    handsOn: true
  - id: drain
    name: Let the old oil drain
    text: Take off the filler cap to help it run.
    length: 10 min
  - id: filter
    name: Change the filter and refit the plug
    text: Oil the new filter's seal, and tighten both as the handbook says.
    length: about 10 min
    handsOn: true
  - id: fill
    name: Refill the oil and check for leaks
    text: Lower the car, fill it, run the engine briefly and read the dipstick. Recycle the old oil.
    length: about 12 min
    handsOn: true
