prompt: >-
  Which clinical rotation has been your favorite so far, and why?
tracks: [student]
keywords: [clinicals, clinical placement, best rotation, favourite, nursing school, practicum]
model: >-
  Med-surg, which surprised me, because I'd expected to like maternity best. What I loved was seeing how much
  ordinary care changes someone's recovery. I had a woman two days out from bowel surgery who didn't want to
  move. I checked with her nurse, who gave her pain medicine first, and then I helped her sit, stand and
  finally walk to the window. On our second walk she said she felt lightheaded, so I sat her down, stayed with
  her and called the nurse. Her pressure had dropped, and the nurse took it from there. By the end of my day
  she was doing short laps again. I learned to plan activity around pain control, and to let people sit at the
  edge of the bed for a minute before they stand. I do that with everyone now. Your unit has a lot of surgical
  patients, so as an extern I'd be helping with those first walks every day, and I'd look forward to it.
sharper: >-
  Med-surg, because of about twenty feet of hallway. My patient was two days past bowel surgery and had
  refused to walk twice. I went in thinking my job was to persuade her. Her nurse suggested I ask why first,
  and it turned out everyone had been coming just as her pain medicine wore off. The nurse medicated her, we
  waited, and I walked her to the window. When she got lightheaded later, I sat her down and called the nurse
  straight in. I began that rotation believing a refusal was an attitude, and I finished it assuming there's a
  reason I haven't found yet. Your surgical patients will often not want to get up, and as your extern I'd ask
  why and bring the answer to the nurse.
sharperMove: >-
  It names an assumption the rotation overturned, so the panel sees growth as well as enthusiasm.
avoid:
  - trap: Saying you loved them all equally
    panelHears: You haven't reflected on any of them.
  - trap: Choosing one because it was easy or the staff let you leave early
    panelHears: You enjoy clinicals most when there's least to do.
  - trap: Describing only dramatic things you watched
    panelHears: You were a spectator.
  - trap: Raving about another specialty with no link to ours
    panelHears: You'd rather be somewhere else.
versions:
  student: >-
    Mental health, because there were no tasks to hide behind and I had to learn to talk to people. I played
    cards for three afternoons with a young man who barely spoke. On the third he said he didn't see much
    point in going home. I stayed with him and had a tech get his nurse immediately, and she assessed him and
    changed his safety plan. I learned that sitting quietly with someone is real work, and that some things
    must be passed on at once. Medical patients get frightened and low too, so I'd use that on your floor.
  newGrad: >-
    My favorite was the step-down practicum, because I finally had to put findings together myself. One
    morning a patient's weight was up, his ankles were fuller and he'd slept sitting in the chair. Separately
    I might have just charted each one. I listened to his lungs, told my preceptor I thought he was
    overloaded, and we called the provider, who adjusted his treatment. I learned to compare today with
    yesterday before I decide that anything's normal. Your cardiac patients change in that same gradual way,
    so I'd be relying on it from my first shift.
  residency: >-
    Pediatrics, and mainly because it was where I got the most coaching. I liked having to earn each
    assessment. On my first day I marched up to a toddler with my stethoscope, and he screamed until I left.
    My instructor told me to begin from the doorway, count breaths while he was calm and save the touching for
    last. The next week I got a whole assessment done with a child on her father's lap. I learned to observe
    before I act. In your residency I want to build on that and recognize respiratory distress at its
    earliest.
  experienced: >-
    It's been ten years, but I still think about community health. I liked seeing how people really lived. I
    visited a woman who kept her insulin on a sunny windowsill, and I learned never to assume that discharge
    teaching survived the trip home. That's shaped my whole practice. On my current unit I introduced a few
    home-setup questions at admission, and we now catch problems like no refrigerator days earlier. I have
    every student I precept ask them too. Your transitional care unit is built around that very handoff, which
    is what attracted me.
makeover:
  weak: >-
    Probably the operating room day. It was really cool, I got to see a knee replacement and everyone was
    nice. The other rotations were good too, though. I pretty much liked all of them.
  improved: >-
    My time in surgery was my favorite, because I saw how a team protects someone who can't speak for himself.
    Before a knee replacement, I was keeping the patient company when he mentioned that tape gives him
    blisters. It wasn't in his chart, so I told the nurse, and she confirmed it and changed the dressing plan.
    I learned that a casual remark can be important and that I should pass it along. On your orthopedic floor
    I'd be with those same patients after surgery, listening just as closely while I help them wash and walk.
rubric:
  - id: choice
    label: Chooses and explains
    weight: 0.35
    ten:
      - point: Name one rotation
        ask: Which rotation did you like best?
      - point: Say what about the nursing work made it your favorite
        ask: What was it about the work that you loved?
    zero: Likes everything equally, or gives no reason
    fails:
      - Mocking or demeaning a patient
  - id: moment
    label: Shows your part
    weight: 0.35
    ten:
      - point: Describe a specific patient or moment from that rotation
        ask: Which patient or moment stays with you?
      - point: Say what you did yourself for a patient
        ask: What was your own part in the care?
    zero: Gives no moment from the rotation
    fails:
      - Dodging supervision on purpose to do a procedure or give a medication
  - id: transfer
    label: Brings the lesson here
    weight: 0.3
    ten:
      - point: Say what the rotation taught or showed you
        ask: What did you take away from it?
      - point: Connect it to this job or the nurse you want to become
        ask: How does it connect to this job or your plans?
    zero: Takes nothing from the rotation
