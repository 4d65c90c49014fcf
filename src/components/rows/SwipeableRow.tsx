import {useEffect, useRef, useState, type ReactElement} from 'react';
import {View, type GestureResponderEvent} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {
  makeStyles,
  spacing,
  TONE_COLORS,
  useTheme,
  type Tone,
} from '../../theme';
import type {Action} from '../basics/Button';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {ListRow, type ListRowProps} from './ListRow';

export interface SwipeAction extends Action {
  icon: IconName;
  tone: Tone;
}

interface SwipeableRowProps extends ListRowProps {
  /** Identifies the record, so that a recycled row does not stay open for another one. */
  recordId: string;
  actions: SwipeAction[];
}

function SwipeButton({label, icon, tone, onPress}: SwipeAction): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme().theme;
  const {foreground, background} = TONE_COLORS[tone];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.action, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={22} color={foreground} />
      <Text variant="badge" color={foreground} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A `ListRow` with actions behind a left swipe. Screen readers get them as accessibility actions. */
export function SwipeableRow({
  recordId,
  actions,
  onPress,
  ...rowProps
}: SwipeableRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openRecordId, setOpenRecordId] = useState<string | null>(null);

  useEffect(() => {
    if (openRecordId !== null && openRecordId !== recordId) {
      swipeableRef.current?.reset();
      setOpenRecordId(null);
    }
  }, [openRecordId, recordId]);

  /** Lifting the finger after a swipe must not also open the record. */
  function handlePress(event: GestureResponderEvent): void {
    if (openRecordId === null) {
      onPress?.(event);
    }
  }

  function renderActions(): ReactElement {
    return (
      <View aria-hidden={openRecordId === null} style={styles.actions}>
        {actions.map(action => (
          <SwipeButton
            key={action.label}
            {...action}
            onPress={() => {
              swipeableRef.current?.close();
              action.onPress();
            }}
          />
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={actions.length > 0}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setOpenRecordId(recordId)}
      onSwipeableWillOpen={() => setOpenRecordId(recordId)}
      onSwipeableWillClose={() => setOpenRecordId(null)}
      childrenContainerStyle={styles.foreground}>
      <ListRow
        {...rowProps}
        onPress={onPress && handlePress}
        accessibilityActions={actions.map(({label}) => ({name: label, label}))}
        onAccessibilityAction={({nativeEvent}) =>
          actions.find(({label}) => label === nativeEvent.actionName)?.onPress()
        }
      />
    </Swipeable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  foreground: {backgroundColor: colors.card},
  actions: {flexDirection: 'row'},
  action: {
    minWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
  },
}));
