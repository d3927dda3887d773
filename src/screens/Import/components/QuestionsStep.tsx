import { Button } from "@/components/buttons/Button";
import type { ImportOptions, RequiredOption } from "@/domain/import/conventions";
import { QuestionCard } from "./QuestionCard";
import { StepHeading } from "./StepHeading";
import { StepScreen } from "./StepScreen";

interface QuestionsStepProps {
  requiredOptions: RequiredOption[];
  answers: ImportOptions;
  onChange: (answers: ImportOptions) => void;
  onContinue: () => void;
}

export function QuestionsStep({
  requiredOptions,
  answers,
  onChange,
  onContinue,
}: QuestionsStepProps) {
  const isComplete = requiredOptions.every(({ name }) => answers[name]);
  return (
    <StepScreen footer={<Button label="Continue" disabled={!isComplete} onPress={onContinue} />}>
      <StepHeading
        title={requiredOptions.length === 1 ? "One quick question" : "A few quick questions"}
        message="Some values in your file can be read in two ways. Each answer applies to the whole file."
      />
      {requiredOptions.map((option) => (
        <QuestionCard
          key={option.name}
          option={option}
          answer={answers[option.name]}
          onAnswer={(answer) => onChange({ ...answers, [option.name]: answer })}
        />
      ))}
    </StepScreen>
  );
}
