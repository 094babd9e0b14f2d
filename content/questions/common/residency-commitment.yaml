prompt: >-
  Our residency runs a full year, with required classes on top of your shifts, and we ask for two years on the
  unit. Can you commit to that?
tracks: [residency]
keywords:
  [contract, two-year commitment, retention, nurse residency, how long will you stay, agreement, seminars]
model: >-
  Yes, I can. I read the agreement before I applied, so I know it means a monthly class day, a project and two
  years on the unit, probably on nights. I talked it through with my partner, we've renewed our lease, and I'm
  not applying to graduate school in that time. I also want the second year for my own sake, since that's when
  I expect to get good. I know there will be a stretch when I want to quit. I had one in my third semester,
  when I failed two exams in a row while working weekends. I went to my instructor, changed how I studied on
  her advice, and finished on time. I'd handle a bad stretch here the same way, by going to my preceptor or
  the coordinator while it's still fixable. I'll put the class dates on my calendar first and schedule shifts
  around them. And if something truly unexpected happened in my life, you'd hear about it from me early.
sharper: >-
  Yes. I've read the agreement, my lease runs past the residency, and graduate school can wait. But everyone
  says yes in this room, so I've thought about the day I'll want to take it back. I expect it around month
  six, off orientation, on nights, with a project deadline and a friend telling me about her clinic job. I've
  decided now that I won't make any career decision in that month without first talking to the coordinator and
  trying her suggestions for eight weeks. That approach got me through third semester, when I failed two
  exams, took my instructor's advice and graduated on time. Class days will go on my calendar before anything
  else. I want the second year, too, because that's when I'll be useful to you and start enjoying the work.
sharperMove: >-
  It predicts the moment of wanting to quit and commits in advance to what happens then.
avoid:
  - trap: Saying yes instantly with no sign you've read the terms
    panelHears: You'd agree to anything today.
  - trap: Asking first what it costs to leave early
    panelHears: You're already planning the exit.
  - trap: Asking whether the classes are really mandatory
    panelHears: You'll be the empty chair in seminar.
  - trap: Saying you'll stay as long as it's a good fit
    panelHears: You'll go when it gets hard.
versions:
  student: >-
    For the externship, yes. I understand it's ten weeks, full time, with a class each Wednesday, and I've
    arranged summer housing and told my family I can't join their trip. I'm used to finishing things. I rowed
    for four years, including a season when I never made the top boat and still showed up at five every
    morning. I want all ten weeks because I'll only start being useful halfway through. If I were struggling,
    I'd tell my nurse or the coordinator. I'd like to consider the residency commitment next year, once I've
    seen the work.
  newGrad: >-
    I can. I've gone over the class schedule and the two-year term, and I have child care lined up for both
    shifts and seminar days. Staying put suits me, because I want to become safe on one unit before I think
    about any other. I held the same aide job for four years, through two managers and a very short-staffed
    winter. When that winter got to be too much, I asked my supervisor for help before my work slipped. I'd do
    likewise here, and tell the charge nurse whenever an assignment was more than I could safely carry.
  residency: >-
    I'm ready to sign. I asked your recruiter for the calendar, so I know about the twelve seminars and the
    final presentation, and I'm moving ten minutes away to make it easy. Two years is about what I think it'll
    take to become a competent oncology nurse. I've stuck with long things before. I earned my degree over six
    years, part time, and when a professor told me my care plans were shallow, I went to her office every week
    until they weren't. I'll attend every session, and I'll take the discouraging months to my mentor before
    they turn into a resignation.
  experienced: >-
    Yes, and I've weighed it carefully, since I'm giving up seniority to retrain. I've read the terms and
    budgeted for two years without charge pay. I stayed seven years on my last unit, including a period when a
    third of the staff left. I took the problems to my director, helped rebuild our preceptor group, and our
    first-year turnover fell by half. So I know what an early departure costs a team. I want the time to
    become expert again, and in the second year I'd expect to repay some of the investment by mentoring your
    next cohort.
makeover:
  weak: >-
    I think so, yeah. Two years is kind of a long time and you never know what'll happen, but I don't have any
    other plans right now. I got through nursing school, so I can probably handle some classes.
  improved: >-
    Yes. Two years is a long time, so I read the terms and thought about it before applying. I have no move or
    degree planned, and I want that long on one unit to become really capable. In nursing school I commuted an
    hour each way and never missed a clinical, even in the semester I nearly gave up. What helped then was
    telling my advisor, so if I hit a low point here I'll go to my mentor early. I'll treat the classes as
    shifts and arrange my week around them.
rubric:
  - id: answer
    label: Gives an informed answer
    weight: 0.4
    ten:
      - point: Say clearly whether you can make the commitment
        ask: Can you commit?
      - point: Show you considered it beforehand, such as by reading the terms or talking it over
        ask: How did you think it through before applying?
    zero: Hedges, or agrees without knowing the terms
    fails:
      - Agreeing to the term while secretly planning to leave early
  - id: persistence
    label: Has staying power
    weight: 0.35
    ten:
      - point: Say why the program or the two years suit your goals
        ask: What do you gain by staying the full term?
      - point: Give evidence you will stay, such as local ties or a past commitment kept
        ask: What in your life shows that you will see it through?
    zero: Treats the two years as time to be served
  - id: followthrough
    label: Is ready for the workload
    weight: 0.25
    ten:
      - point: Show you can manage classes alongside shifts, such as with a plan or past experience
        ask: How will you fit the classes around your shifts?
    zero: Ignores the classes
