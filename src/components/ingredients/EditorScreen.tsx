import type { ComponentProps, ReactNode } from "react";
import { Button } from "../buttons/Button";
import { IconButton } from "../buttons/IconButton";
import { QueryFallback } from "../feedback/QueryFallback";
import { DiscardGuard } from "../forms/DiscardGuard";
import { Screen } from "../layout/Screen";
import { ScreenHeader } from "../layout/ScreenHeader";
import { useIsTextLarge } from "../typography/useIsTextLarge";

interface EditorScreenProps {
  title: string;
  /** Completes the labels of the save and delete buttons. */
  noun: "food" | "meal" | "recipe";
  hasChanges: boolean;
  /** Stays above the save button. With large text it follows the fields, which it would hide. */
  warning?: ReactNode;
  onSave: () => void;
  onDelete?: () => void;
  children: ReactNode;
}

/** The frame of the food, meal and recipe editors. */
export function EditorScreen({
  title,
  noun,
  hasChanges,
  warning,
  onSave,
  onDelete,
  children,
}: EditorScreenProps) {
  const isTextLarge = useIsTextLarge();
  const deleteButton = onDelete && (
    <IconButton
      icon="trash-can-outline"
      label={`Delete ${noun}`}
      color="destructive"
      onPress={onDelete}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={title} actions={deleteButton} />}
      footer={
        <>
          {!isTextLarge && warning}
          <Button label={`Save ${noun}`} onPress={onSave} />
        </>
      }
    >
      {children}
      {isTextLarge && warning}
      <DiscardGuard hasChanges={hasChanges} />
    </Screen>
  );
}

/** What an editor shows until its record is loaded. */
export function EditorFallback({ query }: Pick<ComponentProps<typeof QueryFallback>, "query">) {
  return (
    <Screen header={<ScreenHeader />}>
      <QueryFallback query={query} blockHeights={[220, 200, 220]} />
    </Screen>
  );
}
