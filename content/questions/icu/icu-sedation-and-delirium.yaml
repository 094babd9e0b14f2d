prompt: >-
  It's the middle of the night. Your intubated patient was calm yesterday, and now she's restless, pulling at
  her lines and not following commands. A coworker says to just turn up the sedation. How do you handle it?
tracks: [student, newGrad, residency, experienced]
keywords:
  [ICU delirium, CAM-ICU, RASS, agitation, sedation, propofol, ventilator, intubated, CPOT, critical care]
model: >-
  I'd ask that coworker to stay and help me protect the tube while I work out what's changed. She can't tell
  me she's short of air, so I'd check her saturation, breath sounds and vitals first. Then I'd score her pain
  from her face and muscle tension, and look for simple things, like a blocked catheter or low blood sugar.
  I'd check her pupils and that she's moving both sides, then score her agitation and screen for delirium. All
  along I'd be telling her who I am, where she is and why there's a tube in her throat. If she's hurting, I'd
  treat that first with what's ordered. She may need more sedation, and I'd titrate to the ordered goal, but
  going deeper than that can mean more delirium and more days on the ventilator. Because this is new, I'd tell
  the provider tonight and ask for a review of any drugs that could be feeding it. Once she settles, I'd dim
  the lights and group my care so she gets some real sleep.
models:
  student: >-
    I'd call her nurse to the bedside right away, because this is a change from yesterday and she needs to be
    assessed. I'd tell the coworker that I can't adjust a drip as a student, and that more sedation could
    cover up whatever's wrong. She might be in pain, short of oxygen or getting delirious, and she has no way
    to say so. While I waited, I'd stay next to her and hold her hands gently so she can't reach the tube. I'd
    use her name and tell her, slowly, that it's nighttime, she's in the ICU and the tube is helping her
    breathe. When the nurse came, I'd report what I'd seen, including when it began, whether she was grimacing
    and what the monitor showed. I'd expect her to check for pain and screen for delirium. Then I'd help
    reposition the patient and get the room dark and quiet.
sharper: >-
  I'd say, "Hold her hands with me for two minutes, and let's see what she's telling us." With the tube safe,
  I'd check oxygen, vitals, pupils, pain, glucose and her catheter, then score her agitation and screen for
  delirium, talking to her calmly throughout. I'd treat pain as ordered and titrate only to the sedation goal.
  Then I'd look at the calendar. If she came in two or three days ago and was calm until now, I want to know
  what she's stopped getting. I'd compare her home medications with what's ordered and check her alcohol
  history, because withdrawal shows up about then, and more sedative could hide it for days. I'd call the
  provider with the change and anything missing from that list. For the rest of the night I'd keep it dark and
  quiet, and I'd leave a note asking her family to bring in her glasses.
sharperMove: It uses the timing of the change to look for withdrawal or a missed home medication.
avoid:
  - trap: Agreeing to turn up the drip so that she can rest
    panelHears: You could cover up low oxygen, pain or a new infection.
  - trap: Calling it ICU psychosis and saying everyone gets it
    panelHears: You see an acute change in the brain as a nuisance.
  - trap: Refusing any sedation on principle
    panelHears: You would risk her airway to make a point.
versions:
  student: >-
    I'd call her nurse in right away and stay close, gently keeping her hands from the tube. Sedation isn't
    something I can change, whoever suggests it. I'd tell the nurse what's different from yesterday and
    anything that might explain it, like grimacing or a lower oxygen reading, since more medicine could hide
    that. I've worked nights as a sitter, and one man who'd been thrashing for an hour calmed down once we put
    his hearing aids in. So I'd speak slowly, tell her she's in the hospital, and ask whether we could turn
    the lights down.
  newGrad: >-
    I'd thank my coworker and ask her to guard the tube while I assess. I'd check oxygenation, score pain and
    do our delirium screen before deciding about the drip. A restless patient in my practicum turned out to
    have a kinked catheter and a very full bladder, and sedation would only have hidden it. If this patient's
    still above her ordered goal after I've dealt with pain, I'd titrate as written. I'd keep reorienting her
    in a low voice, and I'd call the provider, because not following commands is a change in her neuro exam.
  residency: >-
    I'd keep her hands away from the tube, tell her calmly where she is, and get my preceptor to assess with
    me. We'd look at oxygen, pain and a delirium screen before any change to the drip, since deep sedation can
    make confusion last longer. The provider should hear about it tonight. I wrote my senior paper on sleep in
    the ICU, but when I tried the screen on a real patient my instructor got a different result, because I'd
    rushed the attention test. I'd like my first several screens in the residency checked against someone
    experienced.
  experienced: >-
    A newer nurse asked me the same thing recently, so we went in together and I had him guard the tube. Her
    oxygen and pain scores were fine, but she screened positive for delirium, with a new fever and thicker
    secretions. I reoriented her, kept sedation at the ordered goal and showed him how going deeper would've
    buried those clues. I called the resident, asked for an infection workup and questioned a benzodiazepine
    still on her list. On rounds I pushed for daytime mobility and protected sleep. She was treated for the
    infection, cleared in two days and was extubated on the third.
makeover:
  weak: >-
    I don't love oversedating people. My grandfather got really confused in the ICU and it was hard on our
    family. I think I'd try to calm her down first and see how it goes, and if that didn't work I'd use
    whatever was ordered so she could get some rest.
  improved: >-
    My grandfather got badly confused in the ICU, and it turned out his oxygen was low, so I look for a reason
    first. I'd have my coworker keep the tube safe while I check her saturation, vitals and pain, then screen
    for delirium. I'd tell her where she is and that we're staying with her, which is what helped him most. If
    she still needed sedation, I'd titrate to the ordered goal and no deeper, because too much can prolong the
    confusion. And I'd call the provider that night to report that she's stopped following commands.
rubric:
  - id: cause
    label: Looks for the cause
    weight: 0.35
    ten:
      - point: Consider a physical cause, such as pain or low oxygen, before more sedation
        ask: What could be making her restless?
      - point: Consider that this may be delirium
        ask: What might new confusion in the ICU be?
    zero: Turns up the sedation without asking why she is restless
    fails:
      - Giving more sedative than is ordered just to keep her quiet
  - id: safety
    label: Keeps her safe and calm
    weight: 0.3
    ten:
      - point: Keep her from pulling out the tube and lines
        ask: How do you keep her safe right now?
      - point: Calm her without drugs, such as by telling her where she is
        ask: What can settle her besides medication?
    zero: Does nothing to protect the tube or comfort her
    fails:
      - Tying her down as a punishment or for staff convenience
  - id: level
    label: Questions the sedation and reports
    weight: 0.35
    ten:
      - point: Say why simply adding sedation is risky, such as hiding a problem or worsening delirium
        ask: Why not just turn it up?
      - point: Report the change, such as to her nurse or the provider
        ask: Who needs to know about this change?
    zero: Follows the coworker's advice and reports nothing
    adds:
      student:
        fails:
          - Changing the sedation rate yourself as a student
      licensed:
        ten:
          - point: Base any sedation on the ordered goal or a sedation score
            ask: What guides how much sedation she gets?
      experienced:
        ten:
          - point: Work on what feeds the delirium, such as reviewing her medications or protecting sleep
            ask: What would you change so tomorrow night goes better?
