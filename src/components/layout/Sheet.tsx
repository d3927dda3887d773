import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { createContext, useEffect, useRef, type ReactNode } from "react";
import { BackHandler, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { createThemedStyles } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";
import { IconButton } from "../buttons/IconButton";
import { useToastAboveSheet } from "../feedback/toastLayout";
import { AppText } from "../typography/AppText";
import { Row } from "./Row";
import { useBackdropRegistration } from "./SheetHost";

/** True inside a sheet, where a text input must report its focus to the sheet. */
export const SheetContext = createContext(false);

interface SheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  useBackdropRegistration();
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

// The library's own background and handle announce themselves as adjustable controls.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/** A bottom sheet that is open while it is mounted. Its children render at the root of the app. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const maxHeight = useToastAboveSheet();
  useAnnouncement(title);

  useEffect(() => {
    const modal = sheet.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      // The library leaves a sheet on screen if it unmounts before its opening animation starts.
      modal?.dismiss();
    };
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={sheet}
      // An unmounted sheet also reports a dismissal when its exit animation ends.
      onDismiss={() => sheet.current && onClose()}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.sm}
      // The library does not lay an open sheet out again for a new `topInset`.
      maxDynamicContentSize={maxHeight}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <Row spreads>
            <AppText variant="section" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Dismiss" tone="muted" size={32} onPress={onClose} />
          </Row>
          <SheetContext value>{children}</SheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.fieldBorder,
  },
  title: { paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
