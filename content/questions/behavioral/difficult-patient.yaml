prompt: Tell me about a time you cared for a difficult patient. How did you handle it?
tracks: [student, newGrad, residency, experienced]
sample: true
keywords:
  [challenging patient, angry patient, rude, noncompliant, refusing care, demanding, de-escalation, patience]
model: >-
  The one I think of is a man with heart failure who'd refused his evening diuretic two days running and
  snapped at anyone who brought it up. When he told me to get out, I kept my voice low, said I could see he
  was fed up, and asked if I could come back in ten minutes. Then I sat down and asked what bothered him about
  that pill. It turned out it kept him up all night, and once he hadn't made it to the bathroom. He was
  humiliated. I checked his lungs and his weight, explained why the fluid worried me, and told him it was
  still his choice. I talked it over with my preceptor, and we asked the provider about earlier timing. She
  moved it to the afternoon, and I put a urinal within reach. He took it that day and the next, and he finally
  slept. I learned that one question can do more than two days of explaining.
models:
  student: >-
    The one I think of is a man on my rehab rotation who refused to get up for breakfast and snapped at anyone
    who tried. When he told me to get out, I kept my voice low, said I could see he was fed up, and asked if I
    could come back in ten minutes. Then I sat down and asked what bothered him about the dining room. It
    turned out that earlier in the week he hadn't made it to the bathroom, in front of everyone. He was
    humiliated. I asked if I could share that with his nurse, and she and I made a plan. I'd help him to the
    toilet right before the meal and seat him near the door. He went that morning, and the next week he was
    saving a place for another patient. It taught me that there's usually a reason behind a no, and that I
    have to ask for it.
  experienced: >-
    The one I think of is a man with heart failure who'd refused his evening diuretic two days running and
    snapped at anyone who brought it up. When he told me to get out, I kept my voice low, said I could see he
    was fed up, and asked if I could come back in ten minutes. Then I sat down and asked what bothered him
    about that pill. It turned out it kept him up all night, and once he hadn't made it to the bathroom. He
    was humiliated. I checked his lungs and his weight, explained why the fluid worried me, and told him it
    was still his choice. I called the provider and recommended earlier timing. She moved it to the afternoon,
    and I put a urinal within reach and passed the plan on to nights. He took it that day and the next, and he
    finally slept. Years at the bedside have taught me that one question usually does more than two days of
    explaining.
sharper: >-
  In report I was told my heart failure patient was noncompliant and rude. He'd refused his evening diuretic
  twice, and he threw me out for mentioning it. I'll admit I wanted to chart the refusal and stay away. I took
  a breath, went back, sat down and calmly asked what that pill was like for him. It kept him up all night,
  and once he'd wet the bed. I assessed him, explained my worry about the fluid, and said the decision was
  his. We called the provider, who moved it to the afternoon. He took it and slept through. That evening I
  left the word noncompliant out of my handoff. I told the night nurse that he was private about toileting and
  would take the pill if it came early. When I got back in the morning, she said he'd been her easiest
  patient.
sharperMove: It carries the discovery into handoff, so the patient loses the label and the next nurse benefits too.
avoid:
  - trap: Calling the patient crazy, drug-seeking or a frequent flyer
    panelHears: You label people, and the label will shape your care.
  - trap: Saying you've never found any patient difficult
    panelHears: You have had little patient contact or aren't being candid.
  - trap: Ending the story with getting your assignment changed
    panelHears: Your coworkers will inherit everyone you don't get along with.
  - trap: Presenting putting up with threats as good patient care
    panelHears: You won't set a limit or call for help before someone gets hurt.
versions:
  student: >-
    At the nursing home where I'm an aide, one resident yelled and pushed the washcloth away every morning. I
    stopped, stepped back and asked her quietly what was wrong. She said lifting her arm hurt. I hadn't known
    that, so I covered her up and went to tell the nurse exactly what she'd said. The nurse assessed her
    shoulder and started giving her ordered pain medicine before morning care. I also let her wash her own
    face first. Within a week she was chatting through most of her bath.
  newGrad: >-
    In my last rotation, a woman recovering from hip surgery rang every ten minutes and criticized whoever
    answered. I stayed friendly, checked her pain and orientation, and asked what the hardest part of the day
    was. She said she'd once waited so long for help that she didn't trust us to come. I ran an idea past my
    preceptor, then promised to be in at the top of every hour and wrote it on her whiteboard. I kept every
    visit. She rang twice the whole afternoon.
  residency: >-
    A young man with a leg wound swore at me when I came to do his dressing, and I answered by reciting why it
    mattered. That made it worse. My preceptor suggested I try one question and then keep quiet. I went back
    and calmly asked what the last change had been like. Someone had pulled the packing out dry. We timed it
    after his pain medicine and let him call the pauses, and he got through it. Explaining is still my first
    reflex, which makes de-escalation the residency class I need most.
  experienced: >-
    We had a long-stay patient with a spinal cord injury who cursed at staff and refused turns, and people had
    started avoiding him. I asked to be his primary nurse. I told him evenly that the name-calling had to
    stop, then asked what he wanted control over. Nearly everything, it turned out, since he'd lost so much.
    We wrote a daily schedule together, I asked for a psychology consult, and I briefed all shifts so we'd
    hold the same limits. He accepted his turns and went to rehab with intact skin.
makeover:
  weak: >-
    I had a patient who was just really rude and wouldn't get up to walk after surgery. Nothing made her
    happy. I tried to kill her with kindness and not take it personally, because you get people like that.
    Eventually she did it, and we got through the shift.
  improved: >-
    A woman I cared for after abdominal surgery refused to walk and told me sharply to leave her alone. I kept
    my tone easy, pulled up a chair and asked what worried her about getting up. She thought her incision
    would split open. I checked the incision and her pain, then asked my preceptor to look over my plan. We
    gave her ordered pain medicine time to work, and I showed her how to brace with a pillow. She picked the
    doorway as her goal. By evening she'd made it to the nurses' station and back.
rubric:
  - id: cause
    label: Looks for the reason
    weight: 0.35
    ten:
      - point: Describe what one particular patient said or did that was hard
        ask: What kind of patient was it, and what made it hard?
      - point: Say what was behind the patient's behavior
        ask: What was really going on for them?
    zero: Labels or blames the patient and never asks why
    fails:
      - Threatening, mocking or punishing a patient for their behavior
      - Withholding needed care because a patient was rude
  - id: response
    label: Responds with respect
    weight: 0.35
    ten:
      - point: Take time to hear the patient, such as by asking or acknowledging their feelings
        ask: How did you get them talking?
      - point: Describe a specific thing you did to meet the patient's need
        ask: What did you change for them?
    zero: Argues with the patient or avoids them
    adds:
      student:
        ten:
          - point: Involve the nurse or instructor
            ask: What did you pass on to the nurse?
      experienced:
        ten:
          - point: Bring the team into the plan, such as the provider or the next shift
            ask: Who else did you get on board?
  - id: outcome
    label: Gets a result
    weight: 0.3
    ten:
      - point: Say how the patient's behavior or care changed afterward
        ask: How did things go after that?
      - point: Say what you took from the experience
        ask: What did you take from it?
    zero: Talks about difficult patients in general with no result
