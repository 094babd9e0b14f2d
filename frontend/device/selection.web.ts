import type { Range } from '@nursing/shared/compose';

/** Focus scrolls a browser's field to a cursor, but not to a selection. */
export function selectIn(field: HTMLTextAreaElement, { start, end }: Range): void {
  field.blur();
  field.setSelectionRange(start, start);
  field.focus();
  field.setSelectionRange(start, end);
}
