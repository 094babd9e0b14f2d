prompt: Tell me about a time you cared for a difficult patient. How did you handle it?
tracks: [student, newGrad, residency, experienced]
sample: true
model: >-
  The one I think of is a man with heart failure who'd refused his evening diuretic two days running and
  snapped at anyone who brought it up. When he told me to get out, I kept my voice low, said I could see he
  was fed up, and asked if I could come back in ten minutes. Then I sat down and asked what bothered him about
  that pill. It turned out it kept him up all night, and once he hadn't made it to the bathroom. He was
  humiliated. I checked his lungs and his weight, explained why the fluid worried me, and told him it was
  still his choice. I talked it over with my preceptor, and we asked the provider about earlier timing. She
  moved it to the afternoon, and I put a urinal within reach. He took it that day and the next, and he finally
  slept. Two days of explaining had done less than one question.
sharper: >-
  In report I was told my heart failure patient was noncompliant and rude. He'd refused his evening diuretic
  twice, and he threw me out for mentioning it. I'll admit I wanted to chart the refusal and stay away. I took
  a breath, went back, sat down and calmly asked what that pill was like for him. It kept him up all night,
  and once he'd wet the bed. I assessed him, explained my worry about the fluid, and said the decision was
  his. My preceptor and I called the provider, who moved it to the afternoon. He took it and slept through.
  That evening I left the word noncompliant out of my handoff. I told the night nurse that he was private
  about toileting and would take the pill if it came early. When I got back in the morning, she said he'd been
  her easiest patient.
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
      - Show how you stayed calm and respectful with the patient
      - Say what you learned was behind the patient's behavior
    zero: Labels or blames the patient and never asks why
    fails:
      - Threatening, mocking or punishing a patient for their behavior
      - Withholding needed care because a patient was rude
  - id: response
    label: Responds at your level
    weight: 0.35
    byTrack:
      student:
        ten:
          - Tell the nurse or instructor what the patient said or did
          - Describe a simple thing you did to make the patient more comfortable
        zero: Avoids the patient and tells no one
      newGrad:
        ten:
          - Describe how you changed the care to meet the patient's need
          - Check your plan with a preceptor, charge nurse or provider
        zero: Repeats the same approach or hands the patient off
      residency:
        ten:
          - Describe how coaching changed your approach to the patient
          - Name a skill with upset patients that you want to build
        zero: Seeks no coaching and changes nothing
      experienced:
        ten:
          - Describe the plan or limits you worked out with the patient yourself
          - Get other staff and shifts to follow the same plan
        zero: Only reports the behavior and leaves the plan to someone else
  - id: outcome
    label: One patient, one result
    weight: 0.3
    ten:
      - Describe what one particular patient said or did that was hard
      - Say how the patient's behavior or care changed afterward
    zero: Talks about difficult patients in general with no result
