prompt: Describe a time you had to make a decision quickly, without all the information you wanted.
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    critical thinking,
    clinical judgment,
    decision making,
    under pressure,
    think on your feet,
    split second,
    uncertainty,
  ]
model: >-
  My preceptor and I had started a new IV antibiotic, and I stayed to watch the first dose. About five minutes
  in, the patient said her lips felt funny and began scratching her neck. She had no listed allergies, and my
  preceptor had been called next door. I didn't know whether it was a reaction or nerves. What I did know was
  that pausing an antibiotic for a few minutes costs very little, and letting it run during anaphylaxis could
  cost her airway. So I stopped the infusion, stayed with her and hit the staff assist button. I checked her
  breathing and got a set of vitals. By the time my preceptor came in, there were hives on her chest and a
  faint wheeze, and we called rapid response. My preceptor gave epinephrine under the protocol without waiting
  for them, and the patient recovered under close monitoring. We added the allergy to her record. Even if it
  had turned out to be nothing, I'd be comfortable with that decision.
models:
  student: >-
    I was helping a patient with lunch in clinical when she started coughing, and her voice turned wet. She
    had a regular diet ordered, nothing in report mentioned swallowing, and her nurse was down the hall. I
    didn't know whether one sip had gone down wrong or something had changed. She wanted to keep eating. What
    I did know was that a late lunch costs very little, and food in her lungs could cost a lot. So I moved the
    tray away, sat her fully upright, stayed with her and pressed the call button. I told the nurse exactly
    what I'd seen and heard. She assessed her and called the provider, and speech therapy found that afternoon
    that thin liquids weren't safe for her. Even if it had turned out to be nothing, I'd be comfortable with
    that decision. When I'm unsure, I take the safest step and get the nurse.
  experienced: >-
    I'd started a new IV antibiotic one night and stayed to watch the first dose. About five minutes in, the
    patient said her lips felt funny and began scratching her neck. She had no listed allergies, no rash yet,
    and the provider was in another emergency. I didn't know whether it was a reaction or nerves. What I did
    know was that pausing an antibiotic for a few minutes costs very little, and letting it run during
    anaphylaxis could cost her airway. So I stopped the infusion, stayed with her and hit the staff assist
    button. I checked her breathing and got a set of vitals. I was thinking ahead to epinephrine, so I sent
    the first nurse who came for the emergency kit and had the aide call rapid response. By then there were
    hives on her chest and a faint wheeze. I gave the epinephrine under our protocol, and the patient
    recovered under close monitoring. We added the allergy to her record. Even if it had turned out to be
    nothing, I'd be comfortable with that decision.
sharper: >-
  Five minutes into a new antibiotic, my patient said her lips felt funny. She had no known allergies and no
  rash yet, and nobody else was in the room. I stopped the infusion, called for help and checked her airway
  and vitals, because a short pause was harmless and waiting might not be. Hives and a wheeze followed, she
  got epinephrine under the protocol, and she recovered. It looked like a snap decision, but I'd really made
  it before we hung the bag. With any first dose, I ask myself what the worst reaction would look like and
  what I'd do in the first ten seconds. That's why I was still in the room, and why I'd asked her to tell me
  about anything odd, however small. She said later that she wouldn't have mentioned her lips otherwise.
sharperMove: It shows the preparation behind the speed, so the good call looks repeatable.
avoid:
  - trap: Saying you just went with your gut
    panelHears: You can't explain your reasoning, so we can't trust it.
  - trap: Showing off a decision that was outside your scope
    panelHears: Under pressure you'll act beyond your license.
  - trap: Choosing a story in which someone else made the call
    panelHears: You may freeze when it's your turn.
versions:
  student: >-
    I was walking a patient in the hall during clinical when she went pale and stopped answering me. I didn't
    know why, and her room was twenty feet away. I decided we wouldn't try for it, since a fall was the
    biggest danger. I used the gait belt to ease her down to the floor, protected her head and shouted for the
    nurse. I stayed and described what I'd seen. Her blood pressure had dropped, and she came around quickly
    without a scratch. The nurse said trying to make it back is how people get hurt.
  newGrad: >-
    A patient who'd been chatting at breakfast was slurring his words at ten. He'd had pain medicine, so it
    might have been only that. I asked him to smile, and one side lagged. Stroke treatment depends on time, so
    I called the alert right away and sent the aide for my preceptor. While the team came, I checked his blood
    sugar and vitals and wrote down when I'd last seen him normal. He was in the scanner within fifteen
    minutes, had a clot removed, and got most of his speech back.
  residency: >-
    During my capstone, I saw a visitor about to give water to a drowsy patient just back from a throat
    procedure. I didn't know if he'd been cleared to drink. Waiting a minute couldn't hurt him and choking
    could, so I asked her to stop and got my preceptor. His gag reflex hadn't returned, and he drank safely an
    hour later. In our debrief she said the call was right, but I should have known his orders before he
    arrived. Thinking that one step ahead is what I'd work on in your simulation lab.
  experienced: >-
    A few hours after a heart catheterization, my patient complained of back pain. His groin site looked
    perfect and I had no new labs, but his heart rate was up and his pressure was drifting down. It could have
    been from lying flat. I treated it as internal bleeding, because that was the possibility that couldn't
    wait. I called rapid response, had one nurse start a second line per protocol and another page cardiology,
    and asked for a stat scan. It showed a retroperitoneal bleed. The artery was repaired that night, and he
    went home four days later.
makeover:
  weak: >-
    I'm good at thinking on my feet. One time a diabetic patient was acting kind of off, and I just had a
    feeling, so I jumped in and we took care of it. Everything turned out fine. In nursing you have to trust
    your instincts.
  improved: >-
    I was on my way to another room in my practicum when I noticed a patient with diabetes was sweaty and
    fumbling his words. I didn't know if he'd eaten after his insulin. The other task could wait and a low
    sugar couldn't, so I stayed, called for my preceptor and checked his glucose. It was low. He was awake and
    swallowing safely, so we gave juice under the protocol and rechecked in fifteen minutes. He was back to
    himself by then. His tray had never come, and we let the provider know.
rubric:
  - id: reasoning
    label: Explains the thinking
    weight: 0.35
    ten:
      - point: Describe one specific moment that called for a fast decision
        ask: What was happening?
      - point: Say what you did not know at the time
        ask: What information were you missing?
    zero: Credits instinct and gives no reasons
    fails:
      - Giving a medication you know no order or protocol allows
      - Ignoring signs of an emergency to avoid looking foolish
  - id: action
    label: Acts safely
    weight: 0.35
    ten:
      - point: State the action that you yourself decided to take
        ask: What did you decide to do?
      - point: Bring in the right help, such as the nurse, provider or emergency team
        ask: Who did you call?
    zero: Freezes or waits to be certain
    adds:
      experienced:
        ten:
          - point: Name the serious problem you suspected from your own assessment
            ask: What were you worried it could be?
  - id: result
    label: Owns the call
    weight: 0.3
    ten:
      - point: Give the reason for your choice, such as the risk of waiting
        ask: Why was that the safest choice?
      - point: Say what happened as a result
        ask: How did it turn out?
    zero: Describes someone else's decision or gives no outcome
