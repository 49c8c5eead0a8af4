import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { DictationField } from '@/components/dictation/DictationField';
import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';
import {
  countCharacters,
  TICKET_TEXT_RULES,
  validateTicketText,
  type TicketTextName,
} from '@/domain/tickets/ticketValidation';

/** The fraction of the maximum length from which the counter shows. */
const COUNTER_THRESHOLD = 0.75;

interface TicketTextFieldProps<Values extends FieldValues> extends Omit<
  FormTextFieldProps<Values, FieldPath<Values>>,
  'rules'
> {
  control: Control<Values>;
  name: FieldPath<Values> & TicketTextName;
  /** Accepts an empty value even if the rule for `name` does not. */
  isOptional?: boolean;
}

/**
 * A form field with the validation rule for `name`, and dictation when it is multiline. It sets no
 * `maxLength`, which would count UTF-16 units and silently truncate pasted or dictated text.
 */
export function TicketTextField<Values extends FieldValues>({
  control,
  name,
  isOptional = false,
  ...textFieldProps
}: TicketTextFieldProps<Values>): ReactElement {
  const { maxLength } = TICKET_TEXT_RULES[name];
  const length = countCharacters(useWatch({ control, name }));
  const Input = textFieldProps.multiline ? DictationField : FormTextField;

  return (
    <Input
      control={control}
      name={name}
      rules={{
        validate: (text: string) =>
          (isOptional && text.trim() === '') || validateTicketText(name, text),
      }}
      labelDetail={
        length >= maxLength * COUNTER_THRESHOLD ? `${length} of ${maxLength}` : undefined
      }
      {...textFieldProps}
    />
  );
}
