prompt: Tell us about a time a preceptor's or instructor's teaching style didn't work for you. What did you do?
tracks: [residency]
keywords:
  [
    preceptor conflict,
    instructor,
    teaching style,
    learning style,
    personality clash,
    orientation,
    nurse residency,
  ]
model: >-
  My capstone preceptor was an excellent nurse who taught by quizzing me at the bedside. With a patient
  watching, I'd go blank on things I knew, and she was starting to think I came unprepared. After our third
  shift I asked if we could talk for a few minutes in private. I told her that I wanted the questions, and
  that I was freezing in front of patients. I asked if she'd quiz me in the hall before we went in, and still
  stop me anywhere for safety. She agreed, and she told me something I needed to hear, which was that families
  would put me on the spot too. So we worked back up to one bedside question per room, and I practiced
  answering aloud on my commute. By the end I could handle her toughest ones, and she wrote my reference. In
  residency I'd talk with each preceptor on the first day about how we'll work, and if an honest try didn't
  fix a problem, I'd ask the coordinator for advice.
sharper: >-
  My capstone preceptor quizzed me in front of patients, and I kept freezing. Before asking her to change
  anything, I caught her privately and asked what she was aiming for. She said she'd once had a new grad go
  silent when a family challenged her, and she never wanted to send out another one. I'd thought she was
  trying to catch me out, and it turned out we wanted the same thing. So I proposed a way to get there. She'd
  quiz me in the hall for two weeks while I practiced answering aloud at home, and then we'd move back to the
  bedside. In my last week a patient's son demanded to know why we'd held a medication, and I explained it
  calmly while she stood there grinning. With a residency preceptor, I'd start by asking what's behind their
  method, and I'd bring in the coordinator if the two of us stayed stuck.
sharperMove: It asks what the preceptor's method is for before requesting a change, which turns a clash into a
  shared goal.
avoid:
  - trap: Describing the preceptor as mean, burned out or a bad teacher
    panelHears: Our preceptors will be your next story.
  - trap: Saying you kept your head down until the rotation ended
    panelHears: You could lose a whole orientation without telling us.
  - trap: Asking for a new preceptor as your first step
    panelHears: You expect others to do all the adapting.
versions:
  student: >-
    One nurse I was paired with moved fast and hardly spoke, and I spent a day just trailing her. She was
    clearly good and had a heavy load. I asked my instructor how to approach it. The next morning I caught the
    nurse alone and asked if I could take her vital signs and save my questions for five minutes after lunch.
    I kept a list and looked up what I could myself, though I still told her anything abnormal right away. She
    started calling me over to see things, and it became my best week.
  newGrad: >-
    My practicum preceptor was very hands-off. She meant it as trust, but I was being sent to do things I'd
    only done in the lab. I told her privately that I needed her in the room the first time for each skill,
    and that I wouldn't go ahead without that. For my part, I started bringing her a plan so she wasn't
    fielding every small question. She was glad to do it. I finished with all my skills observed and a lot
    more confidence. I'd have called my faculty if nothing had changed.
  residency: >-
    I had a preceptor whose only feedback was "you're fine." She was kind, and I think she hated to criticize,
    but I couldn't tell what to work on. Over lunch I asked if she'd name one thing to keep and one to change
    after each shift. I made it easier by offering my own critique first. She turned out to have sharp
    observations, and my handoffs improved a lot. In residency I'd set up that routine in week one, and go to
    the educator if I still couldn't tell where I stood.
  experienced: >-
    When I transferred to the emergency department with six years behind me, my preceptor taught me like a new
    grad. He was thorough and was following the only plan he had. I met with him privately, showed him a
    self-assessment, and proposed that he verify my basics quickly so we could spend the time on trauma and
    pediatrics. I also accepted that my floor habits needed speeding up. I finished orientation early and well
    prepared. The educator and I turned that into a plan for experienced hires, and I use it when I precept.
makeover:
  weak: >-
    I had one preceptor who was kind of a micromanager and would take over everything I started. We just had
    different personalities. I stayed professional and got through it, since it was only a few weeks. I can
    work with pretty much anybody.
  improved: >-
    One of my preceptors tended to take over partway through my skills. She was careful, and she had no way of
    knowing what I could do. I asked her privately what she'd need to see before she could let me finish. She
    said I looked hesitant, so I started talking through every step before we went in, and asked her to step
    in only for safety. That week I did a whole dressing change and a catheter with her watching. In residency
    I'd have that conversation in the first few shifts, and ask the program coordinator for help if it didn't
    work.
rubric:
  - id: conversation
    label: Raises it respectfully
    weight: 0.35
    ten:
      - point: Describe what about the teaching style did not work for you
        ask: How did they teach, and why was it hard?
      - point: Talk with the preceptor or instructor directly
        ask: How did you raise it with them?
    zero: Complains about the preceptor or silently waits it out
    fails:
      - Doing unfamiliar procedures alone to avoid the preceptor
      - Hiding a patient concern or error from the preceptor
  - id: adapting
    label: Adapts too
    weight: 0.3
    ten:
      - point: Do your own part, such as preparing differently or seeing the value in their way
        ask: What did you adjust on your side?
      - point: Say how things went afterward
        ask: How did your learning or the relationship change?
    zero: Expects only the preceptor to change
  - id: ownership
    label: Owns your learning
    weight: 0.35
    ten:
      - point: Ask for a specific change that would help you learn
        ask: What did you ask for?
      - point: Say what you took from it, such as how you would approach your next preceptor
        ask: What would you do with your next preceptor?
    zero: Leaves it to others to notice and fix
