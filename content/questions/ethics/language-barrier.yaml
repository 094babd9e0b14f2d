prompt: >-
  Your patient speaks very little English, and you have discharge teaching to do. Her teenage son offers to
  translate. What do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    interpreter,
    translator,
    limited English,
    LEP,
    non-English speaking,
    Spanish,
    cultural competence,
    teach-back,
  ]
model: >-
  I'd thank him and tell him he gets to just be her son today, and then I'd get a qualified medical
  interpreter, by video or phone if nobody's in the building. He may not know the medical words in either
  language, and there could be things she won't say in front of him. She's entitled to an interpreter at no
  cost, and I'd make sure she knows that. I'd confirm her preferred language and dialect, and ask whether she
  wants him to stay. During the teaching I'd face her and talk to her, a couple of sentences at a time. Then
  I'd have her tell me how she'll take each medication and what would make her call, since a nod can just be
  politeness. I'd send written instructions in her language and chart which interpreter I used. If all that
  pushes the discharge back an hour, I'd let my charge nurse know, and it goes back an hour.
models:
  student: >-
    I'd thank him for offering, and tell him we'll bring in a medical interpreter so he can just be there for
    his mom. He may not know the medical words, and she might hold things back in front of her child. A
    mistake about a medication could put her right back in the hospital. Discharge teaching belongs to her
    nurse, so I'd go and tell the nurse what language she speaks and that her son has offered, and I'd fetch
    the video interpreter or the phone. I could also print the instructions in her language for the nurse to
    go over. He's welcome to stay and listen if she'd like that. During the teaching, I'd expect the nurse to
    have her explain the plan back through the interpreter, because people often nod to be polite. If she
    seemed unsure afterward, while I was helping her pack, I'd get the nurse again before she left.
sharper: >-
  I'd thank him and call a medical interpreter, because a teenager shouldn't have to carry the blame if a
  medication gets misunderstood. I'd face her, keep my sentences short, and ask if she'd like him in the room.
  Then I'd test my teaching against her actual morning. I'd set out her bottles and say through the
  interpreter, "It's tomorrow at breakfast. Show me what you take." The last time I did that, a woman who'd
  nodded at everything picked up both her old blood pressure pill and the one replacing it. We'd never have
  caught it by asking if she had questions. I'd keep the interpreter on until she got it right, give her
  instructions in her own language, and document the interpreter. If that made the discharge late, I'd tell my
  charge nurse why.
sharperMove: It has the patient act out the next morning's routine, and shows the error that this caught.
avoid:
  - trap: Accepting the son's offer because it is quicker
    panelHears: You would put a child in charge of medication safety to save ten minutes.
  - trap: Relying on a phone app or your high school Spanish
    panelHears: You would not know when the meaning had gone wrong.
  - trap: Taking smiles and nods as understanding
    panelHears: This patient is likely to be readmitted.
versions:
  student: >-
    I'd thank him, and go tell the nurse that we need an interpreter, since discharge teaching is hers to lead
    and a kid shouldn't be responsible for getting it right. I speak some Spanish from home, and on one
    rotation I was asked to interpret. I said I wasn't qualified for medical conversations and fetched the
    video cart. While the nurse taught, I noticed how she looked at the patient the whole time and had her
    repeat the plan back. I helped by tracking down the Spanish handouts, and I told the nurse when the
    patient looked lost.
  newGrad: >-
    I'd use the interpreter service and tell him he's welcome to listen if she wants. I learned why in my
    preceptorship. A woman's nephew had been relaying things all day, and once we had a Vietnamese interpreter
    on, she asked about vaginal bleeding that she'd been too embarrassed to mention through him. We told the
    charge nurse and held the discharge until the provider saw her. Afterward I spoke to her directly, in
    short pieces, and she explained the warning signs back. She got translated instructions, and I recorded
    the interpreter's ID in my note.
  residency: >-
    I'd thank the son and get a professional interpreter, so that nothing's softened or skipped. Working with
    one is a skill I'm still building. The first time, I kept saying "tell him" to the tablet, and the
    interpreter politely asked me to talk to the patient. Next time I sat facing him, paused after each idea,
    and had him teach it back, with the translated handout in front of us. In residency I'd like to be
    observed on a few interpreted discharges, and to ask the interpreters what I could do better.
  experienced: >-
    I thank the child and book an interpreter, because errors and omissions are too likely otherwise. I had a
    patient listed as Spanish-speaking who kept coming back with high blood sugars. Watching her face, I could
    tell she wasn't following, and her first language turned out to be Mam. I held the discharge until we had
    the right interpreter, taught her directly with picture instructions, and had her show me her insulin
    technique. She stayed out of the hospital. I then got our unit confirming language on admission and
    scheduling interpreters the day before discharge.
makeover:
  weak: >-
    It's nice when family wants to help, and I'd want him involved. I'd probably see what resources were
    around. I'm good at getting things across with gestures and talking slowly, and with something like wound
    care you can mostly just show people. I'd ask if she had any questions.
  improved: >-
    I'd thank her son and explain that we use a medical interpreter, so he isn't on the hook for details like
    signs of infection. With the interpreter on, I'd face her and go through the wound care one step at a
    time. Showing does help, so I'd demonstrate, then have her change the dressing herself and tell me when
    she'd call. He could watch if she wanted. I'd give her the instructions in her language, chart the
    interpreter I used, and tell my charge nurse if we needed more time before she left.
rubric:
  - id: interpreter
    label: Uses a qualified interpreter
    weight: 0.45
    ten:
      - point: Get a qualified medical interpreter in person, by video or by phone
        ask: Who should interpret?
      - point: Explain why the son should not be the interpreter
        ask: Why not her son?
    zero: Gets by with gestures, an app or the family
    fails:
      - Letting the son interpret the discharge teaching in place of a qualified interpreter
    adds:
      student:
        ten:
          - point: Involve the patient's nurse in the discharge teaching
            ask: Who leads the teaching when you are a student?
  - id: teaching
    label: Makes sure she understands
    weight: 0.35
    ten:
      - point: See that she explains or shows the instructions back
        ask: How will you know that she understood?
      - point: Get written instructions that she can understand, such as in her language
        ask: What does she take home?
    zero: Takes a nod as understanding
    fails:
      - Charting that she understood while knowing that she did not
  - id: role
    label: Sees it through with care
    weight: 0.2
    ten:
      - point: Treat the son kindly, such as by thanking him or letting him stay
        ask: What would you say to her son?
    zero: Brushes the son aside
    adds:
      licensed:
        ten:
          - point: Document that an interpreter was used
            ask: What would you chart?
      experienced:
        ten:
          - point: Tailor the session to her, such as confirming her language or addressing her directly
            ask: How do you make an interpreted session work for her?
