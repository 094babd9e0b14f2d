prompt: >-
  Your patient with diabetes is sweaty, shaky and a little confused. The fingerstick reads 48. What do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [hypoglycemia, low blood sugar, glucose, diabetic, insulin, dextrose, D50, glucagon, rule of 15, NPO]
model: >-
  That's a dangerous low, so I'd stay and treat it right away under the hypoglycemia protocol. The first thing
  I need to know is whether they're awake enough to swallow safely and allowed to eat. If so, they get
  fast-acting sugar, like juice or glucose gel. If they can't swallow, are too drowsy or are fasting for a
  procedure, nothing goes in the mouth, and I'd give IV dextrose or glucagon as the protocol directs and call
  for help. I'd recheck in fifteen minutes and treat again if it's still under seventy. If they weren't coming
  around, I'd call a rapid response. Once it's up, I'd get them a meal or a snack so it holds. Then I'd look
  for why it happened, like insulin given for a tray they never ate. I'd notify the provider and my charge
  nurse, and ask about the insulin orders before the next dose is due.
models:
  student: >-
    That's a dangerous low, so I'd stay with the patient and call the nurse to the room right now. I'd tell
    her, "The sugar's 48, and he's sweaty, shaky and confused." He needs fast-acting sugar under the protocol,
    but because he's confused, she has to check that he can swallow safely first. If he can, I'd bring the
    juice and help him drink it sitting up. If he can't swallow or he's getting drowsy, nothing goes in his
    mouth. I'd turn him on his side, and she'd give IV dextrose or glucagon. I'd watch the clock so we recheck
    the sugar in fifteen minutes, and I'd expect it to be treated again if it's still under seventy. Once it's
    up, I'd ask about getting him a snack so it holds, and I'd tell her how much of his last meal he really
    ate.
sharper: >-
  I'd check that they can swallow and treat immediately by protocol, with juice if they can and IV dextrose or
  glucagon if they can't. I'd stay, recheck in fifteen minutes and repeat until it's above seventy, then
  follow with food. But a good recheck is where I'd be most careful, because the juice wears off and whatever
  caused the low may not. I'd look at what they've been given and how long it lasts. With a long-acting
  insulin or a sulfonylurea, especially if their kidneys have worsened or they've stopped eating, they could
  drop again at three in the morning while they're asleep. So I'd tell the provider, "She was 48 and she's 110
  now, but she's eaten almost nothing today and tonight's insulin is unchanged. Can we review it and add an
  overnight check?" The night nurse would hear the same thing from me.
sharperMove: Looks past the good recheck to the second low, and asks for the order change that would prevent it.
avoid:
  - trap: Calling the provider or waiting for a lab value before treating
    panelHears: You'd leave the brain without fuel when the protocol already lets you treat.
  - trap: Saying "orange juice" without checking that the patient can swallow
    panelHears: You could pour it into a drowsy patient's lungs.
  - trap: Ending the answer once the sugar is given
    panelHears: You wouldn't recheck, and the same thing will happen tomorrow.
versions:
  student: >-
    I'd call the nurse from the room right away and give her the number and the symptoms, because 48 can't
    wait. I'd stay so the patient doesn't try to stand. I wouldn't hand over juice on my own, since they're
    confused and she needs to decide whether they can swallow. If they can't, nothing goes by mouth and she'll
    treat it another way. If they can, I can get it and help them drink, and set a timer for the
    fifteen-minute recheck. On one rotation I'd noticed my patient's breakfast went back untouched, and
    telling the nurse explained the whole thing, so I'd mention what they've eaten.
  newGrad: >-
    I'd treat first, by the protocol, with juice if they're swallowing safely and IV dextrose if they aren't.
    In my practicum I came back with peanut butter crackers, and my preceptor explained that they work too
    slowly and belong afterward. I haven't forgotten it. I'd stay, recheck in fifteen minutes and repeat if
    needed, and I'd call rapid response if the patient got harder to wake. Then I'd let the provider know and
    ask whether the next insulin dose should change. That patient had been given mealtime insulin and then
    whisked off to X-ray.
  residency: >-
    I'd see whether they can swallow, give fast sugar per the protocol, and call my preceptor while I stay for
    the fifteen-minute recheck. If they can't swallow, it's IV dextrose or glucagon instead. We'd notify the
    provider and look for the cause. Insulin timing is something I know I need practice with. An instructor
    once asked me when my patient's insulin would peak, and I couldn't tell her, so I started writing peak
    times beside mealtimes on my worksheet. In residency I'd like to spend a morning with your diabetes
    educator and have my preceptor check how I line up fingersticks, trays and doses.
  experienced: >-
    I check the swallow, treat under our protocol and recheck at fifteen minutes, and I have a coworker bring
    IV dextrose in case they can't swallow. Then I want the reason. One of my patients went low two mornings
    running, and each time someone gave juice and moved on. His steroids had been tapered and his insulin
    hadn't. I laid that out for the hospitalist and recommended revising the regimen, and he had no more lows.
    I brought the case to our practice council, and pharmacy now reviews the insulin orders after any low on
    our unit.
makeover:
  weak: >-
    That's hypoglycemia. My dad has diabetes, so I've seen it plenty of times at home and it doesn't rattle
    me. They need to get their sugar up, so I'd follow whatever the hospital does for that, and then keep
    monitoring and chart it.
  improved: >-
    My dad has diabetes, and I've seen how fast shaky turns into not making sense, so I'd treat right away
    under the protocol. If the patient can swallow safely, that's juice or gel. If they can't, it's IV
    dextrose or glucagon, and I'd call for help. I'd stay, recheck in fifteen minutes and repeat until they're
    back in range. With my dad it's nearly always a skipped meal, so I'd check what they ate and what insulin
    they had, then tell the provider and ask about the next dose.
rubric:
  - id: treatment
    label: Gets it treated safely
    weight: 0.45
    ten:
      - point: Make sure the patient gets fast-acting sugar right away
        ask: What does the patient need right now?
      - point: Make sure the patient can swallow before anything is given by mouth
        ask: What must be true before they get anything by mouth?
    zero: Names no treatment or puts other tasks first
    fails:
      - Treating the reading of 48 by giving insulin
      - Putting food or drink in the mouth of a patient who cannot swallow
    adds:
      licensed:
        ten:
          - point: Use IV dextrose or glucagon per protocol if the patient cannot swallow
            ask: What do you do if they can't swallow safely?
  - id: recheck
    label: Follows it through
    weight: 0.3
    ten:
      - point: Recheck the blood sugar in about fifteen minutes
        ask: How do you know the treatment worked?
      - point: Follow through after the recheck, such as repeat treatment or a snack
        ask: What happens after the second reading?
    zero: Treats once and moves on
  - id: role
    label: Tells the right people
    weight: 0.25
    ten:
      - point: Report the low blood sugar, such as to the nurse or provider
        ask: Who needs to know about this low?
    zero: Tells nobody once the number comes up
    adds:
      student:
        ten:
          - point: Stay with the patient while the nurse comes
            ask: Where are you while help is coming?
      licensed:
        ten:
          - point: Look for the cause, such as a missed meal after insulin
            ask: Why might this have happened?
      experienced:
        ten:
          - point: Act to prevent another low, such as asking for the insulin orders to be reviewed
            ask: How do you keep it from happening again?
