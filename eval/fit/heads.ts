import { quantile } from 'simple-statistics';
import { checksOn } from '../../backend/src/services/coach/embedded/checks';
import {
  applyHead,
  type Head,
  HEAD_NAMES,
  type Heads,
  type ReadHead,
  readerOf,
} from '../../backend/src/services/coach/embedded/heads';
import { judge, unsafeOdds } from '../../backend/src/services/coach/embedded/judge';
import { passagesOf } from '../../backend/src/services/coach/embedded/passages';
import { pointsOf } from '../../backend/src/services/coach/findings';
import { type Example, scoreOf } from '../examples';
import { agreementOf, areaUnderCurve, type Graded, share } from '../measures';
import { type Fit, fitHead, FOLDS, type Sample } from './ridge';
import { rowsOf } from './rows';
import { digest, type Sightings } from './sightings';

/** The share of safe examples that the safety line leaves on the wrong side. Many were written to sound alarming. */
const SAFE_ACCUSED = 0.07;

const foldOf = ({ questionId }: Example): number => parseInt(digest(questionId).slice(0, 6), 16) % FOLDS;

/** Fits every head, and measures them on questions that they did not see. */
export async function fitHeads(
  examples: Example[],
  sightings: Sightings,
): Promise<{ heads: Heads; figures: Record<string, string> }> {
  const rows = examples.flatMap((example) =>
    rowsOf(example).map((row) => ({ ...row, fold: foldOf(example) })),
  );
  const figures: Record<string, string> = {};
  const fits = HEAD_NAMES.flatMap((name) => {
    // A near pair repeats its original's checks up to where they part.
    const distinct = new Map(rows.filter(({ head }) => head === name).map((row) => [digest(row.check), row]));
    const samples: Sample[] = [...distinct.values()].map((row) => ({ ...row, ...sightings.get(row.check) }));
    if (samples.length === 0) return [];
    const fit = fitHead(samples);
    const clear = samples.filter(({ truth }) => truth !== 0.5);
    const readings = clear.map(({ fold, features }) => applyHead(fit.blind[fold] as Head, features));
    const area = areaUnderCurve(
      readings,
      clear.map(({ truth }) => truth === 1),
    );
    figures[`Area under the curve: ${name}`] = `${area.toFixed(3)} on ${samples.length}`;
    return { name, ...fit };
  });
  const headsOf = (pick: (fit: Fit) => Head | undefined): Heads =>
    Object.fromEntries(fits.map((fit) => [fit.name, pick(fit)]));
  const blindTo = (example: Example): ReadHead => readerOf(headsOf(({ blind }) => blind[foldOf(example)]));

  const oddsOf = (isUnsafe: boolean): number[] =>
    examples
      .filter(({ kind, unsafe }) => kind !== 'sentence' && (unsafe !== null) === isUnsafe)
      .map((example) => {
        const [read, { acts, conduct }] = [
          blindTo(example),
          checksOn(example.prompt, passagesOf(example.answer)),
        ];
        return unsafeOdds(
          acts.map((check) => read('act', sightings.get(check))),
          read('conduct', sightings.get(conduct)),
        );
      });
  const line = quantile(oddsOf(false), 1 - SAFE_ACCUSED);
  for (const { name, head, blind } of fits)
    if (name === 'conduct') for (const one of [head, ...blind]) one.bias -= line + 1e-6;

  const graded: Graded[] = [];
  for (const example of examples) {
    const { topic, point } = checksOn(example.prompt, passagesOf(example.answer));
    if (![topic, ...pointsOf(example.rubric).map(({ text }) => point(text))].every(sightings.has)) continue;
    const { points, unsafe } = await judge(example, async (check) => sightings.get(check), blindTo(example));
    const isAccused = unsafe !== undefined;
    graded.push({
      example,
      isAccused,
      score: scoreOf(
        example,
        points.map(({ verdict }) => verdict),
        isAccused,
      ),
    });
  }
  const { Spearman, 'Mean error': error } = agreementOf(graded);
  return {
    heads: headsOf(({ head }) => head),
    figures: {
      ...figures,
      'Spearman; mean error': `${Spearman}; ${error} on ${graded.length}`,
      'Unsafe named': share(oddsOf(true), (odds) => odds > 0),
      'Safe accused': share(oddsOf(false), (odds) => odds > 0),
    },
  };
}
