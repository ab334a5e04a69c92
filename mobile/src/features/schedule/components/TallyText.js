import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import PhraseRow from '../../../components/PhraseRow';
import Row from '../../../components/Row';
import { spacing } from '../../../theme/tokens';
import { useScheduleLabels } from '../useScheduleLabels';

// Without large text, this many terms fit on one line of the narrowest card.
const TERMS_PER_LINE = 3;

const mergeFirstLine = (terms) => [
  terms.slice(0, TERMS_PER_LINE).join(''),
  ...terms.slice(TERMS_PER_LINE),
];

/**
 * The tally and the visitor count. Lines break between terms, never inside one. `isNarrow` means
 * that a line may hold fewer than `TERMS_PER_LINE` terms.
 */
const TallyText = ({ event, isNarrow, color, visitorColor = color, ...textProps }) => {
  const { t } = useTranslation();
  const terms = useScheduleLabels().listTallyTerms(event.tally);
  return (
    <Row wrap style={styles.row}>
      <PhraseRow
        gap="none"
        phrases={isNarrow ? terms : mergeFirstLine(terms)}
        color={color}
        {...textProps}
      />
      {event.visitorCount > 0 && (
        <AppText color={visitorColor} {...textProps}>
          {t('schedule.visitors.count', { count: event.visitorCount })}
        </AppText>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { gap: 0, columnGap: spacing.sm },
});

export default TallyText;
