prompt: >-
  Your patient is three days out from a bowel resection and was doing well. Today his pain is worse despite
  medication, his belly is firm, his heart rate is 120 and he doesn't want to walk. What do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    post-op complication,
    anastomotic leak,
    peritonitis,
    acute abdomen,
    abdominal pain,
    surgical patient,
    sepsis,
    deteriorating patient,
    calling the surgeon,
  ]
model: >-
  By day three he should be getting better, so worse pain with a firm belly and that pulse makes me worry
  about a leak or bleeding. I'd get a full set of vitals with a temperature, and gently examine his abdomen
  for distention, guarding and bowel sounds. I'd look at the incision, what's in the drain and how much urine
  he's made. I'd stop any food or drink, skip the walk, and make sure his IV works. Then I'd tell my charge
  nurse and call the surgeon right away. I'd say, "He was walking the halls yesterday. Now his abdomen's firm,
  his heart rate's 120 and the medication isn't touching his pain. I need you to come examine him." I'd expect
  labs, fluids and probably a CT. I'd ask for pain relief too, but I wouldn't let another dose be the whole
  plan. If his pressure dropped or I couldn't get anyone to come, I'd call a rapid response.
models:
  student: >-
    Three days out he should be feeling better, so I wouldn't put this down to ordinary pain or not wanting to
    walk. A firm belly and a pulse of 120 make me worry about a leak or bleeding inside. I'd leave him in bed,
    stay with him and call his nurse to come now. If she couldn't, I'd get the charge nurse. While I waited,
    I'd take a full set of vitals with a temperature, and look at whether his dressing or the fluid in his
    drain has changed. I'd hold off on giving him anything to eat or drink until she's seen him. Then I'd tell
    her, "He was doing well yesterday. Now his pain's worse even after his medicine, his belly's firm and his
    heart rate's 120." She'll assess him and call the surgeon, and I'd keep repeating vitals and tell her at
    once if he looks worse.
sharper: >-
  I'd suspect a leak or a bleed. I'd get full vitals, check his abdomen, incision, drain and urine, stop
  anything by mouth, and call the surgeon to come, with my charge nurse aware. The difficulty is that each
  finding has an innocent explanation. Pain's expected, gas makes a belly tight, and pain raises the pulse. So
  I'd present it as a direction. "Yesterday his pain was a three, his pulse was 80 and he walked four laps.
  Overnight it was a five and 100. Now it's an eight and 120, on more medication, and he won't move." It's
  hard to hear that and call it gas. If I'm told to give another dose and watch him, I'd say, "I'll treat the
  pain, but I still need him examined now. How soon can you be here?" If the answer's too long, or his
  pressure falls, I call rapid response.
sharperMove: Presents the findings as a day-long trend, which makes them hard to dismiss as ordinary post-op pain.
avoid:
  - trap: Calling only to ask for stronger pain medicine
    panelHears: You'd quiet the symptom of a surgical emergency.
  - trap: Deciding it's gas and pushing him to walk
    panelHears: You're following the pathway while the patient falls off it.
  - trap: Describing him as unmotivated or drug-seeking
    panelHears: You judge a patient before you examine him.
versions:
  student: >-
    I'd drop the walk and go get his nurse now. I'd tell her his heart rate's 120, his belly looks tight and
    he hurts more than yesterday, even after his medicine. I know that can mean something's wrong inside, like
    a leak. On my surgical rotation I had the same patient two days in a row, and being able to say how
    different she looked turned out to be useful. I'd get the rest of his vitals, leave his tray outside until
    the nurse has seen him, and show her the drain before anybody empties it.
  newGrad: >-
    I'd be worried about a leak, so I'd get vitals and check his abdomen, incision and drain. My practicum
    preceptor taught me never to blame a fast pulse on pain after bowel surgery until someone's ruled out the
    rest. I saw why when a patient's drain turned from pink to cloudy brown. I'd keep him from eating or
    drinking, have my charge nurse feel his belly with me, and call the surgeon to come now. If I got no
    response, or his pressure started to go, I'd call rapid response without waiting any longer.
  residency: >-
    He's going backward, and I'd be thinking of a leak or bleed. I'd take vitals, examine his abdomen and
    drain, hold his tray, and get my preceptor so we can call the surgeon immediately. What I lack is a feel
    for normal, since I've examined maybe ten post-op bellies. An instructor told me I pressed so lightly that
    I couldn't have found anything, and had me redo it with her hand over mine. In residency, I'd like to join
    surgical rounds and compare my exam with theirs until I trust my own hands.
  experienced: >-
    My first concern is an anastomotic leak. I'd assess him, stop oral intake, run our sepsis screen, and have
    a coworker place a second IV while I call. I'd ask for a bedside exam, labs with a lactate, and imaging.
    With one patient like this, the intern thought it was an ileus and wanted to wait for morning. I told him
    I'd be calling the attending, and did. By the time the CT showed free air, I'd finished the pre-op
    checklist and asked about holding his anticoagulant. He was in surgery that evening and recovered.
makeover:
  weak: >-
    Pain control is really important after surgery, because otherwise people won't get up and move. I had a
    lot of abdominal patients in clinicals. I'd get his pain score, try repositioning and a pillow for
    splinting, and mention to the doctor that his medication isn't working very well.
  improved: >-
    The abdominal patients I had in clinicals all hurt less by day three, so this would worry me for a leak or
    bleeding. I'd get full vitals and check his belly, incision and drain. I'd keep him in bed with nothing to
    eat or drink, tell my charge nurse, and call the surgeon to come examine him now. I'd explain that he was
    improving yesterday and the medication has stopped working. While we waited, I'd help him get comfortable
    and recheck his pressure, and call rapid response if it fell.
rubric:
  - id: recognition
    label: Sees a complication
    weight: 0.3
    ten:
      - point: Treat this as a possible complication rather than normal recovery
        ask: Is this what you expect on day three?
      - point: Name a serious possible cause, such as a leak, bleeding or infection
        ask: What are you worried it could be?
    zero: Treats it as ordinary pain or gas
    fails:
      - Giving more pain medicine and leaving the changes unreported
      - Forcing him to walk or eat without assessing him
  - id: assessment
    label: Assesses and protects him
    weight: 0.35
    ten:
      - point: Get a full set of vital signs
        ask: What do you measure?
      - point: Protect him until he is evaluated, such as nothing by mouth or skipping the walk
        ask: What do you put on hold until he's been seen?
    zero: Gets a pain score and nothing else
    adds:
      licensed:
        ten:
          - point: Examine his abdomen, incision or drain
            ask: What do you examine?
  - id: escalation
    label: Escalates
    weight: 0.35
    ten:
      - point: Escalate right away, such as to his nurse, the surgeon or rapid response
        ask: Who do you call, and how soon?
      - point: Report specific findings, such as the firm belly or heart rate
        ask: What do you tell them?
    zero: Saves it for rounds or asks only for pain medicine
    adds:
      experienced:
        ten:
          - point: Anticipate the workup, such as labs, a CT scan or a return to surgery
            ask: What orders do you get ready for?
