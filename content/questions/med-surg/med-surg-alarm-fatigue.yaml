prompt: >-
  One patient's telemetry alarm has gone off a dozen times this shift, and so far it's been nothing. It's
  going off again, and a coworker says to just silence it. What do you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [
    alarm fatigue,
    telemetry,
    tele,
    false alarms,
    cardiac monitor,
    silencing alarms,
    patient safety,
    peer pressure,
    shortcuts,
  ]
model: >-
  I'd go look at the patient. Twelve false alarms don't tell me anything about the thirteenth, and it takes a
  minute to see that they're awake, breathing comfortably and have a pulse that matches the screen. If they're
  fine, I'd work out why it keeps firing. Usually it's dried-out electrodes, a loose lead or a weak battery,
  so I'd clean and dry the skin, put on fresh patches and ask the monitor tech whether the tracing's better.
  If the alarm's accurate but the limit doesn't suit this patient, say someone who always sleeps in the high
  forties, I'd talk with my charge nurse and ask the provider about new parameters per policy, or whether they
  still need telemetry at all. I wouldn't turn it off or widen it on my own. To my coworker I'd say, "It's
  driving me nuts too. Let me check him and see if I can fix it." And I'd tell the next shift what we changed.
models:
  student: >-
    I wouldn't silence it. A dozen false alarms don't prove this one is false, so I'd tell my coworker, "Let
    me look at him first," and go to the room. I'd see whether he's awake and breathing comfortably, and ask
    if he has any chest pain or dizziness. If anything seemed wrong, I'd call for the nurse from the bedside.
    If he looked fine, I'd check for a simple reason it keeps firing, like a loose lead or a patch that's
    dried out. Either way I'd tell his nurse that it's gone off again and what I saw, since she's the one who
    can read the rhythm. With her okay, I'd put on fresh electrodes. If the limits don't suit him, that's for
    her and the provider to change. I'd rather make a wasted trip than teach myself to stop hearing that
    sound.
sharper: >-
  I'd check the patient first, and tell my coworker I'd rather fix it than mute it. Then I'd question the idea
  that it's been nothing, because each of those twelve alarms was judged alone, maybe by different people. I'd
  ask the monitor tech to pull them all up together. If they're all artifact, it's fresh electrodes and better
  skin prep. If they're all a sleeping heart rate just under the limit, I'd go to my charge nurse and the
  provider about parameters, and leave the settings alone until then. But if it's three extra beats at noon,
  five at two o'clock and eight just now, that's a heart getting more irritable, and every one of those looked
  harmless by the time somebody reached the room. That gets vitals and a call to the provider about
  electrolytes. Five minutes with the history tells me which problem I have.
sharperMove: Reviews the dozen alarms together, because a pattern can hide in events that each looked harmless.
avoid:
  - trap: Silencing it from the desk because it's been false all day
    panelHears: You're describing how monitored patients die unnoticed.
  - trap: Promising to run in every time, with no fix
    panelHears: The noise continues, and by evening you'll be tuning it out too.
  - trap: Widening the limits until it stops
    panelHears: You've switched off the monitor in a way nobody else can see.
versions:
  student: >-
    I'd go in and see how the patient is, and tell the nurse it's alarming again. Silencing it or changing
    settings isn't something a student should do, so I'd just say, "I'm not allowed to, but I'll go check on
    him." Where I work as an aide, we had a man whose alarm went off all evening, and I noticed his patches
    were peeling because he'd been sweating. I told the nurse, and she had me replace them. She also wanted to
    know why he was so sweaty, which I hadn't thought to wonder about.
  newGrad: >-
    I'd tell my coworker I'll feel better if I look, and I'd go check the patient and a pulse. In my
    practicum, one woman set off a lethal rhythm alarm whenever she brushed her teeth, and I caught myself
    walking slower each time. That scared me. We moved her electrodes off the shoulder muscle and it stopped.
    So I'd try new patches and placement first. If the limits seemed wrong for the patient, I'd ask my charge
    nurse how changes are approved here and call the provider, and they'd stay as they are until then.
  residency: >-
    I'd see the patient before anything gets silenced, then replace the electrodes and ask my preceptor to
    look at the alarm history with me. I'd tell the coworker I'm too new to know which ones are safe to skip.
    On my telemetry rotation, a nurse showed me that my patches kept failing because I wasn't prepping the
    skin, and I changed that. I'd like to spend a few hours of residency in the monitor room learning artifact
    from the real thing, and get taught your policy on limits. Nuisance alarms might make a good residency
    project.
  experienced: >-
    I check the patient, then fix the cause, whether that's electrodes or limits that need tailoring under our
    policy. I also ask the provider if the patient still needs telemetry at all. I'd tell my coworker
    privately that I get it, but muting without looking is how we miss one. When that habit spread on my unit,
    I pulled a week of alarm data and found that a handful of patients made most of the noise. We started
    daily electrode changes and a telemetry review at rounds. Alarms fell by about forty percent, and people
    began answering them again.
makeover:
  weak: >-
    Alarm fatigue is a huge issue in hospitals, and I wrote a paper about it in school. It's hard because
    things are beeping all the time. I wouldn't want to just ignore it, though. Every alarm is important, so
    I'd try to stay on top of it.
  improved: >-
    I wrote a paper on alarm fatigue, and in the cases I read, the alarm that mattered sounded just like the
    false ones. So I'd tell my coworker I'm going to look first, and I'd check the patient and their pulse. If
    they're fine, I'd replace the electrodes and check the leads and battery so it stops crying wolf. If the
    limits don't fit this patient, I'd take that to my charge nurse and the provider. The alarm stays on and
    the settings stay put until a change is approved.
rubric:
  - id: check
    label: Answers the alarm
    weight: 0.4
    ten:
      - point: Check the patient before the alarm is silenced
        ask: What do you do before anyone silences it?
      - point: Say why it cannot be ignored, such as that this one could be real
        ask: Why not just silence it?
    zero: Assumes that it is another false alarm
    fails:
      - Turning off or silencing the alarm without anyone checking the patient
      - Changing alarm limits against policy just to stop the noise
  - id: cause
    label: Fixes the cause
    weight: 0.3
    ten:
      - point: Look for why the alarm keeps going off, such as loose leads
        ask: Why might it keep going off?
    zero: Keeps answering the alarm without trying to fix it
    adds:
      student:
        ten:
          - point: Leave silencing or alarm settings to the nurse
            ask: Which part of this isn't yours to do?
      licensed:
        ten:
          - point: Fix the source of false alarms, such as with fresh electrodes
            ask: What would stop the false alarms?
  - id: settings
    label: Raises it with the team
    weight: 0.3
    ten:
      - point: Raise the repeated alarms with someone, such as the nurse, charge nurse or provider
        ask: Who do you talk to about the repeated alarms?
      - point: Turn down the coworker's suggestion, such as by saying you will check first
        ask: How do you answer your coworker?
    zero: Never raises the problem with anyone
    adds:
      experienced:
        ten:
          - point: Question whether the monitoring fits this patient, such as the limits or need for telemetry
            ask: Do the settings, or telemetry itself, still suit this patient?
