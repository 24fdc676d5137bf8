import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import React, {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../design/tokens';
import {useRecordings} from '../../hooks/useStores';
import type {ListedRecording} from '../../stores/recordingList';
import type {ButtonProps} from '../../ui/Button';
import {ButtonRow} from '../../ui/ButtonRow';
import {CardSegment} from '../../ui/CardSegment';
import {IconButton} from '../../ui/IconButton';
import {NoticeCard} from '../../ui/NoticeCard';
import {ScrollIntoView} from '../../ui/ScrollIntoView';
import {RecordingOption} from './RecordingOption';
import {RenameForm} from './RenameForm';
import {getBadgeExplanation, SyncBadge} from './SyncBadge';
import {useErrorToast} from './useErrorToast';
import type {OpenOverlay} from './useSettingsOverlay';

/** The extra content that one row of the list shows. */
export interface RowPanel {
  recordingId: string;
  kind: 'actions' | 'rename' | 'explanation';
}

interface RecordingRowProps {
  recording: ListedRecording;
  isFirst: boolean;
  isLast: boolean;
  panelKind: RowPanel['kind'] | null;
  setPanel: (panel: RowPanel | null) => void;
  openOverlay: OpenOverlay;
}

function RowContent({
  recording,
  panelKind,
  setPanel,
  openOverlay,
}: Omit<RecordingRowProps, 'isFirst' | 'isLast'>): React.JSX.Element {
  const addToLibrary = useRecordings(state => state.addToLibrary);
  const showError = useErrorToast();
  const isProjectCopy = recording.syncState === 'project';
  const isConflict = recording.syncState === 'conflict';
  const explanation = getBadgeExplanation(recording);

  function togglePanel(kind: RowPanel['kind']): void {
    setPanel(kind === panelKind ? null : {recordingId: recording.id, kind});
  }

  if (panelKind === 'rename') {
    return <RenameForm recording={recording} onClose={() => setPanel(null)} />;
  }

  const deleteAction: ButtonProps = {
    label: 'Delete',
    variant: 'danger',
    onPress: () => openOverlay({kind: 'delete', recording}),
  };
  const libraryActions = [
    {label: 'Rename', onPress: () => togglePanel('rename')},
    {
      label: 'Assign MIDI',
      onPress: () => openOverlay({kind: 'assignMidi', recording}),
    },
    deleteAction,
  ];
  const projectActions = [
    {
      label: 'Add to library',
      onPress: () => addToLibrary(recording.id).catch(showError),
    },
    deleteAction,
  ];

  return (
    <>
      <View style={[styles.summary, isProjectCopy && styles.projectSummary]}>
        <RecordingOption recording={recording} />
        <SyncBadge
          recording={recording}
          isExplained={panelKind === 'explanation'}
          onToggleExplanation={() => togglePanel('explanation')}
        />
        {!isProjectCopy && (
          <IconButton
            label={`Actions for ${recording.name}`}
            icon={panelKind === 'actions' ? ChevronUp : Ellipsis}
            variant="plain"
            isExpanded={panelKind === 'actions'}
            onPress={() => togglePanel('actions')}
          />
        )}
      </View>
      {isProjectCopy && <ButtonRow buttons={projectActions} />}
      {!isProjectCopy && panelKind === 'actions' && (
        <ScrollIntoView>
          <ButtonRow buttons={libraryActions} />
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

function UnmemoizedRecordingRow({
  isFirst,
  isLast,
  ...contentProps
}: RecordingRowProps): React.JSX.Element {
  return (
    <CardSegment testID="recording-row" isFirst={isFirst} isLast={isLast}>
      <RowContent {...contentProps} />
    </CardSegment>
  );
}

/** One recording in the list, with its badge and its actions. */
export const RecordingRow = memo(UnmemoizedRecordingRow);

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center'},
  projectSummary: {paddingRight: space.lg},
  explanation: {marginHorizontal: space.sm, marginBottom: space.sm},
});
