import { useRef, useState } from 'react';
import { newAttempt } from '@nursing/shared/attempts';
import type { Question } from '@nursing/shared/bank';
import type { Attempt } from '@nursing/shared/records';
import { rubricFor } from '@nursing/shared/rubric';
import { attempts, saveDraft } from '@/queries/attempts';
import { useProfile } from '@/queries/profile';
import { useAutosave } from '../common/useAutosave';

export interface Draft {
  /** The attempt as it was when the editor opened. */
  opened: Attempt;
  /** Notes the text, to be saved shortly. */
  changed(text: string): void;
  /** Saves now, and resolves to the text and whether the device took it. */
  save(): Promise<{ text: string; isStored: boolean }>;
}

/** Saves one attempt's text as it is typed. A new attempt begins with `startText`, and is stored at its first change. */
export function useDraft(
  attemptId: string,
  question: Question,
  source: Attempt['source'],
  onSave?: () => void,
  startText = '',
): Draft {
  const { track } = useProfile();
  const [fresh] = useState(() =>
    newAttempt(attemptId, { ...question, rubric: rubricFor(question, track) }, source, new Date()),
  );
  const [opened] = useState(() => attempts.all()[attemptId] ?? { ...fresh, text: startText });
  const latest = useRef(opened.text);

  function store(text: string): Promise<boolean> {
    onSave?.();
    return saveDraft(fresh, text);
  }

  const autosave = useAutosave(store);

  return {
    opened,
    changed(text) {
      latest.current = text;
      autosave.changed(text);
    },
    async save() {
      autosave.cancel();
      const text = latest.current;
      return { text, isStored: await store(text) };
    },
  };
}
