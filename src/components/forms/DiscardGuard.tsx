import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../buttons/Button";
import { Sheet } from "../layout/Sheet";
import { AppText } from "../typography/AppText";

/** What the back button, the back gesture and the header's back arrow dispatch. */
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/**
 * Asks before the user goes back from a form with unsaved input.
 * After a save, leave with `useCloseForm`, `replace` or `popTo`, which it lets through.
 */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  if (!blockedAction) return null;
  const keepEditing = () => setBlockedAction(null);
  return (
    <Sheet title="Discard your changes?" onClose={keepEditing}>
      <AppText color="secondaryText">What you entered here hasn’t been saved.</AppText>
      <Button label="Keep editing" onPress={keepEditing} />
      <Button label="Discard" variant="error" onPress={() => navigation.dispatch(blockedAction)} />
    </Sheet>
  );
}
