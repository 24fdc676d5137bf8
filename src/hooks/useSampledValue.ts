import {
  useAnimatedReaction,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';

/** Copies `source` each time `tick` changes, so that its readers run at that lower rate. */
export function useSampledValue<Value>(
  source: DerivedValue<Value>,
  tick: DerivedValue<number>,
  initialValue: Value,
): DerivedValue<Value> {
  const sample = useSharedValue(initialValue);
  useAnimatedReaction(
    () => tick.value,
    () => {
      sample.value = source.value;
    },
  );
  return sample;
}
