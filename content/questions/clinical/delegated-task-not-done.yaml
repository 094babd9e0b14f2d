prompt: >-
  You asked a nursing assistant to get vital signs on a post-op patient. An hour later you find they were
  never done. How do you handle it?
tracks: [newGrad, residency, experienced]
keywords: [delegation, CNA, aide, tech, UAP, accountability, missed vitals, supervision, feedback]
model: >-
  I'd go get the vitals myself, right then, and look the patient over, because a fresh post-op has gone an
  hour without anyone checking. If anything's abnormal, that goes to the provider first. I'd chart them at the
  time I really took them. Once the patient's settled, I'd find the assistant somewhere private and ask what
  happened. I'd say, "I didn't see that set of vitals. Did something come up?" They may have been stuck in an
  isolation room, or had three nurses ask for things at once. I'd explain that those checks are how we catch
  bleeding, and ask them to tell me next time if they can't get to it. I'm still accountable for what I
  delegate, so I'd also look at my part. An hour was too long for me to go without following up. Next time I'd
  give a specific time and check back. If the trouble was their workload, I'd help reorder their list or take
  something off it, and if it kept happening, I'd bring in the charge nurse.
sharper: >-
  The patient comes first, so I'd take the vitals and assess them myself, and chart the true time. Then I'd
  ask the assistant privately what got in the way. Before that conversation, though, I'd replay what I
  actually said. If it was, "Can you grab vitals when you get a chance?" then I made it sound optional, and
  I'd own that. The better request is, "She's just back from surgery and I'm watching for bleeding. I need
  vitals by ten fifteen. Can you do that, or are you tied up?" That gives a reason, a deadline and room to say
  no. I'd tell the assistant that's how I'll ask from now on, and that I'll check at ten twenty, because the
  result is still my responsibility. If clear requests were still being missed, I'd take specific examples to
  my charge nurse.
sharperMove: Examines your own original request and says the better one word for word.
avoid:
  - trap: Going to find the assistant before you see the patient
    panelHears: Settling who's at fault matters more to you than the missing vitals.
  - trap: Saying you'd just do everything yourself from now on
    panelHears: You avoid a two-minute conversation and will drown on a full assignment.
  - trap: Writing the assistant up as your first step
    panelHears: You'll lose the trust of the people you depend on most.
versions:
  student: >-
    As a student I don't delegate, but I've been on the other side of this. At my aide job I once got stuck in
    a shower with a resident and missed a set of vitals, and the nurse asked me quietly what had happened
    before assuming anything. I'd want to be that fair. If I noticed a missed set in clinicals, I'd take the
    vitals right away, tell the assigned nurse they were late and give her the numbers. Any conversation with
    the assistant would be hers to have, though I'd like to hear how she goes about it.
  newGrad: >-
    I'd take the vitals and assess the patient before anything else. Then I'd catch the assistant alone and
    ask what happened. I worked as an aide through school, and I remember having twelve patients and four
    nurses who each thought theirs was the only request. So I'd ask what else is on her list and explain why
    this one couldn't slide. It's still my responsibility, and next time I'd name a time and circle back. If
    we had the same problem again, I'd ask my charge nurse how to approach it.
  residency: >-
    First I'd check the patient and get that set done. The conversation is the harder part for me, since the
    assistant may have been here fifteen years. In my leadership rotation, my preceptor pointed out that I
    apologized every time I delegated, and people couldn't tell what was urgent. So I'd speak to the assistant
    privately, ask what came up, and own that I need to give a deadline and follow up. I'd want to rehearse
    that kind of talk with my preceptor or cohort, and hear afterward how I came across.
  experienced: >-
    I assess the patient and get the numbers, since the gap is mine to answer for. Then I ask the assistant
    privately what happened, and we agree she'll tell me within ten minutes when she can't get to something.
    When this came up twice in one week on my unit, I looked further and found that post-ops were arriving
    just as the aides passed dinner trays. I took it to our manager, and we started naming one aide for
    arrivals at the afternoon huddle. Missed sets nearly vanished from our audits. If it's one person's
    pattern, I coach first and then involve the manager.
makeover:
  weak: >-
    That's frustrating, and it happened to me in my practicum. I don't like conflict, so I just did them
    myself. I think everybody's busy and it's important to be a team player. I'd probably remind the aide
    nicely and hope it went better next time.
  improved: >-
    This happened in my practicum. I took the vitals myself and checked the dressing, and the patient was
    fine. But I never said a word to the aide, and the next set was late too. Now I'd still see the patient
    first, and then I'd ask her privately what got in the way. I'd explain what I'm watching for after surgery
    and agree on a time for the next set. Checking that it's done is my responsibility. If it continued after
    we'd talked, I'd go to the charge nurse.
rubric:
  - id: patient-first
    label: Closes the gap in care
    weight: 0.35
    ten:
      - point: Check the patient or get the missed vital signs first
        ask: What do you do first, before any conversation?
      - point: Own your part, such as staying accountable for a task you delegate
        ask: Which part of this is your responsibility?
    zero: Blames the assistant and never checks the patient
    fails:
      - Making up or backdating the missed vital signs
  - id: conversation
    label: Talks to the assistant directly
    weight: 0.35
    ten:
      - point: Speak with the assistant yourself, one to one
        ask: Where and when do you bring it up?
      - point: Ask what got in the way
        ask: How do you find out why it was missed?
    zero: Avoids the conversation or scolds the assistant in front of others
    adds:
      experienced:
        ten:
          - point: Coach or support the assistant, such as explaining why it matters or helping reprioritize
            ask: How do you help the assistant get it right next time?
  - id: prevention
    label: Keeps it from recurring
    weight: 0.3
    ten:
      - point: Set a clear expectation for next time, such as a deadline or checking back
        ask: What will you agree on for next time?
      - point: Take it further when needed, such as to the charge nurse if it repeats
        ask: When would you involve someone else?
    zero: Changes nothing or stops delegating
