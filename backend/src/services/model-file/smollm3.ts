import { GGMLFileQuantizationType } from '@huggingface/gguf';
import { F32, Q4_0, Q8_0 } from './encodings';
import { field, type Metadata, type TensorEntry } from './gguf';

/** The publisher's `config.json`. */
export interface Config {
  num_hidden_layers: number;
  max_position_embeddings: number;
  hidden_size: number;
  intermediate_size: number;
  num_attention_heads: number;
  num_key_value_heads: number;
  rope_theta: number;
  rms_norm_eps: number;
  vocab_size: number;
  bos_token_id: number;
  eos_token_id: number;
}

/** The publisher's `tokenizer.json`. */
export interface Tokenizer {
  model: { vocab: Record<string, number>; merges: [string, string][] };
  added_tokens: { id: number; content: string; special: boolean }[];
}

/** A tensor as llama.cpp wants it. */
export interface Tensor extends TensorEntry {
  /** Its rows go through `interleaveHeads`. */
  isRotated: boolean;
}

const TOKEN_TYPE = { normal: 1, control: 3, userDefined: 4 };
const NAMES: Record<string, string> = {
  embed_tokens: 'token_embd',
  norm: 'output_norm',
  input_layernorm: 'attn_norm',
  post_attention_layernorm: 'ffn_norm',
  'self_attn.q_proj': 'attn_q',
  'self_attn.k_proj': 'attn_k',
  'self_attn.v_proj': 'attn_v',
  'self_attn.o_proj': 'attn_output',
  'mlp.gate_proj': 'ffn_gate',
  'mlp.up_proj': 'ffn_up',
  'mlp.down_proj': 'ffn_down',
};

export const headRowsOf = (config: Config): number => config.hidden_size / config.num_attention_heads;

/** What one of the publisher's tensors becomes, or null if it is no part of SmolLM3. */
export function tensorFor(published: string, shape: number[]): Tensor | null {
  const [, layer, part = ''] = /^model\.(?:layers\.(\d+)\.)?(.+)\.weight$/.exec(published) ?? [];
  const name = NAMES[part];
  if (!name) return null;
  return {
    name: `${layer ? `blk.${layer}.` : ''}${name}.weight`,
    dimensions: shape.toReversed(),
    // The embedding is also the output layer, so it keeps more bits.
    encoding: shape.length === 1 ? F32 : name === 'token_embd' ? Q8_0 : Q4_0,
    isRotated: name === 'attn_q' || name === 'attn_k',
  };
}

export function metadataOf(config: Config, tokenizer: Tokenizer, template: string): Metadata {
  const tokens = new Array<string>(config.vocab_size).fill('');
  const types = tokens.map(() => TOKEN_TYPE.normal);
  for (const [token, id] of Object.entries(tokenizer.model.vocab)) tokens[id] = token;
  for (const { id, content, special } of tokenizer.added_tokens) {
    tokens[id] = content;
    types[id] = special ? TOKEN_TYPE.control : TOKEN_TYPE.userDefined;
  }
  return {
    'general.architecture': field.text('smollm3'),
    'general.name': field.text('SmolLM3 3B'),
    'general.file_type': field.count(GGMLFileQuantizationType.Q4_0),
    'general.quantization_version': field.count(2),
    'smollm3.block_count': field.count(config.num_hidden_layers),
    'smollm3.context_length': field.count(config.max_position_embeddings),
    'smollm3.embedding_length': field.count(config.hidden_size),
    'smollm3.feed_forward_length': field.count(config.intermediate_size),
    'smollm3.attention.head_count': field.count(config.num_attention_heads),
    'smollm3.attention.head_count_kv': field.count(config.num_key_value_heads),
    'smollm3.attention.layer_norm_rms_epsilon': field.real(config.rms_norm_eps),
    'smollm3.rope.freq_base': field.real(config.rope_theta),
    'smollm3.rope.dimension_count': field.count(headRowsOf(config)),
    'smollm3.vocab_size': field.count(config.vocab_size),
    'tokenizer.ggml.model': field.text('gpt2'),
    'tokenizer.ggml.pre': field.text('smaug-bpe'),
    'tokenizer.ggml.tokens': field.texts(tokens),
    'tokenizer.ggml.token_type': field.integers(types),
    'tokenizer.ggml.merges': field.texts(tokenizer.model.merges.map((pair) => pair.join(' '))),
    'tokenizer.ggml.bos_token_id': field.count(config.bos_token_id),
    'tokenizer.ggml.eos_token_id': field.count(config.eos_token_id),
    'tokenizer.ggml.add_bos_token': field.flag(false),
    'tokenizer.chat_template': field.text(template),
  };
}
