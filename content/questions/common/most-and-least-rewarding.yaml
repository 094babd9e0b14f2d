prompt: >-
  What do you find most rewarding about nursing, and what do you find least rewarding?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    favorite part,
    least favorite,
    best and worst,
    hardest part,
    like and dislike,
    enjoy,
    job satisfaction,
    frustrating,
  ]
model: >-
  The most rewarding part is the moment someone realizes they can manage a thing that terrified them. I looked
  after a man with a new diagnosis of diabetes who couldn't even watch the needle. We practiced a little at
  every meal for three days, and on the last morning he gave his own insulin and then showed his wife how. I
  love that, because it keeps helping long after he's forgotten my name. The least rewarding is chasing
  things, like a missing medication or a piece of equipment that was promised an hour ago. It's frustrating
  because those are minutes I'd like to spend in the room. But the patient is the one who goes without if I
  let it drop, so I treat it as part of the care. I check at the start of the shift for what I'll need and
  send my requests early, all at once. That way it takes less of my day, and I get more of the part I love.
models:
  student: >-
    So far, the most rewarding thing is seeing someone get a piece of their independence back. In clinical I
    helped a woman who'd broken her hip walk to the bathroom for the first time, after days of bedpans. She
    looked in the mirror, fixed her hair and said, "There I am." I thought about it all week, because
    something so ordinary had meant so much, and I got to be part of it. The least rewarding is rarely finding
    out how things end. I'm there for one day, I get invested, and the next week there's someone else in the
    bed. I understand that's the nature of hospital work, and that an empty bed is usually good news. So I've
    started giving each day its own ending. I give the nurse a careful report, say a proper goodbye to the
    patient and think of one thing that went better because I was there.
sharper: >-
  For me the two are connected. The best part is watching fear turn into skill. One man with new diabetes
  couldn't look at the needle on Monday, and by Thursday he was showing his wife how to give insulin. That
  will still be helping him in twenty years. The part I like least is chasing supplies and callbacks, because
  it takes me out of the room. Yet his Thursday only happened because I'd made three dull phone calls to get
  the same pen he'd be using at home. I remind myself of that when I'm on hold. I send requests early and in
  one batch, and I follow each one until it arrives, since the tedious part is usually what makes the good
  part possible.
sharperMove: >-
  It ties the two halves together, showing that the dull work made the rewarding moment possible.
avoid:
  - trap: Insisting that you love every part of it
    panelHears: You're either guarded with us or you haven't seen much of the job.
  - trap: Naming a kind of patient as the least rewarding part
    panelHears: Those patients will get worse care from you.
  - trap: Saying that baths and toileting are what you like least
    panelHears: You may leave basic care to others and miss what it shows you.
  - trap: Letting the second half turn into a list of grievances
    panelHears: You could be burned out already, and it may spread.
versions:
  student: >-
    What I find most rewarding is being the person who has time to listen. A man waiting for a biopsy result
    talked to me about his boat for twenty minutes while I helped him shave, and then said it was the first
    time all day he hadn't felt sick with worry. I like knowing that attention alone can help. The least
    rewarding is the long written care plans, because they take my whole evening. Still, they're teaching me
    to connect the labs to the person. I do mine the same day, while I can picture the patient, and that makes
    them go faster.
  newGrad: >-
    Catching something early is the best feeling I know. In my practicum I noticed a patient's urine output
    dropping, told my preceptor, and he got fluids before his kidneys were hurt. It was the first time that
    all the studying had protected a real person. Charting is what I enjoy least, since it pulls me toward a
    screen. But I only saw that trend because the night nurse had recorded it carefully. So I chart in the
    room, right after I assess, and I think of it as a message to whoever has him next.
  residency: >-
    I love seeing a family go from lost to confident. During my capstone, the parents of a premature baby were
    afraid to touch her, and three weeks later they were bathing her and telling me what her cues meant.
    Helping that happen felt like the whole point of the job. The least rewarding part is when we do
    everything right and the patient still doesn't get better. I tend to take that home. It comes with caring
    for very sick people, so I go to the debriefs, talk with someone I trust and remember that comfort counted
    too.
  experienced: >-
    After twelve years, it's giving someone a peaceful death. Last month I got a man's breathing comfortable,
    found a cot for his wife and told her what to expect, and she was holding his hand when he went. Families
    keep those hours forever, so getting them right matters to me. Least rewarding is discharging people into
    the same circumstances that made them sick. It can feel like bailing water. I can't fix housing, but I can
    bring in social work on the first day and make sure the prescriptions are affordable, and concentrating on
    my piece keeps me from getting cynical.
makeover:
  weak: >-
    The most rewarding part is definitely helping people and seeing them get better, like stroke patients. The
    least rewarding is probably all the call lights. Some people press it for every little thing and you can't
    get anything done. But that's the job, I guess.
  improved: >-
    The most rewarding part is seeing recovery up close. I worked with a woman after her stroke who couldn't
    hold a spoon, and two weeks later I watched her eat a whole bowl of oatmeal by herself. Being there for
    something she'd fought so hard for made my month. What I like least is constant interruption, because I
    hate giving anyone half my attention. But a call light is a person who needs something and can't get it.
    So I round before they have to ask, and I say when I'll be back. The lights drop off, and my patients are
    less anxious.
rubric:
  - id: most
    label: Knows what you love about it
    weight: 0.4
    ten:
      - point: Name the part of nursing you find most rewarding
        ask: Which part of the work do you love?
      - point: Give a specific patient moment that shows the rewarding part
        ask: When did you last feel that?
    zero: Offers only that you like helping people
    adds:
      experienced:
        ten:
          - point: Draw on your own practice as a nurse
            ask: What have your years in nursing shown you about it?
  - id: least
    label: Is honest about the hard part
    weight: 0.3
    ten:
      - point: Name a real part of the work that you find least rewarding
        ask: Which part do you enjoy least?
      - point: Explain why that part is hard or frustrating for you
        ask: What makes it hard for you?
    zero: Claims to love everything, or only complains
    fails:
      - Mocking or demeaning a group of patients
  - id: handling
    label: Handles it professionally
    weight: 0.3
    ten:
      - point: Say how you deal with the least rewarding part
        ask: How do you handle that part?
      - point: Show you accept that it matters or comes with the job
        ask: Why is it still worth doing well?
    zero: Is resigned or bitter about it
    fails:
      - Skipping needed care or charting because you dislike it
