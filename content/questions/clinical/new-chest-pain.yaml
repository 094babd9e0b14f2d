prompt: >-
  You answer a call light and the patient says, "It's probably just heartburn, but my chest feels tight." What
  do you do?
tracks: [student, newGrad, residency, experienced]
keywords: [chest pain, heart attack, MI, ACS, STEMI, EKG, ECG, cardiac, angina, troponin]
model: >-
  I'd treat it as cardiac until somebody proves it isn't. I'd have the patient stop what they're doing and
  rest with the head of the bed up, and I'd stay there and call my charge nurse. While the cuff's running, I'd
  ask when it started, what it feels like, whether it spreads to the arm, jaw or back, and whether they're
  short of breath or nauseated. I'd get full vitals with a saturation and have someone bring the machine for a
  twelve-lead ECG under our chest pain protocol, because that should be done and read within about ten
  minutes. I'd call the provider right away with what I've found, or rapid response if the patient's sweaty,
  hypotensive or getting worse. I'd expect orders for a troponin, aspirin and nitroglycerin, so I'd check the
  IV and allergies, give what's ordered, and recheck the pain and pressure after each step. To the patient I'd
  say, "It may be heartburn, but I'm glad you told me. We're going to check your heart first."
models:
  student: >-
    A tight chest could be the heart, whatever the patient thinks it is, so I'd treat it as urgent. I'd stay
    in the room and call the nurse right away, and if she didn't pick up, I'd get the charge nurse or press
    the emergency button. I'd have the patient rest with the head of the bed raised, and I'd say, "I'm glad
    you told me. Let's have your nurse check before we call it heartburn." While she's on her way, I'd take a
    full set of vitals with a saturation, and ask when it began, whether it spreads anywhere and whether they
    feel short of breath. When she walks in, I'd give her the patient's own words, the time it started and the
    numbers. She'll probably want an ECG within minutes, so I'd offer to bring the machine. Any medication,
    even an antacid, is her decision.
sharper: >-
  I'd assume it's the heart. I'd keep the patient resting, stay with them, get vitals, and ask when it began
  and whether it travels. My charge nurse and the provider hear immediately, and I'd get a twelve-lead ECG
  under the protocol. Then I'd watch for the point where everybody relaxes, which is when that first tracing
  looks normal. An early ECG and an early troponin can both miss a heart attack, and women, older adults and
  people with diabetes often describe one as indigestion. So before the provider hangs up, I'd ask when they
  want the ECG and labs repeated and what should prompt another call. I'd give what's ordered and keep
  reassessing. And I'd tell the patient, "If this comes back or changes at all, press the button, even if it's
  five minutes from now. You won't be bothering me."
sharperMove: Plans for a normal first ECG, the moment when a real heart attack is most easily missed.
avoid:
  - trap: Offering the as-needed antacid to see whether it helps
    panelHears: You let the patient make the diagnosis, and heart muscle may be dying while you wait.
  - trap: Reciting morphine, oxygen, nitro and aspirin as your plan
    panelHears: You'd treat from an old mnemonic without an assessment or an order.
  - trap: Asking ten pain questions and never mentioning an ECG
    panelHears: You don't know which test the clock is running on.
versions:
  student: >-
    I'd ask the patient to stay in bed, and I'd call the nurse from the room and say the words "chest pain,"
    so she knows to come now. Even if it sounds like heartburn, it could be the heart, and that's not my call
    to make. While I waited, I'd take vitals and ask when it started and where it goes. At my aide job I've
    been the one sent running for the ECG machine, so I'd offer to get it once she's there. I wouldn't give
    them anything, even a ginger ale, until she'd assessed them.
  newGrad: >-
    I'd stay, keep them at rest and assume it's cardiac. During my capstone, a woman with diabetes told us
    lunch wasn't sitting right, and my preceptor noticed her forehead was damp. She was having a heart attack.
    So I'd get vitals, ask about onset and radiation, and get a twelve-lead going under the protocol while I
    called the provider and my charge nurse. I'm still slow at reading ECGs, so I'd put it in the provider's
    hands right away. Then I'd follow the orders and recheck the pain and blood pressure.
  residency: >-
    Chest tightness gets a cardiac workup, whatever the patient calls it. I'd have them rest, take vitals and
    a quick pain history, and call my preceptor to the room so we could get the ECG and notify the provider at
    once. On my cardiac rotation, an ECG I helped with had to be repeated because I'd swapped two leads, and
    my instructor had me practice until I could place them quickly. In residency, I'd want to run your chest
    pain protocol in the sim lab early on, and get checked off on your machine before a patient needs it.
  experienced: >-
    I'd start our chest pain protocol myself. The patient rests, the tech runs a twelve-lead, and a coworker
    draws the troponin while I get vitals and a focused history. I compare the tracing with the old one and
    ask the provider to read it now. A few months ago a man recovering from knee surgery blamed the meatloaf,
    and I saw new ST elevation in the inferior leads. I called it in as a probable heart attack and flagged
    his soft pressure before anyone reached for nitroglycerin. He was in the cath lab in forty minutes.
makeover:
  weak: >-
    Chest pain is always something you want to take seriously. My grandfather had a heart attack and thought
    it was something he ate. I'd get a pain score, try to make the patient comfortable and keep them calm, and
    I'd let the doctor know so they could decide what to do.
  improved: >-
    My grandfather thought his heart attack was something he ate, so I'd assume this is the heart. I'd keep
    the patient resting and stay with them while I got vitals and asked when the tightness began and whether
    it spreads. I'd get a twelve-lead ECG under the unit's protocol and call the provider immediately with
    those findings, with my charge nurse helping. I'd explain each step so the patient stays calm, carry out
    the orders, and keep checking the pain score and blood pressure to see which way things are heading.
rubric:
  - id: takes-it-seriously
    label: Assumes it could be the heart
    weight: 0.3
    ten:
      - point: Treat the tightness as a possible heart problem
        ask: What could this be, besides heartburn?
      - point: Keep the patient safe meanwhile, such as by staying or having them rest
        ask: What do you do for the patient in the first moments?
    zero: Accepts that it is heartburn
    fails:
      - Treating it as heartburn without assessing the patient or telling anyone
      - Giving heart medication while knowing that no order or protocol covers it
  - id: assessment
    label: Makes a quick, focused check
    weight: 0.3
    ten:
      - point: Take vital signs
        ask: What do you measure?
      - point: Ask about the symptoms, such as when they started or where they spread
        ask: What do you ask the patient?
    zero: Gathers no vital signs and no history of the pain
  - id: escalation
    label: Moves fast
    weight: 0.4
    ten:
      - point: Get help right away, such as the nurse, provider or rapid response
        ask: Who do you call, and how soon?
    zero: Makes no urgent call for help
    adds:
      student:
        ten:
          - point: Tell the nurse what you found, such as the symptoms or vital signs
            ask: What do you tell the nurse?
      licensed:
        ten:
          - point: Get an ECG quickly
            ask: Which test can't wait?
      experienced:
        ten:
          - point: Anticipate the next orders, such as troponin, aspirin or nitroglycerin
            ask: What orders do you get ready for?
