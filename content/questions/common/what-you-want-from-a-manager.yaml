prompt: >-
  What do you want from a manager, and what kind of leadership brings out your best work?
tracks: [student, newGrad, residency, experienced]
keywords:
  [boss, supervisor, management style, leadership style, ideal manager, nurse manager, expectations, feedback]
model: >-
  Mostly I want a manager who tells me the truth and is easy to find. Direct feedback matters to me because I
  can't fix what I don't know about, and I'd much prefer to hear it that week than at an annual review. Being
  easy to find matters because small safety concerns only get mentioned when it's simple to mention them. The
  best manager I've had came through the unit at every shift change. One morning she took me aside and said
  that I sounded rushed when I answered call lights, and that a patient had felt like a nuisance. It stung,
  but she was kind about it, and I changed it that day. A month later she made a point of telling me she'd
  noticed. I worked harder for her than for anyone. In return, you can expect me to bring problems to you
  early, with an idea attached, and to tell you myself when I've made a mistake.
models:
  student: >-
    Mostly I want a manager who tells me the truth and is easy to approach. Direct feedback matters to me
    because I'm still forming my habits, and I can't fix what I don't know about. Being approachable matters
    because I'll have questions, and patients are safer when I ask them right away. The best leader I've had
    was my first clinical instructor, who checked in with each of us every morning. One day she took me aside
    and said that I sounded rushed when I answered call lights, and that a patient had felt like a nuisance.
    It stung, but she was kind about it, and I changed it that day. A few weeks later she made a point of
    telling me she'd noticed. I worked harder for her than for anyone. In return, you can expect me to act on
    what you tell me, to speak up when something's outside my role, and to tell you myself when I've made a
    mistake.
  experienced: >-
    I do my best work for someone who trusts my judgment and follows through. After eight years I don't need
    much direction day to day, but when I say that something's unsafe, I need to know it'll be heard. I also
    want honest feedback, because people tend to stop correcting a senior nurse. My best manager had all of
    that. I once told her that we kept running out of working bed alarms on nights. She came in at five the
    next morning to see for herself, and by the end of the week she'd told us what she could replace and what
    would have to wait. We didn't get everything, but we kept reporting problems, because we always got an
    answer. For my part, I'll come to you directly when I disagree, bring a possible solution and back the
    decision in front of the team once it's made.
sharper: >-
  I want to hear things early, and I want to be able to say things early. My best manager did both in one
  conversation. She took me aside and said, "You sound rushed on the call lights, and a patient felt like a
  nuisance. What's going on?" Because she asked, I could tell her that two of us were covering the whole hall
  at breakfast. I fixed my tone that day, and she staggered the breaks. So that's the trade I'd offer you.
  Tell me plainly when I'm off, and I'll change it without sulking. I'll tell you plainly when something on
  the floor isn't working, and I'll come with a suggestion. How do you usually give your staff feedback?
sharperMove: >-
  It frames the answer as a two-way agreement and ends by inviting the manager into the conversation.
avoid:
  - trap: Describing everything that was wrong with your last boss
    panelHears: One day you'll be describing us this way.
  - trap: Saying that you just want to be left alone
    panelHears: You may resist feedback and keep problems to yourself.
  - trap: Saying that you can work with anyone and need nothing
    panelHears: You don't know yourself, or you're telling us what we want to hear.
  - trap: Asking mainly for someone who approves every schedule request
    panelHears: You're thinking about your own needs and not the unit's.
versions:
  student: >-
    Clear expectations help me most, since this would be my first hospital job and I want to know exactly
    where my role stops. I'd also like someone who doesn't mind questions. My supervisor at the pool where I
    lifeguarded was like that. She walked me through what a good shift looked like, then watched me and gave
    me one thing to improve each week. I went from nervous to training the new guards in a single summer. From
    my side, I'll be on time, ask before I guess and give you my school schedule well ahead.
  newGrad: >-
    I'd like a manager who checks in before there's a problem, because I know that new nurses tend to say
    they're fine when they aren't. In my practicum, the unit manager stopped me every couple of weeks and
    asked what had been hardest. The question was so specific that I admitted I was afraid of calling
    surgeons. She had the charge nurse rehearse a few calls with me, and the fear was gone by the end. That
    kind of attention makes me braver. I'd meet you halfway by answering honestly and acting on what you tell
    me.
  residency: >-
    I respond best to a leader who stretches me and treats mistakes as something to learn from, since that's
    what lets me be open about them. When I was a tech, I mislabeled a specimen and reported it. My manager
    thanked me, asked how it had happened and then had me help redesign the labeling station. I became the
    most careful person on the floor, and I never hesitated to go to her again. During the residency I'd hope
    for the same honesty about my progress. You'd get someone who owns her errors and comes to check-ins
    prepared.
  experienced: >-
    Fairness and a real voice for staff. A unit can tolerate a hard year if the rules are the same for
    everyone and people understand the reasons. When we were short last winter, my manager showed us the
    actual numbers and let us design the extra-shift rotation ourselves. She took a turn in it too. Hardly
    anyone called out, and I found myself volunteering for things I'd have resented being assigned. As a
    charge nurse I try to return that by giving my manager an accurate picture of the floor, including the
    parts she won't enjoy hearing.
makeover:
  weak: >-
    I just want someone who's supportive and doesn't micromanage. My last manager was always hovering and
    checking up on everybody, and it drove me crazy. The one before her was great. As long as they're nice,
    I'm pretty easy to work with.
  improved: >-
    I work best for someone who's clear about the goal and then trusts me to get there, because ownership
    makes me more careful. I've had both close supervision and a freer hand, so I've seen the difference in
    myself. One manager asked me to sort out our supply room, told me what she needed from it and checked in
    once a week. I asked the whole team for ideas, and we stopped running out of things on nights. I still
    want to be told when I'm off track. And I know trust is earned, so I'd keep you informed without being
    chased.
rubric:
  - id: needs
    label: Knows what you need
    weight: 0.4
    ten:
      - point: Name a specific quality or behavior you want in a manager
        ask: What matters most to you in a manager?
      - point: Say what communication you want, such as direct feedback or being heard
        ask: How do you like to talk with your manager?
    zero: Wants nothing in particular, or only to be left alone
    fails:
      - Wanting a manager who overlooks safety shortcuts or covers up errors
  - id: reasons
    label: Shows why it works
    weight: 0.35
    ten:
      - point: Explain how that leadership helps you or the team work well
        ask: What does it bring out in you?
      - point: Give an example of a leader or teacher you have worked under
        ask: Who has led you well, and what did they do?
    zero: Gives no reasons, or only complains about a past boss
    adds:
      experienced:
        ten:
          - point: Ask for backing in your practice, such as trust or action on staff concerns
            ask: What backing does a seasoned nurse need?
  - id: partnership
    label: Does your part
    weight: 0.25
    ten:
      - point: Say what a manager can expect from you in return
        ask: What will you give from your side?
    zero: Lists demands and offers nothing
