import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { bestScores } from '@nursing/shared/attempts';
import { CATEGORIES, type Category, type QuestionSummary } from '@nursing/shared/bank';
import { inOrderFor } from '@nursing/shared/path';
import { questionFields } from '@nursing/shared/question-search';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen, TabTitle } from '@/components/Screen';
import { Column, Line } from '@/components/Stack';
import { Heading } from '@/components/Text';
import { CATEGORY_LABELS, plural } from '@/constants/labels';
import { space } from '@/constants/theme';
import { useAttempts } from '@/queries/attempts';
import { catalog, useBank } from '@/queries/bank';
import { useUnlocks } from '@/queries/daily';
import { useIsPro } from '@/queries/entitlement';
import { useProfile } from '@/queries/profile';
import { savedQuestions } from '@/queries/saved';
import { useSearch } from '@/queries/search';
import { QuestionCard } from '../common/QuestionCard';
import { BankPending } from '../common/WithBank';
import { filterQuestions, NO_FILTERS } from './filter';
import { FilterBar } from './FilterBar';
import { useFilters } from './useFilters';

const FIELDS = questionFields(catalog.packs);

type Item = Category | QuestionSummary;

const underHeadings = (questions: QuestionSummary[]): Item[] =>
  CATEGORIES.flatMap((category): Item[] => {
    const own = questions.filter((question) => question.category === category);
    return own.length > 0 ? [category, ...own] : [];
  });

function Packs({ onChoose }: { onChoose: (packId: string) => void }): ReactElement {
  const isPro = useIsPro();
  return (
    <Line wrap gap="xs">
      {catalog.packs.map(({ id, title }) => (
        <Chip key={id} role="button" label={title} on={false} locked={!isPro} onPress={() => onChoose(id)} />
      ))}
    </Line>
  );
}

export function Library(): ReactElement {
  const [filters, changeFilters] = useFilters();
  const profile = useProfile();
  const unlockOf = useUnlocks();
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
  const found = useSearch(useBank().data?.questions, FIELDS, filters.search);
  const isSearching = filters.search.trim() !== '';
  const listed = isSearching ? found : ordered;
  const questions = filterQuestions(listed ?? [], filters, marks);
  const isBrowsing = !filters.saved && !filters.flagged && filters.packId === null;

  const renderItem = ({ item }: { item: Item }): ReactElement =>
    typeof item === 'string' ? (
      <Column style={styles.heading}>
        <Heading>{CATEGORY_LABELS[item].full}</Heading>
        {item === 'specialty' && isBrowsing && (
          <Packs onChoose={(packId) => changeFilters({ ...NO_FILTERS, packId })} />
        )}
      </Column>
    ) : (
      <QuestionCard
        question={item}
        best={best.get(item.id)}
        saved={marks.saved.has(item.id)}
        unlock={unlockOf(item.id)}
      />
    );

  return (
    <ListScreen
      inTab
      data={isSearching ? questions : underHeadings(questions)}
      keyExtractor={(item) => (typeof item === 'string' ? `#${item}` : item.id)}
      renderItem={renderItem}
      ListHeaderComponent={
        <Column>
          <TabTitle title="Library" subtitle={listed ? plural(questions.length, 'question') : 'Searching'} />
          <FilterBar filters={filters} onChange={changeFilters} />
        </Column>
      }
      ListEmptyComponent={
        listed ? (
          <EmptyState
            icon="search"
            title="No questions match"
            message="Try fewer words or another filter."
            action={{ label: 'Show all questions', onPress: () => changeFilters(NO_FILTERS) }}
          />
        ) : (
          <BankPending />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.row } });
