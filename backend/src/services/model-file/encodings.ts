import { GGMLQuantizationType } from '@huggingface/gguf';

/** A way that llama.cpp stores weights. */
export interface Encoding {
  type: GGMLQuantizationType;
  bytesPerWeight: number;
  encode: (weights: Float32Array) => Buffer;
}

/** How many weights share one scale. */
const BLOCK = 32;

/** A bfloat16 is the upper half of a float32. */
export function fromBfloat16(bytes: ArrayBufferLike): Float32Array {
  const halves = new Uint16Array(bytes);
  const words = new Uint32Array(halves.length);
  for (let at = 0; at < halves.length; at++) words[at] = (halves[at] ?? 0) << 16;
  return new Float32Array(words.buffer);
}

/** The bits of the nearest float16, for a value within its range. */
function float16Bits(value: number): number {
  const size = Math.abs(value) * 2 ** 24;
  const exponent = Math.max(0, 31 - Math.clz32(size / 1024));
  return (value < 0 ? 0x8000 : 0) | ((exponent << 10) + Math.round(size / (1 << exponent)));
}

/** The weight furthest from zero in the block at `start`. */
function peakOf(weights: Float32Array, start: number): number {
  let peak = 0;
  for (let at = start; at < start + BLOCK; at++) {
    const weight = weights[at] ?? 0;
    if (Math.abs(weight) > Math.abs(peak)) peak = weight;
  }
  return peak;
}

/** Blocks of a float16 scale, which puts the block's peak at `peakLevel`, and then the levels that `pack` writes. */
function inBlocks(
  type: GGMLQuantizationType,
  { bits, peakLevel }: { bits: number; peakLevel: number },
  pack: (weights: Float32Array, start: number, inverse: number, out: Buffer, offset: number) => void,
): Encoding {
  const blockBytes = 2 + (BLOCK * bits) / 8;
  return {
    type,
    bytesPerWeight: blockBytes / BLOCK,
    encode(weights) {
      const out = Buffer.alloc((weights.length / BLOCK) * blockBytes);
      for (let start = 0, offset = 0; start < weights.length; start += BLOCK, offset += blockBytes) {
        const scale = peakOf(weights, start) / peakLevel;
        out.writeUInt16LE(float16Bits(scale), offset);
        pack(weights, start, scale ? 1 / scale : 0, out, offset + 2);
      }
      return out;
    },
  };
}

export const F32: Encoding = {
  type: GGMLQuantizationType.F32,
  bytesPerWeight: 4,
  encode: (weights) => Buffer.from(weights.buffer, weights.byteOffset, weights.byteLength),
};

export const Q8_0: Encoding = inBlocks(
  GGMLQuantizationType.Q8_0,
  { bits: 8, peakLevel: 127 },
  (weights, start, inverse, out, offset) => {
    for (let at = 0; at < BLOCK; at++)
      out[offset + at] = Math.floor((weights[start + at] ?? 0) * inverse + 0.5);
  },
);

/** Levels run from -8 to 7 and are stored plus 8. Each byte holds a weight from each half of the block. */
export const Q4_0: Encoding = inBlocks(
  GGMLQuantizationType.Q4_0,
  { bits: 4, peakLevel: -8 },
  (weights, start, inverse, out, offset) => {
    for (let at = 0; at < BLOCK / 2; at++) {
      const low = Math.min(15, ((weights[start + at] ?? 0) * inverse + 8.5) | 0);
      const high = Math.min(15, ((weights[start + at + BLOCK / 2] ?? 0) * inverse + 8.5) | 0);
      out[offset + at] = low | (high << 4);
    }
  },
);

/** Interleaves the two halves of each head's rows: llama.cpp rotates neighbours where the publisher rotates halves. */
export function interleaveHeads(weights: Float32Array, width: number, headRows: number): Float32Array {
  const out = new Float32Array(weights.length);
  for (let row = 0; row < weights.length / width; row++) {
    const inHead = row % headRows;
    const from = row - inHead + (inHead >> 1) + (inHead % 2) * (headRows / 2);
    out.set(weights.subarray(from * width, (from + 1) * width), row * width);
  }
  return out;
}
