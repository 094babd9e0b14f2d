prompt: >-
  How do you organize your shift, and what do you do when the plan falls apart?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    time management,
    prioritization,
    organization,
    organized,
    brain sheet,
    multitasking,
    workload,
    clustering care,
    busy shift,
  ]
model: >-
  I use one sheet with a column for each patient and a row for each hour. After report I check orders and
  labs, and circle what can't be late, like insulin, antibiotics and anyone going to a procedure. Then I lay
  eyes on everybody, sickest first, and talk through the day with the nursing assistant. I group tasks so I'm
  making one trip to a room, and I chart assessments as I go. When it falls apart, I stop for a minute and
  sort things into what's unsafe to delay and what's only annoying to delay. One morning, an admission arrived
  just as another patient started having trouble breathing. The breathing came first. I told the charge nurse
  right then that I had an antibiotic due and couldn't get to it, so she hung it, and I asked the assistant to
  settle the admission and get vitals. A routine dressing moved to the afternoon, and I told that patient when
  I'd be back.
models:
  student: >-
    I start by listening to report and asking the nurse which of my patients she's most concerned about and
    what she needs from me. Then I write a grid with a row for each hour, and I circle the things tied to a
    time, like vitals and blood sugars before trays. I see the sickest person first, and I bring everything I
    need so each visit is one trip. When the plan falls apart, I stop and ask myself what affects someone's
    safety right now and what can wait. One clinical morning, a patient got dizzy on the way to the bathroom
    just when my other patient's vitals and bath were due. I sat her down, stayed and called the nurse. Then I
    told the nurse the other vitals would be late, and she had the tech get them. The bath moved to after
    lunch, and I rewrote my grid.
sharper: >-
  I keep an hourly grid, circle the time-critical meds, see my sickest patient first and chart as I go. The
  trouble is that when I'm falling behind, I don't feel it until it's bad. So I set checkpoints. By ten,
  everyone should be assessed and morning meds given. By two, my charting should be current. If I miss a
  checkpoint by more than half an hour, I tell the charge nurse, whether or not I think I can catch up. One
  morning I missed the ten o'clock mark because a patient had become short of breath, and he had to come
  first. I said, "I'm forty minutes behind. Can someone hang this antibiotic? The dressing can wait until
  afternoon." At that hour it was a five-minute favor. If I'd waited until five, it would've been a late dose
  and a mess for night shift.
sharperMove: Sets checkpoints that trigger a request for help, so asking doesn't depend on how you feel.
avoid:
  - trap: Saying you're naturally organized and great at multitasking
    panelHears: You have no real system to fall back on.
  - trap: Catching up by skipping lunch and charting after the shift
    panelHears: You hide being behind, and you'll be worn out in six months.
  - trap: Working down the hall in room order
    panelHears: Your sickest patient may be the last one you see.
versions:
  student: >-
    I start by asking the nurse what she needs from me and by when, and I write it on an index card by the
    hour. Timed things like blood sugars come before baths. As an aide I have ten residents, and one morning
    someone got sick just as two others were due at therapy. I stayed with him and called the nurse, then told
    her I'd be late with the other two and asked which mattered more. She moved one appointment. Since then I
    speak up the moment I know something will be late.
  newGrad: >-
    I make a timeline after report, mark the meds that have to be on time, and see the least stable patient
    first. I worked up to four patients in my preceptorship, and the biggest fix was bringing everything in
    one trip and charting before I left the room. The day a discharge, a transfusion and a new fever all
    landed at noon, I went to the fever, then asked my preceptor to start the blood. I told the family going
    home it would be another hour. I've learned to ask while the problem's still small.
  residency: >-
    I use an hourly worksheet and start with whoever's sickest, and when things change I redo the next two
    hours. I'll be honest that three patients is the most I've carried. My preceptor once followed me for a
    morning and counted nine trips to the supply room, so I began listing what I needed before each round and
    gained about half an hour. I like that your residency adds patients gradually. I'd want a five-minute
    review at the end of each shift on where my time went, and I'd tell my preceptor early when I'm slipping.
  experienced: >-
    I rank patients by who could get into trouble, block out the time-critical meds, and front-load the
    morning because I assume an admission's coming. The aide and I huddle at seven thirty and again after
    lunch. When a rapid response took me out for an hour last month, I handed two antibiotics to my pod
    partner, had the aide round on the rest, and asked charge to hold my admission. Nothing critical was late,
    and I left on time. Once I'm caught up, I look for whoever has gone quiet, since that's usually the nurse
    who's drowning.
makeover:
  weak: >-
    I'm a really organized person and I love lists. I worked as a server all through school, so I'm used to
    doing ten things at once. When it gets crazy I just put my head down and work faster, and I'll stay late
    if I have to.
  improved: >-
    I make an hourly list after report, mark the medications that can't be late, and see my sickest patient
    first. Waiting tables through school taught me to do everything I can in one trip, and to tell the manager
    I'm swamped before the food's cold. So when a patient takes a turn, I go there, then look at my list and
    decide what can safely move, like a routine dressing. I tell my charge nurse early and ask for one
    specific thing, such as hanging an antibiotic that's due.
rubric:
  - id: system
    label: Has a working system
    weight: 0.4
    ten:
      - point: Start by gathering information, such as from report or the chart
        ask: How does your shift begin?
      - point: Describe how you keep track of tasks, such as an hourly sheet
        ask: How do you keep track of what's due?
      - point: Put the sickest patient or time-critical tasks first
        ask: How do you decide what comes first?
    zero: Claims to be organized but describes no method
    fails:
      - Charting care that you have not given
      - Skipping medication safety checks to catch up
  - id: replanning
    label: Replans under pressure
    weight: 0.35
    ten:
      - point: Name something that disrupts a plan, such as an admission or a patient worsening
        ask: What has thrown off your plan, or could?
      - point: Reprioritize by what is urgent and what can wait
        ask: How do you decide what moves and what doesn't?
    zero: Only plans to work faster or stay late
  - id: team
    label: Works with the team
    weight: 0.25
    ten:
      - point: Tell someone or ask for help when you fall behind
        ask: Who do you tell when you're behind?
    zero: Struggles alone until the end of the shift
    adds:
      student:
        ten:
          - point: Check your plan or priorities with the nurse
            ask: How do you agree on priorities with the nurse?
      licensed:
        ten:
          - point: Share out the work, such as by delegating to the nursing assistant
            ask: What do you hand off, and to whom?
      experienced:
        ten:
          - point: Work ahead of trouble, such as by clustering care or charting as you go
            ask: How do you leave room for the unexpected?
