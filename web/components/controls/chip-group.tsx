import { useEffect, useId, useRef, type ReactNode } from 'react';
import styles from './chip-group.module.css';

interface ChipOption<Value> {
  value: Value;
  label: string;
  /** An avatar before the label. */
  leading?: ReactNode;
}

interface ChipGroupProps<Value> {
  label: string;
  options: ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice. The row scrolls across the page's gutters on a phone, and wraps on a desktop. */
export function ChipGroup<Value extends string | undefined>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  const name = useId();
  const groupRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const group = groupRef.current;
    if (!group) return;
    const observer = new ResizeObserver(() => centerCheckedChip(group));
    observer.observe(group);
    return () => observer.disconnect();
  }, [value]);

  return (
    <div
      ref={groupRef}
      role="radiogroup"
      aria-label={label}
      className={styles.group}
    >
      {options.map((option) => (
        <label key={option.value ?? ''} className={styles.chip}>
          <input
            type="radio"
            name={name}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
            className="covering-input"
          />
          {Boolean(option.leading) && (
            <span className={styles.leading}>{option.leading}</span>
          )}
          <span className={styles.label}>{option.label}</span>
        </label>
      ))}
    </div>
  );
}

/** `scrollIntoView` would also scroll the page. */
function centerCheckedChip(group: HTMLElement): void {
  const chip = group.querySelector<HTMLElement>('label:has(:checked)');
  if (!chip) return;
  group.scrollLeft =
    chip.offsetLeft - (group.clientWidth - chip.offsetWidth) / 2;
}
