import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { useTheme } from '../../../theme/theme';

const ROLE_TONES = { admin: 'accentText', treasurer: 'info' };

/** A team or a member. A role in ROLE_TONES is a badge, or with large text precedes `details`. */
const MembershipRow = ({ memberRole, details, ...rowProps }) => {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const { hasLargeText } = useTheme();
  const tone = ROLE_TONES[memberRole];
  const roleLabel = tone && t(`teams.roles.${memberRole}`);
  return (
    <ListRow
      subtitle={joinParts(hasLargeText && roleLabel, ...details)}
      trailing={
        <Row gap="xs">
          {roleLabel && !hasLargeText && <Badge label={roleLabel} tone={tone} />}
          <Icon name="chevron-right" size={20} color="secondary" />
        </Row>
      }
      {...rowProps}
    />
  );
};

export default MembershipRow;
