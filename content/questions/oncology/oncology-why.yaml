prompt: Why oncology or hospice, and how will you keep going when patients you've grown close to die?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    why oncology,
    cancer nursing,
    palliative care,
    why this specialty,
    motivation,
    grief,
    compassion fatigue,
    burnout,
    self-care,
    onc,
  ]
model: >-
  I like knowing my patients. In my preceptorship I looked after a man with leukemia for most of a month, long
  enough to know he hid his nausea when his kids visited. One morning he didn't want the sports page, and that
  was my first clue he was getting septic. I told my preceptor, and we caught it early. Noticing small changes
  is my best skill, and I love that oncology runs on it. He died a few weeks after I finished, and it hit me
  harder than I expected. I called my preceptor, went to the unit's remembrance and signed the card for his
  wife. So I know I'll grieve, and I know that talking and an afternoon in my garden help. If I noticed I was
  dreading work or going numb, I'd use the counseling program. Knowing I made some of his days easier is what
  makes me want to come back.
models:
  student: >-
    I like knowing my patients. On my medical rotation I was assigned the same man with leukemia four weeks
    running, long enough to know he hid his nausea when his kids visited. One morning he didn't want the
    sports page, so I took his temperature and got his nurse, and she caught an infection early. Noticing
    small changes is my best skill, and I love that oncology runs on it. He died a few weeks after that
    rotation ended, and it hit me harder than I expected. I talked with my instructor, went to the unit's
    remembrance and signed the card for his wife. So I know I'll grieve, and I know that talking and an
    afternoon in my garden help. If I noticed I was dreading work or going numb, I'd use the counseling
    program. Knowing I made some of his days easier is what makes me want to come back.
  experienced: >-
    I like knowing my patients. In six years of med-surg, the cancer patients are the ones I've asked for. I
    looked after one man with leukemia for most of a month, long enough to know he hid his nausea when his
    kids visited. One morning he didn't want the sports page, and that was my first clue he was getting
    septic. I assessed him, called the provider, and had antibiotics running within the hour. Noticing small
    changes is my best skill, and I love that oncology runs on it. He died that spring, and it hit me harder
    than I expected. I talked with a colleague, went to the unit's remembrance and signed the card for his
    wife. So I know I'll grieve, and I know that talking and an afternoon in my garden help. If I noticed I
    was dreading work or going numb, I'd use the counseling program. Knowing he got three more months with
    those kids is what keeps me coming back.
sharper: >-
  I chose it because of a man with leukemia I cared for over several weeks. I knew him well enough that when
  he skipped the sports page, I took his temperature and raised the alarm, and it was early sepsis. I want
  work where knowing someone is a clinical skill, and I'll keep asking questions while I learn the drugs. He
  died later that spring, and I found out what grief does to me. I don't fall apart. I get efficient. I stop
  sitting down in rooms, and I pick up extra shifts so I won't have to think. My roommate spotted it before I
  did. Now she has permission to tell me, and I'd give a coworker here the same. When it shows up, I turn down
  overtime, go to the debrief and book a counselor. Within a couple of weeks that spring, I was pulling up a
  chair again.
sharperMove: It names the candidate's own early warning sign of grief and who is allowed to point it out.
avoid:
  - trap: Saying you leave work at work and do not get attached
    panelHears: You are either distant with patients or about to be blindsided.
  - trap: Resting the whole answer on a relative's cancer
    panelHears: Your own grief may still be raw, and we have heard nothing about the work.
  - trap: Describing the specialty as mostly holding hands
    panelHears: You do not know how sick these patients get or how much skill comfort takes.
versions:
  student: >-
    At the nursing home where I'm an aide, I got to help with a resident's last week. The hospice nurse
    noticed from her forehead that she was hurting, fixed it, and showed the family how to do her mouth care.
    I wanted to know everything that nurse knew, especially how she read symptoms. As an extern I'd bring good
    basic care and be quick to report changes. I was sad for days after that death. It helped to bathe her one
    last time and to talk with my instructor, and I've kept up my Sunday dinners with family.
  newGrad: >-
    My last rotation was in an infusion center, and I was surprised by how much of it was people getting on
    with their lives. One teacher graded papers through every cycle. I caught that she'd started fumbling her
    pen, told my preceptor, and her treatment was adjusted for neuropathy. I like that small observations
    count here, and I'll ask early about anything I haven't seen. When another regular died, I felt it for a
    good week. I walk home after days like that, and I talk to a classmate who works in hospice.
  residency: >-
    A woman in my capstone told me her cancer was incurable and that she was having a good year, and I
    realized how little I understood about this field. I want to help people have that year. The treatments
    change so fast that I'd like a residency to learn them properly, especially immunotherapy side effects and
    symptom control. When she died, my preceptor noticed I'd gone quiet and told me not to tough it out. She
    was right, and talking helped. I'd lean on the cohort and your debriefs, and I'm keeping my weekly choir
    practice.
  experienced: >-
    After seven years in the ICU, the work I'm proudest of is the deaths that went well. I remember getting
    one man with lung cancer comfortable enough to go home to his porch, and wishing I'd met him months
    sooner. I led our comfort care order set project, and families' ratings of symptom control improved. Loss
    does build up in me. I had a bad winter once, saw a counselor, and now I take time off before I need it. I
    also started a short pause after each death, and I check on newer nurses after their first.
makeover:
  weak: >-
    My grandmother had cancer, and her nurses were angels, so it's always been close to my heart. I know it
    can be sad, but I'm a strong person and I'm good at leaving things at the door. I just really want to make
    a difference for people.
  improved: >-
    When my grandmother had cancer, a nurse worked out that she'd stopped eating because of mouth sores, and
    within days she was back at the table. I want to be that good at symptoms. I chose an oncology practicum
    to make sure, and got practice assessing them and asking my preceptor when something seemed off. A patient
    I was fond of died while I was there, and I couldn't leave it at the door. I went to the staff debrief and
    talked with the chaplain, which helped. I also hike most days off, and I'd see a counselor if the sadness
    stopped lifting.
rubric:
  - id: motive
    label: Has a grounded reason
    weight: 0.35
    ten:
      - point: Describe a specific experience that drew you to cancer or hospice care
        ask: What first drew you to it?
      - point: Name a part of the nursing work itself that appeals to you
        ask: What do you like about the work?
    zero: Offers only a general wish to make a difference
  - id: grief
    label: Has a way to carry loss
    weight: 0.4
    ten:
      - point: Acknowledge that patient deaths affect you
        ask: How does a loss affect you?
      - point: Name a person or service you turn to for support
        ask: Who do you talk to?
      - point: Name a habit or ritual that helps you recover
        ask: What restores you?
    zero: Claims to be unaffected or has no way to cope
    fails:
      - Planning to skip dying patients' care to spare your own feelings
      - Relying on alcohol or drugs to get through shifts
  - id: fit
    label: Fits the work
    weight: 0.25
    ten:
      - point: Show a strength that suits these patients, such as listening or noticing changes
        ask: What do you bring to these patients?
      - point: Say what makes the work worthwhile even when a patient dies
        ask: What makes it worth the grief?
    zero: Shows nothing that would keep you in this work
    adds:
      experienced:
        ten:
          - point: Draw on your own nursing practice with seriously ill or dying patients
            ask: What have your years as a nurse shown you?
