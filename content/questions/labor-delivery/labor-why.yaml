prompt: A lot of applicants tell us labor and delivery is their dream job. Why is it the right one for you?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    why L&D,
    why labor and delivery,
    OB,
    obstetrics,
    maternity,
    women's health,
    why this specialty,
    motivation,
    dream job,
  ]
model: >-
  It's the laboring woman who draws me. In my capstone I stayed with a nineteen-year-old who'd come in alone,
  and over ten hours I watched her go from apologizing for everything to telling us what she needed. Then the
  baby's heart rate dropped and stayed down, and we were in the OR within minutes. My preceptor ran that bed
  down the hall while explaining it all to her in an ordinary voice. They both did well, but I understood that
  this is critical care for two patients, and that some days end with a loss. I want the job that asks for
  both the patience and the speed. On that run I kept my head by doing the one thing I was given, and I talked
  it through afterward. I'm good at coaching someone who's frightened. I'm a beginner at reading tracings, so
  I've signed up for a fetal monitoring course.
models:
  student: >-
    I'm drawn to the mother more than the baby. On my OB rotation I spent most of a day with a woman whose
    partner was deployed. All I could do was hold the phone so he could see her, bring ice chips and breathe
    with her, and I saw how much steadier she was with someone beside her. Twenty minutes after the birth she
    began to bleed, and her nurse went from coach to running an emergency without ever raising her voice. That
    showed me this isn't always the happy unit. Things turn fast, and some families go home without a baby. I
    still wanted to come back the next morning. I think it suits me because I stay calm with frightened
    people, and that day I kept taking vitals and fetching what the nurse called for. I'm still in school, and
    I'd like to spend the rest of it being useful to nurses like her.
  experienced: >-
    I've been an emergency nurse for five years, and the patients I keep thinking about are the pregnant ones.
    Last year a woman came through our doors already pushing, alone and terrified. I got her eyes on mine and
    talked her through every contraction while the team set up, and afterward I was the one who noticed her
    bleeding and started fundal massage. She told me later that she'd felt safe the whole time. I want to give
    women that through an entire labor, and not just for ten minutes. I know it isn't all happy. I've cared
    for many women through miscarriages, and I know a healthy patient can become critical in moments. What I
    bring is fast assessment, a level head in a hemorrhage, and no hesitation about calling a physician to the
    bedside. Fetal monitoring is the part I'd be building, and I've already finished the introductory course.
sharper: >-
  I thought it was my dream job too, so I tested that. I asked for shifts on a high-risk unit, and asked the
  nurses not to steer me away from the bad days. I was there for an emergency cesarean, a hemorrhage and a
  baby born too early to survive. I talked that one through with the unit chaplain, and found I wanted to be
  back the next morning, because that mother would still be there and I knew how she liked her pillows. That's
  how I know. What I love is standing by a woman through the most exposed hours of her life and making sure
  she's heard, however it ends. Patients have told me my voice steadies them. I can't yet read a tracing with
  confidence, so I'm starting a monitoring course and I'd want your nurses to challenge my reads.
sharperMove: It shows that the candidate deliberately tested the dream against the unit's worst days.
avoid:
  - trap: Saying that you love babies
    panelHears: You have overlooked the adult patient you will spend twelve hours with.
  - trap: Calling it the happy unit
    panelHears: Your first loss or hemorrhage may be your last shift.
  - trap: Telling your own birth story at length
    panelHears: You may measure every patient's choices against yours.
versions:
  student: >-
    On my OB day, a nurse stopped a room full of people from talking over a patient and waited for the
    interpreter. The woman's whole body relaxed. I'd expected to be moved by the baby, and I came away wanting
    to be that nurse. I also saw how fast everyone ran for a shoulder dystocia, and I needed our
    post-conference to settle down afterward. As an extern I can take vitals, help with position changes and
    turn over a delivery room, with a nurse directing me. I'm hoping to learn what normal labor looks like
    well enough to notice when it isn't.
  newGrad: >-
    I worked as a tech on postpartum, where I heard women retell their births, and the labor nurse was in
    every story. One said her nurse was the only person who believed her headache, and it was preeclampsia. I
    want that responsibility for listening. I know the outcomes aren't always good. I've stocked the room for
    a family going home without their baby, and I leaned on my coworkers that night. I bring a good eye for
    bleeding and comfort with new families. Circulating in the OR is new to me, so I'd ask for extra scheduled
    cesareans while I orient.
  residency: >-
    In my community health course I visited a mother who'd nearly died of a hemorrhage, and she could still
    quote what her nurse said to keep her calm. I've been aiming at this specialty since. I know it means
    emergencies and stillbirths, and I handle hard things best by talking with people who were there. School
    gave me only four days of it, so I want a residency that takes me through triage, labor, the OR and
    recovery in order. By the end of the year I'd like to manage an induction safely and have passed
    intermediate fetal monitoring.
  experienced: >-
    I've spent six years on mother-baby, and I keep wishing I'd met my patients twelve hours sooner. Last year
    one told me she just felt wrong. Her pressure was only borderline, but she had pain under her ribs, and I
    kept calling until labs were drawn. She had HELLP syndrome and was treated that night. Making sure women
    are believed is why I want to be at the labor bedside. I've cared for bereaved mothers, and I use our peer
    support afterward. From my first week you'd have someone who can run a hemorrhage response, assess a
    newborn and coach a first latch.
makeover:
  weak: >-
    I've wanted to do labor and delivery ever since I was little. I love babies, and when I saw a birth in
    clinical I cried because it was so beautiful. I just think it'd be an honor to be part of the happiest day
    of someone's life.
  improved: >-
    I cried at the birth I saw in clinical, but what stayed with me was the hour before it. The mother said
    she couldn't go on, and her nurse got down at eye level and brought her through. That's the work I want.
    Down the hall that same day, a patient was rushed to surgery for an abruption, so I know it can turn
    frightening or sad. I cope by debriefing, and I did with my instructor. I'm patient and steady with people
    in pain. I need to learn fetal monitoring, and I've started working through practice strips each week.
rubric:
  - id: reason
    label: Cares about the laboring patient
    weight: 0.4
    ten:
      - point: Give a reason that is about caring for the mother or family
        ask: What draws you to caring for someone in labor?
      - point: Describe a real experience that drew you to this work
        ask: Which patient or day made you sure?
    zero: Talks only about loving babies
    fails:
      - Shaming mothers for their age, drug use or birth choices
  - id: realism
    label: Knows it is not always happy
    weight: 0.25
    ten:
      - point: Acknowledge the hard side of the work, such as emergencies or loss
        ask: What is hard about this unit?
      - point: Show what the job demands of a nurse, such as vigilance, advocacy or quick action
        ask: What does a good labor nurse have to be able to do?
    zero: Describes it as the happy unit
  - id: level
    label: Shows fit
    weight: 0.35
    ten:
      - point: Name a strength you bring to laboring patients
        ask: What about you suits this work?
      - point: Back up your fit with something you have done, such as a placement, job or course
        ask: What have you done that shows it?
    zero: Offers passion with no evidence of fit
    adds:
      experienced:
        ten:
          - point: Connect skills from your own nursing practice to labor and delivery
            ask: What from your practice so far carries over?
