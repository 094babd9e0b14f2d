prompt: >-
  There are a lot of nurse residency programs. Why ours?
tracks: [residency]
keywords: [nurse residency, new grad program, why our program, transition to practice, cohort, fellowship]
model: >-
  I compared five programs, and two things put yours first. One is that residents are hired onto a home unit
  and keep the same preceptor for sixteen weeks. I had both arrangements in school, and I improved much faster
  with one person who remembered last week's mistakes. My capstone preceptor noticed that I always saw my
  easiest patient first, and once she'd told me, I learned to start with the least stable. The other is your
  monthly simulation with a debrief. My main goal this year is to recognize and respond to a deteriorating
  patient, and I want to have practiced it before it's real. I also spoke with one of your current residents
  at the open house. She said that when she struggled in month five, the coordinator met her on a night shift
  to make a plan, and that told me the support is real. I'd come prepared, be open about my mistakes in
  seminar, and hope to stay on the same medical unit well after the year ends.
sharper: >-
  I asked residents at three programs the same question: what happened the last time you struggled? At two of
  them, people had to think. Your resident answered at once. In month five she was falling behind, and the
  coordinator came in on a night shift to watch her work and write a plan with her. I improve through exactly
  that kind of observation. My capstone preceptor saw that I always began with my easiest patient, which I'd
  never have spotted myself, and I changed it that week. With one preceptor for sixteen weeks and monthly
  simulation, I think I can reach my goal of responding well when a patient declines. I'd be honest with my
  cohort about my own month five, and I'd like to still be on the unit when the next group needs to hear it.
sharperMove: >-
  It shows the candidate tested several programs with one revealing question.
avoid:
  - trap: Giving reasons that fit any residency
    panelHears: You want a program, and ours happened to be open.
  - trap: Saying you don't feel ready to be a nurse
    panelHears: You're looking for shelter more than growth.
  - trap: Leaning on the hospital's ranking
    panelHears: You want our name on your resume.
  - trap: Praising a feature we don't offer
    panelHears: You've confused us with someone else.
versions:
  student: >-
    I'm a year from applying, but your residency is why I want to extern here. I went to your information
    session and learned that residents get a mentor from outside their unit, as well as a preceptor. I'm shy
    about admitting confusion to someone who evaluates me, so that would suit me. A nurse I followed in
    clinical had come through the program, and she explained her thinking better than anyone I've met. For now
    I'd like to get solid at basic care under your nurses, be a dependable pair of hands, and earn a place in
    that group.
  newGrad: >-
    Your program adds patients according to competency, where the others I read about go by the calendar. I
    learned that from your educator at a career fair. It matters to me because in my practicum I was moved to
    four patients before I was ready, and I had to tell my preceptor I was missing reassessments. We went back
    to three for a week, and then I managed four safely. I want to start somewhere that welcomes that
    conversation. I'd bring the same honesty here, along with two years of aide experience that your surgical
    floor could use right away.
  residency: >-
    Yours is the only program nearby that rotates residents through three critical care units before matching
    them. I know I want intensive care, but one practicum isn't enough to tell me which kind. I shadowed a
    resident in your cardiac unit and watched her preceptor ask for her reasoning before every change. That's
    how I learn. When my own instructor said I recited numbers without interpreting them, I started giving a
    one-line conclusion with each set. My goal is to understand hemodynamics well enough to anticipate, and
    I'd contribute by organizing case reviews for the cohort.
  experienced: >-
    After eight years in med-surg, I'm applying to your perioperative program because it takes experienced
    nurses and still teaches the full curriculum. I called two of your graduates, who both said nobody assumed
    they knew sterile technique. I need that, since my gaps are scrubbing, positioning and instruments. What
    transfers is judgment. I've run charge for four years and led a pre-op checklist change that took our
    delayed cases from six a week to two. I could be a steady presence for the new graduates in the cohort,
    and in time I'd like to precept for the program.
makeover:
  weak: >-
    I've heard it's a really good program, and the hospital has a great reputation. I think a residency would
    be good for me because there are classes and extra support, and I'd like to ease into things.
  improved: >-
    A graduate of my school who's in your program told me that each class is built around cases the residents
    bring from their own shifts. That's what decided it, because I retain things when they're attached to a
    patient. My goal for the year is to prioritize well with a full load. An instructor once told me I treated
    every task as equally urgent, and ranking them aloud with her helped me quickly. Your case sessions would
    keep that going. I'd bring my own hard shifts to the table, including those I handled badly.
rubric:
  - id: research
    label: Knows this program
    weight: 0.4
    ten:
      - point: Name a specific feature of this residency
        ask: What about this program stands out?
      - point: Give a second reason, such as the hospital's culture, patients or another feature
        ask: What else puts it first for you?
      - point: Show how you know, such as a rotation here, a conversation or your research
        ask: How did you find out about it?
    zero: Offers praise that would fit any program
    fails:
      - Claiming a referral or conversation that you admit never happened
  - id: fit
    label: Matches it to your growth
    weight: 0.35
    ten:
      - point: Say how the program would help you grow as a nurse
        ask: What would it help you get good at?
      - point: Tie your choice to your own experience or the way you learn
        ask: What in your experience tells you it would suit you?
    zero: Never links the program to your own needs
  - id: contribution
    label: Sees a future here
    weight: 0.25
    ten:
      - point: Say what you hope to give or build here, such as a lasting career
        ask: What do you hope to give back or become here?
    zero: Treats the program as a stepping stone
