title: Gala evening
otherNames: [gala, gala dinner, charity gala, fundraiser, fundraising dinner, charity ball]
kind: ceremony
tags: [fundraising, formal, evening]
makes: an evening for about 200 guests
materials:
  - The guest list, table plan and special diets
  - The host's script and an appeal film
  - Auction lots, bid sheets and pledge cards
  - Card readers
  - Microphones and a screen
steps:
  - id: reception
    name: Drinks reception
    text: Check the guests in and give each a table and bidder number.
    length: 45 min
  - id: viewing
    name: Open the silent auction
    text: Stand by the lots and explain how to bid.
    length: 45 min
    after: []
    track: Auction
  - id: rehearse
    name: Run through the cues with the host
    text: Behind closed doors, test the film and check how names are pronounced.
    length: 30 min
    after: []
    track: Stage
  - id: starters
    name: Plate the gala starters
    text: Match each special meal to its seat.
    length: 45 min
    after: []
    track: Kitchen
  - id: welcome
    name: Call to dinner and welcome
    text: Once all are seated, thank the sponsors and name the evening's target.
    length: 20 min
    after: [reception, viewing, rehearse]
  - id: dinner
    name: Serve the starter and main course
    text: Keep the stage quiet so that people can talk.
    length: about 70 min
    after: [welcome, starters]
  - id: appeal
    name: Show the film and make the appeal
    text: Stop the service, let one person tell their story and ask for pledges.
    length: 15 min
  - id: auction
    name: Hold the live auction
    text: Offer six to eight lots, with spotters noting each winner and price.
    length: about 30 min
  - id: desserts
    name: Plate the gala desserts
    text: Brew the coffee and hold everything until the last lot is sold.
    length: 30 min
    after: [appeal]
    track: Kitchen
  - id: dessert
    name: Serve dessert and take last bids
    text: Count down to the close of the silent auction.
    length: 25 min
    after: [auction, desserts]
  - id: dancing
    name: Band and dancing
    text: Lower the lights and open the floor.
    length: 75 min
  - id: payments
    name: Take payments and add up the total
    text: Find the winners and hand over their lots. Have two people count any cash.
    length: 60 min
    after: [dessert]
    track: Auction
  - id: total
    name: Announce the total and say goodnight
    text: Thank the guests and volunteers, and staff the cloakroom.
    length: 10 min
    after: [dancing, payments]
