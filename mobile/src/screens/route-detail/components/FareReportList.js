import { ListCard } from '../../../components/Card';
import { LiveStatus } from '../../../components/LiveStatus';
import { OutboxEntryCard } from '../../../components/OutboxEntryCard';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { SectionHeader } from '../../../components/SectionHeader';
import { useDialog } from '../../../hooks/useDialog';
import { useItemActions } from '../../../hooks/useItemActions';
import { useOutboxEntries } from '../../../hooks/useOutboxEntries';
import { insertWordBreaks } from '../../../utils/display-names';
import { FareReportRow } from './FareReportRow';

export function FareReportList({ route, detailQuery, now }) {
  const { showMenu } = useDialog();
  const { listReportActions } = useItemActions('fare');
  const fareReports = detailQuery.data?.fareReports;
  const entries = useOutboxEntries('fare', fareReports).filter(
    ({ body }) => body.routeId === route.id,
  );
  if (fareReports?.length === 0 && entries.length === 0) return null;

  function renderReport(report) {
    const actions = listReportActions(report);
    const openMenu = () =>
      showMenu({ title: `Report by ${insertWordBreaks(report.author.displayName)}`, actions });
    return (
      <FareReportRow
        key={report.id}
        report={report}
        now={now}
        onOpenMenu={actions.length > 0 ? openMenu : undefined}
      />
    );
  }

  return (
    <>
      {!route.isBundled && (
        <SectionHeader title="Latest reports">
          <LiveStatus query={detailQuery} />
        </SectionHeader>
      )}
      {entries.map((entry) => (
        <OutboxEntryCard key={entry.id} entry={entry} />
      ))}
      {!fareReports && <QueryPlaceholder query={detailQuery} />}
      {fareReports?.length > 0 && <ListCard>{fareReports.map(renderReport)}</ListCard>}
    </>
  );
}
