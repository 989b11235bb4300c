import { useFocusEffect } from 'expo-router';
import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

interface Footer {
  height: number;
}

const FooterHeightContext = createContext(0);
const RegisterFooterContext = createContext<((footer: Footer) => () => void) | undefined>(
  undefined,
);

/** Tracks the pinned footer of the focused screen, so that a toast can stay above it. */
export function FooterHeightProvider({ children }: PropsWithChildren): ReactNode {
  const [focusedFooter, setFocusedFooter] = useState<Footer>();
  const registerFooter = useCallback((footer: Footer) => {
    setFocusedFooter(footer);
    return () =>
      setFocusedFooter((currentFooter) => (currentFooter === footer ? undefined : currentFooter));
  }, []);
  return (
    <RegisterFooterContext value={registerFooter}>
      <FooterHeightContext value={focusedFooter?.height ?? 0}>{children}</FooterHeightContext>
    </RegisterFooterContext>
  );
}

export function useFooterRegistration(height: number): void {
  const registerFooter = use(RegisterFooterContext);
  useFocusEffect(useCallback(() => registerFooter?.({ height }), [registerFooter, height]));
}

/** Returns 0 if the focused screen has no footer. */
export function useFooterHeight(): number {
  return use(FooterHeightContext);
}
