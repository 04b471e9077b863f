import { currencySign } from '@sayslip/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FIELDS, readField, type FieldName } from '../models/fields';
import { TextField, type TextFieldProps } from '../ui';

export interface CheckedFieldProps extends Omit<
  TextFieldProps,
  'label' | 'kind' | 'prefix'
> {
  name: FieldName;
  label?: string;
  /** Set once the user has tried to go on without it. */
  required?: boolean;
  currency?: string;
}

/** A field with the label, keyboard and checks that go with its name. */
export function CheckedField({
  name,
  label,
  required,
  currency,
  error,
  ...field
}: CheckedFieldProps): ReactElement {
  const { t } = useTranslation();
  const { problem, value, ...details } = readField(name, field.value);
  const missing = required && value === '' ? t('problems.required') : undefined;
  return (
    <TextField
      {...field}
      kind={FIELDS[name].kind}
      label={label ?? t(`fields.${name}`)}
      prefix={currency && currencySign(currency)}
      error={
        problem
          ? t(`problems.${problem}`, { limit: 0, excess: 0, ...details })
          : (error ?? missing)
      }
    />
  );
}
