prompt: >-
  You're working with an LPN and a nursing assistant. You have a new admission, a discharge who needs
  teaching, routine oral medications, and a stable patient who needs a bath and a walk. What do you delegate,
  and what do you keep?
tracks: [newGrad, residency, experienced]
keywords:
  [
    delegation,
    five rights of delegation,
    LVN,
    CNA,
    UAP,
    aide,
    scope of practice,
    team nursing,
    prioritization,
  ]
model: >-
  I'd keep the admission assessment and the discharge teaching, because those take an RN's judgment. I'd see
  the admission first, since I don't know yet how sick they are. The LPN can give the routine oral medications
  to the stable patients, as long as that fits our state's practice act and the hospital's policy. The nursing
  assistant gets the bath and the walk. I'd check that each of them has the time and is comfortable with the
  task, and I'd be specific. To the assistant I'd say, "Please walk him to the desk and back before eleven,
  with the gait belt. If he's dizzy or short of breath, sit him down and call me." I'd ask the LPN to tell me
  about any dose that's held or refused. I'm still accountable for those patients, so I'd check back with both
  before lunch.
sharper: >-
  The admission assessment and discharge teaching stay with me, since they need an RN. Oral meds go to the
  LPN, within state rules and our policy, and the bath and walk go to the assistant, each with a time and what
  to report. I'd check back with both, and ask my charge nurse if I had any doubt about scope. But I'm really
  delegating a task for a particular patient, so I'd look at the patient before I hand it off. A walk is an
  assistant's job on the third day. If it's his first time up since surgery, that walk is an assessment, and I
  need to be there. Oral meds are routine until that person's pressure comes back at 88. So I'd tell them
  both, "I'm giving you these because the patients are stable. The minute one doesn't look it, the job comes
  back to me."
sharperMove: Shows that the same task can stop being safe to delegate when the patient's condition changes.
avoid:
  - trap: Giving the LPN the admission assessment because they're very experienced
    panelHears: You think seniority changes a license.
  - trap: Keeping everything because you hate asking people to do things
    panelHears: The admission will wait while you give a bath.
  - trap: Handing out tasks with no instructions or follow-up
    panelHears: You believe the responsibility leaves with the task.
versions:
  student: >-
    I can't delegate as a student, but I know how it should divide. The RN keeps the admission assessment and
    the discharge teaching, because those need nursing judgment. The LPN gives the oral medications, and the
    assistant does the bath and walk. In my aide job I'm the one receiving that last assignment, and the best
    nurses tell me how far to walk someone and what to report. When a family once asked me to explain the
    discharge papers, I told them that had to come from the nurse and went to get her.
  newGrad: >-
    The admission and the teaching are mine, the LPN takes the oral meds, and the assistant takes the bath and
    walk. I trained in a hospital without LPNs, so I'd ask my charge nurse what their scope is here before I
    assumed. On my practicum I once asked an aide to walk a patient and never asked how it went, then learned
    at shift change that he'd needed two rest stops. Now I say what I want to hear about, and I write a
    check-back time on my sheet for everything I hand off.
  residency: >-
    I'd do the admission assessment and discharge teaching myself, give the LPN the routine oral meds, and ask
    the assistant for the bath and walk, with a time and what to report. Then I'd follow up with each. I can
    sort that on a test, but I've had little real practice. My capstone preceptor noticed that I did every
    bath myself, and the truth was that asking felt bossy. My goal for the first months of residency is to
    plan the split with my preceptor each morning, do the asking myself, and find out from the team whether I
    was clear.
  experienced: >-
    I keep the initial assessment and the teaching. The LPN has oral meds, with hold parameters reviewed, and
    the assistant has the bath and walk and knows to call me for dizziness. I also match the job to the
    person. When we moved to team nursing, I found our new assistant had never been shown a gait belt, so I
    did the first walk with her. I run a three-minute huddle every four hours, and that's where our LPN once
    mentioned a patient coughing on his pills. I took him back, assessed his swallow and got speech therapy in
    that day.
makeover:
  weak: >-
    I'd follow the five rights of delegation. In my leadership rotation we had a team like that, and we split
    things up so it was fair and nobody was overloaded. I'd give the aide the easier stuff, and the LPN and I
    would work out the rest between us.
  improved: >-
    In my leadership rotation we had a team like that, and we split the work by license. I'd keep the
    admission assessment and the discharge teaching, since they need an RN's judgment. The LPN would give the
    routine oral medications, and I'd confirm with my charge nurse that it fits policy here. The aide would do
    the bath and walk by eleven and call me for any dizziness. Then I'd check in with both of them, because I
    still answer for how those patients do.
rubric:
  - id: sorting
    label: Matches tasks to licenses
    weight: 0.35
    ten:
      - point: Give the routine oral medications to the LPN
        ask: What goes to the LPN?
      - point: Give the bath and walk to the nursing assistant
        ask: What goes to the nursing assistant?
    zero: Never says who does which task
    fails:
      - Asking the nursing assistant to do the admission assessment or give medications
  - id: judgment
    label: Keeps the RN's work
    weight: 0.4
    ten:
      - point: Keep the new admission's assessment yourself
        ask: Who sees the new admission?
      - point: Keep the discharge teaching yourself
        ask: Who does the discharge teaching?
      - point: Give a reason for the split, such as scope of practice or nursing judgment
        ask: Why do you divide it that way?
    zero: Hands off assessment or teaching, or guesses at what others may do
  - id: direction
    label: Directs and follows up
    weight: 0.25
    ten:
      - point: Give clear directions, such as what to report back to you
        ask: What do you tell them when you hand it off?
      - point: Stay accountable for delegated work, such as by checking back
        ask: How do you know it got done?
    zero: Hands off tasks and forgets them
    adds:
      experienced:
        ten:
          - point: Weigh the situation before delegating, such as each person's competence or the patient's stability
            ask: What do you check before you hand a task over?
