prompt: You suspect that a nurse on your shift is under the influence of alcohol or drugs. What would you do?
tracks: [student, newGrad, residency, experienced]
keywords:
  [drunk coworker, intoxicated, substance abuse, drug diversion, impairment, duty to report, high at work]
model: >-
  I'd go to the charge nurse right then, privately, because that nurse has patients and may be about to give
  meds. I'd stick to what I noticed. Something like, "Her speech is slurred, I smelled alcohol at the med
  cart, and she's nodded off twice since report." I don't know the cause. It could be low blood sugar or a
  stroke, and she'd need help quickly for those too. If she were heading into a room with a syringe, I'd ask
  her to wait a moment and call charge from there. Her patients need another nurse to check on them and take
  over, and I'd help however I could. If the charge nurse brushed it off, I'd call the house supervisor. I'd
  write down my observations with the times, and I wouldn't discuss it with anyone else. It would feel awful,
  especially if I liked her. But substance use is treatable, and most states have programs that help nurses
  recover and keep practicing.
sharper: >-
  I've decided ahead of time that I don't need to be sure, because waiting to be sure is how a whole shift
  goes by. If I notice slurred speech or smell alcohol, I find the charge nurse within minutes and say
  privately, "Here's what I saw and when. I don't know why, and I don't think she should give meds until
  someone's checked on her." Then I offer to look in on her patients. If charge doesn't act, the house
  supervisor is my next call. I'd write out just the facts and keep it out of the break room. Suppose I'm
  wrong. She's had an embarrassing half hour, or we've caught a medical problem. Suppose I'm right and stay
  quiet. A patient could be hurt, she drives herself home, and she misses a chance at treatment. I can live
  with the first one.
sharperMove: It weighs the cost of being wrong against the cost of silence, which explains acting on suspicion alone.
avoid:
  - trap: Saying you would watch for a few shifts to be certain
    panelHears: Patients stay at risk while you run your own investigation.
  - trap: Offering to talk to her as a friend and cover her patients quietly
    panelHears: You would help hide it, and she would get no treatment.
  - trap: Calling the nurse a drunk or an addict
    panelHears: You diagnose from a hunch and might spread it around the unit.
versions:
  student: >-
    I'd tell my instructor or the charge nurse immediately, even if it was the nurse I was paired with. I'd
    ask to speak somewhere private and give only what I'd seen, like that he was swaying and dropped the same
    vial twice. I'd mention which patients he was about to see so someone could check on them. Confronting him
    or working out the cause is for the people in charge. He might be sick, and either way he needs help. I
    wouldn't bring it up with my classmates afterward.
  newGrad: >-
    Being the newest person there wouldn't change it. Say I'm getting report and the nurse keeps losing her
    place, her pupils are pinpoint, and she can't tell me what she gave an hour ago. I'd pull the charge nurse
    aside before she leaves and describe exactly that. Then I'd assess those patients first, since I can't
    rely on the handoff. If charge wasn't available, I'd page the supervisor. I'd put my observations in
    writing, keep it confidential, and hope she gets whatever care she needs.
  residency: >-
    We ran this as a simulation in school, and I didn't do well. The actor smelled of alcohol and I spent ten
    minutes hinting while she kept passing meds. In debrief my instructor had me practice one line for the
    charge nurse, "I need you in private now, it's about safety," followed by only what I'd observed. That's
    what I'd do, and I'd ask who's covering her patients. I'd keep it confidential, since she may be ill.
    Afterward I'd want to talk with my residency coordinator about how I handled my part.
  experienced: >-
    I've had to do this. I was in charge when a nurse I'd worked beside for years came back from break
    unsteady and slurring. I walked her to the office, had someone stay with her, and called the supervisor to
    start the fitness-for-duty process. I reassigned her patients, and we reassessed each one and checked what
    had been given. We made sure she didn't drive. I wrote down only what I'd observed, and told the staff
    she'd gone home unwell. She entered the state's monitoring program, and she's practicing again now.
makeover:
  weak: >-
    That's a hard one, because you don't want to accuse anybody. At my nursing home job there was a nurse who
    seemed off one night, and I felt really uncomfortable. I think it did get to management. It's definitely
    unprofessional and I'd never do it myself.
  improved: >-
    One night at my nursing home job, a nurse was slurring and leaning on the cart to stay upright. I didn't
    know why, but she was about to start her med pass. I went to the charge nurse right away and told her in
    private what I'd seen. She took over the cart while I checked on the residents down that hall. If she
    hadn't acted, I'd have phoned the director of nursing. I wrote a short, factual statement and didn't talk
    about it with coworkers. I hope that nurse got help, because she was good to those residents.
rubric:
  - id: patients
    label: Protects patients now
    weight: 0.35
    ten:
      - point: Act right away, during the same shift
        ask: How soon would you act?
      - point: Say how the nurse's patients get protected, such as being checked or reassigned
        ask: What happens to that nurse's patients?
    zero: Waits to be sure, or until the shift is over
    fails:
      - Covering for the nurse or agreeing to keep it secret
      - Letting a nurse who seems impaired keep giving care without telling anyone
  - id: reporting
    label: Reports it
    weight: 0.4
    ten:
      - point: Tell someone in charge, such as the charge nurse or supervisor
        ask: Who would you tell?
      - point: Report the specific signs you observed
        ask: What exactly would you report?
    zero: Handles it alone with the nurse
    adds:
      experienced:
        ten:
          - point: Follow through, such as by writing down observations or going higher if ignored
            ask: How do you make sure it is dealt with?
  - id: fairness
    label: Is fair to the nurse
    weight: 0.25
    ten:
      - point: Keep the matter private
        ask: How would you keep it discreet?
      - point: Recognize that the nurse may be unwell or need help
        ask: What might be going on for that nurse?
    zero: Accuses the nurse or spreads the story
