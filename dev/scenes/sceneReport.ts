import {DIVISION_LABELS} from '../../src/services/engine/displayFormulas';
import {PAD_SOURCES} from '../../src/types/engineStatus';
import type {EngineStatus, PadSource} from '../../src/types/engineStatus';
import type {SceneResult} from './renderScene';

export interface PadState {
  x: number;
  y: number;
  engaged: boolean;
  latched: boolean;
  source: PadSource;
  phase: number;
  /** Null in Free Hz. */
  division: string | null;
  hz: number;
}

export function getPadState(status: EngineStatus): PadState {
  return {
    x: status.x,
    y: status.y,
    engaged: status.isEngaged,
    latched: status.isLatched,
    source: PAD_SOURCES[status.sourceIndex],
    phase: status.phase,
    division: DIVISION_LABELS[status.divisionIndex] ?? null,
    hz: status.hz,
  };
}

/** Returns the line of JSON that the renderer prints. */
export function formatSceneReport({
  settings,
  state,
  takes,
  probes,
}: SceneResult): string {
  return JSON.stringify({
    settings,
    state,
    takes,
    probes: probes.map(getPadState),
  });
}
