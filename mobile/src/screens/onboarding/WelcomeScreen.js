import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { HeaderHighlight } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Minibus } from '../../components/Minibus';
import { Text } from '../../components/Text';
import { WovenStripe } from '../../components/WovenStripe';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { useStyles } from './WelcomeScreen.styles';

const SHORT_SCREEN_HEIGHT = 700;

export function WelcomeScreen({ navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const runSignedIn = useSignInGuard();
  const openPermissions = () => navigation.navigate('Permissions');

  return (
    <View style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.hero, { paddingTop: insets.top }]}>
          <HeaderHighlight offsetTop={insets.top} />
          <View style={styles.headline}>
            <Text variant="heading" color="onHeader">
              Tro
              <Text variant="heading" color="onHeaderAccent">
                Fare
              </Text>
            </Text>
            <Text role="heading" variant={isShortScreen ? 'title' : 'display'} color="onHeader">
              {'Know the fare\nbefore you board'}
            </Text>
          </View>
          <View style={styles.illustration}>
            <Minibus width={isShortScreen ? 130 : 310} />
          </View>
        </View>
        <WovenStripe height={8} />
        <View style={[styles.benefits, isShortScreen && styles.compactBenefits]}>
          <ListRow
            icon="cash-multiple"
            title="Fares from real riders"
            subtitle="See what others paid today."
          />
          <ListRow
            icon="account-group"
            title="Queues and trains, live"
            subtitle="Check before you leave home."
          />
          <ListRow
            icon="eye-off"
            title="Only a nickname shows"
            subtitle="Your exact location is never stored."
          />
        </View>
      </ScrollView>
      <Footer>
        <Button
          label="Sign in"
          onPress={() => runSignedIn('report fares and earn points', openPermissions)}
        />
        <Button label="Continue as guest" variant="tonal" onPress={openPermissions} />
      </Footer>
    </View>
  );
}
