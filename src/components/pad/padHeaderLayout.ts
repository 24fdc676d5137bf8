import {space} from '../../design/tokens';
import {REVERSE_THRESHOLD} from '../../services/engine/displayFormulas';
import type {PadSize} from './padState';

const READOUT_TOP = 10;
const READOUT_HEIGHT = 58;
const METER_ROW_HEIGHT = 36;
/** The readout's title and the meter share a row on a pad of at least this width. */
const SHARED_ROW_MIN_WIDTH = 232;
const SHARED_ROW_HEIGHT = 52;

/** The arrangement of the readout, the level meter and the reverse band at the top of the pad. */
interface PadHeaderLayout {
  bandHeight: number;
  /** The band's line would otherwise cross the readout. */
  isReadoutBelowBand: boolean;
  readoutTop: number;
  /** The meter is centred within this height. */
  meterRowHeight: number;
}

export function getPadHeaderLayout(
  {width, height}: PadSize,
  hasBand: boolean,
): PadHeaderLayout {
  const bandHeight = Math.round(height * (1 - REVERSE_THRESHOLD));
  const isNarrow = width < SHARED_ROW_MIN_WIDTH;
  const preferredTop = isNarrow ? METER_ROW_HEIGHT - space.sm : READOUT_TOP;
  const isReadoutBelowBand =
    hasBand && bandHeight < preferredTop + READOUT_HEIGHT;
  const preferredRowHeight = isNarrow ? METER_ROW_HEIGHT : SHARED_ROW_HEIGHT;
  return {
    bandHeight,
    isReadoutBelowBand,
    readoutTop: isReadoutBelowBand ? bandHeight + space.xs : preferredTop,
    meterRowHeight: isReadoutBelowBand ? bandHeight : preferredRowHeight,
  };
}
