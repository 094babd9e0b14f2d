prompt: >-
  A patient is here for the fifth time this month with severe back pain, and he asks for an opioid by name. A
  coworker rolls her eyes and says he's just drug seeking. How do you care for him?
tracks: [student, newGrad, residency, experienced]
keywords:
  [ER, ED, frequent flyer, drug seeker, bias, stigma, pain management, opioids, addiction, substance use]
model: >-
  He gets the same assessment as someone I've never met. I'd take his pain seriously and ask what's different
  today, then get vitals and ask about fever, leg weakness, numbness and trouble with his bladder or bowels.
  Five visits could mean we've missed something, and knowing which drug works doesn't tell me he's misusing
  it. I'd check for a care plan and give the provider my findings without any labels. While he waits I'd offer
  heat and help him find a better position. I'd be honest that I can't promise a particular medication, but
  I'll give what's ordered and come back to see if it worked. To my coworker I'd say privately, "We don't know
  that, and he could be really sick. I'd like to look with fresh eyes." And I'd ask him what happens between
  visits. If he has no regular doctor, or he's worried about his own use, we can connect him with help.
models:
  student: >-
    He gets the same care as someone I've never met. I'd take his pain seriously and ask what's different
    today, then get vitals and ask about fever, leg weakness, numbness and trouble with his bladder or bowels.
    Five visits could mean we've missed something, and knowing which drug works doesn't tell me he's misusing
    it. I'd take what he told me straight to his nurse, without any labels, so she and the provider can assess
    and treat him. With her okay I'd offer heat and help him find a better position. I'd be honest that I
    can't promise a particular medication, but I'll come back to see how he's doing and let the nurse know. To
    my coworker I'd say privately, "We don't know that, and he could be really sick. I'd like to look with
    fresh eyes." And I'd ask him what happens between visits. If he has no regular doctor, or he's worried
    about his own use, I'd pass that on so the team can connect him with help.
sharper: >-
  I'd tell him I believe he's hurting, and assess him from scratch, including fever, leg strength, numbness
  and bladder control. Then I'd read his last four visits side by side, which nobody on those shifts could do.
  Has his temperature crept up? Did he walk in the first time and need a wheelchair today? Has anyone imaged
  him? A spinal infection can look like ordinary back pain for several visits, and if he does inject drugs,
  it's more likely. I'd give the provider that timeline, in neutral words, and ask for a pain plan. I'd offer
  heat and positioning, give what's ordered and recheck him. Away from the bedside, I'd show my coworker the
  same timeline and tell her the label worries me, because it's how people get missed. Before he left, I'd ask
  about follow-up, so he has somewhere to go besides here.
sharperMove: It reads the earlier visits as a clinical trend, turning the reason he is dismissed into evidence.
avoid:
  - trap: Explaining how you can tell real pain from faking
    panelHears: You trust your suspicions more than an assessment.
  - trap: Saying pain is whatever the patient says, and nothing more
    panelHears: You know the textbook line but would miss a spinal emergency or an addiction.
  - trap: Using terms like frequent flyer yourself
    panelHears: You would pass that label on in handoff and bias everyone's care.
versions:
  student: >-
    I'd go in as if I hadn't heard the comment. I'd tell him I'm sorry he's hurting, get his vitals and ask
    whether anything's new, like a fever or weak legs. Then I'd give his nurse his pain rating and his own
    words, and ask if I can bring a warm pack or reposition him. Medication decisions are for her and the
    provider. A woman with sickle cell on my med-surg rotation told me she dresses up to go to the ER so
    she'll be believed. I'd tell the coworker that story later, in private, or talk it over with my
    instructor.
  newGrad: >-
    I'd start fresh, believe his report and check for red flags like weakness, numbness or not being able to
    urinate. During my preceptorship I picked up a label in report and did a shorter assessment because of it.
    My preceptor went in after me and found a fever. I was ashamed, and I haven't skipped steps since. I'd
    give the provider plain facts, ask for a pain plan and recheck him after treatment. I'd also ask whether
    he has anyone managing this outside the ER. With my coworker, I'd quietly say I'd rather we didn't call
    him that.
  residency: >-
    I'd take his pain at face value, do a full back and neuro check with my preceptor, and ask the provider
    what we can do for him. To the coworker I'd just say that I want to be sure we aren't missing anything. I
    spent my community rotation at a syringe services program, where people told me they'd put off care for
    weeks because of how we look at them. I still don't know how to ask about opioid use without sounding like
    I'm accusing someone. That's a conversation I'd like to be coached through during the residency.
  experienced: >-
    We had a regular like him, and I believed he hurt, so I examined him properly. That night he had a low
    fever and a full bladder he couldn't feel. I told the physician this visit was different and pushed for an
    MRI and pain control. He had an epidural abscess and went to surgery. Once he trusted me, he said he'd
    been injecting, and I got our addiction team to see him. I talked with my coworker privately about how
    close we'd come. Then I worked with case management on care plans for our most frequent visitors, so
    they'd get consistent treatment.
makeover:
  weak: >-
    I try not to judge anybody. My uncle has chronic back pain, so I know it's a real thing. I'd just ignore
    the comment and treat him like any other patient. It's up to the doctor what he gets, so I'd give whatever
    was ordered.
  improved: >-
    My uncle has chronic back pain, and he knows exactly which medicine helps, so asking by name doesn't alarm
    me. I'd tell this man I believe him, then ask what's changed and check for fever, weakness, numbness and
    bladder trouble. I'd bring those findings to the provider and ask for a plan for his pain, and I'd go back
    to see whether it helped. I'd also ask if he has anyone to follow up with, since my uncle's ER trips
    stopped once he did. Later I'd tell my coworker privately that the label could make us miss something.
rubric:
  - id: assess
    label: Assesses him afresh
    weight: 0.35
    ten:
      - point: Take his report of pain seriously
        ask: How do you treat what he tells you?
      - point: Ask about or assess today's pain afresh
        ask: What do you want to know about the pain?
    zero: Assumes that this visit is the same as the others
    fails:
      - Withholding ordered pain medicine because you think he is faking
      - Giving saline and telling him it is pain medicine
    adds:
      licensed:
        ten:
          - point: Check for something dangerous, such as fever, weakness or bladder trouble
            ask: What red flags do you look for?
  - id: level
    label: Treats the pain
    weight: 0.4
    ten:
      - point: Work toward relief, such as with ordered medicine, heat or positioning
        ask: What can be done for his pain?
    zero: Leaves his pain unaddressed
    adds:
      student:
        ten:
          - point: Report his pain to the nurse
            ask: Who do you tell?
      licensed:
        ten:
          - point: Take your findings to the provider
            ask: Who do you work out the plan with?
      experienced:
        ten:
          - point: Address why he keeps returning, such as through case management or a referral
            ask: What could help him beyond today?
  - id: bias
    label: Pushes back on the label
    weight: 0.25
    ten:
      - point: Respond to the coworker about the comment
        ask: What do you say to your coworker?
      - point: Give a reason to doubt the label, such as a missed diagnosis or undertreated pain
        ask: Why might the label be wrong or dangerous?
    zero: Agrees with the label or repeats it
