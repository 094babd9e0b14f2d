prompt: >-
  Your background is in a different specialty. Why make the change now, and how will you handle being a
  beginner again?
tracks: [experienced]
keywords:
  [career change, switching specialties, transfer, transition, new specialty, transferable skills, novice]
model: >-
  After seven years in med-surg, I've noticed that the shifts I like best are the ones where someone arrives
  undiagnosed or suddenly changes. To make sure it wasn't just restlessness, I shadowed in your emergency
  department twice and spent a year as our floor's code responder. A good deal will transfer. I can prioritize
  six patients, and I trust my assessment. Last spring I called a rapid response on a woman with only nausea
  and jaw ache, and she was in the cath lab within the hour. I've also run charge and precepted, so I can help
  steady a team on a bad night. What I don't know is triage, trauma or children, and I'm used to starting from
  a diagnosis and a set of orders. I've finished PALS and I'm working through an emergency nursing course. I'd
  want the full orientation, and I'd ask to be watched on anything new. My preceptor may have fewer years than
  I do, and that's fine. She knows this work, and I'd want her corrections.
sharper: >-
  After seven years in med-surg, a year on the code team and two shadow shifts here, I'm sure that I want the
  undiagnosed patient. I bring sound assessment, like recognizing a heart attack in a woman with only nausea
  and jaw ache, who reached the cath lab within the hour. I've led a floor as charge, too. But one of my best
  habits will be a problem for you. I'm thorough. I like to finish a full head-to-toe and tie everything up,
  and in your department that could leave a sicker person waiting. So besides learning trauma and pediatrics,
  which I've started with PALS, I have to unlearn something I was praised for. I'd take the whole orientation
  and ask my preceptor, however young, to stop me whenever I'm doing floor nursing in an emergency room.
sharperMove: >-
  It names a good old habit that must be unlearned, which shows real understanding of the new specialty.
avoid:
  - trap: Saying that nursing is nursing
    panelHears: You don't know what you don't know, and that's dangerous here.
  - trap: Explaining that you're burned out and this looks easier
    panelHears: You're running from something and have misjudged us.
  - trap: Asking for a shortened orientation
    panelHears: You'll resist being taught.
  - trap: Dismissing your earlier years as irrelevant
    panelHears: You offer no more than a new graduate would.
versions:
  student: >-
    My work so far has been in a nursing home, and I'm asking for pediatrics because my school rotation there
    was the first time a clinical day felt short. I've since volunteered at a camp for kids with diabetes to
    be sure. From elder care I bring practice at reading people who can't tell me what hurts. I know very
    little about children's normal vital signs or how to approach each age, so I've made myself flash cards.
    I'd be happy to start from the beginning, have the nurse show me each task, and report anything I wasn't
    sure about.
  newGrad: >-
    My practicum was in intensive care, and I'm applying to mental health because the patients I most wanted
    to follow were those admitted after an overdose. I shadowed on your unit to test that. I bring good
    medical assessment. I once noticed tremor and sweating in a new admission and got my preceptor, and he was
    treated for withdrawal early. I haven't led a group or handled real aggression, so I've enrolled in a
    de-escalation course. I'd welcome correction from your techs as well as your nurses, and I'd call for help
    at the first sign of trouble.
  residency: >-
    I spent four years as an LPN in a clinic, and I'm applying to the operating room because assisting with
    minor procedures was the best part of my week. Two observation days confirmed it. I bring careful specimen
    handling and a calm way with nervous patients. Positioning, counts and equipment will all be new, and I've
    begun reading the perioperative guidelines. Going back for my RN already made me a beginner once. An
    instructor told me to stop saying how we did it at the clinic, and I did. My residency goal is to
    circulate routine cases safely by month six.
  experienced: >-
    Ten years of intensive care taught me that the work I'm proudest of is helping families at the end, so I'm
    moving to hospice. I rode along with two of your nurses before applying. I bring symptom assessment and
    ease with hard conversations. I started our unit's early family meetings, which doubled palliative
    consults, and I coached other nurses to lead them. But I've never worked alone in a home, and I don't know
    the hospice benefit rules. I've taken an end-of-life nursing course, and I'd want supervised visits and
    blunt feedback until you're satisfied I'm ready.
makeover:
  weak: >-
    I've done adult telemetry for six years and I'm just ready for something different. I've always thought
    labor and delivery seemed like a happy place to work. I'm a quick learner, and a lot of nursing is the
    same wherever you go.
  improved: >-
    I floated to postpartum last year and then shadowed two labor shifts, including one with a loss, and I
    came away sure I want to care for families through birth. Six years of telemetry gives me fast recognition
    of trouble. I caught a post-procedure bleed from a rising pulse and got the patient treated before her
    pressure fell, and I teach that to our new nurses. I can't yet read a fetal tracing or assess labor, so
    I've started a monitoring course. I'd want a full orientation and a preceptor who corrects me like any
    beginner.
rubric:
  - id: motive
    label: Has a real reason to move
    weight: 0.3
    ten:
      - point: Say what draws you to the new specialty
        ask: What pulls you toward this specialty?
      - point: Name an experience behind the decision, such as certain patients, floating or shadowing
        ask: What have you seen or done that made you sure?
    zero: Only wants to get away from the current job
  - id: gaps
    label: Is ready to be a beginner
    weight: 0.4
    ten:
      - point: Acknowledge that you have things to learn in the new specialty
        ask: What will be new to you?
      - point: Name a concrete step to learn it, such as a course or self-study
        ask: What are you doing, or planning, to get up to speed?
      - point: Say you will ask questions or welcome correction
        ask: How will you take being taught again?
    zero: Assumes that past experience makes orientation unnecessary
    fails:
      - Taking on specialty care you are not trained for without telling anyone
  - id: transfer
    label: Brings what transfers
    weight: 0.3
    ten:
      - point: Say what nursing you have done so far
        ask: Where have you worked, and for how long?
      - point: Name a skill from your nursing years that carries over
        ask: Which of your skills will be useful from day one?
    zero: Names nothing that carries over
