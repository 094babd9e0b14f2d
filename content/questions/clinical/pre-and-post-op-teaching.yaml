prompt: >-
  Your patient is having abdominal surgery tomorrow. What do you teach before and after the operation, and how
  do you know it sank in?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    patient education,
    teach-back,
    pre-op,
    post-op,
    preoperative,
    postoperative,
    incentive spirometer,
    discharge teaching,
    health literacy,
  ]
model: >-
  I'd start by asking what they've been told and what worries them most, and I'd bring in whoever's helping at
  home, plus an interpreter if they need one. Before surgery, I'd cover when to stop eating and drinking, what
  the surgeon has ordered about their medications, and what they'll wake up with, like an IV or a drain.
  That's also when we'd practice the incentive spirometer and coughing against a pillow, because it's hard to
  learn when you're sore and groggy. I'd explain that we'll get them walking early to prevent clots and
  pneumonia, and that they should tell us about pain before it's severe. Afterward I'd teach in short pieces,
  when they're comfortable, on incision care, lifting limits, and calling for fever, spreading redness or
  vomiting. To check, I'd have them show me the spirometer and tell me the warning signs in their own words.
  If they seemed unsure about the operation itself, I'd get the surgeon back to talk with them.
models:
  student: >-
    As a student I'd be reinforcing what the nurse has already taught, so I'd check with her first on what to
    go over. I'd ask the patient what they remember and what's worrying them, and start there, in plain words.
    Before surgery, we'd review when to stop eating and drinking and what they might wake up with, like an IV
    or a drain. We'd practice the incentive spirometer and hugging a pillow to cough. Afterward I'd remind
    them that walking early prevents clots and pneumonia, and that they should speak up about pain before it
    gets bad. I'd also go over what to report, like a fever or redness around the incision. To see if it sank
    in, I'd have them show me the spirometer and say those signs back to me. I'd tell the nurse what they
    still had trouble with, and bring her any questions about medications or the operation.
sharper: >-
  I'd ask what they want to get back to, and hang the teaching on that. A woman I cared for before a colon
  resection only wanted to be home for her granddaughter's recital. So after we'd covered fasting and what
  she'd wake up with, I told her that pneumonia, clots and a sleepy bowel were what could keep her here, and
  she could work on all three. We practiced the spirometer and splinting that evening and planned her first
  walk. After surgery, she was the one asking to get up. For home, we went over the incision and lifting, and
  I asked, "Say it's the morning of the recital and the incision's red and warm. What do you do?" She said, "I
  call, even though I won't want to." Her one question about the operation itself, I took to her surgeon.
sharperMove: Ties every instruction to the patient's own goal, then tests it with a situation the patient will
  really face.
avoid:
  - trap: Ending with "Any questions?" and taking a nod as understanding
    panelHears: You won't find out what they missed until they're readmitted.
  - trap: Saving the breathing exercises for after surgery
    panelHears: You'll be teaching someone who's in pain and half asleep.
  - trap: Saying you'd explain the risks so they can sign the consent
    panelHears: You don't know that the consent discussion belongs to the surgeon.
versions:
  student: >-
    As a student I'd reinforce what the nurse has taught, with her okay. On my surgical rotation, I asked a
    man what he knew about his hernia repair, and we went over fasting and practiced deep breathing with a
    pillow. The next day we talked about walking and reporting fever or drainage. When I asked him to show me
    the spirometer, he blew into it, so we tried again until he had it. He also asked if he should take his
    blood thinner at home. I said I'd get his nurse for that one, and I did.
  newGrad: >-
    I'd find out what they already know, then cover fasting, the pain plan, breathing exercises and early
    walking beforehand. Incision care and warning signs come afterward. In my practicum, I reviewed all the
    home instructions with a gallbladder patient right after her pain medicine, and she couldn't repeat any of
    it. Now I'd pick a time when the patient's alert, keep each session short and have them explain it back.
    If I heard that they didn't really understand what was being removed or why, I'd call the surgeon before
    things went any further.
  residency: >-
    I'd ask about their concerns, teach fasting, deep breathing and early walking the day before, and save
    wound care and danger signs for afterward. Then I'd have them teach it to me. I once told a man he'd be
    ambulating after surgery, and he thought I meant an ambulance. With my instructor's help I rewrote my
    explanation in everyday words, and my next patient got everything right on the first try. In residency,
    I'd like my preceptor to watch a few of my teaching sessions, and I want to learn your surgeons' recovery
    pathways so my instructions match theirs.
  experienced: >-
    I ask what they expect and who's at home, because that tells me where the plan will break. Fasting,
    breathing exercises and walking get covered beforehand, and wound care and warning signs get demonstrated
    back afterward. One man facing a colostomy kept saying he'd read the booklet later, and I realized he
    couldn't read it. I switched to pictures, had the ostomy nurse see him before surgery, and arranged home
    health. He was changing his own pouch by the third day and wasn't readmitted. Our unit uses that picture
    sheet routinely now.
makeover:
  weak: >-
    Patient education is really important to me. With my appendectomy patient in school, I went through the
    packet with him and told him what to expect. I always make sure to ask if they have any questions, and I
    give them the handouts so they can read it all later.
  improved: >-
    With my appendectomy patient in school, I first asked what he was worried about, and it was pain. So
    before surgery we covered the pain plan and why he couldn't eat, and he practiced deep breathing with a
    pillow. The next day I kept it to short visits about walking, incision care and calling for fever or
    drainage. I used the packet as a reminder and had him tell me the warning signs himself. He missed one, so
    we went over it again. His question about what they'd found went to the surgeon.
rubric:
  - id: content
    label: Prepares the patient for surgery
    weight: 0.35
    ten:
      - point: Cover preparation for surgery, such as fasting or what to expect
        ask: What do they need to know the day before?
      - point: Cover ways to prevent complications, such as deep breathing or early walking
        ask: What can they do to avoid complications?
    zero: Names nothing specific that the patient needs to learn
    fails:
      - Changing the surgeon's medication instructions on your own authority
      - Pressuring a patient to sign a consent they do not understand
    adds:
      student:
        ten:
          - point: Work with the nurse, such as reinforcing her teaching or passing on questions
            ask: How does your part fit with the nurse's teaching?
  - id: recovery
    label: Covers the recovery
    weight: 0.3
    ten:
      - point: Cover pain control, such as reporting pain early or splinting the incision
        ask: What do you tell them about pain?
      - point: Cover care after surgery, such as incision care or warning signs to report
        ask: What should they do, or watch for, as they heal?
    zero: Says nothing about the time after the operation
    adds:
      experienced:
        ten:
          - point: Plan ahead for recovery, such as practicing skills beforehand or involving the home caregiver
            ask: What do you set up early so that recovery goes well?
  - id: understanding
    label: Checks understanding
    weight: 0.35
    ten:
      - point: Have the patient explain or demonstrate it back to you
        ask: How do you know it sank in?
      - point: Fit the teaching to the patient, such as their worries, plain words or including family
        ask: How do you suit it to this particular person?
    zero: Relies on a handout or a nod
