prompt: >-
  What are your learning goals for the residency year, and how will you know you've met them?
tracks: [residency]
keywords: [SMART goals, objectives, nurse residency, first year, milestones, measuring progress, growth]
model: >-
  I have three, and they come from my capstone evaluation. My preceptor rated my assessments well but said I
  lost the thread when plans changed, and that my calls to providers ran long. So by three months, I want to
  give a clear call in under a minute, with a recommendation. I'd ask my preceptor to listen to one a week and
  tell me what to cut. By six months, I want to manage a full assignment through an admission and a discharge,
  with medications on time and charting done by report on most shifts. I'll keep a simple tally so I'm not
  going by mood. By the end of the year, I want to be the one who spots a patient declining and starts the
  response. For that I'd use your simulation days and ask to spend a shift with the rapid response nurse. I'd
  bring all three to my check-ins with the educator, and change them if she sees a more important gap.
sharper: >-
  My main goal is to keep my priorities straight when the plan falls apart, since that was the lowest score on
  my capstone evaluation. I know my starting point, because I counted. On my last ten shifts, I had a surprise
  admission on six, and on four of those something important ran late. By six months I want that to be one in
  ten, with a full assignment. To get there I'll stop after each surprise, reorder my list and say it aloud to
  my preceptor, and I'll ask for simulations with interruptions in them. My second goal is a provider call in
  under a minute by month three, down from about three minutes now. I'd bring the counts to each review with
  the educator, so we can both see whether the coaching is working.
sharperMove: >-
  It gives a measured starting point, so progress can be seen and not just felt.
avoid:
  - trap: Saying you want to learn everything
    panelHears: You can't set priorities, even for yourself.
  - trap: Making confidence the only goal
    panelHears: Neither of us will know when you've reached it.
  - trap: Listing only procedures to check off
    panelHears: You think nursing is a set of tasks.
  - trap: Aiming to be charge nurse by the end of the year
    panelHears: You're skipping the part where you get good.
versions:
  student: >-
    For this summer I have two goals, both from my clinical instructor's comments. She said my manual blood
    pressures were hesitant and my reports to the nurse were too vague. By the third week I want my readings
    to match my nurse's when she checks behind me. By the end, I want to report a change with the number, the
    time and what the patient said, without being prompted. I'll practice on every set of vitals I'm
    delegated, and each Friday I'll ask my nurse whether she had to go back for anything I left out.
  newGrad: >-
    My first goal is safe medication passes for a full assignment, because in school I never gave them to more
    than three patients. By the end of orientation I want them on time with every check intact, and I'll
    review the unit's twenty most common drugs to get there. The second is knowing when to escalate. For six
    months I'll note each time I ask the charge nurse about a patient and whether she'd have called sooner.
    When we agree nearly every time, I'll know my judgment is catching up. Until then, I'll keep asking early.
  residency: >-
    I'm going into labor and delivery, and my preceptor's parting advice was that I could describe a fetal
    tracing but hesitated to act on it. By month four I want my reading and first steps to match my
    preceptor's on nine strips out of ten. I'll go over two with her each shift. By month eight I want to
    perform my role in a hemorrhage drill without cues, using every simulation you offer. I'd review both at
    my quarterly meetings and ask what I'm not seeing, since the next goal will probably come from someone
    else's observation.
  experienced: >-
    Moving from telemetry to intensive care, I did a self-assessment against your competency list. Rhythms and
    family conversations are strengths. Ventilators and titrating several infusions are the gaps. By three
    months I want to be validated on both, and I'll round with respiratory therapy weekly to get there. By
    nine, I want to manage an unstable septic patient independently, judged by a peer review of my charts
    against the unit's care measures. And since I taught dysrhythmia classes at my last hospital, I'd like to
    be running a strip review for the newer nurses before the year's out.
makeover:
  weak: >-
    I just want to learn as much as I can and become a confident nurse. I'd like to get better at IVs and at
    giving report, since I was told that needs work. I think I'll know when I feel more comfortable.
  improved: >-
    My first goal is a complete, organized report, because my capstone preceptor told me I jumped around and
    left out pending tests. By month three, I want the oncoming nurse to have no missing items to chase, and
    I'll ask her directly once a week. The second is starting IVs, since I've only tried five. I'd ask for a
    morning in pre-op and log my attempts, aiming for three out of four by month six. I'll take both to my
    residency check-ins and adjust them based on what my preceptor is seeing.
rubric:
  - id: goals
    label: Sets specific goals
    weight: 0.35
    ten:
      - point: Name a specific nursing skill you want to build
        ask: Which skill do you most want to build?
      - point: Name a second, different goal for the year
        ask: What else do you want to be able to do?
    zero: Only wants to learn as much as possible
  - id: measure
    label: Can tell when they are met
    weight: 0.4
    ten:
      - point: Give a target time for a goal
        ask: By when do you want to get there?
      - point: Name a sign of success that someone else could observe
        ask: What would someone see once you had met it?
    zero: Has no way to tell whether a goal is met
    fails:
      - Marking yourself competent in skills you have not done
  - id: method
    label: Keeps track along the way
    weight: 0.25
    ten:
      - point: Use feedback from someone such as a preceptor or educator
        ask: Who will tell you how you are doing?
      - point: Name something you will do yourself, such as practicing or tracking progress
        ask: What will you do yourself to stay on course?
    zero: Leaves progress entirely to the program
