import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { PAPER_SVGS } from '@/api/generated/artwork';
import type { Paper } from '@/api/generated/types.gen';
import { lightTheme, radii, shadows } from '@/theme';

interface PaperSurfaceProps {
  paper: Paper;
  children?: ReactNode;
  /** The surface has no padding of its own. Keep content 20 points from the sides, clear of the decoration. */
  style?: StyleProp<ViewStyle>;
}

/** Returns the fill of the tile's first shape, which is its background. */
function getPaperColor(paper: Paper): string | undefined {
  return /fill="(#\w+)"/.exec(PAPER_SVGS[paper])?.[1];
}

/** A sheet of letter paper. Its children get the light theme, so that ink is readable in the dark theme too. */
export function PaperSurface({ paper, children, style }: PaperSurfaceProps) {
  return (
    <View style={[styles.sheet, { backgroundColor: getPaperColor(paper) }, style]}>
      <PaperTiles paper={paper} />
      <ThemeProvider theme={lightTheme}>{children}</ThemeProvider>
    </View>
  );
}

function PaperTiles({ paper }: { paper: Paper }) {
  const [tileCount, setTileCount] = useState(1);
  // A long letter has dozens of tiles. Images share one decoded source, where each SvgXml would hold its own bitmap.
  const source = { uri: `data:image/svg+xml;base64,${btoa(PAPER_SVGS[paper])}` };
  return (
    <View
      aria-hidden
      style={styles.tiles}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setTileCount(Math.ceil(layout.height / layout.width));
      }}
    >
      {Array.from({ length: tileCount }, (_, index) => (
        <Image key={index} source={source} cachePolicy="memory" accessibilityLabel="" style={styles.tile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderRadius: radii.paper, boxShadow: shadows.paper },
  tiles: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', borderRadius: radii.paper, pointerEvents: 'none' },
  tile: { width: '100%', aspectRatio: 1 },
});
