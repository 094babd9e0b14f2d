prompt: >-
  Your patient is going home today after his third heart failure admission this year. He says he's heard it
  all before. How do you handle his discharge?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    CHF,
    heart failure,
    readmission,
    discharge teaching,
    patient education,
    teach-back,
    noncompliant,
    nonadherence,
    daily weights,
  ]
model: >-
  He probably has heard it all, so I'd sit down and ask him what happens at home. I'd say, "Walk me through
  the week before you came in." I'm listening for whether he can afford his pills, who does the cooking, and
  whether he has a scale and a ride. Then I'd teach to that gap and keep the rest short. He needs to weigh
  himself every morning, know which medications changed, and go easy on salt. He should call for a gain of two
  or three pounds in a day or five in a week, or whatever his provider set, and call 911 for chest pain or
  trouble breathing at rest. I'd have him tell me what he'd do if the scale jumped on a Saturday. For any
  barrier I found, I'd bring in the case manager or pharmacist before he leaves, ask about home health, and
  make sure he has an appointment within a week. If he still seemed short of breath, I'd call the provider
  before he went anywhere.
models:
  student: >-
    I'd believe him, and I wouldn't recite it all again. His nurse does the discharge teaching, so the most
    useful thing I can do is pull up a chair and ask, "What's the hardest part once you're home?" I'd listen
    for practical problems, like pills he can't afford, no scale, or meals that come out of a can. Whatever I
    learned, I'd take to his nurse before he leaves, so she can bring in the case manager or pharmacist and
    check that he has a follow-up visit he can get to. Then, if she agrees, I'd reinforce the one or two
    things she most wants him to keep, like weighing himself every morning and calling if he's up two or three
    pounds overnight or more short of breath. I'd ask him to tell me in his own words what he'd do if that
    happened, and let her know how it went.
sharper: >-
  I'd agree with him, and ask which part is hardest to live with. I tried that once with a man who could
  recite the whole booklet. He told me he skipped his water pill on workdays, because he drove a delivery
  route and couldn't get to a bathroom. Three rounds of teaching had never touched that. We took it to the
  provider, who moved the dose to when he gets home, and the case manager booked his follow-up for his day
  off. Then I asked him to pick one more thing he'd really do, and he chose weighing himself while the coffee
  brewed. We wrote his discharge weight on a card, along with the number that means call the clinic. I had him
  explain it to me, including when breathlessness means 911. It took fifteen minutes, and he did most of the
  talking.
sharperMove: Uncovers the one practical reason the plan keeps failing and gets the plan changed to fit.
avoid:
  - trap: Calling him noncompliant or a frequent flyer
    panelHears: You've settled on blame and won't find the real reason.
  - trap: Going through the same packet again, more firmly
    panelHears: You'd repeat what has already failed twice.
  - trap: Taking him at his word and just getting the signature
    panelHears: You're clearing a bed, and he'll be back in it next month.
versions:
  student: >-
    The discharge teaching is the nurse's, but students often have more time to listen. I'd ask him what a
    normal day at home is like. While I was helping one heart failure patient pack, she mentioned she couldn't
    see the numbers on her scale, so she'd quit using it. I told her nurse before she left, and they got her
    one that talks. With the nurse's okay, I'd go over morning weights and have him tell me when he'd call
    about swelling or breathing. Any questions about his pills, I'd take back to her.
  newGrad: >-
    I'd ask him to teach me, since he's heard it, and listen for what's missing. A patient in my capstone knew
    all about weights and salt, but when we went through her list, she admitted she'd never filled the newest
    prescription because of the copay. I didn't know how to fix that, so I asked my preceptor, and we got the
    pharmacist and case manager in before lunch. I'd do that for him, confirm a follow-up visit within the
    week, and check that he can tell me which weight gain or breathing change means a call.
  residency: >-
    I'd ask what makes it hard at home, focus on daily weights, his medications and when to call, and have him
    say it back. My community health instructor had me follow a low-salt diet for a week, and I lasted two
    days, which changed how I ask about food. I'm working on open questions, and I don't know yet what help is
    out there for someone who can't afford food or pills, so I'd bring my preceptor and the case manager in.
    During residency I'd like a day in your heart failure clinic, to see what goes wrong after people leave
    us.
  experienced: >-
    Three admissions tells me our plan doesn't fit his life, so I'd ask about it and read the last two
    discharges. One man of mine was living in a motel with only a microwave, eating canned soup. I told the
    hospitalist he wasn't ready and asked for a day. I pulled in the dietitian and social worker, got his
    medications delivered to the bedside, and set up home health and a clinic visit. He showed me his weight
    log and his call numbers before leaving. He stayed out eight months, and we now screen every readmission
    for food and housing.
makeover:
  weak: >-
    Some patients just aren't ready to change, but you still have to educate them. I had a man like that on my
    cardiac rotation who loved his deli sandwiches. I'd go over the heart failure packet again, stress how
    serious it is, and document that teaching was done.
  improved: >-
    I had a man like that on my cardiac rotation who lived on deli sandwiches. When I finally asked why, he
    said his wife had died and he'd never learned to cook. So I'd start by asking this patient what gets in
    the way at home. I'd keep the teaching to morning weights, his medications and calling for a quick gain or
    worse breathing, and have him say it back. I'd ask the case manager about things like delivered meals, and
    make sure his follow-up visit is booked before he leaves.
rubric:
  - id: barriers
    label: Finds out why he comes back
    weight: 0.35
    ten:
      - point: Ask him about life at home or what gets in the way
        ask: What do you ask him before you teach anything?
      - point: Consider a practical barrier, such as cost, food or transportation
        ask: What might be making the plan hard to follow?
    zero: Blames him or repeats the same lecture
    fails:
      - Charting discharge teaching that you did not give
      - Sending him home with worsening breathing without telling anyone
  - id: teaching
    label: Teaches what keeps him home
    weight: 0.35
    ten:
      - point: Reinforce a key habit, such as daily weights or when to call for help
        ask: What matters most for him to do at home?
      - point: Have him explain the plan back to you
        ask: How do you know he can use it?
    zero: Hands over the packet with no specific teaching
  - id: follow-up
    label: Sets up support
    weight: 0.3
    ten:
      - point: Help get him more support, such as a case manager, pharmacist or family
        ask: Who else can help with what you found?
    zero: Sends him home with no support or follow-up
    adds:
      student:
        ten:
          - point: Tell his nurse what you learned from him
            ask: What do you pass on to his nurse?
      licensed:
        ten:
          - point: Arrange follow-up after discharge, such as an early appointment or home health
            ask: Who sees him next, and how soon?
      experienced:
        ten:
          - point: Fit the plan to his own barrier or goal
            ask: How is this discharge different from his last two?
