prompt: Tell me about a time you cared for someone whose culture, language or beliefs were different from your own.
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    cultural competence,
    diversity,
    language barrier,
    interpreter,
    translator,
    religion,
    beliefs,
    cultural humility,
    inclusion,
  ]
model: >-
  Report said my postpartum patient, who spoke Mandarin, was refusing fluids and barely eating. Her husband
  offered to interpret, but I called a medical interpreter so she could speak for herself. I asked what was
  important to her in recovering from a birth. She explained that in her family you avoid anything cold for
  the first month, and we'd been bringing her ice water and salads. She was actually very thirsty. I'd been
  ready to teach her about hydration, which she didn't need at all. I brought hot water, checked with my
  preceptor that her diet order allowed food from home, and her mother came in with soup. She didn't want an
  ice pack either, so we went over her other options for pain. I put her preferences in the care plan. By
  evening she was drinking plenty, and I've learned to ask before I write down that someone refused.
models:
  student: >-
    On my maternity rotation, report said my patient, who spoke Mandarin, was refusing fluids and barely
    eating. Her husband offered to translate, but I asked her nurse if we could use the video interpreter so
    she could speak for herself. With the nurse there, I asked what was important to her in recovering from a
    birth. She explained that in her family you avoid anything cold for the first month, and we'd been
    bringing her ice water and salads. She was actually very thirsty. I'd assumed she didn't understand why
    fluids mattered. I checked with the nurse that hot water and food from home were fine, then filled a fresh
    pitcher, and her mother came in with soup. The nurse added it to the care plan. By the time I left she was
    drinking plenty, and I've learned to ask why before I accept that someone refused.
  experienced: >-
    Report said my postpartum patient, who spoke Mandarin, was refusing fluids and barely eating. Her husband
    offered to interpret, but I called a medical interpreter so she could speak for herself. I asked what was
    important to her in recovering from a birth. She explained that in her family you avoid anything cold for
    the first month, and we'd been bringing her ice water and salads. She was actually very thirsty. I'd been
    ready to teach her about hydration, which she didn't need at all. I brought hot water, confirmed that her
    diet order allowed food from home, and her mother came in with soup. She didn't want an ice pack either,
    so we went over her other options for pain. I had dietary change her trays and put her preferences in the
    care plan, so she wouldn't have to explain them every shift. By evening she was drinking plenty, and I've
    learned to ask before I write down that someone refused.
sharper: >-
  A new mother I cared for was charted as refusing fluids. Through a medical interpreter, I asked what
  mattered to her after a birth, and she said her family avoids anything cold. We'd only offered ice water. I
  brought it hot, cleared food from home with the charge nurse and updated the care plan, and she drank all
  evening. The part I think about most came two weeks later. I had another Mandarin-speaking mother, and I
  proudly walked in with hot water. She laughed and asked for ice, and said that was her grandmother's thing.
  I'd taken one woman's wishes and turned them into a rule about a billion people. So what I kept from that
  first patient is the question. I ask everyone, including people who look and sound like me, whether there's
  anything about their customs or beliefs that I should know.
sharperMove: It adds a second patient who wanted the opposite, showing that you ask each person and don't generalize.
avoid:
  - trap: Saying you treat everyone exactly the same
    panelHears: You won't notice when someone needs something different.
  - trap: Explaining what people from that culture are like
    panelHears: You've swapped the patient for a stereotype.
  - trap: Getting by with gestures or having a child translate
    panelHears: You'll put accuracy, privacy and consent at risk.
versions:
  student: >-
    During clinical, a Sikh patient stiffened when I reached toward his turban to help him wash. I stopped,
    apologized and asked how he'd like it handled. He explained that it's part of his faith and he only wanted
    it removed in private, with his son helping. I checked with his nurse, and we moved his bath to the
    afternoon when his son visited. I passed that on so she could add it to his plan. He was relaxed with me
    after that. I now ask before touching anything a patient is wearing.
  newGrad: >-
    A Muslim patient with diabetes told me in my practicum that he planned to fast for Ramadan after
    discharge. My first thought was to talk him out of it, but I asked what it meant to him and how he'd
    managed before. Then I brought it to my preceptor and the provider, who went over the risks and adjusted
    his medication plan. We reviewed checking his sugar and when he'd need to break the fast. He said he'd
    always hidden it from his doctors. I learned that people tell you more when you're curious.
  residency: >-
    I thought my school Spanish was good enough for a patient from Guatemala, and she smiled at everything I
    said. My preceptor noticed she never asked a question, and told me to ask what language she preferred. It
    was Mam. With a qualified interpreter, we learned she hadn't understood why she was there. We went through
    it all again, and she had plenty to ask. I now check preferred language first and leave interpreting to
    interpreters. Teaching through an interpreter is still awkward for me, and with the communities you serve,
    it belongs on my first-year learning plan.
  experienced: >-
    I had a patient who was a Jehovah's Witness, with a falling hemoglobin, and some staff kept pressing her
    about transfusion. I spoke with her alone and asked what she would and wouldn't accept. I'd assumed it was
    all or nothing, but she was open to several treatments. I got the physician, pharmacy and the lab together
    on a blood conservation plan, including smaller tubes, and told the team at huddle that her informed
    decision stood. She recovered slowly and thanked us for listening. We now use that preference checklist
    for anyone who declines blood.
makeover:
  weak: >-
    I've worked with all kinds of people and I treat everybody the same. I had a Jewish patient once who
    wouldn't use his call light on Saturday, which was different. I was respectful about it and we made it
    work. I don't judge anyone.
  improved: >-
    In my practicum I found a patient in pain who hadn't called all morning. I asked why, and he explained
    that he observes the Sabbath and preferred not to press the call button unless it was an emergency. I
    asked what would work for him. With my preceptor's agreement, I checked on him every half hour, set his
    lights and bed how he wanted, and made sure he'd call for anything urgent. I passed the plan to the next
    shift. His pain stayed controlled, and he thanked me for asking. I'd assumed a quiet call light meant a
    comfortable patient.
rubric:
  - id: asking
    label: Asks the patient
    weight: 0.35
    ten:
      - point: Describe one patient whose culture, language or beliefs differed from yours
        ask: What kind of patient was it, and what was different?
      - point: Learn their needs from the patient or family, through an interpreter if needed
        ask: How did you find out what mattered to them?
    zero: Stereotypes the patient or claims to treat everyone identically
    fails:
      - Refusing care or mocking a patient over their culture or beliefs
      - Using a child to interpret consent when an interpreter is available
  - id: adapting
    label: Adapts the care
    weight: 0.35
    ten:
      - point: Describe a specific change you made to respect the patient's needs
        ask: What did you do differently for them?
      - point: Say how the patient or family responded
        ask: What difference did it make?
    zero: Expects the patient to fit the usual routine
  - id: team
    label: Follows through
    weight: 0.3
    ten:
      - point: Bring in someone who could help, such as an interpreter, nurse, dietitian or chaplain
        ask: Who else did you involve?
      - point: Say what you took from the experience
        ask: What did you take from it?
    zero: Keeps it to one moment and takes nothing from it
    adds:
      experienced:
        ten:
          - point: Make it part of the team's plan, such as through handoff or the provider
            ask: How did the rest of the team come to follow it?
