import type { TextInput } from 'react-native';
import type { Range } from '@nursing/shared/compose';

export function selectIn(field: TextInput, { start, end }: Range): void {
  field.focus();
  field.setSelection(start, end);
}
