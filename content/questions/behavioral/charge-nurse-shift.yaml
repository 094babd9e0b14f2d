prompt: Walk us through a tough shift when you were in charge. What decisions did you make, and why?
tracks: [experienced]
keywords:
  [
    charge nurse,
    short staffed,
    staffing,
    assignments,
    acuity,
    delegation,
    leadership,
    call-outs,
    prioritization,
  ]
model: >-
  I was charge one night on a thirty-bed telemetry unit when we lost two nurses to call-outs and the emergency
  department had four admissions for us. I made the assignment by acuity, since our two sickest patients were
  next door to each other and would normally have gone to the same person. Each went to a strong nurse with a
  lighter load, and our newest got stable patients near the desk. I called the house supervisor with specifics
  and said we could safely take two admissions now and two more if she found us a nurse. I huddled the staff,
  told them the plan, and asked them to come to me early. At one, a patient went into respiratory distress, so
  I joined that nurse, called rapid response and moved her other patients to two colleagues. He transferred to
  the ICU, a float arrived at three, and we took the remaining admissions. We had no falls or missed
  medications, and everyone got a break. I filed a staffing report before I left.
sharper: >-
  One night in charge I was two nurses short with four admissions waiting, and the big decision was whether to
  take patients myself. Everyone wanted me to, and it would have lightened each load by one. But we had two
  unstable patients and a nurse just off orientation, and if I was tied up, nobody would be free when
  something went wrong. I stayed out of the count and told the team why at huddle, knowing it wasn't popular.
  I split the sickest patients between my strongest nurses, covered breaks, and got the supervisor to stagger
  the admissions until a float came. At one o'clock, on my rounds, I found the new nurse's patient working
  hard to breathe. We called rapid response, I reassigned her others, and he reached the ICU without
  arresting. Nothing else was missed that night. With a more seasoned crew, I'd have made the opposite choice.
sharperMove: It centers on one unpopular trade-off and says what would have changed the decision.
avoid:
  - trap: Describing how you took a full load and did everyone's tasks too
    panelHears: Nobody was watching the unit as a whole.
  - trap: Dividing patients evenly by number or by hallway
    panelHears: You don't match acuity to skill.
  - trap: Making the supervisor or the emergency department the villain
    panelHears: You'll fight other departments when we need you to negotiate.
versions:
  student: >-
    I haven't been in charge, but I was the most senior aide on an evening when a snowstorm kept half our
    staff home. I told the charge nurse which residents needed two people and which were likely to fall, and
    asked how she wanted us divided. We did those residents first, in pairs. I checked on our newest aide
    every hour and reported back to the nurse about what was still undone. Everyone was fed, turned and safely
    in bed by ten, and I saw how much a charge nurse depends on accurate updates.
  newGrad: >-
    I haven't held the charge role, and I wouldn't expect to for a while. In my leadership practicum I did
    coordinate four patients with an aide on a short-staffed day. I saw the one with new confusion first,
    since he was the biggest risk, and gave the aide a clear list for the stable ones. When I noticed she was
    swamped, I took back two tasks. I told the charge nurse early that we couldn't absorb an admission, and
    she rerouted it. Everyone's care was done safely and on time.
  residency: >-
    I shadowed a charge nurse on a day with three call-outs, and she had me draft the assignment. I gave
    everybody five patients. She showed me that I'd handed one nurse two fresh post-ops and a transfusion, so
    I redid it by how sick people were and who had the experience. We checked in with each nurse every two
    hours, and the day ended with no safety events. In residency I want to get solid with my own assignment
    first and learn to give my charge nurse useful updates.
  experienced: >-
    On a weekend in charge, a pipe burst and we had to empty six rooms while a patient down the hall was
    becoming septic. I put my most experienced nurse with him and took her other patients off her. I called
    the supervisor for beds and extra hands, then moved the people nearest the water first, with one nurse
    tracking every name. I rounded on the staff every half hour and sent a shaken aide for a break. His
    antibiotics were on time and nobody was hurt. Our debrief produced a relocation checklist.
makeover:
  weak: >-
    I'm charge all the time, and we're always short. One day we had a ton of discharges and admissions and a
    nurse went home sick. I just jumped in wherever I was needed and ran all day. Somehow we made it. My team
    knows I have their backs.
  improved: >-
    I was charge on a day with nine discharges when a nurse went home sick at ten. I took her report and
    reassigned by acuity, giving her patient on a heparin drip to a senior nurse and her two stable ones to a
    newer colleague. I asked the supervisor to space our admissions thirty minutes apart and lend us a
    discharge nurse. I explained the changes at a quick huddle and checked on each person hourly. When one
    fell behind, I moved her next admission. Every patient was covered, no doses were late, and all of us got
    lunch.
rubric:
  - id: risk
    label: Decides by risk
    weight: 0.3
    ten:
      - point: Describe the specific pressures on that shift
        ask: What made the shift so tough?
      - point: Give the reason for a decision, such as which patients were most at risk
        ask: Why did you decide as you did?
    zero: Describes chaos with no decisions or reasons
    fails:
      - Assigning care to someone you know is not qualified to give it
      - Choosing to leave patients with no nurse responsible for them
  - id: coordination
    label: Coordinates the unit
    weight: 0.4
    ten:
      - point: Match the work to patient acuity or each person's skill
        ask: How did you divide the patients?
      - point: Ask for outside help, such as from the supervisor, with staffing or patient flow
        ask: Who did you call, and what did you ask for?
      - point: Say how you handled a specific problem that came up during the shift
        ask: What went wrong, and what did you do?
    zero: Tries to carry the whole shift alone
  - id: team
    label: Brings the team through
    weight: 0.3
    ten:
      - point: Support the staff, such as with a huddle, check-ins or hands-on help
        ask: How did you look after your team?
      - point: Say how the shift ended
        ask: How did it turn out for patients and staff?
    zero: Ignores the staff and gives no outcome
