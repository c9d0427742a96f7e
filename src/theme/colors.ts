export const LIGHT_COLORS = {
  canvas: '#f9fafb',
  /** Behind A4 pages. */
  recessedCanvas: '#ededef',
  surface: '#ffffff',
  mutedSurface: '#f3f4f6',
  /** A bar that floats over cards. */
  raisedSurface: '#ffffff',
  /** The unfilled part of a segmented control, switch or progress bar. */
  track: '#e9eaee',
  border: '#e5e7eb',
  /** Outlines that must stay visible, such as an unchecked box or a sheet's handle. */
  strongBorder: '#b6bcc6',
  text: '#111827',
  mutedText: '#5d6573',
  primary: '#0f172a',
  onPrimary: '#ffffff',
  danger: '#b91c1c',
  onDanger: '#ffffff',
  dangerSurface: '#fef2f2',
  success: '#14632f',
  successSurface: '#e3f6e9',
  warning: '#6b4a00',
  warningSurface: '#fbf1d9',
  link: '#2563eb',
  bubble: '#1c1c1c',
  onBubble: '#f5f5f5',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  paper: '#ffffff',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorRole = keyof Colors;

export const DARK_COLORS: Colors = {
  canvas: '#101010',
  recessedCanvas: '#070708',
  surface: '#1f1f1f',
  mutedSurface: '#2c2c2e',
  raisedSurface: '#323236',
  track: '#2f2f33',
  border: '#3c3c42',
  strongBorder: '#63636d',
  text: '#f3f4f6',
  mutedText: '#9ca3af',
  primary: '#e2e8f0',
  onPrimary: '#0f172a',
  danger: '#fca5a5',
  onDanger: '#450a0a',
  dangerSurface: '#3a1417',
  success: '#4ade80',
  successSurface: '#12301d',
  warning: '#f5d78e',
  warningSurface: '#3a2e10',
  link: '#60a5fa',
  bubble: '#34343a',
  onBubble: '#f3f4f6',
  backdrop: 'rgba(0, 0, 0, 0.68)',
  paper: '#ffffff',
};

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONE_ROLES: Record<Tone, { foreground: ColorRole; background: ColorRole }> = {
  neutral: { foreground: 'mutedText', background: 'track' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};

export const FLAG_COLORS = {
  white: '#ffffff',
  turkishRed: '#e30a17',
  britishRed: '#c8102e',
  britishBlue: '#012169',
};
