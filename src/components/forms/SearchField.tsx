import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, type TextInput, type TextInputProps } from "react-native";
import { SPACING } from "@/theme/tokens";
import { IconButton } from "../buttons/IconButton";
import { Icon } from "../media/Icon";
import { useIsTextLarge } from "../typography/useIsTextLarge";
import { FieldFrame } from "./FieldFrame";
import { PlainInput } from "./PlainInput";

interface SearchFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, placeholder, accessory, ...props }: SearchFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isTextLarge = useIsTextLarge();
  return (
    <FieldFrame isFocused={isFocused}>
      <Icon name="magnify" size={20} color="secondaryText" />
      <PlainInput
        role="searchbox"
        aria-label={label}
        placeholder={isTextLarge ? "Search" : placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {props.value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="secondaryText"
          onPress={() => props.onChangeText("")}
        />
      )}
      {accessory}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ input: { marginLeft: SPACING.xs } });
