prompt: >-
  You walk in and find your patient vomiting a large amount of bright red blood. What do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [GI bleed, hematemesis, hemorrhage, bleeding, hypovolemic shock, varices, airway, rapid response, emergency]
model: >-
  The airway comes first. I'd pull on gloves, sit the patient up and forward, or roll them on their side if
  they're faint or drowsy, and get the suction going. At the same time I'd call a rapid response and my charge
  nurse from the room, since that much fresh blood can become shock very quickly. Then I'd get vitals, looking
  for a fast pulse, falling pressure, clammy skin or confusion, and put on oxygen per protocol if they need
  it. I'd make sure the IV works and get a second large one started, because I'm expecting orders for fluids,
  a blood count and a type and crossmatch. Nothing goes by mouth. I'd keep the basin so the team can see it,
  and tell them roughly how much there was and whether the patient's on a blood thinner or has liver disease.
  It's terrifying to see your own blood like that, so I'd keep telling them I'm staying and help is coming.
models:
  student: >-
    I'd hit the emergency button and shout for the nurse, because that much fresh blood can turn into shock in
    minutes. I'd stay in the room, pull on gloves and protect the airway, sitting the patient up and forward,
    or rolling them onto their side if they're faint. I'd make sure the suction is within the nurse's reach.
    Then I'd get a blood pressure, pulse and saturation, and notice whether they're pale, clammy or getting
    confused. I wouldn't give them anything to drink, and I'd keep the basin so the team can see it. When the
    nurse came in, I'd tell her when it started, that it was bright red and about how much there was. From
    there I'd take direction, like bringing IV supplies or repeating the vitals. The patient will be
    terrified, so I'd keep saying that I'm right here.
sharper: >-
  I'd glove up, get the patient leaning forward or on their side, turn on suction and call a rapid response
  without leaving. Then vitals, oxygen if needed, two good IVs and nothing by mouth. What I'd be careful about
  is being reassured by the first numbers. Blood pressure can hold until someone's lost a lot, a beta blocker
  can hide the fast pulse, and the first hemoglobin often looks fine because it hasn't had time to fall. So
  I'd cycle vitals every few minutes and watch the patient's skin and alertness as closely as the monitor. If
  they're getting sleepy, I'd say so out loud, because that's both shock and an airway they can't protect. I'd
  give the team my estimate of the volume, mention any anticoagulant, and ask about getting blood ready while
  the pressure is still decent.
sharperMove: Explains why normal early numbers can hide a large bleed, and what you'd watch instead.
avoid:
  - trap: Laying the patient flat on their back to help the blood pressure
    panelHears: You'd trade a bleed for an aspiration.
  - trap: Starting with clean linens and something for nausea
    panelHears: You see a mess to clean up and miss the hemorrhage.
  - trap: Listing possible diagnoses before taking any action
    panelHears: You're answering an exam question while the patient loses blood.
versions:
  student: >-
    I'd press the emergency button and yell for the nurse, then get gloves on and help the patient lean
    forward or turn on their side so they don't choke. I wouldn't leave. I'd start a blood pressure and pulse,
    because I know they could go into shock. On my first rotation I emptied a basin of dark vomit before the
    nurse had seen it, and she explained why she'd needed to. So I'd save it, tell her how much came up and
    when, and then fetch whatever she asked for.
  newGrad: >-
    I'd turn the patient on their side, suction their mouth and call rapid response from the bedside. I've
    only seen it once, in a man with cirrhosis during my preceptorship, and I was surprised how fast his
    pressure fell. So I'd get vitals right away and keep repeating them for signs of shock. I'd check the IV
    and ask my charge nurse to start a second, because that's no time for me to need three tries. I'd allow
    nothing by mouth, expect labs and blood to be ordered, and report how much was lost.
  residency: >-
    I'd position them to protect the airway, start suction, and call for rapid response and my preceptor. Next
    I'd check pulse and pressure for shock and note how much blood there is. I've never managed a real
    hemorrhage. A clinical instructor once asked me to turn on my patient's suction, and it wasn't even
    connected, so I now test it in every room at the start of the day. What I want from residency is practice
    with the next part, getting large IVs in and emergency blood hung, with someone experienced watching my
    hands.
  experienced: >-
    I take the head of the bed, with the patient on their side and suction on, and I send people for things.
    One calls rapid response, one starts a second large IV and draws a type and crossmatch under protocol, and
    one cycles vitals for shock. We had this last spring with a woman on a heparin drip. I stopped the
    infusion per protocol, told the provider how much she'd lost, and asked for emergency blood and a GI
    consult on that first call. She had blood running in fifteen minutes and her ulcer clipped that night.
makeover:
  weak: >-
    That would be scary, but I'm not squeamish. I worked in a nursing home and I've dealt with a lot of
    vomiting. I'd grab a basin and some towels, reassure the patient and call for help. It's probably a GI
    bleed, so they'd most likely need a scope.
  improved: >-
    Working in a nursing home taught me to get anyone who's vomiting upright or onto their side, so I'd do
    that first and have suction ready. With this much blood, I'd call a rapid response from the room. I'd
    check pulse and blood pressure for shock, keep the patient from eating or drinking, and make sure there's
    good IV access for fluids or blood. I'd save the basin and tell the team how much is in it. The scope may
    come later, but my job is keeping them breathing and perfusing until then.
rubric:
  - id: airway
    label: Protects the patient
    weight: 0.3
    ten:
      - point: Protect the airway, such as by sitting the patient forward, side-lying or suction
        ask: How do you keep them from choking?
      - point: Stay at the bedside with the patient
        ask: Where are you while help is coming?
    zero: Does nothing to keep the patient from choking
    fails:
      - Keeping a vomiting patient flat on their back
      - Cleaning up and moving on without reporting the bleeding
  - id: blood-loss
    label: Gauges the blood loss
    weight: 0.3
    ten:
      - point: Check vital signs or other signs of shock
        ask: How do you tell whether they're going into shock?
      - point: Gather facts for the team, such as the amount of blood or blood thinner use
        ask: What will the team want to know about the bleed?
    zero: Takes no vital signs and ignores the amount
  - id: response
    label: Gets help and prepares
    weight: 0.4
    ten:
      - point: Call for emergency help right away, such as the nurse or rapid response
        ask: Who do you call, and how fast?
    zero: Makes no urgent call and prepares nothing
    adds:
      student:
        ten:
          - point: Help as the nurse directs, such as by fetching supplies
            ask: How do you help once the nurse is there?
      licensed:
        ten:
          - point: Make sure there is good IV access
            ask: What does the patient need in place for treatment?
      experienced:
        ten:
          - point: Anticipate the next orders, such as a crossmatch, blood or endoscopy
            ask: What orders do you get ready for?
