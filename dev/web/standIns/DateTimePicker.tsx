import { useEffect, useRef, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../../../src/device';
import './views.css';

function asFieldValue(time: Date): string {
  const wallClock = time.getTime() - time.getTimezoneOffset() * 60_000;
  return new Date(wallClock).toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

function OpenPicker({
  value,
  onPick,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const dialog = useRef<HTMLDialogElement>(null);
  useEffect(() => dialog.current?.showModal(), []);

  return (
    <dialog
      ref={dialog}
      className="picker"
      aria-label="Pick a time"
      onClose={onCancel}
    >
      <form action={form => onPick(new Date(String(form.get('time'))))}>
        <label>
          Date and time
          <input
            name="time"
            type="datetime-local"
            defaultValue={asFieldValue(value)}
            required
          />
        </label>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button>Confirm</button>
      </form>
    </dialog>
  );
}

/** Like Android's, it lets a future time through. */
export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  return props.visible && <OpenPicker {...props} />;
}
