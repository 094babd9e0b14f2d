prompt: >-
  Why do you want to work at this hospital?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    why do you want to work here,
    why us,
    why our organization,
    facility,
    employer,
    health system,
    Magnet,
    motivation,
  ]
model: >-
  I've had a good look at this hospital from the inside. Two of my rotations were here, and what struck me was
  how much weight a nurse's word carries. On rounds one morning, a bedside nurse said she didn't think her
  patient could manage the stairs at home, and the team stopped and changed the discharge plan. I've been on
  floors where she wouldn't have been asked. Afterward I read your nursing report and saw that your unit
  councils have real authority, so it wasn't just one good team. You also give new nurses a mentor for a full
  year. That matters because I'm forming my habits now, and I want to form them where speaking up is normal.
  The other reason is your patients. You're the safety-net hospital for the side of town I grew up on, and
  I've volunteered at a free clinic there for two years. I'd like to start my career caring for my own
  neighbors, and stay long enough to sit on one of those councils.
models:
  student: >-
    My aunt spent nine days here after her heart surgery, and I visited every afternoon. I was taking
    prerequisites at the time, so I watched everything. The nurses gave report at her bedside and let her
    correct them, and the tech who walked her was treated as part of the team. I remember deciding that this
    was where I wanted to learn. Since then I've talked with two seniors from my program who worked here, and
    both said your nurses call students over when there's something worth seeing. That matters to me, because
    I learn best beside someone who enjoys explaining. You're also a teaching hospital, so I'd meet a much
    wider range of patients than my clinical site has. I'd bring a lot of energy for the everyday care, and my
    hope is to do well enough that you'll want me back as a nurse when I graduate.
  experienced: >-
    I've been sending patients to you for six years. I work on a cardiac floor at a small hospital, and when I
    call report here, your nurses ask sharp questions and are courteous even at three in the morning. The
    patients who come back to us can explain their own medications, which tells me someone had the time to
    teach them. So I looked further. I spoke with a former coworker who's now on your staff, and she described
    how your practice council got the telemetry alarm settings changed within a few months. I've chaired our
    falls committee, and at this point in my career I want to work where a bedside nurse's idea can travel
    that far. I'm also drawn to your heart failure program, because those are the patients I know best. I'd
    bring a good sense of what they face in the rural towns they go home to, and I'm looking for a place to
    stay.
sharper: >-
  It comes down to something I saw on your fourth floor. During rounds, a bedside nurse said, "She has
  fourteen stairs at home and she can't do three." The attending put down his list, and the discharge plan
  changed on the spot. I wanted to know whether that was luck, so I read your nursing report and asked two
  nurses on other units, and they each had a story like it. I want to practice where speaking up is that
  ordinary. You also serve the neighborhood I come from, and I already know some of your patients from
  volunteering at the free clinic. I know what their stairs look like. I'd like to be the nurse who brings
  that up on rounds, and to be doing it here for a long time.
sharperMove: >-
  It starts from one thing seen firsthand, then shows that the candidate checked whether it was typical.
avoid:
  - trap: Saying only that the hospital has a great reputation
    panelHears: You could say that anywhere, and you probably have.
  - trap: Leading with the commute, the pay or the sign-on bonus
    panelHears: You'll leave when someone closer offers a dollar more.
  - trap: Listing awards from the website
    panelHears: You did some reading, but we still don't know why it matters to you.
  - trap: Praising a program that belongs to another hospital
    panelHears: You're reusing an answer, and you don't check details.
versions:
  student: >-
    You're the only children's hospital in the region, and pediatrics is why I went to nursing school. I've
    volunteered in your playroom for a year, so I've seen how things are done here. Nothing painful ever
    happens in that room, and even the surgeons wait at the door. I want to learn from people who protect a
    child's sense of safety that carefully. I also like that your externs attend the same skills days as your
    techs. I already know my way around the building and how to talk to a scared six-year-old, and I hope this
    is the first of many years here.
  newGrad: >-
    I want a community hospital, and yours in particular. At your hiring event, one of the night nurses told
    me that in a single week she'd had a new diabetic, a hip fracture and a hospice patient, and knew two of
    them from church. That range is how I'd like to build my foundation. I also read about the follow-up calls
    your nurses make after discharge. My capstone paper was on readmissions, so I know how much those calls
    can catch. My family is twenty minutes away, and I plan to put down roots and become someone this town
    recognizes.
  residency: >-
    I was looking for a hospital that's open about its mistakes, because I'm going to be learning in public
    for a year. On my shadow day here, the morning huddle began with a nurse describing her own near miss, and
    the manager thanked her and asked what would prevent the next one. I'd feel safe asking questions in a
    place like that. Your cancer center is the other draw, since oncology was the rotation I didn't want to
    end. I'd like to come through your residency, get certified here and eventually be the one who makes a
    newcomer comfortable speaking up.
  experienced: >-
    After nine years in emergency nursing, I judge a hospital by how it treats the department when it's full.
    I asked around, and three of your nurses separately told me that inpatient leaders come down and help move
    boarders. That says a lot about the whole organization. You've also just earned your trauma designation,
    and I helped my current hospital through its first survey, so I know the work that follows. I'd enjoy
    building those routines with a team that has its leadership behind it. I'm hoping this is the last move I
    make for a long while.
makeover:
  weak: >-
    It's a really good hospital with a great reputation, and it's close to my house. My dad was a patient here
    once and everyone was nice. I've heard the benefits are good too, so it seems like a great opportunity for
    me.
  improved: >-
    My dad was a patient here, and I still think about how he was treated. He's hard of hearing, and every
    nurse on every shift knew to face him and slow down, which meant they were really talking to each other at
    handoff. Later I read that communication is one of your nursing priorities, and I'd already seen it
    working. That's the standard I want to be held to. This is also my own community's hospital, so the people
    in these beds are my neighbors. I'd like to give them what my dad got, and build my career here while I
    do.
rubric:
  - id: knowledge
    label: Knows this hospital
    weight: 0.4
    ten:
      - point: Name something specific about this hospital, such as a program, its culture or its patients
        ask: What stands out about this hospital?
      - point: Show how you know, such as time spent here, a conversation or your research
        ask: How did you find that out?
    zero: Offers praise that would fit any hospital
    fails:
      - Claiming a referral or connection that you admit you made up
  - id: meaning
    label: Makes it personal
    weight: 0.35
    ten:
      - point: Say why that quality of the hospital matters to you
        ask: Why does that matter to you?
      - point: Give a second reason for choosing this hospital
        ask: What else draws you here?
    zero: Gives only pay, benefits or the commute as a reason
  - id: future
    label: Sees a future here
    weight: 0.25
    ten:
      - point: Say what you hope to contribute or become here
        ask: What would you like to give or build here?
    zero: Treats the hospital as a stepping stone
    adds:
      residency:
        ten:
          - point: Mention how this hospital trains or supports new nurses
            ask: Why is this the place to start your career?
      experienced:
        ten:
          - point: Connect your nursing background to what this hospital does
            ask: How does your experience fit this hospital?
