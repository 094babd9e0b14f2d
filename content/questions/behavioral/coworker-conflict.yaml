prompt: Describe a conflict you had with a coworker or classmate. What did you do about it?
tracks: [student, newGrad, residency, experienced]
keywords:
  [conflict resolution, disagreement, difficult coworker, colleague, classmate, CNA, argument, interpersonal]
model: >-
  An aide on my practicum unit and I got crosswise over blood sugars. I kept asking her for them while she was
  in the middle of baths, and one morning she said, in the hallway, that I could get them myself. I was stung,
  but insulin was due, so I did the checks first. After lunch I asked if we could talk in the break room. I
  said I felt like we were working against each other and asked what mornings looked like from her side. She
  had twelve patients, and I'd been bringing her requests one at a time. I hadn't seen that, and I apologized.
  I explained that I needed the readings close to when trays came. We agreed to meet for two minutes after
  report and split the list. I told my preceptor the plan and asked if I'd missed anything. Our sugars were on
  time for the rest of the practicum, and that aide became the person I learned the most from.
models:
  student: >-
    An aide on my clinical unit and I got crosswise over morning care. I kept asking her to help me turn my
    patient while she was in the middle of baths, and one day she said, in the hallway, that students just
    made more work. I was stung, but he needed turning, so I got a classmate to help first. After lunch I
    asked the aide if we could talk in the break room. I said I felt like we were working against each other
    and asked what mornings looked like from her side. She had twelve patients, and I'd been bringing her
    requests one at a time. I hadn't seen that, and I apologized. I explained that I couldn't move him safely
    alone. We agreed to set turn times after report, and I'd help with two of her baths. His turns were on
    time from then on, and she became the person I learned the most from.
  experienced: >-
    A night nurse and I got crosswise over morning labs. Three times in two weeks I came in to find timed
    draws not done, and I made a sharp remark about it during report. She barely spoke to me after that, and
    our handoffs got thin, which isn't safe. So I asked if we could talk in the break room before she went
    home. I apologized for saying it in front of people. I explained that late levels were delaying my
    antibiotics, and asked what the end of her shift looked like. Phlebotomy had cut its early round, and she
    was doing six draws on top of her medication pass. I'd had no idea. We agreed she'd do the timed ones
    first and hand me any routine ones, and we took the phlebotomy gap to our manager together. The levels
    came back on time after that, and she's now one of my favorite people to follow.
sharper: >-
  An aide once told me, in the hallway, to get my own blood sugars. I did, since insulin was due, and later I
  asked her for five minutes in private. I'd thought about my first sentence, and it was, "I think I'm making
  your mornings harder, and I'd like to know how." Her shoulders came down right away. She said, "You've
  stopped me four times today, and I've got twelve people to get up." She was right, so I apologized. Then I
  said, "What I need is the readings just before trays. What would make that doable?" She suggested splitting
  the list after report. I checked that with the charge nurse, and we started the next day. We didn't have
  another late insulin, and within a month the aide was saving me a seat at lunch.
sharperMove: It quotes the actual words of the private talk, so the panel can hear how you would sound with their staff.
avoid:
  - trap: Claiming you get along with everyone and have never had a conflict
    panelHears: You avoid hard conversations and let resentment build.
  - trap: Spending most of the answer proving the other person was lazy
    panelHears: This is how you'll talk about us someday.
  - trap: Going to the manager over a small irritation before talking to the person
    panelHears: Every disagreement will land on the manager's desk.
versions:
  student: >-
    My clinical partner and I were sharing a patient, and she kept doing the hands-on care before I got there.
    I was getting resentful, so I caught her alone after post-conference and said I was missing practice I
    needed. She was surprised. She'd thought I was hanging back because I was nervous, and honestly I had been
    slow to step up. We agreed to divide the tasks each morning before going in and to swap the next week. We
    both got our skills signed off, and we still study together.
  newGrad: >-
    A night nurse on my practicum unit kept cutting off my report and sighing. I asked my preceptor how she'd
    approach it, and then I spoke to the nurse privately before shift change. I asked what she needed that I
    wasn't giving her. She said I buried the urgent things under history, and she had early medications to
    pass. That was fair. We agreed I'd open with what was due in the first hour and she'd hold questions to
    the end. Handoffs got shorter and a lot friendlier.
  residency: >-
    On our community health project, a classmate rewrote my section without asking, and I sent a sharp message
    to the group chat. My instructor told me I'd had a fair point and picked the worst place to make it. So I
    met him for coffee, apologized and listened. His scholarship depended on that grade. We agreed to suggest
    edits and let the writer decide, and we finished on good terms. I've kept disagreements off text since
    then, and I'd want to do the same with a cohort I'll be leaning on all year.
  experienced: >-
    An emergency nurse and I had a running fight over admissions arriving at shift change. After one tense
    call, I walked down on my break and asked to talk somewhere quiet. She showed me her waiting room, and I
    admitted I'd been stalling report. I explained that patients were landing with no nurse free to assess
    them. We worked out a heads-up call and a named receiving nurse, then took it to both managers together.
    Both units adopted it, the arguments mostly stopped, and she and I now call each other directly.
makeover:
  weak: >-
    There was a girl I worked with who always took really long breaks, and it left me with all the call
    lights. I'm not big on drama, so I mostly just did the work. We talked at some point and it got better. I
    think communication is really important.
  improved: >-
    When I worked as an aide, my hall partner's breaks kept running long, and I was covering twenty residents'
    call lights alone. I asked the charge nurse for advice, and she suggested I start with my partner. So I
    talked to her privately and asked what was going on. She'd been calling her son's sitter at bedtime. I
    admitted I should've spoken up weeks earlier. We agreed she'd take her break after evening care, when the
    hall was quiet, and tell me before leaving. The lights got answered, and we worked together happily for
    another year.
rubric:
  - id: direct
    label: Talks to the person
    weight: 0.35
    ten:
      - point: Say what one specific disagreement was about
        ask: Who was it with, and what was it about?
      - point: Talk with the other person directly
        ask: How did you bring it up with them?
    zero: Avoids the person or only complains about them
    fails:
      - Getting back at a coworker through threats, rumors or sabotage
      - Refusing to help a patient because of a dispute with a coworker
  - id: resolution
    label: Works it out
    weight: 0.35
    ten:
      - point: Describe the other person's side
        ask: How did it look from their side?
      - point: Name the specific solution you reached
        ask: What did you agree to do?
    zero: Gives in or insists on winning
    adds:
      experienced:
        ten:
          - point: Connect the conflict to its effect on patient care or the unit
            ask: Why did it matter for patients or the team?
  - id: repair
    label: Repairs the relationship
    weight: 0.3
    ten:
      - point: Say what you told the person, such as your concern or an apology
        ask: What did you say to them?
      - point: Say how things went between you afterward
        ask: How did you work together after that?
    zero: Puts all the blame on the other person and ends on bad terms
