import ChevronDown from 'lucide-react-native/icons/chevron-down';
import React, {useEffect, useState} from 'react';
import {Keyboard, Platform, StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from '../../design/theme';
import {maxFontScales, radius, shadows, space} from '../../design/tokens';
import {useEngineStatus, useSettings} from '../../hooks/useStores';
import {AppText} from '../../ui/AppText';
import {ErrorText} from '../../ui/ErrorText';
import {Touchable} from '../../ui/Touchable';
import {BPM_RANGE_MESSAGE, formatBpm, parseBpm} from './bpmText';

const ERROR_DURATION_MS = 5000;
/** These fit "300" and "299.99" at the largest font scale. */
const INPUT_WIDTH = 48;
const WIDE_INPUT_WIDTH = 74;

/** The standalone tempo. Its unit is the button that opens the tempo sheet. */
export function BpmField({
  onOpenTempo,
}: {
  onOpenTempo: () => void;
}): React.JSX.Element {
  const {colors, typography, controlHeight, isDark} = useTheme();
  const standaloneBpm = useSettings(state => state.effect.standaloneBpm);
  const updateEffect = useSettings(state => state.updateEffect);
  const isMidiClockLocked = useEngineStatus(state => state.isMidiClockLocked);
  const [draftText, setDraftText] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [hasError, setHasError] = useState(false);

  useEffect(() => {
    if (!hasError) {
      return undefined;
    }
    const timer = setTimeout(() => setHasError(false), ERROR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasError]);

  // Android's Back hides the keyboard without the blur that applies `draftText`.
  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = Keyboard.addListener(
      'keyboardDidHide',
      Keyboard.dismiss,
    );
    return () => subscription.remove();
  }, [isFocused]);

  function handleChangeText(text: string): void {
    setDraftText(text);
    setHasError(false);
  }

  function handleBlur(): void {
    setIsFocused(false);
    if (draftText === null) {
      return;
    }
    const bpm = parseBpm(draftText);
    if (bpm !== null) {
      updateEffect({standaloneBpm: bpm});
    }
    setHasError(bpm === null);
    setDraftText(null);
  }

  const {fontFamily, fontSize} = typography.bodyStrong;
  const value = isMidiClockLocked
    ? 'MIDI'
    : draftText ?? formatBpm(standaloneBpm);
  const width = value.length > 3 ? WIDE_INPUT_WIDTH : INPUT_WIDTH;
  return (
    <View
      style={[
        styles.field,
        {
          backgroundColor: colors.control,
          height: controlHeight,
          outlineColor: hasError ? colors.danger : colors.action,
        },
        (isFocused || hasError) && styles.outlined,
      ]}>
      <TextInput
        aria-label="BPM"
        aria-invalid={hasError}
        value={value}
        readOnly={isMidiClockLocked}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        inputMode="decimal"
        returnKeyType="done"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        selectTextOnFocus
        disableFullscreenUI
        maxFontSizeMultiplier={maxFontScales.control}
        style={[
          styles.input,
          {width, fontFamily, fontSize, color: colors.text},
        ]}
      />
      <Touchable
        label="Tempo"
        hint="Tap tempo, downbeat, nudge and MIDI clock."
        onPress={onOpenTempo}
        style={styles.unit}>
        <AppText variant="control" color="textSecondary">
          BPM
        </AppText>
        <ChevronDown size={14} color={colors.textSecondary} />
      </Touchable>
      {hasError && (
        <View style={[styles.errorAnchor, {top: controlHeight + space.sm}]}>
          <View style={[styles.error, {backgroundColor: colors.dangerFill}]}>
            <ErrorText message={BPM_RANGE_MESSAGE} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {flexDirection: 'row', borderRadius: radius.pill},
  outlined: {outlineStyle: 'solid', outlineWidth: 1.5},
  input: {
    padding: 0,
    paddingLeft: space.sm,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingRight: 10,
    borderRadius: radius.pill,
  },
  errorAnchor: {
    position: 'absolute',
    right: 0,
    width: 252,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  error: {
    padding: space.md,
    borderRadius: radius.field,
    boxShadow: shadows.floating,
  },
});
