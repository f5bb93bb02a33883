import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useTheme } from '@/components/ui/theme';

/** The area that always stays in view. A drawing extends past it to fill wider or taller frames. */
const SAFE_SIZE = 390;
const BLEED = 300;

interface ArtworkCanvasProps {
  /** SVG elements, in coordinates where the safe area runs from 0 to 390. */
  drawing: ReactNode;
  /** Views, positioned absolutely in the same coordinates. */
  children?: ReactNode;
}

/** Scales a picture to the space that it is given, and fades its lower edge into the page. */
export function ArtworkCanvas({ drawing, children }: ArtworkCanvasProps): ReactElement {
  const { colors } = useTheme();
  const [scale, setScale] = useState(1);
  const fullSize = SAFE_SIZE + 2 * BLEED;
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width, layout.height) / SAFE_SIZE)
      }
      style={[styles.frame, { backgroundColor: colors.mapLand }]}
    >
      <View style={[styles.safeArea, { transform: [{ scale }] }]}>
        <Svg
          width={fullSize}
          height={fullSize}
          viewBox={`${-BLEED} ${-BLEED} ${fullSize} ${fullSize}`}
          style={styles.drawing}
        >
          {drawing}
        </Svg>
        {children}
      </View>
      <LinearGradient colors={[`${colors.background}00`, colors.background]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 150,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  safeArea: { position: 'absolute', width: SAFE_SIZE, height: SAFE_SIZE },
  drawing: { position: 'absolute', left: -BLEED, top: -BLEED },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '20%' },
});
