import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/buttons/Button";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { StateMessage } from "@/components/feedback/StateMessage";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";

interface MissingMealProps {
  query: { data: unknown; error: Error | null; refetch: () => unknown };
  /** Shown once `query` has loaded without the meal. */
  title: string;
  message: string;
}

export function MissingMeal({ query, title, message }: MissingMealProps) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      {query.data ? (
        <StateMessage icon="food-off-outline" tone="muted" title={title} message={message}>
          <Button label="Go back" variant="primary" onPress={() => navigation.goBack()} />
        </StateMessage>
      ) : (
        <QueryFallback query={query} blockHeights={[238, 46, 124, 200]} />
      )}
    </Screen>
  );
}
