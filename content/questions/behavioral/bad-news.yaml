prompt: Tell me about a time you supported a patient or family who had just received bad news.
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    breaking bad news,
    new diagnosis,
    empathy,
    emotional support,
    grief,
    compassion,
    therapeutic communication,
    difficult conversation,
  ]
model: >-
  I was in the room when a physician told my patient that the mass in her pancreas was cancer. She thanked him
  politely, and when he left she just stared at her lunch. I let the charge nurse know where I'd be, closed
  the door and sat down. I said, "That was a lot to hear," and then I stayed quiet. After a few minutes she
  cried. When she was ready, I asked what she'd understood, and she said she hadn't heard anything after the
  word cancer. She asked me how long she had. I told her honestly that I didn't know, and that it was an
  important question for her doctor. I asked who she wanted with her, and we called her sister. We wrote her
  questions down, and I took them to the charge nurse so the physician could come back once the sister
  arrived. That evening she told me she felt less like she was falling. I made sure the night nurse knew what
  she'd been told.
models:
  student: >-
    In clinical, I was in the room when a physician told my patient that the mass in her pancreas was cancer.
    She thanked him politely, and when he left she just stared at her lunch. I closed the door and sat down. I
    said, "That was a lot to hear," and then I stayed quiet. After a few minutes she cried. When she was
    ready, I asked what she needed, and she asked me how long she had. I told her honestly that I didn't know,
    and that I'd get her nurse, because it was an important question for her doctor. I passed it on word for
    word. The nurse came in, went over what she'd understood and arranged for the physician to come back. My
    patient wanted her sister there, so I helped her make the call and write her questions down. Before I
    left, she told me she felt less like she was falling.
  experienced: >-
    I was in the room when a physician told my patient that the mass in her pancreas was cancer. She thanked
    him politely, and when he left she just stared at her lunch. I asked a colleague to cover my other
    patients, closed the door and sat down. I said, "That was a lot to hear," and then I stayed quiet. After a
    few minutes she cried. When she was ready, I asked what she'd understood, and she said she hadn't heard
    anything after the word cancer. She asked me how long she had. I told her honestly that I didn't know, and
    that it was an important question for her doctor. I asked who she wanted with her, and we called her
    sister. We wrote her questions down, and I arranged for the physician to come back once the sister
    arrived. I stayed for that talk and went over the next steps in plain words afterward. That evening she
    told me she felt less like she was falling. I made sure the night nurse knew what she'd been told.
sharper: >-
  My patient had just been told she had pancreatic cancer. I got my other patients covered, sat down beside
  her and let it be quiet. I asked what she'd understood, and she said only the one word. Then she asked how
  long she had. I said I honestly didn't know and that I'd get her doctor back to talk about it. And I asked,
  "When you think about time, is there something in particular on your mind?" There was. She was the only
  caregiver for her husband, who had dementia, and she was terrified about who'd look after him. I'd never
  have guessed that, and it was something we could start on that day. With her permission I called her sister
  and our social worker, and the physician returned at four. By evening someone was staying with her husband,
  and she was able to listen to the plan.
sharperMove: It asks what lies behind the hardest question and finds a fear the team can act on.
avoid:
  - trap: Telling the patient that everything will be okay
    panelHears: You'll make promises to ease your own discomfort.
  - trap: Describing how you gave the diagnosis or guessed at the prognosis
    panelHears: You don't know where your role ends.
  - trap: Saying you left right away to give them space, without asking
    panelHears: You get out of the room when feelings run high.
versions:
  student: >-
    I came in to take vital signs just after a man had been told he'd lose his foot. He was crying, so I put
    the cuff down and asked if he'd like company. I mostly listened while he talked about coaching his
    grandson's team. When he asked if he'd walk again, I said I couldn't answer that, but I'd get someone who
    could. I told his nurse right away, and she brought the surgeon back. He wanted his wife, so I helped him
    find his phone. Later he thanked me for not hurrying out.
  newGrad: >-
    On my emergency rotation, a woman learned from the provider that she'd miscarried. I stayed, said I was so
    sorry, and waited. When I asked what she'd taken in, she said she thought it happened because she'd
    carried groceries. I repeated what the provider had told her, that ordinary activity doesn't cause this,
    and asked him to come back and go over it again. She wanted her partner there, so we held the discharge
    teaching until he arrived. She left with a support contact and told me she'd needed to hear it twice.
  residency: >-
    After a patient's wife was told his stroke damage was permanent, I started listing rehab options. I was
    nervous, and she went blank. My preceptor told me later to sit down and count to ten before saying
    anything. That afternoon I tried it. In the silence she said she didn't know how to tell their kids. I
    didn't promise anything, and I asked if she'd like the social worker to help her plan it. She said yes and
    finally took her coat off. Your residency's simulations with actors are where I'd practice that silence
    next.
  experienced: >-
    I knew a patient's scan showed that his cancer had spread, and the team planned to tell him on morning
    rounds. I asked them to wait an hour for his wife and to bring palliative care. I got my patients covered
    and sat in. When the terms got technical, I asked the oncologist to say it plainly. Afterward I stayed
    through a long silence and asked what mattered most now. He said being home. I got the hospice referral
    moving that day, and he told me he was relieved someone had asked.
makeover:
  weak: >-
    I had a patient who found out he needed to start dialysis, and he was really upset. I'm a very
    compassionate person, so I tried to cheer him up and told him to stay positive. Then I gave him some
    space. It's always sad when that happens.
  improved: >-
    A man in my practicum had just heard from his kidney doctor that he needed dialysis. I sat down, said I
    could see it had hit hard, and let him be quiet. When I asked what he understood, he said his father had
    died on dialysis and he assumed he would too. I didn't try to predict anything. I told him that was worth
    asking the doctor directly, and I arranged for her to come back. He wanted his daughter on the phone for
    it. Afterward he was still sad, but he asked to see the dialysis unit.
rubric:
  - id: presence
    label: Stays and listens
    weight: 0.35
    ten:
      - point: Say what news one particular patient or family had received
        ask: What kind of patient was it, and what was the news?
      - point: Stay with the person and give them time to react
        ask: What did you do in the first few minutes?
    zero: Leaves quickly or offers only upbeat phrases
    fails:
      - Lying to a patient about their diagnosis or outlook
      - Revealing a new diagnosis yourself before the provider has discussed it
  - id: role
    label: Responds to what they need
    weight: 0.35
    ten:
      - point: Describe something specific you said or did to comfort them
        ask: What did you say or do for them?
      - point: Find out what they needed or wanted to know
        ask: What did they need or ask?
    zero: Talks over the person or guesses at answers
    adds:
      student:
        ten:
          - point: Bring in the nurse or instructor
            ask: Who did you tell?
      experienced:
        ten:
          - point: Help them understand the news or next steps, yourself or through the provider
            ask: How did you get their questions answered?
  - id: support
    label: Finds the right support
    weight: 0.3
    ten:
      - point: Connect them with further support, such as family, a chaplain or the provider
        ask: Who else did you bring in for them?
      - point: Say how the person responded to your support
        ask: How were they afterward?
    zero: Leaves the person alone with no further support
