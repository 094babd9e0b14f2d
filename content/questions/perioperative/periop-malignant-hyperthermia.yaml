prompt: >-
  Twenty minutes into a general anesthetic on a healthy young man, the anesthesia provider says that the
  end-tidal carbon dioxide keeps climbing, the heart rate is 140 and the patient is rigid. What are you
  thinking, and what's your part?
tracks: [newGrad, residency, experienced]
keywords:
  [
    MH,
    malignant hyperthermia,
    dantrolene,
    Ryanodex,
    anesthesia emergency,
    OR,
    operating room,
    circulator,
    crisis,
  ]
model: >-
  I'm thinking malignant hyperthermia, and I'd say so out loud. I wouldn't wait for a fever, because that can
  come later. I'd call overhead for help and the MH cart, and make sure the surgeon's heard, so the case can
  be stopped as soon as it's safe. Anesthesia turns off the triggering gas and ventilates with full oxygen.
  The most useful thing nurses can do is get dantrolene into him fast, so I'd start mixing it with sterile
  water, following the card on the cart. I'd have a second nurse check it with me and repeat back the order.
  As help arrives, I'd hand out jobs from the checklist, so someone's cooling him if he's hot, someone's
  sending a gas and a potassium and placing a catheter, and someone's calling the MH hotline. He'd go to the
  ICU afterward, since it can come back.
sharper: >-
  Those three signs together mean malignant hyperthermia to me, fever or no fever. I'd name it, call for help
  and the cart, and make sure the surgeon knows while anesthesia stops the gas and gives full oxygen. Then I'd
  protect one thing, which is the time to the first dantrolene. People arriving tend to run for ice because
  it's the job they remember, and ice won't stop the reaction. So I'd say to the first person through the
  door, "Mix with me," read the checklist for the product we stock, and hand over each syringe as it's ready
  without waiting for the whole batch. I'd repeat back the order and call out the time it went in. The next
  helpers get cooling, labs, the catheter and the hotline. Once he's responding, we'd arrange an ICU bed,
  because he has to be watched for a relapse.
sharperMove: It picks the one clock that matters, time to the antidote, and orders the helpers' jobs around it.
avoid:
  - trap: Waiting for a high temperature to be sure
    panelHears: You know the name of the condition and would miss its early signs.
  - trap: Saying that this is anesthesia's emergency
    panelHears: You do not know that the treatment takes several pairs of nursing hands.
  - trap: Leading with ice packs
    panelHears: You would treat the fever and delay the drug that stops it.
versions:
  student: >-
    From class, those signs sound like malignant hyperthermia, which needs the gas stopped and dantrolene
    given quickly. I'd get out of the traffic and ask the circulator if she wants me to run for help or the
    cart. On my OR rotation we did a scavenger hunt, and the MH cart and the ice machine were both on the
    list, which I now understand. I wouldn't mix or give the drug. I could bring ice for cooling or carry
    blood to the lab, and I'd report back each time so that nobody wonders whether it's been done.
  newGrad: >-
    I'd suspect malignant hyperthermia and call for the cart and extra staff while anesthesia gets him off the
    gas. In my practicum, a pre-op patient mentioned that an uncle had died under anesthesia, and I passed it
    on. They changed her whole plan, and my preceptor took me through the cart that afternoon. So I know
    dantrolene comes first, then cooling and labs, then intensive care. I'd take the job I'm given, work from
    the checklist, and repeat back every order. If I were mixing, I'd have someone verify it, because I know
    my hands would be shaking.
  residency: >-
    It sounds like malignant hyperthermia, so we need help, the cart, the gas off and dantrolene as fast as
    possible, with cooling and the ICU to follow. I'd take one task from my preceptor and see it through. I
    got to mix an expired vial in a school lab, and I was surprised by how long it took me. I'd also picked up
    saline, and the instructor let me find that mistake by reading the label. It's rare enough that I may only
    learn it through drills, so I'd like to do a timed one in each nursing role during the residency.
  experienced: >-
    During a shoulder repair on a college athlete, I called malignant hyperthermia overhead as anesthesia shut
    off the gas, and handed out role cards as people came in, two to mix dantrolene, one for cooling and labs,
    one for the hotline. The first dose was in within eight minutes. With the surgeon closing, I watched for
    peaked T waves and dark urine, had pharmacy send more drug, and gave the ICU a warning about relapse. He
    recovered fully. Before discharge I made sure he and his parents understood that it runs in families and
    that relatives need to tell any anesthesia team.
makeover:
  weak: >-
    That might be malignant hyperthermia. I remember it from an exam, and I know it's rare and they get a
    really high fever. Anesthesia would be in charge of that, so I'd stay calm, follow their lead and get them
    anything they asked for.
  improved: >-
    I remember from an exam that rising carbon dioxide and rigidity are early signs of malignant hyperthermia,
    often ahead of the fever. I'd call for help and the MH cart right away while anesthesia stops the gas.
    They'll lead, but they need nurses to get the dantrolene mixed, so I'd start on that with the checklist
    and a second nurse verifying. I'd repeat each order back. As more people came, we'd cool him and send
    labs, and then he'd need the ICU, because the reaction can return hours later.
rubric:
  - id: recognize
    label: Names it and calls for help
    weight: 0.35
    ten:
      - point: Recognize malignant hyperthermia
        ask: What do you think is happening?
      - point: Call for extra help or the emergency cart right away
        ask: What do you call for?
    zero: Misses the emergency or leaves it all to anesthesia
    fails:
      - Dismissing the warning signs and telling the team to carry on
  - id: treatment
    label: Knows what saves him
    weight: 0.4
    ten:
      - point: Say that the triggering anesthetic must be stopped
        ask: What has to be turned off?
      - point: Get dantrolene ready quickly
        ask: Which drug does he need, and who prepares it?
    zero: Mentions only cooling or no treatment at all
  - id: level
    label: Does your part in the crisis
    weight: 0.25
    ten:
      - point: Help cool him
        ask: What do you do about his temperature?
      - point: Help with further care, such as labs, a urinary catheter or transfer to intensive care
        ask: What else will he need, now and afterward?
    zero: Names no job beyond calling for help
    adds:
      experienced:
        ten:
          - point: Organize the helpers, such as assigning people to mix the drug or call the hotline
            ask: How do you use the people who come?
