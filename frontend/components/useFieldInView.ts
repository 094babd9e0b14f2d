import { type RefObject, useRef } from 'react';
import { Platform, type ScrollView, type ScrollViewProps, TextInput } from 'react-native';
import { space } from '@/constants/theme';

type Handlers = Required<Pick<ScrollViewProps, 'onFocus' | 'onLayout' | 'onScroll'>>;

/** Keeps the field that is being typed in above the keyboard. Only iOS does not do that for a multiline field. */
export function useFieldInView(scroll: RefObject<ScrollView | null>): Handlers {
  const offset = useRef(0);

  function reveal(): void {
    if (Platform.OS !== 'ios') return;
    TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, fieldTop, _width, fieldHeight) =>
      scroll.current?.getNativeScrollRef()?.measureInWindow((_left, top, _across, height) => {
        const hidden = fieldTop + fieldHeight - (top + height);
        if (height > 0 && hidden > 0) scroll.current?.scrollTo({ y: offset.current + hidden + space.sm });
      }),
    );
  }

  return {
    onFocus: reveal,
    onLayout: reveal,
    onScroll({ nativeEvent }) {
      offset.current = nativeEvent.contentOffset.y;
    },
  };
}
