import type { Ref } from 'react';
import { type ScrollViewProps, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

// The height of the tallest bar that sits on the keyboard, the Composer's toolbar, plus one line of text.
const CARET_BOTTOM_OFFSET = 140;

/** A ScrollView for use inside a `Screen`. It scrolls the caret clear of the keyboard and the bottom bar. */
export function KeyboardScrollView(props: ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> }) {
  const { height } = useWindowDimensions();
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_BOTTOM_OFFSET}
      // `Screen` already shrinks above the keyboard. This cancels the library's padding, which Yoga clamps to zero.
      extraKeyboardSpace={-height}
      disableScrollOnKeyboardHide
      {...props}
    />
  );
}
