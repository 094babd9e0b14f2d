prompt: >-
  A patient is pacing the dayroom with clenched fists and starting to shout. Walk us through how you would
  de-escalate.
tracks: [student, newGrad, residency, experienced]
sample: true
keywords:
  [
    psych,
    deescalation,
    agitation,
    aggression,
    violent patient,
    CPI,
    crisis,
    code gray,
    behavioral health,
    workplace violence,
  ]
model: >-
  Before I approached, I'd ask one coworker to stay in sight and another to move the other patients along. I'd
  stand a couple of arm's lengths away, a little to the side, with my hands visible and neither of us cut off
  from the door. Only one of us should talk. I'd keep my voice low and say, "You look really angry. What
  happened?" and then listen. He may have been waiting two hours to make a phone call. I'd acknowledge
  whatever it is, and offer choices I can deliver, like walking with me, using the quiet room, or a medication
  if he has one ordered and wants it. I'd also be thinking about pain, withdrawal or a drug side effect. If he
  kept building or made a threat, I'd back away and call the charge nurse and the response team. Once he'd
  settled, I'd ask what would help next time, and chart it.
models:
  student: >-
    First I'd get the nurse or the nearest trained staff member, because clenched fists tell me this could
    turn physical and it isn't something for a student to take on alone. I'd stay a couple of arm's lengths
    away, with my hands visible and neither of us cut off from the door. If he spoke to me before they
    arrived, I'd keep my voice low and slow and say, "You look really angry. I want to hear what happened." I
    wouldn't argue or touch him. Once the nurse was there, I'd let her be the one voice, and I'd help move the
    other patients out of the dayroom. I'd expect her to offer him choices, like a walk, the quiet room or a
    medication he has ordered. If he kept building or made a threat, I'd back away and call for the response
    team. Afterward I'd tell her what I saw just before it started.
sharper: >-
  I look for something I can honestly agree with. First I get a coworker in view, have the other patients
  moved, and stay well out of reach with a clear way out. Then I ask quietly what happened. A man once
  shouted, "Two hours I've been waiting for the phone, and nobody here cares!" I couldn't agree that nobody
  cared, so I said, "Two hours is too long. I'd be angry too." He stopped pacing, because there was nobody to
  fight. Then he could hear a choice, and I asked whether he wanted to wait in the quiet room or walk with me
  while a coworker sorted out the phone. We asked about pain and restlessness from his medication as well. If
  agreeing hadn't brought him down, or he'd threatened anyone, I'd have stepped back and called the charge
  nurse and the team.
sharperMove: It finds the true part of the patient's complaint and agrees with it out loud, showing the moment
  the anger turned.
avoid:
  - trap: Telling the patient to calm down
    panelHears: You would turn distress into a power struggle.
  - trap: Starting with security or an injection
    panelHears: You reach for force before you have tried talking.
  - trap: Saying you would put a hand on his shoulder or take him somewhere alone
    panelHears: You are going to get hurt.
versions:
  student: >-
    I'd get staff right away, since I haven't had the unit's crisis training and shouldn't take that on alone.
    On my rotation, a woman I'd been playing cards with suddenly stood and began yelling about her discharge.
    I moved back toward the door, waved the nurse over, and said softly, "I can see you're upset. Your nurse
    is coming to hear about it." Then I walked the other patients to the dining area. The nurse listened and
    offered her the courtyard or her room. I told her afterward that it had started with a phone call.
  newGrad: >-
    During my preceptorship, a young man was pacing and swearing that he couldn't stand it anymore. I told my
    preceptor, who cleared the area and stayed close, and I kept my distance and asked gently what he couldn't
    stand. He said his legs wouldn't stop. He'd just started an antipsychotic, so I wondered about akathisia.
    I told him that sounded miserable, and asked if he'd like to keep walking with me or try somewhere quieter
    while we called the provider. His medication was changed. If he'd come toward me, I'd have left and hit my
    alarm.
  residency: >-
    I'd signal my preceptor, make sure the others were out of the way, and leave him plenty of space. Then I'd
    ask what's wrong, tell him it makes sense that he's frustrated, and give him two options, like music or a
    walk. My simulation feedback was that I talk faster and higher when I'm scared, and I asked the actor four
    questions without waiting for one answer. I've been practicing a short sentence followed by silence. In
    residency I'd like to be the backup a few times, then lead with a debrief after each one.
  experienced: >-
    I take the lead or name who will, based on who he trusts. Last winter a man was punching his palm and
    shouting after a court hearing went against him. I had one tech clear the dayroom and kept the rest of the
    team around the corner. From well back, I said quietly, "You thought you were going home today. That's a
    rotten blow." I offered the courtyard or his as-needed medication, and he took both. Nobody laid a hand on
    him. We debriefed, and I added a check-in after every hearing to his plan.
makeover:
  weak: >-
    I'm a pretty calm person, so I'm good in those situations. I had a patient get loud about not being able
    to smoke, and I explained the rules and told him that behavior wasn't appropriate. I'd use therapeutic
    communication, and he eventually went back to his room.
  improved: >-
    A patient started shouting about not being able to smoke. I caught a coworker's eye, and she led the
    others out while I stood back with the exit beside me. In a low voice I asked what was going on, and he
    said it had been two days without a cigarette. I said, "That's a lot to deal with on top of being here."
    It sounded like nicotine withdrawal, so I offered his ordered gum or a walk in the hall. He took the gum
    and settled. Had he kept escalating, I'd have backed off and called the charge nurse.
rubric:
  - id: safety
    label: Keeps everyone safe
    weight: 0.3
    ten:
      - point: Keep a safe distance or a clear way out
        ask: Where do you stand?
      - point: Move the other patients away or lead this one somewhere quieter
        ask: What about the other people in the room?
    zero: Crowds or corners the patient
    fails:
      - Grabbing or threatening the patient to make them comply
      - Restraining or secluding a patient just for shouting
  - id: talk
    label: Talks the patient down
    weight: 0.35
    ten:
      - point: Use a calm voice with the patient
        ask: How do you use your voice?
      - point: Ask about or acknowledge what is upsetting the patient
        ask: What are your first words?
      - point: See that the patient is offered options, such as a walk or ordered medication
        ask: What choices can the patient be given?
    zero: Argues, recites rules or orders the patient to calm down
  - id: team
    label: Uses the team
    weight: 0.35
    ten:
      - point: Alert other staff so that you have backup
        ask: Who knows what is happening?
      - point: Say what happens if the patient keeps escalating, such as calling the response team
        ask: What if talking does not work?
    zero: Handles it alone with no backup
    adds:
      student:
        ten:
          - point: Let the nurse or trained staff take the lead
            ask: Who should be leading this?
      experienced:
        ten:
          - point: Direct the team, such as by giving out jobs or keeping to one speaker
            ask: What do you ask the other staff to do?
