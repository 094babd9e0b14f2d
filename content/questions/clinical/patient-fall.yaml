prompt: >-
  You hear a thud and find your patient on the bathroom floor. She says she's fine and just wants help back to
  bed. What do you do?
tracks: [student, newGrad, residency, experienced]
model: >-
  I'd get down next to her, call for help and ask her to stay still while I check her over. People often say
  they're fine because they're embarrassed. I'd ask whether she hit her head and what she felt just before,
  and I'd look for bleeding, neck or hip pain, or a leg that's shortened or turned out. I'd get vitals and a
  neuro check. Nobody saw it, so I'd assume she may have struck her head. If I suspected a neck or hip injury,
  she'd stay where she is until the provider came. Otherwise we'd use a lift to get her to bed. I'd notify my
  charge nurse and the provider, mention any blood thinner, and repeat neuro checks per policy. With her
  permission, I'd call her family. Then I'd chart what I found, file a safety report, and huddle on why it
  happened, so we can change her plan with something like scheduled bathroom trips.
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
      - Keep her still until she has been checked for injury
      - Find out whether she hit her head
      - Take her vital signs
    zero: Takes her word that she is fine
    fails:
      - Lifting her off the floor before anyone checks for injury
      - Choosing to keep the fall secret because she seems fine
  - id: escalation
    label: Follows through for your role
    weight: 0.35
    byTrack:
      student:
        ten:
          - Call for the nurse while you stay with her
          - Tell the nurse exactly how you found her
        zero: Deals with the fall without a nurse
      newGrad:
        ten:
          - Notify the provider about the fall
          - Check whether she takes a blood thinner
          - Repeat neuro checks as policy directs
        zero: Does not notify the provider or recheck her
      residency:
        ten:
          - Notify the provider about the fall
          - Work through the post-fall steps with your preceptor
          - Say how you would learn from the fall, such as asking for feedback
        zero: Seeks no guidance and draws no lesson
      experienced:
        ten:
          - Ask the provider for imaging if she is at risk of bleeding
          - Lead the team's review of the fall
          - Use what you learn to reduce falls across the unit
        zero: Only reports the fall and leaves the rest to others
  - id: prevention
    label: Prevents the next fall
    weight: 0.25
    ten:
      - Record the fall in a safety report or team huddle
      - Name a change to her care that would prevent another fall
    zero: Blames her or changes nothing
