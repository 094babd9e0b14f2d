import { Textarea, TextareaInput } from '@gluestack-ui/themed/build/components/Textarea';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps, type ViewStyle } from 'react-native';
import { color, size, space, typeface } from '@/constants/theme';
import { Column } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface InputProps extends Pick<
  TextInputProps,
  | 'value'
  | 'defaultValue'
  | 'onChangeText'
  | 'placeholder'
  | 'multiline'
  | 'autoCorrect'
  | 'returnKeyType'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'onSelectionChange'
> {
  ref?: Ref<TextInput>;
  label: string;
  invalid?: boolean;
  readOnly?: boolean;
  /** Size a multiline field with `height` and `flexGrow`: inside a ScrollView, a phone ignores `flexBasis`. */
  style?: ViewStyle;
}

/** It never cuts or rewrites what is typed: either would break dictation. */
export function Input({
  ref,
  label,
  invalid,
  readOnly,
  style,
  multiline = false,
  ...props
}: InputProps): ReactElement {
  return (
    <Textarea isInvalid={invalid} isReadOnly={readOnly} style={style}>
      <TextareaInput
        // gluestack forwards it to the TextInput, but types it as the props.
        ref={ref as Ref<never>}
        aria-label={label}
        multiline={multiline}
        placeholderTextColor={color.faint}
        selectionColor={color.purple}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        style={multiline ? styles.multiline : styles.input}
        {...props}
      />
    </Textarea>
  );
}

export function Field({ error, ...input }: Omit<InputProps, 'invalid'> & { error?: string }): ReactElement {
  const announced = useAnnouncement(error);
  return (
    <Column gap="sm">
      <Text face="label">{input.label}</Text>
      <Input {...input} invalid={Boolean(error)} />
      {error && (
        <Text face="small" tone="red" {...announced}>
          {error}
        </Text>
      )}
    </Column>
  );
}

const input = {
  ...typeface.body,
  color: color.ink,
  minHeight: size.touch,
  paddingHorizontal: space.md,
  paddingVertical: space.row,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;
const styles = StyleSheet.create({ input, multiline: { ...input, flex: 1, textAlignVertical: 'top' } });
