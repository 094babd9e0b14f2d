prompt: >-
  In the middle of a case, you see the surgeon's glove brush the unsterile part of the light. Nobody else
  noticed, and this surgeon is known for a temper. What do you do?
tracks: [student, newGrad, residency, experienced]
sample: true
keywords:
  [
    sterile field,
    sterile technique,
    contamination,
    surgical conscience,
    asepsis,
    speaking up,
    difficult surgeon,
    OR,
    operating room,
    infection control,
  ]
model: >-
  I say it right away, before that hand goes back in the wound. "Doctor, your right glove touched the light,
  so it's contaminated. I'm getting you a new one." I'd keep my voice level and already be opening the right
  size, so the fix takes half a minute. I'd ask the scrub whether that hand touched anything afterward, and
  we'd replace those things too, including the light handle cover if there's any doubt. If the surgeon said it
  didn't happen, I'd say, "I saw it touch, and we need to change it." If I still got a no, I'd call my charge
  nurse in, and I'd document the break under our policy. Nobody enjoys being snapped at. But the patient's
  asleep and can't see what I saw, and an infection could mean another surgery and months of antibiotics. I
  can put up with an uncomfortable minute for that.
models:
  student: >-
    I'd speak up right then, before that hand goes back to the patient. I'd keep it short and polite, like,
    "Excuse me, Doctor, your left glove just brushed the light, and it's contaminated." I'd make sure the
    circulating nurse heard me too, because she's the one who can get the glove changed and decide whether
    anything it touched has to come off the field. I'd stay where I am and keep my own hands away from
    everything sterile. If the surgeon snapped at me or said it never happened, I wouldn't argue, but I
    wouldn't take it back. I'd tell the circulator exactly what I saw and let her carry it from there. I'd be
    nervous, as the student in the room. But the patient is asleep and trusting all of us, and a surgical
    infection is much worse than my being yelled at.
sharper: >-
  I speak at once, because the patient's the one who'd get the infection. "Doctor, right glove's contaminated,
  it touched the light. New one's coming." Then I keep my eyes on that hand. The usual mistake is to turn
  around for the glove and lose track of what it touches in the next ten seconds. So I'd ask the scrub to
  watch it while I open the new pair, and I'd name what has to go. "That hand held the forceps and nothing
  else, so let's pass those off." One contaminated glove stays a small problem, and the surgeon can hear that
  I'm sure of what I saw. If they happened to be controlling a bleeder, I'd still say it, and we'd change at
  the first safe moment. If they refused, I'd calmly repeat it, call my charge nurse and record what happened.
sharperMove: It tracks exactly what the contaminated hand touches, so the whole break is fixed along with the glove.
avoid:
  - trap: Waiting to mention it privately after the case
    panelHears: You would protect the surgeon's feelings and leave the patient exposed.
  - trap: Softening it to "I might be wrong, but maybe"
    panelHears: You would be waved off and let it go.
  - trap: Telling it as a story about standing up to a bully
    panelHears: You may turn a thirty-second fix into a fight.
versions:
  student: >-
    I'd say it out loud, even though I'm only observing. "Excuse me, I saw that glove touch the light." Then
    I'd tell the circulating nurse which hand and what it's touched since, and let her get it changed while I
    stay back from the field. On my OR observation day, my own sleeve grazed the back table. I wanted to
    disappear, but I told the scrub, and she thanked me and set it up again. She said the only contamination
    that scares her is the kind nobody mentions, because that's how a patient ends up infected.
  newGrad: >-
    I'd tell the surgeon immediately and plainly which glove touched, and have a fresh one ready. In my
    perioperative practicum I noticed a small hole in a wrapper after the tray was already on the table, and I
    hesitated because it meant a delay. When I spoke up, we broke the table down and set up again, and nobody
    was angry. That patient was getting an implant, and I think about what an infection would've cost her. So
    if this surgeon pushed back, I'd repeat what I saw and get my charge nurse, then chart the break.
  residency: >-
    I'd speak up then and there, say what I saw and get a new glove, and ask my preceptor to back me up if it
    was disputed. Anything that hand touched would come off the field too, since it could carry infection into
    the wound. I'm naturally soft-spoken, and my skills instructor told me she couldn't hear me through a
    mask. I've practiced saying "that's contaminated" at full volume in my car. In your program I'd like to do
    the lab where breaks are staged on purpose, because I'm sure there are ones I don't yet see.
  experienced: >-
    I call it the moment I see it, as flatly as I'd read out a count. During a total knee, a surgeon told me
    I'd imagined it. I said, "It touched, and we're about to open an implant," and held the implant until he'd
    changed gloves and the scrub had passed off the retractor he'd handled. An infected joint can mean taking
    the implant back out, so I documented the break. After the case I spoke to him alone, because our new tech
    had seen it too and been afraid to say so. He now tells the team at the start to call out any break.
makeover:
  weak: >-
    Sterile technique is really important, and we were tested on it a lot in skills lab. It would be
    intimidating with a surgeon like that, though. I'd want to be totally sure first, so I might ask the scrub
    tech if she saw it too, and find a respectful way to bring it up.
  improved: >-
    Skills lab taught me that if I'm in doubt, it's contaminated, so I don't need a second witness. I'd be
    intimidated, and I'd still say right away, "Doctor, your left glove touched the light. Here's a new one."
    I'd ask the scrub tech what that hand had been on since, and we'd replace it. If the surgeon argued, I'd
    stay polite, repeat what I saw and call the charge nurse if I had to. The patient could go home with a
    wound infection if I keep quiet, and would never know why.
rubric:
  - id: speak
    label: Speaks up at once
    weight: 0.4
    ten:
      - point: Speak up the moment you see it
        ask: When do you say something?
      - point: State plainly that the glove was contaminated
        ask: What words do you use?
    zero: Hints, delays or waits for someone else to notice
    fails:
      - Staying silent about contamination to avoid upsetting the surgeon
  - id: fix
    label: Restores the field
    weight: 0.3
    ten:
      - point: Make sure the glove is changed
        ask: How does the break get fixed?
    zero: Mentions the break but does nothing to correct it
    adds:
      student:
        ten:
          - point: Bring in the circulating nurse or scrub
            ask: Who in the room can put it right?
      licensed:
        ten:
          - point: Help restore the field, such as opening new gloves or replacing what was touched
            ask: What do you do to get the field sterile again?
  - id: level
    label: Stands firm
    weight: 0.3
    ten:
      - point: Hold your ground if the surgeon pushes back, such as repeating it or getting backup
        ask: What if the surgeon snaps or denies it?
      - point: Name the risk to the patient, such as a surgical infection
        ask: Why is it worth the surgeon's temper?
    zero: Backs down when challenged
    adds:
      experienced:
        ten:
          - point: Follow up afterward, such as documenting the break or talking with the surgeon
            ask: What do you do once the case is over?
