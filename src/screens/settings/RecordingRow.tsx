import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import React, {memo, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../design/tokens';
import {useRecordings} from '../../hooks/useStores';
import type {ListedRecording} from '../../stores/recordingList';
import {Badge} from '../../ui/Badge';
import type {ButtonProps} from '../../ui/Button';
import {ButtonRow} from '../../ui/ButtonRow';
import {IconButton} from '../../ui/IconButton';
import {NoticeCard} from '../../ui/NoticeCard';
import {useRootSize} from '../../ui/RootSize';
import {ScrollIntoView} from '../../ui/ScrollIntoView';
import {RecordingOption} from './RecordingOption';
import {RenameForm} from './RenameForm';
import {SyncBadge} from './SyncBadge';
import {useErrorToast} from './useErrorToast';
import type {OpenOverlay} from './useSettingsOverlay';

/** Below this width the badge moves above the actions button, to leave room for the name. */
const NARROW_WINDOW_WIDTH = 360;

const CONFLICT_EXPLANATION =
  'Two devices changed the same recording, and this is the older version. Select or rename it to keep it, or delete it.';

/** The extra content that one row of the list shows. */
export interface RowPanel {
  recordingId: string;
  kind: 'actions' | 'rename' | 'explanation';
}

interface RecordingRowProps {
  recording: ListedRecording;
  panelKind: RowPanel['kind'] | null;
  setPanel: React.Dispatch<React.SetStateAction<RowPanel | null>>;
  openOverlay: OpenOverlay;
}

function UnmemoizedRecordingRow({
  recording,
  panelKind,
  setPanel,
  openOverlay,
}: RecordingRowProps): React.JSX.Element {
  const {id, name, syncState, syncError} = recording;
  const addToLibrary = useRecordings(state => state.addToLibrary);
  const showError = useErrorToast();
  const isNarrow = useRootSize().width < NARROW_WINDOW_WIDTH;

  // A row that is virtualised away closes its panel; remounting it would scroll the list.
  useEffect(
    () => () => setPanel(panel => (panel?.recordingId === id ? null : panel)),
    [id, setPanel],
  );

  function togglePanel(kind: RowPanel['kind']): void {
    setPanel(kind === panelKind ? null : {recordingId: id, kind});
  }

  const deleteAction: ButtonProps = {
    label: 'Delete',
    variant: 'danger',
    onPress: () => openOverlay({kind: 'delete', recording}),
  };

  if (syncState === 'project') {
    const addAction = {
      label: 'Add to library',
      onPress: () => addToLibrary(id).catch(showError),
    };
    return (
      <>
        <View style={[styles.summary, styles.projectSummary]}>
          <RecordingOption recording={recording}>
            <Badge text="In this project" tone="info" />
          </RecordingOption>
        </View>
        <ButtonRow buttons={[addAction, deleteAction]} />
      </>
    );
  }

  if (panelKind === 'rename') {
    return <RenameForm recording={recording} onClose={() => setPanel(null)} />;
  }

  const isConflict = syncState === 'conflict';
  const explanation = isConflict ? CONFLICT_EXPLANATION : syncError;
  const actions = [
    {label: 'Rename', onPress: () => togglePanel('rename')},
    {
      label: 'Assign MIDI',
      onPress: () => openOverlay({kind: 'assignMidi', recording}),
    },
    deleteAction,
  ];

  return (
    <>
      <View style={styles.summary}>
        <RecordingOption recording={recording} />
        <View style={isNarrow ? styles.stackedControls : styles.summary}>
          <SyncBadge
            syncState={syncState}
            isExplained={panelKind === 'explanation'}
            onToggleExplanation={
              explanation === null ? null : () => togglePanel('explanation')
            }
          />
          <IconButton
            label={`Actions for ${name}`}
            icon={panelKind === 'actions' ? ChevronUp : Ellipsis}
            variant="plain"
            isExpanded={panelKind === 'actions'}
            onPress={() => togglePanel('actions')}
          />
        </View>
      </View>
      {panelKind === 'actions' && (
        <ScrollIntoView>
          <ButtonRow buttons={actions} />
        </ScrollIntoView>
      )}
      {panelKind === 'explanation' && explanation !== null && (
        <ScrollIntoView>
          <NoticeCard
            tone={isConflict ? 'warning' : 'danger'}
            title={isConflict ? 'Kept as a copy' : 'Not synced'}
            message={explanation}
            style={styles.explanation}
          />
        </ScrollIntoView>
      )}
    </>
  );
}

/** One recording in the list, with its badge and its actions. */
export const RecordingRow = memo(UnmemoizedRecordingRow);

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center'},
  projectSummary: {paddingRight: space.md},
  stackedControls: {
    alignItems: 'center',
    minWidth: 76,
    paddingTop: space.md,
    paddingRight: space.sm,
  },
  explanation: {marginHorizontal: space.sm, marginBottom: space.sm},
});
