prompt: >-
  We have several good candidates for this position. Why should we hire you?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    why should we hire you,
    what sets you apart,
    best candidate,
    stand out,
    sell yourself,
    what do you bring,
    good fit,
  ]
model: >-
  From what you've told me, you need someone who's safe with older, confused patients and who'll fit into a
  close night team. I can offer two things there. The first is that I already know those patients. I spent two
  years as an aide in a nursing home, and I can usually settle someone who's frightened at three in the
  morning without it becoming a struggle. In my practicum, that background helped me see that one woman's
  confusion was new. I checked her vital signs and told my preceptor, and the workup found an infection in
  time to treat it on the floor. The second is that I'm easy to teach. I'm a new nurse, and I'll need a full
  orientation. But I ask before I guess, and my preceptor's evaluation says she never had to repeat a
  correction. I'd also answer call lights that aren't mine, because I remember who did that when I was the
  aide. This is the floor I want, and I'd be very glad to get the offer.
models:
  student: >-
    You've said you need externs who are comfortable with older patients and who don't wait to be asked. I can
    offer both. I helped care for my grandmother through three years of dementia, so I'm at ease with someone
    who's frightened or asks the same thing ten times. In my first rotation, a woman kept trying to climb out
    of bed before lunch. I sat with her, worked out that she needed the bathroom and couldn't find the word,
    and told her nurse. We started taking her every two hours, and she stayed settled for the rest of the day.
    I'm also easy to teach. I ask before I guess, and my instructor wrote that she only has to tell me things
    once. Your nurses would get someone who answers lights, reports back and frees them for the work only they
    can do. I'd really like to spend my summer here.
  experienced: >-
    You've told me you need someone who's safe with older, confused patients and who can steady a young night
    team. That's the work I've been doing for six years on a medical floor, the last two as night charge. I'm
    certified in gerontological nursing, and I'm good at telling new confusion from old. Last month a man was
    handed off to me as sundowning, but his daughter said he'd been doing the crossword that morning. I
    screened him for delirium, scanned his bladder and found he was retaining. Once we'd relieved it he slept,
    with no sedative and no sitter. I'm also someone people find easy to come to. Newer nurses bring me their
    half-formed worries, and I go and look with them. So you'd get a nurse who can carry a full assignment
    soon and make the shift calmer for everyone else. These are the patients I like best, and I want this job.
sharper: >-
  You said earlier that your hardest hours are overnight, with confused patients trying to climb out of bed.
  I've worked about two hundred of those nights in a nursing home. I know to look for a full bladder, pain or
  thirst and to report anything new, and I can usually get someone settled by walking and talking with them.
  Last spring that experience told me one woman's confusion was different from her usual, so I took her vital
  signs to the charge nurse, and it proved to be an infection. I'll have your unit's routines to learn, and
  I'll ask before I guess. But on the problem that's wearing your night staff out, I can help in my first
  week, and I'd like the chance to.
sharperMove: >-
  It builds the whole case around the one problem the panel said it has.
avoid:
  - trap: Saying you'll work harder than anyone
    panelHears: The last three candidates said that too.
  - trap: Comparing yourself with applicants you haven't met
    panelHears: You're guessing, and it sounds arrogant.
  - trap: Explaining how much you need the job
    panelHears: We sympathize, but that isn't a reason to choose you.
  - trap: Apologizing for your lack of experience
    panelHears: If you can't make your case, can you make a patient's?
versions:
  student: >-
    You've said mornings are when the floor most needs extra hands, and that's when I'm at my best. I've
    opened a coffee shop at five for two years without missing a shift, and I'm used to staying friendly with
    a line out the door. My clinical instructor also noted that I report things promptly, like a missing
    allergy band I spotted and told the nurse about. I'd take vital signs, baths and walks off your nurses'
    lists, and I'd check with them before anything unfamiliar. I'd love to be your extern this summer.
  newGrad: >-
    Your unit turns over a lot of surgical patients each day, so you need someone who can teach clearly and
    quickly. I was a middle school teacher for four years. In my practicum I checked a patient's understanding
    of his blood thinner and found he meant to keep taking ibuprofen. I brought that to my preceptor and the
    pharmacist, and we fixed it before he left. My clinical speed still has to come, and I'll ask for help
    while it does. The teaching I can do well from the start, and I'd like to do it here.
  residency: >-
    You're investing a year in each resident, so you need people who'll use it fully and finish. I completed
    nursing school while working thirty hours a week, so I have the stamina. I also change when I'm coached.
    At midterm my capstone preceptor rated my prioritizing as below expectations. I asked her to quiz me after
    every report on who I'd see first, and by the end it was my highest score. I ran our study group too, and
    I'd bring that same habit of sharing notes to the cohort. I want one of these places very much.
  experienced: >-
    You told me that you're short of night charge nurses and that pressure injuries are up. I've been night
    charge on a thirty-bed unit for three years, and I'm comfortable making the staffing and escalation
    decisions that come with it. I also led our move to two-nurse skin checks on admission, and our
    unit-acquired injuries fell from eleven in a year to three. I've precepted nine nurses, and seven are
    still there. After a short orientation I could take your heaviest assignments and start backing up your
    newer staff. I'm ready to do that for this team.
makeover:
  weak: >-
    I'm a really hard worker and I'm passionate about nursing. I know I don't have much experience, just
    clinicals and some time as a unit secretary, but I learn fast. If you give me a chance I won't let you
    down.
  improved: >-
    You've described a busy floor where communication has to be tight. I was a unit secretary for two years,
    so I know how to reach the right person fast and keep track of six requests at once. In my practicum, I
    noticed that a consult ordered the day before had never been called in. I flagged it to my preceptor, and
    the patient was seen that morning. I have a lot to learn clinically, and I'll speak up whenever I'm
    unsure. I'd arrive already understanding how a unit runs, and I want this job.
rubric:
  - id: need
    label: Speaks to this job
    weight: 0.3
    ten:
      - point: Name a specific way this unit or its patients would benefit from having you
        ask: What would this team gain with you on it?
      - point: Show that you want this particular job
        ask: Why is this the job you want?
    zero: Gives an answer that would fit any job
  - id: case
    label: Makes a case with proof
    weight: 0.4
    ten:
      - point: Name a particular strength or experience that sets you apart
        ask: What do you have that others may not?
      - point: Back a strength with a specific fact or example
        ask: What proves it?
    zero: Offers only claims such as hardworking and caring
    fails:
      - Inventing credentials or experience to get the offer
  - id: value
    label: Shows what you would be like
    weight: 0.3
    ten:
      - point: Name a concrete skill you would bring to patient care
        ask: What are you good at with patients?
      - point: Say what you are like as a teammate, such as dependable or supportive
        ask: What are you like to work with?
    zero: Says nothing of how you work with patients or colleagues
    adds:
      residency:
        ten:
          - point: Show that you are ready to learn, such as by asking questions or using feedback
            ask: What shows that you will make the most of a residency?
      experienced:
        ten:
          - point: Point to your nursing record, such as years, certification or leadership
            ask: What does your record as a nurse show?
