title: Team offsite
otherNames: [offsite, away day, team-building day, company retreat, planning day]
kind: meeting
tags: [work]
steps:
  - id: coffee
    name: Coffee and welcome
    text: Say what the day should produce.
    length: 30 min
  - id: icebreaker
    name: Icebreaker
    text: Pair people who seldom work together.
    length: 20 min
  - id: review
    name: Review how things stand
    text: Show the results, then ask what they leave out.
    length: 70 min
  - id: break
    name: Morning break
    text: Open the windows.
    length: 15 min
  - id: groups
    name: Work on priorities in groups
    text: Give each group one question and a flip chart.
    length: 75 min
  - id: lunch
    name: Lunch
    text: Leave it free of presentations.
    length: 60 min
  - id: activity
    name: Team activity
    text: Choose something that everyone can take part in.
    length: 90 min
  - id: plan
    name: Agree the plan and close
    text: Give each priority an owner and a first step.
    length: 60 min
