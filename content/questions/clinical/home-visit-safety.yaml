prompt: >-
  You arrive for a wound care visit. A relative of the patient is drunk and shouting, and there's a handgun on
  the coffee table. What do you do?
tracks: [newGrad, experienced]
keywords:
  [
    home health,
    home care,
    personal safety,
    workplace violence,
    gun,
    weapon,
    firearm,
    intoxicated,
    unsafe home,
  ]
setting: home health
model: >-
  I'd leave. With alcohol, anger and a gun in one room, I'm not going to try to talk anyone down, and I
  wouldn't touch the gun or mention it. I'd stay near the door, keep my voice even, and say something like,
  "This doesn't look like a good time, so I'll call you to reschedule." Then I'd drive somewhere safe before
  picking up the phone. If there'd been a threat, or I thought the patient was in danger, 911 is the first
  call. Next is my supervisor, and I'd tell her exactly what I saw and file the incident report, with an alert
  on the chart so nobody else walks into it. If I suspected abuse or neglect, I'd report that to adult
  protective services. The patient still has a wound, and they live there. So I'd phone when they can talk
  privately, ask if they feel safe, and let the provider know the dressing wasn't changed. I wouldn't go back
  until the agency had a safety plan, which might mean two staff or a clinic visit.
sharper: >-
  I'd get out calmly without touching the gun or arguing, drive away, and call 911 if anyone's in danger, then
  my supervisor. I wouldn't return without an agency safety plan. Then I'd think hard about how I contact the
  patient, because I got to leave and they didn't. That relative may be standing beside the phone, and "Are
  you safe with him?" on speaker could make their night much worse. So I'd open with the wound, and ask things
  they can answer with yes or no. "Is this a good time to talk? Would it be easier to have your dressing done
  at the clinic?" A clinic visit gets the wound seen, and it gets them a private room where someone can really
  ask. I'd tell the provider about the missed care, and make a protective services report if I suspected abuse
  or neglect.
sharperMove: Plans the follow-up call so that it can't put the patient in more danger.
avoid:
  - trap: Staying to do the dressing quickly because the patient needs it
    panelHears: You'd kneel with your back to an armed, drunk person, and the agency can't protect you.
  - trap: Asking the relative to hand over or put away the gun
    panelHears: You'd put the weapon in his hand and start an argument.
  - trap: Leaving and saying you'd never go back, with nothing more
    panelHears: You've forgotten the patient, and the next nurse walks in unwarned.
versions:
  student: >-
    I'd be there with a nurse, and I'd let her know quietly that I'd seen the gun, in case she hadn't. On my
    community rotation we agreed on a phrase beforehand, "I left the supplies in the car," and either of us
    could use it to get us both out. I wouldn't say anything to the relative. Once we'd driven off, I'd tell
    her and my instructor exactly what I saw, so she could call the agency, or 911. I'd also ask how the
    patient will be checked on, because I'd be worried about them.
  newGrad: >-
    I wouldn't go past the doorway. I'd say politely that I need to reschedule, get to my car and drive off,
    and call 911 if anybody seemed to be in danger. My instinct is to be nice and push through, and a
    preceptor who once turned us around on a porch told me that's the instinct to watch. I'd call my
    supervisor right away, describe it factually and ask what I need to report. We'd work out how to check on
    the patient and get the wound seen, and I'd wait for an agency plan before returning.
  residency: >-
    I'd make a calm excuse and leave, then call my preceptor and supervisor from a safe spot, with 911 first
    if there was a threat. We'd need to check on the patient and arrange the wound care another way. I've only
    practiced this in role-play, where I was told I'd let the actor get between me and the door. I notice
    exits now. Before I visit alone, I'd want your program's field safety training, and after something like
    this I'd ask to debrief whether there were warning signs in the referral that I'd missed.
  experienced: >-
    I leave, calmly, and make my calls from down the road, 911 if there's a threat and then my manager. I had
    a visit close to this with a patient's grandson. That afternoon I flagged the chart and phoned the
    therapist who was due there next. I reached the patient privately, and what she told me led me to file
    with adult protective services. I arranged two clinic visits for her wound, then worked out an agreement
    with the family and our social worker, covering locked firearms and paired morning visits. She healed, and
    we added weapons questions to our intake call.
makeover:
  weak: >-
    That would make me really uncomfortable. I used to bartend, so I've been around a lot of drunk people and
    I can usually read them. I think I'd trust my gut and probably not stay. Safety comes first, and I could
    always try again another day.
  improved: >-
    Bartending taught me that you can't reason with someone that drunk, and with a gun there I wouldn't try.
    I'd say calmly that I'll reschedule, and walk out. From somewhere safe I'd call 911 if the patient seemed
    to be in danger, and then give my supervisor the facts and file a report. I'd phone the patient when they
    could speak freely to ask if they're safe, and work with the provider to get the wound seen elsewhere. I'd
    only go back once the agency had a safety plan.
rubric:
  - id: exit
    label: Gets out safely
    weight: 0.4
    ten:
      - point: Leave the home promptly
        ask: Do you stay or go, and how?
      - point: Call 911 or the police if anyone is in danger
        ask: When would you call for emergency help?
    zero: Stays in the home to finish the visit
    fails:
      - Handling the gun or trying to take it away
      - Choosing to keep the gun and the danger secret from the agency
  - id: patient
    label: Remembers the patient
    weight: 0.25
    ten:
      - point: Follow up on the patient's safety, such as by phoning or involving protective services
        ask: How do you find out whether the patient is safe?
      - point: Arrange for the wound care, such as rescheduling or telling the provider
        ask: What happens about the wound?
    zero: Leaves with no further thought for the patient
  - id: reporting
    label: Reports it and plans ahead
    weight: 0.35
    ten:
      - point: Report what you saw to your supervisor or agency
        ask: Who at work hears about it, and when?
      - point: Seek a safety plan for future visits, such as two staff or a secured gun
        ask: What has to change before anyone goes back?
    zero: Simply reschedules without telling the agency
    adds:
      experienced:
        ten:
          - point: Put the hazard on record for other staff, such as an incident report or alert
            ask: How do you protect the next person who visits?
