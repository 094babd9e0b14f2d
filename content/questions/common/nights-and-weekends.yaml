prompt: >-
  This position includes nights, every other weekend and a holiday rotation. How do you feel about that?
tracks: [student, newGrad, residency, experienced]
keywords: [night shift, schedule, availability, holidays, shift work, rotating shifts, flexibility, overnight]
model: >-
  Yes, I can work that schedule, weekends and holidays included. Patients are here every day of the year, and
  I expect to take my share. I've worked nights on a hospital floor before, so I know what I'm agreeing to.
  The first week I tried to run errands during the day and felt awful by four in the morning. After that I
  treated sleep like an appointment. I have blackout curtains, my phone goes off from nine to four, and I
  never book anything for the morning after a shift. My family already knows some holidays will get celebrated
  on a different day. I also found a lot to like. With fewer people around, the team pulls together, and
  there's sometimes a quiet minute for the patient who's lying awake worrying. I do have one commitment, a
  family wedding in the fall, and I'd put that request in early.
models:
  student: >-
    Yes, I can do that. My classes and clinicals all fall between Tuesday and Thursday, so weekend nights
    leave me a full day to recover before school, and most holidays land in my breaks. The one thing I
    wouldn't do is work the night before a clinical. I know what the hours feel like, because I spent last
    summer on the overnight desk at a hotel. I learned to nap before going in, eat a real meal at midnight and
    go straight to bed afterward with earplugs and an eye mask. My roommates already know to keep the
    apartment quiet. I also think it's right for me to get used to this now. Nurses share the nights and
    holidays, and I'd like to see how a unit runs at those hours before I'm the one responsible for it.
  experienced: >-
    That works for me, including the weekends and the holiday rotation. I've had some version of that schedule
    for most of my seven years as a nurse, and three of those were straight nights. I know what keeps me
    sharp. I group my shifts together, sleep in a cold, dark room as soon as I get home and leave the first
    day off empty. My husband handles the school run on those mornings, and our kids think it's normal to have
    Thanksgiving on a Saturday. I also believe in sharing the unpopular shifts evenly. I've been on a unit
    where senior staff were excused from them, and it wore down everyone else, so I don't expect my years to
    buy me out. All I'd ask is to see the schedule a few weeks ahead, so I can line things up at home.
sharper: >-
  Yes to all three, and I've tested it. I've worked a long stretch of nights, including a holiday weekend. My
  low point is four in the morning, so I've planned around that hour. I eat something beforehand, walk a lap,
  and slow down deliberately on any medication that's due. If I still felt foggy, I'd tell the charge nurse.
  At home I sleep from nine to four in a dark room, and my sister has agreed to take the dog on work days.
  Since there are fewer people to ask at night, I write down my charge nurse and the covering provider before
  I see my first patient, and I call when I'm worried. My only conflict this year is one weekend for a
  wedding, which I can give you today.
sharperMove: >-
  It names the hour when fatigue really hits and shows a safety plan for it.
avoid:
  - trap: Saying yes while planning to ask for days right away
    panelHears: We'll be filling this same opening in three months.
  - trap: Boasting that you hardly need sleep
    panelHears: You don't see fatigue as a patient safety risk.
  - trap: Saying you like nights because they're quiet
    panelHears: You expect less work and haven't seen our nights.
  - trap: Explaining your whole home life
    panelHears: We only needed to know whether you can work the shifts.
versions:
  student: >-
    Weekends and holidays suit me well, and I can do nights all summer. Once classes start, I can work Friday
    and Saturday nights, but I can't do Sunday night, because I have clinical Monday morning and wouldn't be
    safe for it. I've worked overnight at a group home, so I know I need a dark room and a solid seven hours
    afterward. My ride is arranged for either shift. I get my school calendar about six weeks ahead, and I'd
    hand it to your scheduler the same day so nobody's left covering for me.
  newGrad: >-
    I applied expecting nights, and I'm available for the weekend and holiday rotation too. I haven't worked
    overnight as a nurse, so I asked two friends who do. On their advice I'll group my shifts together and nap
    before the first one, and I've moved my bed to the quiet side of the apartment. I can take the bus if I'm
    too sleepy to drive. Being new, I'd lean on the charge nurse whenever something looked off, and I'm
    prepared to wake a provider. If the adjustment were affecting my work, you'd hear it from me early.
  residency: >-
    I can commit to nights, weekends and my share of holidays. I did bakery shifts that started at two, so I
    know my body needs the same sleep hours every day, and my household is used to it. The piece I'd plan with
    you is the residency seminars, since they're in the daytime. I'd ask not to be scheduled the night before,
    because I want to be awake for them. I'd also set up a regular morning check-in with the educator as I
    come off shift, so I keep getting feedback even though our hours barely overlap.
  experienced: >-
    That schedule works for me, and I prefer nights. I've done them for five years, two as charge. I cap
    myself at three in a row and turn down overtime when I haven't slept, and my arrangements at home are long
    settled. With fewer people in the building you have to decide early, so I round on the sickest patients by
    ten and get orders before a problem grows. I also started a break buddy system so our newer nurses really
    left the floor, and a missed break is now rare. For holidays, I usually volunteer for New Year's.
makeover:
  weak: >-
    I mean, nobody loves nights, but I guess I could try it if that's what's open. I stayed up late a lot in
    school, so I'd probably be fine. How long does it usually take to get moved to days?
  improved: >-
    I can work nights and the full weekend and holiday rotation. I may want days eventually, but I'm applying
    for this schedule and expect to be on it a good while. Late nights in school taught me that I make
    careless mistakes on short sleep, so I've blocked out eight hours after each shift and my roommate has
    agreed to keep the place quiet. Overnight I'd take questions to the charge nurse as they come up, and I'd
    tell her if I ever felt too worn out to work safely.
rubric:
  - id: availability
    label: Answers plainly
    weight: 0.3
    ten:
      - point: Say clearly whether you can work this schedule
        ask: Can you work it, and are there any limits?
      - point: Speak to the weekends or holidays in particular
        ask: How do you feel about the weekends and holidays?
    zero: Dodges the question or agrees only grudgingly
    fails:
      - Agreeing to shifts while planning to call in sick for them
  - id: readiness
    label: Shows it will work
    weight: 0.45
    ten:
      - point: Show you know what the hours involve, such as from having worked them
        ask: What tells you that you can handle these hours?
      - point: Name something that makes it workable, such as a routine or plans at home
        ask: What makes this schedule work in your life?
    zero: Says yes with nothing to back it up
    fails:
      - Planning to work impaired or dangerously exhausted and tell no one
    adds:
      student:
        ten:
          - point: Say how these shifts fit around school
            ask: How do they fit with your classes and clinicals?
      experienced:
        ten:
          - point: Draw on the shifts you have worked as a nurse
            ask: Which schedules have you worked as a nurse?
  - id: offhours
    label: Sees the point of it
    weight: 0.25
    ten:
      - point: Give a reason you accept these shifts, such as fairness, teamwork or learning
        ask: What makes these shifts worthwhile or fair to you?
    zero: Treats these shifts as something to escape
