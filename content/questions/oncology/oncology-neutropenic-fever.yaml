prompt: >-
  Your patient had chemotherapy ten days ago and her neutrophil count is very low. Her temperature is now 101,
  but she says she feels fine. What do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    neutropenia,
    febrile neutropenia,
    neutropenic fever,
    sepsis,
    ANC,
    chemo,
    blood cultures,
    oncologic emergency,
    infection,
    onc,
  ]
model: >-
  I treat it as an emergency, however good she looks. With so few neutrophils, fever may be the only sign of
  infection she can produce, and she could be septic in a couple of hours. I'd get full vitals, check her
  mental status, and look quickly for a source at her central line, mouth, lungs and skin. I'd tell my charge
  nurse and call the provider right away with her temperature, her count and her allergies. I'd expect orders
  for blood cultures, from the line and a vein per policy, a lactate and broad-spectrum antibiotics. I'd ask a
  colleague to gather the supplies and alert pharmacy while I'm on the phone. Cultures go first, but the
  antibiotic needs to be running within the hour, so I wouldn't hold it for a urine sample or an X-ray. I
  wouldn't just give acetaminophen and recheck, and nothing goes rectally. I'd explain to her why we're
  hurrying, then repeat her vitals often. If her pressure dropped or she got confused, I'd call a rapid
  response.
models:
  student: >-
    I'd treat it as an emergency, however good she looks. With so few neutrophils, fever may be the only sign
    of infection she can produce, and she could be septic in a couple of hours. I'd call her nurse right away,
    from the bedside, and say, "Her temperature's 101, and her neutrophils are very low." While the nurse was
    coming, I'd get the rest of her vital signs and notice whether she has chills or seems confused. I
    wouldn't wait to recheck it later. I'd expect the nurse to assess her and call the provider, and then
    blood cultures, with antibiotics running within the hour. I could help by fetching supplies, being strict
    about hand hygiene and repeating her vitals as often as the nurse wants. I'd tell the patient why we're
    hurrying, and I'd speak up at once if her pressure dropped or she got drowsy.
sharper: >-
  I write down the time of that temperature, because she needs antibiotics within sixty minutes of it. She has
  almost nothing to fight with, so feeling fine doesn't reassure me. In the first ten minutes I get full
  vitals, check her thinking, her line, mouth and lungs, and call the provider. By twenty, my charge nurse has
  someone covering my other patients and I'm drawing the ordered cultures. I phone pharmacy myself and say,
  "This is a neutropenic fever, and I need it by half past," since the hour usually gets lost with an order
  sitting in a queue. If the X-ray or the urine isn't done, the antibiotic goes in anyway. Then I'm back for
  frequent vitals, because she can still crash after that first dose, and a falling pressure or new confusion
  gets a rapid response.
sharperMove: It runs the answer against a sixty-minute clock and names the step where the time is usually lost.
avoid:
  - trap: Giving acetaminophen and rechecking in an hour
    panelHears: You would hide her only warning sign and use up the hour she had.
  - trap: Being reassured that she looks well and has no redness or pus
    panelHears: You do not know that those signs need neutrophils.
  - trap: Talking mostly about masks, flowers and visitors
    panelHears: You are preventing an infection that she already has.
versions:
  student: >-
    I'd tell her nurse immediately, in person, before I took anyone else's vitals. When I was a tech on a
    cancer floor, a man with low counts had a temperature just over our limit and blamed his blankets. I knew
    that for him a fever could turn into sepsis quickly, so I got the rest of his vitals and interrupted the
    nurse in report. I fetched culture bottles and a pump, and rechecked his pressure as often as she asked.
    His cultures were drawn and his antibiotic was running in under an hour.
  newGrad: >-
    I had this in my practicum, with a woman with leukemia who was sitting up doing a crossword. Her
    temperature was up and her pulse was a little fast. I knew that was an emergency for her, so I checked her
    port and mouth, listened to her lungs, and told my preceptor and called the provider. We drew both sets of
    cultures and hung the antibiotic at forty minutes. I kept cycling her pressure, and when it slid, we
    called a rapid response. She did fine, but I won't forget how well she looked at the start.
  residency: >-
    With a count that low, this is an emergency. I'd get vitals, look her over for a source, and have my
    preceptor with me as I called the provider, aiming for cultures and then antibiotics inside an hour.
    Knowing that is the easy part. I've never accessed a port or drawn cultures from a central line, and
    that's where I'd lose time, so I'd ask for a second nurse at the start. I'm applying to a residency that
    signs off line skills in the first weeks for that reason. After my first fever, I'd like to go through the
    timestamps with my preceptor and see where my minutes went.
  experienced: >-
    I start our neutropenic fever protocol on the spot, since she can go into shock while still chatting. With
    my last one, I assessed her and drew cultures while a colleague called pharmacy and the aide cycled
    pressures. I told the provider her line site was tender and that she'd had a resistant organism before,
    and recommended broader coverage. Antibiotics were in at thirty-five minutes, and she stayed out of the
    ICU. Our unit used to average well over an hour. I audited the delays and got first doses stocked on the
    floor, and now we rarely miss.
makeover:
  weak: >-
    Chemo patients have weak immune systems, so I'd want to watch that closely. I'd make sure she was on
    neutropenic precautions, with good handwashing and no sick visitors. I'd encourage fluids, and I'd let the
    doctor know about the temperature and see what they wanted to do.
  improved: >-
    Her immune system is so weak that this fever could be the start of sepsis, so it can't wait. I'd take a
    full set of vitals, check her line, mouth and lungs, and call the provider immediately, with my charge
    nurse in the loop. I'd ask for orders for blood cultures and antibiotics, draw the cultures first, and
    have the antibiotic going within an hour. Handwashing and precautions continue, of course. I'd keep
    rechecking her pressure and alertness, and call a rapid response if either one slipped.
rubric:
  - id: recognition
    label: Sees the emergency
    weight: 0.35
    ten:
      - point: Treat the fever as an emergency even though she feels fine
        ask: How serious is this, and why?
      - point: Check her further, such as with full vital signs
        ask: What do you check right away?
    zero: Treats it as an ordinary fever
    fails:
      - Giving a fever reducer and waiting without telling anyone
    adds:
      licensed:
        ten:
          - point: Look for a source of infection, such as her line, mouth or lungs
            ask: Where might the infection be?
  - id: treatment
    label: Knows what must happen fast
    weight: 0.3
    ten:
      - point: Expect blood cultures to be drawn
        ask: What tests do you expect?
      - point: Expect antibiotics to start urgently, such as within the hour
        ask: What treatment does she need, and how soon?
    zero: Mentions neither cultures nor antibiotics
    fails:
      - Refusing to start ordered antibiotics until the culture results are back
    adds:
      experienced:
        ten:
          - point: Head off delays, such as by starting the protocol, delegating or alerting pharmacy
            ask: How do you keep the antibiotic from being late?
  - id: escalation
    label: Escalates and keeps watch
    weight: 0.35
    ten:
      - point: Keep watching her for signs of sepsis or getting worse
        ask: What do you watch for afterward?
    zero: Charts it and waits
    adds:
      student:
        ten:
          - point: Tell the nurse about the temperature immediately
            ask: Who do you tell, and when?
      licensed:
        ten:
          - point: Call the provider right away
            ask: Who do you call, and when?
