import React from 'react';
import {AppText} from './AppText';
import {ScrollIntoView} from './ScrollIntoView';
import {useAnnouncement} from './useAnnouncement';

/** The reason why an input or an action was refused. */
export function ErrorText({message}: {message: string}): React.JSX.Element {
  useAnnouncement(message);
  return (
    <ScrollIntoView>
      <AppText role="alert" variant="caption" color="danger">
        {message}
      </AppText>
    </ScrollIntoView>
  );
}
