import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Chevron from '../../../components/Chevron';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { useTheme } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';

/** A `person` above `children`, beside a `control`. With `onPress`, the person is a button too. */
const PayerRow = ({ person, muted, control, onPress, children }) => {
  const { hasLargeText } = useTheme();
  const name = useFormat().formatName(person.displayName);
  const Container = onPress ? Touchable : View;

  return (
    <Row gap="xs" style={styles.row}>
      <Container accessible onPress={onPress} style={styles.person}>
        {!hasLargeText && <Avatar name={name} photoUrl={person.photoUrl} size={32} />}
        <Column fill>
          <Row gap="xs">
            <AppText variant="strong" color={muted ? 'secondary' : 'text'}>
              {name}
            </AppText>
            {onPress && <Chevron />}
          </Row>
          {children}
        </Column>
      </Container>
      {control}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

export default PayerRow;
