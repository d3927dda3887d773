import { useState } from "react";
import { describeError } from "@/domain/errors";
import { useServices } from "@/services/ServicesContext";
import { Notice } from "../feedback/Notice";
import { Button } from "./Button";

/** Shares the user database file, which works even if it cannot be read. */
export function ShareDiaryButton() {
  const { databases } = useServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function shareDatabase() {
    setErrorMessage(null);
    databases
      .shareUserDatabase()
      .catch((error: unknown) =>
        setErrorMessage(describeError(error, "The file couldn’t be shared.")),
      );
  }

  return (
    <>
      <Button label="Share diary file" variant="neutral" onPress={shareDatabase} />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
    </>
  );
}
