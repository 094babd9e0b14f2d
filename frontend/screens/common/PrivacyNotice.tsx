import type { ReactElement } from 'react';
import type { Range } from '@nursing/shared/compose';
import { findIdentifiers, type Identifier, IDENTIFIER_ADVICE } from '@nursing/shared/privacy';
import { Banner } from '@/components/Banner';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useKeyboardIsUp } from './useKeyboardIsUp';

export const PRIVACY_TITLE = 'Remove identifying details';
const MOST_SHOWN = 3;

const quoted = ({ words }: Identifier): string => `“${words.slice(0, 60)}”`;

/** The first words to change, why, and how to put them; then what follows. */
export function whatToChange([first, ...others]: Identifier[]): string {
  if (!first) return '';
  const { why, instead } = IDENTIFIER_ADVICE[first.kind];
  const more = others.length > MOST_SHOWN ? ` and ${others.length - MOST_SHOWN} more` : '';
  const next = others.length > 0 ? ` Then ${others.slice(0, MOST_SHOWN).map(quoted).join(', ')}${more}.` : '';
  return `Change ${quoted(first)}: ${why.toLowerCase()}. ${instead}${next}`;
}

interface Props {
  text: string;
  /** Where the text can be edited, a tap on the message selects the words to change. */
  onSelect?: (range: Range) => void;
}

export function PrivacyNotice({ text, onSelect }: Props): ReactElement | null {
  const identifiers = findIdentifiers(text);
  const [first] = identifiers;
  const keyboardIsUp = useKeyboardIsUp();
  if (!first) return null;
  const banner = keyboardIsUp ? (
    <Banner tone="red" icon="shield-outline" message={`Change ${quoted(first)}.`} />
  ) : (
    <Banner
      tone="red"
      icon="shield-outline"
      title={PRIVACY_TITLE}
      message={`Nothing was sent. ${whatToChange(identifiers)}`}
    >
      {onSelect && (
        <Text face="label" tone="lilac">
          Tap to select the words
        </Text>
      )}
    </Banner>
  );
  return onSelect ? (
    <Tap onPress={() => onSelect({ start: first.start, end: first.end })}>{banner}</Tap>
  ) : (
    banner
  );
}
