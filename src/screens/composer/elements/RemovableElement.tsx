import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { DraftElement } from '@/features/drafts/elements';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '@/theme';

import { describeElement } from './describeElement';
import { useRemoveElement } from './useRemoveElement';

interface RemovableElementProps {
  draftId: string;
  element: DraftElement;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Puts a remove button over the top right corner of `children`. */
export function RemovableElement({ draftId, element, children, style }: RemovableElementProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const removeElement = useRemoveElement(draftId);
  return (
    <View style={style}>
      {children}
      <Touchable
        aria-label={t('composer.removeElement', { name: describeElement(element) })}
        onPress={() => void removeElement(element)}
        style={styles.target}
      >
        <View style={styles.disc}>
          <Icon name="close" size={16} color="inverseOnSurface" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { padding: 4, borderRadius: radii.full, backgroundColor: colors.backdrop },
}));
