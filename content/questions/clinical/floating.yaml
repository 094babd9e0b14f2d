prompt: >-
  You come in for your shift and learn you're floating to a unit you've never worked on. How do you handle it?
tracks: [newGrad, experienced]
keywords:
  [
    float pool,
    pulled to another unit,
    unfamiliar unit,
    flexibility,
    adaptability,
    competency,
    short staffed,
    reassigned,
  ]
model: >-
  I'd go, and I'd show up in a good mood, because they're short and those patients need a nurse. The first
  thing I'd do is find the charge nurse and be specific about my skills. I'd say, "I come from a medical
  floor. I'm solid with antibiotics, wounds and diabetes care, but I haven't been trained on titrated drips or
  ventilators." I'd ask for patients who fit that, and for one nurse I can take questions to. Before report
  I'd get a five-minute tour, so I know where the crash cart is, how to call for help and whether my badge
  opens the med room. If the assignment included something I'm not competent in, I'd say so before accepting
  it and offer a swap, like taking an extra medical patient so one of their nurses can take the drip. If we
  couldn't work it out, I'd call the house supervisor. During the shift I'd look up anything unfamiliar, and
  check it with my resource nurse before it reached the patient.
sharper: >-
  I'd go willingly and tell the charge nurse exactly what I'm trained in and what I'm not. I'd ask for a
  resource nurse and a quick tour, starting with the crash cart. If a patient needed a skill I don't have, I'd
  propose a trade before taking report, and go to the supervisor if that failed. Then I'd ask one more
  question, which is, "What do float nurses usually miss here?" I can speak up about the gaps I know I have,
  but every unit has things so routine that nobody thinks to mention them. On ortho it might be how often they
  check circulation. On oncology, a low fever I'd normally recheck is an immediate phone call. I'd write their
  answers at the top of my sheet, and ask my resource nurse to look over my patients with me two hours in.
sharperMove: Asks the unit what floats usually miss, which uncovers the risks you wouldn't know to ask about.
avoid:
  - trap: Opening with how floating puts your license at risk
    panelHears: Every float will be an argument with the staffing office.
  - trap: Saying a nurse is a nurse and you'll take anything
    panelHears: You'd accept a drip or a device you've never been trained on.
  - trap: Planning to keep your head down and get through it
    panelHears: Nobody will know you're struggling until something is missed.
versions:
  student: >-
    I haven't floated as a nurse, but I get moved around as an aide. The first time I was sent to the rehab
    unit, I was glad to help, and I told the nurse I'd never used their ceiling lift. She had another aide do
    those transfers with me. I also asked where the emergency equipment was and who I should report to. As an
    extern I'd do the same, and I'd explain what my role allows, since a new unit may not know. Anything
    outside that goes back to the supervising nurse.
  newGrad: >-
    I'd be nervous, and I'd go. School put me on a new unit every six weeks, so I've got a routine. I find the
    code cart, learn how they call for help, and get the name of one nurse who doesn't mind questions. I'd
    tell the charge nurse how recently I finished orientation and which skills I'm signed off on, and ask for
    stable patients who match. If I were given someone on peritoneal dialysis, for instance, I'd explain I
    haven't been trained and ask to trade. The supervisor would be my next call if that got nowhere.
  residency: >-
    I'd want to know how your program handles floating, since many hold off until residents are settled. When
    my turn came, I'd go with an open mind, tell the charge nurse which competencies I've finished, and ask
    for a buddy and a tour of the emergency equipment. I spent one capstone shift on a neuro floor when our
    census dropped, and a nurse there showed me I'd been rushing my pupil checks. I'd like to come back from
    each float with something like that, and talk through the rough spots with my preceptor.
  experienced: >-
    I float about once a month and I don't mind it. I give the charge nurse my competencies, find the
    emergency equipment and pick a go-to person. Once, on oncology, I was assigned a patient due for
    chemotherapy, which I'm not trained to give. I proposed that their nurse take that patient while I took
    her heart failure patient and the next admission. It took two minutes and nobody's treatment was late.
    When I'm in charge on my own unit, I ask floats about their skills before I make the assignment, and I
    give each one a buddy.
makeover:
  weak: >-
    Nobody really loves floating, but I know it's part of the job. I got sent to the cardiac floor once as a
    tech and I survived. I'm pretty flexible, so I'd just do my best, try to stay out of the way and figure
    things out as I went.
  improved: >-
    I'm willing to go where I'm needed. When I was sent to the cardiac floor as a tech, I lost an hour hunting
    for things because I didn't want to ask. So now I'd start with a short tour, including the crash cart, and
    get the name of a nurse I can lean on. I'd tell the charge nurse what I'm signed off on and that I haven't
    managed cardiac drips. If one of my patients had one, I'd ask to swap before report, and involve the
    supervisor if we couldn't agree.
rubric:
  - id: willing
    label: Goes willingly and states limits
    weight: 0.35
    ten:
      - point: Show that you are willing to help the other unit
        ask: How do you take the news that you're floating?
      - point: Tell the charge nurse about your skills or limits
        ask: What does their charge nurse need to know about you?
    zero: Complains about floating or says nothing about their skills
    fails:
      - Giving specialized care you are not trained for without telling anyone
      - Walking out on patients after accepting the assignment
  - id: orientation
    label: Gets oriented
    weight: 0.3
    ten:
      - point: Get oriented to the unit, such as a tour or finding the emergency equipment
        ask: What do you need to find before you start?
      - point: Use the unit's staff for questions, such as a resource nurse
        ask: Who do you go to with questions?
    zero: Plans to figure out the unit alone
  - id: assignment
    label: Makes the assignment safe
    weight: 0.35
    ten:
      - point: Seek an assignment that matches your skills
        ask: What kind of patients do you ask for?
      - point: Speak up or get help when something is beyond your training
        ask: What if you're given something you aren't trained for?
    zero: Accepts any assignment without question
    adds:
      experienced:
        ten:
          - point: Offer what you can do, such as taking patients you know well or swapping tasks
            ask: What can you offer them from your own experience?
