import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { bestScores } from '@nursing/shared/attempts';
import { CATEGORIES, type Category, type QuestionSummary } from '@nursing/shared/bank';
import { inOrderFor } from '@nursing/shared/path';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen, TabTitle } from '@/components/Screen';
import { Column, Line } from '@/components/Stack';
import { Heading } from '@/components/Text';
import { CATEGORY_LABELS, plural } from '@/constants/labels';
import { space } from '@/constants/theme';
import { useAttempts } from '@/queries/attempts';
import { catalog } from '@/queries/bank';
import { useDaily } from '@/queries/daily';
import { useIsPro } from '@/queries/entitlement';
import { useProfile } from '@/queries/profile';
import { savedQuestions } from '@/queries/saved';
import { openPaywall } from '../common/navigation';
import { type Access, QuestionCard } from '../common/QuestionCard';
import { filterQuestions, NO_FILTERS } from './filter';
import { FilterBar } from './FilterBar';

type Item = Category | QuestionSummary;

const underHeadings = (questions: QuestionSummary[]): Item[] =>
  CATEGORIES.flatMap((category): Item[] => {
    const own = questions.filter((question) => question.category === category);
    return own.length > 0 ? [category, ...own] : [];
  });

function accessTo(
  { id, isSample, packId }: QuestionSummary,
  dailyId: string | undefined,
  isPro: boolean,
): Access | undefined {
  if (id === dailyId) return 'daily';
  if (isPro) return undefined;
  if (isSample) return 'sample';
  return packId ? 'locked' : undefined;
}

function Packs({ onChoose }: { onChoose: (packId: string) => void }): ReactElement {
  const isPro = useIsPro();
  return (
    <Line wrap gap="xs">
      {catalog.packs.map(({ id, title }) => (
        <Chip
          key={id}
          role="button"
          label={title}
          on={false}
          locked={!isPro}
          onPress={() => (isPro ? onChoose(id) : openPaywall())}
        />
      ))}
    </Line>
  );
}

export function Library(): ReactElement {
  const [filters, setFilters] = useState(NO_FILTERS);
  const profile = useProfile();
  const isPro = useIsPro();
  const dailyId = useDaily()?.questionId;
  const attempts = useAttempts();
  const saved = savedQuestions.useAll();

  const best = useMemo(() => bestScores(attempts), [attempts]);
  const marks = useMemo(
    () => ({
      saved: new Set(Object.keys(saved)),
      flagged: new Set(attempts.filter(({ flagged }) => flagged).map(({ questionId }) => questionId)),
    }),
    [saved, attempts],
  );
  const ordered = useMemo(() => inOrderFor(catalog, profile), [profile]);
  const questions = filterQuestions(ordered, filters, marks);
  const isBrowsing =
    filters.search.trim() === '' && !filters.saved && !filters.flagged && filters.packId === null;

  const renderItem = ({ item }: { item: Item }): ReactElement =>
    typeof item === 'string' ? (
      <Column style={styles.heading}>
        <Heading>{CATEGORY_LABELS[item].full}</Heading>
        {item === 'specialty' && isBrowsing && (
          <Packs onChoose={(packId) => setFilters({ ...NO_FILTERS, packId })} />
        )}
      </Column>
    ) : (
      <QuestionCard
        question={item}
        best={best.get(item.id)}
        saved={marks.saved.has(item.id)}
        access={accessTo(item, dailyId, isPro)}
      />
    );

  return (
    <ListScreen
      inTab
      data={underHeadings(questions)}
      keyExtractor={(item) => (typeof item === 'string' ? `#${item}` : item.id)}
      renderItem={renderItem}
      ListHeaderComponent={
        <Column>
          <TabTitle title="Library" subtitle={plural(questions.length, 'question')} />
          <FilterBar filters={filters} onChange={(changes) => setFilters({ ...filters, ...changes })} />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No questions match"
          message="Try fewer words or another filter."
          action={{ label: 'Show all questions', onPress: () => setFilters(NO_FILTERS) }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.row } });
