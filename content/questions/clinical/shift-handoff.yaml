prompt: >-
  What does a good end-of-shift handoff look like to you? Tell us how you give report.
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    SBAR,
    bedside report,
    shift report,
    handover,
    hand-off,
    change of shift,
    I-PASS,
    communication,
    continuity of care,
  ]
model: >-
  I want the next nurse to know what to worry about before I leave. I go in the same order each time, starting
  with why the patient's here, code status and allergies, then what changed today, my current assessment, and
  what's still pending. So I might say, "He's two days out from a spinal fusion. He spiked a fever at four,
  cultures are sent, and his next antibiotic's due at eight. If his heart rate keeps climbing, the surgeon
  wants a call." I do it at the bedside, so the patient can add to it or correct me, and anything sensitive we
  cover privately first. Together we check the armband, trace the lines, compare the pumps with the orders and
  look at the dressing. If there's something I didn't get to, I say that plainly. Then I ask what questions
  they have, and I stay until they're answered.
models:
  student: >-
    A good handoff means the nurse doesn't have to guess at anything after I've gone. I report off in person,
    and I use SBAR so I go in the same order every time. I say who the patient is and why they're here, what I
    saw during my hours, and what's still due. For example, "He's here with pneumonia. His noon temperature
    was 100.8, which I told you about, and he's coughing more than this morning, so that's the thing I'd
    watch. He's had his bath and sat up for lunch. His afternoon walk isn't done yet." Anything urgent I've
    already told the nurse when it happened, because it shouldn't wait for report. When we can, we do it at
    the bedside, so the patient can add something or correct me. Then I ask the nurse what questions she has
    before I leave.
sharper: >-
  I give report at the bedside with the patient joining in, and I keep one order, which is diagnosis and code
  status, what changed, where they are now and what's pending. We check lines and pumps together, and I own up
  to anything unfinished. The part I care about most is the last thirty seconds, because I can say everything
  correctly and still not be heard. I end with an if-then, like, "If his heart rate goes over 110 or the
  incision starts draining, call the surgeon tonight." Then I ask, "Just so I know I was clear, what are you
  going to watch first?" A night nurse once answered, "His pain," and I realized I'd spent three minutes on
  pain and five seconds on the fever. We fixed that at the door, and she called the surgeon at ten.
sharperMove: Has the oncoming nurse say the main risk back, which tests whether the report was actually received.
avoid:
  - trap: Narrating your whole shift hour by hour
    panelHears: The one thing that matters will be buried in minute six.
  - trap: Saying it's all in the chart anyway
    panelHears: You leave the next nurse to discover the problem alone.
  - trap: Passing on labels like "needy" or "difficult family"
    panelHears: You hand over your bias along with the patient.
versions:
  student: >-
    Before I leave clinical, I find the assigned nurse and report off face to face. I tell her what I did,
    what I noticed and what I didn't get to, so nothing's assumed. Last month it was, "She walked to the door
    and back, and got dizzy when she first stood. Her pressure's charted, and I told you about that at ten.
    She ate half her lunch. I didn't get her weight, so that's still due." Then I ask if she needs anything
    else, and I let the patient know I'm going and who to call.
  newGrad: >-
    I update my sheet half an hour before shift change so I'm not hunting for things. At the bedside I cover
    the diagnosis, today's changes, my assessment and what's due next, and we check the IV and pump together.
    Early in my preceptorship, I didn't mention that I'd missed a repeat potassium, because I was embarrassed
    and meant to draw it before I left. It went out two hours late. Now unfinished work is something I say out
    loud, every time. I finish by asking the patient and the nurse what I've left out.
  residency: >-
    I aim for a short bedside report that covers why they're here, what's changed and what's coming, with time
    for questions. I'm still learning what to leave out. My first one took eleven minutes for one patient, and
    the night nurse kindly told me she didn't need the normal bowel sounds. I started opening with my biggest
    concern and got it down to four. In residency I'd like to give report myself from the start, and ask the
    oncoming nurses the next morning what they wish I'd told them.
  experienced: >-
    I start with my sickest patient and tell the next nurse where I think things are heading and what to do if
    they get there. Then come the changes and pending results, and at the bedside we verify drips against
    orders, with the patient chiming in. That check once caught a heparin rate that hadn't been adjusted after
    a lab result. I used the case to get a two-minute line and pump check added to our unit's handoff, and
    pump discrepancies on our audits fell from several a month to almost none. With a new nurse, I ask for the
    plan back.
makeover:
  weak: >-
    I think communication is key, so I try to be really thorough. In my practicum I used a report sheet and
    just went through everything on it from top to bottom. The night nurses seemed fine with it, and they
    could always look up anything else in the computer.
  improved: >-
    In my practicum I used a report sheet, and I learned to star three things on it, which were why the
    patient's here, what changed today and what's still pending. I lead with those, and say what I'd watch for
    overnight. We do it at the bedside so the patient can speak up, and we check the lines and pump settings
    together. If I didn't finish something, like a dressing change, I tell the night nurse directly. I don't
    leave until I've asked for her questions.
rubric:
  - id: content
    label: Passes on what matters
    weight: 0.4
    ten:
      - point: Follow a consistent structure, such as SBAR
        ask: What order do you give report in?
      - point: Cover the essentials, such as the diagnosis or what changed on your shift
        ask: What do you always include about the patient?
    zero: Says report should be thorough without saying what goes in it
    fails:
      - Reporting care as done when it was not
      - Leaving the unit without handing over your patients
  - id: two-way
    label: Makes it a conversation
    weight: 0.3
    ten:
      - point: Include the patient, such as by giving report at the bedside
        ask: Where do you give report, and who takes part?
      - point: Check that the nurse taking over understood, such as by inviting questions
        ask: How do you know the next nurse has what she needs?
    zero: Describes a one-way recital
  - id: ownership
    label: Hands over safely
    weight: 0.3
    ten:
      - point: Pass on what is pending, unfinished or due next
        ask: What do you say about things still to be done?
    zero: Verifies nothing and glosses over unfinished work
    adds:
      student:
        ten:
          - point: Report your own observations or care to the patient's nurse
            ask: What do you tell the nurse before you leave?
      licensed:
        ten:
          - point: Cover safety details, such as lines, drips, allergies or code status
            ask: Which safety details do you pass on or check together?
      experienced:
        ten:
          - point: Flag what to watch for or what worries you most
            ask: What do you warn the next nurse about?
