import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SheetIdsContext = createContext<string[]>([]);
const RegisterSheetContext = createContext<((sheetId: string) => () => void) | undefined>(
  undefined,
);

export function AccessibilityScope({
  isHidden,
  children,
}: PropsWithChildren<{ isHidden: boolean }>): ReactNode {
  return (
    <View aria-hidden={isHidden} collapsable={false} style={styles.scope}>
      {children}
    </View>
  );
}

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({
  onSheetOpen,
  children,
}: PropsWithChildren<{ onSheetOpen: () => void }>): ReactNode {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const registerSheet = useCallback(
    (sheetId: string) => {
      onSheetOpen();
      setSheetIds((ids) => [...ids, sheetId]);
      return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
    },
    [onSheetOpen],
  );
  return (
    <RegisterSheetContext value={registerSheet}>
      <SheetIdsContext value={sheetIds}>
        <BottomSheetModalProvider>
          <AccessibilityScope isHidden={sheetIds.length > 0}>{children}</AccessibilityScope>
        </BottomSheetModalProvider>
      </SheetIdsContext>
    </RegisterSheetContext>
  );
}

/** Registers the calling sheet as open. Returns whether a later sheet covers it. */
export function useSheetRegistration(): boolean {
  const sheetId = useId();
  const registerSheet = use(RegisterSheetContext);
  useEffect(() => registerSheet?.(sheetId), [sheetId, registerSheet]);
  return use(SheetIdsContext).slice(0, -1).includes(sheetId);
}

const styles = StyleSheet.create({
  scope: { flex: 1 },
});
