import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { Button } from "@/components/buttons/Button";
import { FormField } from "@/components/forms/FormField";
import { Sheet } from "@/components/layout/Sheet";
import { barcodeFormSchema, type Barcode } from "@/domain/barcodes/barcodeInput";

interface BarcodeEntrySheetProps {
  onSubmit: (barcode: Barcode) => void;
  onClose: () => void;
}

export function BarcodeEntrySheet({ onSubmit, onClose }: BarcodeEntrySheetProps) {
  return (
    <Sheet title="Type the barcode" onClose={onClose}>
      <BarcodeForm onSubmit={onSubmit} />
    </Sheet>
  );
}

function BarcodeForm({ onSubmit }: Pick<BarcodeEntrySheetProps, "onSubmit">) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(barcodeFormSchema),
    defaultValues: { barcode: "" },
  });
  const submitForm = () => void handleSubmit(({ barcode }) => onSubmit(barcode))();
  return (
    <>
      <FormField
        control={control}
        name="barcode"
        label="Barcode digits"
        placeholder="Include the small ones at each end"
        inputMode="numeric"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button label="Look up" onPress={submitForm} />
    </>
  );
}
