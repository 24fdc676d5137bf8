import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';

/** Derives one field, so that its readers run only when that field changes. */
export function useSharedField<Source, Key extends keyof Source>(
  source: DerivedValue<Source>,
  key: Key,
): DerivedValue<Source[Key]> {
  return useDerivedValue(() => source.value[key]);
}
