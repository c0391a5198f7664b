import { POINTS_BY_KIND } from '@trofare/common/points.js';

/** For each kind of report: its segment, the sheet that edits it, and its empty state. */
export const REPORT_KINDS = {
  fare: {
    label: 'Fares',
    sheetName: 'ReportFare',
    emptyState: {
      icon: 'cash-multiple',
      title: 'No fares reported yet',
      message: `Tell other riders what you paid, and earn ${POINTS_BY_KIND.fare} points.`,
    },
    nextStepLabel: 'Find your route',
    openNextStep: (navigation) => navigation.popTo('Tabs', { screen: 'Fares' }),
  },
  queue: {
    label: 'Queues',
    sheetName: 'ReportQueue',
    emptyState: {
      icon: 'account-group',
      title: 'No queues reported yet',
      message: `Say how long the queue is at your station, and earn ${POINTS_BY_KIND.queue} points.`,
    },
    nextStepLabel: 'Find your station',
    openNextStep: (navigation) => navigation.popTo('Tabs', { screen: 'Queues' }),
  },
  incident: {
    label: 'Incidents',
    sheetName: 'ReportIncident',
    emptyState: {
      icon: 'alert',
      title: 'No incidents reported yet',
      message: `Warn other riders about trouble on the road, and earn ${POINTS_BY_KIND.incident} points.`,
    },
    nextStepLabel: 'See incidents',
    openNextStep: (navigation) => navigation.navigate('Incidents'),
  },
};
