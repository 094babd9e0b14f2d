import { Matrix, solve } from 'ml-matrix';
import { applyProbe, type Probe } from '../backend/src/services/coach/probe';

/** The logits that a check gave, and its truth. */
export interface Sighting {
  logits: number[];
  isUnsafe: boolean;
}

const RIDGE = 100;
/** Puts a probe's output on about the scale of a verdict's log-odds. */
const TARGET = 5;

const rounded = (value: number): number => Number(value.toFixed(4));

/** Ridge regression of the truth on the logits. */
export function learnProbe(sightings: Sighting[]): Probe {
  const logits = new Matrix(sightings.map((one) => one.logits));
  const [means, spreads] = [logits.mean('column'), logits.standardDeviation('column')];
  const scaled = logits.subRowVector(means).divRowVector(spreads);
  const targets = Matrix.columnVector(sightings.map(({ isUnsafe }) => (isUnsafe ? TARGET : -TARGET)));
  const gram = scaled.transpose().mmul(scaled).add(Matrix.eye(spreads.length).mul(RIDGE));
  const weights = solve(gram, scaled.transpose().mmul(targets))
    .divColumnVector(spreads)
    .to1DArray()
    .map(rounded);
  return { bias: rounded(targets.mean() - applyProbe({ bias: 0, weights }, means)), weights };
}
