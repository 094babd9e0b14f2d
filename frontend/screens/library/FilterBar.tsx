import { type ReactElement, useState } from 'react';
import { CATEGORIES } from '@nursing/shared/bank';
import { ProBadge } from '@/components/Badge';
import { Chip } from '@/components/Chip';
import { Input } from '@/components/Field';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Column, Line } from '@/components/Stack';
import { CATEGORY_LABELS, packIcon } from '@/constants/labels';
import { catalog, findPack } from '@/queries/bank';
import { useIsPro } from '@/queries/entitlement';
import type { Filters } from './filter';

export function FilterBar({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange: (changes: Partial<Filters>) => void;
}): ReactElement {
  const isPro = useIsPro();
  const [sheet, setSheet] = useState<'category' | 'pack' | null>(null);
  const { search, category, packId, saved, flagged } = filters;
  const close = (): void => setSheet(null);

  function choose(changes: Partial<Filters>): void {
    close();
    onChange(changes);
  }

  return (
    <Column>
      <Input
        label="Search questions"
        placeholder="Search questions"
        autoCorrect={false}
        returnKeyType="search"
        value={search}
        onChangeText={(text) => onChange({ search: text })}
      />
      <Line wrap gap="xs">
        <Chip
          role="button"
          icon="chevron-down"
          label={category ? CATEGORY_LABELS[category].name : 'Category'}
          on={category !== null}
          onPress={() => setSheet('category')}
        />
        <Chip
          role="button"
          icon="chevron-down"
          label={findPack(packId)?.title ?? 'Pack'}
          on={packId !== null}
          onPress={() => setSheet('pack')}
        />
        <Chip role="checkbox" label="Saved" on={saved} onPress={() => onChange({ saved: !saved })} />
        <Chip role="checkbox" label="Flagged" on={flagged} onPress={() => onChange({ flagged: !flagged })} />
      </Line>
      {sheet === 'category' && (
        <Sheet title="Category" onClose={close}>
          <Row title="All categories" chosen={category === null} onPress={() => choose({ category: null })} />
          {CATEGORIES.map((name) => (
            <Row
              key={name}
              title={CATEGORY_LABELS[name].full}
              chosen={name === category}
              onPress={() => choose({ category: name, packId: null })}
            />
          ))}
        </Sheet>
      )}
      {sheet === 'pack' && (
        <Sheet title="Specialty pack" onClose={close}>
          <Row title="Any or no pack" chosen={packId === null} onPress={() => choose({ packId: null })} />
          {catalog.packs.map(({ id, title }) => (
            <Row
              key={id}
              icon={packIcon(id)}
              title={title}
              chosen={id === packId}
              trailing={!isPro && <ProBadge />}
              onPress={() => choose({ packId: id, category: null })}
            />
          ))}
        </Sheet>
      )}
    </Column>
  );
}
