import { randomBytes } from 'node:crypto';
import { appendFileSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import path from 'node:path';
import { GGMLQuantizationType, gguf } from '@huggingface/gguf';
import { expect, test, vi } from 'vitest';
import { ModelSetupError } from '../../src/services/model-file/setup-error';
import { tempFolder } from '../support/folders';
import { fakeHub } from './fake-hub';
import { decode, tensorsOf, tinyModel, weightsOf } from './tiny-model';

vi.mock('node:fs/promises', async (original) => {
  const real = await original();
  return { ...real, statfs: vi.fn(real.statfs) };
});

const PUBLISHED = 'ggml-org/SmolLM3-3B-GGUF/SmolLM3-Q4_K_M.gguf';
const BUILT = 'smollm3-q4_0.gguf';

/** Expects the bytes of an undisturbed build, and no other file. */
async function expectWhole(hub, file) {
  expect(readdirSync(hub.directory)).toEqual([BUILT]);
  const undisturbed = await hub.obtain(undefined, { directory: tempFolder() });
  expect(readFileSync(file).equals(readFileSync(undisturbed))).toBe(true);
}

test('the published file comes first, resumes, and is the file that its name finds', async () => {
  const bytes = randomBytes(26 * 1024 ** 2);
  const hub = await fakeHub({ [PUBLISHED]: bytes, ...tinyModel() });
  await expect(hub.obtainUpTo(50)).rejects.toBe('stopped');
  hub.requests = [];
  const file = await hub.obtain();
  expect(readFileSync(file).equals(bytes)).toBe(true);
  expect(hub.requests.at(-1).headers.range).toBe(`bytes=${8 * 1024 ** 2}-`);

  hub.requests = [];
  expect([await hub.obtain(), await hub.obtain(PUBLISHED)]).toEqual([file, file]);
  expect(hub.requests).toEqual([]);
});

test("where that is refused, the file is built from the publisher's weights", async () => {
  // Enough rows for one tensor to take two pieces.
  const inner = 65_541;
  const hub = await fakeHub(tinyModel({ inner }));
  const file = await hub.obtain();
  const { metadata, tensorInfos, tensorDataOffset } = await gguf(file, { allowLocalFile: true });
  expect(metadata).toMatchObject({
    'general.architecture': 'smollm3',
    'smollm3.attention.head_count_kv': 2,
    'smollm3.rope.dimension_count': 4,
    'smollm3.rope.freq_base': 5e6,
    'tokenizer.ggml.tokens': ['Ġ', '7', 'Ġ7', '<|im_end|>', '<think>'],
    'tokenizer.ggml.token_type': [1, 1, 1, 3, 4],
    'tokenizer.ggml.merges': ['Ġ 7'],
    'tokenizer.ggml.eos_token_id': 3,
    'tokenizer.ggml.add_bos_token': false,
    'tokenizer.chat_template': '{# ─ #}{{ messages }}',
  });
  tensorsOf(inner).forEach(([, name, shape, type], seed) => {
    const { dtype, offset } = tensorInfos[seed];
    expect(tensorInfos[seed]).toMatchObject({
      name: `${name}.weight`,
      shape: shape.toReversed().map(BigInt),
      dtype: GGMLQuantizationType[type],
    });
    expect(offset % 32n).toBe(0n);
    const bytes = readFileSync(file).subarray(Number(tensorDataOffset + offset));
    const rowMoves = /attn_[qk]$/.test(name) ? [0, 1, -1, 0] : [0, 0, 0, 0];
    const worst = weightsOf(shape, seed).reduce(
      (most, weight, at) =>
        Math.max(most, Math.abs(weight - decode(dtype, bytes, at + 64 * rowMoves[(at >> 6) % 4]))),
      0,
    );
    expect(worst, name).toBeLessThanOrEqual({ F32: 0, Q8_0: 0.005, Q4_0: 0.125 }[type]);
  });
});

test('progress climbs from 0 to 100, and the next start asks the hub for nothing', async () => {
  const hub = await fakeHub(tinyModel());
  const file = await hub.obtain();
  const percents = hub.progress.map(({ percent }) => percent);
  expect(percents).toEqual(percents.toSorted((a, b) => a - b));
  expect([percents[0], percents.at(-1)]).toEqual([0, 100]);

  Object.assign(hub, { requests: [], progress: [] });
  expect(await hub.obtain()).toBe(file);
  expect([hub.requests, hub.progress]).toEqual([[], []]);
});

test('a build that was cut off in mid-write has no final name, and resumes', async () => {
  const hub = await fakeHub(tinyModel());
  await expect(hub.obtainUpTo(70)).rejects.toBe('stopped');
  const left = readdirSync(hub.directory);
  expect(left).toEqual([expect.stringMatching(/\.partial$/)]);
  appendFileSync(path.join(hub.directory, left[0]), 'torn');

  hub.progress = [];
  const file = await hub.obtain();
  expect(hub.progress.find(({ percent }) => percent).percent).toBeGreaterThanOrEqual(70);
  await expectWhole(hub, file);
});

test('weights that changed between two starts are not mixed', async () => {
  const hub = await fakeHub(tinyModel());
  await expect(hub.obtainUpTo(70)).rejects.toBe('stopped');
  Object.assign(hub, { latest: 'second', commits: { second: tinyModel({ seed: 50 }) } });
  await expectWhole(hub, await hub.obtain());
});

test('weights that change during a build on a line that keeps dropping are not mixed', async () => {
  const hub = await fakeHub(tinyModel());
  hub.intercept = ({ response, body }) => body.length > 10_000 && response.end(body.subarray(0, 10_000));
  hub.commits.second = tinyModel({ seed: 50 });
  const file = await hub.obtain(undefined, {
    onProgress: ({ percent }) => percent && (hub.latest = 'second'),
  });
  hub.latest = 'first';
  await expectWhole(hub, file);
});

test.each([
  ['drops', (response, part) => response.write(part, () => response.destroy())],
  ['stalls', (response, part) => response.write(part)],
  ['ends early', (response, part) => response.end(part)],
  ['is turned away for now', (response) => response.writeHead(429).end()],
])('a request that %s is made again', async (_, spoil) => {
  const hub = await fakeHub(tinyModel());
  vi.stubEnv('HF_HUB_DOWNLOAD_TIMEOUT', '1');
  let spoiled = 0;
  hub.intercept = ({ response, body }) => {
    if (body.length < 10_000 || spoiled) return false;
    spoil(response, body.subarray(0, 5001));
    return ++spoiled;
  };
  await expectWhole(hub, await hub.obtain());
  expect(spoiled).toBe(1);
});

test('each file of weights takes one request', async () => {
  const hub = await fakeHub(tinyModel());
  await hub.obtain();
  expect(hub.requests.filter(({ url }) => /^\/store.*safetensors$/.test(url))).toHaveLength(2);
});

test.each([
  ['has another file', (response) => response.setHeader('etag', '"new"'), /changed on the hub/],
  ['ignores the range', (response) => (response.statusCode = 200), /does not serve byte ranges/],
])('nothing is taken from a hub that %s after a break', async (_, spoil, cause) => {
  const hub = await fakeHub(tinyModel());
  hub.intercept = ({ response, start, body }) => {
    if (start) spoil(response);
    return body.length > 10_000 && response.end(body.subarray(0, 10_000));
  };
  await expect(hub.obtain()).rejects.toThrow(cause);
  expect(readdirSync(hub.directory)).not.toContain(BUILT);
});

test('a stop does not wait for a hub that has stalled', async () => {
  const hub = await fakeHub(tinyModel());
  const stopping = new AbortController();
  hub.intercept = ({ response, body }) => {
    if (body.length < 10_000) return false;
    response.write(body.subarray(0, 5001), () => setTimeout(() => stopping.abort('stopped'), 50));
    return true;
  };
  await expect(hub.obtain(undefined, { signal: stopping.signal })).rejects.toBe('stopped');
});

test.each([0, 50, 100])(
  'a second server that starts at %i percent gets the same whole file',
  async (limit) => {
    const hub = await fakeHub(tinyModel());
    let second;
    const file = await hub.obtain(undefined, {
      onProgress: ({ percent }) => percent >= limit && (second ??= hub.obtain()),
    });
    expect(await second).toBe(file);
    await expectWhole(hub, file);
  },
);

test('a partial file that was replaced meanwhile never gets the final name', async () => {
  const hub = await fakeHub(tinyModel());
  const onProgress = () => {
    for (const name of readdirSync(hub.directory)) {
      rmSync(path.join(hub.directory, name));
      writeFileSync(path.join(hub.directory, name), 'GGUF');
    }
  };
  await expect(hub.obtain(undefined, { onProgress })).rejects.toThrow(/was removed while/);
  expect(readdirSync(hub.directory)).not.toContain(BUILT);
});

test('a disk without room is reported before anything is written', async () => {
  const hub = await fakeHub(tinyModel());
  vi.mocked(statfs).mockResolvedValueOnce({ bavail: 1, bsize: 4096 });
  await expect(hub.obtain()).rejects.toThrow(`needs 0.10 GB in ${hub.directory}, where 0.00 GB is free`);
  expect(readdirSync(hub.directory)).toEqual([]);
});

test.each([
  ['both sources are refused', {}, '', /refused HuggingFaceTB\/SmolLM3-3B with status 403/],
  ['the weights are of another type', tinyModel({ dtype: 'F16' }), '', /\(F16\) cannot be converted/],
  ['the folder cannot be made', tinyModel(), 'file/models', /could not be set up in .*models/],
])('the operator is told when %s', async (_, files, folder, cause) => {
  const hub = await fakeHub(files);
  writeFileSync(path.join(hub.directory, 'file'), '');
  const obtaining = hub.obtain(undefined, { directory: path.join(hub.directory, folder) });
  await expect(obtaining).rejects.toThrow(cause);
  await expect(obtaining).rejects.toBeInstanceOf(ModelSetupError);
});

test('the nearest login is used, and none is sent where there is none', async () => {
  const hub = await fakeHub({});
  const save = (token, ...parts) => {
    const file = path.join(hub.home, ...parts);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, `${token}\n`);
    return file;
  };
  const sent = () => hub.obtain().catch(() => hub.requests.at(-1).headers.authorization);
  expect(await sent()).toBeUndefined();
  save('saved', '.cache', 'huggingface', 'token');
  expect(await sent()).toBe('Bearer saved');
  vi.stubEnv('HF_HOME', path.dirname(save('home', 'hub', 'token')));
  expect(await sent()).toBe('Bearer home');
  vi.stubEnv('HF_TOKEN_PATH', save('path', 'login'));
  expect(await sent()).toBe('Bearer path');
  vi.stubEnv('HF_TOKEN', 'set');
  expect(await sent()).toBe('Bearer set');
});
