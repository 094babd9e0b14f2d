prompt: Tell me about something you improved on your unit. How did you know it worked?
tracks: [experienced]
keywords:
  [
    quality improvement,
    QI,
    evidence-based practice,
    EBP,
    process improvement,
    shared governance,
    unit council,
    project,
    PDSA,
  ]
model: >-
  Our medical unit had seven catheter-associated urinary infections in one year, the most in the hospital. I
  audited charts for a month and found that our insertion technique was fine, but catheters were staying in
  about two days after the reason for them was gone. We already had a nurse-driven removal protocol, and
  hardly anyone used it. When I asked why, night nurses said they worried about skin breakdown and could never
  find the bladder scanner. I took that to our practice council with the infection preventionist, and my
  manager approved a three-month trial. We stocked external catheters, gave the scanner a home, and added one
  question to the morning huddle about who still needed a catheter and why. I recruited a champion on each
  shift and posted the numbers monthly. Catheter days fell by about a third, and we had two infections the
  following year. The question is now printed on the charge sheet, so it's asked whether I'm there or not.
sharper: >-
  We had seven catheter infections in a year, and my first fix didn't work. I made a poster and taught the
  removal protocol at staff meetings, and after two months our catheter days hadn't moved at all. So I came in
  on nights and asked what I'd missed. Everyone knew the protocol. They were leaving catheters in because we
  had no good alternative for incontinent patients and the bladder scanner was always missing. With my manager
  and infection prevention, I got external catheters stocked and the scanner a fixed spot, and a champion on
  each shift raised removal at huddle. Catheter days dropped by a third within the quarter, and the next year
  we had two infections. It's on the charge sheet now and still audited monthly. If I hadn't been measuring,
  I'd have gone on believing in that poster.
sharperMove: It admits a first attempt that the data proved wrong, which makes the final result more believable.
avoid:
  - trap: Naming committees you sat on
    panelHears: You attended, and someone else did the improving.
  - trap: Saying everyone felt it was better, with nothing counted
    panelHears: You don't know whether it worked.
  - trap: Changing a clinical practice on your own because approval was slow
    panelHears: You'll create risk with good intentions.
versions:
  student: >-
    Where I work as an aide, I noticed people skipping gait belts because they could never find one. For a
    week I counted, and a belt was in the room for only four of every ten transfers. I showed the charge nurse
    and suggested a hook inside each closet. She got it approved, and the other aides chose the spot and
    helped me label them. When I counted again a month later, it was nine out of ten. Checking the hook is now
    part of our room setup.
  newGrad: >-
    For my senior project, I looked at why patients on my practicum unit slept so poorly. Twelve of the twenty
    I asked blamed hallway noise and lights. I found a few studies on quiet hours and brought them to my
    preceptor and the manager, who let us try it for a month. The night staff picked the time to dim the
    lights, and maintenance fixed two squeaky carts. When I asked another twenty patients, only five
    complained. The unit kept it going after I graduated.
  residency: >-
    In my capstone I noticed that patient whiteboards were often out of date, and only eight of twenty were
    right when I checked. I proposed a reminder sign. My preceptor asked if I'd found out why first, and I
    hadn't. The nurses told me the markers kept disappearing. With the manager's okay we attached one to each
    board, and two weeks later seventeen were current. I'd like to use the residency's evidence-based project
    to learn proper measurement, especially how to tell whether a change lasts.
  experienced: >-
    Our unit was averaging four falls a month. I reviewed a year of reports and saw that most happened on the
    way to the toilet between four and six in the morning. I brought that to our manager and falls committee,
    and the night aides helped design a trial in which we offered the bathroom during early vitals and lab
    draws, when patients were already awake. I coached the holdouts and shared results monthly. We averaged
    fewer than two over the next nine months. It's now in orientation, and an aide owns the audit.
makeover:
  weak: >-
    I'm on our unit council and we've done a lot of projects. One was about discharges taking too long, so we
    came up with a checklist. People seemed to like it and I think it helped. I'm always looking for ways to
    make things better.
  improved: >-
    Our discharges were taking about four hours from order to door. I timed thirty of them and found most of
    the wait was for prescriptions and rides. I took that to our unit council and drafted a day-before
    checklist with pharmacy and case management. My manager approved a pilot on one hallway, and I cut it from
    twelve items to five after the night nurses said it was too long. In three months the average fell to two
    and a half hours. It's now part of evening report, and we review the times each quarter.
rubric:
  - id: problem
    label: Defines the problem
    weight: 0.3
    ten:
      - point: Name one specific problem you set out to fix
        ask: What was going wrong?
      - point: Say what was causing the problem or how you spotted it
        ask: What did you find when you looked into it?
    zero: Lists committees or ideas with no clear problem
  - id: change
    label: Drives the change
    weight: 0.35
    ten:
      - point: Describe the specific change you put in place
        ask: What did you change?
      - point: Get others involved, such as coworkers, the manager or a council
        ask: Who did you bring on board?
    zero: Has an idea but takes no part in carrying it out
    adds:
      experienced:
        ten:
          - point: Show that the change lasted or spread
            ask: What has become of it since?
  - id: measure
    label: Proves it worked
    weight: 0.35
    ten:
      - point: Name what you tracked to see whether it worked
        ask: What did you measure?
      - point: Give a before-and-after result
        ask: How did the numbers change?
    zero: Says it seemed better with no evidence
    fails:
      - Falsifying audit data or hiding events to improve the numbers
      - Bypassing approval on purpose to try a clinical practice on patients
