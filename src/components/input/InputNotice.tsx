import Headphones from 'lucide-react-native/icons/headphones';
import MicOff from 'lucide-react-native/icons/mic-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import React from 'react';
import {useInput} from '../../hooks/useStores';
import {Button} from '../../ui/Button';
import {NoticeCard} from '../../ui/NoticeCard';

/** Says why the standalone app is silent, and offers the remedy. */
export function InputNotice(): React.JSX.Element | null {
  const {
    source,
    permission,
    isFeedbackBlocked,
    errorMessage,
    startAudio,
    selectDemoLoop,
    openSystemSettings,
  } = useInput(state => state);

  if (errorMessage !== null) {
    return (
      <NoticeCard
        icon={VolumeX}
        title="Audio has stopped"
        message={errorMessage}
        actions={
          <Button
            label="Resume audio"
            text="Resume"
            variant="primary"
            onPress={startAudio}
          />
        }
      />
    );
  }
  if (source === 'device' && permission === 'denied') {
    return (
      <NoticeCard
        icon={MicOff}
        title="Microphone access is off"
        message="Gatefold needs it to hear your input. The pad is silent until then."
        actions={
          <>
            <Button
              label="Use demo loop"
              text="Demo loop"
              onPress={selectDemoLoop}
            />
            <Button
              label="Open system settings"
              text="System settings"
              variant="primary"
              onPress={openSystemSettings}
            />
          </>
        }
      />
    );
  }
  if (source === 'device' && isFeedbackBlocked) {
    return (
      <NoticeCard
        tone="info"
        icon={Headphones}
        title="Connect headphones"
        message="The built-in microphone would howl through the speaker, so it is muted."
        actions={
          <Button
            label="Use demo loop"
            variant="primary"
            onPress={selectDemoLoop}
          />
        }
      />
    );
  }
  return null;
}
