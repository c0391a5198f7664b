import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Caption } from '../../components/Text';
import { CodeForm } from './components/CodeForm';
import { EmailForm } from './components/EmailForm';

export function SignInScreen({ navigation, route: { params } }) {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(sentEmail) {
    setEmail(sentEmail);
    setIsCodeSent(true);
  }

  return (
    <Screen
      isOverlapped
      title={isCodeSent ? 'Check your email' : 'Akwaaba'}
      subtitle={`Sign in to ${params.purpose}`}
      onBack={navigation.goBack}
    >
      {isCodeSent ? (
        <CodeForm
          email={email}
          onChangeEmail={() => setIsCodeSent(false)}
          onSignedIn={navigation.goBack}
        />
      ) : (
        <EmailForm defaultEmail={email} onCodeSent={showCodeForm} />
      )}
      <Column align="center">
        <Caption align="center">By signing in you accept the community rules.</Caption>
        <Row isWrapped gap="lg" style={styles.links}>
          <Button
            label="Community rules"
            variant="text"
            onPress={() => navigation.navigate('CommunityRules')}
          />
          <Button label="Privacy" variant="text" onPress={() => navigation.navigate('Privacy')} />
        </Row>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
