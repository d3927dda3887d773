import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext } from "@react-navigation/native";
import { use, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "@/theme/ThemeContext";
import { FLOATING_SHADOW, RADII, SPACING } from "@/theme/tokens";
import { ToastAnchor } from "../feedback/ToastAnchor";
import { TOAST_CLEARANCE } from "../feedback/toastLayout";
import { BodyFooterContext } from "./BodyFooter";
import { MeasuredView } from "./MeasuredView";

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Draws the footer as a raised panel. */
  isFooterRaised?: boolean;
  /** Lays the footer over the end of a child that scrolls by itself. */
  isFooterFloating?: boolean;
  /** For a child that scrolls by itself and sets its own margins, such as a FlashList. */
  hasOwnScroll?: boolean;
  /** For a screen above the tab bar, which already covers the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
}

/** Owns the safe area, scrolling and the keyboard for every screen. */
export function Screen({
  header,
  footer,
  isFooterRaised,
  isFooterFloating,
  hasOwnScroll,
  isTab,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [bodyFooterHeight, setBodyFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const tabBarHeight = use(BottomTabBarHeightContext);

  // The recovery screen renders outside the navigator, where there are no toasts.
  const toastAnchor = use(NavigationContext) && (
    <ToastAnchor
      baseHeight={tabBarHeight ?? insets.bottom}
      footerHeight={footerHeight + bodyFooterHeight}
    />
  );

  const footerView = footer ? (
    <View
      style={[
        styles.footer,
        isFooterRaised && styles.raisedFooter,
        isFooterFloating && styles.floatingFooter,
        { paddingBottom: bottomInset },
      ]}
    >
      {isFooterFloating && <View style={styles.floatingBackdrop} />}
      <MeasuredView
        testID="footer"
        setHeight={setFooterHeight}
        style={[styles.footerContent, isFooterRaised && styles.raisedFooterContent]}
      >
        {footer}
      </MeasuredView>
    </View>
  ) : null;

  if (hasOwnScroll) {
    return (
      // The negative offset lets the keyboard cover the footer's bottom inset.
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[styles.screen, { paddingTop: insets.top }]}
      >
        {header}
        <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>
          <BodyFooterContext value={setBodyFooterHeight}>{children}</BodyFooterContext>
        </View>
        {footerView}
        {toastAnchor}
      </KeyboardAvoidingView>
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={footerHeight + TOAST_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.lg + (footer ? 0 : bottomInset) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
      {toastAnchor}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: { backgroundColor: colors.background },
  footerContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    pointerEvents: "box-none",
  },
  raisedFooterContent: { paddingTop: SPACING.lg },
  floatingFooter: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: "transparent",
    pointerEvents: "box-none",
  },
  // Fades the list out behind the buttons, so that no part of a row shows between or below them.
  floatingBackdrop: {
    ...StyleSheet.absoluteFill,
    top: SPACING.xl,
    backgroundColor: colors.background,
    boxShadow: `0 0 12px 12px ${colors.background}`,
  },
  raisedFooter: {
    backgroundColor: colors.card,
    // Separates the footer from a card behind it in the dark theme, where no shadow shows.
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: FLOATING_SHADOW,
  },
}));
