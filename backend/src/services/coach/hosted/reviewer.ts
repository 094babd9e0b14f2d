import { ReviewError } from '../../review-error';
import type { Limits, Reviewer, Submission } from '../coach';
import { type ChatServer, connect, type Message } from './chat-server';
import { watch } from './health';
import { repairFor, requestFor } from './prompt';
import { readReply, REPLY_SCHEMA } from './reply';

const LANES = 8;
const CUT_OFF = 'It ran out of room before its end. Be briefer.';

/** A capable model behind a chat server. A review is one request, and one more if the reply needs mending. */
export function hostedReviewer(server: ChatServer): Reviewer {
  const { complete, fault } = watch(connect(server));

  async function ask(
    messages: Message[],
    submission: Submission,
    limits: Limits,
  ): Promise<ReturnType<typeof readReply> & { text: string }> {
    const { message, finish_reason: ending } = await complete(messages, REPLY_SCHEMA, limits);
    if (message.refusal || ending === 'content_filter')
      throw new ReviewError('malformed_reply', 'The model declined to review this answer.');
    const { content } = message;
    const text = Array.isArray(content) ? content.map((part) => part.text ?? '').join('') : (content ?? '');
    return { text, ...(ending === 'length' ? { faults: [CUT_OFF] } : readReply(text, submission)) };
  }

  return {
    lanes: LANES,
    async review(submission, limits) {
      const request = requestFor(submission);
      let reply = await ask(request, submission, limits);
      if ('faults' in reply)
        reply = await ask([...request, ...repairFor(reply.text, reply.faults)], submission, limits);
      if ('faults' in reply) throw new ReviewError('malformed_reply', "The model's reply could not be used.");
      return reply.findings;
    },
    fault,
    close: async () => undefined,
  };
}
