prompt: >-
  Tell us about a time you disagreed with a decision your supervisor, charge nurse or instructor made. What
  did you do?
tracks: [student, newGrad, residency, experienced]
keywords: [disagreement, conflict with manager, boss, authority, pushback, speaking up, leadership, STAR]
model: >-
  On a cardiac floor where I worked nights, the manager moved morning weights to four o'clock so they'd be in
  before rounds. I thought it was a mistake. I was waking up heart failure patients who'd only just fallen
  asleep, and standing them on a scale while they were groggy. I did the weights as she'd asked, and I
  requested ten minutes in her office. I started by asking what was behind the change, and she explained that
  the cardiologists were adjusting diuretics without a current weight. That was a real problem I hadn't seen.
  I told her what I was noticing and suggested we weigh people when the lab woke them, about an hour later.
  She agreed to try it, the weights were still in on time, and patients got woken once. If she'd said no, I'd
  have kept doing it her way, with extra help for anyone unsteady. Since then I always ask for the reason
  before I make my case.
models:
  student: >-
    Last semester my instructor moved our post-conference to noon. I thought it was a mistake. I had a stroke
    patient who needed help eating, and I was leaving just as his tray arrived, so it sat there until an aide
    was free. I let his nurse know, went to conference as I'd been told, and afterward asked my instructor for
    five minutes in private. I started by asking what was behind the change, and she explained that it was the
    only hour she could get a room where we could discuss patients privately. That was a real problem I hadn't
    seen. I told her what I was noticing and asked whether those of us with patients to feed could join
    fifteen minutes late. She agreed to try it, and he got his lunch hot. If she'd said no, I'd have kept to
    her schedule and lined up the aide ahead of time. Since then I always ask for the reason before I make my
    case.
sharper: >-
  I'll give you one I lost. I disagreed when our manager moved daily weights to four in the morning, because
  patients were exhausted. I asked to meet privately and started with her reasons. The cardiologists needed
  weights before they adjusted diuretics. I suggested an hour later, with the lab draw, and she said no, since
  the lab ran late too often. So I asked myself whether this was unsafe or just something I didn't like. If it
  were unsafe, I'd go above her and tell her I was going. It wasn't, as long as we steadied people on the
  scale. So I did it her way, and when coworkers grumbled I explained her reason. I also began warning
  patients at bedtime, which cut the complaints a lot. A few months later she asked my opinion before changing
  the bath schedule.
sharperMove: It tells of a disagreement you lost, which shows how you behave when the answer stays no.
avoid:
  - trap: Claiming that you have never disagreed with a supervisor
    panelHears: You either do not think about decisions or keep your objections to yourself.
  - trap: Saying you nodded and then did it your own way
    panelHears: You would agree to a plan and then quietly follow your own.
  - trap: Spending the answer on how bad the manager was
    panelHears: You will talk about your next manager the same way.
versions:
  student: >-
    My instructor took me off a patient with a new tracheostomy that I'd prepared for all evening, and gave me
    a much simpler one. I was disappointed, but I took the assignment and did it properly. At lunch I asked
    her privately about the switch. She said he'd had a bad night and she couldn't supervise me closely enough
    with seven other students. I explained that I hadn't seen any airway care yet and asked if I could watch
    the respiratory therapist. She set it up that afternoon, and I understood her call much better.
  newGrad: >-
    In my practicum, the charge nurse put a confused new admission at the far end of the hall. I was worried
    he'd fall where nobody could hear. I caught her away from the desk and asked how she'd chosen it. The
    close rooms were all being used for isolation. I suggested swapping him with a patient who was going home
    at noon, and she agreed. Until then I went with her plan, set his bed alarm and charted outside his door.
    If we'd had no way to keep him safe, I'd have asked to involve the supervisor.
  residency: >-
    My capstone preceptor decided to keep me at two patients when I felt ready for four. After the shift I
    asked her in private what she was seeing. She said my care was good, but my charting ran two hours behind,
    and more patients would bury me. I explained that I wanted practice prioritizing before I graduated, and
    proposed adding one as soon as I'd charted on time for two shifts. I stuck with her plan and got there the
    next week. I'd use my residency check-ins the same way, to ask what's behind a decision about my progress.
  experienced: >-
    My manager decided to drop our evening resource nurse to meet the budget. I met with her privately and
    asked what she had to save. Then I brought six weeks of numbers showing that most of our admissions and
    falls came in the late afternoon, and proposed keeping four of those hours by trimming a quiet morning
    overlap. She took it to the director, and they approved a trial. While we waited, I backed her decision
    with the staff and organized a buddy system. The short shift became permanent, and evening overtime went
    down.
makeover:
  weak: >-
    My supervisor changed how we did breaks, and nobody liked it. I didn't think it made much sense, but she's
    the boss, and I'm not someone who makes waves. Eventually it got changed back, so I guess other people
    felt the same way.
  improved: >-
    My supervisor started sending two aides to break at once, which left one of us alone with the supper trays
    and call lights. I followed the schedule and asked to talk in her office. She explained that people had
    been missing breaks entirely. I told her that residents who needed feeding were getting cold meals, and
    suggested starting breaks half an hour earlier, one at a time. She tried it, and everyone ate on time,
    staff included. Had it become a safety problem she wouldn't address, I'd have gone to the director of
    nursing.
rubric:
  - id: story
    label: Gives a real disagreement
    weight: 0.3
    ten:
      - point: Name the specific decision you disagreed with
        ask: What was the decision?
      - point: Explain why it concerned you
        ask: Why did it bother you?
    zero: Claims never to disagree, or stays general
  - id: approach
    label: Raises it directly
    weight: 0.4
    ten:
      - point: Raise it directly with the person who made the decision
        ask: How did you bring it up?
      - point: Show that you heard their side
        ask: What were their reasons?
    zero: Stays silent or complains to others
    fails:
      - Pretending to agree and then secretly ignoring the decision
      - Walking away from patients in protest
    adds:
      experienced:
        ten:
          - point: Suggest a workable alternative
            ask: What did you propose instead?
  - id: judgment
    label: Handles the outcome well
    weight: 0.3
    ten:
      - point: Say how it turned out
        ask: What happened in the end?
      - point: Say what you took from it or how you work together since
        ask: What did you take from it?
    zero: Holds a grudge, or never says how it ended
