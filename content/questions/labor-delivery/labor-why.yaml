prompt: A lot of applicants tell us labor and delivery is their dream job. Why is it the right one for you?
tracks: [student, newGrad, residency, experienced]
model: >-
  It's the laboring woman who draws me. In my capstone I stayed with a nineteen-year-old who'd come in alone, and over ten
  hours I watched her go from apologizing for everything to telling us what she needed. Then the baby's heart rate dropped
  and stayed down, and we were in the OR within minutes. My preceptor ran that bed down the hall while explaining it all to
  her in an ordinary voice. They both did well, but I understood that this is critical care for two patients, and that
  some days end with a loss. I want the job that asks for both the patience and the speed. On that run I kept my head by
  doing the one thing I was given, and I talked it through afterward. I'm good at coaching someone who's frightened. I'm a
  beginner at reading tracings, so I've signed up for a fetal monitoring course.
sharper: >-
  I thought it was my dream job too, so I tested that. I asked for my capstone on a high-risk unit, and asked
  my preceptor not to steer me away from the bad days. I was there for an emergency cesarean, a hemorrhage and
  a baby born too early to survive. I talked that one through with the unit chaplain, and found I wanted to be
  back the next morning, because that mother would still be there and I knew how she liked her pillows. That's
  how I know. What I love is standing by a woman through the most exposed hours of her life and making sure
  she's heard, however it ends. Patients have told me my voice steadies them. I can't yet read a tracing with
  confidence, so I'm starting a monitoring course and I'd want my preceptor to challenge my reads.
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
    On my OB day, a nurse stopped a room full of people from talking over a patient and waited for the interpreter. The
    woman's whole body relaxed. I'd expected to be moved by the baby, and I came away wanting to be that nurse. I also saw
    how fast everyone ran for a shoulder dystocia, and I needed our post-conference to settle down afterward. As an extern I
    can take vitals, help with position changes and turn over a delivery room, with a nurse directing me. I'm hoping to
    learn what normal labor looks like well enough to notice when it isn't.
  newGrad: >-
    I worked as a tech on postpartum, where I heard women retell their births, and the labor nurse was in every story. One
    said her nurse was the only person who believed her headache, and it was preeclampsia. I want that responsibility for
    listening. I know the outcomes aren't always good. I've stocked the room for a family going home without their baby,
    and I leaned on my coworkers that night. I bring a good eye for bleeding and comfort with new families. Circulating in
    the OR is new to me, so I'd ask for extra scheduled cesareans while I orient.
  residency: >-
    In my community health course I visited a mother who'd nearly died of a hemorrhage, and she could still quote what her
    nurse said to keep her calm. I've been aiming at this specialty since. I know it means emergencies and stillbirths, and
    I handle hard things best by talking with people who were there. School gave me only four days of it, so I want a
    residency that takes me through triage, labor, the OR and recovery in order. By the end of the year I'd like to manage
    an induction safely and have passed intermediate fetal monitoring.
  experienced: >-
    I've spent six years on mother-baby, and I keep wishing I'd met my patients twelve hours sooner. Last year
    one told me she just felt wrong. Her pressure was only borderline, but she had pain under her ribs, and I
    kept calling until labs were drawn. She had HELLP syndrome and was treated that night. Making sure women
    are believed is why I want to be at the labor bedside. I've cared for bereaved mothers, and I use our peer
    support afterward. From my first week you'd have someone who can run a hemorrhage response, assess a
    newborn and coach a first latch.
makeover:
  weak: >-
    I've wanted to do labor and delivery ever since I was little. I love babies, and when I saw a birth in clinical I cried
    because it was so beautiful. I just think it'd be an honor to be part of the happiest day of someone's life.
  improved: >-
    I cried at the birth I saw in clinical, but what stayed with me was the hour before it. The mother said she couldn't go
    on, and her nurse got down at eye level and brought her through. That's the work I want. Down the hall that same day, a
    patient was rushed to surgery for an abruption, so I know it can turn frightening or sad. I cope by debriefing, and I
    did with my instructor. I'm patient and steady with people in pain. I need to learn fetal monitoring, and I've started
    working through practice strips each week.
rubric:
  - id: reason
    label: Cares about the laboring patient
    weight: 0.35
    ten:
      - Give a reason that is about caring for the mother
      - Describe a real moment that drew you to this work
    zero: Talks only about loving babies
    fails:
      - Shaming mothers for their age, drug use or birth choices
  - id: realism
    label: Knows it is not always happy
    weight: 0.3
    ten:
      - Acknowledge that births can bring emergencies or loss
      - Say how you cope with those days
    zero: Describes it as the happy unit
  - id: level
    label: Shows fit for your level
    weight: 0.35
    byTrack:
      student:
        ten:
          - Name ways you can help a laboring patient under supervision
          - Say what you hope to learn about labor
        zero: Expects only to watch births or hold babies
      newGrad:
        ten:
          - Name a strength you bring to laboring patients
          - Give a plan to learn a skill you lack, such as fetal monitoring
        zero: Offers passion with no strength or learning plan
      residency:
        ten:
          - Say what you need from a labor and delivery residency
          - Set a specific obstetric goal for your first year
        zero: Mentions neither the program nor a goal
      experienced:
        ten:
          - Describe a time your own nursing judgment protected a patient
          - Name skills from your nursing practice that will strengthen this team
        zero: Relies on the dream and shows no record as a nurse
