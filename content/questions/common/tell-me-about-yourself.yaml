prompt: >-
  Let's start with you. Tell us about yourself.
tracks: [student, newGrad, residency, experienced]
sample: true
model: >-
  I finished my BSN this spring and passed the NCLEX over the summer. For the last two years of school I also
  worked weekends as an aide on an orthopedic floor, so I've spent a lot of hours with people who are sore,
  scared and being asked to walk anyway. My final practicum was on a surgical unit, where I worked up to four
  patients with my preceptor. What I'm best at is noticing small changes. One afternoon a man who'd joked with
  me all morning went quiet and left his lunch. I assessed him, found a fever and a faster pulse, and got my
  preceptor. We called the surgeon, and he was being treated for an infection within the hour. That shift
  settled it for me that I want to work with surgical patients. I applied here because your floor takes
  general, vascular and urology cases, and I'd like that range while I'm building my assessment skills.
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
    weight: 0.3
    ten:
      - Say where you are now in your nursing education or career
      - Name a job or clinical placement that prepared you
    zero: Gives a personal life story with no nursing background
    fails:
      - Claiming a license, degree or job you admit you do not have
  - id: evidence
    label: Shows how you work
    weight: 0.4
    byTrack:
      student:
        ten:
          - Describe something you did well in clinicals, school or a job
          - Say how it helped someone
        zero: Lists traits with no example
      newGrad:
        ten:
          - Describe something you noticed or did for a patient
          - Say what came of it
        zero: Lists traits with no patient example
      residency:
        ten:
          - Give an example of how you learn from feedback
          - Name what you want to learn next
        zero: Says nothing about how you learn
      experienced:
        ten:
          - State your years and specialty as a registered nurse
          - Describe a time you led or taught other staff
          - Give a result your work achieved for the unit
        zero: Shows no independent nursing practice or leadership
  - id: fit
    label: Lands on this job
    weight: 0.3
    ten:
      - Name something specific about this unit or role
      - Connect it to your own experience or goals
    zero: Never says why you are applying here
