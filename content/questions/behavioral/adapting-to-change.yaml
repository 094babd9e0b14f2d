prompt: Tell us about a time you had to adapt to a big change at work or school, especially one you didn't choose.
tracks: [student, newGrad, residency, experienced]
keywords: [flexibility, adaptability, flexible, new policy, new charting system, EHR, floating, resilience]
model: >-
  A week before my final practicum, my placement on a day-shift surgical unit fell through, and I was moved to
  nights on a neuro floor. I was disappointed and a little scared, since I'd never worked nights and neuro was
  my weakest subject. I gave myself one evening to sulk. Then I emailed my new preceptor and asked what three
  things I should know before I came. She said neuro checks, swallow precautions and seizure safety, so I
  practiced those in the lab and shifted my sleep over several days. For the first two weeks I asked her to
  repeat my neuro exams behind me, so that no patient depended on a skill I was still learning. By the fourth
  week our findings matched, and one night I was the one who noticed a new arm drift and called her in. I
  ended up loving that floor, and I'm far less attached to my own plans than I was.
models:
  student: >-
    Two weeks into my second semester, our clinical site closed to students, and my group was moved from a
    surgical floor to evenings on a stroke unit across town. I was disappointed and a little scared, since it
    clashed with my job and neuro was my weakest subject. I gave myself one night to sulk. Then I traded my
    work shifts, set up a carpool, and asked my new instructor what three things I should know before I came.
    She said safe transfers, swallow precautions and how to talk with someone who has aphasia, so I practiced
    those in open lab. For the first two weeks I asked her to watch my transfers. By midterm I was
    comfortable, and I finished with my best clinical evaluation so far. I ended up loving that floor, and
    I've learned that I settle fastest when I ask early what to prepare.
  experienced: >-
    Two years ago our surgical unit was merged with a neuro floor on a month's notice. I'd been the person
    everyone came to, and suddenly I was taking stroke patients and didn't feel expert at all. I was unhappy
    about it, and I told my manager so once. Then I got to work. I finished my stroke scale certification
    before the move and asked one of the neuro nurses to repeat my exams until our findings matched. In return
    I showed her group our drains and epidurals, and I suggested pairing one nurse from each old unit on every
    hall. That took a lot of the tension out of the break room. Within three months I was back in charge, and
    one night I caught a new arm drift early enough for treatment. I learned that I get through a change
    faster when I'm willing to be a beginner for a while.
sharper: >-
  I was once switched at the last minute from surgical days to neuro nights. I was disappointed, so to get
  moving I made two lists, what would carry over and what wouldn't. Medication safety, report and basic
  assessment all came with me. What was really new came down to neuro exams, swallow and seizure precautions,
  and staying sharp at four in the morning. That was a much smaller problem than the one I'd been dreading. I
  practiced the exams, moved my sleep, and asked a neuro nurse to check my findings until they reliably
  matched hers. That took about a month, and soon afterward I picked up a new arm drift and got her right
  away. I'd make the same two lists the first time you float me or change the charting system.
sharperMove: It gives a reusable method, separating what carries over from what is new, and applies it to this job.
avoid:
  - trap: Saying you just go with the flow
    panelHears: You have no method for learning something new.
  - trap: Dwelling on why the old way was better
    panelHears: You'll lead the grumbling at our next rollout.
  - trap: Describing a shortcut that let you avoid the new process
    panelHears: You'll bypass safeguards you find annoying.
versions:
  student: >-
    The facility where I'm an aide switched to mechanical lifts for residents we'd always moved by hand. I
    thought it would make us hopelessly slow. I went to the training anyway, asked the nurse to watch my first
    few transfers, and learned that two aides had hurt their backs that year. I started setting out slings
    ahead of time and pairing up with my partner on a schedule. Within two weeks we were finishing at our
    usual time, and one resident told me she'd stopped dreading getting up.
  newGrad: >-
    The hospital replaced its IV pumps in the middle of my preceptorship, just when I'd gotten comfortable
    with the old ones. It was frustrating to be slow again. I asked to join the staff class, practiced on a
    spare pump during quiet stretches, and kept the quick guide in my pocket. I had my preceptor verify every
    setting before I pressed start, and I always used the drug library. After five shifts I was programming
    them smoothly, and I'd come to like the tighter safety limits.
  residency: >-
    My program changed to case-based classes in my second year, with no more lectures. I'd been a flash card
    person, and I barely passed the first exam. I was rattled, so I took it to my professor. She said I knew
    the facts and wasn't practicing decisions. I joined a group that talked through one case a day, and my
    scores rose a full letter grade. I expect residency to unsettle me the same way with each new unit or
    preceptor, and I plan to ask early what needs to change.
  experienced: >-
    When our unit moved to bedside report, I was a skeptic. I worried about privacy and getting out late. I
    told my manager that, then committed to doing it properly for a month. In the first week we caught a wrong
    infusion rate during handoff, and I was sold. I volunteered as a champion, paired up with the most
    reluctant nurses, and took their concern about shared rooms back to leadership, who adjusted the process.
    Our audits went from about half to over ninety percent, and overtime didn't rise.
makeover:
  weak: >-
    Healthcare is always changing, so you have to be flexible. They switched the charting system where I was
    doing clinical, and it was a mess and nobody liked it. But I'm good with computers and I got used to it
    after a while.
  improved: >-
    My clinical site switched charting systems halfway through my practicum. I was nervous, because suddenly I
    couldn't find things as basic as new orders. I did the practice modules before my next shift and made a
    card showing where orders, allergies and labs lived. For the first week I asked my preceptor to review
    each chart with me at noon, so nothing got missed while I learned. By the third week I was finishing my
    charting on time, and I found the new lab graphs made trends easier to spot.
rubric:
  - id: change
    label: Faces the change
    weight: 0.3
    ten:
      - point: Name one specific change you had to adapt to
        ask: What changed?
      - point: Say what made the change hard or unwelcome
        ask: What was hard about it at first?
    zero: Claims to be flexible with no example
    fails:
      - Bypassing a new safety process because it is inconvenient
  - id: approach
    label: Takes steps to adapt
    weight: 0.35
    ten:
      - point: Describe a specific step you took to adjust
        ask: What did you do to get on top of it?
      - point: Use help that was available, such as training, a coworker or an instructor
        ask: Who or what did you turn to?
    zero: Waits for the change to get easier
    adds:
      experienced:
        ten:
          - point: Help the team with the change, such as by supporting coworkers or suggesting a fix
            ask: How did you make it easier for your unit?
  - id: result
    label: Comes out ahead
    weight: 0.35
    ten:
      - point: Say how things turned out once you had adjusted
        ask: How were you doing in the end?
      - point: Say what you took from it, such as a lesson or a changed view
        ask: What did you take away from it?
    zero: Ends still complaining or merely used to it
