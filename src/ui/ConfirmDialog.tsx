import React, {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {radius, shadows, space} from '../design/tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';
import {ErrorText} from './ErrorText';
import {Overlay} from './Overlay';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  /** The reason why the confirmed action failed. */
  error?: string | null;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A centred question that precedes a destructive action. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  error = null,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): React.JSX.Element {
  // A double tap on the opening control must not reach the confirm button.
  const [isPresented, setIsPresented] = useState(false);
  return (
    <Overlay
      isVisible={isVisible}
      onPresentedChange={setIsPresented}
      onClose={onCancel}
      transition="fade">
      <View style={styles.container}>
        <Card
          role="alertdialog"
          aria-modal
          aria-label={title}
          style={styles.card}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading" style={styles.text}>
              {title}
            </AppText>
            <AppText color="textSecondary" style={styles.text}>
              {message}
            </AppText>
          </ScrollView>
          {error !== null && <ErrorText message={error} />}
          <View style={styles.actions}>
            <Button label="Cancel" onPress={onCancel} style={styles.action} />
            <Button
              label={confirmLabel}
              variant="danger"
              isDisabled={!isPresented || !isVisible}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.sheet,
    boxShadow: shadows.floating,
  },
  content: {gap: space.sm},
  text: {textAlign: 'center'},
  actions: {flexDirection: 'row', gap: space.sm},
  action: {flex: 1},
});
