title: Webinar
otherNames: [online seminar, online event, virtual event, webcast, live stream]
kind: meeting
tags: [work, online, talks]
makes: 1 broadcast, with a host, a speaker and a moderator
opensWith: introduce
materials:
  - Slides, with a spare copy held by the host
  - Headsets and wired connections
  - A poll and three starter questions
  - Links to paste in the chat
steps:
  - id: check
    name: Check sound, cameras and slides
    text: Join in practice mode, try screen sharing and silence notifications.
    length: 20 min
  - id: remind
    name: Send the joining link and load the poll
    text: Remind everyone who registered, and switch on captions.
    length: 10 min
    after: []
    track: Moderator
  - id: open
    name: Let the attendees in
    text: Show a title slide with the start time.
    length: 5 min
    after: [check, remind]
  - id: introduce
    name: Start recording and introduce the talk
    text: Say that it is being recorded and how to ask questions.
    length: 5 min
  - id: talk
    name: Give the presentation
    text: Open with the poll, and end on one slide of main points.
    length: 35 min
  - id: chat
    name: Gather questions from the chat
    text: Help with sound problems, merge similar questions and pass the best to the host.
    length: 35 min
    after: [introduce]
    track: Moderator
  - id: questions
    name: Answer questions in the Q&A
    text: Read each one aloud. Use a starter question if it is quiet.
    length: 15 min
    after: [talk, chat]
  - id: links
    name: Post the resources and survey
    text: Pin the links before people begin to leave.
    length: 5 min
    after: [talk, chat]
    track: Moderator
  - id: close
    name: Thank everyone and end the webinar
    text: Say when the recording will be sent, and save the chat before closing.
    length: 5 min
    after: [questions, links]
