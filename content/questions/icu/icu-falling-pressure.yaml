prompt: >-
  Your septic patient is on norepinephrine. Over the last hour the mean arterial pressure has slid from 70 to
  56, even though the drip has been going up. Talk us through your thinking.
tracks: [newGrad, residency, experienced]
keywords:
  [
    pressors,
    vasopressor,
    Levophed,
    MAP,
    hypotension,
    septic shock,
    titration,
    hemodynamics,
    arterial line,
    critical care,
  ]
model: >-
  A mean of 56 means her kidneys and brain may be going short, so I'm at the bedside and I'm calling my charge
  nurse over. I'd check whether she's responding as she was, how her skin and capillary refill look, and what
  her urine's done this hour. I'd make sure the arterial line is level and compare it with a cuff, quickly.
  Then I'd trace the drip from the bag to the patient, because a closed stopcock or a leaking connection would
  explain why going up hasn't helped. I'd keep titrating within the order, and I'd call the provider now,
  before I hit the top of the range. I'd give the pressure trend, how much the drip has climbed and what I
  found, and ask them to come see her. She could be dry, acidotic or bleeding, so I'd expect they might want a
  lactate, fluid or a second pressor. I'd read back the orders and recheck her pressure every few minutes
  until it holds.
models:
  experienced: >-
    A mean of 56 means her kidneys and brain may be going short, so I'm at the bedside and I'm calling my
    charge nurse over. I'd check whether she's responding as she was, how her skin and capillary refill look,
    and what her urine's done this hour. I'd make sure the arterial line is level and compare it with a cuff,
    quickly. Then I'd trace the drip from the bag to the patient, because a closed stopcock or a leaking
    connection would explain why going up hasn't helped. I'd keep titrating within the order, and I'd call the
    provider now, before I hit the top of the range. I'd give the pressure trend, how much the drip has
    climbed and what I found, and ask them to come see her. She could be dry, acidotic or bleeding, or her
    heart may be tiring, so I'd recommend a lactate and a gas, a check of fluid responsiveness, and adding
    vasopressin. I'd read back the orders and recheck her pressure every few minutes until it holds.
sharper: >-
  First I want to know that the number's real and the drug's getting in. I check her responsiveness, skin and
  urine output, level the arterial line, cycle a cuff and trace the tubing from bag to patient. I keep
  titrating within the order and pull in my charge nurse. Then I call while I still have room on the drip, and
  I say it like this. "Her mean's gone from 70 to 56 in an hour, and I've turned the norepinephrine up three
  times. The line's good and the cuff agrees. Her knees are mottled and she's made almost no urine. At this
  pace I'll be at the top of your order in fifteen minutes. I need you at the bedside, and I need to know
  what's next." A second pressor takes time to come from pharmacy, so those fifteen minutes count. I read back
  the plan and recheck her after each change.
sharperMove: It speaks the call aloud and tells the provider how soon the current order will run out of room.
avoid:
  - trap: Turning up the drip as the whole answer
    panelHears: You would chase the number and never ask why she needs more.
  - trap: Blaming the arterial line and spending the answer on re-zeroing
    panelHears: You look for reasons to disbelieve bad news.
  - trap: Announcing which drug you would add
    panelHears: You may not know where a titration order ends and prescribing begins.
versions:
  student: >-
    I'd get the nurse immediately and tell her the mean's down to 56 from 70. The pump is hers, so I wouldn't
    touch it, and I wouldn't flush that line either. I can look at the patient, though. I'd see whether he's
    harder to wake or his hands are colder, run a cuff pressure and read the urine in the meter. As an aide I
    once noticed a wet spot on the sheet under an IV connection, and the nurse found the line had come loose,
    so I'd mention anything like that. Then I'd keep cycling pressures while she calls the provider.
  newGrad: >-
    I'd assess him for signs of poor flow, like new confusion, cool legs and dropping urine, and confirm the
    reading with a cuff. I'd also follow the tubing all the way to the site. During my capstone we found a
    pressor line clamped after a trip to CT, and my preceptor showed me why you don't just open it and let the
    backed-up drug rush in. I'd titrate only as the order's written, have another nurse come look with me, and
    call the provider with the trend. After any new order I'd stay put and watch the next several pressures.
  residency: >-
    I'd check her alertness and skin, verify the pressure, make sure the drip's really running into her, and
    get my preceptor while we titrate within the order. The provider needs a call now with the whole hour's
    trend, and we'd recheck after every change. What I can't do yet is tell a patient who needs volume from
    one whose heart is tiring. Your hemodynamics classes run alongside the bedside months, so I'd bring this
    hour's numbers to class, say what I thought they meant and let the educator take my reasoning apart.
  experienced: >-
    When the requirement climbs like that, I assume something's changed. With one septic patient I confirmed
    the pressure, traced the line and kept titrating to the order, but he was colder, his urine had stopped
    and his belly was newly firm. I had a colleague get a backup bag and set up another lumen while I called
    the intensivist. I said I thought we had an uncontrolled source and asked about a lactate, a second
    pressor and a surgical consult. It was a perforation. I rechecked him every few minutes until we rolled to
    the OR, and he left the unit nine days later.
makeover:
  weak: >-
    That's a pretty low pressure, and we like it above 65. I had a septic patient on pressors in my practicum,
    so I know they can be touchy. I'd keep going up on the drip per the order and watch it closely, and I'd
    make sure the doctor knew about it.
  improved: >-
    The septic patient I had in practicum taught me that needing more and more pressor is a warning. I'd check
    this patient's alertness, skin and urine output, confirm the reading with a cuff, and trace the drip to be
    sure it's going in. I'd keep titrating within the order, aiming for the ordered goal, and ask my charge
    nurse to join me. Then I'd call the provider right away, say the mean has fallen from 70 to 56 despite the
    increases, and ask for a bedside visit. Whatever we start, I'd repeat the pressure every few minutes to
    see if it's working.
rubric:
  - id: verify
    label: Checks the patient and the line
    weight: 0.4
    ten:
      - point: Assess the patient, such as mental status, skin or urine output
        ask: What do you look at on the patient?
      - point: Confirm that the pressure reading is accurate
        ask: How do you know the number is real?
      - point: Check that the drip is really reaching the patient
        ask: What do you check between the bag and the patient?
    zero: Treats the number without looking at the patient or the line
  - id: follow-through
    label: Escalates early
    weight: 0.3
    ten:
      - point: Tell the provider now
        ask: Who do you call, and when?
      - point: Give specifics when you escalate, such as the pressure trend or the rising dose
        ask: What do you tell them?
    zero: Watches the pressure fall and tells no one
    fails:
      - Exceeding the ordered limit on purpose or starting a drug that nobody ordered
      - Falsifying the blood pressure in the chart
  - id: level
    label: Thinks ahead in shock
    weight: 0.3
    ten:
      - point: Consider why the drip is failing, such as low volume, acidosis or worsening shock
        ask: Why might more of the drug not be working?
      - point: Expect next steps, such as fluids, labs or a second pressor
        ask: What orders do you expect?
    zero: Keeps turning up the drip with no thought of why it is failing
    adds:
      experienced:
        ten:
          - point: Make a recommendation of your own, such as adding vasopressin or checking fluid responsiveness
            ask: What do you suggest to the provider?
