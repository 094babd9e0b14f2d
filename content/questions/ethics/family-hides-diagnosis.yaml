prompt: >-
  A family asks you not to tell their mother that she has cancer. She is alert and able to make her own
  decisions. How do you respond?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    truth telling,
    withholding information,
    autonomy,
    right to know,
    disclosure,
    cultural beliefs,
    bad news,
    honesty,
  ]
model: >-
  I'd take them somewhere quiet and ask what they're afraid will happen if she knows. It nearly always comes
  from love, and in some families, carrying bad news for a parent is what a good child does. I'd tell them I
  understand they're protecting her. I'd also be honest that I won't lie if she asks me, and that how much she
  hears is up to her. Then I'd talk with my charge nurse and call the provider, before anyone walks in with
  results or a consent form. I'd make sure we ask her how much she wants to know, with something like, "When
  we have information about your health, do you want to hear it yourself, or would you prefer we talk with
  your family?" If she picks her family, that's her right, and I'd document it so every shift knows. If she
  wants to know, the provider tells her, with her children there if she likes, and I'd stay to support all of
  them. If the family still objected, I'd ask for a meeting with social work or ethics.
models:
  student: >-
    I'd step into the hall with them and listen first. I might say, "You're trying to protect her. What are
    you afraid would happen if she knew?" Some families have watched a relative lose hope, and in some
    cultures the children are expected to carry the news. Then I'd be straight with them. Giving a diagnosis
    is the provider's job, so she won't hear it from me, but I can't promise to keep it from her and I won't
    say anything untrue. She's able to make her own decisions, so she gets to choose how much she's told, even
    if her choice is to leave it to them. I'd go to her nurse right away with what they asked and why, so the
    nurse and the provider can sit down with the family and find out what she wants. If she questioned me in
    the meantime, I'd bring the nurse in.
sharper: >-
  I'd start with, "You know her and I don't. What worries you about her hearing it?" Then I'd offer them a
  promise I can keep. "Nobody's going to force news on her that she doesn't want. I also won't lie to her if
  she asks. Can we find out together what she'd like?" That gives them something to say yes to, since what
  they usually dread is a stranger blurting it out. I'd tell my charge nurse and call the provider so that we
  ask her that day, with an interpreter if she needs one, whether she wants the details or wants her children
  to handle them. Either answer is her decision, and I'd chart it and pass it on. If she wants to know, the
  provider explains, and the family can help choose the time and who's holding her hand.
sharperMove: It offers the family a promise you can keep, which turns a standoff into a shared plan.
avoid:
  - trap: Saying she has a right to know, so you would go in and tell her
    panelHears: You would deliver a diagnosis that the provider should give, without asking if she wants it.
  - trap: Agreeing in order to respect the family's culture
    panelHears: You assumed what she wants and would deceive her to keep the peace.
  - trap: Lecturing the family about the law
    panelHears: You would lose the people she will lean on most.
versions:
  student: >-
    I'd tell them I can see how much they love her, and ask what they're most worried about. Then I'd explain
    that I'm a student, I don't share diagnoses, and I need to bring this to her nurse. I wouldn't promise
    anything, because it's for their mother to say what she wants to know. If she asked me during her bath
    whether something was wrong, I wouldn't tell her everything's fine. I'd say, "That's an important
    question, and I'll get your nurse so you can get a real answer," and I'd go right then.
  newGrad: >-
    In my practicum, a son stopped me at the door and asked us not to say the word cancer. I asked why, and he
    said his father had given up the day he was told. I said I was sorry, and that I couldn't lie to her, but
    we could ask what she wanted. My preceptor and I called the provider, who asked her that afternoon. She
    said she'd guessed weeks ago and had been keeping it from her son. The provider went through the results
    with them both, and I charted her wishes for the next shift.
  residency: >-
    I'd listen to their reasons, tell them gently that I can't be untruthful with her, and bring in my
    preceptor and the provider so we can ask her how much she wants to hear. I used to think full disclosure
    was the only ethical answer. Then on a rotation I watched a woman say, through an interpreter, that she
    wanted her eldest daughter to get all the news, and my instructor helped me see that as her choice too.
    I'd like to sit in on family meetings during residency and get feedback on my wording.
  experienced: >-
    I had three daughters taking turns guarding their mother's door. I sat with them and learned they thought
    the news would stop her heart. I said I wouldn't deceive her, and proposed that we let her decide. I set
    up a meeting with the oncologist, a medical interpreter and the chaplain they trusted. She wanted the
    diagnosis and no talk of time. I put exactly that in the care plan and briefed our nurses and aides, who'd
    been avoiding the room for fear of slipping. She chose her own treatment, with her daughters beside her.
makeover:
  weak: >-
    That's really tough, because I can see both sides. If her daughter asked me, I'd want to respect the
    family, but patients have rights too. I think I'd try to stay out of the middle and steer away from the
    subject, and let the doctors deal with it.
  improved: >-
    I'd ask her daughter what she fears would happen, and tell her I can see she's trying to protect her mom.
    I'd be clear that I won't lie if I'm asked. Then I'd let the provider and my charge nurse know, and
    suggest we ask the patient how much she wants to be told and who she wants with her. She might hand it all
    to her daughter, and that's fine if it's her choice. If she wants the results, the provider would explain
    them. I'd write her preference in the chart so nobody has to guess.
rubric:
  - id: family
    label: Hears the family
    weight: 0.3
    ten:
      - point: Ask about or listen to the family's reasons
        ask: What would you ask the family?
      - point: Acknowledge the family's love, fear or beliefs
        ask: How would you show that you understand?
    zero: Dismisses or lectures the family
  - id: patient
    label: Lets the patient choose
    weight: 0.4
    ten:
      - point: Say that the patient has the right to decide what she is told
        ask: Whose decision is it?
      - point: Make clear that you will not lie to her
        ask: What if she asks you directly?
    zero: Lets the family decide for her
    fails:
      - Lying to the patient about her diagnosis
      - Promising the family to hide the truth even if she asks
    adds:
      licensed:
        ten:
          - point: Find out from the patient how much she wants to know
            ask: How would you learn what she wants?
  - id: team
    label: Involves the team
    weight: 0.3
    ten:
      - point: Bring the family's request to the care team, such as her provider or nurse
        ask: Who needs to hear about this request?
    zero: Handles it alone
    adds:
      student:
        ten:
          - point: Say that giving the diagnosis is not your role
            ask: What is not yours to do as a student?
      experienced:
        ten:
          - point: Arrange more support, such as a family meeting, social work or an ethics consult
            ask: Who else could help this family?
