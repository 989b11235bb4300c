import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SheetIdsContext = createContext<string[]>([]);
const SetSheetIdsContext = createContext<Dispatch<SetStateAction<string[]>> | undefined>(undefined);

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
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  return (
    <SetSheetIdsContext value={setSheetIds}>
      <SheetIdsContext value={sheetIds}>
        <BottomSheetModalProvider>
          <AccessibilityScope isHidden={sheetIds.length > 0}>{children}</AccessibilityScope>
        </BottomSheetModalProvider>
      </SheetIdsContext>
    </SetSheetIdsContext>
  );
}

/** Registers the calling sheet as open. Returns whether a later sheet covers it. */
export function useSheetRegistration(): boolean {
  const sheetId = useId();
  const setSheetIds = use(SetSheetIdsContext);
  useEffect(() => {
    setSheetIds?.((sheetIds) => [...sheetIds, sheetId]);
    return () => setSheetIds?.((sheetIds) => sheetIds.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return use(SheetIdsContext).slice(0, -1).includes(sheetId);
}

const styles = StyleSheet.create({
  scope: { flex: 1 },
});
