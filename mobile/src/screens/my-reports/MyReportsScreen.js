import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { selectUserId } from '../../store/session.slice';
import { ReportList } from './components/ReportList';

export function MyReportsScreen({ navigation }) {
  const userId = useSelector(selectUserId);
  const frameProps = { title: 'My reports', onBack: navigation.goBack };
  if (userId) return <ReportList userId={userId} {...frameProps} />;

  return (
    <Screen {...frameProps}>
      <SignInPrompt
        icon="receipt-text"
        purpose="see your reports"
        message="They are safe with your account."
      />
    </Screen>
  );
}
