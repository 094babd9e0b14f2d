prompt: >-
  Your hospice patient is grimacing and breathing hard. His daughter doesn't want him to have the ordered
  morphine, because she's afraid it will kill him. What do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [end of life, palliative care, comfort care, opioids, pain management, air hunger, family refusal, dying]
model: >-
  I'd assess him first, and if he can tell me what he wants, that decides it. If he can't, I'd go by his face,
  his breathing and his documented wishes, and confirm who decides for him. I'd check for something fixable,
  like a full bladder. I'd raise the head of the bed and turn on a fan while I talked with her. I'd ask, "What
  have you seen or heard about morphine?" Often someone she loved died soon after a dose. I'd tell her it
  makes sense to be scared, and then explain, "His illness is what's causing him to die. Given the way it's
  ordered, morphine eases pain and that feeling of not getting air, and it isn't expected to shorten his life.
  He may be sleepier." I'd offer to give it and stay, so we can watch his face together, and I'd reassess. If
  she still said no, I'd call the hospice provider and my supervisor right then, because he can't be left like
  that, and I'd never slip it in behind her back.
models:
  student: >-
    He's in distress, so I'd call his nurse right away and tell her about the grimacing, how hard he's
    breathing and what his daughter said. The medication is the nurse's to give and to explain. While she's
    coming, I'd raise the head of the bed and turn on a fan. Then I'd turn to the daughter and say, "I can see
    how much you want to protect him. What have you heard about morphine?" Often someone she loved died soon
    after a dose. I'd listen without arguing, and ask her to tell the nurse the same thing. I'd expect the
    nurse to explain that morphine eases pain and the feeling of not getting air, and that given as ordered it
    isn't expected to shorten his life. If she still said no, the nurse would bring in the hospice provider.
    I'd stay with them, keep watching his face and breathing, and report whether he's easing.
sharper: >-
  I'd assess him, ask what he wants if he can say, and sit him up with a fan going. Then I'd ask her what
  she's afraid of, and listen for the part that's hard to say, which is often, "If I agree and he dies
  tonight, I did it." Facts alone don't reach that, so I'd speak to it. "At some point there'll be a last
  dose, just like there'll be a last sip of water. It won't be the reason he died. His illness is doing that,
  and you aren't causing it by letting him be comfortable." I'd explain that the ordered amount is meant to
  ease pain and air hunger, and he may doze. Then I'd offer to give it, stay and reassess with her, watching
  his forehead relax. If she couldn't agree, I'd have the hospice provider on the phone before I left that
  bedside.
sharperMove: It speaks to the daughter's guilt about the last dose, the fear that facts alone do not reach.
avoid:
  - trap: Saying that he is dying anyway
    panelHears: You just confirmed her worst fear about hospice.
  - trap: Holding the morphine and charting that the family refused
    panelHears: You forgot who the patient is and left him suffering.
  - trap: Giving it once she steps out
    panelHears: You would deceive a family, and she would carry that for life.
  - trap: Agreeing that it may speed things up but is kinder
    panelHears: You share the myth that you are supposed to correct.
versions:
  student: >-
    I'd get the nurse right away and describe his grimacing and how fast he's breathing, along with what the
    daughter said. Medication decisions aren't mine. As a hospice volunteer and later an aide, I learned
    there's plenty I can do while we wait, like raising his head, moistening his mouth and asking her what
    scares her. One daughter told me she felt like she'd be putting her dad to sleep. I said that sounded like
    an awful weight, and asked her to tell the nurse, who explained that it's there to ease his breathing and
    the illness sets the timing.
  newGrad: >-
    In my practicum, a wife stopped us at the door over this. Her husband couldn't speak, but he was moaning
    and his breathing was labored. We repositioned him, and I asked what worried her. Her sister had died an
    hour after a dose. I said I'd be frightened too, and explained that the ordered amount relieves air hunger
    and that his disease was what was ending his life. She wanted to hear it from the provider, so I called
    immediately. Then she agreed. I rechecked him with her, and she noticed before I did that his hands had
    unclenched.
  residency: >-
    I'd assess his pain and breathing, sit him up, and ask her to tell me about her fear. I'd explain that
    morphine used as ordered treats the distress and isn't there to hasten anything, and I'd bring in my
    preceptor and the provider quickly so he isn't waiting. I had the same fear as a student. I hesitated over
    a comfort dose, and my instructor made me say why, then went through the evidence with me. In residency
    I'd like to hear how seasoned hospice nurses word this, and practice until a family can't hear any doubt
    in my voice.
  experienced: >-
    On one home visit, I found a man struggling and the comfort kit unopened. He nodded when I asked if he
    wanted relief. His son had lost a brother to an overdose and couldn't touch the bottle. I told him I
    understood, and explained how a measured dose for breathlessness differs, and that the cancer was what was
    taking his father. I gave it as ordered and stayed until he eased. Then I worked out a simpler schedule
    with our physician, taught a niece to give it, and brought in our social worker. He died comfortably five
    days later.
makeover:
  weak: >-
    A lot of families have that misconception. I'd let her know that the doctor ordered it and that it's
    standard in hospice, and I'd give her our booklet. It's an emotional time, so I'd give her some space and
    check back to see how she felt.
  improved: >-
    He's uncomfortable now, so I'd assess him, ask what he wants if he's able to answer, and reposition him.
    Then I'd sit with his daughter and ask what she's afraid will happen. I'd tell her many families worry
    about that, and that the ordered dose eases pain and breathing while the illness takes its own course. The
    booklet can come later. I'd offer to stay after giving it and recheck him with her. If she still couldn't
    agree, I'd phone the hospice provider from the room so that he isn't left waiting.
rubric:
  - id: comfort
    label: Keeps the patient at the center
    weight: 0.3
    ten:
      - point: Assess or report his signs of pain and hard breathing
        ask: What do you notice about him?
      - point: Ease his distress in another way too, such as repositioning or staying to recheck him
        ask: What else can you do for his comfort?
    zero: Talks only about the daughter and forgets the patient
    fails:
      - Walking away and leaving him to suffer
      - Deceiving the daughter about the morphine or giving more than is ordered
    adds:
      experienced:
        ten:
          - point: Bring the decision back to the patient's own wishes or goals
            ask: What would he want?
  - id: fear
    label: Meets the daughter's fear
    weight: 0.4
    ten:
      - point: Ask about or acknowledge the daughter's fear
        ask: What do you say to her first?
      - point: See that she hears that morphine eases pain and breathlessness
        ask: What does she need to know about the morphine?
    zero: Dismisses her or only says that it was ordered
    adds:
      licensed:
        ten:
          - point: Explain that morphine as ordered is not expected to hasten his death
            ask: How do you answer her fear that it will kill him?
  - id: role
    label: Follows through
    weight: 0.3
    ten:
      - point: Keep the daughter involved, such as by staying with her or agreeing on a plan
        ask: How do you keep her with you?
    zero: Accepts the refusal and does nothing more
    adds:
      student:
        ten:
          - point: Get the nurse right away
            ask: Who do you call?
      licensed:
        ten:
          - point: Bring in the hospice provider or team if she is still worried
            ask: What if she still says no?
