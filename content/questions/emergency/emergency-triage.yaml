prompt: >-
  Four people reach triage together: a woman in her sixties with diabetes who is sweaty and nauseated with an
  aching jaw, a young man yelling about a deformed wrist, a playful toddler with a fever, and a man with a cut
  hand whose bleeding has stopped. You have one open bed. Who gets it, and why?
tracks: [newGrad, residency, experienced]
keywords:
  [ER, ED, ESI, prioritization, acuity, who do you see first, heart attack, MI, atypical symptoms, EKG]
model: >-
  The woman gets the bed. Sweating, nausea and jaw pain could be a heart attack, and women and people with
  diabetes don't always have chest pain. I'd want an ECG done and in front of the provider within ten minutes,
  along with vitals and a blood sugar, since a low could also make her sweaty. I'd have a tech start that
  while I alert the charge nurse. The wrist is next. I'd check his pulse, color and feeling in the fingers,
  because a cold or numb hand would make him urgent too, and I'd get it splinted and iced and start what our
  protocols allow. The toddler's playing, which is reassuring, but I'd still get a full set of vitals and ask
  about drinking and wet diapers. The cut gets a look and a clean dressing. I'd keep rechecking all three,
  since any of them can change while they wait.
sharper: >-
  The woman, because she may be having a heart attack without chest pain. She needs an ECG within ten minutes,
  vitals and a glucose, and I'd tell the charge nurse and provider now. For the others, I'd go after the one
  finding that would prove my ranking wrong. With the wrist, it's a hand that's pale, numb or pulseless. With
  the toddler, it's hard breathing, a rash that doesn't fade when pressed, or a parent who mentions
  chemotherapy or sickle cell. With the cut, it's a finger he can't bend, or learning that he did it on
  purpose. Each check takes under a minute, and any one of them sends me back to charge for a second space. If
  they're all clear, the wrist goes next, with a splint and pain relief under our protocol. I'd recheck
  everyone while they wait and ask a second nurse to look at any I doubt.
sharperMove: For each person left waiting, it names the finding that would overturn the decision.
avoid:
  - trap: Choosing the wrist because he is in the most pain
    panelHears: You would give the bed to the loudest patient while a quiet one arrests.
  - trap: Reciting acuity numbers with no reasons
    panelHears: You memorized a scale and may not see what is behind it.
  - trap: Naming your pick and dropping the other three
    panelHears: You would let people get worse unnoticed in the waiting room.
versions:
  student: >-
    I'd be most worried about the woman, because sweating and jaw pain can be the heart. Assigning the bed is
    the triage nurse's decision, so I'd interrupt her and say what I'd noticed. I'd bring the ECG machine over
    and help as she directs. At my tech job I did one on a lady who only complained of indigestion, and she
    went straight to the cath lab. Once this woman's back, I could get vitals on the other three and keep
    looking in on them, and I'd tell the nurse at once if the young man's fingers got cold or numb.
  newGrad: >-
    I'd take the woman, because it could be her heart, and get an ECG right away. I missed a nearly identical
    patient on a practice exam by choosing low blood sugar and stopping there, so now I'd check the sugar
    while the leads go on. I'd let the charge nurse and provider know immediately. Then I'd check circulation
    below that wrist, get vitals on the toddler and look under the dressing, and I'd come back to each of them
    regularly. I know new nurses don't usually staff triage, so I'd run my order past someone who does.
  residency: >-
    She does, since those can be the only signs of a heart attack, and she needs an ECG within minutes. I'd
    tell my preceptor and the provider, check the pulse and sensation in the injured hand, then keep
    reassessing the three who wait. When I shadowed at triage, I wrote down my own ranking for every patient
    and compared it with the nurse's. I'd underrated older people almost every time, because they were so
    polite about their symptoms. I'd like to keep that exercise going with my preceptor through the residency,
    well before I'm ever assigned out front.
  experienced: >-
    She's high risk for a heart attack and gets the bed. I'd send the tech for the ECG and glucose, start our
    cardiac protocol and put the tracing in the physician's hand. The others don't need a bed for care to
    begin. I'd check the wrist's circulation, splint it and order the film by protocol, and send the toddler
    and the cut toward fast track after vitals, with rechecks. I'd also ask charge who can move to a chair, so
    we have another bed ready. We began doing ECGs in triage at my suggestion, and our typical time dropped
    from sixteen minutes to seven.
makeover:
  weak: >-
    We did a lot of these priority questions in school. I'd use my ABCs, and nobody has an airway problem. I
    think I'd probably go with the woman, since she's older and has diabetes, so she's higher risk. The other
    ones would have to wait until something opened up.
  improved: >-
    The priority questions in school taught me to ask who could die soonest, and that's the woman. With
    diabetes, sweating, nausea and jaw pain may be her only signs of a heart attack. I'd get her into the bed,
    get an ECG within ten minutes and alert the provider and charge nurse. The wrist would be second, and I'd
    check the pulse and feeling in that hand before he sat down. I'd get vitals on the toddler and the man
    with the cut, then recheck all three as they wait. Any doubt, I'd ask a senior nurse.
rubric:
  - id: choice
    label: Spots the hidden emergency
    weight: 0.4
    ten:
      - point: Give the bed to the woman with jaw pain
        ask: Who gets the bed?
      - point: Say she may be having a heart attack
        ask: What are you worried about?
      - point: Explain that women or people with diabetes may have no chest pain
        ask: Why might her symptoms be easy to miss?
    zero: Picks the loudest patient or misses the heart risk
    fails:
      - Dismissing the jaw pain and sending the woman back to wait
      - Telling a patient to go home or elsewhere instead of being examined
  - id: level
    label: Starts her care
    weight: 0.3
    ten:
      - point: Get her an ECG right away
        ask: What test comes first?
      - point: Take another first step, such as vital signs, a blood sugar or alerting the provider
        ask: What else happens as she goes back?
    zero: Picks a patient and starts nothing
    adds:
      student:
        ten:
          - point: Alert the triage nurse about the woman at once
            ask: Who do you tell?
  - id: others
    label: Looks after the other three
    weight: 0.3
    ten:
      - point: Check circulation or feeling below the injured wrist
        ask: What would make the wrist urgent?
      - point: Say how the toddler or the cut hand is looked after while waiting
        ask: What happens for the other two?
    zero: Says nothing about the patients who do not get the bed
    adds:
      experienced:
        ten:
          - point: Start care for those who wait, such as a splint, ice or an X-ray
            ask: What can you start without a bed?
