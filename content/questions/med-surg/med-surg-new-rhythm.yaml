prompt: >-
  The monitor tech calls to say that your patient, who has been in sinus rhythm, is now in atrial fibrillation
  at 150. What do you do?
tracks: [newGrad, residency, experienced]
keywords: [afib, a-fib, RVR, arrhythmia, dysrhythmia, telemetry, tele, EKG, ECG, cardiac, tachycardia]
model: >-
  I'd go straight to the room, because I need to know how the patient's tolerating it. I'd check whether
  they're alert, ask about chest pain, dizziness or shortness of breath, and get a blood pressure, saturation
  and apical pulse. If they're hypotensive, confused, struggling to breathe or having chest pain, that's a
  rapid response, and I'd want the crash cart nearby. If they're stable, I'd keep them in bed, get a
  twelve-lead per protocol to confirm the rhythm, and let my charge nurse know. I'd ask the tech exactly when
  it started, and look at the morning's potassium and magnesium and whether any heart medication was missed.
  Then I'd call the provider promptly with all of that. I'd expect an order for something to slow the rate, so
  I'd make sure the IV works, and I'd watch the pressure and rhythm closely as it goes in.
sharper: >-
  I'd see the patient first and check pressure, alertness, breathing and chest pain. Unstable means rapid
  response. If they're stable, I'd get a twelve-lead, tell my charge nurse and call the provider with the time
  it began. Before that call, I'd spend one minute asking why this heart did this today. On a med-surg floor,
  new atrial fib is often the first sign of something else, like bleeding, infection, a clot, too much fluid
  or low electrolytes. So I'd check a temperature, listen to the lungs, look at the surgical site and scan the
  labs. If I can say, "She's at 150, and she also has a new fever and a tender belly," that's a different
  conversation, because slowing the rate alone could drop her pressure and miss the real problem. Then I'd
  carry out the orders and keep rechecking her pressure.
sharperMove: Treats the rhythm as a possible sign of another problem and brings that evidence to the provider.
avoid:
  - trap: Studying the strip at the desk before seeing the patient
    panelHears: You're treating the monitor, and you don't know if there's a blood pressure.
  - trap: Naming the drug you'd give as your first step
    panelHears: You skipped the assessment and the order.
  - trap: Saying atrial fib is common, so it can wait for rounds
    panelHears: You missed both that it's new and that it's fast.
versions:
  student: >-
    If I picked up that call, I'd get the message to the patient's nurse immediately, word for word, and go to
    the room. I'd ask how they're feeling, keep them from getting up, and start a blood pressure so it's ready
    when she walks in. If they were faint or had chest pain, I'd use the emergency button. Reading the rhythm
    and deciding what to do belongs to her. On my cardiac rotation I got to feel an irregular pulse while
    watching the strip, and I helped place the stickers for the ECG, so I'd offer that.
  newGrad: >-
    I'd go look at the patient and get a pressure. In my preceptorship, a man at that rate was calmly doing a
    crossword, and a week later a woman with the same number was gray and sweating. He got a twelve-lead and a
    phone call, and she got a rapid response. So I'd check alertness, chest pain and breathing, then escalate
    to match. I'd have my charge nurse look at the tracing with me, since I'm new to rhythms, and give the
    provider the onset time and latest electrolytes. I'd keep checking the pressure once treatment started.
  residency: >-
    I'd assess the patient's pressure and symptoms, call my preceptor, and get a twelve-lead. We'd notify the
    provider, or rapid response if the patient was unstable. I can recognize atrial fib on a clean textbook
    strip, but on my telemetry rotation I confused it with artifact twice. The monitor tech suggested I read
    ten real strips a shift and check them with her, and it helped a lot. I'd keep that up through your rhythm
    course, and I'd want my preceptor beside me the first few times I manage a rate-control drip.
  experienced: >-
    I go to the bedside, check pressure and mentation, and have the tech run a twelve-lead while I look for
    the trigger. If they're unstable, it's rapid response and pads. My most recent one was three days after a
    hip replacement, with low magnesium and a home beta blocker that had never been restarted. I gave the
    provider the onset time, recommended addressing both, and mentioned his weak ejection fraction, since that
    affects the drug choice. He converted overnight. I raised stroke prevention on rounds, and walked our
    newest nurse through the strips afterward.
makeover:
  weak: >-
    Atrial fib is when the atria quiver, and it's irregularly irregular with no P waves. I did well on that
    unit in school. It puts you at risk for a stroke, so I'd print the strip for the chart and let the doctor
    know about it.
  improved: >-
    I know the strip from school, but it can't tell me how the patient's doing, so I'd go to the room. I'd get
    a blood pressure and ask about chest pain, dizziness and breathing. If they're unstable, I'd call a rapid
    response. Otherwise I'd get a twelve-lead, have my charge nurse look at it with me, and call the provider
    right away. I'd give the time it started, since that matters for stroke risk, along with the latest
    electrolytes. Then I'd watch the pressure closely during whatever's ordered.
rubric:
  - id: patient-first
    label: Checks the patient first
    weight: 0.4
    ten:
      - point: Go to see the patient right away
        ask: Where do you go first?
      - point: Check the blood pressure or full vital signs
        ask: What do you measure?
      - point: Look for symptoms such as chest pain, dizziness or shortness of breath
        ask: How do you tell whether they're tolerating it?
    zero: Works from the monitor without seeing the patient
    fails:
      - Ignoring the call or leaving the new rhythm for the next shift
      - Giving a heart rate medication that you know has not been ordered
  - id: workup
    label: Gets ready for treatment
    weight: 0.3
    ten:
      - point: Get a twelve-lead ECG
        ask: How do you confirm the rhythm?
      - point: Prepare for treatment, such as checking IV access or expecting a rate-control order
        ask: What orders do you get ready for?
    zero: Gathers nothing beyond the heart rate
    adds:
      experienced:
        ten:
          - point: Look for a trigger, such as low electrolytes, infection or a missed medication
            ask: What might have set it off?
  - id: escalation
    label: Escalates
    weight: 0.3
    ten:
      - point: Call the provider promptly with your findings
        ask: Who do you call, and with what?
      - point: Call rapid response if the patient is unstable
        ask: What if they aren't tolerating it?
    zero: Charts the rhythm without an urgent call
