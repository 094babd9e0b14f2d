/** The longest feedback that a coach gives, for layouts to be tried against. */
export const LONG_FEEDBACK = {
  safetyConcern:
    'You said “we planned a short walk with two of us beside him” without checking his orders first. Walking a patient who may be on bed rest after surgery could harm him.',
  worked: [
    'You sat down and asked what was worrying him, which shows that you look for the cause behind the behavior.',
    'You told his nurse and made the plan together.',
  ],
  improve: [
    'Your story stops at the plan, so the panel never hears whether it worked. Add one or two sentences that say what happened when he tried the walk and how he treated the staff afterward. Then close with what you do differently now when a patient refuses care, since that is the part that they will remember about you.',
    'Say how you kept your own tone calm when he snapped at you.',
    'Name the risk of staying in bed, such as clots or pneumonia, so that the panel knows why you kept trying.',
  ],
  rewrite:
    'On my medical rotation I cared for a man who kept refusing to walk after his surgery and snapped at everyone who came in. It would have been easy to write him off as difficult, but I knew that he needed to move.\n\n' +
    'I sat down beside him and asked what was worrying him. He told me that he was afraid of falling. I stayed calm by [what you did to stay calm]. Then I told his nurse, and we planned a short walk with two of us beside him.\n\n' +
    'In the end, [what happened to the patient]. Since then, when a patient refuses care, I [what you do differently now].',
};

/** Lays `changes` over the stand-in's next reply. */
export const replyWith = (page, changes) =>
  page.route(
    '**/v1/reviews',
    async (route) => {
      const json = await (await route.fetch()).json();
      await route.fulfill({
        json: { ...json, ...(typeof changes === 'function' ? changes(json) : changes) },
      });
    },
    { times: 1 },
  );
