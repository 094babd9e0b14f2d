prompt: >-
  Your patient is on a magnesium infusion for preeclampsia with severe features. At your hourly check she's
  hard to wake, her speech is slurred and she's breathing ten times a minute. What's going on, and what do you
  do?
tracks: [newGrad, residency, experienced]
keywords:
  [
    mag toxicity,
    magnesium sulfate,
    preeclampsia,
    eclampsia,
    calcium gluconate,
    reflexes,
    hypertension in pregnancy,
    L&D,
    OB,
  ]
model: >-
  I'd suspect magnesium toxicity, and the danger is that she stops breathing. I'd stop the magnesium right
  away and call for the charge nurse and rapid response from the bedside. I'd get her on her side, make sure
  her airway's open, check her saturation and give oxygen, with the bag ready. Then I'd check her reflexes and
  blood pressure, and look at her urine output, because the kidneys clear magnesium and hers may be slowing
  down. I'd have someone bring the calcium gluconate so we can give it as ordered. I'd tell the provider what
  I found and that the infusion's off, and expect a stat level. I'd also say that slurred speech in a patient
  with high pressures could be a stroke, so we don't settle on one answer too early. If she's still pregnant,
  another nurse needs to watch the baby's heart rate. I'd stay and keep counting her breaths.
sharper: >-
  It looks like magnesium toxicity. I'd shut off the infusion, call the emergency team and provider, turn her
  on her side and support her breathing with oxygen, bagging if I have to. A second nurse brings the calcium
  gluconate to give as ordered and watches the baby. Then I'd spend ten seconds testing my own theory with a
  reflex hammer. If her knee jerks are gone and her urine's dropped off, that fits magnesium, and I'd check
  the pump and bag for an error. If they're brisk, it probably isn't the magnesium. Then I'm thinking about a
  seizure nobody saw or a bleed in her brain, and I'd check her pressure, pupils and grip and ask for a stroke
  alert. I'd tell the provider which picture I've got, since the treatments go in different directions, and
  I'd stay with her until she's awake and breathing well.
sharperMove: It uses her reflexes to test the first guess and says what it would mean if they did not fit.
avoid:
  - trap: Saying that magnesium makes everyone sleepy
    panelHears: You would chart a respiratory arrest in the making as resting.
  - trap: Sending a level and waiting for the result
    panelHears: You would leave the drug running while the lab works.
  - trap: Naming the antidote and skipping her breathing
    panelHears: You know the exam answer and have not pictured the patient.
versions:
  student: >-
    I'd hit the emergency button and not leave her. With magnesium running, being that sleepy and breathing
    that slowly could mean she's had too much, and the nurse needs to stop it right away. When she came in I'd
    say, "She's on mag, she's breathing ten a minute and I can barely wake her." I'd keep rousing her, help
    turn her on her side and put the oxygen probe on. On my OB rotation I emptied the catheter bag hourly for
    a patient like this, and learned why that number matters, so I'd have it ready. The medications are the
    nurse's job.
  newGrad: >-
    Slow breathing and slurred speech on that drip point to magnesium toxicity. I'd turn the infusion off,
    call for help, open her airway and put oxygen on, then check reflexes and urine output for my report to
    the provider. I'd ask for the calcium gluconate and give it as ordered. My capstone preceptor made me find
    it at the start of every shift, and we checked reflexes together at handoff so we agreed on what normal
    felt like for that patient. I've kept both habits. I wouldn't leave her afterward, because she could slip
    again, or seize with the magnesium off.
  residency: >-
    I'd think too much magnesium, stop the drip and call my preceptor and the emergency team. I'd support her
    breathing, check reflexes and have the antidote brought for the provider's order. The skill I most want
    from a residency comes three hours before this, when her reflexes are only a little slower and her urine's
    starting to fall off. I can't learn that from a book. I'd ask to be assigned magnesium patients early,
    grade the reflexes myself, and have my preceptor repeat them without hearing my number. When we agree
    shift after shift, I'll trust my hands.
  experienced: >-
    I walked in on this while covering a break. I stopped the magnesium, called a rapid response and held her
    airway open with oxygen on. Her reflexes were absent and she'd made very little urine for three hours. I
    sent one nurse for calcium and put another on the fetal monitor. I told the physician I thought her
    kidneys had stopped clearing it, and asked for a level and a creatinine. Her pressure and neuro check
    didn't suggest a stroke. She woke within minutes of the ordered calcium. Afterward I went over the urine
    trend with her nurse, kindly, and we added it to our handoff.
makeover:
  weak: >-
    I know mag is a high-alert drug, and the patient I had in clinical felt really groggy and awful on it.
    This sounds like more than that, so I'd be concerned. I'd call the doctor and ask if they wanted to check
    a level or change the rate.
  improved: >-
    The patient I had in clinical was groggy on magnesium, but she woke easily and breathed normally. This is
    different, and I'd treat it as toxicity. I'd stop the infusion first and call for emergency help without
    leaving. I'd position her to keep her airway open, give oxygen and be ready to bag her. Then I'd check her
    reflexes and urine output and report it all to the provider. I'd have calcium gluconate brought in to give
    as ordered, send the level, and keep watching her breathing until she's properly awake.
rubric:
  - id: recognize
    label: Recognizes the danger
    weight: 0.35
    ten:
      - point: Say that this may be magnesium toxicity
        ask: What do you think is going on?
      - point: Stop the magnesium right away
        ask: What do you do with the infusion?
    zero: Calls it normal sleepiness or waits for a lab result
    fails:
      - Leaving the magnesium running and letting her sleep
  - id: breathing
    label: Protects her breathing
    weight: 0.3
    ten:
      - point: Call for help right away, such as the provider or rapid response
        ask: Who do you call from the bedside?
      - point: Support her breathing, such as with positioning or oxygen
        ask: What do you do for her breathing?
    zero: Does nothing about her slow breathing
    fails:
      - Leaving her alone while she is barely breathing
  - id: level
    label: Confirms and reverses it
    weight: 0.35
    ten:
      - point: Check for other evidence of toxicity, such as reflexes or a magnesium level
        ask: What would confirm your suspicion?
      - point: Get calcium gluconate ready to give as ordered
        ask: What is the antidote?
    zero: Stops the drip and does nothing more
    adds:
      experienced:
        ten:
          - point: Look for why it built up, such as low urine output or a pump error
            ask: Why might her level have climbed?
