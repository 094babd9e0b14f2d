import { GGMLQuantizationType } from '@huggingface/gguf';

export const REPOSITORY = 'HuggingFaceTB/SmolLM3-3B';

/** The publisher's name, llama.cpp's name, the rows and width, and the type that each should become. */
export const tensorsOf = (inner = 96) => [
  ['embed_tokens', 'token_embd', [5, 64], 'Q8_0'],
  ['layers.0.input_layernorm', 'blk.0.attn_norm', [64], 'F32'],
  ['layers.0.self_attn.q_proj', 'blk.0.attn_q', [64, 64], 'Q4_0'],
  ['layers.0.self_attn.k_proj', 'blk.0.attn_k', [8, 64], 'Q4_0'],
  ['layers.0.self_attn.v_proj', 'blk.0.attn_v', [8, 64], 'Q4_0'],
  ['layers.0.self_attn.o_proj', 'blk.0.attn_output', [64, 64], 'Q4_0'],
  ['layers.0.post_attention_layernorm', 'blk.0.ffn_norm', [64], 'F32'],
  ['layers.0.mlp.gate_proj', 'blk.0.ffn_gate', [inner, 64], 'Q4_0'],
  ['layers.0.mlp.up_proj', 'blk.0.ffn_up', [96, 64], 'Q4_0'],
  ['layers.0.mlp.down_proj', 'blk.0.ffn_down', [64, 96], 'Q4_0'],
  ['norm', 'output_norm', [64], 'F32'],
];

/** Scattered weights between -1 and 1 that a bfloat16 holds exactly. */
export function weightsOf([rows, width = 1], seed) {
  let state = seed + 1;
  return new Float32Array(rows * width).map(
    () => (((state = (state * 48271) % 2147483647) % 255) - 127) / 128,
  );
}

function safetensors(tensors, dtype) {
  const table = { __metadata__: { format: 'pt' } };
  let end = 0;
  const data = tensors.map(({ name, shape, weights }) => {
    table[`model.${name}.weight`] = { dtype, shape, data_offsets: [end, (end += 2 * weights.length)] };
    return Buffer.from(new Uint16Array(new Uint32Array(weights.buffer).map((word) => word >>> 16)).buffer);
  });
  const json = Buffer.from(JSON.stringify(table));
  return Buffer.concat([Buffer.from(BigUint64Array.of(BigInt(json.length)).buffer), json, ...data]);
}

/** The publisher's files for a made-up model of one block, whose heads have four rows. */
export function tinyModel({ seed = 0, dtype = 'BF16', inner } = {}) {
  const tensors = tensorsOf(inner).map(([name, , shape], at) => ({
    name,
    shape,
    weights: weightsOf(shape, seed + at),
  }));
  const json = (value) => Buffer.from(JSON.stringify(value));
  const shardOf = ({ name }, at) => [`model.${name}.weight`, at < 6 ? 'a.safetensors' : 'b.safetensors'];
  const files = {
    'a.safetensors': safetensors(tensors.slice(0, 6), dtype),
    'b.safetensors': safetensors(tensors.slice(6), dtype),
    'model.safetensors.index.json': json({ weight_map: Object.fromEntries(tensors.map(shardOf)) }),
    'chat_template.jinja': Buffer.from('{# ─ #}{{ messages }}'),
    'config.json': json({
      num_hidden_layers: 1,
      max_position_embeddings: 512,
      hidden_size: 64,
      intermediate_size: 96,
      num_attention_heads: 16,
      num_key_value_heads: 2,
      rope_theta: 5e6,
      rms_norm_eps: 1e-6,
      vocab_size: 5,
      bos_token_id: 0,
      eos_token_id: 3,
    }),
    'tokenizer.json': json({
      model: { vocab: { Ġ: 0, 7: 1, Ġ7: 2 }, merges: [['Ġ', '7']] },
      added_tokens: [
        { id: 3, content: '<|im_end|>', special: true },
        { id: 4, content: '<think>', special: false },
      ],
    }),
  };
  return Object.fromEntries(Object.entries(files).map(([name, bytes]) => [`${REPOSITORY}/${name}`, bytes]));
}

function float16(bits) {
  const [exponent, fraction] = [(bits >> 10) & 31, (bits & 1023) / 1024];
  return (bits >> 15 ? -1 : 1) * (exponent ? (1 + fraction) * 2 ** (exponent - 15) : fraction * 2 ** -14);
}

/** The weight at `at`, as llama.cpp reads it. */
export function decode(type, bytes, at) {
  if (type === GGMLQuantizationType.F32) return bytes.readFloatLE(4 * at);
  const [block, place] = [at >> 5, at % 32];
  if (type === GGMLQuantizationType.Q8_0)
    return float16(bytes.readUInt16LE(34 * block)) * bytes.readInt8(34 * block + 2 + place);
  const pair = bytes[18 * block + 2 + (place % 16)];
  return float16(bytes.readUInt16LE(18 * block)) * ((place < 16 ? pair & 15 : pair >> 4) - 8);
}
