import { ListCard } from "@/components/layout/ListCard";
import { ListRow } from "@/components/layout/ListRow";
import { AppText } from "@/components/typography/AppText";
import { SectionTitle } from "@/components/typography/SectionTitle";

const EXAMPLES = [
  { icon: "scale", text: "150 g chicken breast", subtitle: "A food with its amount" },
  { icon: "silverware-fork-knife", text: "2 eggs, 1 toast", subtitle: "A whole meal in one line" },
  { icon: "lightning-bolt", text: "450 kcal", subtitle: "Just the calories" },
] as const;

/** The first-use state of Recent. Pressing an example types it into the search field. */
export function TypingGuide({ onChoose }: { onChoose: (text: string) => void }) {
  return (
    <>
      <SectionTitle>Type it the way you’d say it</SectionTitle>
      <ListCard>
        {EXAMPLES.map(({ text, ...example }) => (
          <ListRow key={text} {...example} title={`“${text}”`} onPress={() => onChoose(text)} />
        ))}
      </ListCard>
      <AppText variant="caption" color="secondaryText" align="center">
        Foods you log will appear here, one tap away.
      </AppText>
    </>
  );
}
