prompt: Why the emergency department? What do you think the job is like on an ordinary day?
tracks: [student, newGrad, residency, experienced]
keywords: [why ER, ER, ED, emergency room, emergency nursing, why this specialty, motivation, typical day]
model: >-
  I like meeting someone before there's a diagnosis. In my practicum, a man came in because he felt a little
  off, and while I was hooking him up I noticed he kept dropping his phone from his left hand. I got my
  preceptor, she called a stroke alert, and he was in the scanner ten minutes later. That was one hour out of
  twelve shifts, though. An ordinary day was belly pain, falls, someone in a mental health crisis, and
  admitted patients waiting all day for a bed upstairs. I liked those patients too, and I like that we take
  whoever comes. With several at once the priorities kept changing, so I stopped every half hour to ask myself
  who was sickest and who I hadn't seen. Years of bartending made me quick to earn a stranger's trust. They
  didn't teach me IVs, and I'm still slow, so during orientation I want to be called for every stick in the
  department.
models:
  student: >-
    I like meeting someone before there's a diagnosis. On my emergency rotation, a man came in because he felt
    a little off, and while I was taking his vitals I noticed he kept dropping his phone from his left hand. I
    got the nurse, she called a stroke alert, and he was in the scanner ten minutes later. That was one hour
    out of four shifts, though. An ordinary day was belly pain, falls, someone in a mental health crisis, and
    admitted patients waiting all day for a bed upstairs. I liked those patients too, and I like that we take
    whoever comes. My nurse had four at once and her priorities kept changing, so she stopped every half hour
    to ask who was sickest and who she hadn't seen. Years of bartending made me quick to earn a stranger's
    trust. I'd bring that to vitals, transport and keeping people informed, while I learn how nurses tell
    who's really sick.
  experienced: >-
    I like meeting someone before there's a diagnosis. I've been a surgical nurse for four years, and for the
    last one I've floated to the emergency department whenever I could. One night a man came in because he
    felt a little off, and while I was hooking him up I noticed he kept dropping his phone from his left hand.
    I did a quick neuro check and called a stroke alert, and he was in the scanner ten minutes later. Hours
    like that are rare, though. An ordinary day is belly pain, falls, someone in a mental health crisis, and
    admitted patients waiting all day for a bed upstairs. I like those patients too, and I like that we take
    whoever comes. With several at once the priorities keep changing, so I stop every half hour to ask myself
    who's sickest and who I haven't seen. I'd bring quick assessment and good IV skills, and I know what the
    floor needs to hear in report.
sharper: >-
  I'll tell you about my least exciting emergency shift, because it's the one that decided me. We had two
  admitted patients boarding in the hall, a man sleeping off alcohol, and a woman with a toothache who had no
  dentist. No traumas. I kept them straight with a list that I re-sorted by urgency every half hour. On one of
  those rounds the sleeping man was harder to wake, so I got help, and his sugar was low. We fixed it, and I
  spent the next twenty minutes finding a dental clinic with a sliding scale. I drove home happy. I like that
  anybody can walk in and that I have to keep looking, even when the story seems obvious. Rechecking is what
  I'm good at. Children's IVs aren't yet, so I'll volunteer for every start while I'm orienting. Give me that
  same shift again and I'd be glad to come in.
sharperMove: It proves the fit with a dull shift the candidate loved, which answers both halves of the question at once.
avoid:
  - trap: Calling yourself an adrenaline junkie
    panelHears: You will be bored by most of our patients, and they will notice.
  - trap: Saying you like that patients leave quickly
    panelHears: You have not heard about boarding and may neglect the ones who stay.
  - trap: Complaining about people who come in for minor things
    panelHears: You are cynical before your first shift.
versions:
  student: >-
    I volunteer in an ER, mostly stocking and handing out blankets. One night I sat with an older man who'd
    come in alone after a fall, and I watched his nurse figure out in three questions that he hadn't been
    eating. I want to learn to size people up like that. I know most days are crowded, with long waits and
    patients in the halls. I manage by writing down every request and asking the nurse which comes first. As
    an extern I could do vitals, ECGs and transport under supervision, and I'd love to get quicker at telling
    who's really sick.
  newGrad: >-
    I was an EMT for two years, and I always wanted to know what happened after the handoff. Once I brought in
    a dizzy woman I'd thought was fine, and the nurse found a slow GI bleed before I'd finished my paperwork.
    That's the skill I'm after. I know an ordinary shift is a lot of workups, psych holds and waiting on beds.
    I bring a quick first assessment and a level head. I'm used to one patient at a time, though, so I'm
    practicing re-ranking four after every new result, and I'll ask my preceptor to check my order.
  residency: >-
    On one clinical day I cared for a baby with croup, a farmer with a crushed finger and a teenager who was
    suicidal, and I loved having to become a different nurse for each. I also saw the hallway full of
    boarders, and how the nurses regrouped at the board every hour to sort out priorities. That range is too
    wide to pick up by luck, which is why I want a residency that teaches by chief complaint and adds patients
    gradually. In a year I'd like to carry a full assignment safely and have my pediatric life support done.
  experienced: >-
    After five years on telemetry, I've found my best work happens in the first ten minutes of a problem. A
    visitor once slumped in our hallway, and with no chart to go on I found a pulse in the thirties, got the
    pads on and directed the response until the team came. He went home with a pacemaker. I've floated down to
    care for your boarders, so I know the ordinary day, and I'm used to re-sorting five patients by who's
    sickest. I'd bring rhythm skills, charge experience and a knack for getting admissions upstairs. Children
    would be new, and I'd want proper training there.
makeover:
  weak: >-
    I love a fast pace and I get bored easily, so the ER is perfect for me. You never know what's going to
    come through the door. My day there in clinical just flew by, and I think I'd get to see a little bit of
    everything.
  improved: >-
    My clinical day in the ER flew by, and what I remember is a woman who came in for heartburn and turned out
    to have a bad gallbladder. I loved starting from one complaint and working it out. The rest of the day was
    ordinary, with sprains, fevers and two patients waiting hours for beds. I kept track by checking after
    every task who needed me most. I'm good at switching gears without dropping things. My focused assessments
    are still too slow, so I'd ask my preceptor to watch a few each shift and show me what to trim.
rubric:
  - id: reason
    label: Gives a real reason
    weight: 0.35
    ten:
      - point: Name what draws you to emergency patients beyond excitement
        ask: What do you like about the work itself?
      - point: Describe a real experience that showed you this, such as a patient, shift or job
        ask: When did you find that out?
    zero: Talks only about adrenaline or getting bored
    fails:
      - Sneering at addicted, homeless or mentally ill patients as a waste of time
  - id: realism
    label: Knows the ordinary day
    weight: 0.35
    ten:
      - point: Name routine emergency work, such as boarding, minor complaints or mental health care
        ask: What fills most of an ordinary day?
      - point: Show that the job means juggling patients as priorities change
        ask: How does a nurse keep up with it all?
    zero: Pictures nothing but traumas and codes
  - id: level
    label: Shows fit
    weight: 0.3
    ten:
      - point: Show a strength that suits emergency work, such as quick assessment or staying calm
        ask: What do you bring to it?
      - point: Show that you want the everyday work too
        ask: How do you feel about the unglamorous parts?
    zero: Shows nothing that suits you to the work
    adds:
      experienced:
        ten:
          - point: Draw on skills from your own nursing practice
            ask: What have your years as a nurse given you?
