prompt: How do you protect patient confidentiality during an ordinary, busy shift? Give us an example.
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    HIPAA,
    privacy,
    PHI,
    protected health information,
    patient information,
    phone calls,
    visitors,
    need to know,
  ]
model: >-
  Mostly it's small habits. I lock the screen every time I stand up, my report sheet stays in my pocket and
  goes in the shred bin before I leave, and I don't talk about patients in the elevator or the cafeteria. I
  open only the charts I need for my work. I also ask patients early on who they want kept informed. That
  mattered one busy evening, when a woman called saying she was my patient's sister and wanted his biopsy
  results. She sounded lovely and very worried. I checked the chart, and she wasn't someone he'd named, so I
  told her I couldn't give out information by phone and suggested she contact the family directly. When I
  asked him, he said they hadn't spoken in years and he didn't want her told anything. I passed that along in
  handoff. If I ever did slip, say by handing someone the wrong paperwork, I'd tell my charge nurse right away
  so the privacy office could deal with it.
models:
  student: >-
    I rely on habits, so that being busy doesn't change anything. I log off whenever I step away, I open only
    the charts of people I'm assigned to, and my worksheet goes in the shredder before I leave. I share
    information only with the people caring for that patient, and I keep those conversations out of hallways
    and elevators. That got tested in my last rotation. We were in the cafeteria line, and a classmate started
    telling me about her patient's overdose, excited by how much she'd learned. There were visitors right
    behind us, and any of them could have been his family. I touched her arm and said, "Not here, save it for
    post-conference." She stopped right away, and afterward we told our instructor together, in case anything
    had been overheard. He had trusted the hospital with the worst day of his life, and it wasn't ours to pass
    around.
sharper: >-
  I lock my screen, shred my notes and keep patient talk out of hallways. But the easiest place to slip is at
  the bedside, with a friendly visitor sitting there. If I ask, "Is it okay to talk in front of her?" the
  patient can hardly say no. So I ask visitors to step out for my first assessment, and while we're alone I
  find out who can hear what. One man told me his mother could know all about his pneumonia and nothing about
  his HIV medication. I'd been about to name every pill out loud as I scanned it. We agreed to go over his
  meds when she went for coffee, and I told the next nurse privately. Had I let it slip, I'd have gone to my
  charge nurse and reported it. That one question in private kept it from happening.
sharperMove: It spots that permission asked in front of a visitor is not freely given, and shows a habit that solves it.
avoid:
  - trap: Saying only that you always follow HIPAA
    panelHears: You passed the module and cannot name one thing you do.
  - trap: Telling a story with enough detail to identify the patient
    panelHears: You are breaching confidentiality in your answer about it.
  - trap: Assuming that a spouse or parent can be told anything
    panelHears: You would let the family decide what the patient should decide.
versions:
  student: >-
    My clinical notes never have names on them, I log out before I walk away, and I save patient discussion
    for post-conference with the door shut. On my second rotation, a visitor stopped me and asked what was
    wrong with the man in the next bed, because she knew him from church. He hadn't said anyone could be told.
    I said I couldn't talk about anyone's care, and then I let my nurse know she'd been asking. Whenever
    family want an update, I bring them to the nurse, who knows what the patient has agreed to.
  newGrad: >-
    I keep my voice down in shared rooms, and I check the name on every page before I hand over paperwork.
    That habit comes from my practicum, where I found another patient's lab sheet in a discharge packet the
    family was already holding. I asked for it back and told the charge nurse immediately, and we reported it
    to the privacy office. It was uncomfortable, but they needed to decide what came next. I also check with
    the patient before I go over instructions with anyone else in the room.
  residency: >-
    I'm good about locking the computer and shredding my notes. Where I needed correcting was bedside report.
    I once started into a patient's drinking history with his coworker sitting right there, and my preceptor
    stopped me mid-sentence. We apologized to him and reported it. Now I ask each patient privately who can
    stay and what's off limits. In a residency I'd like more practice with the complicated requests, like
    police or an employer calling, and until I've had it I'll check with my preceptor before I answer them.
  experienced: >-
    Beyond locked screens and secure messaging, I watch for people who sound entitled to information. An
    officer once came to the desk wanting a patient's toxicology results, with no warrant and no authorization
    from the patient. A newer nurse was already pulling up the chart. I stepped in, told him politely that
    those requests go through our privacy office, and called the supervisor. Afterward I walked her through
    why. She wasn't the only one unsure, so I worked with our privacy officer on a script for police requests,
    and nobody has had to improvise since.
makeover:
  weak: >-
    I take HIPAA really seriously, and we've had a lot of training on it. I'd never give out anything I
    shouldn't. One time somebody's boss called the unit asking questions, and it was kind of awkward, but it
    worked out. You just have to be professional.
  improved: >-
    A patient's boss once called the unit asking what she was in for and when she'd be back at work. She
    hadn't given permission for him to know anything, so I said I couldn't share information about anyone.
    Then I told her about the call, and she chose to text him herself. Day to day, I log off whenever I step
    away and shred my worksheet before going home. If something ever got out by mistake, I'd report it to the
    charge nurse that same hour.
rubric:
  - id: habits
    label: Has everyday habits
    weight: 0.35
    ten:
      - point: Name a habit that protects screens, papers or messages
        ask: What do you do with your screen and your notes?
      - point: Say how you keep conversations about patients from being overheard
        ask: Where and how do you talk about patients?
    zero: Only says that HIPAA is important
    fails:
      - Sharing patient details with friends or family as if it were harmless
  - id: example
    label: Gives a real example
    weight: 0.35
    ten:
      - point: Describe a specific time a patient's privacy was at risk
        ask: When was someone's privacy at stake?
      - point: Say what you did to protect it that time
        ask: What did you say or do?
    zero: Gives no example
  - id: role
    label: Shares only with the right people
    weight: 0.3
    ten:
      - point: Share information only with people the patient approves or who need it for care
        ask: How do you decide who may be told?
    zero: Shares with anyone who sounds entitled
    fails:
      - Telling a visitor or caller something you know the patient wants kept from them
    adds:
      experienced:
        ten:
          - point: Check before sharing, such as by verifying a caller or asking the patient first
            ask: What do you check before you share anything?
