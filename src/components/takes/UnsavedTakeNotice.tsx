import React from 'react';
import {useTakes} from '../../hooks/useStores';
import {Button} from '../../ui/Button';
import {NoticeCard} from '../../ui/NoticeCard';

/** Leads back to a take whose name sheet was closed while it could not be saved. */
export function UnsavedTakeNotice(): React.JSX.Element | null {
  const errorMessage = useTakes(state =>
    state.isPostponed ? state.pendingTakes.at(0)?.errorMessage : null,
  );
  const resumeTakes = useTakes(state => state.resumeTakes);
  if (!errorMessage) {
    return null;
  }
  return (
    <NoticeCard
      tone="danger"
      title="A take is not saved yet"
      message={errorMessage}
      actions={
        <Button label="Try again" variant="primary" onPress={resumeTakes} />
      }
    />
  );
}
