import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { usePermission } from '../../../hooks/usePermission';

export function PermissionCard({ serviceName, icon, title, reason }) {
  const { status, requestPermission } = usePermission(serviceName);
  const buttonLabel =
    status === 'blocked' ? `Allow ${serviceName} in Settings` : `Allow ${serviceName}`;

  return (
    <Card>
      <Row>
        <IconCircle name={icon} size={48} />
        <Text role="heading" variant="section">
          {title}
        </Text>
      </Row>
      <Text color="textSecondary">{reason}</Text>
      {status === 'granted' ? (
        <Notice tone="success" icon="check-circle" title={`You allowed ${serviceName}`} />
      ) : (
        <Button label={buttonLabel} variant="tonal" onPress={requestPermission} />
      )}
    </Card>
  );
}
