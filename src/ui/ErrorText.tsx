import React from 'react';
import {AppText} from './AppText';
import {useAnnouncement} from './useAnnouncement';

/** The reason why an input or an action was refused. */
export function ErrorText({message}: {message: string}): React.JSX.Element {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
