prompt: >-
  It's the end of the shift, and some checks were missed. A coworker tells you, "Just chart that they were
  done. Everybody does." What do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [falsifying records, documentation, false charting, integrity, honesty, missed care, peer pressure, EHR]
model: >-
  I'd say, "I can't chart what I didn't do, but I'm going to go check on him now." Suppose it's two sets of
  neuro checks on a man who hit his head. If I fill in normal results and he's actually been changing, the
  next nurse and the provider will think it started hours later than it did, and they'll make decisions on
  that. So I'd do a full check right away and record it at the real time. The missed ones stay documented as
  not done. I'd tell the charge nurse, let the provider know since they were ordered, and say it out loud in
  handoff. I'd file a safety report too, if that's the policy. And if "everybody does" is really true, my
  manager needs to hear that, because it means none of us can trust the flowsheet.
models:
  student: >-
    I'd tell her, "I'm only going to chart the ones I really did." Suppose it's two rounds of safety checks on
    a woman who's at risk of falling. If the sheet says she was in bed at five and six, and she's really been
    on the bathroom floor, everyone who reads it is misled about how long she's been there. So the first thing
    I'd do is go and look in on her, and record that one visit at the time it happened. Then I'd find her
    nurse before she leaves and say plainly which checks were missed, so she can assess the patient if she
    needs to and tell the next shift. I'd ask her how the gap should be documented, and I'd let my instructor
    or supervisor know too. It's uncomfortable to say no to someone who's been there longer, but my initials
    have to mean that I was there.
sharper: >-
  I'd tell her no, and go see the patient. A blank in the chart is useful information. It tells the next
  person that nobody looked. If I've missed two neuro checks and type in "normal," and at midnight he can't
  lift his arm, the stroke team will ask when he was last known well. They'll take my invented time and choose
  his treatment by it. I could hurt him badly with one entry. So I'd assess him now, chart it at the true time
  and mark the others as missed. My charge nurse, the provider and the night nurse would all hear it from me
  before I left. Next shift I'd set timers and ask for help as soon as one check ran late. I'd also let my
  manager know what I'd been told was routine.
sharperMove: It follows one false entry forward to the treatment decision it would corrupt.
avoid:
  - trap: Saying it depends on how important the checks were
    panelHears: You would falsify the small things, so none of your charting can be trusted.
  - trap: Refusing, with no mention of going to see the patient
    panelHears: Your record is clean and the patient is still unchecked.
  - trap: Calling it a late entry
    panelHears: You confuse charting real care late with inventing care.
versions:
  student: >-
    That happened in my aide job. We'd missed two turns on a resident, and another aide said to initial the
    boxes. I said I'd only sign for what we'd done, and asked her to help me turn him right then. His hip was
    red. I told the nurse about the redness and the missed turns, and charted the one we did at the actual
    time. If the sheet had looked perfect, she'd have thought turning wasn't working and never known he'd been
    lying there. I'd do the same in clinical, and tell my instructor.
  newGrad: >-
    I wouldn't do it. In my practicum I lost track of the site checks on a patient after a heart cath, and
    someone suggested copying the earlier ones down. Those entries would've told everyone he wasn't bleeding
    when I had no idea. I checked his groin and pulses immediately, and they were fine. I charted that with
    the real time, told my preceptor and the charge nurse about the gap, and included it in report. Now I
    write timed checks on my worksheet as boxes before I do anything else, so an empty one stares at me.
  residency: >-
    I'd say no thanks, assess the patient, and chart only that, at the time I did it. People dose and
    discharge off those numbers. Then I'd tell my preceptor and the oncoming nurse what got missed. I expect
    to fall behind sometimes in my first year, and a faked flowsheet would hide it from the very people who
    could help. In capstone I admitted to missing two pain reassessments, and my preceptor showed me how to
    cluster them with my rounds. I'd want my residency preceptor to go through my day like that.
  experienced: >-
    I decline, and I go look at the patient. I once heard a nurse tell my orientee to fill in restraint checks
    that nobody had done. I said we don't do that, since those entries are the only evidence his circulation's
    okay. We assessed him together, charted the real time, and reported the gap to charge and the next shift.
    I spoke with the nurse privately and told my manager. An audit showed the checks were being missed at
    shift change all over the unit, so we built them into bedside handoff, and the gaps nearly disappeared.
makeover:
  weak: >-
    I wouldn't really feel right about that. They told us in school that the chart's a legal document, and I
    worked too hard for my license. If it was something like hourly rounds, I'd probably just leave it alone
    and try to do better the next day.
  improved: >-
    I'd tell my coworker I won't sign for rounds I didn't make. If one of those patients had been on the floor
    for an hour, my entry would say she was in bed, and the team would misjudge how long she'd been down. I'd
    go see each of them now, chart that at the actual time, and leave the missed rounds showing as missed. I'd
    tell my charge nurse and the oncoming nurse. The next day, I'd arrange to alternate rounds with the aide
    and speak up as soon as I got behind.
rubric:
  - id: honesty
    label: Keeps the record true
    weight: 0.4
    ten:
      - point: Refuse to chart care that was not given
        ask: What would you tell your coworker?
      - point: Explain why a false entry is wrong, such as misleading the team
        ask: What harm could a false entry do?
    zero: Wavers, or treats it as harmless paperwork
    fails:
      - Charting checks or care that never happened
      - Backdating an entry to hide a missed check
  - id: patient
    label: Closes the gap
    weight: 0.35
    ten:
      - point: Check on the patient now
        ask: What does the patient need right now?
      - point: Chart what was really done, at the real time
        ask: What would you put in the chart?
    zero: Forgets the patient whose checks were missed
  - id: disclosure
    label: Speaks up
    weight: 0.25
    ten:
      - point: Report the missed checks, such as to the charge, assigned or oncoming nurse
        ask: Who needs to know what was missed?
    zero: Tells no one about the missed checks
    adds:
      experienced:
        ten:
          - point: Raise it with a leader if false charting may be a habit on the unit
            ask: What if everybody really does it?
