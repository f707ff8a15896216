import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { LetterBody, OpeningTrigger } from '@/api/generated/types.gen';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { spacing } from '@/theme';

import { LetterSheet } from './LetterSheet';
import { MelodyPlayer } from './MelodyPlayer';
import { LetterOpening } from './opening/LetterOpening';

const ENTER_DURATION_MS = 280;
// The revealed height grows in steps, so that scrolling does not re-render the sheet on every frame.
// A step is smaller than the padding below the last element, so scrolling to the end reveals every element.
const REVEAL_STEP = 40;

interface LetterReaderProps {
  body: LetterBody;
  trigger: OpeningTrigger;
  /** Plays the trigger and replays the handwriting. Only the value at mount counts. */
  isFirstView: boolean;
  senderName: string;
  recipientName: string;
  /** The title in the top bar. */
  title: string;
  /** The line above the envelope's heading. */
  arrivalLabel?: string;
  postmarkDate?: Date | string | null;
  onBack?(): void;
  /** Called when the trigger has finished or was skipped. */
  onOpened?(): void;
  actions?: ReactNode;
  /** Shown on the paper, after the last element. */
  footer?: ReactNode;
  bottomBar?: ReactNode;
}

/** A whole screen that plays a letter's opening trigger and then shows the letter. */
export function LetterReader(props: LetterReaderProps) {
  const { body, trigger, senderName, recipientName, arrivalLabel, onBack, onOpened } = props;
  const { t } = useTranslation();
  const [isFirstView] = useState(props.isFirstView);
  const [isOpen, setIsOpen] = useState(!isFirstView);
  const [isMuted, setIsMuted] = useState(!isFirstView);
  const hasMusic = trigger === 'music';

  const actions = (
    <>
      {hasMusic && (
        <IconButton
          icon={isMuted ? 'musical-notes-outline' : 'volume-high-outline'}
          label={isMuted ? t('letter.playMusic') : t('letter.muteMusic')}
          onPress={() => setIsMuted(!isMuted)}
        />
      )}
      {props.actions}
    </>
  );

  const showSheet = () => {
    setIsOpen(true);
    onOpened?.();
  };

  return (
    <>
      {hasMusic && <MelodyPlayer isMuted={isMuted} />}
      {isOpen || trigger === 'none' ? (
        <Screen background="surfaceVariant">
          <TopBar title={props.title} onBack={onBack} actions={actions} />
          <ScrollingSheet
            body={body}
            postmarkDate={props.postmarkDate}
            footer={props.footer}
            isFirstView={isFirstView}
          />
          {props.bottomBar}
        </Screen>
      ) : (
        <LetterOpening
          trigger={trigger}
          paper={body.paper}
          stamp={body.stamp}
          senderName={senderName}
          recipientName={recipientName}
          arrivalLabel={arrivalLabel}
          topBar={<TopBar onBack={onBack} actions={actions} />}
          onOpened={showSheet}
        />
      )}
    </>
  );
}

function ScrollingSheet({
  isFirstView,
  ...sheetProps
}: Pick<LetterReaderProps, 'body' | 'postmarkDate' | 'footer' | 'isFirstView'>) {
  const [revealedHeight, setRevealedHeight] = useState(0);

  const revealSheet = (visibleBottom: number) => {
    const steppedHeight = Math.floor(visibleBottom / REVEAL_STEP) * REVEAL_STEP;
    if (isFirstView) setRevealedHeight((height) => Math.max(height, steppedHeight));
  };

  return (
    <Animated.View entering={isFirstView ? FadeInDown.duration(ENTER_DURATION_MS) : undefined} style={styles.fill}>
      <ScrollBody
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => revealSheet(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => revealSheet(nativeEvent.contentOffset.y + nativeEvent.layoutMeasurement.height)}
      >
        <LetterSheet {...sheetProps} isReplaying={isFirstView} revealedHeight={revealedHeight} />
      </ScrollBody>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, content: { paddingHorizontal: spacing.md } });
