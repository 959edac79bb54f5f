title: Yard sale
otherNames: [garage sale, jumble sale, car boot sale]
kind: party
opensWith: sell
steps:
  - id: signs
    name: Put up the signs
    text: Place one at each turning from the main road.
    length: 20 min
  - id: tables
    name: Set out and price everything
    text: Put the large things nearest the street, and keep the change on you.
    length: 60 min
  - id: sell
    name: Open the sale
    text: Tidy the tables whenever it is quiet.
    length: 3 h
  - id: reduce
    name: Sell the rest at half price
    text: Change the signs to say so.
    length: 60 min
  - id: clear
    name: Pack up and take down the signs
    text: Box what is left for a charity shop.
    length: about 30 min
