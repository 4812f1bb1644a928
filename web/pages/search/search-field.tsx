import { LENGTH_BOUNDS } from '@dayline/core';
import { Search, X } from 'lucide-react';
import { useRef, type FormEvent, type ReactNode } from 'react';
import { IconButton } from '@/components/controls/icon-button';
import styles from './search-field.module.css';

interface SearchFieldProps {
  text: string;
  onChange: (text: string) => void;
  onSearch: (text: string) => void;
}

export function SearchField({
  text,
  onChange,
  onSearch,
}: SearchFieldProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);

  function submitSearch(event: FormEvent): void {
    event.preventDefault();
    // An on-screen keyboard would cover the results.
    if (matchMedia('(pointer: coarse)').matches) inputRef.current?.blur();
    onSearch(text);
  }

  function clearText(): void {
    onChange('');
    onSearch('');
    inputRef.current?.focus();
  }

  return (
    <form role="search" onSubmit={submitSearch} className={styles.form}>
      <input
        ref={inputRef}
        type="search"
        aria-label="Shop, service or address"
        placeholder="Shop, service or address"
        maxLength={LENGTH_BOUNDS.line.max}
        enterKeyHint="search"
        value={text}
        onChange={({ target }) => onChange(target.value)}
        className={styles.input}
      />
      {text && <IconButton icon={X} label="Clear text" onClick={clearText} />}
      <IconButton
        type="submit"
        icon={Search}
        label="Search"
        className={styles.submit}
      />
    </form>
  );
}
