title: EMOM
otherNames: [every minute on the minute, EMOM workout, kettlebell workout, kettlebell EMOM]
kind: interval
tags: [strength, cardio, kettlebell]
makes: 5 rounds of 4 exercises
materials:
  - A kettlebell, about 8 to 16 kg
  - A mat
steps:
  - id: warm-up
    name: Warm up for the EMOM
    text: Practise hip hinges, squats and light swings. In the workout, cut the repetitions if they leave you under a quarter of each interval to rest.
    length: 5 min
  - id: swings
    name: 15 kettlebell swings, then rest
    text: Snap your hips forwards to float the bell to chest height, with your back flat.
    length: 60 s
  - id: press-ups
    name: 10 press-ups, then rest
    text: Bring your chest close to the floor with your elbows angled back.
    length: 60 s
  - id: squats
    name: 12 goblet squats, then rest
    text: Hold the bell at your chest and squat until your elbows pass inside your knees.
    length: 60 s
  - id: burpees
    name: 8 burpees, then rest
    text: Move clear of the bell and keep an even rhythm.
    length: 60 s
  - id: cool-down
    name: Cool down after the EMOM
    text: Walk slowly, then stretch your hamstrings, hips and forearms.
    length: 4 min
repeat:
  steps: [swings, press-ups, squats, burpees]
  times: 5
