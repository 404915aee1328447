import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, Platform, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_COLUMN, GUTTER} from '../theme/layout';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {useCoveredViewProps, useSheetId} from './sheetStack';

interface SheetProps {
  isOpen: boolean;
  /** Called when the user asks to close the sheet. It stays open until `isOpen` is false. */
  onClose: () => void;
  title: string;
  children: ReactNode;
  /** Turns off swiping down, so that `onClose` can ask before a draft in the sheet is lost. */
  hasDraft?: boolean;
  hasCloseButton?: boolean;
}

/** Keeps VoiceOver away from the screen behind the sheet. */
function SheetContainer({children}: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function SheetBackground({style}: BottomSheetBackgroundProps): ReactElement {
  return (
    <View style={[style, {pointerEvents: 'none'}]}>
      <View className="flex-1 rounded-t-3xl border-t border-card-border bg-sheet" />
    </View>
  );
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-control" />
    </View>
  );
}

function OpenSheet({
  onClose,
  title,
  children,
  hasDraft = false,
  hasCloseButton = true,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const coveredViewProps = useCoveredViewProps(useSheetId());
  const modalRef = useRef<BottomSheetModal>(null);
  const [swipeCount, setSwipeCount] = useState(0);

  // Null once unmounted: the modal reports its closing animation after that, and must be ignored.
  const onCloseRef = useRef<(() => void) | null>(null);
  useEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  // Presents again after a swipe that left `isOpen` true.
  useEffect(() => modalRef.current?.present(), [swipeCount]);

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  const renderBackdrop = useCallback(
    ({style, ...backdropProps}: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        style={[style, {backgroundColor: colors.scrim}]}
        opacity={1}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior="none"
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel="">
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          className="flex-1"
        />
      </BottomSheetBackdrop>
    ),
    [colors.scrim, requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      topInset={insets.top + GUTTER}
      enablePanDownToClose={!hasDraft}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={SheetContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={() => {
        requestClose();
        setSwipeCount(count => count + 1);
      }}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          {...coveredViewProps}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          className="gap-3"
          style={[CONTENT_COLUMN, {paddingBottom: insets.bottom + GUTTER}]}>
          <View className="min-h-11 flex-row items-center gap-3">
            <AppText variant="subtitle" isHeading className="flex-1">
              {title}
            </AppText>
            {hasCloseButton && (
              <IconButton
                icon="close"
                variant="tonal"
                label={t('common.close')}
                onPress={requestClose}
              />
            )}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet as tall as its content. `children` are mounted only while it is open, and under
 * OverlayProvider, so they see no context that the screen provides. Keep the state of text
 * fields in a child component: props reach `children` one render late, which moves the caret.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  container: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
});
