import { usePreventRemove } from "@react-navigation/native";
import { DoneStep } from "./components/DoneStep";
import { ErrorStep } from "./components/ErrorStep";
import { IntroStep } from "./components/IntroStep";
import { PreviewStep } from "./components/PreviewStep";
import { ProgressStep } from "./components/ProgressStep";
import { QuestionsStep } from "./components/QuestionsStep";
import { useImportFlow } from "./hooks/useImportFlow";

export function ImportScreen() {
  const flow = useImportFlow();
  const { step, setStep, fraction, cancelTask, pickFile, restart } = flow;
  // Other screens cannot read the diary until the transaction ends, so Back cancels it first.
  usePreventRemove(flow.isSaving, cancelTask);

  if (flow.isReading)
    return <ProgressStep task="reading" fraction={fraction} onCancel={cancelTask} />;
  if (flow.isSaving)
    return <ProgressStep task="saving" fraction={fraction} onCancel={cancelTask} />;
  if (flow.readError)
    return <ErrorStep error={flow.readError} onPickFile={pickFile} onShowHelp={restart} />;

  switch (step.name) {
    case "intro":
      return <IntroStep onPickFile={pickFile} />;
    case "questions":
      return (
        <QuestionsStep
          requiredOptions={step.preview.requiredOptions}
          answers={step.answers}
          onChange={(answers) => setStep({ ...step, answers })}
          onContinue={() => flow.submitAnswers(step)}
        />
      );
    case "preview": {
      const { preview, questions } = step;
      return (
        <PreviewStep
          fileName={preview.source.fileName}
          plan={preview.plan}
          saveError={flow.saveError}
          onSave={() => flow.saveImport(preview)}
          onPickFile={pickFile}
          onChangeAnswers={questions && (() => setStep(questions))}
        />
      );
    }
    case "done":
      return <DoneStep batch={step.batch} lastEntryDay={step.lastEntryDay} onRestart={restart} />;
  }
}
