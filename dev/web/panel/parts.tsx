import { useId, type ReactNode } from 'react';
import { setSwitch, SWITCHES, type Switch } from '../switches';
import { useSwitch } from '../useSwitch';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: Value | undefined;
  onChange(value: Value): void;
}

export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const group = useId();
  return (
    <div className="choice" role="radiogroup" aria-label={label}>
      {(Object.keys(options) as Value[]).map(option => (
        <label key={option}>
          <input
            type="radio"
            name={group}
            checked={option === value}
            onChange={() => onChange(option)}
          />
          {options[option]}
        </label>
      ))}
    </div>
  );
}

export function SwitchBox({ name }: { name: Switch }): ReactNode {
  return (
    <label className="switch">
      <input
        type="checkbox"
        checked={useSwitch(name)}
        onChange={event => setSwitch(name, event.target.checked)}
      />
      {SWITCHES[name]}
    </label>
  );
}
