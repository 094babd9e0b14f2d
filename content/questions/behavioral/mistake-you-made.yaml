prompt: Tell us about a mistake you made at work or in clinical. What happened next?
tracks: [student, newGrad, residency, experienced]
keywords:
  [med error, medication error, failure, accountability, incident report, honesty, just culture, owning up]
model: >-
  It was an IV antibiotic in my preceptorship. My preceptor checked it with me and I hung it, but I got called
  away and left without opening the clamp on the secondary line. I found the bag still full an hour later. My
  stomach dropped, because this was a woman with a kidney infection who needed it on time. I checked her vital
  signs, which hadn't changed, and went straight to my preceptor and said, "I didn't open the clamp, and her
  dose is late." We started it, notified the provider, and had pharmacy retime the next one. I told the
  patient what I'd done and apologized. Then I charted the actual time it ran and filled out a safety report.
  She did fine, but that was my error, and the interruption doesn't excuse it. Since then I trace the line
  from bag to patient and watch the right chamber drip before I leave the bedside.
models:
  student: >-
    In my first hospital rotation, I took a patient's temperature, got 100.9, and wrote it on my paper. I
    meant to tell the nurse, but I went to help with a bath and forgot. I found it an hour later when I sat
    down to chart. My stomach dropped, because she was two days out from surgery. I went straight to her nurse
    and said, "I got a fever an hour ago, and I didn't tell you." Then I told my instructor. The nurse
    assessed her and called the provider, and I took a fresh set of vitals and gave the real times for the
    safety report. It was a urinary infection, and she did fine on treatment. But the delay was my error, and
    being busy doesn't excuse it. Since then I report anything abnormal before I start another task, and I
    chart vitals before I leave the bedside.
  experienced: >-
    It was an IV antibiotic, about two years ago, and a task I'd done a thousand times. I hung it, got called
    away and left without opening the clamp on the secondary line. I found the bag still full an hour later.
    My stomach dropped, because this was a woman with a kidney infection who needed it on time. I assessed
    her, and nothing had changed. I started the dose, told the provider and my charge nurse right away, and
    had pharmacy retime the next one. I told the patient what I'd done and apologized. Then I charted the
    actual time it ran and filled out a safety report. She did fine, but that was my error, and the
    interruption doesn't excuse it. Since then I trace the line from bag to patient and watch the right
    chamber drip before I leave the bedside.
sharper: >-
  I made a patient's antibiotic an hour late. I hung it after the usual checks, got called away, and never
  opened the secondary clamp. When I saw the full bag, I checked her vital signs and told the charge nurse
  immediately. We started the dose, notified the provider, and asked pharmacy to retime the next. I apologized
  to the patient, charted the real time and filed a safety report. She was all right. I decided I'd never
  again leave an infusion until I'd watched the correct chamber drip, and I asked a nurse I trust to
  spot-check me. About three weeks later, someone called my name from the door just as I hung a bag. I said I
  needed ten seconds, looked up, and nothing was dripping. It was the clamp again, and this time that patient
  got his dose on schedule.
sharperMove: It proves the new habit works by showing a later moment when it stopped the same error.
avoid:
  - trap: Saying you can't think of any mistakes
    panelHears: You either don't notice your errors or don't report them.
  - trap: Explaining that it was really the fault of staffing or pharmacy
    panelHears: You'll defend yourself first when something goes wrong.
  - trap: Saying you fixed it quietly, since no harm was done
    panelHears: You decide for yourself which errors we get to know about.
  - trap: Offering "I'm more careful now" as the lesson
    panelHears: Nothing in your routine has changed.
versions:
  student: >-
    As an aide, I gave a breakfast tray to a man who wasn't supposed to eat before a procedure. I'd gone by
    yesterday's list, and that was my fault. When I spotted the sign, he'd had half his toast. I made sure he
    felt okay, asked him to stop, and told his nurse right away what he'd eaten and when. She called the team,
    and they moved him to the afternoon. I apologized to him and helped with the report. Now I confirm diets
    with the nurse before I pass a single tray.
  newGrad: >-
    In my senior practicum I charted a set of vital signs on the wrong patient, because I had two records
    open. I noticed twenty minutes later and told my preceptor immediately. We rechecked both patients and
    confirmed nobody had been treated based on those numbers. She showed me how to correct the entry by
    policy, with the original still visible, and I filed a safety report. I was embarrassed, since one of them
    had blood pressure medicine due. I now keep one chart open at a time and match it to the wristband.
  residency: >-
    I forgot to reset a bed alarm after walking a confused patient, and my preceptor found him standing by
    himself. I told her on the spot that I'd left it off. We checked him over, he wasn't hurt, and I wrote the
    report. In our debrief she pointed out that I leave rooms already thinking about the next task. So I began
    stopping at the door to check alarm, bed height and call light. Interruptions are where I slip, and my
    residency preceptor would hear that from me on day one so she could watch for it.
  experienced: >-
    I gave a beta blocker to a patient whose heart rate was below the hold parameter. I'd relied on an earlier
    reading. As soon as I saw the monitor I assessed him, called the provider and told my charge nurse. We
    watched him closely, and he stayed free of symptoms. I disclosed it to him and filed the report. I now get
    a fresh pulse and pressure myself right before those medications. I also presented the error at our staff
    meeting and worked with informatics to show the time of the last vitals on the medication screen.
makeover:
  weak: >-
    One time a urine collection had to be restarted because some got thrown out. It was a really busy day and
    there wasn't a good sign up. It wasn't a huge deal and the nurse knew about it. Everybody makes mistakes,
    and I'm more careful now.
  improved: >-
    In clinical I emptied a urinal for a patient who was on a 24-hour urine collection. It had been in report,
    and I forgot. I realized as I was washing my hands and told my preceptor right then. We checked that the
    delay wouldn't hold up any treatment, notified the provider and the lab, and restarted the collection. I
    apologized to the patient, because I'd cost him most of a day, and I completed a safety report. Now I
    circle every collection on my report sheet and post the bathroom sign myself at the start of the shift.
rubric:
  - id: ownership
    label: Owns it
    weight: 0.35
    ten:
      - point: Say plainly what you yourself did wrong
        ask: What was your mistake?
      - point: Say what led to the mistake, such as rushing or an assumption
        ask: How did it come about?
    zero: Claims to make no mistakes or blames others
    fails:
      - Covering up an error and never reporting it
      - Lying or falsifying the chart to escape blame
  - id: follow-through
    label: Puts it right
    weight: 0.35
    ten:
      - point: Tell someone responsible right away
        ask: Who did you tell, and how soon?
      - point: Describe what was done to correct it or keep the patient safe
        ask: How was it put right?
    zero: Fixes it quietly or moves on
    adds:
      experienced:
        ten:
          - point: Disclose it formally, such as in a safety report or to the patient
            ask: How did you report or disclose it?
  - id: habit
    label: Changes a habit
    weight: 0.3
    ten:
      - point: Say how things turned out
        ask: What came of it in the end?
      - point: Name the specific check or habit you use now
        ask: What do you do differently now?
    zero: Only promises to be more careful
