import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Caption, Text } from '../../../components/Text';

const BENEFITS = [
  {
    icon: 'star',
    tone: 'accent',
    title: 'Earn points',
    subtitle: 'Report fares and queues, and rise from Passenger to Legend.',
  },
  {
    icon: 'bell-ring',
    title: 'Get commute alerts',
    subtitle: 'Know your fare and queue before you leave home.',
  },
  {
    icon: 'forum',
    tone: 'success',
    title: 'Join the Feed',
    subtitle: 'Share photos and tips from the road.',
  },
];

export function SignInCard() {
  const navigation = useNavigation();
  return (
    <Card>
      <Column>
        <Text role="heading" variant="heading">
          Get more from every trip
        </Text>
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </Column>
      <Button
        label="Sign in"
        onPress={() => navigation.navigate('SignIn', { purpose: 'earn points and get alerts' })}
      />
      <Caption align="center">No password. Other riders see only a nickname.</Caption>
    </Card>
  );
}
