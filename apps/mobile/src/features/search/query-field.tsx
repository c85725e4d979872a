import { LIMITS } from '@aforesaid/contract';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactElement, type RefObject } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';
import {
  FONTS,
  Icon,
  IconButton,
  makeStyles,
  RADIUS,
  TOUCH_TARGET,
  useColors,
  useIsWide,
} from '../../ui';

const DEBOUNCE_MS = 300;

interface QueryFieldProps {
  query: string;
  isSearching: boolean;
  onSearch(query: string): void;
  inputRef: RefObject<TextInput | null>;
}

/** Holds the typed text itself, so that a keystroke redraws nothing else. */
export function QueryField({
  query,
  isSearching,
  onSearch,
  inputRef,
}: QueryFieldProps): ReactElement {
  const styles = useStyles();
  const { muted } = useColors();
  const isWide = useIsWide();
  const [hasFocus, setHasFocus] = useState(false);
  const [text, setText] = useState(query);
  const [sent, setSent] = useState(query);

  // The route echoes a query late. Only one from elsewhere may replace what was typed since.
  const follow = useEffectEvent((next: string) => {
    if (next !== sent) setText(next);
    setSent(next);
  });
  useEffect(() => follow(query), [query]);

  function search(typed: string): void {
    const next = typed.trim();
    if (next === sent) return;
    setSent(next);
    onSearch(next);
  }

  const onPause = useEffectEvent(search);
  useEffect(() => {
    const timer = setTimeout(() => onPause(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  function clear(): void {
    setText('');
    search('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, hasFocus && styles.focused]}>
      {isSearching ? (
        <ActivityIndicator aria-label="Searching" color={muted} />
      ) : (
        <Icon glyph={Search} color="muted" />
      )}
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="Search conversations"
        placeholder="Search your conversations"
        placeholderTextColor={muted}
        value={text}
        maxLength={LIMITS.queryCharacters}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        blurOnSubmit={!isWide}
        onChangeText={setText}
        onSubmitEditing={() => search(text)}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton label="Clear search" glyph={X} color="muted" size={20} onPress={clear} />
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    color: colors.text,
    fontFamily: FONTS.text,
    // Safari on a phone zooms the page in on any smaller field.
    fontSize: 16,
  },
}));
