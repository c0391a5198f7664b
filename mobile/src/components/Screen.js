import { StyleSheet } from 'react-native';
import { spacing } from '../styles/theme';
import { FormScrollView } from './FormScrollView';
import { Column } from './Layout';
import { ScreenFrame } from './ScreenFrame';

/** A scrolling screen of cards. It takes ScreenFrame's props. */
export function Screen({ children, ...frameProps }) {
  return (
    <ScreenFrame
      {...frameProps}
      renderScrollView={(header, scrollProps) => (
        <FormScrollView {...scrollProps}>
          {header}
          <Column gap="md" style={styles.content}>
            {children}
          </Column>
        </FormScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
