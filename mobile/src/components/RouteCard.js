import { useNavigation } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import { joinCaption } from '@trofare/common/format.js';
import { formatFare } from '@trofare/common/money.js';
import { useSelector } from 'react-redux';
import { ROUTES_KEY } from '../services/query-keys';
import { selectIsOnline } from '../store/connection.slice';
import { describeFareSample, findFareCaveat } from '../utils/descriptions';
import { ListCard } from './Card';
import { FareAmount } from './FareAmount';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SkeletonBlock } from './Skeleton';
import { Caption } from './Text';

/** Offline or after a failure no fare is on its way, so there is no skeleton. */
function UnloadedFare() {
  const isFetching = useIsFetching({ queryKey: ROUTES_KEY, exact: true }) > 0;
  const isOnline = useSelector(selectIsOnline);

  return isFetching && isOnline ? <SkeletonBlock width={72} height={24} /> : null;
}

function RouteFare({ route, isStale }) {
  if (route.isBundled) return <UnloadedFare />;
  if (route.currentFare === null) return null;

  return <FareAmount amount={route.currentFare} isStale={isStale} />;
}

/** A route with its fare, which opens Route detail. `captionPrefix` leads the second line. */
export function RouteCard({ route, captionPrefix, now }) {
  const navigation = useNavigation();
  const caveat = findFareCaveat(route, now);
  const needsFirstFare = !route.isBundled && route.currentFare === null;
  const remarks = [caveat, !route.isConfirmed && 'Unconfirmed'].filter(Boolean);

  return (
    <ListCard>
      <ListRow
        title={route.label}
        subtitle={joinCaption(captionPrefix, describeFareSample(route, now))}
        value={
          <>
            <RouteFare route={route} isStale={caveat !== null} />
            {remarks.map((remark) => (
              <Caption key={remark}>{remark}</Caption>
            ))}
          </>
        }
        spokenValue={joinCaption(route.currentFare && formatFare(route.currentFare), ...remarks)}
        trailing={needsFirstFare && <Icon name="plus-circle" size={26} color="primary" />}
        onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
      />
    </ListCard>
  );
}
