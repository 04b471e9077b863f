import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import {
  Keyboard,
  Platform,
  type View,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import type { FormHost } from '../form/FormContext';

// Long enough for focus to reach the next field, so that the Done bar doesn't flicker.
const HANDOVER_MS = 150;
const ROOM_ABOVE_ERROR = 160;
const ROOM_BELOW_FIELD = 32;

interface FormScrolling {
  host: FormHost;
  keypadOpen: boolean;
  keyboardOpen: boolean;
  contentRef: RefObject<View | null>;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/** Keeps the focused field above the keyboard, and scrolls to the first error each time `attempts` rises. */
export function useFormHost(attempts: number): FormScrolling {
  const [keypadOpen, setKeypadOpen] = useState(false);
  const [keyboardOpen, setKeyboardOpen] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0, contentHeight: 0 });
  const focusedField = useRef<View>(null);
  const errors = useRef(new Set<View>());

  const host = useMemo((): FormHost => {
    let handover: ReturnType<typeof setTimeout> | undefined;
    return {
      focused(field, keypad) {
        clearTimeout(handover);
        focusedField.current = field;
        setKeypadOpen(keypad);
        return () => {
          if (focusedField.current !== field) return;
          focusedField.current = null;
          handover = setTimeout(() => setKeypadOpen(false), HANDOVER_MS);
        };
      },
      errorShown(view) {
        errors.current.add(view);
        return () => {
          errors.current.delete(view);
        };
      },
    };
  }, []);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setKeyboardOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => {
        setKeyboardOpen(false);
        // Android's Back hides the keypad but leaves the focus, and with it the Done bar.
        if (keypadOpen && Platform.OS === 'android') Keyboard.dismiss();
      }),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [keypadOpen]);

  useEffect(() => {
    const content = contentRef.current;
    if (attempts === 0 || !content) return;
    let first = Infinity;
    for (const view of errors.current) {
      view.measureLayout(content, (_left, top) => {
        first = Math.min(first, top);
        scrollRef.current?.scrollTo({
          y: Math.max(0, first - ROOM_ABOVE_ERROR),
        });
      });
    }
  }, [attempts]);

  /** The caret can be anywhere in a field taller than the view, so that one moves only by the room lost. */
  function revealFocusedField(roomLost: number): void {
    if (roomLost <= 0 || !contentRef.current) return;
    focusedField.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.min(
          Math.max(top, viewport.current.top + roomLost),
          top + height + ROOM_BELOW_FIELD - viewport.current.height,
        );
        if (y > viewport.current.top)
          scrollRef.current?.scrollTo({ y, animated: false });
      },
    );
  }

  return {
    host,
    keypadOpen,
    keyboardOpen,
    contentRef,
    scrollProps: {
      ref: scrollRef,
      keyboardShouldPersistTaps: 'handled',
      scrollEventThrottle: 100,
      onScroll({ nativeEvent }) {
        viewport.current.top = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent: { layout } }) {
        const lost = viewport.current.height - layout.height;
        viewport.current.height = layout.height;
        revealFocusedField(lost);
      },
      // A note that grows under dictation is followed line by line.
      onContentSizeChange(_width, height) {
        const growth = height - viewport.current.contentHeight;
        viewport.current.contentHeight = height;
        revealFocusedField(growth);
      },
    },
  };
}
