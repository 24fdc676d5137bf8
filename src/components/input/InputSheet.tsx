import Drum from 'lucide-react-native/icons/drum';
import Mic from 'lucide-react-native/icons/mic';
import React from 'react';
import {View} from 'react-native';
import {useTheme} from '../../design/theme';
import {sizes} from '../../design/tokens';
import {useInput} from '../../hooks/useStores';
import {BottomSheet} from '../../ui/BottomSheet';
import {RadioRow} from '../../ui/Row';
import {RowGroup} from '../../ui/Section';

/** Listed while the system names no devices, as before access is granted. */
const DEFAULT_DEVICE = {id: null, name: 'Microphone or line input'};

interface InputSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Chooses between the audio input devices and the demo loop. */
export function InputSheet({
  isVisible,
  onClose,
}: InputSheetProps): React.JSX.Element {
  const {colors} = useTheme();
  const {
    source,
    permission,
    devices,
    activeDeviceId,
    selectDevice,
    selectDemoLoop,
  } = useInput(state => state);
  const iconProps = {size: sizes.icon, color: colors.textSecondary};

  return (
    <BottomSheet isVisible={isVisible} title="Input source" onClose={onClose}>
      <View role="radiogroup" aria-label="Sources">
        <RowGroup>
          {(devices.length > 0 ? devices : [DEFAULT_DEVICE]).map(
            ({id, name}) => (
              <RadioRow
                key={id}
                label={name}
                description={
                  permission === 'denied'
                    ? 'Needs microphone access'
                    : undefined
                }
                leading={<Mic {...iconProps} />}
                isSelected={source === 'device' && id === activeDeviceId}
                onPress={() => {
                  selectDevice(id);
                  onClose();
                }}
              />
            ),
          )}
          <RadioRow
            label="Demo loop"
            description="Drums, bass and a chord at your tempo"
            leading={<Drum {...iconProps} />}
            isSelected={source === 'demoLoop'}
            onPress={() => {
              selectDemoLoop();
              onClose();
            }}
          />
        </RowGroup>
      </View>
    </BottomSheet>
  );
}
