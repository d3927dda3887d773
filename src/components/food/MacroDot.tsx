import { StyleSheet, View } from "react-native";
import type { Macro } from "@/domain/nutrients";
import { useTheme } from "@/theme/ThemeContext";

export function MacroDot({ macro }: { macro: Macro }) {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[macro] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 } });
