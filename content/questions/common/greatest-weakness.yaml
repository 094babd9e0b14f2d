prompt: >-
  What would you say is your greatest weakness, and what are you doing about it?
tracks: [student, newGrad, residency, experienced]
keywords: [weaknesses, area for improvement, flaw, shortcoming, growth area, weak points, self-awareness]
model: >-
  I'm slow to delegate. I used to be an aide, and I feel guilty asking someone to do a job I could do myself.
  It caught up with me on a shift last spring. I stayed to finish a bed bath and was twenty minutes late
  reassessing another patient's pain. He was all right, but he'd been waiting on me for something the aide
  couldn't do. So I built a routine. Right after report I meet the aide for two minutes, we agree on who's
  doing what, and I say which findings I need to hear about right away. I also asked a nurse I trust to call
  me out whenever she saw me hoarding tasks. In the first week she did it every shift. A month later she
  hardly had to, and my reassessments were on time. I still feel the pull on a busy day, so I keep that
  two-minute meeting no matter what.
models:
  student: >-
    I'm slow with hands-on care, because I second-guess myself between steps. In my first rotation, a bed bath
    took me nearly fifty minutes. I left the room three times for things I'd forgotten, and my patient was
    cold and tired by the end. I felt awful about that, so I asked my instructor what the quick people do
    differently. She said they set up before they start. Now I picture the whole task at the door, gather
    everything in one trip and lay it out in order. I also go to open lab once a week and run through skills
    with a classmate. On my last clinical day, I finished morning care for two patients before nine, without
    skipping anything. I'm still slower than I'd like with anything new, so I keep practicing, and I tell the
    nurse early if I'm falling behind.
sharper: >-
  I'm slow to delegate, and I can tell you what it looks like so you'll recognize it. I start saying "I'll
  just do it" and walking faster. It comes from three years as an aide and not wanting to dump on anyone. Last
  spring it made me twenty minutes late on a pain reassessment, because I was finishing a bath. I owned that
  with a nurse I trust, and I set up a two-minute plan with the aide after every report. That nurse went from
  reminding me each shift to once in three weeks, and my reassessments stayed on time. It's most likely to
  come back on a day when the aides look swamped. So if anyone here catches me saying that phrase, I'd like
  them to ask what's waiting that needs a nurse.
sharperMove: >-
  It gives the panel the early warning sign, which shows self-knowledge a team can use.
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
    weight: 0.35
    ten:
      - point: Name one real weakness in how you work
        ask: What do you honestly find hard?
      - point: Say how it has shown up in your work or training
        ask: When has it gotten in your way?
    zero: Claims no weakness, or disguises a strength as one
    fails:
      - Planning to keep patient care errors hidden from the team
      - Defending skipped safety checks as acceptable
  - id: progress
    label: Is working on it
    weight: 0.4
    ten:
      - point: Describe a specific step you take to improve
        ask: What do you do about it now?
      - point: Give a sign that it is getting better
        ask: How can you tell it is improving?
    zero: Offers no step beyond trying harder
  - id: ownership
    label: Owns it
    weight: 0.25
    ten:
      - point: Show why it matters, such as its cost to patients, coworkers or you
        ask: Who is affected when it happens?
      - point: Say how you keep at it, such as an ongoing habit or asking for feedback
        ask: How do you keep at it?
    zero: Treats it as harmless or as someone else's problem
    adds:
      experienced:
        ten:
          - point: Tie the weakness to your own work as a nurse
            ask: Where does it show in your nursing practice?
