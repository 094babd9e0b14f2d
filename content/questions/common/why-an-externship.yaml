prompt: >-
  You already get clinical hours through school. Why do you want an externship?
tracks: [student]
keywords:
  [nurse extern, internship, student nurse, summer program, nurse tech, apprentice, hands-on experience]
model: >-
  Clinicals give me one patient for about six hours, one day a week. I've learned a lot that way, but I always
  leave before the story ends, and I've never seen how a nurse manages five people from one report to the
  next. I want whole shifts, enough of them in a row that things start to feel familiar. I have two goals for
  the summer. One is to get smooth at hands-on care, because I still have to think through every step of
  moving someone with a drain and an IV pole. The other is to get better at noticing a change and reporting it
  to the nurse in a couple of clear sentences. I chose your program because each extern stays with one nurse,
  so there'd be someone to supervise me and tell me whether I'm improving. In return, you'd get a person who's
  glad to do the baths, vital signs and call lights. I'd go into senior year much steadier, and I hope I'd be
  applying here afterward.
sharper: >-
  Last semester I helped care for a woman who seemed a little tired when I left at one. The next week I heard
  she'd gone to intensive care that evening, and that her nurse had seen it coming. I've wondered ever since
  what that nurse saw. School's half days can't show me, and twelve-hour shifts beside one person can, which
  is how your program is set up. By the end of the summer I want to be quick and safe at basic care, and able
  to tell my nurse clearly when someone looks different from that morning. I'll earn the teaching by taking
  every bath, walk and set of vitals she can hand me. Then I'd start senior year knowing what to look for in
  the afternoon.
sharperMove: >-
  It turns the gap in clinicals into one real moment that left the candidate with a question.
avoid:
  - trap: Saying it'll look good on your resume
    panelHears: You want the line more than the work.
  - trap: Asking only to see codes and procedures
    panelHears: You'll disappear when a patient needs the bedpan.
  - trap: Complaining that school teaches you nothing
    panelHears: You may blame us too when learning is slow.
  - trap: Saying you just want experience
    panelHears: You have no goal that we could help you reach.
versions:
  student: >-
    I've never worked in health care, and it shows. I do well on exams, but with one clinical day a week I
    still hesitate at a patient's door. I need repetition. Your externship runs ten full-time weeks, which is
    more bedside hours than I had all last year. My goal is to walk in, introduce myself and get someone
    washed and up safely without rehearsing it first, with my nurse correcting me as I go. I've waited tables
    for three years, so I'll keep moving and answer lights. I want to graduate already comfortable with people
    who are sick.
  newGrad: >-
    I did an externship because school never showed me a full assignment, and it's the reason I feel ready for
    this job. That summer I followed one nurse for thirty shifts and set myself the goal of learning how she
    planned her day. I also learned when to interrupt her. Once I reported that a man was newly short of
    breath, and she had him assessed and treated within minutes. As a licensed nurse I'll escalate just as
    quickly. I chose your floor for its long orientation, and I'd arrive able to pitch in on basic care
    immediately.
  residency: >-
    My externship taught me how much I gain from structure, which is why I'm after a residency now. Clinicals
    changed sites every few weeks, so nobody saw me long enough to spot a pattern. My extern preceptor did.
    She told me I finished tasks without telling anyone what I'd found, and I spent the summer fixing that.
    Your program offers the same continuity for a year. My next goal is making decisions from those findings,
    with regular reviews to keep me honest, and I'd give back by helping with your summer externs.
  experienced: >-
    I was an extern twelve years ago, and now I ask to have one every summer. School can't give students the
    run of a whole shift, and I can. We set two goals in the first week, usually safe mobility and clear
    reporting, and I delegate more as I validate each skill. The unit gets real help with basic care. I also
    wrote our weekly extern checklist, and four of my last five students came back as nurses and finished
    orientation early. Your hospital takes a large group each year, and I'd like to help lead that.
makeover:
  weak: >-
    I think it would be really good experience and it'll help me get a job after graduation. We don't get to
    do that much in clinicals. I'm hoping to see some cool stuff and figure out what I like.
  improved: >-
    In clinicals, eight of us share one instructor, so I get only a few chances to practice each skill. An
    externship would give me those chances every day, with a nurse supervising. My goal is to be confident
    with vital signs, transfers and reporting what I see. I also don't know yet which specialty suits me, and
    your program rotates externs through two units, which would help me choose well. I'd make myself useful
    with call lights and morning care, and by graduation I'd know where I want to apply and why.
rubric:
  - id: gap
    label: Knows what it adds
    weight: 0.35
    ten:
      - point: Name a limit of school clinicals, such as short days or few patients
        ask: What do clinicals leave out?
      - point: Say what an externship would let you see or do
        ask: What would you get here that school cannot give?
    zero: Wants it only for the resume or the pay
  - id: goals
    label: Brings goals and effort
    weight: 0.35
    ten:
      - point: Name a specific skill you want to build
        ask: Which skill do you want to improve?
      - point: Say you want to contribute to the unit or be part of its team
        ask: What will the team get from having you?
    zero: Names nothing to learn or to give
    fails:
      - Planning to practice procedures on patients without permission or supervision
  - id: growth
    label: Looks ahead
    weight: 0.3
    ten:
      - point: Say you want to learn from working beside nurses
        ask: Who will you learn from?
      - point: Say how it will prepare you to finish school or start nursing
        ask: How will it help you after this year?
    zero: Sees no link to becoming a nurse
