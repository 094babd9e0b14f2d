prompt: Tell us about a time you caught an error before it reached the patient.
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    near miss,
    good catch,
    med error,
    medication safety,
    patient safety,
    five rights,
    attention to detail,
    incident report,
  ]
model: >-
  I was pulling morning medications with my preceptor, and the order was for hydroxyzine. I read each package
  against the record before I leave the medication room, and the one in my hand said hydralazine. It had come
  out of the correct pocket. That patient's blood pressure already ran low, so it could have put her on the
  floor. I stopped, set it aside and asked my preceptor to read it too. We checked the order again, then
  called pharmacy, and they found several more mixed into the same pocket. They cleared it and sent the right
  drug, and she got it about fifteen minutes late. I filed a near-miss report even though nothing had reached
  her, because the next nurse would have opened that same drawer. The two packages looked almost identical,
  and anybody restocking could have done it. Pharmacy ended up changing how those two are stored and labeled.
  It's why I read every label, whichever pocket it came from.
models:
  student: >-
    I was passing lunch trays in clinical, and I check each ticket against the wristband and the sign over the
    bed. One man's sign said thickened liquids, because of a stroke, but his tray had regular coffee and thin
    soup. He could have aspirated on the first sip. I told him I wanted to double-check his lunch, carried the
    tray back out, and went straight to his nurse. She looked up the order and found that speech therapy had
    changed his diet that morning, after the kitchen printed its tickets. She called for the right tray, and
    he ate about twenty minutes late. I told my instructor and gave the nurse the details for a near-miss
    report, since the same timing could catch anyone. It showed me why we do that check on every tray, even
    when the cart is full and the food's getting cold.
  experienced: >-
    I was pulling one patient's morning medications, and the order was for hydroxyzine. I read each package
    against the record before I leave the medication room, and the one in my hand said hydralazine. It had
    come out of the correct pocket. That patient's blood pressure already ran low, so it could have put her on
    the floor. I stopped, set it aside and checked the order again. I warned the charge nurse so nobody else
    would pull from that drawer, then called pharmacy, and they found several more mixed into the same pocket.
    They cleared it and sent the right drug, and she got it about fifteen minutes late. I filed a near-miss
    report even though nothing had reached her, because the next nurse would have opened that same drawer. The
    two packages looked almost identical, and anybody restocking could have done it. I took it to our safety
    huddle, and pharmacy changed how those two are stored. It's why I still read every label after all these
    years.
sharper: >-
  I once pulled hydroxyzine from the right pocket of the cabinet and found I was holding hydralazine. I only
  saw it because I read every label against the record. My patient's pressure was already low, so I stopped
  and had the charge nurse verify it against the order. Then I asked her, "Who else has had something out of
  this pocket?" We called pharmacy, and while they cleared the drawer, they ran the list. One other nurse had
  pulled from it ten minutes earlier. I found her in the hall with the package still unopened, and it was the
  wrong drug too. Both patients got the correct medication. I wrote the near-miss report about the look-alike
  packaging, since anyone could have mixed them up, and pharmacy changed how they're stored. Whenever I catch
  something now, I ask who else it could be heading toward.
sharperMove: It asks who else the same error could reach, which protects a second patient.
avoid:
  - trap: Making the story about how careless a coworker was
    panelHears: People will hide their errors from you.
  - trap: Saying there was nothing to report because nothing happened
    panelHears: The same trap will be waiting for the next nurse.
  - trap: Putting the catch down to luck or a gut feeling
    panelHears: You have no routine that would catch it twice.
versions:
  student: >-
    I was helping a patient into a wheelchair for a scan when I did the name and birth date check we're
    taught. The last name matched the transport slip, but the birth date didn't. He'd have had someone else's
    test. I asked the transporter to wait and got the nurse right away. She confirmed we had two patients with
    the same last name and sent for the right one. I gave her the details for the safety report, and the unit
    put name alerts on both charts. It was an easy mix-up for anyone to make.
  newGrad: >-
    Before starting a new antibiotic in my practicum, I asked about allergies, as I do every time. The chart
    said none, but my patient said penicillin had once made her throat swell. The drug I was holding was a
    penicillin. I didn't hang it. My preceptor and I confirmed the history, called the provider and pharmacy,
    and got a different order. We updated her allergies and banded her, and I filed a near-miss report. She'd
    been too sick to answer when she was admitted, and the report led to a prompt to ask again.
  residency: >-
    I was about to give a potassium supplement with my preceptor when I looked at the labs first and saw the
    morning level had just come back high. We held it and called the provider, who stopped the order, and we
    reported it as a near miss. The order had simply outlasted the need. Afterward my preceptor asked which
    labs went with my other medications, and I only knew half. I started a pocket list that night. Linking
    drugs to labs is something I'd like to be drilled on in residency.
  experienced: >-
    On an independent double check of a heparin infusion, I noticed the weight seemed far too high for the
    small woman in the bed. Pounds had been entered as kilograms, so she'd have received about double. I held
    the start, reweighed her, and had the provider and pharmacist correct the order. After reporting it, I
    checked our beds and found that several defaulted to pounds, which set up anyone using them. I worked with
    biomed to lock them to kilograms and taught it at huddles. We had no repeat that year.
makeover:
  weak: >-
    I'm very detail oriented, so I catch things a lot. One time some lab tubes were about to get the wrong
    labels because somebody left theirs on the printer. Luckily I noticed and it was fine. You really can't
    trust that other people did their job.
  improved: >-
    In my practicum I was about to draw morning labs, and I checked each label against the wristband at the
    bedside. Two of the three belonged to another patient. Either person could have been treated on the wrong
    results. I stopped before the draw, showed my preceptor, and we verified the orders and reprinted.
    Everyone shared one printer, so strips came out joined together, and any of us could have torn off the
    wrong ones. I filed a near-miss report. The right blood went down with the right labels, and the manager
    added a blank spacer between patients.
rubric:
  - id: catch
    label: Shows the catch
    weight: 0.35
    ten:
      - point: Name the specific error you caught
        ask: What was wrong?
      - point: Name the check or observation that revealed it
        ask: How did you notice?
    zero: Gives no specific error or credits luck
    fails:
      - Going ahead with care you knew was wrong for the patient
      - Covering up a near miss to protect yourself or a coworker
  - id: report
    label: Stops and speaks up
    weight: 0.35
    ten:
      - point: Stop or hold the task before it reaches the patient
        ask: What did you do the moment you noticed?
      - point: Take it to the right person, such as the nurse, pharmacist or provider
        ask: Who did you check it with?
    zero: Works around the error and tells no one
    adds:
      experienced:
        ten:
          - point: Act to prevent a repeat, such as by filing a near-miss report
            ask: What did you do to protect the next patient?
  - id: safety-minded
    label: Thinks about safety
    weight: 0.3
    ten:
      - point: Say how the error was corrected
        ask: How was it put right?
      - point: Say why the catch mattered, such as the harm avoided or the lesson
        ask: What could have happened, or what did it teach you?
    zero: Blames a coworker and ignores the risk to the patient
