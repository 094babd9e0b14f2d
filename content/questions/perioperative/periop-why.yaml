prompt: >-
  Why perioperative nursing? Some people say it isn't real nursing, because your patients are asleep.
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    why OR,
    why the operating room,
    periop,
    surgery,
    surgical nursing,
    circulator,
    scrub,
    PACU,
    why this specialty,
    motivation,
  ]
model: >-
  I think being asleep is when a person needs a nurse most, because they can't speak up or protect themselves.
  In my practicum I followed a circulator who had five minutes with a woman before her mastectomy. In that
  time she learned about a bad shoulder and that the woman was afraid of being left uncovered. For the next
  three hours she guarded both, positioning that arm herself and keeping a blanket on until the last moment.
  The patient will never know, and I found that I liked that. I also like giving one patient my full attention
  with a team around me. I know it means taking call, long hours on my feet and some very direct people. I
  played college softball, so I'm used to blunt correction and early mornings, and I'm careful with routines.
  School taught me almost nothing about instruments, so I've begun learning the basic trays, and I'd keep
  notes on every case during orientation.
models:
  student: >-
    I think it's nursing at its most basic, because the patient can't speak or move and someone has to do that
    for them. I saw it when I followed a patient through his gallbladder surgery for school. In pre-op he told
    the nurse, almost in passing, that his hip hurt when he lay flat. Once he was under, she had the whole
    team wait while she padded it and put a pillow under his knees. He woke up comfortable and never knew why.
    I liked that, and I liked how the whole team was focused on one person. I know the work is exacting, with
    sterile technique and counts that have to be right every time. That suits me. I worked two years in a
    bakery that ran on checklists, and in skills lab I'm the one who says so when I've contaminated my own
    glove. While I finish school, I'd love to help the nurses here and learn from them.
  experienced: >-
    After six years on a surgical floor, I think a patient who's asleep needs a nurse more than anyone,
    because they can't speak up for themselves. I've looked after what happens when something's missed in the
    OR, like a pressure injury from positioning or a wound infection. Last year I sent a man down for a colon
    resection and called the circulator about a latex reaction he'd only just mentioned. She had the room torn
    down and reset before he arrived, and I thought, that's the end of this I want to be on. I like the idea
    of one patient at a time, with a team, where prevention is the whole job. I'd bring solid assessment, an
    eye for detail and years of telling surgeons things they didn't want to hear. I know there's call, and
    that sterile technique and counts leave no room for almost right. I'm ready to learn the room from the
    people who run it.
sharper: >-
  I'd answer that with one case I got to follow. A thin older man was having a long spine surgery, face down.
  The circulator assessed his skin and saw he was at risk for pressure injury. She planned extra padding, put
  it in place with the team, checked his face and arms throughout, and looked over every inch of him at the
  end. That's assessment, planning, intervention and evaluation, the same thing nurses do on the floor, for a
  patient who couldn't shift his weight or say that something hurt. He woke up without a mark, and I knew I
  wanted her job. I understand it comes with call and strong personalities, and I've arranged my life to live
  close by and learned not to take a sharp tone home. I bring an eye for detail. I'll be starting from zero on
  equipment, so I'd study each next day's cases the night before.
sharperMove: It answers the challenge by walking through the whole nursing process in a single surgical case.
avoid:
  - trap: Saying you prefer patients who cannot talk and no families
    panelHears: You will waste the five minutes in which a frightened person has to trust you.
  - trap: Talking only about how fascinating surgery is
    panelHears: You want to watch the operation, and we need you to watch the patient.
  - trap: Mentioning the weekday hours
    panelHears: You have not heard about call.
versions:
  student: >-
    I work in sterile processing on weekends, and I'd always wondered about the other end of my trays. On my
    observation day I saw the nurse hold a man's hand while he went under, then stop the prep because she'd
    remembered his allergy. He couldn't have caught that himself. I want to be the one who does. I know the
    pace is hard and people can be short with each other, and I've learned to hear the request and let the
    tone go. As an extern I could help with transport, turnover and positioning under a nurse, and I hope to
    learn how a circulator thinks ahead.
  newGrad: >-
    My capstone was on a surgical floor, where I looked after a woman with a numb, weak hand from how her arm
    had been positioned. Her operation went perfectly, and she couldn't button her shirt. It made me want to
    work where that gets prevented, speaking for people while they can't. I've since shadowed two shifts,
    including a call night, and I do fine on broken sleep if I plan for it. I bring a good sense of what
    patients face afterward, and I'm comfortable speaking up. I don't know how to scrub yet, so I'd ask for
    lab time and practice gowning until it's automatic.
  residency: >-
    I had surgery at sixteen, and the last thing I remember is a nurse saying she'd be there the entire time.
    When I observed in school, I saw what she'd meant, all the checking and padding and counting for someone
    who couldn't ask. I know there's call, and that I'll feel clumsy for months, and I handle that by keeping
    a list of what I got right each day. Because school barely covers the OR, I want a program with classroom
    weeks and rotations through the services. After a year I'd like to circulate general cases safely on my
    own.
  experienced: >-
    Sedated people have been my patients for years in surgical ICU, and speaking for them is the most nursing
    I do. Once, getting a patient ready for the OR, I noticed that her heparin drip had never been ordered
    held. I stopped the transfer and called the surgeon, and the case was safely retimed. I'd like that kind
    of vigilance to be my whole job. I've taken call before and have child care worked out for it, and a
    raised voice doesn't rattle me. I'd bring crisis skills and years as a preceptor, and I fully expect a
    good scrub tech to be teaching me for a while.
makeover:
  weak: >-
    I've always loved anatomy, and when I got to watch a gallbladder surgery in school I thought it was the
    coolest thing I'd ever seen. I like that you only have one patient at a time and everything's organized.
    It just suits my personality better than the floor.
  improved: >-
    I went into that gallbladder surgery in school excited about the anatomy, and ended up watching the nurse.
    She caught that the patient's hand was resting where the table bends, and moved it before anyone adjusted
    the bed. He was asleep and had only her to notice. That's nursing to me, and I like giving it to one
    person at a time. I know there's call and pressure to move fast, and I cope by being organized and setting
    up early. Careful routines are my strength. I've got all the equipment to learn, so I'd keep a notebook
    for each service.
rubric:
  - id: reason
    label: Sees the nursing in it
    weight: 0.4
    ten:
      - point: Explain that the nurse protects a patient who cannot speak up
        ask: What do you say to people who think it isn't real nursing?
      - point: Describe a real experience that drew you to surgical patients
        ask: Which case or day made you want this?
    zero: Talks only about watching surgery or avoiding patients
    fails:
      - Making fun of patients' bodies while they are under anesthesia
  - id: realism
    label: Knows the work
    weight: 0.3
    ten:
      - point: Name something perioperative nurses do, such as positioning, counts or guarding the sterile field
        ask: What does the nurse really do for a sleeping patient?
      - point: Name a feature of the setting, such as teamwork, precision or one patient at a time
        ask: What is different about working in surgery?
    zero: Expects easy hours or lighter work
  - id: level
    label: Shows fit
    weight: 0.3
    ten:
      - point: Name a particular part of the nurse's work that you enjoy or value
        ask: What about it appeals to you?
      - point: Name a strength that suits the operating room
        ask: What about you suits the OR?
    zero: Gives no sign that the work would suit them
    adds:
      experienced:
        ten:
          - point: Connect skills from your own nursing practice to perioperative work
            ask: What from your practice so far carries over?
