prompt: >-
  Your patient is on oxytocin. You see late decelerations with most contractions, and the variability has
  become minimal. What do you do, and what if the provider tells you by phone to keep increasing the drip?
tracks: [newGrad, residency, experienced]
keywords:
  [
    L&D,
    OB,
    late decels,
    fetal monitoring,
    FHR,
    EFM,
    Pitocin,
    intrauterine resuscitation,
    chain of command,
    fetal distress,
  ]
model: >-
  Repeated lates with minimal variability tell me this baby may not be getting enough oxygen. I'd stop the
  oxytocin under our protocol, turn her on her side and call my charge nurse in. I'd check her blood pressure,
  especially if she has an epidural, feel whether the contractions are too close together, and give a fluid
  bolus if it's in the orders. I'd tell her that the baby's heart rate is dipping and we're giving them both a
  break. Then I'd call the provider, describe the pattern and what I've done, and ask them to come to the
  bedside. If I was told to keep increasing, I'd say, "I'm concerned about this tracing, and I can't safely
  restart it. I need you to come and look." If that didn't work, my charge nurse and I would go up the chain
  of command. I'd keep watching the strip, chart the times and responses, and have the team ready for a
  cesarean if it doesn't recover.
sharper: >-
  That pattern says the baby may be short of oxygen, so the oxytocin goes off per protocol. I turn her, check
  her pressure and contractions, give ordered fluids, explain it to her and get my charge nurse. If the
  provider says to keep going up, my first thought is that we may be looking at different things. So I'd say,
  "Can you open the strip while we're on the phone? Start forty minutes back, where the variability's
  moderate, and scroll forward. She's had lates with seven of the last nine contractions, and turning her
  hasn't fixed it. What are you seeing?" Often that ends the disagreement. If it doesn't, I'd say that I won't
  restart the drip on this tracing, that I need a bedside evaluation now, and that I'm calling the next
  physician in our chain. I'd stay with her and watch for recovery while we wait.
sharperMove: It gets the provider looking at the same stretch of tracing before the disagreement hardens.
avoid:
  - trap: Calling the provider while the oxytocin is still running
    panelHears: You would wait for permission to stop the thing that is stressing the baby.
  - trap: Following the order and charting that you disagreed
    panelHears: You think a note protects you, and it does nothing for the baby.
  - trap: Saying only that the strip looks bad
    panelHears: Your call would not get a sleepy provider out of bed.
versions:
  student: >-
    I'm not qualified to interpret a strip, but I know dips that come after contractions can mean the baby's
    short of oxygen. I'd call the nurse in immediately, even if I thought she'd seen it from the desk. I'd
    expect her to stop the oxytocin, and I'd leave the pump to her while I helped turn the patient on her side
    and got a blood pressure. On my rotation I once answered the phone and a doctor started giving an order. I
    said I was a student and got the RN. I'd do that here, and get the charge nurse if she needed backup.
  newGrad: >-
    I'd turn off the oxytocin per protocol, reposition her and check her pressure, because I'd be worried
    about the baby's oxygen supply. In my capstone we saw lates right after an epidural, and her pressure had
    dropped. Treating it as ordered cleared up the strip, which taught me to look for the cause. I'd have my
    charge nurse read the tracing with me, then ask the provider to come in. Being told to increase would
    scare me, but I'd say that I'm not able to do that with this pattern, and we'd call the next person in the
    chain.
  residency: >-
    I'd get my preceptor, stop the oxytocin under the protocol, turn the patient and check her pressure, since
    the baby may not be tolerating labor. We'd ask the provider to come, and if the answer was to go up, I'd
    decline and take it to the charge nurse. I've finished an introductory monitoring course, and my practice
    strips showed that I tend to miss shallow lates. So in the residency I'd like to read every tracing aloud
    before my preceptor says what she sees, and rehearse that phone call in simulation until I stop
    apologizing in it.
  experienced: >-
    One night, with a tracing like that, I'd already stopped the oxytocin, turned her, checked her pressure
    and started the bolus, and the variability hadn't come back. The physician wanted it restarted. I said I
    believed the baby was running out of reserve, that I wouldn't restart it, and that I was asking our
    in-house obstetrician to evaluate. While she came, I had a colleague alert anesthesia and the neonatal
    team, and I prepared the parents for a possible cesarean. The baby was born within the hour and needed
    only brief help breathing. The physician and I reviewed the strip together that week.
makeover:
  weak: >-
    I remember from OB that late decels have to do with the placenta and they aren't good. I'd keep a close
    eye on the strip and call the provider. If they wanted to keep going up, I'd be pretty uncomfortable, so
    I'd probably ask if they were sure.
  improved: >-
    From OB I remember that late decels point to the placenta not delivering enough oxygen, and every
    contraction adds to that. So I'd stop the oxytocin per protocol, turn her onto her side and check her
    blood pressure, with my charge nurse on the way. I'd tell the provider she's having recurrent lates with
    minimal variability and ask for a bedside evaluation. If they wanted to keep going up, I'd be
    uncomfortable and I'd say why. I'd tell them I can't increase it on this tracing, and I'd use the chain of
    command until someone came to see her.
rubric:
  - id: relieve
    label: Relieves the stress on the baby
    weight: 0.4
    ten:
      - point: Stop the oxytocin
        ask: What do you do with the drip?
      - point: Reposition the mother, such as onto her side
        ask: How do you position her?
      - point: Support blood flow to the baby, such as a fluid bolus or checking her pressure
        ask: What else helps blood reach the baby?
    zero: Only watches the tracing or only makes a call
    fails:
      - Agreeing to turn up the oxytocin despite the late decelerations
  - id: level
    label: Calls the provider in
    weight: 0.25
    ten:
      - point: Recognize the tracing as a warning, such as of too little oxygen for the baby
        ask: What is this tracing telling you?
      - point: Ask the provider to evaluate her or the tracing
        ask: What do you ask the provider to do?
    zero: Hints at worry without asking for anything
    adds:
      experienced:
        ten:
          - point: Think ahead to an urgent birth, such as alerting the team or readying the OR
            ask: What do you get ready in case it doesn't recover?
  - id: speak-up
    label: Holds the line
    weight: 0.35
    ten:
      - point: Tell the provider that you cannot safely increase the drip
        ask: What do you say when told to turn it up?
      - point: Go to the charge nurse or up the chain of command
        ask: Where do you go if the provider insists?
    zero: Gives in to the order or takes the concern no further
    fails:
      - Charting the tracing as normal when it is not
