prompt: A nurse on your unit keeps belittling you or a coworker in front of others. How would you handle it?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    lateral violence,
    incivility,
    nurses eat their young,
    harassment,
    toxic coworker,
    rude colleague,
    conflict,
    hostile,
  ]
model: >-
  I'd talk to her first, in private, when neither of us is in the middle of something. I once worked beside a
  nurse who sighed through a coworker's reports and asked him, "Do they teach you anything?" in front of a
  family. I checked on him afterward and told him it wasn't deserved. The next morning I asked her for a
  minute and said, "When you said that in the room, the family stopped trusting him. If something's being
  missed, please raise it out in the hall." She was short with me, but it mostly stopped. What worried me was
  that he'd begun avoiding her, and a person who's afraid to ask ends up guessing with a patient. If it had
  continued, I'd have written down the dates and what was said and taken that to the charge nurse or manager.
  Through all of it I'd stay polite, and keep giving her a hand when she needed one.
models:
  student: >-
    In the moment I'd keep my voice level and finish what the patient needed. Then I'd look for a quiet minute
    with her, away from the desk. Say she'd told the whole station that I was hopeless with a blood pressure
    cuff. I'd say, "I do want to know when I get something wrong. It was hard to hear in front of everyone, so
    could you tell me one-on-one?" She may not realize how it lands. If it happened again, I'd write down the
    date and her words and take that to my instructor or the charge nurse, because a student shouldn't be
    trying to fix a pattern alone. I'd do the same if the target were a tech or a classmate. It's about more
    than feelings. If I'm scared of a nurse, I might hesitate to tell her a patient looks worse, and I can't
    let that happen.
sharper: >-
  I separate what's being said from how it's said, and I deal with both. A nurse I worked with kept mocking my
  reports in front of people. I asked someone I trusted whether there was anything to it, and there was. I
  kept leaving out lines and drains. So I fixed that, and then I caught the nurse alone. I said, "You were
  right about the drains, and I've changed it. I also need the comments in front of others to stop. They make
  me hesitate to ask you things, and that isn't safe for our patients." She had nothing left to argue with,
  and it got much better. I'd kept a note of dates and exact words, and if it had gone on, the manager
  would've had it that week. Through all of it I stayed civil and kept answering her call lights.
sharperMove: It accepts the valid criticism inside the insult before setting the limit, which shows you are
  both teachable and firm.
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
    weight: 0.4
    ten:
      - point: Speak with the nurse in private
        ask: Where and when would you talk with her?
      - point: Tell the nurse which behavior is the problem or how it affects people
        ask: What would you say?
    zero: Puts up with it, or only complains to others
    fails:
      - Retaliating by humiliating or threatening the nurse
      - Withholding patient information or help to get even
  - id: stakes
    label: Takes it seriously
    weight: 0.3
    ten:
      - point: Say how belittling harms the team or puts patients at risk
        ask: Why does it matter beyond hurt feelings?
      - point: Say you would stay calm or professional with the nurse
        ask: How would you carry yourself around her?
    zero: Treats it as just part of nursing
    adds:
      experienced:
        ten:
          - point: Stand up for or check on a coworker who is targeted
            ask: What would you do for a coworker on the receiving end?
  - id: support
    label: Takes it further
    weight: 0.3
    ten:
      - point: Go to someone in charge if it continues
        ask: Who would you go to if it kept happening?
      - point: Note specific incidents, such as dates or what was said
        ask: What would you bring with you?
    zero: Has no next step if it continues
