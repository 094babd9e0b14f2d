prompt: What's the hardest situation you've faced in patient care so far, and how did you deal with it?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    challenging situation,
    toughest shift,
    stressful,
    stress,
    difficult case,
    resilience,
    under pressure,
    coping,
  ]
model: >-
  It was a night in my preceptorship with a man in alcohol withdrawal. He'd been joking with me at the start
  of the shift, and by two he was drenched, shaking and sure there were people in the ceiling. What made it
  hard was that I was frightened of him and frightened for him at the same time. I stayed near the door, kept
  my voice slow, and called my preceptor in. I told her his heart rate and withdrawal score had both jumped
  and that I thought he needed more than we could give on the floor. We treated him per the protocol, called
  the provider, and kept seizure precautions in place. I kept telling him where he was until he transferred to
  intensive care. He recovered. I shook for a while afterward, and my preceptor and I talked it through before
  I drove home. I know now that I can think while I'm scared, and I call at the first rise in a score.
models:
  student: >-
    It was a morning in clinical with a man in alcohol withdrawal. He'd been joking with me at breakfast, and
    by eleven he was drenched, shaking and sure there were people in the ceiling. What made it hard was that I
    was frightened of him and frightened for him at the same time. I stayed near the door where I could see
    him, pressed the staff assist button, and told his nurse exactly what had changed and when. While she
    assessed and treated him, she asked me to dim the lights and keep talking. So I kept my voice slow and
    told him over and over where he was, until he transferred to intensive care. He recovered. I shook for a
    while afterward, and my instructor and I talked it through before I drove home. I know now that I can
    think while I'm scared, and I report the first small change I see.
  experienced: >-
    It was a night on our medical floor with a man in alcohol withdrawal. He'd been joking with me at the
    start of the shift, and by two he was drenched, shaking and sure there were people in the ceiling. What
    made it hard was that I was frightened of him and frightened for him at the same time. I stayed near the
    door, kept my voice slow, and had a colleague cover my other patients. His heart rate and withdrawal score
    had both jumped despite the protocol, and I judged that he needed more than we could give. The resident
    wanted to wait an hour, so I called a rapid response and kept seizure precautions in place. I kept telling
    him where he was until he transferred to intensive care. He recovered. Afterward I sat down with our aide,
    who was as shaken as I was. That night taught me to trust a trend, and I now ask about a higher level of
    care as soon as treatment stops holding someone.
sharper: >-
  A man I'd been joking with at seven was in severe alcohol withdrawal by two, hallucinating and trying to
  climb out of bed. The hardest part lasted about five seconds. I was in the doorway, scared, and I caught
  myself thinking I could wait and rescore him later, so I wouldn't look like I was overreacting. I pressed
  the staff call button. When the charge nurse came, I gave her his heart rate and score and said I thought he
  needed a higher level of care. We followed the protocol and called the provider, and I kept reorienting him
  until he moved to intensive care, where he recovered. She and I debriefed that morning, and I told her about
  those five seconds. She said every nurse has them. These days, when I notice I'm worried about looking
  foolish, I take it as my cue to call.
sharperMove: It narrows a dramatic night to the one moment of choice, where the panel can see your character.
avoid:
  - trap: Telling the goriest story you have, with no part for yourself
    panelHears: You were a spectator and you enjoy the drama.
  - trap: Choosing something minor, like a long day on your feet
    panelHears: You haven't been tested, or you won't tell us about it.
  - trap: Picking an event you still can't talk about steadily
    panelHears: You may not have had support in working through it.
versions:
  student: >-
    A resident I cared for as an aide had dementia and asked for her husband every evening. He'd died years
    before. Watching her panic was the hardest thing I've done, because I didn't want to lie and the truth
    broke her heart each time. I told the nurse I didn't know what to do. She checked her for pain and showed
    me how to respond to the feeling. I'd say, "You miss him. How did you two meet?" She usually settled
    within minutes. I learned to ask for guidance before I'm at my wit's end.
  newGrad: >-
    Helping with daily dressing changes for a burn patient about my own age was the hardest. Causing that much
    pain was awful for me. On the second day he was shaking before we'd even started, and I told my preceptor
    I didn't think we should go on with the same plan. We paused and called the provider, who changed his
    premedication, and he was able to get through it talking about baseball. I debriefed with my instructor
    that week. I found out that my distress can be useful information if I say it out loud.
  residency: >-
    On my pediatric rotation I cared for a toddler whose injuries were being investigated as abuse, with the
    parents in the room. I was so angry that I could barely look at them. I stepped out and told my
    instructor. She reminded me that the report was made, and that my job was good care and objective notes.
    With the nurse's okay, I went back and included them in his bath, and he calmed down and ate. I learned I
    can act fairly while feeling a lot. I want a residency with regular debriefing, so I keep getting better
    at that.
  experienced: >-
    We spent three weeks giving aggressive treatment to a woman who was clearly dying, while her sons couldn't
    agree on stopping. The hard part was feeling that my care was hurting her, and watching younger nurses ask
    not to have her. I requested an ethics consult, got palliative care to a family meeting, and described to
    the sons what her days were like. They chose comfort care, and she died with both of them there. I
    organized a staff debrief afterward. I now ask for that meeting in the first few days.
makeover:
  weak: >-
    Probably when a patient started bleeding really badly after surgery. There was blood everywhere and people
    were running in and out. It was super intense and I'll never forget it. But that's nursing, and you just
    have to be strong and keep going.
  improved: >-
    In my practicum I pulled back a blanket and found a post-op patient's dressing soaked through with blood.
    It was hard because she was awake and asking me if she was dying, and I was scared too. I held pressure,
    called for my preceptor and said we needed rapid response. While the team worked, I stayed at her head and
    told her each thing that was happening. She went back to surgery and did well. I talked it over with my
    preceptor afterward, and I learned that having one clear job steadies me. I also look under the blanket on
    every check.
rubric:
  - id: difficulty
    label: Names what was hard
    weight: 0.3
    ten:
      - point: Describe one specific, serious situation
        ask: What happened?
      - point: Say what made it hard for you
        ask: Why was this one so hard?
    zero: Gives a trivial example or only dramatic details
    fails:
      - Abandoning a patient in danger without getting anyone to help
  - id: action
    label: Acts in the moment
    weight: 0.4
    ten:
      - point: Describe what you yourself did for the patient or family
        ask: What did you do?
      - point: Turn to someone else for help or support, during it or afterward
        ask: Who did you bring in or lean on?
    zero: Only watches or never says what you did
    adds:
      experienced:
        ten:
          - point: Describe a judgment you made as the nurse, such as escalating or advocating
            ask: What call did you make yourself?
  - id: reflection
    label: Grows from it
    weight: 0.3
    ten:
      - point: Say how the situation ended
        ask: How did it end?
      - point: Name what it taught you about yourself or your practice
        ask: What has stayed with you?
    zero: Ends with no outcome or lesson
