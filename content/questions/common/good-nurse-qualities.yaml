prompt: >-
  In your opinion, what makes a good nurse?
tracks: [student, newGrad, residency, experienced]
model: >-
  I think a good nurse pays attention and is honest about what she doesn't know. Attention matters because
  patients rarely announce that they're getting worse, and honesty matters because a confident guess can hurt
  someone. My preceptor had both. She'd been a nurse for twenty years, and I watched her call the pharmacist
  about a drug she hadn't given in a while, right in front of the patient. He told me later it made him trust
  her more. I've tried to copy that. Near the end of my practicum, I couldn't find the pulse in a man's foot
  after his bypass graft, though it had been charted all night. I wasn't sure whether the problem was his leg
  or my fingers. I said exactly that to my preceptor and asked her to come now. She couldn't get it with the
  Doppler either, and the surgeon reopened the graft that morning. I'm still working on the attention part,
  because when I'm behind I tend to look at my task list more than at the person.
sharper: >-
  I'd judge it by what a nurse does when she's unsure and nobody would find out. Skill and kindness both
  count, but patients depend on us most in that private moment when we could either check or guess. My
  preceptor, twenty years in, would phone the pharmacist in front of a patient without any embarrassment. I
  had my own turn with a foot pulse I couldn't find after a bypass graft. Everyone before me had charted it, I
  was behind, and it would have been easy to blame my fingers. I told her I couldn't feel it and needed her
  right then. The graft had clotted, and the surgeon reopened it in time to save the leg. I still doubt myself
  when I'm rushed, so I'm practicing treating "probably fine" as my cue to check.
sharperMove: >-
  It replaces a list of virtues with one test that the panel can picture on a shift.
avoid:
  - trap: Reciting compassionate, caring and dedicated
    panelHears: You've memorized a poster.
  - trap: Describing kindness and leaving out safety
    panelHears: You may think being nice is the whole job.
  - trap: Saying a good nurse never makes mistakes
    panelHears: You might hide yours.
  - trap: Defining it by the bad nurses you've met
    panelHears: You'll be judging us by your second week.
versions:
  student: >-
    A good nurse protects people's dignity, because patients who feel embarrassed stop asking for help. I saw
    it in my first rotation. A man had soiled the bed, and his nurse chatted about baseball the whole time we
    cleaned him up, as though nothing could be more ordinary. He used his call light after that instead of
    trying to get up alone. I try to do the same as an aide, by closing the curtain, keeping people covered
    and asking before I start. I'm still learning what to say when someone apologizes over and over.
  newGrad: >-
    Keeping your word is high on my list. Patients can't see most of what we do, so they decide whether to
    trust us by whether we come back when we said we would. In my practicum I told a woman I'd return in half
    an hour to check on her pain, and I did. She admitted then that it had moved to her calf. I looked, saw
    swelling and got my preceptor, and an ultrasound found a clot. I'm working on promising realistic times,
    since I tend to say five minutes when it'll be fifteen.
  residency: >-
    Curiosity, I think. A nurse who asks why will catch the thing that doesn't fit, and the patient is safer
    for it. My capstone preceptor wondered why a man was confused only in the evenings, and traced it to a new
    medication. She told me I collected numbers well but rarely asked what they meant. So I began writing one
    why question for each patient and chasing down the answer before the end of the day. I'm at the start of
    that habit, and I'd use the residency's case discussions to get quicker at it.
  experienced: >-
    A good nurse is willing to be inconvenient for a patient, because sometimes we're the last person who can
    stop a bad plan. Last spring transport was at the door to take a woman for a spinal injection, and I saw
    that she'd had her blood thinner that morning. I kept her on the floor and called the proceduralist, who
    had a full schedule waiting. He rebooked her, and she had it safely later that week. When I precept, I
    have new nurses rehearse that kind of call until they can hold their ground politely. My own work in
    progress is tone, since I can be blunt when I'm worried.
makeover:
  weak: >-
    A good nurse is caring, compassionate, hardworking and a good communicator. You have to be a good listener
    too. I saw some really great nurses in clinicals who were like that, and I think I have all of those
    qualities.
  improved: >-
    For me it's listening, since patients often tell you what's wrong before the numbers do. One nurse I
    followed sat down for the first two minutes with everyone, and she always knew things the chart didn't. I
    tried it with a man who kept refusing his evening pill. He told me it made him so dizzy he'd nearly
    fallen. I checked his pressure and told my preceptor, and the provider changed the order. I still catch
    myself finishing people's sentences when I'm in a hurry, so I'm practicing waiting a beat longer.
rubric:
  - id: view
    label: Takes a position
    weight: 0.3
    ten:
      - Choose one or two qualities that matter most
      - Explain why they matter to patients
    zero: Lists virtues with no reasons
    fails:
      - Saying a good nurse covers up mistakes or ignores a patient's refusal
  - id: practice
    label: Shows it in practice
    weight: 0.4
    byTrack:
      student:
        ten:
          - Describe a time you saw someone show that quality
          - Say how it helped the patient
        zero: Gives no example from clinicals, work or life
      newGrad:
        ten:
          - Describe a time you showed that quality with a patient
          - Say how it made the care safer or better
        zero: Gives no example of your own care
      residency:
        ten:
          - Describe how a preceptor or instructor shaped your view
          - Say how you will build that quality during residency
        zero: Shows no learning from other nurses
      experienced:
        ten:
          - Describe a hard clinical call where you showed that quality
          - Give the outcome for the patient
          - Say how you teach it to other nurses
        zero: Only admires the quality in others
  - id: humility
    label: Measures yourself honestly
    weight: 0.3
    ten:
      - Say how you try to live up to that quality
      - Name a part of it you are still working on
    zero: Claims to have every quality already
