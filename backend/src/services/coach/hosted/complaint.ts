/** A chat server's error. Its text can quote the request, so it is matched and never passed on. */
export interface Complaint {
  /** 0 when there was no response. */
  status: number;
  text: string;
  retryAfterMs?: number;
}

const TELLING_FIELDS = ['error', 'message', 'code', 'type', 'param', 'detail', 'loc', 'msg'];

/** The fields that say what is wrong, at the top (vLLM), under `error` (OpenAI) or in a list (Gemini). */
function gistOf(body: string): string {
  try {
    return JSON.stringify(JSON.parse(body), TELLING_FIELDS);
  } catch {
    return body;
  }
}

export function complaintOf({ status, headers }: Response, body: string): Complaint {
  const retryAfter = headers.get('retry-after') ?? '';
  const wait = /^[\d.]+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - Date.now();
  return { status, text: gistOf(body), retryAfterMs: wait >= 0 ? wait : undefined };
}

export const isSpent = ({ status, text }: Complaint): boolean =>
  status === 402 || text.includes('insufficient_quota');

export const isPassing = (complaint: Complaint): boolean =>
  !isSpent(complaint) && ([0, 408, 429].includes(complaint.status) || complaint.status >= 500);

export const isOverContext = ({ text }: Complaint): boolean => /context.(?:length|size|window)/i.test(text);

/** How servers name each optional field when they reject it. */
const FIELD_NAMES = {
  max_completion_tokens: /max_completion_tokens|max_tokens/,
  max_tokens: /max_tokens/,
  reasoning_effort: /reasoning.?effort|thinking/i,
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
  const setting = { 401: 'MODEL_KEY', 403: 'MODEL_KEY', 404: 'MODEL_URL and MODEL_NAME' }[status];
  return `The model server answered ${status}.${setting ? ` Check ${setting}.` : ''}`;
}
