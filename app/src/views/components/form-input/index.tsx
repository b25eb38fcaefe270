import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { Input, type InputProps } from '../input';

interface Props<Values extends FieldValues, Output> extends Omit<
  InputProps,
  'value' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the form's schema refuses the value: say what would be accepted. */
  invalid: string;
}

export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  invalid,
  ...input
}: Props<Values, Output>) {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Input
      {...input}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && invalid}
    />
  );
}
