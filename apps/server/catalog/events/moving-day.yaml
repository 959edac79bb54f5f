title: Moving day
otherNames: [moving house, house move, moving home, move house, removal day]
kind: meeting
tags: [home, moving, all day]
makes: a local move of a two-bedroom home, with a crew
materials:
  - Packed boxes, labelled by room
  - A van, blankets, straps and a trolley
  - Tools, tape and bags for screws
  - Cleaning things
  - A bag of documents, medicines, chargers and the kettle
  - Keys to both homes
steps:
  - id: pack
    name: Pack the last things
    text: Strip the beds, empty the fridge and put the essentials bag in your car.
    length: about 45 min
  - id: dismantle
    name: Take apart the beds and table
    text: Tape each bag of screws to its piece of furniture.
    length: about 45 min
    after: []
    track: Movers
  - id: load
    name: Load the van
    text: Strap appliances and heavy furniture against the front wall, with fragile boxes on top.
    length: 2 to 3 h
    after: [pack, dismantle]
    track: Movers
  - id: clean
    name: Clean each room as it empties
    text: Work from the furthest room towards the front door.
    length: about 2 h
    after: [pack]
  - id: leave
    name: Read the meters and lock up
    text: Look in every cupboard, photograph the meters and rooms, and shut the windows.
    length: about 15 min
    after: [load, clean]
  - id: drive
    name: Drive the van over and break for lunch
    text: Park as near to the new front door as you can.
    length: about 75 min
    track: Movers
  - id: keys
    name: Swap keys and go to the new home
    text: Hand in the old set, collect the new one and eat on the way.
    length: about 60 min
    after: [leave]
  - id: inspect
    name: Check the new home
    text: Photograph the meters and any damage, find the stopcock and label the doors to match the boxes.
    length: about 15 min
  - id: unload
    name: Unload the van
    text: Carry everything straight to its room, ticking it off as it comes in.
    length: 90 to 120 min
    after: [drive, inspect]
    track: Movers
  - id: beds
    name: Put the beds together
    text: Do this before any other furniture.
    length: about 40 min
    track: Movers
  - id: kitchen
    name: Unpack the kitchen and bathroom basics
    text: Start with the kettle. Let the fridge stand upright for as long as its maker says before plugging it in.
    length: about 90 min
    after: [drive, inspect]
  - id: finish
    name: See off the movers and make the beds
    text: Check that the van is empty, and test the smoke alarms before you sleep.
    length: about 25 min
    after: [beds, kitchen]
