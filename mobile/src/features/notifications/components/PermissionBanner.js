import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconDisc from '../../../components/IconDisc';
import ListRow from '../../../components/ListRow';
import { useDevice } from '../../../services/context';
import { usePermission, useRegisterGateway } from '../permission';

const PermissionBanner = () => {
  const { t } = useTranslation();
  const { pushGateway } = useDevice();
  const permission = usePermission();
  const registerGateway = useRegisterGateway();
  if (!permission || permission === 'granted') return null;

  return (
    <Card highlighted>
      <ListRow
        leading={<IconDisc icon="bell-off-outline" />}
        title={t(`notifications.permission.${permission}.title`)}
      />
      <AppText variant="detail" color="secondary">
        {t('notifications.permission.message')}
      </AppText>
      <Button
        label={t(`notifications.permission.${permission}.action`)}
        onPress={() =>
          permission === 'denied' ? pushGateway.openSystemSettings() : registerGateway()
        }
      />
    </Card>
  );
};

export default PermissionBanner;
