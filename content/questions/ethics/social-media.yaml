prompt: >-
  A coworker posts about a memorable patient on social media. There's no name, but there are details. What do
  you do, and what are your own rules for posting?
tracks: [student, newGrad, residency, experienced]
keywords: [HIPAA, privacy, Facebook, Instagram, TikTok, online, photos, confidentiality, privacy breach]
model: >-
  Leaving out the name doesn't make it anonymous. If the post mentions a motorcycle crash last night, and her
  profile says where she works, anyone who knows that family can figure it out. They might even learn how bad
  it was from her. So I wouldn't like it or comment on it. I'd contact her privately, right away, and say, "I
  don't think you meant to, but people could tell who that is. Please take it down." I'd also be upfront that
  it has to go to our manager or the privacy office, and that I'd like her to go first. If she didn't, I'd
  report it myself that day. Deleting it doesn't undo who's seen it, and whether the family needs to be told
  isn't for the two of us to decide. My own rule is that nothing about patients goes online, including private
  groups. I don't take pictures at work, and I don't accept friend requests from patients. After a hard shift
  I talk to someone on my team.
sharper: >-
  My test is whether the patient's mother would recognize him. With a post about a young motorcyclist on our
  unit last night, she would in a second, and she'd be reading about the worst night of her life between
  vacation photos. So I wouldn't react or share. I'd call my coworker and ask her to take it down now, and
  tell her that I have to let the manager or privacy office know, and I'll go with her if she wants. Then I'd
  ask how she's doing, because people tend to post about the patient they can't stop thinking about. For
  myself, I've never found a story that was both worth telling and safe from that mother, so I post nothing
  about patients, even in closed groups. My phone doesn't take pictures at work, and I don't follow patients
  or their families.
sharperMove: It replaces an abstract rule with one vivid test, whether the patient's mother would recognize him.
avoid:
  - trap: Saying it is fine as long as there is no name or face
    panelHears: You do not know how easily details identify a patient.
  - trap: Pointing out that your own accounts are private
    panelHears: You post about work and trust that nobody takes screenshots.
  - trap: Getting the post deleted and leaving it there
    panelHears: You would help bury a breach that the hospital has a duty to review.
versions:
  student: >-
    A classmate once posted in our cohort's group about the first birth she'd seen, with the time and the
    complication. She was just thrilled. But it was a small hospital, and that mother would've known herself
    instantly. I didn't reply in the thread. I texted her to take it down and said our instructor needed to
    know, and we went together the next morning. The instructor took it from there with the hospital. I don't
    post anything from clinical, my phone stays in my bag, and I don't add patients online.
  newGrad: >-
    I'd message him directly and ask him to remove it, since an unusual diagnosis plus a workplace is enough
    to identify somebody. Then I'd let my manager know, and I'd tell him I was doing that. Being new, I'd hate
    it, but I can't judge how far it's spread. I got strict with myself after nearly posting a selfie on my
    last day of practicum and spotting the patient board behind my head. Now I take no photos on a unit, write
    nothing about patients, and politely turn down their friend requests.
  residency: >-
    I'd privately ask her to delete it, because details can identify a person just as well as a name, and I'd
    go to my preceptor or manager that day about reporting it. I understand the urge, though. I used to write
    reflections online about nursing school, until an instructor showed me how much she could piece together
    from one vague paragraph. I reported it, took them down and haven't posted about a patient since, or
    connected with one. Part of what I want from a residency is a confidential debrief group where those
    stories can go.
  experienced: >-
    I've dealt with it as charge. A nurse posted a tribute to a longtime patient who'd died, with no name, but
    with his hobby and his diagnosis. Some of his relatives hadn't been told yet. I phoned her to take it down
    and notified our privacy officer and manager that night. She was grieving, so I also arranged a debrief
    for the team. Later I ran a huddle using made-up posts, and had people guess the patient. They got every
    one. I keep patients off my own accounts entirely, and I don't friend families.
makeover:
  weak: >-
    I'm not really on social media that much, and my accounts are private. I did see someone from work post
    about a patient who'd swallowed something strange. I thought it was kind of unprofessional, but it's her
    page, and I guess everyone has to use their own judgment.
  improved: >-
    Someone I worked with posted about a patient who'd swallowed something strange. There was no name, but in
    a town our size, the story was enough to identify him. I didn't comment. I asked her privately to delete
    it and told her our manager had to know, so the privacy office could review it. She reported it herself,
    and I confirmed that she had. My accounts are private, but I still never post about patients or take
    photos at work, and I don't connect with patients online.
rubric:
  - id: breach
    label: Sees the breach
    weight: 0.35
    ten:
      - point: Explain that details can identify a patient without a name
        ask: Why is it a problem with no name in it?
      - point: Act to get the post taken down, such as by asking the coworker
        ask: What would you say to your coworker?
    zero: Thinks it is fine because there is no name
    fails:
      - Sharing or forwarding the post to friends
  - id: own-rules
    label: Has firm personal rules
    weight: 0.35
    ten:
      - point: Say that you never post about patients
        ask: What is your own rule?
      - point: Name another limit, such as no work photos or no friending patients
        ask: Where else do you draw the line online?
    zero: Has no rules, or posts with names left out
    fails:
      - Posting patient stories or photos and defending it as harmless
  - id: reporting
    label: Reports it
    weight: 0.3
    ten:
      - point: Take it to someone responsible, such as a manager, instructor or privacy officer
        ask: Who else needs to know?
    zero: Treats it as none of your business
    adds:
      experienced:
        ten:
          - point: Recognize that it needs reporting even if the post is deleted
            ask: Does deleting the post settle it?
