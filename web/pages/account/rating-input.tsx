import { formatCount } from '@dayline/core';
import clsx from 'clsx';
import { Star } from 'lucide-react';
import { useId, type ReactNode, type Ref } from 'react';
import styles from './rating-input.module.css';

/** From 1 star to 5. */
const RATING_LABELS = ['Terrible', 'Poor', 'Okay', 'Good', 'Excellent'];

interface RatingInputProps {
  name: string;
  /** 0 until a rating is chosen. */
  value: number;
  isInvalid: boolean;
  /** Receives the first star. */
  ref: Ref<HTMLInputElement>;
  onChange: (rating: number) => void;
}

export function RatingInput({
  name,
  value,
  isInvalid,
  ref,
  onChange,
}: RatingInputProps): ReactNode {
  const captionId = useId();
  return (
    <div
      role="radiogroup"
      aria-label="Rating"
      aria-required
      aria-invalid={isInvalid}
      aria-describedby={captionId}
    >
      <div className={styles.stars}>
        {RATING_LABELS.map((label, index) => (
          <label
            key={label}
            className={clsx(styles.star, index < value && styles.filled)}
          >
            <input
              ref={index === 0 ? ref : undefined}
              type="radio"
              name={name}
              aria-label={`${formatCount(index + 1, 'star')}, ${label}`}
              checked={index + 1 === value}
              onChange={() => onChange(index + 1)}
              className="covering-input"
            />
            <Star size={38} strokeWidth={1.25} />
          </label>
        ))}
      </div>
      <p
        id={captionId}
        className={clsx(styles.caption, isInvalid && styles.error)}
      >
        {isInvalid
          ? 'Choose a rating first.'
          : (RATING_LABELS[value - 1] ?? 'Rate your visit')}
      </p>
    </div>
  );
}
