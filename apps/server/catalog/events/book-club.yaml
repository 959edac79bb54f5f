title: Book club
otherNames: [book group, reading group]
kind: meeting
opensWith: arrive
steps:
  - id: seats
    name: Set out chairs, snacks and drinks
    text: Make a circle, and have a few open questions ready.
    length: 20 min
  - id: arrive
    name: Catch up over snacks and wine
    text: Keep off the book until everyone is there.
    length: 30 min
  - id: discuss
    name: Book discussion
    text: Go round once for first impressions, then open it up.
    length: 60 min
  - id: next
    name: Choose the next book and date
    text: Settle who will host, too.
    length: about 15 min
