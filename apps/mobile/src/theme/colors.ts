/** The balance card and the chart series look the same in both color schemes. */
const SHARED_COLORS = {
  balanceCard: '#0A3D2E',
  balanceCardControl: '#2F5A4D',
  onBalanceCard: '#FFFFFF',
  onBalanceCardMuted: '#B9DCCE',
  expenseSeries: '#C27410',
  blueSeries: '#2F6FDE',
  violetSeries: '#8B5CF6',
  pinkSeries: '#D6407F',
  cyanSeries: '#1195AD',
  graySeries: '#7C8A83',
  switchThumb: '#FFFFFF',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F5F7F6',
  surface: '#FFFFFF',
  border: '#E1E7E4',
  controlBorder: '#84918B',
  text: '#101915',
  textMuted: '#56635D',
  primary: '#0B6B4D',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E2F3EC',
  danger: '#B42318',
  dangerContainer: '#FDE9E7',
  warning: '#8A4B05',
  warningContainer: '#FCF0D9',
  info: '#1D4FB8',
  infoContainer: '#E3ECFD',
  neutralContainer: '#E9EDEB',
  scrim: 'rgba(16, 25, 21, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0C1210',
  surface: '#17201C',
  border: '#27332E',
  controlBorder: '#63726B',
  text: '#EEF3F0',
  textMuted: '#9DABA4',
  primary: '#4FD1A1',
  onPrimary: '#06241A',
  primaryContainer: '#14342A',
  danger: '#FF9B91',
  dangerContainer: '#3D1B18',
  warning: '#F3C06B',
  warningContainer: '#382A10',
  info: '#9DBDFF',
  infoContainer: '#18294A',
  neutralContainer: '#27332E',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export type Tone = 'neutral' | 'success' | 'info' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'neutralContainer' },
  success: { foreground: 'primary', background: 'primaryContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
};
