prompt: >-
  As an extern, you won't be licensed. What can you do and not do in this role, and what would you say if a
  busy nurse asked you to give a medication for her?
tracks: [student]
keywords: [scope of practice, nurse extern, externship, unlicensed, UAP, delegation, passing meds, saying no]
model: >-
  I'd be working under a registered nurse, doing the tasks she delegates and that I've been checked off on
  here. I'd expect that to include vital signs, bathing, walking patients, and intake and output. I can notice
  things and report them, but the assessment, the care plan and medications belong to the nurse. The exact
  list depends on the state and the hospital, so I'd read your extern policy before my first shift. If a nurse
  asked me to give a medication, I'd say no, even if it was only a stool softener and she'd already scanned
  it. I've given medications in clinicals, but that was as a student with my instructor, and it doesn't carry
  over to this job. I'd say, "I can't give that as an extern, but I can take your next set of vitals and
  answer that light so you're free to." If she kept pressing, I'd go to the charge nurse, and I'd make sure
  someone licensed knew the dose was still due.
sharper: >-
  I use three checks. Is it on this hospital's extern list, have I been signed off on it here, and has my
  supervising nurse delegated it for this patient? I need a yes to all three. Vital signs, hygiene and walking
  will usually pass. Assessments, taking orders and medications won't, whatever I've done in school with an
  instructor. So when a swamped nurse holds out a pill cup, I don't have to weigh how harmless it looks. I'd
  say, "Externs can't give meds, but give me two other things off your list." She gets five minutes back, and
  the patient gets the dose from someone who can judge whether it's safe. If she insisted, I'd leave the cup
  with her and ask the charge nurse to find her some help.
sharperMove: >-
  It gives a three-part check that also settles requests the panel has not thought to ask about.
avoid:
  - trap: Saying you can do anything you've done in clinicals
    panelHears: You don't know that student and employee are different roles.
  - trap: Agreeing as long as the nurse says it's okay
    panelHears: You can be talked out of your scope.
  - trap: Refusing and walking away
    panelHears: You're safe, but the nurse is still drowning and the dose is still late.
  - trap: Saying you'd mostly just watch
    panelHears: You don't realize this is a working job.
versions:
  student: >-
    My job would be basic care under an RN, things like blood pressures, turns, meals and toileting, plus
    whatever your checklist signs me off on. I wouldn't assess, take orders or give medications. Something
    like this came up at my aide job, when a nurse asked me to drop off a resident's pills with his tray. I
    told her I wasn't allowed to, and offered to answer her call lights for a few minutes. She took the pills
    in herself. I'd do the same here, and go to the charge nurse if it kept happening.
  newGrad: >-
    Now that I'm licensed, I'm the one who has to know where an extern's role ends. I'd read the policy and
    ask what she's been signed off on before handing over vital signs or a walk. Assessments and medications
    stay with me, so if someone suggested she pass a pill to save time, I'd say no and give it myself. I know
    my own limits matter as well. When I was asked to access a port before I'd been trained, I said so, got my
    preceptor and offered to gather the supplies.
  residency: >-
    As a resident I'd have a license but an unfinished competency list, and I'd treat that list as policy. I
    could give routine medications and do assessments, with my preceptor supervising. I couldn't hang
    chemotherapy, for instance, and if a busy nurse asked me to, I'd decline and offer to cover her other
    patient. I learned that as an extern, when I turned down giving an inhaler and my coordinator said I'd
    been right but too apologetic. Each week I'd review the list with my preceptor and ask to be observed on
    the next skill.
  experienced: >-
    I supervise externs, and on their first day we go through the policy together. They can do vital signs,
    hygiene and the skills we've validated. Assessment, teaching plans and medications stay with the nurse,
    who remains accountable for what she delegates. When I was charge, an extern told me a colleague had asked
    her to give an oral antibiotic. I thanked her for refusing, saw that the dose was given by a nurse, and
    spoke with the colleague privately. She was overloaded, so I moved an admission. I reviewed the rules at
    huddle, and it hasn't recurred.
makeover:
  weak: >-
    I think externs can do most of the basic stuff, kind of like clinicals. I'm not sure about meds. I'd
    probably feel awkward and say I'd rather not, because I wouldn't want to get in trouble.
  improved: >-
    Externs do basic care, like vital signs, baths and helping people walk, under a nurse's supervision. It's
    different from clinicals, so I'd go by your extern policy and my skills checklist. Assessing and giving
    medications stay with the nurse. If she asked me to give one, I might feel awkward, but I'd still say,
    "That's outside my role. What else can I take so you can get to it?" The patient needs someone who can
    tell whether that dose is safe right now. If she pushed, I'd talk to the charge nurse.
rubric:
  - id: limits
    label: Knows the role's limits
    weight: 0.35
    ten:
      - point: Name tasks an extern may do, such as vital signs or bathing
        ask: Which tasks would be yours?
      - point: Name work that stays with the licensed nurse, such as assessments
        ask: What belongs only to the nurse?
    zero: Cannot tell an extern's work from a nurse's
    fails:
      - Presenting an unlicensed extern to patients as a nurse
  - id: refusal
    label: Declines and still helps
    weight: 0.4
    ten:
      - point: Tell the nurse that you cannot give the medication
        ask: What exactly would you say to her?
      - point: Offer other help so the nurse can give it herself
        ask: What could you take off her hands instead?
    zero: Gives no clear answer to the nurse
    fails:
      - Breaking extern policy by giving the medication because the nurse is busy
  - id: supervision
    label: Works under supervision
    weight: 0.25
    ten:
      - point: Say that you work under a registered nurse's direction
        ask: Who directs your work?
      - point: Refer to what sets your limits, such as hospital policy or state rules
        ask: Where do the limits of your role come from?
    zero: Decides alone what an extern may do
