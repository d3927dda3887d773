import { useState } from "react";
import type { DayKey } from "@/domain/dates";
import type { ImportOptions } from "@/domain/import/conventions";
import { getDayRange } from "@/domain/import/importPlan";
import type { ImportBatch } from "@/domain/import/importBatch";
import {
  usePickImportFile,
  usePreviewImport,
  useSaveImport,
  type ImportPreview,
} from "@/queries/imports";
import { useServices } from "@/services/ServicesContext";
import { CancellationError, useCancellableProgress } from "./useCancellableProgress";

type QuestionsStep = { name: "questions"; preview: ImportPreview; answers: ImportOptions };

/** The steps that wait for the user. Reading and saving are shown over the current one. */
type Step =
  | { name: "intro" }
  | QuestionsStep
  | { name: "preview"; preview: ImportPreview; questions?: QuestionsStep }
  | { name: "done"; batch: ImportBatch; lastEntryDay?: DayKey };

const ignoreCancellation = (error: Error | null) =>
  error instanceof CancellationError ? null : error;

export function useImportFlow() {
  const { haptics } = useServices();
  const [step, setStep] = useState<Step>({ name: "intro" });
  const { fraction, startTask, cancelTask } = useCancellableProgress();

  const saving = useSaveImport({
    showsOwnError: true,
    onSuccess(batch, { records }) {
      haptics.playSuccess();
      setStep({ name: "done", batch, lastEntryDay: getDayRange(records.entries)?.lastDay });
    },
  });

  const reading = usePreviewImport({
    showsOwnError: true,
    onSuccess(preview, { options }) {
      saving.reset();
      const questions = options && step.name === "questions" ? step : undefined;
      const hasQuestions = preview.requiredOptions.length > 0;
      setStep(
        hasQuestions
          ? { name: "questions", preview, answers: {} }
          : { name: "preview", preview, questions },
      );
    },
  });

  const picking = usePickImportFile({
    showsOwnError: true,
    onSuccess: (file) => file && reading.run({ input: file, reportProgress: startTask() }),
  });

  return {
    step,
    setStep,
    fraction,
    isReading: reading.isPending,
    isSaving: saving.isPending,
    readError: picking.error ?? ignoreCancellation(reading.error),
    saveError: ignoreCancellation(saving.error),
    cancelTask,
    pickFile() {
      if (!picking.isPending) picking.run();
    },
    submitAnswers: ({ preview, answers }: QuestionsStep) =>
      reading.run({ input: preview.source, options: answers, reportProgress: startTask() }),
    saveImport: ({ source, records }: ImportPreview) =>
      saving.run({ fileName: source.fileName, records, reportProgress: startTask() }),
    restart() {
      picking.reset();
      reading.reset();
      setStep({ name: "intro" });
    },
  };
}
