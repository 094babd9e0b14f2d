prompt: >-
  Let's start with you. Tell us about yourself.
tracks: [student, newGrad, residency, experienced]
sample: true
keywords:
  [
    tell me about yourself,
    introduction,
    introduce yourself,
    elevator pitch,
    opening question,
    background,
    icebreaker,
  ]
model: >-
  I finished my BSN this spring and passed the NCLEX over the summer. For the last two years of school I also
  worked weekends as an aide on an orthopedic floor, so I've spent a lot of hours with people who are sore,
  scared and being asked to walk anyway. My final practicum was on a surgical unit, where I worked up to four
  patients with my preceptor. What I'm best at is noticing small changes. One afternoon a man who'd joked with
  me all morning went quiet and left his lunch. I assessed him, found a fever and a faster pulse, and got my
  preceptor. We called the surgeon, and he was being treated for an infection within the hour. That shift
  settled it for me that I want to work with surgical patients. I applied here because your floor takes
  general, vascular and urology cases, and I'd like that range, with good teaching around me, while I'm
  building my assessment skills.
models:
  student: >-
    I'm in my third semester of nursing school, and I graduate next spring. So far I've had rotations in
    long-term care and on a surgical floor, and on Saturdays I volunteer at a rehab center, mostly keeping
    people company at meals. What I'm best at is noticing small changes. One afternoon in clinical, a man
    who'd been telling me stories all morning went quiet and pushed his tray away. I took his vital signs, saw
    that his temperature and pulse were up, and went straight to his nurse. She assessed him and called the
    surgeon, and it turned out to be the start of an infection. I've wanted more time with surgical patients
    ever since. Your externship would give me full shifts beside a nurse on just that kind of floor, and I'd
    be glad to take on the baths, walks and call lights while I learn.
  experienced: >-
    I've been a registered nurse for seven years. I started on an orthopedic floor, and for the last four I've
    been on a general surgical unit, where I'm certified in med-surg and take charge a couple of shifts a
    week. What I'm known for is catching small changes early. A few months ago, a woman three days out from a
    bowel resection told me she just felt off. Her pulse had crept up all morning and her belly was firmer, so
    I asked the surgeon to come before rounds. She had a leak, and she was back in the operating room by noon.
    Patients like her are the ones I find most absorbing, and at my hospital they leave us as soon as they get
    complicated. Your surgical step-down unit keeps them, so it's the natural next step for me, and I'd arrive
    with assessment skills you could use right away.
sharper: >-
  I'm a new BSN graduate, licensed this summer, and I'm the person who notices when a patient goes quiet. That
  started during two years as a weekend aide in orthopedics, where I learned how much you can pick up while
  helping someone wash. It mattered in my final practicum on a surgical unit. A man who'd been joking all
  morning stopped talking and left his lunch, so I assessed him, found a fever and a rising pulse, and got my
  preceptor. We called the surgeon, and treatment for an infection began within the hour. Your floor has
  general, vascular and urology patients, whose complications often start that quietly. I'd like to bring the
  habit here and learn from your nurses what else I should be watching for.
sharperMove: >-
  It opens with one memorable trait and makes every later detail support it.
avoid:
  - trap: Starting with your childhood and going year by year
    panelHears: You may not be able to give a short, focused report.
  - trap: Reading your resume aloud
    panelHears: We already have that page, and we still don't know how you work.
  - trap: Spending the time on family, hobbies or health
    panelHears: Pleasant, but nothing here helps us decide about the job.
  - trap: Asking, "What would you like to know?"
    panelHears: You didn't prepare for the one question you knew was coming.
versions:
  student: >-
    I'm a junior in a BSN program, with fundamentals and my first med-surg rotation behind me. On weekends I'm
    an aide in memory care, and that's made me patient. One resident refused every shower until I worked out
    that she hated being cold. I warmed the bathroom first, told the nurse what helped, and it went into her
    care plan. Hospital care moves much faster than what I'm used to, and I want practice keeping up. Your
    medical floor has a lot of older adults, so I think I could be useful there while I learn from the nurses.
  newGrad: >-
    Nursing is my second career. I managed a restaurant for six years, then earned my associate degree, and I
    got my license last month. I stay organized when everything arrives at once. During my telemetry
    practicum, I had a discharge waiting when another patient said she felt dizzy. I saw her first, found a
    low pressure and called my preceptor in, and the provider changed her medications that morning. I liked
    cardiac patients more than any others I met in school, which is why yours was the first unit I applied to.
  residency: >-
    I graduate in May with my BSN, and I've spent the past year as a tech in an emergency department. I learn
    fastest when someone watches me and tells me the truth. My capstone preceptor said my reports wandered, so
    I rehearsed one on every drive home, and by the last week she had nothing to add to them. Next I need to
    learn how to sort several sick people at once. Your emergency residency pairs simulation with a long
    precepted stretch, and that's the kind of practice I'm looking for.
  experienced: >-
    I've been a nurse for eight years, three in med-surg and five in progressive care, where I'm now relief
    charge and hold my PCCN. I'm good at getting a team to fix the problem everyone's been stepping around.
    Last year that was patients going unmonitored when a telemetry battery died. I organized a change-of-shift
    check with our techs, and we went from nine lapses in a quarter to one. I also precept two new nurses a
    year. Your step-down unit is adding heart surgery patients, and I'd like to be there while that practice
    gets built.
makeover:
  weak: >-
    Well, I grew up around here and I have two dogs. I just finished nursing school, which was a lot. I worked
    in a pharmacy for a while too. I'm a people person and a hard worker, and I'm excited to see what's out
    there.
  improved: >-
    I'm a newly licensed nurse, and I worked as a pharmacy technician all through school. That job made me
    careful about medication lists. In my last rotation, an older woman mentioned a sleep aid that wasn't in
    her chart. I asked what else she took at home and brought the list to my preceptor, and the pharmacist
    found two products with the same ingredient. She went home with a shorter, safer list. I'm applying to
    your medical unit because so many of your patients arrive with a bag full of bottles, and I enjoy helping
    them make sense of it.
rubric:
  - id: background
    label: Gives a focused introduction
    weight: 0.35
    ten:
      - point: Say where you are now in your nursing education or career
        ask: Where are you in nursing right now?
      - point: Name a job or clinical placement that prepared you
        ask: Which job or placement shaped you most?
    zero: Gives a personal life story with no nursing background
    fails:
      - Claiming a license, degree or job you admit you do not have
  - id: evidence
    label: Shows how you work
    weight: 0.35
    ten:
      - point: Name a strength or skill you have developed
        ask: What are you good at?
      - point: Give a concrete detail of your work, such as a responsibility or patient moment
        ask: What have you done that shows it?
    zero: Lists traits with nothing behind them
    adds:
      experienced:
        ten:
          - point: Name something your nursing years have added, such as a certification, role or achievement
            ask: What have you taken on or achieved as a nurse?
  - id: fit
    label: Lands on this job
    weight: 0.3
    ten:
      - point: Say why you want this job
        ask: What brings you to this job?
      - point: Name the kind of patients or nursing work that interests you
        ask: Which patients or work do you enjoy most?
    zero: Never says why you are applying here
    adds:
      residency:
        ten:
          - point: Say what learning or support you are looking for as a new nurse
            ask: What do you hope a residency will give you?
