prompt: Tell me about a time you disagreed with a physician or other provider about a patient's care.
tracks: [newGrad, residency, experienced]
keywords:
  [doctor, physician conflict, chain of command, questioning an order, SBAR, speaking up, escalation, CUS]
model: >-
  It was over a discharge. A resident had written the orders for a woman recovering from pneumonia. Her oxygen
  level was fine in bed, but when I walked her to the bathroom it dropped to 86 percent and she had to hold
  the wall. She lived alone, up a flight of stairs. I got her settled, rechecked it, and showed my preceptor,
  who agreed I should call. The resident said her morning numbers looked good and he wanted to go ahead. I
  said, "I understand, and at rest they are. I'm concerned about what happens when she moves. Could we get a
  formal walking test before she leaves?" My preceptor and I had already agreed we'd go to the charge nurse
  and the attending if he said no. He ordered it, and she stayed another day and went home with oxygen. I
  documented the call and thanked him. He'd only ever seen her lying down, so I had information he didn't.
models:
  experienced: >-
    It was over a discharge. A resident had written the orders for a woman recovering from pneumonia. Her
    oxygen level was fine in bed, but when I walked her to the bathroom it dropped to 86 percent and she had
    to hold the wall. She lived alone, up a flight of stairs. I got her settled, rechecked it, listened to her
    lungs and called. In my judgment she'd be back by ambulance within two days. The resident said her morning
    numbers looked good and he wanted to go ahead. I said, "I understand, and at rest they are. I'm concerned
    about what happens when she moves. Could we get a formal walking test before she leaves?" I was ready to
    go to the charge nurse and the attending if he said no. He ordered it, and she stayed another day and went
    home with oxygen. I documented the call and thanked him. He'd only ever seen her lying down, so I had
    information he didn't.
sharper: >-
  A resident wanted to discharge my patient after pneumonia, and I didn't think she was ready. She'd dropped
  to 86 percent walking to the bathroom, and she lived alone up a flight of stairs. I confirmed it with my
  charge nurse, and we agreed to go to the attending if we had to. When I called, he said her numbers looked
  good. I realized we could trade numbers all day, so I said, "I'm concerned, and I think you'd want to see
  this. Do you have three minutes to watch her walk?" He came up. With her okay, oxygen at hand and a chair
  right behind her, she got about twenty feet before she needed to sit. He canceled the discharge himself and
  ordered a home oxygen evaluation. I charted it and thanked him for coming, and later that week he stopped to
  ask me how another patient was walking.
sharperMove: It invites the provider to the bedside, turning two opinions into one finding they both saw.
avoid:
  - trap: Saying the doctor knows best, so you do what's ordered
    panelHears: You wouldn't stop an unsafe order from reaching the patient.
  - trap: Telling it as the day you showed up an arrogant doctor
    panelHears: Winning mattered more to you than the patient did.
  - trap: Offering only a bad feeling, with no findings or request
    panelHears: Your calls will be easy to dismiss.
versions:
  student: >-
    On my medical rotation, I heard the team say my patient could move up to a regular diet. I'd just helped
    him with breakfast, and he'd coughed after every sip and sounded gurgly. Questioning the order wasn't my
    call, so I paused the meal and told his nurse and my instructor exactly what I'd seen. The nurse assessed
    him and had me describe it to the physician, and I politely asked if his swallowing could be checked
    first. Speech therapy saw him that afternoon and recommended thickened liquids.
  newGrad: >-
    One of my capstone patients had fluids running overnight, and by morning she had new crackles and was up
    four pounds. The provider's plan was to continue them. I had my preceptor listen too, then I called with
    the findings and asked if he'd reevaluate the rate. He explained that he was worried about her kidneys,
    which I hadn't considered. I said I was still concerned about her breathing and asked him to come listen.
    We'd have involved the charge nurse next, but he came, stopped the fluids, and she was breathing easier by
    evening.
  residency: >-
    I thought a post-op patient's pain plan wasn't working, but on rounds I only said he seemed uncomfortable,
    and the surgeon moved on. My preceptor told me I'd hinted and never asked. We rehearsed, and I called back
    with her listening. I said his pain had stayed at eight after two doses and he couldn't take a deep
    breath, and I asked for a reassessment. The surgeon examined him and changed the plan, and he walked that
    evening. I want to practice those calls in residency until I can be that direct the first time.
  experienced: >-
    One night my bowel surgery patient had a climbing heart rate, a firm belly and falling urine output. The
    covering resident felt it was pain and wanted to wait for morning. I laid out the trend, said I was
    worried about a leak, and asked for a bedside exam. When he declined, I told him respectfully that I was
    calling the attending and rapid response. She was in surgery within two hours and recovered. I talked it
    through with him later that week, and I use the case to teach our newer nurses the chain of command.
makeover:
  weak: >-
    A doctor once ordered a sleeping pill for an older patient and I didn't really think it was a good idea.
    Doctors don't always know the patients like we do. I mentioned it and I think it got changed later. You
    have to speak up sometimes.
  improved: >-
    In my practicum, a covering doctor ordered a sleeping pill for an older man who'd been confused and nearly
    fallen after taking it the night before. I checked the notes with my preceptor, and we called before
    giving it. I said, "I'm concerned because of how he reacted last night. Could we try something else?" She
    hadn't seen that note and had only been told he couldn't sleep. If she'd insisted, we would have held it
    and gone to the charge nurse. She canceled it, we grouped his care to keep the night quiet, and he woke up
    clearheaded.
rubric:
  - id: evidence
    label: Makes a clear case
    weight: 0.35
    ten:
      - point: Say what order or plan you disagreed with
        ask: What did the provider want to do?
      - point: Give the specific patient findings that worried you
        ask: What were you seeing in the patient?
    zero: Stays silent or argues with no facts
    fails:
      - Carrying out an order you know is dangerous
      - Giving a drug or dose of your own choosing that no provider ordered
  - id: escalation
    label: Speaks up and follows through
    weight: 0.35
    ten:
      - point: Take your concern to the provider
        ask: How did you raise it?
      - point: Make a specific request, such as an evaluation or a changed order
        ask: What did you ask for?
    zero: Drops the concern or complains only to others
    adds:
      experienced:
        ten:
          - point: Show you would keep pressing if refused, such as by using the chain of command
            ask: What did you do, or plan, if the answer was no?
  - id: outcome
    label: Keeps it about the patient
    weight: 0.3
    ten:
      - point: Say how the provider saw it or responded
        ask: What did the provider say?
      - point: Say what happened to the patient in the end
        ask: How did it turn out for the patient?
    zero: Tells it as a contest and leaves out the patient
