import { Notice } from "@/components/feedback/Notice";
import { ListCard } from "@/components/layout/ListCard";
import { ListRow } from "@/components/layout/ListRow";
import { Icon } from "@/components/media/Icon";
import { describeError } from "@/domain/errors";
import { useExportCsv } from "@/queries/csvExport";

const EXPORTS = [
  { kind: "entries", icon: "table-large", title: "Export food diary as CSV" },
  { kind: "weights", icon: "scale-bathroom", title: "Export weights as CSV" },
] as const;

export function CsvExportCard() {
  const { run, isPending, error } = useExportCsv({ showsOwnError: true });
  return (
    <>
      <ListCard>
        {EXPORTS.map(({ kind, ...row }) => (
          <ListRow
            key={kind}
            {...row}
            accessory={
              <Icon
                name={isPending ? "timer-sand" : "export-variant"}
                size={20}
                color="secondaryText"
              />
            }
            onPress={() => !isPending && run(kind)}
          />
        ))}
      </ListCard>
      {error && (
        <Notice
          tone="error"
          message={describeError(error, "The file couldn’t be exported. Please try again.")}
        />
      )}
    </>
  );
}
