prompt: >-
  While you're helping a patient with lunch, you notice that one side of his face is drooping and his words
  are slurred. What do you do?
tracks: [student, newGrad, residency, experienced]
model: >-
  I'd treat it as a stroke. I'd move the tray away, make sure there's no food left in his mouth, and keep him
  upright with nothing more to eat or drink. I'd ask him to smile, hold up both arms and repeat a sentence,
  which takes about twenty seconds, and I'd call a stroke alert from the room and get my charge nurse. I'd
  look at the clock, and work out when he was last seen normal, because that decides which treatments he can
  have. While the team's on its way, I'd check a blood sugar, since a low one can look just like this, and get
  vitals. I'd make sure his IV works and get him ready to go straight to CT. The team will want to know about
  blood thinners and any recent surgery, so I'd have that pulled up. He may understand everything and be
  unable to answer, so I'd keep explaining what we're doing.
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
      - Say that this could be a stroke
      - Establish the time he was last seen normal
    zero: Misses the stroke and ignores the timing
    fails:
      - Waiting to see whether the symptoms pass before telling anyone
  - id: bedside
    label: Keeps him safe at the bedside
    weight: 0.3
    ten:
      - Stop all food and drink
      - Get his blood sugar checked
    zero: Takes no bedside action
    fails:
      - Giving him more food, a drink or pills after noticing these signs
  - id: activation
    label: Starts the response for your role
    weight: 0.35
    byTrack:
      student:
        ten:
          - Get the nurse to the room immediately
          - Stay with him until help arrives
          - Tell the nurse what you saw
        zero: Finishes the meal or other tasks before reporting
      newGrad:
        ten:
          - Call a stroke alert or rapid response right away
          - Get him ready for an urgent CT scan
        zero: Leaves a routine message for the provider
      residency:
        ten:
          - Call a stroke alert or rapid response right away
          - Get your preceptor to the bedside
          - Name a stroke care skill you want to build in residency
        zero: Holds off on the alert for fear of being wrong
      experienced:
        ten:
          - Activate the stroke alert yourself
          - Divide the urgent tasks among coworkers
          - Tell the team what affects treatment, such as blood thinners or recent surgery
        zero: Hands the problem to another nurse
