prompt: Why do you want to work in the ICU, and what makes you think you're ready for it?
tracks: [student, newGrad, residency, experienced]
model: >-
  I like knowing one or two patients down to the last detail. In my practicum I spent three shifts with a man
  in septic shock, and my preceptor kept asking me why. Why's his urine down, why did his heart rate go up
  when we turned him? By the third day I noticed his drain output changing before she did, told her, and the
  surgeon came to look. I went home exhausted and still wanted to read about him. I also saw the hard side.
  The patient next door died after a month, and I helped bathe her before her sons came in. I coped by talking
  it over with my preceptor before I left, and I still wanted to come back. As for ready, I've got a careful
  head-to-toe assessment and I speak up early. I haven't managed drips or a ventilator alone, so I'll need a
  full orientation, and I've started a rhythm course to get ahead.
sharper: >-
  I like following small changes until they mean something. In practicum I had the same septic patient for three shifts,
  and on the third I noticed his drain had turned cloudy. I told my preceptor, and the surgeon was there within the hour.
  I also helped care for a woman who died after a month with us, and learned that I need to talk those days through
  before I drive home. For whether I'm ready, I'd rather give you my preceptor's view than mine, because I asked her
  directly. She said my assessments were thorough and I never sat on a concern, but I fell behind whenever two things
  changed at once. So for my last four shifts I wrote an hourly plan and had her check it, and by the end I was finishing
  on time. Drips and ventilators are what I'll need your orientation for.
sharperMove: It backs the claim of readiness with a preceptor's frank verdict and what changed because of it.
avoid:
  - trap: Leading with your plan for anesthesia school
    panelHears: You see our unit as a requirement to get through.
  - trap: Saying you want only two patients, or patients who cannot talk
    panelHears: You expect easier work and have forgotten the families.
  - trap: Talking only about codes and machines
    panelHears: You have not pictured the long weeks of turning, mouth care and waiting.
versions:
  student: >-
    I got one observation day in the ICU, and I spent it watching a nurse explain every step to a man who was completely
    sedated. She also caught a rhythm change while washing his hair. I want to learn to pay attention like that. I know
    many of these patients don't recover, and when residents have died at my aide job, talking with the nurses has helped
    me. As an extern I'd bring careful turns, mouth care and accurate intake and output. I'd work under the nurse and
    report anything that looks different, and I'd hope to get much better at assessment.
  newGrad: >-
    I worked as a monitor tech through school, and I kept calling about patients who then went to the ICU, where I lost
    the story. For my capstone I asked to follow them there. Watching a woman in diabetic ketoacidosis wake up as we
    tracked her labs hour by hour settled it for me. I saw deaths too, and I found the unit's debriefs helped me sleep. I
    bring solid rhythm recognition and I'm used to making an urgent call. Ventilators are my gap, and I plan to study one
    patient's settings after every orientation shift.
  residency: >-
    In clinical I helped walk a ventilated patient down the hall, with four staff and a lot of tubing, and I've wanted
    critical care ever since. It took so much knowledge to make twenty steps safe. I'm a steady studier and I take
    correction well, but I know the first year can be overwhelming, so I've kept up with a counselor and I want a cohort
    to lean on. Your residency pairs classes with months beside one preceptor, which is how I learn best. By the end of
    the year I'd like to manage a ventilated patient on pressors safely.
  experienced: >-
    I've had four years on step-down, and the part I love is the hour when someone's getting sicker and I'm piecing
    together why. Last spring I caught a retroperitoneal bleed from back pain and a creeping heart rate, got the
    cardiologist in, and the patient was treated before she crashed. Then I handed her over at the ICU door and wished I
    could stay. I bring drip titration, charge experience and five nurses I've precepted. I know I'll see more death, and
    I already rely on peer support for that. I'll be a beginner at continuous dialysis, and I plan to certify in critical
    care.
makeover:
  weak: >-
    I've always been drawn to critical care because I love a challenge and you learn so much there. I did a rotation in
    the ICU and thought it was amazing. I'm a hard worker and a fast learner, and I think it'd be a great foundation for
    my career.
  improved: >-
    On my ICU rotation I followed a woman after heart surgery, and I loved that we could see her respond to every small
    thing we did. That close tracking is what I want. The same week, a family chose to withdraw support, and I found out
    I need to talk to someone after a shift like that. I called my instructor. What I bring is preparation. I looked up
    every drip each night and came in with questions. I'm still slow with hemodynamic numbers, so I'm working through a
    critical care text and I'd ask my preceptor to quiz me.
rubric:
  - id: reason
    label: Gives a real reason
    weight: 0.35
    ten:
      - Name what draws you to ICU work in particular
      - Describe a real moment that led you to critical care
    zero: Gives only general reasons such as challenge or career growth
    fails:
      - Boasting about breaking scope rules to handle drips or ventilators
      - Mocking sedated or dying patients
  - id: realism
    label: Knows the hard side
    weight: 0.25
    ten:
      - Name a hard part of ICU work, such as death or constant pressure
      - Say how you cope with it
    zero: Describes the ICU as only exciting or as easier work
  - id: level
    label: Shows readiness for your level
    weight: 0.4
    byTrack:
      student:
        ten:
          - Name basic care you can give under a nurse's supervision
          - Say what you hope to learn in the ICU
        zero: Expects to manage critical patients as a student
      newGrad:
        ten:
          - Name a strength you already bring to critical care
          - Name an ICU skill you still need to learn
          - Say how you will learn it
        zero: Claims to be fully ready or gives no evidence
      residency:
        ten:
          - Say which part of the residency will help you become an ICU nurse
          - Set a specific critical care goal for your first year
        zero: Says nothing about the program or a learning goal
      experienced:
        ten:
          - Describe a time your own nursing judgment changed a very sick patient's outcome
          - Say what you bring to the team, such as precepting or charge experience
        zero: Offers interest with no record of practice as a nurse
