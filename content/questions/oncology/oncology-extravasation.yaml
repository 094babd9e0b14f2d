prompt: >-
  During a vesicant chemotherapy infusion, your patient says that the IV site is burning, and you see slight
  swelling. What do you do?
tracks: [student, newGrad, residency, experienced]
keywords: [extravasation, infiltration, chemo, IV complication, antidote, infusion, hazardous drugs, onc]
model: >-
  I stop the infusion immediately. Burning and swelling with a vesicant is an extravasation until proven
  otherwise, and that drug can destroy tissue. I don't flush, since that would push more in, and I don't pull
  the catheter yet. Wearing chemo protective gear, I'd disconnect the tubing and try to draw back whatever I
  can through it. I'd send a colleague for the extravasation kit and the charge nurse, and notify the provider
  and pharmacy. The antidote, and whether it's a warm or cold compress, depend on the drug, so I'd follow the
  protocol and the orders for that, and for when the catheter comes out. I'd elevate the arm, outline and
  measure the area, and photograph it per policy. I'd tell the patient what's happened and that she was right
  to speak up. Then I'd document it, file a safety report, and teach her to call about blistering or worsening
  pain, with a recheck scheduled.
models:
  student: >-
    Burning and swelling with a vesicant means the drug may be leaking into her tissue, and it can do serious
    damage. The infusion has to be stopped immediately, so I'd press the call button and call out for the
    nearest nurse without leaving the bedside. I'd say, "Her chemo site is burning and swollen, and it just
    started." As a student I don't handle chemotherapy or the line. I'd ask the patient to keep her arm still,
    and tell her that some medicine may be leaking under her skin, that she was right to speak up and that
    help's coming. I know the line mustn't be flushed, and that the catheter stays in at first so the nurse
    can draw back what she can. She'll notify the provider and follow the protocol for that drug, which
    decides the antidote and whether the compress is warm or cold. I could fetch the extravasation kit, and
    give her the time it began for when she marks and documents the site.
sharper: >-
  Pump off, no flush, and the catheter stays in while I glove and gown and aspirate what I can. I'd get a
  chemo-trained nurse and the kit, call the provider and pharmacy, and follow that drug's protocol for the
  antidote and the compress. Then I'd think about next week, because a vesicant injury can look like nothing
  today and ulcerate after she's home. I'd outline the swelling, measure it and photograph it per policy, so
  whoever sees it next has a baseline. I'd tell her, "Some of the medicine may have leaked under your skin. It
  could get worse before it gets better, so call us the same day for blisters, darkening or more pain." She'd
  leave with her recheck already booked, and I'd finish my note and the safety report while the details were
  fresh.
sharperMove: It recognizes that the damage shows up days later and builds the follow-up around that.
avoid:
  - trap: Flushing the line to see if it still works
    panelHears: You would spread the drug further into her tissue.
  - trap: Pulling the IV straight away
    panelHears: You gave up the chance to draw any of the drug back.
  - trap: Saying you would put ice on it, whatever the drug
    panelHears: You do not know that cold makes some of these injuries worse.
  - trap: Slowing the rate because there is still blood return
    panelHears: You would explain away the patient's pain while the leak continues.
versions:
  student: >-
    I'd call out for the nurse that second and say, "Her chemo site's burning and swollen," because it has to
    be stopped right away. Students don't handle chemotherapy, so I wouldn't flush it, pull it or put anything
    on it. I'd stay with her and ask her to keep the arm still. On my infusion center day, the nurse showed me
    the kit and explained that the catheter stays in so she can draw the drug back, and that each drug has its
    own treatment. I could fetch that kit, and tell her when the burning began so she can mark and chart the
    site.
  newGrad: >-
    I wouldn't be hanging vesicants until I'd been signed off, but I might be the one who answers the light.
    I'd stop the pump, leave the IV in place unflushed, and get the chemo nurse and my charge nurse in there.
    That happened in my practicum with vincristine. The nurse aspirated and notified the provider, and I was
    about to grab ice when she showed me that the protocol called for warmth with that drug. We marked the
    edges and taught the patient what to report. So I'd make that same call, and read the protocol before
    putting anything on the arm.
  residency: >-
    I'd stop it, skip the flush, and keep the catheter in for aspiration while I called my preceptor. We'd
    notify the provider and follow the protocol for that agent, then mark the site and tell the patient what
    to watch for. I like that your residents don't give vesicants until they've finished the chemotherapy
    course. I'd use those months to look at every site on the unit with a certified nurse, say whether I'd
    trust it, and hear why she agrees or doesn't.
  experienced: >-
    I had it happen with doxorubicin, when a port needle shifted. I stopped, aspirated without flushing, and
    sent a colleague for the kit while I called the oncologist and pharmacy to get the antidote started, since
    it has a time window. I measured and photographed the area, explained everything to her, and asked for a
    surgical opinion. We rechecked it over several weeks, and she healed without a graft. When I reviewed the
    event, the needle had been too short for her port. I got needle length added to our port record, so the
    next nurse doesn't have to guess.
makeover:
  weak: >-
    It sounds like the IV might have infiltrated, which happens a lot. I'd pause it and take a look, and
    probably see about getting a new one started so she doesn't fall behind on her chemo. I'd prop her arm on
    a pillow and make sure she's comfortable.
  improved: >-
    With a vesicant, an infiltrated IV can mean serious tissue damage, so I'd stop the infusion and leave it
    off. I wouldn't flush, and I'd keep the catheter in to aspirate what I could, wearing protective gear. I'd
    get my charge nurse, notify the provider and pharmacy, and follow the protocol for that particular drug.
    Then I'd prop her arm up, mark and measure the swelling, and document it. A new IV can wait for the
    provider's plan. Before she left, she'd know to call about blisters or increasing pain, and when we'd look
    at it again.
rubric:
  - id: stop
    label: Limits the damage
    weight: 0.4
    ten:
      - point: Recognize that the drug may be leaking into the tissue
        ask: What do you think is happening?
      - point: Get the infusion stopped immediately
        ask: What has to happen first?
    zero: Treats it as an ordinary IV problem
    fails:
      - Flushing the line after a suspected leak
      - Deciding that the infusion can continue despite burning and swelling
    adds:
      licensed:
        ten:
          - point: Leave the catheter in at first to draw back the drug
            ask: What do you do with the catheter?
  - id: treat
    label: Treats and tracks the site
    weight: 0.3
    ten:
      - point: Say that treatment follows the extravasation protocol, such as an antidote or compress
        ask: How is the site treated?
      - point: See that the site is tracked, such as by marking, photographing or documenting it
        ask: How will anyone know if it spreads?
    zero: Guesses at a treatment and records nothing
    adds:
      experienced:
        ten:
          - point: Plan for later tissue damage, such as with rechecks or a surgical consult
            ask: What follow-up do you set up?
  - id: role
    label: Gets help and informs the patient
    weight: 0.3
    ten:
      - point: Tell the patient what is happening or what to watch for
        ask: What do you say to the patient?
    zero: Handles it alone and tells no one
    adds:
      student:
        ten:
          - point: Call the nurse to the patient immediately
            ask: Who do you call, and how fast?
        fails:
          - Removing or restarting a chemotherapy line on your own
      licensed:
        ten:
          - point: Notify the provider promptly
            ask: Who do you notify?
