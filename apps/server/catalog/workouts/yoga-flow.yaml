title: Yoga flow
otherNames: [yoga, morning yoga, yoga session, sun salutations, vinyasa]
kind: stretch
tags: [flexibility, beginner, home]
makes: 1 gentle practice
materials:
  - A yoga mat
  - A cushion or block
steps:
  - id: breathe
    name: Sit and breathe
    text: Sit tall on the cushion and breathe slowly through your nose.
    length: 2 min
  - id: cat-cow
    name: Cat and cow
    text: On hands and knees, lift your chest as you breathe in and round your back as you breathe out. Then come to standing.
    length: 2 min
  - id: salute
    name: Sun salutation
    text: Reach up, fold, lift halfway and step back to a plank. Lower, rise to cobra and press back to downward dog for five breaths. Step forwards and stand.
    length: 90 s
  - id: warrior-right
    name: Warrior two, right leg forward
    text: Stand wide, bend your right knee over its ankle and gaze along your outstretched right arm.
    length: 60 s
  - id: warrior-left
    name: Warrior two, left leg forward
    text: Turn your feet the other way and sink into the left knee, shoulders soft.
    length: 60 s
  - id: tree-right
    name: Tree pose on the right leg
    text: Rest your left foot on your calf or thigh, not against the knee.
    length: 45 s
  - id: tree-left
    name: Tree pose on the left leg
    text: Change legs and fix your eyes on one spot.
    length: 45 s
  - id: child
    name: Child's pose
    text: Kneel, sit back and rest your forehead down.
    length: 90 s
  - id: fold
    name: Seated forward fold
    text: With your legs out in front, tip forwards from the hips, bending your knees as needed.
    length: 90 s
  - id: twist-right
    name: Lying twist to the right
    text: On your back with arms wide, let both knees fall to the right.
    length: 60 s
  - id: twist-left
    name: Lying twist to the left
    text: Bring your knees over to the left, keeping both shoulders down.
    length: 60 s
  - id: relax
    name: Final relaxation
    text: Lie still with your palms up. Roll to one side before you sit.
    length: 4 min
repeat:
  steps: [salute]
  times: 4
