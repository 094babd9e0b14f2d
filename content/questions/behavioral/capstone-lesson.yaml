prompt: What's the most important thing you learned in your capstone or final preceptorship, and what taught
  it to you?
tracks: [newGrad]
keywords:
  [capstone, preceptorship, practicum, final semester, clinical rotation, lesson learned, nursing school]
model: >-
  I learned that a normal number can still be bad news. My capstone was on a surgical floor, and in the third
  week I had a woman two days out from bowel surgery. Her heart rate was 96, nothing flagged, and I told my
  preceptor her vitals were fine. She asked me what they'd been yesterday. I pulled up the graph, and the rate
  had climbed steadily from the sixties. I went back in and really looked. She was breathing faster, hadn't
  touched her tray, and said she just felt off. I called the surgeon with my preceptor beside me, and it
  turned out to be an early abscess, which they drained that day. For the rest of the capstone I reviewed a
  full day of trends on each patient before going in, and that's how I caught and reported a falling urine
  output. On your unit I'd start every shift like that, and I'd speak up about a drift even when nothing's
  turned red.
sharper: >-
  The most important thing I learned was to ask, "Compared to what?" In my surgical capstone I reported a
  heart rate of 96 as normal, and my preceptor had me open the graph. It had been climbing from the sixties
  for a day. I reassessed the patient, we called the surgeon, and she had an early abscess drained that
  afternoon. After that I reviewed trends on everyone before my first round, and I later caught a falling
  urine output myself. I also know where that lesson stops. I did it with three patients and someone to prompt
  me, and I haven't yet done it with five on a bad morning, when it's the easiest step to drop. So I've put a
  box for yesterday's vitals on my report sheet, and in orientation I'd ask my preceptor to check that it's
  still getting filled in as my load goes up.
sharperMove: It names where the lesson is still untested and plans for that in orientation.
avoid:
  - trap: Reciting your hours and a list of skills you performed
    panelHears: You collected tasks and didn't reflect on any of them.
  - trap: Answering "time management" with no story behind it
    panelHears: This is the same answer the last five candidates gave.
  - trap: Saying you were basically working on your own by the end
    panelHears: You overrate your readiness and may resist orientation.
versions:
  student: >-
    My capstone is still ahead, so I'll use my latest rotation. I learned that a bath is a chance to notice
    things. I'd thought of it as the chore before the real work, until I lifted a patient's foot and saw a
    dark purple spot on his heel. I got the nurse, who assessed it, floated his heels and called wound care.
    Since then I look at heels, back and skin folds every time, and report anything new. As an extern I'll
    give a lot of baths, and I'll do each one that way.
  newGrad: >-
    I learned to take it seriously when a patient questions a medication. A man in my capstone said, "That's
    not my usual pill," and I nearly told him it was just a different manufacturer. I paused and checked with
    my preceptor. His home list was out of date, and his cardiologist had stopped that drug months before. We
    held it and called the provider, who discontinued it. After that I named each medication aloud before
    opening it. In my first job, any doubt from a patient will stop me until I've verified it.
  residency: >-
    My capstone taught me to say my reasoning out loud. I once correctly asked to hold a blood pressure pill,
    and when my preceptor asked why, I gave the wrong reason. She told me she couldn't teach what she couldn't
    hear. From then on I talked through my plan before each room, and she found gaps I didn't know I had,
    especially around kidney function. I'd like to work the same way with a residency preceptor, and my first
    goal would be connecting labs to the medications I'm giving.
  experienced: >-
    My capstone was nine years ago, and one lesson has lasted. My preceptor made me see every patient within
    fifteen minutes of report, before opening a chart. One morning the patient described as sleeping well was
    barely breathing, and we reversed his opioid in time. I've done that first lap on every shift since, and
    it's how I found a stroke and more than one empty oxygen tank. I require it of my own orientees, and as
    charge I protect that time for the staff. I'd bring the same routine here.
makeover:
  weak: >-
    I learned so much in my capstone. I did 180 hours on a cardiac floor and got to do IVs, catheters and lots
    of meds. I'd say the biggest thing was following up on stuff and time management. It really confirmed that
    I picked the right career.
  improved: >-
    My cardiac capstone taught me that a task isn't finished until I've checked whether it worked. I gave a
    diuretic with my preceptor one morning and crossed it off. At noon she asked how much he'd put out, and I
    had no idea. I went in and found him uncomfortable and unable to void. I scanned his bladder, we called
    the provider, and he needed a catheter. From then on I drew a second box beside each intervention for the
    recheck. I'll use that sheet from my first day here, and I'll report early when something isn't working.
rubric:
  - id: lesson
    label: One lesson, one story
    weight: 0.35
    ten:
      - point: State one clear lesson
        ask: What is the one thing you learned?
      - point: Describe the specific event that taught it to you
        ask: What happened that taught you this?
    zero: Lists hours and skills with no lesson
    fails:
      - Boasting of giving medications as a student without required supervision
  - id: judgment
    label: Shows growth
    weight: 0.35
    ten:
      - point: Say what you yourself did in that situation
        ask: What was your part?
      - point: Show why the lesson matters for patients, such as by giving the outcome
        ask: What did it mean for the patient?
    zero: Tells a story with no part of your own
  - id: carry-forward
    label: Carries it forward
    weight: 0.3
    ten:
      - point: Name something you do differently because of the lesson
        ask: What habit came out of it?
      - point: Connect the lesson to how you will work as a nurse
        ask: How will it show in this job?
    zero: Shows no change in how you work
