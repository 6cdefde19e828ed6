import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const MOST_PINNED_SCALE = 1.3;

const MostScale = createContext<number | undefined>(undefined);

export function useMostTextScale(): number | undefined {
  return use(MostScale);
}

/** A bar that does not scroll. Its text grows less, or on a small phone it would fill the screen. */
export function Pinned({ children, ...props }: ViewProps): ReactElement {
  return (
    <View {...props}>
      <MostScale value={MOST_PINNED_SCALE}>{children}</MostScale>
    </View>
  );
}

/** What opens from a bar has the whole screen again. */
export function Unpinned({ children }: { children: ReactNode }): ReactElement {
  return <MostScale value={undefined}>{children}</MostScale>;
}
