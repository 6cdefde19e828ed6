/** Primitives take their colours from the surface that they stand on: white paper or black. */

import { createContext, use, type ReactElement, type ReactNode } from 'react';

import { color } from '@/lib/tokens';

const light = {
  page: color.page,
  primary: color.ink,
  secondary: color.secondary,
  danger: color.danger,
  inverse: color.onDark,
  field: color.field,
  disabled: color.disabled,
  hairline: color.hairline,
  outline: color.outline,
};

type Palette = Record<keyof typeof light, string>;
export type Tone = 'primary' | 'secondary' | 'danger' | 'inverse';

export const palettes: Record<'light' | 'dark', Palette> = {
  light,
  dark: {
    page: color.darkPage,
    primary: color.onDark,
    secondary: color.secondaryOnDark,
    danger: color.dangerOnDark,
    inverse: color.ink,
    field: color.darkSurface,
    disabled: color.darkSurface,
    hairline: color.hairlineOnDark,
    outline: color.outlineOnDark,
  },
};

const PaletteContext = createContext(palettes.light);

export function usePalette(): Palette {
  return use(PaletteContext);
}

export function Surface({ dark, children }: { dark: boolean; children: ReactNode }): ReactElement {
  return <PaletteContext value={dark ? palettes.dark : palettes.light}>{children}</PaletteContext>;
}
