prompt: >-
  In your opinion, what makes a good nurse?
tracks: [student, newGrad, residency, experienced]
keywords:
  [qualities, traits, characteristics, great nurse, compassion, nursing philosophy, most important skill]
model: >-
  I think a good nurse pays attention and is honest about what she doesn't know. Attention matters because
  patients rarely announce that they're getting worse, and honesty matters because a confident guess can hurt
  someone. The best nurse I've worked with had both. I watched her call the pharmacist about an unfamiliar
  drug right in front of the patient, and he told me later it made him trust her more. I've tried to copy
  that. One morning a man mentioned, almost as an apology, that his foot felt cold after his bypass graft. I
  stopped and listened, and then I couldn't find the pulse, though it had been charted all night. I wasn't
  sure whether the problem was his leg or my fingers, and I said exactly that to the charge nurse. She
  couldn't get it with the Doppler either, so we called the surgeon, who reopened the graft that morning.
  Knowledge and kindness both count, and to me they start with really looking at the person.
models:
  student: >-
    To me, a good nurse listens closely and knows enough to understand what she's hearing. Patients often
    mention the important thing in passing, and only to someone who seems to have time. I saw that with a
    nurse I followed in my second rotation. A man joked that he'd slept in the recliner, and she sat down and
    asked why. He couldn't breathe lying flat. She listened to his lungs and called the provider, and he was
    treated for fluid overload before it became an emergency. I've been practicing that since. When I help
    someone wash or eat, I ask one more question than I need to, and I bring what I hear to the nurse. Last
    month that's how we learned that a woman was skipping her pills at home because of the cost. The knowledge
    will take me years, but I can give people my attention now.
sharper: >-
  I'd judge it by what a nurse does when she's unsure and nobody would find out. Skill and kindness both
  count, but patients depend on us most in that private moment when we could either check or guess. The best
  nurse I know, twenty years in, would phone the pharmacist in front of a patient without any embarrassment. I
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
    weight: 0.35
    ten:
      - point: Name the qualities that you think matter most
        ask: Which qualities matter most to you?
      - point: Explain why a quality matters for patients
        ask: What difference does it make to a patient?
    zero: Lists virtues with no reasons
    fails:
      - Saying a good nurse covers up mistakes or ignores a patient's refusal
  - id: breadth
    label: Sees both care and safety
    weight: 0.2
    ten:
      - point: Include how a nurse treats people, such as listening, compassion or respect
        ask: How does a good nurse treat people?
      - point: Include what keeps patients safe, such as noticing changes, honesty or speaking up
        ask: How does a good nurse keep people safe?
    zero: Thinks being nice or being skilled is all it takes
  - id: practice
    label: Shows it in practice
    weight: 0.45
    ten:
      - point: Give a specific example of a quality in action
        ask: When have you seen or shown it?
      - point: Name something you do yourself to practice it
        ask: How do you try to live up to it?
    zero: Gives no picture of the quality in action
