prompt: >-
  Walk us through your clinical experience so far.
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    rotations,
    clinicals,
    work history,
    walk me through your resume,
    background,
    practicum,
    preceptorship,
    capstone,
    skills,
  ]
model: >-
  I completed about seven hundred clinical hours, with rotations in med-surg, pediatrics, maternity, mental
  health and community care. The part that prepared me most was my final practicum, fifteen twelve-hour shifts
  on a medical telemetry floor. Our patients mostly had heart failure, pneumonia or new atrial fibrillation. I
  started with one and finished carrying four, doing the assessments, medications, charting and report with my
  preceptor supervising. I also got practice with IV starts, catheters and discharge teaching. What I gained
  above all was the habit of comparing a patient with how they were a few hours ago. Near the end, I noticed
  that a woman needed an extra pillow and had new crackles, and we reached the provider before she was in real
  distress. I haven't managed chest tubes or titrated drips, so I'd need teaching there. But your patients are
  a lot like the ones I finished with, and I'd be starting on familiar ground.
models:
  student: >-
    I've finished two rotations, about two hundred hours in all. The first was in a skilled nursing facility,
    with residents who had dementia or were recovering from strokes. That's where I got comfortable with
    bathing, feeding, transfers and manual vital signs. This semester I'm on a surgical floor, with one
    patient each clinical day, usually someone who's had a joint or bowel operation. I help them walk, measure
    intake and output, and practice head-to-toe assessments with my instructor beside me. The biggest thing
    I've gained is the confidence to report what I see. A few weeks ago I noticed that a man's calf looked
    swollen while I was helping with his socks. I had him stay in bed and got his nurse, and it turned out to
    be a clot. I haven't had pediatrics or critical care yet. The basic care your floor needs from a student
    is what I've practiced most, and I'd like to do much more of it.
  experienced: >-
    I've been a nurse for nine years, in two settings. I spent the first four on a medical-surgical floor with
    five or six patients a shift, mostly people with diabetes, lung disease or a recent operation. That taught
    me to organize a day and to tell who's really sick. Then I moved to a step-down unit, where I am now. I
    take three patients, typically with sepsis, respiratory failure or a new heart attack, and I'm competent
    with cardiac drips, BiPAP, chest tubes and arterial lines. I earned my PCCN three years ago, and I'm
    relief charge and a preceptor. My strongest skill is seeing respiratory trouble early. Last month a man on
    BiPAP became quiet and agreeable after fighting the mask all night, so I asked for a blood gas. His carbon
    dioxide had climbed, and we got him to intensive care in time. Your unit takes the same kind of patients a
    step sicker, so it builds directly on what I do.
sharper: >-
  Your floor is mostly cardiac and respiratory patients, so I'll start with the experience closest to that. My
  final practicum was fifteen shifts on medical telemetry, where I worked up to four patients with heart
  failure, pneumonia or atrial fibrillation. Under my preceptor's supervision I did their assessments,
  medications, teaching and report. It taught me to watch the trend. When one woman asked for an extra pillow,
  I listened to her lungs, heard new crackles, and we had the provider there before she was in distress.
  Behind that are rotations in med-surg, pediatrics, maternity and mental health, about seven hundred hours
  altogether. So on my first day you could expect a solid assessment and an organized report, and you'd need
  to teach me chest tubes and drips.
sharperMove: >-
  It leads with the experience closest to this job and ends with what the panel can expect on day one.
avoid:
  - trap: Naming every placement in order, with equal time for each
    panelHears: You can't pick out what matters, and your reports may sound the same.
  - trap: Saying that you've seen a little bit of everything
    panelHears: We still can't tell what you're able to do.
  - trap: Describing things you watched as things you did
    panelHears: We might trust you with a skill that you don't have.
  - trap: Apologizing for how little experience you have
    panelHears: You haven't thought about what that experience taught you.
versions:
  student: >-
    I've had one semester of clinicals on a medical floor, plus a year as a home care aide. In clinical I've
    looked after older adults with pneumonia and diabetes, doing vital signs, hygiene and blood sugar checks
    under my instructor. Home care taught me to pay attention, since I was the only one there. When a client
    who always did the crossword couldn't follow it one morning, I called the agency nurse, who sent her in to
    be seen. I haven't worked around much hospital equipment yet. Your unit has many older patients, and I
    already know how to help them without rushing them.
  newGrad: >-
    Along with the standard rotations, I did a hundred and eighty hours on a mother-baby unit. By the end I
    was caring for three couplets with my preceptor's oversight, including recoveries from cesarean births. I
    did fundal checks, newborn assessments and a great deal of feeding support. One night I found a boggy
    uterus and a soaked pad, started massage and called for help, and the bleeding was controlled quickly.
    That taught me to take routine checks seriously in healthy people. I've only observed in the special care
    nursery. Your postpartum unit is the work I've practiced most and want to keep doing.
  residency: >-
    My rotations covered adult medicine, surgery, psychiatry and children, and my capstone was in a surgical
    ICU. I shared two patients with my preceptor, usually ventilated after trauma or major operations. I took
    on the hourly assessments, drains, mouth care and charting, while she managed the drips and explained each
    change. I learned to look at the patient before the monitor. Once an alarming pressure turned out to be a
    transducer that had slipped off the pole. I have a good start on routine critical care, and your residency
    is where I'd learn to make the decisions I watched her make.
  experienced: >-
    I began with three years in long-term care, where I supervised aides for thirty residents and learned
    wounds and dementia thoroughly. For the past five I've been on an inpatient oncology unit, with four
    patients a shift. I'm certified in oncology, I give chemotherapy, and I handle ports, transfusions and a
    lot of end-of-life care. Colleagues call me for difficult family conversations. I also led our effort to
    get antibiotics started within an hour for neutropenic fever. I haven't worked with transplant patients,
    but most of what your unit does rests on skills I use every day.
makeover:
  weak: >-
    I did all the usual rotations, so med-surg, peds, OB and psych. Then I had my preceptorship on an ortho
    floor. I got to see a lot of different things and do a bunch of skills. It was only school, but it was a
    really good experience.
  improved: >-
    My rotations were in med-surg, pediatrics, obstetrics and psychiatry, and then I spent twelve shifts on an
    orthopedic floor for my preceptorship. Most of those patients were older adults with new hips or knees. I
    built up to four of them, and with my preceptor I handled their circulation checks, pain medication,
    dressings and first walks. I learned to look past the joint. One man was picking at his sheets the day
    after surgery, so I screened him for delirium and we called the provider. Your surgical unit has many
    patients his age, and that's the experience I'd draw on first.
rubric:
  - id: settings
    label: Lays out where you have been
    weight: 0.35
    ten:
      - point: Name the settings where you have trained or worked
        ask: Where have you had clinicals or jobs?
      - point: Give a sense of how much, such as hours, years or patient load
        ask: How long were you there, and with how many patients?
    zero: Gives no clear picture of where you have trained or worked
    fails:
      - Claiming clinical experience or skills that you admit you do not have
  - id: work
    label: Shows what you can do
    weight: 0.4
    ten:
      - point: Describe the kinds of patients you cared for
        ask: Who were your patients?
      - point: Name specific skills or care that you performed yourself
        ask: What did you do with your own hands?
    zero: Lists places with nothing about the work
    adds:
      experienced:
        ten:
          - point: Name a responsibility or credential you have earned, such as charge or certification
            ask: What have you taken on over the years?
  - id: relevance
    label: Draws it together
    weight: 0.25
    ten:
      - point: Say what the experience taught you or made you good at
        ask: What did you gain from it most?
      - point: Connect your experience to this job
        ask: How has it prepared you for this unit?
    zero: Recites a list and stops
