prompt: >-
  You're about to give an antibiotic to a two-year-old. The dose matches the weight in the chart and pharmacy
  has verified it, but the charted weight is 26 kilograms and she looks like an average toddler. What do you
  do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    peds,
    weight-based dosing,
    dosage calculation,
    med error,
    medication safety,
    near miss,
    pounds,
    kg,
    wrong weight,
  ]
model: >-
  I'd hold it. Twenty-six kilos is about the size of an eight-year-old, so my guess is that someone entered
  pounds as kilograms. Pharmacy checked the math, but they can't see her. I'd weigh her again in kilograms,
  with another nurse confirming, and tell her parents that I'm double-checking her weight because her
  medicine's based on it. If it's wrong, I'd call the provider and pharmacist right away for a corrected
  order, so the antibiotic isn't late. I wouldn't adjust the dose myself. I'd get the weight fixed in the
  chart, and then look at everything else that was calculated from it, including her fluids. If she's already
  had anything at the wrong dose, I'd assess her and tell the provider and my charge nurse, and her parents
  would need to be told. I'd file a safety report either way, because the same slip could reach another child.
models:
  student: >-
    I'd only be at that bedside with my instructor or the nurse, and I'd ask her to stop before anything's
    given. Twenty-six kilos is about the size of an eight-year-old, so my guess is that someone entered pounds
    as kilograms. That would be more than double her dose. Pharmacy checked the math, but they can't see her.
    I'd say, "This weight doesn't fit this child," and offer to weigh her again in kilograms with the nurse
    confirming. We'd tell her parents we're double-checking because her medicine's based on it. If it's wrong,
    the nurse would call the provider and pharmacist for a corrected order and get the weight fixed in the
    chart. I'd ask whether any earlier doses or her fluids were calculated from the same number. And I'd help
    with the safety report, because the same slip could reach another child.
sharper: >-
  I'd stop and reweigh her in kilograms with a second nurse, since that looks like pounds in the wrong box. If
  so, the antibiotic's only the place where I happened to notice. I'd call the provider and pharmacist and
  say, "Her weight's been entered at more than double, so I need every order redone, and I'd like this
  antibiotic first." Then I'd go looking for wherever the old number still lives, because correcting the chart
  doesn't always change things that were built from it. There's the fluid running right now, the weight
  programmed into the pump, the labeled syringes in her bin and the printed emergency drug sheet on her crib.
  That sheet's the one that worries me most, since nobody questions it during a code. I'd assess her for
  effects of anything already given, make sure her parents are told and file a report.
sharperMove: It tracks down each place where the wrong weight survives after the chart has been corrected.
avoid:
  - trap: Trusting it because pharmacy verified it and it scanned
    panelHears: You would let the computer overrule the child in front of you.
  - trap: Working out the right dose yourself and giving that
    panelHears: You would practice without an order and leave the error in the chart.
  - trap: Reciting the rights of medication administration
    panelHears: You have not noticed that this error passes all of them.
versions:
  student: >-
    I'd only be giving it with my instructor or the nurse, and I'd tell them before we opened anything that
    the weight doesn't fit this child. I'd offer to put her on the scale in kilograms while one of them
    watches. I'm an aide in a pediatric clinic, where parents always want the number in pounds, and I've seen
    how easily that one gets typed in. The nurse would call for a new order, and I'd ask whether the same
    weight was used for her other medicines. I'd also ask to sit in on the safety report, since I've never
    done one.
  newGrad: >-
    I wouldn't give it until I'd reweighed her. During my practicum I found a weight that belonged to the
    patient's older brother, who'd been seen the same night. I nearly said nothing, since three people had
    signed off, but my preceptor thanked me and had me make the call. So I'd tell the provider and pharmacy,
    get a new order promptly and let my charge nurse know. I'd check her other medications and fluids against
    the true weight, assess her if any had gone in, and write it up even if none had.
  residency: >-
    I'd hold the dose, get a fresh weight in kilograms and bring both numbers to my preceptor. We'd ask the
    provider and pharmacist to correct this order and any others, and report the error. My math has always
    been solid, but a clinical instructor once asked me whether my answer made sense for a baby that size, and
    I had no idea. Since then I guess each child's weight before I look it up. I'd like to build that instinct
    in the residency, and spend some time with your pediatric pharmacist learning which errors get past the
    software.
  experienced: >-
    I caught one like it on a transfer. I held the dose, reweighed him and confirmed that pounds had gone in
    as kilograms. He'd already had a fever medicine and hours of fluid at that weight, so I assessed him,
    called the resident and asked pharmacy to review every order. The corrected antibiotic was up within half
    an hour. The resident and I told his parents what had happened and what we'd monitor, and his labs stayed
    normal. I filed the report and took it to our safety council. The scales are now locked to kilograms, and
    transfers get reweighed on arrival.
makeover:
  weak: >-
    Med safety is huge in peds because everything's weight based. I always did well on my dosage calculation
    exams, and I'm very careful. If something seemed off, I'd redo the math and go through my five rights, and
    maybe ask another nurse what she thought before giving it.
  improved: >-
    I did well on my dosage exams, but perfect math on the wrong weight is still an overdose. I'd hold the
    antibiotic and weigh her again in kilograms, with another nurse checking, because that number looks like
    pounds. Then I'd call the provider and pharmacy for a corrected order and get the chart fixed. I'd go
    through her other medications and fluids, since they came from the same weight. If any had been given, I'd
    assess her and tell the provider and charge nurse. And I'd put in a safety report so we can find out how
    it happened.
rubric:
  - id: stop
    label: Stops and verifies
    weight: 0.4
    ten:
      - point: Recognize that the weight looks wrong, such as pounds entered as kilograms
        ask: What stands out about that weight?
      - point: Hold the dose until the weight is confirmed
        ask: What happens to this dose for now?
      - point: Weigh the child again
        ask: How do you find her true weight?
    zero: Rechecks only the math and accepts the charted weight
    fails:
      - Going ahead with the dose despite believing that the weight is wrong
      - Giving a dose you worked out yourself instead of getting a new order
  - id: level
    label: Gets it corrected
    weight: 0.3
    ten:
      - point: See that the charted weight or the order gets corrected
        ask: What has to be fixed before she gets it?
    zero: Tells no one and leaves the order as it is
    adds:
      student:
        ten:
          - point: Tell your nurse or instructor that the weight looks wrong
            ask: Who do you tell?
      licensed:
        ten:
          - point: Notify the provider or pharmacy
            ask: Who do you call?
  - id: wider
    label: Looks past this dose
    weight: 0.3
    ten:
      - point: See that a safety report is filed
        ask: How does the hospital learn from it?
    zero: Fixes one dose and leaves the error in place
    adds:
      student:
        ten:
          - point: Say what the wrong weight could do, such as cause an overdose
            ask: Why does the weight matter so much?
      licensed:
        ten:
          - point: Check whether other doses or fluids were based on the wrong weight
            ask: What else used that weight?
      experienced:
        ten:
          - point: Follow through for the child, such as informing her parents or avoiding a late antibiotic
            ask: What else do she and her parents need from you?
