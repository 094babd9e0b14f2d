prompt: >-
  How would the people you've worked or trained with describe you?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    three words,
    describe yourself,
    coworkers,
    colleagues,
    references,
    personality,
    reputation,
    what would your manager say,
  ]
model: >-
  I think they'd say I'm steady, and that I notice when someone's drowning. Steady is the word that turned up
  in my last evaluation. It came from an afternoon when a confused patient pulled out his IV just as his
  family walked in. There was blood on the sheets and his daughter was shouting. I held pressure, called for a
  hand and talked her through what she was seeing, and within a few minutes she was sitting down and holding
  his other hand. As for noticing, a nurse I worked beside once told me, "You always show up right before I
  was going to ask." When I'm caught up, I walk the hall and look for whoever hasn't sat down, and I take a
  call light or a turn off their list. The nurses around me count on those two things, and I'm glad, because
  patients are safer when the team is calm and nobody's struggling alone.
models:
  student: >-
    My clinical group would say I'm prepared, and that I'm the one who stays to help. My instructor wrote on
    my midterm evaluation that she could count on me to know my patient before I walked in. That comes from
    reading the chart early and writing down what I need to ask the nurse. The helping part I heard from a
    classmate. One day she had a patient who needed a full bed change just as we were due in post-conference,
    and she was close to tears. I'd finished, so I told our instructor where we'd be, gowned up and did it
    with her. He was clean and comfortable in ten minutes, and she told me later, "You never make it feel like
    a favor." I'd want your nurses to see me the same way, as someone who comes ready and makes a heavy shift
    a little lighter.
sharper: >-
  I asked two of them last week, so I can quote. One said, "Your voice gets lower when things get worse." She
  was thinking of the day a confused patient pulled out his IV in front of his daughter. I held pressure,
  called for a hand and explained what was happening until the daughter could sit down. The other said, "You
  show up right before I was going to ask." That's a habit of walking the hall when I'm caught up and taking
  something off the busiest person's list. So I'd sum it up as steady and observant. Both of them are on my
  reference list, and I think your team would be saying the same things within a few months.
sharperMove: >-
  It quotes real people word for word and invites the panel to check.
avoid:
  - trap: Reeling off five or six flattering adjectives
    panelHears: These are your words, and we have no reason to think anyone else uses them.
  - trap: Saying, "You'd have to ask them"
    panelHears: You don't seek feedback, or you didn't like what you heard.
  - trap: Joking that people find you bossy or blunt
    panelHears: There may be friction behind that joke, and you aren't working on it.
  - trap: Claiming a trait that your references won't recognize
    panelHears: We'll wonder what else in this interview was stretched.
versions:
  student: >-
    At the grocery store where I work, they'd call me dependable and patient. My supervisor gave me the
    closing keys at nineteen, and she said it was because she'd never had to wonder where I was. The patience
    shows in clinical too. A man with Parkinson's wanted to button his own shirt, and I stood by for ten
    minutes while he did it. His nurse told me afterward that most people can't keep their hands still that
    long. On a busy floor, I think that adds up to someone you can hand a task and a slow patient without
    worrying about either.
  newGrad: >-
    My preceptor called me thorough and easy to correct. The first came from a discharge when I went through
    the medication list line by line and found the same blood thinner under two names. We called the provider
    and had it fixed before the patient left. The second is because I keep her feedback in a pocket notebook
    and read it before each shift. My classmates would add that I'm the one who brings snacks and asks how
    your exam went. I'd like to be that kind of coworker here, careful with the details and pleasant to have
    around.
  residency: >-
    Curious comes up a lot. My capstone preceptor used to say, "Go on, I can see you have a question." Once I
    asked why a patient's heart rate stayed so low when he had a fever, and we realized his beta blocker could
    be hiding how sick he was. She called the provider, who came and started a workup. People also tell me I'm
    generous with what I learn, since I made the study guides for our whole clinical group. In a cohort, I
    think I'd be the one who asks what everybody else is wondering.
  experienced: >-
    Fair and unflappable, according to my last peer review. I've been a charge nurse for four years, and
    people know I'll explain an assignment and take the hard patient myself when it's my turn. One night we
    had two rapid responses within twenty minutes. I split the team, called the supervisor for another pair of
    hands and kept the rest of the floor covered. A newer nurse told me afterward that she'd stayed calm
    because I had. They'd also say I'm direct, though always in private. That trust matters, because people
    bring me problems while they're still small.
makeover:
  weak: >-
    I think they'd say I'm nice, hardworking and a team player. I get along with pretty much everybody. I stay
    late sometimes to help out. I've never really had any complaints, so hopefully they'd say good things.
  improved: >-
    They'd say I don't leave people in a hole. A night nurse wrote that on a recognition card for me last
    winter. Her first patient had fallen right at shift change, and she had four others she hadn't laid eyes
    on. I cleared it with the charge nurse and stayed twenty minutes to answer her lights, so she could give
    him her full attention. They'd also tell you I'm easy to approach, because I look up and stop typing when
    someone speaks to me. Both are small things, but they're how a team keeps patients from waiting on a bad
    night.
rubric:
  - id: traits
    label: Gives a clear picture
    weight: 0.35
    ten:
      - point: Name specific traits that others would use for you
        ask: Which two or three words would they choose?
      - point: Point to feedback from someone, such as a coworker, instructor or evaluation
        ask: Who has said so, and what did they say?
    zero: Has no idea, or only says that everyone likes you
    fails:
      - Quoting praise or a reference that you admit you made up
  - id: proof
    label: Backs it up
    weight: 0.4
    ten:
      - point: Describe something you regularly do that earns the description
        ask: What do you do that makes them say it?
      - point: Give a specific example of one trait in action
        ask: When did someone see that in you?
    zero: Lists adjectives with nothing behind them
  - id: team
    label: Shows what it means for a team
    weight: 0.25
    ten:
      - point: Show how a trait helps your teammates or patients
        ask: Who is better off because you are that way?
    zero: Says nothing of how you affect the people around you
    adds:
      experienced:
        ten:
          - point: Show what nursing colleagues rely on you for
            ask: What do other nurses count on you for?
