import { formatDateTime } from '@sayslip/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { usePlatform } from '../../context/platform';
import { PickerField } from '../../ui';

interface Props {
  label: string;
  /** Undefined stands for the moment of saving. */
  value: string | undefined;
  onChange(time: string): void;
  error: string | undefined;
}

export function TimeField({
  label,
  value,
  onChange,
  error,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform().views;
  // Android reopens its dialog if the date it was given changes, so that is fixed on opening.
  const [picker, setPicker] = useState(() => ({
    visible: false,
    value: new Date(),
  }));
  const close = (): void => setPicker(open => ({ ...open, visible: false }));
  return (
    <>
      <PickerField
        label={label}
        icon="calendar"
        value={value ? formatDateTime(value) : t('approval.now')}
        error={error}
        onPress={() => {
          Keyboard.dismiss();
          setPicker({
            visible: true,
            value: value ? new Date(value) : new Date(),
          });
        }}
      />
      <DateTimePicker
        {...picker}
        onCancel={close}
        onPick={time => {
          close();
          onChange(time.toISOString());
        }}
      />
    </>
  );
}
