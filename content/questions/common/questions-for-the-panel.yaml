prompt: >-
  That's everything we wanted to ask. What questions do you have for us?
tracks: [student, newGrad, residency, experienced]
keywords:
  [questions to ask, any questions for us, ask the interviewer, closing, end of interview, next steps, ratios]
model: >-
  I have a few, if there's time. The first is about orientation. I saw in the posting that it runs twelve
  weeks, and I'd like to know how you decide someone's ready to come off it, and what happens if they need a
  little longer. I ask because I do best when I know what I'm being measured on. Second, once I'm on my own,
  who would I turn to at two in the morning? I'm wondering whether your charge nurse takes patients, since
  that changes how easy it is to get a second look at someone. The third is for the staff nurses here. You
  mentioned that the unit has been getting sicker patients this year. What does a hard shift look like now,
  and how does the team get through it? And what has kept you here? Before I go, could you tell me the next
  step and when you expect to decide? Thank you for the time. After hearing you talk about the floor, I'd
  really like to work here.
models:
  student: >-
    I have a few, thank you. Your posting says externs work beside a nurse for the whole shift, so I'd like to
    know how the first couple of weeks go, and who would show me the routines. I ask because I'd like to be
    useful quickly without stepping outside my role. Second, how would I hear whether I'm doing well? I'd much
    prefer a correction on the day to a surprise in August. My last one is for the nurses here. You mentioned
    that the floor has been very full lately. What does a busy day look like, and what did your best externs
    do that really helped? Before I leave, what's the next step, and when might I hear from you? I appreciate
    your time today. Everything you've said has made me want this externship more.
  residency: >-
    I do, and the first is about the residency. I saw that it combines precepted shifts with monthly seminars.
    How are residents matched with preceptors, and what support is there in the months after the precepted
    time ends? Friends a year ahead of me say that's the hardest stretch. Second, you mentioned that the unit
    has grown this year. What would a typical assignment look like once I'm on my own, and how do people help
    each other on a heavy night? Third, you've all watched a lot of residents come through. In your
    experience, what do the ones who thrive do differently? I'd like to start on that before my first day. And
    last, what happens next in the process, and when do you expect to choose the cohort? Thank you. This
    conversation has made me even more eager to be part of it.
  experienced: >-
    Yes, a few. You said earlier that acuity has gone up this year. What's a usual assignment on nights now,
    and does the charge nurse carry patients? I ask because I've worked it both ways, and it made a real
    difference to how quickly we could get to someone who was declining. Second, what does orientation look
    like for a nurse who comes with experience? I'm confident clinically, but I'd want time with your charting
    system and protocols. Third, how do bedside nurses get a say in practice here? I've served on a unit
    council, and I'd love to hear about something your staff changed recently. And for the nurses on the
    panel, what has kept you on this unit? Finally, could you tell me your timeline for deciding? Thank you
    for being so open about the floor. It sounds like a team I'd be glad to join.
sharper: >-
  Earlier, one of you said your best new hire last year was the one who asked the most questions. I wrote that
  down, because I'd like to hear more. What was she doing by her third month that told you she'd be fine? I'm
  asking so I know what to aim for. You also mentioned that patients have been getting sicker. When a new
  hire's patient starts going downhill on a night when everyone's busy, who comes, and who watches her other
  patients? And does the orientation ever stretch to fit the person? Those are the things that would matter
  most to how safely I start. This conversation has made me want the job more, so my last question is when I
  might hear from you.
sharperMove: >-
  It builds the questions from what the panel said minutes ago, which proves real listening.
avoid:
  - trap: Saying they've covered everything
    panelHears: You aren't curious about where you'd spend your working life.
  - trap: Opening with vacation time
    panelHears: You're planning your absence before you have the job.
  - trap: Asking what the posting already says
    panelHears: You didn't read it.
  - trap: Working through a list of twelve
    panelHears: You can't prioritize or read a room.
versions:
  student: >-
    Yes, thank you. The posting says externs are paired with a nurse, so would I follow one person's schedule
    or work with several? I'm asking because I'd like someone to see me improve over the summer. I'd also like
    to know which skills externs may do here and how they're signed off, so I'm clear on my limits from the
    first day. And what does your team wish externs would do more of on a busy morning? I'd be very glad to
    spend the summer on this floor. When do you plan to make your choices?
  newGrad: >-
    I do. When I toured, I noticed a board tracking falls. What's the team trying right now, and how would a
    new nurse take part? I'm also curious how many preceptors I'd have during orientation, because I had five
    in one rotation and learned that consistency matters to me. And in the first months afterward, does anyone
    look over a new nurse's assignment to make sure it's a reasonable one? I've enjoyed this, and I'm very
    interested in the position. Is there anything else you need from me before the next step?
  residency: >-
    I read that your residents meet monthly as a cohort. What do those days look like, and is the time
    protected when the unit's short? I'd also love to know how feedback travels. Do the preceptor and educator
    sit down with the resident together? I improve fastest when I hear one clear message. For the nurse who
    came through the program, how did the rest of the staff treat you when you fell behind? This is my first
    choice of residency, so I'd be grateful to know when offers go out.
  experienced: >-
    You mentioned two new surgeons starting. How will staffing adjust for acuity, and can the charge nurse
    hold an admission when it isn't safe? I've run charge both with and without that authority, and it made a
    real difference to care. Next, what's the last practice change that came from a bedside nurse here? I'd
    also like to know which quality measure worries you most, because I led our central line work and might be
    useful. Would you want someone like me precepting within the first year? I'm interested in going forward,
    so what's your timeline?
makeover:
  weak: >-
    Um, I think you covered most of it. I was going to ask about training, but I'm sure it's fine. I guess
    just how soon I'd be able to use vacation days, and is parking free for staff?
  improved: >-
    I'd like to go back to training for a moment. You said orientation is about ten weeks. How does the
    patient load build over that time? I ask because adding one patient at a time worked well for me in
    school. After it ends, who does a new nurse go to with questions? I'm also curious how people here help
    each other when someone gets two admissions at once. I can save benefits and parking for human resources.
    I'd be happy to join this team, so what happens next in your process?
rubric:
  - id: curiosity
    label: Asks about the real work
    weight: 0.4
    ten:
      - point: Ask about daily work on the unit, such as assignments, teamwork or challenges
        ask: What do you want to know about a shift here?
      - point: Ask more than one specific question about the job
        ask: What else would help you decide?
    zero: Has no questions, or asks only about pay and time off
    fails:
      - Asking for private details about a patient
      - Asking how to get around drug screening or safety rules
  - id: level
    label: Asks how you would succeed
    weight: 0.4
    ten:
      - point: Ask how you would be oriented, supported or developed
        ask: What do you want to know about training and support?
      - point: Ask for the panel's own view, such as who succeeds here or why people stay
        ask: What could only these people tell you?
    zero: Asks nothing about starting or growing in the job
    adds:
      residency:
        ten:
          - point: Ask about the residency itself, such as its classes, cohort or preceptors
            ask: What do you want to know about the program?
      experienced:
        ten:
          - point: Ask how the unit is run, such as staffing or nurses' say in decisions
            ask: What have your years taught you to check about a unit?
  - id: close
    label: Closes well
    weight: 0.2
    ten:
      - point: After asking your questions, close with your interest, thanks or the next step
        ask: How will you finish?
    zero: Lets the interview trail off
