title: Run the dishwasher
otherNames: [dishwasher, dishwasher load]
kind: cleaning
steps:
  - id: load
    name: Load the dishwasher
    text: Scrape the plates, and check that the spray arms can turn.
    length: about 8 min
    handsOn: true
    uses: [dishwasher]
  - id: run
    name: Let the dishwasher run
    text: Open the door a little at the end so that the steam escapes.
    length: about 90 min
    uses: [dishwasher]
    within: 0 min
  - id: empty
    name: Empty the dishwasher
    text: Start with the bottom rack, so that nothing drips on it.
    length: about 6 min
    handsOn: true
    uses: [dishwasher]
