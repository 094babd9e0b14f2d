prompt: >-
  Transport has arrived to take your patient to surgery. The consent is signed, but the patient says, "I don't
  really know what they're going to do." What now?
tracks: [newGrad, residency, experienced]
keywords: [consent form, pre-op, surgery, patient rights, autonomy, advocacy, surgeon, capacity]
model: >-
  I'd ask transport to wait. A signature doesn't count for much if he can't tell me what he agreed to. I'd sit
  down and say, "Tell me in your own words what you think is happening today," so I know whether he's missing
  a detail or the whole picture. I'd also check that he's oriented, whether he's had anything sedating, and
  whether he needs an interpreter or his hearing aids. Then I'd call the surgeon and ask her to talk with him
  before he goes, because explaining the operation, the risks and the alternatives is her responsibility. I
  can reinforce it afterward. I'd let my charge nurse and pre-op know there's a delay, and hold off on any
  sedating premedication until they've spoken. I'd tell him he was right to say something and that he can
  still change his mind. Once he can explain it back and wants to go ahead, I'd chart what he said and who I
  called, and send him down.
sharper: >-
  He doesn't leave yet. I'd ask what he thinks the surgery is, and check that he's clear-headed and hasn't
  been sedated. Say he tells me they're just taking a look, and the form says bowel resection with possible
  colostomy. That gap is the surgeon's to close, and I'd make it hard to wave off. I'd say, "He signed this
  morning, but he just told me you're only taking a look. He doesn't know he could wake up with a colostomy.
  I'm keeping him here and holding his premed until you've talked." I'd update my charge nurse and pre-op, and
  tell him that he's still free to say yes or no. I'd stay in the room for the conversation and have him
  explain it back. Then his own words go in my note, both before and after.
sharperMove: It quotes the patient's misunderstanding to the surgeon, which turns a vague worry into a call
  that gets a response.
avoid:
  - trap: Explaining the operation and its risks yourself
    panelHears: You do not know that obtaining consent belongs to the person doing the procedure.
  - trap: Saying that the form is signed, so it is probably nerves
    panelHears: You think consent is a piece of paper.
  - trap: Sending the patient down and hoping pre-op will catch it
    panelHears: The schedule matters more to you than his decision.
versions:
  student: >-
    I'd ask the transporter to hang on a minute, and I'd get the nurse. Students don't explain procedures or
    witness consents where I've trained, so I wouldn't try to fill in the blanks from my textbook. I'd tell
    the patient, "I'm glad you said that, and it's fine to have questions answered first." Then I'd give the
    nurse his exact words so she could call the surgeon. While we waited, I could help him write down what he
    wants to ask, and make sure he has his glasses.
  newGrad: >-
    I saw this in my practicum, with a woman going for a hysterectomy who asked me how soon afterward she
    could try for a baby. I asked what she'd been told, and it was clear she hadn't taken it in, though she
    was fully alert. I asked transport to come back later, told my preceptor and the charge nurse, and we
    paged the surgeon to go over it again. I let her know that signing hadn't locked her in. She decided to
    postpone. We documented her question, the page and her decision.
  residency: >-
    I'd pause the transfer, ask her what she does understand, and make sure she's alert enough to decide. Then
    I'd grab my preceptor and call the surgeon back to explain it, and reassure her that she can still say no.
    The part I'd find hard is holding up an operating room as a brand-new nurse. My periop instructor told us
    that a late start is forgotten by lunch and the wrong operation never is, and I'd hold on to that. I'd
    want to speak to the surgeon myself, then ask my preceptor whether I was clear and firm enough.
  experienced: >-
    I've held a case for this. My patient had signed for a below-knee amputation and told me they were
    cleaning out his foot. He was oriented, but he'd been consented without his hearing aids. I kept him on
    the floor, told him nothing would happen until he agreed, and called the surgeon. The OR desk pushed, and
    I said they'd get him after that conversation. He heard it properly, cried, and chose to go ahead that
    afternoon. At my suggestion, we added a teach-back question to the pre-op checklist.
makeover:
  weak: >-
    People get really nervous before surgery, so I'd try to be comforting. If it was a gallbladder, I'd say
    it's very common and the surgeons are great. I'd double-check that the consent was in the chart and
    probably mention to somebody that she had some questions.
  improved: >-
    Even for a routine gallbladder, I'd have transport wait. I'd ask her what she understands about the
    surgery, and check that she's alert and hasn't had sedation. Nerves are normal, but if she can't say
    what's being removed or why, she hasn't really consented. I'd call the surgeon to explain it again, and
    tell my charge nurse and pre-op about the holdup. I'd let her know she's allowed to change her mind. After
    she'd talked with the surgeon and could explain it to me, I'd document all of it and send her if she still
    wanted to go.
rubric:
  - id: pause
    label: Pauses and checks
    weight: 0.4
    ten:
      - point: Hold the transfer until the patient's questions are answered
        ask: What do you tell transport?
      - point: Ask what the patient understands or wants to know
        ask: What would you ask the patient?
    zero: Lets the patient go because the form is signed
    fails:
      - Sending the patient to surgery knowing they do not understand it
      - Sedating the patient to quiet their questions
    adds:
      experienced:
        ten:
          - point: Think of what could cloud consent, such as sedation, confusion or language
            ask: What might be getting in the way of understanding?
  - id: consent
    label: Knows what consent requires
    weight: 0.35
    ten:
      - point: Have the surgeon explain the procedure to the patient
        ask: Who has to explain the operation?
      - point: Say that consent requires the patient's understanding, beyond a signature
        ask: Why isn't the signed form enough?
    zero: Explains the surgery in the surgeon's place
    fails:
      - Pressuring the patient to go ahead because the form is signed
  - id: role
    label: Follows through
    weight: 0.25
    ten:
      - point: Tell the charge nurse or surgical team about the delay
        ask: Who needs to know about the delay?
      - point: Document what happened
        ask: What would you chart?
    zero: Tells no one and records nothing
