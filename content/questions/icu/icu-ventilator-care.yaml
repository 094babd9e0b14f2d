prompt: >-
  Your ventilated patient's high-pressure alarm keeps going off and their oxygen saturation is dropping. What
  do you do?
tracks: [student, newGrad, residency, experienced]
sample: true
keywords:
  [
    vent,
    ventilator alarm,
    high pressure alarm,
    mechanical ventilation,
    desat,
    DOPE,
    suction,
    bagging,
    respiratory therapy,
    critical care,
  ]
model: >-
  I look at the patient before I touch the machine. Is his chest rising on both sides, how's his color, is he
  coughing or biting the tube? Since he's desaturating, I'd call out for respiratory therapy and a second
  nurse right then, and turn the oxygen up under our protocol. I'd listen to both lungs, check that the tube's
  at the depth I got in report, and run my hand along the circuit for a kink or water. If he sounds coarse,
  I'd suction. If I can't fix it in a few breaths, or he's still falling, I take him off the ventilator and
  bag him with full oxygen while someone gets the provider to the bedside. I'd tell them when it started, what
  I heard and what I've tried. If one side's gone quiet, I'd say I'm worried about a pneumothorax or a shifted
  tube and ask for a chest X-ray.
models:
  student: >-
    I'd call for the nurse right away, loudly, and ask someone to get respiratory therapy, because a falling
    saturation on a ventilator is an emergency. I'd stay in the room and look at the patient before the
    machine. Is his chest rising on both sides, what's his color like, is he coughing or biting on the tube?
    High pressure usually means something's in the way of the air, like secretions or a kink, so I'd look
    along the tubing and point out anything I see. I wouldn't silence the alarm, change a setting or
    disconnect anything. When the nurse arrives, I'd tell her when it started, how far the saturation has
    dropped and what I noticed. She may need to suction him, or bag him by hand if he keeps dropping, so I'd
    have the suction and the bag within her reach and then do what she asks.
sharper: >-
  My eyes go to the patient first, for chest rise, color and whether he's biting. I call for respiratory
  therapy and another nurse, raise the oxygen under our protocol, listen to both sides, and check the tube's
  depth and the circuit. If suction doesn't fix it quickly, I disconnect him and bag with full oxygen, and I
  pay attention to how the bag feels. If he's easy to bag and his saturation climbs, the trouble's probably in
  the equipment. If he's stiff and the suction catheter won't pass, I'm thinking the tube's blocked. If he's
  stiff, silent on one side and his pressure's dropping, I'm worried about a pneumothorax, and I'd use that
  word when I get the provider in. That way the person running down the hall already knows what to bring.
  Afterward I'd repeat his vitals and chart what we found.
sharperMove: It uses the feel of the bag to tell an equipment problem from a blocked tube or a lung problem.
avoid:
  - trap: Starting with the ventilator screen and its settings
    panelHears: You could be scrolling through menus while the patient turns blue.
  - trap: Saying you would give more sedation because he is fighting the vent
    panelHears: You might sedate someone who is struggling because he cannot breathe.
  - trap: Paging respiratory therapy and stopping there
    panelHears: You do not know that the bag at the bedside is yours to use.
versions:
  student: >-
    I'd call out for the nurse that second and stay at the bedside. While she's coming I'd look at whether his
    chest is moving, what color he is and what the saturation's doing, so I can tell her in one sentence. I
    wouldn't touch the settings or silence anything. On my ICU observation day, the nurse had me find the bag
    and the suction at the start of the shift, and that stuck with me. I'd have that bag in her hand when she
    reached for it, then go for respiratory therapy if she asked.
  newGrad: >-
    This happened in my practicum just after we'd turned a patient. I checked her chest rise, called my
    preceptor in and asked the clerk for respiratory therapy. Her tube was at the same mark and the tubing was
    clear, but she sounded coarse on both sides. We raised her oxygen and suctioned out a thick plug, and she
    came right back up. If she hadn't, we'd have bagged her and had the provider come. On my own I'd call just
    as early, and I'd tell the provider what I heard and what I'd already tried.
  residency: >-
    I'd check the patient's chest rise and breath sounds, call my preceptor and respiratory therapy, and look
    for a kink, biting or secretions. If the saturation kept falling, I'd bag with full oxygen. Ventilators
    are the main reason I want a residency. I can't read waveforms yet, so I'd ask for a few shifts with a
    respiratory therapist, calling the cause of each alarm before she tells me. By six months I'd like to hear
    secretions building and suction before the alarm ever sounds.
  experienced: >-
    I had a patient whose peak pressures jumped an hour after a central line went in. His chest was barely
    moving on the right, and I couldn't hear air there. The tube hadn't shifted and the suction catheter
    passed easily. I started bagging him on full oxygen, sent one nurse for the intensivist and asked another
    for the chest tube cart. When the doctor came in, I said I thought it was a tension pneumothorax, and his
    pressure was falling. She decompressed it within a couple of minutes and he recovered. I walk my orientees
    through that case before their first vent.
makeover:
  weak: >-
    Vents alarm a lot, so I'd try to stay calm and see what the screen says. I saw that once in clinical and
    the patient just needed suctioning. Respiratory therapy really knows those machines best, so I'd probably
    give them a call and see what they think.
  improved: >-
    With the saturation dropping, I'd go straight to the patient and check chest rise and breath sounds while
    I call for respiratory therapy and my preceptor. Then I'd check the tube's depth and look for a kink or
    biting. When I saw this in clinical, the patient sounded coarse and needed suctioning, so I'd be ready for
    that. I can't count on it being so simple, though. If the number kept falling, I'd disconnect the
    ventilator, bag with full oxygen and have the provider come, and I'd report what I'd found and tried.
rubric:
  - id: patient-first
    label: Looks at the patient first
    weight: 0.3
    ten:
      - point: Look at the patient before the machine
        ask: Where do you look first?
      - point: Check the patient's breathing, such as chest rise, color or breath sounds
        ask: What do you check on the patient?
    zero: Talks only about the alarm or the ventilator screen
    fails:
      - Silencing the alarm and walking away while the oxygen level falls
  - id: rescue
    label: Gets air moving
    weight: 0.4
    ten:
      - point: Call for help, such as the nurse, respiratory therapy or the provider
        ask: Who do you call?
    zero: Has no plan for an oxygen level that keeps falling
    adds:
      student:
        ten:
          - point: Have rescue equipment ready for the nurse, such as the bag or suction
            ask: What can you have ready for the nurse?
      licensed:
        ten:
          - point: Bag the patient by hand if the oxygen level keeps falling
            ask: What do you do if the saturation keeps falling?
  - id: level
    label: Looks for the cause
    weight: 0.3
    ten:
      - point: Look for a blockage, such as secretions, biting or kinked tubing
        ask: What could be raising the pressure?
    zero: Waits for someone else without checking anything
    adds:
      student:
        ten:
          - point: Tell the nurse what you saw
            ask: What do you tell the nurse?
        fails:
          - Changing ventilator settings yourself as a student
      licensed:
        ten:
          - point: Suction the patient if secretions are the cause
            ask: What do you do about secretions?
      experienced:
        ten:
          - point: Consider a dangerous cause, such as a pneumothorax or a displaced tube
            ask: Which serious causes do you need to rule out?
