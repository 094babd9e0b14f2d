prompt: >-
  You see a respected, more senior colleague skip a safety step, such as hand hygiene or checking a patient's
  ID. How do you handle it?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    speaking up,
    hand washing,
    infection control,
    shortcut,
    cutting corners,
    coworker,
    patient safety,
    policy violation,
  ]
model: >-
  I'd say something before it reaches the patient, and I'd keep it low-key. Seniority doesn't change what
  germs do. Once I was in the room when a nurse with twenty years on the unit was about to connect an
  antibiotic to a central line without scrubbing the hub. I held out an alcohol pad and said quietly, "Here,
  I've got one for the hub." She paused, took it and scrubbed. That's how a patient gets a bloodstream
  infection, so I wasn't willing to let it pass. Later, in the supply room, I told her I hoped she'd do the
  same for me, because anyone can miss a step. She said she had an admission waiting and her mind was already
  in the next room, and she thanked me. I figure most skipped steps are like that, a good nurse in a hurry. If
  she'd refused, or I kept seeing it, I'd go to the charge nurse.
sharper: >-
  I have two sentences ready, because in the moment there's no time to compose one. The first is an offer.
  When a senior nurse once went to access a central line without scrubbing, I said, "I've got a pad for that
  hub," and handed it over. She used it, and the patient never noticed. The second is for when the offer
  doesn't work, and it's, "Please stop a second, I'm concerned about infection." I haven't needed that yet,
  but I'd say it, and then I'd involve the charge nurse. Afterward I caught her alone and asked what was going
  on, and she was just racing to an admission. I told her I'd want her to do the same for me. Two weeks later
  she did, when I reached for a dressing without cleaning my hands.
sharperMove: It gives a gentle first line and a firm backup line, so the panel knows you would not stop at a hint.
avoid:
  - trap: Saying that a senior nurse probably has her reasons
    panelHears: Seniority can silence you even when a patient is at risk.
  - trap: Going straight to the manager over a single lapse
    panelHears: You let it reach the patient and avoided a simple conversation.
  - trap: Scolding the colleague in front of the patient
    panelHears: You would be right in a way that frightens patients and splits the team.
versions:
  student: >-
    Asking a question works well for me. On one rotation, a tech I was shadowing started into a contact
    isolation room without a gown, just to drop off water. I said, "Do we need gowns for this one? I'll grab
    two." He sighed a little and put it on. His next stop was a woman on chemo, so it mattered. I didn't make
    a thing of it in front of anyone, and later he told me the cart's usually empty. I mentioned it to my
    instructor, and she talked to the charge nurse about restocking.
  newGrad: >-
    Suppose I'm the second check on a heparin drip and the other nurse says, "It's right, just sign." I'd
    answer, "I'm sure it is, but I need to look for myself," and I'd go through the order, the bag and the
    pump before it starts. A wrong rate on that drug can cause a serious bleed. Away from the patient, I'd ask
    if she was swamped and whether I could take something off her list. If she kept pushing people to sign
    blind, I'd bring it to my charge nurse.
  residency: >-
    I missed my chance once. A nurse in clinical gave pills without checking the armband, and I froze, even
    though I knew that's how the wrong patient gets them. I told my instructor, and she had me rehearse until
    it came out naturally. The next week I said, "Want me to scan his band for you?" before the cup reached
    him, and later asked her privately about it. Her scanner kept dying. Speaking up to senior people is still
    a goal of mine, and I'd ask my residency preceptor to coach me and back me up if it's ignored.
  experienced: >-
    I stopped one of our best nurses as she was leaving a room with unlabeled blood tubes. I said quietly,
    "Let's label those at the bedside," since a mixed-up type and screen can kill someone. Later I asked her
    about it privately. The portable label printer had been broken for a month, and half the unit was labeling
    at the desk. I filed a safety report, got my manager to replace it and went over bedside labeling in
    huddles. Our spot checks the next quarter found no tubes leaving a room unlabeled.
makeover:
  weak: >-
    I've seen a doctor go from one patient to the next without washing his hands. It's awkward when they've
    been there so much longer than you. I mostly try to lead by example and make sure my own practice is good,
    and hopefully people pick up on that.
  improved: >-
    On rounds I saw a doctor come from one patient and reach for the next one's dressing without cleaning his
    hands. That's how a wound gets infected, so before he touched it I held out the sanitizer and said, "Here
    you go, before we start." He used it. In the hall afterward I asked him privately whether something was
    making it hard to foam in, and he said the dispenser by that door was empty. I got it refilled. If he'd
    waved me off or kept skipping it, I'd have told my charge nurse.
rubric:
  - id: moment
    label: Speaks up in time
    weight: 0.4
    ten:
      - point: Speak up in the moment so that the step gets done
        ask: When would you say something?
      - point: Say why it matters for the patient's safety
        ask: What is at stake for the patient?
    zero: Stays quiet because the colleague is senior
    fails:
      - Copying the unsafe shortcut in order to fit in
      - Signing for a safety check that was not done
  - id: respect
    label: Keeps the colleague's dignity
    weight: 0.35
    ten:
      - point: Give the tactful words or reminder you would use
        ask: What exactly would you say or do?
      - point: Protect the colleague's dignity, such as by speaking quietly or in private
        ask: How would you spare them embarrassment?
    zero: Calls the colleague out in front of others
    adds:
      experienced:
        ten:
          - point: Treat reminders as normal teamwork, such as by welcoming them yourself
            ask: How do you make reminders feel normal on a team?
  - id: follow-up
    label: Follows up
    weight: 0.25
    ten:
      - point: Tell someone in charge if it continues or you are ignored
        ask: What if it keeps happening?
    zero: Has no next step if it continues
