export const FONT_FAMILY =
  "Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

export const COLORS = {
  page: { light: '#F9FAFB', dark: '#0B1017' },
  card: { light: '#FFFFFF', dark: '#171E29' },
  fill: { light: '#F3F4F6', dark: '#222B38' },
  divider: { light: '#E5E7EB', dark: '#2B3544' },
  heading: { light: '#1F2937', dark: '#F9FAFB' },
  body: { light: '#374151', dark: '#D1D5DB' },
  secondary: { light: '#6B7280', dark: '#9CA3AF' },
  onPrimary: { light: '#FFFFFF', dark: '#0B1017' },
  star: { light: '#F59E0B', dark: '#FBBF24' },
  blue: { light: '#2563EB', dark: '#93C5FD' },
  blueTint: { light: '#EFF6FF', dark: '#172B4B' },
  emerald: { light: '#047857', dark: '#34D399' },
  emeraldTint: { light: '#ECFDF5', dark: '#10322B' },
  amber: { light: '#B45309', dark: '#FCD34D' },
  amberTint: { light: '#FFFBEB', dark: '#352A14' },
  indigo: { light: '#4F46E5', dark: '#A5B4FC' },
  indigoTint: { light: '#EEF2FF', dark: '#23264D' },
  red: { light: '#B91C1C', dark: '#FCA5A5' },
  redTint: { light: '#FEF2F2', dark: '#3B1C21' },
  grey: { light: '#4B5563', dark: '#D1D5DB' },
};

export type ColorName = keyof typeof COLORS;

/** A text colour and the background that it goes on. */
export interface Tone {
  color: ColorName;
  background: ColorName;
}

export const TONES = {
  blue: { color: 'blue', background: 'blueTint' },
  emerald: { color: 'emerald', background: 'emeraldTint' },
  amber: { color: 'amber', background: 'amberTint' },
  indigo: { color: 'indigo', background: 'indigoTint' },
  red: { color: 'red', background: 'redTint' },
  grey: { color: 'grey', background: 'fill' },
} satisfies Record<string, Tone>;

export const TEXT_STYLES = {
  title: {
    color: 'heading',
    css: 'font-size:24px;line-height:32px;font-weight:700',
  },
  row: {
    color: 'heading',
    css: 'font-size:16px;line-height:24px;font-weight:600',
  },
  body: { color: 'body', css: 'font-size:16px;line-height:24px' },
  detail: { color: 'body', css: 'font-size:14px;line-height:20px' },
  secondary: { color: 'secondary', css: 'font-size:14px;line-height:20px' },
} satisfies Record<string, { color: ColorName; css: string }>;
