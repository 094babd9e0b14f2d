prompt: >-
  An older patient who was sharp this morning is now confused, pulling at her IV and trying to climb out of
  bed. A coworker suggests restraints. What do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    delirium,
    confusion,
    confused patient,
    altered mental status,
    AMS,
    restraints,
    elderly,
    geriatric,
    sundowning,
    fall risk,
  ]
model: >-
  I'd stay with her, lower the bed and speak calmly, from the front, telling her who I am and where she is.
  Confusion that comes on in hours points to delirium, and that usually has a medical cause. So I'd check her
  vitals, oxygen and blood sugar, look for stroke signs, and see whether she's in pain, constipated or has a
  full bladder. I'd review her medications for anything new, like a sedative or a sleep aid. Then I'd tell my
  charge nurse and call the provider to report it as a sudden change in mental status. To my coworker I'd say,
  "Let's try a few things first, because tying her down will probably scare her more." I'd take her to the
  toilet, get her glasses and hearing aids on, cover the IV with a sleeve, and ask for a sitter or a family
  member. Restraints would be a last resort if she's in immediate danger, with an order and close checks.
models:
  student: >-
    I'd stay right beside her so she doesn't fall, lower the bed and call her nurse to the room. She was sharp
    this morning, so this is a medical change, maybe delirium, and it needs assessing now. It could be low
    oxygen, an infection, a new medication or just a full bladder. I'd tell my coworker, "Let's get the nurse
    and try some other things first." Restraints are a last resort that takes an order, and they often make
    people more frightened. While I waited, I'd speak slowly, tell her who I am and where she is, and get her
    glasses and hearing aids on. I'd ask whether she hurts or needs the bathroom. When the nurse came, I'd
    describe how she was earlier and when I noticed the difference. Then I'd get vitals with a saturation, and
    offer to sit with her while the nurse calls the provider.
sharper: >-
  I'd stay, keep my voice low, and treat it as delirium. That means vitals, oxygen, sugar, a stroke check and
  a call to the provider about a sudden change, with my charge nurse in the loop. Before anyone got
  restraints, which are a last resort, I'd ask her, "Where are you trying to go?" People who climb out of bed
  usually have a reason. One woman kept telling us she had to let the dog out. We wondered if someone else
  needed to go, and scanned her bladder. It was very full, and she'd been given an antihistamine for itching
  at noon. Once the bladder was drained and the provider stopped that drug, she slept. So I'd ask, then try
  the toilet, her glasses, a sleeve over the IV and somebody to sit with her.
sharperMove: Reads the climbing as an unmet need and shows how one question led to the cause.
avoid:
  - trap: Calling it sundowning or assuming she has dementia
    panelHears: You'd miss hypoxia, infection or a stroke in someone who was clear this morning.
  - trap: Going straight to restraints or asking for a sedative
    panelHears: You want her quiet, and both can make delirium worse.
  - trap: Arguing with her until she agrees she's in the hospital
    panelHears: You'll turn a frightened patient into a combative one.
versions:
  student: >-
    I'd stay beside her so she doesn't fall, and call the nurse to say that she was clear this morning and
    isn't now. That could be delirium, and the nurse needs to assess her. Restraints aren't my decision, and I
    wouldn't put them on. I've done a lot of one-to-one sitting as an aide, and what works for me is getting
    down to eye level, offering the bathroom and giving the hands something to do. One lady folded the same
    washcloths for an hour and forgot all about her IV. I'd get her vitals and oxygen level for the nurse
    while I talk with her.
  newGrad: >-
    I'd stay with her and ask my coworker to get the vitals machine before we talk about restraints. In my
    preceptorship, a man who started pulling off his gown turned out to have a saturation of 85, so I check
    oxygen, sugar and temperature first. I'd call the provider and be clear that this is new since morning.
    Meanwhile I'd reorient her gently, wrap the IV, and ask my charge nurse about a sitter or a room near the
    desk. If nothing else kept her safe, restraints would need an order and frequent checks.
  residency: >-
    I'd keep her from falling, talk to her quietly, and get my preceptor, because sudden confusion needs a
    workup and a call to the provider. We'd check oxygen, sugar and her bladder, and try company and toileting
    ahead of restraints. On my geriatric rotation I kept correcting a confused man about the date, and his
    wife told me gently that it was frightening him. I've learned to answer the fear first. I'd like training
    on your delirium screening tool during residency, especially for the quiet, sleepy patients, since I
    suspect those are the ones I'd miss.
  experienced: >-
    I'd put an aide with her, screen for delirium and look for the cause, checking oxygen, glucose, infection,
    retention and new drugs. I'd explain to my coworker that restraints tend to prolong it, and show her what
    to try. With a recent hip patient, I found a sleep aid and undertreated pain. I asked the provider to stop
    the one and schedule acetaminophen for the other, and had her daughter stay over. She cleared in two days,
    unrestrained. I've since gotten our night shift to cluster care so older patients sleep, and our restraint
    use is down by more than half.
makeover:
  weak: >-
    I don't really like using restraints. I worked in memory care, and a lot of older people get like that in
    the evening. I'm very patient, so I'd talk to her nicely and put the bed alarm on, and see if she settled
    down after a while.
  improved: >-
    Working in memory care taught me the difference between someone's usual confusion and a sudden change, and
    she was sharp this morning. I'd treat it as delirium and check her oxygen, vitals, blood sugar and
    bladder, then call the provider about it. I'd stay with her, talk calmly, offer the toilet and cover the
    IV. I'd ask my charge nurse for a sitter, and tell my coworker that restraints are a last resort, since
    they'd likely frighten her and make it worse.
rubric:
  - id: cause
    label: Looks for the cause
    weight: 0.35
    ten:
      - point: Treat the sudden confusion as a medical change, such as delirium
        ask: What does sudden confusion tell you?
      - point: Consider causes, such as low oxygen, infection, a full bladder or low blood sugar
        ask: What could be behind it?
    zero: Puts it down to age or dementia
    adds:
      experienced:
        ten:
          - point: Review her medications for a drug that could be causing it
            ask: What do you look for on her medication list?
  - id: least-restrictive
    label: Keeps her safe gently
    weight: 0.35
    ten:
      - point: Try a calming measure, such as reorienting her, toileting or bringing in family
        ask: What might settle her?
      - point: Keep restraints as a last resort
        ask: What do you tell your coworker about restraints?
    zero: Turns first to restraints or sedation
    fails:
      - Restraining or sedating her for staff convenience
      - Threatening her or handling her roughly
  - id: escalation
    label: Protects her and escalates
    weight: 0.3
    ten:
      - point: Keep her from falling, such as by staying, a sitter or a bed alarm
        ask: How do you keep her safe right now?
      - point: Report the sudden change, such as to her nurse or the provider
        ask: Who needs to know about this change?
    zero: Waits to see whether she settles
