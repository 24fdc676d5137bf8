import React, {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import type {ListedRecording} from '../../stores/recordingList';
import type {OverlayControl} from '../../ui/Overlay';
import {CcLearnSheet} from './CcLearnSheet';
import {DeleteRecordingDialog} from './DeleteRecordingDialog';
import {HighlightNotesSheet} from './HighlightNotesSheet';
import {MidiAssignSheet} from './MidiAssignSheet';
import {TriggerChannelSheet} from './TriggerChannelSheet';

type OverlayRequest =
  | {kind: 'triggerChannel' | 'highlightNotes' | 'ccLearn'}
  | {kind: 'assignMidi' | 'delete'; recording: ListedRecording};

export type OpenOverlay = (request: OverlayRequest) => void;

function SettingsOverlay({
  request,
  ...control
}: OverlayControl & {request: OverlayRequest}): React.JSX.Element {
  switch (request.kind) {
    case 'triggerChannel':
      return <TriggerChannelSheet {...control} />;
    case 'highlightNotes':
      return <HighlightNotesSheet {...control} />;
    case 'ccLearn':
      return <CcLearnSheet {...control} />;
    case 'assignMidi':
      return <MidiAssignSheet {...control} recording={request.recording} />;
    case 'delete':
      return (
        <DeleteRecordingDialog {...control} recording={request.recording} />
      );
  }
}

/** Shows one sheet or dialog at a time. Each opening remounts it, which resets its form. */
export function useSettingsOverlay(): {
  overlay: React.ReactNode;
  openOverlay: OpenOverlay;
} {
  const [opening, setOpening] = useState<{
    id: number;
    request: OverlayRequest;
  } | null>(null);
  const [lastClosedId, setLastClosedId] = useState(0);

  const openOverlay = useCallback<OpenOverlay>(request => {
    // A sheet does not avoid a keyboard that was open before it mounted.
    Keyboard.dismiss();
    setOpening(previous => ({id: (previous?.id ?? 0) + 1, request}));
  }, []);

  const overlay = opening && (
    <SettingsOverlay
      key={opening.id}
      request={opening.request}
      isVisible={opening.id > lastClosedId}
      onClose={() => setLastClosedId(id => Math.max(id, opening.id))}
    />
  );
  return {overlay, openOverlay};
}
