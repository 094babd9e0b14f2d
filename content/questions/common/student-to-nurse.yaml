prompt: >-
  How do you think being the nurse will differ from being a student, and how are you preparing for that change?
tracks: [newGrad]
keywords: [transition to practice, new grad, reality shock, accountability, role change, first job, readiness]
model: >-
  The biggest difference is that the patients will be my responsibility. As a student, if I missed something,
  the patient's real nurse would catch it. Now the assessment and the follow-up are mine, for four or five
  people at once. I got a taste of that late in my practicum, when my preceptor stayed at the desk and let me
  run the assignment. I charted a low urine output and moved on, assuming somehow that she'd deal with it. An
  hour later she asked what my plan was, and I realized I didn't have one. I went back, assessed him, checked
  my thinking with her and called the provider while she listened. Since then, for every abnormal finding, I
  make myself say what I'm going to do and when I'll recheck. I've also been practicing with a five-patient
  report sheet and deciding who I'd see first. I expect to feel slow for months. Being responsible includes
  knowing when I'm out of my depth, so I'll use my preceptor and charge nurse early.
sharper: >-
  As a student, my sentences ended with the finding. As the nurse, they have to end with a plan. I learned
  that when I charted a low urine output in my practicum and moved on, and an hour later my preceptor asked,
  "So what are we doing about it?" I went back, assessed him and called the provider with her, and I've
  practiced the second half of the sentence ever since. Now it sounds like, "His output's low, his pressure's
  down from this morning, and I think we should call. Do you see it differently?" I rehearse that with case
  studies, five patients at a time. I'll be slow at first and I'll go to my charge nurse often, but I'll
  arrive having assessed the patient and with something to propose, because he's my responsibility now.
sharperMove: >-
  It lets the panel hear the change by speaking a student's report and then a nurse's.
avoid:
  - trap: Saying it won't be very different
    panelHears: The first full assignment is going to be a shock.
  - trap: Looking forward to not being supervised
    panelHears: You may stop asking when you most need to.
  - trap: Talking only about speed and skills
    panelHears: You haven't grasped that the decisions are now yours.
  - trap: Expecting your preceptor to catch everything
    panelHears: You still think of them as someone else's patients.
versions:
  student: >-
    I'm not there yet, but I can see that the nurse has to hold the whole picture while I hold one piece. In
    clinical I was proud of finishing one patient's morning care, and then noticed my nurse had handled four
    patients and two phone calls in the same hour. To prepare, I've started guessing during report who she'll
    see first and asking her afterward why I was right or wrong. I know it'll take me a long time to think
    that fast. For now my part is to do delegated care well and tell her promptly what I see.
  newGrad: >-
    I'll be the one people turn to. In my last week of school, a daughter asked me whether her father was
    getting worse, and I actually looked over my shoulder for the nurse. Soon that'll be me. I assessed him,
    told her what I could see and brought in my preceptor for what I couldn't answer. To get ready I've been
    rehearsing provider calls and practicing how to delegate to an aide. I'm sure the first few months will be
    humbling. I'll own the follow-through for my patients, and I'll get the charge nurse whenever a decision
    is beyond me.
  residency: >-
    School measured me with a grade every few weeks. In practice there's no grade, just a patient who did or
    didn't get what he needed from me. I felt that in my capstone when I forgot to follow up on a test, and my
    preceptor told me I was waiting to be assigned things. I began writing my own plan for each shift and
    showing it to her. I've read that confidence often dips several months in, so I expect it. I'd use the
    residency's check-ins through that stretch, with independent prioritizing as my main goal.
  experienced: >-
    I remember the shock of realizing that my signature was the last one. On my first night alone I waited too
    long to call about a fever, because I was hoping someone would tell me to. It took me most of a year to
    trust my own assessment, and I now make those calls on a trend. When I precept, I prepare people by asking
    for their plan before I offer mine, and I hand over the phone in the second week. My recent orientees have
    been calling providers on their own by week five, and all are still with us.
makeover:
  weak: >-
    I think it'll mostly be the same, just with more patients and no instructor. I had three patients in my
    practicum and it went okay. It'll be nice not to have care plans due. I'm sure I'll adjust once I get
    going.
  improved: >-
    The change is that I'll be accountable for the whole assignment. In my practicum I had three patients, and
    when one became nauseated and took up an hour, my preceptor quietly covered the other two. I didn't even
    notice until later. As the nurse, I have to keep track of everyone and arrange that cover myself. So I've
    built a report sheet with a check time for each patient, and I practice reordering it when something goes
    wrong. Adjusting will take months, and I'll tell my charge nurse as soon as one patient is keeping me from
    the rest.
rubric:
  - id: difference
    label: Sees what changes
    weight: 0.4
    ten:
      - point: Say that responsibility for the patients becomes yours
        ask: What is the biggest change?
      - point: Name a concrete demand of the role, such as a full assignment or calling providers
        ask: What will you have to do that a student does not?
    zero: Expects it to feel much like clinicals
  - id: preparation
    label: Prepares realistically
    weight: 0.35
    ten:
      - point: Name something specific you are doing to prepare
        ask: What are you doing to get ready?
      - point: Draw on an experience from your practicum, clinicals or work
        ask: When have you had a taste of the real job?
    zero: Is simply waiting for orientation
    fails:
      - Planning to guess at patient care so you do not look new
  - id: responsibility
    label: Knows when to ask
    weight: 0.25
    ten:
      - point: Say you will ask for help or feedback, such as from your preceptor
        ask: Who will you lean on, and when?
      - point: Acknowledge that you will still have things to learn
        ask: What do you expect the first months to be like?
    zero: Expects to manage everything alone
