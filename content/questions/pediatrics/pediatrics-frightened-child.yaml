prompt: >-
  A four-year-old needs an IV. It isn't an emergency, but it can't wait until tomorrow. She's screaming and
  hiding behind her father, who tells her it won't hurt. How do you go about it?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    peds,
    scared child,
    IV start,
    needle fear,
    child life,
    comfort hold,
    distraction,
    atraumatic care,
    preschooler,
  ]
model: >-
  I'd put the supplies out of sight, crouch down and talk to her stuffed animal for a minute. Since we have a
  little time, I'd use the numbing cream that's ordered and call child life. While the cream works, I'd take
  her dad aside, ask what's helped before, and suggest we don't promise it won't hurt, because she needs to be
  able to believe him. Just before we start, I'd tell her that a tiny straw will give her body a drink, and
  she may feel a quick pinch. She can't choose whether, but she can choose bubbles or a video. We'd go to the
  treatment room so her bed stays safe, and she'd sit on his lap in a hug, with a helper steadying her arm. I
  want one poke, so I'd draw any labs with it, and if I didn't see a good vein I'd get our best person first.
  Afterward I'd tell her exactly what she did well.
models:
  student: >-
    The nurse would start the IV, and my job would be helping this little girl through it. I'd crouch down and
    talk to her stuffed animal for a minute. Since we have a little time, I'd ask the nurse about numbing
    cream and child life. While the cream works, we'd take her dad aside, ask what's helped before, and
    suggest we don't promise it won't hurt, because she needs to be able to believe him. Just before we start,
    I'd tell her that a tiny straw will give her body a drink, and she may feel a quick pinch. She can't
    choose whether, but she can choose bubbles or a video. We'd go to the treatment room so her bed stays
    safe, and she'd sit on his lap in a hug. I'd keep her busy while the nurse works. Afterward I'd tell her
    exactly what she did well.
sharper: >-
  I'd get down to her level, put on the ordered numbing cream and let her play with a tourniquet while it
  works. Her dad's saying it won't hurt because he's scared too, so I'd give him a job and a line. "You're the
  chair. Hold her chest to chest, and say, 'I've got you, let's find the puppy in this book.' Yours is the
  only voice she'll hear, and the rest of us will stay quiet." Four adults all soothing at once sounds like an
  emergency to a child. I'd tell her truthfully that she might feel a pinch, let her pick the book and say
  that her job is keeping her arm still, and yelling's allowed. If her veins looked hard, I'd ask our most
  skilled nurse to go first. When it's over, I'd praise them both, since they may have to do this again.
sharperMove: It coaches the father into being the one calm voice, with a position and words to use.
avoid:
  - trap: Saying you would get enough people to hold her down and be quick
    panelHears: You would teach her to fight every nurse who comes after you.
  - trap: Asking her whether it is okay to start the IV
    panelHears: You offer a choice that you will have to take away.
  - trap: Correcting the father in front of her or sending him out
    panelHears: You would lose the person she most needs.
  - trap: Relying on stickers and being good with kids
    panelHears: You do not know that needle pain can be prevented.
versions:
  student: >-
    The nurse would start the IV, and I'd ask to be the one who keeps her busy. I worked in a preschool, so
    I'd sit on the floor a few feet away and blow bubbles until she got curious. If she asked me whether it'll
    hurt, I'd say there might be a pinch and Daddy will be holding her the whole time. I'd let her choose the
    song, and ask the nurse if there's time for numbing cream. On my peds rotation I found that kids that age
    love a job, so I'd put her in charge of the tape.
  newGrad: >-
    I'd slow down and get the numbing cream on as ordered. In my practicum I told a boy I was going to take
    his blood, and he asked if I'd give it back, so I'm careful with words now. I'd show her the soft tube on
    a doll, say it can feel like a pinch, and let her pick which cartoon to watch. Her dad would hold her on
    his lap, once I'd quietly explained why we're honest about it. I've only started a few IVs on children, so
    I'd have a senior nurse look with me, and take over if I missed.
  residency: >-
    I'd ask my preceptor about numbing her skin, and page child life. Then I'd explain it simply and
    truthfully, offer her a choice of toys and have her sit with her dad. I followed a child life specialist
    for a day in school, and she pointed out that I ended every sentence with "okay?" which children hear as a
    real question. I've mostly broken the habit. In the residency I'd like to learn comfort holds properly,
    and get my first pediatric sticks in on calmer, older kids with someone coaching me, before I try a
    frightened preschooler.
  experienced: >-
    I first check what else she needs, so labs come off the same poke. I had a girl who'd been held down at
    another hospital, and when a colleague suggested wrapping her, I asked for half an hour. We used numbing
    cream, I coached her father to say "a pinch, and I'll be holding you," and she picked the video and sat on
    his lap. I'd decided that if she still panicked, I'd stop and ask the provider about something for
    anxiety. It took one try with the vein light. I put what worked in her chart, and I now teach comfort
    positioning at our skills day.
makeover:
  weak: >-
    I'm great with kids, and I have three little nieces. I'd be really friendly and tell her how brave she is,
    and promise her a sticker afterward. Sometimes they're going to cry no matter what, so it's best to just
    get it over with quickly.
  improved: >-
    My nieces handle almost anything if they know what's coming and get a say in it. So I'd kneel down, tell
    her in simple words that she may feel a pinch, and let her choose a sticker and a video. I'd use numbing
    cream as ordered and give it time. I'd ask her dad privately to skip saying it won't hurt, and have him
    hold her on his lap. If her veins looked difficult, I'd bring in someone more experienced so it's one try.
    She may still cry, and I'd tell her that she did a great job holding still.
rubric:
  - id: trust
    label: Earns her trust
    weight: 0.35
    ten:
      - point: Approach her at her level, such as by crouching, playing or giving her time
        ask: How do you first approach her?
      - point: Tell her honestly, in simple words, what she may feel
        ask: What do you tell her about the poke?
      - point: Give her a small real choice or a job
        ask: What can she be in charge of?
    zero: Talks only to the adults or rushes her
    fails:
      - Threatening or shaming her to make her hold still
  - id: comfort
    label: Lessens pain and fear
    weight: 0.35
    ten:
      - point: Distract her with play or bring in child life
        ask: How do you take her mind off it?
      - point: See that her skin is numbed first, such as with a cream or spray
        ask: What can make it hurt less?
    zero: Relies on speed and force
    adds:
      student:
        ten:
          - point: Work with the nurse, who is responsible for the IV
            ask: What is your part, and what is the nurse's?
      experienced:
        ten:
          - point: Plan the attempt ahead, such as a helper, the treatment room or fewest pokes
            ask: How do you set it up to go right once?
  - id: level
    label: Works with her father
    weight: 0.3
    ten:
      - point: Steer the father away from promising that it will not hurt
        ask: What do you say to her father?
      - point: Have her father hold or comfort her
        ask: Where is he during the IV?
    zero: Ignores the father or sends him away
