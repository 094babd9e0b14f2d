prompt: >-
  You've just realized that you gave a patient the wrong medication. Nobody else has noticed. What do you do,
  starting right now?
tracks: [newGrad, residency, experienced]
keywords:
  [med error, wrong drug, mistake, incident report, disclosure, just culture, honesty, medication safety]
model: >-
  I go straight back to the patient. If it's still infusing, I stop it. I get a set of vitals, ask how they
  feel and check their allergies, and if they're unstable I call a rapid response. Then I tell my charge nurse
  and call the provider with exactly what I gave, when I gave it and what they should have had. I'd ask what
  to watch for and for how long, carry out any orders and keep reassessing. I'd also check whether another
  patient missed that medication. The patient deserves to hear about it, so I'd tell them with the provider or
  charge nurse, the way the policy lays out, and I'd apologize. In the chart I'd put the facts, my assessments
  and who I notified. The safety report gets filed separately, that same shift. Once the patient's safe, I'd
  retrace my steps to find where my check broke down and change that habit.
sharper: >-
  My stomach would drop, and I'd walk back into that room anyway. Stop anything that's running, get vitals,
  check allergies, and call a rapid response if they're unstable. Then the charge nurse and the provider both
  hear, "I made a medication error," followed by the drug, the time and how the patient looks. I'd ask
  pharmacy when that drug peaks, because normal vitals at ten minutes can fool you. If it's an
  extended-release blood pressure pill, the trouble may come after I've gone home. So I'd time my rechecks
  around that and give the next nurse the window and the numbers to call for. I'd tell the patient what
  happened, following our disclosure policy, chart the facts and file the safety report. Before my next shift
  I'd work out which check I skipped, and fix it.
sharperMove: It plans the monitoring around when the drug will peak, including the handoff to the next shift.
avoid:
  - trap: Starting with the incident report
    panelHears: You are at a computer while the patient goes unassessed.
  - trap: Saying you would watch the patient and speak up if anything changed
    panelHears: You would hide any error that seemed harmless.
  - trap: Insisting that your checks mean it could never happen
    panelHears: You have no plan for the day it does.
  - trap: Leading with short staffing or a pharmacy mix-up
    panelHears: You look for someone to share the blame first.
versions:
  student: >-
    I only give medications with my instructor or nurse beside me, but a mistake could still get past both of
    us. The second I realized, I'd say so out loud and get the nurse to the bedside. I'd tell her what went in
    and when, then take vitals and keep watching the patient while she called the provider. I'd want to be
    there when the patient is told. Afterward I'd help with the hospital's safety report, complete my
    school's, and go over with my instructor which step I missed.
  newGrad: >-
    Say I gave rapid-acting insulin when the order was for long-acting. I'd go right in, check a blood sugar
    and see how the patient looks, and call my charge nurse from the room. The provider gets the drug, the
    amount and the time from me, with no softening. I'd follow the orders and keep rechecking, since the low
    may not have hit yet. We'd explain it to the patient, including what symptoms to call for. Then I'd chart
    it, file the report and ask charge to help me figure out how I picked up the wrong pen.
  residency: >-
    I'd assess the patient first, get my preceptor, notify the provider and keep monitoring. I saw that done
    well in my capstone, when a nurse hung the wrong antibiotic. She stopped it, took vitals, made the call
    and told the patient herself, all within about fifteen minutes, and then she filed the report. I remember
    thinking I wanted to be that steady. If it were mine, I'd ask my preceptor to watch my next few med passes
    and tell me where I drift, and I'd be willing to bring the case to my cohort.
  experienced: >-
    I once gave immediate-release metoprolol when the order was for extended-release. I went back, checked his
    pressure and heart rate, and called the provider to report my error and recommend telemetry and frequent
    vitals through the peak. I told the patient and apologized. He stayed stable. In the safety report I owned
    that I'd clicked past a scanner warning, and noted that the two forms sat in neighboring pockets. Pharmacy
    separated them. I tell that story to every orientee, so they know they can come to me with theirs.
makeover:
  weak: >-
    I'd feel terrible, because I'm a very careful person. If I mixed up two pills, like hydralazine and
    hydroxyzine, I know there's a form you have to fill out, so I'd do that. Honesty is really important to
    me, and I'd try to be even more careful going forward.
  improved: >-
    If I gave hydralazine in place of hydroxyzine, I'd be back at the bedside checking blood pressure and
    asking about dizziness before anything else. I'd tell my charge nurse, give the provider the drug and the
    time, and keep rechecking as ordered. I'd explain the mistake to the patient according to policy and ask
    them to call before standing up. Then I'd chart the facts and file a safety report that mentions the
    look-alike names. From then on I'd match each drug to the reason it's ordered before opening the package.
rubric:
  - id: patient
    label: Checks the patient first
    weight: 0.35
    ten:
      - point: Assess the patient right away
        ask: What is the very first thing you do?
      - point: Keep monitoring for effects of the wrong medication
        ask: What do you watch for afterward?
    zero: Starts with paperwork or with worry about blame
    fails:
      - Giving another drug without an order to cancel out the mistake
    adds:
      experienced:
        ten:
          - point: Think ahead to further harm, such as allergies, interactions or a missed dose
            ask: What else could this error have set off?
  - id: ownership
    label: Escalates at once
    weight: 0.35
    ten:
      - point: Notify the provider right away
        ask: Who decides what treatment is needed?
      - point: Tell your charge nurse or another nursing leader
        ask: Who on the unit do you tell?
    zero: Waits to see whether anything happens
  - id: honesty
    label: Is open about the error
    weight: 0.3
    ten:
      - point: Make sure the patient is told what happened
        ask: What does the patient hear?
      - point: File a safety or incident report
        ask: How do you report it?
      - point: Document the facts of what happened
        ask: What goes in the chart?
    zero: Says as little as possible about it
    fails:
      - Keeping the error secret because the patient seems fine
      - Changing the record to hide the error
