prompt: >-
  In the NICU, some babies don't go home. A premature baby you've cared for over several weeks is dying, and
  the parents have chosen comfort care. How would you care for them, and how would you cope afterward?
tracks: [newGrad, residency, experienced]
keywords:
  [
    neonatal,
    preemie,
    infant loss,
    bereavement,
    end of life,
    palliative care,
    grief,
    memory making,
    peds,
    death,
  ]
model: >-
  I'd ask the parents how they want this time to go. Some want to hold her skin to skin without wires, some
  want grandparents or a baptism, and some can't think at all, so I'd offer a few ideas, like a bath, photos
  or footprints. I'd find them somewhere private and turn off the monitor at the bedside. With the provider,
  I'd tell them what they may see, that her color will change and her breathing may come in gasps, and that we
  can't say how long it'll take. I'd watch her face and body for distress, keep her warm and give the comfort
  medication that's ordered. I'd ask the charge nurse ahead of time to cover my other baby so I can stay
  close, and I'd call the chaplain or social worker and make sure bereavement follow-up is arranged. I expect
  I'd be very sad. I'd go to the debrief, and I'd use the counseling service if I wasn't sleeping or started
  dreading work.
sharper: >-
  I'd ask what they want for her, offer holding and keepsakes, and prepare them for the changes in her
  breathing and color. I'd keep her comfortable with what's ordered, with a second nurse and the chaplain
  backing me up. These parents have spent weeks asking permission to touch their own child, so I'd hand them
  every job I could. "Would you like to change her? Do you want to pick what she wears?" And I'd tell them
  what only her nurses know, that she always worked one foot out of the swaddle, and that her heart rate
  settled when her dad read to her. Very few people ever met her, and they should hear that she was known and
  that she knew them. Afterward I'd go to the debrief and talk with another nurse who loved her, and I'd see a
  counselor if it stayed heavy.
sharperMove: It uses weeks of knowing the baby to give the parents particular memories of their child.
avoid:
  - trap: Saying that you do not get attached
    panelHears: You are either fooling yourself or keeping families at a distance.
  - trap: Spending the answer on how devastated you would be
    panelHears: You might leave the parents comforting you.
  - trap: Saying there is nothing more to do at that point
    panelHears: You do not see a dying baby's comfort as nursing work.
versions:
  student: >-
    I'd check with the nurse that the parents want me there, and step out if they don't. I could bring a
    rocking chair and warm blankets, and ask whether they'd like help with handprints. If the baby grimaced or
    seemed to be struggling, I'd get the nurse right away, and I'd bring her any questions about what's going
    to happen. I haven't seen a baby die. As a hospice aide I've been with adults, and I learned that families
    mostly want someone quiet close by. I also learned that it hits me the next day, so I'd set up a time with
    my instructor.
  newGrad: >-
    I was there for one death in my NICU practicum. The parents were asked what they wished they'd been able
    to do, and the mother said take him outside, so the team arranged it in the courtyard. I'd ask that same
    question. I'd explain the breathing changes before they happen, keep him swaddled and treat any distress
    as ordered. I'd want an experienced nurse with me, especially for the care afterward, and I'd involve
    social work. That time, I told everyone I was fine and then couldn't eat for two days. Now I know to say
    yes to the debrief.
  residency: >-
    I'd let the parents lead, offer them time to hold her and make keepsakes, and watch closely that she isn't
    in distress. I'd want my preceptor next to me, and I'd ask to hear how she prepares them for the end
    before I try those words myself. After weeks with her, I know I'd grieve. My goal for the year is to go
    through one of these days from the first conversation to the follow-up call, with a palliative nurse
    telling me honestly how I did. And I'd bring it to the cohort meeting, because I'd need people who've had
    the same kind of day.
  experienced: >-
    I was primary nurse for a boy for seven weeks. When his parents chose comfort care, I asked what they
    wanted, and it was for his big sister to meet him. I brought in child life, had my other baby reassigned
    and got comfort orders written before the tube came out, so he never had to wait for relief. I told them
    what they'd see, and he died on his mother's chest. Later I helped her with a plan for her milk and
    arranged bereavement calls. I asked for a debrief, checked on our newest nurse, and took my own turn with
    peer support.
makeover:
  weak: >-
    I know that's part of the NICU, and it'd be heartbreaking. When a patient died during my clinical, I just
    tried to stay professional. I'd be there for the parents in whatever way they needed, and then I'd try to
    leave it at work and focus on the babies who do well.
  improved: >-
    When a patient died during my clinical, I tried to leave it at work, and it followed me home for a month.
    So I'd go to the debrief this time and talk with someone I trust. With these parents, I'd ask what they'd
    like, and offer holding, bathing and photographs. I'd explain ahead of time that her breathing will slow
    and her color will change. I'd keep her warm, watch for signs of pain and treat them as ordered. And I'd
    ask a nurse who's done this before to guide me, with the chaplain there if the family wants.
rubric:
  - id: family
    label: Cares for the baby and parents
    weight: 0.4
    ten:
      - point: Ask the parents what they want for this time
        ask: How do you learn what they want?
      - point: Offer ways to be with the baby, such as holding or keepsakes
        ask: What can you offer them?
      - point: Keep the baby comfortable, such as by treating pain or distress
        ask: What do you do for the baby?
    zero: Offers only general sympathy or stays away
    fails:
      - Refusing to give ordered comfort medication to a baby in distress
      - Pressuring the parents to change their decision because of your own beliefs
  - id: level
    label: Guides and supports the family
    weight: 0.35
    ten:
      - point: Ease the time itself, such as by giving privacy or explaining what they may see
        ask: How do you help them through those hours?
      - point: Bring in support, such as a chaplain, social worker or palliative team
        ask: Who else can help them?
    zero: Leaves the parents to face it alone
    adds:
      experienced:
        ten:
          - point: Arrange something ahead, such as comfort orders, cover for your patients or bereavement follow-up
            ask: What do you set up before it is needed?
  - id: coping
    label: Copes honestly
    weight: 0.25
    ten:
      - point: Acknowledge that the death would affect you
        ask: How would it affect you?
      - point: Name support you would use, such as a debrief or counseling
        ask: Who or what would help you afterward?
    zero: Claims to feel nothing or has no way to cope
