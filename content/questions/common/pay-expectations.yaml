prompt: >-
  What are your expectations for pay?
tracks: [newGrad, experienced]
keywords: [salary, wage, compensation, hourly rate, negotiate, money, benefits, shift differential]
model: >-
  I've looked at the range in your posting and at three other hospitals nearby, and new graduate base rates
  around here run from about thirty-six to forty dollars an hour. I'd expect to land in that range, before
  differentials. I understand many hospitals start all new nurses on the same step, and if that's how you do
  it, I'm comfortable with that. If there's any room, I'd ask you to consider my BSN and my two years as a
  hospital tech, since I already know the charting system you use. I'm also weighing more than the hourly
  figure. The length of orientation matters a lot to me this year, and so does tuition help later on. This
  unit is my first choice, and I expect we can find a number that works. Could you tell me how the night and
  weekend differentials are set, and when a new nurse's pay is first reviewed?
models:
  experienced: >-
    From your posting and the ranges at two other hospitals in town, nurses with my background are earning
    about forty-six to fifty dollars an hour before differentials, and I'd hope to be in the upper half of
    that. I have six years in telemetry, I'm certified, and I take charge about once a week, so I could carry
    a full assignment soon after learning your systems. I know many hospitals place people on a scale by years
    of experience, and I'd be glad to see where I'd fall on yours. The base rate isn't the only thing I'm
    weighing. Scheduling, the retirement match and support for continuing education all count with me, so
    there's room to talk. I'm very interested in this unit, and I'd like to look at the offer as a whole. Do
    you pay extra for certification and charge shifts, and how does someone move up your clinical ladder?
sharper: >-
  Based on your posting and three nearby hospitals, I'd expect thirty-six to forty dollars an hour as a base.
  Before I get more exact, can I ask whether you place everyone on a fixed step? If you do, I'm happy with a
  published scale, and I'd just like to understand the differentials and when the first review comes. If
  there's discretion, I'd ask for thirty-nine, because I have a BSN and two years on the same charting system,
  which should save some orientation time. Either way, I'll be looking at the whole offer, especially the
  training, and this is the unit I'd most like to join. Which of those two situations are we in?
sharperMove: >-
  It finds out whether the rate can move at all and has a clear request ready for either case.
avoid:
  - trap: Saying you'll take anything
    panelHears: You haven't done your homework and may resent the rate later.
  - trap: Quoting travel contract rates for a staff job
    panelHears: You don't know this market.
  - trap: Justifying the number with your rent and loans
    panelHears: You know what you need, but not what your work is worth.
  - trap: Hinting at an offer you don't have
    panelHears: If we call the bluff, we've also learned you'll mislead us.
versions:
  student: >-
    The extern postings I've seen in this area pay about eighteen to twenty-one dollars an hour, so I'd expect
    something in there. I realize it's probably one rate for the whole group, and that's fine with me. I do
    have my aide certificate and a year of experience, in case your scale counts that. The teaching is the
    main reason I'm applying, and I'd choose this program over one that paid slightly more. Is there a weekend
    differential, and can externs stay on as paid staff once the semester starts?
  newGrad: >-
    I checked the state wage data and talked with classmates who've had offers, and thirty-three to thirty-six
    an hour seems usual for a first nursing job here. I saw that your nurses are on a contract scale, so I
    assume I'd begin at the first step. I did work three years as an LPN, and I'd like to know whether any of
    that is credited. Health coverage and a solid preceptorship count for a lot with me, and I'm flexible
    within that range for the right start. Would the offer spell out the differentials in writing?
  residency: >-
    Residency postings in the region list roughly thirty-four to thirty-eight an hour, and I'd be comfortable
    within that. I understand a cohort generally starts at one rate. I count the classes and the months with a
    preceptor as part of what I'm being paid, and they're the reason I want this program. I'd like to
    understand two details before signing. Are seminar days paid as regular hours, and does the rate change
    when a resident completes the year? If there's a repayment clause, I'd appreciate seeing that along with
    the offer.
  experienced: >-
    I'm looking for fifty-two to fifty-six an hour as a base. That comes from posted ranges at comparable
    hospitals for a nurse with nine years in critical care. I'd place myself toward the top because I'm
    certified, I run charge and I'm trained in continuous dialysis, so I can cover your hardest assignments
    soon after orientation. I also led the project that halved our catheter infections. I want this job, and I
    have some flexibility if the retirement match and certification pay are strong. Which level of your
    clinical ladder would I enter on?
makeover:
  weak: >-
    Oh, I haven't really thought about it. Whatever's normal is fine, I guess. My friend got around
    thirty-five somewhere. I do have a lot of student loans, so obviously the more the better, but I don't
    want to be difficult.
  improved: >-
    I'd expect about thirty-four to thirty-seven dollars an hour. A friend started at thirty-five this year,
    and the local postings I compared are in line with that. I know new graduates often begin on a fixed step,
    and as a newly licensed nurse with a BSN I'd be comfortable starting there. I'm interested in the whole
    package, since I have student loans and repayment help would matter to me. I'd like to work here and can
    be flexible within that range. Do you offer loan assistance, and when is the first raise?
rubric:
  - id: range
    label: Gives a researched range
    weight: 0.4
    ten:
      - point: Give a pay range or refer to the employer's scale
        ask: What range do you have in mind?
      - point: Say what your expectation is based on, such as the posting or local rates
        ask: Where do your figures come from?
    zero: Will take anything, or names a figure from nowhere
    fails:
      - Inventing a competing offer or lying about past pay
  - id: basis
    label: Fits the request to your background
    weight: 0.25
    ten:
      - point: Relate the pay to your level of experience
        ask: How does your stage of career bear on the figure?
    zero: Gives no link between the pay and the background
    adds:
      experienced:
        ten:
          - point: Name something that adds to your value, such as certification or charge experience
            ask: What do you bring that supports your figure?
  - id: package
    label: Keeps the conversation open
    weight: 0.35
    ten:
      - point: Mention something beyond base pay, such as differentials, benefits or training
        ask: What matters to you besides the hourly rate?
      - point: Show you are open to discussing the offer
        ask: How will you leave the door open?
    zero: Gives an ultimatum
