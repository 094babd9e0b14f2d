prompt: >-
  A grateful patient tries to give you a hundred dollars and asks for your phone number so you can stay in
  touch. How do you respond?
tracks: [student, newGrad, residency, experienced]
keywords:
  [professional boundaries, tips, money, cash, gift policy, therapeutic relationship, personal contact]
model: >-
  I'd thank him properly first, because he's offering something kind and I don't want him embarrassed. Then
  I'd say, "That means a lot to me. I can't accept money, and I don't give my number to patients, but I've
  loved taking care of you." If he wants to do something, a note to my manager or a card for the whole unit
  would make my week. I keep the relationship professional because he's depended on me while he was sick, and
  he should never wonder whether good care costs extra. I'd also ask what he had in mind about keeping in
  touch. If he's nervous about going home, I'd make sure the team knows, and that he has the clinic's number
  for questions. I'd let the charge nurse know about the offer. And if I found the cash tucked in my pocket
  later, I'd take it to her so it could be returned according to policy.
sharper: >-
  I'd say, "That's so generous, thank you. I can't take money or share my number, though I'd treasure a card."
  Then I'd get curious, because a patient who wants his nurse's number on discharge day is often telling me
  he's scared. I'd ask, "When you picture calling me, what's it about?" If it's the drain he has to empty
  alone, we practice again, and I ask the case manager about home health. If it's that nobody else has talked
  to him in a month, I get social work. My cell phone would be a poor answer to either one, since I could be
  asleep when he's running a fever, and he'd be relying on me in a way I can't live up to. I'd tell my charge
  nurse about the offer, in line with the gift policy, and he'd leave with a number that's always answered.
sharperMove: It treats the request for your number as a clue to an unmet need and meets that need properly.
avoid:
  - trap: Saying you would accept so as not to offend
    panelHears: Your boundaries give way as soon as things feel awkward.
  - trap: Answering with only "That's against policy"
    panelHears: You would leave a grateful patient feeling scolded, and you may not know why the rule exists.
  - trap: Saying it is fine once the patient is discharged
    panelHears: You think the imbalance of power ends at the door.
versions:
  student: >-
    A woman I cared for in clinical folded some bills into my hand and said they were for textbooks, and she
    wanted my number to hear how graduation went. I was really touched. I gave the money back and told her I
    couldn't take it or trade numbers, but that she'd already helped by letting me learn with her. I said a
    comment to my instructor would be a wonderful gift. Then I told my instructor myself. Patients shouldn't
    feel they owe us anything, and I wanted to be sure I'd followed the school's rules.
  newGrad: >-
    I'd be warm and say no to both. In my practicum, a new father tried to give me a gift card and asked if
    they could text me feeding questions. I thanked him and explained that I keep things professional with
    every family, so nobody gets different care. I wrote down the lactation line and the pediatrician's
    after-hours number, where someone would have the baby's record. I mentioned it to the charge nurse and
    checked the gift policy with her. They ended up sending bagels for the unit, which we could accept.
  residency: >-
    I'd thank her, decline the money and the number, and suggest she write to the unit. I know this is an area
    to watch in myself, because I get attached. In capstone my preceptor pointed out that I was spending all
    my spare minutes with one lonely patient and telling her about my own life, and that she'd begun refusing
    help from others. I hadn't seen it as a boundary issue. So I'd tell my preceptor about an offer like this,
    and I'd ask her to say so if she ever sees me drifting.
  experienced: >-
    In home health it came up constantly, because you're at their kitchen table for months. One widower left
    cash in my bag and asked for my cell. I brought it back, thanked him, and explained that he'd get my best
    without it and that calls go through the agency. He was mostly lonely, so I arranged a social work visit
    and a volunteer caller. I documented it and told my supervisor. When I precept, I have new nurses practice
    that conversation, and we talk about early signs, like feeling you're the only one who understands a
    patient.
makeover:
  weak: >-
    Aw, that's sweet. I had an older gentleman try to tip me once, and I didn't know what to say. I think
    we're not supposed to, so I kind of laughed it off and said I had to go check on someone. The phone number
    would feel a little weird, too.
  improved: >-
    An older gentleman once tried to tip me and asked for my number. I sat down and said, "Thank you, that's
    very kind. I can't take money or give out my number, but a card to the unit would mean a lot to all of
    us." I never want a patient to think attention depends on tipping. It turned out he was worried about his
    new pills, so his nurse reviewed them and we circled the number to call. I told the charge nurse what he'd
    offered, as our policy asks. His card stayed up in the break room for a year.
rubric:
  - id: boundary
    label: Holds the boundary
    weight: 0.35
    ten:
      - point: Decline the money
        ask: What do you say about the money?
      - point: Decline to share your personal number
        ask: What do you say about staying in touch?
    zero: Wavers over the money or the number
    fails:
      - Accepting the patient's cash for yourself
      - Starting a private or romantic relationship with a patient
  - id: warmth
    label: Declines kindly
    weight: 0.35
    ten:
      - point: Thank the patient for the gesture
        ask: How would you show that you are touched?
      - point: Suggest another way to say thanks, such as a card
        ask: What could the patient do instead?
    zero: Refuses coldly or embarrasses the patient
  - id: role
    label: Keeps it professional
    weight: 0.3
    ten:
      - point: Give the reason, such as professional boundaries or hospital policy
        ask: Why do you hold that line?
      - point: Tell someone about the offer, such as the nurse in charge
        ask: Who would you let know?
    zero: Sees no reason for the boundary
    adds:
      experienced:
        ten:
          - point: Offer a proper contact or support for the patient's needs after discharge
            ask: What might the patient need once home?
