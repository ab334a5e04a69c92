import { useFormat } from '../i18n/useFormat';
import { useTheme } from '../theme/theme';
import Badge from './Badge';
import PersonRow from './PersonRow';
import Row from './Row';

/** A PersonRow with an optional `badge`, the props of a Badge. Large text moves it into `subtitle`. */
const PersonBadgeRow = ({ badge, subtitle, trailing, ...rowProps }) => {
  const { joinParts } = useFormat();
  const { hasLargeText } = useTheme();

  if (!badge || hasLargeText) {
    return (
      <PersonRow subtitle={joinParts(badge?.label, subtitle)} trailing={trailing} {...rowProps} />
    );
  }
  return (
    <PersonRow
      subtitle={subtitle}
      trailing={
        <Row gap="xs">
          <Badge {...badge} />
          {trailing}
        </Row>
      }
      {...rowProps}
    />
  );
};

export default PersonBadgeRow;
