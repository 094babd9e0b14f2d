prompt: Tell us about a time you noticed that a patient was getting worse. What did you see, and what did you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    deterioration,
    deteriorating patient,
    change in condition,
    declining,
    rapid response,
    RRT,
    clinical judgment,
    critical thinking,
    early warning signs,
    SBAR,
    escalation,
  ]
model: >-
  In my final practicum I had a woman with a kidney infection who'd been sharp and chatty at breakfast. Around
  eleven she asked me twice what day it was. That wasn't her, so I took a full set of vitals. Her heart rate
  had gone from the eighties to 116, she was breathing 24 times a minute, and her pressure was down twenty
  points. She'd also made very little urine. I was worried about sepsis. I stayed with her and called my
  preceptor in, and we phoned the provider together. I gave the morning numbers and the new ones and asked him
  to come see her. He ordered cultures, a lactate, fluids and a different antibiotic. I helped get those going
  and repeated her vitals every fifteen minutes. She spent one night in step-down and went home that week. I
  learned that a small change in how someone acts is reason enough to stop and assess.
models:
  student: >-
    In clinical I had a woman with a kidney infection who'd been sharp and chatty at breakfast. Around eleven,
    while I was helping her wash, she asked me twice what day it was. That wasn't her, so I took her vital
    signs. Her pulse had gone from the eighties to 116, and her pressure was down twenty points. I stayed with
    her and called her nurse to the bedside. I said, "She's newly confused, and her numbers have changed," and
    gave her both sets. The nurse assessed her and called a rapid response. I repeated vitals when she asked,
    kept the patient calm, and let my instructor know. It was early sepsis, and the team started treatment
    within the hour. I heard the next week that she'd gone home. I learned that I don't have to know what's
    wrong before I speak up.
  experienced: >-
    Last spring I had a man two days out from a knee replacement who told me he just felt uneasy. Nothing had
    set off an alarm, but his heart rate had crept up twenty points since morning, and he was pausing for
    breath between sentences. I did a focused assessment. His lungs were clear, his saturation had slipped to
    90, and one calf was tender. Clear lungs with a new oxygen need made me think of a pulmonary embolism. I
    sat him up, started oxygen per protocol and called a rapid response, and I asked a colleague to cover my
    other patients. I gave the provider the trend, told her what I suspected, and had a good IV in before she
    ordered the scan. It showed clots in both lungs. He was on a blood thinner within the hour and went home
    five days later. It's why I look at trends, and why I take an uneasy patient seriously.
sharper: >-
  At eight, my patient was doing the crossword in pen, with a pulse of 82 and a pressure of 128 over 70. At
  eleven she asked me twice what day it was, so I rechecked. Her pulse was 116, her pressure was 104 over 58,
  and she'd barely made any urine. She had a kidney infection, and I thought it was turning into sepsis. I
  stayed, called the charge nurse in, and gave the provider those two pictures side by side, just as I've
  given them to you. He came straight up. We had cultures drawn and fluids and a new antibiotic running inside
  the hour, and I repeated her vitals until she moved to step-down. She went home that week. Now I get to know
  each patient's normal first thing, because it's the only way I'll see it change.
sharperMove: It sets the patient's baseline beside the change, so the panel hears the trend just as the provider did.
avoid:
  - trap: Saying you had a gut feeling and naming no findings
    panelHears: You may not be able to make a provider listen.
  - trap: Describing how you watched for a few hours to be sure
    panelHears: You'll wait for proof while a patient declines.
  - trap: Telling what the rapid response team did and leaving out your part
    panelHears: You may have been a bystander.
  - trap: Dwelling on how the last shift missed it
    panelHears: You care more about credit than about the patient.
versions:
  student: >-
    A resident I care for as an aide always eats with her right hand, and one morning she was using her left.
    I asked if she was okay, and her words came out thick. One side of her smile looked flat, too. I moved her
    tray away, stayed with her and called for the nurse. I told her what I'd seen, and that she'd been normal
    when I dressed her half an hour before. The nurse called 911, and the hospital was able to treat the
    stroke. Knowing her habits was what let me see it.
  newGrad: >-
    During my capstone, a man was snoring after surgery, and his wife was glad he was resting. I counted his
    breathing for a full minute and got eight. He opened his eyes when I shook him, then drifted off
    mid-sentence. I called my preceptor from the bedside, sat him up and kept telling him to breathe. We
    stopped his pain pump, put on oxygen and called a rapid response, and she gave naloxone under the
    protocol. He woke up, and his pain plan was changed. I now check how easily a sleeping patient wakes.
  residency: >-
    On my postpartum rotation, a new mother said she felt lightheaded, and I saw that she'd soaked a pad I had
    changed twenty minutes earlier. Her pulse was 118. I pressed the emergency button and told the nurse those
    three things. She found the uterus soft, began massaging it and called the hemorrhage team, while I
    weighed pads and repeated vitals. The bleeding stopped with medication, and she didn't need surgery. I'd
    almost put the dizziness down to a long labor, so now I always look before I explain something away.
  experienced: >-
    A woman with COPD had been anxious and on her call light all evening, and then she went quiet. Her
    saturation read 98, but she was hard to wake, and I found her oxygen had been turned up during a walk and
    left there. I suspected she was retaining carbon dioxide. I brought it back to her ordered range, called
    rapid response and asked for a blood gas, with respiratory therapy bringing BiPAP. The gas confirmed it.
    She was talking by morning and avoided intubation. I always go and look when a busy light stops ringing.
makeover:
  weak: >-
    I had a patient once who just didn't look right, and I had a bad feeling about his breathing. I let
    someone know and they took care of it. It turned out to be fluid. You always have to trust your gut.
  improved: >-
    In clinical, a man with heart failure who'd been lying flat that morning asked me for a third pillow. I
    noticed he could only say a few words at a time. I checked his vitals, and his saturation had dropped from
    96 to 89. I raised the head of his bed, stayed, and called his nurse in, and I gave her both readings. She
    heard crackles, started oxygen and called the provider, who ordered a diuretic. He was breathing easily by
    afternoon. Now when someone doesn't look right, I work out what has changed and report that.
rubric:
  - id: noticing
    label: Notices the change
    weight: 0.35
    ten:
      - point: Name the specific change you first noticed in one patient
        ask: What was different about the patient?
      - point: Say what you checked next, such as vital signs or symptoms
        ask: What did you look at to learn more?
    zero: Credits a gut feeling and names no signs
    fails:
      - Charting normal findings that you knew were false
  - id: response
    label: Acts and escalates
    weight: 0.4
    ten:
      - point: Alert the right person promptly, such as the nurse, provider or rapid response team
        ask: Who did you tell, and how soon?
      - point: Describe something you did for the patient, such as staying, repositioning or monitoring
        ask: What did you do at the bedside?
    zero: Waits to be sure or leaves out your own part
    fails:
      - Choosing to tell no one about a patient you knew was getting worse
    adds:
      student:
        fails:
          - Giving a medication on your own instead of getting the nurse
      experienced:
        ten:
          - point: Show your own judgment, such as what you suspected or recommended
            ask: What did you think was happening?
  - id: outcome
    label: Gives the outcome
    weight: 0.25
    ten:
      - point: Say what happened to the patient
        ask: How did it turn out?
      - point: Say what you took from it or why catching it early mattered
        ask: What has stayed with you?
    zero: Ends the story with no outcome
