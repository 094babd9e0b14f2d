prompt: >-
  What does patient-centered care mean to you, and how do you put it into practice?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    person-centered,
    patient-centred,
    family-centered,
    holistic care,
    individualized care,
    patient experience,
    shared decision making,
    preferences,
  ]
model: >-
  To me it means the plan is built around what matters to the patient, and they get a real say in it. We know
  the medicine, but they know their own life. In practice, I start each shift by sitting down and asking what
  they most want from the day, and I write that on the whiteboard. I cared for a man with heart failure who'd
  been labeled noncompliant because he kept skipping his water pill. When I asked him about it, he said he
  drove a school bus and couldn't stop for a bathroom all morning. Nobody had ever asked. I took that to the
  provider and the pharmacist, and together with him we moved the dose to after his morning route. He said it
  was the first plan he could really follow, and he taught it back to me with his wife listening. People stick
  with care that fits them, so I see it as a safety matter as much as a kindness.
models:
  student: >-
    It means remembering that the patient is a person with her own routines and priorities, and letting her
    have a say in how things are done. As a student I mostly give basic care, and there are choices in all of
    it. So I ask people what they like to be called and how they'd like the morning to go. In my last
    rotation, a woman had refused her bath three days running, and it was being passed along as uncooperative.
    I asked her what would make it easier. She told me that the aides kept arriving during her prayers, and
    that she wasn't comfortable being washed by a man. I brought that to her nurse, who changed the assignment
    and put the times in her care plan. I came back at ten, and she had her bath and talked the whole way
    through. It took one question, and she trusted all of us more afterward.
sharper: >-
  It means I ask what matters to someone before I tell them what's good for them. My test is whether the plan
  would still work in their kitchen on a Tuesday. One man with heart failure kept being readmitted, and his
  chart said noncompliant. I sat down and asked him to walk me through his day. He drove a school bus, so a
  water pill at breakfast was impossible, and he'd been choosing his job. I brought that to the provider and
  the pharmacist, and he picked the new time himself, right after his morning route. He left with the same
  drug and a plan that he could keep. Now, whenever I read the word noncompliant, I take it as a question
  nobody has asked yet.
sharperMove: >-
  It replaces the textbook definition with a personal test, then shows that test changing a plan.
avoid:
  - trap: Saying that it means putting the patient first, and stopping there
    panelHears: You know the slogan, and we can't tell whether you practice it.
  - trap: Describing it as giving patients whatever they want
    panelHears: You may confuse satisfaction with good care and skip hard conversations.
  - trap: Saying that you treat everyone the way you'd want to be treated
    panelHears: You assume that patients want what you would.
  - trap: Telling a story in which you decided what was best
    panelHears: The patient never got a say, even in your own example.
versions:
  student: >-
    I think it means the patient sets the pace and has a voice, even in small things. I try to offer a choice
    whenever there is one. At my aide job, a retired farmer was restless and angry every morning by five, and
    we kept steering him back to bed. I asked what he used to do at that hour, and he said he'd had coffee and
    checked the weather for sixty years. I told the nurse, and she agreed we could get him up first and seat
    him by the window. The angry mornings stopped, because we'd finally fit our routine to his.
  newGrad: >-
    It's making decisions with people, based on what they value. I ask every patient what a good day would
    look like. In my practicum, a woman with cancer kept rating her pain high but turning down medication. She
    told me she wanted to be wide awake when her grandson came after school. My preceptor and I talked with
    the provider, and we planned her stronger medicine around the visit, with heat and repositioning in
    between. She was comfortable for most of the day and alert for the hour she cared about. Her goal was
    different from mine, and hers was the right one.
  residency: >-
    For me it's treating the patient and family as the experts on that person, and planning with them. I begin
    by asking what works at home. During my capstone we had a teenager with autism who needed blood drawn, and
    the first attempt had gone badly. I asked him and his mother what would help. He wanted dim lights, one
    voice and a countdown. I shared that with my preceptor and the phlebotomist, and he held still by himself.
    We wrote it in his care plan so that he wouldn't have to explain it again to every shift.
  experienced: >-
    It means the patient's goal drives the plan, even when that's inconvenient for us. I ask about it on
    admission and bring it to rounds. I had a man with advanced lung disease whom we were lining up for a
    rehab facility. When I asked what he was hoping for, he said he wanted to be home with his wife, who had
    dementia, for whatever time he had. I requested a care conference so he could say that himself. We
    arranged oxygen, home health and a palliative referral, and he went home two days later knowing the risks
    and very relieved.
makeover:
  weak: >-
    Patient-centered care means the patient is at the center of everything we do. I always put my patients
    first and treat them like family. I had one lady who didn't like the food, and I tried to be really nice
    about it.
  improved: >-
    It means finding out what's important to this particular person and giving her a say in her care. I make a
    point of asking before I assume. One woman was sending back nearly every tray, and her wound wasn't
    healing. I asked what she ate at home, and learned she was a lifelong vegetarian who hadn't wanted to be a
    bother. I brought it to the team, the dietitian came to plan meals with her, and her daughter was cleared
    to bring in lentil dishes. She began finishing her meals that same day, and she started telling us when
    other things weren't right.
rubric:
  - id: meaning
    label: Says what it means
    weight: 0.35
    ten:
      - point: Say that care is shaped by the person's own needs, values or goals
        ask: What does it mean, in your own words?
      - point: Give the patient a say in decisions about their care
        ask: What part does the patient play in decisions?
    zero: Repeats the slogan without explaining it
    fails:
      - Overriding a capable patient's wishes because you know best
  - id: practice
    label: Puts it into practice
    weight: 0.4
    ten:
      - point: Ask or listen to learn what matters to a patient
        ask: How do you find out what matters to someone?
      - point: Describe something you did to fit care to a patient
        ask: What did you do differently because of it?
    zero: Names nothing that you actually do
    adds:
      experienced:
        ten:
          - point: Bring the patient's wishes to the team or into the care plan
            ask: How did you get the team working toward it?
  - id: result
    label: Shows that it matters
    weight: 0.25
    ten:
      - point: Give an example of one specific patient
        ask: Which patient comes to mind?
      - point: Say what difference it made for the patient
        ask: What changed for that person?
    zero: Stays in theory, with no patient in sight
