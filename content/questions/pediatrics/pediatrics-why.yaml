prompt: Why do you want to work in pediatrics or the NICU? Tell us something beyond loving kids.
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    why peds,
    peds,
    pediatric nursing,
    neonatal,
    children,
    why this specialty,
    motivation,
    family-centered care,
    PICU,
  ]
model: >-
  I like that the patient is really a whole family. In my practicum I had a seven-year-old with new diabetes,
  and her mother couldn't look at the needle. Over three days I taught the girl with a teddy bear, her dad
  with a chart, and her mom by just sitting next to her until she was ready. When she finally gave the
  injection, I thought, that's going to matter every day for years. I also like the precision, since what's
  normal changes with every age and children can look fine until they suddenly don't. The hard part for me was
  a toddler with injuries that didn't match the story. We reported it, and I had to stay courteous to his
  parents, which I managed by talking it out with my preceptor. Infants are where I'm least sure of myself,
  and I plan to assess one with a senior nurse every orientation shift. Teaching is my strength, and here I'd
  get to use it on three people at a time.
models:
  student: >-
    I like that the patient is really a whole family. On my pediatric rotation I followed a seven-year-old
    with new diabetes, and her mother couldn't look at the needle. I watched the nurse teach the girl with a
    teddy bear, her dad with a chart, and her mom by just sitting next to her until she was ready. My part was
    playing clinic with the bear afterward, and that's when the girl told me she thought she'd caused it by
    eating candy. I told the nurse, and she cleared it up. I thought, that's going to matter every day for
    years. I also like the precision, since what's normal changes with every age and children can look fine
    until they suddenly don't. I know it's hard to see them hurting and their parents so scared. But I'm
    patient, kids tend to talk to me, and I want to learn this work from nurses who do it well.
  experienced: >-
    I like that the patient is really a whole family. In six years at a community hospital, I've taken every
    pediatric admission I could. One was a seven-year-old with new diabetes, and her mother couldn't look at
    the needle. Over three days I taught the girl with a teddy bear, her dad with a chart, and her mom by just
    sitting next to her until she was ready. When she finally gave the injection, I thought, that's going to
    matter every day for years. I also like the precision, since what's normal changes with every age and
    children can look fine until they suddenly don't. The hard part for me was a toddler with injuries that
    didn't match the story. We reported it, and I had to stay courteous to his parents, which I managed by
    talking it out with our social worker. I bring a practiced eye for early changes and years of discharge
    teaching, and here I'd get to use it on three people at a time.
sharper: >-
  Children don't get a vote in being here, so I have to earn everything, and I enjoy that. I once needed to
  listen to three sets of lungs in one morning. I did the baby asleep on her mother's shoulder before I
  touched anything else. The three-year-old blew out my penlight like a candle. The fifteen-year-old wanted
  his mom to step out, and then told me he'd been vaping. It was the same assessment three different ways, and
  each parent needed something different from me as well. I've never been so interested in my work. I find it
  hard to cause pain to someone who can't understand why, and I get through that by doing it as well as it can
  be done and talking to my coworkers after. Adapting is my strength. Spotting early decline in infants is my
  gap, and I'd ask to assess them alongside your nurses.
sharperMove: It shows one task done three ways for three ages, proving a grasp of development without claiming it.
avoid:
  - trap: Saying that children are more fun or easier than adults
    panelHears: You are picturing well children, and avoiding adults is your real reason.
  - trap: Calling parents the downside of the job
    panelHears: You will resent half of the people you are there to care for.
  - trap: Resting the answer on babysitting
    panelHears: You have not thought about hurting a child to help her, or about losing one.
versions:
  student: >-
    My little brother has asthma, and I remember a nurse teaching me, at ten, how to use his spacer, because
    she'd noticed I was the one home after school. She saw how our family actually worked. On my peds rotation
    I watched nurses do that with every parent. I also helped hold a baby for a catheter and found it
    upsetting, and it helped to ask the nurse afterward how she thinks about it. As an extern I could do
    vitals, feeds, baths and play under a nurse's direction. I want to learn what normal looks like at each
    age.
  newGrad: >-
    In my NICU capstone I cared for a baby who weighed about two pounds, and I was fascinated that he could
    tell us so much with a splayed hand or a hiccup. I taught his father to read those cues, and watched him
    go from standing at the door to doing the diaper himself. Another baby died that month, and I went to the
    debrief and was glad I had. I'm careful with small numbers and I like quiet, exact work. I've never
    attended a high-risk delivery, so I plan to take neonatal resuscitation and ask to go along to as many as
    I can.
  residency: >-
    During a school nursing rotation I met a boy with a trach who ran his own suction, and a mother who knew
    more than any of us. I realized that I like being a family's partner while a child grows into his own
    care. Seeing how tired she was got to me, and I found that journaling and talking with my clinical group
    helped. Most of my training was on adults, so I need a program that teaches children from the ground up,
    with rotations across ages. My goal for the year is to recognize a child who's compensating and call
    before the numbers fall.
  experienced: >-
    A mother once brought a three-week-old to my triage desk, in a general ER, and said he just wasn't eating
    right. He had no fever, but he was cool and mottled, so I took him straight back and pressed for a sepsis
    workup. He had meningitis and recovered. I like how much depends on listening to a parent. I've also had a
    child die, and I saw a counselor, which I'd do again. Since that baby, I've become our pediatric readiness
    lead and run the mock codes. Children are a tenth of my patients now, and I want them to be all of them.
makeover:
  weak: >-
    I've just always been a kid person. I coached swimming all through college and children really gravitate
    to me. They're so resilient and they make you smile even on a bad day. Peds was my favorite rotation and I
    can't see myself anywhere else.
  improved: >-
    Coaching swimming taught me that getting a scared child into the water means winning over the parent too,
    and I found the same thing on my peds rotation. I helped a mother learn her son's tube feeds, and seeing
    her take charge was the best part of school for me. It wasn't all smiles. A girl I'd cared for relapsed,
    and I needed to talk it over with my instructor. I'm good at explaining things at a child's level. I still
    have to look up vital sign ranges by age, so I'm drilling them and would ask my preceptor to test me.
rubric:
  - id: reason
    label: Goes beyond loving kids
    weight: 0.4
    ten:
      - point: Name something about nursing sick children or babies that draws you
        ask: What about the work itself draws you?
      - point: Describe a real moment with a child or family
        ask: Which child or family showed you this?
    zero: Says only that children are cute or fun
    fails:
      - Boasting about scaring or threatening children into cooperating
  - id: realism
    label: Knows the work
    weight: 0.3
    ten:
      - point: Show that you see parents as part of the care
        ask: Where do parents fit in?
      - point: Name a demand of the work, such as precision, fast changes or emotional strain
        ask: What makes this work demanding?
    zero: Expects the work to be cheerful or easier than adult care
  - id: level
    label: Shows fit
    weight: 0.3
    ten:
      - point: Show a strength that suits children and families, such as patience, teaching or observation
        ask: What do you bring to them?
      - point: Say what you yourself did for a child or family
        ask: What was your own part?
    zero: Shows nothing that suits you to the work
    adds:
      experienced:
        ten:
          - point: Draw on skills from your own nursing practice
            ask: What have your years as a nurse given you?
