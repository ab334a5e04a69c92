import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Skeleton from '../../../components/Skeleton';

const SKELETON_HEIGHTS = [120];

/** Stands in for the roster and the expense while `query.data` is only the list's row. */
const DetailPlaceholder = ({ query: { data: row, error, refetch } }) => {
  const { t } = useTranslation();
  if (!row.attendanceEnabled && !row.expenseId) return null;
  if (!error) return <Skeleton heights={SKELETON_HEIGHTS} />;
  return (
    <Card>
      <AppText variant="detail" color="secondary" centered>
        {t('schedule.detailUnavailable')}
      </AppText>
      <Button
        small
        variant="text"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => refetch()}
      />
    </Card>
  );
};

export default DetailPlaceholder;
