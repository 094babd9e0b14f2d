prompt: >-
  Ten minutes after arriving in the PACU, your patient is snoring loudly, his chest and belly are rocking
  against each other, and his oxygen saturation is 86 percent and falling. What do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    PACU,
    recovery room,
    post-anesthesia,
    airway obstruction,
    jaw thrust,
    laryngospasm,
    desat,
    hypoxia,
    sleep apnea,
  ]
model: >-
  That's an obstructed airway, most likely his tongue, and oxygen won't help until it's open. I'd call his
  name and rub his shoulder, and if he doesn't clear it himself, I'd lift his chin or do a jaw thrust. I'd
  call to the next nurse to get anesthesia, without leaving the head of the bed. I'd turn the oxygen up by
  mask, suction if I hear secretions, and feel for air moving. If he obstructs whenever I let go, he needs an
  oral or nasal airway under our protocol, and if he's still not moving air, I'd bag him. I'd tell anesthesia
  what I saw and when he last had an opioid or a muscle relaxant, since he may need a reversal ordered. Once
  he's recovered, I'd keep his head up, hold off on anything sedating and watch his breathing closely, because
  it can happen again as soon as he dozes.
models:
  student: >-
    Snoring with that rocking means his airway is blocked, probably by his tongue, and at 86 there's no time
    to wait. I'd call out, "I need a nurse here now, he's obstructing," and stay at the head of the bed. I'd
    say his name loudly and squeeze his shoulder. If that didn't wake him, I'd open his airway with a head
    tilt and chin lift, which is part of my basic life support training, and hold it. Then I'd watch whether
    his chest rises smoothly and the saturation starts to climb. As soon as the nurse is there, I'd tell her
    what I saw and how low he went. He'll need more oxygen, so I'd have the mask, the suction and the bag
    where she can reach them. Placing an airway or giving a reversal drug is up to her and anesthesia, and I'd
    run for more help if she asked.
sharper: >-
  He's obstructed, so I'd stimulate him, do a jaw thrust, turn up the oxygen and have someone call anesthesia,
  with an airway and the bag in reach. Then I'd be careful about what I count as success. If the snoring
  stops, either I've fixed it or he's closed off completely, and both are quiet. The saturation won't tell me
  yet, because it runs behind. So I look for fog in the mask, breath on my hand, a carbon dioxide waveform,
  and his chest and belly rising together. If he's silent and still rocking, I'd call out that it may be
  laryngospasm and start bagging with a tight seal. I'd give anesthesia his last opioid and relaxant times.
  After he's breathing well, I'd stay at his head and keep watching, and he wouldn't go to the floor until he
  holds his own airway asleep.
sharperMove: It says how to confirm that air is moving, since silence can mean either success or complete obstruction.
avoid:
  - trap: Turning up the oxygen and waiting
    panelHears: You do not see that nothing is getting past his throat.
  - trap: Checking whether the probe is on properly first
    panelHears: You doubt the monitor while the patient is visibly struggling.
  - trap: Going straight to naloxone
    panelHears: You skip the fix that takes two hands and two seconds.
versions:
  student: >-
    I'd shout for the nurse and try to wake him, because that snore means his airway's partly blocked. If he
    didn't rouse, I'd lift his chin the way I learned in basic life support and hold it until she took over.
    On my PACU day I thought a snoring patient was just sleeping well, and the nurse had me put my hand near
    his mouth to feel how little air there was. I'd tell her the saturation, hand her the oxygen mask and keep
    watching his chest. Airway devices and medications would be up to her and anesthesia.
  newGrad: >-
    I'd open his airway with a jaw thrust, since he's obstructing, and call for another nurse and anesthesia.
    I'd put him on a mask with the oxygen up, and use an oral airway or the bag if that wasn't enough. In my
    practicum, a post-op patient with sleep apnea did this after pain medicine. She woke when we shook her and
    I thought we were done, but she obstructed again five minutes later. So I'd stay right there, keep
    reassessing, and tell anesthesia what he's been given before he gets anything else that could make him
    sleepy.
  residency: >-
    His airway's blocked, so I'd try to rouse him, thrust his jaw forward and call my preceptor and
    anesthesia. He'd get oxygen by mask, bagging if he needed it, and close watching afterward. I've only done
    a jaw thrust on a manikin, and the nurse anesthetist who taught us said that I was far too gentle to move
    a real jaw. I had her put her hands over mine until I felt it. If your residency allows it, I'd love a few
    mornings with anesthesia, holding masks on real patients under supervision before I recover anyone by
    myself.
  experienced: >-
    I go to the head of the bed and open the obstruction with a jaw thrust while a colleague calls anesthesia
    and another covers my second patient. With one man, a nasal airway and oxygen helped, but his breaths
    stayed shallow and his movements were floppy and twitchy. He'd had very little opioid. I assisted with the
    bag and told the anesthesiologist I suspected leftover paralytic. She confirmed it and reversed him, and
    he was strong within minutes. I explained what had happened, since he'd been awake for it, kept him
    longer, and asked for continuous monitoring on the floor.
makeover:
  weak: >-
    People are usually pretty groggy after anesthesia, and I saw a lot of snoring on my day in recovery.
    Eighty-six is low, though. I'd turn up his oxygen, make sure the probe was on right, and let anesthesia
    know if it didn't come back up.
  improved: >-
    On my day in recovery I learned that snoring with a rocking chest means the airway's blocked. I'd try to
    wake him and do a jaw thrust straight away, and have another nurse call anesthesia while I stay put. Then
    I'd turn up his oxygen and feel for air. If he still wasn't moving enough, I'd place an airway per
    protocol and bag him. I'd tell anesthesia which sedating drugs he's had and when. He'll be groggy for a
    while yet, so I'd keep watching his breathing even after the number came back up.
rubric:
  - id: open
    label: Opens the airway
    weight: 0.4
    ten:
      - point: Recognize that his airway is blocked
        ask: What do the snoring and rocking tell you?
      - point: Try to wake him
        ask: What's the quickest thing to try?
      - point: Get the airway opened, such as with a chin lift or jaw thrust
        ask: How does his airway get opened?
    zero: Adds oxygen or checks the probe without opening the airway
    fails:
      - Letting him sleep while his oxygen level keeps falling
      - Giving more opioid or sedative while his airway is blocked
  - id: help
    label: Gets help and keeps watch
    weight: 0.25
    ten:
      - point: Call for help right away, such as a nurse or anesthesia
        ask: Who do you call from the bedside?
      - point: Keep watching his breathing or oxygen level
        ask: How do you know it's working?
    zero: Leaves the bedside or stops at the first better number
  - id: level
    label: Takes the next step
    weight: 0.35
    ten:
      - point: Make sure he gets oxygen
        ask: What does he need once air can move?
    zero: Has no next step if the first one fails
    adds:
      student:
        ten:
          - point: Help the nurse, such as by reporting what you saw or bringing equipment
            ask: How do you help once the nurse is there?
      licensed:
        ten:
          - point: Move to an airway device or bag and mask if he stays obstructed
            ask: What's next if he's still obstructed?
      experienced:
        ten:
          - point: Consider the cause, such as opioids, leftover muscle relaxant or laryngospasm
            ask: Why might he be obstructing?
