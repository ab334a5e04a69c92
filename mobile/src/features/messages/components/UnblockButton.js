import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useFormat } from '../../../i18n/useFormat';
import { useBlockActions } from '../useBlockActions';

const UnblockButton = ({ player, small }) => {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const { unblockPlayer, isPending } = useBlockActions();
  const label = t('messages.block.undo');
  return (
    <Button
      small={small}
      variant="secondary"
      label={label}
      aria-label={t('common.labelWithValue', { label, value: formatName(player.displayName) })}
      busy={isPending}
      onPress={() => unblockPlayer(player)}
    />
  );
};

export default UnblockButton;
