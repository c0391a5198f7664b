import { ListCard } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { Caption } from '../../../components/Text';
import { useAlertDelivery } from '../../../hooks/useAlertDelivery';
import { useAlertSettings } from '../hooks/useAlertSettings';
import { AlertTimeRow } from './AlertTimeRow';

export function AlertSettings() {
  const { settings, saveSettings } = useAlertSettings();
  const delivery = useAlertDelivery();

  return (
    <>
      <SectionHeader title="Commute alerts">
        <Caption>Mon to Fri, Ghana time</Caption>
      </SectionHeader>
      <ListCard>
        <AlertTimeRow
          icon="weather-sunset-up"
          title="Morning"
          time={settings.morningTime}
          onChange={(morningTime) => saveSettings({ morningTime })}
        />
        <AlertTimeRow
          icon="weather-sunny"
          title="Afternoon"
          time={settings.afternoonTime}
          onChange={(afternoonTime) => saveSettings({ afternoonTime })}
        />
      </ListCard>

      <SectionHeader title="Queue alerts">
        {delivery && delivery !== 'push' && <Caption>While the app is open</Caption>}
      </SectionHeader>
      <ListCard>
        <SwitchRow
          icon="trending-up"
          title="Sudden queues"
          subtitle="Where your commute starts. At most once an hour."
          value={settings.spikeAlerts}
          onChange={(spikeAlerts) => saveSettings({ spikeAlerts })}
        />
      </ListCard>
    </>
  );
}
