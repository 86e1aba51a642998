export const palette = {
  header: '#071A3D',
  headerRaised: '#102B5C',
  primary: '#1769E0',
  primaryTint: '#EEF5FF',
  primaryOutline: '#C4DBFB',
  accent: '#FFC928',
  star: '#D97706',
  page: '#F6F8FC',
  card: '#FFFFFF',
  outline: '#DDE4EF',
  track: '#E9EEF6',
  tagFill: '#F1F4F9',
  switchOff: '#8494AD',
  heading: '#0E1C36',
  body: '#33415C',
  secondary: '#586A86',
  inverse: '#FFFFFF',
  secondaryOnHeader: '#B9C9E5',
  error: '#D92D20',
  errorTint: '#FEF5F4',
  warningFill: '#FEF3C7',
  warningText: '#78350F',
  backdrop: 'rgba(7, 26, 61, 0.55)',
  budgetBand: '#DCEEFF',
  mapBase: '#E5E8ED',
  mapOutline: '#B4BFCF',
  mapMissing: '#B8BCC4',
};

/** Lightest to darkest. */
export const sequentialScale = ['#DCEEFF', '#A9CDFB', '#5F9FF2', '#1769E0', '#102B5C'];

export const ageBandColors = {
  20: sequentialScale[1],
  30: sequentialScale[2],
  40: sequentialScale[3],
  50: sequentialScale[4],
  '60+': palette.switchOff,
};

export const radii = { small: 9, medium: 14, large: 20, sheet: 24, pill: 999 };

export const space = { tiny: 4, small: 8, cardGap: 10, medium: 14, page: 16, large: 22, huge: 28 };

export const sizes = { touchTarget: 44, button: 48, field: 54, tabBar: 60 };

export const opacities = { pressed: 0.84, disabled: 0.48 };

export const elevations = {
  card: { boxShadow: '0 2px 8px rgba(7, 26, 61, 0.05)' },
  control: { boxShadow: '0 1px 3px rgba(7, 26, 61, 0.14)' },
  floating: { boxShadow: '0 4px 16px rgba(7, 26, 61, 0.16)' },
};

export const FONT_FAMILY = 'Inter';
export const MAX_FONT_SCALE = 1.3;
/** For text in a control or a bar that cannot grow. */
export const MAX_COMPACT_FONT_SCALE = 1.1;

export const fontWeights = { regular: '400', semibold: '600', bold: '700' };

export const fontVariants = {
  display: { fontSize: 30, lineHeight: 40, fontWeight: fontWeights.bold },
  headline: { fontSize: 26, lineHeight: 35, fontWeight: fontWeights.bold },
  title: { fontSize: 22, lineHeight: 31, fontWeight: fontWeights.bold },
  subtitle: { fontSize: 19, lineHeight: 26, fontWeight: fontWeights.bold },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: fontWeights.bold },
  body: { fontSize: 15, lineHeight: 22, fontWeight: fontWeights.regular },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: fontWeights.regular },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: fontWeights.regular },
  chart: { fontSize: 12, lineHeight: 16, fontWeight: fontWeights.regular },
};
