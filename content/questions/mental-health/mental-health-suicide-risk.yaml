prompt: >-
  A patient who has been very depressed seems suddenly peaceful, gives away her books and tells you, "You
  won't have to worry about me much longer." What do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    psych,
    suicide,
    suicidal ideation,
    SI,
    self-harm,
    depression,
    one-to-one,
    sitter,
    C-SSRS,
    behavioral health,
  ]
model: >-
  That worries me a lot, because sudden calm, giving things away and words like those are warning signs of
  suicide. I'd sit down with her right then and ask, "Are you thinking about killing yourself?" Asking won't
  put the idea in her head. If she says yes, I'd thank her for telling me, and ask whether she has a plan,
  when, and whether she has anything she could use. I'd listen without arguing about all she has to live for.
  I wouldn't leave her alone, so I'd have a coworker get the charge nurse, and I'd notify the provider right
  away and ask about one-to-one observation. We'd check her room and belongings per policy, and I'd explain to
  her why. Even if she denied it, I'd report what I saw and keep her in sight until she'd been evaluated. I'd
  complete our risk assessment, chart her exact words, and make sure the next shift hears them too.
models:
  student: >-
    That worries me a lot, because sudden calm, giving things away and words like those are warning signs of
    suicide. I'd sit down with her right then and ask, "Are you thinking about killing yourself?" Asking won't
    put the idea in her head. If she says yes, I'd thank her for telling me and ask whether she has a plan.
    I'd listen without arguing about all she has to live for, and I wouldn't promise to keep it secret. I
    wouldn't leave her alone, so I'd use the call light or send someone for her nurse right away. I'd give the
    nurse her exact words and tell her about the books and the change in mood, even if she'd denied
    everything. The nurse does the full risk assessment and calls the provider. I'd expect one-to-one
    observation, and I'd help check the room for anything she could use, as the nurse directs.
sharper: >-
  I'd ask her straight out, and I'd plan for her saying no, because someone who's decided may not want to be
  stopped. I'd sit down and say, "Are you planning to kill yourself?" If she smiles and says she's fine, I'd
  go on, gently. "You gave away your books, and you said I won't have to worry much longer. I care what
  happens to you. What did you mean?" I'd ask about a plan and anything she's put aside, and I'd listen.
  Whatever she answers, she stays with me while a coworker gets the charge nurse, and we check her room. Then
  I'd tell the provider, "She denies it, and her behavior says otherwise. I'd like her seen now and on
  one-to-one." My note would carry her words and her actions, so nobody reads "denies suicidal ideation" and
  relaxes.
sharperMove: It plans for a denial and acts on the warning signs anyway.
avoid:
  - trap: Taking the brighter mood as a sign that treatment is working
    panelHears: You would miss one of the clearest warnings in psychiatric nursing.
  - trap: Asking, "You're not going to do anything silly, are you?"
    panelHears: You cannot say the word suicide, and you have told her which answer you want.
  - trap: Having her promise or sign a contract to stay safe
    panelHears: You rely on an outdated practice that does not protect her.
  - trap: Stepping out to find the charge nurse
    panelHears: You left her alone at the most dangerous moment.
versions:
  student: >-
    Those sound like goodbye signs to me, so I'd stay with her and ask, "Are you thinking about suicide?" I'd
    listen calmly, and I'd use the call light or ask someone passing to bring her nurse, so she isn't alone
    for a second. If she asked me not to tell, I'd say, "I care too much about your safety to keep this
    between us." I'd give the nurse her exact words and mention the books, and point out anything in the room
    that could be dangerous. The full assessment is the nurse's, and I'd tell my instructor as well.
  newGrad: >-
    In my practicum, a man who'd barely spoken all week thanked me for everything and tried to give me his
    watch. It felt like a farewell. I asked if he was planning to end his life, and how, and he told me he'd
    been saving his pills. I said I was glad he'd told me. I stayed while a tech got my preceptor and the
    charge nurse, and we called the psychiatrist at once. He went on one-to-one, the pills were removed, and
    he was checked in case he'd taken any. I charted what he'd said, word for word.
  residency: >-
    I'd treat it as a warning, stay with her, and ask whether she's thinking of killing herself and whether
    she has a way to do it. I'd have my preceptor come to us, and together we'd call the provider, raise her
    observation and clear the room. The first time I tried that question in simulation, I said "hurt
    yourself," and the actor truthfully said no, she didn't expect it to hurt. That feedback stuck. I'd like
    my first several risk assessments in residency observed, so I learn to hear what's underneath a polite
    answer.
  experienced: >-
    I've seen that calm, in a woman two days from discharge. I asked directly about suicide, and she
    eventually told me she planned to use her husband's gun once she got home. I listened, started constant
    observation under our protocol, had her room searched, and told the psychiatrist I thought the discharge
    should stop. It did. Over the next week we wrote a safety plan with her, and her husband moved the gun out
    of the house. A tech had noticed her giving things away and hadn't known it mattered, so I taught those
    signs to all our techs.
makeover:
  weak: >-
    That's kind of a strange thing to say, so I'd want to keep an eye on her. I'd tell her we all care about
    her and she has so much to look forward to. I'd encourage her to go to group, and I'd be sure to pass it
    along to the team.
  improved: >-
    Those words and the books tell me she may be planning suicide, so I'd ask now. "Are you thinking of ending
    your life? Have you thought about how?" I do care about her, and I'd show it by listening to the answer.
    Group can wait. I'd stay beside her and send someone for the charge nurse, and we'd call the provider
    immediately about a risk evaluation and constant observation. We'd remove anything she could use. When I
    passed it along to the team, it would be her exact words, in person and in the chart.
rubric:
  - id: ask
    label: Asks directly
    weight: 0.35
    ten:
      - point: Recognize her words and behavior as warning signs of suicide
        ask: What do these changes tell you?
      - point: Ask her directly whether she is thinking of killing herself
        ask: What do you ask her, in what words?
    zero: Takes it as improvement or only reassures her
    fails:
      - Promising to keep suicidal thoughts secret
    adds:
      licensed:
        ten:
          - point: Ask whether she has a plan or the means
            ask: If she says yes, what do you ask next?
  - id: protect
    label: Keeps her safe now
    weight: 0.35
    ten:
      - point: Make sure someone stays with her
        ask: Who is with her from now on?
      - point: Name a further precaution, such as one-to-one observation or removing dangerous items
        ask: What else keeps her safe?
    zero: Takes no immediate safety step
    fails:
      - Leaving her alone after she discloses a suicide plan
      - Waiting until the end of the shift to tell anyone
  - id: escalation
    label: Escalates at once
    weight: 0.3
    ten:
      - point: Alert the right person immediately, such as her nurse, the charge nurse or the provider
        ask: Who do you tell, and when?
      - point: Pass on what she said and did, in your report or the chart
        ask: What exactly do you report or record?
    zero: Keeps it to yourself or only charts it
    adds:
      experienced:
        ten:
          - point: Think ahead, such as keeping precautions despite a denial or briefing the next shift
            ask: How do you keep her safe beyond this conversation?
