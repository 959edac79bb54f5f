title: Lamb rogan josh
otherNames: [rogan josh, lamb curry, mutton curry]
kind: curry
role: main
tags: [indian, kashmiri, spicy, slow-cooked, gluten-free]
contains: [meat, lamb, dairy, onion, garlic, chilli]
goesWith: [pilau-rice, naan, raita, sauteed-spinach]
makes: 4 servings
materials:
  - 800 g boneless lamb shoulder
  - 2 onions
  - 2 tbsp ginger and garlic paste
  - 4 tbsp oil
  - 5 cardamom pods
  - 4 cloves
  - 1 cinnamon stick
  - 1 tbsp Kashmiri chilli powder
  - 2 tsp ground fennel
  - 2 tsp ground coriander
  - 200 g full-fat yoghurt
  - 1 tsp garam masala
  - 1½ tsp salt
steps:
  - id: cut
    name: Cube the lamb
    text: Chop the onions, then trim the lamb and cut it into 4 cm pieces.
    length: about 10 min
    handsOn: true
  - id: brown
    name: Brown the lamb with whole spices
    text: Heat the oil with the cardamom, cloves and cinnamon, brown the lamb in batches and lift it out.
    length: about 10 min
    handsOn: true
    uses: [burner]
  - id: base
    name: Build the rogan josh sauce
    text: Brown the onions in the same pot and add the paste, chilli, fennel and coriander. Stir in the yoghurt spoon by spoon, then return the lamb with the salt and 300 ml water.
    length: about 12 min
    handsOn: true
    uses: [burner]
  - id: braise
    name: Braise the rogan josh
    text: Cover and cook at a bare simmer until the lamb gives to a spoon, long after it passes 63 °C (145 °F).
    length: 70 to 90 min
    uses: [burner]
  - id: reduce
    name: Reduce the rogan josh
    text: Uncover, add the garam masala and boil until the sauce coats the meat.
    length: 5 to 8 min
    uses: [burner]
