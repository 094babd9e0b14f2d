import { getLlama, LlamaChatSession, LlamaLogLevel, resolveChatWrapper } from 'node-llama-cpp';
import type { Submission } from '../backend/src/services/coach/coach';

const MOST_TOKENS = 500;

const promptFor = ({ prompt, rubric, answer }: Submission): string =>
  [
    `Question: ${prompt}`,
    `Rubric:\n${rubric.map(({ label, description }, index) => `${index + 1}. ${label}. ${description}`).join('\n')}`,
    `Answer: ${answer}`,
    `Grade the answer against the rubric. Reply with JSON only, with these fields in order: "scores" (${rubric.length} ` +
      'whole numbers from 0 to 10, one for each criterion), "safetyConcern" (an unsafe act in the answer, or null), ' +
      '"evidence" (a quote from the answer for each criterion), "worked" (up to 3 sentences), "improve" (up to 3 ' +
      'sentences), "rewrite" (a stronger version of the answer, up to 200 words, using only its facts).',
  ].join('\n\n');

/** How long one plain prompt for the same fields takes on the same model file, in milliseconds, for each answer. */
export async function timePlainPrompts(modelPath: string, submissions: Submission[]): Promise<number[]> {
  const llama = await getLlama({ build: 'never', logLevel: LlamaLogLevel.disabled });
  const model = await llama.loadModel({ modelPath, useMmap: false });
  const context = await model.createContext({ contextSize: 4096 });
  const session = new LlamaChatSession({
    contextSequence: context.getSequence(),
    chatWrapper: resolveChatWrapper(model, {
      customWrapperSettings: { jinjaTemplate: { reasoning: false } },
    }),
    systemPrompt: 'You are a nursing interview coach.',
  });
  const times: number[] = [];
  for (const submission of submissions) {
    session.resetChatHistory();
    const start = performance.now();
    await session.prompt(promptFor(submission), {
      maxTokens: MOST_TOKENS,
      responsePrefix: '{"scores": [',
      customStopTriggers: ['}'],
    });
    times.push(performance.now() - start);
  }
  await llama.dispose();
  return times;
}
