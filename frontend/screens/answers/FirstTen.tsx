import type { ReactElement } from 'react';
import type { QuestionSummary } from '@nursing/shared/bank';
import { FIRST_QUESTIONS } from '@nursing/shared/kept';
import { pathFor } from '@nursing/shared/path';
import { LabeledBar } from '@/components/Bar';
import { Section } from '@/components/Section';
import { Column } from '@/components/Stack';
import { space } from '@/constants/theme';
import { catalog, findSummary } from '@/queries/bank';
import { keptAnswers } from '@/queries/kept';
import { useProfile } from '@/queries/profile';
import { QuestionCard } from '../common/QuestionCard';

/** Those of her path's first ten questions that have no kept answer. */
export function useUnanswered(): QuestionSummary[] {
  const kept = keptAnswers.useAll();
  return pathFor(catalog, useProfile())
    .slice(0, FIRST_QUESTIONS)
    .flatMap((id) => (kept[id] ? [] : (findSummary(id) ?? [])));
}

export function FirstTenBar(): ReactElement {
  const done = FIRST_QUESTIONS - useUnanswered().length;
  return (
    <LabeledBar
      label="Your first ten"
      figure={`${done} of ${FIRST_QUESTIONS} kept`}
      value={done}
      max={FIRST_QUESTIONS}
    />
  );
}

export function StillToAnswer(): ReactElement | null {
  const questions = useUnanswered();
  if (questions.length === 0) return null;
  return (
    <Column testID="still-to-answer" style={{ paddingTop: space.md }}>
      <Section title="Still to answer">
        {questions.map((question) => (
          <QuestionCard key={question.id} question={question} />
        ))}
      </Section>
    </Column>
  );
}
