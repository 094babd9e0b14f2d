prompt: >-
  You hear a thud and find your patient on the bathroom floor. She says she's fine and just wants help back to
  bed. What do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    falls,
    fell,
    post-fall,
    unwitnessed fall,
    neuro checks,
    incident report,
    fall prevention,
    head injury,
    patient safety,
  ]
model: >-
  I'd get down next to her, call for help and ask her to stay still while I check her over. People often say
  they're fine because they're embarrassed. I'd ask whether she hit her head and what she felt just before,
  and I'd look for bleeding, neck or hip pain, or a leg that's shortened or turned out. I'd get vitals and a
  neuro check. Nobody saw it, so I'd assume she may have struck her head. If I suspected a neck or hip injury,
  she'd stay where she is until the provider came. Otherwise we'd use a lift to get her to bed. I'd notify my
  charge nurse and the provider, mention any blood thinner, and repeat neuro checks per policy. With her
  permission, I'd call her family. Then I'd chart what I found, file a safety report, and huddle on why it
  happened, so we can change her plan with something like scheduled bathroom trips.
models:
  student: >-
    I'd pull the emergency cord to get the nurse, and I'd stay right there on the floor with her. People often
    say they're fine because they're embarrassed, so I'd tell her, "I know you want to get up, but let's keep
    you still until your nurse has checked you." I wouldn't lift her, because she could have hurt her hip or
    neck without feeling it yet. I'd ask whether she hit her head, where it hurts and whether she felt dizzy
    first, and I'd look for bleeding. When the nurse came, I'd tell her when I heard the thud, how the patient
    was lying and what she said. Then I'd take vitals while the nurse assesses her, and help with the lift
    once she's cleared to move. Afterward I'd give my account for the safety report, and help with whatever
    prevents another fall, like a bed alarm and regular trips to the bathroom.
sharper: >-
  I'd keep her where she is, call for help, and check her head, neck, hips, vitals and neuro status before we
  use the lift. The provider and charge nurse would hear right away, including whether she's anticoagulated,
  and I'd keep up the neuro checks and file the report. I'd also treat the fall as a symptom. I'd ask, "What's
  the last thing you remember before the floor?" If she says her sock slid, that's one problem. If the room
  went gray, I'm thinking about blood pressure, rhythm, sugar or bleeding, and the provider needs to know
  that. If she was hurrying because of an evening diuretic, I'd ask about moving it earlier and put a commode
  by the bed. An alarm would only tell us she's up again, so I'd want her new plan to answer the reason she
  went down.
sharperMove: Treats the fall as a symptom and matches the prevention to its cause.
avoid:
  - trap: Helping her up because she says she's fine
    panelHears: You could turn a cracked hip or an injured neck into something worse.
  - trap: Leading with the incident report
    panelHears: You're thinking about liability while she's still on the floor.
  - trap: Pointing out that she should have used the call light
    panelHears: You blame the patient, so nothing in her plan will change.
  - trap: Never asking about her head or blood thinners
    panelHears: You could miss a slow brain bleed.
versions:
  student: >-
    I'd pull the bathroom emergency cord and stay with her. I'd say, "I know the floor's cold, but please
    don't move until the nurse checks you," and put a blanket over her. I'd ask if she hit her head or hurts
    anywhere. When the nurse came, I'd tell her what I heard and how I found the patient, then take vitals and
    help with the lift. I've been through this as an aide, and at the huddle I mentioned that the resident
    always got up around five. We started offering the toilet at four thirty.
  newGrad: >-
    She stays on the floor until I've checked her head, neck and hips and gotten vitals, and I'd call my
    charge nurse in to help. During my preceptorship, a man who'd slipped kept insisting he was okay. My
    preceptor had me pull up his medication list, and he was on an anticoagulant, so the provider ordered a
    head CT. I'd report that detail up front now. I'd follow the post-fall policy for repeat neuro checks,
    complete the safety report, and make sure someone stays within arm's reach on her next bathroom trip.
  residency: >-
    I'd ask her not to move, call my preceptor, and check for head injury, hip pain and changes in her vitals.
    We'd lift her once it was safe and notify the provider. I've never done the steps that follow, so I'd want
    to go through the post-fall checklist and safety report with my preceptor beside me. I'd probably feel
    awful, and I'd ask at the huddle what I could have seen coming. My senior project was on bathroom falls,
    and I'd like to put that to use with timed toileting for her.
  experienced: >-
    I assess her where she lies, covering head, spine, hips, vitals and neuro status, while the aide brings
    the lift. If she's on an anticoagulant, I ask the provider for a head CT even when she looks perfect. That
    found a small subdural in a patient of mine last year, early enough to reverse the drug. I file the report
    and lead the huddle before the shift ends. Ours kept pointing to sleep aids and nighttime toileting, so we
    took both on with pharmacy and the night aides, and went a winter without a fall injury.
makeover:
  weak: >-
    Falls are a big deal, so I'd make sure she was okay and get someone to help me get her back in bed. We had
    one at the assisted living where I worked, and there was a lot of paperwork. I'd fill that out and remind
    her to call next time.
  improved: >-
    At the assisted living where I worked, a woman who said she was fine had broken her hip, so I'd ask this
    patient to stay still while I called for help. I'd check her head, neck and hips and get vitals before we
    moved her with a lift. I'd tell the provider and charge nurse, including whether she takes a blood
    thinner, and repeat neuro checks on schedule. Then I'd file the safety report and ask her why she got up
    alone. If it's urgency, we'd start offering the bathroom before she needs it.
rubric:
  - id: assess-first
    label: Checks her before moving her
    weight: 0.4
    ten:
      - point: Have her checked for injury before she is moved
        ask: What has to happen before she gets up?
      - point: Find out whether she hit her head
        ask: Which injury do you ask about first?
      - point: Get her vital signs taken
        ask: What gets measured?
    zero: Takes her word that she is fine
    fails:
      - Lifting her off the floor before anyone checks for injury
      - Choosing to keep the fall secret because she seems fine
  - id: escalation
    label: Follows through
    weight: 0.35
    ten:
      - point: Report the fall right away, such as to the nurse or provider
        ask: Who do you tell, and when?
    zero: Deals with the fall alone and tells no one
    adds:
      student:
        ten:
          - point: Stay with her until the nurse comes
            ask: Where are you while help is coming?
      licensed:
        ten:
          - point: Do neuro checks after the fall
            ask: What do you check in case she struck her head?
      experienced:
        ten:
          - point: Think ahead to hidden injury, such as a bleed on blood thinners or a fracture
            ask: What hidden injury are you thinking ahead to?
  - id: prevention
    label: Prevents the next fall
    weight: 0.25
    ten:
      - point: Help get the fall on record, such as in the chart or a safety report
        ask: How does the fall get recorded?
      - point: Work to prevent another fall, such as finding the cause or adding a bed alarm
        ask: What would keep her from falling again?
    zero: Blames her or changes nothing
