prompt: >-
  I see that one of your jobs lasted only a few months. Were you let go, or did you choose to leave? Tell us
  what happened.
tracks: [newGrad, experienced]
keywords: [fired, terminated, resigned, quit, job hopping, employment gap, work history, dismissed]
model: >-
  I was let go. It was a patient care tech job during my second year of school, and I was late five times in
  four months. I'd signed up for shifts that started half an hour after clinical ended, across town, and I
  kept telling myself I could make it. The manager warned me, and she was right to end it. Each time I was
  late, someone had to stay over and patients waited. My mistake was promising hours I didn't have and then
  being too embarrassed to say so. I changed two things afterward. I lay out my whole month, with travel time,
  before I agree to anything, and I go to my supervisor as soon as I see a problem coming. I've now been at my
  current aide job for sixteen months without a late arrival, and I didn't miss an hour of my practicum. My
  supervisor has offered to confirm that. With school finished, this position would be my only commitment, so
  I expect it to last.
models:
  experienced: >-
    I was let go, at the end of my probation. After four years in med-surg I took a cath lab job, and I didn't
    reach the speed they needed to put me on call. No patient was harmed, and the manager was fair about it.
    My part was that I knew by the sixth week I was behind, and I kept quiet because I was used to being the
    one who had the answers. By the time I asked for more practice, it was too late to catch up. Now, whenever
    I take on something new, I ask for feedback every week and say where I'm struggling. I did that when I
    moved to telemetry, and I've been there three years, with strong evaluations and a manager who's happy to
    be a reference. I also shadowed here before applying. These are cardiac patients I know well, at a pace
    I've seen for myself, so I expect to stay.
sharper: >-
  I was dismissed for lateness, and if you call that manager, she'll tell you I was good with patients and
  late five times in four months. Both are true. I'd accepted shifts I couldn't reach on time from my classes,
  and I was too embarrassed to ask for a change. Coworkers stayed over because of me. Since then I check every
  commitment against a calendar with the drive included, and I raise conflicts with my supervisor weeks ahead.
  I'd ask you to make a second call too, to the manager I've had for the past sixteen months. She's expecting
  it, and she has my time records, which show no late arrivals. That's the attendance you'd get from me here,
  with no classes competing for my time.
sharperMove: >-
  It tells the panel what both references will say and invites them to check.
avoid:
  - trap: Calling a dismissal a mutual decision
    panelHears: The reference check will tell us otherwise.
  - trap: Blaming a manager who had it in for you
    panelHears: One day you'll describe us that way.
  - trap: Saying only that it wasn't a good fit
    panelHears: You're hiding something, and we'll imagine the worst.
  - trap: Explaining for five minutes
    panelHears: You haven't made peace with it or moved on.
versions:
  student: >-
    I chose to leave. I took an overnight aide job in my first semester of nursing school, and after ten weeks
    I'd failed an exam and was nodding off in lecture. The facility treated me well. I had simply
    overestimated myself. I gave two weeks' notice and worked all of it. Then I sat down with my advisor and
    set a limit of sixteen hours a week during the semester. I've kept a weekend job within that limit for a
    year now, and my grades recovered. I checked your extern hours against it before I applied.
  newGrad: >-
    I resigned from my first nursing job after three months. It was a rehab facility where I had a week of
    orientation and then a full hall, and I didn't feel I could practice safely yet. I asked the director for
    more training, and she had nobody to spare, so I gave proper notice. My part is that I accepted the first
    offer without asking a single question about support. Since then I've completed a skills refresher, with a
    good reference from the instructor. This time I shadowed first and asked about your preceptors, and your
    twelve-week orientation is what I need.
  residency: >-
    I was released from a tech position at the end of probation, two years ago. The manager said I'd run out
    of time and leave tasks undone without telling anyone, and although it stung, she was right. I was ashamed
    of being slow. I worked on it with a clinical instructor, who had me give the nurse a status update every
    two hours, finished or not. My last three evaluations list communication as a strength. A resident is
    bound to fall behind sometimes, so I'd ask my preceptor to tell me at each weekly review whether she's
    hearing about it soon enough.
  experienced: >-
    I left a supervisor role after five months, by my own choice. I'd taken it for the advancement without
    asking how the days were spent, and they were nearly all budgets and scheduling. That was my error in
    judgment. I told my director early, stayed until she'd found a replacement and handed over a finished
    schedule. I'm eligible for rehire there. I've since spent three years back at the bedside, where I run
    charge and have precepted six nurses. I now shadow before I apply anywhere, and my day on your unit
    confirmed this is work I'll stay in.
makeover:
  weak: >-
    Yeah, that one just wasn't a good fit. It was a clinic job, and there was some stuff about my charting
    being behind, but honestly they never really trained me and it was pretty disorganized. We kind of went
    our separate ways.
  improved: >-
    I was let go from that clinic assistant job during probation, because my charting was regularly behind. I
    was struggling with the software and didn't ask for help, which was my mistake, and it left the nurses
    without information they needed. Now I document before I move to the next patient, and I tell a supervisor
    the same day if I'm not keeping up. In my practicum my charting was complete on every shift, and my
    preceptor is one of my references. I asked about your computer training before applying, and I'd be ready
    to keep pace here.
rubric:
  - id: candor
    label: Tells it straight
    weight: 0.35
    ten:
      - point: Say plainly whether you resigned or were let go
        ask: Did you leave, or were you let go?
      - point: Give the specific reason the job ended
        ask: What happened, in a sentence or two?
    zero: Dodges the question or blames everyone else
    fails:
      - Lying about why the job ended
      - Asking someone to give a false reference
  - id: ownership
    label: Takes responsibility
    weight: 0.35
    ten:
      - point: Show responsibility, such as owning your part or leaving with proper notice
        ask: What was your part, and how did you handle it?
      - point: Say what you learned or what is different now
        ask: What has changed since?
    zero: Takes nothing from what happened
  - id: record
    label: Shows it will not repeat
    weight: 0.3
    ten:
      - point: Point to evidence of reliability, such as a steady job, school record or reference
        ask: What shows that you are dependable?
      - point: Say why you expect this job to last
        ask: Why will this one be different?
    zero: Gives no reason to expect a different ending
