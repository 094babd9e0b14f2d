import { connect, type Connection, contactHub, type HubRequest, persist, Setback } from './hub';
import { ModelSetupError } from './setup-error';

/** A large file. Reads that follow on from each other share one request, since hubs are slow to grant many. */
export interface HubFile {
  size: number;
  /** Changes when the file does. */
  version: string;
  read(start: number, length: number): Promise<Buffer>;
}

export interface Repository {
  text(file: string): Promise<string>;
  open(file: string): Promise<HubFile>;
}

async function readText(request: HubRequest): Promise<string> {
  const { next } = await connect(request);
  const chunks: Uint8Array[] = [];
  for (let chunk = await next(); chunk; chunk = await next()) chunks.push(chunk);
  return Buffer.concat(chunks).toString();
}

async function connectFrom(request: HubRequest, start: number): Promise<Connection & Omit<HubFile, 'read'>> {
  const connection = await connect(request, { headers: { range: `bytes=${start}-` } });
  const size = Number(connection.headers.get('content-range')?.split('/')[1]);
  if (connection.status !== 206 || !size)
    throw new ModelSetupError(`The download of ${request.name} failed: the hub does not serve byte ranges.`);
  return { ...connection, size, version: [request.address, size, connection.headers.get('etag')].join(' ') };
}

async function openFile(request: HubRequest): Promise<HubFile> {
  const first = await persist(request, () => connectFrom(request, 0));
  let connection: Connection | undefined = first;
  /** Bytes that have arrived and were not asked for yet. They start at `position`. */
  let held: Uint8Array = new Uint8Array();
  let position = 0;

  async function receive(): Promise<Uint8Array> {
    const current = connection ?? (await reconnect());
    connection = undefined;
    const chunk = await current.next();
    if (!chunk) throw new Setback('the hub sent too little');
    connection = current;
    return chunk;
  }

  async function reconnect(): Promise<Connection> {
    const fresh = await connectFrom(request, position);
    if (fresh.version === first.version) return fresh;
    throw new ModelSetupError(
      `${request.name} changed on the hub during its download. Restart to fetch it anew.`,
    );
  }

  return {
    size: first.size,
    version: first.version,
    async read(start, length) {
      if (start !== position) {
        connection?.close();
        [connection, held, position] = [undefined, new Uint8Array(), start];
      }
      const bytes = Buffer.alloc(length);
      while (position < start + length) {
        if (!held.length) held = await persist(request, receive);
        const wanted = held.subarray(0, start + length - position);
        bytes.set(wanted, position - start);
        held = held.subarray(wanted.length);
        position += wanted.length;
      }
      return bytes;
    },
  };
}

/** A repository that has `knownFile`, held at its latest commit so that a new upload cannot mix with the old. */
export async function openRepository(
  name: string,
  knownFile: string,
  signal: AbortSignal,
): Promise<Repository> {
  const at = (commit: string, file: string): HubRequest => ({
    name,
    address: `${name}/resolve/${commit}/${file}`,
    signal,
  });
  // The hub names the commit in its redirect; the file store behind it does not.
  const latest = await contactHub(at('main', knownFile), { method: 'HEAD', redirect: 'manual' });
  const commit = latest.get('x-repo-commit') ?? 'main';
  return {
    text: (file) => persist(at(commit, file), () => readText(at(commit, file))),
    open: (file) => openFile(at(commit, file)),
  };
}
