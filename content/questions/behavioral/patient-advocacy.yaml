prompt: Give me an example of a time you advocated for a patient.
tracks: [student, newGrad, residency, experienced]
keywords:
  [advocate, advocacy, speaking up, patient rights, patient wishes, autonomy, standing up for a patient]
model: >-
  One of my capstone patients was scheduled for a feeding tube the next morning. While I was doing her mouth
  care she said, "I suppose I have to." I sat down and asked what she meant. She'd signed the consent because
  her sons wanted it, and she didn't know she could say no or what the other choices were. She was completely
  clear-minded. I told her it was her decision and asked if I could share what she'd said. I went to my
  preceptor, and with her on the line I told the physician, "My patient says she doesn't want this, and I'm
  asking you to talk with her before it goes ahead." He was reluctant, since the consent was signed, so I read
  him the patient's exact words. He came that afternoon, and I stayed while she asked her questions. She chose
  to wait and keep working with speech therapy. I'd have been just as satisfied if she'd chosen the tube.
  Speaking up mattered because it let her be the one choosing.
models:
  student: >-
    A patient I had in clinical was scheduled for a feeding tube the next morning. While I was doing her mouth
    care she said, "I suppose I have to." I sat down and asked what she meant. She'd signed the consent
    because her sons wanted it, and she didn't know she could say no or what the other choices were. She was
    completely clear-minded. I told her that mattered, and asked if I could share what she'd said. I went
    straight to her nurse and said, "She's telling me she doesn't want this. Could the doctor talk with her
    before it goes ahead?" I was nervous, since the consent was signed and I'm a student, so I gave the
    patient's exact words and told my instructor too. The nurse called the physician. He came that afternoon,
    and I stayed while she asked her questions. She chose to wait and keep working with speech therapy. I'd
    have been just as satisfied if she'd chosen the tube. Speaking up mattered because it let her be the one
    choosing.
  experienced: >-
    One of my stroke patients was scheduled for a feeding tube the next morning. While I was doing her mouth
    care she said, "I suppose I have to." I sat down and asked what she meant. She'd signed the consent
    because her sons wanted it, and she didn't know she could say no or what the other choices were. She was
    completely clear-minded. I told her it was her decision and asked if I could share what she'd said. I
    called the physician and said, "My patient says she doesn't want this, and I'm asking you to talk with her
    before it goes ahead." He was reluctant, since the consent was signed, so I read him the patient's exact
    words and said I couldn't send her down until that was settled. He came that afternoon, and I stayed while
    she asked her questions. She chose to wait and keep working with speech therapy. I'd have been just as
    satisfied if she'd chosen the tube. Speaking up mattered because it let her be the one choosing.
sharper: >-
  A patient once told me she'd only agreed to a feeding tube to please her sons. She was fully alert and
  didn't know she could refuse. With her permission I told the charge nurse, then asked the physician to
  revisit the consent before morning, and he agreed to come. I was ready to make her case for her. But I'd be
  gone at seven, and she'd have those sons for the rest of her life. So I asked if she'd like to say it
  herself, with me beside her. We wrote three sentences on the back of her menu and she practiced them twice.
  When everyone was there, she read them out, and I didn't have to say a word. The procedure was put on hold,
  and she kept working with speech therapy. The next day I heard her asking the team about her medications on
  her own.
sharperMove: It helps the patient speak for herself, so the advocacy outlasts the shift.
avoid:
  - trap: Saying you advocate for all your patients every day, with no story
    panelHears: You know the word and may never have done it.
  - trap: Pushing for what you thought best without asking the patient
    panelHears: You confuse your preferences with theirs.
  - trap: Casting the rest of the team as people who didn't care
    panelHears: You'll make enemies of the people you need to persuade.
versions:
  student: >-
    A man I cared for in clinical couldn't speak after his stroke, and his chart said he had no pain. But he
    grimaced and gripped the rail each time we turned him. I asked yes-or-no questions, and he nodded that his
    hip hurt and he wanted help. I told his nurse exactly what I'd seen and asked if she'd come watch a turn.
    She was swamped, so I checked again and told my instructor too. The nurse assessed him, and the provider
    examined the hip and ordered scheduled pain relief. The next week he was sitting up for therapy.
  newGrad: >-
    While I was going over discharge papers in my practicum, a patient told me quietly that she wouldn't be
    filling her blood thinner, because it cost more than her rent. She wanted to take it and was embarrassed
    to say so. My preceptor and I called the provider, and I asked that we not discharge her until she had
    something she could afford. When case management didn't call back, I walked down to their office. They
    found an assistance program, and she left with a month's supply in her bag.
  residency: >-
    A patient with sickle cell disease told me his usual pain plan wasn't being followed and that he felt
    nobody believed him. I mentioned it on rounds so softly that it got passed over. My preceptor told me to
    bring evidence and end with a question. I found the plan from his hematologist, paged the resident with my
    preceptor beside me, and asked if we could use it. It was ordered, and he finally slept. I want residency
    to build my confidence in rounds, so the next patient doesn't have to wait for my second try.
  experienced: >-
    A Deaf patient had spent two days communicating by scribbled notes, and she told me she wanted an
    in-person interpreter before her surgery. The video unit kept freezing. Scheduling said nobody was
    available, so I went to the house supervisor and told the surgeon I didn't believe she could give informed
    consent without one. An interpreter came in three hours, and we learned about a past anesthesia reaction
    no one had recorded. I then worked with patient relations to put interpreter needs on our charge report,
    so they're arranged at admission.
makeover:
  weak: >-
    Advocacy is a huge part of nursing and I always stand up for my patients. I had one man who I didn't think
    was ready to go home, so I said something about it, and they looked into it more. I'll always be my
    patient's voice.
  improved: >-
    A man in my practicum was about to be discharged with a walker when he told me he was afraid to go home.
    He lived alone, and his only bathroom was upstairs. He wanted a few days of rehab but hadn't liked to make
    a fuss. I checked with my preceptor, then told the provider what he'd said and asked for a therapy
    evaluation on stairs before he left. When it hadn't happened by noon, I called again. He couldn't manage
    three steps, so case management found him a rehab bed. He told me he'd been awake all night worrying.
rubric:
  - id: patient-voice
    label: Starts from the patient
    weight: 0.3
    ten:
      - point: Say what one particular patient wanted or needed and was not getting
        ask: What kind of patient was it, and what did they need?
      - point: Say what you heard or saw that showed you the need
        ask: How did you find out?
    zero: Pushes a personal opinion or gives no particular patient
    fails:
      - Overriding the informed choice of a patient who can decide
  - id: speaking-up
    label: Speaks up
    weight: 0.4
    ten:
      - point: Take the need to someone who could act, such as the nurse or provider
        ask: Who did you go to?
      - point: Say specifically what you told them or asked for
        ask: What did you say or ask for?
    zero: Notices the need and tells no one
    adds:
      experienced:
        ten:
          - point: Back your request with your own assessment or the patient's own words
            ask: How did you make the case?
  - id: result
    label: Gets something done
    weight: 0.3
    ten:
      - point: Say what changed for the patient
        ask: What happened because you spoke up?
      - point: Say why speaking up mattered or what you took from it
        ask: Why did it matter to you?
    zero: Makes no clear request and gives no outcome
