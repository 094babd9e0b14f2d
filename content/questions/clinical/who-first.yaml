prompt: >-
  You've just finished report on four patients. One is a day out from surgery with incision pain of seven out
  of ten. One with pneumonia is newly restless and confused. One has a blood sugar of 240 before breakfast,
  and one is angry about a late discharge. Who do you see first, and why?
tracks: [student, newGrad, residency, experienced]
sample: true
keywords:
  [
    prioritization,
    prioritize,
    priority,
    triage,
    ABCs,
    multiple patients,
    clinical judgment,
    critical thinking,
    acuity,
  ]
model: >-
  I'd see the patient with pneumonia first. New restlessness and confusion in someone with a lung infection
  could mean low oxygen or sepsis, and that can turn dangerous in minutes. At the bedside I'd look at how hard
  they're breathing, get an oxygen saturation and full vitals, listen to their lungs and sit them up. I'd
  start oxygen per protocol if it's needed. The provider hears about new confusion whatever the numbers say,
  and I'd call rapid response if they meet criteria. On my way in, I'd tell my charge nurse what I'm worried
  about and ask whether another nurse can check on my post-op patient, because a seven shouldn't have to wait
  on me. That patient is second, and I'd want the incision looked at before anyone assumes it's routine pain.
  Third is the blood sugar, which needs the ordered insulin timed with breakfast. The discharge is last, since
  that person is stable, but I'd send word about when to expect me.
models:
  student: >-
    I'd go to the patient with pneumonia first. Being newly restless and confused with a lung infection can
    mean low oxygen or sepsis, and breathing comes before everything else on that list. I'd call the nurse to
    come with me right away, since she needs to assess that change. While she's on her way, I'd stay with the
    patient, sit them up, and get a saturation, a respiratory rate and the rest of the vitals to give her. The
    surgical patient is second. A seven is real pain, so I'd make sure a nurse hears about it now and can
    bring something for it. Third is the blood sugar of 240, which isn't an emergency, but the nurse needs
    that number before the breakfast tray comes. The discharge is last, because that person is upset but safe.
    I'd stop by when I could, apologize for the wait and find out what's holding it up.
sharper: >-
  The patient with pneumonia, because new confusion there could be low oxygen or sepsis. I'd check breathing,
  saturation and vitals, start oxygen per protocol if it's needed, and call the provider or rapid response
  with what I find. As I head in, I'd alert my charge nurse and ask for a nurse to see my post-op patient.
  After that it's pain, then the blood sugar with breakfast, then the discharge. But I'm ranking from report,
  so I'd hold that order loosely. If the surgical patient also has a racing pulse and a firm belly, that could
  be bleeding, and now I have two emergencies and need a second nurse immediately. If the patient with the
  high sugar is vomiting or breathing deep and fast, they move up too. I'd ask whoever's covering to look for
  exactly those things and interrupt me if they see them.
sharperMove: Names the findings that would change the order, which shows the panel you keep ranking after report.
avoid:
  - trap: Going to the pain first because seven is the most alarming number
    panelHears: You respond to the loudest complaint and could miss a quiet patient running out of oxygen.
  - trap: Saying "I'd use my ABCs" without choosing anyone
    panelHears: You remember the slogan from school but can't apply it to four real people.
  - trap: Putting the confusion down to age or a bad night's sleep
    panelHears: You explain away a change in condition before you've assessed it.
  - trap: Picking the right patient and never mentioning the other three
    panelHears: The rest of your assignment disappears whenever one person gets sick.
versions:
  student: >-
    I'd go to the person with pneumonia, because getting confused all of a sudden can mean they aren't getting
    enough oxygen. As a student, I'd tell the assigned nurse right away and ask her to come with me. I can
    raise the head of the bed, get a saturation and count respirations while she assesses. In my aide job, a
    resident who kept picking at her blanket turned out to be hypoxic, so I take restlessness seriously. Next
    would be the pain, then the sugar, then the discharge, and I'd pass each of those along to the nurse.
  newGrad: >-
    Pneumonia first, since a change in mental status may be the earliest sign of hypoxia. I'd check breathing
    and vitals, and I'd have my charge nurse on the phone before I'd finished. During my practicum I once
    started with the easiest task just to get it off my list, and my preceptor asked, "Who could die in the
    next half hour?" I've asked myself that after every report since. I'd call the provider with my findings,
    get a coworker to cover the post-op pain, then handle the insulin and finally the discharge.
  residency: >-
    The newly confused patient comes first, because with pneumonia I have to rule out low oxygen. I'd bring my
    preceptor in as I checked breathing and vitals, and we'd call the provider together. Pain is next, then
    blood sugar, then discharge, and I'd ask for a teammate to see the surgical patient meanwhile. In school
    my instructor chose my patients and my priorities were mostly set for me, so reshuffling under pressure is
    a skill I want from this residency. I'd like to say my order out loud after each report and have my
    preceptor tell me where she'd disagree.
  experienced: >-
    Pneumonia, with hypoxia and sepsis at the top of my list. I'd assess breathing, get vitals, start oxygen
    under our protocol and ask the provider for a bedside evaluation and a sepsis workup. Before I go in, I'd
    split up the rest. My pod partner assesses and medicates the post-op patient, the aide tells me when the
    breakfast tray lands so insulin isn't missed, and the clerk finds out what's holding the discharge. I've
    had almost exactly that assignment. My confused patient was on high-flow oxygen within twenty minutes, and
    nobody else's care ran late.
makeover:
  weak: >-
    They all sound important, so I'd try to get to everyone quickly. I'd probably start with the confused one
    since that seems the most serious, and then work my way down the hall. I'm good at multitasking, and I had
    some really busy mornings in clinicals.
  improved: >-
    I'd start with the confused patient, because with pneumonia that change could mean their oxygen is
    dropping. I'd check their breathing, saturation and vitals, let my charge nurse know, and call the
    provider with what I found. Busy mornings in clinicals taught me I can't be in two places, so I'd ask
    another nurse to assess and treat the post-op pain. If nobody's free, that's my second stop. Then comes
    the blood sugar, so the insulin goes with the meal, and then the discharge, with an apology and a
    realistic time.
rubric:
  - id: priority
    label: Picks the unstable patient
    weight: 0.4
    ten:
      - point: Choose the confused patient with pneumonia first
        ask: Who do you see first?
      - point: Explain that new confusion could mean low oxygen or sepsis
        ask: What could that change mean?
    zero: Picks another patient first or never chooses
    fails:
      - Dismissing the new confusion as normal and leaving that patient unchecked
  - id: other-patients
    label: Accounts for the other three
    weight: 0.25
    ten:
      - point: Say how the surgical patient's pain gets attention
        ask: What happens about the patient in pain?
      - point: Say where the blood sugar or the discharge falls in your order
        ask: Where do the other two fit?
    zero: Never mentions the other patients
    adds:
      experienced:
        ten:
          - point: Delegate to cover the others, such as asking a colleague to treat the pain
            ask: Who looks after the others while you're in that room?
  - id: team
    label: Acts on the change
    weight: 0.35
    ten:
      - point: Check the pneumonia patient's breathing, oxygen level or vital signs
        ask: What do you check when you get there?
      - point: Act on the change, such as getting oxygen started or alerting the nurse or provider
        ask: What do you do about what you find?
    zero: Picks a patient but does nothing about the change
