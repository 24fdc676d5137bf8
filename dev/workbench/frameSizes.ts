export interface Size {
  width: number;
  height: number;
}

/** The sizes at which every screen must work. */
export const FRAME_SIZES = {
  smallPhone: {width: 320, height: 568},
  phone: {width: 390, height: 844},
  phoneLandscape: {width: 844, height: 390},
  tablet: {width: 1180, height: 820},
  pluginStrip: {width: 700, height: 240},
} satisfies Record<string, Size>;

const MIN_TABLET_SIDE = 600;

export function isTabletSize({width, height}: Size): boolean {
  return Math.min(width, height) >= MIN_TABLET_SIDE;
}
