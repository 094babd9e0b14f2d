prompt: >-
  Your patient was admitted with a urinary tract infection. This afternoon her heart rate is 118, she's
  breathing 24 times a minute, her blood pressure is drifting down and her daughter says she isn't herself.
  What are you thinking, and what do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    sepsis,
    septic shock,
    urosepsis,
    UTI,
    SIRS,
    lactate,
    blood cultures,
    sepsis bundle,
    rapid response,
    deteriorating patient,
  ]
model: >-
  I'm thinking sepsis. She has a known infection, a fast pulse and breathing, a falling pressure and a change
  in her thinking, and I'd believe the daughter on that last one. I'd go in and get a full set of vitals with
  temperature and saturation, check her orientation and skin, and look at how much urine she's made today. A
  normal temperature wouldn't reassure me. I'd tell my charge nurse and call the provider right away, and I'd
  use the word. I'd say, "I'm worried she's septic, and I need you to come see her." If her pressure kept
  sliding or nobody answered, I'd call a rapid response. I'd expect orders for a lactate, blood cultures,
  antibiotics and fluids, all to start within the hour, so I'd make sure she has a good IV. Cultures go first
  as long as they don't hold up the antibiotic. Then I'd recheck her pressure, lungs and alertness every few
  minutes while the fluid runs, because if she doesn't respond she's heading into shock and needs the ICU. I'd
  keep her daughter informed throughout.
models:
  student: >-
    I'm worried about sepsis. She already has an infection, and now her pulse and breathing are fast, her
    pressure's falling and she isn't acting like herself. Her daughter knows her best, so I'd take that
    seriously. I'd call her nurse from the room right away, and if she couldn't come, I'd get the charge
    nurse. I'd say, "Her heart rate's 118, she's breathing 24, her pressure's lower than this morning, and her
    daughter says she's different. Could this be sepsis?" While I waited, I'd stay with her and repeat the
    vitals with a temperature and a saturation. I'd expect the nurse to call the provider or a rapid response,
    and that they'd want a lactate and blood cultures, with antibiotics and fluids started within the hour.
    Those are the nurse's jobs. Mine would be fetching supplies, keeping the vitals going and speaking up if
    she gets any sleepier.
sharper: >-
  I'd suspect sepsis, and I'd say so to the provider as soon as I'd rechecked her vitals, mental status and
  urine output. My charge nurse would know too, and I'd call rapid response if I couldn't get someone to the
  bedside. After that, I'd watch the clock, because the hour usually gets lost after the orders are written.
  The antibiotic sits in pharmacy, or the only IV is too small, or everyone's waiting on the lab. So I'd note
  the time I recognized it, ask a coworker to draw the cultures and lactate while I start a second line, and
  phone pharmacy to say this one's for sepsis. If the cultures were proving hard to get, I'd tell the provider
  so the antibiotic isn't left waiting. When the ordered fluid is in, I'd call back with her pressure and lung
  sounds without being asked.
sharperMove: Shows where the first hour is usually lost and how you'd keep the antibiotic from being late.
avoid:
  - trap: Saying confusion is common in older people with a urinary infection
    panelHears: You've explained away the sign that her organs are being affected.
  - trap: Planning to recheck in an hour because there's no fever
    panelHears: You don't know that septic patients can have a normal or low temperature.
  - trap: Reading the provider numbers without saying what you suspect
    panelHears: Your call may be taken as routine.
versions:
  student: >-
    Those changes on top of an infection make me think of sepsis, so I'd go to her nurse immediately, even if
    she's in the middle of something. I'd give her the numbers next to this morning's and repeat exactly what
    the daughter said. Then I'd offer to retake the vitals, get a temperature and measure what's in the
    catheter bag. We learned that the antibiotics and fluids are time-sensitive, and those are for the nurse
    and provider to handle. I can help by bringing culture bottles and staying with the patient, so someone
    notices if she gets drowsier.
  newGrad: >-
    That looks like sepsis to me. I'd repeat her vitals, check her mental status and output, and ask the
    provider to come now. In my capstone, I charted three heart rates on one man, each a bit higher than the
    last, and didn't see it until my preceptor graphed them. I always read the trend now. I'd get my charge
    nurse to help with the cultures and lactate so the ordered antibiotics and fluids start quickly. If her
    pressure dropped further while I waited for a call back, I'd go straight to rapid response.
  residency: >-
    My first thought is sepsis. I'd reassess her vitals and orientation, pull in my preceptor, and we'd notify
    the provider right then. I'd expect cultures, a lactate, antibiotics and fluids in quick succession. I
    know that list from exams, but I tend to work through things one at a time. My capstone preceptor's advice
    was to keep asking what someone else could be doing meanwhile. I'd like to learn your sepsis screen in my
    first weeks, and after a real case, go over the timestamps with my preceptor to see where I was slow.
  experienced: >-
    I'd call this sepsis, and she may be heading into shock. After a quick look at her perfusion, mentation
    and output, I'd call a sepsis alert and start what our protocol allows. One nurse draws cultures and a
    lactate while I get a second line and ask the provider for fluids and an antibiotic review. I had a
    similar patient who was already on antibiotics, and I spotted that her urine culture had just come back
    resistant. We switched within the hour. When her pressure didn't hold after fluids, I pushed for the ICU,
    and she was back with us in two days.
makeover:
  weak: >-
    It sounds like her infection might be getting worse. I saw a lot of urinary infections on my geriatric
    rotation, and those patients can get pretty sick. I'd reassure the daughter, keep a close eye on the
    vitals, and update the doctor so they're aware of what's going on.
  improved: >-
    On my geriatric rotation I saw a urinary infection turn into sepsis in one afternoon, and this looks the
    same, with the fast pulse, falling pressure and confusion. I'd thank the daughter, recheck the vitals,
    mental status and urine output, and call the provider to say I suspect sepsis and need them now. I'd get
    ready for cultures and a lactate, and start the antibiotics and fluids as soon as they're ordered. If she
    slipped any further, or I got no answer, I'd call a rapid response.
rubric:
  - id: recognition
    label: Recognizes sepsis
    weight: 0.35
    ten:
      - point: Say that you suspect sepsis
        ask: What do you think is going on?
      - point: Point to a sign that worries you, such as confusion or falling pressure
        ask: Which findings make you think so?
    zero: Does not see that she is becoming seriously ill
    fails:
      - Waiting until the next routine check to tell anyone about these changes
  - id: treatment
    label: Knows what comes next
    weight: 0.3
    ten:
      - point: Expect prompt treatment, such as antibiotics or fluids
        ask: What treatment will she need, and how soon?
    zero: Shows no idea of what treatment is needed or how soon
    fails:
      - Starting antibiotics or fluids while knowing that no order or protocol covers them
    adds:
      student:
        ten:
          - point: Help within your role, such as staying with her or fetching supplies
            ask: How can you help while the nurse takes over?
      licensed:
        ten:
          - point: Expect tests such as blood cultures or a lactate
            ask: Which tests do you expect?
      experienced:
        ten:
          - point: Think ahead to shock, such as tracking her response to fluids or considering ICU
            ask: What are you watching for once treatment starts?
  - id: escalation
    label: Checks her and escalates
    weight: 0.35
    ten:
      - point: Recheck her, such as with full vital signs or mental status
        ask: What do you check at the bedside?
      - point: Escalate right away, such as to the nurse, provider or rapid response
        ask: Who do you call, and how soon?
    zero: Leaves a routine message and waits
