- moment: Your mind goes blank
  say: I want to give you a good example, so let me take a few seconds to think.
  why: A pause that you announce sounds like care. Breathe out, pick one shift, and start with where you were.
- moment: You have no example
  say: That hasn't happened to me yet. I can tell you about the closest thing that has, and then how I'd handle the situation you describe.
  why: Panels ask follow-ups, and an invented story falls apart under them.
- moment: You don't know the clinical answer
  say: I don't know that one, and I wouldn't guess with a patient. I'd assess, check our policy or drug reference, and ask my charge nurse before I acted.
  why: They are finding out what you do at the edge of your knowledge.
- moment: You didn't follow the question
  say: I want to be sure I answer what you're asking. Do you mean a conflict with a coworker, or with a patient's family?
  why: Offering two readings shows that you listened, and it is quicker than having it all repeated.
- moment: You notice you're rambling
  say: Let me bring that to the point. What I did was [your action], and the result was [what changed].
  why: Landing the answer matters more than the detour. There is no need to apologize.
- moment: You want to fix an earlier answer
  say: May I add something to the prioritization question? I left out that I'd go back and reassess, and that's a step I wouldn't skip.
  why: Catching and correcting your own omission is what they hope you will do on the unit.
- moment: They ask about a gap in work
  say: I stepped away for [how long] for family reasons. To get ready to return I've [what you did to stay current], and I can start on [when].
  why: One sentence about the past is enough. Spend the rest on being ready.
- moment: They ask about a failed NCLEX attempt
  say: I didn't pass the first time. I used my performance report to find my weak areas, changed how I study by [what you changed], and [where things stand now].
  why: A plain fact followed by a plan shows how you respond to a setback.
- moment: They ask what pay you expect
  say: Could you share the range for this role and how you credit experience? I'd like to look at base pay together with differentials and benefits.
  why: Many hospitals use a scale. Learning it first keeps you from naming a figure below it.
- moment: The question is too personal
  say: If you're asking about my availability, I can work the schedule in the posting, including the weekend rotation.
  why: You answer the concern about the job and keep your private life to yourself.
- moment: A story makes you tear up
  say: That patient mattered to me, so give me one second. What I took from it was [the lesson].
  why: Every nurse on the panel has such a patient. Collecting yourself is all that they need to see.
- moment: The interview is closing
  say: Thank you. What you said about [something they told you] makes me want this job more. What are the next steps, and when should I expect to hear?
  why: Say that you want the job, and leave knowing when to follow up.
