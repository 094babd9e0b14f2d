prompt: >-
  You're assigned a patient who has just learned, at full term, that her baby has died. She's being admitted
  for induction. How do you care for her and her partner?
tracks: [student, newGrad, residency, experienced]
keywords: [fetal demise, IUFD, stillborn, perinatal loss, bereavement, grief, death, compassion, L&D, OB]
model: >-
  I'd start by sitting down and saying, "I'm so sorry your baby died. I'll be with you today." I'd ask if
  they've chosen a name, and use it if they'd like. I wouldn't hunt for something comforting to say. I'd
  explain what's coming a little at a time, and check on her partner too, who's often forgotten. Before the
  birth I'd gently offer choices, like seeing and holding the baby, photographs, footprints or a blessing, and
  let them know they can change their minds. She's also a woman in labor, so I'd stay ahead of her pain and
  watch her bleeding, temperature and pressure as closely as anyone's. I'd mark the door so nobody walks in
  with congratulations. And I'd offer the chaplain and bring in the bereavement team, so they have support
  once they're home.
models:
  student: >-
    I'd check with her nurse first about how I can help, and whether the family is comfortable having a
    student. Going in, I'd keep it simple and say, "I'm so sorry about your baby." Then I'd be willing to sit
    in the quiet. If they've chosen a name, I'd use it, and I'd let them set the pace on everything. I'd look
    after her partner too, with a chair, something to drink and a chance to talk. She still has to go through
    labor, so I'd help with position changes and warm blankets, and tell the nurse as soon as she's hurting.
    When the nurse offers them time to hold the baby, photographs or footprints, I'd help with whatever they
    choose, and it's fine if they choose none of it. I'd ask whether they'd like the chaplain or social worker
    to come, and take that to the nurse, along with any questions about what happens next.
sharper: >-
  I'd tell them how sorry I am, ask their baby's name and then let it be quiet. I'd manage her pain and watch
  for bleeding and infection, and bring in our bereavement team early. When I offer time with the baby, I
  wouldn't open with "Do you want to see her?" Frightened people say no to that, often because of what they're
  imagining. I'd prepare them first. "She'll be warm, and she'll look like your baby. Her lips may be dark and
  her skin may be peeling in places. I can wrap her and tell you about her first, if that's easier." Then they
  can choose knowing what to expect, and any choice is all right. I'd offer photographs and footprints as
  well, and with their permission we'd keep them safe, in case they aren't ready now and want them in a year.
sharperMove: It prepares the parents for how their baby will look before asking them to choose.
avoid:
  - trap: Offering comfort like "you can have another" or "everything happens for a reason"
    panelHears: You would say the sentence they remember with pain for years.
  - trap: Saying you would mostly give them privacy
    panelHears: You would stay away because you are uncomfortable.
  - trap: Speaking only about grief
    panelHears: You could miss a hemorrhage or an infection in a high-risk labor.
versions:
  student: >-
    I'd first have the nurse ask whether they're all right with a student there. If so, I'd say I'm very sorry
    and follow their lead, without trying to explain it. During my rotation I helped a nurse make footprints
    for a family who'd chosen that, and she talked to the baby by name the whole time. I'd want to be that
    gentle. I could bring warm blankets, find the partner something to eat and take vitals, and I'd report
    pain or bleeding right away. If they asked me why it happened, I'd get the nurse. Afterward I'd talk with
    my instructor.
  newGrad: >-
    I'd tell my charge nurse it's my first loss and ask for someone to lean on, and then I'd go in and say I'm
    sorry. In my preceptorship, a mother told us she didn't want to hold her son. My preceptor said that was
    okay and the offer would stay open, and four hours later she asked for him. So I'd offer holding and
    keepsakes without pushing. I'd keep up her labor assessments, watch for fever and bleeding, and make sure
    she knows she can have pain relief. I'd call social work early for both parents.
  residency: >-
    I'd say that I'm sorry, ask what they'd like to call the baby and give them choices about time together
    and mementos. With my preceptor I'd keep track of her pain, bleeding and vitals. I've volunteered at a
    children's grief camp, so I can sit with sad people, though my supervisor there noticed I'd tidy up
    whenever I felt helpless. I've worked on staying in the chair. I'd ask not to be shielded from these
    assignments during the residency. I want my first one to be beside a bereavement nurse, with a debrief
    after.
  experienced: >-
    I ask for that to be my only patient, and I brief everyone from anesthesia to dietary so the parents never
    have to explain. With one couple, I said I was sorry, learned their daughter's name and offered choices
    slowly. Her father wanted to give the bath. I also noticed the mother oozing at her IV site, asked for
    clotting labs, and we had blood ready before she hemorrhaged. Before discharge I prepared her for her milk
    coming in and set up a follow-up call and a support group. I bring a newer nurse along when the family
    agrees, and check on her afterward.
makeover:
  weak: >-
    That's the part of this job I'm most nervous about. A friend of mine lost a baby and I never knew what to
    say. I'd try to be really compassionate and stay strong for them, and I'd give them plenty of space and
    privacy to grieve.
  improved: >-
    When my friend lost her baby, I didn't know what to say, and she told me later that she'd only wanted
    people to show up and use his name. So I'd go in, say I'm so sorry and ask about their baby. I'd offer
    them the chance to hold him and have photos or footprints, and accept whatever they choose. I'd keep her
    comfortable through labor and watch her bleeding and temperature. Because I'm nervous about getting it
    right, I'd ask an experienced nurse to back me up, and I'd connect both parents with the bereavement team.
rubric:
  - id: presence
    label: Meets the grief
    weight: 0.35
    ten:
      - point: Acknowledge their loss, such as by saying you are sorry or sitting with them
        ask: What do you say or do when you first walk in?
      - point: Follow the parents' lead, such as on choices or using the baby's name
        ask: How do you learn what they want?
    zero: Avoids the parents or offers cliches
    fails:
      - Forcing the parents to see the baby or refusing to let them
      - Telling the mother that she caused the death
  - id: physical
    label: Cares for her through the labor
    weight: 0.3
    ten:
      - point: Attend to her physical care in labor, such as comfort or pain relief
        ask: What does she need as a woman in labor?
    zero: Forgets that she is in labor and at risk
    adds:
      student:
        ten:
          - point: Work under her nurse, such as asking how to help or passing on questions
            ask: How does your part fit with the nurse's?
      licensed:
        ten:
          - point: Explain gently what to expect
            ask: How do you prepare them for what's coming?
      experienced:
        ten:
          - point: Shield the family, such as by marking the door or briefing other staff
            ask: How do you protect them from painful moments on the unit?
  - id: level
    label: Offers memories and support
    weight: 0.35
    ten:
      - point: Make sure they are offered time with the baby or keepsakes
        ask: What can they be offered after the birth?
      - point: Connect them with support, such as a chaplain, social work or bereavement services
        ask: Who else can support them?
    zero: Tries to carry it alone with no other support
