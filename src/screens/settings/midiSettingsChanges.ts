import {CC_TARGETS} from '../../types/settings';
import type {CcMapping, CcTarget, MidiSettings} from '../../types/settings';

type InputLists = Pick<MidiSettings, 'enabledInputs' | 'disabledInputs'>;
type CcMappings = MidiSettings['ccMappings'];

/** Returns both input lists, with `deviceId` in exactly one of them. */
export function setInputEnabled(
  lists: InputLists,
  deviceId: string,
  isEnabled: boolean,
): InputLists {
  const enabledInputs = lists.enabledInputs.filter(id => id !== deviceId);
  const disabledInputs = lists.disabledInputs.filter(id => id !== deviceId);
  return isEnabled
    ? {enabledInputs: [...enabledInputs, deviceId], disabledInputs}
    : {enabledInputs, disabledInputs: [...disabledInputs, deviceId]};
}

export function findCcTarget(
  mappings: CcMappings,
  {controller, channel}: CcMapping,
): CcTarget | undefined {
  return CC_TARGETS.find(
    target =>
      mappings[target]?.controller === controller &&
      mappings[target]?.channel === channel,
  );
}

export function removeCcMapping(
  mappings: CcMappings,
  target: CcTarget,
): CcMappings {
  const remainingMappings = {...mappings};
  delete remainingMappings[target];
  return remainingMappings;
}

/** Returns `mappings` with `mapping` assigned to `target` and to no other target. */
export function setCcMapping(
  mappings: CcMappings,
  target: CcTarget,
  mapping: CcMapping,
): CcMappings {
  const previousTarget = findCcTarget(mappings, mapping);
  const otherMappings = previousTarget
    ? removeCcMapping(mappings, previousTarget)
    : mappings;
  return {...otherMappings, [target]: mapping};
}
