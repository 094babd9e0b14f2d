prompt: Tell us about an ethical dilemma you've faced in patient care. How did you work through it?
tracks: [student, newGrad, residency, experienced]
keywords:
  [ethics, moral distress, autonomy, ethics committee, patient wishes, difficult decision, values, STAR]
model: >-
  I once cared for a man who'd had a stroke and was on thickened liquids. He hated them. He'd nearly stopped
  drinking, and he kept asking me for one regular cup of coffee. I was torn, because thin liquids could end up
  in his lungs, and he was also a clear-headed adult telling me what he wanted. I didn't sneak him the coffee.
  I asked what mattered most to him, and he said mornings with his wife over a real cup were about all he had
  left. I talked it over with the charge nurse, and then I asked on rounds for the team to sit down with him.
  The provider and the speech therapist went over the risks with him, and he chose to accept them. The order
  was changed to allow coffee sitting upright, after mouth care, with someone nearby. He started drinking
  again. I'd assumed the safest option was automatically the right one, and now I ask what a restriction is
  costing the person.
models:
  student: >-
    In my long-term care rotation I was assigned to help a woman with lunch. She'd been losing weight, and her
    daughter had asked us to make sure she finished every meal. After a few bites she closed her mouth and
    said, "Please, no more." I felt pulled both ways. She needed the food and I'd been told to encourage her,
    but she was clearly telling me no. I put the spoon down and asked what would make eating better. She said
    big plates made her feel sick, and she'd always been a snacker. I couldn't change her plan myself, so I
    took her exact words to her nurse and my instructor. The nurse spoke with the daughter and the dietitian,
    and they switched to small portions through the day. By my last week she was eating more than before. It
    taught me that respecting a refusal can be the start of helping someone.
sharper: >-
  A man I cared for after his stroke wanted regular coffee, and he was on thickened liquids. His right to
  choose was up against a real chance of pneumonia. The speech therapist was firmly against it, and she had a
  point. She'd seen his swallow study, and she'd watched patients die after aspirating. So I didn't treat her
  as the obstacle. I asked him why it mattered, and he said coffee with his wife was the last normal part of
  his day. After talking with the charge nurse, I raised it on rounds and asked the therapist, "If he accepts
  the risk, what would make it smallest?" She came up with the plan herself, upright and supervised, after
  mouth care. He heard the risks, agreed, and the provider changed the order. He began drinking again. Since
  then I try to state the other side's case fairly before I argue mine.
sharperMove: It gives the opposing view its full strength, which proves the dilemma was real.
avoid:
  - trap: Choosing a story with an obvious right answer, such as catching someone stealing
    panelHears: You have not yet had to weigh two good things against each other.
  - trap: Listing autonomy and beneficence with no patient in sight
    panelHears: You remember the lecture and may never have used it.
  - trap: Making the family or the doctor the villain
    panelHears: You stop listening once you think you are right.
versions:
  student: >-
    When I was an aide in assisted living, a resident told me she'd fallen the night before and begged me to
    keep it quiet. She was afraid she'd be moved out of her apartment. I wanted to keep her trust, but she
    could have been hurt. I listened to what she was scared of, then told her honestly that I had to get the
    nurse, and I offered to stay while they talked. Her wrist was sprained. She kept her apartment and got a
    grab bar. I learned that I can keep someone's trust without keeping their secret.
  newGrad: >-
    In my last rotation, a woman with heart failure told me she was only agreeing to another procedure because
    her sons wanted it. She'd signed the consent. I felt stuck between respecting her reasons and worrying
    that it wasn't really her choice. I asked what she'd want if nobody would be upset, and she said to go
    home. With her permission I talked to my preceptor, then told the cardiologist. He met with her alone and
    postponed it, and she chose palliative care. I don't take a signature as the end of the conversation
    anymore.
  residency: >-
    During capstone, a patient with dementia cried through every lab draw. Her daughter wanted everything
    checked daily, and I couldn't tell whether we were protecting her or just frightening her. I asked the
    daughter what her mom would have said, and she admitted her mom always hated needles. I brought that to my
    preceptor, and the team cut back to essential labs. In our debrief she pointed out I'd carried the worry
    for three shifts before speaking. I want to get quicker at that, and it's why the ethics case discussions
    in a residency appeal to me.
  experienced: >-
    We had a ventilated patient whose directive declined prolonged life support, and whose wife, his health
    care agent, couldn't let go. I owed him his wishes, and I didn't want to trample her. I asked her what
    he'd said when he signed it, then requested an ethics consult and organized a family meeting with
    palliative care. She asked for two days so their son could fly in, and then chose comfort care. Our newer
    nurses were struggling, so I led a debrief. I'd waited a week to call ethics, and now I call at the first
    real disagreement.
makeover:
  weak: >-
    I had a patient who wanted to go home even though he kept falling, and everyone thought he should go to
    rehab. It was a tough situation and there were a lot of opinions. Ethics is a big part of nursing, and I
    always try to do the right thing.
  improved: >-
    A patient who'd fallen three times wanted to go home, and the team wanted rehab. I was caught between
    keeping him safe and letting a capable man run his own life. I asked what was pulling him home, and it was
    his dog, who had nobody else. I talked it over with my preceptor and raised it with the case manager and
    the provider. Once a neighbor agreed to take the dog, he chose a short rehab stay. If he'd still said
    home, we'd have planned for that. I ask about the reason much earlier now.
rubric:
  - id: conflict
    label: Names a real conflict
    weight: 0.35
    ten:
      - point: Describe one specific situation you were part of
        ask: What was the situation?
      - point: Name the duties or wishes that pulled against each other
        ask: What made it hard to know what was right?
    zero: Speaks in general, or describes no real conflict
    fails:
      - Deceiving a patient and defending it as the right choice
      - Going against an order or a capable patient's decision in secret
  - id: action
    label: Works through it
    weight: 0.4
    ten:
      - point: Put the patient's wishes or welfare at the center
        ask: What did the patient want or need?
      - point: Take the concern to someone, such as a nurse, provider or ethics service
        ask: Who did you bring it to?
    zero: Decides alone, or does nothing
    adds:
      experienced:
        ten:
          - point: Take the lead toward a resolution, such as asking for a meeting or consult
            ask: What did you set in motion yourself?
  - id: result
    label: Shows the result
    weight: 0.25
    ten:
      - point: Say how it turned out
        ask: How did it end for the patient?
      - point: Say what you took from it or which principle guided you
        ask: What has stayed with you from it?
    zero: Never says how it ended
