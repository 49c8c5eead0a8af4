import type { ReactElement } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';

import { CodeField, type CodeFieldProps } from '@/components/ui/CodeField';
import { validateCode } from '@/domain/accountValidation';

type FormCodeFieldProps<Values extends FieldValues> = Pick<
  UseControllerProps<Values>,
  'control' | 'name'
> &
  Omit<CodeFieldProps, 'value' | 'onChangeText' | 'error' | 'ref'>;

/** A `CodeField` bound to react-hook-form, which requires all `length` characters. */
export function FormCodeField<Values extends FieldValues>({
  control,
  name,
  ...codeFieldProps
}: FormCodeFieldProps<Values>): ReactElement {
  const rules = { validate: (code: string) => validateCode(code, codeFieldProps.length) };
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <CodeField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...codeFieldProps}
    />
  );
}
