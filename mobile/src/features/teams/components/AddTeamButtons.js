import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Column from '../../../components/Column';

const AddTeamButtons = ({ createVariant = 'secondary' }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap="sm">
      <Button
        variant={createVariant}
        icon="plus-circle-outline"
        label={t('teams.create.title')}
        onPress={() => navigation.navigate('TeamEditor')}
      />
      <Button
        variant="secondary"
        icon="ticket-confirmation-outline"
        label={t('teams.join.title')}
        onPress={() => navigation.navigate('JoinTeam')}
      />
    </Column>
  );
};

export default AddTeamButtons;
