import { createServer } from 'node:http';
import { onTestFinished, vi } from 'vitest';
import { obtainModel } from '../../src/services/model-file/obtain';
import { tempFolder } from '../support/folders';

/**
 * A hub that serves `files` (by `user/repo/file`) and refuses the rest, with an empty cache to fetch them into.
 * As the real one does, it names the commit in a redirect to the file.
 */
export async function fakeHub(files) {
  const hub = {
    commits: { first: files },
    latest: 'first',
    requests: [],
    sent: 0,
    /** Sees each reply of a file before it goes, and returns true if it has dealt with it. */
    intercept: () => false,
    directory: tempFolder(),
    home: tempFolder(),
    progress: [],
    obtain: (name?, options?) =>
      obtainModel(name, {
        directory: hub.directory,
        signal: new AbortController().signal,
        onProgress: (progress) => hub.progress.push(progress),
        ...options,
      }),
    obtainUpTo(limit, name?) {
      const stopping = new AbortController();
      const onProgress = ({ percent }) => percent >= limit && stopping.abort('stopped');
      return hub.obtain(name, { signal: stopping.signal, onProgress });
    },
  };
  const server = createServer((request, response) => {
    hub.requests.push(request);
    const [, store, repository, revision, name] =
      /^(\/store)?\/(.+)\/resolve\/(\w+)\/([^?]+)/.exec(request.url) ?? [];
    const commit = revision === 'main' ? hub.latest : revision;
    const file = hub.commits[commit]?.[`${repository}/${name}`];
    if (!file) return response.writeHead(403).end();
    const location = `/store/${repository}/resolve/${commit}/${name}`;
    if (!store) return response.writeHead(302, { location, 'x-repo-commit': commit }).end();

    const [range, from = 0, to] = /(\d+)-(\d*)/.exec(request.headers.range ?? '') ?? [];
    const start = Number(from);
    const body = file.subarray(start, to ? Number(to) + 1 : undefined);
    response.statusCode = range ? 206 : 200;
    response.setHeader('accept-ranges', 'bytes');
    response.setHeader('content-range', `bytes ${start}-${start + body.length - 1}/${file.length}`);
    if (hub.intercept({ response, start, body })) return;
    if (range) hub.sent += body.length;
    return response.setHeader('content-length', body.length).end(body);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  vi.stubEnv('HF_ENDPOINT', `http://127.0.0.1:${server.address().port}`);
  vi.stubEnv('HOME', hub.home);
  for (const name of ['HF_TOKEN', 'HF_TOKEN_PATH', 'HF_HOME', 'XDG_CACHE_HOME']) vi.stubEnv(name, undefined);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    server.closeAllConnections();
    server.close();
  });
  return hub;
}
