prompt: >-
  What certifications do you hold, and which ones do you plan to earn?
tracks: [newGrad, residency, experienced]
keywords: [BLS, ACLS, PALS, CCRN, credentials, certified, CPR card, professional development]
model: >-
  I have my RN license and a current BLS card, which is good for another eighteen months. I also completed the
  stroke scale training on my own this summer, because your posting said the unit takes stroke patients. It's
  already changed how I assess. I used to write that someone seemed weaker, and now I can say which limb
  drifts and by how much. I don't have ACLS yet. I understand you require it within six months, and I'd like
  to take it around month four, after your rhythm course, so that I understand the algorithms when I'm
  learning them. I've been doing ten practice strips a day to get ready. Further out, I want the progressive
  care certification, since it matches the patients on this floor. That one requires bedside hours I haven't
  worked yet, so I'm aiming for the end of my second year. I keep my renewal dates in my phone with a
  three-month warning.
models:
  experienced: >-
    I hold BLS and ACLS, both renewed last spring, and I've been certified in medical-surgical nursing for
    three years. I also keep my stroke scale training up to date. Studying for the med-surg exam changed my
    practice more than I'd expected. Soon after it, I had a man on a diuretic who was getting weak and having
    extra beats, and I asked for a magnesium level along with the potassium. Both were low, and he was treated
    that morning. The one I want next is the progressive care certification, because your patients have the
    drips and rhythm problems it covers, and I'd like the same depth with them that I have with surgical
    patients. I'd spend my first year here building the hours and working through the review course, then sit
    for the exam the following spring. I track my continuing education as I go, so nothing has ever lapsed.
sharper: >-
  Today I hold BLS and a stroke scale certificate, both current, along with my license. The stroke training
  was my own idea after a shift when all I could tell a provider was that my patient seemed weaker. I never
  want to make that call again, and now I can describe exactly what's changed. I choose each course that way,
  by the moment I want to be ready for. The next such moment is a monitor alarm on your unit, so I'm working
  through practice strips daily and would take ACLS by month four, inside your six-month requirement. Then
  comes being the nurse that others ask, which is why I'd sit for the progressive care exam once I've earned
  the bedside hours, around the end of year two.
sharperMove: >-
  It ties each credential to a bedside moment it prepares the candidate for.
avoid:
  - trap: Listing a lapsed card as though it were current
    panelHears: Credentialing will find it, and then we'll doubt the rest.
  - trap: Reeling off initials with no context
    panelHears: You collect cards, and we can't tell what you do with them.
  - trap: Promising a specialty certification in your first months
    panelHears: You haven't read the eligibility rules.
  - trap: Saying you'll get whatever is required
    panelHears: You have no plan of your own.
versions:
  student: >-
    I hold a current BLS card and I'm on the state's nurse aide registry. The aide training is where I learned
    safe transfers, and I use that on every clinical day. Nursing certifications have to wait until I'm
    licensed, so for now I'm taking what's open to students. I've signed up for a bleeding control class next
    month, because I'm interested in emergency care and want to be useful with my hands. My BLS comes up for
    renewal in the spring, and I've already booked it so there's no gap during the externship.
  newGrad: >-
    My BLS is current, and I finished the neonatal resuscitation course in my last semester. It made me much
    more deliberate about checking the warmer and the equipment before every birth I attended. I haven't taken
    fetal monitoring yet. Your posting asks for it during orientation, so I've started the textbook and would
    take the first class available. The inpatient obstetric certification is my longer goal because labor is
    where I want to stay. It takes two years of specialty experience, so I'd plan on testing in my third year.
  residency: >-
    BLS is the only one I have so far, and I renewed it last month. The feedback manikin showed I was leaning
    on the chest between compressions, which I've corrected. I saw that your pediatric residency includes PALS
    at around six months, and I'd like to take it on that schedule, once I've assessed enough children for it
    to mean something. Beforehand I'd ask my preceptor to run me through mock codes and tell me where I
    hesitate. After the program, when I have the hours, I want the pediatric nurse certification, since
    children are my long-term plan.
  experienced: >-
    I've held my CCRN for four years and just renewed it, and my BLS and ACLS are current. Studying for it
    sharpened my hemodynamics. Not long after, I recognized a pattern that suggested tamponade in a post-op
    patient and had the surgeon at the bedside within minutes. The patient went back to surgery and did well.
    I've since run a study group on my unit, and five colleagues have passed. Next is the cardiac surgery
    subspecialty exam, since that's most of your population. I already have the hours and plan to sit for it
    within the year.
makeover:
  weak: >-
    I have my CPR, I think it's still good. I don't really have any of the other ones yet. I did look at the
    ACLS book once. I'd be open to getting whatever you need me to get, as long as the hospital pays for it.
  improved: >-
    My BLS is current through next summer, and I checked the card before I came. That class taught me to call
    for help and start compressions without waiting for someone senior. It's my only certification so far.
    Your unit requires ACLS in the first year, so I've begun the manual and would like to test by my sixth
    month. After that I'm aiming for med-surg certification, because it covers the range of patients you see.
    I'll need about two years of practice to qualify, and I'd ask then about your exam support.
rubric:
  - id: current
    label: Is exact about what you hold
    weight: 0.35
    ten:
      - point: Name the certifications you hold now
        ask: Which certifications do you have today?
      - point: Show that they are current, such as by saying so or giving a date
        ask: Are they up to date?
    zero: Is vague about which certifications are held
    fails:
      - Passing off an expired or unearned certification as current
  - id: purpose
    label: Links training to patients
    weight: 0.25
    ten:
      - point: Say how a certification helps your practice or suits these patients
        ask: How does that training help the patients on this unit?
    zero: Treats certifications as letters to collect
    adds:
      experienced:
        ten:
          - point: Tie a certification to your own nursing experience
            ask: How does a certification connect to the work you have done?
  - id: plan
    label: Has a plan
    weight: 0.4
    ten:
      - point: Name the certification or course you plan to earn next
        ask: Which one do you want next?
      - point: Say roughly when you plan to earn it
        ask: When do you expect to have it?
    zero: Has no next step in mind
