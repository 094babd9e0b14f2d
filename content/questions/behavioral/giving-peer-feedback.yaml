prompt: Tell us about a time you had to give difficult feedback to another nurse.
tracks: [experienced]
keywords:
  [
    peer feedback,
    accountability,
    difficult conversation,
    confronting a coworker,
    constructive criticism,
    crucial conversation,
  ]
model: >-
  I followed a nurse who'd been on the unit longer than I had, and three times in two weeks I found IV sites
  that were red or leaking at the start of my shift. I took care of the patients and reported the one that had
  infiltrated. She's a friend, and I didn't look forward to the conversation. I asked for five minutes in the
  conference room before she went home. I described the three sites and said one patient had missed part of an
  antibiotic. Then I asked what was going on. She was defensive at first, and I let her be. Eventually she
  said she'd been skipping her last check because she hated turning lights on and waking people. I said I
  understood, and that the sites still had to be seen. We agreed she'd check them during morning labs and we'd
  look together at handoff. I was clear that I'd involve our manager if it continued. It didn't, and a couple
  of weeks later I told her I'd noticed.
sharper: >-
  Three times in two weeks I took over from a senior colleague and found a bad IV site, and one patient lost
  part of an antibiotic. I treated and reported it, then spoke to her privately. I described what I'd found
  and asked what was happening. She said, "So you're checking up on me now?" I wanted badly to say never mind.
  What I said was, "I'm telling you because I'd want you to tell me, and I didn't want you hearing it from
  anyone else." Then I waited. She admitted she'd been skipping the last check to let people sleep. We agreed
  to look at every line together at handoff, and that it would go to our manager if it kept happening. She was
  cool toward me for a week, and I could live with that. The sites have been fine since, and last spring she
  pulled me aside about something I'd missed.
sharperMove: It plays out the moment of pushback and shows you holding the point without heat.
avoid:
  - trap: Dropping hints or sending a reminder to the whole unit
    panelHears: You can't say a hard thing to one person.
  - trap: Taking pride in being blunt and calling people out at the desk
    panelHears: You may be the reason new nurses leave.
  - trap: Describing the person's attitude with no specific behavior
    panelHears: Your feedback is a judgment nobody can act on.
versions:
  student: >-
    I haven't had to correct a nurse, but I did speak to a classmate who was discussing her patient in the
    cafeteria line. I changed the subject, and once we were alone I told her what I'd heard and that visitors
    behind us could hear it too. I asked if she was okay, and she said the morning had rattled her. We agreed
    to save those talks for post-conference. I said our instructor needed to know, and we went together. She
    was embarrassed, but it never happened again.
  newGrad: >-
    In my practicum I saw another senior student about to connect a flush without scrubbing the hub. I quietly
    stopped her and handed her a swab. Afterward, in the supply room, I told her what I'd seen and that it
    could cause a bloodstream infection, and asked what had happened. She said she rushes when patients watch
    her. We told her preceptor, and agreed we'd both count the scrub out loud. I'd have gone to our instructor
    if it continued, but the next week I heard her counting.
  residency: >-
    I was assigned to evaluate my lab partner and wrote "great job," even though she'd skipped the patient
    identifiers. My instructor told me that kind of niceness would hurt somebody one day. So I went back to my
    partner privately, told her what she'd missed and why it mattered, and asked how she saw it. She hadn't
    realized, and we practiced until it was automatic. She passed her checkoff. In a residency cohort I want
    to get comfortable giving that kind of feedback the first time, and asking for it back.
  experienced: >-
    A very skilled colleague was rolling her eyes and quizzing new grads during report, and one had stopped
    asking her questions about patients. I spoke to her alone that same day, described two things I'd watched,
    and said people were now withholding information from her. I asked for her view. She felt they were
    arriving unprepared. I said the standard was fair and the method had to stop, or I'd take it to our
    manager. She agreed to teach one point after each report. I checked with the new grads a month later, and
    they were seeking her out.
makeover:
  weak: >-
    I'm pretty direct, so people know where they stand with me. We had a nurse who was always disappearing
    without telling anyone. I made a few comments about it and brought it up in general at huddle. I think she
    got the message.
  improved: >-
    A nurse on my shift left the floor twice in one week without handing off, and the second time her
    patient's bed alarm rang with nobody covering. I answered it, and that afternoon I spoke with her
    privately. I described both times and said he could have fallen. When I asked what was going on, she told
    me she was taking calls about her father's care. I said I was sorry, and that a handoff was still required
    or I'd need to involve our manager. We agreed to be break partners. She's handed off every time since, and
    I've thanked her for it.
rubric:
  - id: delivery
    label: Says it directly
    weight: 0.35
    ten:
      - point: Speak to the person privately
        ask: Where and when did you raise it?
      - point: Describe the specific behavior you saw
        ask: What exactly had you noticed?
      - point: Explain how it affected patients or the team
        ask: Why did it matter?
    zero: Hints, gossips or criticizes the person's character
    fails:
      - Shaming a colleague in front of patients or staff
      - Covering up a colleague's unsafe practice
  - id: listening
    label: Makes it a conversation
    weight: 0.35
    ten:
      - point: Hear the other person's side
        ask: What did they say was going on?
      - point: Say what you agreed on or offered to help them change
        ask: What did you work out together?
    zero: Lectures and leaves with nothing agreed
  - id: accountability
    label: Sees it through
    weight: 0.3
    ten:
      - point: Say whether the person's practice changed afterward
        ask: What happened in the weeks after?
      - point: Say how the person took it or how your relationship fared
        ask: How did they take it?
    zero: Never learns whether anything changed
