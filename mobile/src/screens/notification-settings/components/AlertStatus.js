import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Column, Row } from '../../../components/Layout';
import { Caption, Text } from '../../../components/Text';
import { usePermission } from '../../../hooks/usePermission';
import { NextAlertCard } from './NextAlertCard';

function RequirementCard({ icon, title, message, children }) {
  return (
    <Card>
      <Row>
        <IconCircle name={icon} tone="warning" size={48} />
        <Column accessible isFlexible>
          <Text variant="section">{title}</Text>
          <Caption>{message}</Caption>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

/** Shows what alerts still need, or else the next alert. */
export function AlertStatus({ user }) {
  const navigation = useNavigation();
  const { status, requestPermission } = usePermission('notifications');
  const needsPermission = status !== undefined && status !== 'granted';
  if (user.savedRouteId && !needsPermission) return <NextAlertCard user={user} />;

  return (
    <>
      {needsPermission && (
        <RequirementCard
          icon="bell-off"
          title="Notifications are off"
          message="Allow them to get alerts on this phone."
        >
          <Button
            label={status === 'blocked' ? 'Allow in Settings' : 'Allow notifications'}
            onPress={requestPermission}
          />
        </RequirementCard>
      )}
      {!user.savedRouteId && (
        <RequirementCard
          icon="bookmark-off"
          title="No commute saved"
          message="Alerts start once you save the route that you take most."
        >
          <Button
            label="Choose my commute"
            variant={needsPermission ? 'tonal' : 'primary'}
            onPress={() => navigation.navigate('ChooseCommute')}
          />
        </RequirementCard>
      )}
    </>
  );
}
