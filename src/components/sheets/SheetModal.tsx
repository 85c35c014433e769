import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLUMN_WIDTH} from '../../hooks/ui/useContentPadding';
import type {SheetDismissal} from '../../hooks/ui/useSheetDismissal';
import {useThemeColors} from '../../theme/colors';
import Text from '../ui/Text';
import DiscardChangesSheet from './DiscardChangesSheet';

const ANIMATION_CONFIG = {duration: 220};

export interface SheetModalProps {
  title: string;
  subtitle?: string;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  /** Makes a dismissal ask for confirmation first. */
  hasUnsavedChanges?: boolean;
  dismissal?: SheetDismissal;
  children?: ReactNode;
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center pb-4 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-outline-strong opacity-40" />
    </View>
  );
}

/** The native Modal supplies Android back, Escape and the focus trap, and preserves React context. */
export default function SheetModal({
  title,
  subtitle,
  onClose,
  hasUnsavedChanges = false,
  dismissal,
  children,
}: SheetModalProps): ReactElement {
  const {t} = useTranslation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: animatedIndex.value + 1,
  }));

  // KeyboardAvoidingView does not avoid a keyboard that opened before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  function requestClose(): void {
    if (hasUnsavedChanges) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
      {...dismissal?.modalProps}>
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <View className="flex-1 bg-scrim/60" />
        </Animated.View>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {/* A browser scrolls a hidden overflow to reveal a focused input, which displaces the opening sheet. `detached` leaves the clipping to this view. */}
          <View className="flex-1 web:overflow-clip">
            <Pressable
              role="button"
              aria-label={t('actions.dismiss')}
              onPress={requestClose}
              className="flex-1 web:outline-none"
            />
            <BottomSheet
              detached
              enableOverDrag={false}
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              animatedIndex={animatedIndex}
              animationConfigs={ANIMATION_CONFIG}
              enablePanDownToClose={!hasUnsavedChanges}
              topInset={insets.top + 44}
              handleComponent={SheetHandle}
              backgroundComponent={null}
              style={[
                styles.sheet,
                {
                  backgroundColor: colors.surface,
                  marginHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2),
                },
              ]}
              onClose={onClose}>
              <BottomSheetScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled">
                <View
                  className="gap-3 px-5"
                  style={{paddingBottom: insets.bottom + 20}}>
                  <View className="gap-1">
                    <Text role="heading" aria-level={2} variant="title">
                      {title}
                    </Text>
                    {subtitle ? (
                      <Text color="foreground-subtle">{subtitle}</Text>
                    ) : null}
                  </View>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
      <DiscardChangesSheet
        isOpen={isConfirmingDiscard}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  sheet: {borderTopLeftRadius: 32, borderTopRightRadius: 32},
});
