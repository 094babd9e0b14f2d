prompt: >-
  Why are you leaving your current position?
tracks: [experienced]
keywords: [reason for leaving, quit, resign, current job, changing jobs, new opportunity, last job, moving on]
model: >-
  I've gone about as far as I can with the patients we keep. I've spent six years on a medical floor at a
  community hospital, and it's been a good place to grow up as a nurse. I'm a charge nurse there, I've
  precepted eight people, and I led the sepsis screening work that cut our time to antibiotics by about half
  an hour. But when a patient gets really complex, I stabilize them and send them to you, and I keep wishing I
  could follow. I talked to my manager about it last year. She got me cross-trained to our small observation
  unit, which helped, but the hospital has no plans for a step-down service. Your progressive care unit has
  the patients I want to learn, and you've said you need people who can grow into charge. She knows I'm
  interviewing and has offered to be a reference. I'd give four weeks' notice, which lets me finish with my
  current orientee and hand the sepsis audits to a colleague.
sharper: >-
  Last winter I recognized septic shock in one of my patients, worked with the team for three hours to
  stabilize him, and then watched the transport crew take him here. I realized I'd done that a dozen times and
  never seen the next chapter. That's why I'm leaving. My hospital has treated me well for six years. I run
  charge, and I led a screening project that got antibiotics started half an hour sooner. I asked about
  higher-acuity work, and my manager gave me what she could, but we're too small for a step-down unit. Yours
  is where my sickest patients end up, and I want to be the nurse who receives them. I'd bring a good sense of
  what happens before they arrive. My manager knows, and I'll give a month so my orientee can finish.
sharperMove: >-
  It pins the decision to one moment that points directly at this job.
avoid:
  - trap: Calling your unit toxic
    panelHears: We wonder what your part was, and what you'll say about us.
  - trap: Saying only that it's time for a change
    panelHears: There's a reason you aren't telling us.
  - trap: Citing a problem that every hospital has
    panelHears: You'll find it here too and leave again.
  - trap: Offering to start tomorrow without notice
    panelHears: You'd walk out on us the same way.
versions:
  student: >-
    I've been an aide at an assisted living home for two years, and I'm fond of the residents and the staff.
    They taught me to be patient and to report small changes to the nurse. Now that I'm halfway through
    nursing school, I need to see hospital care, and there's no way to get that where I am. Your externship
    would put me beside a nurse with acutely ill patients every shift. I told my supervisor when I applied.
    I'll give three weeks' notice and write down each resident's routines for whoever takes my hall.
  newGrad: >-
    I'm leaving because I've become a nurse, and the clinic where I've been a medical assistant doesn't have
    an RN position. They've been generous, and they arranged my hours around school for three years. I learned
    there to speak up, like the day I pulled the physician out of a visit for a man with chest pressure in our
    waiting room. Now I need a hospital orientation and experienced nurses around me while I build safe
    habits, and your unit offers both. I've agreed to stay through the month and train my replacement.
  residency: >-
    I've been a tech on a rehab unit throughout school, and they did offer me a nursing job, which I was
    touched by. I turned it down because their orientation is six weeks, and I know I need longer with more
    formal teaching. My manager there once told me that I grow fastest with clear goals and regular reviews,
    and I took that seriously. Your residency provides both for a year, with the acute cardiac patients I want
    to learn. She's supportive, and I'll work out the posted schedule before your cohort starts.
  experienced: >-
    My unit is being merged, and the oncology beds are becoming general medicine. I understand the decision,
    and I'm grateful for nine years with an excellent team. I asked about moving to the infusion center, but
    inpatient cancer care is what I do best. I'm certified, I train our chemotherapy nurses, and I led a
    change that got febrile neutropenic patients their antibiotics within the hour. Your transplant program
    would stretch me and could use that experience. I've promised to stay until our last patients are
    transitioned, which is about five weeks away.
makeover:
  weak: >-
    It's just gotten to be a lot. We're always short, management doesn't really listen, and I've been doing
    the same thing for five years, plus charge. I feel like it's time for a change, and I saw you were hiring.
  improved: >-
    I want to work where nurses have a formal voice in practice. I've had five good years on my surgical
    floor, with coworkers I'll miss. As charge, I built an acuity-based assignment sheet that reduced our
    missed breaks, and I found that I love that kind of work. I proposed a unit council to my manager, but the
    hospital isn't ready for one. You have councils that really decide things, and I'd like to bring my charge
    experience to yours. I'll give full notice and train another charge nurse before I go.
rubric:
  - id: reason
    label: Gives a forward-looking reason
    weight: 0.4
    ten:
      - point: State a clear reason for leaving
        ask: What is your main reason for moving?
      - point: Name what this job offers that you are looking for
        ask: What does this job have that you want?
    zero: Only complains, or gives no real reason
    fails:
      - Giving a reason for leaving that you admit is false
  - id: professional
    label: Leaves well
    weight: 0.3
    ten:
      - point: Say something fair or appreciative about your current workplace
        ask: What has been good about where you are?
      - point: Explain why your current job cannot give you what you need
        ask: Why can't you get that where you are?
    zero: Runs down the current employer or coworkers
    fails:
      - Walking out on assigned patients without a handoff
  - id: record
    label: Shows what you take with you
    weight: 0.3
    ten:
      - point: Say what your current job is, such as its specialty or your years there
        ask: Where do you work now, and for how long?
      - point: Name a skill, role or achievement you gained there
        ask: What have you gained or achieved there?
    zero: Says nothing of the work done so far
