import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ModalPicker from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from '../../src/device';

// An iOS modal is portrait only unless told otherwise.
const MODAL_PROPS = {
  supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
};

export function DateTimePicker({
  visible,
  value,
  onPick,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  // Android opens its dialog again whenever the date changes, so it is held still while open.
  const [opening, setOpening] = useState({ visible, value });
  if (opening.visible !== visible) setOpening({ visible, value });

  return (
    <ModalPicker
      mode="datetime"
      isVisible={visible}
      date={opening.value}
      onConfirm={onPick}
      onCancel={onCancel}
      confirmTextIOS={t('app.done')}
      cancelTextIOS={t('app.cancel')}
      modalPropsIOS={MODAL_PROPS}
    />
  );
}
