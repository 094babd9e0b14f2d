prompt: Tell me about a time you received criticism that was hard to hear. What did you do with it?
tracks: [student, newGrad, residency, experienced]
keywords:
  [constructive criticism, negative feedback, receiving feedback, coachable, evaluation, performance review]
model: >-
  Halfway through my practicum, my preceptor told me, "You collect good data, and then you hand it to me and
  wait." That hurt, because I'd thought I was doing well. I could feel myself wanting to argue, so I thanked
  her and asked for an example. She reminded me that I'd reported a low blood pressure that morning without
  noticing the patient had two medications due that would lower it further. She was right, and that patient
  could have been hurt. From then on, whenever I brought her a finding, I made myself add what I thought it
  meant and what I wanted to do. Anything urgent I still told her immediately. I was wrong a fair amount at
  first, but she could finally see my reasoning and correct it. Two weeks later I asked her whether she saw a
  difference. She said I'd started sounding like a nurse, and clinical judgment was the most improved score on
  my final evaluation.
models:
  student: >-
    Halfway through my first med-surg rotation, my instructor told me, "You write down good numbers, and then
    you don't think about them." That hurt, because I'd thought I was doing well. I could feel myself wanting
    to argue, so I thanked her and asked for an example. She reminded me that I'd charted a blood pressure
    that morning without noticing it was thirty points below the one before. She was right, and the nurse had
    needed to know. From then on I looked up the last two sets of vitals before I went into a room, and I took
    any change straight to the nurse, along with how the patient looked. Two weeks later I asked my instructor
    whether she saw a difference. She said I'd started thinking like a nurse, and it was the most improved
    score on my evaluation. Now I ask for that kind of comment before midterm.
  experienced: >-
    At my review three years ago, my manager told me, "You're a strong nurse, and you don't let anyone help
    you." That hurt, because I'd always been proud of carrying my own load. I could feel myself wanting to
    argue, so I thanked her and asked for an example. She pointed to a shift when I'd done my own baths and
    vitals while a discharge waited two hours, and she said the aides thought I didn't trust them. She was
    right. My patients were waiting for things only a nurse could do. I started meeting my aide after report
    to divide the work and agree on what to tell me right away, and I said yes when a colleague offered a
    hand. Two months later I asked my manager and two aides whether they saw a difference. They did, and I was
    leaving on time. The next year she asked me to take charge.
sharper: >-
  A nurse I respect once told me I gathered good data and then waited for her to think about it. It stung, and
  on the drive home I worked out why. I'd always liked getting things right, and if I never offered an
  opinion, I could never be wrong in front of her. So the next morning I thanked her, told her that, and asked
  for an example. She had one ready, a low blood pressure I'd reported without connecting it to the
  medications due. We made a deal that every finding would come with my interpretation and a plan, and I'd
  expect to miss some. I missed plenty. When I asked two weeks later how I was doing, she said she was mostly
  just agreeing with me. My next evaluation named judgment as a strength, and I'm much less afraid of being
  corrected.
sharperMove: It names the fear underneath the habit, which shows real self-knowledge.
avoid:
  - trap: Choosing a compliment in disguise, like being told you care too much
    panelHears: You can't admit a real shortcoming.
  - trap: Explaining why the feedback was unfair
    panelHears: Every correction in orientation will become a debate.
  - trap: Stopping at "I took it on board"
    panelHears: You nodded and kept doing the same thing.
versions:
  student: >-
    My first clinical instructor told me I talked to older patients like they were children. I was mortified,
    because I thought I was being sweet. I asked what she'd heard, and she listed "honey," "sweetie" and
    "let's go potty." I thanked her, and starting with my next patient I asked each person what they'd like to
    be called and used my normal voice. At the end of the rotation she wrote that my communication was
    respectful. One retired judge told me I was the only one there who spoke to him like an adult.
  newGrad: >-
    My preceptor said my charting was so far behind that nobody else could safely use it. I felt defensive,
    since I'd been busy with patients, but I asked her to show me. A provider had rounded that morning without
    seeing a fever I hadn't entered. That convinced me. I started charting vitals and assessments at the
    bedside before moving on. At the end of each week I asked her to check my time stamps, and by the last one
    my assessments were all in by midmorning.
  residency: >-
    An instructor told me I answered every correction with an explanation, and that people would eventually
    stop teaching me. My first impulse was to explain, which proved her point. I thanked her and started
    writing feedback down before saying anything, then asking one question about it. I also began requesting
    one thing to improve after each shift. My capstone preceptor later called me easy to coach. Give me a
    short weekly check-in with one goal attached, and I think you'll see the same in your program.
  experienced: >-
    In a peer review, two newer nurses said I was intimidating to give report to. That was painful, since I
    saw myself as their resource. I asked my manager to observe, and she saw me firing off questions while
    reading the chart. I realized people might be holding back concerns from me. I told the team what I'd
    heard and invited them to call me on it. Now I face the person and save questions for the end. The next
    year's reviews called me approachable, and two other senior nurses have adopted the same habit.
makeover:
  weak: >-
    I actually love feedback. An instructor told me once that I was too slow with my med pass, which I think
    was mostly because I'm thorough. But I took it in stride and worked on it, and I didn't have any problems
    after that.
  improved: >-
    An instructor told me my medication pass was so slow that patients were getting doses late. I was
    embarrassed, because I'd been proud of being thorough. I asked her to watch and tell me where the time
    went. She counted four trips back for supplies and saw me looking up drugs at the door. I started
    reviewing medications and labs right after report and gathering everything first, while keeping every
    safety check. Two weeks later I asked her to time me again. I finished both patients inside the window,
    and I did for the rest of the term.
rubric:
  - id: receiving
    label: Hears it
    weight: 0.3
    ten:
      - point: State the specific criticism you were given
        ask: What were you told, and by whom?
      - point: Say honestly how it felt to hear
        ask: What was your first reaction?
    zero: Dismisses the criticism or offers a disguised compliment
    fails:
      - Refusing to stop an unsafe practice after being corrected
      - Retaliating against the person who gave the feedback
  - id: growth
    label: Takes it on board
    weight: 0.35
    ten:
      - point: Show that you took it seriously, such as by reflecting or asking for examples
        ask: How did you come to accept it?
      - point: Say why the feedback mattered, such as for patients, coworkers or your growth
        ask: Why was it worth hearing?
    zero: Explains why the criticism was wrong
    adds:
      experienced:
        ten:
          - point: Use criticism that you received while working as a nurse
            ask: What part of your nursing practice was it about?
  - id: change
    label: Shows the change
    weight: 0.35
    ten:
      - point: Describe exactly what you started doing differently
        ask: What did you change?
      - point: Give a sign that you improved, such as a later comment or result
        ask: How do you know it worked?
    zero: Says only that you worked on it
