import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, StyleSheet, View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text } from '@/lib/components/ui';

const OPEN_THRESHOLD = 40;
/** The action has a fixed width, so its label grows less than other text. */
const MAX_LABEL_SCALE = 1.3;

interface SwipeToRemoveProps {
  /** Identifies the item, because the list reuses a row for other items. */
  itemKey: string;
  onRemove: () => void;
  /** While `isSwiped` the card must ignore presses, or the release that ends a swipe opens it. */
  children: (isSwiped: boolean) => ReactNode;
}

/** Reveals Remove behind a card. Screen readers skip it: give the card an accessibility action. */
export function SwipeToRemove({ itemKey, onRemove, children }: SwipeToRemoveProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedKey, setSwipedKey] = useState<string | null>(null);
  const renderAction = () => <RemoveAction onPress={onRemove} />;

  useLayoutEffect(() => {
    if (swipedKey === null || swipedKey === itemKey) return;
    // `reset` skips the animation, and `close` restores the row's tap handling.
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
  }, [itemKey, swipedKey]);

  return (
    <Swipeable
      ref={swipeableRef}
      renderLeftActions={I18nManager.isRTL ? renderAction : undefined}
      renderRightActions={I18nManager.isRTL ? undefined : renderAction}
      leftThreshold={OPEN_THRESHOLD}
      rightThreshold={OPEN_THRESHOLD}
      overshootFriction={8}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setSwipedKey(itemKey)}
      onSwipeableClose={() => setSwipedKey(null)}
    >
      {children(swipedKey === itemKey)}
    </Swipeable>
  );
}

function RemoveAction({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();

  return (
    <View aria-hidden className="w-20">
      {/* Wider than the action, so that it also fills the card's rounded corners. */}
      <View className="absolute inset-y-0 w-48 rounded-2xl bg-negative" style={{ end: 0 }} />
      <RectButton testID="favorite-swipe-action" style={styles.action} onPress={onPress}>
        <Icon name="trash-can-outline" size={24} color="white" />
        <Text variant="captionStrong" color="white" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {t('favorites.remove')}
        </Text>
      </RectButton>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4, borderRadius: 16 },
});
