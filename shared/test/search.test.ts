import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { questionFields } from '../src/question-search';
import { createSearch } from '../src/search';
import { bank } from './fixtures';

const search = createSearch(bank.questions, questionFields(bank.packs));
const find = (query) => search.find(query).map(({ id }) => id);

/** A query, a question among its first three results, and a near miss that it must not find. */
const TOPICS = `
weaknesses | greatest-weakness | nights-and-weekends
weekness | greatest-weakness | icu-goals-of-care
what is your greatest weakness? | greatest-weakness | greatest-strength
strengths | greatest-strength | stress-and-burnout
strengths and weaknesses | greatest-strength | nights-and-weekends
delegation | what-to-delegate | med-surg-delirium
delegaton | what-to-delegate | med-surg-delirium
HIPAA | confidentiality | pediatrics-nonverbal-pain
hippa | confidentiality | pediatrics-nonverbal-pain
hipaa violation | friends-chart | bullying
SBAR | communication-breakdown | low-blood-sugar
salary | pay-expectations | nights-and-weekends
salary negotiation | pay-expectations | coworker-conflict
code blue | code-response | stroke-signs
CPR | code-response | confidentiality
tell me about yourself | tell-me-about-yourself | teamwork
why nursing | why-nursing | good-nurse-qualities
why do you want to be a nurse | why-nursing | what-you-want-from-a-manager
why should we hire you | why-hire-you | why-leaving
why do you want to work here | why-this-hospital | why-leaving
why this hospital | why-this-hospital | oncology-why
why icu | icu-why | emergency-why
why do you want to work in the ER | emergency-why | icu-why
why are you leaving your job | why-leaving | emergency-leaving-against-advice
where do you see yourself in 5 years | five-year-plan | first-year-worry
questions to ask | questions-for-the-panel | teamwork
any questions for us | questions-for-the-panel | teamwork
conflict | coworker-conflict | confidentiality
confilct | coworker-conflict | confidentiality
conflict with a doctor | disagreeing-with-provider | coworker-conflict
difficult co-worker | coworker-conflict | difficult-patient
difficult patient | difficult-patient | patient-fall
disagreement with manager | supervisor-decision | disagreeing-with-provider
angry family | upset-family | family-hides-diagnosis
med error | medication-error-now | med-surg-why
mistake | mistake-you-made | mission-and-values
prioritization | who-first | confidentiality
priortize | who-first | confidentiality
time management | organizing-your-shift | periop-time-out
teamwork | teamwork | code-response
team player | teamwork | emergency-triage
leadership | showing-leadership | why-leaving
advocacy | patient-advocacy | emergency-leaving-against-advice
how do you handle stress | stress-and-burnout | floating
burnout | stress-and-burnout | oncology-extravasation
sepsis | suspected-sepsis | colleague-skips-protocol
falls | patient-fall | calling-provider-at-night
stroke | stroke-signs | med-surg-why
chest pain | new-chest-pain | pediatrics-nonverbal-pain
heart attack | new-chest-pain | labor-fetal-heart-tracing
hypoglycemia | low-blood-sugar | periop-malignant-hyperthermia
blood transfusion | transfusion-reaction | low-blood-sugar
suicide | mental-health-suicide-risk | mental-health-why
restraints | mental-health-restraint | why-this-residency
end of life | patient-death | shift-handoff
ethical dilemma | ethical-dilemma | bullying
diversity | cultural-difference | unwitnessed-waste
drug diversion | unwitnessed-waste | cultural-difference
interpreter | language-barrier | why-an-externship
night shift | nights-and-weekends | organizing-your-shift
fired | termination-or-short-stay | who-first
NCLEX | nclex-and-license | extern-scope
preceptor | preceptor-mismatch | labor-preeclampsia
charge nurse | charge-nurse-shift | med-surg-heart-failure-discharge
bedside report | shift-handoff | who-first
patient education | teaching-a-patient | patient-fall
short staffed | unsafe-assignment | termination-or-short-stay
AMA | emergency-leaving-against-advice | oncology-am-i-dying
EBP | residency-project | emergency-why
infection control | colleague-skips-protocol | suspected-sepsis
criticism | critical-feedback | icu-why
tell me about a time you went above and beyond | above-and-beyond | pediatrics-why
accomplishments | proudest-accomplishment | med-surg-post-op-complication
patient-centered care | patient-centered-care | icu-goals-of-care
lateral violence | bullying | home-visit-safety
OR | periop-why | coworker-conflict
PACU | periop-recovery-airway | mental-health-de-escalation
postop | med-surg-post-op-complication | social-media
`;

const PACKS = {
  emergency: ['ER', 'E.R.', 'ed', 'ER nurse'],
  icu: ['ICU', 'ICU nurse', 'icu interview questions'],
  pediatrics: ['peds', 'paediatrics', 'NICU'],
  'labor-delivery': ['L&D', 'l and d', 'labour', 'OB'],
  'mental-health': ['psych', 'behavioral health'],
  'med-surg': ['tele', 'medsurg', 'med/surg'],
  oncology: ['oncology'],
};

describe('searching the bank', () => {
  it.each(
    TOPICS.trim()
      .split('\n')
      .map((line) => line.split(' | ')),
  )('"%s" finds %s and not %s', (query, wanted, unwanted) => {
    const ids = find(query);
    expect(ids.slice(0, 3)).toContain(wanted);
    expect(ids).not.toContain(unwanted);
    expect(ids.length).toBeLessThanOrEqual(25);
  });

  it.each(Object.entries(PACKS).flatMap(([pack, queries]) => queries.map((query) => [query, pack])))(
    '"%s" finds the %s pack and nothing else',
    (query, pack) => {
      expect(find(query).toSorted()).toEqual(bank.packs.find(({ id }) => id === pack).questionIds.toSorted());
    },
  );

  it('finds every behavioral question by "STAR", and not "start"', () => {
    const behavioral = bank.questions.filter(({ category }) => category === 'behavioral').map(({ id }) => id);
    expect(find('STAR')).toEqual(expect.arrayContaining(behavioral));
    expect(find('STAR')).not.toContain('tell-me-about-yourself');
  });

  it.each(['pizza', 'zzzz', 'pizza patient', 'xylophone'])('"%s" finds nothing', (query) => {
    expect(find(query)).toEqual([]);
  });

  it('keeps the question in view at each letter of a word', () => {
    for (let typed = 3; typed <= 'delegation'.length; typed += 1)
      expect(find('delegation'.slice(0, typed))).toContain('what-to-delegate');
  });

  it('finds a question first by its own prompt, however that was typed or pasted', () => {
    const mangle = fc.constantFrom(
      (text) => text.toUpperCase(),
      (text) => ` ${text.replaceAll(' ', '\u00A0 ')}\uFFFC`,
      (text) => text.replaceAll("'", '’').replaceAll('e', 'é'),
    );
    fc.assert(
      fc.property(fc.constantFrom(...bank.questions), mangle, ({ id, prompt }, change) => {
        expect(find(change(prompt))[0]).toBe(id);
      }),
    );
  });

  it('takes any text, and lists no question twice', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        const ids = find(query);
        expect(new Set(ids).size).toBe(ids.length);
      }),
    );
  });
});

it('finds the forms of a word in any text, and everything for a query with no words', () => {
  const texts = ['I delegated the bath.', 'Two families were waiting.', 'He fell.'];
  const own = createSearch(texts, [{ text: (text) => text }]);
  expect(['delegation', 'family', ' ? '].map(own.find)).toEqual([[texts[0]], [texts[1]], texts]);
});
