prompt: >-
  An hour after a vaginal birth, you find that your patient has soaked a pad in fifteen minutes and she says
  she feels lightheaded. What do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [PPH, postpartum hemorrhage, bleeding, fundal massage, boggy uterus, atony, QBL, L&D, OB, mother-baby]
model: >-
  I'd treat that as a hemorrhage. My hand goes to her fundus, and if it's soft I start massaging while I call
  for help from the bedside. I'd ask for the charge nurse, the provider and the hemorrhage cart, and have
  someone take the baby. I'd lay her flat, get vitals and look underneath her, since blood pools where you
  don't see it. A normal pressure wouldn't reassure me, because healthy women compensate for a long time. If
  the uterus is pushed to one side, her bladder needs emptying. We'd weigh the pads for a real total, get a
  second IV and give fluids and medications as the protocol and provider direct. I'd mention any asthma or
  high blood pressure, since that affects which drugs are safe. I'd tell her, "You're bleeding more than I'd
  like, and these people are here to help." Then I'd keep rechecking her fundus, bleeding and vitals.
models:
  student: >-
    A pad in fifteen minutes with lightheadedness is a hemorrhage until the nurse says otherwise. I'd press
    the emergency button and say, "She's bleeding heavily and she's dizzy," and I wouldn't leave her. I'd keep
    her in bed, lay her flat and make sure the baby is safely with her partner. Then I'd get a blood pressure
    and pulse, so they're ready when the nurse comes in. The usual cause is a uterus that's gone soft, so I'd
    expect the nurse to check the fundus and massage it right away, and I'd have the covers back for her. I'd
    tell her when that pad went on and how the patient's feeling. After that I'd bring the hemorrhage cart,
    collect the pads so they can be weighed, and keep repeating vitals. The fluids and medications are for the
    nurses, so I can be the one who keeps talking to her.
sharper: >-
  I'd feel her fundus, massage it if it's boggy and call for the provider, charge nurse and hemorrhage cart
  without leaving her. Someone takes the baby, I lay her flat, and I tell her what's happening. Then I'd check
  what the massage has done, because that's what the provider needs from me. If the uterus firms up and the
  bleeding slows, it's tone, and I'd make sure her bladder's empty. If it firms and then goes soft again, I'd
  wonder about retained placenta. If it's hard as a grapefruit and she's still trickling bright red, more
  rubbing won't help, and I'd say, "Fundus is firm and she's still bleeding. Can you look for a tear?" All the
  while we're cycling vitals, weighing pads, starting a second IV and giving what's ordered under the
  protocol. I'd keep announcing the running total until the bleeding's stopped.
sharperMove: It reads the uterus's response to massage and uses it to point the provider to the source.
avoid:
  - trap: Changing the pad and checking again in fifteen minutes
    panelHears: You would watch a woman with symptoms keep bleeding.
  - trap: Being reassured by a normal blood pressure
    panelHears: You do not know how late that sign comes after birth.
  - trap: Listing medications before you have touched the fundus
    panelHears: You studied the chart on the cart and skipped the first thing a nurse does.
versions:
  student: >-
    That's too much blood, so I'd pull the emergency cord and stay with her. I'd lower the head of the bed,
    settle the baby in the bassinet and start a blood pressure. Her fundus needs checking and massaging right
    away, and I'd do that with the nurse directing me. On my postpartum day, a mom asked me to walk her to the
    bathroom when she was dizzy, and I'm glad I kept her in bed and called. I'd tell the nurse how fast the
    pad filled, save every pad for weighing and let the patient know help's coming.
  newGrad: >-
    I'd check her fundus, start massage and call out that I have a hemorrhage. I saw one in my preceptorship,
    where the uterus was soft and way off to the right. My preceptor kept massaging while I got vitals and the
    provider was paged, and after we drained her bladder it finally stayed firm. I'd guessed the loss at about
    half of what the scale showed, so I'll always weigh. I'd make sure she has good IV access, give what's
    ordered under the protocol and explain each step to her, then keep up frequent checks afterward.
  residency: >-
    I'd start fundal massage, get my preceptor and the team in, and take vitals while someone weighs the pads.
    Then I'd follow the hemorrhage protocol with her beside me. In our school simulation I did the steps in
    order, but the actor playing the patient said in the debrief that no one had spoken to her for six minutes
    and she thought she was dying. I talk to the patient as I work now. I'm applying here partly for your
    hemorrhage drills, and I'd like to rotate through each role until I can find anything on that cart without
    looking.
  experienced: >-
    I massage, call a hemorrhage and hand out jobs as people arrive, with one on the second IV and labs, one
    on medications and one weighing. In my last bad one, the uterus kept relaxing and her pulse climbed while
    her pressure held. I reminded the resident that she had asthma before the next drug was chosen. When the
    total passed a liter, I asked for the attending, blood and the balloon. I had a tech stay with her husband
    and explained things to her myself. She was transfused and kept her uterus. Our debrief led to a scale on
    every cart.
makeover:
  weak: >-
    Some bleeding is normal after delivery, but that sounds like a lot. We covered this in my maternity class
    and I know it can get serious. I'd get her cleaned up, have her lie back and rest, and let the doctor know
    so they could decide what to order.
  improved: >-
    My maternity class drilled into us that a pad in fifteen minutes is a hemorrhage, and that a soft uterus
    is the usual cause. So I'd check her fundus and massage it while I call for the charge nurse and provider,
    staying at the bedside. I'd have her lie back, get her vitals and tell her why people are hurrying in. As
    we cleaned her up, I'd weigh everything to get a true total. I'd check her IV, give fluids and medications
    as ordered under the protocol, and keep reassessing until the uterus stays firm.
rubric:
  - id: first-actions
    label: Acts at once
    weight: 0.4
    ten:
      - point: Make sure the fundus is checked or massaged right away
        ask: What has to happen with her uterus?
      - point: Call for help right away
        ask: Who do you call, and when?
    zero: Treats the bleeding as normal or never mentions the uterus
    fails:
      - Leaving her alone or waiting until the next check while she bleeds
      - Walking her to the bathroom while she is lightheaded and bleeding
  - id: measure
    label: Tracks the blood loss
    weight: 0.25
    ten:
      - point: Take her vital signs
        ask: How do you tell how she's tolerating it?
      - point: Keep track of the blood loss, such as by weighing or saving pads
        ask: How will the team know how much she's lost?
    zero: Guesses at the loss and takes no vital signs
  - id: level
    label: Treats it as a hemorrhage
    weight: 0.35
    ten:
      - point: Recognize this as a possible postpartum hemorrhage
        ask: What do you think is happening?
    zero: Calls for help and then only waits
    adds:
      student:
        ten:
          - point: Stay with her until the nurse comes
            ask: Where are you while help is coming?
      licensed:
        ten:
          - point: Get treatment going per protocol or orders, such as IV fluids or uterotonic drugs
            ask: What treatment do you get started?
      experienced:
        ten:
          - point: Think a step ahead, such as blood products, drug contraindications or another cause
            ask: What are you thinking about if the bleeding continues?
