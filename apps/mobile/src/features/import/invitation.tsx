import { SOURCE_LABELS } from '@aforesaid/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  CARD_PADDING,
  Icon,
  IconTile,
  makeStyles,
  Note,
  RADIUS,
  Text,
  TOUCH_TARGET,
  Touchable,
  typography,
  useColors,
} from '../../ui';
import { EXPORT_GUIDES } from './export-guides';
import type { ExportSource } from './run-import';

interface InvitationProps {
  source: ExportSource;
  busy: boolean;
  disabled: boolean;
  onPress(): void;
}

/** An idle card's face. One button can't hold another, so the picker lies behind the words. */
export function Invitation({ source, busy, disabled, onPress }: InvitationProps): ReactElement {
  const styles = useStyles();
  const { muted } = useColors();
  const { glyph, fileTypes } = EXPORT_GUIDES[source];
  const [showsSteps, setShowsSteps] = useState(false);
  const picture = [styles.face, disabled && styles.dimmed];
  return (
    <>
      <View style={styles.line}>
        <Touchable
          aria-label={`Import from ${SOURCE_LABELS[source]}`}
          disabled={disabled}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        >
          {({ pressed }) => pressed && <View style={styles.pressed} />}
        </Touchable>
        <View style={picture}>
          <IconTile glyph={glyph} color={source} />
        </View>
        <View style={styles.words}>
          <View aria-hidden style={styles.face}>
            <Text variant="strong" color={disabled ? 'muted' : 'text'}>
              {SOURCE_LABELS[source]}
            </Text>
          </View>
          <View style={styles.details}>
            <View style={styles.face}>
              <Note>{fileTypes} ·</Note>
            </View>
            <Touchable
              aria-expanded={showsSteps}
              onPress={() => setShowsSteps(!showsSteps)}
              style={styles.help}
            >
              <Text variant="detail" color="primary">
                How to export
              </Text>
            </Touchable>
          </View>
        </View>
        <View style={picture}>
          {busy ? (
            <ActivityIndicator aria-hidden color={muted} />
          ) : (
            <Icon glyph={Plus} color="muted" />
          )}
        </View>
      </View>
      {showsSteps && <ExportSteps source={source} />}
    </>
  );
}

function ExportSteps({ source }: { source: ExportSource }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.steps}>
      {EXPORT_GUIDES[source].steps.map((step, index) => (
        <View key={step} role="listitem" style={styles.step}>
          <Text variant="label" color={source}>
            {index + 1}
          </Text>
          <Text variant="detail" style={styles.stepText}>
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

// The link grows to thumb size downwards only, which leaves the middle of the card to the picker.
const HELP_REACH = TOUCH_TARGET - typography.detail.lineHeight;

const useStyles = makeStyles(colors => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    margin: -CARD_PADDING,
    padding: CARD_PADDING,
  },
  pressed: { flex: 1, borderRadius: RADIUS.card, backgroundColor: colors.raised },
  face: { pointerEvents: 'none' },
  dimmed: { opacity: 0.45 },
  words: { flex: 1, pointerEvents: 'box-none' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, pointerEvents: 'box-none' },
  help: { paddingBottom: HELP_REACH, marginBottom: -HELP_REACH },
  steps: { gap: 6, paddingTop: 12, borderTopWidth: 1, borderColor: colors.border },
  step: { flexDirection: 'row', gap: 10 },
  stepText: { flex: 1 },
}));
