prompt: >-
  What do you do on an ordinary shift, when nothing is going wrong, to keep your patients safe?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    patient safety,
    hand hygiene,
    two identifiers,
    fall prevention,
    infection control,
    medication safety,
    five rights,
    hourly rounding,
  ]
model: >-
  Mostly it's small things that I do the same way every time. I clean my hands going in and coming out. I
  check two identifiers against the band before any medication or specimen, even on my third day with that
  patient. At the start of the shift I trace each line from the bag to the skin and compare the pump with the
  order. For meds, I check allergies, scan at the bedside and tell the patient what each one is for. Before I
  leave a room, I turn around and look for the bed low, the call light in reach and a clear path to the
  bathroom. One morning that line check turned up a bag of plain saline hanging when the order had been
  changed overnight, so we hung the right one, told the provider and reported it. I round every hour and
  compare vitals with the trend, so I catch a change while it's small, and I ask each day whether a catheter
  or line can come out. If something doesn't match, I stop and call pharmacy or the provider.
models:
  student: >-
    It comes down to a few habits that I never skip. I clean my hands on the way into a room and on the way
    out. I check two identifiers against the band before vitals or a fingerstick, even if I was just there.
    Before I leave, I look back for a low bed, the call light in reach and nothing to trip on. I look in on my
    patients every hour and offer the bathroom, and I pay attention to whether they seem different from last
    time. During one clinical day I was helping a woman turn and saw a red spot on her heel that hadn't been
    mentioned in report. I told her nurse right then, she assessed it, and we floated both heels on a pillow.
    If anything looks off, or I'm not sure how someone's supposed to get up, I ask the nurse before I go
    ahead.
sharper: >-
  I have a set routine of clean hands, two identifiers, scanning at the bedside, and bed low with the call
  light in reach. But I know when I'm likeliest to drop it, which is right after an interruption. One day I
  was pulling meds when a family member asked for a blanket, and I came back and picked up the wrong patient's
  insulin pen. The scanner caught it. I told the charge nurse and we reported the near miss. Since then, if
  I'm interrupted, I start that check over from the patient's name. If it isn't urgent, I say, "Give me two
  minutes to finish these medications, and then I'm all yours." And when the scanner or the patient tells me
  something's off, I assume they're right until I've checked the order or called pharmacy. That costs me
  perhaps five minutes a shift.
sharperMove: Admits the moment when your routine is most likely to fail and shows the habit you built for it.
avoid:
  - trap: Saying safety is your top priority and naming no habit
    panelHears: You have the right sentiment and no routine.
  - trap: Telling a dramatic rescue story
    panelHears: You missed that the question is about prevention on a quiet day.
  - trap: Mentioning the shortcuts you take when it's busy
    panelHears: Your checks vanish on exactly the shifts that need them.
versions:
  student: >-
    I foam in and out, and I check the name and birth date against the band before I take vitals or hand over
    a tray. I do it even when I know the person well. Before leaving, I lower the bed and put the call light
    in their hand. At my aide job, that band check once stopped me from giving thin liquids to a man on
    thickened ones, because two trays had been switched. I told the nurse right away. I also ask the nurse how
    someone transfers before I get them up for the first time.
  newGrad: >-
    I try to make it automatic, so it's hand hygiene, two identifiers and a scan for every med, and a fall
    check before I walk out. I also say each medication out loud to the patient. In my last rotation, a woman
    said, "My doctor stopped that one." I held off and checked with my preceptor and the pharmacist, and it
    had been carried over from an old home list. That's why I'll stop whenever something doesn't line up. I'd
    sooner ask my charge nurse to help me catch up than trim those steps on a busy day.
  residency: >-
    My basics are clean hands, two identifiers every time, and leaving the bed low with the call light close.
    I've learned I can't always see my own drift, though. An instructor timed me scrubbing an IV hub and I'd
    done four seconds, when I would have sworn it was fifteen. I've counted out loud ever since. The habits I
    build this year are probably the ones I'll keep, so I'd ask my preceptor to watch an ordinary med pass
    unannounced now and then, especially once I start getting faster, and tell me what's slipped.
  experienced: >-
    Identifiers, scanning, hand hygiene and fall checks happen on every encounter, whoever's watching. Beyond
    that, I ask each morning what can come out, because every catheter and central line is a risk we're
    choosing to keep. I noticed our urinary catheters were staying in over weekends, so I added them to the
    charge huddle and coached newer nurses on the removal protocol. Catheter days dropped by about a quarter,
    and we went ten months without an infection. If I see a coworker skip a scan, I mention it privately and
    ask what's making it hard.
makeover:
  weak: >-
    Safety is always my number one priority. I'm a very careful, detail-oriented person, and I follow all the
    policies. On my ortho rotation we had a lot of fall risks, so I kept a close eye on everyone. I treat
    patients how I'd want my own family treated.
  improved: >-
    On my ortho rotation nearly everyone was a fall risk, so I built a routine and I use it with every
    patient. I clean my hands, check two identifiers and scan each medication at the bedside. Before I go, I
    offer the bathroom, lower the bed and put the call light in reach. One afternoon that last look showed me
    a bed alarm that had been left off after therapy, and I reset it. If I'm rushed, I ask for a hand and keep
    the routine. If an order or a label looks wrong, I stop and ask.
rubric:
  - id: habits
    label: Names real safety habits
    weight: 0.4
    ten:
      - point: Confirm the patient's identity before care or medication
        ask: How do you know you have the right patient?
      - point: Show that your checks are routine, such as doing them every time or every shift
        ask: How do you keep from skipping steps on an easy day?
    zero: Says safety matters but names no habit
    fails:
      - Skipping patient identification or medication checks on purpose to save time
    adds:
      licensed:
        ten:
          - point: Name a medication check, such as scanning, allergies or pump settings
            ask: What do you check when you give medications?
  - id: surroundings
    label: Prevents common harms
    weight: 0.3
    ten:
      - point: Name a fall prevention habit, such as a low bed or a clear floor
        ask: What do you do to prevent falls?
      - point: Name an infection prevention habit, such as hand hygiene
        ask: What do you do to prevent infection?
    zero: Says nothing about preventing falls or infection
  - id: ownership
    label: Stays ahead of trouble
    weight: 0.3
    ten:
      - point: Watch for early changes, such as by rounding, reassessing or following vital signs
        ask: How do you notice a problem while it's still small?
      - point: Share safety concerns with the team, such as speaking up when something seems off
        ask: What do you do when something doesn't look right?
    zero: Waits for something to go wrong before paying attention
    adds:
      experienced:
        ten:
          - point: Head off a risk early, such as removing unneeded lines or raising a concern
            ask: Which risks do you deal with before they cause harm?
