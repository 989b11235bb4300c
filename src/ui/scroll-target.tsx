import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { View, type ViewInstance, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const REVEAL_TOP_MARGIN = 120;

const RevealViewContext = createContext<((view: ViewInstance) => void) | undefined>(undefined);

interface ScrollContentProps extends ViewProps {
  onScrollRequest: (options: { y: number; animated: boolean }) => void;
}

/** The only child of a scroll view. Lets a descendant ScrollTarget scroll itself into view. */
export function ScrollContent({ onScrollRequest, ...props }: ScrollContentProps): ReactNode {
  const contentRef = useRef<ViewInstance>(null);
  const isMotionReduced = useReducedMotion();

  function revealView(view: ViewInstance): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      onScrollRequest({ y: Math.max(0, top - REVEAL_TOP_MARGIN), animated: !isMotionReduced });
    });
  }

  return (
    <RevealViewContext value={revealView}>
      <View ref={contentRef} collapsable={false} {...props} />
    </RevealViewContext>
  );
}

export interface Focusable {
  focus: () => void;
}

interface ScrollTargetProps extends PropsWithChildren {
  /** `focus` scrolls the content into view. */
  ref?: Ref<Focusable>;
  isRevealedOnMount?: boolean;
  style?: ViewProps['style'];
}

export function ScrollTarget({
  ref,
  isRevealedOnMount = false,
  style,
  children,
}: ScrollTargetProps): ReactNode {
  const revealView = use(RevealViewContext);
  const viewRef = useRef<ViewInstance>(null);
  const isRevealPending = useRef(isRevealedOnMount);

  function revealContent(): void {
    if (viewRef.current) revealView?.(viewRef.current);
  }

  function handleLayout(): void {
    if (isRevealPending.current) revealContent();
    isRevealPending.current = false;
  }

  useImperativeHandle(ref, () => ({ focus: revealContent }));

  return (
    <View ref={viewRef} collapsable={false} onLayout={handleLayout} style={style}>
      {children}
    </View>
  );
}
