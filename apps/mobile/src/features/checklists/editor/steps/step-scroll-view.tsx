import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type RefCallback,
} from 'react';
import { ScrollView, View } from 'react-native';
import { createRequiredContext } from '../../../../create-required-context';
import { createThemedStyles, layoutStyles, SPACING } from '../../../../ui/theme';

/** The share of the free height that is above the current step. The rest shows what comes next. */
const LEADING_SPACE_FRACTION = 0.65;

/** The text of the current step starts large, and must fit above its answers on a small phone. */
export const MAX_STEP_FONT_SCALE = 1.2;

const [CurrentStepRefContext, useCurrentStepRef] =
  createRequiredContext<RefCallback<View>>('CurrentStepRefContext');

/** Keeps the CurrentStep among its descendants in view. */
export function StepScrollView({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [stepView, setStepView] = useState<View | null>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  // A change of `contentHeight`, as when the weather arrives, can move the step.
  useEffect(() => {
    if (!contentRef.current || viewportHeight === 0) return;
    stepView?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const leadingSpace = Math.max(0, viewportHeight - height) * LEADING_SPACE_FRACTION;
      scrollRef.current?.scrollTo({ y: Math.max(0, top - leadingSpace) });
    });
  }, [stepView, viewportHeight, contentHeight]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[layoutStyles.column, layoutStyles.stack, styles.content]}
      >
        <CurrentStepRefContext value={setStepView}>{children}</CurrentStepRefContext>
      </View>
    </ScrollView>
  );
}

/** The expanded step, which the footer answers. */
export function CurrentStep({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const setStepView = useCurrentStepRef();
  return (
    <View ref={setStepView} collapsable={false} style={styles.currentStep}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { padding: SPACING.md },
  currentStep: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md - 3,
    paddingVertical: SPACING.md,
    borderWidth: 3,
    borderColor: colors.accent,
  },
}));
