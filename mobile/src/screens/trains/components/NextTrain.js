import { joinCaption } from '@trofare/common/format.js';
import { Badge } from '../../../components/Badge';
import { Column, Row, ValueRow } from '../../../components/Layout';
import { Caption, Text } from '../../../components/Text';
import { formatDepartureTime } from '../../../utils/departure-text';
import { joinSpokenLabel } from '../../../utils/descriptions';
import { DELAYED_BADGE, UNCONFIRMED_BADGE } from '../../../utils/labels';
import { Countdown, describeCountdown } from './Countdown';

/** Drawn on the header. */
export function NextTrain({ train, now }) {
  const { departsAt, fromName, toName, isDelayed, isConfirmed } = train;
  const heading = joinCaption('Next train', formatDepartureTime(departsAt, now));
  const spokenLabel = joinSpokenLabel(
    `${heading} to ${toName} from ${fromName}`,
    describeCountdown(departsAt, now),
    isDelayed && 'Delayed',
    !isConfirmed && 'Unconfirmed',
  );

  return (
    <Column accessible aria-label={spokenLabel} gap="xs">
      <ValueRow
        value={
          <>
            <Caption color="onHeaderSecondary">{isDelayed ? 'Due in' : 'Leaves in'}</Caption>
            <Countdown
              departsAt={departsAt}
              variant="numberHero"
              color="onHeaderAccent"
              unitColor="onHeaderSecondary"
            />
          </>
        }
      >
        <Caption color="onHeaderSecondary">{heading}</Caption>
        <Text variant="heading" color="onHeader">{`To ${toName}`}</Text>
        <Caption color="onHeaderSecondary">{`from ${fromName}`}</Caption>
      </ValueRow>
      {(isDelayed || !isConfirmed) && (
        <Row gap="sm" isWrapped>
          {isDelayed && <Badge {...DELAYED_BADGE} />}
          {!isConfirmed && <Badge {...UNCONFIRMED_BADGE} />}
        </Row>
      )}
    </Column>
  );
}
