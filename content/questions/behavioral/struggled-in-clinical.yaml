prompt: Tell me about a skill or a rotation you struggled with in clinical. What did you do to get better?
tracks: [student]
keywords:
  [clinical rotation, skills checkoff, skills lab, weakness, failure, setback, nursing school, improvement]
model: >-
  Manual blood pressures, which was embarrassing, because everyone else seemed to get them in a day. In my
  first rotation I often couldn't hear where the sounds began. One morning I got a number I didn't trust, and
  I was tempted to write down something close to the last reading. I told my instructor I wasn't sure, and she
  retook it so the nurse had a real number. Then I asked her to watch my technique. She saw that I was letting
  the air out much too fast and wasn't finding the artery first. I went to open lab twice a week for a month
  and used the teaching stethoscope, so someone could listen along with me. I practiced on about forty
  classmates and relatives, and I had every patient reading verified until mine matched. By the end of the
  rotation I was within a few points of my instructor each time. Now I say so in the first week when something
  isn't clicking.
sharper: >-
  I couldn't get manual blood pressures in my first rotation. I told my instructor the first time I doubted a
  reading, and she rechecked my patients until I was reliable. Just repeating it wasn't helping, so I started
  a log. For every practice attempt I wrote my number, the lab instructor's number and the difference. After
  fifteen tries the pattern was obvious. I was always about twelve points low on the top number, which she
  said meant I was deflating too fast and missing the first beats. So for a week I practiced nothing but
  turning the valve slowly. The gap went from twelve points to six, and then to two, and she signed me off. I
  used the same kind of log for counting apical pulses the next term, and that one only took me four days.
sharperMove: It measures the gap, so practice targets one fault and the progress can be shown in numbers.
avoid:
  - trap: Blaming an instructor who didn't like you
    panelHears: You'll blame your preceptor next.
  - trap: Saying clinical has all come easily
    panelHears: You don't see your own gaps, which is risky in an extern.
  - trap: Saying you just kept trying until it clicked
    panelHears: You have no way to get unstuck.
versions:
  student: >-
    My mental health rotation was the hard one. Without a task to do, I had no idea how to talk to patients,
    and I spent the first day reading charts. I admitted that to my instructor. She said I asked yes-or-no
    questions and then panicked, and she sat in on my next two conversations. I wrote out five open questions
    and rehearsed them with a classmate each week. By the last day I talked with a man for twenty minutes, and
    when he mentioned feeling hopeless, I got his nurse right away.
  newGrad: >-
    I missed my first five IV starts in my practicum. I told my preceptor I wanted to fix it before I
    graduated, and I kept to the two-attempt limit so patients didn't pay for my learning. She noticed I
    stopped advancing the instant I saw a flash. I practiced that one motion on the training arm, then
    arranged a supervised morning in pre-op. I got eight out of ten there. I'm still slow with fragile veins,
    so I'd ask for a day with your vascular access team during orientation.
  residency: >-
    I got a midterm warning in my second med-surg rotation, because I could list everything about a patient
    and couldn't say what mattered most. It scared me. I met with my instructor weekly, and before each shift
    I wrote down the worst thing likely to happen to my patient and how I'd spot it. She corrected my guesses
    until they were mostly right, and I finished with a strong evaluation. That combination of a small
    exercise and regular feedback is how I learn, and it's why I'm looking for a structured residency.
  experienced: >-
    When I moved from med-surg to the ICU, hemodynamics humbled me. I could record the numbers, but I couldn't
    reason from them. I told the educator and asked a senior nurse to confirm my titration decisions while I
    caught up. I took a course, and each shift I predicted what a change would do and checked myself. Within
    six months I was taking our sickest patients, and I passed my certification the next year. I now teach
    that topic to our transfers, and I open by telling them how lost I was.
makeover:
  weak: >-
    I guess lung sounds were kind of hard for me at first. Our instructor had a lot of students, so we didn't
    get much help. But I kept at it and it got easier over time. I think it's just one of those things that
    comes with experience.
  improved: >-
    I struggled with lung sounds. I couldn't tell crackles from the noise of the gown, and I once called a
    patient clear who wasn't. I told my instructor I didn't trust my ears and asked her to listen after me on
    every patient. She had me put the stethoscope on bare skin and stay for a full breath at each spot. I also
    listened to recordings ten minutes a night for three weeks. In my last week I heard new crackles and told
    the nurse, and she heard them too. I learned to ask for a second listener early.
rubric:
  - id: honesty
    label: Names the struggle
    weight: 0.3
    ten:
      - point: Name one specific skill or rotation that was hard for you
        ask: What did you struggle with?
      - point: Say what was going wrong or why it was hard
        ask: What exactly was tripping you up?
    zero: Denies any struggle or blames the instructor
    fails:
      - Charting a made-up reading and never telling anyone
      - Performing a skill unsupervised after being told not to
  - id: support
    label: Works at it
    weight: 0.35
    ten:
      - point: Ask someone for help, such as an instructor, nurse or classmate
        ask: Who did you go to?
      - point: Describe the specific practice you did to get better
        ask: How did you practice?
    zero: Hides the struggle or waits for it to pass
  - id: progress
    label: Shows progress
    weight: 0.35
    ten:
      - point: Give evidence that you can do it now
        ask: How do you know you improved?
      - point: Say what you took from the struggle
        ask: What will you do next time something is hard?
    zero: Says it just got easier with time
