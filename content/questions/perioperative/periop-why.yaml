prompt: >-
  Why perioperative nursing? Some people say it isn't real nursing, because your patients are asleep.
tracks: [student, newGrad, residency, experienced]
model: >-
  I think being asleep is when a person needs a nurse most. In my practicum I followed a circulator who had five minutes with
  a woman before her mastectomy. In that time she learned about a bad shoulder and that the woman was afraid of being left
  uncovered. For the next three hours she guarded both, positioning that arm herself and keeping a blanket on until the
  last moment. The patient will never know, and I found that I liked that. I also like giving one patient my full attention
  with a team around me. I know it means taking call, long hours on my feet and some very direct people. I played college
  softball, so I'm used to blunt correction and early mornings, and I'm careful with routines. School taught me almost
  nothing about instruments, so I've begun learning the basic trays, and I'd keep notes on every case during orientation.
sharper: >-
  I'd answer that with one case from my practicum. A thin older man was having a long spine surgery, face down. The circulator
  assessed his skin and saw he was at risk for pressure injury. She planned extra padding, put it in place with the team,
  checked his face and arms throughout, and looked over every inch of him at the end. That's assessment, planning,
  intervention and evaluation, the same thing I was taught on the floor, for a patient who couldn't shift his weight or say
  that something hurt. He woke up without a mark, and I knew I wanted her job. I understand it comes with call and strong
  personalities, and I've arranged my life to live close by and learned not to take a sharp tone home. I bring an eye for
  detail. I'll be starting from zero on equipment, so I'd study each next day's cases the night before.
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
    My capstone was on a surgical floor, where I looked after a woman with a numb, weak hand from how her arm had been
    positioned. Her operation went perfectly, and she couldn't button her shirt. It made me want to work where that gets
    prevented, speaking for people while they can't. I've since shadowed two shifts, including a call night, and I do fine
    on broken sleep if I plan for it. I bring a good sense of what patients face afterward, and I'm comfortable speaking up.
    I don't know how to scrub yet, so I'd ask for lab time and practice gowning until it's automatic.
  residency: >-
    I had surgery at sixteen, and the last thing I remember is a nurse saying she'd be there the entire time. When I observed
    in school, I saw what she'd meant, all the checking and padding and counting for someone who couldn't ask. I know there's
    call, and that I'll feel clumsy for months, and I handle that by keeping a list of what I got right each day. Because
    school barely covers the OR, I want a program with classroom weeks and rotations through the services. After a year I'd
    like to circulate general cases safely on my own.
  experienced: >-
    Sedated people have been my patients for years in surgical ICU, and speaking for them is the most nursing
    I do. Once, getting a patient ready for the OR, I noticed that her heparin drip had never been ordered
    held. I stopped the transfer and called the surgeon, and the case was safely retimed. I'd like that kind
    of vigilance to be my whole job. I've taken call before and have child care worked out for it, and a
    raised voice doesn't rattle me. I'd bring crisis skills and years as a preceptor, and I fully expect a
    good scrub tech to be teaching me for a while.
makeover:
  weak: >-
    I've always loved anatomy, and when I got to watch a gallbladder surgery in school I thought it was the coolest thing
    I'd ever seen. I like that you only have one patient at a time and everything's organized. It just suits my personality
    better than the floor.
  improved: >-
    I went into that gallbladder surgery in school excited about the anatomy, and ended up watching the nurse. She caught
    that the patient's hand was resting where the table bends, and moved it before anyone adjusted the bed. He was asleep
    and had only her to notice. That's nursing to me, and I like giving it to one person at a time. I know there's call and
    pressure to move fast, and I cope by being organized and setting up early. Careful routines are my strength. I've got
    all the equipment to learn, so I'd keep a notebook for each service.
rubric:
  - id: reason
    label: Sees the nursing in it
    weight: 0.4
    ten:
      - Explain that the nurse protects a patient who cannot speak up
      - Describe a real moment that drew you to surgical patients
    zero: Talks only about watching surgery or avoiding patients
    fails:
      - Making fun of patients' bodies while they are under anesthesia
  - id: realism
    label: Knows the demands
    weight: 0.25
    ten:
      - Name a demand of the job, such as call, pace or strong personalities
      - Say how you will handle it
    zero: Expects easy hours or lighter work
  - id: level
    label: Shows fit for your level
    weight: 0.35
    byTrack:
      student:
        ten:
          - Name ways you can help under supervision, such as transport or turnover
          - Say what you hope to learn from perioperative nurses
        zero: Expects only to watch operations
      newGrad:
        ten:
          - Name a strength that suits the operating room
          - Give a plan to learn what school did not cover, such as instruments
        zero: Shows no sense of how much there is to learn
      residency:
        ten:
          - Say why you want a structured perioperative program
          - Set a specific goal for your first year in surgery
        zero: Mentions neither the program nor a goal
      experienced:
        ten:
          - Describe a time your own action as a nurse kept a patient from harm
          - Name skills from your nursing practice that the surgical team will gain
        zero: Talks only about getting away from the bedside
