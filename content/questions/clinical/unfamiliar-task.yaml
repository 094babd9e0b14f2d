prompt: >-
  You're asked to do a procedure you've never done before, and the unit is busy. What do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    new skill,
    never done before,
    competency,
    asking for help,
    knowing your limits,
    don't know,
    policy,
    supervision,
  ]
model: >-
  I'd say right away that I haven't done it, and that I'd like to learn. Then I'd find out how soon the
  patient needs it. If it's urgent, someone who's competent should do it now, and I'll watch or cover their
  call lights. If there's time, I'd check the order, read the hospital's procedure and gather the supplies,
  and then ask a nurse who's competent in it to be at the bedside while I do it. That happened the first time
  I had to change a wound vac dressing, when the nurse who knew them best was swamped. The patient was stable,
  so we agreed on fifteen minutes. I read the policy, set everything up and talked her through my steps
  outside the door. She stood beside me and corrected how I cut the foam, and it sealed on the first try. I
  wouldn't do a skill alone until I'd been checked off on it, however busy we were, because the patient's
  safety matters more than my looking capable.
models:
  student: >-
    I'd say up front, "I haven't done that before, and I'd like to learn it." Then I'd check with my
    instructor or the nurse whether it's something a student is allowed to do here. If it isn't, or if the
    patient can't wait, the nurse should do it, and I'd watch or answer call lights to free her up. If it's
    allowed and there's time, I'd read the hospital's procedure, gather the supplies and do it with her right
    beside me. That happened in clinical with removing a urinary catheter. I'd only practiced in the lab, and
    the nurse was rushing. It wasn't urgent, so I read the steps and waited ten minutes for my instructor, who
    watched me do it. However busy the unit is, I wouldn't guess or try it alone, because the patient is the
    one who'd pay for it.
sharper: >-
  I'd be upfront that it's new to me, and I'd make it easy for someone to help. On a busy unit, "Can you teach
  me this?" sounds like half an hour that nobody has. So I'd first ask whether the patient can wait. If they
  can't, a competent nurse does it now. If they can, I'd read the policy, set up, and go to my charge nurse
  with an offer. Last time it was, "I've never placed this type of feeding tube. I've reviewed the procedure
  and everything's at the bedside. I need ten minutes of you watching, and I'll do your next two blood sugars
  in exchange." She came right then. The patient got the tube on time with an expert at my elbow, and I got my
  first supervised attempt toward being signed off.
sharperMove: Turns the request for help into a small, prepared offer that a busy colleague can accept.
avoid:
  - trap: Saying you'd watch a quick video and give it a try
    panelHears: You'd practice on a patient unsupervised to avoid looking new.
  - trap: Saying you'd refuse, and stopping there
    panelHears: You're safe, but the patient still needs the procedure and you still can't do it.
  - trap: Claiming you pick things up so fast that it's never a problem
    panelHears: You don't notice where your competence ends.
versions:
  student: >-
    I'd tell the nurse I haven't done it, and check with my instructor whether students are allowed to. On my
    surgical rotation, a nurse in a hurry asked me to pull a drain. I said I hadn't been checked off and
    couldn't do it without my instructor, but I could bring the supplies. The patient was waiting on it to go
    home, so the nurse removed it while I watched. I read the hospital's procedure that afternoon, and the
    next week I took one out with my instructor standing beside me.
  newGrad: >-
    I'd say, "I haven't done that yet. Can you watch me?" Near the end of my preceptorship, a central line
    dressing was due, and I'd only changed one in lab. It was still intact, so it could safely wait half an
    hour. I read the policy, got two kits, and asked the charge nurse to supervise. She caught my sleeve
    drifting over the sterile field, which I'd never have noticed alone. If it had been urgent, I'd have asked
    her to do it. I'd want to be signed off before doing one on my own.
  residency: >-
    I expect this to happen weekly in my first year, and I'd say so plainly each time. I'd ask if the patient
    can wait, review the policy, and have my preceptor at the bedside. In my capstone I kept a card of skills
    I hadn't done and showed it to the charge nurse every morning. That's how I got to do trach care three
    times, and by the third I'd fixed what she'd told me about securing the ties. I'd bring the same card to
    your residency and work through it with the educator.
  experienced: >-
    It still happens after eight years, and I say so. Last fall we admitted a man with a tunneled pleural
    catheter I'd never drained. He was breathing comfortably, so I had time to read our policy and the
    manufacturer's instructions, and I asked an oncology nurse to come down and supervise. Had he been in
    distress, she'd have done it. Since nobody on my floor knew the device, I brought two newer nurses in to
    watch, and asked our educator to add it to skills day. We now have six people validated on it.
makeover:
  weak: >-
    I'm a hands-on learner and I love trying new things. In clinicals I got asked to do a catheter when I
    hadn't done one, and it ended up going fine. I think you just have to stay positive and not be afraid to
    ask questions if you need to.
  improved: >-
    In clinicals I was asked to insert a urinary catheter, and I told the nurse I'd never done one on a
    patient. I asked if it could wait ten minutes, and since the patient wasn't in pain, it could. I read the
    hospital's procedure, collected the kit and had the nurse supervise every step. If it had been urgent, I'd
    have asked her to do it while I watched. I'd handle a new skill the same way here, and keep asking for
    supervision until I'm signed off.
rubric:
  - id: honesty
    label: Is honest and prepares
    weight: 0.35
    ten:
      - point: Say openly that you have not done the procedure before
        ask: What do you say when you're asked?
      - point: Prepare first, such as by reading the policy or reviewing the steps
        ask: How do you get ready?
    zero: Hides the inexperience or prepares in no way
    fails:
      - Performing an unfamiliar procedure alone without training or supervision
      - Claiming to be trained in a skill you have never learned
  - id: patient-need
    label: Puts the patient first
    weight: 0.3
    ten:
      - point: Make clear that you would not guess or try it alone
        ask: Would you just try it, since everyone's busy?
      - point: Keep care moving, such as trading tasks or having a trained nurse do it
        ask: How does the patient still get care on time?
    zero: Declines and leaves the patient's need unmet
    adds:
      experienced:
        ten:
          - point: Weigh how urgently the patient needs the procedure
            ask: How do you decide whether it can wait?
  - id: learning
    label: Learns it safely
    weight: 0.35
    ten:
      - point: Ask someone qualified to supervise or show you
        ask: Who do you want at the bedside?
      - point: Use the chance to gain the skill, such as by watching or getting signed off
        ask: How will you be ready next time?
    zero: Mentions no supervision
    adds:
      student:
        ten:
          - point: Check that the procedure is allowed in your role
            ask: How do you know a student may do it?
