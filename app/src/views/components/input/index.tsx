import type { ComponentProps } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from '~/hooks/use-theme';
import { Field } from '../field';
import { useTextScale } from '../text';

export interface InputProps extends ComponentProps<typeof TextInput> {
  label: string;
  hint?: string;
  error?: string;
  /** Leaves the label to screen readers, as in a search bar. */
  bare?: boolean;
}

export function Input({
  label,
  hint,
  error,
  bare,
  style,
  ...rest
}: InputProps) {
  const { colors, space, radius, touch } = useTheme();
  const textScale = useTextScale();
  const input = (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      {...rest}
      style={[
        {
          minHeight: rest.multiline ? 2 * touch : touch,
          minWidth: 0,
          paddingHorizontal: space.m,
          paddingVertical: space.s,
          borderWidth: 1.5,
          borderRadius: radius,
          borderColor: error ? colors.danger : colors.brand,
          backgroundColor: colors.surface,
          color: colors.text,
          fontSize: 16 * textScale,
          textAlignVertical: rest.multiline ? 'top' : 'center',
        },
        style,
      ]}
    />
  );
  return bare ? (
    input
  ) : (
    <Field label={label} hint={hint} error={error}>
      {input}
    </Field>
  );
}
