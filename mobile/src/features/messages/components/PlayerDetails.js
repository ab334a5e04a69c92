import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import IconDisc from '../../../components/IconDisc';
import ListRow from '../../../components/ListRow';
import { useFormat } from '../../../i18n/useFormat';
import { useTheme } from '../../../theme/theme';
import { useProfileLabels } from '../../profile/useProfileLabels';

const PlayerDetails = ({ player }) => {
  const { t } = useTranslation();
  const { formatName, joinParts } = useFormat();
  const { formatPlayStyle, formatRegion } = useProfileLabels();
  const { hasLargeText } = useTheme();
  const name = formatName(player.displayName);
  const area = joinParts(formatRegion(player.region), player.regionDetail);
  const details = [
    {
      icon: 'hand-back-right-outline',
      label: t('profile.playStyle'),
      value: formatPlayStyle(player.playStyle),
    },
    { icon: 'map-marker-outline', label: t('profile.regionDetail'), value: area },
    { icon: 'table-tennis', label: t('profile.racket'), value: player.racket },
    { icon: 'layers-outline', label: t('profile.rubber'), value: player.rubber },
  ].filter(({ value }) => value);

  return (
    <>
      <Column gap="sm" centered>
        <Avatar name={name} photoUrl={player.photoUrl} size={96} />
        <AppText role="heading" variant="title" centered>
          {name}
        </AppText>
      </Column>
      {details.length > 0 && (
        <Card>
          {details.map(({ icon, label, value }) => (
            <ListRow
              key={icon}
              accessible
              leading={!hasLargeText && <IconDisc icon={icon} />}
              title={value}
              subtitle={label}
            />
          ))}
        </Card>
      )}
    </>
  );
};

export default PlayerDetails;
