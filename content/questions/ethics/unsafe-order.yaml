prompt: >-
  A provider gives you an order that you believe is unsafe. When you question it, you're told, "Just give it."
  What do you do?
tracks: [newGrad, residency, experienced]
keywords:
  [
    questioning an order,
    doctor,
    physician,
    wrong dose,
    chain of command,
    refusing an order,
    CUS,
    advocacy,
    medication safety,
  ]
model: >-
  I don't give it while I still believe it's unsafe, because I'm accountable for what I administer. Say it's
  potassium, and this morning's level was already high. I'd recheck the labs and the order, look at the
  patient and call the pharmacist, in case I've missed something. Then I'd go back to the provider and say,
  "I'm concerned because her potassium is high and her creatinine has doubled. I'm not comfortable giving
  this. Is there something I'm not seeing, or could we repeat the level?" Sometimes there's a good reason, and
  I'm happy to learn it. If the answer's still just give it, I'd say plainly that I'm holding it and bringing
  in my charge nurse, and we'd go to the attending or the supervisor from there. Meanwhile I'd keep an eye on
  the patient and her rhythm. I'd chart the findings, who I spoke with and when, and leave out any opinion
  about the provider.
sharper: >-
  "Just give it" often means we're looking at different information, so I find out what the provider's seen.
  Suppose it's potassium for a patient whose level is high. I'd hold it, verify the result and check with
  pharmacy, then ask, "Which potassium are you looking at? I have a high one from twenty minutes ago, and her
  urine output has dropped." Quite possibly he ordered from yesterday's labs, and now he can fix it without
  losing an argument. If he's seen the same number and can't give me a reason, I'd say, "I believe this could
  cause an arrhythmia, so I'm not going to give it. I'm calling my charge nurse so we can get the attending's
  view." I'd keep monitoring her while that happens, and document the values, the calls and the final order.
sharperMove: It checks whether both of you have the same facts, giving the provider an easy way to correct the order.
avoid:
  - trap: Saying you would give it and chart that the provider insisted
    panelHears: You think a note protects the patient, or your license.
  - trap: Quietly skipping the dose
    panelHears: The team would believe the patient was treated, and the order would still be there for the next nurse.
  - trap: Telling it as a showdown that you won
    panelHears: You may care more about being right than about getting the order fixed.
versions:
  student: >-
    I don't take orders from providers as a student, so I'd get my nurse if one told me to give something. I
    can still notice a problem, though. In clinical I was preparing digoxin with my instructor and counted an
    apical pulse in the forties. I counted again for a full minute, checked my drug guide and said, "I don't
    think we should give this, his rate's too low." We left it in the package and told his nurse, who called
    the provider. I stayed with him and rechecked his vitals.
  newGrad: >-
    In my preceptorship, a resident ordered a penicillin-type antibiotic for a woman whose chart listed
    anaphylaxis to penicillin. I confirmed the reaction with her and checked with pharmacy. When my preceptor
    called, he was rushed and said to hang it. She said, "Her throat closed last time, so I can't give this.
    Could we use something else?" Then she had the charge nurse reach the senior resident, and it was changed
    within fifteen minutes. With my own license I'd do what she did, which is hold it, name the danger, bring
    in charge and document each call. My voice might shake, and I'd still say it.
  residency: >-
    I'd hold it and be open that I was holding it. If it's more opioid for someone who can barely stay awake,
    I'd recheck his breathing and say, "He's hard to rouse and his rate's down. Could you come see him first?"
    I'd pull in my preceptor right away, and the charge nurse if we got nowhere, while one of us stays with
    him. Early on I won't always know unsafe from unfamiliar, so I'd lean on pharmacy too. I'd like to review
    calls like that afterward with my preceptor, including the ones where I turn out to be wrong.
  experienced: >-
    A covering provider once ordered a blood thinner for my patient who still had an epidural catheter. I
    checked our policy and confirmed with pharmacy, then told him I was worried about a spinal bleed and
    wouldn't give it. He repeated the order. I recommended we ask anesthesia, told him I was calling his
    attending, and did. It was retimed around the catheter's removal, and her leg checks stayed normal. I
    documented it and filed a near-miss report. Pharmacy and I then got an alert built, because a newer nurse
    might not have known to question it.
makeover:
  weak: >-
    I'd be pretty uncomfortable. If it was a blood pressure med and the pressure was already low, I'd probably
    ask, "Are you sure?" Doctors do know a lot more than I do, so I'd want to be respectful. I might wait a
    bit and see what other people thought.
  improved: >-
    If I'm told to give a blood pressure medication to someone who's already low and dizzy, I hold it. I'd
    retake the pressure manually and check the order with pharmacy. Then I'd tell the provider, "She's well
    below her baseline and lightheaded, and I'm worried this will drop her further. Could you see her, or give
    me hold parameters?" If I'm still told to give it with no explanation, I'd say that I won't, and get my
    charge nurse to help me reach the attending. I'd keep rechecking her and chart the readings and the calls.
rubric:
  - id: hold
    label: Holds and verifies
    weight: 0.35
    ten:
      - point: Hold the order while you believe it is unsafe
        ask: Do you give it?
      - point: Verify your concern, such as with patient data, a pharmacist or a reference
        ask: How would you check that you are right?
    zero: Defers to the provider without checking anything
    fails:
      - Carrying out an order you still believe will harm the patient
      - Changing the dose yourself without a new order
  - id: voice
    label: States the concern
    weight: 0.3
    ten:
      - point: Tell the provider clearly why you are concerned
        ask: What would you say to the provider?
    zero: Only hints, or argues without any facts
    fails:
      - Charting the medication as given while secretly withholding it
    adds:
      experienced:
        ten:
          - point: Work toward a solution, such as asking for the reasoning or a safer option
            ask: What would you ask for or suggest?
  - id: escalation
    label: Escalates
    weight: 0.35
    ten:
      - point: Go up the chain of command, such as to the charge nurse or attending
        ask: Who do you bring in if the provider insists?
      - point: Document your concern or who you notified
        ask: What would you chart?
    zero: Lets it drop after one try
