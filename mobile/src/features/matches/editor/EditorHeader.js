import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import OptionSheet from '../../../components/OptionSheet';
import { useFormat } from '../../../i18n/useFormat';
import { useTeamName, useTeamOptions } from '../useTeamOptions';

/** `onChangeTeam`, optional, adds a button that moves the match to another team or to Personal. */
const EditorHeader = ({ title, values: { teamId, date }, onChangeTeam }) => {
  const { t } = useTranslation();
  const { formatDay, joinParts } = useFormat();
  const options = useTeamOptions();
  const teamName = useTeamName(teamId);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('matches.editor.changeTeam');

  const selectTeam = (selectedId) => {
    if (selectedId !== teamId) onChangeTeam(selectedId);
  };

  return (
    <Header title={title} subtitle={joinParts(formatDay(date, 'weekdayMonthDay'), teamName)}>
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
