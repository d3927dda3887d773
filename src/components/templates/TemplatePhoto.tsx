import { Image, type ImageStyle } from "expo-image";
import type { StyleProp } from "react-native";
import { useTheme } from "@/theme/ThemeContext";

interface TemplatePhotoProps {
  photo: number;
  /** Must give the size. */
  style: StyleProp<ImageStyle>;
}

/** Decorative: the name beside it says what it shows. */
export function TemplatePhoto({ photo, style }: TemplatePhotoProps) {
  const { colors } = useTheme();
  return (
    <Image
      source={photo}
      accessibilityLabel=""
      accessible={false}
      contentFit="cover"
      recyclingKey={String(photo)}
      style={[{ backgroundColor: colors.fill }, style]}
    />
  );
}
