prompt: >-
  You notice injuries on a child or a dependent older adult that don't fit the caregiver's explanation. What
  do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [mandated reporter, mandatory reporting, child abuse, elder abuse, neglect, CPS, APS, safeguarding, bruises]
model: >-
  Say it's an older woman with finger-shaped bruises on both upper arms, and her son says she bumped a door.
  I'd do a full assessment and make sure anything urgent gets treated. Then I'd find a routine reason to see
  her alone, and ask something open, like, "Can you tell me how this happened?" and whether she feels safe at
  home. I wouldn't promise to keep it secret, and I'd stay polite with the son, because accusing him could get
  her taken out of the hospital. I'd tell my charge nurse and the provider right away and get social work
  involved before anyone talks about discharge. I'm a mandated reporter, so reasonable suspicion is enough,
  and I'd make sure the report to adult protective services is made the way state law and our policy require.
  In the chart I'd describe the size, color and location of each bruise and put both explanations in quotes.
  Working out what really happened is the investigators' job.
models:
  student: >-
    I'd make sure the patient is safe and comfortable for the moment, and then I'd get the nurse right away.
    Say I'm helping a little boy into a gown and see loop-shaped marks on his legs, and his father tells me he
    fell off a bike. I'd stay friendly with the father and leave the questions to the nurse, because an
    accusation could make him take the child and go. I'd use the call light so I could stay nearby, and tell
    her out of their hearing exactly what I saw, where it was and what was said, word for word. I'd let my
    instructor or supervisor know as well. Nurses are mandated reporters, and a reasonable suspicion is all it
    takes, so I'd expect her to examine him and bring in the provider, social work and child protective
    services. If it seemed to be getting dropped, I'd go to the charge nurse before he left.
sharper: >-
  I'd assess and treat her first, then get her alone without raising alarm, maybe by asking her son to wait
  outside during a skin check. I'd ask, "How did you get these?" and stay quiet. Then I'd write a note that
  would hold up for someone who never meets her. So it says, "Four oval purple bruises on each upper arm,
  measured and marked on the body map. Son states, she bumped a door. Patient states, he gets tired of me." I
  wouldn't guess at how old they are or who did it. Bruises fade, and that note may be all that's left. I'd
  stay civil with him and bring in my charge nurse, the provider and social work so she isn't discharged into
  danger. And I'd see that adult protective services is called that shift, since suspicion is all a mandated
  reporter needs.
sharperMove: It reads out the actual chart entry, proving that you can record evidence without drawing conclusions.
avoid:
  - trap: Saying you would want to be sure before reporting
    panelHears: You do not know that reasonable suspicion is the legal threshold.
  - trap: Confronting the caregiver
    panelHears: You could drive the caregiver to take the patient home, where it gets worse.
  - trap: Stopping at "I would tell social work"
    panelHears: You think that passing it along ends your own duty to report.
  - trap: Asking the patient, "Did he do this to you?"
    panelHears: You would lead the witness and weaken the investigation.
versions:
  student: >-
    I'd tell the nurse and my instructor right away, out of the family's hearing. During a bed bath in my
    first rotation, I found small round burns on a man's back, where he couldn't have reached. His nephew had
    said he was careless with cigarettes. I asked if they hurt, covered him up and got the nurse without
    saying anything to the nephew. I told her just what I'd seen and heard, and left the questions to her. She
    examined him alone and made the report. I hadn't needed to be certain to speak up.
  newGrad: >-
    In my pediatric practicum, a baby who couldn't roll yet came in with a bruise on his ear, and the
    explanation was that he'd rolled off the couch. I finished a head-to-toe check, kept my tone the same with
    the parents, and went straight to my preceptor and the provider. Social work came, and he was admitted for
    a workup. I charted the bruise's size and place and the parents' exact words. I sat in on the call to
    child protective services. With my own license, I'd be responsible for that report being made, on
    suspicion alone.
  residency: >-
    I'd check the patient over, try for a private moment to ask what happened, and write down what I saw and
    was told. Then I'd get my preceptor and social work, and we'd report it, since we don't need proof. I've
    only done this with a standardized patient, and the feedback was that I asked leading questions and my
    face gave me away to the caregiver. I've practiced open questions since. During residency I'd like to
    spend a shift with the forensic nurse or social worker, so the first real one isn't my first try.
  experienced: >-
    I admitted a woman with dementia who had untreated pressure injuries and marks around both wrists. Her
    daughter said they'd appeared overnight. I assessed her alone, measured and photographed everything per
    policy, and charted the explanation word for word. A colleague thought we should wait for the weekday
    social worker, and I explained why suspicion obligates us now. I called adult protective services myself,
    stayed courteous with the daughter, and got the provider and case manager to hold discharge for a safety
    plan. She went to a nursing facility, and her wounds healed.
makeover:
  weak: >-
    That would really upset me, because I love kids. If a little boy had marks on his legs and the story
    seemed strange, I'd keep a close eye on how the family acted. Kids do get banged up, so it's tricky. I'd
    probably get someone else's opinion.
  improved: >-
    If a little boy had looped marks on the backs of his legs and I was told he tripped, I'd check him all
    over and treat what hurts. With the parent out of the room if possible, I'd ask only, "What happened
    here?" I'd stay neutral with the family and chart the marks and everyone's exact words. My charge nurse,
    the provider and social work would hear right away, before he could be discharged. Kids do get banged up,
    but I don't have to prove anything. As a mandated reporter, I'd make sure child protective services was
    called.
rubric:
  - id: patient
    label: Looks after the patient
    weight: 0.3
    ten:
      - point: Attend to the patient's injuries or immediate safety
        ask: What does the patient need first?
      - point: Say you would stay neutral with the caregiver or leave investigating to others
        ask: How would you act toward the caregiver?
    zero: Confronts the caregiver and overlooks the patient
    fails:
      - Promising the patient to keep the abuse secret
    adds:
      licensed:
        ten:
          - point: Try to talk with the patient away from the caregiver
            ask: How would you hear the patient's own account?
  - id: facts
    label: Works from facts
    weight: 0.25
    ten:
      - point: Record or pass on exactly what you saw and heard
        ask: What details would you record or pass on?
    zero: Offers opinions in place of what was seen
  - id: reporting
    label: Reports it
    weight: 0.45
    ten:
      - point: Tell the care team promptly, such as the nurse in charge or provider
        ask: Who do you tell right away?
      - point: Say that suspected abuse must be reported, such as to protective services
        ask: What does the law require?
    zero: Waits for proof before saying anything
    fails:
      - Deciding to tell no one about suspected abuse
    adds:
      experienced:
        ten:
          - point: Plan for ongoing protection, such as involving social work or questioning discharge
            ask: How do you keep the patient safe after today?
