prompt: >-
  Your patient's birth plan asks for no epidural and no interventions. After many hours her labor has stalled,
  the baby looks fine, and the provider recommends oxytocin. She's in tears and says she's failing. How do you
  support her?
tracks: [student, newGrad, residency, experienced]
sample: true
keywords:
  [
    L&D,
    OB,
    birth plan,
    Pitocin,
    natural birth,
    informed consent,
    patient autonomy,
    labor support,
    advocacy,
    augmentation,
  ]
model: >-
  Between contractions I'd tell her, "You aren't failing. You've worked incredibly hard, and a slow labor
  isn't something you did wrong." Then I'd ask what matters most to her in the plan, and what scares her about
  oxytocin. I'd check her vitals and the baby's heart rate, and as long as both look good, we have time to
  talk. I'd ask the provider to come back and go over the benefits, risks and alternatives, and if she wants
  more time first, I'd speak up for that. Meanwhile we could try emptying her bladder and changing position.
  It's her decision, and nothing gets started until she agrees. If she says yes, I'd show her what she can
  keep, like moving around as the monitors allow, low lights and skin to skin, and an epidural's still her
  choice. If she says no, I'd tell the provider and my charge nurse, document it and keep watching them both
  just as closely.
models:
  student: >-
    I'd sit down at her level and tell her, "You're not failing. You've been working so hard, and how fast
    labor goes isn't up to you." Then I'd ask what matters most to her in her plan and what worries her about
    the oxytocin, and I'd really listen. Explaining the medication isn't my role as a student, so I'd take
    what she told me to her nurse, and ask whether the provider could come back and go through the benefits,
    risks and alternatives with her. The baby looks fine, so there's time for that, and I'd remind her that
    the choice is hers. With the nurse's okay, I'd help her try a new position or the birth ball, and show her
    partner where to press on her back. Whatever she decides, I'd help her hold on to the rest of her plan,
    like the low lights, no epidural unless she asks, and skin to skin.
sharper: >-
  I'd tell her first that she hasn't failed, and confirm that she and the baby still look well. Then I'd pick
  up her plan and ask, "When you wrote no interventions, what were you hoping to protect?" One woman will say
  she's afraid of being stuck in bed. Another had a birth where things were done to her without asking. Those
  need different things from me. For the first I'd find the wireless monitor, and for the second I'd promise
  to ask before every change to the pump. I'd bring the provider back to explain the benefits, risks and the
  option of waiting, with that worry on the table. Then she decides, and I back her either way. I'd keep
  monitoring, try new positions and update my charge nurse. We'd go down the page together and circle
  everything she can still have, which is usually most of it.
sharperMove: It asks for the fear behind the plan and shows how the answer changes the care.
avoid:
  - trap: Saying that all that matters is a healthy baby
    panelHears: You will shut down her grief and make her feel selfish for it.
  - trap: Describing how you would convince her
    panelHears: You treat consent as an obstacle.
  - trap: Casting yourself as her defender against the provider
    panelHears: You would turn her against someone she may need in an emergency.
  - trap: Joking that birth plans never work out
    panelHears: You were not taking her wishes seriously to begin with.
versions:
  student: >-
    I'd stay beside her, tell her that she isn't failing and ask which parts of her plan mean the most. On my
    OB rotation I spent three hours pressing on a woman's lower back through contractions, and she told me
    later that having someone stay was what she remembered. So I'd offer that, or a cool cloth. If she asked
    whether she should take the oxytocin, I'd say it's her decision and she deserves real answers. Then I'd
    get her nurse, pass on her worries and ask whether the provider could talk through the options again.
  newGrad: >-
    I'd let her cry and ask what she's most afraid of losing. A patient in my capstone thought oxytocin meant
    she'd have to have an epidural and stay on her back. I wasn't sure what our unit allowed, so I asked my
    preceptor, and we got the midwife in to explain the choices. She took half an hour, said yes and labored
    on the ball. I'd do that again, checking the baby's heart rate as we go and keeping whatever we can of her
    plan. Had she declined, I'd have reported it, charted it and supported her just the same.
  residency: >-
    I'd reassure her that needing help isn't failure, and find out which wishes she most wants to hold on to.
    With my preceptor, I'd ask the provider to lay out her options, and then the choice is hers. I trained as
    a doula before nursing school, so comfort comes naturally. What my instructor noticed is that I can get so
    absorbed in the mother that I'm late looking at the monitor. In this residency I want to learn to do both
    at once, and to explain oxytocin in a way that's balanced and doesn't steer her.
  experienced: >-
    When a first-time mother told me her body was broken, I reminded her what I'd seen her get through, and
    learned that her real fear was a cesarean like her sister's. The tracing was reassuring, she had no fever,
    and her back pain made me suspect the baby was facing up. I asked the physician for two hours of position
    changes, with oxytocin to be revisited afterward, and she heard the risks of each. She made some progress,
    then chose the oxytocin herself and delivered vaginally, lights low, as she'd planned. The nurse I was
    orienting led the position changes, with me coaching.
makeover:
  weak: >-
    I'd be really supportive and remind her that birth doesn't always go according to plan. My own labor
    didn't, and it all turned out fine. I'd tell her that lots of women get oxytocin and the doctor wouldn't
    suggest it without a good reason.
  improved: >-
    My own labor didn't go to plan, and I remember needing someone to ask how I felt about it. So I'd tell her
    she isn't failing, and ask which parts of her plan she cares about most. After checking that she and the
    baby are still doing well, I'd have the provider come explain why oxytocin's being suggested and what
    happens if she waits. I'd make it clear that she gets to decide. Whichever way she goes, I'd hold on to
    the pieces we can, like staying mobile and holding the baby right away, and keep the team updated.
rubric:
  - id: listen
    label: Hears what matters to her
    weight: 0.3
    ten:
      - point: Respond to her feelings, such as by reassuring her that she is not failing
        ask: What do you say when she says she's failing?
      - point: Ask what matters most to her or what she fears
        ask: What do you ask her?
    zero: Dismisses the birth plan or her tears
  - id: choice
    label: Protects her choice
    weight: 0.35
    ten:
      - point: Make sure her options are explained to her
        ask: How does she get what she needs to decide?
      - point: Make clear that the decision is hers
        ask: Who makes the decision?
    zero: Talks her into the treatment or decides for her
    fails:
      - Starting oxytocin secretly or against her will
      - Telling her falsely that the baby is in danger so that she agrees
  - id: level
    label: Supports the labor
    weight: 0.35
    ten:
      - point: Offer help without drugs, such as position changes, walking or comfort measures
        ask: What can you try that fits her plan?
      - point: Keep the parts of her plan that are still possible
        ask: What can she keep, whatever she decides?
    zero: Drops the birth plan entirely and offers no other support
    adds:
      student:
        ten:
          - point: Take her questions or worries to her nurse
            ask: Who do you bring her questions to?
      experienced:
        ten:
          - point: Speak up for her with the provider, such as asking about more time or alternatives
            ask: What do you ask the provider on her behalf?
