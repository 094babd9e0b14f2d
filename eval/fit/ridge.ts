import { applyHead, type Head } from '../../backend/src/services/coach/embedded/heads';

export interface Sample {
  features: Float32Array;
  truth: number;
  /** Samples are left out a fold at a time. */
  fold: number;
}

export interface Fit {
  head: Head;
  /** For each fold, a head that never saw it. */
  blind: Head[];
}

export const FOLDS = 6;
/** The penalty, for each standardised feature. */
const RIDGE = 0.3;
const STEPS = { ridge: 40, odds: 25 };

function dot(one: Float32Array, other: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < one.length; index++) sum += (one[index] as number) * (other[index] as number);
  return sum;
}

function addTo(sum: Float32Array, times: number, vector: Float32Array): Float32Array {
  for (let index = 0; index < sum.length; index++)
    (sum[index] as number) += times * (vector[index] as number);
  return sum;
}

/** Ridge regression by conjugate gradients. */
function solve(rows: Float32Array[], targets: number[], width: number): Float32Array {
  const weights = new Float32Array(width);
  const residual = rows.reduce(
    (sum, row, index) => addTo(sum, targets[index] ?? 0, row),
    new Float32Array(width),
  );
  let direction: Float32Array = residual.slice();
  for (let step = 0, size = dot(residual, residual); step < STEPS.ridge && size > 1e-6; step++) {
    const penalty: Float32Array = direction.map((value) => value * RIDGE * width);
    const image = rows.reduce((sum, row) => addTo(sum, dot(row, direction), row), penalty);
    const length = size / dot(direction, image);
    addTo(weights, length, direction);
    const next = dot(addTo(residual, -length, image), residual);
    [direction, size] = [addTo(residual.slice(), next / size, direction), next];
  }
  return weights;
}

/** The line that turns held-out readings into log-odds, by Newton's method. Truths are softened so that it is finite. */
function oddsLine(readings: number[], truths: number[]): { slope: number; offset: number } {
  let [slope, offset] = [0, 0];
  const doubt = 1 / (truths.length + 2);
  for (let step = 0; step < STEPS.odds; step++) {
    let [bySlope, byOffset, xx, x, one] = [0, 0, 0, 0, 0];
    for (const [index, reading] of readings.entries()) {
      const chance = 1 / (1 + Math.exp(-slope * reading - offset));
      const [miss, curve] = [doubt + (1 - 2 * doubt) * (truths[index] ?? 0) - chance, chance * (1 - chance)];
      [bySlope, byOffset] = [bySlope + miss * reading, byOffset + miss];
      [xx, x, one] = [xx + curve * reading ** 2, x + curve * reading, one + curve];
    }
    slope += (one * bySlope - x * byOffset) / (xx * one - x * x);
    offset += (xx * byOffset - x * bySlope) / (xx * one - x * x);
  }
  return { slope, offset };
}

/** A linear head that reads log-odds. */
export function fitHead(samples: Sample[]): Fit {
  const width = samples[0]?.features.length ?? 0;
  const meanOf = (vectors: Float32Array[]): Float32Array =>
    vectors.reduce((sum, vector) => addTo(sum, 1 / vectors.length, vector), new Float32Array(width));
  const means = meanOf(samples.map(({ features }) => features));
  const centred = samples.map(({ features }) => addTo(features.slice(), -1, means));
  const spreads = meanOf(centred.map((row) => row.map((value) => value ** 2))).map(Math.sqrt);
  const scaled = (vector: Float32Array): Float32Array =>
    vector.map((value, index) => value / (spreads[index] || 1));
  const rows = centred.map(scaled);
  const truths = samples.map(({ truth }) => truth);
  const meanTruth = truths.reduce((sum, truth) => sum + truth) / truths.length;

  function headWithout(fold: number): Head {
    const isIn = (_: unknown, index: number): boolean => samples[index]?.fold !== fold;
    const weights = scaled(
      solve(
        rows.filter(isIn),
        truths.filter(isIn).map((truth) => truth - meanTruth),
        width,
      ),
    );
    return { bias: -dot(weights, means), weights: Array.from(weights) };
  }
  const blind = Array.from({ length: FOLDS }, (_, fold) => headWithout(fold));
  const { slope, offset } = oddsLine(
    samples.map(({ features, fold }) => applyHead(blind[fold] as Head, features)),
    truths,
  );

  function inOdds(head: Head): Head {
    const weights = head.weights.map((weight) => Number((slope * weight).toFixed(5)));
    return { bias: Number((offset - applyHead({ bias: 0, weights }, means)).toFixed(3)), weights };
  }
  return { head: inOdds(headWithout(-1)), blind: blind.map(inOdds) };
}
