import {accents} from '../design/tokens';
import {useSettings} from './useStores';

/** Returns the colour of the current effect mode. */
export function useAccentColor(): string {
  return accents[useSettings(state => state.effect.fxMode)];
}
