import { POINTS_BY_KIND } from '@trofare/common/points.js';
import { Button } from '../../components/Button';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { ListScreen } from '../../components/ListScreen';
import { LiveStatus } from '../../components/LiveStatus';
import { OutboxEntryCard } from '../../components/OutboxEntryCard';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { SectionRow } from '../../components/SectionRow';
import { useIncidentConfirmation } from '../../hooks/useIncidentConfirmation';
import { useIncidents } from '../../hooks/useIncidents';
import { useItemActions } from '../../hooks/useItemActions';
import { useNow } from '../../hooks/useNow';
import { useOutboxEntries } from '../../hooks/useOutboxEntries';
import { useSavedRoute } from '../../hooks/useSavedRoute';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { useStations } from '../../hooks/useStations';
import { IncidentCard, IncidentListSkeleton } from './components/IncidentCard';
import { buildIncidentRows } from './incident-rows';

export function IncidentsScreen({ navigation }) {
  const now = useNow();
  const runSignedIn = useSignInGuard();
  const { stations, stationsById } = useStations();
  const { incidentsQuery, incidents } = useIncidents(now);
  const { getUserRelation, submitConfirmation } = useIncidentConfirmation();
  const { listReportActions } = useItemActions('incident');
  const entries = useOutboxEntries('incident', incidents);
  const rows = buildIncidentRows(incidents, useSavedRoute(), stationsById);
  const isLoaded = incidentsQuery.data !== undefined;

  function openReportSheet() {
    runSignedIn('report an incident', () => navigation.navigate('ReportIncident'));
  }

  function renderRow({ id, item: incident, sectionTitle }) {
    return (
      <SectionRow
        sectionTitle={sectionTitle}
        titleAccessory={id === rows[0].id && <LiveStatus query={incidentsQuery} />}
      >
        <IncidentCard
          incident={incident}
          stations={stations}
          userRelation={getUserRelation(incident)}
          actions={listReportActions(incident)}
          now={now}
          onConfirm={() => submitConfirmation(incident)}
        />
      </SectionRow>
    );
  }

  return (
    <ListScreen
      isRefreshable
      title="Incidents"
      subtitle={
        rows.length > 0 ? `${rows.length} active, reported by riders` : 'Reported by riders'
      }
      onBack={navigation.goBack}
      items={rows}
      renderItem={renderRow}
      footer={<Button icon="bell-plus" label="Report incident" onPress={openReportSheet} />}
    >
      {isLoaded && <ConnectionNotice query={incidentsQuery} />}
      {entries.map((entry) => (
        <OutboxEntryCard key={entry.id} entry={entry} />
      ))}
      {!isLoaded && <QueryPlaceholder query={incidentsQuery} skeleton={<IncidentListSkeleton />} />}
      {isLoaded && rows.length === 0 && entries.length === 0 && (
        <EmptyState
          title="No incidents reported"
          message={`Seen traffic, an accident, road work or a checkpoint? Warn other riders and earn ${POINTS_BY_KIND.incident} points.`}
        >
          <Column align="center">
            <LiveStatus query={incidentsQuery} />
          </Column>
        </EmptyState>
      )}
    </ListScreen>
  );
}
