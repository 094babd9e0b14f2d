prompt: >-
  You're taking routine vital signs as an extern and get a blood pressure of 84 over 50. The patient's nurse
  is busy in another room. What do you do?
tracks: [student]
keywords: [hypotension, low BP, abnormal vitals, externship, nurse tech, CNA, escalation, scope of practice]
model: >-
  I'd look at the patient before I looked at the machine again. Are they awake and making sense, are they pale
  or sweaty, do they feel dizzy? I'd have them stay lying down, and I'd call the nurse from the room right
  then, even though she's busy. While she's coming, I'd make sure the cuff's the right size, repeat the
  pressure manually, and get the pulse and the rest of the vitals. I'd tell her something like, "His
  pressure's 84 over 50, and it was 122 this morning. His pulse is 108 and he says he's lightheaded. Can you
  come now?" If she couldn't, I'd get the charge nurse, and if he were hard to wake, I'd press the emergency
  button. Working out why it's low and treating it is her job, so I wouldn't touch the IV or give him
  anything. I'd stay with him, help however she asks, and chart the readings and who I told.
sharper: >-
  I'd check how the patient looks and feels, keep them in bed, and call the nurse from the room while I repeat
  the pressure by hand. What I've learned as an aide is that a busy nurse can say "okay" without really
  hearing you. So I give the number, the change and a question she has to answer. "He's 84 over 50, down from
  122, and he's dizzy. Can you come now, or should I get the charge nurse?" That way she isn't stuck choosing
  between two patients, and I'm not left wondering whether help's on its way. If I get no answer, I call the
  charge nurse anyway, or hit the emergency button if he's fading. I leave the treatment to them and stay
  beside him. I don't count it as reported until a nurse is looking at him.
sharperMove: Asks the busy nurse a question that forces a decision, so the report can't get lost.
avoid:
  - trap: Charting it and finishing your round of vitals
    panelHears: You think entering a number is the same as telling someone.
  - trap: Retaking it until you get a reading you like
    panelHears: You'd talk yourself out of a real emergency.
  - trap: Turning up the IV fluids because you learned that in class
    panelHears: You'll practice as a nurse before you are one.
  - trap: Waiting outside the other room so you don't interrupt
    panelHears: Being polite matters more to you than the patient you left alone.
versions:
  student: >-
    This happened on my second rotation, with a woman who was about to get up for a shower. I asked how she
    felt, and she said a little swimmy, so I had her lie back and stayed with her. I called her nurse, who was
    in the middle of a sterile dressing, so I called the charge nurse and gave her both that reading and the
    earlier one. I rechecked with a manual cuff while I waited, and it matched. They took it from there, and
    her blood pressure pill was held. I'd do the same as an extern, and leave the decisions to the nurse.
  newGrad: >-
    As the nurse, I'm the one that number gets reported to, and I'd go right away. I'd confirm it manually,
    check pulse, alertness and skin, and look for a reason, like bleeding, fever or a recent medication. In my
    practicum it was a man who'd had diarrhea all night and then taken his usual pills. I kept him in bed and
    told my preceptor, and we called the provider with the trend. We gave the fluids that were ordered and
    rechecked every fifteen minutes. If he'd been confused or still dropping, I'd have called rapid response.
  residency: >-
    When I was an extern, my job with a pressure like that was to recheck it and get the nurse fast. As a
    resident, I'll have to take the next step. I'd assess the patient, compare with their baseline, and bring
    my preceptor both the finding and what I think is behind it, then call the provider. The nurse I externed
    with used to ask, "So what do you think it is?" and I was wrong about half the time at first. I want a
    preceptor who keeps asking me that and tells me where my reasoning slipped.
  experienced: >-
    I'm the busy nurse in this story, so I tell externs at the start of the shift which numbers are worth
    interrupting me for. Last summer one knocked during a family meeting with a pressure in the eighties. I
    came out, found the patient's abdomen distended and tender, asked the surgeon for an urgent evaluation and
    a blood count, and had a coworker start a second line. He was back in surgery within two hours. I thanked
    her in front of the whole huddle, because I want the next extern to knock too.
makeover:
  weak: >-
    That's definitely low, since normal is around 120 over 80. The machines at my nursing home job are wrong a
    lot, so it could just be that. I'd write it down and make sure to let the nurse know, because
    communication is really important.
  improved: >-
    The machines at my nursing home job are wrong a lot, but I'd never assume that. I'd ask the patient if
    they feel dizzy, keep them in bed, and call the nurse from the room while I recheck with a manual cuff.
    I'd give her the reading, what it was earlier and how the patient looks. If she couldn't come, I'd call
    the charge nurse. I'd stay until one of them arrived, and let them decide what to do about it.
rubric:
  - id: check
    label: Checks the patient and the reading
    weight: 0.35
    ten:
      - point: Check how the patient looks or feels
        ask: What do you look for, or ask the patient?
      - point: Repeat the blood pressure to confirm it
        ask: How do you make sure the reading is real?
    zero: Records the number without looking at the patient
    fails:
      - Recording a made-up normal reading
      - Moving on to other patients without reporting the low pressure
  - id: report
    label: Reports it right away
    weight: 0.4
    ten:
      - point: Tell the nurse right away, even though she is busy
        ask: When does the nurse hear about it?
      - point: Give specifics in your report, such as the reading or symptoms
        ask: What exactly do you say to her?
    zero: Only says they would let someone know
  - id: scope
    label: Keeps the patient safe until help comes
    weight: 0.25
    ten:
      - point: Keep the patient safe meanwhile, such as by staying or keeping them in bed
        ask: What do you do for the patient while you wait?
      - point: Get other help, such as the charge nurse, if the nurse cannot come
        ask: Who do you turn to if she can't come?
    zero: Leaves the patient and waits for the nurse to be free
    adds:
      student:
        fails:
          - Changing IV fluids or giving medication on your own as an extern
