import type { ReactElement } from 'react';
import { Heading } from '@/components/Text';

const LONG_PROMPT = 110;

/** A question as its screen's title. */
export function Prompt({ text }: { text: string }): ReactElement {
  return (
    <Heading level={1} face={text.length > LONG_PROMPT ? 'row' : 'section'}>
      {text}
    </Heading>
  );
}
