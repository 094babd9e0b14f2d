import type { Attempt } from './records';
import type { GradedPoint } from './review';
import { type CriterionScore, readAnchors, scoreVerdicts } from './rubric';

/** A self-check: each criterion's points as made or missing, with the score that follows. */
export type Ticks = (CriterionScore & { points: GradedPoint[] })[];

const ticked = (text: string, isMade: boolean): GradedPoint => ({
  text,
  verdict: isMade ? 'made' : 'missing',
  evidence: null,
});

function scored(criterionId: string, points: GradedPoint[]): Ticks[number] {
  return { criterionId, score: scoreVerdicts(points.map(({ verdict }) => verdict)), points };
}

/** Every point of the attempt's rubric, ticked where she has ticked it before. */
export function ticksOf({ rubric, selfRating }: Pick<Attempt, 'rubric' | 'selfRating'>): Ticks {
  const made = (selfRating ?? [])
    .flatMap(({ points = [] }) => points)
    .filter(({ verdict }) => verdict === 'made')
    .map(({ text }) => text);
  return rubric.map(({ id, description }) =>
    scored(
      id,
      readAnchors(description).ten.map((text) => ticked(text, made.includes(text))),
    ),
  );
}

export function withTickTurned(ticks: Ticks, criterionId: string, index: number): Ticks {
  return ticks.map((criterion) =>
    criterion.criterionId === criterionId
      ? scored(
          criterionId,
          criterion.points.map((point, at) =>
            at === index ? ticked(point.text, point.verdict !== 'made') : point,
          ),
        )
      : criterion,
  );
}
