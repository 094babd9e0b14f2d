prompt: >-
  EMS calls in a driver from a high-speed crash, five minutes out. She's confused, her heart rate is 130 and
  her pressure is 84 over 50. What do you do before she arrives, and in the first few minutes after?
tracks: [student, newGrad, residency, experienced]
keywords:
  [ER, ED, trauma, MVC, car accident, hemorrhagic shock, primary survey, ABCDE, massive transfusion, TNCC]
model: >-
  With that pulse and pressure, I'm expecting shock from blood loss. I'd make sure the trauma team's activated
  and the blood bank knows, and ask someone to cover my other patients. Then I'd gown up, test the suction and
  oxygen, set out large IVs and get the warmer going. I'd make sure we each know our role before the doors
  open. When she arrives, I'd listen to the medics' report. Any major bleeding gets controlled immediately,
  and then we go through airway with her neck protected, breathing, circulation and her neuro status, before
  anyone gets distracted by a broken leg. I'd get two large lines in and a sample to the blood bank, and I'd
  expect emergency blood early, possibly massive transfusion. I'd repeat each order back and say when it's
  done. We have to undress her, so I'd cover her with warm blankets and keep calling out her vitals.
models:
  student: >-
    With that pulse and pressure, and her confusion, I'm thinking shock from blood loss. I'd make sure my
    nurse has heard the report so the trauma team gets called, and ask her where she wants me. In those five
    minutes I could put on protective gear, bring warm blankets, and help set out oxygen, suction and IV
    supplies. When the patient arrives, I'd stay quiet for the medics' report. The team will control any major
    bleeding and go through airway with her neck protected, breathing, circulation and neuro status, before
    anyone looks at a broken leg. I'd expect the nurses to place two large IVs and start blood early. My part
    would be the support jobs, like attaching monitor leads, running samples and keeping her covered and warm.
    I'd repeat each request back and say when it's done, and I'd speak up right away if it's something I'm not
    cleared to do.
sharper: >-
  I'd assume hemorrhage, confirm the trauma activation, alert the blood bank and check the suction, airway
  gear and warmer. I'd get my role from the team leader and flag anything I haven't done before. Then I'd use
  the last minute to ask one question out loud. "If we can't get a line in two tries, what's our next move?"
  Her veins will be flat, and I'd rather have the intraosseous kit on the counter than hunt for it while
  blood's waiting. When she rolls in, we hear the medics, stop any major bleeding, and check airway, breathing
  and circulation in order with her spine protected. I repeat orders back and report each one done, including
  when I've missed. "Second attempt failed, going to the backup." I keep her covered and warm, since cold
  blood doesn't clot well, and I call out each new pressure.
sharperMove: It has the team agree on a backup for the likeliest snag before the patient arrives.
avoid:
  - trap: Starting the answer when the patient comes through the door
    panelHears: You would waste the only five calm minutes you get.
  - trap: Saying you would jump in wherever you are needed
    panelHears: You will be in someone's way while your own job goes undone.
  - trap: Going to the most dramatic injury or straight to the scanner
    panelHears: You could miss a failing airway or move a patient who is still in shock.
versions:
  student: >-
    With that pulse and pressure she could be bleeding inside, so I'd expect a full team and I'd ask the nurse
    where she wants me. Beforehand I could bring warm blankets and check that supplies are stocked. On my ED
    rotation I was the runner for a motorcycle crash. I stood behind the line while they checked airway,
    breathing and circulation, and when I was sent for the blood cooler, I repeated the request and announced
    it when I got back. I'd do the same here, and if I were handed a task I'm not cleared for, I'd say so
    immediately.
  newGrad: >-
    I'd check that the trauma alert went out and get the bay ready for someone in shock, with oxygen, suction,
    IV supplies and warm blankets. I'd ask the lead which job is mine. In my practicum I was put on the
    monitor, and when the cuff wouldn't read I kept recycling it in silence. My preceptor told me afterward
    that no reading was the most important news in the bay. So while the team works through bleeding, airway,
    breathing and circulation, I'd say what I find loudly, repeat back orders and tell them if I'm stuck.
  residency: >-
    She sounds like she's in shock from blood loss. I'd help set up the airway equipment and warmer once the
    team's been called, and take one role beside my preceptor. We'd control bleeding and check airway,
    breathing and circulation before anything else, and I'd repeat back what I'm asked to do. I volunteered as
    a patient in a disaster drill, and lying there I could hear how much calmer the practiced teams were. I'd
    like to get there in stages, first observing, then placing lines, then taking the trauma course, with five
    minutes of feedback after each case.
  experienced: >-
    I'd activate the team and run a quick briefing, with one nurse on access, one on the rapid infuser and one
    recording. With those vitals I'd ask for emergency blood in the bay and have the pelvic binder open. On a
    rollover last year, the airway and breathing were fine, but her pressure sagged again after the first
    blood just as we were packing up for CT. I said I didn't think she was safe to travel and asked for
    massive transfusion and a repeat ultrasound. She went to the OR for her spleen and survived. I led the
    debrief afterward.
makeover:
  weak: >-
    I got to watch a trauma in clinical and it was incredible how everyone came together. I do well under
    pressure. I'd get my gloves on and be ready to jump in and help with whatever the doctors needed, and we'd
    work on getting her stabilized as fast as possible.
  improved: >-
    In the trauma I watched in clinical, most of the work happened before the patient came. So I'd confirm the
    team's been paged, check the suction and oxygen, and set up IV supplies and the warmer, because her vitals
    suggest she's losing blood. I'd ask the leader for my role and be honest if I hadn't done it before. Once
    she's in, we'd stop any heavy bleeding and check airway, breathing and circulation in that order. I'd stay
    with my job, repeat orders back and tell the leader when each one's finished.
rubric:
  - id: prepare
    label: Uses the five minutes
    weight: 0.3
    ten:
      - point: See that the trauma team is called or assembled
        ask: Who needs to be there?
      - point: Name equipment you get ready, such as oxygen, suction, IV supplies or warm blankets
        ask: What do you set up?
    zero: Does nothing until the patient arrives
  - id: threats
    label: Treats the biggest threats first
    weight: 0.35
    ten:
      - point: Recognize that she may be in shock from bleeding
        ask: What do those vital signs tell you?
      - point: Start with the primary survey, such as airway, breathing and circulation
        ask: What gets checked first when she arrives?
    zero: Focuses on visible injuries or paperwork and misses the shock
    fails:
      - Walking away and leaving her unattended while she is in shock
  - id: level
    label: Plays your part on the team
    weight: 0.35
    ten:
      - point: Settle roles, such as by confirming your own or assigning them
        ask: How do you know who does what?
    zero: Has no clear job once she arrives
    adds:
      student:
        ten:
          - point: Take on support tasks, such as bringing blankets or supplies
            ask: What can you do as a student?
      licensed:
        ten:
          - point: Get IV access for blood or fluids
            ask: What does she need for her circulation?
          - point: Keep up supportive care, such as warming her or repeating vital signs
            ask: What do you keep doing as the team works?
      experienced:
        ten:
          - point: Anticipate what comes next, such as massive transfusion or surgery
            ask: What are you thinking ahead to?
