title: Swim intervals
otherNames: [swim workout, swimming workout, swimming intervals, swim session, pool workout]
kind: swim
tags: [swimming, cardio, endurance]
makes: 1,200 m
materials:
  - A lane in a lifeguarded 25 m pool
  - Goggles
  - A kickboard
steps:
  - id: warm-up
    name: Swim 200 m easily
    text: Swim eight lengths of any stroke, then wait at the wall with your kickboard.
    length: 6 min
  - id: kick
    name: Kick 50 m, then rest
    text: Kick two lengths from the hips with loose ankles. What is left of the time is your rest.
    length: 2 min
  - id: pause
    name: Rest before the main set
    text: Put the board on the side and check the pace clock.
    length: 60 s
  - id: swim
    name: Swim 100 m strongly, then rest
    text: Swim four lengths of front crawl at about 7 out of 10 and rest until the next start. Drop to two lengths if you get hardly any rest.
    length: 150 s
  - id: cool-down
    name: Swim 200 m to cool down
    text: Alternate slow backstroke and breaststroke.
    length: 6 min
repeat:
  - steps: [kick]
    times: 4
  - steps: [swim]
    times: 6
