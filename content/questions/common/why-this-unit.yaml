prompt: >-
  You could have applied to a lot of places. Why this unit, and why this specialty?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    why this specialty,
    why this floor,
    why do you want to work here,
    why this job,
    interest,
    department,
    motivation,
  ]
model: >-
  I want neuro because the nurse's assessment counts for so much there. A monitor won't tell you that
  someone's speech has changed. I found that out in my practicum, when a woman recovering from a stroke
  started reaching for words she'd had an hour before. I checked her grip and her smile, called my preceptor,
  and we had the stroke team there in minutes. Afterward I couldn't stop reading about it. As for this unit, I
  shadowed here last month and watched two nurses do the neuro check together at shift change, so they agreed
  on the baseline. I hadn't seen that anywhere else, and it's how I'd want to learn. I know the work is heavy,
  with a lot of lifting and a lot of grieving families. I'd bring patience with people who need time to get a
  sentence out, and in my first year I want to get really reliable with the stroke scale.
models:
  student: >-
    I asked for neuro because small things count for so much there. In clinicals I spent a morning with a
    woman recovering from a stroke, helping her wash and eat. It took her most of a minute to ask for her
    comb, and when I waited and she got the word out, she cried and then laughed. I went home and read about
    aphasia all evening. As for this unit, I came to your open house and watched two nurses check a patient
    together at shift change, so they agreed on how he looked. One of them stopped to explain it to me, and I
    thought, these are people I could learn from. I know there's a lot of lifting, feeding and toileting, and
    I'm happy to do it. I'd bring patience, and I hope to leave much better at noticing a change and getting
    it to the nurse.
  experienced: >-
    I want neuro because it's where a nurse's assessment matters most. In five years on a medical floor, the
    stroke patients have been the ones I ask for. Last fall a man admitted with pneumonia began dropping his
    fork at supper. I found a drift and a slight droop, checked his sugar and called the stroke alert, and he
    had the clot removed that evening. I've wanted to do that work every day since. I chose this unit because
    you take patients straight from thrombectomy, and because when I shadowed, I saw your nurses do the neuro
    check together at handoff. I've seen changes missed for lack of exactly that, so it told me a lot about
    your standards. I'd bring solid judgment with medically complicated patients and a calm way with
    frightened families. My aim is to earn stroke certification here and make this my specialty for good.
sharper: >-
  When I shadowed here, I watched the day nurse and the night nurse do a neuro check side by side, disagree
  about a slight arm drift, and repeat it until they agreed. That's why I applied. I care about that detail
  because of a stroke patient of mine who began losing words she'd had an hour earlier. I only caught it
  because I'd heard her speak myself. I called for help, the stroke team came, and I've wanted neuro ever
  since, because so much rests on the nurse's exam. Your unit has made a routine out of something I learned by
  luck. I'd bring patience with slow speech and a liking for careful exams, and I'd hope to become dependable
  with the stroke scale by working next to those two.
sharperMove: >-
  It leads with something seen on this very unit, so the answer could not be reused elsewhere.
avoid:
  - trap: Praising the hospital's great reputation
    panelHears: You'd say the same sentence across town.
  - trap: Calling the unit a stepping stone
    panelHears: We'd pay for your training and someone else would benefit.
  - trap: Talking about the commute or the parking
    panelHears: You chose the address and haven't thought about the patients.
  - trap: Putting down another specialty as boring
    panelHears: You may not respect the nurses we work with every day.
versions:
  student: >-
    I asked for the rehab unit because I like seeing people get a little better each day. In clinicals I
    helped a man with a new hip put on his own socks, and it took fifteen minutes and made his morning. A
    classmate who externed here told me your nurses and therapists plan the day together, and that externs get
    to sit in. I'd bring a year of aide work, so I'm comfortable with gait belts and slow walks. I'd like to
    learn how the nurses judge when to help and when to wait.
  newGrad: >-
    Kidney patients are the ones I kept thinking about after clinical. I like that the labs, the weight and
    the lung sounds all tell one story. In my last semester I heard new crackles in a woman who'd missed
    dialysis, told my preceptor, and she was moved up to the first treatment of the day. Your floor is the
    only one in the area that has both dialysis and transplant patients, so I'd see the whole course. I'd
    bring real care with intake and output, and transplant teaching is the first thing I'd want to learn.
  residency: >-
    I want oncology because you get to know people over months. During my capstone I cared for the same young
    man through two admissions, and by the second I could tell he was nauseated before he said so. I'm a
    steady listener, and I'd bring that. Your unit appeals to me because residents spend time in the infusion
    center and with palliative care before taking a full assignment. I need both. My preceptor told me I rush
    to reassure people, and I'd like those weeks to teach me how to stay with a hard conversation.
  experienced: >-
    I've done six years of cardiac step-down, and advanced heart failure is the part I keep going back to. I
    enjoy the fine adjustments and the long relationships. On my current floor I noticed patients were leaving
    without a scale at home, so I led a project to supply them, and our readmissions dropped over the next two
    quarters. Your unit runs its own follow-up calls and cares for ventricular assist device patients, which
    mine doesn't. I could take complex patients early, and once I know your routines I'd be glad to coach
    newer nurses on discharge teaching.
makeover:
  weak: >-
    I've heard really good things about this hospital, and it's close to my apartment. I did a rotation on a
    lung floor and it was fine. I think any unit would be good experience, and I saw that you had an opening.
  improved: >-
    My rotation on a pulmonary floor is what brought me here. I looked after a man with COPD who panicked
    whenever he stood up. I checked his oxygen with my preceptor, coached his breathing, and that afternoon he
    walked to the door. I like how directly a nurse can ease breathlessness. A neighbor who works on your unit
    told me respiratory therapists round with the nurses every morning, and I'd love to learn that way. I'd
    bring a calm voice for frightened patients, and tracheostomy care is the skill I want to build first.
rubric:
  - id: specialty
    label: Wants these patients
    weight: 0.4
    ten:
      - point: Say what draws you to this kind of patient or care
        ask: What do you love about this kind of nursing?
      - point: Back your interest with an experience of your own
        ask: Which experience showed you that?
    zero: Would take any unit that is hiring
    fails:
      - Claiming experience in the specialty that you admit you made up
  - id: homework
    label: Knows this unit
    weight: 0.35
    ten:
      - point: Name something specific that attracts you to this unit or hospital
        ask: What stands out about this unit?
      - point: Show how you know, such as a rotation, a conversation or your research
        ask: How did you find that out?
    zero: Says nothing particular to this unit
  - id: contribution
    label: Sees yourself here
    weight: 0.25
    ten:
      - point: Say what you hope to bring to this unit or develop here
        ask: What would you bring, or want to build, here?
    zero: Never says what you would bring or gain
    adds:
      experienced:
        ten:
          - point: Connect your nursing background to this unit's work
            ask: How have your nursing years prepared you for these patients?
