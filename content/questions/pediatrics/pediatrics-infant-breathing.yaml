prompt: >-
  A four-month-old with bronchiolitis has been breathing fast with retractions all shift. Now her rate has
  dropped, she's limp and sleepy, and her father is relieved that she's finally resting. What do you think,
  and what do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    peds,
    RSV,
    respiratory distress,
    respiratory failure,
    baby,
    infant,
    rapid response,
    PALS,
    airway,
    deterioration,
  ]
model: >-
  I'm worried that she's worn out. A baby who's getting better breathes more easily and perks up. Slower
  breathing with limpness can mean respiratory failure, and she could stop altogether. I'd call a rapid
  response from the crib and stay there. I'd try to rouse her, look at her color and chest movement, listen
  for air, and check her saturation and heart rate. I'd position her airway, suction her nose quickly and give
  oxygen per protocol. If she isn't breathing well enough, I'd start breaths with the infant bag and mask and
  make it a code. I'd send someone for the code cart, since she may need intubation and intensive care. I'd
  tell her dad, "I know it looks like rest, but I think she's too tired to breathe well, so I'm bringing the
  team in. You can stay." When they arrive, I'd give them how she looked earlier, what's changed and what I've
  done so far.
models:
  student: >-
    I'm worried that she's worn out. A baby who's getting better breathes more easily and perks up. Slower
    breathing with limpness can mean respiratory failure, and she could stop altogether. I'd press the
    emergency button, shout for her nurse and stay at the crib. I'd try to rouse her, look at her color and
    chest movement, and read her saturation and heart rate off the monitor. I'd keep her head positioned so
    her airway's open. She needs oxygen fast, so I'd have it ready to hand the nurse, along with the suction
    and the bag and mask. If she stopped breathing, I'd check a pulse and start rescue breaths or CPR. She
    gets nothing by mouth. I'd tell her dad, "I know it looks like rest, but I think she's too tired to
    breathe well, so I'm bringing the team in. You can stay." When the nurse arrives, I'd tell her how the
    baby looked earlier and what's changed.
sharper: >-
  I think she's tiring toward respiratory failure. I'd call a rapid response, check her color, air movement
  and heart rate, open her airway, suction and give oxygen, and bag her if her breaths are too weak. I'd tell
  her father gently that this sleepiness worries me, and keep him close. The risk in the next few minutes is
  that the team walks in and sees what he saw, a quiet baby with a normal-looking rate and maybe a decent
  saturation on oxygen. So I'd give them the contrast. "An hour ago she was breathing seventy and fighting me
  when I suctioned. Now she's at twenty-four and didn't flinch. That rate is exhaustion, and I think she needs
  intensive care." They've only got a snapshot, and I've watched her all day. I'd keep my eyes on her chest
  until someone else has taken over her airway.
sharperMove: It gives the arriving team a before-and-after comparison so that a normal-looking number cannot fool them.
avoid:
  - trap: Agreeing that the lower rate is a good sign
    panelHears: You would miss the last warning before an infant arrests.
  - trap: Going by the oxygen saturation alone
    panelHears: You do not know that a baby on oxygen can be failing with a fair number.
  - trap: Paging the resident and waiting for a call back
    panelHears: You do not grasp how few minutes she has.
versions:
  student: >-
    Limp is the word that scares me, because she may be too tired to keep breathing. I'd press the emergency
    button and call for her nurse without leaving the crib. I'd rub her feet to see if she responds and watch
    her color and chest. My peds instructor used to tell us to worry most about the baby who lets you do
    anything. I'd tell the nurse what changed, hand her the oxygen and suction, and start CPR if it came to
    that, since I'm certified. To the dad I'd say, "She's sleepier than she should be, so I'm getting help
    now."
  newGrad: >-
    I'd take it as exhaustion and call the rapid response team. In my practicum, a baby with RSV stopped
    fussing during suctioning, and I was pleased until I saw my preceptor's face. He was in intensive care
    within the hour. So I'd check this baby's responsiveness, color and air entry, put a small roll under her
    shoulders, clear her nose and give oxygen, with the bag in reach in case she pauses. I'd explain to her
    father in a sentence why I'm concerned, and give the team her last several rates so they can see the drop.
  residency: >-
    She may be going into respiratory failure, so I'd call for my preceptor and the emergency team, check her
    color and breathing, and get her airway positioned with oxygen on and the bag ready. I'd tell her dad
    honestly that she seems too tired. In our infant simulation I recognized the problem but tipped the head
    too far back, and the chest didn't rise. I went to open lab twice to fix that. What I want from a
    pediatric residency is to see lots of babies breathe, with someone beside me asking whether this one's
    better or just tired.
  experienced: >-
    That's impending respiratory failure. The last time I saw it, a newer nurse had mentioned that her baby
    had finally settled, and I asked to take a look. He was dusky, barely moving air and having pauses. I
    opened his airway and began bagging, had her call the emergency team and sent the aide for the cart. I
    asked our charge nurse to stand with the father and explain. I told the intensivist I thought he needed
    more breathing support and a transfer right then. He went home a week later. Afterward she and I went
    through his trend together, and she's since caught one herself.
makeover:
  weak: >-
    I saw a lot of RSV on my winter rotation, and those babies do get really tired. I wouldn't want to alarm
    the dad, but I'd be a little concerned. I'd get a set of vitals, keep a close eye on her and give the
    doctor a heads-up.
  improved: >-
    On my winter rotation I learned that babies with RSV can get so tired they stop breathing, and limp with a
    falling rate is what that looks like. I'd call a rapid response and stay with her. I'd check her color,
    air movement and whether she rouses, then position her airway, suction and give oxygen. If her breathing
    was too weak, I'd use the bag and mask. I'd tell her dad calmly that she's too sleepy and I want more
    people to see her now. Then I'd report to the team how she's changed over the shift.
rubric:
  - id: recognize
    label: Sees exhaustion
    weight: 0.35
    ten:
      - point: Say that she may be tiring out or going into respiratory failure
        ask: What do you think is happening?
      - point: Check her right away, such as her color, breathing, saturation or responsiveness
        ask: What do you look at first?
    zero: Takes the slower breathing as improvement
    fails:
      - Letting the limp baby sleep and checking back later
      - Feeding the baby while she is limp and hard to wake
  - id: help
    label: Gets help and tells the father
    weight: 0.3
    ten:
      - point: Call for emergency help right away
        ask: Who do you call, and how fast?
      - point: Tell the father simply why you are concerned
        ask: What do you say to her father?
    zero: Sends a routine message or lets the father think all is well
  - id: level
    label: Supports her breathing
    weight: 0.35
    ten:
      - point: See that she gets oxygen
        ask: What does she need while help is coming?
    zero: Waits for help and does nothing for her breathing
    adds:
      student:
        ten:
          - point: Stay with her until the nurse takes over
            ask: Where are you while help comes?
      licensed:
        ten:
          - point: Open or clear her airway, such as by positioning or suction
            ask: What do you do for her airway?
          - point: Be ready to breathe for her with a bag and mask
            ask: What if her breathing is not enough?
      experienced:
        ten:
          - point: Anticipate more support, such as high flow, intubation or intensive care
            ask: What do you expect she will need next?
