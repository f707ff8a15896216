import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PostDetail } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useProfile } from '@/features/profile/queries';
import { useNow } from '@/services/clock';
import { createThemedStyles, spacing } from '@/theme';

import { PostArticle } from './PostArticle';

interface PostPreviewProps {
  content: Pick<PostDetail, 'kind' | 'title' | 'note' | 'body'>;
  /** The time of a scheduled letter. Otherwise the preview is dated today. */
  publishAt?: string | null;
}

/** The post that the caller is about to publish. */
export function PostPreview({ content, publishAt }: PostPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const author = useProfile().data ?? null;
  const now = useNow();
  return (
    <View style={styles.preview}>
      <View style={styles.heading}>
        <Icon name="eye-outline" size={18} color="primary" />
        <Text role="heading" variant="control" color="primary">
          {t('gallery.publishPreview')}
        </Text>
        <View style={styles.rule} />
      </View>
      <PostArticle post={{ ...content, author, attribution: null, publishedAt: publishAt ?? now.toISOString() }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { gap: spacing.lg, marginTop: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.outlineVariant },
}));
