prompt: A nurse on your unit keeps belittling you or a coworker in front of others. How would you handle it?
tracks: [student, newGrad, residency, experienced]
model: >-
  I'd talk to her first, in private, when neither of us is in the middle of something. I had a small taste of
  this in my practicum, with a nurse who sighed through my reports and once said, "Do they teach you
  anything?" in front of a family. The next morning I asked for a minute and said, "When you said that in the
  room, the family stopped trusting me. If I'm missing things, I want to hear it, just out in the hall." She
  was short with me, but it mostly stopped. I'd noticed I was starting to avoid asking her questions, and
  that's what worried me, because a nurse who's afraid to ask ends up guessing with a patient. If it had
  continued, I'd have written down the dates and what was said and taken that to the manager. I'd lean on my
  preceptor, and I'd keep giving that nurse a full report and a hand when she needed one.
sharper: >-
  I separate what's being said from how it's said, and I deal with both. A nurse in my practicum kept mocking
  my reports in front of people. I asked my preceptor whether there was anything to it, and there was. I kept
  leaving out lines and drains. So I fixed that, and then I caught the nurse alone. I said, "You were right
  about the drains, and I've changed it. I also need the comments in front of others to stop. They make me
  hesitate to ask you things, and that isn't safe for our patients." She had nothing left to argue with, and
  it got much better. I'd kept a note of dates and exact words, and if it had gone on, the manager would've
  had it that week. Through all of it I stayed civil and kept answering her call lights.
sharperMove: It accepts the valid criticism inside the insult before setting the limit, which shows you are both teachable and firm.
avoid:
  - trap: Saying you have thick skin and would ignore it
    panelHears: It will carry on until you or the next new nurse quits.
  - trap: Saying you would give it right back
    panelHears: You would turn one problem nurse into two.
  - trap: Repeating that nurses eat their young
    panelHears: You accept it as normal and may pass it on.
versions:
  student: >-
    On one rotation, a nurse called my classmate useless at the desk, two weeks running. My classmate started
    hiding in the supply room, and once she sat on a high blood pressure because she was scared to report it.
    I went with her to report the reading, and later told the nurse quietly, "That comment really hurt, and we
    do want to learn." Then we wrote down what had been said and when, and gave it to our instructor. She took
    it up with the manager. We stayed polite and kept it out of the class chat.
  newGrad: >-
    Say I ask about a drip and she announces to the station that I should know that by now. I'd stay even and
    get my answer, because the patient still needs it. Later, one-on-one, I'd say, "When you call me out like
    that, it makes me not want to check with you, and I need to be able to." I'd ask my preceptor for a
    reality check and some backup. If it happened again, I'd bring my manager a short list of dates and
    quotes. I won't stop asking questions to avoid her.
  residency: >-
    My habit is to go quiet and assume I deserved it, and I know that's how people stop speaking up about
    patients. At my aide job, a mentor helped me rehearse one calm sentence, "Please tell me privately if I've
    done something wrong," and I finally said it to a coworker in the break room. It worked better than I
    expected. As a resident I'd practice with my mentor first, have that conversation, and note any repeats
    for the manager. I'd also check on the others in my cohort, since it's rarely just one person getting it.
  experienced: >-
    We had a very skilled nurse who tore new grads apart in report. When I heard her do it, I said, "Let's let
    him finish," and stayed for the rest. Afterward I told her privately what I'd seen, and that one of them
    had delayed asking for help with a sick patient to avoid her. It happened again, so I gave our manager
    dated examples, and she began formal coaching. I checked in with the new nurses weekly and got our council
    to adopt ground rules for handoff. That year we kept the whole group.
makeover:
  weak: >-
    There's one on every unit, honestly. I worked with someone who made fun of how slow I was, and I just
    tried to kill her with kindness and stay out of her way. I don't like drama. Eventually she switched to
    days, so it took care of itself.
  improved: >-
    A coworker used to make fun of how slow I was in front of everyone. I realized I'd begun avoiding her,
    even when I needed a second person for a transfer, and that could've hurt a patient. So I asked to talk
    privately and said, "If you've got tips on speed, I'll take them. The jokes at the desk need to stop." I
    stayed friendly and kept helping her. I also asked a nurse I trusted for advice, and wrote down each
    incident so I could go to our manager if it continued. It eased off within a couple of weeks.
rubric:
  - id: direct
    label: Addresses it directly
    weight: 0.35
    ten:
      - Speak to the person calmly and in private
      - Name the specific behavior that needs to stop
    zero: Puts up with it or only vents to others
    fails:
      - Retaliating by humiliating or threatening the nurse
      - Withholding patient information or help to get even
  - id: stakes
    label: Takes it seriously
    weight: 0.3
    ten:
      - Explain how bullying can put patients at risk
      - Keep a factual record of what was said and when
    zero: Treats it as a normal part of nursing
  - id: support
    label: Takes it further for your role
    weight: 0.35
    byTrack:
      student:
        ten:
          - Tell your instructor or supervisor
          - Keep reporting patient concerns despite the behavior
        zero: Hides from the nurse and tells no one
      newGrad:
        ten:
          - Get support from a preceptor or trusted nurse
          - Go to the manager if it continues
        zero: Endures it alone
      residency:
        ten:
          - Use a residency mentor or preceptor to prepare for the conversation
          - Go to the manager or program leader if it continues
        zero: Uses none of the program's support
      experienced:
        ten:
          - Step in at the time when a coworker is targeted
          - Work with the manager to change behavior on the unit
        zero: Stands by while newer staff are mistreated
