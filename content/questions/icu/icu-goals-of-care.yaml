prompt: >-
  Your patient has been on a ventilator for two weeks and his organs are failing. His daughter wants
  everything done, but his wife tells you quietly that he never wanted to live on machines. What's your role?
tracks: [newGrad, residency, experienced]
keywords:
  [
    end of life,
    family conflict,
    advance directive,
    DNR,
    code status,
    palliative care,
    withdrawal of care,
    family meeting,
    advocacy,
    ethics,
  ]
model: >-
  My role is to get his voice into the decision. I'd sit down with his wife and ask what he said, and when,
  and whether he ever wrote it down. I'd check the chart for an advance directive and for who his legal
  decision maker is. I'd let her know the team needs to hear this, then chart her words and tell the provider
  that same shift. I'd make time for his daughter too, and ask what she understands so far and what she's
  hoping for. Wanting everything usually means she's terrified of losing him. I wouldn't take a side or give a
  prognosis. I'd ask for a family meeting, with palliative care if we can get them, so both women hear the
  same facts together. In that room I'd help them set aside what each of them wants and ask what he would
  choose, and if they stayed divided, I'd request an ethics consult. Until the orders change, he gets full
  treatment, and I keep him clean and comfortable.
sharper: >-
  I'd find out from his wife exactly what he said, check for a directive and confirm who legally decides. With
  her knowledge, I'd chart it and take it to the provider and my charge nurse that day, and ask for a family
  meeting with palliative care. His current orders stand in the meantime. I'd also listen to the daughter,
  without taking sides. At the moment each of them thinks she's being asked what she wants, and no daughter
  wants her father to die. So I'd ask them something else. "Tell me about him before all this. If he could sit
  in this chair for five minutes and see himself, what would he say to us?" That lets them remember the same
  man together, and it means neither has to spend the rest of her life feeling that she was the one who chose.
sharperMove: It gives the question that moves the family from what they want to what he would say.
avoid:
  - trap: Saying the daughter is in denial
    panelHears: You have picked a side, and she will feel it at the bedside.
  - trap: Leaving it all to the doctors
    panelHears: You would keep his own wishes from the people who are deciding.
  - trap: Assuming that the wife automatically decides
    panelHears: You would skip the directive and your state's rules on surrogates.
versions:
  student: >-
    I'd stop what I was doing and listen, and I'd ask her what he used to say about it. Then I'd tell her it's
    too important to stay with me, and I'd bring it to his nurse in her own words. She could check for a
    directive and ask about a family meeting. In the nursing home where I work, relatives often tell aides
    things during a bath that they haven't told anyone else. I've learned to pass those on and keep my opinion
    out of it. I'd be just as kind to his daughter, and send questions about his chances to the team.
  newGrad: >-
    I'd ask his wife to tell me more, and I'd ask the daughter what she's been told. On my step-down rotation,
    a son who wanted everything had heard "stable" every day and thought it meant recovering. Nobody knew
    until a nurse asked him. So I'd listen to both, look for a directive and a named decision maker, and
    report what he wanted to the provider. I'd request a family meeting and ask my charge nurse how to set it
    up. I wouldn't offer my own prediction, and I'd keep following his current orders.
  residency: >-
    I'd hear them both out, ask what mattered to him, and check whether he named someone to decide. Then my
    preceptor and I would take his wife's words to the provider and ask for a meeting with palliative care. I
    sat in on one as a student and noticed the nurse said very little, but she was the one who asked what he'd
    loved doing. My instructor has told me I rush to fill silences. During the residency I'd like to attend
    several of those meetings and get feedback before I'm the only nurse at the table.
  experienced: >-
    I cared for a rancher whose family split the same way. I listened to each of them separately, and his wife
    mentioned a form at their lawyer's office. It named her and spelled out his wishes. I asked the attending
    for a family meeting with palliative care, and got the consultants to agree on one message beforehand,
    since the daughter had been hearing good news organ by organ. In the meeting I asked what he'd call a good
    day. They agreed on a three-day trial, then on comfort care, together. If they'd stayed stuck, I'd have
    called for an ethics consult.
makeover:
  weak: >-
    That's such a hard situation. I saw a family disagree like that in clinical and it was really sad. I'd be
    there for them and offer emotional support, maybe call the chaplain. In the end it's between the family
    and the doctors, so I'd respect whatever they decided.
  improved: >-
    I saw a family disagree like that in clinical, and they went days without sitting down with the team
    together. So I'd ask his wife what he actually said, and I'd ask his daughter what she's most afraid of,
    without siding with either. I'd look for an advance directive and find out who's meant to decide. Then I'd
    tell the provider what his wife shared and ask for a family meeting, with the chaplain if they'd like one.
    I'd get my charge nurse's advice beforehand. His treatment would carry on as ordered while they work out
    what he'd have chosen.
rubric:
  - id: wishes
    label: Centers his wishes
    weight: 0.35
    ten:
      - point: Keep the focus on what the patient himself would want
        ask: Whose wishes matter most, and how do you learn them?
      - point: Check for an advance directive or a legal decision maker
        ask: What do you look for in the chart?
    zero: Treats it as a contest between relatives and leaves out his wishes
    fails:
      - Withdrawing his treatment on your own, before any order has changed
      - Hiding his stated wishes from the care team
  - id: family
    label: Supports both of them
    weight: 0.3
    ten:
      - point: Listen to his wife, such as by asking what he told her
        ask: What do you say to his wife?
      - point: Support the daughter too, such as by hearing her fears
        ask: What does the daughter need from you?
    zero: Takes a side or avoids the family
  - id: level
    label: Advocates with the team
    weight: 0.35
    ten:
      - point: Tell the provider or care team what his wife said
        ask: Who needs to hear what his wife told you?
      - point: Ask for a family meeting or a goals-of-care discussion
        ask: How do you get everyone hearing the same facts?
    zero: Offers comfort but tells nobody
    adds:
      experienced:
        ten:
          - point: Bring in expert help for the conflict, such as palliative care or ethics
            ask: Who else can help a divided family?
