prompt: >-
  You're worried about a patient, and the provider isn't answering your pages or isn't taking it seriously.
  How far do you take it, and how?
tracks: [newGrad, residency, experienced]
keywords: [escalation, escalate, doctor not responding, SBAR, rapid response, RRT, advocacy, physician, CUS]
model: >-
  As far as it takes to get someone to the bedside. Say I have a patient with a leg infection, and the redness
  has run past the line we drew while his pain and pulse keep climbing. I'd get fresh vitals, then call again
  with the trend and a clear request. "It's spread three inches in two hours, I'm worried it's gone deep, and
  I need you to see him now." If there's no answer in a few minutes, or I'm told to just watch him, I go to my
  charge nurse. From there it's the senior resident or attending, and the house supervisor if we're still
  stuck. None of that has to happen before a rapid response. If he meets criteria, or I'm seriously worried, I
  call it, and with those findings I probably would. I'd stay close and keep reassessing the whole time, and
  I'd chart each call, the time and the response. I can apologize for waking someone up if he turns out to be
  fine.
sharper: >-
  I put a clock on it, because the danger with unanswered pages is that an hour slips by while you feel like
  you're doing something. With a leg infection that's getting worse, I'd reassess and send, "Redness spreading
  since midnight, pain and pulse rising, need you at the bedside. If I haven't heard in ten minutes I'll call
  the attending." I tell my charge nurse the same deadline, so two of us are watching it. When it passes, I
  make that call, and then the supervisor's next. Nobody's been blindsided, since I said what I'd do. The
  clock goes out the window if his pressure drops or he just looks worse, and I call a rapid response on the
  spot. I keep taking vitals in between, and the chart shows every attempt with its time.
sharperMove: It sets a deadline and announces it, so escalation happens on time and surprises no one.
avoid:
  - trap: Saying you would keep paging and document every attempt
    panelHears: You would have a perfect record of a patient getting worse.
  - trap: Treating a rapid response as the last rung of the ladder
    panelHears: You would wait for permission in an emergency.
  - trap: Worrying aloud about going over someone's head
    panelHears: A provider's mood could decide whether your patient is seen.
versions:
  student: >-
    My chain starts with the nurse I'm assigned to. As an aide, I once told a nurse that a resident was
    shaking with chills under three blankets. She was tied up and said he was always cold. I took his vitals,
    found his breathing was fast, and said, "This isn't him, and I need someone to look now." When she
    couldn't come, I called the charge nurse from his room and stayed with him. He was sent out with sepsis.
    In a hospital, I know I can call a rapid response too.
  newGrad: >-
    On a night in my practicum, a man with a new cast had pain that his medication wasn't touching, and his
    toes were tingling. The intern said to give it time. I rechecked his foot, found it was worse, and went to
    my preceptor and the charge nurse. We called the orthopedic senior, and I said, "I'm worried about
    compartment syndrome, please come now." He was in surgery before morning. I charted each check and each
    call. If nobody had come, I'd have called a rapid response, and I wouldn't need anyone's okay for that.
  residency: >-
    I'd reassess, call again with the numbers and ask directly for a bedside visit, and bring in my preceptor
    and charge nurse at the same time. After that comes the attending, or a rapid response at any point if the
    patient's slipping. At my unit clerk job I saw a new nurse page the same number for an hour because nobody
    had told her who came next, and I don't want to be her. So in my first week I'd want to learn exactly
    who's next on this unit at night, and I'd ask to practice those calls until I stop hesitating.
  experienced: >-
    One of my newer nurses had a patient with falling urine output and new confusion, and the covering
    provider had told her twice to wait for morning. I assessed him with her, then called back and said, "I
    think he's septic, and he needs to be seen now." When he declined, I told him I was calling a rapid
    response and the attending. The patient went to the ICU and recovered. We documented the timeline, and I
    took it to our medical director. The unit now has a written callback limit, with backup numbers posted.
makeover:
  weak: >-
    I know doctors are busy, so I try to be patient. If my patient was more short of breath and I hadn't heard
    back, I'd page again and make a note that I tried. I believe in following the chain of command and being
    an advocate for my patients.
  improved: >-
    If my patient's more short of breath and my page goes unanswered, I'd sit her up, recheck her oxygen level
    and lungs, and try once more with, "She's working harder to breathe and her saturation is dropping. Please
    come see her now." I'd tell my charge nurse at the same time. After a few minutes of silence we'd call the
    attending. If she's struggling or meets our criteria, I'd call a rapid response without waiting for
    anyone. I'd stay with her, keep reassessing, and chart when I called and what came of it.
rubric:
  - id: case
    label: Makes a clear case
    weight: 0.3
    ten:
      - point: Gather current findings, such as a fresh assessment or vital signs
        ask: What would you have in hand when you call?
      - point: Contact the provider again with a clear concern or request
        ask: What would you say on the next call?
    zero: Repeats a vague worry and waits
    fails:
      - Giving a medication you know is not ordered because nobody called back
  - id: persistence
    label: Gets help in time
    weight: 0.4
    ten:
      - point: Go above the provider, such as to the attending or house supervisor
        ask: Who is next if you get nowhere?
      - point: Call a rapid response if the patient is unstable or getting worse
        ask: What if the patient cannot wait?
      - point: Keep monitoring the patient while you escalate
        ask: What are you doing for the patient meanwhile?
    zero: Keeps paging the same person
    fails:
      - Leaving a worsening patient until morning because nobody called back
    adds:
      experienced:
        ten:
          - point: Let the patient's condition decide how fast you escalate
            ask: How do you judge how long you can wait?
  - id: role
    label: Uses the team and the record
    weight: 0.3
    ten:
      - point: Involve your charge nurse
        ask: Who on the unit would you bring in?
      - point: Document your calls and the responses
        ask: What would you chart?
    zero: Handles it alone and records nothing
