prompt: Tell me about a time you didn't know how to do something and had to ask for help.
tracks: [student, newGrad, residency]
keywords: [ask for help, didn't know, unfamiliar skill, knowing your limits, unsure, humility, new procedure]
model: >-
  Until my practicum, I'd only ever seen a chest tube on a manikin, and then I was assigned a patient who had
  one. During my assessment I saw bubbling in one of the chambers and couldn't remember whether that was
  expected. My preceptor had just told someone how independent I was getting, so I really didn't want to ask.
  But guessing about someone's lung wasn't an option. I checked that he was breathing comfortably and his
  oxygen level was steady, left the system alone, and called her right then. I said, "He looks stable, but
  there's constant bubbling in the water seal, and I don't know how to tell if it's a leak. Will you look with
  me?" We traced the tubing and found a loose connection. She secured it and we updated the provider. That
  night I read the policy, and on the next shift I did the whole check while she watched. Now I tell my
  preceptor right after report what I haven't done before.
models:
  student: >-
    On my second med-surg day, a nurse asked me to walk a patient who had a chest tube. I'd only ever seen one
    on a manikin, and I had no idea what to do with the drainage unit or the suction tubing. She was busy, and
    I wanted to look capable, but guessing could have pulled a tube out of someone's chest. So before I
    touched anything, I told him I'd be right back and found her. I said, "I haven't walked anyone with a
    chest tube. Can you do this one with me?" She checked the order, handled the suction herself, and showed
    me how to keep the unit upright and below his chest. We did a full lap together, and he did well. She
    thanked me for asking. Now I tell my nurse right after report which parts of the day are new to me.
sharper: >-
  I had my first real chest tube in clinical, and I saw constant bubbling that I didn't know how to interpret.
  I hated to ask, but I made sure the patient's breathing and oxygen were fine and called the nurse
  immediately. When she came in, she reached for the tubing, and I said, "If he's safe, could I keep my hands
  on it while you talk me through?" So I was the one who traced it from the dressing down and found the loose
  connection. We secured it and updated the provider. Then I said the steps back to her, and she added one I'd
  missed. It took perhaps two minutes longer than watching would have. The next week I had another chest tube
  and did the full check myself, and all she had to do was confirm it. I try to ask in a way that leaves me
  able to do it next time.
sharperMove: It asks to be talked through the task, turning a rescue into a skill you keep.
avoid:
  - trap: Saying you prefer to figure things out on your own
    panelHears: You'll experiment on a patient before admitting a gap.
  - trap: Saying you ask about absolutely everything, just to be safe
    panelHears: You may never begin thinking for yourself.
  - trap: Ending the story when someone else takes over
    panelHears: You got the task done and learned nothing.
versions:
  student: >-
    A nurse in clinical asked me to get a patient up who'd just had a hip replacement. I'd done plenty of
    transfers, but never with hip precautions, and I knew the wrong move could dislocate it. I felt silly, but
    before touching him I said, "I haven't done this kind yet. Could you show me?" She did the first one with
    me and explained where his leg needed to be. I wrote the steps down, and that afternoon I guided the
    transfer while she supervised. He got to the chair safely both times.
  newGrad: >-
    A patient of mine with one IV had two medications due together, and I didn't know if they could share a
    line. I checked the compatibility reference first, and it said the data were uncertain. I wasn't going to
    risk it, so before hanging either I told my preceptor what I'd found and called the pharmacist. He said to
    run them separately with a flush between, and told me which should go first. Both went in on time. I now
    check compatibility when I plan my morning, and I call pharmacy without hesitating.
  residency: >-
    I couldn't read telemetry strips nearly as well as my capstone unit expected, and I knew I could miss
    something that mattered. In the first week I told my preceptor and asked her to verify every strip. She
    suggested I spend time with the monitor tech, so I asked him for five strips a shift and had him correct
    me. By the end I picked out new atrial fibrillation myself and brought it to her. In residency I'd tell my
    educator up front that heart blocks are my next gap.
  experienced: >-
    After eight years in med-surg, I floated and was handed a patient on peritoneal dialysis, which I'd never
    run. A break in technique can cause peritonitis, so I told the charge nurse during report and asked for
    the dialysis nurse to do the exchange with me. I read the policy while I waited, and later completed the
    competency. I made a point of asking in front of two newer nurses, because they need to see that it's
    normal. Afterward I suggested a skills checklist for float assignments, and staffing now uses it.
makeover:
  weak: >-
    I'm never afraid to ask questions, because there's no such thing as a dumb question. Like one time I
    didn't know how to work the feeding pump, so I got the nurse and she took care of it. I'd always rather
    ask than not.
  improved: >-
    In my practicum a feeding pump kept alarming, and I'd never used that model. I paused it, made sure the
    patient was sitting up and breathing easily, and checked for kinks. That didn't fix it, and I knew forcing
    a blocked tube could do damage. I told my preceptor right away what I'd checked and asked her to show me
    the next step. She walked me through checking the tube and flushing it per policy, and the feeding
    restarted. When it alarmed later that week, I worked through the steps myself while she watched.
rubric:
  - id: limit
    label: Knows the limit
    weight: 0.35
    ten:
      - point: Name the specific thing you did not know how to do
        ask: What was new to you?
      - point: Say why asking mattered, such as the risk of guessing
        ask: What could have gone wrong if you had guessed?
    zero: Claims never to need help or gives no example
    fails:
      - Performing an unfamiliar procedure on a patient by guessing
      - Lying about being trained to do a skill
  - id: asking
    label: Asks well
    weight: 0.35
    ten:
      - point: Go to someone qualified, such as a nurse or instructor, before going ahead
        ask: Who did you ask, and what did you say?
      - point: Describe the help that the person gave you
        ask: What did they show you or do with you?
    zero: Goes ahead alone or hands the task off
  - id: learning
    label: Keeps the lesson
    weight: 0.3
    ten:
      - point: Say how the task turned out
        ask: How did it go in the end?
      - point: Say what you carried forward, such as the skill or a habit of asking
        ask: What do you do now because of it?
    zero: Lets someone else do it and learns nothing
