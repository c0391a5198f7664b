import { MAX_LABEL_LENGTH } from '@trofare/common/limits.js';
import { createRouteId, formatRouteLabel } from '@trofare/common/routes.js';
import { useWatch } from 'react-hook-form';
import { Card, ListCard } from '../../../components/Card';
import { useRoutes } from '../../../hooks/useRoutes';
import { useScreenForm } from '../../../hooks/useScreenForm';
import { useStations } from '../../../hooks/useStations';
import { useStationsOfKind } from '../../../hooks/useStationsOfKind';
import { FormScreen } from '../components/FormScreen';
import { NameField } from '../components/NameField';
import { StationListField } from '../components/StationListField';
import { SwitchField } from '../components/SwitchField';
import { useRecordDeletion } from '../hooks/useRecordWrites';
import { TerminalField } from './TerminalField';
import { useRouteSave } from './useRouteSave';

const DELETION_MESSAGE = 'It leaves Fares and any saved commute. Riders keep their points.';
const DUPLICATE_ERROR = { name: 'dest', message: 'This route is already in TroFare' };

function toFormValues({ route, suggestion }, stationsById) {
  const { originStationId, originName, destStationId, destName } = route ?? suggestion ?? {};
  const findTerminal = (id, name) => stationsById.get(id) ?? (name ? { name } : null);
  const origin = findTerminal(originStationId, originName);
  const dest = findTerminal(destStationId, destName);
  // A blank label follows the names of the stations.
  const hasDefaultLabel =
    !route || (origin && dest && route.label === formatRouteLabel(origin, dest));

  return {
    origin,
    dest,
    viaStationIds: route?.viaStationIds ?? [],
    label: hasDefaultLabel ? '' : route.label,
    isConfirmed: route?.isConfirmed ?? !suggestion,
    shouldAddReverse: false,
  };
}

function validateViaStations(viaStationIds, { origin, dest }) {
  const repeatedTerminal = [origin, dest].find((terminal) => viaStationIds.includes(terminal?.id));
  return !repeatedTerminal || `Remove ${repeatedTerminal.name}: it is an end of the route`;
}

/** Takes `{ route }` to edit one, `{ suggestion }` to accept one, or `{}`. Terminals never change. */
export function RouteFormScreen({ route: { params } }) {
  const { route, suggestion } = params;
  const { stationsById } = useStations();
  const { routesById } = useRoutes();
  const trotroStations = useStationsOfKind('trotro');
  const { saveRoute, addReverseRoute } = useRouteSave(params);

  const screenForm = useScreenForm({
    defaultValues: toFormValues(params, stationsById),
    async saveValues(values) {
      const savedRoute = await saveRoute(values);
      if (values.shouldAddReverse) await addReverseRoute(savedRoute);
    },
    getFieldError: ({ code }) => code === 'route_exists' && DUPLICATE_ERROR,
  });
  const { form, closeForm } = screenForm;
  const { control } = form;
  const [origin, dest] = useWatch({ control, name: ['origin', 'dest'] });
  const hasTerminals = Boolean(origin && dest);

  const confirmDeletion = useRecordDeletion('route', { onSuccess: closeForm });
  const deleteRoute = () =>
    confirmDeletion({ id: route.id, name: route.label, message: DELETION_MESSAGE });

  return (
    <FormScreen
      noun="route"
      subtitle={suggestion ? `Suggested by ${suggestion.author.displayName}` : route?.label}
      screenForm={screenForm}
      onDelete={route && deleteRoute}
    >
      {!route && (
        <Card>
          <TerminalField form={form} name="origin" label="From" />
          <TerminalField form={form} name="dest" label="To" />
        </Card>
      )}
      <Card>
        <StationListField
          control={control}
          name="viaStationIds"
          label="Stations passed, in order (optional)"
          stations={trotroStations}
          validate={validateViaStations}
        />
      </Card>
      <ListCard>
        {hasTerminals && !routesById.has(createRouteId(dest.id, origin.id)) && (
          <SwitchField
            control={control}
            name="shouldAddReverse"
            icon="swap-horizontal"
            title="Add the way back"
            subtitle={formatRouteLabel(dest, origin)}
          />
        )}
        <SwitchField
          control={control}
          name="isConfirmed"
          icon="check-decagram"
          title="Confirmed"
          subtitle="You know that cars run it"
        />
      </ListCard>
      <Card>
        <NameField
          control={control}
          name="label"
          label="Name that riders see (optional)"
          placeholder={hasTerminals ? formatRouteLabel(origin, dest) : undefined}
          maxLength={MAX_LABEL_LENGTH}
        />
      </Card>
    </FormScreen>
  );
}
