import { VERDICTS } from '@nursing/shared/rubric';
import { cleanText } from '@nursing/shared/text';
import { Ajv, type JSONSchemaType } from 'ajv';
import { jsonrepair } from 'jsonrepair';
import type { Submission } from '../coach';
import { type Findings, pointsOf } from '../findings';
import { locate, misquotes } from '../guards/quotes';
import { rewriteFaults } from '../guards/rewrite';

interface Reply extends Pick<Findings, 'worked' | 'improve' | 'rewrite'> {
  points: { number: number; quote: string; verdict: (typeof VERDICTS)[number] }[];
  unsafeQuote: string;
  safetyConcern: string;
  terms: string[];
}

const TEXT = { type: 'string' } as const;
const MOST = { worked: 3, improve: 8 };

/** Every field is required, with no nulls and no bounds, since that is all that every server accepts. */
export const REPLY_SCHEMA: JSONSchemaType<Reply> = {
  type: 'object',
  properties: {
    unsafeQuote: TEXT,
    safetyConcern: TEXT,
    worked: { type: 'array', items: TEXT },
    improve: { type: 'array', items: TEXT },
    rewrite: TEXT,
    terms: { type: 'array', items: TEXT },
    points: {
      type: 'array',
      items: {
        type: 'object',
        properties: { number: { type: 'integer' }, quote: TEXT, verdict: { type: 'string', enum: VERDICTS } },
        required: ['number', 'quote', 'verdict'],
        additionalProperties: false,
      },
    },
  },
  required: ['unsafeQuote', 'safetyConcern', 'worked', 'improve', 'rewrite', 'terms', 'points'],
  additionalProperties: false,
};

// A server that ignores the schema may send null for "" or "1" for 1.
const ajv = new Ajv({ coerceTypes: true, removeAdditional: true });
const isReply = ajv.compile(REPLY_SCHEMA);

/** The object in a reply, past any reasoning, fence or prose around it. */
function objectIn(content: string): unknown {
  const text = content.replace(/^[\s\S]*<\/(?:think|thinking|reasoning)>/i, '');
  try {
    const reply = JSON.parse(
      jsonrepair(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1)),
    ) as Partial<Reply>;
    return { ...reply, terms: reply.terms ?? [] };
  } catch {
    return undefined;
  }
}

const remarks = (lines: string[], most: number): string[] =>
  [...new Set(lines.map(cleanText))].filter(Boolean).slice(0, most);

/** A reply's findings, or what the model must mend. */
export function readReply(
  content: string,
  submission: Submission,
): { findings: Findings } | { faults: string[] } {
  const reply = objectIn(content);
  if (!isReply(reply)) return { faults: [ajv.errorsText(isReply.errors, { dataVar: 'The JSON' })] };

  const { prompt, rubric, answer } = submission;
  const faults: string[] = [];
  const quoted = (quote: string, field: string): string | null => {
    const passage = locate(quote, answer);
    if (passage === null) faults.push(`${field} must be one unbroken run of the answer's exact words.`);
    return passage;
  };

  const points = pointsOf(rubric).flatMap((_, index) => {
    const entry = reply.points.find(({ number }) => number === index + 1);
    if (!entry) {
      faults.push(`Point ${index + 1} has no entry.`);
      return [];
    }
    const { verdict, quote } = entry;
    return { verdict, evidence: verdict === 'missing' ? null : quoted(quote, `Point ${index + 1}'s quote`) };
  });
  const safetyConcern = cleanText(reply.safetyConcern) || null;
  const unsafeQuote = cleanText(reply.unsafeQuote);
  if (Boolean(safetyConcern) !== Boolean(unsafeQuote) || safetyConcern === unsafeQuote)
    faults.push('Give both unsafeQuote and safetyConcern for an unsafe act, or leave both as "".');
  else if (safetyConcern) quoted(unsafeQuote, 'unsafeQuote');

  const [worked, improve] = [remarks(reply.worked, MOST.worked), remarks(reply.improve, MOST.improve)];
  const rewrite = cleanText(reply.rewrite);
  for (const quote of [...worked, safetyConcern ?? ''].flatMap((line) =>
    misquotes(line, `${prompt}\n${answer}`),
  ))
    faults.push(`The candidate did not say "${quote}".`);
  if (improve.length === 0) faults.push('improve needs at least one entry.');
  faults.push(...rewriteFaults(rewrite, submission, reply.terms));

  return faults.length > 0 ? { faults } : { findings: { points, safetyConcern, worked, improve, rewrite } };
}
