prompt: >-
  Your patient's birth plan asks for no epidural and no interventions. After many hours her labor has stalled, the baby
  looks fine, and the provider recommends oxytocin. She's in tears and says she's failing. How do you support her?
tracks: [student, newGrad, residency, experienced]
sample: true
model: >-
  Between contractions I'd tell her, "You aren't failing. You've worked incredibly hard, and a slow labor
  isn't something you did wrong." Then I'd ask what matters most to her in the plan, and what scares her about
  oxytocin. I'd check her vitals and the baby's heart rate, and as long as both look good, we have time to
  talk. I'd ask the provider to come back and go over the benefits, risks and alternatives, including waiting
  a while. Meanwhile we could try emptying her bladder and changing position. It's her decision, and nothing
  gets started until she agrees. If she says yes, I'd show her what she can keep, like moving around as the
  monitors allow, low lights and skin to skin, and an epidural's still her choice. If she says no, I'd tell
  the provider and my charge nurse, document it and keep watching them both just as closely.
sharper: >-
  I'd tell her first that she hasn't failed, and confirm that she and the baby still look well. Then I'd pick up her plan
  and ask, "When you wrote no interventions, what were you hoping to protect?" One woman will say she's afraid of being
  stuck in bed. Another had a birth where things were done to her without asking. Those need different things from me. For
  the first I'd find the wireless monitor, and for the second I'd promise to ask before every change to the pump. I'd
  bring the provider back to explain the benefits, risks and the option of waiting, with that worry on the table. Then
  she decides, and I back her either way. I'd keep monitoring, try new positions and update my charge nurse. We'd go down
  the page together and circle everything she can still have, which is usually most of it.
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
    I'd stay beside her, tell her that she isn't failing and ask which parts of her plan mean the most. On my OB rotation I
    spent three hours pressing on a woman's lower back through contractions, and she told me later that having someone stay
    was what she remembered. So I'd offer that, or a cool cloth. If she asked whether she should take the oxytocin, I'd say
    it's her decision and she deserves real answers. Then I'd get her nurse, pass on her worries and ask whether the
    provider could talk through the options again.
  newGrad: >-
    I'd let her cry and ask what she's most afraid of losing. A patient in my capstone thought oxytocin meant she'd have to
    have an epidural and stay on her back. I wasn't sure what our unit allowed, so I asked my preceptor, and we got the
    midwife in to explain the choices. She took half an hour, said yes and labored on the ball. I'd do that again, checking
    the baby's heart rate as we go and keeping whatever we can of her plan. Had she declined, I'd have reported it, charted
    it and supported her just the same.
  residency: >-
    I'd reassure her that needing help isn't failure, and find out which wishes she most wants to hold on to. With my
    preceptor, I'd ask the provider to lay out her options, and then the choice is hers. I trained as a doula before nursing
    school, so comfort comes naturally. What my instructor noticed is that I can get so absorbed in the mother that I'm late
    looking at the monitor. In this residency I want to learn to do both at once, and to explain oxytocin in a way that's
    balanced and doesn't steer her.
  experienced: >-
    When a first-time mother told me her body was broken, I reminded her what I'd seen her get through, and
    learned that her real fear was a cesarean like her sister's. The tracing was reassuring, she had no fever,
    and her back pain made me suspect the baby was facing up. I asked the physician for two hours of position
    changes, with oxytocin to be revisited afterward, and she heard the risks of each. She made some progress,
    then chose the oxytocin herself and delivered vaginally, lights low, as she'd planned. The nurse I was
    orienting led the position changes, with me coaching.
makeover:
  weak: >-
    I'd be really supportive and remind her that birth doesn't always go according to plan. My own labor didn't, and it all
    turned out fine. I'd tell her that lots of women get oxytocin and the doctor wouldn't suggest it without a good reason.
  improved: >-
    My own labor didn't go to plan, and I remember needing someone to ask how I felt about it. So I'd tell her she isn't
    failing, and ask which parts of her plan she cares about most. After checking that she and the baby are still doing
    well, I'd have the provider come explain why oxytocin's being suggested and what happens if she waits. I'd make it clear
    that she gets to decide. Whichever way she goes, I'd hold on to the pieces we can, like staying mobile and holding the
    baby right away, and keep the team updated.
rubric:
  - id: listen
    label: Hears what matters to her
    weight: 0.3
    ten:
      - Reassure her that she is not failing
      - Ask what matters most to her or what she fears
    zero: Dismisses the birth plan or her tears
  - id: choice
    label: Protects her choice
    weight: 0.35
    ten:
      - Have the provider explain her options
      - Make clear that the decision is hers
    zero: Talks her into the treatment or decides for her
    fails:
      - Starting oxytocin secretly or against her will
      - Telling her falsely that the baby is in danger so that she agrees
  - id: level
    label: Supports the labor for your role
    weight: 0.35
    byTrack:
      student:
        ten:
          - Offer hands-on comfort within your scope
          - Bring her questions to the nurse
        zero: Advises her on whether to take the drug
      newGrad:
        ten:
          - Keep checking on the baby's heart rate
          - Keep the parts of her plan that are still possible
        zero: Drops the plan entirely or stops watching the baby
      residency:
        ten:
          - Involve your preceptor in the conversation
          - Name a labor support skill you want to develop
        zero: Shows no wish for guidance in supporting labor
      experienced:
        ten:
          - Use your own assessment to judge whether there is time to wait
          - Propose a specific alternative to the provider, such as position changes
          - Agree on when the decision about oxytocin will be revisited
        zero: Only carries messages between the patient and the provider
