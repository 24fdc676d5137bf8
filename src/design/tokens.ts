import type {TextStyle} from 'react-native';

/** Colours that are the same in both appearances. They are for shapes, not for text. */
export const accents = {
  roll: '#0A84FF',
  gate: '#BF5AF2',
  record: '#FF3B30',
  success: '#34C759',
} as const;

/** Colours of the surfaces that are dark in both appearances, such as the pad. */
export const darkSurface = {
  background: '#1C1C1E',
  text: '#FFFFFF',
  textSecondary: '#AEAEB2',
  line: 'rgba(255, 255, 255, 0.07)',
  lineStrong: 'rgba(255, 255, 255, 0.22)',
} as const;

export const lightColors = {
  page: '#F9F9FB',
  card: '#FFFFFF',
  cardBorder: 'rgba(0, 0, 0, 0.05)',
  divider: '#E9E9EE',
  /** Fields, badges and buttons on a card. */
  fill: '#F2F2F7',
  /** Pills and icon buttons, which must also stand out from the page. */
  control: '#EDEDF3',
  track: '#DEDEE4',
  thumb: '#FFFFFF',
  /** Carries `darkSurface.text` in both appearances. */
  capsule: '#1C1C1E',
  backdrop: '#000000',
  text: '#1A1A1A',
  textSecondary: '#636366',
  action: '#000000',
  onAction: '#FFFFFF',
  info: '#0059C1',
  infoFill: '#E5F1FF',
  success: '#17702F',
  successFill: '#E3F7E8',
  warning: '#8A4B00',
  warningFill: '#FFF2DC',
  danger: '#C4170C',
  dangerFill: '#FFEAE8',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: '#0B0B0C',
  card: '#1C1C1E',
  cardBorder: 'rgba(255, 255, 255, 0.06)',
  divider: '#323235',
  fill: '#2D2D30',
  control: '#2D2D30',
  track: '#48484C',
  thumb: '#FFFFFF',
  capsule: '#2D2D30',
  backdrop: '#000000',
  text: '#FFFFFF',
  textSecondary: '#AEAEB2',
  action: '#FFFFFF',
  onAction: '#000000',
  info: '#6FB6FF',
  infoFill: '#162C45',
  success: '#5BDB7F',
  successFill: '#1A3322',
  warning: '#FFBC52',
  warningFill: '#3A2C14',
  danger: '#FF8A80',
  dangerFill: '#40201F',
};

/** Text and background pairs with a contrast of at least 4.5:1. */
export const tones = {
  neutral: {text: 'textSecondary', background: 'fill'},
  info: {text: 'info', background: 'infoFill'},
  success: {text: 'success', background: 'successFill'},
  warning: {text: 'warning', background: 'warningFill'},
  danger: {text: 'danger', background: 'dangerFill'},
} as const satisfies Record<string, {text: ColorName; background: ColorName}>;

export type Tone = keyof typeof tones;

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24} as const;

export const radius = {
  thumbnail: 10,
  field: 14,
  card: 20,
  pad: 24,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {touchTarget: 44, row: 56, icon: 20} as const;

export const opacities = {pressed: 0.6, disabled: 0.4, backdrop: 0.55} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 6px 20px rgba(0, 0, 0, 0.04)',
  thumb: '0 1px 4px rgba(0, 0, 0, 0.3)',
  floating: '0 8px 28px rgba(0, 0, 0, 0.24)',
} as const;

/**
 * Each family is one file in src/assets/fonts. Android finds it by file name
 * and iOS by PostScript name, so no style sets `fontWeight`.
 */
const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

/** Upper limits for the system's font scale. */
export const maxFontScales = {text: 1.6, control: 1.2} as const;

export type TextVariant =
  | 'readout'
  | 'title'
  | 'heading'
  | 'body'
  | 'rowLabel'
  | 'bodyStrong'
  | 'control'
  | 'caption'
  | 'sectionLabel'
  | 'tag';

export type Typography = Record<TextVariant, TextStyle>;

function createTypography(sizeIncrease: number): Typography {
  function createStyle(
    fontFamily: string,
    phoneSize: number,
    letterSpacing = 0,
  ): TextStyle {
    const fontSize = phoneSize + sizeIncrease;
    return {fontFamily, fontSize, letterSpacing, lineHeight: fontSize + 5};
  }
  return {
    readout: createStyle(fonts.bold, 28, -0.6),
    title: createStyle(fonts.bold, 24, -0.6),
    heading: createStyle(fonts.bold, 17, -0.3),
    body: createStyle(fonts.regular, 15, -0.1),
    rowLabel: createStyle(fonts.medium, 15, -0.2),
    bodyStrong: createStyle(fonts.semiBold, 15, -0.2),
    control: createStyle(fonts.semiBold, 13, -0.1),
    caption: createStyle(fonts.regular, 12),
    sectionLabel: {
      ...createStyle(fonts.semiBold, 12, 0.7),
      textTransform: 'uppercase',
    },
    tag: createStyle(fonts.semiBold, 11),
  };
}

export interface Metrics {
  typography: Typography;
  /** Padding between the window's edge and the content. */
  pagePadding: number;
  /** Gap between adjacent controls. */
  controlGap: number;
  /** Height of pills and buttons. */
  controlHeight: number;
}

export const phoneMetrics: Metrics = {
  typography: createTypography(0),
  pagePadding: space.lg,
  controlGap: space.sm,
  controlHeight: sizes.touchTarget,
};

export const tabletMetrics: Metrics = {
  typography: createTypography(1),
  pagePadding: space.xxl,
  controlGap: space.md,
  controlHeight: 48,
};
