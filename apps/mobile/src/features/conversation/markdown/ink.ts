import { createContext } from 'react';
import type { ColorName } from '../../../ui';

/** The colours that can be read on a bubble. */
export interface Ink {
  text: ColorName;
  link: ColorName;
}

export const PLAIN_INK: Ink = { text: 'text', link: 'primary' };
export const PROMPT_INK: Ink = { text: 'onPrimary', link: 'onPrimary' };

export const InkContext = createContext(PLAIN_INK);
