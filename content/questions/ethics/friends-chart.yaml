prompt: >-
  A close friend is admitted to another unit, and her family texts you asking if you can look up her results.
  What do you do?
tracks: [student, newGrad, residency, experienced]
keywords: [HIPAA, privacy, snooping, medical record, chart access, EHR, confidentiality, looking up results]
model: >-
  I wouldn't open it. I'm not on her care team, so I have no work reason to be in her chart, and that includes
  searching her name to see what floor she's on. I wouldn't ask a coworker to look for me, either. She may not
  want her family to know everything, and she may not want me to know. I'd call them, because they're scared
  and a text would feel cold. I'd say, "I know the waiting is awful. I can't look at her record, but let me
  help you get answers." Then I'd suggest they ask her nurse when the provider is rounding, or have her pull
  up the patient portal if she wants to share. If I were ever assigned to that unit, I'd tell the charge nurse
  we're close and ask for different patients. And if she's up for company, I'd stop by after my shift with my
  badge off and something decent to eat.
sharper: >-
  No, I wouldn't look, and I wouldn't have anyone look for me. I'm not caring for her. I think about it from
  her bed. There could be a pregnancy test or a medication in that chart that she's never mentioned to her
  mother, or to me, and once I've seen it she can't have that back. So I'd phone the family and say, "I can
  hear how worried you are. Her record's closed to me, but here's how to reach the people who can talk to
  you." I'd point them to her nurse, explain that she gets to name who receives updates, and help them write
  down three questions for rounds. If her name ever turned up on my assignment, I'd ask the charge nurse to
  swap it before I took report. That way, when I visit, she gets to tell me as much or as little as she likes.
sharperMove: It shows what a look could cost the friend, so the refusal comes from care for her.
avoid:
  - trap: Saying you would look if your friend said it was okay
    panelHears: You think a verbal okay turns your work login into a personal one.
  - trap: Giving audits and getting fired as your only reason
    panelHears: You might look if you thought nobody was checking.
  - trap: Offering to ask a nurse you know on that floor
    panelHears: You would get a coworker to commit the breach for you.
versions:
  student: >-
    My login is for the patients I'm assigned that day, and she isn't one of them, so I wouldn't look.
    Something close to this happened when my neighbor was admitted during my med-surg rotation. I saw her in
    the hallway and told my instructor I knew her, and she kept me on the other side of the unit. When the
    neighbor's son messaged me, I said I was sorry they were having such a rough week, that I couldn't share
    or check anything, and that her nurse was the person to call.
  newGrad: >-
    I'd say no, kindly, since I'm not her nurse. My own aunt had a scan at the hospital where I did my
    preceptorship, and my mom asked me to peek. I told her I knew it was hard to wait, that I can only open
    charts of people I'm caring for, and that my aunt could call the office or use her portal. Mom was annoyed
    for about a day. If someone I knew landed in my assignment, I'd let the charge nurse know and trade before
    I read a word.
  residency: >-
    I wouldn't go in, because being her friend gives me no role in her care. I'd tell the family I'm thinking
    of them and steer them to her own nurse. I did get corrected on a gray area in school. I wanted to check
    how last week's patient had done, and my instructor explained that my access ended when my assignment did.
    I hadn't thought of curiosity as snooping. Since then I ask before I click, and during residency I'd want
    to learn from my preceptor how to follow up on a case properly.
  experienced: >-
    I don't open it, since she isn't my patient. I'd tell the family I understand the worry and help them
    request an update from her team. This came up when one of our own nurses was admitted after a car crash. I
    was in charge, and I could see people hovering near the computers. I called a quick huddle, reminded
    everyone that only her care team belonged in that record, and asked the privacy office about restricting
    it. The audit came back clean. She told me later that's why she felt comfortable coming back to work.
makeover:
  weak: >-
    That's a HIPAA thing, and I know they track everything you click. My roommate's dad was in the hospital
    once and she wanted me to check on his labs. I just told her I could get in a lot of trouble, and she
    dropped it.
  improved: >-
    When my roommate's dad was admitted, she asked me to check his labs. I didn't, because I wasn't caring for
    him and those results were his to share. I told her I could see how frightened she was, and that his nurse
    could update her if he agreed. We wrote out her questions together, and she called the unit that night. I
    also let my charge nurse know I knew the family, so I wouldn't be assigned to him if he transferred to our
    floor.
rubric:
  - id: access
    label: Stays out of the chart
    weight: 0.4
    ten:
      - point: Say clearly that you would not open the record
        ask: Would you look?
      - point: Explain why, such as not being on her care team or privacy law
        ask: Why isn't her chart yours to open?
    zero: Is unsure whether a quick look would be all right
    fails:
      - Opening the chart of a friend who is not your patient
      - Asking a coworker to look up the results for you
  - id: family
    label: Helps the family another way
    weight: 0.4
    ten:
      - point: Answer the family with understanding for their worry
        ask: What would you say back to them?
      - point: Point them to the patient or her own care team for updates
        ask: Where can they get answers?
    zero: Ignores the family or gives a cold no
  - id: role
    label: Keeps work and friendship apart
    weight: 0.2
    ten:
      - point: Act only as her friend, such as by visiting or letting her choose what to share
        ask: How can you be there for her as a friend?
    zero: Blurs being her friend with being on staff
