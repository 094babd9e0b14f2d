prompt: Tell me about a time you worked as part of a team to get a good result. What was your part?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    team player,
    collaboration,
    interdisciplinary,
    interprofessional,
    working together,
    helping coworkers,
    multidisciplinary,
  ]
model: >-
  A man recovering from a stroke needed to get out of bed, and for three days it hadn't happened. Therapy
  would arrive when he was hurting or off at a test. I was the one with him all day, so I asked my preceptor
  if I could try to line everybody up. I called the physical therapist and agreed on ten o'clock. I asked the
  aide what she'd noticed, and she told me he was much stronger before his bath, so she moved it to the
  afternoon. My part was to assess him, give his ordered pain medicine ahead of time with my preceptor, and
  watch his blood pressure as he stood. I kept everyone posted when his scan time changed. He stood that
  morning and ate lunch in the chair, and two days later he was accepted to rehab. The aide's tip made the
  biggest difference, and I said so in rounds. It worked because we finally compared notes.
models:
  student: >-
    On my rehab rotation, a man recovering from a stroke needed to get out of bed, and for three days it
    hadn't happened. Therapy would arrive when he was hurting or off at a test. I was with him all morning, so
    I asked his nurse how I could help. I asked the aide what she'd noticed, and she told me he was much
    stronger before his bath. I passed that to the nurse, who timed his pain medicine and got the physical
    therapist for ten o'clock. My part was to move the bath to the afternoon, have the chair ready, and take
    his blood pressure before and after he stood. I read each number out to the nurse and therapist. He stood
    that morning and ate lunch in the chair, and by the next week he was taking steps. The aide's tip made the
    biggest difference, and it taught me that everyone on a team knows something the others don't.
  experienced: >-
    A man recovering from a stroke needed to get out of bed, and for three days it hadn't happened. Therapy
    would arrive when he was hurting or off at a test. I was the one with him all day, so I took on lining
    everybody up. I called the physical therapist and agreed on ten o'clock. I asked the aide what she'd
    noticed, and she told me he was much stronger before his bath, so she moved it to the afternoon. My part
    was to assess him, give his ordered pain medicine ahead of time, and watch his blood pressure as he stood.
    I kept everyone posted when his scan time changed. He stood that morning and ate lunch in the chair, and
    two days later he was accepted to rehab. The aide's tip made the biggest difference, and I said so in
    rounds. It worked because we finally compared notes.
sharper: >-
  Three of us each knew one thing about a stroke patient who couldn't get out of bed. The aide knew his bath
  wore him out. The physical therapist knew he had the strength if he wasn't guarding his shoulder. I knew
  when his pain medicine worked best, because I'd been reassessing him. For three days none of us had compared
  notes. I asked the two of them for five minutes outside his door, and we built the morning around what we'd
  pooled. I saw that he was premedicated and tracked his pressure, the therapist led the transfer, and the
  aide saved the bath for later. He stood on the first try and was accepted to rehab that week. I updated the
  night shift and put the schedule on his whiteboard, so it kept working after the three of us went home.
sharperMove: It shows what each person alone knew, making clear why the result needed a team.
avoid:
  - trap: Saying "we" from start to finish
    panelHears: You may have only been in the room.
  - trap: Telling how you carried a group that did nothing
    panelHears: You think of teammates as obstacles.
  - trap: Mentioning only the doctors and nurses
    panelHears: You overlook the aides and therapists you'll depend on.
versions:
  student: >-
    One evening at my aide job, a stomach bug hit six residents at once. The nurse needed to assess everyone,
    so I asked where I'd help most. I took vital signs and tracked fluids, and my partner handled linens and
    call lights. Every half hour I gave the nurse my numbers, and I told her immediately when one man hadn't
    urinated since lunch. Our housekeeper stayed right behind us disinfecting, which I think is why it never
    spread to the next hall. Everyone was clean, drinking and accounted for by shift change.
  newGrad: >-
    One evening we got two admissions within ten minutes while another nurse was tied up with a sick patient.
    I told my preceptor my own patients were caught up and offered to take the first set of vitals and safety
    checks on both. The aide set up the rooms, and the unit clerk chased down the orders. When one admission
    turned out to have a fever, I told the charge nurse so she could see him first. Both were settled within
    the hour, and his antibiotic started on time.
  residency: >-
    In a simulation with pharmacy and medical students, I was the bedside nurse for a patient with sepsis. Our
    first run went badly. I did tasks silently, and the debriefer said nobody knew the cultures had been
    drawn. On the second run I repeated each order back and announced when it was done, and the pharmacy
    student caught an allergy because she could follow along. We cut our time to antibiotics in half. I've
    used that habit in clinical ever since, and I'd like to keep building it in team drills with a residency
    cohort.
  experienced: >-
    We had a ventilator-dependent patient who wanted to go home, and the plan had stalled for weeks. I called
    a meeting with respiratory therapy, case management, the physician and his wife, and we listed every
    barrier with an owner beside it. I ran the family's training and checked the list daily. When the
    equipment company fell through, our case manager found another in a day, and I shifted the teaching to
    match their machine. He went home twelve days later and wasn't readmitted that year.
makeover:
  weak: >-
    I'm definitely a team player. In clinical we had a code once and everybody just worked together really
    well. We all did what needed to be done and it went smoothly. It showed me that nursing is a team sport
    and you can't do it alone.
  improved: >-
    A patient arrested on the unit during my practicum. The charge nurse assigned roles, and I said out loud
    that I could rotate in on compressions. The respiratory therapist managed the airway and told me when my
    rate drifted, which kept me effective. When I was relieved, I noticed no one was with the roommate, so I
    told my preceptor and moved him to the lounge with an aide. The team got a pulse back after three rounds,
    and the patient went to intensive care. I saw how much it helps when everyone says what they're doing.
rubric:
  - id: team
    label: Credits the team
    weight: 0.35
    ten:
      - point: Say what someone else on the team contributed
        ask: Who else was involved, and what did they do?
      - point: Describe how the team communicated or divided the work
        ask: How did you keep each other informed?
    zero: Takes all the credit or runs teammates down
    fails:
      - Refusing to help a teammate while a patient is in danger
  - id: own-part
    label: Your own part
    weight: 0.35
    ten:
      - point: Describe one specific situation the team faced
        ask: What was the team up against?
      - point: Name what you yourself did
        ask: What was your part?
    zero: Says only what the group did
    adds:
      experienced:
        ten:
          - point: Show that you coordinated others, such as by calling them in or assigning tasks
            ask: How did you pull people together?
  - id: result
    label: A shared result
    weight: 0.3
    ten:
      - point: Say what the team achieved in the end
        ask: What was the result?
      - point: Say what made the teamwork succeed or what it taught you
        ask: Why did it work?
    zero: Praises teamwork in general with no event or result
