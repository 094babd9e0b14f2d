prompt: >-
  Thirty minutes after you gave an IV opioid, your post-op patient is snoring, hard to wake and breathing
  seven times a minute. What do you do?
tracks: [newGrad, residency, experienced]
keywords:
  [
    Narcan,
    naloxone,
    respiratory depression,
    opioid overdose,
    narcotic,
    morphine,
    Dilaudid,
    PCA,
    rapid response,
    sedation,
  ]
model: >-
  I'd treat that as opioid respiratory depression. I'd call their name loudly and squeeze the shoulder, tell
  them to take deep breaths, and open the airway, since that snore means it's partly blocked. I'd call a rapid
  response without leaving, and ask my charge nurse to bring naloxone. I'd check the pulse and saturation, put
  on oxygen, and use the bag and mask if they aren't moving enough air. If there's a pain pump running, I'd
  stop it, and no more sedating medication gets given. I'd give the naloxone per protocol or order. It can
  wear off before the opioid does, so even when they wake up, they need continuous monitoring and frequent
  sedation checks. I'd tell the provider exactly what I gave and when, and ask for a new pain plan, because
  they've still had surgery and they're going to hurt. Afterward I'd file a safety report and check what other
  sedatives they've had.
sharper: >-
  I'd try to rouse them, open the airway and call a rapid response from the bedside. Any opioid infusion
  stops, I support their breathing with oxygen or a bag and mask, and I give naloxone per protocol. They'd
  stay on continuous monitoring, since it can wear off first, and I'd tell the provider what I gave and ask
  for a different pain plan. One thing I wouldn't do is let a good oxygen number talk me out of any of that. A
  patient on a nasal cannula can read 96 percent while their carbon dioxide climbs. Sleepiness usually shows
  up before the breathing slows, and the saturation falls last. So for the rest of the shift I'd count a full
  minute of breaths before waking them, score their sedation, and ask for carbon dioxide monitoring. Dozing
  off mid-sentence would be enough for me to call again.
sharperMove: Explains why the oxygen reading can mislead and names the earlier signs you'd track.
avoid:
  - trap: Saying that at least they're finally getting some rest
    panelHears: You mistake an obstructed airway for good pain control.
  - trap: Turning up the oxygen and leaving it at that
    panelHears: The number will improve while the patient keeps underbreathing.
  - trap: Ending the story when the naloxone works
    panelHears: You won't be there when it wears off.
  - trap: Stressing that the dose was ordered, so it wasn't your fault
    panelHears: You're defending yourself before you've helped the patient.
versions:
  student: >-
    I wouldn't be the one giving IV opioids, but I might be the one who walks in. I'd try hard to wake the
    patient, press the emergency button and call out for the nurse. I'd tilt the head and lift the chin the
    way we learned in CPR, keep telling them to breathe, and check for a pulse. When she came, I'd say they're
    breathing seven times a minute and barely responding. She'd handle the naloxone. At my aide job I always
    count respirations on sleeping patients, because snoring can sound so peaceful.
  newGrad: >-
    I'd stimulate them, open the airway and call rapid response, then support their breathing and give
    naloxone under the protocol. Nothing else sedating goes in. I watched this happen in the recovery room as
    a student. The woman woke up and talked, and forty minutes later she was drifting off again, so I know to
    keep a monitor on and stay close. I'd give the provider the drug and the time honestly, even though I'd be
    shaken that I was the one who gave it, and ask how they want the pain managed from here.
  residency: >-
    I'd shake and shout, open the airway, and call rapid response and my preceptor. We'd assist breathing,
    hold all opioids, give naloxone per protocol and keep monitoring in case it wore off. Giving opioids is
    what I feel least sure about as I start out. A clinical instructor pointed out that I always asked for a
    pain score and never recorded how sleepy the patient was, so I began doing both. I'd like my preceptor to
    score sedation alongside me until we agree, and to review an event like this with me afterward.
  experienced: >-
    I try to rouse them, open the airway and start bagging if they need it, while a coworker calls rapid
    response and brings naloxone. I give it per protocol, watch for the pain coming back, and keep them on
    capnography in case they sink again. Then I look for what stacked up. With my last case, it was untreated
    sleep apnea plus gabapentin and a nausea medicine from recovery. I recommended scheduled non-opioids and a
    lighter opioid order, and he stayed comfortable and awake. Sleep apnea risk is part of our recovery room
    handoff now.
makeover:
  weak: >-
    Seven is too low, so it's probably from the pain medicine. I had a really sleepy knee replacement patient
    in clinicals once. I'd put the pulse ox on and get someone to come take a look, and I'd be more careful
    about how much I gave next time.
  improved: >-
    I had a very sleepy knee replacement patient in clinicals, and her nurse showed me to wake her and count
    breaths before trusting the pulse ox. At seven and hard to wake, I'd stimulate the patient, open the
    airway and call a rapid response. I'd support breathing, stop any opioid that's running and give naloxone
    per protocol. Because it can wear off, I'd keep them on a monitor and check their sedation often. Then I'd
    tell the provider what I gave and when, and ask for a safer pain plan.
rubric:
  - id: breathing
    label: Supports breathing first
    weight: 0.4
    ten:
      - point: Try to wake the patient
        ask: What do you do the moment you find them?
      - point: Support breathing, such as by opening the airway, giving oxygen or bagging
        ask: How do you help them breathe?
    zero: Does nothing about the airway or breathing
    fails:
      - Leaving the patient to sleep it off
      - Hiding or altering the record of the opioid you gave
  - id: reversal
    label: Reverses it and keeps watching
    weight: 0.3
    ten:
      - point: Get naloxone given under the protocol or an order
        ask: What reverses the opioid?
      - point: Keep monitoring closely afterward, since the sedation can come back
        ask: What do you watch for once they wake up?
    zero: Mentions neither reversal nor further monitoring
  - id: escalation
    label: Escalates
    weight: 0.3
    ten:
      - point: Call for help right away, such as rapid response
        ask: Who do you call from the bedside?
      - point: Notify the provider
        ask: Who needs to hear about the dose and the response?
    zero: Handles it quietly without calling anyone
    adds:
      experienced:
        ten:
          - point: Work to prevent a repeat, such as reviewing sedatives or revising the pain plan
            ask: How do you keep this from happening with the next dose?
