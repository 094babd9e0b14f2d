prompt: >-
  You have two ICU patients. One has just pulled out his breathing tube. At the same moment, the other one's
  blood pressure alarm is ringing and her pressor bag is nearly empty. What do you do?
tracks: [newGrad, residency, experienced]
keywords:
  [
    self-extubation,
    unplanned extubation,
    prioritization,
    delegation,
    pressor,
    two emergencies,
    airway,
    teamwork,
    critical care,
  ]
model: >-
  I go to the man who's lost his airway, because he could stop breathing in the next minute. But the other
  patient can't wait either, since her pressure could crash without that drip, so I'm calling out as I move.
  I'd pick a nurse by name and say, "Her pressor's about to run dry and her pressure's alarming. Please assess
  her and hang the next bag." I'd want to hear a yes. With him, I'd check whether he's moving air, sit him up,
  put oxygen on and bag him if he isn't breathing well, while someone gets respiratory therapy and the
  provider. I'd pause his sedation under our protocol and have the airway cart brought in case he needs the
  tube back. I'd make sure the charge nurse knows I've got two emergencies. Once the airway team has him and
  another nurse can stay, I'd go back to her, get an update from whoever covered, and check her pressure and
  the pump myself.
sharper: >-
  The lost airway gets me, since he has the least time. On the way I hand the other patient to one nurse by
  name, asking her to assess, hang the next pressor bag and tell me it's done. I check his breathing, give
  oxygen, bag him if he needs it, and have respiratory therapy, the provider and my charge nurse called. When
  he's safe and covered, I get an update on her and recheck the pressure and pump myself. I'd also own the
  part I could've prevented. That drug wears off in minutes, so it shouldn't ever get close to empty. At the
  start of a shift I work out when each critical drip will run out, order the next bag early and set the pump
  to warn me with time to spare. Then the nurse who runs in for me finds the replacement already there.
sharperMove: It adds the start-of-shift habit that keeps one of the two emergencies from happening at all.
avoid:
  - trap: Describing how you would run between both patients
    panelHears: You would rather look capable than get each patient a nurse.
  - trap: Choosing the airway and never mentioning the second patient again
    panelHears: You do not realize how quickly pressure collapses when a pressor stops.
  - trap: Saying you would yell for somebody to help
    panelHears: You would draw everyone to one bedside and leave nobody to hang the bag.
versions:
  student: >-
    The man without his tube comes first, because breathing can't wait. I'd hit the emergency button and shout
    for his nurse, and I'd tell the next RN I saw that the other patient's pressure is alarming and her drip's
    almost out. I can't hang that bag or manage an airway. I can watch his breathing, pull the oxygen mask and
    bag off the wall, and bring the cart. Working as a tech, I've seen a whole unit crowd into one doorway, so
    I'd check afterward that a nurse really did get to her.
  newGrad: >-
    I'd take the airway, since he has the least time, and I'd ask the nurse next to me to take over the
    pressor and assess that patient. I'd check his breathing, get oxygen on him and have the provider and
    respiratory therapy paged. Then I'd tell my charge nurse plainly that I can't cover both. In my
    preceptorship I once tried to juggle two much smaller problems quietly, and an antibiotic went in late. My
    preceptor said she'd have helped if she'd known. So I ask early, and I'd go back to check the second
    patient as soon as he's covered.
  residency: >-
    Airway first, because he may not be able to breathe alone. I'd call my preceptor to his bedside, give
    oxygen and get the airway team coming, and I'd ask the charge nurse to take the woman on the pressor and
    change her bag. Later I'd circle back for her latest pressure. The feedback I got after a two-patient
    simulation was that I asked for help so politely nobody knew it was urgent. I've been practicing short,
    direct requests ever since. I'd like to keep drilling that in your residency and debrief the real ones,
    because I expect my voice to shake the first time.
  experienced: >-
    I had nearly that night last winter. I took the self-extubation because he had stridor, and I sent our
    most seasoned nurse to my other patient with the pressure goal and where the spare bag was. I had the
    clerk page anesthesia and a newer nurse bring the airway cart while I bagged. He was reintubated, and her
    pressure dipped only briefly. After I'd reassessed her, I told the charge nurse that the pair was no
    longer safe for one person, and we split it. I also filed the event report, which led us to check tube
    holders at every handoff.
makeover:
  weak: >-
    That would be really stressful, but I'm good at multitasking from waiting tables. They're both important,
    so I'd use my ABCs and prioritize. I'd work as fast as I could, and hopefully somebody would be around to
    give me a hand, since ICU is all about teamwork.
  improved: >-
    Waiting tables taught me that when two things land at once, you hand one to a particular person. I'd go to
    the man who pulled his tube, because he may not be breathing. On the way I'd ask the nearest nurse to
    assess my other patient and hang her next pressor bag, and I'd wait for the yes. I'd check his breathing,
    give oxygen and get respiratory therapy and the provider in. I'd let the charge nurse know that both of my
    patients are in trouble. When he's stable and someone's with him, I'd go see her pressure for myself.
rubric:
  - id: priority
    label: Puts the airway first
    weight: 0.35
    ten:
      - point: Go to the patient who lost his breathing tube first
        ask: Which patient do you go to yourself?
      - point: Check how well he is breathing on his own
        ask: What do you check when you reach him?
      - point: Support his breathing, such as with oxygen or a bag and mask
        ask: How do you help him breathe?
    zero: Makes no choice between the two patients
    fails:
      - Pushing the breathing tube back in yourself
  - id: coverage
    label: Covers the second patient
    weight: 0.35
    ten:
      - point: Have another nurse cover the second patient, such as by hanging a new pressor bag
        ask: Who looks after the other patient, and what do they do?
      - point: Recognize that the second patient cannot wait either
        ask: What happens to her if that bag runs dry?
    zero: Forgets the second patient or tries to cover both alone
    fails:
      - Asking an aide or a visitor to change the pressor bag
  - id: level
    label: Uses the team and follows up
    weight: 0.3
    ten:
      - point: Call the provider or respiratory therapy for the airway
        ask: Who do you need for his airway?
      - point: Follow up once the crisis passes, such as by rechecking the second patient
        ask: What do you do once he's safe?
    zero: Keeps quiet about being overloaded
    adds:
      experienced:
        ten:
          - point: Anticipate reintubation, such as by having airway equipment brought
            ask: What do you get ready in case he tires?
