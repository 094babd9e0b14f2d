prompt: >-
  Your chest pain patient is waiting for his second troponin. He's getting dressed and says he's leaving right
  now. How do you respond?
tracks: [student, newGrad, residency, experienced]
keywords:
  [ER, ED, AMA, against medical advice, refusal of care, capacity, autonomy, informed refusal, elopement]
model: >-
  I'd ask him what's going on, because there's usually a reason and sometimes I can fix it. He might have a
  child to pick up, or be scared of the bill. I'd ask if he's having pain now, notice whether he's thinking
  clearly, and get the provider over before he's out the door. I'd be straight with him that one normal test
  doesn't rule out a heart attack, and that he could die if we miss it. As a compromise, I'd offer to make a
  call for him, or ask whether the second test can be drawn yet. The provider needs to confirm he understands
  and can make the decision. If he can and he still wants to go, that's his right, and I wouldn't make him
  feel bad about it. I'd take out his IV, give him written instructions and follow-up, and tell him to call
  911 for any chest pain or trouble breathing. I'd say he's welcome back any time. Then I'd chart what we
  explained and what he said.
models:
  student: >-
    I'd ask him what's going on, because there's usually a reason and sometimes it can be fixed. He might have
    a child to pick up, or be scared of the bill. I'd press the call light for his nurse right away and ask
    him to give us two minutes. I'd tell her his reason and whether he's having pain now. She and the provider
    are the ones to explain that one normal test doesn't rule out a heart attack, and to confirm he's able to
    make the decision. If he is and he still wants to go, that's his right, and I wouldn't block the door or
    make him feel bad. I'd remind the nurse that he still has an IV, and check that he leaves with her
    instructions to call 911 for any chest pain or trouble breathing. I'd tell him he's welcome back any time.
sharper: >-
  I'd ask what he needs to get to, and try to solve that while the provider's on the way. I'd check for pain
  and make sure he's alert and clear. Once we've explained the risk, I wouldn't settle for a nod. I'd ask, "So
  I know we've been clear, what could happen if you go home now?" If he says, "Nothing, my test was fine,"
  then he hasn't made an informed choice yet, and we try again. If he says, "It could be my heart and I could
  die, but I have to go," then the provider has good evidence he understands, and I respect his decision. I
  take out the IV, go over when to call 911, give him follow-up and tell him we'd be glad to see him back
  tonight. His own words go in my note, where they'll say more than his signature on the form.
sharperMove: It has him say the risk back in his own words, which tests whether the refusal is really informed.
avoid:
  - trap: Going straight for the form
    panelHears: You are protecting the hospital and have given up on the patient.
  - trap: Warning him that insurance will not pay if he leaves
    panelHears: You repeat a myth in order to pressure people.
  - trap: Saying you would not let him go
    panelHears: You might unlawfully hold an adult who can decide for himself.
versions:
  student: >-
    I'd say, "Before you go, can you tell me what's happened?" and I'd press the call light for his nurse
    while he answers. I wouldn't stand in the doorway, since it's his choice, and the risks and paperwork are
    for the nurse and provider to go over. When I was an aide, a man tried to leave because his dog was shut
    in the house, and one call to a neighbor fixed it. So I'd pass along whatever reason he gave. I'd also
    remind the nurse he's still got an IV, and offer to fetch his instructions on when to come back.
  newGrad: >-
    I'd find out why and page the provider right away. In my practicum, a woman started to walk out because
    nobody had told her why she was still there. Once I explained that heart damage can take hours to show in
    the blood, and could kill her if we missed it, she sat back down. If this man's clear-headed, has talked
    with the provider and still says no, I'd respect it. I'd remove the IV, review the signs that mean calling
    911 and document the conversation. I'd have my charge nurse check that I'd followed our policy.
  residency: >-
    I'd ask what's making him leave, explain that we haven't ruled out a heart attack, and bring in my
    preceptor and the provider. If he understands and still chooses to go, he can, with his IV out and clear
    advice about coming back. We role-played this in school, and my classmates said I sounded like I was
    scolding. They were right. I was scared for the patient and it came out as disapproval. I'd like my
    preceptor to listen to my first few real refusals, and to teach me what to look for when someone's ability
    to decide is borderline.
  experienced: >-
    I start with why. One man told me his wife had dementia and the neighbor watching her had to leave. He was
    sober, oriented and could tell me he might be risking a fatal heart attack. I told the physician I thought
    he had capacity, and she agreed after seeing him. Then I proposed a middle path. We'd draw the lab when it
    was due in twenty minutes, confirm his cell number and call him a cab so he wasn't driving. He left
    without his IV, knowing when to call 911. The troponin was elevated. I reached him, our social worker
    found someone to stay with his wife, and he came back by ambulance.
makeover:
  weak: >-
    Patients have the right to refuse, so you can't really force them. I saw someone sign out in clinical. I'd
    tell him we recommend that he stay, and if he still wanted to go I'd get the form for him to sign and make
    sure I documented everything.
  improved: >-
    When I saw someone sign out in clinical, nobody asked her why, so that's where I'd begin. I'd see whether
    I could fix the problem, and I'd get the provider to talk with him and confirm he can make the decision.
    I'd tell him in plain words that he could be having a heart attack we haven't detected yet. If he still
    chose to leave, I'd respect that, remove his IV and explain when to call 911. I'd tell him he can come
    back whenever he likes, and I'd document what he was told and how he answered.
rubric:
  - id: respect
    label: Finds the reason and respects the choice
    weight: 0.35
    ten:
      - point: Ask why he wants to leave
        ask: What do you ask him first?
      - point: Accept that leaving is his choice
        ask: Whose decision is it?
    zero: Argues with him or hands over the form without asking why
    fails:
      - Blocking or restraining a patient who is able to decide for himself
      - Lying to him about his results to make him stay
    adds:
      licensed:
        ten:
          - point: See that his ability to make the decision is checked
            ask: How do you know he can decide this?
  - id: level
    label: Makes it an informed choice
    weight: 0.35
    ten:
      - point: See that he hears the risk, such as a missed heart attack
        ask: What does he need to understand?
    zero: Lets him go without hearing the risk
    adds:
      student:
        ten:
          - point: Get his nurse right away
            ask: Who do you call?
      licensed:
        ten:
          - point: Get the provider to talk with him before he goes
            ask: Who else should see him first?
      experienced:
        ten:
          - point: Offer a way to finish the workup, such as solving his problem or a compromise
            ask: What could you offer that he might accept?
  - id: exit
    label: Makes leaving safer
    weight: 0.3
    ten:
      - point: See that he knows when to come back or call 911
        ask: What does he need to know if he goes?
    zero: Lets him walk out with no instructions
    adds:
      student:
        ten:
          - point: Pass on what he told you, such as his reason or symptoms
            ask: What do you tell the nurse?
      licensed:
        ten:
          - point: Document his refusal
            ask: What goes in the chart?
