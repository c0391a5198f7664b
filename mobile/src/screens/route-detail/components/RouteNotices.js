import { formatCount } from '@trofare/common/format.js';
import { formatFare } from '@trofare/common/money.js';
import { Notice } from '../../../components/Notice';
import { describeFareChange } from '../../../utils/descriptions';

function describeFareSinceChange(fareSinceChange) {
  if (!fareSinceChange) return 'This fare is from before then. Nobody has reported since.';

  const { fare, reportCount } = fareSinceChange;
  return `This fare still counts earlier reports. Since then riders have paid ${formatFare(fare)} (${formatCount(reportCount, 'report')}).`;
}

export function RouteNotices({ route, detail }) {
  return (
    <>
      {route.predatesFareChange && detail?.fareChange && (
        <Notice
          icon="bullhorn-outline"
          title={describeFareChange(detail.fareChange)}
          message={describeFareSinceChange(detail.fareSinceChange)}
        />
      )}
      {!route.isConfirmed && (
        <Notice
          tone="neutral"
          icon="help-circle-outline"
          title="Unconfirmed"
          message="We have not checked that this car runs. Ask at the station."
        />
      )}
    </>
  );
}
