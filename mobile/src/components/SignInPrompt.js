import { useNavigation } from '@react-navigation/native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** The guest state of a screen that needs an account. `purpose` completes "Sign in to …". */
export function SignInPrompt({ icon, purpose, message }) {
  const navigation = useNavigation();
  return (
    <EmptyState icon={icon} title={`Sign in to ${purpose}`} message={message}>
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn', { purpose })} />
    </EmptyState>
  );
}
