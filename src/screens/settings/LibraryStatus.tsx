import React from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useTheme} from '../../design/theme';
import {accents, radius, space} from '../../design/tokens';
import {useServices} from '../../hooks/useStores';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {NoticeCard} from '../../ui/NoticeCard';
import {SectionTitle} from '../../ui/Section';
import {UnreadableFilesNotice} from './UnreadableFilesNotice';

/** The list's title, followed by its loading, error and empty states. */
export function LibraryStatus({
  isEmpty,
}: {
  isEmpty: boolean;
}): React.JSX.Element {
  const {colors} = useTheme();
  const {library, sync} = useServices();
  const {isLoaded, loadError, unreadableFiles} = useStore(library.state);
  const skippedFiles = useStore(sync.state, state => state.skippedFiles);

  return (
    <View style={styles.container}>
      <SectionTitle title="Recordings" />
      {loadError !== null && (
        <NoticeCard
          tone="danger"
          title="Recordings could not be loaded"
          message={loadError}
          actions={
            <Button
              label="Try again"
              variant="primary"
              onPress={() => library.loadRecordings()}
            />
          }
        />
      )}
      {unreadableFiles.length > 0 && (
        <UnreadableFilesNotice
          files={unreadableFiles}
          location="on this device"
        />
      )}
      {skippedFiles.length > 0 && (
        <UnreadableFilesNotice
          files={skippedFiles}
          location={`in ${sync.providerName}`}
        />
      )}
      {loadError === null && !isLoaded && (
        <Card style={styles.card}>
          <ActivityIndicator
            aria-label="Loading"
            color={colors.textSecondary}
          />
          <AppText color="textSecondary">Loading recordings…</AppText>
        </Card>
      )}
      {loadError === null && isLoaded && isEmpty && (
        <Card style={styles.card}>
          <View
            style={[styles.recordSymbol, {backgroundColor: colors.capsule}]}>
            <View style={styles.recordDot} />
          </View>
          <AppText color="textSecondary" style={styles.message}>
            No recordings yet — press Record on the pad.
          </AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: space.sm, paddingBottom: space.sm},
  card: {
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xxl,
  },
  message: {textAlign: 'center'},
  recordSymbol: {padding: 13, borderRadius: radius.pill},
  recordDot: {
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    backgroundColor: accents.record,
  },
});
