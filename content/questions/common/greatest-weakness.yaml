prompt: >-
  What would you say is your greatest weakness, and what are you doing about it?
tracks: [student, newGrad, residency, experienced]
model: >-
  I'm slow to delegate. I was an aide for three years, and I feel guilty asking someone to do a job I could do
  myself. It caught up with me in my practicum. I stayed to finish a bed bath and was twenty minutes late
  reassessing another patient's pain. He was all right, but he'd been waiting on me for something only a nurse
  could do. I told my preceptor, and we came up with a routine. Right after report I meet the aide for two
  minutes, we agree on who's doing what, and I say which findings I need to hear about right away. I also
  asked my preceptor to call me out whenever she saw me hoarding tasks. In the first week she did it every
  shift. In the last three weeks she did it once, and my reassessments were on time. I still feel the pull, so
  I'd want my preceptor here to watch for it too.
sharper: >-
  I'm slow to delegate, and I can tell you what it looks like so you'll recognize it. I start saying "I'll
  just do it" and walking faster. It comes from three years as an aide and not wanting to dump on anyone. In
  my practicum it made me twenty minutes late on a pain reassessment, because I was finishing a bath. I owned
  that with my preceptor, and we set up a two-minute plan with the aide after every report. She went from
  reminding me each shift to once in three weeks, and my reassessments stayed on time. It's most likely to
  come back on a day when the aides look swamped. So if anyone here catches me saying that phrase, I'd like
  them to ask what's waiting that needs a nurse.
sharperMove: >-
  It gives the panel the early warning sign, which shows self-knowledge a preceptor can use.
avoid:
  - trap: Claiming to be a perfectionist or to care too much
    panelHears: That's a rehearsed dodge, and you may dodge feedback too.
  - trap: Saying you can't think of one
    panelHears: You don't review your own work.
  - trap: Naming the flaw with no plan
    panelHears: It will be our problem on your first day.
  - trap: Declaring it completely fixed
    panelHears: Either it was trivial or you've stopped watching for it.
versions:
  student: >-
    I get quiet around people who look busy. In my first rotation I spent ten minutes hunting for supplies
    because I didn't want to interrupt the nurse, and my patient sat waiting for his bath. My instructor
    noticed, and I asked her how to get past it. Now I introduce myself before report and ask each nurse how
    she likes to get questions. Anything about a patient's condition, I say immediately. My latest evaluation
    said I speak up appropriately, which I was proud of. I still have to take a breath first.
  newGrad: >-
    I over-chart. I was so worried about leaving something out that I wrote paragraphs repeating the
    flowsheet, and I stayed forty minutes late on my early practicum shifts. I asked my preceptor to go
    through a day's notes with me and cross out whatever was already recorded. Now I chart each assessment at
    the bedside and save notes for changes and calls, so the next nurse can find what matters. By the end I
    was leaving within ten minutes of report. With a new charting system I expect some backsliding, and I'll
    ask for an early review.
  residency: >-
    Calling providers makes me nervous, and when I'm nervous I bury the point. A physician once had to ask me
    what I actually needed. My preceptor's feedback was to put the request in my first two sentences, so I
    began writing those out and saying them to her before dialing. Over my next eight calls, nobody had to ask
    again. I haven't yet done it at three in the morning with someone irritated on the line. I'd like to make
    that a goal for the residency's simulation days and have my educator listen in on some real calls.
  experienced: >-
    I take over too quickly when I'm precepting. An orientee told me, kindly, that she'd never finished a
    difficult IV because my hands always arrived first. She was right, and it was holding her back. Now we
    agree beforehand on what would make me step in, which is mainly patient safety or distress, and otherwise
    I keep my hands behind my back. I asked our educator to observe me twice. My last two orientees reached a
    full assignment on schedule, and I've shared the approach with our other preceptors. On a busy day I still
    have to remind myself.
makeover:
  weak: >-
    I guess I'm a bit of a perfectionist. I like everything done right, so sometimes things take me longer,
    like my morning assessments. But I think that's also kind of a good thing in a nurse, and I'm sure I'll
    speed up.
  improved: >-
    My morning assessments take too long. I used to jump around and then go back for things I'd missed, and in
    my practicum that pushed my medication pass late. I asked my preceptor to watch one, and she saw that I
    had no fixed order. So I wrote out a head-to-toe sequence and practiced it on my roommate until it was
    automatic. I went from about twenty-five minutes a patient to twelve without dropping anything, and
    medications went out on time. Unfamiliar equipment still slows me down, so I tell my preceptor early when
    I'm falling behind.
rubric:
  - id: honesty
    label: Names a real weakness
    weight: 0.3
    ten:
      - Name one real weakness in how you work
      - Give an example of a problem it caused
    zero: Denies having a weakness or disguises a boast as one
    fails:
      - Planning to keep patient care errors hidden from the team
      - Defending skipped safety checks as acceptable
  - id: progress
    label: Is working on it
    weight: 0.35
    ten:
      - Describe a specific step you take to improve
      - Give a sign that it is getting better
    zero: Has no plan beyond trying harder or waiting
  - id: ownership
    label: Manages it at your level
    weight: 0.35
    byTrack:
      student:
        ten:
          - Say how an instructor, nurse or supervisor helped you work on it
          - Say what you still find hard
        zero: Works on it with nobody's input
      newGrad:
        ten:
          - Say how you asked a preceptor or instructor for help with it
          - Say how you keep it from affecting patient care
        zero: Ignores what the weakness could mean for patients
      residency:
        ten:
          - Describe a piece of feedback you acted on
          - Say how you will use the residency to keep improving
        zero: Expects the residency to fix it without your effort
      experienced:
        ten:
          - Say how it affected your team or the nurses you lead
          - Describe how you sought a colleague's review of your practice
          - Give a result that improved for staff or patients
        zero: Describes only a beginner's problem with no effect on a team
