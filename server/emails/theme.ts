export const FONT_FAMILY =
  "Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

export const COLORS = {
  background: '#F9FAFB',
  card: '#FFFFFF',
  fill: '#F3F4F6',
  border: '#E5E7EB',
  heading: '#1F2937',
  body: '#374151',
  secondary: '#6B7280',
  onPrimary: '#FFFFFF',
  star: '#F59E0B',
};

/** A text colour and the background that it goes on. */
export interface Tone {
  color: string;
  tint: string;
}

export const TONES = {
  blue: { color: '#2563EB', tint: '#EFF6FF' },
  emerald: { color: '#047857', tint: '#ECFDF5' },
  amber: { color: '#B45309', tint: '#FFFBEB' },
  indigo: { color: '#4F46E5', tint: '#EEF2FF' },
  red: { color: '#B91C1C', tint: '#FEF2F2' },
  grey: { color: '#4B5563', tint: '#F3F4F6' },
} satisfies Record<string, Tone>;

export const TEXT_STYLES = {
  title: `font-size:24px;line-height:32px;font-weight:700;color:${COLORS.heading}`,
  row: `font-size:16px;line-height:24px;font-weight:600;color:${COLORS.heading}`,
  body: `font-size:16px;line-height:24px;color:${COLORS.body}`,
  detail: `font-size:14px;line-height:20px;color:${COLORS.body}`,
  secondary: `font-size:14px;line-height:20px;font-weight:400;color:${COLORS.secondary}`,
};
