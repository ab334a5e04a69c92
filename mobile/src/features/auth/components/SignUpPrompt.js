import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Chevron from '../../../components/Chevron';
import ListRow from '../../../components/ListRow';
import { spacing } from '../../../theme/tokens';

const SignUpPrompt = ({ onPress }) => {
  const { t } = useTranslation();
  return (
    <Card highlighted onPress={onPress} style={styles.card}>
      <ListRow
        title={t('auth.signUpPrompt')}
        titleColor="accentText"
        trailing={<Chevron color="accentText" />}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.md, paddingVertical: 0 } });

export default SignUpPrompt;
