prompt: What accomplishment are you proudest of, and why?
tracks: [student, newGrad, residency, experienced]
keywords: [greatest achievement, biggest accomplishment, most proud, proud moment, success, award]
model: >-
  I'm proudest of passing pharmacology with a B after failing the first exam. I was working thirty hours a
  week and raising a toddler, and one more low score would have put me out of the program. I went to my
  professor with the test, and we found that I'd been memorizing drugs one by one without understanding the
  classes. So I started over. I got up at five every morning, made one page for each class, and explained it
  out loud on my drive to work. I also gave up a shift a week, which we felt at home. I scored a 91 on the
  final, and two classmates asked to borrow my pages. It matters to me because it's the first time I failed at
  something I really wanted, and I didn't hide or quit. That's how I'll handle the hard parts of this job, too.
  I'll find out what's going wrong, ask for help and put in the work.
models:
  experienced: >-
    I'm proudest of getting one man home. He'd had his voice box removed for cancer, he couldn't read well,
    and his wife was terrified of the stoma. After a week of failed teaching, the plan had become a nursing
    facility, and he'd stopped getting out of bed. I asked to be assigned to him every shift I worked. I made
    a picture guide to each step of his care with our speech therapist, and had his wife practice on a model
    before she ever touched him. We added one skill a day, and I got the night nurses to teach it the same
    way. Nine days later he went home, and he wasn't readmitted. Our unit still uses that guide. It matters to
    me because he'd nearly lost his home over something that good nursing could fix. That's what I'd bring
    here. When a plan isn't working, I stay with it until I find one that does.
sharper: >-
  I went from a 68 on my first pharmacology exam to a 91 on the final. I was working thirty hours a week with a
  toddler at home, and a second failure would have ended nursing school. My professor helped me see that I was
  memorizing drugs without understanding the classes. So I dropped a shift, got up at five each day, and
  taught every class out loud to my steering wheel. But the moment I'm proudest of came the next term, in
  clinical. My patient's pulse was 48, and I knew without looking it up that one of his morning pills could
  slow it further. I told the nurse before she opened it, and she held it and called the provider. That was
  when the grade turned into something a patient could use. I'll go after whatever I find hardest on your unit
  the same way.
sharperMove: It follows the achievement to a moment when it helped a patient, so the panel sees what it is worth to them.
avoid:
  - trap: Saying "getting through nursing school" and stopping there
    panelHears: Nothing yet sets you apart from the other candidates.
  - trap: Listing every award on your resume
    panelHears: You can't tell us what you value most.
  - trap: Insisting that you haven't done anything special
    panelHears: We'll have to guess at your strengths.
  - trap: Claiming a whole team's result as your own
    panelHears: Your coworkers might tell this story differently.
versions:
  student: >-
    At my aide job, a resident hadn't left her room for two months after a fall, because she was afraid to
    walk. I asked the nurse and the therapist how I could help, and they gave me a walking plan to follow. For
    the first week she'd only go as far as the door. I came back every shift and marked her distance on a
    calendar. After six weeks she walked to bingo. I'm proud because nobody could have rushed it, and I found
    out I have the patience that nursing takes.
  newGrad: >-
    I'm proudest of a blood pressure screening I started at my neighborhood barbershop during our community
    health course. My uncle had a stroke at fifty, so it was personal. The first Saturday, nobody would sit
    down. I asked the owner to go first, and then I kept coming back with my instructor and two classmates. We
    screened sixty men, and nine saw a provider because of it. I learned how to earn trust from people who
    didn't ask for my advice, and I'll need that with every discharge.
  residency: >-
    I'm the first in my family to finish college, and I did it in my second language. In my first semester I
    could pass any written test, but I froze when giving report. I asked my instructor to hear one extra report
    from me every clinical day, and I practiced made-up cases at home. By my capstone I was handing off four
    patients, and the night nurse said mine were the clearest she got. I'm proud that I went toward the thing
    that scared me, and I plan to spend my first year doing the same.
  experienced: >-
    Our unit had eleven pressure injuries in one year, and one was on a patient of mine. I earned my wound care
    certification while working full time, then started weekly skin rounds. People saw them as an audit at
    first, so I did the turns alongside them. We found that most injuries were under oxygen tubing and on
    heels, and we changed our supplies. The next year we had three. I'm proud because the staff now catch
    those spots without me, and I'd like to bring that skill to your team.
makeover:
  weak: >-
    Probably being a tutor at school. It was a lot of work on top of everything else, but it was really
    rewarding, and people said I helped them. I've always been a hard worker and I like helping people.
  improved: >-
    I'm proudest of tutoring four students who'd failed our dosage calculation test and had one try left. I
    had a full course load, so we met at seven in the morning, twice a week. I had each of them work problems
    aloud, and found that three were making the same setup error and one was simply panicking. We drilled one
    method and took timed practice tests. All four passed. It matters to me because they'll be good nurses, and
    we nearly lost them. I'll teach patients the same way, by finding where they're stuck first.
rubric:
  - id: accomplishment
    label: Names one accomplishment
    weight: 0.3
    ten:
      - point: Name one specific accomplishment
        ask: What are you proudest of?
      - point: Describe the obstacle or problem you faced
        ask: What made it hard?
    zero: Lists traits or awards, or cannot name anything
    fails:
      - Boasting of cheating or falsifying records to get a result
      - Boasting of giving care that you were not allowed to give
  - id: effort
    label: Shows the work
    weight: 0.4
    ten:
      - point: Describe specific steps you yourself took to achieve it
        ask: What did you do to get there?
      - point: Give a concrete result, such as a grade, a number or a patient's progress
        ask: What came of it?
    zero: Says only that it took hard work
    adds:
      experienced:
        ten:
          - point: Show a benefit to your patients, coworkers or unit
            ask: Who at work was better off for it?
  - id: meaning
    label: Says why it matters
    weight: 0.3
    ten:
      - point: Say why it matters to you personally
        ask: Why this one, above everything else?
      - point: Connect it to a quality or skill you bring to nursing
        ask: What does it show about how you work?
    zero: Gives no reason for being proud of it
