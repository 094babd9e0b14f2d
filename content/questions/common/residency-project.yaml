prompt: >-
  Every resident completes an evidence-based practice project. What topic might you choose, and how would you
  go about it?
tracks: [residency]
keywords: [EBP, evidence-based practice, PICO, PICOT, quality improvement, QI, research, capstone]
model: >-
  I'd like to look at sleep. In my capstone, we woke stable patients at midnight, two and four for separate
  tasks, and some of the older ones were confused by morning. My question would be whether grouping overnight
  care for stable older adults reduces wake-ups and delirium, compared with the usual routine. First I'd ask
  the manager and the night staff whether it's a problem here, because the project should matter to the unit.
  Then I'd work with the librarian to find guidelines and systematic reviews. I've only appraised research in
  class, so I'd ask my project mentor to check my reading of it and to critique the plan. With approval from
  the manager and the providers, we'd try it on one hallway for six weeks, leaving out anyone who needs
  frequent checks. I'd count wake-ups and positive delirium screens before and after, and watch that we
  weren't missing changes in condition. Then I'd share the results with the staff, even if it made no
  difference.
sharper: >-
  I'd ask whether grouping night care helps stable older patients sleep, because in my capstone I watched a
  man woken five times and then labeled confused. I'd confirm the unit cares about it, review the guidelines
  with the librarian, and have my mentor pick the plan apart. But I think the hard part would be the four
  o'clock lab draw, which belongs to another department. If phlebotomy can't move it, the best evidence in the
  world won't get anyone more sleep. So I'd invite a phlebotomist and a night tech onto the team in the first
  week. With manager and provider approval, we'd pilot on one hallway, counting wake-ups before and after and
  checking that no decline was caught late. I'd want it simple enough to keep running after our poster comes
  down.
sharperMove: >-
  It spots the practical obstacle most likely to sink the project and brings those people in first.
avoid:
  - trap: Picking something huge, like fixing staffing
    panelHears: You won't finish in a year.
  - trap: Reciting a framework's letters with no topic
    panelHears: You passed the class but haven't noticed a real problem.
  - trap: Announcing the solution before reading anything
    panelHears: You'll look only for evidence that agrees with you.
  - trap: Treating it as one more school paper
    panelHears: Your group will be carrying you.
versions:
  student: >-
    I'd be curious about meals. As an aide I collect a lot of untouched trays from people who couldn't open
    the containers or were lying flat. I'd ask whether a few minutes of setup help increases how much older
    patients eat. I'd begin with our nursing database and ask my instructor which studies are sound. As a
    student I couldn't change a routine, so I'd bring what I found to the nurse and the manager. If they
    wanted to try it for a month, I could record the percentage eaten before and after.
  newGrad: >-
    I'd choose compression sleeves that are ordered and never worn. In my practicum I kept finding them
    hanging on the footboard after a walk, and my preceptor said it was a constant battle. I'd want to know
    whether a short explanation of blood clots at admission keeps them on longer. I'd read the prevention
    guidelines and compare them with the current policy, then take the idea to the educator and manager. With
    their approval, we could try it for two months and compare spot checks with the previous two. Who gets the
    sleeves would still be decided by the order.
  residency: >-
    My idea is teach-back for new inhalers, since I watched a patient who'd had one for years spray it at the
    roof of his mouth. Does a return demonstration before discharge improve technique? I'd search for
    systematic reviews, and I'd want coaching there, because my research professor said I accept conclusions
    too readily. My cohort partners and I would split the reading and bring a draft to our mentor. With the
    manager's approval and respiratory therapy's help, we'd score twenty patients on a checklist before the
    change and twenty after, then present it to the unit council.
  experienced: >-
    I'd build on one I led, on alarm fatigue. Our nurses were silencing monitors without looking, so I asked
    whether daily electrode changes and individualized limits would cut false alarms. I appraised the practice
    alerts and studies, got approval through our council and medical director, and recruited a champion on
    each shift. I won over the skeptics by posting weekly counts. In an eight-week pilot, alarms dropped by
    forty percent with no missed events, and it's still policy two years on. Here I'd check your baseline
    first, and coach newer nurses through running it themselves.
makeover:
  weak: >-
    Maybe something about falls, since that's always a big issue. I saw a couple in clinicals. We did a paper
    like that in school, so I'd probably find some articles and put together a poster. I'm fine with whatever
    topic I'm given.
  improved: >-
    Both falls I saw in clinicals happened when a patient was left alone in the bathroom. I'd ask whether
    staying within arm's reach of high-risk patients during toileting reduces falls. I'd look for guidelines
    and reviews with the librarian, and ask my project mentor for feedback, since my only experience is one
    school paper. My cohort group would get the aides' views and the manager's approval before trying it for
    three months. We'd compare bathroom falls before and after, and report back at a staff meeting so the unit
    could decide whether to keep it.
rubric:
  - id: question
    label: Starts from a real problem
    weight: 0.35
    ten:
      - point: Name a specific care problem to work on
        ask: Which problem would you choose?
      - point: Say why you chose it, such as something you saw in clinicals
        ask: What made you care about it?
      - point: Name the change or intervention you would test
        ask: What would you try doing differently?
    zero: Names no topic, or only a broad field
  - id: method
    label: Uses evidence and measures
    weight: 0.4
    ten:
      - point: Look at the research or guidelines
        ask: Where would you look for evidence?
      - point: Name what you would measure to see whether it worked
        ask: How would you know whether it worked?
    zero: Would change practice on opinion alone
    fails:
      - Making up or altering project data
      - Bypassing approval on purpose to test a change on patients
  - id: role
    label: Works with the unit
    weight: 0.25
    ten:
      - point: Involve others, such as the manager, educator, mentor or unit staff
        ask: Who would you bring in?
      - point: Say how you would put it into practice, such as a small pilot
        ask: How would you try it out on the unit?
    zero: Plans to do it all alone
