title: Game night
otherNames: [games night, board game night, poker night]
kind: party
opensWith: arrive
steps:
  - id: table
    name: Clear the table and put out snacks
    text: Choose snacks that leave fingers clean, and set up the first game.
    length: 20 min
  - id: arrive
    name: Welcome the players
    text: Pour drinks and agree on what to play.
    length: 20 min
  - id: opener
    name: Play a short game
    text: Pick one that latecomers can join.
    length: 25 min
  - id: main
    name: Play the main game
    text: Explain how to win first, and then how a turn goes.
    length: about 90 min
  - id: break
    name: Break for food
    text: Move the plates away from the board.
    length: 20 min
  - id: last
    name: Play a last quick game
    text: Let whoever lost choose it.
    length: about 25 min
