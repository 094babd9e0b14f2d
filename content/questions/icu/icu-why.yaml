prompt: Why do you want to work in the ICU, and what makes you think you're ready for it?
tracks: [student, newGrad, residency, experienced]
keywords:
  [why ICU, critical care, intensive care, why this specialty, motivation, readiness, MICU, SICU, CVICU]
model: >-
  I like knowing one or two patients down to the last detail. In my practicum I spent three shifts with a man
  in septic shock, and my preceptor kept asking me why. Why's his urine down, why did his heart rate go up
  when we turned him? By the third day I noticed his drain output changing before she did, told her, and the
  surgeon came to look. I went home exhausted and still wanted to read about him. I also saw the hard side.
  The patient next door died after a month, and I helped bathe her before her sons came in. I coped by talking
  it over with my preceptor before I left, and I still wanted to come back. As for ready, I've got a careful
  head-to-toe assessment and I speak up early. I haven't managed drips or a ventilator alone, so I'll need a
  full orientation, and I've started a rhythm course to get ahead.
models:
  student: >-
    I like understanding why things happen in the body, and in the ICU you know one or two patients well
    enough to see it. On my med-surg rotation, a man I'd been caring for got sleepy and started breathing
    fast. I told his nurse, and within the hour I was helping push his bed to the ICU. The nurse who received
    him took in the monitor, his skin and his frightened wife all at once, and then she explained to me what
    each number meant. I've wanted to work beside nurses like that ever since. I know the patients are very
    sick and some won't go home. I'm still in school, so being ready means being ready for a student's job.
    After two hospital rotations, my vitals and intake and output are accurate, and I speak up early when
    something changes. I've got a lot to learn about monitors and ventilators, and I'd do it by working under
    the nurse and asking questions.
  experienced: >-
    I want to follow the sickest patients all the way through, and to know one or two of them in real depth.
    I've spent five years on a telemetry floor, the last two as a charge nurse. This winter I had a man with
    pneumonia whose pressure was drifting and who'd stopped making jokes. I called a sepsis alert, had
    cultures drawn and fluids running under our protocol, and stayed with him for three hours until an ICU bed
    opened. It was the most absorbing shift I'd had all year, and I hated handing him off. I'd bring strong
    rhythm reading, ACLS that I've really used, and the habit of calling a provider with a recommendation.
    I've also sat with plenty of families through bad news, so I know what this work costs. Ventilators and
    titrating pressors will be new to me. I've started a critical care course, and I'm comfortable being the
    one who asks questions again.
sharper: >-
  I like following small changes until they mean something. I once had the same septic patient for three
  shifts, and on the third I noticed his drain had turned cloudy. I spoke up, and the surgeon was there within
  the hour. I also helped care for a woman who died after a month with us, and learned that I need to talk
  those days through before I drive home. For whether I'm ready, I'd rather give you a charge nurse's view
  than mine, because I asked her directly. She said my assessments were thorough and I never sat on a concern,
  but I fell behind whenever two things changed at once. So for my next four shifts I wrote an hourly plan and
  had her check it, and by the end I was finishing on time. Drips and ventilators are what I'll need your
  orientation for.
sharperMove: It backs the claim of readiness with a charge nurse's frank verdict and what changed because of it.
avoid:
  - trap: Leading with your plan for anesthesia school
    panelHears: You see our unit as a requirement to get through.
  - trap: Saying you want only two patients, or patients who cannot talk
    panelHears: You expect easier work and have forgotten the families.
  - trap: Talking only about codes and machines
    panelHears: You have not pictured the long weeks of turning, mouth care and waiting.
versions:
  student: >-
    I got one observation day in the ICU, and I spent it watching a nurse explain every step to a man who was
    completely sedated. She also caught a rhythm change while washing his hair. I want to learn to pay
    attention like that. I know many of these patients don't recover, and when residents have died at my aide
    job, talking with the nurses has helped me. As an extern I'd bring careful turns, mouth care and accurate
    intake and output. I'd work under the nurse and report anything that looks different, and I'd hope to get
    much better at assessment.
  newGrad: >-
    I worked as a monitor tech through school, and I kept calling about patients who then went to the ICU,
    where I lost the story. For my capstone I asked to follow them there. Watching a woman in diabetic
    ketoacidosis wake up as we tracked her labs hour by hour settled it for me. I saw deaths too, and I found
    the unit's debriefs helped me sleep. I bring solid rhythm recognition and I'm used to making an urgent
    call. Ventilators are my gap, and I plan to study one patient's settings after every orientation shift.
  residency: >-
    In clinical I helped walk a ventilated patient down the hall, with four staff and a lot of tubing, and
    I've wanted critical care ever since. It took so much knowledge to make twenty steps safe. I'm a steady
    studier and I take correction well, but I know the first year can be overwhelming, so I've kept up with a
    counselor and I want a cohort to lean on. Your residency pairs classes with months beside one preceptor,
    which is how I learn best. By the end of the year I'd like to manage a ventilated patient on pressors
    safely.
  experienced: >-
    I've had four years on step-down, and the part I love is the hour when someone's getting sicker and I'm
    piecing together why. Last spring I caught a retroperitoneal bleed from back pain and a creeping heart
    rate, got the cardiologist in, and the patient was treated before she crashed. Then I handed her over at
    the ICU door and wished I could stay. I bring drip titration, charge experience and five nurses I've
    precepted. I know I'll see more death, and I already rely on peer support for that. I'll be a beginner at
    continuous dialysis, and I plan to certify in critical care.
makeover:
  weak: >-
    I've always been drawn to critical care because I love a challenge and you learn so much there. I did a
    rotation in the ICU and thought it was amazing. I'm a hard worker and a fast learner, and I think it'd be
    a great foundation for my career.
  improved: >-
    On my ICU rotation I followed a woman after heart surgery, and I loved that we could see her respond to
    every small thing we did. That close tracking is what I want. The same week, a family chose to withdraw
    support, and I found out I need to talk to someone after a shift like that. I called my instructor. What I
    bring is preparation. I looked up every drip each night and came in with questions. I'm still slow with
    hemodynamic numbers, so I'm working through a critical care text and I'd ask my preceptor to quiz me.
rubric:
  - id: reason
    label: Gives a real reason
    weight: 0.4
    ten:
      - point: Name what draws you to ICU work in particular
        ask: What is it about ICU nursing that draws you?
      - point: Describe a real experience that led you to critical care
        ask: Which patient or shift made you want this?
    zero: Gives only general reasons such as challenge or career growth
    fails:
      - Boasting about breaking scope rules to handle drips or ventilators
      - Mocking sedated or dying patients
  - id: level
    label: Shows readiness
    weight: 0.35
    ten:
      - point: Name a strength or skill you already bring to critical care
        ask: What do you already do well that the ICU needs?
      - point: Back up your readiness with evidence, such as a placement, job or course
        ask: What have you done that shows it?
    zero: Claims to be fully ready or gives no evidence
    adds:
      experienced:
        ten:
          - point: Draw on your own nursing practice with very sick patients
            ask: When have you looked after someone who was crashing?
  - id: realism
    label: Is realistic about the ICU
    weight: 0.25
    ten:
      - point: Acknowledge a challenge, such as the acuity or what you still have to learn
        ask: What will be hard, or new to you?
      - point: Say how you will meet the challenge, such as asking questions or studying
        ask: How will you handle that?
    zero: Describes the ICU as only exciting or as easier work
