import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ConnectionNotice } from '../../../components/ConnectionNotice';
import { EmptyState } from '../../../components/EmptyState';
import { ListScreen } from '../../../components/ListScreen';
import { OutboxEntryCard } from '../../../components/OutboxEntryCard';
import { PagedListFooter } from '../../../components/PagedListFooter';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useDialog } from '../../../hooks/useDialog';
import { useItemActions } from '../../../hooks/useItemActions';
import { useNow } from '../../../hooks/useNow';
import { useOutboxEntries } from '../../../hooks/useOutboxEntries';
import { usePagedList } from '../../../hooks/usePagedList';
import { useRoutes } from '../../../hooks/useRoutes';
import { useServices } from '../../../hooks/useServices';
import { useStations } from '../../../hooks/useStations';
import { fetchOwnReportPage } from '../../../services/api/profile.api';
import { getUserKey } from '../../../services/query-keys';
import { REPORT_KINDS } from '../report-kinds';
import { summarizeReport } from '../report-summary';
import { ReportCard } from './ReportCard';

const KIND_OPTIONS = Object.entries(REPORT_KINDS).map(([value, { label }]) => ({ value, label }));

/** Fills the screen with the user's reports, one kind at a time. It takes ScreenFrame's props. */
export function ReportList({ userId, ...frameProps }) {
  const navigation = useNavigation();
  const { http } = useServices();
  const [kind, setKind] = useState('fare');
  const now = useNow();
  const { stations, stationsById } = useStations();
  const { routesById } = useRoutes({ isCacheOnly: true });
  const { showMenu } = useDialog();
  const { createDeleteAction } = useItemActions(kind);
  const { query, items, listProps, footerProps } = usePagedList({
    queryKey: getUserKey(userId, 'reports', kind),
    fetchPage: (cursor) => fetchOwnReportPage(http, kind, cursor),
  });
  const entries = useOutboxEntries(kind, items);
  const { sheetName, emptyState, nextStepLabel, openNextStep } = REPORT_KINDS[kind];

  function showReportMenu(report, title) {
    const editAction = {
      icon: 'pencil',
      label: 'Edit report',
      onPress: () => navigation.navigate(sheetName, { report }),
    };
    showMenu({ title, actions: [editAction, createDeleteAction(report)] });
  }

  function renderReport(report) {
    const summary = summarizeReport(kind, report, { routesById, stations, stationsById, now });
    return (
      <ReportCard
        report={report}
        summary={summary}
        now={now}
        onPress={() => showReportMenu(report, summary.title)}
      />
    );
  }

  return (
    <ListScreen
      {...frameProps}
      isRefreshable
      headerContent={<SegmentedControl options={KIND_OPTIONS} value={kind} onChange={setKind} />}
      items={items}
      renderItem={renderReport}
      listProps={{ ...listProps, testID: 'report-list' }}
      listFooter={items.length > 0 && <PagedListFooter pluralNoun="reports" {...footerProps} />}
    >
      {query.data && <ConnectionNotice query={query} />}
      {entries.map((entry) => (
        <OutboxEntryCard key={entry.id} entry={entry} />
      ))}
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data && items.length + entries.length === 0 && (
        <EmptyState {...emptyState}>
          <Button label={nextStepLabel} variant="tonal" onPress={() => openNextStep(navigation)} />
        </EmptyState>
      )}
    </ListScreen>
  );
}
