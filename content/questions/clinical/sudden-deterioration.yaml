prompt: >-
  A patient who was fine an hour ago is now pale, breathing fast and hard to keep awake. Walk us through your
  next five minutes.
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    rapid response,
    RRT,
    deteriorating patient,
    decompensating,
    crashing,
    unstable,
    ABCs,
    change in condition,
    emergency,
    SBAR,
  ]
model: >-
  I'd stay in the room and call a rapid response, because fast breathing with a drop in alertness is enough
  for me even before I have numbers. I'd also get my charge nurse in there and have someone bring the crash
  cart. Then I'd make sure the airway's open, watch the chest rise and feel for a pulse. If there isn't one,
  it's a code and I start compressions. If there is, I'd get a full set of vitals, put oxygen on per protocol,
  check a blood sugar, and have suction and a working IV ready. I'm thinking about bleeding, sepsis, a clot or
  a sedative, so I'd take a quick look under the covers, too. When the team arrives, I'd tell them why the
  patient's here, how they looked an hour ago, what's different now and which medications they've had
  recently. I'd keep repeating vitals every few minutes, and make sure the provider's been notified and
  somebody is watching my other patients.
models:
  student: >-
    That's an emergency, so I'd press the emergency button and call out for the nurse, and I'd stay with the
    patient. If nobody came right away, I'd call the rapid response myself. I'd say their name loudly, make
    sure the airway's open, watch the chest rise and feel for a pulse. If there weren't one, I'd start CPR. If
    there is, I'd get a full set of vitals with a saturation, so the numbers are ready when the nurse walks
    in. I'd tell her what's changed, like, "An hour ago she was sitting up and chatting. Now she's pale, she's
    breathing thirty times a minute and I can barely keep her awake." The assessment and treatment are the
    nurse's, so from there I'd do what she needs, whether that's bringing the crash cart and glucometer or
    writing down times for the team.
sharper: >-
  I'd call a rapid response from the bedside and have my charge nurse bring the cart. While they're coming,
  I'd check airway, breathing and pulse, start oxygen per protocol, and get vitals, a blood sugar and a
  working IV. The team won't know this patient and I do, so I'd have my first few sentences ready. It might
  sound like, "She's one day out from having a kidney removed, full code. An hour ago she was chatting, with a
  pressure of 128 over 74. Now it's 84 over 50, she's breathing 30, and she only wakes to a shout. Her sugar's
  normal, she's had no opioid since morning, and her drain has filled with blood. I think she's bleeding."
  That lets them start on the likely problem as they walk in. Then I'd stay, keep the vitals cycling and get
  the surgeon on the phone.
sharperMove: Says the actual words of the report to the arriving team, so the panel hears how you'd sound in the room.
avoid:
  - trap: Stepping out to find the charge nurse or look something up
    panelHears: A patient who may stop breathing is alone while you walk the hall.
  - trap: Paging the provider and waiting for a call back
    panelHears: You don't know when a change calls for the rapid response team.
  - trap: Describing a full head-to-toe before you call anyone
    panelHears: You need to be certain before you ask for help, and that costs minutes.
versions:
  student: >-
    I'd hit the emergency button and call out for the nurse, and I wouldn't leave. While she's coming, I'd say
    the patient's name, check that they're breathing and have a pulse, and start the blood pressure cuff. If
    there were no pulse, I'd begin CPR, since I'm certified. When she got there, I'd tell her what I saw and
    when, something like, "He was joking with me during his bath, and now he barely opens his eyes." After
    that I'd take direction, whether that's getting the glucometer or clearing chairs so the rapid response
    team can get in.
  newGrad: >-
    I'd call rapid response and my charge nurse without leaving the bedside. Then it's airway, breathing,
    pulse, oxygen per protocol, vitals and a fingerstick. In my last semester, a patient of ours with a kidney
    infection went gray like that, and I remember wanting one more blood pressure before we bothered anybody.
    My preceptor made the call while the cuff was still inflating, and the ICU nurse thanked her for it. So
    I'd call early, tell the team what's changed in the past hour, and keep rechecking until they've taken
    over.
  residency: >-
    First I'd get the rapid response team and my preceptor coming, and I'd stay put. I'd check the airway,
    breathing and pulse, apply oxygen per protocol and get vitals, so I could tell them how far the patient is
    from baseline. I've done this in simulation, and the video showed me adjusting the pulse ox for almost two
    minutes before I called. On the repeat I called in twenty seconds. I know a real room will feel different,
    so I'd ask to debrief my first one and find out where I lost time.
  experienced: >-
    I'd activate rapid response and hand out jobs, one person for the cart, one for vitals and glucose, one to
    cover my patients. I'm checking airway and pulse, starting oxygen under protocol and hunting for a cause,
    whether that's bleeding, sepsis, an opioid or a clot. The last time this happened, my patient was three
    days out from a hip repair and had missed two anticoagulant doses. I told the team what had changed and
    that I suspected a pulmonary embolism. The scan confirmed it, and she was being treated in the ICU within
    the hour.
makeover:
  weak: >-
    I'd stay calm, because panicking doesn't help anyone. I saw something like this with a man on my medical
    rotation, and everyone came in and worked really well together. I'd let somebody know, follow the
    hospital's protocol and make sure I documented everything afterward.
  improved: >-
    I'd stay with the patient and call a rapid response and my charge nurse. I saw this with a man on my
    medical rotation, and what stuck with me was how much his nurse got done before the team came. I'd copy
    her. I'd check airway, breathing and pulse, put on oxygen per protocol, and get vitals and a blood sugar.
    When the team walked in, I'd tell them he was alert an hour ago, what I'm seeing now and what medications
    he's had. Charting can wait until he's safe.
rubric:
  - id: bedside
    label: Assesses at the bedside
    weight: 0.35
    ten:
      - point: Check the basics first, such as airway, breathing or responsiveness
        ask: What do you check first?
      - point: Get a set of vital signs
        ask: Which numbers do you need?
    zero: Never says what they would check on the patient
    fails:
      - Leaving the patient to rest and rechecking later without calling anyone
    adds:
      licensed:
        ten:
          - point: Look for a cause, such as low blood sugar, bleeding or a recent medication
            ask: What might be behind it, and how do you check?
  - id: help
    label: Gets help and acts
    weight: 0.4
    ten:
      - point: Call for emergency help right away, such as the nurse or rapid response
        ask: Who do you call, and when?
    zero: Waits for a call back or manages it alone
    adds:
      student:
        ten:
          - point: Stay with the patient
            ask: Where are you while help is coming?
      licensed:
        ten:
          - point: Apply oxygen while help is coming
            ask: What do you start for their breathing?
      experienced:
        ten:
          - point: Direct other staff, such as sending someone for the crash cart
            ask: What jobs do you hand to the people who come?
  - id: report
    label: Works with the responders
    weight: 0.25
    ten:
      - point: Tell the responders what you found or what changed
        ask: What do you tell them when they arrive?
      - point: Help get ready for treatment, such as having the crash cart or IV supplies ready
        ask: What do you have ready for the team?
    zero: Gives the responders no information
