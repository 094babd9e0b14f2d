prompt: >-
  In the middle of the night, a patient with advanced cancer looks at you and asks, "Am I dying?" What do you
  say?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    end of life,
    hospice,
    palliative care,
    prognosis,
    therapeutic communication,
    goals of care,
    death,
    onc,
    difficult conversation,
  ]
model: >-
  I'd put down whatever I was holding and pull up a chair. Then I'd say, "That's a big question. What's making
  you ask tonight?" and wait. He might be feeling something new, like trouble breathing, that I need to assess
  and treat. Or he may have known for a while and wants someone who won't change the subject. I'd ask what his
  doctors have told him and what he thinks is happening. I wouldn't say he's going to be fine, and I'd admit I
  don't know how long he has. If he's been told the cancer can't be stopped, I can be honest about that.
  "You're very sick, and I can hear how worried you are. What frightens you most?" I'd stay as long as I could
  and ask if there's someone he'd like me to call, or a chaplain. With his okay, I'd let the provider know
  he's ready to talk about his goals, ask about palliative care, and put his words in my handoff so he doesn't
  have to work up the nerve twice.
models:
  student: >-
    I'd put down whatever I was holding and pull up a chair. Then I'd say, "That's a big question. What's
    making you ask tonight?" and wait. He might be feeling something new, like trouble breathing, that his
    nurse needs to know about right away. Or he may have known for a while and wants someone who won't change
    the subject. I wouldn't say he's going to be fine, and it isn't my place as a student to tell him what to
    expect. I'd say, "I don't know the answer, but I can see it's weighing on you. What frightens you most?"
    Then I'd listen, and ask if there's someone he'd like with him, family or a chaplain. I'd tell him his
    question deserves a real answer and that I'm going to bring in his nurse. I'd give her his exact words, so
    she can involve his doctor and he doesn't have to work up the nerve twice.
sharper: >-
  I'd sit down and ask, "What's your body telling you?" and then let it be quiet. If he says he thinks he is,
  and that fits what he's been told, I'd say, "I'm worried about that too." I'd admit I don't know when. Then
  I'd ask, "If time is short, what's most on your mind?" because there's usually a second question behind the
  first. One man I cared for didn't want a prognosis at all. He wanted to know if he'd suffocate, and whether
  his daughter should fly in now or wait for her break. Those were things we could act on. We checked his
  breathing, told him how we treat breathlessness, and with his permission asked the provider to talk with him
  first thing and bring in palliative care. I passed his exact words to days. His daughter came that week.
sharperMove: It asks what lies behind the question and finds something that the team can act on.
avoid:
  - trap: Saying, "Don't talk like that, you have to stay positive"
    panelHears: You would leave him alone with it to spare yourself.
  - trap: Saying only, "You'll have to ask your doctor"
    panelHears: You would hand him off just when he chose to trust you.
  - trap: Estimating how many days or weeks he has
    panelHears: You would hand a family a guess that they will plan around.
versions:
  student: >-
    A woman asked me that during an evening shift at my aide job, while I was fixing her pillows. I badly
    wanted to say no. I sat down and said, "I don't know, but I can tell it's on your mind. Do you want to
    tell me about it?" She talked about being afraid to fall asleep, and I held her hand and mostly kept
    quiet. I said her nurse would know more than I did, and asked if I could bring her in. I told the nurse
    exactly what she'd asked, and then went back and sat a while longer.
  newGrad: >-
    I'd sit, and ask what he's noticed. On nights in my preceptorship, a man told me he could see his legs
    wasting and that everyone kept talking about the next scan. I checked that he wasn't in pain or short of
    breath, and said, "That sounds lonely. I don't have the whole answer, and you deserve one." I didn't try
    to cheer him up. We wrote down his questions together. I told my preceptor, messaged the oncology team and
    raised it in report, and they met with him and his wife before lunch.
  residency: >-
    I'd stay, ask what she's been thinking, and be truthful that she's seriously ill without predicting
    anything. Then I'd get my preceptor's help bringing it to the provider. When a standardized patient asked
    me this, I offered her a warm blanket. She told me in the debrief that she'd decided right then not to ask
    again. I've since practiced saying, "Tell me what's worrying you," and counting to ten in my head. I'd
    love time with your palliative team during residency, and for someone to listen to me in these
    conversations and tell me when I'm dodging.
  experienced: >-
    I sit and ask what they sense and how much they want to know. One hospice patient, who understood her
    prognosis, said she wanted it straight. I said, "Yes, I believe you are. You're sleeping more and eating
    less, and I think time's getting short." After a long quiet she said she was relieved, and that she wanted
    to be at home. I called the physician and social worker and organized a family meeting that morning, and
    she was home the next day. My orientee was with me, and we talked afterward about why I'd let the silence
    run.
makeover:
  weak: >-
    Oh, that's so hard. I had a patient ask something like that, and I told him we were doing everything we
    could and that it was really a question for his doctor. I got him some water and tried to help him get
    back to sleep, since rest is important.
  improved: >-
    When a patient asked me that, I sat on the chair by his bed and said, "What's got you wondering?" He'd
    noticed that nobody mentioned the next round of treatment anymore. I said that must be frightening, and I
    didn't tell him it would be okay or guess about time. I checked that he was comfortable and let him talk.
    Then I asked if I could tell his doctor he wanted a straight conversation. I sent the message, repeated it
    in morning report, and offered to call the chaplain. He fell asleep while I was still sitting there.
rubric:
  - id: presence
    label: Stays and listens
    weight: 0.35
    ten:
      - point: Sit down or stay with the patient
        ask: What do you do before you say anything?
      - point: Ask an open question about what the patient is thinking or feeling
        ask: What do you ask in return?
    zero: Changes the subject or leaves
  - id: honesty
    label: Is gently honest
    weight: 0.3
    ten:
      - point: Give a truthful reply, even if it is that you do not know
        ask: How do you answer honestly?
      - point: Respond to the patient's fear or worry
        ask: What do you say about how they feel?
    zero: Offers only stock phrases or guesses at a timeline
    fails:
      - Promising a dying patient that he will get better
  - id: next
    label: Follows through
    weight: 0.35
    ten:
      - point: Offer further comfort, such as easing symptoms, calling family or a chaplain
        ask: What else can you offer tonight?
    zero: Tells no one and offers nothing more
    adds:
      student:
        ten:
          - point: Tell the nurse what the patient asked
            ask: Who needs to hear that they asked?
      licensed:
        ten:
          - point: Pass the question on to the provider or care team
            ask: Who needs to hear that they asked?
      experienced:
        ten:
          - point: Move toward a talk about the patient's goals, such as with palliative care
            ask: What conversation should come next?
