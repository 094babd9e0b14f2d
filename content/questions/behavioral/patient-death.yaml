prompt: Tell us about a time a patient you cared for died. How did you handle it, then and afterward?
tracks: [student, newGrad, residency, experienced]
keywords:
  [death, dying, end of life, grief, losing a patient, comfort care, coping, postmortem care, bereavement]
model: >-
  My first was a man on comfort care during my preceptorship. I'd had him for three shifts, and on the last
  one his breathing began to pause. I got my preceptor, and we assessed him and gave the medication ordered
  for air hunger. His wife was frightened by the sound, so I explained that it was an expected change and that
  his face looked relaxed. I lowered the rail so she could hold him. After he died, my preceptor walked me
  through the notifications, and we gave his wife all the time she wanted. I talked to him while we washed
  him. Then I took five minutes in the break room and cried, and I made sure my head was clear before I gave
  anyone else a medication. I was sad for several days. I talked it over with my instructor and went for some
  long walks. I learned that I can grieve and still give good care, and I'm glad I was there.
models:
  student: >-
    My first was a man on comfort care during my medical rotation. I'd had him the week before, and that
    morning his breathing began to pause. I got his nurse, who assessed him, treated his air hunger and
    explained the changes to his wife. I moistened his lips, brought her a chair and, with the nurse's okay,
    lowered the rail so she could hold him. She didn't want to be alone, so I stayed. After he died we gave
    her all the time she wanted, and then I helped the nurse wash him. I talked to him while we did it. Then I
    took five minutes in the break room and cried. I was sad for several days. I talked it over with my
    instructor and went for some long walks. I learned that there's still a lot of care to give when nothing
    can be cured, and I'm glad I was there.
  experienced: >-
    The one who stays with me is a man who was due to go home the next morning. We'd been talking about his
    tomatoes at midnight, and at three he arrested. I started compressions, and we worked for forty minutes
    without getting him back. Before his wife arrived, I checked what had to stay in place, then washed his
    face and put a clean blanket over him. I sat beside her while the physician explained, told her what she'd
    see, and gave her all the time she wanted. She asked about his last evening, and I could tell her it had
    been a happy one. Then a colleague covered my patients for five minutes, and I cried. For days I went back
    over what I might have missed. Our debrief helped, and so did long walks and talking with a nurse who'd
    been there. I've learned that letting myself feel it is what keeps me able to do this well.
sharper: >-
  The first patient I lost was on comfort care, and I'd had him three shifts. When his breathing changed, we
  treated his air hunger as ordered, and I explained to his wife what she was seeing. She was standing against
  the wall with her purse on. I remembered her saying that she'd rubbed lotion on his hands every night since
  his stroke, so I brought her a chair and the lotion. She was doing that when he died. She told me afterward
  that she'd been afraid she would only get to watch. We gave her time, made the calls and washed him. I cried
  in the break room while a colleague covered, then went back to my other patients, and I talked with someone
  I trust that week. Now I ask families early what they usually do for the person, so I can offer it back to
  them at the end.
sharperMove: It uses one remembered detail to give the family a part in the goodbye.
avoid:
  - trap: Saying death is part of the job and doesn't affect you
    panelHears: You're either detached or storing it all up.
  - trap: Talking only about how devastated you were
    panelHears: The family may have ended up comforting you.
  - trap: Inventing a death because you haven't been present for one
    panelHears: You'd rather make something up than admit what you haven't done.
versions:
  student: >-
    A resident I'd helped for a year as an aide died on hospice during my shift. I'd noticed her hands turning
    mottled and told the nurse, who assessed her and called the family. Until they came, I kept her lips moist
    and played the hymns she liked. Afterward I helped the nurse bathe her and put on her blue cardigan, and I
    brought her daughter a chair. It hit me the next day, when I passed her place at breakfast. I talked with
    the nurse about it, and going to our facility's remembrance helped.
  newGrad: >-
    Mine was sudden. A patient I'd talked with that morning arrested and couldn't be revived. After the
    physician spoke with his son, my preceptor and I followed the policy on what had to stay in place, cleaned
    his face, and prepared the son for what he'd see. I stayed while he said goodbye. Another nurse watched
    our other patients, and I checked on each of them once I was steady. I kept wondering what I'd missed, so
    I went to the debrief and asked. Hearing the team go through it let me sleep.
  residency: >-
    I haven't been in the room at the moment of death yet. The closest was a woman I cared for through her
    last two days, who died overnight. I'd kept her turned and comfortable and listened to her husband's
    stories. Seeing the empty bed shook me, and I said nothing until my preceptor asked. She told me that
    keeping it in is a habit to break early, so I talked, and it helped. When that first death comes, I'll ask
    for an experienced nurse beside me and bring it to the cohort's debrief.
  experienced: >-
    A young father died on our unit after a month with us. That morning I could see he had hours, so I got his
    comfort orders adjusted, told his wife it was time to bring the children, and arranged for child life to
    make handprints. He died peacefully with them on the bed. I led the team in a moment of silence and took a
    newer nurse's patients for a while, then set up a debrief. I have kids the same age, so that one followed
    me home, and I used our employee counseling twice.
makeover:
  weak: >-
    I had an older lady pass away during clinical. It was sad, but she was on comfort care so it was expected.
    We did what we needed to do and moved on to the other patients. I'm pretty good at leaving work at work.
  improved: >-
    An older woman on comfort care died during my practicum, with her niece on the way. My preceptor and I had
    kept her comfortable with the ordered medication, and I held her hand so she wasn't alone. We made the
    required calls, then washed her and brushed her hair. When the niece arrived, I told her it had been
    peaceful and sat with her a few minutes. I took a short break before going back to my other patients. It
    made me sadder than I'd expected, and talking with my preceptor at the end of the shift helped me set it
    down.
rubric:
  - id: dignity
    label: Cares for patient and family
    weight: 0.35
    ten:
      - point: Describe one particular patient's death, or the closest you have come to one
        ask: What kind of patient was it, and what happened?
      - point: Describe something you did for the patient's care, comfort or dignity
        ask: What did you do for the patient?
    zero: Treats the death as a task and leaves out the people
    fails:
      - Ignoring a patient's documented end-of-life wishes
      - Posting about a patient's death on social media
  - id: role
    label: Is there for others
    weight: 0.3
    ten:
      - point: Support someone else who was affected, such as the family or a coworker
        ask: Who else needed you, and what did you do?
      - point: Say what the experience taught you or why it mattered
        ask: What has stayed with you?
    zero: Withdraws and leaves everything to others
    adds:
      experienced:
        ten:
          - point: Show your part as the nurse, such as managing symptoms or preparing the family
            ask: What did you take charge of?
  - id: coping
    label: Copes honestly
    weight: 0.35
    ten:
      - point: Say honestly how the death affected you
        ask: How did you feel afterward?
      - point: Name a healthy way you worked through it
        ask: What helped you through it?
    zero: Claims to feel nothing or has no way to cope
