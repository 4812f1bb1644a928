/** A foreground and the tint behind it, for badges, round icons, notices and timeline blocks. */
export interface ToneColors {
  foreground: string;
  background: string;
  border: string;
}

export type Tone =
  | 'primary'
  | 'warning'
  | 'danger'
  | 'neutral'
  | 'indigo'
  | 'blue'
  | 'violet'
  | 'pink'
  | 'amber';

export interface Colors {
  /** Filled buttons and coloured text. */
  primary: string;
  onPrimary: string;
  /** Switches, progress and other marks that carry no text. */
  accent: string;
  danger: string;
  onDanger: string;
  /** Count badges and the current-time line. */
  alert: string;
  onAlert: string;
  background: string;
  card: string;
  fill: string;
  border: string;
  controlBorder: string;
  heading: string;
  body: string;
  /** Too light for `fill`; use `secondaryOnFill` there. */
  secondary: string;
  secondaryOnFill: string;
  disabledFill: string;
  disabled: string;
  switchThumb: string;
  segmentTrack: string;
  selectedSegment: string;
  /** A chart's bars, apart from the selected one, which is `primary`. */
  chartBar: string;
  /** A heat map's cells, from the lowest count above zero to the highest. */
  heatScale: readonly string[];
  /** The dark surface of toasts and the offline banner. */
  inverse: string;
  onInverse: string;
  inversePrimary: string;
  inverseDanger: string;
  brandGradient: readonly [string, string];
  onBrand: string;
  onBrandSecondary: string;
  onBrandFill: string;
  /** The booking site's colour, for the preview of the public page. */
  site: string;
  onSite: string;
  star: string;
  /** Behind a photo or the camera's viewfinder. */
  media: string;
  onMedia: string;
  scrim: string;
  /** A `boxShadow` value. */
  cardShadow: string;
  /** The `boxShadow` of something that is being dragged. */
  liftShadow: string;
  tones: Record<Tone, ToneColors>;
}

export const lightColors: Colors = {
  primary: '#047857',
  onPrimary: '#FFFFFF',
  accent: '#059669',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  alert: '#DC2626',
  onAlert: '#FFFFFF',
  background: '#F9FAFB',
  card: '#FFFFFF',
  fill: '#F3F4F6',
  border: '#E5E7EB',
  controlBorder: '#D1D5DB',
  heading: '#1F2937',
  body: '#374151',
  secondary: '#6B7280',
  secondaryOnFill: '#636B79',
  disabledFill: '#ECEEF1',
  disabled: '#9CA3AF',
  switchThumb: '#FFFFFF',
  segmentTrack: '#ECEEF1',
  selectedSegment: '#FFFFFF',
  chartBar: '#6EE7B7',
  heatScale: ['#C6F6DD', '#6EE7B7', '#10B981', '#047857'],
  inverse: '#1F2937',
  onInverse: '#FFFFFF',
  inversePrimary: '#6EE7B7',
  inverseDanger: '#FCA5A5',
  brandGradient: ['#065F46', '#047857'],
  onBrand: '#FFFFFF',
  onBrandSecondary: '#D1FAE5',
  onBrandFill: 'rgba(255, 255, 255, 0.16)',
  site: '#2563EB',
  onSite: '#FFFFFF',
  star: '#F59E0B',
  media: '#000000',
  onMedia: '#FFFFFF',
  scrim: 'rgba(17, 24, 39, 0.5)',
  cardShadow: '0 1px 3px rgba(17, 24, 39, 0.1)',
  liftShadow: '0 6px 16px rgba(17, 24, 39, 0.3)',
  tones: {
    primary: {
      foreground: '#047857',
      background: '#ECFDF5',
      border: '#A7F3D0',
    },
    warning: {
      foreground: '#B45309',
      background: '#FFFBEB',
      border: '#FDE68A',
    },
    danger: { foreground: '#B91C1C', background: '#FEF2F2', border: '#FECACA' },
    neutral: {
      foreground: '#4B5563',
      background: '#F3F4F6',
      border: '#E5E7EB',
    },
    indigo: { foreground: '#4F46E5', background: '#EEF2FF', border: '#C7D2FE' },
    blue: { foreground: '#1D4ED8', background: '#E4EFFE', border: '#BFDBFE' },
    violet: { foreground: '#6D28D9', background: '#EFEBFE', border: '#DDD6FE' },
    pink: { foreground: '#BE185D', background: '#FCEBF5', border: '#FBCFE8' },
    amber: { foreground: '#B45309', background: '#FEF3C7', border: '#FDE68A' },
  },
};

export const darkColors: Colors = {
  primary: '#34D399',
  onPrimary: '#022C22',
  accent: '#10B981',
  danger: '#FCA5A5',
  onDanger: '#450A0A',
  alert: '#DC2626',
  onAlert: '#FFFFFF',
  background: '#0B1017',
  card: '#171E29',
  fill: '#222B38',
  border: '#2B3544',
  controlBorder: '#4B5563',
  heading: '#F9FAFB',
  body: '#D1D5DB',
  secondary: '#9CA3AF',
  secondaryOnFill: '#9CA3AF',
  disabledFill: '#222B38',
  disabled: '#6B7280',
  switchThumb: '#FFFFFF',
  segmentTrack: '#171E29',
  selectedSegment: '#374151',
  chartBar: '#12785A',
  heatScale: ['#134538', '#12785A', '#10B981', '#6EE7B7'],
  inverse: '#374151',
  onInverse: '#FFFFFF',
  inversePrimary: '#6EE7B7',
  inverseDanger: '#FCA5A5',
  brandGradient: ['#053F30', '#066349'],
  onBrand: '#FFFFFF',
  onBrandSecondary: '#D1FAE5',
  onBrandFill: 'rgba(255, 255, 255, 0.16)',
  site: '#93C5FD',
  onSite: '#172554',
  star: '#FBBF24',
  media: '#000000',
  onMedia: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
  liftShadow: '0 6px 16px rgba(0, 0, 0, 0.6)',
  tones: {
    primary: {
      foreground: '#6EE7B7',
      background: '#10322B',
      border: '#14573F',
    },
    warning: {
      foreground: '#FCD34D',
      background: '#352A14',
      border: '#6B4E16',
    },
    danger: { foreground: '#FCA5A5', background: '#3B1C21', border: '#73272C' },
    neutral: {
      foreground: '#D1D5DB',
      background: '#272F3D',
      border: '#374151',
    },
    indigo: { foreground: '#A5B4FC', background: '#23264D', border: '#393A8A' },
    blue: { foreground: '#93C5FD', background: '#172B4B', border: '#1F4380' },
    violet: { foreground: '#C4B5FD', background: '#2C224D', border: '#4A3288' },
    pink: { foreground: '#F9A8D4', background: '#3D1D35', border: '#752650' },
    amber: { foreground: '#FCD34D', background: '#3F3113', border: '#6B4E16' },
  },
};

/** The logo looks the same in both schemes, like the app icon. */
export const logoColors = {
  tile: '#FFFFFF',
  upperHalf: '#75B5A3',
  lowerHalf: '#047857',
  nowLine: '#F59E0B',
};

/** A QR code is dark on white in both schemes, because some scanners cannot read the inverse. */
export const qrCodeColors = { foreground: '#000000', background: '#FFFFFF' };
