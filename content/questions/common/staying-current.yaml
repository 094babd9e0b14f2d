prompt: >-
  Practice changes all the time. How do you keep your knowledge up to date?
tracks: [newGrad, residency, experienced]
keywords:
  [
    continuing education,
    CEU,
    CE,
    evidence-based practice,
    EBP,
    journals,
    lifelong learning,
    professional development,
  ]
model: >-
  I let my patients set the reading list. During a shift I jot down anything I had to ask about, and on my
  first day off I spend half an hour on one of those topics. I start with the hospital's policy, then go to a
  professional guideline or a nursing journal that comes with my association membership. I do hear about
  things on podcasts, but I look for the source and its date before I believe them. A recent example is
  feeding tubes. I'd seen a nurse check placement by pushing in air and listening, and I wondered whether the
  evidence supported it. I read a practice alert and learned that the sound can fool you even when the tube is
  in the lung. I looked up our policy, which required an X-ray before first use, and brought the alert to
  huddle so the others could see it. Now I confirm that result myself and check the marking at the nose before
  anything goes in. If something I read disagreed with policy, I'd ask the educator before changing what I do.
models:
  experienced: >-
    I let my patients set the reading list. During a shift I jot down anything I want to look into, and on my
    first day off I spend half an hour on one of those topics. I go to a professional guideline or the journal
    from my specialty association, and my certification keeps me in continuing education all year. A recent
    example is penicillin allergies. I'd recorded them for years without much thought, and then I read that
    most people with that label can really take the drug, and that the substitutes often carry more risk. I
    talked it over with our pharmacist, who showed me the hospital's process for reviewing them. Now I ask on
    admission what the reaction was and how long ago, and I flag the doubtful ones for pharmacy and the
    provider to evaluate. I brought the article to huddle, and several coworkers ask the same questions. If
    something I read disagrees with policy, I take it to our practice council before changing what I do.
sharper: >-
  The most recent thing I changed my mind about was listening for air to check a feeding tube. I'd watched a
  good nurse do it and assumed it worked. It went on the list I keep during shifts, and on my day off I found
  a professional practice alert explaining that a tube in the lung can sound just the same. I checked that the
  alert was current, then read our policy with the educator. Since then I've looked for the X-ray confirmation
  before first use, and I check the external marking every time. That's my method in general: one question a
  week from a real patient, answered from a guideline or journal, and run past the policy and the educator
  before it touches anyone.
sharperMove: >-
  It opens with a belief the candidate actually changed, which proves the habit before describing it.
avoid:
  - trap: Citing only the required annual modules
    panelHears: You learn when someone makes you.
  - trap: Naming social media as your main source
    panelHears: You may bring an unchecked tip to the bedside.
  - trap: Claiming to read journals but recalling no article
    panelHears: That habit exists only in interviews.
  - trap: Saying you just graduated, so you're current
    panelHears: You think the learning is finished.
versions:
  student: >-
    School keeps me reading, but I've added one habit of my own. The night after each clinical, I look up one
    thing I saw in the library's nursing database, and I check how recent the guidance is. Last month it was
    mouth care. I learned that regular toothbrushing lowers the risk of hospital pneumonia, even in patients
    who aren't ventilated. I asked my instructor about it, and she showed me the unit's protocol. Now I offer
    it with every morning's care, after checking with the nurse about swallowing precautions.
  newGrad: >-
    I do one continuing education module every other Sunday, picked to match the patients I've been seeing,
    and I stick to accredited ones that list their references. The last was on delirium. I hadn't appreciated
    that the quiet, sleepy kind is easily missed. Afterward I asked my preceptor to show me the screening tool
    in our policy, and I began using it carefully on drowsy patients I might have let rest. One screened
    positive, and we notified the provider. I also read the educator's practice updates on the day they come
    out.
  residency: >-
    Three classmates and I have kept a monthly journal club going since our research course. We take turns
    choosing from a nursing journal and ask who was studied and how many. One paper showed me how often
    respiratory rates get estimated and how early they warn of trouble, so I now count for a full minute on
    anyone who worries me. My instructor helped me see where that study was weak, and I'm still slow at
    spotting such things. I'd like to use the residency's evidence sessions and your librarian to get better
    at judging research.
  experienced: >-
    I read my specialty association's journal each month and keep alerts set for new guidelines. When I saw
    recommendations to replace peripheral IVs only when clinically indicated, we were still restarting them on
    a schedule. I read the trials behind the change, then took a summary to our practice council with the
    infection prevention nurse. We piloted it with stricter site checks, and I taught both shifts. Restarts
    fell from ninety a month to fifty-five, with no rise in phlebitis, and the policy was revised. I follow it
    myself by assessing every site with a light and my fingers.
makeover:
  weak: >-
    I just finished school, so everything's still pretty fresh. I follow some nurses online who post good
    tips, and I saw something about oxygen recently. And I'll do whatever education the hospital requires, of
    course.
  improved: >-
    Each week I take one thing I've heard and check it against a real guideline. A nurse I follow online said
    that more oxygen isn't always better, so I looked up the current respiratory society guidance to see if
    that held. It did, and I learned why some patients have a lower target range. I talked it through with my
    preceptor and read the unit's oxygen policy. Now I look for the ordered range at the start of the shift,
    and I speak up when someone is running above it as well as below.
rubric:
  - id: habit
    label: Has a learning habit
    weight: 0.4
    ten:
      - point: Describe something you do regularly to keep up
        ask: What is your routine for keeping up?
      - point: Name a reliable source, such as a journal, guideline or professional association
        ask: Which sources do you trust?
    zero: Relies only on required modules or social media
  - id: example
    label: Can name something learned
    weight: 0.3
    ten:
      - point: Name a specific topic or practice change you have learned about
        ask: What have you learned recently?
      - point: Say how what you learn affects your patient care
        ask: What do you do differently because of it?
    zero: Cannot name anything learned lately
  - id: apply
    label: Brings it to work
    weight: 0.3
    ten:
      - point: Use workplace resources, such as policies, educators, pharmacists or in-services
        ask: Who or what at work helps you check it?
    zero: Keeps learning apart from the workplace
    fails:
      - Ignoring an order or policy because of something you read online
    adds:
      experienced:
        ten:
          - point: Exchange what you learn with colleagues, such as at huddles or a council
            ask: How does what you learn reach your coworkers?
