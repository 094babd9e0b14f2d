prompt: You arrive for your shift and are given an assignment that you believe is unsafe. What do you do?
tracks: [newGrad, residency, experienced]
keywords:
  [
    short staffed,
    understaffed,
    staffing ratios,
    acuity,
    workload,
    safe harbor,
    assignment despite objection,
    floating,
    refusing an assignment,
  ]
model: >-
  I'd speak to the charge nurse before I take report, while it's still easy to change. And I'd be specific,
  because "this is too much" doesn't give her anything to work with. I'd say, "I have a patient on an insulin
  drip with hourly checks, a fresh post-op and a transfusion, and I can't watch all three closely enough.
  Could I trade one for a stable patient, or have someone take the transfusion?" She may know something I
  don't, like a discharge that's about to happen. If nothing can change, I'd ask to bring in the house
  supervisor, and I'd put my concern in writing using the hospital's process. I wouldn't take on care that I'm
  not trained for. But once I've accepted patients, I don't leave them. I'd see the sickest first, work out
  with the aide what she can take on, and update charge every couple of hours so she knows early if I'm
  falling behind.
sharper: >-
  First I work out whether it's heavy or unsafe. Heavy means late baths and late charting, and I'll take my
  turn at that. Unsafe means I can name the thing that'll be missed and who it'll hurt. So before report I'd
  tell the charge nurse, "The insulin drip needs hourly checks, and I'll be in another room starting blood. I
  can safely take the other four. Could we swap that one, and I'll take the first admission?" Now she has one
  problem and an offer. If she can't fix it, I'd ask for the supervisor and file the staffing concern form,
  and I'd still ask for a nurse to cover those checks. Then I'd get to work, sickest patient first, and check
  back with her through the shift. I wouldn't walk out on anyone I'd accepted.
sharperMove: It separates a heavy assignment from an unsafe one, so the panel trusts that your objections will be real.
avoid:
  - trap: Saying you would refuse and go home to protect your license
    panelHears: You would leave the team shorter without trying to solve anything.
  - trap: Saying you never complain and always make it work
    panelHears: You would stay quiet about an unsafe load until someone got hurt.
  - trap: Arguing only from the number of patients
    panelHears: You have not looked at how sick they are or what skills they need.
versions:
  student: >-
    The closest I've come was as an aide, when I was asked to sit with a confused man who kept climbing out of
    bed and also answer lights on the hall. I told the nurse right at the start that I couldn't watch him from
    another room, and asked which she needed most. She got the charge nurse, who split the hall between two
    other aides. I stayed with him until it was settled. In clinical I'd do the same with my instructor if I
    were given care I hadn't been checked off on.
  newGrad: >-
    Imagine it's my first month off orientation, and I've got two confused patients at opposite ends of the
    hall, plus a chest tube I've never managed alone. Before accepting, I'd lay that out for the charge nurse
    and ask to trade one of the fall risks and have someone review the chest tube with me. If she couldn't,
    I'd ask for the supervisor and fill out the staffing concern form. I'd keep caring for whoever I'd taken,
    starting with the least stable, and I'd call for help at the first sign I was slipping.
  residency: >-
    I'd go to my preceptor and the charge nurse before report and name the piece I can't do safely. It could
    happen if the unit's short and someone suggests I take a full load alone in week three. I'd show them what
    I've been signed off on and offer to take three stable patients with a named backup. I'd stay and do that
    work well, most urgent first. Afterward I'd talk with the residency coordinator, partly to report it and
    partly to check my judgment, since I'm still learning the difference between stretched and unsafe.
  experienced: >-
    One night I was handed two unstable patients on opposite sides of our ICU, one of them on continuous
    dialysis. Before report, I showed the charge nurse why neither could be left and proposed a new pairing
    that freed me for the sicker one. We still needed a body, so I called the supervisor, who held a transfer
    and found a float nurse. I covered both with help until she came, and checked on our newest nurse too. I
    filed the staffing report, and later used a quarter's worth of them to get acuity scoring into our
    assignments.
makeover:
  weak: >-
    Everybody's short these days, so I kind of expect it. If I had six patients and two were really sick, I'd
    take a deep breath and do my best. I'm a hard worker and I don't mind skipping lunch. I might say
    something afterward if it was really bad.
  improved: >-
    With six patients and two of them really sick, I'd talk to the charge nurse before taking report. I'd
    explain that both need frequent reassessment and I can't be in two rooms, and ask to trade one for a
    stable patient. If she had no options, I'd ask her to call the supervisor, and I'd record my concern on
    the hospital's form. Then I'd stay and work it as safely as I could. I'd assess those two first, hand
    routine vitals on the stable patients to the aide, and tell charge as soon as anything started to slide.
rubric:
  - id: concern
    label: Raises a specific concern
    weight: 0.4
    ten:
      - point: Speak to the charge nurse right away
        ask: Who do you talk to, and when?
      - point: Say what makes the assignment unsafe, such as acuity, numbers or missing training
        ask: What exactly makes it unsafe?
      - point: Propose a fix, such as a swap or extra help
        ask: What would you ask for?
    zero: Says nothing, or only complains that it is too much
  - id: patients
    label: Keeps patients covered
    weight: 0.25
    ten:
      - point: Make sure the patients are still cared for if nothing changes
        ask: What happens to the patients meanwhile?
    zero: Loses sight of the patients during the dispute
    fails:
      - Walking out on accepted patients without handing them off
      - Performing high-risk care you are not trained for without help
    adds:
      experienced:
        ten:
          - point: Say how you would manage the load, such as prioritizing or delegating
            ask: How would you run the shift if it stays as it is?
  - id: escalation
    label: Escalates
    weight: 0.35
    ten:
      - point: Go to the supervisor or manager if the charge nurse cannot fix it
        ask: Who is next if nothing changes?
      - point: Put your concern in writing
        ask: How would you put it on record?
    zero: Gives up after one try
