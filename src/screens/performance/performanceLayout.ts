/** Which controls the Performance screen shows, and in which row. */
export interface PerformanceLayout {
  /** The mode toggles share the top row; otherwise they have a row of their own. */
  isWide: boolean;
  /** Reduces padding around the screen and inside the toggles. */
  isCompact: boolean;
  hasTitle: boolean;
  hasStrip: boolean;
  padTogglesRow: 'top' | 'own' | 'bottom';
  transportRow: 'top' | 'bottom';
  hasTransportText: boolean;
}

interface ContentSize {
  width: number;
  height: number;
}

/** The least width at which one row holds the named controls. */
const MIN_WIDTHS = {
  regularPadding: 360,
  modesAndTempo: 520,
  allToggles: 660,
  stripAndTransportText: 900,
  titleAndToggles: 980,
};

/** The least height at which the pad still dominates with the named part added. */
const MIN_HEIGHTS = {
  wideBottomRow: 320,
  title: 480,
  stackedStrip: 600,
  stackedPadTogglesRow: 700,
};

function getWideLayout(
  {width, height}: ContentSize,
  isStandalone: boolean,
): PerformanceLayout {
  const fitsAllToggles = width >= MIN_WIDTHS.allToggles;
  const hasBottomRow =
    isStandalone || !fitsAllToggles || height >= MIN_HEIGHTS.wideBottomRow;
  const hasTitle =
    width >= MIN_WIDTHS.titleAndToggles && height >= MIN_HEIGHTS.title;
  return {
    isWide: true,
    isCompact: !hasTitle,
    hasTitle,
    hasStrip: hasBottomRow && fitsAllToggles,
    padTogglesRow: fitsAllToggles ? 'top' : 'bottom',
    transportRow: hasBottomRow ? 'bottom' : 'top',
    hasTransportText: hasBottomRow && width >= MIN_WIDTHS.stripAndTransportText,
  };
}

function getStackedLayout(
  {width, height}: ContentSize,
  isStandalone: boolean,
): PerformanceLayout {
  const isCompact =
    width < MIN_WIDTHS.regularPadding || height < MIN_HEIGHTS.title;
  const hasPadTogglesRow =
    height >= MIN_HEIGHTS.stackedPadTogglesRow && width < MIN_WIDTHS.allToggles;
  return {
    isWide: false,
    isCompact,
    hasTitle: isStandalone || height >= MIN_HEIGHTS.title,
    hasStrip: height >= MIN_HEIGHTS.stackedStrip,
    padTogglesRow: hasPadTogglesRow ? 'own' : 'bottom',
    transportRow: 'bottom',
    hasTransportText:
      !isCompact && (hasPadTogglesRow || width >= MIN_WIDTHS.allToggles),
  };
}

/** `size` is the root view's size less the safe-area insets. */
export function getPerformanceLayout(
  size: ContentSize,
  isStandalone: boolean,
): PerformanceLayout {
  const isWide =
    size.width > size.height && size.width >= MIN_WIDTHS.modesAndTempo;
  return isWide
    ? getWideLayout(size, isStandalone)
    : getStackedLayout(size, isStandalone);
}
