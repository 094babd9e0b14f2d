import { createHash } from 'node:crypto';
import { type Piece, PIECE_BYTES, type Plan, runsOf } from './assemble';
import { fromBfloat16, interleaveHeads } from './encodings';
import { aligned, headerOf } from './gguf';
import { type HubFile, openRepository } from './repository';
import { ModelSetupError } from './setup-error';
import { type Config, headRowsOf, metadataOf, type Tensor, tensorFor, type Tokenizer } from './smollm3';

/** A tensor, and where the publisher keeps its weights. */
type Source = Tensor & { shard: HubFile; offset: number };
type ShardTable = Record<string, { dtype: string; shape: number[]; data_offsets: [number, number] }>;

const INDEX = 'model.safetensors.index.json';
const BFLOAT16_BYTES = 2;
/** A safetensors file is the length of its table, the table as JSON, and then the weights. */
const LENGTH_BYTES = 8;

async function sourcesIn(shard: HubFile): Promise<Source[]> {
  const length = (await shard.read(0, LENGTH_BYTES)).readUInt32LE();
  const table: ShardTable = JSON.parse((await shard.read(LENGTH_BYTES, length)).toString());
  delete table.__metadata__;
  const sources = Object.entries(table).map(([name, { dtype, shape, data_offsets }]) => {
    const tensor = tensorFor(name, shape);
    if (!tensor || dtype !== 'BF16')
      throw new ModelSetupError(
        `The publisher's weights have changed: ${name} (${dtype}) cannot be converted.`,
      );
    return { ...tensor, shard, offset: LENGTH_BYTES + length + data_offsets[0] };
  });
  return sources.sort((a, b) => a.offset - b.offset);
}

/** Cuts a tensor between heads, so that each piece can be reordered on its own. */
function piecesOf({ dimensions, encoding, isRotated, shard, offset }: Source, headRows: number): Piece[] {
  const [width = 0, rows = 1] = dimensions;
  const rowBytes = width * BFLOAT16_BYTES;
  return runsOf(rows, Math.ceil(PIECE_BYTES / rowBytes / headRows) * headRows).map(({ start, length }) => {
    const sizeUpTo = (row: number): number => row * width * encoding.bytesPerWeight;
    const size = start + length < rows ? sizeUpTo(length) : aligned(sizeUpTo(rows)) - sizeUpTo(start);
    return {
      size,
      async make() {
        const weights = fromBfloat16((await shard.read(offset + start * rowBytes, length * rowBytes)).buffer);
        return Buffer.concat(
          [encoding.encode(isRotated ? interleaveHeads(weights, width, headRows) : weights)],
          size,
        );
      },
    };
  });
}

/** Plans a GGUF file made from a repository of SmolLM3's safetensors, which are converted as they arrive and never stored. */
export async function planConversion(name: string, signal: AbortSignal): Promise<Plan> {
  const repository = await openRepository(name, INDEX, signal);
  const json = async <Value>(file: string): Promise<Value> => JSON.parse(await repository.text(file));
  const index = await json<{ weight_map: Record<string, string> }>(INDEX);
  const shards = await Promise.all([...new Set(Object.values(index.weight_map))].sort().map(repository.open));
  const sources = (await Promise.all(shards.map(sourcesIn))).flat();
  const config = await json<Config>('config.json');
  const tokenizer = await json<Tokenizer>('tokenizer.json');
  const header = headerOf(
    metadataOf(config, tokenizer, await repository.text('chat_template.jinja')),
    sources,
  );
  return {
    version: [
      createHash('sha256').update(header).digest('hex'),
      ...shards.map(({ version }) => version),
    ].join(' '),
    pieces: [
      { size: header.length, make: async () => header },
      ...sources.flatMap((source) => piecesOf(source, headRowsOf(config))),
    ],
  };
}
