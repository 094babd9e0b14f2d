import type { Pack, Question } from './bank';
import type { SearchField } from './search';

/** What search reads of a question. The id names its topic, which a scenario's prompt often leaves unsaid. */
export function questionFields(packs: readonly Pack[]): SearchField<Question>[] {
  return [
    { text: ({ id }) => id, boost: 3 },
    { text: ({ keywords }) => keywords.join('\n'), boost: 2 },
    { text: ({ prompt }) => prompt },
    { text: ({ packId, category }) => packs.find(({ id }) => id === packId)?.title ?? category, boost: 3 },
    // "ICU nurse" should find all that "ICU" does.
    { text: () => 'nurse' },
  ];
}
