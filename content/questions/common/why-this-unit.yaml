prompt: >-
  You could have applied to a lot of places. Why this unit, and why this specialty?
tracks: [student, newGrad, residency, experienced]
model: >-
  I want neuro because the nurse's assessment counts for so much there. A monitor won't tell you that
  someone's speech has changed. I found that out in my practicum, when a woman recovering from a stroke
  started reaching for words she'd had an hour before. I checked her grip and her smile, called my preceptor,
  and we had the stroke team there in minutes. Afterward I couldn't stop reading about it. As for this unit, I
  shadowed here last month and watched two nurses do the neuro check together at shift change, so they agreed
  on the baseline. I hadn't seen that anywhere else, and it's how I'd want to learn. I know the work is heavy,
  with a lot of lifting and a lot of grieving families. I'd bring patience with people who need time to get a
  sentence out, and in my first year I want to get really reliable with the stroke scale.
sharper: >-
  When I shadowed here, I watched the day nurse and the night nurse do a neuro check side by side, disagree
  about a slight arm drift, and repeat it until they agreed. That's why I applied. I care about that detail
  because of a stroke patient in my practicum who began losing words she'd had an hour earlier. I only caught
  it because I'd heard her speak myself. I got my preceptor, the stroke team came, and I've wanted neuro ever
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
    weight: 0.3
    ten:
      - Say what draws you to this kind of patient or care
      - Back it with an experience of your own
    zero: Would take any unit and gives no reason for this one
    fails:
      - Claiming experience in the specialty that you admit you made up
  - id: homework
    label: Knows this unit
    weight: 0.35
    ten:
      - Name a specific fact about this unit or how it works
      - Say why that fact matters to you
    zero: Offers only reputation, location or general praise
  - id: contribution
    label: Fits at your level
    weight: 0.35
    byTrack:
      student:
        ten:
          - Name a basic care skill or quality you would bring
          - Say what you hope to learn from the nurses
        zero: Says nothing about helping or learning
      newGrad:
        ten:
          - Name a strength you would bring to these patients
          - Name a specialty skill you want to build first
        zero: Names nothing you would bring or build
      residency:
        ten:
          - Name a learning goal in this specialty
          - Say how this unit's residency training would get you there
        zero: Does not connect the unit to your training
      experienced:
        ten:
          - Give a result you achieved as a nurse that is relevant here
          - Say what complex care you could take on early
          - Say how you would help other nurses on the unit
        zero: Talks only about what you would learn
