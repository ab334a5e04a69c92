import { useNavigation } from '@react-navigation/native';
import { getMonthStart } from '@takkyu/core/common/dates.js';
import { getSampleSize } from '@takkyu/core/matches/splits.js';
import { useTranslation } from 'react-i18next';
import Chevron from '../../../components/Chevron';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import StatRow from '../../../components/StatRow';
import Touchable from '../../../components/Touchable';
import { useAccount } from '../../../services/context';
import { useToday } from '../../../utils/useClock';
import { formatWinRate, NO_VALUE, toHours } from '../figures';

/** Three figures of the user's `record`, which is undefined until loaded, leading to all of it. */
const OwnRecordLink = ({ record }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const currentMonth = getMonthStart(useToday());
  const practice = record?.practice.find(({ month }) => month === currentMonth);
  const stats = [
    { label: t('records.matchCount'), value: record ? getSampleSize(record) : NO_VALUE },
    {
      label: t('records.winRate'),
      value: record ? formatWinRate(record) : NO_VALUE,
      color: 'accentText',
    },
    {
      label: t('records.practiceThisMonth'),
      value: practice ? toHours(practice.minutes) : NO_VALUE,
    },
  ];
  const labelParts = [
    t('records.own'),
    ...stats.map(({ label, value }) => t('common.labelWithValue', { label, value })),
  ];

  return (
    <Touchable
      aria-label={labelParts.join(t('common.listSeparator'))}
      onPress={() => navigation.navigate('PlayerRecord', { userId })}
    >
      <Row gap="xs">
        <Column fill>
          <StatRow stats={stats} />
        </Column>
        <Chevron />
      </Row>
    </Touchable>
  );
};

export default OwnRecordLink;
