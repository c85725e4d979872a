import type { SearchResult } from '@aforesaid/contract';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type RefCallback, type RefObject } from 'react';
import type { TextInput, View } from 'react-native';
import type { TabParams } from '../../navigation/routes';
import type { KeyPress } from '../../platform/platform';
import { useServices } from '../../services';
import { useIsWide } from '../../ui';

/** Knows the rendered results, and which of them has the keyboard's focus. */
export interface ResultFocus {
  focusedId: string | undefined;
  /** False if that result isn't rendered. */
  moveTo(id: string | undefined): boolean;
  propsFor(id: string): { ref: RefCallback<View>; onFocus(): void; onBlur(): void };
}

function createResultFocus(): ResultFocus {
  const views = new Map<string | undefined, View>();
  const focus: ResultFocus = {
    focusedId: undefined,
    moveTo(id) {
      views.get(id)?.focus();
      return views.has(id);
    },
    propsFor: id => ({
      ref: view => void (view ? views.set(id, view) : views.delete(id)),
      onFocus: () => (focus.focusedId = id),
      onBlur: () => (focus.focusedId = undefined),
    }),
  };
  return focus;
}

interface SearchKeysOptions {
  inputRef: RefObject<TextInput | null>;
  results: SearchResult[];
  openId: string | undefined;
}

/**
 * `/` goes to the query field and the arrows walk the results. They move the real focus, so Enter,
 * scrolling into view and screen readers need nothing more.
 */
export function useSearchKeys({ inputRef, results, openId }: SearchKeysOptions): ResultFocus {
  const { desktop } = useServices().platform;
  const navigation = useNavigation<NavigationProp<TabParams>>();
  const isWide = useIsWide();
  const [resultFocus] = useState(createResultFocus);

  function goToField(): void {
    navigation.navigate('SearchTab');
    inputRef.current?.focus();
    // From another tab, the field can take the focus only once it is on screen again.
    requestAnimationFrame(() => inputRef.current?.focus());
  }

  function walk(step: 1 | -1, focus: KeyPress['focus']): boolean {
    const ids = results.map(result => result.conversationId);
    const index = focus === 'control' ? ids.indexOf(resultFocus.focusedId ?? '') : -1;
    if (index >= 0) {
      if (index + step < 0) inputRef.current?.focus();
      else resultFocus.moveTo(ids[index + step]);
      return true;
    }
    // Outside the field and the list, the arrows scroll the open conversation.
    if (step < 0 || (openId && focus !== 'text-field')) return false;
    return resultFocus.moveTo(openId) || resultFocus.moveTo(ids[0]);
  }

  const onKeyPress = useEffectEvent(({ key, focus }: KeyPress): boolean => {
    if (!isWide && openId) return false;
    if (key === '/' && focus !== 'text-field') {
      goToField();
      return true;
    }
    if (!navigation.getParent()?.isFocused()) return false;
    return (key === 'ArrowDown' && walk(1, focus)) || (key === 'ArrowUp' && walk(-1, focus));
  });

  useEffect(() => desktop?.onKeyPress(press => onKeyPress(press)), [desktop]);

  return resultFocus;
}
