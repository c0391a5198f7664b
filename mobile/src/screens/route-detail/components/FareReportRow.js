import { joinCaption } from '@trofare/common/format.js';
import { formatFare } from '@trofare/common/money.js';
import { Avatar } from '../../../components/Avatar';
import { FareAmount } from '../../../components/FareAmount';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Caption } from '../../../components/Text';
import { createStylesHook, radius, sizes, spacing } from '../../../styles/theme';
import { formatPastTime } from '../../../utils/dates';
import { insertWordBreaks } from '../../../utils/display-names';
import { LEVEL_APPEARANCES, UNCOUNTED_FARE_TEXT, VEHICLE_APPEARANCES } from '../../../utils/labels';

export function FareReportRow({ report, now, onOpenMenu }) {
  const styles = useStyles();
  const { author, amount, vehicle, note, observedAt, isCounted } = report;

  return (
    <>
      <ListRow
        leading={<Avatar displayName={author.displayName} />}
        title={insertWordBreaks(author.displayName)}
        subtitle={joinCaption(
          LEVEL_APPEARANCES[author.level].label,
          VEHICLE_APPEARANCES[vehicle].label,
          formatPastTime(observedAt, now),
        )}
        spokenValue={joinCaption(formatFare(amount), !isCounted && UNCOUNTED_FARE_TEXT)}
        onPress={onOpenMenu}
        value={
          <>
            <FareAmount amount={amount} variant="numberSmall" isStale={!isCounted} />
            {!isCounted && <Caption>{UNCOUNTED_FARE_TEXT}</Caption>}
          </>
        }
      />
      {note ? (
        <Row gap="none" style={styles.note}>
          <Caption color="text" style={styles.noteText}>
            {note}
          </Caption>
          <IconButton
            icon="dots-horizontal"
            label={`Options for the note by ${author.displayName}`}
            onPress={onOpenMenu}
          />
        </Row>
      ) : null}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  note: {
    marginLeft: sizes.iconCircle + spacing.md,
    marginBottom: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  noteText: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
}));
