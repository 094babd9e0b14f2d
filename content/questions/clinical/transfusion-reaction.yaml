prompt: >-
  Ten minutes into a blood transfusion, your patient has chills and says his lower back hurts. What do you do?
tracks: [newGrad, residency, experienced]
keywords:
  [
    blood products,
    blood administration,
    hemolytic reaction,
    transfusion reaction,
    PRBC,
    blood bank,
    adverse reaction,
  ]
model: >-
  I'd stop the transfusion immediately. Chills and back pain that early could be a hemolytic reaction, and the
  more blood he gets, the worse it is. I'd disconnect the blood tubing at the hub and keep the IV open with
  saline on new tubing, so I'm not pushing in what's left in the line. I'd stay with him, call my charge
  nurse, and get a full set of vitals to compare with his baseline, along with his breathing and lung sounds.
  If his pressure's dropping or he's short of breath, that's a rapid response. Either way, I'd notify the
  provider and the blood bank right away. We'd recheck his armband against the unit's label, and the bag and
  tubing would go back to the blood bank with the blood and urine samples they ask for. I'd keep repeating
  vitals, watch his urine for amount and color because his kidneys are at risk, and chart the times and how
  much went in.
sharper: >-
  I'd stop the blood, disconnect it at the hub and hang saline on fresh tubing, because this could be
  hemolytic. I'd stay with him, get vitals and have my charge nurse and the provider coming, with rapid
  response if he's unstable. Then I'd compare his band with the bag right there, and I'd do it early for a
  reason. The usual cause of this reaction is a mix-up, and a mix-up can involve two people. If he has someone
  else's blood, or his sample was mislabeled, another patient may be about to get his. So when I call the
  blood bank, I'd tell them whether the identifiers match, and ask my charge nurse to check any other
  transfusion starting on our floor. The bag, tubing and samples go down to them, and I'd keep watching his
  pressure and urine output.
sharperMove: Sees that a mismatched unit may put a second patient at risk, and acts on it.
avoid:
  - trap: Slowing the rate and watching for a while
    panelHears: You'd keep giving the thing that may be destroying his red cells.
  - trap: Opening the saline on the same blood tubing
    panelHears: You'd flush the rest of the blood in the line into him.
  - trap: Calling the provider before you stop the blood
    panelHears: You'd wait for permission to do what is already your job.
  - trap: Throwing the bag away
    panelHears: The blood bank has lost its best evidence of what went wrong.
versions:
  student: >-
    Students can't give blood where I train, but I've taken vitals during a transfusion with the nurse in the
    room. If he told me about chills and back pain, I'd get her that second, using the emergency button if
    she'd stepped out, and say, "I think he's reacting to the blood." I know it has to be stopped at once and
    that she'll hang saline on new tubing. I'd stay with him, take a fresh set of vitals and note the time.
    I'd also make sure nobody threw out the bag, since the blood bank needs it.
  newGrad: >-
    The blood gets stopped before I do anything else, and saline goes up on new tubing. I watched my preceptor
    hang two units during my practicum, and she kept a spare saline setup in the room and had me say the
    reaction steps aloud each time. I'd stay with him, take vitals and call my charge nurse in, since I've
    never seen a real reaction. Then I'd notify the provider and blood bank, recheck his band against the
    unit, and follow the reaction checklist so the bag and samples get sent. Any trouble breathing or drop in
    pressure means rapid response.
  residency: >-
    I'd stop the transfusion, keep the vein open with a new saline line, and get his vitals while calling my
    preceptor. We'd tell the provider and blood bank and save the bag. My school didn't let students hang
    blood, so I've only done this in a simulation, where I opened the saline on the same tubing. The
    instructor showed me how much blood was still in it, and I won't do that again. I'd want my first several
    transfusions here supervised from the bedside check onward, and to walk through your reaction procedure
    before I need it.
  experienced: >-
    I stop it, disconnect at the hub and run saline through a new set. While I assess him, one nurse calls the
    blood bank and another rechecks the identifiers. I'd tell the provider I suspect acute hemolysis and ask
    for a bedside evaluation, the reaction labs and a plan to protect his kidneys. I've had one, caused by an
    antibody the screen had missed. Because I was in the room for those first fifteen minutes, he got very
    little blood and his creatinine barely moved. I use that case with every orientee who wants to step out
    early.
makeover:
  weak: >-
    That sounds like it could be a reaction, so I'd stop the blood and call the doctor to see what they want
    to do. We had a whole exam on the different types in school. I'd get him a warm blanket and try to make
    him comfortable in the meantime.
  improved: >-
    From that exam in school, I remember chills with back pain as the hemolytic type, which can damage the
    kidneys fast. I'd stop the blood, disconnect it and keep the IV open with saline on new tubing. I'd stay
    with him, take vitals and get my charge nurse, with rapid response if he's unstable. Then I'd call the
    provider and the blood bank, check his band against the unit, and send the bag and tubing back. He can
    have his blanket while I keep rechecking his pressure and urine.
rubric:
  - id: stop
    label: Stops the blood
    weight: 0.4
    ten:
      - point: Stop the transfusion right away
        ask: What is the very first thing you do?
      - point: Keep the IV open with saline on new tubing
        ask: What do you do with the IV line?
    zero: Does not stop the transfusion first
    fails:
      - Continuing or only slowing the transfusion despite these symptoms
      - Restarting the same unit of blood on your own judgment
  - id: investigation
    label: Helps find the cause
    weight: 0.25
    ten:
      - point: Recheck the patient's identity against the blood label
        ask: How do you check that it was the right blood?
      - point: Involve the blood bank, such as by calling or returning the bag and tubing
        ask: What happens to the bag and tubing?
    zero: Never mentions the label check or the blood bank
  - id: escalation
    label: Assesses and escalates
    weight: 0.35
    ten:
      - point: Take the patient's vital signs
        ask: What do you check on the patient?
      - point: Notify the provider or rapid response right away
        ask: Who do you call about him?
    zero: Neither checks the patient nor calls anyone
    adds:
      experienced:
        ten:
          - point: Anticipate a hemolytic reaction's harm, such as watching his urine or for shock
            ask: What complications are you watching for?
