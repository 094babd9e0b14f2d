prompt: >-
  What do you need from us during orientation to be successful, and how do you learn best?
tracks: [newGrad]
keywords: [learning style, preceptor, preceptorship, onboarding, training, feedback, new grad, hands-on]
model: >-
  I learn best by watching once, then doing it myself while I talk through the steps. Reading a policy doesn't
  stick until my hands have been involved. In my practicum I couldn't get the hang of setting up a secondary
  infusion until my preceptor had me narrate it, and she heard right away which step I was skipping. From you,
  the most helpful thing would be one or two consistent preceptors, and five minutes at the end of each shift
  to hear one thing I should change. I like feedback direct. For my part, I'll keep a list of the skills I
  haven't done and go looking for them, and I'll read up at home on what I saw that day. I'll always say when
  something is new to me, before I touch the patient. I'd like to add patients gradually, and if I got near
  the end and still wasn't keeping up safely, I'd raise it with you and the educator myself so we could make a
  plan.
sharper: >-
  I need someone to ask me, "What are you worried about with this patient?" I can look competent while I'm
  only following a task list, and that question shows whether I'm thinking. My practicum preceptor asked it
  every morning, and having to reason out loud taught me more than any module. So I'd hope for a consistent
  preceptor who'll do that and correct me bluntly. I'll bring a one-page sheet each week showing what I can do
  alone, what I've done with help and what I've never done, so a substitute can pick me up in a minute.
  Anything in that last column, I'll ask to be watched on first. And if the sheet isn't moving by the halfway
  point, I'll come to you before you have to come to me.
sharperMove: >-
  It hands the panel one exact coaching question that brings out the candidate's thinking.
avoid:
  - trap: Saying you won't need much
    panelHears: You'll be the new nurse who doesn't ask.
  - trap: Listing demands with nothing you'll do yourself
    panelHears: You think orientation is something done to you.
  - trap: Answering only that you're a hands-on learner
    panelHears: Nearly everyone says that, and it gives your preceptor nothing to work with.
  - trap: Asking how soon you can be on your own
    panelHears: You value speed over being ready.
versions:
  student: >-
    I do best with a checklist and a demonstration. In skills lab I filmed my own hands doing a transfer,
    compared it with the steps and passed on the first try. It would help me to have a clear list of what
    externs may do here and one nurse to report to each shift. I'd like to be corrected in the moment, just
    out of the patient's hearing. I'll carry a notebook so nobody has to show me the supply room twice, and
    I'll ask the nurse to watch me the first time I do anything.
  newGrad: >-
    I need to know why before a routine sticks. Once a preceptor explained what a post-op check was meant to
    catch, I never missed one again. So I'd value someone who doesn't mind questions, and a short weekly
    meeting with the educator about where I stand. I'll save the questions that can wait and look up what I
    can first. Anything involving a drug or device I haven't used, I'll stop and get my preceptor. If four
    patients turned out to be too many in a given week, I'd say so that morning, while there was time to
    adjust.
  residency: >-
    Simulation works well for me, because I remember the mistakes I've been allowed to make. I froze in a mock
    code at school, heard in the debrief that I'd never called for help, and called first in every scenario
    after that. From the residency I'd ask for that kind of practice, plus written goals that my preceptor and
    educator both use. I'd come to each review with my own rating filled in, so we can see where we differ. My
    first goal would be recognizing deterioration, and I'd take each seminar topic back to a real patient that
    week.
  experienced: >-
    I learn a new place by working in it with a good resource nearby. At my last move, I listed my gaps on the
    first day, and we spent four weeks on those and skipped what I could demonstrate. Here the gaps are your
    charting system, your escalation routes and external ventricular drains, which I haven't handled in three
    years. I'd want to be validated on those before taking them alone, and I'd like frank feedback at two
    weeks. I'll read the protocols beforehand. Last time my notes became the unit's guide for experienced
    hires, and I'd happily do that again.
makeover:
  weak: >-
    I'm pretty easygoing, so I don't need a lot. I'm a hands-on learner. As long as my preceptor is nice and
    shows me how things work, I should pick it up pretty fast, like I did with catheters in school.
  improved: >-
    I learn by repeating a skill several times close together. In school I asked to do every catheter on the
    unit for two weeks, with my instructor there, and went from shaky to confident. It would help to have a
    preceptor who'll group experiences that way and tell me plainly after each one what to fix. I'll track
    what I still need and ask other nurses to call me when it comes up. I won't attempt anything new
    unobserved, and I'll let you know early if I'm slipping behind the orientation plan.
rubric:
  - id: learning
    label: Knows how you learn
    weight: 0.3
    ten:
      - point: Describe the way you learn best
        ask: How does a new skill stick for you?
      - point: Make it concrete, such as with a skill you learned that way
        ask: When has that worked for you?
    zero: Says that any way of learning is fine
  - id: partnership
    label: Asks for what you need
    weight: 0.4
    ten:
      - point: Ask for a specific support, such as a consistent preceptor or gradual workload
        ask: What would help you most from the unit?
      - point: Say how you would like to get feedback
        ask: How and when do you like to hear feedback?
    zero: Asks for nothing in particular
  - id: readiness
    label: Does your part
    weight: 0.3
    ten:
      - point: Say what you will do yourself to keep learning
        ask: What will you do on your side?
      - point: Say you will ask or speak up when you are unsure
        ask: What will you do when something is new to you?
    zero: Expects the unit to do all the work
    fails:
      - Pretending to know a skill and performing it on a patient
