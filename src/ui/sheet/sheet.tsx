import { BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, useWindowDimensions } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IsOnSurfaceContext } from '../surface-context';
import { ANIMATION_DURATION_MS, spacing } from '../tokens';
import { SheetBackdrop } from './sheet-backdrop';
import { SheetBackground } from './sheet-background';
import { SheetContext, type CloseGuard, type SheetController } from './sheet-context';
import { AccessibilityScope, useSheetRegistration } from './sheet-host';

const ESTIMATED_CONTENT_HEIGHT = 420;
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetProps extends PropsWithChildren {
  /** Called after the closing animation. The parent then unmounts the sheet. */
  onClosed: () => void;
}

/**
 * A bottom sheet that opens on mount. Its content renders a SheetLayout. Keep form state inside
 * the content: children pass through a portal one render late, which disturbs a controlled input.
 */
export function Sheet({ onClosed, children }: SheetProps): ReactNode {
  const modalRef = useRef<BottomSheetModal>(null);
  const closeGuardRef = useRef<CloseGuard>(undefined);
  const [isGuarded, setIsGuarded] = useState(false);
  const [contentHeight, setContentHeight] = useState(ESTIMATED_CONTENT_HEIGHT);
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const height = Math.min(contentHeight, useWindowDimensions().height - topInset);
  const snapPoints = useMemo(() => [height], [height]);
  const isCovered = useSheetRegistration();

  const controller = useMemo((): SheetController => {
    function closeSheet(): void {
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
    async function closeIfAllowed(): Promise<void> {
      if (!closeGuardRef.current || (await closeGuardRef.current())) closeSheet();
    }
    function setCloseGuard(guard: CloseGuard | undefined): void {
      closeGuardRef.current = guard;
      setIsGuarded(guard !== undefined);
    }
    return {
      closeSheet,
      requestClose: () => void closeIfAllowed(),
      setCloseGuard,
      setContentHeight,
    };
  }, []);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      controller.requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [controller]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop {...props} onPress={controller.requestClose} />
    ),
    [controller],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // The defaults present the whole sheet to VoiceOver as one adjustable element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      // Dynamic sizing measures only the scroll view, without the pinned header and footer.
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      topInset={topInset}
      enablePanDownToClose={!isGuarded}

      keyboardBlurBehavior="restore"
      stackBehavior="push"
      onDismiss={onClosed}
    >
      <SheetContext value={controller}>
        <IsOnSurfaceContext value>
          <AccessibilityScope isHidden={isCovered}>{children}</AccessibilityScope>
        </IsOnSurfaceContext>
      </SheetContext>
    </BottomSheetModal>
  );
}
