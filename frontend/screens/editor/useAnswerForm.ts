import { type FormikErrors, useFormik } from 'formik';
import type { AnswerFault } from '@nursing/shared/review';
import { answerFault } from '@/queries/reviews';

interface Fields {
  text: string;
}

export interface AnswerForm extends Fields {
  /** The rule that stopped the last Submit. It follows the typing until the text passes. */
  fault: AnswerFault | undefined;
  setText(text: string): void;
  /** Calls `onValid` unless the text has a fault. */
  submit(): Promise<unknown>;
}

function validate({ text }: Fields): FormikErrors<Fields> {
  const fault = answerFault(text);
  return fault ? { text: fault } : {};
}

export function useAnswerForm(initialText: string, onValid: () => Promise<void>): AnswerForm {
  const { values, errors, setFieldValue, submitForm } = useFormik<Fields>({
    initialValues: { text: initialText },
    validate,
    onSubmit: onValid,
  });
  const fault = errors.text as AnswerFault | undefined;
  return {
    text: values.text,
    fault,
    setText: (text) => void setFieldValue('text', text, fault !== undefined),
    submit: submitForm,
  };
}
