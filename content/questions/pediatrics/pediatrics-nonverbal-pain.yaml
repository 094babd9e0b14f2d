prompt: >-
  You're caring for a nonverbal six-year-old with cerebral palsy, the day after hip surgery. His vital signs
  are normal, but his mother says he's in pain. How do you assess him, and what do you do?
tracks: [student, newGrad, residency, experienced]
sample: true
keywords:
  [
    peds,
    pain assessment,
    FLACC,
    pain scale,
    post-op pain,
    special needs,
    disability,
    family-centered care,
    CP,
  ]
model: >-
  I'd start by believing her, since she's been reading him for six years. I'd ask what she's seeing and how it
  differs from an ordinary day. Normal vitals don't rule pain out. I'd say hello to him and explain what I'm
  doing, because he may understand far more than he can say. Then I'd score him on a behavioral scale,
  watching his face, legs and crying, and whether he can be consoled. I'd look for the source, too. It could
  be the incision, but it could be muscle spasms, a full bladder or a cast that's rubbing, so I'd check his
  skin and the circulation in his toes. I'd give what's ordered, reposition him within his hip precautions and
  bring over whatever soothes him at home. When the medicine's had time to work, I'd score him again and ask
  her if he looks like himself. If he doesn't, I'd call the provider and ask about changing the plan,
  including something for spasm.
models:
  student: >-
    I'd start by believing her, since she's been reading him for six years. I'd ask what she's seeing and how
    it differs from an ordinary day. Normal vitals don't rule pain out. I'd say hello to him and explain what
    I'm doing, because he may understand far more than he can say. Then I'd get his nurse right away, tell her
    what his mom said and what I saw, and we'd score him together on a behavioral scale like the FLACC,
    watching his face, legs and crying. I'd help her look for the source. It could be the incision, but it
    could be muscle spasms, a full bladder or a cast that's rubbing. The nurse would give what's ordered for
    pain, and I'd help her reposition him and bring over whatever soothes him at home. When the medicine's had
    time to work, I'd look at him again, ask his mom if he seems like himself, and report back.
sharper: >-
  I'd take her word for it, because vitals can be normal in a child who hurts. I'd greet him, then ask her,
  "What does he do when it's a little pain, and what does he do when it's bad?" She might say he grinds his
  teeth first, and when it's bad he goes stiff and makes a sound like laughing. A stranger would chart that as
  content. I'd add her signs to our behavioral scale, score him, and check his incision, toes, skin and
  bladder for a cause. Then I'd give the ordered medication, reposition him and rescore him with her, calling
  the provider if he's no better. Before I went home, I'd put her list in his care plan and go over it at
  handoff. She should be able to sleep tonight knowing that the next nurse can tell when he's hurting.
sharperMove: It turns the mother's knowledge into a written pain scale that every shift can use.
avoid:
  - trap: Pointing to the normal vital signs
    panelHears: You would leave a child in pain because the monitor looks fine.
  - trap: Suggesting that he point to a faces scale, without asking whether he can
    panelHears: You reach for a tool by age and do not fit it to the child.
  - trap: Describing the mother as anxious
    panelHears: You would dismiss your best source of information.
versions:
  student: >-
    I'd ask his mom to show me what she's noticing, and I'd take it seriously. I spent two summers as an aide
    at a camp for kids with disabilities, and one girl's only sign of pain was going very quiet. So I'd talk
    to him, watch his face and how tight his body is, and look for anything pinching or wet. Then I'd go
    straight to his nurse with what his mom said and what I saw, and we could score him together. I wouldn't
    move that hip without her. I could dim the lights and put on his music, then check back to see if he's
    eased.
  newGrad: >-
    I'd ask her what his pain usually looks like and use a behavioral scale that's meant for children who
    can't report it. In my peds practicum I scored a nonverbal boy as comfortable, and his dad told me that he
    never lies that still. He was right, and after his medication the boy was rocking and humming again. Now I
    ask the parent before I pick a number. I'd check the surgical site and his circulation, give the ordered
    analgesic and try some positioning. Then I'd reassess, and tell the provider if the plan isn't covering
    him.
  residency: >-
    His mother knows his signals, so I'd ask her to teach me, and I'd watch his face and tone against a
    behavioral scale. With my preceptor I'd check for a cause, treat him as ordered and add whatever comforts
    him at home, then score him again. I've had little time with medically complex children, and an instructor
    once pointed out that I'd talked over a child to his parent for a whole assessment. I greet the child
    first now. In the residency I'd like to score pain side by side with experienced nurses until I can tell a
    spasm from incision pain.
  experienced: >-
    When a parent says that, I assume she's right. I had a boy after the same surgery whose behavioral scores
    stayed high despite his opioid. His mother described it as waves, so I stood and watched, and saw his
    thighs clench every few minutes. His circulation, skin and bladder were fine. I told the surgeon I thought
    it was spasm, and that his home muscle relaxant had never been reordered. With that restarted and some
    repositioning, he slept, and his scores came down by evening. I wrote his cues into the care plan, and
    walked the night nurse through them at the bedside.
makeover:
  weak: >-
    It's tricky when kids can't tell you what's wrong. I babysat a boy with autism who didn't talk, so I'm
    comfortable with that. I'd reassure his mom that his vitals look good and that we're watching him, and I'd
    see if he had anything due.
  improved: >-
    I babysat a boy with autism who didn't talk, and his mother could spot an earache a day before anyone
    else. So I'd believe this mom, whatever the vitals say, and ask what she's seeing. I'd score him with a
    behavioral pain scale and check his incision, skin and toes for a cause. I'd give his ordered pain
    medicine, and ask her how he likes to be positioned and what calms him. Then I'd come back and score him
    again with her. If he still seemed to hurt, I'd ask the provider to look at him and at the plan.
rubric:
  - id: assess
    label: Reads pain without words
    weight: 0.4
    ten:
      - point: Take the mother's word seriously despite the normal vital signs
        ask: How much weight do you give his mother's concern?
      - point: Ask her how he shows pain or what is different today
        ask: What do you ask her?
      - point: Judge his pain from his behavior, such as with a behavioral scale
        ask: How do you measure pain without words?
    zero: Decides from normal vital signs that he is not in pain
    fails:
      - Refusing to assess or treat his pain because he cannot report it
  - id: level
    label: Gets him relief
    weight: 0.35
    ten:
      - point: See that he gets his ordered pain medicine
        ask: How does his pain get treated?
    zero: Notes the pain and does nothing about it
    adds:
      student:
        ten:
          - point: Report his signs of pain to the nurse promptly
            ask: Who do you tell?
        fails:
          - Giving pain medicine without a nurse or instructor present
      licensed:
        ten:
          - point: Look for the source, such as the incision, spasms or circulation
            ask: What could be hurting?
      experienced:
        ten:
          - point: Ask the provider to change the pain plan if it falls short
            ask: What if the ordered medicine is not enough?
  - id: comfort
    label: Comforts and rechecks
    weight: 0.25
    ten:
      - point: Use a comfort measure, such as positioning or something familiar
        ask: What helps besides medicine?
      - point: Check his pain again afterward
        ask: How do you know it worked?
    zero: Offers no comfort and never checks back
