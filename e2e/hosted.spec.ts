import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { expect, test } from './app';

const PORT = '8393';
test.use({ baseURL: `http://127.0.0.1:${PORT}` });

const firstLine = (file) => JSON.parse(readFileSync(file, 'utf8').split('\n')[0]);
const { questionId, track, answers } = firstLine('eval/hosted.jsonl');
const [content] = firstLine('backend/test/fixtures/hosted-replies.jsonl').replies;
const TRACKS = {
  student: 'Student',
  newGrad: 'New grad',
  residency: 'Residency',
  experienced: 'Experienced',
};

test("a newcomer sees a capable model's recorded review through MODEL_URL", async ({ app }, info) => {
  const model = createServer((_, response) =>
    response.end(JSON.stringify({ choices: [{ message: { content } }] })),
  );
  await once(model.listen(0, '127.0.0.1'), 'listening');
  const MODEL_URL = `http://127.0.0.1:${model.address().port}/v1`;
  const env = { PORT, MODEL_URL, DATA_DIR: info.outputPath('data') };
  const server = spawn(process.execPath, ['dist/server/preview.js'], { env });
  try {
    const health = () =>
      fetch(`http://127.0.0.1:${PORT}/healthz`).then(
        ({ status }) => status,
        () => 0,
      );
    await expect.poll(health).toBe(200);
    await app.onboard(TRACKS[track]);
    await app.review(questionId, answers[0].answer);
    await expect(app.text(JSON.parse(content).improve[0])).toBeInViewport();
    await app.page.screenshot({ path: '.cache/screens/hosted/feedback.png' });
  } finally {
    server.kill();
    model.close();
  }
});
