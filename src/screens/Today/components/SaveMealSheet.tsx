import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/buttons/Button";
import { showToast } from "@/components/feedback/toasts";
import { FormField } from "@/components/forms/FormField";
import { Sheet } from "@/components/layout/Sheet";
import { AppText } from "@/components/typography/AppText";
import type { Entry } from "@/domain/entry";
import { nameField } from "@/domain/forms/nameField";
import { useCreateSavedMeal } from "@/queries/savedMeals";

const formSchema = z.object({ name: nameField });

interface SaveMealProps {
  entries: Entry[];
  onClose: () => void;
}

export function SaveMealSheet(props: SaveMealProps) {
  return (
    <Sheet title="Save as a meal" onClose={props.onClose}>
      <SaveMealForm {...props} />
    </Sheet>
  );
}

function SaveMealForm({ entries, onClose }: SaveMealProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: "" },
  });
  const createMeal = useCreateSavedMeal({
    runsOnce: true,
    onSuccess(_result, { name }) {
      showToast(`Saved “${name}” to your meals`);
      onClose();
    },
  });
  const submit = handleSubmit(({ name }) => createMeal.run({ name, items: entries }));
  return (
    <>
      <AppText variant="caption" color="secondaryText" numberOfLines={3}>
        {entries.map((entry) => entry.name).join(" · ")}
      </AppText>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="My usual breakfast"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Button label="Save meal" onPress={submit} />
    </>
  );
}
