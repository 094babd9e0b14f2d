prompt: >-
  A patient tells you that you're the only nurse who understands her, then asks you to bend a unit rule and
  keep it between the two of you. How do you respond?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    psych,
    professional boundaries,
    splitting,
    limit setting,
    therapeutic relationship,
    borderline,
    manipulation,
    secrets,
    behavioral health,
  ]
model: >-
  It'd be nice to hear, and that's my cue to slow down. A secret exception would split the team, and steady
  limits are part of what keeps her safe. Say she wants her phone after hours. I'd tell her, "I'm glad you
  feel you can talk to me. I can't give you the phone, and I don't keep secrets from the team, because we all
  work with you together." Then I'd ask what's going on tonight. Maybe evenings are when she feels most alone,
  and I can help with that. We could sit for ten minutes, use a skill from her plan, or write down what she
  wants to say on tomorrow's call. If she got angry and said I'm just like the others, I'd stay friendly,
  check that she's feeling safe, and still come back when I said I would. I'd tell the team, chart it and put
  it in report in neutral words, so she gets the same answer from everybody. I don't think of it as
  manipulation. It's probably how she's had to get her needs met.
models:
  student: >-
    It'd be nice to hear, and that's my cue to slow down. A secret exception would split the team, and steady
    limits are part of what keeps her safe. Say she wants her phone after hours. I'd tell her, "I'm glad you
    feel you can talk to me. I can't give you the phone, and I don't keep secrets from the team, because we
    all work with you together." Then I'd ask what's going on tonight. Maybe evenings are when she feels most
    alone, and I can help with that. We could sit in the dayroom for ten minutes, or write down what she wants
    to say on tomorrow's call. If she got angry and said I'm just like the others, I'd stay friendly, check
    that she's feeling safe, and still come back when I said I would. I'd tell her nurse right afterward, in
    neutral words, so she gets the same answer from everybody, and I'd talk it over with my instructor. I
    don't think of it as manipulation. It's probably how she's had to get her needs met.
sharper: >-
  I'd say, "I'm glad talking helps. The phone stays put until morning, and I share things with the team.
  What's making tonight hard?" Then I'd make an appointment, something like, "I'll be back at nine for ten
  minutes," and I'd keep it whatever happened in between. She may well tell me I'm the worst nurse here. For
  someone who expects to be dropped, a no can feel like the start of being abandoned, so the most useful thing
  I do all shift is turn up at nine, just as warm, with the same answer. I'd check how safe she's feeling and
  practice a coping skill with her. And I'd tell my charge nurse and the next shift what she asked and what I
  said, so she finds out that other nurses come back too.
sharperMove: It pairs the limit with a promised return, showing the patient that a no does not end the relationship.
avoid:
  - trap: Making a small exception to build trust
    panelHears: You would split the team and make the next nurse the villain.
  - trap: Calling her manipulative or a typical borderline
    panelHears: You bring stigma to the patients who get the most of it already.
  - trap: Saying you would keep your distance from her afterward
    panelHears: You would punish her for getting attached.
versions:
  student: >-
    A teenager on my rotation said I was the only one who got her, and asked me to bring in an energy drink
    and not tell. I was closer to her age than anyone, and I did feel flattered. I said, "I like talking with
    you too. I can't bring things in, and I tell your nurse what we talk about." I asked why she wanted it,
    and she said her new medication made her so sleepy she was embarrassed in group. I passed all of that to
    her nurse and my instructor, and we finished our puzzle.
  newGrad: >-
    In my preceptorship, a woman asked me to skip her supervised time after meals, just once, since I was the
    one who trusted her. I told her I could hear how awful that half hour felt, and that I'd be staying for it
    and wouldn't hide anything from the team. I offered cards or music to get through it. She didn't speak to
    me for most of it. I checked her plan with the charge nurse and mentioned the request in handoff, and it
    turned out she'd asked two other people. The next day she picked cards.
  residency: >-
    I'd tell her kindly that the rule stands and that I don't keep things from the team, then ask what she's
    needing and find an allowed way to help. I like being liked, so I know I'm the nurse this could work on.
    My psych instructor once noted in my process recording that I'd said "I wish I could, but they won't let
    me," which put me on the patient's side against the staff. Now I say "we." I'd bring moments like this to
    my preceptor, and I'm hoping for regular supervision where I can talk about the pull.
  experienced: >-
    I tell her I value our talks, that the answer's no, and that the team will hear about it. Then I ask
    what's behind the request. With one patient, our staff had divided into those who let her stay up in the
    lounge and those who wrote her up for it. She was having nightmares and dreaded her room. I called a team
    meeting, and we wrote one plan with her, including a short check-in every shift from whoever was assigned.
    I coached a newer nurse who'd become her favorite. Her self-harm episodes dropped off within the week.
makeover:
  weak: >-
    You have to be careful, because some patients will try to play you. If she wanted extra time on the
    computer, I'd tell her rules are rules and I'm not getting in trouble for anybody. After that I'd probably
    keep things short with her so she doesn't get the wrong idea.
  improved: >-
    If she wanted extra computer time, I'd say, "I'm glad you feel understood. The limit's the same with me as
    with everyone, and I don't keep things from the team." Then I'd ask what she needs it for. If she's
    anxious about rent or a message from home, I can acknowledge that and ask the social worker to help. I'd
    keep spending the same time with her as before, so she sees that asking didn't cost her anything. I'd let
    the charge nurse know and describe it plainly in handoff, so we all respond the same way.
rubric:
  - id: limit
    label: Holds the limit
    weight: 0.35
    ten:
      - point: Tell the patient clearly that you will not bend the rule
        ask: What do you say about the rule?
      - point: Tell her that you do not keep secrets from the team
        ask: What do you say about keeping it between you?
    zero: Is vague or blames the rule on other staff
    fails:
      - Making a secret exception for the patient
      - Giving the patient your personal contact details
  - id: warmth
    label: Stays therapeutic
    weight: 0.35
    ten:
      - point: Acknowledge her feelings or her trust in you
        ask: How do you show that you still care?
      - point: Turn to the need behind the request, such as by asking or offering an alternative
        ask: What might she really need, and what can you offer?
    zero: Labels her as manipulative or pulls away from her
  - id: team
    label: Keeps the team together
    weight: 0.3
    ten:
      - point: Say why the boundary matters, such as consistency, fairness or her safety
        ask: Why hold the line?
    zero: Keeps the exchange to yourself
    adds:
      student:
        ten:
          - point: Tell her nurse or your instructor what she asked
            ask: Who do you tell afterward?
      licensed:
        ten:
          - point: Share the request with the care team, such as in handoff or the chart
            ask: Who do you tell afterward?
      experienced:
        ten:
          - point: Work toward one consistent response from all staff
            ask: How do you keep the team from being split?
