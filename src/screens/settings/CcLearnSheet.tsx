import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../design/tokens';
import {useMidiLearn} from '../../hooks/useMidiLearn';
import type {LearnedMessage} from '../../hooks/useMidiLearn';
import {useSettings} from '../../hooks/useStores';
import {CC_TARGETS} from '../../types/settings';
import type {CcMapping, CcTarget} from '../../types/settings';
import {BottomSheet} from '../../ui/BottomSheet';
import {Button} from '../../ui/Button';
import type {OverlayControl} from '../../ui/Overlay';
import {Row} from '../../ui/Row';
import {DividedRows} from '../../ui/Section';
import {useToast} from '../../ui/Toast';
import {
  findCcTarget,
  removeCcMapping,
  setCcMapping,
} from './midiSettingsChanges';

const TARGET_LABELS: Record<CcTarget, string> = {
  x: 'X',
  y: 'Y',
  engage: 'Engage',
  play: 'Play / stop',
  latch: 'Latch',
  intensity: 'Intensity',
  mix: 'Mix',
};

function formatMapping(mapping: CcMapping | undefined): string {
  return mapping
    ? `CC ${mapping.controller}, ch ${mapping.channel}`
    : 'Not mapped';
}

export function CcLearnSheet(control: OverlayControl): React.JSX.Element {
  const mappings = useSettings(state => state.midi.ccMappings);
  const updateMidi = useSettings(state => state.updateMidi);
  const showToast = useToast();
  const [learningTarget, setLearningTarget] = useState<CcTarget | null>(null);

  function mapController({number, channel}: LearnedMessage): void {
    if (learningTarget === null) {
      return;
    }
    const mapping = {controller: number, channel};
    const previousTarget = findCcTarget(mappings, mapping);
    if (previousTarget && previousTarget !== learningTarget) {
      showToast(
        `CC ${number} moved from ${TARGET_LABELS[previousTarget]} to ${TARGET_LABELS[learningTarget]}.`,
      );
    }
    updateMidi({ccMappings: setCcMapping(mappings, learningTarget, mapping)});
    setLearningTarget(null);
  }

  useMidiLearn(
    control.isVisible && learningTarget ? 'controller' : 'off',
    mapController,
  );

  function renderTarget(target: CcTarget): React.JSX.Element {
    const label = TARGET_LABELS[target];
    const isLearning = target === learningTarget;
    return (
      <Row
        key={target}
        label={label}
        description={
          isLearning ? 'Move a control…' : formatMapping(mappings[target])
        }>
        {mappings[target] && (
          <Button
            label={`Clear ${label}`}
            text="Clear"
            onPress={() =>
              updateMidi({ccMappings: removeCcMapping(mappings, target)})
            }
          />
        )}
        <Button
          label={`Learn ${label}`}
          text="Learn"
          isOn={isLearning}
          variant={isLearning ? 'primary' : 'secondary'}
          onPress={() => setLearningTarget(isLearning ? null : target)}
        />
      </Row>
    );
  }

  return (
    <BottomSheet
      {...control}
      title="CC Learn"
      description="Tap Learn, then move a knob, fader or button on your controller.">
      <View style={styles.rows}>
        <DividedRows>{CC_TARGETS.map(renderTarget)}</DividedRows>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  rows: {marginHorizontal: -space.lg, marginVertical: -space.sm},
});
