import { Screen } from '../../components/Screen';
import { TopicCard } from '../../components/TopicCard';

// docs/privacy.md names the code behind each statement. Change the two together.
const TOPICS = [
  {
    icon: 'eye',
    title: 'What others see',
    paragraphs: [
      'Anyone can see your reports and posts, with their time, your nickname and your level. The leaderboard also shows your points.',
      'Moderators also see what is hidden and the routes you suggest. Nobody is shown who liked, confirmed, blocked or reported abuse.',
    ],
  },
  {
    icon: 'email-lock',
    title: 'Your email address',
    paragraphs: [
      'We pass it to our email service to send your sign-in code, and do not store it. We keep only a scrambled form, which finds your account when the same address is typed again.',
    ],
  },
  {
    icon: 'map-marker',
    title: 'Your location',
    paragraphs: [
      'Your exact location never leaves your phone. If you report an incident where you are, the spot is rounded to about 100 metres before it is sent.',
      'The app asks us for live updates on the routes and stations on your screen. We do not store which ones.',
      'Photos lose their location and camera details before we store them.',
    ],
  },
  {
    icon: 'server',
    title: 'What we keep',
    paragraphs: [
      'Your nickname, points history, commute and alert settings. Your reports, posts, photos, likes, confirmations, route suggestions, abuse reports and blocks. When you joined and signed in.',
      'If you allow notifications, we also keep an address for sending them to your phone. They travel through a delivery service and Apple or Google.',
      'To stop abuse, we count requests for sign-in codes under a scrambled form of your internet address, and drop the count after about 2 hours. We keep nothing about guests who only read.',
    ],
  },
  {
    icon: 'cellphone',
    title: 'On your phone',
    paragraphs: [
      'The app saves your sign-in, recent searches, what you last saw, and anything not sent yet. Signing out clears your profile and searches. Unsent reports and posts wait for you, and no other account can see them.',
    ],
  },
  {
    icon: 'delete',
    tone: 'danger',
    title: 'Deleting',
    paragraphs: [
      'You can delete any report or post from Me. Your points history still shows us when you made a deleted report, and for which route or station.',
      'Deleting your account removes everything we keep about you. Only a suspension stays, with the scrambled form of your email address.',
    ],
  },
];

export function PrivacyScreen({ navigation }) {
  return (
    <Screen
      title="Privacy"
      subtitle="No real name, no phone number, no adverts, no tracking"
      onBack={navigation.goBack}
    >
      {TOPICS.map((topic) => (
        <TopicCard key={topic.title} {...topic} />
      ))}
    </Screen>
  );
}
