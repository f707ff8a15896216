import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Paper, Stamp } from '@/api/generated/types.gen';
import { NightBackdrop } from '@/components/artwork/NightBackdrop';
import { Text } from '@/components/Text';
import { darkTheme, spacing, useAppTheme } from '@/theme';

import { BirdDelivery } from './BirdDelivery';
import { OpeningEnvelope } from './OpeningEnvelope';
import { FallingPetals, RisingNotes } from './Particles';
import { type AnimatedTrigger, getPhaseProgress, useOpeningTimeline } from './useOpeningTimeline';

const MAX_ENVELOPE_WIDTH = 326;

interface LetterOpeningProps {
  trigger: AnimatedTrigger;
  paper: Paper;
  stamp: Stamp;
  senderName: string;
  recipientName: string;
  arrivalLabel?: string;
  topBar: ReactNode;
  onOpened(): void;
}

/** The screen on which a letter's trigger plays. A tap breaks the seal, or skips an animation that is running. */
export function LetterOpening(props: LetterOpeningProps) {
  const { trigger, paper, stamp, senderName, recipientName, arrivalLabel, topBar, onOpened } = props;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isFocused = useIsFocused();
  const timeline = useOpeningTimeline(trigger, onOpened);
  const { isRunning, isMotionReduced, progress, unsealProgress, fadeProgress } = timeline;
  const width = Math.min(MAX_ENVELOPE_WIDTH, window.width - 64);
  const hasBird = trigger === 'animation' && !isMotionReduced;

  const stageStyle = useAnimatedStyle(() => ({ opacity: 1 - fadeProgress.get() }));
  const labelStyle = useAnimatedStyle(() => ({ opacity: 1 - getPhaseProgress(unsealProgress.get(), 0.05, 0.35) }));

  const envelope = (
    <OpeningEnvelope
      width={width}
      paper={paper}
      stamp={stamp}
      address={recipientName ? t('letter.opening.addressee', { name: recipientName }) : ''}
      progress={unsealProgress}
    />
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors.surfaceVariant }]}>
      {isFocused && <StatusBar style="light" />}
      <ThemeProvider theme={darkTheme}>
        <Animated.View style={[styles.stage, { paddingTop: top, paddingBottom: bottom }, stageStyle]}>
          <NightBackdrop />
          {topBar}
          <View style={styles.scene}>
            <Animated.View style={[styles.heading, hasBird && styles.headingAboveBird, labelStyle]}>
              {arrivalLabel ? (
                <Text variant="overline" color="primary" align="center" maxFontSizeMultiplier={1.3}>
                  {arrivalLabel}
                </Text>
              ) : null}
              <Text role="heading" variant="display" align="center" numberOfLines={3} maxFontSizeMultiplier={1.2}>
                {t('letter.opening.title', { name: senderName })}
              </Text>
            </Animated.View>
            {hasBird ? <BirdDelivery progress={progress}>{envelope}</BirdDelivery> : envelope}
            <Animated.View style={[styles.hint, labelStyle]}>
              <Text color="primary" align="center" maxFontSizeMultiplier={1.4}>
                {trigger === 'tapSeal' ? t('letter.opening.tapSeal') : t('letter.opening.skipHint')}
              </Text>
            </Animated.View>
            <Pressable
              role="button"
              aria-label={isRunning ? t('letter.opening.skip') : t('letter.opening.breakSeal')}
              onPress={isRunning ? () => onOpened() : timeline.start}
              style={StyleSheet.absoluteFill}
            />
          </View>
          {hasBird && <FallingPetals progress={progress} />}
          {trigger === 'music' && !isMotionReduced && <RisingNotes progress={progress} />}
        </Animated.View>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden' },
  scene: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.gutter },
  heading: { flexGrow: 2, justifyContent: 'flex-end', gap: spacing.sm, paddingBottom: spacing.xxl },
  headingAboveBird: { paddingBottom: 116 },
  hint: { flexGrow: 4, paddingTop: spacing.xxl },
});
