prompt: >-
  Nursing school is demanding. How will you balance this job with your classes and clinicals?
tracks: [student]
keywords: [time management, work-life balance, schedule, availability, part-time, studying, extern, juggling]
model: >-
  I've worked through all of nursing school, so I know my limit, and it's one twelve-hour shift a week during
  the semester. On breaks I can do three. At the start of each term I put every exam, clinical and paper on
  one calendar, block my study time, and offer work the days that are left. I don't take a night shift before
  a clinical, because I wouldn't be safe for those patients. I learned that limit the hard way. Last fall I
  kept saying yes to extra shifts, and my pharmacology grade slid to a C at midterm. I went to my manager,
  finished the shifts I'd promised and cut back from there, and I ended with a B plus. I haven't called out
  once this year. Here, I'd give the scheduler my exam dates as soon as I have a syllabus. If school moved
  something at the last minute, I'd tell you that day and look for an approved swap.
sharper: >-
  I brought next semester's calendar, so I can be exact. I can work every Saturday, twelve hours, and three
  shifts a week over winter break. There are two Saturdays I'd ask to trade, both before exams, and I'm
  telling you four months ahead. Study blocks and sleep before clinical days are already on there, and I don't
  sell those hours. I got this careful after last fall, when extra shifts pulled my pharmacology grade down to
  a C at midterm. I talked to my manager, worked what I'd promised, cut back and finished with a B plus, with
  no call-outs. I'd rather offer you one shift a week that you can count on than two that I'd start canceling.
  If anything on this page changes, you'll know the same day.
sharperMove: >-
  It arrives with the real calendar and names the conflicts before they happen.
avoid:
  - trap: Offering to work any hours at all
    panelHears: You'll be calling out by midterms.
  - trap: Saying you're great at multitasking
    panelHears: You have no actual system.
  - trap: Planning to study during slow shifts
    panelHears: Call lights will go unanswered.
  - trap: Saying school comes first, so you may have to cancel
    panelHears: We agree about school, but we needed you to plan for it.
versions:
  student: >-
    I can give you two eight-hour shifts a week, Friday and Sunday. I'm a parent as well as a student, so my
    week is already planned closely. I study from eight to ten each night and on the bus, and I keep the
    evening before clinical clear for sleep. That routine has carried me through three semesters of part-time
    work with a B average. When a simulation day was moved onto a work day last spring, I told my supervisor
    that afternoon and arranged a trade. I'd hand in my exam dates on the first day of each term.
  newGrad: >-
    I'll be starting an online BSN completion program, but I've deferred it until six months after
    orientation. Learning to be a safe nurse is enough for one stretch. After that I'll take one course at a
    time, about ten hours a week, on two fixed days off. I worked twenty hours a week through my associate
    degree and kept both my grades and my attendance, using the same paper planner I have now. I'd share my
    term dates with you in advance, and if coursework ever began cutting into my sleep, I'd tell you and drop
    to a lighter term.
  residency: >-
    I think of the residency as a job with school attached, so I'd keep my student habits. I'd work my three
    shifts, protect seminar days, and set aside two mornings a week for modules, with no overtime in the first
    six months. In my last year of school I worked weekends, and my advisor pointed out that I left
    assignments until I was exhausted. I moved studying to the morning and my grades went up. I'd go over my
    workload with the residency coordinator each month, and flag any clash with the unit schedule as soon as
    it's posted.
  experienced: >-
    I finished my master's coursework while working three twelves and taking charge. I took one class a term,
    studied on two set days, and gave my manager my practicum dates a semester ahead. When one term got too
    heavy, I handed my committee role to a colleague I'd been mentoring so that my patient care wouldn't
    suffer. I didn't miss a shift in two years. Afterward I set up a swap list for the six nurses on our unit
    who were in school, and exam-week call-outs nearly stopped. I have one course left, on the same routine.
makeover:
  weak: >-
    I'm pretty good at time management, so I'm not worried. I worked at a store last year and it mostly worked
    out. I can do whatever hours you need, and if I have a big test or something I'll figure it out.
  improved: >-
    I can commit to sixteen hours a week during the semester. Last year I worked that much at a store and kept
    my grades up, and the one month I tried twenty-four, I fell behind. I plan each week on Sunday, with study
    time and a full night's sleep before clinical written in first. I'd give you my test dates at the start of
    the term so that I'm never scheduled the night before one. If a date changed, I'd call you right away and
    arrange a trade through your process.
rubric:
  - id: limit
    label: Commits to realistic hours
    weight: 0.35
    ten:
      - point: Say what you can realistically work, such as which days or how many shifts
        ask: Which days, or how many shifts, can you really work?
      - point: Mention a job or other commitment you have already managed alongside school
        ask: What have you already juggled with school?
    zero: Promises any hours at all, with nothing to back it up
    fails:
      - Skipping required clinicals for work and lying about it
  - id: system
    label: Has a system
    weight: 0.35
    ten:
      - point: Describe how you plan your time, such as a calendar or study blocks
        ask: How do you keep track of classes, study and shifts?
      - point: Name a limit or priority that protects your rest or grades
        ask: Where do you draw the line to protect sleep and grades?
    zero: Says it will all work out somehow
    fails:
      - Planning to care for patients with no sleep between shifts
  - id: reliability
    label: Stays reliable
    weight: 0.3
    ten:
      - point: Tell the manager about exams or schedule conflicts ahead of time
        ask: When would your manager hear about an exam or a clash?
      - point: Show that you keep the shifts you commit to
        ask: What shows that they can count on you to turn up?
    zero: Expects to call out whenever school gets busy
