import type { MainNutrients } from "@/domain/nutrients";
import { MacroColumns } from "../food/MacroColumns";
import { Card } from "../layout/Card";
import { AppText } from "../typography/AppText";

interface TotalsCardProps {
  title: string;
  values: MainNutrients;
  note?: string;
}

export function TotalsCard({ title, values, note }: TotalsCardProps) {
  return (
    <Card>
      <AppText variant="caption" weight="semibold" color="secondaryText">
        {title}
      </AppText>
      <MacroColumns values={values} />
      {note ? (
        <AppText variant="caption" color="secondaryText">
          {note}
        </AppText>
      ) : null}
    </Card>
  );
}
