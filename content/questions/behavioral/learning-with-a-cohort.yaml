prompt: Our residents go through the year as a cohort. Tell us about a time you learned as part of a group.
  What did you give, and what did you get?
tracks: [residency]
keywords: [cohort, nurse residency, study group, peer learning, group work, classmates, peer support]
model: >-
  In my last year, five of us met every week after clinical, and each person brought one moment they hadn't
  understood, with the patient details left out. I'm good at pathophysiology, so I was usually the one at the
  whiteboard drawing out why something had happened. What I got back was harder to find in a book. One
  classmate had been an aide for ten years, and after we role-played a discharge, she told me I talked so fast
  that no patient would dare interrupt. I practiced with her until I could leave a pause, and my instructor
  commented on the difference. When one member failed an exam and stopped coming, I called her and we moved
  the meeting to fit her job. All five of us graduated on time. In your cohort I'd bring my own confusing
  cases to seminar, including the unflattering ones, and I'd especially like to hear how residents on other
  units are handling delegation.
sharper: >-
  Five of us met weekly in my last year, and for a month it was useless, because we all said clinical was
  going fine. Then one week I told them I'd frozen when a patient started vomiting blood, and the nurse had to
  move me out of the way. It was quiet for a second, and then everyone had a story. We started bringing our
  worst moment of the week, without patient details, and rehearsing it. I'd explain the physiology, and a
  classmate who'd been an aide for years drilled me on the first ten seconds. She told me I went silent under
  stress, so I practiced calling out. The next time a patient of mine got into trouble, I had help in the room
  immediately. I expect a new cohort will start out saying everything's fine too. I'm willing to go first in
  seminar, and I'd want their honest read on how I handle pressure.
sharperMove: It shows you being first to admit a struggle, which is what makes a cohort useful.
avoid:
  - trap: Saying you learn best alone and end up doing all the group's work
    panelHears: You'll sit through our seminars with your arms crossed.
  - trap: Describing the cohort only as friends to vent with
    panelHears: You want the comfort and haven't thought about the learning.
  - trap: Pointing out that you were the strongest in the group
    panelHears: You'll compete with the other residents and hide your gaps.
versions:
  student: >-
    Three of us practiced together before every skills checkoff, taking turns as student, patient and grader.
    I made the checklists and was the picky grader. Playing the patient for my classmate taught me something
    I'd missed, because she explained each step before she touched me, and I'd been working in silence. I
    copied her. Whenever we disagreed on a technique, we asked the lab instructor before practicing it. We all
    passed on the first attempt, and I'd like to find the same kind of practice partners among your externs.
  newGrad: >-
    I studied for the NCLEX with four classmates, and our rule was that you had to defend your answer before
    we looked it up. I brought the pharmacology, since I'd been a pharmacy tech. A friend who was an EMT
    showed me how she decides who's sickest, and my priority scores went up noticeably. I used her approach in
    my practicum to choose which patient to see first. Everyone in the group passed. On the unit, I'd like to
    keep trading cases with the other new nurses and checking our conclusions with a preceptor.
  residency: >-
    My simulation group stayed together for three semesters and watched our own videos. I kept the timeline in
    debriefs and made sure our quietest member got asked what she'd seen, since she usually had the answer.
    They showed me that I grabbed tasks out of people's hands when I was anxious. I worked on asking first,
    and by our final scenario we recognized a hemorrhage faster than we ever had. In your cohort I'd volunteer
    for the early simulations and ask the others to tell me if that habit comes back.
  experienced: >-
    I started a certification study group for six nurses on my unit. I set the schedule and had each person
    teach the system they knew best, and I took cardiac. Our newest nurse taught the sepsis session and showed
    me that some of what I'd been telling orientees was out of date, so I corrected it. Five of us passed that
    year, and we took two practice updates to the unit council. I'd be glad to start a group like that here,
    or to facilitate one for your residents.
makeover:
  weak: >-
    I had a really great study group in nursing school. We did dosage calculations and stuff together and got
    super close, and we were always there for each other. I think a cohort would be great because it's nice
    having people who know what you're going through.
  improved: >-
    Four of us met twice a week to work on dosage calculations. I wrote practice problems and sat with one
    friend who panicked on timed tests. In return, a classmate noticed that I never asked whether my answer
    made sense, so a slipped decimal could get right past me. I took her advice and began estimating first,
    and I caught two of my own errors on the final. All four of us passed. In your cohort I'd offer to
    organize practice before skills days, and I'd ask the others to check my reasoning the way she did.
rubric:
  - id: giving
    label: Gives to the group
    weight: 0.35
    ten:
      - point: Describe one specific group you learned with
        ask: What was the group, and what was it for?
      - point: Say what you did to help the others learn
        ask: What did you give?
    zero: Only attends or prefers to work alone
    fails:
      - Sharing exam answers or cheating with the group
      - Posting identifiable patient details in a group chat
  - id: receiving
    label: Learns from peers
    weight: 0.35
    ten:
      - point: Name something specific you got from a peer, such as a skill or feedback
        ask: What did someone else give you?
      - point: Give a result of learning together, for you or the group
        ask: What got better because of the group?
    zero: Claims to have learned nothing from the others
  - id: cohort
    label: Brings it with you
    weight: 0.3
    ten:
      - point: Show how the group supported each other, such as by sharing struggles
        ask: What made the group work?
      - point: Say what you would bring to, or want from, a residency cohort
        ask: How will that carry into your cohort?
    zero: Makes no link to learning with other new nurses
