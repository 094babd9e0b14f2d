prompt: >-
  Nursing takes a lot out of people. How do you handle stress and keep from burning out?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    self-care,
    coping,
    resilience,
    compassion fatigue,
    stress management,
    work-life balance,
    overwhelmed,
    wellness,
  ]
model: >-
  I've learned what my warning signs are. I get short with people at home, and I lie awake replaying the
  shift. Both showed up last winter, in a week when a patient I'd grown fond of died. On my next day on the
  floor I had three things due at once and caught myself reading the same line over and over. I stopped, took
  a few slow breaths and told the charge nurse I was overloaded. We sorted out what couldn't wait, she found
  me a hand, and everything got done safely. Later I talked with her about the death, which I'd been avoiding,
  and I slept properly that night. So on shift, my rule is to pause and say something early. Outside the
  hospital, I swim three mornings a week and have dinner with my brother on Sundays, and those stay on the
  calendar even when I'm busy. If the bad sleep lasted more than a couple of weeks, I'd make an appointment
  with a counselor.
models:
  student: >-
    I've learned what my warning signs are. I get short with people at home, and I lie awake replaying the
    day. Both showed up last semester, in a week when I had two exams and a patient I'd grown fond of died. At
    my next clinical I caught myself reading the same line of the chart over and over. I stopped, took a few
    slow breaths and told my instructor I was having trouble focusing. We sorted out what my patient needed
    first, and I took the morning one task at a time. Later I talked with her about the death, which I'd been
    avoiding, and I slept properly that night. So in the moment, my rule is to pause and say something early.
    Outside school, I swim three mornings a week and have dinner with my brother on Sundays. I also close the
    books at ten, even before an exam, because I need my sleep.
  experienced: >-
    Nine years of nursing have taught me to catch it early. My signs are dreading the drive in and feeling
    irritated by a call light. I had both two winters ago, when we were short for months and I kept saying yes
    to overtime. I set a limit of one extra shift a month, and I've held to it since. I also turn off work
    messages on my days off. During a shift, when things pile up, I stop for thirty seconds, decide what
    really can't wait and hand something off before I'm underwater. After a bad outcome I talk it through with
    a friend from the unit before I leave, so that it doesn't come home with me. And I garden, which is the
    one thing that makes my mind go completely quiet. If those weren't enough, I'd use the employee assistance
    program. I want to be doing this in twenty years, so I treat recovery as part of the job.
sharper: >-
  I use a rule, because I'm a poor judge of myself when I'm tired. Three bad nights of replaying a shift means
  I talk to someone. Two weeks means I book a counselor. My brother knows the rule and holds me to it. I made
  it last winter, after a patient died in an already hard week. I told everyone I was fine until I found
  myself rereading one label again and again. I stopped, told the charge nurse I was overloaded, and we
  reordered the work and handed off a discharge. Talking with her about the death afterward is what let me
  sleep. Most weeks, swimming and a real lunch break are all I need, and the rule is there for the weeks when
  they aren't.
sharperMove: >-
  It sets a definite threshold for getting help, so the plan works even when judgment is tired.
avoid:
  - trap: Saying you never get stressed
    panelHears: You either don't notice it or won't tell us.
  - trap: Offering only the word self-care
    panelHears: There's no real habit behind that.
  - trap: Joking that you need wine after every shift
    panelHears: We now have a concern we didn't have before.
  - trap: Saying you put your head down and push through
    panelHears: You'll go silent just when your patients need you to get help.
versions:
  student: >-
    When I'm stressed I stop eating and start making lists of my lists. Last semester I had two exams and an
    aide shift with call lights going everywhere, and I could feel myself spinning. I took one breath in the
    hallway and asked the nurse which patient she needed me with first. That was all it took to get moving
    again. I've since kept Saturday mornings free for pickup soccer, whatever's due. I also saw our campus
    counselor a couple of times during finals, and I'd go back without any embarrassment.
  newGrad: >-
    My tell is that I start rushing. In my last rotation an admission arrived in the middle of my medication
    pass, and I noticed I was nearly jogging. I stood still, finished with the patient in front of me and
    asked the charge nurse if someone could settle the new one. She said yes right away. To recover, I walk
    for twenty minutes before I drive home, and I don't read work messages on days off. Two classmates and I
    have a standing call each week, where we talk about how we're doing and leave patient details out.
  residency: >-
    I expect the first year to be hard, so I've looked at what worked in school. My sign of trouble is going
    quiet and skipping meals. When that happened in my critical care rotation, my instructor told me I seemed
    to treat every correction as a verdict. I started writing down one thing to fix and one that went well,
    then closing the notebook and going to the climbing gym. It helped a great deal. In residency I'd bring
    the rough shifts to my cohort debriefs, and I'd tell my mentor as soon as I noticed myself withdrawing.
  experienced: >-
    I came close to burning out in my fourth year. I knew because I'd begun thinking of patients as tasks. I
    saw a counselor, stopped picking up extra shifts and got back into my garden, and those limits have held
    for five years. On a heavy day I rank the work again and redistribute it before anyone's drowning. As
    charge I watch for the nurse who's stopped taking lunch, and I cover her patients so she goes. I also
    started ten-minute debriefs after deaths. Two nurses have told me those are the reason they stayed.
makeover:
  weak: >-
    I actually work pretty well under pressure, so stress doesn't get to me much. There was one crazy day in
    clinicals, but I just kept going. When I get home I watch TV or take the dog out and try not to think
    about it.
  improved: >-
    I can look calm while I'm getting stressed, so I watch for a tight jaw and forgetting small things. One
    clinical day I had two patients back from procedures at once, and I realized I'd left my notes somewhere.
    I paused, told my preceptor I couldn't watch both properly, and she took one while I did the other's
    checks. Both were assessed on time. At home, a long walk with my dog after every shift is how I wind down.
    When a day is still bothering me after that, I talk it over with my old clinical instructor.
rubric:
  - id: awareness
    label: Knows your own stress
    weight: 0.3
    ten:
      - point: Show how stress affects you, such as a warning sign or a hard stretch
        ask: How do you know when it is getting to you?
    zero: Claims never to feel stress
    adds:
      experienced:
        ten:
          - point: Draw on your own time working as a nurse
            ask: What have your years in nursing taught you about it?
  - id: recovery
    label: Recovers in healthy ways
    weight: 0.4
    ten:
      - point: Name a specific habit outside work that helps you recover
        ask: What do you do to recharge?
      - point: Name someone you turn to for support
        ask: Who do you talk to after a hard day?
    zero: Has no way to recover beyond pushing through
    fails:
      - Using alcohol or drugs to get through a shift
      - Mistreating patients and excusing it as stress
  - id: onshift
    label: Keeps it from building up
    weight: 0.3
    ten:
      - point: Say what you do when stress hits, such as pausing, prioritizing or asking for help
        ask: What do you do in the moment?
      - point: Name a boundary you keep, such as protecting sleep or time off
        ask: What do you protect, however busy you get?
    zero: Carries on alone until it is too much
