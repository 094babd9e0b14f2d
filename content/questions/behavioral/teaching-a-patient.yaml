prompt: Tell me about a time you taught a patient or family member something they were struggling to understand.
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    patient education,
    teach-back,
    discharge teaching,
    health literacy,
    family teaching,
    discharge instructions,
    learning barriers,
  ]
model: >-
  In my practicum I had a truck driver going home on insulin for the first time. He'd been given the booklet
  twice and kept saying he had it, but when I handed him a practice pen, he didn't know which end to open. I
  asked what he'd taken from the teaching so far. He said he'd stopped listening at the word insulin, because
  he thought it meant losing his job. So we started there, and I asked the diabetes educator to come talk with
  him about the rules for drivers. He told me he learns with his hands, so I put the booklet away. We did
  three short sessions, one each on the meter, the pen and treating a low. With my preceptor watching, he gave
  his own injection at dinner. Then I asked what he'd do if he got shaky and sweaty, and he told me every
  step. He went home the next day managing his insulin himself.
models:
  student: >-
    In clinical I had a man with heart failure who couldn't see why he had to weigh himself every day. His
    nurse had taught it and he'd been given the booklet, but he told me he wasn't trying to diet. That's when
    I realized he thought the scale was about fat. I asked the nurse if I could go over it again, and my
    instructor listened in. He'd spent his life on fishing boats, so I put the booklet away and said his heart
    was like a tired bilge pump, and the scale shows when he's taking on water. He got it right away. We
    copied the nurse's numbers for when to call onto a big calendar. Then I asked him to explain it to me, and
    he told me when he'd weigh, what gain to watch for and who he'd phone. I let the nurse know, and she
    confirmed it before he went home.
  experienced: >-
    I think of a truck driver going home on insulin for the first time. He'd been given the booklet twice and
    kept saying he had it, but when I handed him a practice pen, he didn't know which end to open. I asked
    what he'd taken from the teaching so far. He said he'd stopped listening at the word insulin, because he
    thought it meant losing his job. So we started there, and I asked the diabetes educator to come talk with
    him about the rules for drivers. He told me he learns with his hands, so I put the booklet away. We did
    three short sessions, one each on the meter, the pen and treating a low. He gave his own injection at
    dinner while I watched. Then I asked what he'd do if he got shaky and sweaty, and he told me every step. I
    set up an outpatient class and a follow-up call, and he went home managing his insulin himself.
sharper: >-
  A truck driver I cared for had been taught about his new insulin twice, and none of it had stuck. When I
  asked why, he said he was too worried about his job to listen, so I brought in the diabetes educator for
  that. He learned by doing, so we practiced with a pen in short sessions until he could inject himself while
  we watched. Then I moved the test out of the hospital. I said, "You're on the highway, it's been hours since
  lunch, and you start sweating. Walk me through it." He said he'd push on to the next truck stop. He'd gotten
  every question right until then, and that answer could have killed him. We went over it again. Before he
  left, he told me he'd pull over immediately, treat it and stay parked until he'd fully recovered, and he'd
  already asked his wife to put glucose tablets in the cab.
sharperMove: It tests understanding with a scene from the patient's own life, which exposes a dangerous gap.
avoid:
  - trap: Treating the handout as the teaching
    panelHears: You finish the task whether or not anyone learned.
  - trap: Saying the patient nodded and had no questions
    panelHears: You never found out what they understood.
  - trap: Calling the patient noncompliant or slow
    panelHears: You blame the learner when your method doesn't work.
versions:
  student: >-
    On my surgical rotation, a patient kept blowing into her incentive spirometer and getting discouraged. Her
    nurse had already taught it, so I asked if I could go over it again. The patient told me she'd assumed it
    worked like a breath test. I said to think of pulling a thick milkshake slowly through a straw. She tried
    it and the piston rose right up. I had her show me again an hour later, and she did ten good breaths on
    her own. I let the nurse know how high she'd reached.
  newGrad: >-
    A woman in my practicum was going home with a surgical drain and couldn't follow the instructions. I asked
    her to show me where she got stuck, and found that her arthritis kept her from squeezing the bulb while
    closing the cap. We tried pressing it flat against the table with her palm. She emptied, measured and
    resealed it twice without my help, and told me which changes meant calling the surgeon. I asked my
    preceptor about a home health visit as a backup, and it was arranged before she left.
  residency: >-
    My first discharge teaching was twenty minutes on heart failure, and afterward the man couldn't tell me
    one thing. He said it was too much at once. My preceptor pointed out that I'd done all the talking, and
    told me to pick what would keep him safe that week. I went back with just daily weights and when to call.
    He stepped on the scale, logged the number and explained the call rule in his own words. Choosing what to
    leave out is the skill I'm after, and I hope the residency year includes time with a patient educator.
  experienced: >-
    A patient on warfarin was admitted for the third time with his levels out of range. I asked him to lay out
    his bottles and show me his routine. He had two strengths and couldn't read either label. I brought in our
    pharmacist and his daughter, and we got the prescriber to simplify it to one strength with a large-print
    calendar. He filled a week's pillbox correctly for me twice. The clinic told me he was still in range
    three months later, and I've taught our newer nurses to start with that show-me question.
makeover:
  weak: >-
    I love patient education. I had a patient who didn't get how to use his inhalers, so I went over it all
    again really thoroughly and printed out the information. He said he understood and didn't have any
    questions, so I felt good about it.
  improved: >-
    A patient in my practicum had two inhalers and kept grabbing the wrong one when he was short of breath. I
    asked how he told them apart, and he said he thought they were the same medicine. I dropped the drug names
    and called one his everyday inhaler and the other his rescue, and we labeled them that way. I asked
    respiratory therapy to fit him with a spacer. Then I had him show me what he'd do if he woke up wheezing.
    He picked the rescue inhaler, used it correctly and told me when he'd call 911.
rubric:
  - id: barrier
    label: Finds the barrier
    weight: 0.35
    ten:
      - point: Say what one particular person was struggling to understand
        ask: What kind of patient was it, and what were you teaching?
      - point: Say what was getting in the way of their understanding
        ask: Why wasn't it making sense to them?
    zero: Never finds out why the person is struggling
  - id: role
    label: Fits the teaching to the person
    weight: 0.3
    ten:
      - point: Describe how you changed the explanation to suit them
        ask: What did you do differently?
      - point: Use a teaching aid, such as a comparison, picture, written guide or hands-on practice
        ask: What did you show them or have them try?
    zero: Repeats the same explanation or just gives a handout
    adds:
      student:
        ten:
          - point: Involve the nurse or instructor in the teaching
            ask: How did you work with the nurse on it?
      experienced:
        ten:
          - point: Set up support for home, such as family, follow-up or a take-home tool
            ask: How did you make it last after discharge?
  - id: confirm
    label: Checks understanding
    weight: 0.35
    ten:
      - point: Have the person show you or explain it in their own words
        ask: How did you check that they understood?
      - point: Say how the person was managing in the end
        ask: How did it turn out?
    zero: Accepts a nod as proof of understanding
    fails:
      - Charting that a patient understood when you knew they did not
      - Making up medical information when you do not know the answer
