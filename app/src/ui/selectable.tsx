import type { KeyboardEvent } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

interface SelectableProps extends PressableProps {
  role: 'checkbox' | 'radio' | 'switch' | 'tab';
  onPress: () => void;
}

/** A `Pressable` that the Space key activates too. react-native-web handles Space only for the button role. */
export function Selectable(props: SelectableProps) {
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    // The default action scrolls the page.
    event.preventDefault();
    if (!event.repeat && !props.disabled) props.onPress();
  }
  return <Pressable {...props} {...Platform.select<object>({ web: { onKeyDown: handleKeyDown } })} />;
}
