prompt: When is restraint or seclusion justified, and what are your responsibilities once a patient is in it?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    psych,
    restraints,
    least restrictive,
    last resort,
    violent patient,
    patient rights,
    CMS,
    Joint Commission,
    behavioral health,
  ]
model: >-
  Only when someone's about to be seriously hurt and the gentler options have failed or there's no time for
  them. Being loud, refusing medication or short staffing doesn't qualify. Before that point I'd have tried
  talking, a quieter space and an offer of ordered medication. If a patient's swinging a chair at people
  anyway, I'd call the trained team, make sure everyone knows their role, and use the least restrictive thing
  that works. It needs a provider's order right away, that order is time-limited, and the patient has to be
  evaluated face to face within an hour. Someone watches continuously. I'd make sure he's never face down and
  nothing's pressing on his chest, and I'd check breathing, circulation and skin, and offer water and the
  toilet, as often as policy says. I'd tell him what we need to see to release him, and end it as soon as he's
  safe. Then I'd document it all and debrief with him and the staff about what could prevent another one.
models:
  student: >-
    Only when someone's about to be seriously hurt and the gentler options have failed, like talking, a
    quieter space or the nurse offering medication. Being loud, refusing treatment or short staffing doesn't
    qualify, and it's never a punishment. It takes a provider's order, which is time-limited, and a
    face-to-face evaluation. As a student I wouldn't make that decision or put hands on anyone. That belongs
    to the nurse and the trained team. Once a patient's in it, someone watches continuously. His breathing,
    circulation and skin get checked as often as policy says, and he's offered water and the toilet. I could
    help with those basics alongside the nurse, keep him covered, and tell her at once if his color or
    breathing changed. All of it gets documented. And it ends as soon as he's safe, even if there's time left
    on the order.
sharper: >-
  It's justified when there's immediate physical danger and talking, space and offered medication haven't
  worked. And from the moment it starts, my job is getting him out. With the charge nurse and team there, I'd
  get the order and the face-to-face evaluation within the hour, and keep him off his stomach and constantly
  observed, with breathing and circulation checks per policy. Then I'd give him the way out in words he can
  use. "When you've stopped trying to hit, and you can tell me you won't go after him, these come off." At
  every check I'd ask myself whether I'd put him in restraints as he is right now. If I wouldn't, he comes
  out, however much time's left on the order. He doesn't owe us an apology first. Afterward I'd chart it and
  ask him what we could've done earlier.
sharperMove: It gives a test for release at every check, asking whether you would restrain the patient as he is right now.
avoid:
  - trap: Listing refusal, rudeness or disruption as reasons
    panelHears: You would use restraint as punishment.
  - trap: Mentioning an as-needed restraint order
    panelHears: You do not know that each episode needs its own order.
  - trap: Ending your answer once the restraints are on
    panelHears: You do not realize that this is when patients die.
  - trap: Saying you would never restrain anyone
    panelHears: You may freeze when someone is being assaulted.
versions:
  student: >-
    It's a last resort for when someone's in immediate danger and calmer approaches haven't worked. As a
    student I wouldn't take part in a hold or apply anything. I saw one seclusion on my rotation, after a
    patient attacked his roommate, and my job was to get staff and keep the other patients in the group room.
    What stayed with me was that someone watched him every second, checking his breathing and offering water,
    and the door opened as soon as he was safe. If I ever saw a restrained patient struggling to breathe, I'd
    shout for the nurse.
  newGrad: >-
    In my practicum, a woman was slamming her head into the wall, and neither talking nor an offer of
    medication reached her. That was imminent harm, so the charge nurse led the team in restraining her. My
    preceptor got the order right away, and the provider examined her, head injury included, within the hour.
    We had her on constant observation, and did the breathing, circulation and neuro checks together. I kept
    telling her what would let us take them off. She was out in forty minutes, and we talked that evening. As
    the nurse, I'd make those calls myself.
  residency: >-
    Only for immediate danger, after the less restrictive things have failed, and with an order, constant
    monitoring of breathing and circulation, and release at the first safe moment. I know the rules, but I've
    never had to make the call. A peer specialist told our class what being restrained was like, and that the
    worst part was nobody speaking to her. I'd want to be the one who keeps talking. I'd complete your
    hands-on training before joining a hold, do my first episodes beside my preceptor, and ask in each debrief
    what earlier sign I missed.
  experienced: >-
    My threshold is imminent injury that we can't head off any other way. The last time, a man had torn down a
    door panel and was going after a peer. I led the team, assigned one nurse solely to his breathing, and got
    the order and the face-to-face. He was under constant observation, and I released him at twenty-five
    minutes, although some staff wanted longer. In the debrief he told us that being surrounded sets him off.
    We changed his plan and he had no more episodes. Reviewing every event that way has cut our restraint
    hours by a third.
makeover:
  weak: >-
    Nobody likes using restraints, but sometimes you have to when a patient's really out of control. I saw it
    once with a man who was throwing things. There's a lot of paperwork, and you have to keep an eye on them.
    I'd just follow whatever the hospital's policy is.
  improved: >-
    I saw it once, with a man who was throwing chairs at other patients after talking and an offer of
    medication had failed. That's the bar, immediate danger with nothing gentler left. As his nurse I'd call
    the charge nurse and the trained team, get a time-limited order right away, and make sure he's evaluated
    in person within the hour. He'd be watched continuously, and I'd check his breathing and circulation and
    offer fluids and toileting. I'd release him the moment he could be safe, then document what we'd tried and
    ask him how it felt from his side.
rubric:
  - id: threshold
    label: Treats it as a last resort
    weight: 0.3
    ten:
      - point: Limit it to immediate danger to the patient or others
        ask: When is it justified?
      - point: Say that less restrictive options come first
        ask: What has to be tried before it?
    zero: Gives no clear threshold for using it
    fails:
      - Using restraint or seclusion as punishment or for staff convenience
  - id: care
    label: Protects the patient during it
    weight: 0.4
    ten:
      - point: Say that the patient is closely monitored, such as for breathing and circulation
        ask: What gets watched and checked?
      - point: Cover basic needs, such as fluids, toileting or movement
        ask: What care does the patient still need?
      - point: Say that it ends as soon as the patient is safe
        ask: When does it stop?
    zero: Says nothing about care once it has started
    fails:
      - Leaving a restrained patient unmonitored
      - Keeping a patient face down or pressing on the chest or neck
  - id: role
    label: Follows the rules
    weight: 0.3
    ten:
      - point: Say that it needs a provider's order
        ask: Who has to authorize it?
    zero: Mentions no order or record
    adds:
      student:
        ten:
          - point: Keep to a student's part, such as observing and reporting to the nurse
            ask: What is your part as a student?
      licensed:
        ten:
          - point: Document the episode
            ask: What goes in the chart?
      experienced:
        ten:
          - point: Debrief afterward with the patient or the team
            ask: What do you do once it is over?
