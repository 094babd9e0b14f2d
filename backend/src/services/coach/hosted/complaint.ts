/** A chat server's error. Its text can quote the request, so it is matched and never passed on. */
export interface Complaint {
  /** 0 when there was no response. */
  status: number;
  text: string;
  retryAfterMs?: number;
}

const TELLING_FIELDS = [
  'error',
  'message',
  'code',
  'type',
  'param',
  'detail',
  'loc',
  'msg',
  'metadata',
  'raw',
];

/** The fields that say what is wrong, at the top (vLLM), under `error` (OpenAI) or in a list (Gemini). */
function gistOf(body: string): string {
  try {
    return JSON.stringify(JSON.parse(body), TELLING_FIELDS);
  } catch {
    return body;
  }
}

/** The status of an error that a router (OpenRouter) passes on inside a 200. */
function statusWithin(body: string): number | undefined {
  try {
    type Failed = { error?: { code?: unknown } };
    const reply = JSON.parse(body) as Failed & { choices?: Failed[] };
    const error = reply.error ?? reply.choices?.[0]?.error;
    return error ? Number(error.code) || 502 : undefined;
  } catch {
    return undefined;
  }
}

export function complaintOf({ ok, status: sent, headers }: Response, body: string): Complaint | null {
  const status = ok ? statusWithin(body) : sent;
  if (status === undefined) return null;
  const retryAfter = headers.get('retry-after') ?? '';
  const wait = /^[\d.]+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - Date.now();
  return { status, text: gistOf(body), retryAfterMs: wait >= 0 ? wait : undefined };
}

export const isSpent = ({ status, text }: Complaint): boolean =>
  status === 402 || /insufficient_quota|credits are depleted/.test(text);

export const isPassing = (complaint: Complaint): boolean =>
  !isSpent(complaint) && ([0, 408, 429].includes(complaint.status) || complaint.status >= 500);

export const isOverContext = ({ text }: Complaint): boolean => /context.(?:length|size|window)/i.test(text);

/** How servers name each optional field when they reject it. */
const FIELD_NAMES = {
  max_completion_tokens: /max_completion_tokens|max_tokens/,
  max_tokens: /max_tokens/,
  reasoning_effort: /reasoning.?effort|think/i,
  temperature: /temperature/i,
  response_format: /response.format|schema/i,
};
export type OptionalField = keyof typeof FIELD_NAMES;

/** Which of the fields sent the server would not take. A token limit can be what overflows its context. */
export function rejectedField(complaint: Complaint, sent: OptionalField[]): OptionalField | undefined {
  if (![400, 422].includes(complaint.status)) return undefined;
  const text = isOverContext(complaint) ? 'max_tokens' : complaint.text;
  return sent.find((field) => FIELD_NAMES[field].test(text));
}

/** The cause, for the operator. */
export function causeOf(complaint: Complaint): string {
  const { status } = complaint;
  if (status === 0) return 'The model server could not be reached.';
  if (isSpent(complaint)) return 'The account at the model server is out of credit.';
  if (isOverContext(complaint)) return "The model server's context is too short. It needs 8,192 tokens.";
  const setting = { 401: 'MODEL_KEY', 403: 'MODEL_KEY', 404: 'MODEL_URL and MODEL_NAME' }[
    /API key/i.test(complaint.text) ? 401 : status
  ];
  return `The model server answered ${status}.${setting ? ` Check ${setting}.` : ''}`;
}
