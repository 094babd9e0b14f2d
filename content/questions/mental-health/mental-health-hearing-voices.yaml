prompt: >-
  A frightened patient says that voices are talking to him and asks, "You hear them too, don't you?" What do
  you say and do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    psych,
    hallucinations,
    psychosis,
    schizophrenia,
    command hallucinations,
    therapeutic communication,
    reality orientation,
    behavioral health,
  ]
model: >-
  I'd say, "I don't hear them, but I believe that you do, and it sounds frightening." I want to be truthful
  without getting into an argument about what's real. I'd tell him he's safe here and that I'll stay, give him
  some room, keep my sentences short, and avoid touching him. Then I'd ask what the voices are saying, and
  specifically whether they're telling him to hurt himself or anyone else. If they are, I'd ask whether he
  feels he has to obey, stay with him, and get the charge nurse and the provider right away. I'd also want to
  know if this is new for him, because if it is, I'm checking vitals and thinking about delirium, withdrawal
  or a medication. After that I'd ask what's helped before. Lots of people have their own methods, like
  headphones, walking or humming. I'd move us away from the television, offer his as-needed medication if
  one's ordered, and check back to see if it eased. I'd chart what he heard in his own words.
models:
  student: >-
    I'd say, "I don't hear them, but I believe that you do, and it sounds frightening." I want to be truthful
    without getting into an argument about what's real. I'd give him some room, keep my sentences short, and
    avoid touching him. Then I'd ask what the voices are saying, and specifically whether they're telling him
    to hurt himself or anyone else. Whatever he answered, I'd stay with him where staff can see us and ask
    someone to bring his nurse, urgently if there's any talk of harm. I'd give her his exact words, since
    she's the one to assess him and decide about medication. While we waited, I'd remind him that he's in the
    hospital and I'm right here, and ask what's helped before. Lots of people have their own methods, like
    headphones, walking or humming. I'd move us away from the television, and later I'd check back to see if
    it had eased.
sharper: >-
  "No, I don't hear them. I can see they're scaring you, though, and I'll stay." Then I'd treat him as the
  expert, since he may have lived with these voices for years. I'd ask what they're saying, whether they're
  ordering him to hurt himself or someone else, and then, "How is today different from a usual day?" One man I
  cared for heard insults all the time and coped. What had changed that day was that the voice had started
  giving instructions, and he wasn't sure he could keep refusing. A checkbox for hallucinations would've
  looked the same both days. That kind of change goes straight to the charge nurse and provider, with a look
  at his vitals and medications for a cause. Then I'd ask what usually turns the volume down, and we'd do that
  together somewhere quiet.
sharperMove: It asks how today differs from the patient's usual voices, which uncovers the change in risk.
avoid:
  - trap: Saying you hear them too, to comfort him
    panelHears: You would lie to a patient who is trying to work out what is real.
  - trap: Telling him that the voices are not real
    panelHears: You would argue until he stops telling you what he hears.
  - trap: Distracting him without asking what the voices say
    panelHears: You would miss a command to harm someone.
versions:
  student: >-
    On my psych rotation, a man asked me almost exactly that while we were folding towels. I said, "I don't,
    but I can tell it's upsetting you. What are they saying? Is it anything about hurting yourself or someone
    else?" He said they were calling him worthless. I kept my voice quiet, stayed where staff could see us,
    and asked a tech to get his nurse. I repeated his words to her so she could assess him. He'd told me
    earlier that talking about baseball helped, so that's what we did until she came.
  newGrad: >-
    I'd tell him honestly that I don't, and that I can see he's scared. In my med-surg practicum, a man three
    days into his stay heard people threatening him from the hallway. I asked if they were telling him to harm
    anyone, and they weren't, but he had no psychiatric history, and he was sweaty and shaking with a fast
    pulse. I turned off the television, had an aide stay with him, and got my preceptor, and we called the
    provider immediately. It was alcohol withdrawal. So I always ask whether voices are new, and I take
    vitals.
  residency: >-
    I'd say that I don't hear them and that it must be exhausting, then ask what they're saying and whether
    they're telling him to hurt anybody. I'd get my preceptor for any command or change, and help him find a
    quiet spot. In school we wore headphones playing simulated voices while trying to fill out a form, and I
    couldn't follow a single long question. My instructor had been telling me to use fewer words, and I
    finally understood. In residency I want to get skilled at judging how likely someone is to act on a voice.
  experienced: >-
    I say no, and that I believe he does. One patient admitted that a voice was telling him his roommate was
    poisoning him and he should strike first. I asked how hard it was to resist, and he said harder every
    night. I moved the roommate, increased his observation and called the psychiatrist to recommend a
    medication review, since he'd been spitting out a pill that made him stiff. Together we wrote a plan with
    music and evening walks, and I showed our techs how to ask about the voices. He began coming to us when
    they got loud.
makeover:
  weak: >-
    I know you're supposed to reorient them to reality. I had a patient who heard people talking in the vents,
    and I told him he was in the hospital and there was nobody there. Then I tried to change the subject and
    get him to go to lunch.
  improved: >-
    A patient asked if I heard the people talking in the vents. I said, "I don't, but I can see it's
    frightening you." I asked what they were saying, and whether they wanted him to hurt himself or anyone
    else. They didn't, but they were louder than usual and he hadn't slept. I checked his vitals and told the
    charge nurse and the provider about the change. He said music sometimes helped, so we found headphones and
    a quiet table for lunch. When I checked back an hour later, he said they'd faded some.
rubric:
  - id: honesty
    label: Is honest and kind
    weight: 0.35
    ten:
      - point: Tell him that you do not hear the voices
        ask: How do you answer his question?
      - point: Acknowledge how frightening or real it is for him
        ask: What do you say about how he feels?
    zero: Plays along, argues with him or brushes it aside
    fails:
      - Mocking the patient for hearing voices
  - id: risk
    label: Checks for danger
    weight: 0.35
    ten:
      - point: Ask what the voices are saying
        ask: What do you want to know about the voices?
      - point: Check whether he may harm himself or others, such as on the voices' command
        ask: What safety question do you ask?
    zero: Never asks about what he hears
    fails:
      - Ignoring voices that command him to harm someone
    adds:
      experienced:
        ten:
          - point: Say how you would step up care for dangerous commands, such as staying with him
            ask: What changes if the voices tell him to do harm?
  - id: role
    label: Supports and follows up
    weight: 0.3
    ten:
      - point: Help him cope, such as with a quiet space, music or company
        ask: What could help him right now?
      - point: Pass on what he is experiencing, such as to the nurse, provider or chart
        ask: Who needs to know?
    zero: Leaves him alone with it and tells no one
    adds:
      student:
        ten:
          - point: Stay with him while the nurse is brought in
            ask: Where are you until the nurse comes?
      licensed:
        ten:
          - point: Consider his medication, such as an ordered as-needed dose
            ask: What treatment might he have available?
