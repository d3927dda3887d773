import { useState } from "react";
import { Button } from "@/components/buttons/Button";
import { Notice } from "@/components/feedback/Notice";
import { dismissToasts } from "@/components/feedback/toasts";
import { TextField } from "@/components/forms/TextField";
import { Sheet } from "@/components/layout/Sheet";
import { AppText } from "@/components/typography/AppText";
import { useDeleteAllData } from "@/queries/backup";

const CONFIRMATION_WORD = "DELETE";

export function DeleteAllSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title="Delete all data?" onClose={onClose}>
      <AppText color="secondaryText">
        This erases your diary, weights, foods, goals and safety copies from this phone. It can’t be
        undone.
      </AppText>
      <ConfirmationForm />
    </Sheet>
  );
}

function ConfirmationForm() {
  const [text, setText] = useState("");
  const deleteAllData = useDeleteAllData({ showsOwnError: true, onSuccess: dismissToasts });
  const isConfirmed = text.trim().toUpperCase() === CONFIRMATION_WORD;
  return (
    <>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      {deleteAllData.error && (
        <Notice
          tone="error"
          message="Your data couldn’t be deleted completely. Please try again."
        />
      )}
      <Button
        label="Delete everything"
        variant="error"
        icon="trash-can-outline"
        disabled={!isConfirmed || deleteAllData.isPending}
        onPress={deleteAllData.run}
      />
    </>
  );
}
