title: Half-day workshop
otherNames: [workshop, training session, training day, training workshop, team workshop, seminar]
kind: meeting
tags: [work, training, half day]
makes: a workshop for about 16 people, with two facilitators
materials:
  - Slides and a screen
  - Flip charts, markers, sticky notes and voting dots
  - Name labels and exercise sheets
  - Tea, coffee and biscuits
steps:
  - id: welcome
    name: Welcome and introductions
    text: State the goal, and ask everyone for their name and one hope for the day.
    length: 15 min
  - id: present
    name: Present the topic
    text: Give only the background that the first exercise needs, with one worked example.
    length: 25 min
  - id: tables
    name: Set out the exercise materials
    text: Prepare a flip chart and a pack for each group of four.
    length: 15 min
    after: [welcome]
    track: Co-facilitator
  - id: explore
    name: Explore the problem in groups
    text: Have people write ideas alone first, then share and sort them.
    length: 40 min
    after: [present, tables]
  - id: coffee
    name: Get the refreshments ready
    text: Fill the flasks and water jugs.
    length: 15 min
    after: [present, tables]
    track: Co-facilitator
  - id: share
    name: Hear from each group
    text: Give the four groups equal time.
    length: 20 min
    after: [explore]
  - id: break
    name: Workshop break
    text: Say exactly when you will restart.
    length: 15 min
    after: [share, coffee]
  - id: themes
    name: Sort the ideas into themes
    text: Cluster the notes on one wall and give each cluster a heading.
    length: 15 min
    after: [share, coffee]
    track: Co-facilitator
  - id: vote
    name: Vote on what matters most
    text: Give everyone three dots.
    length: 10 min
    after: [break, themes]
  - id: plan
    name: Work up the best ideas
    text: Each group turns one of the winners into a one-page plan.
    length: 40 min
  - id: actions
    name: Agree actions and owners
    text: Give each action one name and a date.
    length: 20 min
  - id: record
    name: Write up the decisions
    text: Type the actions as they are agreed, and photograph the walls.
    length: 20 min
    after: [plan]
    track: Co-facilitator
  - id: close
    name: Collect feedback and close
    text: Ask for one thing to keep and one to change.
    length: 10 min
    after: [actions, record]
