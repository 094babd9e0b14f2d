prompt: >-
  You find a patient unresponsive and not breathing normally. What do you do, and what's your role once the
  code team arrives?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    code blue,
    CPR,
    BLS,
    ACLS,
    cardiac arrest,
    respiratory arrest,
    rescue breaths,
    AED,
    crash cart,
    resuscitation,
  ]
model: >-
  I'd shake and shout, hit the code button, and feel for a carotid pulse for no more than ten seconds. Gasping
  doesn't count as breathing. I know code status from report, so if they're a full code with no definite
  pulse, I'd flatten the bed and start compressions, hard and fast, thirty to every two breaths with the bag
  and mask. If there is a pulse, I'd open the airway, give a rescue breath every six seconds and recheck the
  pulse every two minutes. As people come in, I'd send one for the cart and put another on the bag, and we'd
  get the defibrillator pads on so we can shock as soon as it's advised. When the team takes over, I'd stay,
  because I'm the one who knows the patient. I'd tell the leader how I found them, why they were admitted, and
  their recent labs and medications. Then I'd take whichever job is open, like recording or rotating on
  compressions, and repeat each instruction back.
models:
  student: >-
    I'd tap the patient and shout, press the code button and yell for the nurse without leaving the room. Then
    I'd feel for a carotid pulse for ten seconds at most. Gasping doesn't count as breathing. If they're a
    full code and I can't feel a definite pulse, I'd flatten the bed and start compressions, hard and fast,
    thirty to every two breaths with a mask. If there is a pulse, I'd tilt the head back and give one rescue
    breath every six seconds. That's all basic life support, which I'm certified in. I'd send the first person
    who comes for the defibrillator, so the pads go on early. When the team arrives, I'd tell them what time I
    found the patient and when I started. After that I'd take a job that fits a student, like trading off on
    compressions or running for supplies, and leave the medications to the nurses.
sharper: >-
  I'd check for a pulse for ten seconds at most, and if there's none and they're a full code, I'd call it and
  start compressions. With a pulse, it's rescue breaths instead. The next person brings the cart and starts
  bagging, and the pads go on right away. I've thought about the minute when the team arrives, because that's
  when the room gets loud and compressions stop while everyone sorts themselves out. So I'd keep pushing until
  someone's beside me with their hands ready, and we'd switch on a count. Then I'd go stand next to the leader
  and say, "I'm the primary nurse. Admitted with kidney failure, last seen well twenty minutes ago, potassium
  was high this morning, CPR for three minutes, no shock advised." That may hand them the cause. From there
  I'd keep the chart open for their questions, and repeat back anything I'm asked to do.
sharperMove: Focuses on the handover to the code team, where compressions often pause and the cause can get lost.
avoid:
  - trap: Running to the desk for help or the crash cart yourself
    panelHears: Nobody is doing compressions while you're gone.
  - trap: Saying you'd step out of the way once the team comes
    panelHears: The only person who knows the patient just left the room.
  - trap: Reciting the advanced drug algorithm
    panelHears: You skipped the first two minutes, which are the part that's yours.
  - trap: Implying you've run codes when you've only watched one
    panelHears: You might accept a job in a code that you can't do.
versions:
  student: >-
    I'd shout for help, press the code button and check for a pulse for up to ten seconds. If there's none and
    the patient's a full code, I'd start compressions, because my CPR card covers that even as a student. If
    they had a pulse but still weren't breathing, I'd give rescue breaths with a mask. I'd ask the first
    person in to bring the defibrillator. Once the nurses and team arrived, I'd tell them what time I found
    the patient and then do what I'm asked, like rotating on compressions or running for supplies. In the one
    code I saw on rotation, I walked the roommate out and sat with him. Medications stay with the licensed
    staff.
  newGrad: >-
    With no pulse in ten seconds and no order against resuscitation, I'd call the code and start CPR, with a
    second person bagging, and get pads on as soon as the cart came. With a pulse, I'd give rescue breaths. I
    did compressions once during my practicum. The respiratory therapist told me I was leaning on the chest, I
    fixed it, and I was grateful she said so. As the primary nurse I'd stay and give the leader the diagnosis,
    recent meds and when I found the patient. Then I'd take a job I can do well, like compressions or
    recording, and say each instruction back.
  residency: >-
    I'd check the pulse, call the code, start compressions and breaths, and use the defibrillator the moment
    it arrived. If there's a pulse, they'd get rescue breaths alone. When the team came, I'd give them the
    history and take an assigned job next to my preceptor. So far all my codes have been on manikins. As
    recorder in our last simulation, I lost track of the two-minute cycles, and my instructor suggested
    calling the times out loud, which worked. I'd like to join every mock code your residency runs, rotate
    through the roles, and sit in on the debrief after a real one.
  experienced: >-
    No pulse and full code means I call it and start compressions. With a pulse, I open the airway and give
    rescue breaths. As staff arrive, I point and assign, so you're on pads, you're bagging, you're recording.
    I run it until the team leader gets there, then give the history and my best guess at the cause. In our
    last arrest, the patient had been heavily diuresed, so I raised potassium and magnesium right away. We'd
    already shocked inside two minutes, and he walked out nine days later. I also send someone to the family,
    and I hold a short debrief, especially if it was anybody's first code.
makeover:
  weak: >-
    I'm BLS certified, so I'd call a code and do CPR. I watched one in the emergency department during school
    and it was really intense. Once the team got there, I'd mostly let them do their thing, since they're the
    experts, and I'd be around if they needed anything.
  improved: >-
    I'd check for a pulse for no longer than ten seconds, call the code and start compressions, or rescue
    breaths if there's a pulse. I'd have the next person bring the defibrillator and get the pads on. I
    watched a code in the emergency department during school, and the leader kept turning to the patient's
    nurse with questions. So when the team arrived, I'd stay in the room and tell them the diagnosis, the
    recent medications and when I found the patient. Then I'd take the job they gave me, probably compressions
    or recording, and repeat back each instruction.
rubric:
  - id: recognition
    label: Recognizes the arrest
    weight: 0.25
    ten:
      - point: Check quickly for a pulse
        ask: What do you check in the first ten seconds?
      - point: Call a code or shout for help right away
        ask: How do you get help coming?
    zero: Does not check the patient or call a code
  - id: cpr
    label: Starts resuscitation
    weight: 0.45
    ten:
      - point: Start CPR right away if there is no pulse
        ask: What do you do if there's no pulse?
      - point: Support breathing, such as with rescue breaths or a bag and mask
        ask: How does the patient get breaths, with or without a pulse?
      - point: Get the defibrillator or crash cart to the patient early
        ask: What equipment do you need in the room?
    zero: Never mentions starting CPR
    fails:
      - Waiting for the team before starting CPR on a pulseless full-code patient
      - Resuscitating a patient despite a known, valid do-not-resuscitate order
  - id: role
    label: Knows your place in the code
    weight: 0.3
    ten:
      - point: Tell the code team what you know, such as what happened or the history
        ask: What does the team need to hear from you?
      - point: Take a job in the code, such as compressions, recording or fetching supplies
        ask: What job do you take once the team is there?
    zero: Steps away once the team arrives
    adds:
      experienced:
        ten:
          - point: Direct other staff, such as by assigning roles or sending someone for the cart
            ask: How do you organize the first people who come in?
