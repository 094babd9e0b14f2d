prompt: >-
  A man has been in your waiting room for four hours with abdominal pain. He comes to the desk shouting that
  people who arrived after him have already gone back. What do you say and do?
tracks: [student, newGrad, residency, experienced]
sample: true
keywords:
  [ER, ED, wait times, angry patient, de-escalation, triage, reassessment, complaint, service recovery]
model: >-
  I'd keep my voice low and start with, "Four hours is a long time to hurt, and I'm sorry. Let me take another
  look at you." Whatever we decided about him at triage is four hours old, and he may be shouting because he's
  worse. I'd bring him to the triage chair, where it's more private and my coworkers can still see me, and
  repeat his vitals and ask how the pain's changed. If anything's worse, I'd go to the charge nurse right away
  about moving him up. Either way I'd ask what we can start for his pain under our standing orders. Then I'd
  explain that we take the sickest people first, and that I can't honestly give him a time. I can promise to
  check on him in half an hour, and I'd keep that promise. If he started threatening anyone, I'd step back and
  call security.
models:
  student: >-
    I'd keep my voice low and start with, "Four hours is a long time to hurt, and I'm sorry. Has the pain
    changed?" Whatever was decided about him at triage is four hours old, and he may be shouting because he's
    worse. So I'd get the triage nurse right away to reassess him, and tell her what he said and how he looks.
    Who goes next is her decision. I'd stay where other staff can see me, and repeat his vitals if she asked.
    Then I'd explain that we take the sickest people first, and that I can't honestly give him a time. I can
    promise to check on him in half an hour, and I'd keep that promise. If he started threatening anyone, I'd
    step back and call security.
sharper: >-
  I'd say quietly, "You've been hurting for four hours, and I'm sorry. Can I recheck you?" I'd do that at
  triage, in sight of other staff, with fresh vitals and questions about the pain. Any change goes straight to
  the charge nurse, and I'd ask about pain relief. I'd tell him honestly that the sickest go first and that I
  don't know how long it'll be. Then I'd give him a way to reach me that doesn't take shouting. "If you vomit,
  feel faint, or the pain moves or gets sharper, come straight to me and don't stand in line. Otherwise I'll
  come find you in thirty minutes." Most people out there are afraid they've been forgotten, and now he knows
  what I'm watching for and he's watching for it too. If he turned threatening I'd get distance and call
  security, and he'd still need to be seen.
sharperMove: It tells him exactly which symptoms should bring him back to the desk, so he no longer has to
  shout to be noticed.
avoid:
  - trap: Soothing him without rechecking him
    panelHears: You would send a ruptured appendix politely back to its chair.
  - trap: Telling him that it should only be a few more minutes
    panelHears: You buy peace with a promise the next nurse has to break.
  - trap: Explaining what is wrong with the patients who went ahead
    panelHears: You give away private information when you feel cornered.
  - trap: Calling security as your first move
    panelHears: You cannot tell a frightened man from a dangerous one.
versions:
  student: >-
    I'd stay on my side of the desk, speak softly and say I'm sorry he's been in pain so long. I'd ask whether
    it's gotten worse, and then I'd get the triage nurse to recheck him, because I can't decide who goes next.
    I could take a new set of vitals if she asked. I worked the front desk at an urgent care, and I learned
    never to guess at a time. I'd just say that the sickest patients go first and that I'll come back with
    whatever I find out. If he got threatening, I'd back away and call security.
  newGrad: >-
    I'd apologize for the wait and ask him to sit with me so I can reassess him. During my ED practicum, a
    woman who'd been snapping at the registration clerk turned out to have a new fever and a heart rate in the
    120s. My preceptor said to treat every complaint about the wait as a reason for vitals. So I'd get those,
    tell the charge nurse what I found and ask about something for pain. I'd explain that the order goes by
    how sick people are, and tell him when I'll be back. I'd keep a clear path to the door throughout.
  residency: >-
    I'd let him finish, agree that it's been a long wait, and ask my preceptor to recheck his pain and vitals
    with me, somewhere other staff can see us. I'd tell him we go by urgency and that I'll update him even if
    there's no news. My weak spot is that I over-explain when someone's loud. An instructor pointed out that
    I'd given an angry visitor three reasons before I'd asked him one question. I've been working on listening
    first, and I'd like to practice that in your de-escalation training and have my preceptor tell me how I
    come across.
  experienced: >-
    I come out with a colleague in view, acknowledge the wait and reassess. One man who was yelling at our
    desk had gone pale and sweaty since triage, and his pain had moved to his back. I raised his acuity, told
    the charge nurse I needed the next bed and got the physician to bring the ultrasound. It was a leaking
    aneurysm, and he made it to surgery. When they're stable, I explain that the sickest go first, start our
    protocol orders and set a time to return. After that case I organized hourly waiting room rounds, and
    fewer people now leave without being seen.
makeover:
  weak: >-
    I worked in retail for years, so I'm used to people yelling. I don't take it personally. I'd stay
    professional and let him know that we're very busy and doing the best we can, and I'd ask him to please
    have a seat until his name is called.
  improved: >-
    Years in retail taught me to lower my voice when someone raises theirs. I'd tell him I'm sorry he's hurt
    for so long. The difference here is that he could be getting sicker, so I'd repeat his vitals and ask
    about the pain, staying where my coworkers can see us. I'd take any change to the charge nurse and ask
    what we can do for his comfort. I'd explain that people go back in order of how sick they are, and say
    I'll check in again in half an hour. Threats would mean calling security.
rubric:
  - id: calm
    label: Calms things honestly
    weight: 0.35
    ten:
      - point: Acknowledge his frustration or apologize for the wait
        ask: What are your first words to him?
      - point: Explain that the sickest patients are seen first
        ask: How do you explain who goes back first?
    zero: Argues, brushes him off or promises a time
    fails:
      - Making him wait longer as a punishment for shouting
      - Telling him another patient's private medical details
  - id: level
    label: Gets him rechecked
    weight: 0.4
    ten:
      - point: Find out whether his pain or symptoms have changed
        ask: What do you ask about how he feels now?
    zero: Treats it only as a complaint and never rechecks him
    adds:
      student:
        ten:
          - point: Get the triage nurse to recheck him
            ask: Who needs to see him?
      licensed:
        ten:
          - point: Reassess him, such as by repeating his vital signs
            ask: What do you recheck?
          - point: Escalate if he is worse, such as to the charge nurse or provider
            ask: What if he has gotten worse?
      experienced:
        ten:
          - point: Get care started while he waits, such as protocol orders or pain relief
            ask: What can you start from the waiting room?
  - id: safety
    label: Keeps things settled
    weight: 0.25
    ten:
      - point: Keep the scene safe, such as by speaking calmly, moving aside or calling security
        ask: How do you keep it from boiling over?
      - point: Tell him what happens next, such as when you will check back
        ask: What can he expect from here?
    zero: Leaves him with nothing or has him removed just for complaining
