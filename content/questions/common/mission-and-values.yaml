prompt: >-
  What do you know about our mission and values, and how do they fit the way you work?
tracks: [student, newGrad, residency, experienced]
keywords:
  [core values, culture fit, mission statement, organization, Magnet, what do you know about us, vision]
model: >-
  The line in your mission that stayed with me is about caring for everyone in this community with dignity,
  whatever their circumstances. I looked for signs that it was more than wording, and I found your mobile
  clinic and the discharge pharmacy that fills prescriptions before people leave. That matters to me because I
  grew up without insurance, and I remember being talked to like a problem. Last year I cared for a man who
  lived in his car and had a foot wound. His discharge sheet told him to keep it elevated and wash it twice a
  day. I asked him, privately, what he'd really be able to do, and it wasn't much. I took that to the team, we
  brought in the social worker, and he left with a place in a respite program. If I worked here, I'd make that
  question part of every admission, so we'd know early what a person is going home to.
models:
  student: >-
    Your mission talks about caring for everyone in this community with dignity, and I saw that you back it up
    with a mobile clinic and a food pantry for patients. That means something to me, because my family went
    without insurance for years, and I remember which people made us feel welcome. I try to be one of them. In
    clinicals I helped care for a man who'd been living in his car. He kept turning down a shower, and when I
    asked him quietly why, he said he had nothing clean to put on afterward. I told his nurse, and she showed
    me the donated clothes closet and called the social worker. He showered, shaved and sat up to talk with
    her for an hour. As an extern I'd be doing a lot of personal care, and I'd want each person to feel
    respected while I did it.
  experienced: >-
    Your values put safety and honesty first, and I was struck that you post your infection and fall rates
    publicly, including the quarters that didn't go well. That matters to me, because in seven years as a
    nurse I've seen that care only improves where people can admit what went wrong. I try to work that way
    myself. Last year I realized that I'd missed a dose of a patient's antibiotic during a hectic admission.
    Nobody would have spotted it until morning. I checked on her, called the provider, told the patient what
    had happened and filed the report. The dose was retimed that hour, and she said she trusted us more for
    hearing it from me. The report also showed that those first doses were easy to miss on our screen, and
    pharmacy fixed the display. I'd bring the same openness here, and I'd be glad to work where it's expected.
sharper: >-
  Your mission promises dignity for everyone, whatever their circumstances, and you pay for a mobile clinic,
  so I believe you mean it. I care because I grew up uninsured. I also know that value is hardest to keep at
  two in the afternoon, when the emergency department needs the bed. Last year, a man who lived in his car was
  about to leave with instructions to wash and elevate a foot wound. I asked what he could really manage, then
  told the team I thought we should wait for the social worker. It delayed the discharge three hours, and the
  charge nurse wasn't thrilled. He went to a respite program and had somewhere clean to heal. Here, I'd ask
  about home on the day of admission, so doing right by someone doesn't have to cost the unit an afternoon.
sharperMove: >-
  It shows the value holding at a moment when it cost something.
avoid:
  - trap: Reciting the statement word for word
    panelHears: You can memorize, but we don't know what it means to you.
  - trap: Saying you agree with all of it and naming nothing
    panelHears: You never looked it up.
  - trap: Quoting another hospital's values
    panelHears: We're one of many, and you mixed up your notes.
  - trap: Professing beliefs you don't hold to suit the employer
    panelHears: You'll tell us whatever is convenient.
versions:
  student: >-
    Respect is the first value you list, and I saw it when I came for my interview and a transporter stopped
    to walk a lost visitor to the elevator. It matters to me because my grandmother uses a wheelchair, and
    people talk over her head. In clinicals I had a man with a severe stutter whose meals were always chosen
    for him, because it was quicker. I waited while he ordered for himself, and told his nurse that he only
    needed time. He ate the whole lunch. As an extern, I'd speak to the patient first and let people finish.
  newGrad: >-
    Your values talk about treating families as partners, and you've backed that up with open visiting and a
    family advisory council. I was the family once, during my dad's heart surgery, so I know what being left
    in the hallway feels like. In my pediatric rotation, a mother told me her son just wasn't himself,
    although his vital signs looked fine. I reassessed him and brought in my preceptor, and he turned out to
    be getting dehydrated. On your unit I'd invite families into bedside report and ask what they've noticed,
    every shift.
  residency: >-
    What drew me is that learning is written into your mission next to patient care, and that you publish your
    nurses' improvement projects. I'm the first in my family to finish college, so I don't take being taught
    for granted. In school I mislabeled a specimen, caught it before it was sent, and told my instructor. She
    had me walk our group through how it happened, and I've labeled at the bedside ever since. As a resident
    I'd bring my near misses to seminar in the same spirit, and I'd ask my preceptor for one correction a day.
  experienced: >-
    You name health equity as a priority, and you report your outcomes by patients' language, which few
    hospitals do. I've seen too many people nod through teaching they couldn't follow. On my current unit I
    audited discharges and found that we used an interpreter for only about half of those who needed one. I
    got a second video cart, coached the staff and added a prompt to our checklist. Within six months we were
    above ninety percent. I'd hold myself to that standard at every discharge here, and I'd like to join the
    group reviewing your numbers.
makeover:
  weak: >-
    I looked at your website and I really liked the values. Excellence and compassion and things like that. I
    definitely agree with all of them. I always tried to be compassionate in clinicals, like when patients
    were lonely, so I think I'd fit in.
  improved: >-
    Compassion is the value I noticed, mostly because you run a volunteer program so that no patient dies
    alone. I sat with my own grandmother at the end, and I know what company is worth. In my practicum, a
    widower kept pressing his call light for small things. I asked how he was doing, and he said evenings were
    unbearable. I told my preceptor, we arranged a chaplain visit, and I did my charting in his doorway. He
    slept that night. Here, I'd treat a frequent call light as a reason to sit down and ask.
rubric:
  - id: research
    label: Knows what they stand for
    weight: 0.3
    ten:
      - point: Name a specific value or aim of this employer
        ask: Which of their values stands out to you?
      - point: Show you looked into them, such as something you read, saw or heard
        ask: What have you read, seen or heard about them?
    zero: Offers praise that would fit any employer
  - id: lived
    label: Has lived the value
    weight: 0.4
    ten:
      - point: Give a specific example of that value in your own work or life
        ask: When have you acted on that value?
      - point: Say what difference your actions made to someone
        ask: Who was better off, and how?
    zero: Claims to share the values with no example
    adds:
      experienced:
        ten:
          - point: Take the example from your own practice as a nurse
            ask: Where does it show in your nursing practice?
  - id: meaning
    label: Makes it your own
    weight: 0.3
    ten:
      - point: Say why that value matters to you
        ask: Why does it matter to you?
      - point: Connect the value to your working here
        ask: How would you carry it into this job?
    zero: Recites the mission with no personal link
    fails:
      - Saying some patients deserve worse care because of who they are
