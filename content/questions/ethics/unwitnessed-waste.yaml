prompt: >-
  A nurse you like and trust asks you to sign as witness for a narcotic waste that you didn't see. What do you
  say?
tracks: [newGrad, residency, experienced]
keywords:
  [controlled substance, opioid, drug diversion, Pyxis, cosign, wasting narcotics, integrity, peer pressure]
model: >-
  I'd say, "Sorry, I can only sign for what I watch. If you've still got it, I'll come right now." My
  signature says I saw the drug, the amount and where it went, and that's one of the few ways a hospital
  catches diversion. It protects her as well, if the count's ever questioned. If it's already gone, I still
  can't sign. I'd suggest we go to the charge nurse together so she can document what happened and sort it out
  with pharmacy. If she didn't want to, I'd let her know I have to mention it myself. I wouldn't assume she's
  taking anything. Most likely she got called away and was rushing. But it isn't my place to decide that, and
  if I noticed other things, like frequent wastes or her patients' pain never improving, I'd take those facts
  to my manager in confidence. I'd keep it friendly and tell her to grab me next time, however busy I look.
sharper: >-
  I'd say, "I don't sign for anybody unless I see it, even you. Do you still have it? I'll come now." Having
  no exceptions is what keeps it friendly. If I signed for the people I trust, then every no would be an
  accusation. And trust is a poor screen anyway, because nurses who divert are often the well-liked, helpful
  ones. So my name only ever means I watched that amount get wasted. If hers is already gone, I'd offer to
  walk over to the charge nurse with her so it's recorded honestly and pharmacy can reconcile it, and I'd tell
  charge myself if she wouldn't. Any pattern I noticed would go privately to my manager. I hold up my end,
  too. When I need a witness, I wait until they're really looking.
sharperMove: It explains that a rule with no exceptions is what keeps a refusal from being an accusation.
avoid:
  - trap: Saying you would sign this once because you know her
    panelHears: You are the cosigner that someone diverting drugs would seek out.
  - trap: Jumping to the conclusion that she is stealing
    panelHears: You would accuse a colleague on one lapse.
  - trap: Telling her to ask somebody else
    panelHears: You are fine with a false record as long as your name is not on it.
versions:
  student: >-
    I'd tell her I can't, because a witness has to be a licensed person who actually watched, and I'm neither.
    I'd offer to go find another nurse for her. A nurse in clinical once asked me, half joking, to say I'd
    seen her waste some morphine if anyone asked. I said I'd been out of the room and couldn't. I didn't think
    she'd done anything with it, but those checks are how missing drugs get noticed, so I told my instructor
    privately and let her take it to the charge nurse.
  newGrad: >-
    Probably, "I didn't see it, so I can't, but let's ask charge how to fix it." The hard version for me would
    be if it's the nurse who trained me, holding an empty hydromorphone vial at the end of a terrible night.
    I'd believe her, and I'd still be swearing to something I don't know about a controlled drug. I'd stay a
    few minutes to help her report it and reach pharmacy. If she asked again another week, I'd tell my manager
    just what happened each time, without adding a theory.
  residency: >-
    I'd say no, nicely, and offer to witness anything she still has. That signature is a statement that I saw
    it. A pharmacist who spoke to our class warned us that new nurses get asked the most, because we want to
    be liked, and I recognized myself in that. So I've practiced saying it without sounding suspicious. I'd
    let my preceptor know the same shift so the discrepancy gets handled properly. Early in residency I'd also
    ask to be walked through your waste procedure, and watched doing it, before I pick up anyone's shortcuts.
  experienced: >-
    I tell them I only sign what I see, and I've said it to close friends. One had tossed leftover fentanyl
    during an emergency. I didn't think for a moment she'd taken it, but a witness is our main check on
    diversion. I helped her document it as unwitnessed, and we notified pharmacy and the manager, who reviewed
    her transactions and found nothing. It did show me how casual we'd all become. I got a waste container
    placed by the procedure rooms and retaught the process at huddles, and pharmacy's next audit of our unit
    came back clean.
makeover:
  weak: >-
    That puts me in an awkward spot, especially if we're friends. If it was half a pain pill, I'm sure it'd be
    nothing, but I get nervous about narcotics. I'd probably say I was in the middle of something and hope she
    got it figured out.
  improved: >-
    Even for half a pain pill, I'd be direct. "I can't sign, since I didn't see it. If you have it, I'll watch
    right now." Signing would say I saw a controlled drug destroyed, and that check is there to catch
    diversion. I wouldn't accuse her of anything. If she'd already thrown it out, I'd offer to go with her to
    the charge nurse so it's documented as it happened, and I'd go myself if she wouldn't. If it kept coming
    up, I'd give my manager the facts privately.
rubric:
  - id: refusal
    label: Signs only what you saw
    weight: 0.45
    ten:
      - point: Say clearly that you will not sign for a waste you did not see
        ask: What do you tell her?
      - point: Explain why, such as what your signature means or how it protects you both
        ask: Why does the signature matter?
    zero: Wavers because the nurse is a friend
    fails:
      - Signing as witness for a waste you did not see
      - Lending your login so that someone else can sign
  - id: colleague
    label: Stays a fair colleague
    weight: 0.3
    ten:
      - point: Make clear that it is not personal or an accusation
        ask: How do you keep it friendly?
      - point: Offer to witness properly, now if she still has the drug or next time
        ask: What can you offer to do?
    zero: Accuses the nurse, or refuses and walks off
  - id: follow-up
    label: Follows up
    weight: 0.25
    ten:
      - point: Have the unwitnessed waste taken to the charge nurse or pharmacy
        ask: What if it has already been thrown away?
    zero: Leaves the waste unaccounted for
    adds:
      experienced:
        ten:
          - point: Be ready to report a pattern or other signs of diversion
            ask: What would make you take it further?
