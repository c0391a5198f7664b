import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { ExpandableListCard } from '../../../components/ExpandableListCard';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Caption, Text } from '../../../components/Text';
import { createStylesHook, spacing } from '../../../styles/theme';
import { formatDate } from '../../../utils/dates';
import { UNCONFIRMED_BADGE } from '../../../utils/labels';
import { TrainRow } from './TrainRow';

const COLLAPSED_UPCOMING_COUNT = 3;

export function LineSchedule({ railLine, trains, now, onFlagDelay }) {
  const styles = useStyles();
  const { name, isConfirmed, timetableSource, timetableDate } = railLine;
  const departedCount = trains.filter(({ isDeparted }) => isDeparted).length;

  return (
    <Column gap="sm" style={styles.section}>
      <Row gap="sm">
        <View style={styles.symbol}>
          <Icon name="train" size={18} color="onPrimary" />
        </View>
        <Row isSpread style={styles.heading}>
          <Text role="heading" variant="section">
            {name}
          </Text>
          {!isConfirmed && <Badge {...UNCONFIRMED_BADGE} />}
        </Row>
      </Row>
      {trains.length > 0 ? (
        <ExpandableListCard
          items={trains}
          collapsedCount={departedCount + COLLAPSED_UPCOMING_COUNT}
          hiddenItemsText="more today"
          renderItem={(train) => (
            <TrainRow
              key={`${train.departure.id} ${train.departsAt}`}
              train={train}
              now={now}
              onFlagDelay={onFlagDelay}
            />
          )}
        />
      ) : (
        <Notice
          tone="neutral"
          icon="calendar-remove-outline"
          title="No trains listed on this line"
          message="Ask at the station before you travel."
        />
      )}
      <Column>
        {timetableSource ? <Caption>{`Source: ${timetableSource}`}</Caption> : null}
        {timetableDate ? <Caption>{`Times as of ${formatDate(timetableDate)}`}</Caption> : null}
      </Column>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { paddingBottom: spacing.sm },
  symbol: { padding: 5, borderRadius: spacing.sm, backgroundColor: colors.primary },
  heading: { flex: 1 },
}));
