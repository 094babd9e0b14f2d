prompt: Tell me about a time you showed leadership, whether or not you had the title.
tracks: [student, newGrad, residency, experienced]
keywords:
  [leader, leadership style, initiative, stepping up, informal leader, role model, influence, taking charge]
model: >-
  In my second med-surg rotation, our clinical group kept getting the same comment, that our handoffs were
  disorganized. One classmate had left out an allergy. Everybody was discouraged and nobody was doing
  anything, so I asked if people would try practicing together. Two said they had no time, which was true,
  since they had kids and jobs. I asked what would work, and we settled on ten minutes in the lobby before
  each clinical. I checked the idea with our instructor and got a copy of the report sheet the unit's nurses
  used. Each morning one person gave a practice report and the rest said what they'd still need to know. I
  went first, and got picked apart, which made it easier for the others. All eight of us passed the handoff
  evaluation on the first try, and the charge nurse told our instructor that her staff could finally rely on
  student reports. I found that people will join in if you make it easy and take the first risk.
models:
  experienced: >-
    Last year our unit's handoffs had gotten ragged. We had a lot of travelers and new hires, everyone gave
    report differently, and one night an allergy got left out. I had no title, but I'd been there the longest,
    so I asked people on both shifts what they kept missing. Two senior nurses said they had no time for
    another form, which was fair. I asked them to help me cut it to half a page, and our manager agreed to a
    month's trial. I used it first and invited the newest nurse to tell me what I'd left out, which made it
    easier for the others. Then I checked in at shift change and fixed what people didn't like. Within two
    months, calls home to the off-going nurse had nearly stopped, and report was ten minutes shorter. I found
    that people will join in if you make it easy and take the first risk.
sharper: >-
  Our group's handoffs were bad enough that an allergy got left out, and nobody was tackling it. I asked the
  others what they could manage, got it approved, and started a ten-minute practice before each shift. I gave
  the first report and let them pick it apart. By the third week I noticed everyone looked at me before they
  spoke, and I thought, if I get the flu, this ends. So I asked our quietest member, who wrote the best notes,
  to run the next one, and after that we rotated. She turned out to be better at it than I was. All eight of
  us passed the next handoff review, and the oncoming nurses said they trusted our reports. The result I'm
  proudest of is that I did miss a week, and they practiced without me.
sharperMove: It shows you handing the lead to others, so the improvement no longer depends on you.
avoid:
  - trap: Listing titles, like class officer or shift lead
    panelHears: You held a position, and we don't know what you did with it.
  - trap: Describing how you took over and did everything yourself
    panelHears: Nobody followed you, and you don't trust others.
  - trap: Saying you're too new to have led anything
    panelHears: You wait for permission to be useful.
versions:
  student: >-
    At my aide job, new hires kept quitting within a month, and I remembered how lost I'd felt. I asked my
    supervisor if I could put together a one-page guide to the evening routine. I asked the other aides for
    their best tips, so it belonged to all of us, and we took turns eating dinner with whoever was new. The
    nurse checked the page before we used it. The next three people we hired all stayed, and one of them now
    shows the new aides around herself.
  newGrad: >-
    At a student-run blood pressure screening, the line was out the door, and I saw people with high readings
    leaving without any follow-up. I checked with our faculty nurse, then pulled my classmates together for
    one minute and asked who was most comfortable doing what. We split into measuring, rechecking and walking
    people over to her. I took the rechecks, since nobody wanted them. We screened about ninety people, and
    everyone with a high reading talked to the nurse. She sent one man straight to the emergency department.
  residency: >-
    When half our class failed a pharmacology quiz, I started a review group and basically lectured.
    Attendance dropped to three. I asked a friend why, and she said people felt talked at. So I asked each
    person to choose a drug class to teach, and I just kept the schedule and brought practice questions. We
    grew to twelve, and everyone in the group passed the final. I'd like to bring that to a residency cohort,
    maybe by organizing case reviews, and later on join a unit council.
  experienced: >-
    After we lost several senior nurses, our night shift was mostly first-years, and I saw that they were
    sitting on concerns until morning. I wasn't charge, but I proposed a five-minute huddle at two where
    everyone names the patient who worries them. A couple of veterans thought it was hand-holding, so I asked
    them to be the ones who went and looked. They became its biggest supporters. Over six months our rapid
    response calls came earlier and unplanned ICU transfers went from fourteen to nine. I've coached two of
    those first-years to run it.
makeover:
  weak: >-
    I'm a natural leader and I was vice president of our student nurses association. We did a lot of events,
    like a flu shot clinic. In group situations I usually end up taking charge, because I like things done
    right and people know they can count on me.
  improved: >-
    Our student association's flu shot clinic had only four volunteers a week out, and it was going to be
    canceled. I called classmates to ask what was stopping them, and most were nervous about giving
    injections. So I asked a faculty member to supervise a practice hour, and I paired each nervous person
    with a confident one. She also approved our plan for screening allergies and watching people afterward.
    Sixteen students came, and we safely vaccinated about two hundred people. Two of the most anxious
    volunteers signed up to run it the next year.
rubric:
  - id: initiative
    label: Steps forward
    weight: 0.3
    ten:
      - point: Describe one specific situation that needed someone to lead
        ask: What was the problem?
      - point: Describe the step you took on your own initiative
        ask: What did you do to get things moving?
    zero: Lists titles or traits with no example
  - id: people
    label: Brings people along
    weight: 0.35
    ten:
      - point: Describe how you got others to take part, such as by dividing up the work
        ask: How did you get people working together?
      - point: Support the others, such as by listening, checking in or setting an example
        ask: How did you help them along?
    zero: Gives orders or does everything alone
    fails:
      - Bullying or humiliating people to get results
      - Directing someone to do care they are not allowed to do
  - id: reach
    label: Makes a difference
    weight: 0.35
    ten:
      - point: Say what improved because you stepped up
        ask: How did it turn out?
      - point: Say what the experience shows about how you lead
        ask: What does leading mean to you now?
    zero: Gives no result
    adds:
      experienced:
        ten:
          - point: Use an example of leading coworkers in your own nursing practice
            ask: When have other staff followed your lead?
