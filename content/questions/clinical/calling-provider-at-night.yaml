prompt: >-
  It's three in the morning and your patient's condition has changed. The on-call provider is asleep and
  doesn't know the patient. How do you prepare for that call, and what do you say?
tracks: [newGrad, residency, experienced]
keywords:
  [
    SBAR,
    calling the doctor,
    physician,
    paging,
    night shift,
    change in condition,
    read back,
    escalation,
    communication,
  ]
model: >-
  I'd assess the patient first and get fresh vitals. If they're crashing, I'd call a rapid response and skip
  the page. Otherwise I'd take two minutes to open the chart to the labs, meds and allergies, decide what I'm
  asking for, and give my charge nurse a heads-up. Then I'd say who I am and get to the point. For example,
  "I'm calling about a patient who's newly short of breath. He was admitted yesterday with pancreatitis, he
  has a history of heart failure, and he's had IV fluids running since. His saturation's gone from 96 to 89,
  he has new crackles, and I've sat him up and started oxygen per protocol. I'm worried he's overloaded. Can
  you come see him, and do you want the fluids stopped?" I'd read back any orders and ask when they want to
  hear from me again. If I got no answer, or a plan that left me worried, I'd go up the chain with my charge
  nurse.
sharper: >-
  I'd assess, get vitals and have the chart open, and I'd tell my charge nurse I'm calling. Someone who's just
  woken up misses the first ten seconds and doesn't know what to listen for, so I put the request first and
  then pause. I'd give my name and say, "I need you at the bedside for a patient who's getting hypoxic. Are
  you ready for the details?" Then, "He's here with pancreatitis, has heart failure, and has been on fluids
  for a day. He's dropped from 96 to 89 percent with new crackles, and he's on oxygen now. I think it's
  overload." Every fact lands better when they already know where it's going. I'd read the orders back and
  agree on a time to update them. If they won't come and I'm still worried, I'd tell them I'm calling rapid
  response, and then I'd do it.
sharperMove: Opens with the request and a pause, so a half-awake provider knows what to listen for.
avoid:
  - trap: Opening with a long apology for waking them
    panelHears: You may put off the next call, and this one already sounds optional.
  - trap: Saying you'd use SBAR without showing what you'd say
    panelHears: You know the letters, but you may not be able to make the call.
  - trap: Reporting numbers and asking for nothing
    panelHears: You'll be told to keep monitoring, and you'll accept it.
versions:
  student: >-
    As a student I don't call providers or take phone orders, so my call is to the nurse. I try to make it
    just as clear. On an evening clinical I said, "Your patient with the leg infection has a temperature of
    102.6, up from 99 at four o'clock, and he's shivering. Can you come look at him now?" I had the rest of
    his vitals written down, and she used them when she phoned. She let me listen on speaker, and I noticed
    she repeated every order back before hanging up.
  newGrad: >-
    I'd see the patient, get vitals, and jot down three lines and my request. On my night practicum, I watched
    a call fall apart because nobody could find the potassium, so I log in before I dial. I'd run it by the
    charge nurse, then say something like, "My patient had a hysterectomy yesterday, and she's made almost no
    urine in four hours. Her pulse is up to 112 and the catheter's not blocked. Could you evaluate her?" I'd
    read back the orders. If nobody answered, the charge nurse and I would call the attending.
  residency: >-
    I'd assess, gather vitals and recent labs, and rehearse once with my preceptor if the patient has time.
    Then something like, "My patient with pneumonia has a new irregular pulse of 130. Her pressure's holding.
    I'd like an ECG and for you to see her." I'd read back whatever's ordered. In simulation I was told I bury
    the problem under the history, so I've practiced leading with it. During residency I want to make the
    calls myself from the first week, with my preceptor listening and giving me one thing to fix each time.
  experienced: >-
    I call with an assessment, the trend and a recommendation. One night it was, "Your patient had a cardiac
    cath through the groin this afternoon. She has new back pain, and her pressure's down thirty points with a
    dry dressing. I'm concerned about a retroperitoneal bleed, and I need you here, plus a blood count." He
    told me to recheck in an hour. I said I wasn't comfortable waiting, and called rapid response and the
    cardiologist. She was bleeding, and it was repaired before dawn. I read back every order, and I have newer
    nurses practice their calls on me.
makeover:
  weak: >-
    I always feel bad waking people up, but I know it's part of the job. I'd use SBAR like we learned in
    school. I had a patient spike a fever on nights once, and we just told the doctor what was going on and
    did what he said.
  improved: >-
    When my patient spiked a fever on nights, I assessed her, got full vitals and opened her labs before we
    called. Today I'd say, "My patient has a new fever of 102 and a pulse of 115. She's here for a bowel
    obstruction and has a central line, and the site's red. I'm worried about a line infection. Would you come
    see her, and do you want cultures?" I'd read the orders back. If I couldn't reach anyone, I'd get my
    charge nurse and call the next person up.
rubric:
  - id: preparation
    label: Prepares before dialing
    weight: 0.3
    ten:
      - point: Assess the patient before calling, such as with fresh vital signs
        ask: What do you check at the bedside before you dial?
      - point: Have chart details ready, such as labs or medications
        ask: What do you have open in front of you?
    zero: Calls without having looked at the patient or chart
    fails:
      - Waiting until morning to report a serious change to avoid waking the provider
      - Giving a medication you know is not ordered so you can skip the call
  - id: message
    label: Makes a clear call
    weight: 0.4
    ten:
      - point: Tell the provider what has changed, with your findings
        ask: How do you describe what is happening right now?
      - point: Give brief background, such as why the patient is here
        ask: What does a provider who has never met this patient need to know?
    zero: Names a framework or says they would give an update, with no content
    adds:
      experienced:
        ten:
          - point: Give your own read of the problem, such as what you are worried about
            ask: What do you tell them you think is going on?
  - id: follow-through
    label: Closes the loop
    weight: 0.3
    ten:
      - point: Make a request or recommendation, such as coming to see the patient
        ask: What do you ask the provider for?
      - point: Close the loop, such as by reading back orders or escalating if still worried
        ask: How do you make sure the call ends in a safe plan?
    zero: Asks for nothing and ends the call without a plan
