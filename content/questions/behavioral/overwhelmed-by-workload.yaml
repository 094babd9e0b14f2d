prompt: Describe a time you had more to do than you could get done. How did you get through it?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    time management,
    prioritization,
    busy shift,
    stress,
    multitasking,
    delegation,
    short staffed,
    organization,
    heavy assignment,
  ]
model: >-
  The first day I carried four patients in my preceptorship, everything landed at once. One was back from
  surgery, one had insulin due with his tray in front of him, one had a ride waiting for discharge, and the
  fourth needed the bathroom. I noticed I was walking in circles, so I stopped and asked myself who could be
  harmed by waiting. That was the post-op patient, because nobody had assessed her yet. I told my preceptor,
  "I'm behind. I'm going to the post-op. Can you cover the insulin?" I asked the aide to help with the
  bathroom, and I let the discharge patient know it would be about forty minutes. The post-op was stable, the
  insulin was on time, and the discharge went out a little late with all her teaching done. Since that day I
  look over my list every two hours, so I can speak up while I'm only slightly behind.
models:
  student: >-
    The first day I had two patients in clinical, everything landed at once. One needed the bathroom and was a
    fall risk, the other had to be washed before transport came, both had vitals due, and my care plan wasn't
    started. I noticed I was walking in circles, so I stopped and asked myself who could be harmed by waiting.
    That was the woman who'd try to get up by herself, so I went to her first. On the way I told the nurse,
    "I'm behind, and your vitals will be ten minutes late." She took one set herself, because she needed it
    for a medication. I asked a classmate to help with the bath, and the paperwork waited until lunch. Nobody
    fell, and he made it to his test on time. Since that day I plan my morning by the hour, and I speak up
    while I'm only slightly behind.
  experienced: >-
    One day last winter on my surgical unit, I had five patients and everything landed at once. One was back
    from surgery, one had insulin due with his tray in front of him, one had a ride waiting for discharge, and
    another needed the bathroom. I sorted them by who could be harmed by waiting. That was the post-op
    patient, because nobody had assessed her yet. I told my charge nurse, "I'm going to the post-op. Can you
    cover the insulin?" I delegated the bathroom trip and my routine vitals to the aide, and I let the
    discharge patient know it would be about forty minutes. The post-op was stable, the insulin was on time,
    and the discharge went out a little late with all her teaching done. On days like that I look over my list
    every two hours, so I can speak up while I'm only slightly behind.
sharper: >-
  I once had a fresh post-op, a mealtime insulin, a discharge and a bathroom call all in the same five
  minutes. I went to the post-op first, since she was the one who might be unstable. On the way I told the
  charge nurse I was behind and asked her to take the insulin, and the aide took the bathroom. The discharge
  waited, with an apology, and everyone was safe. Afterward I traced the morning backward, and the pileup had
  really started at eight. I'd known then that surgery would send someone around noon, and I could have done
  the discharge teaching early. So I set myself a trigger. After report I mark the busiest hour ahead and move
  one task out of it, and if I'm ever thirty minutes behind, I say so. I haven't had another jam like that
  since.
sharperMove: It traces the pileup to its start and sets a definite trigger for speaking up next time.
avoid:
  - trap: Saying you never get overwhelmed
    panelHears: You won't tell anyone when you're sinking.
  - trap: Solving it by skipping lunch and moving faster
    panelHears: You have no way of deciding what matters most.
  - trap: Turning the answer into a complaint about staffing
    panelHears: We still don't know what you did for those patients.
versions:
  student: >-
    One morning as an aide I had fourteen residents because of a call-out, and three lights went on together.
    I went first to the woman who tries to stand by herself, since she could fall. Then I told the nurse I
    couldn't finish every shower safely and asked what she wanted done first. She chose toileting, turns and
    breakfast, and moved two showers to evenings. Nobody fell and everybody ate. Now when we're short, I check
    priorities with the nurse at the start, before I get buried.
  newGrad: >-
    Near the end of a practicum shift I had an admission arriving, an antibiotic due, a dressing change and a
    patient newly short of breath. Breathing came first, so I assessed him and called my preceptor in. I told
    the charge nurse I couldn't safely take the admission yet, and she settled it herself. The aide got my
    other vitals. He improved with treatment, the antibiotic was on time, and I handed off the dressing
    openly. I now do predictable tasks early, because the last hour is never mine to plan.
  residency: >-
    When I moved from two patients to three, I tried doing everything in the order it came up, and by ten I
    was badly behind. I told my preceptor. She had me sort my list into now, this hour and this shift, and I
    saw that a blood sugar recheck mattered far more than the linens I was carrying. I did that first and
    caught up by lunch. I still use her three columns. The column I'm missing is what an aide could take, so
    delegating would be my first residency goal.
  experienced: >-
    We were down two nurses one night, and I had six patients when one began bleeding from the GI tract. He
    had to be my only job. I called rapid response, told the charge nurse the assignment was unsafe, and
    proposed a split. One colleague took my timed medications, another watched my fall risk, and routine
    charting waited. He reached intensive care within forty minutes and nobody missed a dose. I reported the
    staffing afterward and got a midshift workload check started, so we now rebalance before someone goes
    under.
makeover:
  weak: >-
    That's pretty much every day in nursing. I had one shift with a transfusion and a bunch of meds and a
    family wanting to talk, and it was crazy. I just put my head down, skipped lunch and stayed until it was
    all done. I work well under pressure.
  improved: >-
    On one practicum shift, a transfusion was starting just as two patients had medications due and a family
    wanted an update. The first fifteen minutes of blood are when a serious reaction is most likely to show,
    so my preceptor and I stayed there. Before we started, I told the charge nurse we were stretched and asked
    if someone could give the one time-critical medication. I had the clerk tell the family I'd come at two.
    The transfusion went smoothly and nothing urgent was late. Now I clear what I can before I send for blood.
rubric:
  - id: priorities
    label: Sorts by risk
    weight: 0.35
    ten:
      - point: Name the specific demands that were competing for your time
        ask: What was on your plate?
      - point: Explain how you decided what came first
        ask: What did you do first, and why?
    zero: Just works faster with no order of priority
    fails:
      - Falsifying the chart to show care that was never given
      - Defending skipped medication safety checks as a way to save time
  - id: help
    label: Shares the load
    weight: 0.35
    ten:
      - point: Speak up to someone who could help
        ask: Who did you tell that you were stretched?
      - point: Name something specific that you handed off or put off
        ask: What did you pass on or let wait?
    zero: Struggles on alone and tells no one
    adds:
      experienced:
        ten:
          - point: Draw the example from a shift that you worked as the nurse
            ask: Which of your own shifts shows this best?
  - id: afterward
    label: Comes out with a method
    weight: 0.3
    ten:
      - point: Say how things turned out for the patients or the work
        ask: How did it end?
      - point: Name a habit or lesson you use when work piles up
        ask: What do you do now when it gets busy?
    zero: Only says that you survived the day
