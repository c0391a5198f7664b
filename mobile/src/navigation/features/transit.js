import { IncidentsScreen } from '../../screens/incidents/IncidentsScreen';
import { QueuesScreen } from '../../screens/queues/QueuesScreen';
import { ReportIncidentSheet } from '../../screens/report-incident/ReportIncidentSheet';
import { ReportQueueSheet } from '../../screens/report-queue/ReportQueueSheet';
import { StationDetailScreen } from '../../screens/station-detail/StationDetailScreen';
import { TrainsScreen } from '../../screens/trains/TrainsScreen';

export const TRANSIT_FEATURE = {
  tabs: { Queues: QueuesScreen, Trains: TrainsScreen },
  screens: { StationDetail: StationDetailScreen, Incidents: IncidentsScreen },
  sheets: { ReportQueue: ReportQueueSheet, ReportIncident: ReportIncidentSheet },
};
