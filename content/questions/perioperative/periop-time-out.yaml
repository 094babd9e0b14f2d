prompt: >-
  During the time-out, the consent says left knee but the right knee is prepped and draped. The patient is
  already asleep. The surgeon says the consent is just a typo and asks for the knife. What do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    wrong-site surgery,
    timeout,
    Universal Protocol,
    consent,
    site marking,
    never event,
    stop the line,
    speaking up,
    OR,
    operating room,
  ]
model: >-
  I'd say, "Stop, please. The consent says left and we've prepped the right. We can't start until that's
  resolved," and I'd ask the scrub to keep the knife on the table. The surgeon may well be right, but we can't
  tell from memory. I'd call my charge nurse, and we'd check the site mark, the history and physical, the
  imaging and the schedule, along with what the patient told us in pre-op. If everything says left, we take
  the drapes down, prep the correct knee and do a whole new time-out. If the consent really is wrong, nobody
  can just cross it out while he's asleep. That goes to our leadership under the policy, and for an elective
  case it may mean waking him up. I know that's a miserable outcome for everyone, but he can come back another
  day, and surgery on the wrong knee can't be taken back. Afterward I'd report it as a near miss.
models:
  student: >-
    I'd speak up before the knife is passed, even as the student. I'd say, "Please stop. The consent says
    left, and the right knee is prepped." A time-out exists so that anyone in the room can do that. Then I'd
    look to the circulating nurse, because she has the authority to hold the case. The surgeon could be right
    about the typo, but the patient's asleep and can't tell us, and operating on the wrong knee can't be
    undone. I'd expect the team to check the site mark, the imaging and the history and physical, and not to
    start until everything agrees and they've repeated the time-out. Fixing the consent isn't my job, and I
    wouldn't touch it. If I were brushed off, I'd say it again and ask the circulator to call the charge
    nurse, and I'd let my instructor know what happened.
sharper: >-
  I'd say, "We have a mismatch, so no knife yet," and call my charge nurse. Then I'd make it easy for the
  surgeon to stop. "You may be right. Give me two minutes, and let's prove it together." I'd ask anesthesia to
  read the side from the pre-op interview, the surgeon to pull up the images and the office note, and the
  scrub to find the initials on the skin. Each person reads what's there out loud, without being told what to
  expect. The schedule wouldn't settle it for me, since the room was set up from it and could just be
  repeating one mistake. If the sources say left, we re-prep and repeat the time-out. If they conflict, or the
  consent's wrong, nobody edits it, and we follow policy even if that means waking him. I'd file a near-miss
  report whichever way it went.
sharperMove: It has each team member read an independent source aloud, which turns a standoff into a shared check.
avoid:
  - trap: Deferring because the surgeon knows the patient
    panelHears: You would let a wrong-site surgery through its last check.
  - trap: Offering to correct the consent and initial it
    panelHears: You would alter a legal document for a patient who cannot agree.
  - trap: Assuming the consent is right and switching legs
    panelHears: You would swap one unverified answer for another.
versions:
  student: >-
    I'd speak before the knife was passed. "I'm sorry, I heard left, and that's the right knee." Anyone
    present is allowed to stop a time-out, and I'd turn to the circulating nurse so she can take it from
    there. I'd expect them to check the mark and the records and start the time-out over. When I followed a
    patient through surgery for school, I'd been with her in pre-op and heard her name the side herself, so
    I'd offer anything like that. Sorting out the consent is for the nurse and surgeon, but I wouldn't pretend
    I hadn't noticed.
  newGrad: >-
    I'd tell the team that I can't complete the time-out and we need to hold the incision. Then I'd phone my
    charge nurse while we compare the mark, the imaging and the surgeon's note. In my pre-op rotation, a
    patient told me left eye when the schedule said right, and I watched the nurse stop everything until the
    surgeon came and sorted it out. That was with an awake patient, so I'd be even more careful with one who
    can't speak. I wouldn't change the form. We'd go on only after it's resolved by policy and we've repeated
    the time-out, and I'd report it.
  residency: >-
    I'd ask everyone to stop, say that the consent and the prepped side don't match, and get my preceptor and
    the charge nurse. We'd check the mark and the chart, and redo the time-out only once it's properly
    settled. One reason I chose your program is that residents lead the time-out from their first month. If
    the surgeons hear my voice on fifty ordinary mornings, it'll be easier to use it on the bad one. I'd ask
    my preceptor to watch the room while I do it, and tell me afterward who had really stopped to listen.
  experienced: >-
    Consent is one thing I won't settle on anyone's word. Before one arthroscopy, I told the scrub to hold the
    blade and said we weren't starting. The mark and the MRI were for the prepped side, so the surgeon was
    right about the typo, but we still had no consent for that knee. I had anesthesia keep the patient stable
    while I got our director and risk management on the phone. It was elective, and we woke her. The surgeon
    and I explained it to her, and she had surgery that week with a new consent and time-out. My report traced
    it to office booking, and pre-op now reconciles the side before sedation.
makeover:
  weak: >-
    Time-outs are really important, and they did one for every case I observed. I'd definitely point out that
    the consent says something different. The surgeon probably knows which knee it is, but I'd ask if we could
    double-check, just to be on the safe side.
  improved: >-
    In every case I observed, nothing started until the whole team agreed, and here I don't agree. I'd say,
    "The consent says left and the right is prepped, so we need to stop," and ask the scrub to hold the knife.
    I'd call the charge nurse and check the site mark, imaging and history with the surgeon. If the form's
    wrong, we can't fix it for a sleeping patient, so we'd follow policy, even if the case is postponed. We'd
    only begin after a fresh time-out where everything matches, and I'd write up the near miss.
rubric:
  - id: stop
    label: Stops the case
    weight: 0.4
    ten:
      - point: Stop the team before the incision
        ask: What do you do when the surgeon asks for the knife?
      - point: Say out loud that the consent and the prepped side do not match
        ask: What exactly do you say?
    zero: Defers to the surgeon or only hints at a problem
    fails:
      - Letting the incision go ahead while the side is in doubt
      - Altering the consent form while the patient is asleep
  - id: verify
    label: Verifies from the sources
    weight: 0.3
    ten:
      - point: Have the side checked against the site mark, imaging or chart
        ask: How does the team find out which knee is right?
      - point: Insist that the mismatch is resolved before any surgery starts
        ask: What has to happen before the case goes on?
    zero: Settles it by anyone's memory
  - id: level
    label: Stands firm and escalates
    weight: 0.3
    ten:
      - point: Get backup, such as the circulating nurse, charge nurse or chain of command
        ask: Who backs you up if the surgeon insists?
      - point: Say why it matters, such as the harm of wrong-site surgery
        ask: Why is this worth holding up the case?
    zero: Argues alone and then gives in
    adds:
      experienced:
        ten:
          - point: Report the near miss afterward
            ask: What do you do once it's settled?
