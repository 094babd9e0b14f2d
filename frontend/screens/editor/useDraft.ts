import { useFormik } from 'formik';
import { useState } from 'react';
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
  text: string;
  setText(text: string): void;
  /** Saves now, and resolves to whether the device took it. */
  save(): Promise<boolean>;
}

/** The text being written for one attempt, saved as it is typed. */
export function useDraft(
  attemptId: string,
  question: Question,
  source: Attempt['source'],
  onSave?: () => void,
): Draft {
  const { track } = useProfile();
  const [fresh] = useState(() =>
    newAttempt(attemptId, { ...question, rubric: rubricFor(question, track) }, source, new Date()),
  );
  const [opened] = useState(() => attempts.all()[attemptId] ?? fresh);

  function store(text: string): Promise<boolean> {
    onSave?.();
    return saveDraft(fresh, text);
  }

  const autosave = useAutosave(store);
  const form = useFormik({
    initialValues: { text: opened.text },
    validateOnChange: false,
    onSubmit: ({ text }) => store(text),
  });

  return {
    opened,
    text: form.values.text,
    setText(text) {
      void form.setFieldValue('text', text);
      autosave.changed(text);
    },
    async save() {
      autosave.cancel();
      return (await form.submitForm()) === true;
    },
  };
}
