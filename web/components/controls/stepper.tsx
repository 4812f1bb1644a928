import { Minus, Plus } from 'lucide-react';
import { useId, type ReactNode } from 'react';
import { IconButton } from './icon-button';
import styles from './stepper.module.css';

interface StepperProps {
  label: string;
  hint: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  hint,
  value,
  min,
  max,
  onChange,
}: StepperProps): ReactNode {
  const labelId = useId();
  return (
    <div role="group" aria-labelledby={labelId} className={styles.stepper}>
      <div className={styles.text}>
        <p id={labelId} className={styles.label}>
          {label}
        </p>
        <p className={styles.hint}>{hint}</p>
      </div>
      <IconButton
        icon={Minus}
        label="Decrease"
        disabled={value <= min}
        onClick={() => onChange(value - 1)}
        className={styles.button}
      />
      <output className={styles.value}>{value}</output>
      <IconButton
        icon={Plus}
        label="Increase"
        disabled={value >= max}
        onClick={() => onChange(value + 1)}
        className={styles.button}
      />
    </div>
  );
}
