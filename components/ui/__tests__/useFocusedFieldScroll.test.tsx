import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput, type ScrollView, type View } from 'react-native';

import { useFocusedFieldScroll } from '../useFocusedFieldScroll';

type FocusedInput = ReturnType<typeof TextInput.State.currentlyFocusedInput>;

/** `fieldTop` is null for a field outside the scroll view. Returns the `scrollTo` mock. */
function showKeyboard(fieldTop: number | null) {
  const scrollTo = jest.fn();
  const { ref, innerViewRef } = renderHook(useFocusedFieldScroll).result.current;
  ref.current = { scrollTo } as unknown as ScrollView;
  innerViewRef.current = {} as View;
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout(_ancestor, onSuccess) {
      if (fieldTop !== null) onSuccess(0, fieldTop, 300, 52);
    },
  } as FocusedInput);
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

describe('useFocusedFieldScroll', () => {
  it('scrolls to the label of the focused field', () => {
    expect(showKeyboard(448)).toHaveBeenCalledWith({ y: 400 });
  });

  it('does not scroll above the content', () => {
    expect(showKeyboard(10)).toHaveBeenCalledWith({ y: 0 });
  });

  it('ignores a field outside the scroll view', () => {
    expect(showKeyboard(null)).not.toHaveBeenCalled();
  });
});
