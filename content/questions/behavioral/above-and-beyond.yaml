prompt: Give us an example of a time you went above and beyond for a patient.
tracks: [student, newGrad, residency, experienced]
keywords:
  [extra mile, compassion, caring, kindness, patient experience, customer service, exceeded expectations]
model: >-
  I had a patient who'd been in for two weeks with a foot infection, and one morning he wouldn't eat or look
  at me. I asked what was on his mind. His granddaughter was graduating that afternoon, and he'd promised her
  he would be there. I found out the school was streaming it. I checked with the charge nurse that nothing
  time-sensitive would slip, finished the rest of my assignment first, and asked physical therapy if they
  could come earlier. Then I borrowed the unit's tablet, helped him shave, and got him up in the chair in a
  real shirt. When they called her name he hollered so loudly that the aide came running. He talked to her
  afterward, and he ate his whole dinner. It took maybe twenty minutes of my day, and it mattered to his
  recovery. He worked harder in therapy the next morning than he had all week.
sharper: >-
  The best thing I've done for a patient took twenty minutes, and it came from a question I ask everyone first
  thing in the morning. I ask, "What are you missing by being here?" A man with a foot infection, who'd
  stopped eating, told me he was missing his granddaughter's graduation that afternoon. I found the school's
  stream, cleared the plan with the charge nurse, and got my other patients' care done first. Therapy agreed
  to come early. He watched on the unit's tablet, shaved and sitting up in his own shirt, and he cheered when
  she crossed the stage. That night he finished his dinner. Most days the answer to my question is smaller,
  like decent coffee or a call to whoever's feeding the cat. I can usually do something about it, even with a
  full assignment.
sharperMove: It traces the kind act to a question asked of every patient, so the panel sees a habit they can count on.
avoid:
  - trap: Describing giving a patient money, a ride home or your phone number
    panelHears: You don't recognize professional boundaries.
  - trap: Offering routine care, like answering call lights quickly, as the example
    panelHears: You think the basics are extra.
  - trap: Boasting about skipped breaks and hours off the clock
    panelHears: You're a burnout risk and a timekeeping problem.
versions:
  student: >-
    On my rehab rotation, a woman kept turning away visitors. While I was helping her wash, she told me she
    was ashamed of her hair, which had matted during weeks in intensive care. I asked her nurse if I could
    work on it once my assigned care was done, and she okayed it. I used conditioner and a wide comb for about
    an hour, with breaks when she tired. Then I braided it the way she described. She asked for a mirror, and
    then she phoned her sister and told her to come.
  newGrad: >-
    A patient in my practicum kept nodding through his teaching, and I noticed he never looked at the pages.
    When I asked privately, he told me he couldn't read much. After my other patients were settled, I asked my
    preceptor if I could make him a picture schedule, with a sunrise, a plate and a moon for his medication
    times. The pharmacist checked it against his discharge list. He walked me through the entire day without a
    mistake, and he said it was the first hospital paper he'd ever wanted to keep.
  residency: >-
    An older farmer I cared for was ready to sign himself out because nobody was feeding his dog. My first
    thought was to drive over after clinical. My preceptor explained why that crossed a line and asked who
    else could solve it. So between my other tasks I called social work, and with his permission we reached a
    neighbor, who sent a photo of the dog eating. He stayed and finished treatment. I learned how much a
    hospital can do if you know who to ask, and I want to learn those resources early in residency.
  experienced: >-
    A woman who'd been with us for two months told me she'd forgotten what outside smelled like. She had a
    trach and needed oxygen, so everyone assumed it was impossible. The real risk was a plugged airway far
    from the unit. I got the provider's approval, lined up respiratory therapy and emergency equipment, and
    arranged for a colleague to cover my other patient. We spent fifteen minutes in the courtyard. She slept
    that night and started taking part in her weaning trials again. Two newer nurses have since asked me to
    help them plan the same trip.
makeover:
  weak: >-
    I always go above and beyond, because I treat every patient like family. There was one lady who didn't
    have any visitors and couldn't hear well, so I spent extra time with her and helped with her hearing aids.
    She really appreciated it.
  improved: >-
    One of my practicum patients had been described as withdrawn. I noticed her hearing aids sitting in a cup,
    and she wrote on my notepad that the batteries had died days ago and she had nobody to bring more. Once my
    medications were passed, I checked with my preceptor and called around until audiology found the right
    size. I cleaned the aids and put them in. She heard her doctor explain the plan for the first time since
    admission and had six questions for him. At lunch she was telling the aide about her garden.
rubric:
  - id: need
    label: Notices what matters
    weight: 0.35
    ten:
      - point: Describe one particular patient's situation
        ask: What kind of patient was it, and what were they going through?
      - point: Say what that patient personally needed or cared about
        ask: What did you find out mattered to them?
    zero: Claims to always go the extra mile with no example
  - id: judgment
    label: Takes the extra step
    weight: 0.35
    ten:
      - point: Describe the specific thing you did beyond routine care
        ask: What did you do that nobody required of you?
      - point: Involve someone else, such as a nurse, another department or the family
        ask: Who did you check with or bring in?
    zero: Describes only routine care
    adds:
      experienced:
        ten:
          - point: Show that you made the arrangements yourself
            ask: What did you have to organize to make it happen?
  - id: impact
    label: Shows the difference it made
    weight: 0.3
    ten:
      - point: Describe how the patient or family responded
        ask: How did they react?
      - point: Say why it mattered, such as for the patient's comfort, dignity or recovery
        ask: What difference did it make?
    zero: Talks only about praise or personal sacrifice
    fails:
      - Exchanging money with a patient or starting a private relationship
      - Breaking a safety order to please a patient
