prompt: Tell us about a time a family member was angry about a patient's care. What did you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    angry family,
    complaint,
    service recovery,
    difficult family,
    de-escalation,
    customer service,
    relatives,
    patient satisfaction,
  ]
model: >-
  Late one afternoon, my patient's daughter came to the desk shouting that her mother had been starved all
  day. Her mother had been fasting for a procedure that kept getting pushed back. I asked if we could talk by
  the room, and I let her finish without defending us. I said, "She's been hungry since last night and
  nobody's told you why. I'm sorry. I'd be upset too." I checked on her mother, who was stable but miserable
  and glad to have her daughter involved. I said I didn't know the new time, and that I'd be back in fifteen
  minutes either way. I let my preceptor know and called the procedure area, and it turned out the case had
  been moved to the next day. We got a diet order from the provider, and I was back in ten minutes with the
  news and a tray on its way. The daughter apologized for yelling. She'd mostly been scared that her mother
  had been forgotten.
models:
  student: >-
    One afternoon in clinical, my patient's daughter stopped me in the hall, shouting that her mother had been
    starved all day. Her mother had been fasting for a procedure that kept getting pushed back. I asked if we
    could talk by the room, and I let her finish without defending us. I said, "She's been hungry since last
    night and nobody's told you why. I'm sorry. I'd be upset too." I said I was a student and didn't know the
    new time, but I'd get the nurse and be back in ten minutes either way. I told the nurse exactly what she'd
    said. The nurse called and learned that the case had been moved to the next day, got a diet order and came
    in to explain. I fetched the tray, helped her mother sit up to eat, and checked on them both before I
    left. The daughter apologized for yelling. She'd mostly been scared that her mother had been forgotten.
  experienced: >-
    Late one afternoon, my patient's daughter came to the desk shouting that her mother had been starved all
    day. Her mother had been fasting for a procedure that kept getting pushed back. I asked if we could talk
    by the room, and I let her finish without defending us. I said, "She's been hungry since last night and
    nobody's told you why. I'm sorry. I'd be upset too." I checked on her mother, who was stable but miserable
    and glad to have her daughter involved. I said I didn't know the new time, and that I'd be back in fifteen
    minutes either way. I called the procedure area myself, and it turned out the case had been moved to the
    next day. I got a diet order from the provider and asked for the first slot in the morning, so she
    wouldn't be bumped again. I was back in ten minutes with the news and a tray on its way. The daughter
    apologized for yelling. She'd mostly been scared that her mother had been forgotten.
sharper: >-
  A daughter once shouted at me that we'd starved her mother all day for a procedure that never came. I took
  her somewhere quieter and listened to all of it. Then I told her, "You're right. We should have checked on
  this hours ago, and I'm sorry." I could have blamed the procedure schedule, but I'd been caring for her
  mother since seven and hadn't called once. She stopped shouting as soon as I said it. I checked on her
  mother, told the charge nurse, and promised an answer in fifteen minutes. The case had been moved, so we got
  a diet order and I came back with dinner. The daughter thanked me before she left, and I thanked her for
  speaking up. Since then, when a patient of mine is fasting, I call for an update every couple of hours and
  pass it on before anyone has to ask.
sharperMove: It admits the family was right and fixes the habit that caused the complaint.
avoid:
  - trap: Telling the relative to calm down
    panelHears: You'll turn a complaint into a confrontation.
  - trap: Explaining that you were short-staffed or that it was the last shift's fault
    panelHears: You make excuses and undermine trust in the team.
  - trap: Sending them to the manager before hearing them out
    panelHears: You won't handle any discomfort yourself.
versions:
  student: >-
    At my aide job, a resident's son found her still in her nightgown at eleven and was furious. I stopped
    what I was doing, listened, and said I understood why it upset him, since she'd always cared about looking
    nice. He also wanted to know why she was so sleepy. I told him that was a question for the nurse, and I
    went and got her right away. While they talked, I helped his mother dress and did her hair. I checked back
    before he left, and he'd calmed down and thanked us both.
  newGrad: >-
    A husband in my preceptorship was angry that his wife had waited nearly an hour for pain medicine. I sat
    down, heard him out and apologized for the wait. Then I assessed her, and my preceptor and I gave what was
    ordered. I wrote the time the next dose was available on her whiteboard and said I'd be back in thirty
    minutes to see if it had worked. I also told the charge nurse about the delay. When I returned she was
    dozing, and he felt able to go get some dinner.
  residency: >-
    On my pediatric rotation, a father blew up after his son's third IV attempt, and I started quoting policy.
    My preceptor stepped in and simply said, "That was awful to watch." Later she told me to name the feeling
    before any facts. When he got angry about a lab draw that afternoon, I listened, said I could see how hard
    it was, and asked my preceptor about numbing cream and child life. He held his son through it and thanked
    us. I still tense up, so when a residency seminar role-plays an angry parent, I'll volunteer.
  experienced: >-
    As charge, I met with a wife who was threatening to call a lawyer because three doctors had told her three
    different things. I took her to the conference room, listened, and agreed that it wasn't acceptable. With
    the patient's permission, I set up a meeting with all three services that afternoon and had them name one
    physician to call her daily. I informed my manager and coached the bedside nurse, who'd been avoiding the
    room. I checked in each shift I worked. By discharge she was bringing us her questions calmly.
makeover:
  weak: >-
    Families can be harder than the patients. One man was mad that nobody told him his dad had been moved to
    our floor. I explained that it happened before my shift and we were really busy. He eventually settled
    down. You can't please everyone.
  improved: >-
    In my practicum, a man arrived furious because he'd walked into his father's old room and found an empty
    bed. No one had told him about the transfer. I listened, and he said that for a minute he'd thought his
    dad was dead. I told him that must have been terrifying and that I was sorry. I took him straight in, and
    with his father's okay, my preceptor and I went over the plan. I corrected his contact number, told the
    charge nurse about the missed call, and came back an hour later. By then he was relaxed and asking about
    therapy.
rubric:
  - id: listening
    label: Listens first
    weight: 0.35
    ten:
      - point: Say what one particular family member was angry about
        ask: Who was upset, and why?
      - point: Hear the family member out
        ask: How did you let them have their say?
      - point: Acknowledge their feelings or apologize for what went wrong
        ask: What did you say to them?
    zero: Gets defensive or blames other staff
    fails:
      - Insulting or threatening a family member
      - Lying to the family about what happened
  - id: action
    label: Addresses the problem
    weight: 0.35
    ten:
      - point: Describe a specific step you took to address the complaint
        ask: What did you do about it?
      - point: Bring in the right person, such as the nurse, charge nurse or provider
        ask: Who else did you involve?
    zero: Listens but does nothing about the complaint
    adds:
      experienced:
        ten:
          - point: Act to keep it from recurring, such as with a plan or regular updates
            ask: How did you keep it from happening again?
  - id: trust
    label: Rebuilds trust
    weight: 0.3
    ten:
      - point: Make sure the family gets an explanation or update
        ask: How did they find out what was happening?
      - point: Say how the family member responded in the end
        ask: How were they by the end?
    zero: Avoids the family afterward or gives no outcome
