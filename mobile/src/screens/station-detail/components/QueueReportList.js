import { joinCaption } from '@trofare/common/format.js';
import { QUEUE_HISTORY_MS, QUEUE_LEVEL_LABELS } from '@trofare/common/queues.js';
import { calculateAgeMs } from '@trofare/common/time.js';
import { ExpandableListCard } from '../../../components/ExpandableListCard';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { LiveStatus } from '../../../components/LiveStatus';
import { OutboxEntryCard } from '../../../components/OutboxEntryCard';
import { QueueBars } from '../../../components/QueueBars';
import { SectionHeader } from '../../../components/SectionHeader';
import { Caption } from '../../../components/Text';
import { useDialog } from '../../../hooks/useDialog';
import { useItemActions } from '../../../hooks/useItemActions';
import { useOutboxEntries } from '../../../hooks/useOutboxEntries';
import { formatPastTime } from '../../../utils/dates';
import { insertWordBreaks } from '../../../utils/display-names';
import { LEVEL_APPEARANCES, QUEUE_LEVEL_TONES } from '../../../utils/labels';

const COLLAPSED_REPORT_COUNT = 2;

function QueueReportRow({ report, actions, now }) {
  const { showMenu } = useDialog();
  const { author, level, waitMin, observedAt } = report;
  const timeText = formatPastTime(observedAt, now);
  const openMenu = () =>
    showMenu({ title: `Report by ${insertWordBreaks(author.displayName)}`, actions });

  return (
    <ListRow
      leading={
        <IconCircle tone={QUEUE_LEVEL_TONES[level]}>
          <QueueBars level={level} height={15} />
        </IconCircle>
      }
      title={joinCaption(QUEUE_LEVEL_LABELS[level], waitMin !== null && `${waitMin} min`)}
      subtitle={joinCaption(
        insertWordBreaks(author.displayName),
        LEVEL_APPEARANCES[author.level].label,
      )}
      value={<Caption>{timeText}</Caption>}
      spokenValue={timeText}
      trailing={actions.length > 0 && <Icon name="dots-horizontal" />}
      onPress={actions.length > 0 ? openMenu : undefined}
    />
  );
}

export function QueueReportList({ stationId, detailQuery, now }) {
  const { listReportActions } = useItemActions('queue');
  // A cached reply can hold reports that have since left the history.
  const reports = (detailQuery.data?.queueReports ?? []).filter(
    ({ observedAt }) => calculateAgeMs(observedAt, now) <= QUEUE_HISTORY_MS,
  );
  const entries = useOutboxEntries('queue', reports).filter(
    ({ body }) => body.stationId === stationId,
  );
  if (reports.length === 0 && entries.length === 0) return null;

  return (
    <>
      <SectionHeader title="Latest reports">
        <LiveStatus query={detailQuery} />
      </SectionHeader>
      {entries.map((entry) => (
        <OutboxEntryCard key={entry.id} entry={entry} />
      ))}
      {reports.length > 0 && (
        <ExpandableListCard
          items={reports}
          collapsedCount={COLLAPSED_REPORT_COUNT}
          hiddenItemsText="more"
          renderItem={(report) => (
            <QueueReportRow
              key={report.id}
              report={report}
              actions={listReportActions(report)}
              now={now}
            />
          )}
        />
      )}
    </>
  );
}
