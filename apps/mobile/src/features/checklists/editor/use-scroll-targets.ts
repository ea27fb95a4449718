import { useRef, type RefCallback, type RefObject } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

interface ScrollTargets {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For a view at the top of the scroll content that contains every target. */
  contentRef: RefObject<View | null>;
  createTargetRef: (key: string) => RefCallback<View>;
  scrollToTarget: (key: string) => void;
}

export function useScrollTargets(): ScrollTargets {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const targetsRef = useRef(new Map<string, View | null>());
  return {
    scrollRef,
    contentRef,
    createTargetRef: (key) => (view) => {
      targetsRef.current.set(key, view);
    },
    scrollToTarget(key) {
      if (!contentRef.current) return;
      targetsRef.current
        .get(key)
        ?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
    },
  };
}
