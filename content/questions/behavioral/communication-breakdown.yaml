prompt: Describe a time when a miscommunication affected a patient's care, or nearly did. What did you do about it?
tracks: [student, newGrad, residency, experienced]
keywords:
  [miscommunication, communication, handoff, shift report, SBAR, closed loop, read back, misunderstanding]
model: >-
  The unclear message was mine. As a senior student, I asked an aide to "keep an eye on" a patient's blood
  pressure after a medication change. I meant recheck it in thirty minutes and tell me. She took it to mean
  the usual noon vitals, which was perfectly reasonable. An hour and a half later I went looking for the
  number, and there wasn't one. I went straight in and took it myself. It was low, and he was lightheaded when
  he sat up. I kept him in bed, told my preceptor about both the pressure and the delay, and we called the
  provider, who adjusted his medications. He was fine by afternoon. Then I found the aide and told her the gap
  was mine, because I hadn't given her a time or a number to report. Now I say exactly what I need, by when,
  and what reading should bring someone to find me. I ask to hear it back, and I set my own reminder too.
models:
  student: >-
    The unclear message was mine. In clinical, I was leaving for post-conference and told the aide that my
    patient was "all set in the bathroom." I meant that he was in there and would need help back. She took it
    to mean he was finished, which was perfectly reasonable. He was a fall risk. At the elevator I saw her
    heading the other way, so I went straight back, and he was already pulling himself up on the sink. I
    stayed with him, used the call light, and we walked him to bed together. Then I told his nurse and my
    instructor exactly what had happened. The nurse checked him, and he wasn't hurt. I told the aide the gap
    was mine, and that I shouldn't have left him. Now I stay until someone takes over, I say exactly what's
    needed, and I ask to hear it back.
  experienced: >-
    The unclear message was mine. On a busy telemetry shift, I asked an aide to "keep an eye on" a patient's
    blood pressure after a medication change. I meant recheck it in thirty minutes and tell me. She took it to
    mean the usual noon vitals, which was perfectly reasonable. An hour and a half later I went looking for
    the number, and there wasn't one. I went straight in and took it myself. It was low, and he was
    lightheaded when he sat up. I kept him in bed, assessed him, and called the provider about both the
    pressure and the delay. I recommended holding his next dose, and she agreed. I filed a safety report too.
    He was fine by afternoon. Then I found the aide and told her the gap was mine, because I hadn't given her
    a time or a number to report. Now I say exactly what I need, by when, and what reading should bring
    someone to find me. I ask to hear it back, and I set my own reminder too.
sharper: >-
  Here's what I once said to an aide: "Can you keep an eye on his pressure?" I meant a recheck in thirty
  minutes after a new medication. She heard routine vitals at noon. When I realized, I took it myself, found
  it low, and kept him in bed while the charge nurse and I called the provider. His medications were adjusted
  and he was fine. I told the aide it was my wording that failed. And here's what I said to her the very next
  day about another patient: "Please take her pressure at ten, and come get me right away if the top number's
  under a hundred or she's dizzy. What have you got written down?" She read it back, and a few minutes after
  ten she came and found me. That second version takes about six seconds longer, and it's the only way I
  delegate now.
sharperMove: It sets the vague words beside the precise ones, so the panel hears the improvement.
avoid:
  - trap: Telling a story in which the other shift simply forgot to tell you
    panelHears: You see communication as everyone else's job.
  - trap: Concluding only that communication is key
    panelHears: You never worked out what actually broke.
  - trap: Explaining the mix-up and leaving out the patient
    panelHears: You cared more about who said what than about the harm.
versions:
  student: >-
    In clinical I told a nurse that my patient's temperature was 101 while she was counting pills, and she
    said "mm-hm." I assumed she'd heard. Half an hour later nothing had happened, so I went back, waited until
    she looked up, and told her again, including when I'd taken it. She hadn't registered it at all. She
    assessed him and called the provider, and he was started on treatment. I'd picked a bad moment and never
    confirmed. Now I get the nurse's attention first and wait until she repeats the number.
  newGrad: >-
    The recovery room nurse said my patient had "had something for pain," and I didn't ask what or when. It
    wasn't charted yet. As my preceptor and I were getting out his next dose, I noticed how drowsy he was. We
    held it, checked his breathing and oxygen, and I called back. He'd had an opioid just before transport. We
    monitored him closely, informed the provider and reported the gap, and he woke up fine. I now ask for the
    name and time of the last dose in every handoff and read it back.
  residency: >-
    I told a patient she could have "clear liquids" before her test, and she drank orange juice with pulp,
    because to her that was a liquid. I told my preceptor immediately, we notified the department, and the
    test was done later that day. I apologized to her. My preceptor's feedback was that I use hospital words
    without noticing. I started naming actual drinks and asking patients to tell me what they'll order. Jargon
    is hard to hear in yourself, so I'd ask my residency preceptor to listen in and flag mine.
  experienced: >-
    A surgeon told me on rounds to expect a blood thinner to restart, and each service assumed the other would
    order it. I'd passed it on in report as though it were settled. Two days later I saw it was still on hold.
    I assessed the patient for clots, got both physicians on one call, and had it ordered. He was unharmed,
    and we told him. After filing a report, I worked with pharmacy to add held medications, each with a named
    owner, to our rounds checklist. I also read back who's ordering what before a team walks away.
makeover:
  weak: >-
    One time night shift didn't really make it clear that a patient needed a weight before breakfast, so it
    didn't get done on time and the doctor was annoyed. It wasn't anybody's fault exactly. It just shows that
    communication is key in healthcare.
  improved: >-
    In my practicum the night nurse said a heart failure patient's weight was "taken care of." She meant she'd
    asked the aide, and I assumed it was done. When the provider needed it to decide on his diuretic, there
    was nothing there. I weighed him right away, listened to his lungs and told my preceptor. He was up three
    pounds, so we called the provider with that and explained the delay. He got his treatment about an hour
    late and did well. I should have asked for the number, so now I confirm each result during report and
    repeat back what's still outstanding.
rubric:
  - id: cause
    label: Finds what broke
    weight: 0.3
    ten:
      - point: Say what message was missed or misunderstood
        ask: What was said, and what was heard?
      - point: Say how it affected the patient, or could have
        ask: What was at stake for the patient?
    zero: Blames others or stays vague about the mix-up
    fails:
      - Covering up a communication error that put a patient at risk
      - Falsifying the chart to say that you notified someone
  - id: repair
    label: Repairs it
    weight: 0.35
    ten:
      - point: Describe what you did as soon as you noticed the gap
        ask: What did you do first?
      - point: Get the correct information to the person who could act on it
        ask: Who did you tell or clarify it with?
    zero: Leaves the mix-up for someone else to find
    adds:
      experienced:
        ten:
          - point: Follow up afterward, such as with the person involved or through a safety report
            ask: How did you follow up once the patient was safe?
  - id: prevention
    label: Closes the loop now
    weight: 0.35
    ten:
      - point: Say how things turned out for the patient
        ask: How did it end for the patient?
      - point: Name a specific way you communicate differently now, such as repeating back
        ask: What do you do now to prevent it?
    zero: Only says that communication is important
