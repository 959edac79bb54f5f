title: Overnight bacterial culture
otherNames: [overnight culture, liquid culture, bacterial culture, inoculate a culture]
kind: flask
tags: [bacteria, microbiology, cloning, overnight]
makes: 5 ml of saturated E. coli culture
materials:
  - A plate with single E. coli colonies
  - 10 ml sterile LB broth
  - 10 µl 1,000× stock of the right antibiotic
  - Two 14 ml culture tubes and sterile tips
steps:
  - id: inoculate
    name: Inoculate the LB broth
    text: Add the antibiotic to the broth and divide it between the tubes. Swirl one colony into the first and keep the second as a sterility control. Leave the caps loose.
    length: about 5 min
    handsOn: true
  - id: grow
    name: Grow the culture overnight
    text: Shake both tubes at a slant, at 37 °C and 220 rpm.
    length: 12 to 16 h
    uses: [shaking incubator at 37 °C]
  - id: collect
    name: Collect the overnight culture
    text: The culture should be cloudy and the control clear. Use it now or keep it at 4 °C for later today.
    length: about 2 min
    handsOn: true
    within: 60 min
