import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LetterBody } from '@/api/generated/types.gen';
import { PaperSurface } from '@/features/stationery/PaperSurface';
import { Postmark } from '@/features/stationery/Postmark';
import { StampImage } from '@/features/stationery/StampImage';
import { spacing } from '@/theme';

import { LetterElementView } from './LetterElementView';
import { PhotoViewer } from './PhotoViewer';
import { PARAGRAPH_GAP, TextBlockView } from './RichTextView';

interface LetterSheetProps {
  body: LetterBody;
  postmarkDate?: Date | string | null;
  /** Handwriting draws itself stroke by stroke. */
  isReplaying?: boolean;
  /** How far down the sheet the reader has seen, in points. Handwriting below that waits to replay. */
  revealedHeight?: number;
  footer?: ReactNode;
}

/** A letter on its paper. It does not scroll, and it grows to fill its parent. */
export function LetterSheet({
  body,
  postmarkDate,
  isReplaying = false,
  revealedHeight = Infinity,
  footer,
}: LetterSheetProps) {
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const [firstElement] = body.elements;
  const [firstBlock, ...nextBlocks] = firstElement?.kind === 'text' ? firstElement.richText.blocks : [];
  const otherElements = firstBlock ? body.elements.slice(1) : body.elements;

  return (
    <PaperSurface paper={body.paper} style={styles.sheet}>
      <View style={styles.firstElement}>
        <View style={styles.head}>
          {firstBlock && <TextBlockView block={firstBlock} />}
          <View style={styles.postage}>
            <StampImage stamp={body.stamp} width={54} />
            {postmarkDate ? (
              <View style={styles.postmark}>
                <Postmark date={postmarkDate} />
              </View>
            ) : null}
          </View>
        </View>
        {nextBlocks.map((block, index) => (
          <TextBlockView key={index} block={block} />
        ))}
      </View>
      {otherElements.map((element, index) => (
        <LetterElementView
          key={element.id}
          element={element}
          index={index}
          letterMedia={body.media}
          isReplaying={isReplaying}
          revealedHeight={revealedHeight}
          onPhotoPress={setViewedPhotoId}
        />
      ))}
      {footer}
      {viewedPhotoId && (
        <PhotoViewer
          photos={body.elements.filter((element) => element.kind === 'photo')}
          initialPhotoId={viewedPhotoId}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </PaperSurface>
  );
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 1, gap: spacing.gutter, paddingTop: spacing.lg, paddingHorizontal: 24, paddingBottom: spacing.xl },
  firstElement: { gap: PARAGRAPH_GAP },
  // With wrap-reverse, a short salutation sits beside the stamp and a longer first paragraph moves below it.
  head: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'flex-start', gap: spacing.sm },
  postage: { flexDirection: 'row-reverse', marginLeft: 'auto' },
  postmark: { marginRight: -12 },
});
