import React, {useState} from 'react';
import type {UnreadableFile} from '../../services/library/recordingLibrary';
import {Button} from '../../ui/Button';
import {NoticeCard} from '../../ui/NoticeCard';

const COLLAPSED_FILE_COUNT = 5;

interface UnreadableFilesNoticeProps {
  files: readonly UnreadableFile[];
  /** Completes the title, such as "on this device". */
  location: string;
}

/** Names the files that could not be read, each with its reason. */
export function UnreadableFilesNotice({
  files,
  location,
}: UnreadableFilesNoticeProps): React.JSX.Element {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFiles = isExpanded
    ? files
    : files.slice(0, COLLAPSED_FILE_COUNT);
  const fileCount = files.length === 1 ? '1 file' : `${files.length} files`;
  return (
    <NoticeCard
      title={`Skipped ${fileCount} ${location}`}
      message={visibleFiles
        .map(({fileName, reason}) => `${fileName}: ${reason}`)
        .join('\n')}
      actions={
        visibleFiles.length < files.length && (
          <Button
            label="Show all"
            variant="primary"
            onPress={() => setIsExpanded(true)}
          />
        )
      }
    />
  );
}
