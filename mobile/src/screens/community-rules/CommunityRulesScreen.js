import { AUTO_HIDE_FLAG_COUNT } from '@trofare/common/posts.js';
import { Screen } from '../../components/Screen';
import { TopicCard } from '../../components/TopicCard';

const TOPICS = [
  {
    icon: 'check-decagram',
    tone: 'success',
    title: 'Report what is true',
    paragraphs: [
      'Send the fare you paid and the queue you see. Other riders plan their day with it, so never make up a report for points.',
    ],
  },
  {
    icon: 'handshake',
    title: 'Respect everyone',
    paragraphs: [
      'No insults, threats or hate toward riders, drivers or mates. No sexual or violent content, scams or adverts. This goes for nicknames too.',
    ],
  },
  {
    icon: 'camera',
    title: 'Keep people private',
    paragraphs: [
      'Ask before you photograph someone. Leave out names, phone numbers, number plates and anyone who is hurt.',
    ],
  },
  {
    icon: 'steering',
    tone: 'warning',
    title: 'Stay safe',
    paragraphs: ['Never report while you drive. In an emergency, call 112 first.'],
  },
  {
    icon: 'flag',
    tone: 'danger',
    title: 'When someone breaks a rule',
    paragraphs: [
      `Choose “Report abuse” on the post or note. A post that ${AUTO_HIDE_FLAG_COUNT} riders report is hidden until a moderator has seen it. “Block this rider” takes their posts out of your Feed.`,
      'Moderators hide what breaks these rules, and can suspend the account behind it.',
    ],
  },
];

export function CommunityRulesScreen({ navigation }) {
  return (
    <Screen
      title="Community rules"
      subtitle="TroFare works because riders can trust each other"
      onBack={navigation.goBack}
    >
      {TOPICS.map((topic) => (
        <TopicCard key={topic.title} {...topic} />
      ))}
    </Screen>
  );
}
