prompt: >-
  What's your greatest strength as a nurse, and when have you seen it make a difference?
tracks: [student, newGrad, residency, experienced]
keywords: [strengths, best quality, strong points, what are you good at, skills, asset]
model: >-
  My biggest strength is follow-through. If I start something for a patient, I keep track of it until it's
  actually finished. I draw a small box on my report sheet for anything I'm waiting on, and I go down the
  empty boxes every hour. On one telemetry shift, a patient of mine had a repeat potassium ordered for noon.
  At one o'clock that box was still empty, so I called the lab and learned the sample had never arrived. I got
  it redrawn, and it came back lower than the morning's. I called the provider, and he got his replacement
  that afternoon. Otherwise the night shift would have discovered it, possibly from his heart rhythm. The
  nurse working beside me that day started drawing the boxes herself. On a floor like yours, with labs and
  tests pending on nearly everyone, I think that habit would keep things from slipping between shifts.
models:
  student: >-
    I'd say follow-through. When a patient asks me for something, I write it down with a small box beside it,
    and I don't leave until every box is filled or handed to someone. In my med-surg rotation, a man told me
    his hearing aids had gone missing when he changed rooms. People had started describing him as confused,
    and he'd stopped answering questions. I told his nurse, called his old unit, and called again after lunch
    when nobody had gotten back to me. They turned up in a denture cup at the desk. Once he had them in, the
    nurse reassessed him and found him perfectly oriented, and he could finally take part in planning his
    discharge. An extern is handed dozens of small jobs in a shift. Your nurses could give me one and trust
    that it would get done, and that I'd come back and tell them.
sharper: >-
  My last evaluation says, "I never had to ask whether it got done." So I'd say follow-through. Anything I'm
  waiting on gets an empty box on my report sheet, and I check the boxes hourly. One day a noon potassium
  still hadn't resulted by one, and when I phoned, the lab had no sample. We got it redrawn, and the level had
  dropped further. We called the provider, and the patient was treated that afternoon. On a telemetry floor,
  where nearly everyone has something pending, whoever takes report from me will know exactly what's finished
  and what's still open.
sharperMove: >-
  It lets an evaluator's own words make the claim, which is easier to believe than self-praise.
avoid:
  - trap: Listing five or six adjectives
    panelHears: You can describe yourself, but you can't prove any of it.
  - trap: Saying you're compassionate and stopping
    panelHears: We assume that of every nurse who applies.
  - trap: Choosing a strength that has no use at the bedside
    panelHears: You haven't pictured yourself doing this job.
  - trap: Proving it by making coworkers look careless
    panelHears: You'd be hard to share a shift with.
versions:
  student: >-
    I'm good at getting anxious people to talk. In my med-surg rotation, a woman left her water untouched all
    morning, though she was supposed to be drinking. While I made her bed I asked what was bothering her, and
    she whispered that she dreaded the bedpan with a roommate listening. I passed that to her nurse, who
    assessed her and said we could walk her to the bathroom. She finished the pitcher by afternoon. Externs
    spend a lot of time on baths and walks, so I'd have plenty of chances to hear those things and get them to
    the nurse.
  newGrad: >-
    I stay calm, and it makes me useful. On my last practicum shift a patient began seizing while we were
    talking. I felt my own pulse jump, but I called for help, turned him on his side and noted the time. When
    my preceptor came in, I could tell her how it started and how long it had run. He came through without an
    injury. She told me afterward that my voice never changed. Your unit gets a lot of unplanned admissions,
    and I think a level head will help me ask for the right help quickly.
  residency: >-
    I'm quick to use a correction. An instructor once told me I was staring at the pump and ignoring the arm
    it was running into. From that day I started every IV check at the skin and traced back. Two weeks later I
    found a cool, puffy site before any alarm went off, and my nurse and I stopped the infusion while the
    swelling was still small. A residency is a year of being corrected by preceptors and educators. I think
    you'd find you rarely have to tell me something twice.
  experienced: >-
    Recognizing decline early is what colleagues come to me for. Last winter I had a pancreatitis patient
    whose numbers were all technically acceptable, but his breathing had crept up over three checks and he'd
    become restless. I called a rapid response on that trend. His lungs were starting to fail, and he reached
    intensive care before it became an emergency. I turned the case into a ten-minute huddle lesson, and our
    newer nurses began calling sooner. You've said half your night staff has under two years, so I'd expect to
    be their second pair of eyes.
makeover:
  weak: >-
    I'd say I'm organized, caring, a team player and a fast learner. People always tell me I'm really
    organized. I had a good system in clinicals, and I just try to give a hundred percent in everything I do.
  improved: >-
    Organization is my strongest point. After report I lay the shift out by the hour and mark whatever can't
    be late. In my practicum, that showed me a patient's Parkinson's medication was due while he'd be
    downstairs for a scan. I raised it with my preceptor, and we had the scan moved back half an hour. He got
    his medication on time and was still able to walk with therapy that afternoon. Your patients are off the
    floor for tests all day, so I'd be using that kind of planning on every shift.
rubric:
  - id: claim
    label: Names one useful strength
    weight: 0.3
    ten:
      - point: Name one main strength
        ask: What are you best at?
      - point: Say how the strength shows in the way you work
        ask: What does it look like on an ordinary shift?
    zero: Lists several traits without choosing one
  - id: proof
    label: Proves it
    weight: 0.4
    ten:
      - point: Describe one specific situation that called for the strength
        ask: When did it really count?
      - point: Say what you did yourself in that situation
        ask: What did you do?
    zero: Gives no example
    fails:
      - Boasting about skipping safety checks to save time
      - Taking credit for work you admit someone else did
    adds:
      experienced:
        ten:
          - point: Take the example from your own practice as a nurse
            ask: Which of your own patients or shifts shows it best?
  - id: level
    label: Shows the difference it makes
    weight: 0.3
    ten:
      - point: Say what changed for the patient or team because of you
        ask: How did it turn out?
      - point: Say why the strength matters in nursing or in this job
        ask: Why would it matter on this unit?
    zero: Never says who is better off for it
