prompt: >-
  What worries you most about your first year as a nurse?
tracks: [newGrad]
keywords: [fear, nervous, anxiety, new grad, biggest concern, challenge, imposter syndrome, confidence]
model: >-
  Missing the early signs that a patient is getting worse. I'm less afraid of a code, because everyone comes
  running. It's the slow slide, while I'm busy with four other people, that worries me. In my practicum a
  woman asked me for a blanket, and then for another, and I brought them and felt helpful. My preceptor saw
  the pile and asked why she was so cold. She was having chills at the start of sepsis. She was treated in
  time, but I'd been in that room twice. So now, when a patient asks for something they didn't need earlier, I
  ask what's changed and take a set of vital signs. If anything's off, or I just feel uneasy, I get my
  preceptor or charge nurse right then, even if I can't name the problem. I'd call a rapid response and accept
  being wrong. I don't expect the worry to vanish, but it gets smaller each time I catch something, and I
  think a bit of it will keep me careful.
sharper: >-
  I worry about missing a slow decline, and I've tried to work out exactly when I'd miss it. It would be
  midafternoon, when I'm behind, with a pleasant patient who never uses the call light. That's who it was in
  my practicum. She apologized for wanting a second blanket, I brought it, and my preceptor recognized the
  chills of early sepsis. So my safeguard is aimed at that situation. After lunch I deliberately go see
  whoever I've heard from least, and I take their vital signs myself. If anything has changed, I reassess and
  get my charge nurse, whether or not I can explain it. In my last weeks of school that round turned up a
  newly irregular pulse, which we reported. I'm still worried, but now I know what to do about it at two
  o'clock.
sharperMove: >-
  It pinpoints the circumstances in which the fear would come true and aims a safeguard at them.
avoid:
  - trap: Saying nothing worries you
    panelHears: You don't yet know what can go wrong.
  - trap: Pouring out every fear you have
    panelHears: You may freeze when we need you.
  - trap: Worrying mainly about losing your license
    panelHears: You're thinking of yourself ahead of the patient.
  - trap: Naming the fear and stopping there
    panelHears: You're hoping it just won't happen.
versions:
  student: >-
    I worry about freezing in an emergency. In clinical a man began choking at lunch, and I stood there for
    what felt like ages before I shouted. He coughed it up and was fine, but I didn't like that pause. Now
    when I enter a room I find the emergency button, and I've gone to two extra simulation sessions to
    practice my first ten seconds. As a student, my job is to call the nurse, stay with the patient and start
    basic life support if it's needed. In the last simulation I moved right away, so I know it can be trained.
  newGrad: >-
    A medication error, because I've seen how easily one could happen. During my practicum I was interrupted
    twice at the dispensing cabinet and pulled the extended-release form by mistake. The scanner caught it,
    and I told my preceptor and reported the near miss. Now I prepare for one patient at a time and start over
    after any interruption. With an unfamiliar drug, I'll ask the pharmacist or my charge nurse first. If I
    ever do make an error, I'll check the patient and report it immediately. Having that routine has turned
    the dread into something I can work with.
  residency: >-
    I'm worried about falling behind and not noticing until it's too late to recover. In my capstone I once
    reached noon with nothing charted. My preceptor's advice was to check myself against the clock at ten, two
    and five, and to ask for help at the first missed checkpoint. That got me out on time for my last six
    shifts, so I know I can improve. With more patients it'll be hard again. I'd make time management my first
    residency goal, and I'd bring my report sheets to my mentor so we can see where the hours go.
  experienced: >-
    In a first year somewhere new, my worry is that my old habits will be slightly wrong and nobody will
    check, because I look as though I know. At my last move I nearly followed my previous hospital's heparin
    protocol from memory. I caught it by pulling up the policy, and then asked the educator to audit my
    high-risk practice for a month. I turned the differences into a briefing that our experienced hires still
    get. I'd do the same comparison here, and I'd invite your newest nurses to question me. With that in
    place, I'm looking forward to the change.
makeover:
  weak: >-
    Honestly, kind of everything. I get nervous about talking to doctors, since one was short with me once.
    But I guess everyone feels like that at first, and I'm hoping it just goes away with time.
  improved: >-
    Calling a doctor at night worries me most, because I know hesitating could delay someone's care. In my
    practicum a physician was short with me when I didn't have the vital signs ready, and I dreaded the next
    call. So now I assess first, write down the numbers and my request, and open the chart before dialing. My
    later calls went much better. If I'm unsure, I'll run it by the charge nurse, but I won't let nerves make
    a patient wait. I expect it to get easier with each call I make.
rubric:
  - id: worry
    label: Names a real worry
    weight: 0.35
    ten:
      - point: Name one specific worry about the work
        ask: What worries you most?
      - point: Explain where the worry comes from or why it matters for patients
        ask: Why that one?
    zero: Claims to have no worries
  - id: safeguard
    label: Turns it into action
    weight: 0.35
    ten:
      - point: Describe a habit or practice that lowers the risk
        ask: What do you do to keep it from happening?
      - point: Draw on something from your own clinicals or work
        ask: When have you met this in clinicals or at work?
    zero: Names a fear with no plan for it
    fails:
      - Planning to hide a mistake if one happens
      - Planning to skip needed patient care because it scares you
  - id: support
    label: Uses support
    weight: 0.3
    ten:
      - point: Name who you would turn to, such as a preceptor or charge nurse
        ask: Who would you go to?
      - point: Say you would ask or speak up early when unsure
        ask: What will you do in the moment when you are not sure?
    zero: Plans to cope alone
