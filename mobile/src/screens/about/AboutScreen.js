import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Column } from '../../components/Layout';
import { Minibus } from '../../components/Minibus';
import { Screen } from '../../components/Screen';
import { Caption, Text } from '../../components/Text';
import { TopicCard } from '../../components/TopicCard';

const TOPICS = [
  {
    icon: 'map',
    title: 'Stations and routes',
    paragraphs: [
      '© OpenStreetMap contributors, under the Open Database Licence (ODbL) 1.0. See openstreetmap.org/copyright.',
      'Town positions come from GeoNames (geonames.org), under CC BY 4.0. Some routes come from a station fare list that Adom Online reported.',
    ],
  },
  {
    icon: 'train',
    tone: 'success',
    title: 'Train times',
    paragraphs: [
      'From the Ghana Railway Development Authority and press reports. Times can change, so check at the station.',
    ],
  },
  {
    icon: 'format-font',
    tone: 'severe',
    title: 'Type and icons',
    paragraphs: [
      'Inter, by the Inter Project Authors, under the SIL Open Font License 1.1.',
      'Material Design Icons, by Pictogrammers, under the Apache License 2.0.',
    ],
  },
];

export function AboutScreen({ navigation }) {
  return (
    <Screen isOverlapped title="About" onBack={navigation.goBack}>
      <Card style={styles.brandCard}>
        <IconCircle size={136}>
          <Minibus width={112} />
        </IconCircle>
        <Column align="center">
          <Text variant="title">TroFare</Text>
          <Caption>{`Version ${version}`}</Caption>
        </Column>
        <Text color="textSecondary" align="center">
          Every fare, queue and incident here comes from a rider. The fares are not official prices.
        </Text>
      </Card>
      {TOPICS.map((topic) => (
        <TopicCard key={topic.title} {...topic} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ brandCard: { alignItems: 'center' } });
