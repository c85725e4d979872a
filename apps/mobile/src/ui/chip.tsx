import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { makeStyles, RADIUS } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'style'> {
  label: string;
  selected?: boolean;
  leading?: Glyph;
  trailing?: Glyph;
  /** Adds a cross, which is a control of its own. */
  clear?: { label: string; onPress(): void };
}

export function Chip({
  label,
  selected,
  leading,
  trailing,
  clear,
  ...rest
}: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'text';
  return (
    <View style={styles.chip}>
      <View style={[styles.pill, selected && styles.selected]} />
      <Touchable {...rest} style={[styles.content, clear && styles.beforeCross]}>
        {leading && <Icon glyph={leading} color={ink} size={14} />}
        <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailing && <Icon glyph={trailing} color={ink} size={14} />}
      </Touchable>
      {clear && <IconButton {...clear} glyph={X} color={ink} size={14} style={styles.cross} />}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  chip: { flexDirection: 'row', maxWidth: 260 },
  // Drawn behind the controls, so that they can be taller than the pill.
  pill: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    paddingHorizontal: 13,
    paddingVertical: 10,
  },
  beforeCross: { paddingEnd: 0 },
  cross: { marginStart: -8 },
  label: { flexShrink: 1 },
}));
