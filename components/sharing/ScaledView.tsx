import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface ScaledViewProps {
  /** The width at which `children` are laid out. */
  contentWidth: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scales fixed-width content to the available width, so that it looks the same on every phone. */
export function ScaledView({ contentWidth, style, children }: ScaledViewProps): ReactElement {
  const [width, setWidth] = useState(contentWidth);
  const [contentHeight, setContentHeight] = useState(0);
  const scale = width / contentWidth;
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { height: contentHeight * scale }, style]}
    >
      <View
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        style={[styles.content, { width: contentWidth, transform: [{ scale }] }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden' },
  content: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
