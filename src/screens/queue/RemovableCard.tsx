import {
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Card, Column, Icon, Text, Touchable } from '../../components';
import { createThemedStyles } from '../../context/ThemeContext';
import { radius, spacing } from '../../theme';

function RemovePanel() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column aria-hidden align="center" justify="center" style={styles.panel}>
      <Icon name="trash-can-outline" size={22} color="error" />
      <Text variant="caption" weight="medium" color="error">
        {t('common.remove')}
      </Text>
    </Column>
  );
}

const renderRemovePanel = () => <RemovePanel />;

type Props = PropsWithChildren<{
  onPress: () => void;
  /** Called for a swipe to the left and for the matching accessibility action. */
  onRemove?: () => void;
  /** The buttons are disabled during a swipe, so that it cannot end as a press. */
  renderButtons?: (disabled: boolean) => ReactNode;
}>;

export function RemovableCard({
  onPress,
  onRemove,
  renderButtons,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={!!onRemove}
      renderRightActions={onRemove && renderRemovePanel}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onRemove?.();
      }}
    >
      <Card gap="md" role="listitem">
        <Touchable
          accessibilityActions={
            onRemove && [{ name: 'remove', label: t('common.remove') }]
          }
          onAccessibilityAction={onRemove}
          disabled={isSwiping}
          onPress={onPress}
          style={styles.content}
        >
          {children}
        </Touchable>
        {renderButtons?.(isSwiping)}
      </Card>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { overflow: 'visible' },
  content: { gap: spacing.sm },
  panel: {
    width: 88,
    // The inset keeps the panel from showing around the card's rounded corners.
    margin: 1,
    marginLeft: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.errorTint,
  },
}));
