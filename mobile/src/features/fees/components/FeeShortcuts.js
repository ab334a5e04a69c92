import { useNavigation } from '@react-navigation/native';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import OptionSheet from '../../../components/OptionSheet';
import Row from '../../../components/Row';
import { toTeamOption } from '../teamOptions';

/** Calls `onSelect(teamId)`, after asking which of `teams` if there are several. */
const TeamButton = ({ teams, icon, label, onSelect }) => {
  const [isOpen, setIsOpen] = useState(false);
  if (teams.length === 0) return null;
  return (
    <>
      <Button
        small
        variant="secondary"
        icon={icon}
        label={label}
        onPress={() => (teams.length > 1 ? setIsOpen(true) : onSelect(teams[0].id))}
        style={styles.button}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={teams.map(toTeamOption)}
          onChange={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

const FeeShortcuts = ({ teams }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const managedTeams = teams.filter(({ role }) => handlesFees(role));
  const otherTeams = teams.filter(({ role }) => !handlesFees(role));
  return (
    <Row wrap>
      <TeamButton
        teams={managedTeams}
        icon="account-cash"
        label={t('collection.balances.title')}
        onSelect={(teamId) => navigation.navigate('Balances', { teamId })}
      />
      <TeamButton
        teams={managedTeams}
        icon="book-open-variant"
        label={t('books.title')}
        onSelect={(teamId) => navigation.navigate('Books', { teamId })}
      />
      <TeamButton
        teams={otherTeams}
        icon="cash-multiple"
        label={t('collection.member.ownTitle')}
        onSelect={(teamId) => navigation.navigate('OwnBalance', { teamId })}
      />
    </Row>
  );
};

// Two buttons share a line, and a third wraps.
const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: '40%' } });

export default FeeShortcuts;
