import { ENTRY_KINDS, getDirection } from '@takkyu/core/books/kinds.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../../../components/Chip';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import SegmentedInput from '../../fees/components/SegmentedInput';

/** An input for `Field`. The kind also decides whether the entry is spending or income. */
const EntryKindInput = ({ value, onChange }) => {
  const { t } = useTranslation();
  const direction = getDirection(value);
  return (
    <Column gap="xs">
      <SegmentedInput
        hideLabel
        label={t('books.entry.direction')}
        options={Object.keys(ENTRY_KINDS)}
        getLabel={(option) => t(`books.${option}`)}
        value={direction}
        onChange={(option) => onChange(ENTRY_KINDS[option][0])}
      />
      <Row wrap role="radiogroup" aria-label={t('books.entry.kind')} style={styles.kinds}>
        {ENTRY_KINDS[direction].map((kind) => (
          <Chip
            key={kind}
            role="radio"
            aria-checked={kind === value}
            label={t(`books.kinds.${kind}`)}
            selected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </Row>
    </Column>
  );
};

// A chip's touch target already includes the space between lines.
const styles = StyleSheet.create({ kinds: { rowGap: 0 } });

export default EntryKindInput;
