prompt: >-
  A frightened patient is about to start chemotherapy and asks you what it's going to do to her. How would you
  explain it?
tracks: [student, newGrad, residency, experienced]
sample: true
keywords:
  [chemo, patient education, side effects, teach-back, cancer treatment, infusion, onc, plain language]
model: >-
  Before explaining anything, I'd tell her it's normal to be scared and ask what she's heard and what worries
  her most, since she may be picturing what a relative went through thirty years ago. I'd have read up on her
  regimen first, because they're all different. Then I'd keep it simple. "This medicine attacks cells that
  grow fast. Cancer cells do, and so do some healthy ones in your mouth, your stomach, your hair and your
  blood. That's where side effects come from." I'd cover the few she's most likely to have and what we do
  about each, like the nausea medicine she gets beforehand. I'd spend the most time on fever. Her
  infection-fighting cells will drop, so a temperature of 100.4 or higher, or shaking chills, means calling us
  right away, day or night. I'd have her tell that back to me, and send it home in writing with the number.
  Anything I wasn't sure of, I'd check with the pharmacist, and questions about her odds I'd take to her
  oncologist.
models:
  student: >-
    I'd sit down, tell her it makes sense to be scared, and ask what she's heard and what worries her most.
    She may be picturing what a relative went through thirty years ago. I'd be honest that I'm a student, and
    that her oncology nurse is the one to teach her, because every regimen is different. So we'd write her
    questions down, and I'd bring the nurse in before anything started. I'd stay for the teaching, and
    afterward I could go back over it in simple words. Chemo attacks fast-growing cells, and some healthy ones
    get caught too, which is why people can feel tired or sick to their stomach. There's good medicine for the
    nausea. I'd especially repeat the nurse's warning that she'll catch infections more easily, so a fever
    means calling right away. Then I'd ask her to tell it back to me, and let the nurse know about anything
    that's still unclear.
sharper: >-
  I'd ask what worries her most and answer that first. Then I'd say, "Chemo goes after fast-growing cells, and
  some healthy ones get caught too," and I'd draw it on a calendar, after checking her regimen with the
  pharmacist. "These first few days you may be queasy, and here's the medicine for that. Around here you'll be
  most tired and least able to fight infection. This week, many people feel more like themselves." A list of
  twenty side effects sounds as if they all come at once and never leave. On a calendar she can see an end to
  each, and pick a weekend for her grandson's visit. Across the top I'd write, "100.4 or higher, call now, any
  day, any hour," with our number. Then I'd ask what she'd do if she woke up hot at midnight. Questions about
  her outlook I'd bring to the oncologist.
sharperMove: It lays the side effects out on a calendar, so that a frightening list becomes something she can plan around.
avoid:
  - trap: Reciting every possible side effect
    panelHears: You would send her home too terrified to remember the warning about fever.
  - trap: Using words like myelosuppression and nadir
    panelHears: You are performing for us and have lost the patient.
  - trap: Telling her that she is going to beat this
    panelHears: You make promises without knowing the goal of her treatment.
versions:
  student: >-
    I'd ask what she's most nervous about and get her nurse, because chemo teaching belongs to someone trained
    in it. On my oncology day, a woman whispered that she was afraid she'd be sick in front of everyone. I
    told the nurse, who explained that the drug hits fast-growing cells, stomach lining included, and that
    nausea medicine comes first. I helped by going over the handout she'd been given. When the nurse asked
    what she'd do about a fever, she pointed to the number and said, "Call, even at night." I'd want to be
    useful in that way.
  newGrad: >-
    In my preceptorship I taught a man starting treatment for lymphoma, after reviewing his drugs with my
    preceptor. His big fear was not being able to work. I explained that chemo kills quickly dividing cells,
    including some blood cells, so he'd be tired and prone to infection, and we talked about pacing his week.
    He didn't own a thermometer, so we got him one, and he repeated back that a fever means calling
    immediately. He took home a one-page sheet. When he asked about a supplement, I said I didn't know and
    brought in the pharmacist.
  residency: >-
    I'd start with her biggest fear, then explain in everyday words that the treatment targets fast-growing
    cells and what we can do for nausea and fatigue. I'd finish with calling right away for fever, and have
    her repeat it. My first try at this in capstone took forty minutes and covered the whole binder. My
    preceptor asked the patient what he remembered, and it was only the hair. Now I pick three things. Through
    residency I want to finish the chemotherapy course, learn your common regimens, and have my teaching
    observed before I do it solo.
  experienced: >-
    I tailor it to the drug and the person. A carpenter starting oxaliplatin told me he mostly feared losing
    his hands. I explained that chemo hurts some healthy cells along with the cancer, that his could make cold
    painful and fingers numb, and that telling us early lets the oncologist adjust. He and his wife taught
    back the fever rule, and I phoned two days later. He reported tingling early and kept working. I turned
    that call into a standard for every first cycle, trained our nurses on it, and we saw fewer emergency
    visits for dehydration.
makeover:
  weak: >-
    I'd explain that chemo is cytotoxic and can cause alopecia, nausea, neutropenia and things like that. We
    have a really good packet, so I'd give her that to read. I'd try to stay positive and tell her we're all
    here for her if she has any questions.
  improved: >-
    Before opening the packet, I'd ask what she's dreading. Then I'd say, "The medicine kills cells that grow
    quickly. That's the cancer, but it can also mean hair loss, an upset stomach and fewer cells to fight
    infection." I'd tell her which of those go with her drugs, checking with the pharmacist if I wasn't sure,
    and that we have good medicine for nausea. I'd circle one thing in the packet, which is to call at once
    for a fever, and write the number beside it. Then I'd ask her how she'll explain it to her husband
    tonight.
rubric:
  - id: plain
    label: Starts with her
    weight: 0.3
    ten:
      - point: Ask what she already knows or fears most
        ask: What do you find out before you explain?
      - point: Respond to her fear, such as by sitting down or saying it is normal
        ask: How do you help her feel less frightened?
    zero: Lectures in jargon or only hands over a packet
    fails:
      - Promising that the treatment will cure her
  - id: role
    label: Explains it plainly
    weight: 0.35
    ten:
      - point: See that she hears in everyday words what chemotherapy does or a likely side effect
        ask: What does she need to hear, in simple words?
    zero: Gives no clear picture of what to expect
    adds:
      student:
        ten:
          - point: Bring in the oncology nurse to do the teaching
            ask: Who should teach her about her drugs?
      licensed:
        ten:
          - point: Tell her what can be done about side effects, such as nausea medicine
            ask: What help can she count on?
      experienced:
        ten:
          - point: Fit the teaching to her particular regimen
            ask: How does her own regimen shape what you say?
  - id: safety
    label: Sends her home safe
    weight: 0.35
    ten:
      - point: See that she knows to report warning signs, such as a fever
        ask: What must she call about right away?
      - point: Help it stick, such as with teach-back or something in writing
        ask: How will she remember it?
    zero: Never says when to call for help
    fails:
      - Telling her to treat a fever at home and wait
