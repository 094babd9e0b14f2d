prompt: >-
  Where are you with the NCLEX and your license? And what happens if you don't pass the first time?
tracks: [newGrad]
keywords: [boards, licensure, RN license, ATT, state board, failed NCLEX, retake, exam date]
model: >-
  I haven't tested yet. I graduated last month, my application and fingerprints are in with the board, and I
  have my authorization to test. The exam is booked for three weeks from now, which leaves about a month
  before your start date for the license to post. I study five mornings a week, about eighty questions a day,
  and I read the rationale for everything I miss. My last two readiness exams put me at a high chance of
  passing. Pharmacology is my weakest area, so it gets the first hour. I'll send you the result the day I have
  it, and I understand I can't work as a registered nurse until the license shows as active. If I didn't pass,
  I'd call you that same day. I'd use the performance report to rebuild my study plan and retest as soon as
  the waiting period allowed. In the meantime I'd ask whether I could work as a tech or join your next
  orientation group.
sharper: >-
  I test in three weeks, and the board already has everything else, so my license should post about a month
  before orientation. I do eighty questions every weekday, with extra time on pharmacology, and both readiness
  exams predict a pass. Since you're holding a position on that prediction, I've also worked out the other
  case. You'd hear from me the day I knew. The earliest retest is forty-five days later, so I'd miss your
  summer group but could be licensed for the fall one. I'd study from the performance report, and I'm a
  certified aide, so I could work on this floor in that role if you wanted me. I wouldn't do any nursing
  duties until you could verify an active license. Either way, you'll have the date and result from me in
  writing.
sharperMove: >-
  It works the backup plan out against the employer's own hiring calendar.
avoid:
  - trap: Saying failing isn't an option
    panelHears: You have no plan, and we'd be left with a hole in the schedule.
  - trap: Not having booked a date
    panelHears: We can't count on you for this orientation group.
  - trap: Calling yourself an RN before the license is issued
    panelHears: You're careless about a legal line.
  - trap: Hiding an earlier attempt when asked
    panelHears: The failure wouldn't have stopped us, but the concealment will.
versions:
  student: >-
    I'm a year away from the NCLEX, since I graduate next spring. I've started early with twenty practice
    questions a night on whatever we're covering, and my scores on our standardized exams are above the
    program's benchmark. I plan to apply to the board in my last semester and test about a month after
    finishing. Until I'm licensed I'd stay strictly in the extern or aide role, even after graduation. If I
    didn't pass, I'd let you know right away, go over my weak areas with a faculty member and book the next
    date I could.
  newGrad: >-
    I'm licensed as of last week, and you can verify it on the board's site. It took me two attempts. The
    first time, I was working full time and only rereading notes. I called the manager who'd been considering
    me as soon as I got the result, and stayed in my aide role. My report showed I was weak on prioritization,
    so I did case studies every morning for seven weeks and explained my reasoning aloud to a tutor. I passed
    on the retake. Nothing is pending now, so I can begin with your next orientation group.
  residency: >-
    My exam is scheduled five weeks before the cohort begins, and I picked that date because I know residents
    have to be licensed by the first day. My board paperwork is complete. A faculty coach reviewed my practice
    tests and noticed I kept changing correct answers, so I've stopped, and my scores have risen steadily over
    six weeks of daily questions. If I failed, I'd tell the coordinator immediately, go back to that coach
    with my report and ask to be considered for the following cohort. I'd want to start with a group and get
    the whole program.
  experienced: >-
    I passed nine years ago, and my license is active with no restrictions. Because I'm moving from a state
    outside the compact, I applied for endorsement here two months ago, and it was issued last week. I track
    my continuing education quarterly so renewal is never a scramble. Had it been delayed, I'd have told you
    and moved my start date. I also coach our unit's graduates through the exam. When one failed last year, I
    made sure she was reassigned to tech duties that day and built a study schedule with her. She passed and
    works with us now.
makeover:
  weak: >-
    I haven't scheduled it yet, but I'm planning to take it sometime this summer. I've been studying on and
    off with an app. I've always been a good test taker, so I'm not really thinking about failing.
  improved: >-
    I'm not licensed yet. My authorization came through this week, and I've booked the exam for early next
    month, four weeks ahead of your start date. I use a question app for two hours each morning, and my
    practice scores are now consistently in the passing range. I know I can't start nursing duties before the
    board issues my license. I usually test well, but if I didn't pass I'd phone you that day, study the areas
    on my report and retake it at the first opportunity.
rubric:
  - id: status
    label: States where things stand
    weight: 0.4
    ten:
      - point: Say clearly where you stand with the exam
        ask: Have you taken the NCLEX yet?
      - point: Give the timing of your exam or license
        ask: When is your exam, or when did you pass?
    zero: Is vague about the exam or the license
    fails:
      - Lying to an employer about your exam result or license
      - Working as a registered nurse without a license or permit
  - id: preparation
    label: Gives grounds for confidence
    weight: 0.25
    ten:
      - point: Give grounds for confidence, such as a study routine, practice scores or an active license
        ask: What shows that you will be licensed in time?
    zero: Offers only hope
  - id: contingency
    label: Handles a setback responsibly
    weight: 0.35
    ten:
      - point: Keep the employer informed of your result or license status
        ask: How will they hear where your license stands?
      - point: Give a retake plan, or confirm that you have already passed
        ask: What is your plan if you need a second try?
    zero: Refuses to consider not passing
