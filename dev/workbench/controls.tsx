import {useId, type ReactNode} from 'react';

interface PanelProps {
  title: string;
  children: ReactNode;
}

/** A titled card of rows. */
export function Panel({title, children}: PanelProps): ReactNode {
  const headingId = useId();
  return (
    <section aria-labelledby={headingId}>
      <h2 id={headingId}>{title}</h2>
      <div className="card">{children}</div>
    </section>
  );
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SwitchRow({
  label,
  value,
  onChange,
}: FieldProps<boolean>): ReactNode {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export interface SelectOption<Value> {
  label: string;
  value: Value;
}

interface SelectRowProps<Value> extends FieldProps<Value> {
  options: readonly SelectOption<Value>[];
}

export function SelectRow<Value>({
  label,
  value,
  options,
  onChange,
}: SelectRowProps<Value>): ReactNode {
  const selectId = useId();
  return (
    <div className="row">
      <label htmlFor={selectId}>{label}</label>
      <select
        id={selectId}
        value={options.find(option => option.value === value)?.label}
        onChange={event => onChange(options[event.target.selectedIndex].value)}>
        {options.map(option => (
          <option key={option.label}>{option.label}</option>
        ))}
      </select>
    </div>
  );
}

interface SliderRowProps extends FieldProps<number> {
  min: number;
  max: number;
}

export function SliderRow({
  label,
  onChange,
  ...range
}: SliderRowProps): ReactNode {
  const inputId = useId();
  return (
    <div className="row">
      <label htmlFor={inputId}>{label}</label>
      <input
        {...range}
        id={inputId}
        type="range"
        onChange={event => onChange(event.target.valueAsNumber)}
      />
      <span className="readout">{range.value}</span>
    </div>
  );
}

/** Renders nothing while `message` is null. */
export function ErrorRow({message}: {message: string | null}): ReactNode {
  return (
    message !== null && (
      <p className="row error" role="alert">
        {message}
      </p>
    )
  );
}
