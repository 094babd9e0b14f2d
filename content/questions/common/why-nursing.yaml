prompt: >-
  What made you choose nursing?
tracks: [student, newGrad, residency, experienced]
keywords:
  [why did you become a nurse, motivation, career choice, calling, inspiration, passion, why be a nurse]
model: >-
  My grandfather came home after a stroke when I was nineteen, and none of us knew what we were doing. A home
  health nurse spent an hour in our kitchen showing us how to position him for meals and what a wet-sounding
  cough could mean. When she left, we weren't scared to feed him anymore. I wanted to know what she knew, and
  I wanted to be able to hand it to people like that. I got my aide certificate first to be sure I could do
  the unglamorous parts, and I found I didn't mind them. Then last spring, on a surgical floor, I taught a
  woman to change her husband's ostomy pouch. Her hands shook the first time. By the third try she was telling
  me the steps, and she said she felt ready to take him home. Teaching is still what keeps me in this, so I
  start it early in a stay and I always ask people to show it back to me.
models:
  student: >-
    When I was sixteen, my little brother was diagnosed with diabetes, and my parents were too frightened to
    take anything in. One nurse noticed. She sat down with an orange and a syringe and stayed until each of us
    could do it, me included. She knew the science, and she could also tell exactly how much a scared family
    could hear. I wanted a job that needed both. Nursing school has only made me surer. In my first rotation I
    looked after a woman who hadn't had her hair washed in nine days. I checked with her nurse, found a basin
    and took my time over it. Afterward she asked for her glasses and called her daughter for the first time
    that week. Helping someone feel like herself again is what keeps me going through the exams, and it's the
    kind of nurse I want to be.
  experienced: >-
    I was in a bad car accident at eighteen and spent three weeks in the hospital. I barely remember the
    surgeons, but I remember the night nurse who explained every tube to me and got me standing when I was
    sure I couldn't. She was the one who was there, hour after hour, and she knew exactly how far to push. I
    wanted to be that for someone. I've now been a nurse for ten years, mostly in trauma, and the work keeps
    confirming it. Last month I had a young man who'd lost a leg and wouldn't open the blinds. I asked him for
    one thing each shift, starting with sitting on the edge of the bed. The day he left for rehab, he wheeled
    himself to the desk to say goodbye. Helping people find out that they can do more than they think is still
    what gets me here in the morning.
sharper: >-
  I chose nursing because of an hour in my family's kitchen. My grandfather was just home from a stroke, and a
  visiting nurse taught us to feed him safely. We went from terrified to capable, and I wanted to be able to
  do that for people. I'll admit I pictured every day being like that one. Working as an aide showed me the
  real proportions: a lot of lifting, cleaning and charting, and some patients who don't want your help. I
  applied to school anyway. Last spring I coached a frightened wife through changing an ostomy pouch until she
  could talk me through it herself. That was twenty minutes of a hard twelve-hour shift, and it was enough. I
  now plan my day so the teaching gets done before the discharge rush.
sharperMove: >-
  It admits the early picture was idealized and shows the choice surviving the real work.
avoid:
  - trap: Saying only that you've always wanted to help people
    panelHears: Everyone here wants to help people, and we still don't know why you chose nursing.
  - trap: Telling a long story of a relative's illness
    panelHears: We learned about your family and very little about you.
  - trap: Calling it a fallback from medical school
    panelHears: You may leave as soon as the first choice opens up.
  - trap: Leading with three-day weeks and job security
    panelHears: The first hard month may outweigh your reasons.
versions:
  student: >-
    I started college in biology and took a job transporting patients to pay rent. I kept noticing that the
    nurse was the one who knew both the lab results and what the patient was afraid of. I wanted a job with
    both halves, so I changed majors. In my first rotation, I was helping a man shave when he told me he
    didn't understand his test that afternoon. I got his nurse, and watched him relax as she explained it.
    Since then I pull up a chair whenever I can, because that's when people tell you things.
  newGrad: >-
    I was a summer lifeguard, and I liked being the one who spotted trouble early. Nursing is the profession
    where you do that all day, with much more science behind it. I knew I'd chosen well during my practicum,
    when a patient seemed sleepier than she had at breakfast. I counted her breathing, found it slow and
    called my preceptor right in. She was treated quickly and was talking with her son by lunch. I still love
    the watching part of this work, and it's why I lay eyes on every patient before I sit down to chart.
  residency: >-
    As a kid I interpreted at my mother's appointments, and it was always a nurse who stopped to see whether
    we'd really understood. I went into nursing to be that person. Clinicals showed me that caring about it
    doesn't make you good at it. My instructor pointed out that I asked "Any questions?" with one hand already
    on the door. I went back, took a seat and asked again, and the man had four. Those moments are still why
    I'm here, so I ask it sitting down. What I need from residency is to learn to make that time with a full
    assignment.
  experienced: >-
    Honestly, I picked nursing at twenty because I liked physiology and wanted to use it on real people.
    Eleven years in, what keeps me is how much a nurse can change by being there all day. I had a man on his
    third admission for asthma, and during a late-night talk I learned he'd started sanding floors for a
    living. I took that to the pulmonologist, his employer moved him off the dust, and he stayed home the rest
    of the year. I ask everyone what their day looks like, and so does each nurse I've oriented.
makeover:
  weak: >-
    I've just always wanted to help people. My aunt is a nurse and she seems to like it, and I was in the
    hospital once as a teenager. It's a stable career with a lot of options, so it made sense for me.
  improved: >-
    When I was fifteen I spent a week in the hospital with a ruptured appendix. The night nurse explained
    everything before she did it, and hers were the only shifts when I slept. I asked my aunt, who's a nurse,
    whether that could be learned, and she said it was half the job. I chose nursing to learn it. In my
    practicum, a man was dreading his dressing change, so with my preceptor there I talked him through each
    step before I touched him. He got through it and asked for me the next day. I explain first with every
    patient now.
rubric:
  - id: origin
    label: Has a personal reason
    weight: 0.4
    ten:
      - point: Describe the experience or reason that drew you to nursing
        ask: What first drew you to nursing?
      - point: Name the part of a nurse's work that appeals to you
        ask: What do nurses do that you wanted to do?
    zero: Offers only a wish to help people, or pay and security
    fails:
      - Saying you want the job for access to drugs or private records
  - id: tested
    label: Has tested the choice
    weight: 0.35
    ten:
      - point: Mention experience of your own that confirmed the choice, such as clinicals or work
        ask: What have you done since that made you sure?
      - point: Give a specific moment of care that you saw or gave
        ask: Which moment stays with you?
    zero: Shows no contact with real care
  - id: today
    label: Carries it forward
    weight: 0.25
    ten:
      - point: Say what motivates you now, or what kind of nurse you aim to be
        ask: What keeps you going today?
    zero: Leaves the reason in the past
    adds:
      experienced:
        ten:
          - point: Connect your reason to your own practice as a nurse
            ask: How does that reason show in your work now?
