import { GGUFValueType } from '@huggingface/gguf';
import type { Encoding } from './encodings';

export interface TensorEntry {
  name: string;
  /** The width of a row, then the number of rows if there are several. */
  dimensions: number[];
  encoding: Encoding;
}

/** Keys, and their values as `field` writes them. */
export type Metadata = Record<string, Buffer[]>;

const VERSION = 3;
const ALIGNMENT = 32;
const { ARRAY, BOOL, FLOAT32, INT32, STRING, UINT32 } = GGUFValueType;

export const aligned = (size: number): number => Math.ceil(size / ALIGNMENT) * ALIGNMENT;

const words = (values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
const longs = (values: number[]): Buffer => Buffer.from(BigUint64Array.from(values, BigInt).buffer);

function strings(values: string[]): Buffer {
  const out = Buffer.alloc(values.reduce((size, value) => size + 8 + Buffer.byteLength(value), 0));
  let at = 0;
  for (const value of values) {
    const length = out.write(value, at + 8);
    out.writeUInt32LE(length, at);
    at += 8 + length;
  }
  return out;
}

export const field = {
  flag: (value: boolean): Buffer[] => [words([BOOL]), Buffer.of(Number(value))],
  count: (value: number): Buffer[] => [words([UINT32, value])],
  real: (value: number): Buffer[] => [words([FLOAT32]), Buffer.from(Float32Array.of(value).buffer)],
  text: (value: string): Buffer[] => [words([STRING]), strings([value])],
  integers: (values: number[]): Buffer[] => [words([ARRAY, INT32]), longs([values.length]), words(values)],
  texts: (values: string[]): Buffer[] => [words([ARRAY, STRING]), longs([values.length]), strings(values)],
};

/**
 * All of a GGUF file that comes before its first tensor. The writer in `@huggingface/gguf` would hold the event loop
 * for seconds over a vocabulary of this size.
 */
export function headerOf(metadata: Metadata, tensors: TensorEntry[]): Buffer {
  const entries = Object.entries(metadata);
  const parts = [Buffer.from('GGUF'), words([VERSION]), longs([tensors.length, entries.length])];
  for (const [key, value] of entries) parts.push(strings([key]), ...value);
  let offset = 0;
  for (const { name, dimensions, encoding } of tensors) {
    parts.push(strings([name]), words([dimensions.length]), longs(dimensions));
    parts.push(words([encoding.type]), longs([offset]));
    offset += aligned(dimensions.reduce((size, length) => size * length, encoding.bytesPerWeight));
  }
  return Buffer.concat(parts, aligned(parts.reduce((size, { length }) => size + length, 0)));
}
