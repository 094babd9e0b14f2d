prompt: >-
  In home health you're alone in the house, with no monitor and no team down the hall. How would you adjust
  your practice, and what would you do if a patient looked worse than expected?
tracks: [newGrad, residency, experienced]
keywords:
  [home care, visiting nurse, community nursing, autonomy, working alone, independence, '911', field nurse]
setting: home health
model: >-
  The biggest change is that nobody checks the patient four hours after me, so what I leave them knowing
  matters as much as what I do. I'd read the discharge summary before I drive over, and in the house I'd
  compare every pill bottle with the list and see whether there's food, a safe bathroom and someone to help.
  I'd teach the patient and caregiver which signs mean call us, and have them say it back. If someone looked
  worse, I'd do a full assessment with vitals and compare it with the last visit. Chest pain, stroke signs or
  real trouble breathing means I call 911 and stay until they come. For something like a few pounds of fluid
  and new ankle swelling, I'd call the provider from the house and get a plan before I left. Working alone
  doesn't mean deciding alone, so I'd keep my clinical supervisor's number handy and phone from the kitchen
  table whenever I want a second opinion.
models:
  experienced: >-
    I've worked nights in a rural hospital with no physician in the building, so I'm used to assessing alone
    and making my case by phone. The biggest change is that nobody checks the patient four hours after me, so
    what I leave them knowing matters as much as what I do. I'd read the discharge summary before I drive
    over, and in the house I'd compare every pill bottle with the list and see whether there's food, a safe
    bathroom and someone to help. I'd teach the patient and caregiver which signs mean call us, and have them
    say it back. If someone looked worse, I'd do a full assessment with vitals and compare it with the last
    visit. Chest pain, stroke signs or real trouble breathing means I call 911 and stay until they come. For
    something like a few pounds of fluid and new ankle swelling, I'd call the provider from the house and get
    a plan before I left. Working alone doesn't mean deciding alone, so I'd keep my clinical supervisor's
    number handy and phone from the kitchen table whenever I want a second opinion.
sharper: >-
  I'd rely on my own assessment, go through the actual pill bottles, and teach whoever lives there, since
  they're the staff once I leave. If the patient looked worse, I'd get vitals and compare with the last visit.
  Emergencies get 911, and anything else gets a call to the provider from the house. The test I'd use before
  picking up my bag is, "If nobody sees this person for three days, what happens?" I once joined a visit to a
  man with heart failure whose vitals were fine, but he had one water pill left and no ride to the pharmacy.
  Nothing was wrong yet, and by Monday it would have been. We arranged delivery before we left. While I'm new
  to home health, I'd want joint visits first, and any time I couldn't answer that question comfortably, I'd
  call my supervisor before starting the car.
sharperMove: Offers one concrete test for leaving a home safely and shows it catching a problem that vitals missed.
avoid:
  - trap: Saying you want home health for the slower pace and flexible hours
    panelHears: You don't know how sick these patients are or how much rides on one visit.
  - trap: Sending every change to the emergency department
    panelHears: You can't yet tell a phone call from an ambulance.
  - trap: Talking about making patients follow the rules
    panelHears: You've forgotten whose house it is.
versions:
  student: >-
    I'd only be in a home alongside a nurse, and I've done two days of that. What surprised me was how much
    the house tells you. While she did wound care, I noticed our patient had two bottles of the same blood
    pressure pill under different names, and I pointed it out. He'd been taking both. If someone looked worse,
    I'd tell the nurse at once, take vitals for her, and call 911 if she asked me to. I also learned to ask
    before moving anything, and to include the wife, who did most of the care.
  newGrad: >-
    I'd be honest that I need a long orientation with joint visits before I'm out alone. I worked as a home
    aide during school, so I'm used to being a guest and to teaching a tired daughter at the kitchen counter.
    One client got confused and feverish on my shift, and I learned how quickly an agency nurse picks up the
    phone. As the nurse, I'd assess, get vitals, and call 911 for anything life-threatening or the provider
    for the rest. If I couldn't tell which it was, I'd call my supervisor while I was still in the room.
  residency: >-
    That's why I'm looking for a home health residency. I'd have to make the call myself, so I'd assess,
    compare with the last visit, and use 911 for an emergency or the provider for a slower change. I'd also
    spend more of each visit teaching the family. My community health preceptor used to make me state my plan
    in the car before she told me hers, and I got better every week. I'd like to move from shadowing to
    leading visits to going alone with phone backup, and bring my uncertain cases to a weekly review.
  experienced: >-
    Six years on a cardiac floor taught me what early trouble looks like without a monitor. What changes is
    that I'd be managing weeks of care, through the family. I tried it with some weekend visits last year. One
    woman had gained five pounds and was sleeping in her recliner, but she was speaking easily with a good
    saturation, so she didn't need 911. I called cardiology with a recommendation, got her diuretic order
    changed, and came back the next morning. I brought in social work for meals and taught her son the weight
    log. The fluid came off at home, with no readmission.
makeover:
  weak: >-
    I like the idea of having one patient at a time and really getting to know them. I helped take care of my
    grandmother at home, so I'm comfortable in that setting. I'm pretty independent, and if something seemed
    off I'd use my judgment and get them some help.
  improved: >-
    Helping care for my grandmother showed me that the nurse was there one hour and we had the other
    twenty-three. So I'd spend much of each visit teaching the family, and checking the pill bottles and the
    house for hazards. If a patient seemed off, I'd assess them and compare their vitals with the last visit.
    I'd call 911 for something like chest pain, and the provider for a slower change, before leaving. I'd want
    joint visits to start with, and I'd call my supervisor from the home when I wasn't sure.
rubric:
  - id: home-practice
    label: Understands care in the home
    weight: 0.3
    ten:
      - point: Say how you would adapt, such as preparing ahead or relying on your own assessment
        ask: What would you do differently from the hospital?
      - point: Work with the home situation, such as teaching the caregiver or checking pill bottles
        ask: How do you help the patient stay safe between visits?
    zero: Describes hospital care in a different building, or only the lifestyle
    adds:
      experienced:
        ten:
          - point: Draw on your own nursing experience, such as assessment skills you have built
            ask: What from your practice so far carries over?
  - id: worsening
    label: Acts when the patient is worse
    weight: 0.4
    ten:
      - point: Assess the patient who looks worse, such as vital signs against their baseline
        ask: What do you check when they look worse?
      - point: Call 911 for a life-threatening change
        ask: What do you do if it's an emergency?
    zero: Has no clear plan for a patient who is worse
    fails:
      - Leaving a seriously ill patient at home without notifying anyone
      - Changing a patient's medication on your own authority instead of calling the provider
  - id: independence
    label: Uses the team from a distance
    weight: 0.3
    ten:
      - point: Call the provider about a less urgent change
        ask: Who do you call when it's worrying but not an emergency?
      - point: Use the agency's backup, such as a supervisor or a follow-up visit
        ask: What support do you have when you're alone in a home?
    zero: Claims to need no support
