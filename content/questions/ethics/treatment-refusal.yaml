prompt: A patient refuses a treatment that you believe they need. What do you do?
tracks: [student, newGrad, residency, experienced]
sample: true
keywords:
  [
    refuses medication,
    refusing care,
    noncompliant,
    nonadherent,
    AMA,
    right to refuse,
    autonomy,
    informed refusal,
  ]
model: >-
  I'd sit down and ask why, because there's usually a reason. I had a man refuse his heparin shot two days
  after surgery. He was alert and oriented, and when I asked, he showed me the bruises on his belly and said
  nobody had told him what it was for. I explained that it helps prevent clots while he's in bed so much, and
  that a clot can travel to the lungs. He said that back to me in his own words and still said no. That was
  his decision to make, and I told him so. I notified the provider and asked about other options, and we got
  an order for compression sleeves, which he was happy to wear. I charted his reason, the teaching and who I'd
  called. Before I left, I let him know he could change his mind at any point, and that he'd get the same care
  from me either way.
models:
  student: >-
    I'd stop and ask what's behind it, without arguing. In clinical I had a man who wouldn't let me put his
    compression sleeves back on after his bath. When I asked, he said they were hot and he'd nearly tripped on
    the tubing in the night. I reminded him of what his nurse had taught him, that they help keep clots from
    forming while he's in bed. He still said no, and I told him it was his choice and I wouldn't force
    anything. Then I went straight to his nurse and told her that he'd refused and why. She came in, went over
    the risks with him and let the provider know. They agreed he'd call us to unhook him before getting up,
    and he decided to wear them after all. If he hadn't, I'd have treated him just the same. My part is to
    listen, respect the answer and make sure the nurse hears quickly.
sharper: >-
  The first thing I say is, "You can say no, and I'll take just as good care of you. Would you tell me what's
  bothering you about it?" I tried that with a man refusing heparin after surgery. He'd been braced for an
  argument, and instead he lifted his gown and showed me the bruises. Nobody had told him what the shots were
  for. I explained the risk of a clot reaching his lungs, and he repeated it back clearly, so I knew he
  understood. He still declined. We called the provider, who ordered compression sleeves, and I charted his
  reason, my teaching and the call. The next morning he asked me whether we could try the shot in a different
  spot. I doubt he'd have brought it up if I'd pushed him the day before.
sharperMove: It opens with the exact words that take the pressure off the patient, then shows what those words
  made possible.
avoid:
  - trap: Saying you would keep at it until the patient agrees
    panelHears: You treat a refusal as a contest and could slide into coercion.
  - trap: Saying it is their right, so you would chart it and move on
    panelHears: You would miss a fixable fear, or new confusion, and the provider would never know.
  - trap: Calling the patient noncompliant
    panelHears: You judged the person before asking a single question.
  - trap: Bringing in the family to talk them into it
    panelHears: You would share private information to outnumber a capable adult.
versions:
  student: >-
    I'd stop what I was doing and ask what's worrying them. As an aide I had a woman pull her hand away when I
    came to check her blood sugar. She said her fingers were so sore she couldn't hold her knitting. I told
    her I wouldn't do it without her okay, and that the number helps her nurse keep her sugar from going too
    low or too high. Then I went straight to the nurse and passed on her exact words. The nurse talked it
    through with her, and they settled on the sides of her other fingers.
  newGrad: >-
    During my preceptorship a patient wouldn't take her lactulose. I asked about it, and she said she'd had an
    accident waiting for help and was mortified. That drug keeps her thinking clear, so I checked her
    orientation carefully, and she was sharp. I explained that skipping it could make her confused, and that
    it was up to her. She declined that dose. My preceptor and I notified the provider, documented her reason
    and my teaching, and put a commode beside the bed. She took the evening one. My preceptor's tip was to ask
    about bathroom worries before I even pour it.
  residency: >-
    I used to respond to a refusal with more facts. A man in my capstone said no to a nasogastric tube, and I
    gave him a whole speech. Afterward my preceptor asked, "Do you know why he said no?" I didn't. I went
    back, and he told me he'd choked during the last attempt. He understood the risk of vomiting and
    aspirating, so we respected his answer, told the surgeon and charted it. In a residency I'd like someone
    to watch me have these conversations, especially when I'm unsure whether a patient can really decide.
  experienced: >-
    I had a dialysis patient refuse his run with a rising potassium. He was oriented and could tell me it
    might stop his heart, so I had no doubts to raise about capacity. When I asked why, he said he cramped
    horribly in the last hour every time. I told him the choice was his, kept him on the monitor, and asked
    the nephrologist to come up right away with that complaint in mind. They agreed on a gentler session, and
    I documented the discussion. I also had my orientee replace "noncompliant" in her handoff with his actual
    reason.
makeover:
  weak: >-
    Patients have rights, so you can't really make them do anything. I had a lady who wouldn't take her water
    pill one afternoon. I told her the doctor wanted her to have it, but she was pretty set, so I marked it as
    refused and kept going with my med pass.
  improved: >-
    A woman with heart failure turned down her water pill one afternoon, so I asked what was behind it. Her
    grandchildren were coming and she didn't want to spend the visit in the bathroom. I listened to her lungs,
    explained that missing it could let fluid build up and make breathing harder, and had her tell me what
    she'd understood. She still wanted to wait, and I told her that was her call. I notified the provider, who
    retimed it for after the visit, and I charted her reason, the teaching and the new order.
rubric:
  - id: reason
    label: Explores the refusal
    weight: 0.35
    ten:
      - point: Ask the patient why they are refusing
        ask: What would you ask first?
      - point: See that the patient hears the treatment's purpose or the risk of refusing
        ask: What does the patient need to know?
    zero: Argues, or walks away without asking why
  - id: choice
    label: Respects an informed choice
    weight: 0.35
    ten:
      - point: Respect that the decision belongs to the patient
        ask: Whose decision is it in the end?
    zero: Treats the refusal as something to overcome
    fails:
      - Forcing or threatening a capable patient who has refused
      - Hiding a refused medication in food or drink
    adds:
      licensed:
        ten:
          - point: Check that the patient understands or is able to decide
            ask: How do you know it is an informed choice?
      experienced:
        ten:
          - point: Look for an alternative or compromise the patient would accept
            ask: What other option might work?
  - id: follow-through
    label: Follows through
    weight: 0.3
    ten:
      - point: Report the refusal to the right person, such as the provider or patient's nurse
        ask: Who needs to know?
    zero: Tells no one about the refusal
    adds:
      student:
        ten:
          - point: Leave the follow-up, such as teaching or calling the provider, to the nurse
            ask: What does the nurse take over from there?
      licensed:
        ten:
          - point: Document the refusal
            ask: What would you chart?
