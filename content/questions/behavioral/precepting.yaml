prompt: Tell us about a time you precepted a nurse who was struggling. How did you help, and how did it turn out?
tracks: [experienced]
keywords:
  [
    preceptor,
    orientee,
    mentoring,
    coaching,
    orientation,
    training new nurses,
    struggling new grad,
    teaching staff,
  ]
model: >-
  I precepted a new grad who, at week six, was still finishing morning medications near eleven. Before
  deciding what was wrong, I shadowed her for a morning without stepping in, except for safety, and then asked
  privately how she thought it was going. She'd had a near miss in school and was looking up every drug three
  times, including ones she knew cold. I told her plainly that the late doses were a risk and that I believed
  she could fix it. We dropped back to three patients and wrote one goal for each week. She'd review her
  medications once, right after report, and bring me only the ones she couldn't explain. I kept verifying her
  high-alert drugs and watched the clock on anything time-critical. I documented her progress and met with her
  and our educator every week, and we added two weeks to her orientation. She finished with five patients and
  on-time medications. Three years later she's a preceptor herself.
sharper: >-
  My orientee was six weeks in and still passing morning medications at eleven. I watched for a shift, then
  asked her privately what was happening, and also what I was doing that made it harder. She hesitated and
  said that whenever she slowed down, I quietly did her next task. I'd thought I was helping. To her it meant
  I'd given up on her, so she checked everything even more. We both got a goal that week. Hers was one
  medication review after report, and mine was to keep my hands in my pockets unless a patient was at risk or
  a timed dose would be late. I told her honestly where she stood, cut her to three patients, and tracked it
  in writing with our educator. She came off orientation two weeks late, safe and on time with five. I've
  asked every orientee that second question since.
sharperMove: It examines the preceptor's own part in the struggle and changes that too.
avoid:
  - trap: Saying that some people just aren't cut out for nursing
    panelHears: You'll write off the new hires we worked hard to recruit.
  - trap: Describing how you picked up their work to keep the shift moving
    panelHears: Your orientees finish without being able to do the job.
  - trap: Saving your concerns for the final evaluation
    panelHears: You avoid honest feedback until it's too late to use.
versions:
  student: >-
    I haven't precepted a nurse, but I was asked to show a new aide our routine, and she kept falling behind
    on morning care. I asked her privately what was hardest, and she said she was scared of the mechanical
    lift. I showed her each step with an empty sling, then had her practice while I watched. I asked the nurse
    to check her off before she used it with residents, and we always did it as a pair. In two weeks she was
    keeping up and had stopped dreading it.
  newGrad: >-
    The nearest I've come is tutoring in our skills lab. A junior had failed her sterile technique checkoff,
    so I watched her do it once. She knew the steps, but she set up so that she had to reach across her field.
    I told her exactly that, and we rearranged her table and practiced until she could catch her own breaks.
    When she asked about something I wasn't sure of, we took it to the lab instructor, who also did the final
    sign-off. She passed the retest before doing it on any patient.
  residency: >-
    I mentored a first-semester student who kept freezing during head-to-toe assessments. At first I fed her
    the next step each time, and she didn't improve. My instructor suggested I ask what she was thinking and
    wait. It turned out she was trying to recite a list, so we practiced on classmates, working down the body,
    with faculty checking her before clinical. She passed comfortably. It taught me to tell my own residency
    preceptor how I'm reasoning, and in a few years I'd like to take your preceptor course.
  experienced: >-
    I oriented a nurse from long-term care who was organized and kind but missed early changes in her
    patients. I had her think aloud and found she was reading each set of vitals alone, without the trend. I
    told her directly, set written weekly goals with our educator, and reassessed behind her so nothing
    slipped. She improved, though not enough for step-down, and I wouldn't sign her off. We talked honestly
    with the manager, and she moved to our rehab unit, where she's doing very well. She still sends me
    questions.
makeover:
  weak: >-
    I've precepted a lot of people and I really enjoy it. I had one who was terrified of calling doctors. I
    was patient with him and showed him how I do it, and I made a lot of the calls for a while. He got there
    eventually. Some just take longer.
  improved: >-
    One of my orientees kept putting off calls to providers. I asked him about it in private, and he said a
    surgeon had hung up on him in his first week. I told him that delayed calls put patients at risk, and we
    set a goal with our educator that he'd make every routine call himself within two weeks. He rehearsed each
    one with me, and I listened in and took over only if it was urgent. I logged his progress weekly. By the
    end of orientation he called a rapid response on his own and gave a clear report.
rubric:
  - id: diagnosis
    label: Finds the real gap
    weight: 0.3
    ten:
      - point: Name the specific thing the learner struggled with
        ask: What were they struggling with?
      - point: Find the cause by watching or asking the learner
        ask: How did you find out why?
    zero: Labels the learner as slow or unsuited
    fails:
      - Humiliating a learner in front of patients or staff
  - id: coaching
    label: Coaches with a plan
    weight: 0.4
    ten:
      - point: Talk openly with the learner about how it is going
        ask: How did you talk with them about it?
      - point: Describe a specific method you used to help them improve
        ask: What did you try?
    zero: Takes over the work or just tells them to improve
    adds:
      experienced:
        ten:
          - point: Follow their progress over time, such as with goals, debriefs or the educator
            ask: How did you keep track of their progress?
  - id: safety
    label: Builds safe independence
    weight: 0.3
    ten:
      - point: Match your support to their readiness, such as a lighter load or stepping back gradually
        ask: How did you keep it safe while they learned?
      - point: Say how the learner was doing in the end
        ask: How did it turn out?
    zero: Leaves the learner unsupervised and gives no outcome
    fails:
      - Signing off a learner you know is unsafe
