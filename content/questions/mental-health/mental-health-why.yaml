prompt: Why do you want to work in mental health nursing, and what do you expect to find hardest about it?
tracks: [student, newGrad, residency, experienced]
keywords: [why psych, psychiatric nursing, behavioral health, why this specialty, motivation, mental illness]
model: >-
  I went into school assuming I'd do ICU. Then in my psych rotation I was assigned a woman so depressed she
  didn't lift her head. I sat with her for ten minutes each clinical day and felt completely useless. In my
  last week she was showered and in group, and she told me she'd counted on those ten minutes. I'd never seen
  the relationship itself do that much of the work, and I wanted to get good at it. I also like that people
  recover and go back to jobs and kids, and that I'll still use what I've learned about the body, since
  physical illness gets missed in these patients. The hardest part for me will be seeing someone readmitted
  after they'd done so well. I know I could take that personally. I've learned to talk those cases through
  with a nurse I trust, and I swim to clear my head. What I bring is patience, and I'm comfortable with
  silence.
models:
  experienced: >-
    In five years on a medical floor, I kept asking for the patients with a psychiatric history. One was a
    woman admitted after an overdose, so depressed she didn't lift her head. I sat with her for ten minutes
    every shift. On the fourth night she told me she still had pills at home, and we got that into her plan
    before she transferred. I'd never seen the relationship itself do that much of the work, and I want it to
    be the center of my job. People recover and go back to jobs and kids. I bring solid medical assessment,
    which matters because delirium and withdrawal get missed in these patients, and I've calmed a lot of
    frightened people. The hardest part for me will be seeing someone readmitted after they'd done so well,
    since I'm used to problems that resolve. I talk those cases through with a colleague, and I swim after
    work.
sharper: >-
  A woman I once cared for was too depressed to speak, and I sat with her every day I was there. When she was
  well enough to plan her return to work, she told me she'd counted on those visits. I want to get good at
  that kind of help. What I'll find hardest is that the same nurse who sits with her also holds the keys. I
  watched a psych nurse take a man's shoelaces and tell him he couldn't leave, and I hated it. But she
  explained why, told him how to ask for a hearing, and came back after lunch to see how he was. By evening he
  was talking to her. So I'll handle it by explaining every restriction, leaving people each choice I safely
  can, and taking my discomfort to supervision. I'm already a patient listener, and when safety's in question
  I'll get my charge nurse early. I hope I never stop minding the keys.
sharperMove: It names the tension particular to psychiatry, being both helper and keyholder, and shows how to
  work within it.
avoid:
  - trap: Saying that psych seems calmer or less physical than the floor
    panelHears: You are escaping something and will be shocked by your first week.
  - trap: Calling the patients or their disorders fascinating
    panelHears: You are more curious about these patients than ready to care for them.
  - trap: Giving a long account of your own or a relative's illness
    panelHears: You might share too much with patients as well.
versions:
  student: >-
    I work as a sitter, and a lot of my shifts are with people waiting for a psychiatric bed. One man told me
    I was the first person all day who'd asked him anything besides safety questions. We talked about his
    garden, and he ate for the first time since he'd arrived. I'd like an externship here to learn from nurses
    who help people get back to their lives. The hard part will be hearing painful things I can't fix. I take
    anything worrying straight to the nurse, and I talk with my instructor when it sticks with me.
  newGrad: >-
    My preceptorship was on an adolescent unit. I helped a girl write her safety plan, and she crossed out
    half my suggestions and put in better ones of her own. I loved that the job was helping her find what she
    could already do. I've got a decent start on asking about risk and teaching medications, and I know to get
    my charge nurse early. What I'll find hardest is enforcing things on someone who didn't choose to be here.
    It helps me to explain every step, and to go over it afterward with a nurse I trust.
  residency: >-
    During clinical I watched a nurse talk a terrified man out from under a table in about five minutes, and
    later he was helping run the morning meeting. I asked how she did it, and she could name every choice
    she'd made. That told me it's a skill I can learn. School gave me only six weeks of psych, so I want a
    residency with supervision and practiced de-escalation. I expect to struggle with being the target of
    someone's anger. My instructor told me I over-apologize, and I'd use your debriefs to keep working on
    that.
  experienced: >-
    In six years of emergency nursing, I kept trading for the behavioral health rooms. One man came in a dozen
    times, and then I met him sober and working, and he remembered who'd been decent to him. I want to be
    there for more of that than the first night. I started comfort rounds for our boarding psychiatric
    patients and trained the staff, and our restraint use went down. I'd bring that, and a sharp eye for
    medical problems. The slower pace of progress will be hardest, so I set small goals with patients and keep
    up my peer support group.
makeover:
  weak: >-
    I've always found psychology really interesting, and all my friends come to me with their problems. I
    liked my psych rotation, especially the groups. Mental health is so important these days. I don't think
    anything would be too hard, since I'm pretty easygoing.
  improved: >-
    I got hooked during a group in my psych rotation. A man who'd been silent all week explained to a newcomer
    how he gets through cravings, and I saw him as someone with a future and something to teach. I want to
    help people get to that point. I'm a steady listener, and I've learned to take any hint of risk to a
    senior nurse right away. The hardest thing will be resisting the urge to fix everything, the way I try to
    with friends. I plan to use clinical supervision for that, and to keep my days off really off.
rubric:
  - id: motive
    label: Has a grounded reason
    weight: 0.35
    ten:
      - point: Describe a specific experience that drew you to mental health care
        ask: What first drew you to it?
      - point: Name something about the work itself that appeals to you
        ask: What do you like about the work?
    zero: Gives only a general interest or wants an easier job
    fails:
      - Ridiculing people with mental illness or blaming them for it
  - id: realism
    label: Is realistic about the work
    weight: 0.35
    ten:
      - point: Name one part of the work that will be hard for you
        ask: What will be hardest?
      - point: Say how you will cope with it or get support
        ask: How will you handle that?
    zero: Claims that nothing will be hard
  - id: fit
    label: Fits the work
    weight: 0.3
    ten:
      - point: Show a strength that suits the work, such as listening, patience or staying calm
        ask: What do you bring to these patients?
      - point: Show what nursing can do for these patients, such as building trust or aiding recovery
        ask: What difference have you seen good care make?
    zero: Shows nothing that suits you to these patients
    adds:
      experienced:
        ten:
          - point: Draw on your own nursing practice with patients who had mental health needs
            ask: What have your years as a nurse shown you?
