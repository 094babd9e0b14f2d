prompt: >-
  How do you organize your shift, and what do you do when the plan falls apart?
tracks: [student, newGrad, residency, experienced]
model: >-
  I use one sheet with a column for each patient and a row for each hour. After report I check orders and
  labs, and circle what can't be late, like insulin, antibiotics and anyone going to a procedure. Then I lay
  eyes on everybody, sickest first, and talk through the day with the nursing assistant. I group tasks so I'm
  making one trip to a room, and I chart assessments as I go. When it falls apart, I stop for a minute and
  sort things into what's unsafe to delay and what's only annoying to delay. One morning in my practicum, an
  admission arrived just as another patient started having trouble breathing. The breathing came first. I told
  the charge nurse right then that I had an antibiotic due and couldn't get to it, so she hung it and greeted
  the admission. A routine dressing moved to the afternoon, and I told that patient when I'd be back.
sharper: >-
  I keep an hourly grid, circle the time-critical meds, see my sickest patient first and chart as I go. The
  trouble is that when I'm falling behind, I don't feel it until it's bad. So I set checkpoints. By ten,
  everyone should be assessed and morning meds given. By two, my charting should be current. If I miss a
  checkpoint by more than half an hour, I tell the charge nurse, whether or not I think I can catch up. In my
  practicum I missed the ten o'clock mark because a patient had become short of breath, and he had to come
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
    weight: 0.35
    ten:
      - Describe how you keep track of tasks, such as an hourly sheet
      - Put the sickest patient or time-critical tasks first
    zero: Claims to be organized but describes no method
    fails:
      - Charting care that you have not given
      - Skipping medication safety checks to catch up
  - id: replanning
    label: Replans under pressure
    weight: 0.3
    ten:
      - Give an example of something that disrupts your plan
      - Say what you would do first and what can wait
    zero: Only plans to work faster or stay late
  - id: team
    label: Works with the team for your role
    weight: 0.35
    byTrack:
      student:
        ten:
          - Agree on your tasks with the nurse at the start
          - Tell the nurse as soon as something will be late
        zero: Lets tasks slip without telling the nurse
      newGrad:
        ten:
          - Tell the charge nurse or preceptor early when you are behind
          - Ask for help with a specific task
        zero: Struggles alone until the end of the shift
      residency:
        ten:
          - Describe feedback that improved your time management
          - Say how you will build up to a full patient load
        zero: Expects to manage a full load with no guidance
      experienced:
        ten:
          - Plan ahead for predictable disruptions such as admissions
          - Redistribute specific tasks to the right team members
          - Help coworkers who are falling behind
        zero: Manages only their own list and waits for direction
