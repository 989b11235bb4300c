import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useStores } from '../../stores/store-context';
import { announceMessage } from '../../ui/announce-message';
import { useFooterHeight } from '../../ui/screen/footer-height';
import { ToastView } from '../../ui/toast-view';
import { ANIMATION_DURATION_MS, BOTTOM_BAR_CLEARANCE, spacing } from '../../ui/tokens';

const TOAST_ICONS = { success: Check, deletion: Trash2, error: TriangleAlert };

const CurrentToast = observer(function CurrentToast(): ReactNode {
  const { feedback } = useStores();
  const { toast } = feedback;
  if (!toast) return null;
  return (
    <ToastView
      icon={TOAST_ICONS[toast.type]}
      text={toast.text}
      onUndo={toast.onUndo && (() => feedback.undoToastAction())}
    />
  );
});

const TOAST_CONFIG: ToastConfig = { current: () => <CurrentToast /> };

/** Presents and announces `feedback.toast`. FeedbackStore decides when it expires. */
export const ToastHost = observer(function ToastHost(): ReactNode {
  const { toast } = useStores().feedback;
  const tabBarOffset = Math.max(useSafeAreaInsets().bottom, spacing.lg) + BOTTOM_BAR_CLEARANCE;
  const bottomOffset = Math.max(tabBarOffset, useFooterHeight() + spacing.xs);
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  useEffect(() => {
    if (!toast) return Toast.hide();
    Toast.show({ type: 'current' });
    announceMessage(toast.onUndo ? `${toast.text}. Undo is available.` : toast.text);
  }, [toast]);

  return (
    <Toast
      config={TOAST_CONFIG}
      type="current"
      position="bottom"
      bottomOffset={bottomOffset}
      autoHide={false}
      animationConfig={{ type: 'timing', duration }}
    />
  );
});
