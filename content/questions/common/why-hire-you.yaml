prompt: >-
  We have several good candidates for this position. Why should we hire you?
tracks: [student, newGrad, residency, experienced]
model: >-
  From what you've told me, you need someone who's safe with older, confused patients and who'll fit into a
  close night team. I can offer two things there. The first is that I already know those patients. I spent two
  years as an aide in a nursing home, and I can usually settle someone who's frightened at three in the
  morning without it becoming a struggle. In my practicum, that background helped me see that one woman's
  confusion was new. I checked her vital signs and told my preceptor, and the workup found an infection. The
  second is that I'm easy to teach. I'm a new nurse, and I'll need a full orientation. But I ask before I
  guess, and my preceptor's evaluation says she never had to repeat a correction. I'd also answer call lights
  that aren't mine, because I remember who did that when I was the aide. This is the floor I want, and I'd be
  very glad to get the offer.
sharper: >-
  You said earlier that your hardest hours are overnight, with confused patients trying to climb out of bed.
  I've worked about two hundred of those nights as a nursing home aide. I know to look for a full bladder,
  pain or thirst and to report anything new, and I can usually get someone settled by walking and talking with
  them. In my practicum that experience told me one woman's confusion was different from her usual, so I took
  her vital signs to my preceptor, and it proved to be an infection. I'm new as a nurse, and there's plenty
  you'll have to teach me. I'll ask before I guess. But on the problem that's wearing your night staff out, I
  can help in my first week, and I'd like the chance to.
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
    label: Speaks to their need
    weight: 0.3
    ten:
      - Name something this unit or employer needs
      - Say directly that you want or are ready for the job
    zero: Talks only about what you need from the job
  - id: case
    label: Makes a case with proof
    weight: 0.3
    ten:
      - Name one or two things that set you apart
      - Back them with a specific fact or example
    zero: Offers only general claims such as hardworking and passionate
    fails:
      - Inventing credentials or experience to get the offer
  - id: value
    label: Offers value at your level
    weight: 0.4
    byTrack:
      student:
        ten:
          - Name basic tasks you could take on for the nurses
          - Say you would check with the nurse when unsure
        zero: Offers no practical help or overstates a student's role
      newGrad:
        ten:
          - Give an example of safe judgment with a patient
          - Say you will ask for help while you learn
        zero: Claims to need no support or shows no safe judgment
      residency:
        ten:
          - Give evidence that you improve with coaching
          - Say what you would add to the residency cohort
        zero: Gives no reason to invest a year of training in you
      experienced:
        ten:
          - Give a measurable result from your nursing practice
          - Cite your experience leading or precepting nurses
          - Say what responsibility you could take on quickly
        zero: Offers only effort and willingness to learn
