import Archive from 'lucide-react-native/icons/archive';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSession } from '../../api/session-provider';
import { Button, IconTile, Logo, makeStyles, Text, useIsWide } from '../../ui';
import { SignInSheet } from './sign-in-sheet';

const PROMISES = [
  { glyph: Archive, text: 'ChatGPT, Claude, Gemini and local models' },
  { glyph: Search, text: 'Find the exact message, in any language' },
  { glyph: Lock, text: 'Yours alone, and yours to erase' },
];

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const session = useSession();
  const expiredUser = session.status === 'signed-out' ? session.expiredUser : null;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.column} alwaysBounceVertical={false}>
        <View style={[styles.pitch, !isWide && styles.fills]}>
          <Logo size={72} />
          <Text role="heading" variant="display">
            Aforesaid
          </Text>
          <Text color="muted" style={styles.purpose}>
            Every AI conversation you have had, in one private place you can search.
          </Text>
          {PROMISES.map(({ glyph, text }) => (
            <View key={text} style={styles.promise}>
              <IconTile glyph={glyph} size={36} />
              <Text style={styles.promiseText}>{text}</Text>
            </View>
          ))}
        </View>
        <View style={styles.action}>
          {expiredUser && (
            <Text role="alert" variant="detail" color="muted" style={styles.centred}>
              Your session has ended. Sign in to pick up where you left off.
            </Text>
          )}
          <Button label="Sign in" onPress={() => setIsSheetOpen(true)} />
        </View>
      </ScrollView>
      {isSheetOpen && (
        <SignInSheet initialEmail={expiredUser?.email} onClose={() => setIsSheetOpen(false)} />
      )}
    </SafeAreaView>
  );
}

const useStyles = makeStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    padding: 28,
    gap: 36,
  },
  pitch: { justifyContent: 'center', gap: 14 },
  fills: { flexGrow: 1 },
  purpose: { fontSize: 17, lineHeight: 26, marginBottom: 12 },
  promise: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  promiseText: { flex: 1, fontSize: 14, lineHeight: 20 },
  action: { gap: 12 },
  centred: { textAlign: 'center' },
}));
