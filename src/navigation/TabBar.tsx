import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { use } from "react";
import { Platform, View } from "react-native";
import { Touchable } from "@/components/buttons/Touchable";
import { Icon, type IconName } from "@/components/media/Icon";
import { AppText } from "@/components/typography/AppText";
import { createThemedStyles } from "@/theme/ThemeContext";
import { SPACING } from "@/theme/tokens";
import { COMPACT_FONT_SCALE } from "@/theme/typography";
import type { TabRoutes } from "./routes";

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Today: "home-variant",
  Foods: "food-apple",
  Progress: "chart-line",
  Settings: "cog-outline",
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? "primary" : "secondaryText";
          // iOS has no trait for the tab role.
          const valueText = Platform.select({ ios: `tab, ${index + 1} of ${state.routes.length}` });
          function selectTab() {
            navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(name);
          }
          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={isSelected}
              aria-valuetext={valueText}
              onPress={selectTab}
              style={styles.tab}
            >
              <Icon name={TAB_ICONS[name as keyof TabRoutes]} size={24} color={color} />
              <AppText variant="micro" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: SPACING.xxs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
}));
