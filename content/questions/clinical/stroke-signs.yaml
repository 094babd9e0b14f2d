prompt: >-
  While you're helping a patient with lunch, you notice that one side of his face is drooping and his words
  are slurred. What do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [stroke, CVA, TIA, BE FAST, code stroke, facial droop, last known well, neuro, NIHSS, rapid response]
model: >-
  I'd treat it as a stroke. I'd move the tray away, make sure there's no food left in his mouth, and keep him
  upright with nothing more to eat or drink. I'd ask him to smile, hold up both arms and repeat a sentence,
  which takes about twenty seconds, and I'd call a stroke alert from the room and get my charge nurse. I'd
  look at the clock, and work out when he was last seen normal, because that decides which treatments he can
  have. While the team's on its way, I'd check a blood sugar, since a low one can look just like this, and get
  vitals. I'd make sure his IV works and get him ready to go straight to CT. The team will want to know about
  blood thinners and any recent surgery, so I'd have that pulled up. He may understand everything and be
  unable to answer, so I'd keep explaining what we're doing.
models:
  student: >-
    I'd think stroke, and I'd press the emergency button to get the nurse right away, because every minute
    counts. I'd stay with him, move the tray out of reach and keep him sitting upright. He gets nothing more
    to eat or drink, since he may not be able to swallow. I'd look at the clock and note when I last saw him
    talking normally, because his treatment depends on that time. While help is coming, I'd ask him to smile
    and hold up both arms. Then I'd tell the nurse exactly what I saw, like, "He was fine at five past twelve.
    Now the right side of his face is drooping, his speech is slurred and that arm drifts." She'll assess him
    and call the stroke alert. I'd get vitals and bring the glucometer, since a low sugar can look the same,
    and I'd keep telling him what's happening.
sharper: >-
  I'd stop the meal, clear his mouth, check his face, arms and speech, and call a stroke alert. Then blood
  sugar, vitals and getting him ready for CT, with nothing by mouth. The piece I can give the team that no
  scan will is when he was last normal, and that's different from when I noticed. If he was chatting clearly
  when lunch began, I've got it to the minute. If I'd only just walked in, I'd have someone ask the aide, the
  therapist and his family, "When did you last hear him speak normally?" Seeing him asleep doesn't count. So
  my report would be something like, "Last known well eleven forty, walking with therapy. Droop noticed at
  twelve fifteen. Sugar's normal, and he takes no blood thinners." With that, they can start deciding on
  treatment in the elevator.
sharperMove: Separates when he was last known well from when you noticed, and shows how you'd pin that time down.
avoid:
  - trap: Letting him rest to see whether it passes
    panelHears: You'd use up the window in which he can be treated.
  - trap: Offering a sip of water or an aspirin
    panelHears: He could aspirate, and nobody knows yet whether this is a bleed.
  - trap: Spelling out a stroke acronym and stopping there
    panelHears: You can spot a stroke but don't know what the team needs from you.
versions:
  student: >-
    I'd stop feeding him, keep him sitting up, and use the emergency button to get the nurse, telling her I
    think it could be a stroke. I'd stay and check my watch. Since I was the one with him, I might be the only
    person who knows he was talking normally ten minutes ago, so I'd make sure she hears that. I feed
    residents at my aide job, and I know to look for food tucked in the weak cheek. Then I'd get vitals and
    bring the glucometer while she checks him and calls the alert.
  newGrad: >-
    I'd take the food away, check his arms and speech, and call a stroke alert without waiting for a second
    opinion. On my neuro rotation, I saw one called for a woman whose sugar turned out to be very low. Her
    nurse apologized, and the neurologist told her to call it again next time. So I'd make the call and do the
    fingerstick while they're coming. I'd have his vitals and the time he was last normal ready, keep him from
    eating or drinking, and ask my charge nurse to help get him to CT.
  residency: >-
    I'd stop lunch, do a quick face, arm and speech check, and call the stroke alert and my preceptor. I'd
    note when he was last himself and get a glucose. I took the online stroke scale course this spring, but
    when I tried it on a real patient, the nurse told me I was coaching him through the answers and scoring
    him too well. I'd like more supervised practice in residency, and to follow a patient down to CT with the
    stroke team once, so I understand what they need from the floor.
  experienced: >-
    I'd call the stroke alert as I'm clearing his mouth and checking for arm drift. I hand off the glucose,
    vitals and transport, so I'm free to confirm last known well and start the stroke scale. I also check his
    anticoagulants and recent procedures, because those can rule out a clot-dissolving drug. My last one had
    atrial fibrillation and was two days out from surgery. I told the neurologist both at the door, so they
    added vessel imaging and went straight to clot retrieval. He went to rehab speaking in full sentences.
makeover:
  weak: >-
    Those are classic stroke signs, and time is brain. We did a community project on stroke awareness in
    school, so I know them really well. I'd do a thorough neuro assessment, keep him calm, and make sure that
    the right people were notified as soon as possible.
  improved: >-
    I taught these signs at a community fair in school, and I'd do what I told everyone there, which is note
    the time and call. I'd take away his lunch, check his smile, arms and speech, and call a stroke alert from
    the bedside. While the team came, I'd get a blood sugar and vitals and confirm when he was last seen
    normal. He'd have nothing by mouth until his swallow was screened. I'd get him ready for CT and tell him
    what's happening, since he's probably frightened.
rubric:
  - id: recognition
    label: Treats it as a stroke
    weight: 0.35
    ten:
      - point: Treat this as a possible stroke
        ask: What do you think is happening?
      - point: Note the time it began or when he was last seen normal
        ask: Which piece of timing will the team need?
    zero: Misses the stroke and ignores the timing
    fails:
      - Waiting to see whether the symptoms pass before telling anyone
    adds:
      licensed:
        ten:
          - point: Do a quick stroke check, such as arm drift or BE FAST
            ask: How do you quickly check for other signs?
  - id: bedside
    label: Keeps him safe at the bedside
    weight: 0.3
    ten:
      - point: Protect him from choking, such as by stopping all food and drink
        ask: What do you do about his lunch?
    zero: Takes no bedside action
    fails:
      - Giving him more food, a drink or pills after noticing these signs
    adds:
      student:
        ten:
          - point: Stay with him while help comes
            ask: Where are you while help is coming?
      licensed:
        ten:
          - point: Get his blood sugar checked
            ask: What else can look like a stroke, and how do you rule it out?
  - id: activation
    label: Starts the response
    weight: 0.35
    ten:
      - point: Get emergency help right away, such as the nurse or a stroke alert
        ask: Who do you call, and how fast?
    zero: Passes it on as a routine message
    adds:
      student:
        ten:
          - point: Tell the nurse what you saw
            ask: What do you tell the nurse?
      licensed:
        ten:
          - point: Prepare for the stroke team, such as with vital signs or readying him for CT
            ask: What do you get done while the team is coming?
      experienced:
        ten:
          - point: Anticipate the treatment decision, such as checking blood thinners or the clot-buster window
            ask: What will decide which treatment he can have?
