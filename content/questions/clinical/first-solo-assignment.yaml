prompt: >-
  It's your first shift off orientation. You have five patients, your preceptor isn't working, and by
  midmorning you're behind and one patient just doesn't look right to you. What do you do?
tracks: [newGrad]
keywords:
  [
    new grad,
    prioritization,
    time management,
    asking for help,
    gut feeling,
    falling behind,
    overwhelmed,
    on your own,
  ]
model: >-
  The patient who doesn't look right comes before my schedule. I'd go in, get a full set of vitals and do a
  focused assessment, and compare it with report and the overnight trend. Then I'd ask my charge nurse to come
  look with me, even if the numbers are normal. I'd say, "I can't put my finger on it, but he's quieter and
  breathing faster than at seven." If we find a change, I call the provider, and if he's sliding, rapid
  response. I'd also tell her plainly that I'm behind, and ask for something specific, like having someone
  give one patient's insulin and antibiotic. Baths and routine teaching can move to the afternoon, and I
  wouldn't rush my medication checks to make up time. I expect that day to be hard, so at the start of it I'd
  have told the charge nurse it's my first one alone, and asked which nurse I should take questions to.
sharper: >-
  I'd assess that patient first, get vitals and ask the charge nurse to look with me, then call the provider
  or rapid response if there's a change. I'd ask for help with the timed meds and let the routine things wait.
  The real risk that day is that I'll want to prove I was ready, and that'll make me slow to speak. So I'd
  decide ahead of time. At seven I'd tell the charge nurse, "It's my first shift on my own. Could you stop by
  at ten whether or not I've called? And if I say I'm fine, ask what's overdue." I'd also set myself a rule
  that if I've wondered twice about a patient, I say it out loud to someone. Then, when midmorning comes,
  getting her to the bedside is just something we'd already agreed on.
sharperMove: Names the urge to prove yourself and sets up a check-in beforehand that defeats it.
avoid:
  - trap: Finishing the med pass before going back to that patient
    panelHears: The task list outranks your own warning signal.
  - trap: Saying you'd want to show you can handle it alone
    panelHears: You'd put looking capable ahead of a sick patient.
  - trap: Texting your preceptor at home for advice
    panelHears: You skip the people who can see the patient, and you may share details you shouldn't.
versions:
  student: >-
    I haven't had a solo shift as a nurse, but I remember my first as an aide. I was three baths behind when I
    noticed a resident who always chatted was just staring at her tray. I stopped, took her vitals and got the
    nurse, even though all I could say was that she seemed different. She had pneumonia. I also admitted I was
    behind, and another aide took one of my baths. As an extern I'd do the same, going to the nurse with what
    I noticed and letting her assess.
  newGrad: >-
    I'd go see that patient, get vitals and ask the charge nurse for a second set of eyes. In my last
    practicum week I ran the whole assignment, and a woman kept saying she felt funny, with normal numbers. I
    nearly kept quiet. When I did speak up, we found her pulse had turned irregular and called the provider.
    So I'd trust that feeling. I'd tell the charge nurse I'm an hour behind, ask if someone can take two
    time-critical meds, and push the rest back. Being off orientation doesn't mean I've stopped needing
    people, and I'd line up a go-to nurse that morning.
  residency: >-
    I'd assess the patient who worries me and get my charge nurse or the residency's resource nurse to the
    bedside, then notify the provider of any change. I'd ask for a hand with the medications that can't be
    late. One reason I want a year-long program is that the support continues past that first solo day. I kept
    a journal in my capstone, and my instructor showed me that I always fell behind at the same point in the
    morning. I'd write this shift up too, and bring it to my mentor and cohort to work out what to change.
  experienced: >-
    On my first shift alone at a new hospital, I'd assess the worrying patient, call the provider with what I
    think is happening, and hand off my timed meds. These days I'm more often on the other side of it. When
    I'm in charge and someone's newly off orientation, I give them a lighter group and come by at ten to ask,
    "Who are you least sure about?" One new nurse said her patient just seemed gray. We assessed him together,
    I had her make the call, and he turned out to be bleeding. She precepts now.
makeover:
  weak: >-
    I'm sure I'd be overwhelmed, but I'd take a deep breath and remind myself that I was trained for this. I
    had a crazy day like that in my practicum and I got through it. I'd keep an eye on that patient and do my
    best to catch up.
  improved: >-
    I had a day like that in my practicum, and what got me through was stopping to see the patient who worried
    me. So I'd go there first, get vitals and assess, and ask my charge nurse to look too. If anything had
    changed, I'd call the provider. I'd also tell her I'm behind and ask whether someone could get my pre-op
    patient ready on time, while the discharge paperwork waits. And I'd have picked out an experienced nurse
    that morning to bring my questions to.
rubric:
  - id: worrying-patient
    label: Puts the worrying patient first
    weight: 0.4
    ten:
      - point: See the patient who looks wrong before catching up on tasks
        ask: What comes first, and why?
      - point: Assess that patient, such as with a set of vital signs
        ask: What do you check when you go in?
    zero: Keeps working the task list and only plans to keep an eye out
    fails:
      - Hiding a concern about a patient in order to look capable
      - Skipping medication checks or charting undone care to catch up
  - id: workload
    label: Recovers the shift
    weight: 0.25
    ten:
      - point: Ask for help with your other patients or tasks
        ask: Who can take something off your list?
      - point: Reprioritize the rest of your work, such as time-critical medications first
        ask: What can't be late, and what can wait?
    zero: Plans only to hurry or stay late
  - id: support
    label: Brings in support
    weight: 0.35
    ten:
      - point: Take your concern to the charge nurse or an experienced nurse
        ask: Who on the unit do you tell about this patient?
      - point: Call the provider or rapid response if you find a change
        ask: Who do you call if something has changed?
    zero: Tries to prove they can manage alone
