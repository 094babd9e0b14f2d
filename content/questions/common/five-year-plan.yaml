prompt: >-
  Where do you see yourself in five years?
tracks: [student, newGrad, residency, experienced]
keywords:
  [career goals, 5 years, future plans, long-term goals, ambition, grad school, advancement, career path]
model: >-
  In five years I'd like to be a certified med-surg nurse who precepts on this floor. The first year is about
  getting safe and steady: finishing your training for new graduates, handling a full assignment and knowing
  when to call for help. I don't want to pile much on top of that. In the second year I'd join your skin care
  committee, because wounds were the thing I kept reading about in school when nobody had assigned it. Once I
  have the practice hours, I'll sit for the certification exam, probably early in year three. Then I'd ask to
  take the preceptor class. I tutored pharmacology for two years and loved watching something click for a
  classmate, so I think I'd be good at it once I have enough to teach. I saw that your clinical ladder rewards
  those same steps, which is partly why I applied. You'd end up with someone who can help train your next
  group of new nurses.
models:
  student: >-
    In five years I'd like to be a confident medical-surgical nurse, ideally right here. The near steps are
    clear. I have two semesters left, then the NCLEX, and I'd like to spend that time working on this floor,
    so the pace and the routines are familiar before I'm licensed. After that I'd apply to your residency and
    give my first couple of years to getting safe and organized with a full assignment. By year five I hope to
    be certified and starting to take students of my own. I'm drawn to med-surg because my rotation there had
    a bit of everything, and I went home each week having understood something new. A nurse there also took
    real time with me, and I'd like to pass that on. I know my interests could shift as I see more, but I want
    to be at the bedside, and I'd like to grow up in one hospital.
  experienced: >-
    I see myself still at the bedside on this unit, as one of the people others come to about heart failure. I
    have six years in telemetry behind me, and the part I've come to care about most is keeping those patients
    from bouncing back to us. I've done enough discharges to know how often the plan falls apart in the first
    week home. My first year here would go to learning your patients and earning the team's trust. In the
    second, I'd sit for the heart failure certification. After that I'd like to precept and take charge, both
    of which I do now, and join your readmissions group. I may start a master's part time toward the end of
    the five years, but I'd want to use it here. Your clinical ladder lets a nurse advance without leaving
    patients, and that's a large part of why I applied.
sharper: >-
  I'd like to be the nurse on this floor people come get when a wound doesn't look right. Wounds are what I
  read about for fun. To get there, year one is just for getting steady with this floor's patients. In year
  two I'd join your skin care committee and help with the audits. I'd take the med-surg certification once I
  have the hours, and by year five I'd hope to be precepting and teaching skin assessment to your new hires.
  I've checked that against your clinical ladder, and the steps line up. If I'm on course, you'll be able to
  tell at my first annual review, because I'll be finishing my shifts on time and I'll have asked to spend a
  day with your wound nurse.
sharperMove: >-
  It offers a first-year checkpoint that the manager could really hold the candidate to.
avoid:
  - trap: Announcing you'll leave for graduate school as soon as you can
    panelHears: Our orientation is a box on your application.
  - trap: Saying you just go with the flow
    panelHears: You may drift out as easily as you drifted in.
  - trap: Wanting the manager's job in two years
    panelHears: You underestimate how much there is to learn at the bedside.
  - trap: Promising to stay forever
    panelHears: You're saying what you think we want.
versions:
  student: >-
    Five years from now I hope to be a pediatric nurse with about four years behind me. First I have to finish
    my last three semesters and pass the NCLEX. I'd use this externship to get comfortable with children of
    different ages, since my only real practice so far is coaching swim lessons, and that's where I found out
    I love working with kids. If it goes well, I'd stay on as a tech during senior year and apply to your
    residency. You'd be hiring a new graduate who already knows the unit and its routines.
  newGrad: >-
    I'd like to be a strong cardiac nurse, still at the bedside and starting to take charge shifts. Rhythms
    were the first thing in school that felt like a puzzle I wanted to solve. My first year goes to the
    basics, meaning a safe four-patient assignment and your dysrhythmia course. After that comes advanced life
    support, then certification around year three. Graduate school may come someday, though I have no date for
    it. Your unit has both medical and post-procedure patients, so there's five years of learning here, and
    you'd gain another night nurse who can read a difficult strip.
  residency: >-
    I see myself on this ICU, certified, and mentoring a resident of my own. I'm drawn to critical care
    because I like knowing two patients in depth. The residency year comes first, and my goal for it is to
    manage a stable ventilated patient confidently, using the monthly check-ins to find my gaps. In year two
    I'd carry my residency project onto your practice council so it doesn't fade after the presentation. I'd
    aim for the CCRN in year three. By five, I'd like to be giving new people the same start you gave me.
  experienced: >-
    I want to be a unit educator who still takes patients. After seven years in the emergency department, the
    shifts I go home happiest from are those when I've precepted. I built our triage refresher, and our
    under-triage rate fell in the audits that followed. Here, I'd spend the first year earning credibility on
    the floor, then start a part-time master's in education while I keep working. Your department is hiring a
    lot of new graduates. By year five I'd like to be leading their skills training, with more of them still
    here after two years as my measure.
makeover:
  weak: >-
    I'm not totally sure, honestly. Hopefully still in nursing. I liked the diabetes stuff in school, so maybe
    something with that, or maybe I'll go back to school or travel. I like to keep my options open and see
    what comes up.
  improved: >-
    I'd like to be this unit's go-to nurse for diabetes teaching. It was my favorite part of school, because a
    half hour of good teaching can keep someone out of the hospital. My first year, I'll concentrate on
    managing a full assignment safely. In the second I'd take your diabetes resource nurse class, and by the
    fourth I hope to have a certification. If I go back to school, it'll be part time while I work. So many of
    your patients go home new to insulin that I could do all that growing here, and take some teaching load
    off the team.
rubric:
  - id: direction
    label: Has a direction
    weight: 0.35
    ten:
      - point: Name the role or level of skill you want in five years
        ask: What do you hope to be doing in five years?
      - point: Say why that goal interests you
        ask: Why does that appeal to you?
    zero: Has no idea, or only hopes to be happy
    fails:
      - Promising to stay while admitting you secretly plan to quit
  - id: steps
    label: Sets realistic steps
    weight: 0.35
    ten:
      - point: Say what you will focus on first
        ask: What comes first?
      - point: Name a later milestone, such as a certification, degree or new responsibility
        ask: Which milestone comes after that?
    zero: Names a goal with no path to it
    adds:
      student:
        ten:
          - point: Include finishing school or becoming a licensed nurse
            ask: Where do graduation and your license fit in?
      experienced:
        ten:
          - point: Build the plan on the nursing experience you already have
            ask: How does it grow out of your work so far?
  - id: mutual
    label: Includes this employer
    weight: 0.3
    ten:
      - point: Say how this job or employer fits your plan
        ask: Where does this job fit in?
      - point: Say how you hope to contribute, such as by supporting newer staff
        ask: What would you give back as you grow?
    zero: Describes a future with no place for this job
    adds:
      residency:
        ten:
          - point: Make the residency or new graduate training part of your plan
            ask: Where does the residency year fit in?
