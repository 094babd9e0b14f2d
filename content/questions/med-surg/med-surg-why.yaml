prompt: >-
  A lot of applicants see med-surg as a stepping stone. Why do you want to work on a med-surg and telemetry
  unit?
tracks: [student, newGrad, residency, experienced]
sample: true
keywords:
  [
    why med-surg,
    medsurg,
    medical-surgical,
    telemetry,
    tele,
    why this specialty,
    motivation,
    floor nursing,
    stepping stone,
  ]
model: >-
  I did my practicum on a med-surg telemetry floor, and it was the rotation where I never looked at the clock.
  In one shift I'd have a fresh hip repair, someone in alcohol withdrawal and a man learning to use insulin,
  and I liked having to think differently behind each door. I also liked having people long enough to see them
  change. I had that man three days running. On the first he wouldn't look at the pen, and on the third he was
  showing his wife how to prime it. I know it's hard work, with five patients, constant admissions and
  discharges, and someone who can get very sick while you're next door. To me that makes it a specialty of its
  own, and the skill I want is noticing early which one of the five is changing. In my first year I want to
  get solid at that and at reading rhythms, and I'll lean on your senior nurses to check me. After that, I'd
  like to earn my med-surg certification here.
models:
  student: >-
    I like the variety, and I like that the patients are awake and there long enough to get to know. In one
    clinical day on a telemetry floor I helped with a new knee, a woman in heart failure and a man with an
    infected foot. I had him again the next morning, and because I'd talked with him so much, I could tell he
    was a little foggy. I told his nurse, and it turned out to be early sepsis. She had four other patients
    and still caught up with all of them by noon. Keeping that many people straight and knowing who needs you
    first is a specialty, and it's the one I want to get good at. While I'm in school, I'd bring dependable
    vitals and basic care, and I'd like to start recognizing rhythms. If it's a good fit, this is where I'd
    hope to apply when I graduate.
  experienced: >-
    I've done five years of med-surg, and to me it's the specialty. I like never knowing what mix I'll get,
    and I like being the one who gets people ready to manage at home. It takes real skill to carry five
    patients and still notice which one is changing. A few months ago I had a woman who was due to go home
    after a hip repair, and she was just a little more winded walking than the day before. I held the
    discharge and called the hospitalist, and her scan showed a pulmonary embolism. Nothing had alarmed. I
    only caught it because I knew her. I'd bring that eye, my med-surg certification and a couple of years of
    running charge. Your unit adds more cardiac patients than I see now, so I'd get to go deeper on rhythms
    without leaving the work I love. I'm looking for a floor to stay on.
sharper: >-
  I can tell you the moment I chose it. A nurse I was working beside walked out of a room and said, "He's
  getting sick." His vitals were normal. He'd just stopped complaining about the food and didn't want the game
  on. She called the provider, and by evening he was being treated for an infection nobody had suspected. She
  had four other patients that day, and she caught it because she'd known him for three shifts. I think that's
  a specialty, and it's the one I want to be good at. I know the price is a heavy assignment and a lot of
  turnover in the beds. So I keep working on assessment and rhythms, and asking nurses like her what they saw
  that I didn't. I'd like to stay, and be the one on this floor who says it first.
sharperMove: Uses one witnessed moment to show med-surg as a specialty worth staying in, which answers the
  stepping-stone doubt.
avoid:
  - trap: Saying you want a year of basics before the ICU
    panelHears: You'll take the training and leave just as you become useful.
  - trap: Saying everyone told you to start in med-surg
    panelHears: You didn't really choose this unit.
  - trap: Calling it a lower-stress place to learn
    panelHears: You haven't seen a five-patient assignment on a bad day.
versions:
  student: >-
    My first rotation was on a medical floor, and I was surprised how much I loved the ordinary care. I spent
    most of one morning helping a woman with pneumonia wash up and get to the chair, and she told me it was
    the first time she'd felt like a person all week. I saw how stretched the nurses were, too. As an extern I
    want to get quick and reliable with vitals, mobility and hygiene on lots of different patients, and to
    learn from the nurses which changes they want to hear about immediately.
  newGrad: >-
    I like patients who have five things going on at once. My favorite in school came in for a foot infection,
    and also had heart failure, bad kidneys and nobody at home, so every decision tugged on another one.
    Getting him safely discharged felt like real nursing to me. I know I'll be carrying several patients like
    that and that I'll be slow at first. My goals for the year are to manage a full assignment safely and pass
    the rhythm course, with plenty of questions for your charge nurses, and I plan to stay and certify.
  residency: >-
    I worked two years as a tech on a telemetry floor, so I've seen the call lights and the short-staffed
    Sundays, and I still want it. I like that people arrive frightened and most of them walk out. The new
    nurses who did well there had structured teaching, which is why your residency's rhythm classes and
    monthly case reviews appeal to me. My capstone feedback was that my assessments were good and my
    prioritizing was slow, so that's my first goal. I'd love to do my residency project on getting older
    patients walking sooner.
  experienced: >-
    I've had seven years in med-surg and two invitations to move to the ICU, and I've stayed because I like
    keeping people out of it. Last month I noticed a post-op patient's breathing creeping up over three
    checks, pushed for a workup, and we treated her pneumonia without a transfer. The load is heavy, and doing
    it well takes a team. I'm certified, I've precepted nine nurses, and I led a walking program that cut our
    surgical length of stay by half a day. Your unit has more cardiac patients than mine, and I'd like to
    bring that work to them.
makeover:
  weak: >-
    I think med-surg is a great foundation, and all my instructors said it's the best place to start. You see
    a little bit of everything and you learn time management. I had a good rotation on a surgical floor, and
    it would open a lot of doors for me.
  improved: >-
    On my surgical rotation I had the same woman for three days after her back surgery, and I went from
    helping her sit up to walking her to the elevator. I want more of that, and I like that the next room
    holds something completely different. I saw how hard it is to keep five patients straight while admissions
    keep coming. In my first year I want to get good at spotting who's changing, with your experienced nurses
    checking my thinking, and then stay and work toward certification.
rubric:
  - id: motive
    label: Chooses med-surg for itself
    weight: 0.4
    ten:
      - point: Name what you like about med-surg patients or work
        ask: What do you enjoy about this kind of floor?
      - point: Describe a real experience that drew you to this work
        ask: Which patient or shift showed you that?
    zero: Calls it a foundation or a stepping stone and nothing more
    fails:
      - Admitting you would lie about your plans to get the job
      - Identifying a real patient by name
  - id: realism
    label: Knows what the work takes
    weight: 0.25
    ten:
      - point: Name a real demand of the unit, such as juggling several patients
        ask: What makes this work hard?
      - point: Treat med-surg as skilled work in its own right
        ask: What do you say to people who call it a stepping stone?
    zero: Describes the unit as easy or basic
  - id: future
    label: Sees a future on the unit
    weight: 0.35
    ten:
      - point: Name a skill you want to build or bring here
        ask: What do you want to get good at here, or bring?
      - point: Show that you want to stay or grow on the unit
        ask: Where does this unit fit in your plans?
    zero: Talks mainly about the next job
    adds:
      experienced:
        ten:
          - point: Say what your years of practice would add to the unit
            ask: What would the team gain from your experience?
