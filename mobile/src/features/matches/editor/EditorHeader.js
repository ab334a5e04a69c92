import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import OptionSheet from '../../../components/OptionSheet';
import { useTeamOptions } from '../useTeamOptions';

/** `onChangeTeam`, optional, adds a button that moves the match to another team or to Personal. */
const EditorHeader = ({ title, teamId, onChangeTeam }) => {
  const { t } = useTranslation();
  const options = useTeamOptions();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('matches.editor.changeTeam');

  const selectTeam = (selectedId) => {
    if (selectedId !== teamId) onChangeTeam(selectedId);
  };

  return (
    <Header title={title} subtitle={options.find(({ value }) => value === teamId)?.label}>
      {onChangeTeam && options.some(({ value }) => value !== teamId) && (
        <IconButton icon="account-switch-outline" label={label} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={teamId}
          onChange={selectTeam}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Header>
  );
};

export default EditorHeader;
