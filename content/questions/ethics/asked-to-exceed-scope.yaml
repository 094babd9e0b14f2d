prompt: >-
  The unit is slammed. A nurse hands you a syringe and says, "You've done this in school. Can you push it for
  me while I see my other patient?" What do you do?
tracks: [student]
keywords:
  [scope of practice, IV push, nurse extern, student nurse, unlicensed, saying no, pressure, giving meds]
model: >-
  I'd hand it back and say, "I can't give that, I'm not allowed to push meds in this role. What else can I
  take off your plate?" It doesn't matter that I've practiced it in lab. I'm not licensed, I didn't draw it
  up, and if the patient reacted I wouldn't be the right person to be standing there. She can't make it okay
  by giving me permission, either. I know she's asking because she's swamped, so I'd try to be really useful.
  I could get vitals on her other patient, answer her lights, or find the charge nurse or another nurse to
  give it so the patient isn't left waiting. I'd let him know someone's on the way. Later I'd tell my
  instructor or extern supervisor what happened, just the facts, so everybody's clear on what I can do. If she
  kept pressing, I'd say no again in the same friendly voice and go get the charge nurse.
sharper: >-
  I wouldn't take the syringe. I'd say, "I can't push meds, I'm not licensed. Give me thirty seconds and I'll
  bring you a nurse who can, and then I'll get vitals on your other patient." Lab practice doesn't prepare me
  for a patient who stops breathing, and she still gets both problems handled. I also try to keep it from
  coming up. At the start of each shift I tell my nurse, "Here's what I'm cleared for. I can do vitals, blood
  sugars, baths and walks, and I can't give medications." Nurses work with students from several schools who
  all have different rules, so it's an easy thing to lose track of. Afterward I'd mention it to my instructor
  or supervisor, and if the nurse insisted, I'd go to charge right then.
sharperMove: It adds a start-of-shift habit that prevents the request, on top of refusing it well.
avoid:
  - trap: Saying you would do it if the nurse said it was okay
    panelHears: You think that permission can stretch your legal scope.
  - trap: Saying you would do it if you felt confident
    panelHears: The more you learn, the more dangerous you will be.
  - trap: Saying "That's not my job" and stopping there
    panelHears: You are safe but no help, and the patient is still waiting.
versions:
  student: >-
    Something like this happened at my aide job. A nurse who knew I was in school left a cup of pills and
    asked me to give them when the resident finished eating. I carried the cup back to her and said, "I can't
    give meds as an aide, even though I do with my instructor." I wouldn't have known if one needed holding. I
    offered to finish her vitals and come get her the minute he was done, so he got them on time. I told my
    supervisor afterward, and she reminded everyone what aides can do.
  newGrad: >-
    With a license I can push many medications, but I wouldn't give a syringe that someone else drew up and I
    can't verify. And some things are still beyond what I'm cleared for. If it were a sedative for a bedside
    procedure, I'd say, "I haven't been trained for sedation, so I can't. Let me watch your other patient
    while you do it." That keeps both people covered. If she couldn't stay, I'd get the charge nurse to find
    someone qualified, and later I'd ask when I could complete that competency.
  residency: >-
    I'd say, "I'm not signed off on that yet, and I didn't prepare it, so I can't. I'll grab my preceptor, and
    I can cover your lights." A patient shouldn't be my unsupervised first attempt. In capstone, a nurse asked
    me to silence and restart her pump while she was gowned up next door. I got my preceptor, who found the IV
    had infiltrated, and she told me to keep saying no like that. In residency I'd ask which medications need
    a sign-off, and arrange to give each one with my preceptor first.
  experienced: >-
    It still happens, just with different drugs. During a bedside procedure, a physician once handed me a
    syringe of an anesthetic and told me to push it. Our policy doesn't let floor nurses give that, and nobody
    was free to manage the airway. I said no, got anesthesia to come, and set up the monitor while we waited.
    Afterward my manager and I went over the policy with that service, and the requests stopped. I also tell
    our externs to come to me if anyone hands them a syringe, and I'll have that conversation for them.
makeover:
  weak: >-
    I'd want to help, because I'm a team player and I'd hate to look lazy. If it was just nausea medicine I'd
    probably know how, but I'm not sure we're supposed to. I guess I'd say I was a little nervous and see what
    she said.
  improved: >-
    I'd say, "I can't give that, even nausea medicine. It's outside my role as a student." Knowing the steps
    doesn't make me licensed, and I couldn't manage it if he had a reaction. I do want to help, so I'd offer
    to find another nurse to give it right away, and I'd sit him up and bring a basin and a cool cloth while
    he waits. Then I'd ask what else she needs that I'm allowed to do. Before the end of the day I'd tell my
    instructor about the request.
rubric:
  - id: refusal
    label: Says a clear no
    weight: 0.4
    ten:
      - point: Say plainly that you will not give the medication
        ask: What would you say to her?
      - point: Say what could go wrong, such as harm to the patient or the nurse's license
        ask: What is at stake if you push it?
    zero: Hesitates, or leaves the answer unclear
    fails:
      - Pushing the medication without being authorized to give it
      - Agreeing to let the nurse chart your action as her own
  - id: help
    label: Still helps
    weight: 0.3
    ten:
      - point: Offer to take on tasks that you are allowed to do
        ask: What could you do for her instead?
      - point: See that a licensed nurse gives the medication
        ask: How does the patient still get the dose?
    zero: Says no and walks away
  - id: scope
    label: Knows the limits of your role
    weight: 0.3
    ten:
      - point: Say that giving it is outside your role
        ask: Why isn't this yours to do?
      - point: Be ready to involve the charge nurse, your instructor or your supervisor
        ask: Who would you turn to if she insisted?
    zero: Thinks a nurse's permission makes it allowed
